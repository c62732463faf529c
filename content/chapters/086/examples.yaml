immemor: |
  Īcarus perīculī immemor ad sōlem volāvit.
  Ohne an die Gefahr zu denken, flog Ikarus zur Sonne.
  Forgetful of the danger, Icarus flew towards the sun.
imperitus: |
  Homō nāvigandī imperītus gubernātor esse nōn potest.
  Ein Mensch, der im Segeln unerfahren ist, kann nicht Steuermann sein.
  A person inexperienced in sailing cannot be a helmsman.
recordari: |
  Ulixēs cotīdiē patriam(patria) et uxōrem recordābātur.
  Odysseus erinnerte sich täglich an seine Heimat und seine Frau.
  Every day Ulysses remembered his homeland and his wife.
misereri: |
  Coquus catulī miserētur eīque aliquid carnis dat.
  Der Koch hat Mitleid mit dem Welpen und gibt ihm etwas Fleisch.
  The cook pities the puppy and gives him some meat.
philosophia: |
  Amor(amor) philosophiae multōs Rōmānōs Athēnās dūxit.
  Die Liebe zur Philosophie führte viele Römer nach Athen.
  Love of philosophy led many Romans to Athens.
arguere: |
  Cāseus abest, et Syra catulum fūrtī arguit.
  Der Käse ist weg, und Syra beschuldigt den Welpen des Diebstahls.
  The cheese is missing, and Syra accuses the puppy of theft.
condemnare: |
  Iūdicēs(iudex) pīrātam multōrum scelerum condemnāvērunt.
  Die Richter verurteilten den Piraten wegen vieler Verbrechen.
  The judges convicted the pirate of many crimes.
absolvere: |
  Fīdus fūrtī absolūtus est, nam corvus cāseum rapuerat.
  Fidus wurde vom Vorwurf des Diebstahls freigesprochen, denn ein Rabe hatte den Käse geraubt.
  Fidus was acquitted of theft, for a raven had snatched the cheese.
particeps: |
  Quī(qui) labōris particeps fuit, etiam praemiī particeps erit.
  Wer an der Arbeit beteiligt war, wird auch an der Belohnung beteiligt sein.
  Whoever has shared in the work will also share in the reward.
ignominia: |
  Metus ignōminiae mīlitēs in aciē retinuit.
  Die Furcht vor der Schande hielt die Soldaten in der Schlachtreihe.
  Fear of disgrace kept the soldiers in the battle line.
nihilum: |
  Fīdus aurum nihilī facit, ossa plūrimī.
  Gold gilt Fidus nichts, Knochen dagegen sehr viel.
  Fidus thinks nothing of gold, but a great deal of bones.
despicere: |
  Stultī hominis est pauperēs dēspicere.
  Es ist das Zeichen eines dummen Menschen, die Armen zu verachten.
  It is the mark of a foolish person to despise the poor.
egestas: |
  Multī poētae magnī ingeniī in egestāte vīxērunt.
  Viele Dichter von großer Begabung lebten in Armut.
  Many poets of great talent lived in poverty.
expers: |
  Bēstiae ratiōnis expertēs esse dīcuntur, sed Fīdus omnia intellegit.
  Tiere sollen ohne Vernunft sein, aber Fidus versteht alles.
  Animals are said to be without reason, but Fidus understands everything.
modestia: |
  Cincinnātus, vir magnae modestiae, post victōriam ad arātrum rediit.
  Cincinnatus, ein Mann von großer Bescheidenheit, kehrte nach dem Sieg zum Pflug zurück.
  Cincinnatus, a man of great modesty, returned to his plough after the victory.
dolium: |
  Quantum(quantus) vīnī in hōc dōliō est?
  Wie viel Wein ist in diesem Fass?
  How much wine is there in this jar?
inops: |
  Rēgis(rex) bonī(bonus) est cīvēs inopēs adiuvāre.
  Es ist die Pflicht eines guten Königs, mittellose Bürger zu unterstützen.
  It is the duty of a good king to help destitute citizens.
modicus: |
  Labor modicus corporī prōdest, nimius nocet.
  Mäßige Anstrengung nützt dem Körper, übermäßige schadet ihm.
  Moderate work is good for the body, but too much harms it.
requiescere: |
  Post iter trium diērum tandem requiēscimus.
  Nach einer Reise von drei Tagen ruhen wir uns endlich aus.
  After a journey of three days we are resting at last.
en: |
  Ēn Tarracīna! Ibi satis(satis) cibī inveniēmus.
  Sieh da, Tarracina! Dort werden wir genug zu essen finden.
  Look, Tarracina! We shall find enough food there.
parcus: |
  Senex parcus piscem minōris emere vult.
  Der sparsame Alte will den Fisch billiger kaufen.
  The thrifty old man wants to buy the fish for less.
vitis: |
  Haec vītis plūs ūvārum fert quam(quam) illa.
  Dieser Weinstock trägt mehr Trauben als jener.
  This vine bears more grapes than that one.
vertex: |
  In vertice montis etiam aestāte aliquid nivis manet.
  Auf dem Gipfel des Berges bleibt auch im Sommer etwas Schnee.
  On the summit of the mountain some snow remains even in summer.
undeviginti: |
  Augustus, adulēscēns ūndēvīgintī annōrum, iam exercituī praeerat.
  Als junger Mann von neunzehn Jahren führte Augustus schon ein Heer.
  As a young man of nineteen, Augustus was already in command of an army.
purgare: |
  Dāvī est ātrium cotīdiē pūrgāre.
  Es ist die Aufgabe des Davus, täglich das Atrium zu reinigen.
  It is Davus's job to clean the atrium every day.
ludibrium: |
  Lepus testūdinem per lūdibrium "vēlōcissimam omnium" vocābat.
  Der Hase nannte die Schildkröte zum Spott "die Schnellste von allen".
  In mockery the hare used to call the tortoise "the swiftest of all".
interitus: |
  Aenēās interitūs Trōiae numquam oblītus est.
  Äneas vergaß den Untergang Trojas niemals.
  Aeneas never forgot the destruction of Troy.
adigere: |
  Cupiditās aurī(aurum) multōs hominēs ad scelera adēgit.
  Die Gier nach Gold hat viele Menschen zu Verbrechen getrieben.
  Greed for gold has driven many people to crimes.
vetustas: |
  Hoc templum propter vetustātem magnī aestimātur.
  Dieser Tempel wird wegen seines hohen Alters sehr geschätzt.
  This temple is highly valued because of its great age.
audacter: |
  Quis vestrum(vos) audācter in spēluncam intrābit?
  Wer von euch wird kühn in die Höhle hineingehen?
  Which of you will boldly enter the cave?
