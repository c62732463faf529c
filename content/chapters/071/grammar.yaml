- topic: syntax
  title: cum mit Konjunktiv | Cum with the subjunctive
  de: |
    Die Subjunktion *cum* hat mit **Konjunktiv** drei Hauptbedeutungen:

    - **als, nachdem** (temporal): Das **cum historicum** schildert in Erzählungen die Umstände eines Geschehens. Es steht mit Konjunktiv Imperfekt oder Plusquamperfekt.
    - **da, weil** (kausal): Das **cum causale** nennt den Grund. *Praesertim cum* heißt "zumal da".
    - **obwohl** (konzessiv): Das **cum concessivum** nennt einen Gegengrund. Im Hauptsatz steht oft *tamen*.

    Welche Bedeutung passt, zeigt der Zusammenhang. Im Deutschen steht der Indikativ.

    Es gilt die **Zeitenfolge**. Konjunktiv Präsens und Imperfekt sind **gleichzeitig**, Konjunktiv Perfekt und Plusquamperfekt **vorzeitig**:

    - *Cum cēnāret, rīsit.* – Als er aß, lachte er.
    - *Cum cēnāvisset, abiit.* – Nachdem er gegessen hatte, ging er weg.

    Ein gemeinsames Subjekt oder ein relativer Satzanschluss steht oft vor *cum*: *Quod cum audīvisset* – als er das gehört hatte.
  en: |
    With the **subjunctive**, the conjunction *cum* has three main meanings:

    - **when, while, after**: in a story it gives the circumstances of a past event, with the imperfect or pluperfect subjunctive.
    - **since**: it gives a reason. *Praesertim cum* means "especially since".
    - **although**: the main clause then often contains *tamen*.

    The context shows which meaning fits. Translate the verb like an indicative, without "would" or "may".

    The **sequence of tenses** applies. The present and imperfect subjunctive show the **same time** as the main verb, and the perfect and pluperfect an **earlier time**:

    - *Cum cēnāret, rīsit.* While he was dining, he laughed.
    - *Cum cēnāvisset, abiit.* When he had dined, he left.

    A subject shared by both clauses, or a connecting relative, often stands before *cum*: *Quod cum audīvisset*, when he had heard this.
  examples: |
    Cum(cum-when) per silvam ambulārēmus, lupum vīdimus.
    Als wir durch den Wald gingen, sahen wir einen Wolf.
    While we were walking through the wood, we saw a wolf.

    Caesar, cum(cum-when) Gallōs vīcisset, in Italiam rediit.
    Nachdem Caesar die Gallier besiegt hatte, kehrte er nach Italien zurück.
    When Caesar had defeated the Gauls, he returned to Italy.

    Cum(cum-when) amīcus meus sīs, tibi crēdō.
    Da du mein Freund bist, glaube ich dir.
    Since you are my friend, I believe you.

    Fīdus, cum(cum-when) iam bis cēnāverit, tamen cibum poscit.
    Obwohl Fidus schon zweimal gefressen hat, verlangt er dennoch Futter.
    Although Fidus has already had dinner twice, he is still demanding food.

    Ānserēs clāmāvērunt. Quod(qui) cum(cum-when) Rōmānī audīvissent, arma cēpērunt.
    Die Gänse schrien. Als die Römer das gehört hatten, ergriffen sie die Waffen.
    The geese cried out. When the Romans had heard this, they took up their weapons.
- topic: syntax
  title: cum im Überblick | Telling the uses of cum apart
  de: |
    Wenn du auf *cum* triffst, prüfe der Reihe nach:

    - **Gehört ein Ablativ dazu?** Dann ist es die Präposition "mit": *cum amīcīs*. Aber Vorsicht: Auch ein Nebensatz kann mit einem Ablativ beginnen. *Cum gladiō pugnāret* heißt "als er mit dem Schwert kämpfte". Suche deshalb immer nach einem eigenen Prädikat.
    - **Steht das Prädikat im Indikativ?** Dann gibt *cum* meist nur die Zeit an: "(damals,) als", "wenn" oder "immer wenn". *Cum subitō* (als plötzlich) bringt eine überraschende Wendung.
    - **Steht es im Konjunktiv?** Dann probiere "als, nachdem", "weil" und "obwohl". Bei einem Gegensatz passt manchmal auch "während".
  en: |
    When you meet *cum*, ask these questions in turn:

    - **Does an ablative belong to it?** Then it is the preposition "with": *cum amīcīs*. But take care, because a clause can begin with an ablative too: *cum gladiō pugnāret* means "when he was fighting with a sword". So always check whether *cum* has a verb of its own.
    - **Is the verb indicative?** Then *cum* usually just gives the time: "when" or "whenever". *Cum subitō*, "when suddenly", brings a surprising turn in the story.
    - **Is the verb subjunctive?** Then try "when", "since" and "although". If two things are contrasted, "whereas" may fit.
  examples: |
    Iūlia cum(cum-with) frātre in hortō lūdit.
    Julia spielt mit ihrem Bruder im Garten.
    Julia is playing with her brother in the garden.

    Cum(cum-when) Mārcus domum redit, Fīdus gaudet.
    Immer wenn Marcus nach Hause zurückkommt, freut sich Fidus.
    Whenever Marcus comes home, Fidus is glad.

    Iam dormiēbāmus, cum(cum-when) subitō Fīdus lātrāvit.
    Wir schliefen schon, als plötzlich Fidus bellte.
    We were already asleep when suddenly Fidus barked.

    Cum(cum-when) frīgore tremerēmus, ignem fēcimus.
    Weil wir vor Kälte zitterten, machten wir ein Feuer.
    Since we were trembling with cold, we made a fire.

    Cicāda cantābat, cum(cum-when) formīca labōrāret.
    Die Zikade sang, während die Ameise arbeitete.
    The cicada sang, whereas the ant worked.
