- topic: conjugation
  title: Der Konjunktiv Imperfekt | The imperfect subjunctive
  tables: [implorare impf subj, implorare impf subj pass, possidere impf subj, mittere impf subj, audire impf subj, esse impf subj]
  de: |
    Der Indikativ stellt etwas als wirklich hin. Jetzt lernst du einen neuen **Modus** kennen: Der **Konjunktiv** drückt vor allem aus, was nur gedacht, gewünscht oder gewollt ist.

    Der **Konjunktiv Imperfekt** hat das Kennzeichen **-rē-** (vor -m, -t, -nt und -r kurz). Am leichtesten merkst du ihn dir als **Infinitiv Präsens + Personalendung**:

    - *vocāre* → *vocārem, vocārēs, vocāret*
    - *monēre* → *monērem*
    - *mittere* → *mitterem*
    - *capere* → *caperem*
    - *audīre* → *audīrem*

    Die Regel gilt auch für die unregelmäßigen Verben: *essem* (ich wäre), *possem* (ich könnte), *īrem*, *vellem*, *ferrem*.

    Im **Passiv** stehen die bekannten Endungen -r, -ris, -tur, -mur, -minī, -ntur: *vocārer, vocārēris, vocārētur*.

    Wie du einen Konjunktiv übersetzt, hängt vom Satz ab. In diesem Kapitel passt der deutsche **Konjunktiv II** oder die Umschreibung mit "würde": *venīrem* – ich käme, ich würde kommen.
  en: |
    The indicative presents something as a fact. Now you meet a new **mood**: the **subjunctive** is used above all for what is only imagined, wished or intended.

    The **imperfect subjunctive** is easy to form. Take the **present infinitive** and add the personal endings **-m, -s, -t, -mus, -tis, -nt**:

    - *vocāre* → *vocārem, vocārēs, vocāret*
    - *monēre* → *monērem*
    - *mittere* → *mitterem*
    - *capere* → *caperem*
    - *audīre* → *audīrem*

    The rule works for irregular verbs too: *essem*, *possem*, *īrem*, *vellem*, *ferrem*.

    For the **passive**, add -r, -ris, -tur, -mur, -minī, -ntur to the same active infinitive: *vocārer, vocārēris, vocārētur*. The tables show where the e becomes long.

    The subjunctive has no single translation: that depends on the kind of sentence. In this chapter you will mostly need "would" or "were": *venīrem*, I would come; *sī rēx essem*, if I were king.
  examples: |
    Sine(sine) amīcīs(amicus) miser essem.
    Ohne Freunde wäre ich unglücklich.
    Without friends I would be unhappy.

    Libenter tēcum lūderem, sed labōrāre dēbeō.
    Ich würde gern mit dir spielen, aber ich muss arbeiten.
    I would gladly play with you, but I have to work.

    Sine(sine) sōle nihil crēsceret.
    Ohne die Sonne würde nichts wachsen.
    Without the sun nothing would grow.

    Sī possēmus, vōbīscum īrēmus.
    Wenn wir könnten, würden wir mit euch gehen.
    If we could, we would go with you.

    Sine(sine) Fīdō vīlla nōn cūstōdīrētur.
    Ohne Fidus würde das Landhaus nicht bewacht.
    Without Fidus the country house would not be guarded.
- topic: syntax
  title: Der Irrealis der Gegenwart | Unreal conditions in the present
  de: |
    Vergleiche zwei Bedingungssätze:

    - *Sī pecūniam habeō, librum emō.* – Wenn ich Geld habe, kaufe ich ein Buch.
    - *Sī pecūniam habērem, librum emerem.* – Wenn ich Geld hätte, würde ich ein Buch kaufen.

    Der erste Satz lässt offen, ob ich Geld habe. Der zweite verrät: Ich habe keines und kaufe deshalb auch nichts. Eine solche Annahme, die **jetzt nicht wirklich** ist, heißt **Irrealis der Gegenwart**.

    Dabei steht im Nebensatz mit *sī* oder *nisi* und im Hauptsatz der **Konjunktiv Imperfekt**. Verneint wird mit *nōn*. Lass dich vom Namen "Imperfekt" nicht täuschen: Es geht hier nicht um die Vergangenheit.

    Übersetze mit dem **Konjunktiv II** (wäre, hätte, könnte) oder mit "würde". Die Bedingung kann auch in einem kurzen Ausdruck stecken: *Sine tē miser essem* – ohne dich wäre ich unglücklich. Auch nach *quasi* ("als ob") steht ein Konjunktiv.
  en: |
    Compare two conditions:

    - *Sī pecūniam habeō, librum emō.* If I have money, I buy a book.
    - *Sī pecūniam habērem, librum emerem.* If I had money, I would buy a book.

    The first leaves it open whether I have any money. The second tells you that I have none, and so I am not buying anything. It imagines something that is **not true now**, and is called a **present unreal condition** (also "closed" or "contrary to fact").

    Latin uses the **imperfect subjunctive** in both halves: in the clause with *sī* or *nisi*, and in the main clause. The negative is *nōn*. Despite its name, the tense does not refer to the past here.

    English does something similar: "if I **had**" and "if I **were**" look like past tenses but mean now. In the main clause use "**would**" or "would be …ing". *Quasi*, "as if", is also followed by a subjunctive.
  examples: |
    Sī ālās habērem, Rōmam volārem.
    Wenn ich Flügel hätte, würde ich nach Rom fliegen.
    If I had wings, I would fly to Rome.

    Quid facerēs, sī rēx essēs?
    Was würdest du tun, wenn du König wärst?
    What would you do if you were king?

    Nisi Fīdus dormīret, nōbīscum lūderet.
    Wenn Fidus nicht schliefe, würde er mit uns spielen.
    If Fidus were not sleeping, he would be playing with us.

    Sī dīligentius scrīberētis, ā magistrō laudārēminī.
    Wenn ihr sorgfältiger schreiben würdet, würdet ihr vom Lehrer gelobt.
    If you wrote more carefully, you would be praised by the teacher.

    Nisi avārī essent, contentī(contentus) vīverent.
    Wenn sie nicht habgierig wären, würden sie zufrieden leben.
    If they were not greedy, they would live contentedly.
