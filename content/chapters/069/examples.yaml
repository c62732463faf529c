ut: |
  Fīdus lātrat, ut iānuam aperiāmus.
  Fidus bellt, damit wir die Tür öffnen.
  Fidus is barking so that we will open the door.
gubernator: |
  Gubernātor vigilābat, ut cēterī dormīre possent.
  Der Steuermann wachte, damit die Übrigen schlafen konnten.
  The helmsman stayed awake so that the others could sleep.
scopulus: |
  Cavēte, nautae, nē ventus nāvem in scopulōs agat!
  Passt auf, Seeleute, dass der Wind das Schiff nicht auf die Klippen treibt!
  Take care, sailors, that the wind does not drive the ship onto the rocks!
obsecrare: |
  Iūlia patrem obsecrāvit, nē Fīdum pūnīret.
  Julia flehte ihren Vater an, Fidus nicht zu bestrafen.
  Julia begged her father not to punish Fidus.
vastus: |
  Nāvicula nostra trēs diēs in marī vastō errāvit.
  Unser Boot irrte drei Tage lang auf dem riesigen Meer umher.
  For three days our boat wandered on the vast sea.
praecipere: |
  Medicus avō praecēpit, ut cotīdiē ambulāret.
  Der Arzt schrieb dem Großvater vor, täglich spazieren zu gehen.
  The doctor instructed Grandfather to go for a walk every day.
neve: |
  Magister nōs monet, nē clāmēmus nēve currāmus.
  Der Lehrer ermahnt uns, nicht zu schreien und nicht zu rennen.
  The teacher warns us not to shout and not to run.
remus: |
  Ventō dēficiente nautae rēmōs sūmpsērunt.
  Als der Wind nachließ, nahmen die Seeleute die Ruder.
  As the wind was failing, the sailors took up the oars.
velum: |
  Neptūnum ōrāmus, ut ventus vēla impleat.
  Wir bitten Neptun, dass der Wind die Segel füllt.
  We pray to Neptune that the wind may fill the sails.
ancora: |
  Ancoram iacimus, nē undae nāvem auferant.
  Wir werfen den Anker, damit die Wellen das Schiff nicht forttragen.
  We drop the anchor so that the waves do not carry the ship away.
allicere: |
  Mārcus Fīdum carne allicit, ut eum lavet.
  Marcus lockt Fidus mit Fleisch an, um ihn zu waschen.
  Marcus lures Fidus with meat in order to wash him.
suavis: |
  Quid suāvius est quam(quam) cantus avium?
  Was ist lieblicher als der Gesang der Vögel?
  What is sweeter than the singing of birds?
sonus: |
  Sonus tubae mīlitēs ē somnō excitāvit.
  Der Klang der Trompete weckte die Soldaten aus dem Schlaf.
  The sound of the trumpet roused the soldiers from sleep.
ideo: |
  Ideō duās aurēs et ūnum ōs habēmus, ut multa audiāmus, pauca dīcāmus.
  Wir haben deshalb zwei Ohren und einen Mund, damit wir vieles hören und weniges sagen.
  We have two ears and one mouth for this reason: so that we may hear much and say little.
dirus: |
  In spēluncā obscūrā mōnstrum dīrum latēbat.
  In der dunklen Höhle war ein schreckliches Ungeheuer verborgen.
  A dreadful monster lay hidden in the dark cave.
providere: |
  Cornēlia prōvidet, nē convīvīs cibus dēsit.
  Cornelia sorgt dafür, dass es den Gästen nicht an Essen fehlt.
  Cornelia takes care that the guests do not lack food.
naufragium: |
  Mercātor naufragiō omnia praeter vītam āmīsit.
  Der Kaufmann verlor durch einen Schiffbruch alles außer seinem Leben.
  In a shipwreck the merchant lost everything except his life.
fluctus: |
  Flūctūs ingentēs nāvem hūc et illūc iactābant.
  Gewaltige Wogen warfen das Schiff hin und her.
  Huge waves were tossing the ship this way and that.
puppis: |
  Titus in puppī sedet, ut nāvem regat.
  Titus sitzt im Heck, um das Schiff zu lenken.
  Titus sits in the stern in order to steer the ship.
idcirco: |
  Īnfāns dormit; idcircō vōs rogō(rogare), ut taceātis.
  Das Kind schläft; darum bitte ich euch zu schweigen.
  The baby is asleep; for that reason I ask you to be quiet.
impetrare: |
  Lēgātī multīs precibus pācem impetrāvērunt.
  Mit vielen Bitten erreichten die Gesandten den Frieden.
  With many pleas the envoys obtained peace.
mandare: |
  Lūcius Dāvō mandāvit, ut piscēs emeret.
  Lucius trug Davus auf, Fische zu kaufen.
  Lucius instructed Davus to buy some fish.
impellere: |
  Famēs lupum impulit, ut ē silvā exīret.
  Der Hunger trieb den Wolf dazu an, aus dem Wald herauszukommen.
  Hunger drove the wolf to come out of the wood.
argumentum: |
  Fīdus cāseum in ōre tenet: hoc certum fūrtī argūmentum est.
  Fidus hält den Käse im Maul: Das ist ein sicherer Beweis für den Diebstahl.
  Fidus is holding the cheese in his mouth: this is certain proof of the theft.
propterea: |
  Mārcus aeger est; proptereā māter eī suādet, ut domī maneat.
  Marcus ist krank; deswegen rät ihm die Mutter, zu Hause zu bleiben.
  Marcus is ill; for that reason his mother advises him to stay at home.
invadere: |
  Rōmānī vāllum exstrūxērunt, nē hostēs in prōvinciam invāderent.
  Die Römer errichteten einen Wall, damit die Feinde nicht in die Provinz eindrangen.
  The Romans built a rampart so that the enemy would not invade the province.
pulsare: |
  Ōrō tē, nē asinum pulsēs: fessus est, nōn piger.
  Ich bitte dich, den Esel nicht zu schlagen: Er ist müde, nicht faul.
  I beg you not to hit the donkey: he is tired, not lazy.
tellus: |
  Post hiemem tellūs novōs flōrēs gignit.
  Nach dem Winter bringt die Erde neue Blumen hervor.
  After winter the earth produces new flowers.
inferus: |
  Orpheus deōs īnferōs ōrāvit, ut sibi uxōrem redderent.
  Orpheus bat die Götter der unteren Welt, ihm seine Frau zurückzugeben.
  Orpheus begged the gods of the lower world to give him back his wife.
tenuis: |
  Tunica tenuis nōs ā frīgore nōn dēfendit.
  Eine dünne Tunika schützt uns nicht vor der Kälte.
  A thin tunic does not protect us from the cold.
