aquaeductus: |
  Rōmānī ad aquam in urbēs dūcendam aquaeductūs aedificāvērunt.
  Die Römer bauten Wasserleitungen, um Wasser in die Städte zu leiten.
  The Romans built aqueducts to bring water into their cities.
reficere: |
  Post tempestātem fabrī ad tēctum(tectum) reficiendum vēnērunt.
  Nach dem Sturm kamen Handwerker, um das Dach auszubessern.
  After the storm, workmen came to repair the roof.
construere: |
  Avēs vēre in nīdīs cōnstruendīs occupātae(occupatus) sunt.
  Die Vögel sind im Frühling damit beschäftigt, Nester zu bauen.
  In spring the birds are busy building nests.
censor: |
  Cēnsōrēs cīvium numerandōrum causā creābantur.
  Die Zensoren wurden gewählt, um die Bürger zu zählen.
  Censors were elected in order to count the citizens.
purus: |
  Aqua huius fontis tam pūra est, ut lapidēs numerāre possīs.
  Das Wasser dieser Quelle ist so rein, dass du die Steine zählen kannst.
  The water of this spring is so pure that you can count the stones.
amnis: |
  Mīlitēs amnis trānseundī causā ratēs fēcērunt.
  Die Soldaten bauten Flöße, um den Strom zu überqueren.
  The soldiers made rafts in order to cross the river.
fluere: |
  Tiberis per urbem Rōmam ad mare fluit.
  Der Tiber fließt durch die Stadt Rom zum Meer.
  The Tiber flows through the city of Rome to the sea.
haurire: |
  Syra cotīdiē aquae hauriendae causā ad fontem it.
  Syra geht täglich zur Quelle, um Wasser zu schöpfen.
  Every day Syra goes to the spring to draw water.
perducere: |
  Fīdus puerōs in silvā errantēs ad vīllam perdūxit.
  Fidus führte die Jungen, die im Wald umherirrten, zum Landhaus hin.
  Fidus led the boys, who were wandering in the wood, to the house.
secundum: |
  Pontis quaerendī causā secundum flūmen ambulāmus.
  Um eine Brücke zu suchen, gehen wir den Fluss entlang.
  We are walking along the river in order to look for a bridge.
distribuere: |
  Iūlia in cāseō distribuendō etiam dē catulō cōgitat.
  Beim Verteilen des Käses denkt Julia auch an den Welpen.
  In distributing the cheese, Julia thinks of the puppy too.
balneum: |
  Fīdus balneī vītandī causā sub lectō latet.
  Fidus hält sich unter dem Bett versteckt, um dem Bad zu entgehen.
  Fidus is hiding under the bed in order to avoid his bath.
aedilis: |
  Aedīlis in lūdīs parandīs magnam pecūniam cōnsūmpsit.
  Der Ädil verbrauchte bei der Vorbereitung der Spiele viel Geld.
  The aedile spent a lot of money on preparing the games.
locare: |
  Dux ad portās dēfendendās mīlitēs in mūrō locāvit.
  Der Anführer stellte zur Verteidigung der Tore Soldaten auf der Mauer auf.
  The leader placed soldiers on the wall to defend the gates.
sumptus: |
  Thermae ad populum dēlectandum magnō sūmptū aedificātae sunt.
  Die Thermen wurden mit großem Aufwand gebaut, um das Volk zu erfreuen.
  The baths were built at great expense to delight the people.
administrare: |
  Cicerō in prōvinciā administrandā iūstus fuit.
  Cicero war beim Verwalten seiner Provinz gerecht.
  Cicero was just in governing his province.
utilitas: |
  In mercibus vehendīs ūtilitās viārum bonārum appāret.
  Beim Befördern von Waren zeigt sich der Nutzen guter Straßen.
  The usefulness of good roads becomes clear in transporting goods.
materia: |
  Nautae māteriam ad nāvēs reficiendās ē silvā portant.
  Die Seeleute tragen Bauholz aus dem Wald, um die Schiffe auszubessern.
  The sailors are carrying timber out of the wood to repair the ships.
pridem: |
  Cōnsilium Rōmae vīsendae iam prīdem cēpimus.
  Den Plan, Rom zu besuchen, haben wir schon längst gefasst.
  We formed the plan of visiting Rome long ago.
repentinus: |
  Repentīnus imber spectātōrēs ē theātrō fugāvit.
  Ein plötzlicher Regen vertrieb die Zuschauer aus dem Theater.
  A sudden shower drove the spectators out of the theatre.
altitudo: |
  Altitūdō mūrōrum hostibus spem urbis capiendae adēmit.
  Die Höhe der Mauern nahm den Feinden die Hoffnung, die Stadt zu erobern.
  The height of the walls robbed the enemy of their hope of capturing the city.
latitudo: |
  Propter lātitūdinem flūminis alteram rīpam vix vidēmus.
  Wegen der Breite des Flusses sehen wir das andere Ufer kaum.
  Because of the width of the river we can hardly see the other bank.
nonaginta: |
  Senex nōnāgintā annōrum adhūc librōrum legendōrum studiōsus est.
  Der Greis von neunzig Jahren ist immer noch am Lesen von Büchern interessiert.
  The old man of ninety is still keen on reading books.
arvum: |
  Agricola duōs bovēs ad arva aranda ēmit.
  Der Bauer kaufte zwei Ochsen, um die Felder zu pflügen.
  The farmer bought two oxen to plough his fields.
subitus: |
  Subita tempestās nautās in portum redīre coēgit.
  Ein plötzlicher Sturm zwang die Seeleute, in den Hafen zurückzukehren.
  A sudden storm forced the sailors to return to harbour.
tingere: |
  Fēminae herbīs ad lānam tingendam ūtuntur.
  Die Frauen benutzen Kräuter, um Wolle zu färben.
  The women use herbs to dye wool.
palma: |
  In Āfricā viātōrēs sōlis vītandī causā sub palmīs sedent.
  In Afrika sitzen die Reisenden unter Palmen, um die Sonne zu meiden.
  In Africa travellers sit under palm trees in order to avoid the sun.
virilis: |
  Iūlia frātris terrendī causā vōcem virīlem imitātur.
  Um ihren Bruder zu erschrecken, ahmt Julia eine männliche Stimme nach.
  In order to frighten her brother, Julia imitates the voice of a man.
demens: |
  Quis tam dēmēns est, ut leōnem dormientem excitet?
  Wer ist so wahnsinnig, dass er einen schlafenden Löwen weckt?
  Who is so mad as to wake a sleeping lion?
temere: |
  In amīcīs(amicus) ēligendīs nōlī temere agere!
  Handle bei der Auswahl deiner Freunde nicht unüberlegt!
  Do not act rashly in choosing your friends!
