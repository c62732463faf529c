cum-with: |
  Iūlia cum catulō per oppidum ambulat.
  Julia spaziert mit dem Welpen durch die Stadt.
  Julia walks through the town with the puppy.
sine: |
  Sine aquā neque rosae neque agnī valent.
  Ohne Wasser gedeihen weder Rosen noch Lämmer.
  Without water neither roses nor lambs do well.
navigare: |
  Titus hodiē in Graeciam nāvigat.
  Titus segelt heute nach Griechenland.
  Titus is sailing to Greece today.
navicula: |
  Fīdus in nāviculā sedet et aquam spectat.
  Fidus sitzt im Boot und betrachtet das Wasser.
  Fidus sits in the boat and looks at the water.
ventus: |
  Nautae nōn nāvigant, nam ventum exspectant.
  Die Seeleute segeln nicht, denn sie warten auf Wind.
  The sailors are not sailing, for they are waiting for wind.
ab: |
  Servī vīnum ā nāviculā ad tabernam portant.
  Die Sklaven tragen den Wein vom Boot zum Gasthaus.
  The slaves carry the wine from the boat to the inn.
ex: |
  Catulus cum cibō ē tabernā properat.
  Der Welpe eilt mit dem Essen aus dem Gasthaus.
  The puppy hurries out of the inn with the food.
insula: |
  Nōnne Sicilia īnsula est?
  Ist Sizilien etwa keine Insel?
  Surely Sicily is an island?
terra: |
  Subitō nauta clāmat: "Terram videō!"
  Plötzlich ruft ein Seemann: "Ich sehe Land!"
  Suddenly a sailor shouts, "I see land!"
unda: |
  Undae nāviculam ad īnsulam portant.
  Die Wellen tragen das Boot zur Insel.
  The waves carry the boat to the island.
de: |
  Mārcus dē nāviculā in undās spectat.
  Marcus schaut vom Boot herab in die Wellen.
  Marcus looks down from the boat into the waves.
pro: |
  Prō cibō pecūniam damus.
  Für das Essen geben wir Geld.
  We give money for the food.
pugnare: |
  Cūr semper cum Quīntō pugnās, Mārce?
  Warum kämpfst du immer mit Quintus, Marcus?
  Why are you always fighting with Quintus, Marcus?
periculum: |
  Properāte, virī! Puer in perīculō est!
  Beeilt euch, Männer! Ein Junge ist in Gefahr!
  Hurry, men! A boy is in danger!
servare: |
  Nauta puerum ex undīs servat.
  Der Seemann rettet den Jungen aus den Wellen.
  The sailor saves the boy from the waves.
sub: |
  Ubi est pecūnia? Sub aquā est!
  Wo ist das Geld? Es ist unter Wasser!
  Where is the money? It is under the water!
caelum: |
  Nautae saepe caelum spectant, nam ventōs timent.
  Die Seeleute betrachten oft den Himmel, denn sie fürchten die Winde.
  Sailors often watch the sky, for they fear the winds.
rivus: |
  Ancilla aquam ē rīvō in vīllam portat.
  Die Sklavin trägt Wasser aus dem Bach ins Landhaus.
  The slave woman carries water from the stream into the country house.
habitare: |
  Tū in oppidō habitās, ego in īnsulā.
  Du wohnst in der Stadt, ich auf einer Insel.
  You live in the town, and I live on an island.
terrere: |
  Titus puellās fābulīs terret.
  Titus erschreckt die Mädchen mit seinen Geschichten.
  Titus frightens the girls with his stories.
