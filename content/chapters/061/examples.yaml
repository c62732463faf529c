multo: |
  Lepus multō celerius(adv) currit quam(quam) testūdō.
  Der Hase läuft viel schneller als die Schildkröte.
  The hare runs much faster than the tortoise.
paulo: |
  Lege paulō clārius(adv)! Avus tē nōn audit.
  Lies ein wenig lauter! Der Großvater hört dich nicht.
  Read a little more loudly! Grandfather cannot hear you.
melius: |
  Iūlia melius cantat quam(quam) frāter.
  Julia singt besser als ihr Bruder.
  Julia sings better than her brother.
velox: |
  Equus vēlōx nūntium ūnō diē Capuam vēxit.
  Ein schnelles Pferd trug den Boten an einem einzigen Tag nach Capua.
  A swift horse carried the messenger to Capua in a single day.
celeritas: |
  Caesar mīrā celeritāte in Galliam contendit.
  Caesar eilte mit erstaunlicher Schnelligkeit nach Gallien.
  Caesar hurried to Gaul with amazing speed.
maxime: |
  Omnia animālia amō, sed maximē Fīdum.
  Ich liebe alle Tiere, aber am meisten Fidus.
  I love all animals, but Fidus most of all.
minus: |
  Hodiē pēs minus dolet quam(quam) heri.
  Heute tut der Fuß weniger weh als gestern.
  Today my foot hurts less than yesterday.
minime: |
  Ex omnibus cibīs hic cāseus mihi minimē placet.
  Von allen Speisen schmeckt mir dieser Käse am wenigsten.
  Of all foods I like this cheese least.
piger: |
  Discipulus piger tardissimē ad lūdum ambulat.
  Der faule Schüler geht sehr langsam zur Schule.
  The lazy pupil walks to school very slowly.
proficere: |
  Sī dīligentius(diligens adv) discēs, celerius(adv) prōficiēs.
  Wenn du sorgfältiger lernst, wirst du schneller Fortschritte machen.
  If you study more carefully, you will make progress more quickly.
quanto: |
  Quantō melius(melius) in lectō(lectus) dormīmus quam(quam) in nāve!
  Wie viel besser schlafen wir im Bett als auf dem Schiff!
  How much better we sleep in bed than on a ship!
tanto: |
  Cūr pars tua tantō maior est quam(quam) mea?
  Warum ist dein Teil so viel größer als meiner?
  Why is your share so much bigger than mine?
eo: |
  In forō elephantus est; omnēs puerī quam(quam) celerrimē eō currunt.
  Auf dem Forum ist ein Elefant; alle Jungen laufen möglichst schnell dorthin.
  There is an elephant in the forum; all the boys run there as fast as possible.
meta: |
  Aurīga currum callidissimē circum(circum) mētam flectit.
  Der Wagenlenker lenkt den Wagen sehr geschickt um die Wendemarke.
  The charioteer steers his chariot very skilfully round the turning post.
antecedere: |
  Fīdus semper antecēdit et viam dīligentissimē explōrat.
  Fidus geht immer voraus und erkundet sehr sorgfältig den Weg.
  Fidus always goes ahead and explores the road very carefully.
diutius: |
  Hieme diūtius dormīmus quam(quam) aestāte.
  Im Winter schlafen wir länger als im Sommer.
  In winter we sleep longer than in summer.
propius: |
  Accēde propius! Canis(canis) noster nōn mordet.
  Komm näher heran! Unser Hund beißt nicht.
  Come nearer! Our dog does not bite.
pomum: |
  Autumnō pōma dulcia ex arboribus carpimus.
  Im Herbst pflücken wir süße Früchte von den Bäumen.
  In autumn we pick sweet fruit from the trees.
proicere: |
  Coquus Fīdō os prōicit, quod(qui) ille libentissimē accipit.
  Der Koch wirft Fidus einen Knochen hin, den dieser sehr gern annimmt.
  The cook throws down a bone for Fidus, which he accepts very gladly.
prehendere: |
  Māter manum puerī prehendit et eum per turbam dūcit.
  Die Mutter ergreift die Hand des Jungen und führt ihn durch die Menge.
  The mother seizes the boy's hand and leads him through the crowd.
prius: |
  Mox cēnābimus, sed prius manūs lavāte!
  Wir werden bald essen, aber wascht euch vorher die Hände!
  We shall have dinner soon, but wash your hands first!
amplius: |
  Cibum, lectum(lectus), amīcōs habēs, Fīde: quid amplius cupis?
  Du hast Futter, ein Bett und Freunde, Fidus: Was willst du mehr?
  You have food, a bed and friends, Fidus: what more do you want?
praeterire: |
  Fīdus hanc tabernam numquam praeterit, nam ibi carō(caro) est.
  An diesem Laden geht Fidus nie vorbei, denn dort gibt es Fleisch.
  Fidus never goes past this shop, for there is meat there.
fundus: |
  Avus prope Sinuessam parvum fundum habet.
  Der Großvater hat bei Sinuessa ein kleines Landgut.
  Grandfather has a small farm near Sinuessa.
merces: |
  Faber, quī(qui) optimē labōrāvit, maiōrem mercēdem accipit.
  Der Handwerker, der am besten gearbeitet hat, bekommt einen höheren Lohn.
  The craftsman who has worked best receives higher pay.
plurimum: |
  Apud Rōmānōs mōs maiōrum(maiores) plūrimum valēbat.
  Bei den Römern galt die Sitte der Vorfahren sehr viel.
  Among the Romans the custom of their ancestors counted for a great deal.
concordia: |
  Concordia cīvium urbem melius(melius) dēfendit quam(quam) moenia.
  Die Eintracht der Bürger schützt eine Stadt besser als Mauern.
  Harmony among the citizens defends a city better than walls do.
scriptor: |
  Hic scrīptor mōrēs Germānōrum optimē dēscrīpsit.
  Dieser Schriftsteller hat die Sitten der Germanen sehr gut beschrieben.
  This writer has described the customs of the Germans very well.
adimere: |
  Magister puerīs pilam adēmit; nunc ipse lūdit.
  Der Lehrer hat den Jungen den Ball weggenommen; jetzt spielt er selbst.
  The teacher has taken the ball away from the boys; now he is playing himself.
desistere: |
  Dēsiste lātrāre, Fīde! Diūtius dormīre volumus.
  Hör auf zu bellen, Fidus! Wir wollen länger schlafen.
  Stop barking, Fidus! We want to sleep longer.
