possidere: |
  Sī vīllam possidērem, omnēs amīcōs invītārem.
  Wenn ich ein Landhaus besäße, würde ich alle Freunde einladen.
  If I possessed a country house, I would invite all my friends.
avarus: |
  Senex avārus etiam noctū nummōs suōs numerat.
  Der habgierige alte Mann zählt sogar nachts seine Münzen.
  The greedy old man counts his coins even at night.
votum: |
  Sī deī omnia vōta audīrent, Fīdus semper ederet.
  Wenn die Götter alle Wünsche erhörten, würde Fidus immer fressen.
  If the gods listened to all wishes, Fidus would always be eating.
quasi: |
  Fīdus lātrābat, quasi fūr in hortō esset.
  Fidus bellte, als ob ein Dieb im Garten wäre.
  Fidus was barking as if there were a thief in the garden.
avaritia: |
  Sine(sine) avāritiā hominēs beātius vīverent.
  Ohne Habgier würden die Menschen glücklicher leben.
  Without greed, people would live more happily.
epulae: |
  Rēx epulās magnificās parārī iussit.
  Der König ließ ein prächtiges Festmahl zubereiten.
  The king ordered a magnificent feast to be prepared.
gustare: |
  Sī coquus essem, omnēs cibōs ipse gustārem.
  Wenn ich Koch wäre, würde ich alle Speisen selbst probieren.
  If I were a cook, I would taste all the dishes myself.
potare: |
  Mīlitēs fessī aquam ē galeīs pōtābant.
  Die müden Soldaten tranken Wasser aus ihren Helmen.
  The tired soldiers were drinking water from their helmets.
sitis: |
  Nisi sitis nōs vexāret, fontem nōn quaererēmus.
  Wenn uns der Durst nicht quälte, würden wir keine Quelle suchen.
  If thirst were not troubling us, we would not be looking for a spring.
avidus: |
  Fīdus, semper cibī avidus, sub mēnsā sedet.
  Fidus, immer gierig nach Futter, sitzt unter dem Tisch.
  Fidus, always greedy for food, is sitting under the table.
abundare: |
  Sicilia frūmentō abundat, Italia vīnō.
  Sizilien hat Getreide im Überfluss, Italien Wein.
  Sicily has plenty of grain, and Italy plenty of wine.
egere: |
  Sī sānus essēs, medicō nōn egērēs.
  Wenn du gesund wärst, würdest du keinen Arzt brauchen.
  If you were healthy, you would not need a doctor.
lucrum: |
  Mercātōrēs spē lucrī maria trānseunt.
  In der Hoffnung auf Gewinn überqueren die Kaufleute die Meere.
  Merchants cross the seas in the hope of profit.
nimius: |
  Nimius calor flōribus nocet.
  Zu große Hitze schadet den Blumen.
  Too much heat harms flowers.
satiare: |
  Ūnus mūs leōnem nōn satiat.
  Eine einzige Maus sättigt einen Löwen nicht.
  One mouse does not satisfy a lion.
implorare: |
  Nautae tempestāte territī Neptūnum implōrābant: "Servā(servare) nōs!"
  Vom Sturm erschreckt, flehten die Seeleute Neptun an: "Rette uns!"
  Frightened by the storm, the sailors implored Neptune, "Save us!"
stultitia: |
  Corvus propter stultitiam suam cāseum āmīsit.
  Der Rabe verlor wegen seiner Dummheit den Käse.
  The raven lost the cheese because of his own stupidity.
fluvius: |
  Sī pōns hīc esset, fluvium sine(sine) perīculō trānsīrēmus.
  Wenn hier eine Brücke wäre, würden wir den Fluss ohne Gefahr überqueren.
  If there were a bridge here, we would cross the river without danger.
color: |
  Autumnō folia colōrem mūtant.
  Im Herbst ändern die Blätter ihre Farbe.
  In autumn the leaves change colour.
circa: |
  Circā forum multae tabernae sunt.
  Um das Forum herum gibt es viele Läden.
  There are many shops around the forum.
asinus: |
  Sī asinum habērem, hoc onus ipse nōn ferrem.
  Wenn ich einen Esel hätte, würde ich diese Last nicht selbst tragen.
  If I had a donkey, I would not be carrying this load myself.
apportare: |
  Mārcus pilam iacit, Fīdus autem rāmum apportat.
  Marcus wirft einen Ball, Fidus aber bringt einen Ast herbei.
  Marcus throws a ball, but Fidus brings a branch.
lente: |
  Testūdō lentē prōcēdit, sed numquam cōnsistit.
  Die Schildkröte kommt langsam voran, aber sie bleibt nie stehen.
  The tortoise moves forward slowly, but it never stops.
vestimentum: |
  Toga vestīmentum cīvis Rōmānī est.
  Die Toga ist das Kleidungsstück des römischen Bürgers.
  The toga is the garment of a Roman citizen.
quingenti: |
  In ūnā(unus) cohorte quīngentī ferē(fere) mīlitēs erant.
  In einer Kohorte waren ungefähr fünfhundert Soldaten.
  There were about five hundred soldiers in one cohort.
gignere: |
  Āfrica leōnēs et elephantōs gignit.
  Afrika bringt Löwen und Elefanten hervor.
  Africa produces lions and elephants.
stringere: |
  Signō datō gladiātor gladium strīnxit.
  Als das Zeichen gegeben worden war, zog der Gladiator sein Schwert.
  When the signal had been given, the gladiator drew his sword.
barba: |
  Sī barba sapientiam daret, avus meus omnium sapientissimus esset.
  Wenn ein Bart Weisheit verleihen würde, wäre mein Großvater der Weiseste von allen.
  If a beard gave wisdom, my grandfather would be the wisest of all.
singularis: |
  Caesar celeritāte singulārī hostēs terrēbat.
  Caesar erschreckte die Feinde durch seine einzigartige Schnelligkeit.
  Caesar used to frighten his enemies with his unique speed.
propior: |
  Lūna terrae propior est quam(quam) sōl.
  Der Mond ist der Erde näher als die Sonne.
  The moon is nearer to the earth than the sun is.
