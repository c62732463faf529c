melior: |
  Amīcus fidēlis melior est quam(quam) aurum.
  Ein treuer Freund ist besser als Gold.
  A faithful friend is better than gold.
optimus: |
  Post longum iter famēs optimus coquus est.
  Nach einem langen Marsch ist Hunger der beste Koch.
  After a long journey hunger is the best cook.
maior: |
  Rāna maior esse vult quam(quam) taurus.
  Der Frosch will größer sein als der Stier.
  The frog wants to be bigger than the bull.
maximus: |
  Rōma maxima urbs Italiae est.
  Rom ist die größte Stadt Italiens.
  Rome is the biggest city in Italy.
solacium: |
  Epistulae tuae mihi in exsiliō maximum sōlācium praebent.
  Deine Briefe spenden mir in der Verbannung sehr großen Trost.
  Your letters give me very great comfort in exile.
peior: |
  Falsus(falsus) amīcus peior est quam(quam) inimīcus.
  Ein falscher Freund ist schlimmer als ein Feind.
  A false friend is worse than an enemy.
pessimus: |
  Iste poēta pessimus est, sed sē optimum esse putat.
  Dieser Dichter da ist der schlechteste, aber er glaubt, der beste zu sein.
  That poet is the worst, but he thinks that he is the best.
minor: |
  Mūs, quamquam minor est, leōnem servāre potest.
  Obwohl die Maus kleiner ist, kann sie den Löwen retten.
  Although the mouse is smaller, it can save the lion.
minimus: |
  Etiam minima formīca magnum onus portat.
  Auch die kleinste Ameise trägt eine große Last.
  Even the smallest ant carries a big load.
cella: |
  Fīdus ante cellam sedet, in quā(qui) coquus carnem servat.
  Fidus sitzt vor der Kammer, in der der Koch das Fleisch aufbewahrt.
  Fidus is sitting outside the small room in which the cook keeps the meat.
plus: |
  Fīdus semper plūs cibī vult.
  Fidus will immer mehr Futter.
  Fidus always wants more food.
plurimus: |
  Nāvēs ex Āfricā plūrimum frūmentum Rōmam vehunt.
  Die Schiffe bringen aus Afrika sehr viel Getreide nach Rom.
  The ships carry a great deal of grain from Africa to Rome.
complures: |
  Propter imbrēs complūrēs diēs Sinuessae mānsimus.
  Wegen der Regengüsse blieben wir mehrere Tage in Sinuessa.
  Because of the downpours we stayed at Sinuessa for several days.
appetere: |
  Caesar iam adulēscēns maximōs honōrēs appetēbat.
  Caesar erstrebte schon als junger Mann die größten Ehren.
  Even as a young man Caesar strove for the greatest honours.
beatus: |
  Fīdus beātus est: maximum os invēnit.
  Fidus ist glücklich: Er hat einen riesengroßen Knochen gefunden.
  Fidus is happy: he has found a very big bone.
summus: |
  Rōmae duo cōnsulēs(consul) summum imperium habēbant.
  In Rom hatten zwei Konsuln die höchste Befehlsgewalt.
  In Rome two consuls held the highest power.
proximus: |
  Ubi(ubi) est proxima taberna? Famēs nōs urget.
  Wo ist das nächste Wirtshaus? Uns plagt der Hunger.
  Where is the nearest inn? Hunger is pressing us hard.
gradus: |
  Quīndecim gradūs ad iānuam templī dūcunt.
  Fünfzehn Stufen führen zur Tür des Tempels.
  Fifteen steps lead to the door of the temple.
implere: |
  Dāvus pōcula hospitum vīnō optimō implet.
  Davus füllt die Becher der Gäste mit dem besten Wein.
  Davus fills the guests' cups with the best wine.
prudentia: |
  Ulixēs prūdentiā, nōn vīribus, maxima perīcula superāvit.
  Odysseus überwand die größten Gefahren durch Klugheit, nicht durch Kraft.
  Ulysses overcame the greatest dangers by good sense, not by strength.
extremus: |
  Brundisium in extrēmā parte Italiae est.
  Brundisium liegt im äußersten Teil Italiens.
  Brundisium is in the furthest part of Italy.
supremus: |
  Senex suprēmō vītae diē fīliōs ad sē vocāvit.
  Am letzten Tag seines Lebens rief der alte Mann seine Söhne zu sich.
  On the last day of his life the old man called his sons to him.
senectus: |
  Avus etiam in senectūte cotīdiē plūra discere vult.
  Der Großvater will auch im hohen Alter täglich mehr lernen.
  Even in his old age Grandfather wants to learn more every day.
rogus: |
  Rōmānī corpus Caesaris in rogō ussērunt.
  Die Römer verbrannten Caesars Leichnam auf einem Scheiterhaufen.
  The Romans burnt Caesar's body on a funeral pyre.
restare: |
  Maiōrem partem itineris cōnfēcimus; minor restat.
  Den größeren Teil des Weges haben wir zurückgelegt; der kleinere bleibt übrig.
  We have completed the greater part of the journey; the smaller part remains.
fortunatus: |
  Nauta fortūnātus ē maximā tempestāte salvus rediit.
  Der glückliche Seemann kehrte wohlbehalten aus einem gewaltigen Sturm zurück.
  The fortunate sailor came back safe from a very great storm.
principium: |
  Prīncipium fābulae melius(melior) erat quam(quam) fīnis.
  Der Anfang der Geschichte war besser als das Ende.
  The beginning of the story was better than the end.
furere: |
  Coquus furit, quia Fīdus optimam carnem rapuit.
  Der Koch rast vor Wut, weil Fidus das beste Fleisch geraubt hat.
  The cook is raging because Fidus has stolen the best meat.
incidere: |
  Vir sapiēns(sapiens), dum caelum spectat, in fossam incidit.
  Während der weise Mann den Himmel betrachtet, fällt er in einen Graben hinein.
  While the wise man is looking at the sky, he falls into a ditch.
saltem: |
  Sī plūs dare nōn potes, dā mihi ūnum saltem nummum!
  Wenn du nicht mehr geben kannst, gib mir wenigstens eine einzige Münze!
  If you cannot give more, give me at least one coin!
