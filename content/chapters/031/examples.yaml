ire: |
  Rōmam īmus, et Fīdus nōbīscum it.
  Wir gehen nach Rom, und Fidus geht mit uns.
  We are going to Rome, and Fidus is going with us.
abire: |
  Coquus clāmat: "Abī, Fīde! Cāseum tibi nōn dō!"
  Der Koch ruft: "Geh weg, Fidus! Den Käse gebe ich dir nicht!"
  The cook shouts, "Go away, Fidus! I am not giving you the cheese!"
redire: |
  Titus ē Graeciā Brundisium rediit.
  Titus ist aus Griechenland nach Brundisium zurückgekehrt.
  Titus has returned from Greece to Brundisium.
domus: |
  Domus senātōris pulchra est, sed senātor numquam domī est.
  Das Haus des Senators ist schön, aber der Senator ist nie zu Hause.
  The senator's house is beautiful, but the senator is never at home.
rus: |
  Aestāte rūs īmus, nam rūrī(loc) libenter vīvimus.
  Im Sommer gehen wir aufs Land, denn auf dem Land leben wir gern.
  In summer we go to the countryside, for we like living in the countryside.
adire: |
  Fīdus ad mēnsam adit et carnem spectat.
  Fidus geht an den Tisch heran und betrachtet das Fleisch.
  Fidus goes up to the table and looks at the meat.
exire: |
  Discipulī magnō clāmōre ē lūdō exeunt.
  Die Schüler gehen mit großem Geschrei aus der Schule hinaus.
  The pupils go out of the school with a lot of shouting.
hospes: |
  Hospitēs, quī Tarentō vēnērunt, apud nōs dormiunt.
  Die Gäste, die aus Tarent gekommen sind, schlafen bei uns.
  The guests who have come from Tarentum are sleeping at our house.
huc: |
  Venī hūc, Fīde, et redde pilam!
  Komm hierher, Fidus, und gib den Ball zurück!
  Come here, Fidus, and give back the ball!
gaudium: |
  Magnum est gaudium Fīdī, quod(quod-because) Iūlia domum redit.
  Fidus’ Freude ist groß, weil Julia nach Hause zurückkehrt.
  Fidus's joy is great because Julia is returning home.
transire: |
  Hannibal montēs altōs trānsiit et in Italiam vēnit.
  Hannibal überquerte hohe Berge und kam nach Italien.
  Hannibal crossed high mountains and came to Italy.
comes: |
  Fīdus in itinere comes noster est.
  Fidus ist auf der Reise unser Begleiter.
  Fidus is our companion on the journey.
umerus: |
  Pāstor agnum aegrum umerīs domum portāvit.
  Der Hirte trug das kranke Lamm auf den Schultern nach Hause.
  The shepherd carried the sick lamb home on his shoulders.
fatum: |
  Fātum Aenēam Trōiā in Italiam dūxit.
  Das Schicksal führte Aeneas von Troja nach Italien.
  Fate led Aeneas from Troy to Italy.
inde: |
  Prīmum(primum) Venusiam iimus, inde Aeclānum.
  Zuerst sind wir nach Venusia gegangen, von dort nach Aeclanum.
  First we went to Venusia, and from there to Aeclanum.
inire: |
  Nēmō spēluncam mōnstrī inīre audēbat.
  Niemand wagte es, in die Höhle des Ungeheuers hineinzugehen.
  Nobody dared to go into the monster's cave.
perire: |
  Multī comitēs Ulixis in marī periērunt.
  Viele Gefährten des Odysseus kamen auf dem Meer um.
  Many of Ulysses' companions perished at sea.
effugere: |
  Lepus effūgit, et Fīdus sine praedā domum rediit.
  Der Hase entkam, und Fidus kehrte ohne Beute nach Hause zurück.
  The hare escaped, and Fidus returned home without any prey.
paratus: |
  Parātīne estis? Hodiē Beneventum īmus!
  Seid ihr bereit? Heute gehen wir nach Benevent!
  Are you ready? Today we are going to Beneventum!
quoniam: |
  Quoniam iam nox est, Aeclānī(loc) manēmus.
  Da es ja schon Nacht ist, bleiben wir in Aeclanum.
  Since it is already night, we are staying in Aeclanum.
ovis: |
  Ovēs vesperī(loc) dē montibus redeunt.
  Die Schafe kehren am Abend von den Bergen zurück.
  The sheep return from the mountains in the evening.
pecus: |
  Agricola māne pecus ad flūmen agit.
  Der Bauer treibt morgens das Vieh zum Fluss.
  In the morning the farmer drives his livestock to the river.
caecus: |
  Canis senem caecum per viās dūcit.
  Ein Hund führt den blinden alten Mann durch die Straßen.
  A dog leads the blind old man through the streets.
somnus: |
  Fīdus etiam in somnō leporēs capere temptat.
  Fidus versucht sogar im Schlaf, Hasen zu fangen.
  Fidus tries to catch hares even in his sleep.
praeter: |
  Cūnctī praeter Fīdum in thermās eunt.
  Alle außer Fidus gehen in die Thermen.
  Everyone except Fidus goes into the baths.
subire: |
  Herculēs multōs labōrēs et magna perīcula subiit.
  Herkules nahm viele Mühen und große Gefahren auf sich.
  Hercules underwent many hardships and great dangers.
laus: |
  Fīdus laudem amat, sed carnem magis amat.
  Fidus liebt Lob, aber Fleisch liebt er mehr.
  Fidus loves praise, but he loves meat more.
factum: |
  Poētae facta Herculis carminibus laudant.
  Die Dichter loben die Taten des Herkules in Liedern.
  The poets praise the deeds of Hercules in songs.
iustus: |
  Rēx iūstus nēminī iniūriam facit.
  Ein gerechter König tut niemandem Unrecht.
  A just king does wrong to nobody.
barbarus: |
  Mercātōrēs barbarī Rōmae(loc) vestēs mīrās vēndēbant.
  Ausländische Händler verkauften in Rom sonderbare Kleider.
  Foreign merchants used to sell strange clothes in Rome.
