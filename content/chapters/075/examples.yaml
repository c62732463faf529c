loqui: |
  Sī Fīdus loquī posset, semper dē cibō loquerētur.
  Wenn Fidus sprechen könnte, würde er immer vom Futter sprechen.
  If Fidus could speak, he would always be speaking about food.
sequi: |
  Catulus līberōs(liberi) usque ad lūdum secūtus est.
  Der Welpe folgte den Kindern bis zur Schule.
  The puppy followed the children all the way to school.
pati: |
  Mīlitēs Hannibalis in montibus frīgus et famem patiēbantur.
  Hannibals Soldaten erlitten in den Bergen Kälte und Hunger.
  Hannibal's soldiers suffered cold and hunger in the mountains.
tyrannus: |
  Tyrannus, quem(qui) omnēs timent, ipse omnēs timet.
  Der Tyrann, den alle fürchten, fürchtet selbst alle.
  The tyrant whom everyone fears is himself afraid of everyone.
sella: |
  Avus cōnsīdere nōn potest, quia Fīdus in sellā dormit.
  Der Großvater kann sich nicht setzen, weil Fidus auf dem Stuhl schläft.
  Grandfather cannot sit down because Fidus is asleep on the chair.
uti: |
  Cum(cum-when) ventus dēest, nautae rēmīs ūtuntur.
  Wenn der Wind fehlt, benutzen die Seeleute die Ruder.
  When there is no wind, sailors use the oars.
frui: |
  Formiīs sōle et marī fruimur.
  In Formiae genießen wir die Sonne und das Meer.
  At Formiae we enjoy the sun and the sea.
experiri: |
  Aurīga ante certāmen equōs novōs experītur.
  Der Wagenlenker erprobt vor dem Wettkampf die neuen Pferde.
  The charioteer tests the new horses before the contest.
remedium: |
  Somnus saepe optimum remedium est.
  Schlaf ist oft das beste Heilmittel.
  Sleep is often the best remedy.
ensis: |
  Venus Aenēae galeam, scūtum ēnsemque attulit.
  Venus brachte Aeneas einen Helm, einen Schild und ein Schwert.
  Venus brought Aeneas a helmet, a shield and a sword.
proficisci: |
  Crās prīmā lūce Tarracīnam proficīscēmur.
  Morgen werden wir bei Tagesanbruch nach Tarracina aufbrechen.
  Tomorrow we shall set out for Tarracina at first light.
egredi: |
  Ēgredere ē culīnā, Fīde, et relinque carnem!
  Geh aus der Küche hinaus, Fidus, und lass das Fleisch liegen!
  Go out of the kitchen, Fidus, and leave the meat!
potiri: |
  Graecī decimō annō Trōiā potītī sunt.
  Die Griechen bemächtigten sich im zehnten Jahr Trojas.
  In the tenth year the Greeks took possession of Troy.
colonia: |
  Graecī in Siciliā multās colōniās condidērunt.
  Die Griechen gründeten auf Sizilien viele Kolonien.
  The Greeks founded many colonies in Sicily.
ortus: |
  Agricolae ante ortum sōlis in agrōs proficīscuntur.
  Die Bauern brechen vor Sonnenaufgang zu den Feldern auf.
  The farmers set out for the fields before sunrise.
nasci: |
  Minerva ē capite Iovis nāta est.
  Minerva wurde aus dem Kopf Jupiters geboren.
  Minerva was born from the head of Jupiter.
mori: |
  Poētae moriuntur, carmina eōrum manent.
  Die Dichter sterben, ihre Gedichte bleiben.
  Poets die, but their poems remain.
queri: |
  Aestāte dē calōre, hieme dē frīgore quereris.
  Im Sommer beklagst du dich über die Hitze, im Winter über die Kälte.
  In summer you complain about the heat, and in winter about the cold.
gremium: |
  Catulus fessus in gremiō Iūliae quiēscit.
  Der müde Welpe ruht auf Julias Schoß.
  The tired puppy is resting in Julia's lap.
castus: |
  Sacerdōtēs castīs manibus ad āram accēdunt.
  Die Priester treten mit reinen Händen an den Altar.
  The priests approach the altar with pure hands.
vesci: |
  Ovēs herbā vēscuntur, lupī carne.
  Schafe ernähren sich von Gras, Wölfe von Fleisch.
  Sheep feed on grass, wolves on meat.
fungi: |
  Fīdus officiō suō fungitur: iānuam cūstōdit.
  Fidus erfüllt seine Pflicht: Er bewacht die Tür.
  Fidus is performing his duty: he is guarding the door.
niti: |
  Avus, dum ambulat, umerō nepōtis nītitur.
  Der Großvater stützt sich beim Gehen auf die Schulter seines Enkels.
  The grandfather leans on his grandson's shoulder as he walks.
equester: |
  Hannibal Rōmānōs proeliō equestrī vīcit.
  Hannibal besiegte die Römer in einem Reitergefecht.
  Hannibal defeated the Romans in a cavalry battle.
partim: |
  Iter partim nāve, partim pedibus fēcimus.
  Wir haben die Reise teils mit dem Schiff, teils zu Fuß gemacht.
  We made the journey partly by ship and partly on foot.
oblivisci: |
  Fīdus praeceptōrum(praeceptum) saepe, cēnae numquam oblīvīscitur.
  Fidus vergisst die Vorschriften oft, das Essen nie.
  Fidus often forgets his instructions, but never his dinner.
irasci: |
  Magister īrāscitur, sī discipulī inter sē loquuntur.
  Der Lehrer wird zornig, wenn die Schüler miteinander reden.
  The teacher gets angry if the pupils talk to each other.
pendere-hang: |
  Vulpēs ūvam, quae(qui) ex altō(altus) rāmō pendet, frūstrā petit.
  Der Fuchs versucht vergeblich, die Traube zu erreichen, die an einem hohen Zweig hängt.
  The fox tries in vain to get the bunch of grapes that hangs from a high branch.
imminere: |
  Trōiānī nesciēbant, quantum(quantus) perīculum urbī imminēret.
  Die Trojaner wussten nicht, welch große Gefahr der Stadt drohte.
  The Trojans did not know how great a danger was threatening the city.
admiratio: |
  Puerī magnā cum(cum-with) admīrātiōne dē aurīgā loquuntur.
  Die Jungen sprechen mit großer Bewunderung über den Wagenlenker.
  The boys speak about the charioteer with great admiration.
