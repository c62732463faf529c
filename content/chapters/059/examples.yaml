pretiosus: |
  Fīdus hoc os vetus rem pretiōsissimam esse putat.
  Fidus glaubt, dass dieser alte Knochen eine sehr kostbare Sache ist.
  Fidus thinks that this old bone is a very precious thing.
gemma: |
  In ānulō rēgīnae gemma rārissima est.
  Im Ring der Königin sitzt ein sehr seltener Edelstein.
  There is a very rare jewel in the queen's ring.
ornamentum: |
  Hic ānulus pulcherrimum ōrnāmentum mātris meae est.
  Dieser Ring ist das schönste Schmuckstück meiner Mutter.
  This ring is my mother's most beautiful ornament.
matrona: |
  Mātrōnae Rōmānae vestēs longissimās gerēbant.
  Verheiratete römische Frauen trugen sehr lange Kleider.
  Married Roman women wore very long dresses.
ostentare: |
  Quīntus omnibus amīcīs(amicus) tunicam novam ostentat.
  Quintus zeigt allen Freunden stolz seine neue Tunika.
  Quintus shows off his new tunic to all his friends.
celeber: |
  Forum celeberrimus locus tōtīus urbis est.
  Das Forum ist der meistbesuchte Platz der ganzen Stadt.
  The forum is the most visited place in the whole city.
humilis: |
  Dēmitte caput! Iānua casae humillima est.
  Zieh den Kopf ein! Die Tür der Hütte ist sehr niedrig.
  Lower your head! The door of the hut is very low.
dissimilis: |
  Frātrēs inter sē dissimillimī sunt: hic librōs amat, ille equōs.
  Die Brüder sind einander sehr unähnlich: Dieser liebt Bücher, jener Pferde.
  The brothers are very unlike each other: this one loves books, that one horses.
atrium: |
  Senātor hospitēs in ātriō amplissimō exspectat.
  Der Senator erwartet die Gäste in seinem sehr geräumigen Atrium.
  The senator is waiting for the guests in his very spacious atrium.
interdum: |
  Interdum etiam sapientissimī errant.
  Manchmal irren sich sogar die Weisesten.
  Sometimes even the wisest make mistakes.
gracilis: |
  Arbor gracillima ventō flectitur, sed nōn frangitur.
  Der sehr schlanke Baum wird vom Wind gebogen, aber nicht gebrochen.
  The very slender tree is bent by the wind but not broken.
formosus: |
  Venus sē omnium deārum fōrmōsissimam esse putābat.
  Venus glaubte, die schönste aller Göttinnen zu sein.
  Venus thought that she was the most beautiful of all the goddesses.
argentum: |
  In montibus Hispāniae magna cōpia argentī erat.
  In den Bergen Spaniens gab es eine große Menge Silber.
  There was a large supply of silver in the mountains of Spain.
argenteus: |
  Hospitēs nōbilissimī ex pōculīs argenteīs bibunt.
  Die vornehmsten Gäste trinken aus silbernen Bechern.
  The noblest guests drink from silver cups.
aestimare: |
  Mercātor gemmam aestimat et eam falsam(falsus) esse dīcit.
  Der Kaufmann schätzt den Edelstein und sagt, dass er unecht ist.
  The merchant values the jewel and says that it is a fake.
splendidus: |
  Gladiātōrēs galeās splendidissimās gerunt.
  Die Gladiatoren tragen überaus glänzende Helme.
  The gladiators are wearing extremely bright helmets.
splendor: |
  Splendor aurī(aurum) oculōs fūris dēlectat.
  Der Glanz des Goldes erfreut die Augen des Diebes.
  The brightness of the gold delights the thief's eyes.
elegans: |
  Vīlla Claudiae parva, sed ēlegantissima est.
  Claudias Landhaus ist klein, aber sehr geschmackvoll.
  Claudia's country house is small but very tasteful.
aula: |
  In aulā rēgis vērī(verus) amīcī rārissimī sunt.
  Am Hof eines Königs sind wahre Freunde sehr selten.
  At a king's court true friends are very rare.
cingere: |
  Mūrī(murus) altissimī Trōiam cingēbant.
  Sehr hohe Mauern umgaben Troja.
  Very high walls surrounded Troy.
illustris: |
  Cicerō ex omnibus ōrātōribus Rōmānīs illūstrissimus est.
  Cicero ist von allen römischen Rednern der berühmteste.
  Of all the Roman orators Cicero is the most famous.
adversarius: |
  Hannibal ācerrimus adversārius populī Rōmānī fuit.
  Hannibal war der erbittertste Gegner des römischen Volkes.
  Hannibal was the fiercest opponent of the Roman people.
subicere: |
  Caesar fortissimās Galliae gentēs imperiō Rōmānō subiēcit.
  Caesar unterwarf die tapfersten Stämme Galliens der römischen Herrschaft.
  Caesar subjected the bravest tribes of Gaul to Roman rule.
explorare: |
  Puerī cum(cum-with) Fīdō spēluncam obscūrissimam explōrant.
  Die Jungen erkunden mit Fidus eine sehr dunkle Höhle.
  The boys are exploring a very dark cave with Fidus.
iussum: |
  Herculēs etiam difficillima iussa rēgis perfēcit.
  Herkules führte auch die schwierigsten Befehle des Königs aus.
  Hercules carried out even the king's most difficult orders.
magnificus: |
  In Capitōliō templum magnificentissimum stābat.
  Auf dem Kapitol stand ein ganz großartiger Tempel.
  A most magnificent temple stood on the Capitol.
modestus: |
  Aurīga modestus nōn sē, sed equōs celerrimōs laudat.
  Der bescheidene Wagenlenker lobt nicht sich, sondern seine sehr schnellen Pferde.
  The modest charioteer praises not himself but his very fast horses.
merere: |
  Fīde, canis(canis) fidēlissime, praemium merēs!
  Fidus, du treuester Hund, du verdienst eine Belohnung!
  Fidus, most faithful dog, you deserve a reward!
exprimere: |
  Difficillimum est tantam laetitiam verbīs exprimere.
  Es ist sehr schwierig, so große Freude mit Worten auszudrücken.
  It is very difficult to express such great joy in words.
obire: |
  Mīles fortissimus prō patriā(patria) mortem obiit.
  Der überaus tapfere Soldat starb für seine Heimat.
  The very brave soldier died for his country.
