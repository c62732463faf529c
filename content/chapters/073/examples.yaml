utrum: |
  Māter rogat, utrum lac an aquam bibere velīmus.
  Die Mutter fragt, ob wir Milch oder Wasser trinken wollen.
  Mother asks whether we want to drink milk or water.
an: |
  Quam(quam) sordidus es, Fīde! Utrum(utrum) catulus es an porcus?
  Wie schmutzig du bist, Fidus! Bist du ein Welpe oder ein Schwein?
  How dirty you are, Fidus! Are you a puppy or a pig?
incertus: |
  Incertum est, quis hoc templum aedificāverit.
  Es ist ungewiss, wer diesen Tempel gebaut hat.
  It is uncertain who built this temple.
philosophus: |
  Philosophus, dum stēllās spectat, in fossam(fossa) cecidit.
  Während der Philosoph die Sterne betrachtete, fiel er in einen Graben.
  While the philosopher was looking at the stars, he fell into a ditch.
conducere: |
  Pater nārrat, quālem vīllam prope Formiās condūxerit.
  Der Vater erzählt, was für ein Landhaus er bei Formiae gemietet hat.
  Father is describing what kind of country house he has rented near Formiae.
necne: |
  Fīdus nōn cūrat, utrum(utrum) carō cocta sit necne.
  Fidus kümmert sich nicht darum, ob das Fleisch gekocht ist oder nicht.
  Fidus does not care whether the meat is cooked or not.
quamobrem: |
  Magister rogāvit, quamobrem Quīntus sērō(sero) vēnisset.
  Der Lehrer fragte, weshalb Quintus zu spät gekommen sei.
  The teacher asked why Quintus had come late.
cubiculum: |
  Cornēlia scīre vult, quis os in cubiculum portāverit.
  Cornelia will wissen, wer einen Knochen ins Schlafzimmer getragen hat.
  Cornelia wants to know who has carried a bone into the bedroom.
vacuus: |
  Coquus nescit, cūr mēnsa vacua sit; Fīdus scit.
  Der Koch weiß nicht, warum der Tisch leer ist; Fidus weiß es.
  The cook does not know why the table is empty; Fidus knows.
lucerna: |
  Syra lucernam accendit, ut videat, quis iānuam pulset.
  Syra zündet eine Lampe an, um zu sehen, wer an die Tür klopft.
  Syra lights a lamp to see who is knocking at the door.
quotiens: |
  Nesciō, quotiēns tē iam monuerim.
  Ich weiß nicht, wie oft ich dich schon ermahnt habe.
  I do not know how often I have warned you already.
nocturnus: |
  Itinera nocturna etiam in viā Appiā perīculōsa erant.
  Nächtliche Reisen waren sogar auf der Via Appia gefährlich.
  Journeys by night were dangerous even on the Appian Way.
sonitus: |
  Fīdus sonitum audīvit et statim ad iānuam cucurrit.
  Fidus hörte ein Geräusch und lief sofort zur Tür.
  Fidus heard a noise and ran to the door at once.
horrere: |
  Horreō, cum(cum-when) cōgitō, quantō(quantus) in perīculō fuerīmus.
  Ich schaudere, wenn ich bedenke, in wie großer Gefahr wir gewesen sind.
  I shudder when I think what great danger we were in.
pallidus: |
  Medicus rogāvit, cūr puer tam pallidus esset.
  Der Arzt fragte, warum der Junge so blass sei.
  The doctor asked why the boy was so pale.
quemadmodum: |
  Faber nōbīs mōnstrat, quemadmodum pontēs aedificentur.
  Der Handwerker zeigt uns, wie Brücken gebaut werden.
  The craftsman shows us how bridges are built.
vestigium: |
  Vestīgia in nive relicta ostendunt, quō(quo) lepus fūgerit.
  Die Spuren, die im Schnee zurückgeblieben sind, zeigen, wohin der Hase geflohen ist.
  The tracks left in the snow show where the hare has fled.
angulus: |
  Mūs in angulō culīnae latet et cāseum spectat.
  Die Maus hält sich in einer Ecke der Küche versteckt und betrachtet den Käse.
  The mouse is hiding in a corner of the kitchen and watching the cheese.
fodere: |
  Fīdus ubīque fodit, quia nescit, ubi(ubi) os abdiderit.
  Fidus gräbt überall, weil er nicht weiß, wo er den Knochen versteckt hat.
  Fidus is digging everywhere because he does not know where he has hidden the bone.
inanis: |
  Nāvis plēna ē portū exiit, inānis rediit.
  Das Schiff lief voll aus dem Hafen aus und kehrte leer zurück.
  The ship left the harbour full and came back empty.
dubius: |
  Diū dubium erat, uter aurīga celerior esset.
  Lange war zweifelhaft, welcher der beiden Wagenlenker schneller war.
  For a long time it was doubtful which of the two charioteers was faster.
subvenire: |
  Nautae puerō, quī in mare ceciderat, statim subvēnērunt.
  Die Seeleute kamen dem Jungen, der ins Meer gefallen war, sofort zu Hilfe.
  The sailors came at once to help the boy who had fallen into the sea.
artus: |
  Post longum iter omnēs artūs mihi dolent.
  Nach dem langen Marsch tun mir alle Glieder weh.
  After the long march all my limbs ache.
fatigare: |
  Mārcus Fīdum fatīgāre voluit; nunc ipse dormit, catulus lūdit.
  Marcus wollte Fidus müde machen; jetzt schläft er selbst, und der Welpe spielt.
  Marcus wanted to tire Fidus out; now he is asleep himself, and the puppy is playing.
militia: |
  Veterānus nepōtibus nārrat, quam(quam) dūra mīlitia fuerit.
  Der Veteran erzählt seinen Enkeln, wie hart der Kriegsdienst gewesen ist.
  The veteran tells his grandsons how hard military service was.
aerarium: |
  Aerārium populī Rōmānī in templō Sāturnī erat.
  Die Staatskasse des römischen Volkes befand sich im Tempel des Saturn.
  The treasury of the Roman people was in the temple of Saturn.
exhaurire: |
  Dominus īrātus quaerit, quis omnia pōcula exhauserit.
  Der zornige Herr fragt, wer alle Becher geleert hat.
  The angry master asks who has drained all the cups.
contrahere: |
  Caesar omnēs cōpiās in ūnum locum contrāxit.
  Caesar zog alle Truppen an einem Ort zusammen.
  Caesar drew all his forces together in one place.
redigere: |
  Longum bellum multōs agricolās ad inopiam redēgit.
  Der lange Krieg brachte viele Bauern in Not.
  The long war reduced many farmers to poverty.
felicitas: |
  Philosophī quaerunt, quid sit vēra fēlīcitās.
  Die Philosophen fragen, was wahres Glück ist.
  Philosophers ask what true happiness is.
