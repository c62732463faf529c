- topic: syntax
  title: Hauptsätze in der indirekten Rede | Main clauses in indirect speech
  de: |
    In der **indirekten Rede** (Oratio obliqua) kann eine ganze Rede von einem einzigen Verb des Sagens abhängen, auch über mehrere Sätze hinweg. Ihre Hauptsätze ändern sich so:

    - **Aussagen** stehen im **AcI**: *Fessus sum* wird zu *sē fessum esse* – er sei müde.
    - **Aufforderungen** stehen im **Konjunktiv**, meist ohne *ut*, verneint mit *nē*: *Venī!* wird zu *venīret* – er solle kommen.
    - **Echte Fragen** stehen im **Konjunktiv**: *Cūr tacēs?* wird zu *cūr tacēret?* – warum schweige er?
    - **Rhetorische Fragen** gelten als Aussagen und stehen oft im AcI.

    Aus "ich" und "wir" wird *sē*, aus "mein" und "unser" *suus*. Der Angeredete erscheint meist als *is* oder *ille*.

    Im Deutschen steht der **Konjunktiv I** (er komme). Gleicht er dem Indikativ, nimmst du den Konjunktiv II (sie kämen). Aufforderungen gibst du mit "sollen" wieder.
  en: |
    In **extended indirect speech** (oratio obliqua) a whole speech can depend on a single verb of saying, even across several sentences. Its main clauses change like this:

    - **Statements** become **accusative and infinitive**: *Fessus sum* becomes *sē fessum esse*, he was tired.
    - **Commands** become **subjunctive**, usually without *ut*, and with *nē* if negative: *Venī!* becomes *venīret*, he was to come.
    - **Real questions** become **subjunctive**: *Cūr tacēs?* becomes *cūr tacēret?* why was he silent?
    - **Rhetorical questions** count as statements and often have the accusative and infinitive.

    "I" and "we" turn into *sē*, "my" and "our" into *suus*. The person addressed is usually *is* or *ille*.

    When you translate, add "he said" now and then if it helps, and use "should", "must" or "was to" for commands.
  examples: |
    Titus dīxit sē Rōmā venīre; urbem ingentem esse.
    Titus sagte, er komme aus Rom; die Stadt sei riesig.
    Titus said that he was coming from Rome; the city, he said, was huge.

    Māter Mārcō dīxit cēnam parātam(paratus) esse: manūs lavāret.
    Die Mutter sagte zu Marcus, das Essen sei fertig: Er solle sich die Hände waschen.
    His mother told Marcus that dinner was ready: he was to wash his hands.

    Dux mīlitibus dīxit auxilium mox ventūrum esse: nē dēspērārent.
    Der Feldherr sagte den Soldaten, bald werde Hilfe kommen: Sie sollten nicht verzweifeln.
    The general told the soldiers that help would soon come: they should not despair.

    Iūlia frātrī dīxit sē diū exspectāvisse: ubi(ubi) fuisset?
    Julia sagte zu ihrem Bruder, sie habe lange gewartet: Wo sei er gewesen?
    Julia told her brother that she had waited a long time: where had he been?

    Lēgātī dīxērunt sē pācem petere: quem(quis) enim bellum amāre?
    Die Gesandten sagten, sie bäten um Frieden: Wer liebe denn den Krieg?
    The envoys said that they were asking for peace: for who loved war?
- topic: syntax
  title: Nebensätze in der indirekten Rede | Subordinate clauses in indirect speech
  de: |
    **Nebensätze**, die zur wiedergegebenen Rede gehören, stehen im **Konjunktiv**, auch wenn sie in direkter Rede den Indikativ hätten. Aus *Librum, quem ēmī, legō* wird *Dīxit sē librum, quem ēmisset, legere*. Ein Indikativ zeigt meist, dass der Autor selbst etwas anmerkt.

    In der Regel gilt die **Zeitenfolge**:

    - nach *dīcit*: gleichzeitig Konjunktiv Präsens, vorzeitig Konjunktiv Perfekt
    - nach *dīxit*: gleichzeitig Konjunktiv Imperfekt, vorzeitig Konjunktiv Plusquamperfekt

    Das Futur II gilt als vorzeitig: Aus *Sī vēneris, gaudēbō* wird *Dīxit sē, sī ille vēnisset, gāvīsūrum esse* – er werde sich freuen, wenn jener komme. Das ist kein Irrealis!

    *Sē*, *sibi* und *suus* meinen auch im Nebensatz oft den Sprecher (**indirekte Reflexivität**).
  en: |
    **Subordinate clauses** that belong to the reported words have the **subjunctive**, even if the speaker used the indicative. *Librum, quem ēmī, legō* becomes *Dīxit sē librum, quem ēmisset, legere*. An indicative usually marks a comment of the author's own.

    The **sequence of tenses** normally applies:

    - after *dīcit*: present subjunctive for the same time, perfect for an earlier time
    - after *dīxit*: imperfect subjunctive for the same time, pluperfect for an earlier time

    A future perfect counts as earlier: *Sī vēneris, gaudēbō* becomes *Dīxit sē, sī ille vēnisset, gāvīsūrum esse*, he said that he would be glad if the man came. This is not an unreal condition!

    In a subordinate clause too, *sē*, *sibi* and *suus* often refer to the speaker (the **indirect reflexive**).
  examples: |
    Mārcus dīcit Fīdum lātrāre, quod(quod-because) fūrem audiat.
    Marcus sagt, Fidus belle, weil er einen Dieb höre.
    Marcus says that Fidus is barking because he hears a thief.

    Coquus dīcit piscem, quem(qui) ēmerit, optimum esse.
    Der Koch sagt, der Fisch, den er gekauft habe, sei sehr gut.
    The cook says that the fish which he has bought is excellent.

    Claudia scrīpsit sē domī manēre, quia aegra esset.
    Claudia schrieb, sie bleibe zu Hause, weil sie krank sei.
    Claudia wrote that she was staying at home because she was ill.

    Iūlia dīxit sē ānulum, quem(qui) avus sibi dedisset, āmīsisse.
    Julia sagte, sie habe den Ring verloren, den der Großvater ihr gegeben habe.
    Julia said that she had lost the ring which her grandfather had given her.

    Lūcius prōmīsit sē praemium datūrum esse, sī quis ānulum invēnisset.
    Lucius versprach, er werde eine Belohnung geben, wenn jemand den Ring finde.
    Lucius promised that he would give a reward if anyone found the ring.
