- topic: conjugation
  title: Deponentien der a- und e-Konjugation | Deponents of the first and second conjugations
  tables: [hortari pres, vereri pres, hortari perf, hortari pres imp, vereri pres imp]
  de: |
    **Deponentien** sind Verben mit **passiven Formen**, aber **aktiver Bedeutung**: *laudātur* heißt "er wird gelobt", *hortātur* dagegen "er ermuntert". Du erkennst sie beim Lernen am Infinitiv auf -ī. Viele haben ein Akkusativobjekt: *Amīcum hortor* – ich ermuntere den Freund.

    Die Endungen kennst du schon vom Passiv:

    - Präsens: *hortor*, *vereor*
    - Imperfekt: *hortābar*, *verēbar*
    - Futur I: *hortābor*, *verēbor*
    - Konjunktiv Präsens: *horter*, *verear*
    - Konjunktiv Imperfekt: *hortārer*, *verērer*

    Das **Perfekt** besteht aus Partizip und *esse* und ist die letzte Stammform: *hortātus sum* – ich habe ermuntert. Das Partizip richtet sich nach dem Subjekt: *Puella verita est*. Entsprechend bildest du Plusquamperfekt und Futur II.

    Neu ist nur der **Imperativ** auf **-re** und **-minī**: *Hortāre!* – Ermuntere! *Hortāminī!* – Ermuntert! Vorsicht: Der Singular sieht aus wie ein Infinitiv Aktiv.
  en: |
    **Deponent verbs** are **passive in form** but **active in meaning**: *laudātur* means "he is praised", but *hortātur* means "he encourages". In a word list you can spot them by their infinitive in -ī. Many take a direct object: *Amīcum hortor*, I encourage my friend.

    You already know the endings from the passive:

    - present: *hortor*, *vereor*
    - imperfect: *hortābar*, *verēbar*
    - future: *hortābor*, *verēbor*
    - present subjunctive: *horter*, *verear*
    - imperfect subjunctive: *hortārer*, *verērer*

    The **perfect** is a participle with *esse*, and is the last principal part: *hortātus sum*, I encouraged or I have encouraged. The participle agrees with the subject: *Puella verita est*. The pluperfect and future perfect work in the same way.

    Only the **imperative** is new. It ends in **-re** for one person and **-minī** for several: *Hortāre! Hortāminī!* Encourage! Take care, because the singular looks like an active infinitive.
  examples: |
    Magister discipulōs hortātur.
    Der Lehrer ermuntert die Schüler.
    The teacher encourages the pupils.

    Cīvēs adventum(adventus) hostium verēbantur.
    Die Bürger fürchteten die Ankunft der Feinde.
    The citizens feared the arrival of the enemy.

    Crās iterum cōnābimur.
    Morgen werden wir es noch einmal versuchen.
    Tomorrow we shall try again.

    Māter nōbīs dōnum pollicita est.
    Die Mutter hat uns ein Geschenk versprochen.
    Mother has promised us a present.

    Imitāre formīcam, Mārce!
    Ahme die Ameise nach, Marcus!
    Imitate the ant, Marcus!

    Pater rogat, cūr tam diū morēmur.
    Der Vater fragt, warum wir so lange zögern.
    Father asks why we are delaying so long.
