- topic: conjugation
  title: Die konsonantische Konjugation | The third conjugation
  tables: [mittere pres]
  de: |
    Bei Verben wie *mittere* und *legere* endet der Stamm auf einen Konsonanten: *mitt-*, *leg-*. Sie bilden die **konsonantische Konjugation**. Zwischen Stamm und Personalendung tritt meist ein kurzer **Bindevokal**:

    - keiner in der 1. Person Singular: *mittō*
    - ein **u** in der 3. Person Plural: *mittunt*
    - sonst ein **i**: *mittis*, *mittit*, *mittimus*, *mittitis*

    Der **Infinitiv** endet auf *-ere* mit kurzem e. Betone deshalb *mittere* auf der drittletzten Silbe, *docēre* aus der e-Konjugation dagegen auf dem langen ē. Auch die 1. Person zeigt den Unterschied: *mittō*, aber *doceō*. Lerne sie immer mit.

    Der **Imperativ** endet auf *-e* und *-ite*: *mitte* (schick!), *mittite* (schickt!). Bei *dīcere* und *dūcere* fehlt im Singular das e: *dīc* (sag!), *dūc* (führe!).

    Die Bedeutung von *agere* und *petere* hängt stark vom Objekt ab: *grātiās agere* heißt "danken", *auxilium petere* "um Hilfe bitten".
  en: |
    In verbs such as *mittere* and *legere*, the stem ends in a consonant: *mitt-*, *leg-*. They belong to the **third conjugation**. A short **linking vowel** usually joins the stem to the personal ending:

    - none in the first person singular: *mittō*
    - **u** in the third person plural: *mittunt*
    - **i** in the other persons: *mittis*, *mittit*, *mittimus*, *mittitis*

    The **infinitive** ends in *-ere* with a short e. So *mittere* is stressed on the third syllable from the end, while second-conjugation *docēre* is stressed on its long ē. The first person shows the difference too: *mittō*, but *doceō*. Always learn both forms.

    The **imperative** ends in *-e* and *-ite*: *mitte*, *mittite* (send!). *Dīcere* and *dūcere* drop the e in the singular: *dīc* (say!), *dūc* (lead!).

    The meaning of *agere* and *petere* depends on the object: *grātiās agere* is "to thank", and *auxilium petere* is "to ask for help".
  examples: |
    Ego scrībō, tū legis.
    Ich schreibe, du liest.
    I am writing; you are reading.

    Magister docet, discipulus discit.
    Der Lehrer lehrt, der Schüler lernt.
    The teacher teaches; the pupil learns.

    Magistrō grātiās agimus.
    Wir danken dem Lehrer.
    We thank the teacher.

    Cūr ab agricolā auxilium nōn petitis?
    Warum bittet ihr den Bauern nicht um Hilfe?
    Why do you not ask the farmer for help?

    Equī per campum currunt.
    Die Pferde laufen über das Feld.
    The horses run across the field.

    Relinque librōs et dūc catulum in hortum!
    Lass die Bücher liegen und führe den Welpen in den Garten!
    Leave your books and take the puppy into the garden!
