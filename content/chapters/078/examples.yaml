aliquis: |
  Fīdus lātrat: aliquis ante iānuam stat.
  Fidus bellt: Irgendjemand steht vor der Tür.
  Fidus is barking: someone is standing at the door.
quidam: |
  Philosophus quīdam nihil nisi pallium et pōculum possidēbat.
  Ein gewisser Philosoph besaß nichts als einen Mantel und einen Becher.
  A certain philosopher owned nothing but a cloak and a cup.
molestus: |
  Hospes, quī numquam abit, molestus fit(fieri).
  Ein Gast, der niemals geht, wird lästig.
  A guest who never leaves becomes annoying.
occurrere: |
  In viā Appiā mercātōrī cuidam occurrimus.
  Auf der Via Appia begegneten wir einem Kaufmann.
  On the Appian Way we met a certain merchant.
festinare: |
  Quī nimis festīnat, saepe aliquid oblīvīscitur.
  Wer zu sehr eilt, vergisst oft etwas.
  A person who hurries too much often forgets something.
quisnam: |
  Quisnam mediā nocte iānuam pulsat?
  Wer klopft denn mitten in der Nacht an die Tür?
  Who on earth is knocking at the door in the middle of the night?
heus: |
  Heus, puer! Aliquid tibi dē carrō cecidit!
  He, Junge! Dir ist etwas vom Karren gefallen!
  Hey, boy! Something has fallen off your cart!
alloqui: |
  Anus quaedam nōs in forō allocūta est.
  Eine alte Frau sprach uns auf dem Forum an.
  An old woman spoke to us in the forum.
arripere: |
  Fīdus togam senātōris cuiusdam dentibus arripuit.
  Fidus packte die Toga eines Senators mit den Zähnen.
  Fidus grabbed a certain senator's toga with his teeth.
porticus: |
  Imber īnstat: in aliquam porticum fugiāmus!
  Es droht Regen: Lasst uns in irgendeine Säulenhalle flüchten!
  Rain is threatening: let us escape into some colonnade!
aliquot: |
  Aliquot diēs Formiīs morātī sumus.
  Wir haben uns einige Tage in Formiae aufgehalten.
  We stayed at Formiae for several days.
visere: |
  Cornēlia amīcam quandam aegram vīsit.
  Cornelia besucht eine kranke Freundin.
  Cornelia is visiting a sick friend.
obviam: |
  Catulus Mārcō domum redeuntī obviam currit.
  Der Welpe läuft Marcus entgegen, der nach Hause zurückkommt.
  The puppy runs to meet Marcus as he comes home.
municipium: |
  Cicerō nōn Rōmae, sed in parvō quōdam mūnicipiō nātus(nasci) est.
  Cicero wurde nicht in Rom, sondern in einer kleinen Landstadt geboren.
  Cicero was born not in Rome but in a small country town.
comitatus: |
  Rēgīna cum(cum-with) magnō comitātū urbem ingressa est.
  Die Königin zog mit großem Gefolge in die Stadt ein.
  The queen entered the city with a large retinue.
aliquantum: |
  Iam aliquantum prōgressī sumus, sed Rōma adhūc procul abest.
  Wir sind schon ein gutes Stück vorangekommen, aber Rom ist noch weit entfernt.
  We have already advanced a fair amount, but Rome is still far away.
summa: |
  Mercātor prō equō ingentem summam pecūniae poscit.
  Der Kaufmann fordert für das Pferd eine gewaltige Summe Geld.
  The merchant demands a huge sum of money for the horse.
mentiri: |
  Pāstōrī, quī bis mentītus erat, nēmō iam crēdēbat.
  Dem Hirten, der zweimal gelogen hatte, glaubte niemand mehr.
  Nobody now believed the shepherd who had lied twice.
opinari: |
  Quīdam opīnantur in lūnā quoque hominēs habitāre.
  Einige vermuten, dass auch auf dem Mond Menschen wohnen.
  Some suppose that people live on the moon too.
nonnumquam: |
  Etiam magistrī nōnnumquam aliquid nesciunt.
  Auch Lehrer wissen manchmal etwas nicht.
  Sometimes there is something that even teachers do not know.
versari: |
  Fīdus libentissimē in culīnā versātur.
  Fidus hält sich am liebsten in der Küche auf.
  Fidus likes best to spend his time in the kitchen.
basilica: |
  In basilicā ōrātor quīdam iam trēs hōrās loquitur.
  In der Basilika spricht ein gewisser Redner schon drei Stunden lang.
  In the basilica a certain orator has been speaking for three hours now.
cotidianus: |
  Lingua ūsū(usus) cotīdiānō discitur.
  Eine Sprache lernt man durch täglichen Gebrauch.
  A language is learnt by daily use.
petitio: |
  Frāter Cicerōnem in petītiōne cōnsiliīs adiūvit.
  Der Bruder unterstützte Cicero bei der Bewerbung um das Amt mit Ratschlägen.
  Cicero's brother helped him with advice in his candidacy.
identidem: |
  Līberī(liberi) identidem rogant: "Quandō Rōmam perveniēmus?"
  Die Kinder fragen immer wieder: "Wann werden wir in Rom ankommen?"
  The children ask again and again, "When shall we get to Rome?"
consolari: |
  Iūlia frātrem flentem aliquō dōnō(donum) cōnsōlārī vult.
  Julia will ihren weinenden Bruder mit irgendeinem Geschenk trösten.
  Julia wants to comfort her weeping brother with some present or other.
discipula: |
  Discipula quaedam errōrem magistrī animadvertit.
  Eine Schülerin bemerkte den Fehler des Lehrers.
  A certain pupil noticed the teacher's mistake.
cruor: |
  Medicus cruōrem ē vulnere gladiātōris aquā removet.
  Der Arzt entfernt mit Wasser das Blut aus der Wunde des Gladiators.
  The doctor removes the blood from the gladiator's wound with water.
viscera: |
  Hominēs aurum in vīsceribus terrae quaerunt.
  Die Menschen suchen im Inneren der Erde nach Gold.
  People search for gold in the innermost parts of the earth.
externus: |
  Lēgātī gentium externārum Rōmam vēnērunt.
  Gesandte ausländischer Völker kamen nach Rom.
  Envoys of foreign nations came to Rome.
