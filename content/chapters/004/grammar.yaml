- topic: conjugation
  title: Präsens und Infinitiv | Present tense and infinitive
  tables: [rogare pres, manere pres, esse pres]
  de: |
    Die **Personalendung** zeigt, wer handelt:

    - **-ō** ich, **-s** du, **-t** er, sie, es
    - **-mus** wir, **-tis** ihr, **-nt** sie

    Sie tritt an den **Präsensstamm**. Du findest ihn, wenn du vom Infinitiv das **-re** wegnimmst: *rogā-*, *manē-*. In der a-Konjugation verschmilzt das ā mit dem -ō: *rogō*, aber *maneō*. Vor -t und -nt wird der Vokal kurz. Die Formen von *esse* sind unregelmäßig; lerne sie wie einen Reim.

    *Ego* und *tū* stehen nur, wenn die Person **betont** ist: *Ego labōrō, tū sedēs.*

    Der **Infinitiv** ergänzt Verben wie *dēbēre*: *Manēre dēbeō* – ich muss bleiben.

    *Inquit* wird in die wörtliche Rede eingeschoben oder folgt ihr.
  en: |
    The **personal ending** of a verb shows who acts:

    - **-ō** I, **-s** you (one person), **-t** he, she, it
    - **-mus** we, **-tis** you (several people), **-nt** they

    Add it to the **present stem**, which is the infinitive without its **-re**: *rogā-*, *manē-*. In the first conjugation the ā disappears before -ō: *rogō*, but *maneō*. Before -t and -nt the vowel is short. The forms of *esse* are irregular, so learn them like a rhyme.

    *Ego* and *tū* appear only for **emphasis** or contrast: *Ego labōrō, tū sedēs.*

    The **infinitive** ("to stay") completes verbs such as *dēbēre*: *Manēre dēbeō*, I have to stay.

    *Inquit* interrupts or follows the words that someone speaks.
  examples: |
    Fābulam nārrō.
    Ich erzähle eine Geschichte.
    I am telling a story.

    Tū nauta es, ego magister sum.
    Du bist Seemann, ich bin Lehrer.
    You are a sailor; I am a teacher.

    Gaudēmus, nam amīcī sumus.
    Wir freuen uns, denn wir sind Freunde.
    We are glad, for we are friends.

    Semper rogātis.
    Ihr fragt immer.
    You are always asking.

    "Hodiē", inquit Lūcius, "hīc manēre dēbēs."
    "Heute", sagt Lucius, "musst du hier bleiben."
    "Today," says Lucius, "you must stay here."
