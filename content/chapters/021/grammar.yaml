- topic: conjugation
  title: s-Perfekt und Dehnungsperfekt | Perfects in -sī and with a long vowel
  tables: [regere perf, videre perf]
  de: |
    Die Perfektendungen bleiben immer gleich. Neu sind zwei Arten, den **Perfektstamm** zu bilden.

    Beim **s-Perfekt** tritt ein s an den Stamm: *manēre* – *mānsī*. Oft verändert sich dabei der Laut davor:

    - c oder g + s ergibt x: *dīcere* – *dīxī*, *regere* – *rēxī*, *augēre* – *auxī*
    - b wird zu p: *scrībere* – *scrīpsī*
    - d oder t fällt aus oder wird zu s: *claudere* – *clausī*, *mittere* – *mīsī*, *cēdere* – *cessī*

    Merke außerdem *iubēre* – *iussī*.

    Beim **Dehnungsperfekt** wird der Stammvokal lang: *vidēre* – *vīdī*, *venīre* – *vēnī*, *iuvāre* – *iūvī*. Ein a wird dabei meist zu ē, und ein n vor einem Konsonanten kann wegfallen: *facere* – *fēcī*, *frangere* – *frēgī*, *vincere* – *vīcī*.

    Manchmal unterscheidet nur die Länge Präsens und Perfekt: *venit* – er kommt, *vēnit* – er kam.

    Welches Perfekt ein Verb bildet, siehst du dem Infinitiv nicht sicher an. Lerne deshalb die **Stammformen**.
  en: |
    The perfect endings never change, but here are two more ways of forming the **perfect stem**.

    Many verbs **add s**: *manēre*, *mānsī*. This often changes the sound before it:

    - c or g + s makes x: *dīcere*, *dīxī*; *regere*, *rēxī*; *augēre*, *auxī*
    - b becomes p: *scrībere*, *scrīpsī*
    - d or t drops out or becomes s: *claudere*, *clausī*; *mittere*, *mīsī*; *cēdere*, *cessī*

    Note also *iubēre*, *iussī*.

    Other verbs **lengthen the vowel** of the stem: *vidēre*, *vīdī*; *venīre*, *vēnī*; *iuvāre*, *iūvī*. An a usually becomes ē, and an n before a consonant may disappear: *facere*, *fēcī*; *frangere*, *frēgī*; *vincere*, *vīcī*.

    Sometimes only the length of the vowel separates present from perfect: *venit* is "he comes", but *vēnit* is "he came".

    You cannot be sure of a verb's perfect from its infinitive, so learn the **principal parts**.
  examples: |
    Caesar scrīpsit: "Vēnī, vīdī, vīcī(vincere)."
    Caesar schrieb: "Ich kam, ich sah, ich siegte."
    Caesar wrote, "I came, I saw, I conquered."

    Quid dīxistī? Nihil intellēxī.
    Was hast du gesagt? Ich habe nichts verstanden.
    What did you say? I understood nothing.

    In hortō mānsimus et cum Fīdō lūsimus.
    Wir sind im Garten geblieben und haben mit Fidus gespielt.
    We stayed in the garden and played with Fidus.

    Quid heri fēcistis, puerī?
    Was habt ihr gestern gemacht, Jungen?
    What did you do yesterday, boys?

    Claudia heri vēnit, Quīntus hodiē venit.
    Claudia ist gestern gekommen, Quintus kommt heute.
    Claudia came yesterday; Quintus is coming today.

    Mūrēs canem cōnspexērunt et fūgērunt.
    Die Mäuse erblickten den Hund und flohen.
    The mice caught sight of the dog and fled.
