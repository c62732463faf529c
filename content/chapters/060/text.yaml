title: Croesus et Solōn | Krösus und Solon | Croesus and Solon
sentences: |
  Croesus, rēx Lȳdiae(gen), plūs(acc) aurī(aurum) habēbat quam(quam) cēterī rēgēs(nom), et tamen semper maiōra(acc) appetēbat.
  Krösus, der König von Lydien, hatte mehr Gold als die übrigen Könige und strebte trotzdem immer nach Größerem.
  Croesus, the king of Lydia, had more gold than the other kings, and yet he was always striving for greater things.

  Aliquandō Solōnī Athēniēnsī(dat m), virō(dat) prūdentissimō(dat m), complūrēs(acc f) cellās aurō(abl) implētās ostendit(perf).
  Eines Tages zeigte er dem Athener Solon, einem sehr klugen Mann, mehrere mit Gold gefüllte Kammern.
  One day he showed Solon the Athenian, a very wise man, several storerooms filled with gold.

  "Plūrimās terrās vīdistī, hospes(voc)", inquit. "Quis(m) est omnium(m) hominum beātissimus?"
  "Du hast sehr viele Länder gesehen, mein Gast", sagte er. "Wer ist der glücklichste aller Menschen?"
  "You have seen very many lands, my guest," he said. "Who is the happiest of all men?"

  Solōn respondit: "Tellus Athēniēnsis(nom m). Dīvitiae(nom) eius(m) minōrēs(nom f) erant quam(quam) tuae(nom), sed fīliōs optimōs habuit et prō patriā(patria) pugnāns(nom m) summā cum(cum-with) glōriā cecidit."
  Solon antwortete: "Der Athener Tellos. Sein Reichtum war geringer als deiner, aber er hatte ausgezeichnete Söhne und fiel mit höchstem Ruhm im Kampf für seine Heimat."
  Solon replied, "Tellus the Athenian. His riches were smaller than yours, but he had excellent sons and fell with the highest glory, fighting for his country."

  Rēx furēns(nom m) clāmāvit: "Num fortūna mea(nom f) peior(nom f) est quam(quam) fortūna hominis prīvātī(gen m)?"
  Rasend vor Wut rief der König: "Ist mein Los etwa schlechter als das Los eines Privatmanns?"
  In a rage the king shouted, "Surely my lot is not worse than the lot of a private citizen?"

  "Fortūnātus quidem es(ind)", inquit Solōn, "sed magna(nom f) pars vītae(gen) tibi restat. Ante suprēmum(m) diem dē vītā(vita) hominis iūdicāre nōn possumus."
  "Du bist zwar vom Glück begünstigt", sagte Solon, "aber ein großer Teil des Lebens bleibt dir noch. Vor dem letzten Tag können wir über das Leben eines Menschen nicht urteilen."
  "You are indeed fortunate," said Solon, "but a large part of your life remains. We cannot judge a man's life before his last day."

  Croesus eum īrātus dīmīsit et post paucōs annōs cum(cum-with) Cȳrō, rēge Persārum, bellum(acc) gerere cōnstituit(perf).
  Krösus schickte ihn zornig fort und beschloss nach wenigen Jahren, mit Kyros, dem König der Perser, Krieg zu führen.
  Croesus angrily sent him away, and after a few years he decided to wage war with Cyrus, the king of the Persians.

  Quod(qui nom) cōnsilium(nom) pessimum(nom) fuit: nam Cȳrus, cui(qui m) maior(nom m) exercitus(exercitus nom) erat, Croesum cēpit et in rogum impōnī iussit.
  Dieser Entschluss war sehr schlecht: Denn Kyros, der ein größeres Heer hatte, nahm Krösus gefangen und ließ ihn auf einen Scheiterhaufen stellen.
  This was a very bad plan, for Cyrus, who had a bigger army, captured Croesus and ordered him to be placed on a pyre.

  Iam flammae(nom) extrēmās partēs(acc) rogī(gen) attingēbant; tum Croesus maximā vōce ter clāmāvit: "Ō Solōn(voc)!"
  Schon berührten die Flammen die äußersten Teile des Scheiterhaufens; da rief Krösus dreimal mit sehr lauter Stimme: "O Solon!"
  The flames were already touching the outermost parts of the pyre; then Croesus cried out three times in a very loud voice, "O Solon!"

  "Quem(quis m) vocās?" rogāvit Cȳrus, et captīvus eī(dat m) omnia(acc) ā prīncipiō nārrāvit.
  "Wen rufst du?", fragte Kyros, und der Gefangene erzählte ihm alles von Anfang an.
  "Who are you calling?" asked Cyrus, and the prisoner told him everything from the beginning.

  Quibus(qui abl f) rēbus(abl) audītīs(abl f) victor sēcum(sg) cōgitāvit: "Ego quoque homō sum; in eandem calamitātem aut in peiōrem(f) incidere possum."
  Als der Sieger dies gehört hatte, dachte er bei sich: "Auch ich bin ein Mensch; ich kann in dasselbe Unglück geraten oder in ein schlimmeres."
  When he had heard this, the victor thought to himself, "I too am a man; I may fall into the same misfortune or into a worse one."

  Statim ignem exstinguī iussit, sed flammae(nom) iam maiōrēs(maior nom f) erant; tum Apollō, ā Croesō vocātus, maximum(acc m) imbrem mīsit.
  Sofort befahl er, das Feuer zu löschen, aber die Flammen waren schon zu groß; da schickte Apollo, von Krösus angerufen, einen gewaltigen Regenguss.
  At once he ordered the fire to be put out, but the flames were already too big; then Apollo, called upon by Croesus, sent a very great downpour.

  Sīc prūdentia(prudentia) Solōnis ambōbus(dat m) rēgibus(dat) prōfuit: Croesus servātus est, neque Cȳrus posteā meliōrem(m) amīcum habuit.
  So nützte Solons Klugheit beiden Königen: Krösus wurde gerettet, und Kyros hatte später keinen besseren Freund.
  So Solon's good sense benefited both kings: Croesus was saved, and afterwards Cyrus had no better friend.
questions: |
  Warum nennt Solon Krösus nicht den glücklichsten Menschen? | Why does Solon not call Croesus the happiest of men?
  - Tellos besaß noch mehr Gold. | Tellus owned even more gold.
  - Krösus hat zu viele Feinde. | Croesus has too many enemies.
  + Sein Leben ist noch nicht zu Ende. | His life is not over yet.

  Warum will Kyros das Feuer löschen lassen? | Why does Cyrus want the fire put out?
  + Ihn selbst kann das gleiche Unglück treffen. | The same misfortune could happen to him.
  - Krösus verspricht ihm seine Schatzkammern. | Croesus promises him his treasure chambers.
  - Solon bittet ihn um Gnade für Krösus. | Solon begs him to have mercy on Croesus.

  Wodurch erlischt das Feuer schließlich? | What puts the fire out in the end?
  - Durch Wasser aus dem Fluss | Water from the river
  + Durch einen starken Regen | A heavy fall of rain
  - Durch einen heftigen Wind | A violent gust of wind
