capere: |
  Fīdus rānam capere temptat, sed rāna iam in aquā est.
  Fidus versucht, einen Frosch zu fangen, aber der Frosch ist schon im Wasser.
  Fidus tries to catch a frog, but the frog is already in the water.
facere: |
  Quid discipulī faciunt, dum magister dormit?
  Was machen die Schüler, während der Lehrer schläft?
  What do the pupils do while the teacher is asleep?
formica: |
  Formīcae parvae sunt, sed semper labōrant.
  Ameisen sind klein, aber sie arbeiten immer.
  Ants are small, but they are always working.
frumentum: |
  Nautae frūmentum ex Siciliā in Italiam portant.
  Die Seeleute bringen Getreide aus Sizilien nach Italien.
  The sailors carry grain from Sicily to Italy.
consilium: |
  Cōnsilium tuum bonum est, sed pecūniam nōn habēmus.
  Dein Plan ist gut, aber wir haben kein Geld.
  Your plan is good, but we have no money.

cupere: |
  Fīlia equum cupit, fīlius nāviculam.
  Die Tochter wünscht sich ein Pferd, der Sohn ein Boot.
  The daughter wants a horse, the son a boat.
accipere: |
  Sī Fīdus pāret, ā Mārcō cibum accipit.
  Wenn Fidus gehorcht, bekommt er von Marcus Futter.
  If Fidus obeys, he receives food from Marcus.
cicada: |
  Cicādās saepe audīmus, sed numquam vidēmus.
  Die Zikaden hören wir oft, aber wir sehen sie nie.
  We often hear the cicadas, but we never see them.
cantare: |
  Coquus bene cēnam parat, sed male cantat.
  Der Koch bereitet das Essen gut zu, aber er singt schlecht.
  The cook prepares dinner well, but he sings badly.
satis: |
  Cēna Fīdō numquam satis magna est.
  Die Mahlzeit ist Fidus nie groß genug.
  Dinner is never big enough for Fidus.

fugere: |
  Rānae in rīvum fugiunt, quod taurus appropinquat.
  Die Frösche fliehen in den Bach, weil sich der Stier nähert.
  The frogs flee into the stream because the bull is approaching.
conspicere: |
  Post multa perīcula nautae tandem terram cōnspiciunt.
  Nach vielen Gefahren erblicken die Seeleute endlich Land.
  After many dangers the sailors at last catch sight of land.
trahere: |
  Trahite nāviculam ex aquā, virī!
  Zieht das Boot aus dem Wasser, Männer!
  Drag the boat out of the water, men!
locus: |
  Locus puellīs placet, quia ibi multae rosae sunt.
  Der Ort gefällt den Mädchen, weil es dort viele Rosen gibt.
  The place pleases the girls because there are many roses there.
fortasse: |
  Dāvus nōn respondet; fortasse iam dormit.
  Davus antwortet nicht; vielleicht schläft er schon.
  Davus does not answer; perhaps he is already asleep.

rapere: |
  Lupī agnum rapiunt et in silvam trahunt.
  Die Wölfe rauben ein Lamm und schleppen es in den Wald.
  The wolves snatch a lamb and drag it into the wood.
edere-eat: |
  Dum edimus, Fīdus sub mēnsā cibum exspectat.
  Während wir essen, wartet Fidus unter dem Tisch auf Futter.
  While we are eating, Fidus waits for food under the table.
bibere: |
  Quis ē pōculō meō bibit?
  Wer trinkt aus meinem Becher?
  Who is drinking from my cup?
emere: |
  Ancilla in forō frūmentum vīnumque emit.
  Die Sklavin kauft auf dem Markt Getreide und Wein.
  The slave woman buys grain and wine at the market.
ergo: |
  Fīdus nihil edit; ergō nōn valet.
  Fidus frisst nichts; also ist er nicht gesund.
  Fidus is eating nothing; therefore he is not well.

incipere: |
  Tacēte, nam magister legere incipit!
  Seid still, denn der Lehrer fängt an zu lesen!
  Be quiet, for the teacher is beginning to read!
vivere: |
  Sine aquā neque bēstiae neque herbae vīvunt.
  Ohne Wasser leben weder Tiere noch Pflanzen.
  Neither animals nor plants live without water.
colligere: |
  Fēminae prope silvam herbās colligunt.
  Die Frauen sammeln in der Nähe des Waldes Kräuter.
  The women are collecting herbs near the wood.
annus: |
  Post multōs annōs amīcum iterum videō.
  Nach vielen Jahren sehe ich meinen Freund wieder.
  After many years I see my friend again.
cura: |
  Cum pecūniā saepe cūrae veniunt.
  Mit dem Geld kommen oft die Sorgen.
  Cares often come with money.
