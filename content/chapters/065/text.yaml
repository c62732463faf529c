title: Vōtum Midae | Der Wunsch des Midas | The wish of Midas
sentences: |
  Midās, rēx Phrygiae(gen), dīvitiīs(abl) abundābat, sed semper plūs(acc) possidēre cupiēbat.
  Midas, der König von Phrygien, hatte Reichtum im Überfluss, wollte aber immer noch mehr besitzen.
  Midas, king of Phrygia, had plenty of riches, but he always wanted to possess more.

  Quondam Sīlēnum, comitem Bacchī, per agrōs errantem(m) benignē excēpit et ad deum(acc) redūxit.
  Einmal nahm er Silen, den Begleiter des Bacchus, freundlich auf, als dieser über die Felder irrte, und führte ihn zu dem Gott zurück.
  Once he kindly received Silenus, the companion of Bacchus, who was wandering through the fields, and led him back to the god.

  Prō hōc(n) beneficiō(abl) Bacchus rēgem mūnus(acc) ēligere iussit.
  Für diese Wohltat ließ Bacchus den König ein Geschenk auswählen.
  In return for this kindness Bacchus told the king to choose a gift.

  Tum vir avārus "Sī omnia(nom), quae(qui acc pl n) tangō, in aurum(acc) mūtārentur", inquit, "nēmō mē(abl) beātior(m) esset."
  Da sagte der habgierige Mann: "Wenn alles, was ich berühre, in Gold verwandelt würde, wäre niemand glücklicher als ich."
  Then the greedy man said, "If everything that I touch were changed into gold, nobody would be happier than I."

  Deus vōtum(acc) explēvit, quamquam stultitiā rēgis dolēbat.
  Der Gott erfüllte den Wunsch, obwohl er über die Dummheit des Königs betrübt war.
  The god fulfilled the wish, although he was sad at the king's stupidity.

  Midās rāmum frēgit: rāmus aureus erat; lapidem sustulit: lapis quoque colōrem mūtāvit.
  Midas brach einen Zweig ab: Der Zweig war golden. Er hob einen Stein auf: Auch der Stein änderte seine Farbe.
  Midas broke off a branch: the branch was golden. He picked up a stone: the stone too changed colour.

  Laetus per rēgiam(regia) incēdēbat, quasi ipse deus esset, et servōs epulās apportāre iussit.
  Froh schritt er durch den Palast, als ob er selbst ein Gott wäre, und befahl den Sklaven, ein Festmahl herbeizubringen.
  He strode happily through the palace as if he were a god himself, and ordered the slaves to bring a feast.

  Sed pānis(nom), quem(qui) gustāre volēbat, in aurum(acc) mūtātus est; vīnum(nom) quoque, simulatque ōs(acc) attigit, aureum(nom n) erat.
  Doch das Brot, das er kosten wollte, wurde in Gold verwandelt; auch der Wein war aus Gold, sobald er seinen Mund berührte.
  But the bread that he wanted to taste was changed into gold; the wine too was golden as soon as it touched his mouth.

  Mox famē sitīque(abl) vexātus clāmāvit: "Quid(acc) mihi prōdest aurum(nom)? Sī pauper(m) essem, nunc ederem et pōtārem!"
  Bald rief er, von Hunger und Durst gequält: "Was nützt mir das Gold? Wenn ich arm wäre, würde ich jetzt essen und trinken!"
  Soon, tormented by hunger and thirst, he shouted, "What good is gold to me? If I were poor, I would now be eating and drinking!"

  Tum manūs(acc) ad caelum(acc) tendēns(nom m) Bacchum implōrāvit: "Ignōsce avāritiae(dat) meae(dat)! Nisi tam stultus essem, auxiliō(abl) tuō(abl n) nōn egērem."
  Dann streckte er die Hände zum Himmel und flehte Bacchus an: "Verzeih meine Habgier! Wenn ich nicht so dumm wäre, würde ich deine Hilfe nicht brauchen."
  Then, stretching his hands to the sky, he implored Bacchus: "Forgive my greed! If I were not so foolish, I would not need your help."

  Deus misericordiā mōtus(movere) "Ī ad Pactōlum fluvium", inquit, "et in fonte eius(m) caput(acc) corpusque(acc) lavā!"
  Von Mitleid bewegt, sagte der Gott: "Geh zum Fluss Paktolos und wasche in seiner Quelle Kopf und Körper!"
  Moved by pity, the god said, "Go to the river Pactolus and wash your head and body in its spring!"

  Rēx pāruit, et vīs(vis) illa(nom f) mīra(nom f) ē corpore in aquam trānsiit.
  Der König gehorchte, und jene wunderbare Kraft ging aus seinem Körper in das Wasser über.
  The king obeyed, and that strange power passed from his body into the water.

  Ex illō(n) tempore fluvius arēnam auream vehit; Midās autem dīvitiās contempsit et in silvīs(abl) vīxit.
  Seit jener Zeit führt der Fluss goldenen Sand mit sich; Midas aber verachtete den Reichtum und lebte in den Wäldern.
  Since that time the river has carried golden sand; Midas, however, despised riches and lived in the woods.
questions: |
  Warum darf Midas sich etwas wünschen? | Why is Midas granted a wish?
  - Er hat dem Gott einen Tempel gebaut. | He has built a temple for the god.
  + Er hat dem Gott den Begleiter zurückgebracht. | He has brought back the god's companion.
  - Er hat den Gott zu einem Festmahl eingeladen. | He has invited the god to a great feast.

  Was verwandelt Midas als Erstes in Gold? | What does Midas turn into gold first?
  + Einen Zweig | A branch
  - Einen Stein | A stone
  - Ein Brot | A loaf

  Was soll Midas tun, um die Gabe loszuwerden? | What must Midas do to be rid of the gift?
  - Sein Gold in einen Fluss werfen | Throw all his gold into a river
  - Seinen Besitz den Armen schenken | Give his possessions to the poor
  + Sich in einer Flussquelle waschen | Wash in the spring of a river
