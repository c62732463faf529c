conari: |
  Fīdus caudam suam capere frūstrā cōnātur.
  Fidus versucht vergeblich, seinen Schwanz zu fangen.
  Fidus tries in vain to catch his own tail.
hortari: |
  Dux mīlitēs hortātus est, ut fortiter pugnārent.
  Der Anführer forderte die Soldaten auf, tapfer zu kämpfen.
  The leader urged the soldiers to fight bravely.
vereri: |
  Nautae īram Neptūnī verentur.
  Die Seeleute fürchten den Zorn Neptuns.
  The sailors fear the anger of Neptune.
lana: |
  Ovēs nōbīs et lac et lānam praebent.
  Die Schafe liefern uns sowohl Milch als auch Wolle.
  Sheep provide us with both milk and wool.
texere: |
  Pēnelopē vestem, quam(qui) texuerat, noctū clam solvēbat.
  Penelope trennte das Gewand, das sie gewebt hatte, nachts immer heimlich auf.
  At night Penelope would secretly undo the garment that she had woven.
mirari: |
  Coquus mīrātur, quod(quod-because) Fīdus hodiē nihil edit.
  Der Koch wundert sich, dass Fidus heute nichts frisst.
  The cook is surprised that Fidus is eating nothing today.
arbitrari: |
  Trōiānī Graecōs domum nāvigāvisse arbitrābantur.
  Die Trojaner meinten, die Griechen seien nach Hause gesegelt.
  The Trojans thought that the Greeks had sailed home.
polliceri: |
  Avus Iūliae novam pilam pollicitus est.
  Der Großvater hat Julia einen neuen Ball versprochen.
  Grandfather has promised Julia a new ball.
artificium: |
  Rōmānī multa artificia ē Graeciā in Italiam portāvērunt.
  Die Römer brachten viele Kunstwerke aus Griechenland nach Italien.
  The Romans carried many works of art from Greece to Italy.
peritus: |
  Gubernātor perītus etiam noctū scopulōs vītat.
  Ein erfahrener Steuermann weicht auch nachts den Klippen aus.
  A skilled helmsman avoids the rocks even at night.
gloriari: |
  Lepus celeritāte suā glōriābātur, sed testūdō vīcit.
  Der Hase prahlte mit seiner Schnelligkeit, doch die Schildkröte siegte.
  The hare used to boast of his speed, but the tortoise won.
admirari: |
  Mox Rōmae templa et theātra admīrābimur.
  Bald werden wir in Rom die Tempel und Theater bewundern.
  Soon we shall admire the temples and theatres in Rome.
intueri: |
  Cūr mē tam trīstibus oculīs intuēris, Fīde?
  Warum schaust du mich mit so traurigen Augen an, Fidus?
  Why are you looking at me with such sad eyes, Fidus?
aranea: |
  Quīntus leōnēs nōn timet, sed parvam arāneam horret.
  Quintus fürchtet keine Löwen, aber vor einer kleinen Spinne schaudert er.
  Quintus is not afraid of lions, but he shudders at a little spider.
candidus: |
  Quī magistrātum petēbat, togam candidam gerēbat.
  Wer sich um ein Amt bewarb, trug eine strahlend weiße Toga.
  A man who was standing for office wore a shining white toga.
precari: |
  Captīvī rēgem precātī sunt, ut sibi parceret.
  Die Gefangenen baten den König, sie zu verschonen.
  The prisoners begged the king to spare them.
fateri: |
  Fateor mē errāvisse; ignōsce mihi!
  Ich gebe zu, dass ich mich geirrt habe; verzeih mir!
  I admit that I was wrong; forgive me!
minari: |
  Ānser īrātus catulō nostrō minātur.
  Eine zornige Gans droht unserem Welpen.
  An angry goose is threatening our puppy.
genu: |
  Mārcus dē arbore cecidit et genū laesit.
  Marcus ist vom Baum gefallen und hat sich das Knie verletzt.
  Marcus has fallen out of a tree and hurt his knee.
gener: |
  Pompēius, quī fīliam Caesaris in mātrimōnium dūxerat, gener eius erat.
  Pompeius, der Caesars Tochter geheiratet hatte, war dessen Schwiegersohn.
  Pompey, who had married Caesar's daughter, was his son-in-law.
tueri: |
  Pāstor bonus ovēs ā lupīs(lupus) tuētur.
  Ein guter Hirte schützt seine Schafe vor den Wölfen.
  A good shepherd protects his sheep from the wolves.
imitari: |
  Quīntus vōcem magistrī tam bene imitātur, ut omnēs rīdeant.
  Quintus ahmt die Stimme des Lehrers so gut nach, dass alle lachen.
  Quintus imitates the teacher's voice so well that everyone laughs.
morari: |
  Cicerō in vīllā suā prope Formiās libenter morābātur.
  Cicero hielt sich gern in seinem Landhaus bei Formiae auf.
  Cicero liked to stay at his country house near Formiae.
fera: |
  Ferae ignem timent neque castrīs appropinquant.
  Die wilden Tiere fürchten das Feuer und nähern sich dem Lager nicht.
  The wild animals fear the fire and do not approach the camp.
immanis: |
  Ulixēs saxum immāne movēre nōn poterat.
  Odysseus konnte den riesigen Felsblock nicht bewegen.
  Ulysses could not move the huge rock.
suspicari: |
  Suspicor Fīdum scīre, ubi(ubi) cāseus sit.
  Ich vermute, dass Fidus weiß, wo der Käse ist.
  I suspect that Fidus knows where the cheese is.
confiteri: |
  Fūr tandem cōnfessus est sē ānulum abstulisse.
  Der Dieb gestand endlich, dass er den Ring gestohlen hatte.
  The thief finally confessed that he had stolen the ring.
occulte: |
  Iūlia catulō sub mēnsā iacentī occultē carnem dat.
  Julia gibt dem Welpen, der unter dem Tisch liegt, heimlich Fleisch.
  Julia secretly gives meat to the puppy lying under the table.
merx: |
  Mercātor glōriātur mercem suam optimam esse.
  Der Kaufmann prahlt, seine Ware sei die beste.
  The merchant boasts that his merchandise is the best.
cognitio: |
  Cognitiō sīderum nautīs ūtilissima est.
  Die Kenntnis der Gestirne ist für Seeleute sehr nützlich.
  Knowledge of the stars is very useful to sailors.
