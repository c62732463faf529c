- topic: conjugation
  title: Der Konjunktiv Perfekt | The perfect subjunctive
  tables: [admonere perf subj, admonere perf subj pass, esse perf subj]
  de: |
    Mit dem **Konjunktiv Perfekt** kennst du alle vier Konjunktive. Im **Aktiv** treten an den **Perfektstamm** die Ausgänge **-erim, -eris, -erit, -erimus, -eritis, -erint**:

    - *vocāvī* → *vocāverim*
    - *mīsī* → *mīserim*
    - *fuī* → *fuerim*

    Die Formen sehen aus wie das Futur II; nur die 1. Person Singular unterscheidet sich deutlich: *vocāverim* gegenüber *vocāverō*. Was gemeint ist, zeigt der Satz: Nach *nē* und *utinam* steht der Konjunktiv.

    Das **Passiv** besteht aus dem **PPP** und dem Konjunktiv Präsens von *esse*: *vocātus sim*, *vocāta sit*, *vocātī sint*.

    Mit *utinam* wünschst du, dass etwas geschehen ist, dessen Ausgang du noch nicht kennst: *Utinam vīcerit!* – Hoffentlich hat er gesiegt! Bei *Utinam vīcisset!* weißt du dagegen schon, dass er nicht gesiegt hat.
  en: |
    The **perfect subjunctive** is the last of the four subjunctive tenses. For the **active**, add **-erim, -eris, -erit, -erimus, -eritis, -erint** to the **perfect stem**:

    - *vocāvī* → *vocāverim*
    - *mīsī* → *mīserim*
    - *fuī* → *fuerim*

    The forms look like the future perfect; only the first person singular is clearly different: *vocāverim* against *vocāverō*. The sentence shows which is meant: after *nē* and *utinam* it is the subjunctive.

    The **passive** is the **perfect participle** with the present subjunctive of *esse*: *vocātus sim*, *vocāta sit*, *vocātī sint*.

    With *utinam* it expresses a hope about the past, when you do not yet know the outcome: *Utinam vīcerit!* I hope he has won! Compare *Utinam vīcisset!* If only he had won!
  examples: |
    Utinam amīcī salvī advēnerint!
    Hoffentlich sind die Freunde wohlbehalten angekommen!
    I hope our friends have arrived safely!

    Utinam rēctē responderim!
    Hoffentlich habe ich richtig geantwortet!
    I hope I have answered correctly!

    Utinam nē Fīdus cēnam nostram ēderit!
    Hoffentlich hat Fidus nicht unser Essen gefressen!
    I hope Fidus has not eaten our dinner!

    Utinam iter vōbīs iūcundum fuerit!
    Hoffentlich ist die Reise für euch angenehm gewesen!
    I hope the journey has been pleasant for you!

    Utinam nautae servātī sint!
    Hoffentlich sind die Seeleute gerettet worden!
    I hope the sailors have been saved!
- topic: syntax
  title: Das Verbot | Prohibitions
  de: |
    Für ein Verbot setzt man im Lateinischen nicht einfach *nōn* vor den Imperativ. Eine Möglichkeit kennst du schon: *nōlī* oder *nōlīte* mit Infinitiv. Die zweite ist der **Prohibitiv**: *nē* mit der **2. Person des Konjunktivs Perfekt**.

    - *Nē clāmāveris!* – Schrei nicht!
    - *Nē clāmāveritis!* – Schreit nicht!

    Das Perfekt bezeichnet hier **keine Vergangenheit**. Übersetze mit einem verneinten Imperativ.

    An die Stelle von *nē* kann auch ein anderes verneinendes Wort treten, etwa *nihil*, *numquam* oder eine Form von *nēmō* oder *nūllus*: *Nihil dīxeris!* – Sag nichts!

    Für die 3. Person bleibt es beim Konjunktiv Präsens: *Nē clāmet!* – Er soll nicht schreien!
  en: |
    To tell someone not to do something, Latin does not simply put *nōn* before the imperative. You already know one way: *nōlī* or *nōlīte* with an infinitive. The other kind of **prohibition** is *nē* with the **second person of the perfect subjunctive**:

    - *Nē clāmāveris!* Do not shout! (to one person)
    - *Nē clāmāveritis!* Do not shout! (to several)

    The perfect has **no past meaning** here.

    Another negative word can take the place of *nē*, such as *nihil*, *numquam*, or a form of *nēmō* or *nūllus*: *Nihil dīxeris!* Say nothing!

    For the third person, keep to the present subjunctive: *Nē clāmet!* Let him not shout!
  examples: |
    Nē timueris: Fīdus nōn mordet!
    Fürchte dich nicht: Fidus beißt nicht!
    Do not be afraid: Fidus does not bite!

    Nē vās aperueritis, puellae!
    Öffnet das Gefäß nicht, Mädchen!
    Do not open the jar, girls!

    Nōlīte vās aperīre, puellae!
    Öffnet das Gefäß nicht, Mädchen!
    Do not open the jar, girls!

    Nihil in tabernā tetigeris, Mārce!
    Fass im Laden nichts an, Marcus!
    Do not touch anything in the shop, Marcus!

    Hoc nēminī dīxeris!
    Sag das niemandem!
    Do not tell this to anyone!
