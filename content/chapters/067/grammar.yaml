- topic: conjugation
  title: Der Konjunktiv Präsens | The present subjunctive
  tables: [vocare pres subj, monere pres subj, mittere pres subj, capere pres subj, audire pres subj, vocare pres subj pass, esse pres subj]
  de: |
    Den **Konjunktiv Präsens** erkennst du am Vokal vor der Endung. In der a-Konjugation tritt **-e-** an die Stelle des -a-; die anderen Konjugationen haben das Kennzeichen **-a-**:

    - *vocāre* → *vocem, vocēs, vocet*
    - *monēre* → *moneam, moneās, moneat*
    - *mittere* → *mittam, mittās, mittat*
    - *capere* → *capiam*; *audīre* → *audiam*

    Das **Passiv** hat die gewohnten Endungen: *vocer, vocēris, vocētur*; *mittar, mittāris, mittātur*.

    Einige unregelmäßige Verben haben **-i-**: *sim* (zu *esse*), *possim*, *velim*, *nōlim*, *mālim*. Zu *īre* gehört *eam*, zu *ferre* gehört *feram*.

    Denke immer an den Infinitiv, denn derselbe Vokal kann Verschiedenes bedeuten: *vocet* ist Konjunktiv, *monet* Indikativ Präsens und *mittet* Futur. Ob *mittam*, *capiam* und *audiam* Konjunktiv oder Futur sind, zeigt nur der Zusammenhang.
  en: |
    You can recognise the **present subjunctive** by the vowel before the ending. The first conjugation changes its -a- to **-e-**; the other conjugations have **-a-**:

    - *vocāre* → *vocem, vocēs, vocet*
    - *monēre* → *moneam, moneās, moneat*
    - *mittere* → *mittam, mittās, mittat*
    - *capere* → *capiam*; *audīre* → *audiam*

    The **passive** has the usual endings: *vocer, vocēris, vocētur*; *mittar, mittāris, mittātur*.

    A few irregular verbs have **-i-**: *sim* (from *esse*), *possim*, *velim*, *nōlim*, *mālim*. *Īre* has *eam*, and *ferre* has *feram*.

    Always think of the verb's conjugation, because the same vowel can mean different things: *vocet* is subjunctive, *monet* is present indicative and *mittet* is future. Only the context shows whether *mittam*, *capiam* and *audiam* are subjunctive or future.
  examples: |
    Cantēmus et saltēmus!
    Lasst uns singen und tanzen!
    Let us sing and dance!

    Discipulī taceant et audiant!
    Die Schüler sollen schweigen und zuhören!
    Let the pupils be silent and listen!

    Diū vīvās(vivere)!
    Mögest du lange leben!
    May you live long!

    Semper fēlīcēs sītis!
    Möget ihr immer glücklich sein!
    May you always be happy!

    Iānua aperiātur, convīvae vocentur!
    Die Tür soll geöffnet, die Gäste sollen gerufen werden!
    Let the door be opened and the guests be called!
- topic: syntax
  title: Wunsch und Aufforderung | Wishes and commands
  de: |
    Im **Hauptsatz** sagt der Konjunktiv Präsens oft, was geschehen soll:

    - Der **Hortativ** fordert in der 1. Person Plural die eigene Gruppe auf: *Eāmus!* – Lasst uns gehen!
    - Der **Jussiv** ist ein Befehl in der 3. Person: *Veniat!* – Er soll kommen!
    - Der **Optativ** drückt einen Wunsch aus, oft mit *utinam*: *Utinam veniat!* – Hoffentlich kommt er! Möge er kommen!

    Die Verneinung heißt in allen drei Fällen *nē*: *Nē eāmus!* – Lasst uns nicht gehen!

    Mit dem Konjunktiv Präsens gilt ein Wunsch als **erfüllbar**. Für **unerfüllbare Wünsche** steht *utinam* mit denselben Zeiten wie im Irrealis:

    - Gegenwart: *Utinam adesset!* – Wenn er doch da wäre!
    - Vergangenheit: *Utinam vēnisset!* – Wenn er doch gekommen wäre!
  en: |
    In a **main clause** the present subjunctive often says what should happen:

    - An **exhortation** is in the first person plural: *Eāmus!* Let us go!
    - A **jussive** gives a command in the third person: *Veniat!* Let him come! He is to come!
    - A **wish** can be in any person and often begins with *utinam*: *Utinam veniat!* May he come! I hope he comes!

    The negative for all three is *nē*: *Nē eāmus!* Let us not go!

    A wish in the present subjunctive may still come true. For a wish that **cannot come true**, use *utinam* with the same tenses as in unreal conditions:

    - present time: *Utinam adesset!* If only he were here!
    - past time: *Utinam vēnisset!* If only he had come!
  examples: |
    Diem fēstum celebrēmus!
    Lasst uns den Festtag feiern!
    Let us celebrate the holiday!

    Nē tempus perdāmus!
    Lasst uns keine Zeit verlieren!
    Let us not waste time!

    Minister aquam afferat!
    Der Diener soll Wasser bringen!
    Let the servant bring water!

    Utinam pater mox redeat!
    Hoffentlich kommt der Vater bald zurück!
    I hope Father comes back soon!

    Utinam volāre possem!
    Wenn ich doch fliegen könnte!
    If only I could fly!

    Utinam nē cāseum in mēnsā relīquissem!
    Wenn ich doch den Käse nicht auf dem Tisch gelassen hätte!
    If only I had not left the cheese on the table!
