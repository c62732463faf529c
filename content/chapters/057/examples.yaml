ipse: |
  Hodiē dominus ipse cēnam parat, nam coquus aeger est.
  Heute bereitet der Herr selbst das Essen zu, denn der Koch ist krank.
  Today the master himself is preparing dinner, for the cook is ill.
idem: |
  Avus nōbīs semper eandem fābulam nārrat.
  Der Großvater erzählt uns immer dieselbe Geschichte.
  Grandfather always tells us the same story.
iste: |
  Iste canis(canis) iterum cāseum meum rapuit!
  Dieser Hund da hat schon wieder meinen Käse geraubt!
  That dog of yours has stolen my cheese again!
theatrum: |
  Tōta familia in theātrum it, quia ibi fābula nova agitur.
  Die ganze Familie geht ins Theater, weil dort ein neues Stück aufgeführt wird.
  The whole family is going to the theatre because a new play is being performed there.
scaena: |
  Subitō Fīdus in scaenam currit, et omnēs spectātōrēs rīdent.
  Plötzlich läuft Fidus auf die Bühne, und alle Zuschauer lachen.
  Suddenly Fidus runs onto the stage, and all the spectators laugh.
persona: |
  Sub istā persōnā trīstī vultus laetus latet.
  Unter dieser traurigen Maske da verbirgt sich ein fröhliches Gesicht.
  A happy face is hiding under that sad mask of yours.
error: |
  Magister ipse errōrem suum nōn animadverterat.
  Der Lehrer selbst hatte seinen Irrtum nicht bemerkt.
  The teacher himself had not noticed his mistake.
decipere: |
  Vulpēs corvum eōdem dolō iterum dēcipere nōn poterit.
  Der Fuchs wird den Raben nicht noch einmal mit derselben List täuschen können.
  The fox will not be able to deceive the raven again with the same trick.
ambo: |
  Ambō cōnsulēs(consul) eōdem diē Rōmam rediērunt.
  Beide Konsuln kehrten am selben Tag nach Rom zurück.
  Both consuls returned to Rome on the same day.
o: |
  Ō Fīde, quid fēcistī? Ubi(ubi) est cēna nostra?
  O Fidus, was hast du getan? Wo ist unser Essen?
  O Fidus, what have you done? Where is our dinner?
anulus: |
  Equitēs Rōmānī ānulum aureum in digitō gerēbant.
  Die römischen Ritter trugen einen goldenen Ring am Finger.
  Roman knights wore a gold ring on their finger.
iurare: |
  Dāvus per Iovem iūrat sē istud vīnum nōn bibisse.
  Davus schwört bei Jupiter, dass er diesen Wein da nicht getrunken hat.
  Davus swears by Jupiter that he has not drunk that wine.
affirmare: |
  Nauta affirmat sē ipsum centum delphīnōs vīdisse.
  Der Seemann versichert, er selbst habe hundert Delfine gesehen.
  The sailor declares that he himself has seen a hundred dolphins.
scelestus: |
  Iste homō scelestus etiam templa deōrum dīripuit.
  Dieser verbrecherische Mensch da hat sogar die Tempel der Götter geplündert.
  That wicked man has even plundered the temples of the gods.
hercle: |
  Numquam hercle tantum(tantus) elephantum vīdī!
  Beim Herkules, noch nie habe ich einen so großen Elefanten gesehen!
  By Hercules, I have never seen such a big elephant!
sanus: |
  Medicus aliōs cūrat, sed ipse sānus nōn est.
  Der Arzt behandelt andere, ist aber selbst nicht gesund.
  The doctor treats others but is not healthy himself.
insanus: |
  Īnsānusne es? Cūr hieme in marī natās?
  Bist du verrückt? Warum schwimmst du im Winter im Meer?
  Are you mad? Why are you swimming in the sea in winter?
stupere: |
  Omnēs stupent: Fīdus ipse iānuam aperuit!
  Alle staunen: Fidus hat selbst die Tür geöffnet!
  Everyone is amazed: Fidus has opened the door himself!
equidem: |
  Vōs in theātrum īte! Equidem domī manēre mālō(malle).
  Geht ihr nur ins Theater! Ich jedenfalls will lieber zu Hause bleiben.
  You go to the theatre! I for my part prefer to stay at home.
discrimen: |
  Inter canem et lupum magnum discrīmen est.
  Zwischen einem Hund und einem Wolf besteht ein großer Unterschied.
  There is a big difference between a dog and a wolf.
aditus: |
  Saxum ingēns aditum spēluncae claudēbat.
  Ein riesiger Felsblock versperrte den Zugang zur Höhle.
  A huge rock blocked the entrance to the cave.
admittere: |
  Cūstōs puerōs ad spectāculum admittit, Fīdum nōn admittit.
  Der Wächter lässt die Jungen zur Vorstellung zu, Fidus lässt er nicht zu.
  The guard lets the boys in to the show, but he does not let Fidus in.
observare: |
  Nautae caelum et ventōs dīligenter observant.
  Die Seeleute beobachten sorgfältig den Himmel und die Winde.
  The sailors watch the sky and the winds carefully.
finitimus: |
  Rōmulus ipse populōs fīnitimōs ad lūdōs invītāvit.
  Romulus lud die benachbarten Völker persönlich zu den Spielen ein.
  Romulus himself invited the neighbouring peoples to the games.
simplex: |
  Pāstōrēs cotīdiē eundem cibum simplicem edunt.
  Die Hirten essen jeden Tag die gleiche einfache Kost.
  The shepherds eat the same simple food every day.
peregrinus: |
  In portū multās linguās peregrīnās audīmus.
  Im Hafen hören wir viele fremde Sprachen.
  In the harbour we hear many foreign languages.
misericordia: |
  Puella misericordiā commōta senī pauperī cibum suum dedit.
  Von Mitleid bewegt gab das Mädchen sein eigenes Essen dem armen alten Mann.
  Moved by pity, the girl gave her own food to the poor old man.
tolerare: |
  Hannibal ipse cum(cum-with) mīlitibus famem et labōrēs tolerābat.
  Hannibal selbst ertrug mit seinen Soldaten Hunger und Strapazen.
  Hannibal himself bore hunger and hardships with his soldiers.
explere: |
  Mīlitēs fossam terrā et saxīs explent.
  Die Soldaten füllen den Graben mit Erde und Steinen aus.
  The soldiers fill up the ditch with earth and rocks.
occidere-fall: |
  Sōl iam occidit, et pāstōrēs gregēs domum agunt.
  Die Sonne geht schon unter, und die Hirten treiben ihre Herden nach Hause.
  The sun is already setting, and the shepherds are driving their flocks home.
