title: Atalanta et pōma aurea | Atalante und die goldenen Äpfel | Atalanta and the golden apples
sentences: |
  Atalanta(nom), virgō fōrmōsissima(nom f), vēlōcius(adv) currēbat quam(quam) omnēs(nom m) virī(nom) et nūbere minimē cupiēbat.
  Atalante, eine wunderschöne junge Frau, lief schneller als alle Männer und wollte keineswegs heiraten.
  Atalanta, a very beautiful young woman, ran faster than all the men and did not want to marry at all.

  "Eī(dat m) sōlī(solus dat m) nūbam", inquit, "quī(qui nom sg) mē(acc) cursū vīcerit; quī(qui nom sg) autem tardius(adv) cucurrerit, perībit."
  "Ich werde nur den heiraten", sagte sie, "der mich im Lauf besiegt; wer aber langsamer läuft, wird sterben."
  "I shall marry only the man who beats me in a race," she said, "but anyone who runs more slowly will die."

  Iam complūrēs(nom m) iuvenēs(nom) vītam āmīserant; Hippomenēs tamen, quantō(quanto) diūtius virginem spectābat, tantō(tanto) magis eam amābat.
  Schon mehrere junge Männer hatten ihr Leben verloren; doch je länger Hippomenes die junge Frau betrachtete, desto mehr liebte er sie.
  Several young men had already lost their lives; yet the longer Hippomenes looked at the young woman, the more he loved her.

  Certāre igitur cōnstituit(perf), sed prius(prius) ā Venere auxilium(acc) petīvit.
  Also beschloss er, zum Wettkampf anzutreten, aber vorher bat er Venus um Hilfe.
  So he decided to compete, but first he asked Venus for help.

  Dea(nom), quae(qui nom sg f) amantibus(dat m) maximē favet, eī(dat m) clam tria(acc) pōma(acc) aurea(acc) dedit(dare).
  Die Göttin, die den Liebenden besonders gewogen ist, gab ihm heimlich drei goldene Äpfel.
  The goddess, who especially favours those in love, secretly gave him three golden apples.

  Signō(abl) datō(abl n) ambō(nom m) celerrimē cucurrērunt; iuvenis(nom) paulisper antecessit, sed virgō iam propius accēdēbat.
  Als das Zeichen gegeben war, liefen beide sehr schnell; der junge Mann lag ein Weilchen vorn, aber schon kam die junge Frau näher.
  When the signal had been given, both ran very fast; for a short time the young man was ahead, but the young woman was already coming closer.

  Tum ille prīmum(primus acc n) pōmum(acc) prōiēcit; Atalanta splendōre aurī(aurum) capta(nom f) cōnstitit(consistere) idque(acc) sustulit.
  Da warf er den ersten Apfel hin; vom Glanz des Goldes gefesselt blieb Atalante stehen und hob ihn auf.
  Then he threw down the first apple; captivated by the gleam of the gold, Atalanta stopped and picked it up.

  Paulō post facillimē iuvenem praeteriit, sed secundum(nom) pōmum(nom) eam iterum retinuit.
  Wenig später lief sie ganz leicht an dem jungen Mann vorbei, aber der zweite Apfel hielt sie wieder auf.
  A little later she passed the young man very easily, but the second apple held her back again.

  Iam mēta nōn procul aberat, et Hippomenēs fessus multō(multo) minus(minus) valēbat quam(quam) virgō.
  Schon war das Ziel nicht mehr fern, und der erschöpfte Hippomenes hatte viel weniger Kraft als die junge Frau.
  Now the finishing post was not far off, and the weary Hippomenes had much less strength than the young woman.

  "Nunc ades(imp), dea(voc)!" clāmāvit et tertium(acc n) pōmum(acc) quam(quam) longissimē ā viā iēcit.
  "Jetzt steh mir bei, Göttin!", rief er und warf den dritten Apfel möglichst weit von der Bahn weg.
  "Help me now, goddess!" he cried, and threw the third apple as far as possible from the track.

  Atalanta prīmō(primo) dubitāvit; deinde eō(eo) cucurrit et id(acc) quoque prehendit(perf).
  Atalante zögerte zuerst; dann lief sie dorthin und ergriff auch diesen.
  At first Atalanta hesitated; then she ran there and seized that one too.

  Venus autem pōmīs(dat) pondus(acc) addidit et ita virginī celeritātem adēmit.
  Venus aber gab den Äpfeln mehr Gewicht und nahm so der jungen Frau die Schnelligkeit.
  But Venus added weight to the apples and so took away the young woman's speed.

  Sīc Hippomenēs prior(nom m) ad mētam pervēnit: nōn melius(melius) cucurrerat, sed callidius(adv) certāverat.
  So gelangte Hippomenes als Erster ans Ziel: Er war nicht besser gelaufen, sondern hatte schlauer gekämpft.
  And so Hippomenes reached the finishing post first: he had not run better, but he had competed more cleverly.

  Atalanta victa(nom f) libentissimē eī(dat m) nūpsit, nam ipsa(nom f) quoque iuvenem iam amābat.
  Die besiegte Atalante heiratete ihn sehr gern, denn auch sie selbst liebte den jungen Mann schon.
  The defeated Atalanta married him very gladly, for she too was already in love with the young man.
questions: |
  Was geschieht kurz nach dem ersten Apfel? | What happens shortly after the first apple?
  + Atalante überholt Hippomenes. | Atalanta overtakes Hippomenes.
  - Hippomenes stürzt zu Boden. | Hippomenes falls to the ground.
  - Atalante wirft den Apfel weg. | Atalanta throws the apple away.

  Wohin wirft Hippomenes den dritten Apfel? | Where does Hippomenes throw the third apple?
  - Atalante vor die Füße | Right at Atalanta's feet
  - Genau hinter das Ziel | Just beyond the finishing post
  + Weit weg von der Bahn | Far away from the track

  Wie hilft Venus während des Laufs? | How does Venus help during the race?
  - Sie gibt Hippomenes neue Kraft. | She gives Hippomenes new strength.
  + Sie macht die Äpfel schwerer. | She makes the apples heavier.
  - Sie blendet Atalante mit Licht. | She dazzles Atalanta with light.
