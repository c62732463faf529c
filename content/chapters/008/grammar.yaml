- topic: syntax
  title: Rückblick auf Brundisium | Looking back on Brundisium
  tables: [silva, lupus, verbum, turbare pres, timere pres]
  de: |
    Der Wolf wartet! Diese Kasus kennst du schon:

    - **Nominativ** (wer oder was?): Subjekt und Prädikatsnomen
    - **Genitiv** (wessen?): Attribut
    - **Akkusativ** (wen oder was?): Objekt; nach *ad*, *per*, *ante*, *post* und *in* (wohin?)
    - **Ablativ** (womit?): Mittel; nach *ā*, *ē*, *dē*, *cum*, *sine*, *prō* und *in* (wo?)
    - **Vokativ**: Anrede

    Die Personalendungen lauten **-ō, -s, -t, -mus, -tis, -nt**; Befehle heißen *portā* und *portāte*.

    So knackst du jeden Satz: Suche zuerst das **Prädikat** und lies an seiner Endung Person und Numerus ab. Finde dann das passende **Subjekt**; vielleicht steckt es nur im Verb. Ordne zuletzt Objekt, Attribute und adverbiale Bestimmungen zu.
  en: |
    The wolf is waiting! These are the cases you know:

    - **nominative**: subject and complement
    - **genitive**: "of", describing another noun
    - **accusative**: direct object; after *ad*, *per*, *ante*, *post* and *in* (into)
    - **ablative**: means; after *ā*, *ē*, *dē*, *cum*, *sine*, *prō* and *in* (in, on)
    - **vocative**: the person addressed

    The personal endings are **-ō, -s, -t, -mus, -tis, -nt**, and commands look like *portā* and *portāte*.

    To crack any sentence, find the **verb** first and read its person and number from the ending. Then look for a **subject** that agrees; it may be only in the verb. Last, fit in the object, any genitives and the adverbials.
  examples: |
    Lupus amīcus agnōrum nōn est.
    Der Wolf ist kein Freund der Lämmer.
    The wolf is no friend of the lambs.

    Fīlia nautae dōna in templum portat.
    Die Tochter des Seemanns bringt Geschenke in den Tempel.
    The sailor's daughter carries gifts into the temple.

    Cum Fīdō ē silvā ad oppidum properāmus.
    Wir eilen mit Fidus aus dem Wald zur Stadt.
    We hurry with Fidus out of the wood to the town.

    Cūr agnum verbīs terrēs, lupe?
    Warum erschreckst du das Lamm mit deinen Worten, Wolf?
    Why do you frighten the lamb with your words, wolf?

    Pugnāte, amīcī! Agnōs servāre dēbētis.
    Kämpft, Freunde! Ihr müsst die Lämmer retten.
    Fight, friends! You must save the lambs.
