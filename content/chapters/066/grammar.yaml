- topic: conjugation
  title: Der Konjunktiv Plusquamperfekt | The pluperfect subjunctive
  tables: [deterrere plup subj, deterrere plup subj pass, esse plup subj]
  de: |
    Der **Konjunktiv Plusquamperfekt** wird bei allen Konjugationen gleich gebildet. Im **Aktiv** tritt an den Perfektstamm das Kennzeichen **-issē-** (vor -m, -t und -nt kurz). Merke dir: **Infinitiv Perfekt + Personalendung**.

    - *vocāvisse* → *vocāvissem, vocāvissēs, vocāvisset*
    - *mīsisse* → *mīsissem*
    - *fuisse* → *fuissem*

    Das **Passiv** besteht aus dem **PPP** und dem Konjunktiv Imperfekt von *esse*. Das Partizip richtet sich wie immer nach dem Subjekt: *vocātus essem*, *puella vocāta esset*, *puerī vocātī essent*.

    Im Irrealis übersetzt du mit "hätte" oder "wäre" und dem Partizip II:

    - *vocāvissem* – ich hätte gerufen
    - *vēnissem* – ich wäre gekommen
    - *vocātus essem* – ich wäre gerufen worden

    Achte auf den Stamm: *mitterem* ist Konjunktiv Imperfekt, *mīsissem* Konjunktiv Plusquamperfekt.
  en: |
    All conjugations form the **pluperfect subjunctive** in the same way. For the **active**, take the **perfect infinitive** and add **-m, -s, -t, -mus, -tis, -nt**:

    - *vocāvisse* → *vocāvissem, vocāvissēs, vocāvisset*
    - *mīsisse* → *mīsissem*
    - *fuisse* → *fuissem*

    The **passive** is the **perfect participle** with the imperfect subjunctive of *esse*. As always, the participle agrees with the subject: *vocātus essem*, *puella vocāta esset*, *puerī vocātī essent*.

    In the main clause of a condition, translate with "would have":

    - *vocāvissem*, I would have called
    - *vocātus essem*, I would have been called

    To tell your two subjunctive tenses apart, look for the infinitive inside the form: *mitterem* contains *mittere* and is imperfect, while *mīsissem* contains *mīsisse* and is pluperfect.
  examples: |
    Libenter vēnissem, sed aeger eram.
    Ich wäre gern gekommen, aber ich war krank.
    I would gladly have come, but I was ill.

    Quid tū mihi suāsissēs?
    Was hättest du mir geraten?
    What would you have advised me to do?

    Sine(sine) equīs iter longius fuisset.
    Ohne Pferde wäre die Reise länger gewesen.
    Without horses the journey would have been longer.

    Sine(sine) ānseribus Capitōlium captum esset.
    Ohne die Gänse wäre das Kapitol erobert worden.
    Without the geese the Capitol would have been captured.

    Sine(sine) vōbīs servātī nōn essēmus.
    Ohne euch wären wir nicht gerettet worden.
    Without you we would not have been saved.
- topic: syntax
  title: Der Irrealis der Vergangenheit | Unreal conditions in the past
  de: |
    Was wäre gewesen, wenn …? Der **Irrealis der Vergangenheit** malt sich etwas aus, das **nicht geschehen ist**. Im Nebensatz mit *sī* oder *nisi* und im Hauptsatz steht der **Konjunktiv Plusquamperfekt**:

    *Sī cucurrissēs, vīcissēs.* – Wenn du gerannt wärst, hättest du gesiegt. In Wirklichkeit bist du nicht gerannt und hast nicht gesiegt.

    Die beiden Arten des Irrealis lassen sich auch **mischen**, etwa wenn eine frühere Bedingung Folgen für heute hätte:

    *Sī cucurrissēs, nunc victor essēs.* – Wenn du gerannt wärst, wärst du jetzt Sieger.

    Bestimme deshalb jedes Prädikat für sich:

    - Konjunktiv Imperfekt → Gegenwart: "käme", "würde rufen"
    - Konjunktiv Plusquamperfekt → Vergangenheit: "wäre gekommen", "hätte gerufen"
  en: |
    What would have happened if …? A **past unreal condition** imagines something that **did not happen**. Latin uses the **pluperfect subjunctive** both in the clause with *sī* or *nisi* and in the main clause:

    *Sī cucurrissēs, vīcissēs.* If you **had** run, you **would have** won. In fact you did not run, and you did not win.

    Past and present can also be **mixed**, for example when an earlier event would make a difference today:

    *Sī cucurrissēs, nunc victor essēs.* If you had run, you would now be the winner.

    So check each verb separately:

    - imperfect subjunctive → present time: "were calling", "would call"
    - pluperfect subjunctive → past time: "had called", "would have called"
  examples: |
    Sī Orpheus nōn respexisset, uxōrem recuperāvisset.
    Wenn Orpheus nicht zurückgeblickt hätte, hätte er seine Frau wiedererlangt.
    If Orpheus had not looked back, he would have got his wife back.

    Nisi lepus dormīvisset, testūdō nōn vīcisset.
    Wenn der Hase nicht geschlafen hätte, hätte die Schildkröte nicht gesiegt.
    If the hare had not slept, the tortoise would not have won.

    Sī monitī essēmus, nāvem nōn cōnscendissēmus.
    Wenn wir gewarnt worden wären, hätten wir das Schiff nicht bestiegen.
    If we had been warned, we would not have boarded the ship.

    Nisi lupa geminōs aluisset, Rōma condita nōn esset.
    Wenn die Wölfin die Zwillinge nicht ernährt hätte, wäre Rom nicht gegründet worden.
    If the she-wolf had not fed the twins, Rome would not have been founded.

    Sī corvus tacuisset, cāseum nunc habēret.
    Wenn der Rabe geschwiegen hätte, hätte er jetzt den Käse.
    If the raven had kept quiet, he would have the cheese now.
