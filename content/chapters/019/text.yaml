title: Lepus et testūdō | Der Hase und die Schildkröte | The hare and the tortoise
sentences: |
  Lepus(nom) superbus testūdinem rīdet: "Cōnstat cūnctās testūdinēs(acc) tardās esse."
  Ein hochmütiger Hase lacht eine Schildkröte aus: "Es ist bekannt, dass alle Schildkröten langsam sind."
  An arrogant hare laughs at a tortoise: "It is well known that all tortoises are slow."

  Ea(nom sg f) respondet: "Tarda(nom sg f) quidem sum, sed tē(acc) vincere possum. Contende mēcum!"
  Sie antwortet: "Ich bin zwar langsam, aber ich kann dich besiegen. Miss dich mit mir!"
  She replies, "I am slow, admittedly, but I can beat you. Compete with me!"

  Multae(nom) bēstiae(nom) adsunt, et vulpēs(nom sg) leporem testūdinemque ad arborem altam currere iubet.
  Viele Tiere sind da, und der Fuchs befiehlt dem Hasen und der Schildkröte, zu einem hohen Baum zu laufen.
  Many animals are there, and the fox orders the hare and the tortoise to run to a tall tree.

  Lepus(nom) statim per campum contendit; mox animadvertit testūdinem adhūc prope vulpem esse.
  Der Hase eilt sofort über das Feld; bald bemerkt er, dass die Schildkröte immer noch in der Nähe des Fuchses ist.
  At once the hare hurries across the field; soon he notices that the tortoise is still near the fox.

  "Victōria(nom) mea(nom sg f) certa(nom sg f) est", inquit. "Properāre necesse nōn est: licet mihi dormīre."
  "Mein Sieg ist sicher", sagt er. "Es ist nicht nötig, sich zu beeilen: Ich darf schlafen."
  "My victory is certain," he says. "It is not necessary to hurry: I am allowed to sleep."

  Itaque diū in umbrā iacet; intereā testūdō(nom) in sōle magnō(abl m) labōre prōcēdit.
  Deshalb liegt er lange im Schatten; inzwischen geht die Schildkröte in der Sonne mit großer Mühe vorwärts.
  And so he lies in the shade for a long time; meanwhile the tortoise goes forward in the sun with great effort.

  Tandem clāmor(nom) bēstiārum leporem excitat.
  Endlich weckt das Geschrei der Tiere den Hasen.
  At last the shouting of the animals wakes the hare.

  Is videt testūdinem iam arborī appropinquāre; surgit et currit, sed frūstrā.
  Er sieht, dass sich die Schildkröte schon dem Baum nähert; er steht auf und rennt, aber vergeblich.
  He sees that the tortoise is already approaching the tree; he gets up and runs, but in vain.

  Testūdō(nom) prīma(nom sg f) ad arborem pervenit, et vulpēs(nom sg) victōriam eius(f) nūntiat.
  Die Schildkröte gelangt als Erste zum Baum, und der Fuchs verkündet ihren Sieg.
  The tortoise reaches the tree first, and the fox announces her victory.

  Ita lepus(nom) cognōscit etiam tardōs victōrēs(acc) esse posse.
  So erkennt der Hase, dass auch die Langsamen Sieger sein können.
  In this way the hare finds out that even the slow can be winners.
questions: |
  Welche Aufgabe hat der Fuchs? | What part does the fox play?
  + Er nennt das Ziel und verkündet den Sieg | Naming the finish and announcing the victory
  - Er läuft mit und kommt als Zweiter an | Joining the race and coming second
  - Er hält den Hasen mit einer List auf | Holding up the hare with a trick

  Warum hält der Hase seinen Sieg für sicher? | Why does the hare think that his victory is certain?
  - Die Schildkröte schläft im Schatten | The tortoise is asleep in the shade
  - Die Schildkröte hat sich verlaufen | The tortoise has lost her way
  + Die Schildkröte ist noch nahe beim Fuchs | The tortoise is still near the fox

  Was weckt den Hasen? | What wakes the hare?
  - Die Hitze der Sonne | The heat of the sun
  + Das Geschrei der Tiere | The shouting of the animals
  - Die Stimme der Schildkröte | The voice of the tortoise
