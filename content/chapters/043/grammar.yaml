- topic: conjugation
  title: Das Partizip Perfekt Passiv (PPP) | The perfect passive participle
  tables: [vocare perf ptcp]
  de: |
    Ein **Partizip** ist eine Verbform, die wie ein Adjektiv dekliniert wird. Das **Partizip Perfekt Passiv (PPP)** sagt, was mit jemandem oder etwas geschehen ist: *vocātus, vocāta, vocātum* – gerufen.

    Du findest es in der **letzten Stammform** auf *-tum* oder *-sum*:

    - *vocāre* → *vocātum*, *monēre* → *monitum*, *audīre* → *audītum*
    - *capere* → *captum*, *dūcere* → *ductum*, *facere* → *factum*
    - *mittere* → *missum*, *vidēre* → *vīsum*, *claudere* → *clausum*

    Viele dieser Formen kannst du nicht ableiten. Lerne sie deshalb mit; oft helfen Fremdwörter wie Mission, Vision und Faktum.

    Das PPP hat die Endungen von *bonus, bona, bonum* und richtet sich in **Kasus, Numerus und Genus** (KNG) nach seinem Bezugswort: *porta clausa* – das geschlossene Tor, *in urbe captā* – in der eroberten Stadt.
  en: |
    A **participle** is an adjective made from a verb. The **perfect passive participle** says what has been done to someone or something: *vocātus, vocāta, vocātum*, "called" or, in full, "having been called".

    You get it from the **last principal part**, which ends in *-tum* or *-sum*:

    - *vocāre* → *vocātum*, *monēre* → *monitum*, *audīre* → *audītum*
    - *capere* → *captum*, *dūcere* → *ductum*, *facere* → *factum*
    - *mittere* → *missum*, *vidēre* → *vīsum*, *claudere* → *clausum*

    Many of these cannot be predicted and have to be learnt. English derivatives often help: capture, conduct, fact, mission, vision.

    The participle declines like *bonus, bona, bonum* and **agrees** with its noun in case, number and gender: *porta clausa*, the closed gate; *in urbe captā*, in the captured city.
  examples: |
    Fīdus ante portam clausam sedet.
    Fidus sitzt vor dem geschlossenen Tor.
    Fidus is sitting in front of the closed gate.

    Mārcus mātrī pōculum frāctum ostendit.
    Marcus zeigt der Mutter den zerbrochenen Becher.
    Marcus shows his mother the broken cup.

    In urbe captā silentium erat.
    In der eroberten Stadt herrschte Stille.
    There was silence in the captured city.

    Rōmānī lēgēs scrīptās habēbant.
    Die Römer hatten geschriebene Gesetze.
    The Romans possessed written laws.

    Fēminae mīlitibus vulnerātīs aquam dant.
    Die Frauen geben den verwundeten Soldaten Wasser.
    The women give water to the wounded soldiers.
- topic: conjugation
  title: Das Perfekt Passiv | The perfect passive
  tables: [vocare perf ind pass, mittere perf ind pass]
  de: |
    Das **Perfekt Passiv** besteht in allen Konjugationen aus zwei Wörtern: dem **PPP** und dem **Präsens von** *esse*. Zusammen bilden sie das Prädikat: *vocātus sum* – ich bin gerufen worden. In einer Erzählung übersetzt du meist mit dem Präteritum: ich wurde gerufen.

    Das PPP steht im Nominativ und richtet sich in Numerus und Genus nach dem **Subjekt**:

    - *Lēgātus missus est.* – *Lēgātī missī sunt.*
    - *Epistula missa est.* – *Epistulae missae sunt.*
    - *Dōnum missum est.* – *Dōna missa sunt.*

    Lass dich von *est* nicht täuschen: *mittitur* heißt "er wird geschickt", *missus est* "er wurde geschickt". Manchmal ist der erreichte **Zustand** gemeint: *Porta clausa est* kann auch "das Tor ist geschlossen" heißen.

    Bei zwei Partizipien steht die Form von *esse* oft nur einmal.
  en: |
    In every conjugation the **perfect passive** consists of two words: the **perfect passive participle** and the **present tense of** *esse*. Together they make one verb: *vocātus sum*, I was called or I have been called.

    The participle is nominative and agrees with the **subject** in number and gender:

    - *Lēgātus missus est.* *Lēgātī missī sunt.*
    - *Epistula missa est.* *Epistulae missae sunt.*
    - *Dōnum missum est.* *Dōna missa sunt.*

    Do not let *est* mislead you: "he is being sent" is *mittitur*, while *missus est* means "he was sent" or "he has been sent". Sometimes, though, the point is the resulting **state**: *Porta clausa est* can mean that the gate has been closed and so is now shut.

    Two participles often share a single form of *esse*.
  examples: |
    Rōma ā Rōmulō condita est.
    Rom wurde von Romulus gegründet.
    Rome was founded by Romulus.

    Hostēs victī(vincere) sunt, oppida līberāta sunt.
    Die Feinde sind besiegt worden, die Städte sind befreit worden.
    The enemy have been defeated; the towns have been freed.

    "Ad cēnam invītāta sum", inquit Iūlia.
    "Ich bin zum Essen eingeladen worden", sagt Julia.
    "I have been invited to dinner," says Julia.

    Cūr revocātī estis, lēgātī?
    Warum seid ihr zurückgerufen worden, Gesandte?
    Why have you been called back, envoys?

    Trōia capta et incēnsa est.
    Troja wurde erobert und in Brand gesteckt.
    Troy was captured and set on fire.
