praesertim: |
  Domī maneāmus, praesertim cum(cum-when) Fīdus aeger sit!
  Lasst uns zu Hause bleiben, zumal da Fidus krank ist!
  Let us stay at home, especially since Fidus is ill!
exsul: |
  Ovidius, cum(cum-when) exsul esset, multās epistulās Rōmam mīsit.
  Als Ovid ein Verbannter war, schickte er viele Briefe nach Rom.
  When Ovid was an exile, he sent many letters to Rome.
abdere: |
  Fīdus, cum(cum-when) os in hortō abdidisset, laetus in culīnam rediit.
  Nachdem Fidus den Knochen im Garten versteckt hatte, kehrte er froh in die Küche zurück.
  When Fidus had hidden the bone in the garden, he returned happily to the kitchen.
lacus: |
  Cum(cum-when) ad lacum vēnissēmus, continuō in aquam saluimus.
  Als wir zum See gekommen waren, sprangen wir sofort ins Wasser.
  When we had come to the lake, we immediately jumped into the water.
periculosus: |
  Cum(cum-when) iter perīculōsum esset, mercātor gladium sēcum tulit.
  Weil die Reise gefährlich war, nahm der Kaufmann ein Schwert mit.
  Since the journey was dangerous, the merchant took a sword with him.
carcer: |
  Sōcratēs, cum(cum-when) fugere posset, tamen in carcere mānsit.
  Obwohl Sokrates fliehen konnte, blieb er dennoch im Gefängnis.
  Although Socrates was able to escape, he nevertheless stayed in prison.
sordidus: |
  Cum(cum-when) Fīdus sordidus sit, Cornēlia eum in trīclīnium nōn admittit.
  Weil Fidus schmutzig ist, lässt Cornelia ihn nicht ins Speisezimmer.
  Since Fidus is dirty, Cornelia does not let him into the dining room.
nudus: |
  Aestāte pedibus nūdīs per prāta currimus.
  Im Sommer laufen wir mit nackten Füßen über die Wiesen.
  In summer we run through the meadows with bare feet.
occultare: |
  Cum(cum-when) magister errāvisset, discipulī rīsum(risus) occultāre nōn potuērunt.
  Als der Lehrer sich geirrt hatte, konnten die Schüler ihr Lachen nicht verbergen.
  When the teacher had made a mistake, the pupils could not conceal their laughter.
vadum: |
  Cum(cum-when) pōns dēlētus esset, mīlitēs vadum quaesīvērunt.
  Weil die Brücke zerstört worden war, suchten die Soldaten eine Furt.
  Since the bridge had been destroyed, the soldiers looked for a ford.
exclamare: |
  Archimēdēs, cum(cum-when) rem intellēxisset, exclāmāvit: "Invēnī!"
  Als Archimedes die Sache verstanden hatte, rief er aus: "Ich habe es gefunden!"
  When Archimedes had understood the matter, he exclaimed, "I have found it!"
terror: |
  Elephantī Rōmānīs magnum terrōrem iniēcērunt.
  Die Elefanten jagten den Römern großen Schrecken ein.
  The elephants struck great terror into the Romans.
tremere: |
  Mārcus, cum(cum-when) in aquam frīgidam cecidisset, tōtō corpore tremēbat.
  Weil Marcus ins kalte Wasser gefallen war, zitterte er am ganzen Körper.
  Since Marcus had fallen into the cold water, he was trembling all over.
abicere: |
  Fūr, cum(cum-when) Fīdum vīdisset, praedam abiēcit.
  Als der Dieb Fidus gesehen hatte, warf er die Beute weg.
  When the thief had seen Fidus, he threw away his loot.
cito: |
  Diēs fēstī nimis cito praetereunt.
  Festtage gehen zu schnell vorbei.
  Holidays pass too quickly.
ratis: |
  Ulixēs, cum(cum-when) nāvem nōn habēret, ratem aedificāvit.
  Weil Odysseus kein Schiff hatte, baute er ein Floß.
  Since Ulysses did not have a ship, he built a raft.
consensus: |
  Post longum bellum pāx omnium cōnsēnsū facta(facere) est.
  Nach dem langen Krieg wurde mit Zustimmung aller Frieden geschlossen.
  After the long war, peace was made with the agreement of all.
iniustus: |
  Cum(cum-when) poena iniūsta esset, Dāvus tamen tacuit.
  Obwohl die Strafe ungerecht war, schwieg Davus dennoch.
  Although the punishment was unjust, Davus nevertheless kept quiet.
libere: |
  Cum(cum-when) inter amīcōs sīs, sententiam tuam līberē dīc!
  Da du unter Freunden bist, sag frei deine Meinung!
  Since you are among friends, give your opinion freely!
silere: |
  Cum(cum-when) omnēs in theātrō silērent, subitō Fīdus lātrāvit.
  Als alle im Theater still waren, bellte plötzlich Fidus.
  When everyone in the theatre was silent, Fidus suddenly barked.
draco: |
  Dracō, cum(cum-when) numquam dormīret, optimus cūstōs erat.
  Weil der Drache nie schlief, war er ein sehr guter Wächter.
  Since the dragon never slept, it was an excellent guard.
dens: |
  Cum(cum-when) lupus dentēs ostendisset, ovēs fūgērunt.
  Als der Wolf die Zähne gezeigt hatte, flohen die Schafe.
  When the wolf had shown its teeth, the sheep fled.
serere: |
  Agricolae Rōmānī frūmentum autumnō serēbant.
  Die römischen Bauern säten das Getreide im Herbst.
  Roman farmers used to sow their grain in autumn.
pellis: |
  Herculēs, cum(cum-when) leōnem necāvisset, pellem eius induit.
  Nachdem Herkules den Löwen getötet hatte, zog er dessen Fell an.
  When Hercules had killed the lion, he put on its skin.
circumire: |
  Fīdus mēnsam ter circumiit, sed nihil invēnit.
  Fidus ging dreimal um den Tisch herum, fand aber nichts.
  Fidus went round the table three times, but found nothing.
veteranus: |
  Cum(cum-when) bellum cōnfectum esset, veterānī agrōs accēpērunt.
  Nachdem der Krieg beendet worden war, erhielten die Veteranen Äcker.
  When the war had been brought to an end, the veterans received fields.
firmare: |
  Gladiātōrēs corpora cibō et labōre firmant.
  Die Gladiatoren stärken ihre Körper durch Nahrung und Anstrengung.
  Gladiators strengthen their bodies with food and hard work.
scindere: |
  Mārcus, cum(cum-when) in arborem ascenderet, tunicam scidit.
  Als Marcus auf einen Baum stieg, zerriss er seine Tunika.
  While Marcus was climbing a tree, he tore his tunic.
mediocris: |
  Iste, cum(cum-when) poēta mediocris sit, tamen carmina sua semper laudat.
  Obwohl der da ein mittelmäßiger Dichter ist, lobt er dennoch ständig seine eigenen Gedichte.
  Although that man is a mediocre poet, he is still always praising his own poems.
quadringenti: |
  Rōmānī Britanniam quadringentōs ferē(fere) annōs tenuērunt.
  Die Römer hielten Britannien fast vierhundert Jahre lang besetzt.
  The Romans held Britain for almost four hundred years.
