- topic: conjugation
  title: Das Gerundium | The gerund
  tables: [pronuntiare gerund, dicere gerund, audire gerund, ire gerund]
  de: |
    Aus "lesen" wird im Deutschen "das Lesen, des Lesens". Im Lateinischen dient der Infinitiv als Subjekt und Akkusativobjekt; sonst tritt das **Gerundium** ein. Du erkennst es an **-nd-** und den Singularendungen der o-Deklination: *amandī*, *docendī*, *legendī*, *capiendī*, *audiendī*; zu *īre* gehört *eundī*. Es hat aktive Bedeutung, auch bei Deponentien: *loquendī*.

    - **Genitiv** bei Substantiven und Adjektiven: *ars dīcendī* – die Kunst des Redens; *cupidus discendī* – begierig zu lernen
    - **Genitiv** vor *causā* oder *grātiā*: *discendī causā* – um zu lernen
    - **Akkusativ** nach *ad*: *ad legendum* – zum Lesen, um zu lesen
    - **Ablativ** des Mittels: *legendō* – durch Lesen, indem man liest
    - **Ablativ** nach Präpositionen: *in legendō* – beim Lesen; *dē legendō* – über das Lesen

    Der Dativ ist selten.

    Das Gerundium bleibt ein Verb. Deshalb wird es durch ein **Adverb** näher bestimmt: *celeriter currendō* – durch schnelles Laufen. Im Genitiv und im bloßen Ablativ kann es auch ein Akkusativobjekt haben: *librōs legendō* – durch das Lesen von Büchern.
  en: |
    The **gerund** is a verbal noun, like "reading" in "the art of reading". Look for **-nd-** and a second declension singular ending: *amandī*, *docendī*, *legendī*, *capiendī*, *audiendī*; *īre* has *eundī*. It is active in meaning, in deponent verbs too: *loquendī*. It has no nominative: for a subject or direct object, Latin uses the infinitive.

    - **genitive** with nouns and adjectives: *ars dīcendī*, the art of speaking; *cupidus discendī*, eager to learn
    - **genitive** before *causā* or *grātiā*: *discendī causā*, for the sake of learning, in order to learn
    - **accusative** after *ad*, for purpose: *ad legendum*, for reading, in order to read
    - **ablative** of means: *legendō*, by reading
    - **ablative** after prepositions: *in legendō*, in or while reading; *dē legendō*, about reading

    The dative is rare.

    The gerund is still a verb, so it is described by an **adverb**: *celeriter currendō*, by running quickly. In the genitive and the plain ablative it can take a direct object: *librōs legendō*, by reading books.

    Do not confuse it with the present participle, an adjective: *puer legēns*, a boy who is reading.
  examples: |
    Mārcus artem natandī discit.
    Marcus lernt die Kunst des Schwimmens.
    Marcus is learning the art of swimming.

    Fīdus semper ad lūdendum parātus(paratus) est.
    Fidus ist immer zum Spielen bereit.
    Fidus is always ready to play.

    Multī spectandī causā in theātrum veniunt.
    Viele kommen ins Theater, um zuzuschauen.
    Many people come to the theatre in order to watch.

    Lepus celeriter currendō vītam servāvit.
    Der Hase rettete durch schnelles Laufen sein Leben.
    The hare saved its life by running quickly.

    In numerandō saepe errō.
    Beim Zählen irre ich mich oft.
    I often make mistakes in counting.

    Avus fābulās nārrandō nepōtēs dēlectat.
    Der Großvater erfreut seine Enkel, indem er Geschichten erzählt.
    The grandfather delights his grandchildren by telling stories.
