title: Puer et lupus | Der Hirtenjunge und der Wolf | The boy who cried wolf
sentences: |
  Ōlim puer prope vīcum agnōs cūstōdit.
  Einmal hütet ein Junge in der Nähe eines Dorfes Lämmer.
  One day a boy is guarding lambs near a village.

  Laetus nōn est, quod amīcī(nom) numquam in campum veniunt; dolum igitur parat.
  Er ist nicht fröhlich, weil seine Freunde nie auf das Feld kommen; also bereitet er eine List vor.
  He is not happy, because his friends never come to the field; so he prepares a trick.

  Subitō clāmat: "Venīte, agricolae(voc), lupus agnīs(dat) appropinquat!"
  Plötzlich ruft er: "Kommt, Bauern, ein Wolf nähert sich den Lämmern!"
  Suddenly he shouts, "Come, farmers, a wolf is approaching the lambs!"

  Agricolae(nom) puerum audiunt statimque ē vīcō(abl) veniunt, sed bēstiam nōn inveniunt.
  Die Bauern hören den Jungen und kommen sofort aus dem Dorf, aber sie finden das wilde Tier nicht.
  The farmers hear the boy and come from the village at once, but they do not find the beast.

  Puer rīdet, virī(nom) autem īrātī(nom) sunt.
  Der Junge lacht, die Männer aber sind zornig.
  The boy laughs, but the men are angry.

  Mox puer iterum clāmat, iterumque agricolae(nom) frūstrā veniunt.
  Bald ruft der Junge wieder, und wieder kommen die Bauern vergeblich.
  Soon the boy shouts again, and again the farmers come in vain.

  Tum autem lupus vērus ē silvā venit.
  Dann aber kommt ein echter Wolf aus dem Wald.
  But then a real wolf comes out of the wood.

  Puer flet atque clāmat: "Audīte, virī(voc), nunc verba(nom) mea(nom pl) vēra(nom pl) sunt!"
  Der Junge weint und ruft: "Hört, Männer, jetzt sind meine Worte wahr!"
  The boy weeps and shouts, "Listen, men, now my words are true!"

  Sed agricolae(nom) in vīcō(abl) manent, quia novum(acc m) dolum exspectant.
  Aber die Bauern bleiben im Dorf, weil sie eine neue List erwarten.
  But the farmers stay in the village because they expect a new trick.

  Ita puer sine auxiliō(abl) manet, lupusque multōs agnōs necat.
  So bleibt der Junge ohne Hilfe, und der Wolf tötet viele Lämmer.
  So the boy is left without help, and the wolf kills many lambs.
questions: |
  Warum ist der Junge am Anfang nicht fröhlich? | Why is the boy unhappy at the beginning?
  - Die Bauern schimpfen mit ihm. | The farmers tell him off.
  - Seine Lämmer laufen oft weg. | His lambs often run away.
  + Seine Freunde kommen nie zu ihm. | His friends never come to him.

  Wie oft kommen die Bauern vergeblich? | How many times do the farmers come in vain?
  - Einmal | Once
  + Zweimal | Twice
  - Dreimal | Three times

  Warum bleiben die Bauern zuletzt im Dorf? | Why do the farmers stay in the village in the end?
  + Sie rechnen mit einer neuen List. | They expect another trick.
  - Sie fürchten sich vor dem Wolf. | They are afraid of the wolf.
  - Sie schlafen und hören nichts. | They are asleep and hear nothing.
