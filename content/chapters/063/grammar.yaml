- topic: adjective
  title: alter, uter, neuter, ūllus | alter, uter, neuter, ūllus
  tables: [alter, uter, ullus]
  de: |
    Vier weitere **Pronominaladjektive** haben wie *tōtus* in allen Genera den Genitiv Singular auf **-īus** und den Dativ Singular auf **-ī**. Sonst gehen sie nach der a- und o-Deklination.

    Drei davon verwendest du, wenn es um **genau zwei** geht:

    - *alter, altera, alterum* – der eine, der andere von beiden (bei mehreren: *alius*)
    - *uter, utra, utrum* – wer, welcher von beiden? (bei mehreren: *quis*)
    - *neuter, neutra, neutrum* – keiner von beiden (bei mehreren: *nēmō*, *nūllus*)

    *Alter* behält sein e (*alterīus*, *alterī*), *uter* und *neuter* verlieren es (*utrīus*, *neutrī*).

    *Ūllus, ūlla, ūllum* (irgendein) steht vor allem in Sätzen mit **verneintem Sinn**: *sine ūllā spē* – ohne jede Hoffnung. Für "und kein" sagt man gewöhnlich *neque ūllus*.
  en: |
    Four more **pronominal adjectives** go like *tōtus*, with a genitive singular in **-īus** and a dative singular in **-ī** in all genders. Their other endings are those of the first and second declensions.

    Three of them are used when there are **exactly two** people or things:

    - *alter, altera, alterum*, one or the other of two (of more: *alius*)
    - *uter, utra, utrum*, which of the two? (of more: *quis*)
    - *neuter, neutra, neutrum*, neither (of more: *nēmō*, *nūllus*)

    *Alter* keeps its e (*alterīus*, *alterī*), while *uter* and *neuter* drop it (*utrīus*, *neutrī*).

    *Ūllus, ūlla, ūllum* (any) is found mainly where the **sense is negative**: *sine ūllā spē*, without any hope. For "and no", Latin normally says *neque ūllus*.
  examples: |
    Hannibal alterō oculō nihil vidēbat.
    Hannibal sah auf dem einen Auge nichts.
    Hannibal could see nothing with one of his eyes.

    In utrā manū nummum teneō?
    In welcher Hand halte ich die Münze?
    In which hand am I holding the coin?

    Utrī sorōrī rosam dedistī?
    Welcher der beiden Schwestern hast du die Rose gegeben?
    To which of the two sisters did you give the rose?

    Neutrīus cōnsulis(consul) cōnsilium senātuī placuit.
    Dem Senat gefiel der Plan keines der beiden Konsuln.
    Neither consul's plan pleased the senate.

    Nox erat, neque ūlla vōx audiēbātur.
    Es war Nacht, und keine Stimme war zu hören.
    It was night, and no voice could be heard.
- topic: syntax
  title: alter … alter, alius … alius | alter … alter, alius … alius
  de: |
    *Alter* und *alius* treten oft doppelt auf. Achte dann auf den Kasus.

    Im **selben Kasus** stellen sie Personen oder Dinge einander gegenüber:

    - *alter … alter* – der eine … der andere (von zweien)
    - *aliī … aliī* – die einen … die anderen

    In **verschiedenen Kasus** beim selben Prädikat drücken sie oft Gegenseitigkeit aus:

    - *Alter alterum adiuvat.* – Einer hilft dem anderen; die beiden helfen einander.
    - *Alius alium adiuvat.* – Dasselbe, aber bei mehr als zwei Personen.

    Doppeltes *alius* kann auch eine Kurzform für zwei Sätze sein: *Alius aliud dīcit* bedeutet "Der eine sagt dies, der andere das" oder "Jeder sagt etwas anderes".

    Nach *alius* und dem Adverb *aliter* bedeutet *atque* "als": *aliter atque tū* – anders als du.
  en: |
    *Alter* and *alius* often come in pairs. When they do, look at their cases.

    In the **same case** they contrast people or things:

    - *alter … alter*, one … the other (of two)
    - *aliī … aliī*, some … others

    In **different cases** with the same verb they often mean "each other":

    - *Alter alterum adiuvat.* One helps the other; the two help each other.
    - *Alius alium adiuvat.* This says the same of more than two people.

    A double *alius* can also be a short way of saying two sentences at once: *Alius aliud dīcit* means "One says one thing, another says another", or "Different people say different things".

    After *alius* and the adverb *aliter*, *atque* means "than" or "from": *aliter atque tū*, differently from you.
  examples: |
    Duās sorōrēs habeō: altera Rōmae habitat, altera Capuae.
    Ich habe zwei Schwestern: Die eine wohnt in Rom, die andere in Capua.
    I have two sisters: one lives in Rome, the other in Capua.

    In thermīs aliī natant, aliī pilā lūdunt.
    In den Thermen schwimmen die einen, die anderen spielen Ball.
    At the baths some people swim and others play ball.

    Mārcus et Quīntus amīcī sunt: alter alterī crēdit.
    Marcus und Quintus sind Freunde: Einer vertraut dem anderen.
    Marcus and Quintus are friends: they trust each other.

    In tenebrīs alius alium vocābat.
    In der Dunkelheit rief einer den anderen.
    In the darkness they were calling to one another.

    Magister discipulōs interrogat, sed alius aliud respondet.
    Der Lehrer fragt die Schüler, aber jeder antwortet etwas anderes.
    The teacher asks the pupils, but each gives a different answer.
