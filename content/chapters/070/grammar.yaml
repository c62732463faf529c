- topic: syntax
  title: Konsekutivsätze | Result clauses
  de: |
    Ein **Konsekutivsatz** nennt eine **Folge**. Er beginnt mit *ut* ("dass", "sodass") und steht im **Konjunktiv**, auch wenn die Folge wirklich eintritt. Im Deutschen steht der Indikativ:

    *Tam fessus est, ut in lūdō dormiat.* – Er ist so müde, dass er in der Schule schläft.

    Meist kündigt ein **Signalwort** im Hauptsatz die Folge an:

    - *tam*, *ita*, *sīc* – so; *adeō* – so sehr
    - *tantus* – so groß; *tālis*, *eiusmodī* – derartig
    - *tot* – so viele; *totiēns* – so oft

    Für eine Folge in der Gegenwart steht der Konjunktiv Präsens, auch nach einem Vergangenheitstempus. Für eine Folge in der Vergangenheit steht meist der Konjunktiv Imperfekt, manchmal der Konjunktiv Perfekt.

    Ebenso gebaut sind die Sätze nach *accidit*, *ēvenit* (es geschieht) und *contingit* (es gelingt): *Saepe ēvenit, ut errēmus* – es geschieht oft, dass wir uns irren.
  en: |
    A **result clause** (or consecutive clause) tells you the **outcome** of something. It begins with *ut*, "that", and has its verb in the **subjunctive**, even when the result really happens. Translate it as a plain fact:

    *Tam fessus est, ut in lūdō dormiat.* He is so tired that he sleeps in school.

    There is usually a **signpost word** in the main clause:

    - *tam*, so; *ita*, *sīc*, in such a way; *adeō*, so much
    - *tantus*, so great; *tālis*, *eiusmodī*, such
    - *tot*, so many; *totiēns*, so often

    A result in the present takes the present subjunctive, even after a past main verb. A result in the past usually takes the imperfect subjunctive, and sometimes the perfect.

    The same kind of clause follows *accidit*, *ēvenit* and *contingit*, "it happens": *Saepe ēvenit, ut errēmus*, it often happens that we make mistakes.
  examples: |
    Fīdus tam celeriter currit, ut leporem capiat.
    Fidus läuft so schnell, dass er den Hasen fängt.
    Fidus runs so fast that he catches the hare.

    Tanta erat tempestās, ut nāvēs in portū manērent.
    Der Sturm war so stark, dass die Schiffe im Hafen blieben.
    The storm was so great that the ships stayed in the harbour.

    Tot stēllae in caelō sunt, ut numerārī nōn possint.
    Am Himmel sind so viele Sterne, dass sie nicht gezählt werden können.
    There are so many stars in the sky that they cannot be counted.

    Heri tam diū ambulāvī, ut hodiē pedēs(pes) doleant.
    Gestern bin ich so lange spazieren gegangen, dass mir heute die Füße wehtun.
    Yesterday I walked for so long that my feet hurt today.

    Forte(forte) ēvēnit, ut cōnsul in forō esset.
    Zufällig geschah es, dass der Konsul auf dem Forum war.
    It happened by chance that the consul was in the forum.
- topic: syntax
  title: Folge oder Zweck? | Result or purpose?
  de: |
    *Ut* mit Konjunktiv kann einen Zweck oder eine Folge einleiten. Drei Fragen helfen dir:

    - **Gibt es ein Signalwort?** *Tam*, *tantus* oder *adeō* sprechen für eine Folge, *ideō* und *idcircō* für einen Zweck.
    - **Wie ist der Satz verneint?** Der Finalsatz hat *nē* (damit nicht), der Konsekutivsatz *ut nōn* (sodass nicht). Auch *ut nēmō*, *ut nihil* und *ut numquam* zeigen eine Folge an.
    - **Steckt eine Absicht dahinter?** Einen Zweck will jemand erreichen; eine Folge tritt ein, ob man will oder nicht.

    Vergleiche:

    - *Currit, nē capiātur.* – Er rennt, damit er nicht gefangen wird.
    - *Ita currit, ut nōn capiātur.* – Er rennt so, dass er nicht gefangen wird.
  en: |
    *Ut* with the subjunctive can introduce either a purpose or a result. Three questions will help you:

    - **Is there a signpost word?** *Tam*, *tantus* or *adeō* suggests a result, while *ideō* or *idcircō* suggests a purpose.
    - **What is the negative?** A purpose clause has *nē*, a result clause *ut nōn*. *Ut nēmō*, *ut nihil* and *ut numquam* also show a result.
    - **Is there an intention?** A purpose is something that someone wants; a result follows whether anyone wants it or not.

    Compare:

    - *Currit, nē capiātur.* He runs in order not to be caught.
    - *Ita currit, ut nōn capiātur.* He runs in such a way that he is not caught.
  examples: |
    Ōrātor clāmat, ut ab omnibus audiātur.
    Der Redner schreit, um von allen gehört zu werden.
    The orator shouts in order to be heard by everyone.

    Ōrātor ita clāmat, ut avēs fugiant.
    Der Redner schreit so, dass die Vögel fliehen.
    The orator shouts in such a way that the birds flee.

    Vās in mēnsā posuī, nē frangerētur.
    Ich stellte das Gefäß auf den Tisch, damit es nicht zerbrochen wurde.
    I put the jar on the table so that it would not be broken.

    Vās tam firmum erat, ut nōn frangerētur.
    Das Gefäß war so fest, dass es nicht zerbrach.
    The jar was so strong that it did not break.

    Nox tam obscūra erat, ut nihil vidērēmus.
    Die Nacht war so dunkel, dass wir nichts sahen.
    The night was so dark that we saw nothing.
