evertere: |
  Graecī cēnsēbant Trōiam ēvertendam esse.
  Die Griechen meinten, dass Troja zerstört werden müsse.
  The Greeks thought that Troy had to be destroyed.
deliberare: |
  Prīmum(primum) dēlīberandum est, deinde agendum(gerundive).
  Zuerst muss man überlegen, dann handeln.
  One must deliberate first and then act.
curia: |
  Senātōribus hodiē in cūriam veniendum est.
  Die Senatoren müssen heute in die Kurie kommen.
  The senators must come to the senate house today.
ceterum: |
  Fīdus interdum carnem rapit; cēterum optimus canis(canis) est.
  Fidus raubt manchmal Fleisch; im Übrigen ist er ein sehr guter Hund.
  Fidus sometimes snatches meat; for the rest, he is an excellent dog.
funditus: |
  Vīlla incendiō funditus dēlēta nōbīs restituenda est.
  Wir müssen das Landhaus wiederaufbauen, das durch einen Brand von Grund auf zerstört worden ist.
  We must rebuild the house, which has been utterly destroyed by a fire.
ficus: |
  Hae fīcī tibi nōn edendae, sed vēndendae sunt, Dāve!
  Diese Feigen sollst du nicht essen, sondern verkaufen, Davus!
  You must not eat these figs but sell them, Davus!
maturus: |
  Ūvae mātūrae statim carpendae sunt.
  Reife Trauben müssen sofort gepflückt werden.
  Ripe grapes must be picked at once.
quotannis: |
  Rōmānīs quotannīs duo cōnsulēs(consul) creandī erant.
  Die Römer mussten jedes Jahr zwei Konsuln wählen.
  The Romans had to elect two consuls every year.
florere: |
  Vēre in hortō nostrō omnēs arborēs flōrent.
  Im Frühling blühen in unserem Garten alle Bäume.
  In spring all the trees in our garden bloom.
pabulum: |
  Agricolīs ante hiemem pābulum colligendum est.
  Die Bauern müssen vor dem Winter Futter sammeln.
  Farmers must gather fodder before the winter.
assentiri: |
  Mārcus dīcit domum redeundum esse, et omnēs eī assentiuntur.
  Marcus sagt, man müsse nach Hause zurückkehren, und alle stimmen ihm zu.
  Marcus says that they must return home, and everyone agrees with him.
dissentire: |
  Iūlia catulum lavandum esse putat, sed Fīdus dissentit.
  Julia glaubt, dass der Welpe gewaschen werden muss, aber Fidus ist anderer Meinung.
  Julia thinks that the puppy must be washed, but Fidus disagrees.
consultum: |
  Hoc senātūs cōnsultum in cōntiōne recitandum est.
  Dieser Beschluss des Senats muss in der Volksversammlung vorgelesen werden.
  This decree of the senate must be read out in the assembly.
contrarius: |
  Errāvimus: in contrāriam partem nōbīs eundum est.
  Wir haben uns geirrt: Wir müssen in die entgegengesetzte Richtung gehen.
  We have made a mistake: we must go in the opposite direction.
necessitas: |
  Etiam ā rēgibus necessitātī pārendum est.
  Auch Könige müssen der Notwendigkeit gehorchen.
  Even kings must obey necessity.
expetere: |
  Nōn pecūnia, sed sapientia(sapientia) nōbīs expetenda est.
  Nicht Geld, sondern Weisheit müssen wir erstreben.
  We must seek not money but wisdom.
luxuria: |
  Luxuria istīus senātōris reprehendenda est: decem coquōs habet!
  Die Verschwendung dieses Senators muss man tadeln: Er hat zehn Köche!
  That senator's extravagance must be criticised: he has ten cooks!
severitas: |
  Sevēritās magistrī discipulīs(discipulus) dīligentibus(diligens) timenda nōn est.
  Gewissenhafte Schüler brauchen die Strenge des Lehrers nicht zu fürchten.
  Diligent pupils need not fear the teacher's strictness.
benignitas: |
  Benignitās senis, quī nōs fessōs excēpit, laudanda est.
  Die Güte des alten Mannes, der uns aufnahm, als wir müde waren, ist zu loben.
  The kindness of the old man who took us in when we were tired is to be praised.
opportunus: |
  Ducī locus ad castra pōnenda opportūnus quaerendus est.
  Der Anführer muss einen Platz suchen, der zum Aufschlagen des Lagers günstig ist.
  The leader must look for a place that is favourable for pitching camp.
submittere: |
  Vōx tibi submittenda est, nam īnfāns dormit.
  Du musst die Stimme senken, denn das kleine Kind schläft.
  You must lower your voice, for the baby is asleep.
consentire: |
  Omnēs medicī cōnsentiunt: avō quiēscendum est.
  Alle Ärzte stimmen überein: Der Großvater muss ruhen.
  All the doctors agree: Grandfather must rest.
gravitas: |
  Senex tantā gravitāte locūtus est, ut omnēs tacērent.
  Der alte Mann sprach mit so großer Würde, dass alle schwiegen.
  The old man spoke with such dignity that everyone was silent.
quaestura: |
  Cicerōnī quaestūra in Siciliā gerenda erat.
  Cicero musste seine Quästur auf Sizilien ausüben.
  Cicero had to hold his quaestorship in Sicily.
aequalis: |
  Cāseus in quattuor partēs aequālēs dīvidendus est.
  Der Käse muss in vier gleiche Teile geteilt werden.
  The cheese must be divided into four equal parts.
implicare: |
  Cīvitās nostra novō bellō implicanda nōn est.
  Unser Staat darf nicht in einen neuen Krieg verwickelt werden.
  Our state must not be entangled in a new war.
ruina: |
  Post ruīnam pontis viātōribus natandum erat.
  Nach dem Einsturz der Brücke mussten die Reisenden schwimmen.
  After the collapse of the bridge, the travellers had to swim.
effigies: |
  In hōc nummō effigiem Caesaris vidēs.
  Auf dieser Münze siehst du ein Bildnis Caesars.
  On this coin you see a likeness of Caesar.
mutus: |
  Sī ānserēs mūtī fuissent, Gallī Capitōlium cēpissent.
  Wenn die Gänse stumm gewesen wären, hätten die Gallier das Kapitol erobert.
  If the geese had been mute, the Gauls would have captured the Capitol.
tredecim: |
  Mārcō hodiē tredecim versūs discendī sunt.
  Marcus muss heute dreizehn Verse lernen.
  Marcus has to learn thirteen lines of verse today.
