kalendae: |
  Kalendīs Iānuāriīs novī cōnsulēs(consul) magistrātum ineunt.
  An den Kalenden des Januars (am 1. Januar) treten die neuen Konsuln ihr Amt an.
  On the Kalends of January (1 January) the new consuls enter office.
nonae: |
  Nōnīs Decembribus senātus dē poenā coniūrātōrum(coniurati) dēlīberāvit.
  An den Nonen des Dezembers (am 5. Dezember) beriet der Senat über die Strafe der Verschwörer.
  On the Nones of December (5 December) the senate debated the punishment of the conspirators.
pridie: |
  Caesar Īdibus Mārtiīs occīsus est; prīdiē apud amīcum cēnāverat.
  Caesar wurde an den Iden des März getötet; am Tag vorher hatte er bei einem Freund gespeist.
  Caesar was killed on the Ides of March; the day before, he had dined at a friend's house.
avunculus: |
  Avunculus meus mātrī, sorōrī suae, saepe scrībit.
  Mein Onkel schreibt oft an meine Mutter, seine Schwester.
  My uncle often writes to my mother, his sister.
hodiernus: |
  Via Appia usque ad hodiernum diem exstat.
  Die Via Appia ist bis zum heutigen Tag erhalten.
  The Appian Way survives to the present day.
tabella: |
  Iūlia pauca verba in tabellā scrīpsit et ad amīcam mīsit.
  Julia schrieb ein paar Worte auf eine Schreibtafel und schickte sie an ihre Freundin.
  Julia wrote a few words on a writing tablet and sent them to her friend.
stilus: |
  Scrībere nōn possum, magister: Fīdus stilum meum abstulit.
  Ich kann nicht schreiben, Herr Lehrer: Fidus hat meinen Griffel weggetragen.
  I cannot write, sir: Fidus has carried off my stylus.
charta: |
  Plūra scrīberem, nisi charta iam plēna esset.
  Ich würde mehr schreiben, wenn das Papyrusblatt nicht schon voll wäre.
  I would write more if the sheet of papyrus were not already full.
signare: |
  Lūcius epistulam ānulō signat et Dāvō trādit.
  Lucius versiegelt den Brief mit seinem Ring und übergibt ihn Davus.
  Lucius seals the letter with his ring and hands it to Davus.
hesternus: |
  Ex cēnā hesternā nihil nisi pānis restat.
  Vom gestrigen Essen ist nichts als Brot übrig.
  Nothing but bread is left from yesterday's dinner.
valetudo: |
  Ambulāre et natāre valētūdinī prōdest.
  Spazierengehen und Schwimmen nützen der Gesundheit.
  Walking and swimming are good for your health.
lectica: |
  Quattuor servī(servus) senātōrem lectīcā per forum portant.
  Vier Sklaven tragen den Senator in einer Sänfte über das Forum.
  Four slaves are carrying the senator through the forum in a litter.
recumbere: |
  Avus merīdiē in umbrā recumbit et paulisper dormit.
  Der Großvater legt sich mittags im Schatten hin und schläft ein Weilchen.
  At midday Grandfather lies down in the shade and sleeps for a little while.
flagitare: |
  Cotīdiē epistulās flāgitās, ipse numquam scrībis!
  Täglich forderst du Briefe, selbst schreibst du nie!
  Every day you demand letters, but you never write yourself!
mendax: |
  Pāstōrī mendācī nēmō crēdidit, cum(cum-when) lupus vērē vēnit.
  Dem lügnerischen Hirten glaubte niemand, als der Wolf wirklich kam.
  Nobody believed the lying shepherd when the wolf really came.
eruptio: |
  Ēruptiōne Vesuviī complūra oppida dēlēta sunt.
  Durch den Ausbruch des Vesuvs wurden mehrere Städte zerstört.
  Several towns were destroyed by the eruption of Vesuvius.
fragor: |
  Arbor vetus magnō cum(cum-with) fragōre cecidit.
  Der alte Baum fiel mit lautem Krachen um.
  The old tree fell with a great crash.
ater: |
  Nūbēs(nubes) ātrae imbrem nūntiant.
  Schwarze Wolken kündigen Regen an.
  Black clouds announce rain.
collabi: |
  Terrae mōtū(motus) multae domūs collāpsae sunt.
  Durch das Erdbeben stürzten viele Häuser ein.
  Many houses collapsed in the earthquake.
gubernare: |
  Difficile est nāvem inter scopulōs gubernāre.
  Es ist schwierig, ein Schiff zwischen Klippen zu steuern.
  It is difficult to steer a ship between rocks.
caligo: |
  Propter cālīginem nautae lītus vidēre nōn poterant.
  Wegen des Nebels konnten die Seeleute die Küste nicht sehen.
  Because of the fog the sailors could not see the shore.
densus: |
  In silvā dēnsā sōl vix cernitur.
  Im dichten Wald ist die Sonne kaum zu sehen.
  In the thick forest the sun can hardly be seen.
odor: |
  Odor carnis Fīdum in culīnam dūcit.
  Der Geruch des Fleisches führt Fidus in die Küche.
  The smell of meat leads Fidus into the kitchen.
spirare: |
  Tam celeriter cucurrī, ut vix spīrāre possim.
  Ich bin so schnell gelaufen, dass ich kaum atmen kann.
  I have run so fast that I can hardly breathe.
abscedere: |
  Dum cēnāmus, Fīdus ā mēnsā nōn abscēdit.
  Solange wir essen, geht Fidus nicht vom Tisch weg.
  While we are having dinner, Fidus does not go away from the table.
compellere: |
  Pāstor ante noctem ovēs in spēluncam compellit.
  Der Hirte treibt die Schafe vor der Nacht in eine Höhle.
  Before nightfall the shepherd drives the sheep into a cave.
immotus: |
  Lepus immōtus in herbā iacet, nē ab aquilā cōnspiciātur.
  Der Hase liegt unbeweglich im Gras, damit er nicht vom Adler erblickt wird.
  The hare lies motionless in the grass so as not to be spotted by the eagle.
invocare: |
  Nautae in tempestāte Neptūnum invocant.
  Die Seeleute rufen im Sturm Neptun an.
  In a storm sailors call upon Neptune.
intervenire: |
  Puerī diūtius pugnāvissent, nisi māter intervēnisset.
  Die Jungen hätten länger gekämpft, wenn nicht die Mutter dazwischengekommen wäre.
  The boys would have fought for longer if their mother had not intervened.
pronus: |
  Aurīga prōnus in currū stat et equōs incitat.
  Der Wagenlenker steht vorgebeugt auf dem Wagen und treibt die Pferde an.
  The charioteer stands leaning forward in his chariot and urges on the horses.
