- topic: adjective
  title: Adjektive der a- und o-Deklination | First and second declension adjectives
  tables: [magnus]
  de: |
    Ein **Adjektiv** wie *magnus, magna, magnum* hat Formen für alle drei Geschlechter. Neue Endungen brauchst du nicht: Das Maskulinum geht wie *servus*, das Femininum wie *puella*, das Neutrum wie *templum*. Auch *meus* und *tuus* werden so dekliniert.

    Das Adjektiv richtet sich in **Kasus, Numerus und Genus** nach seinem Bezugswort. Das heißt **KNG-Kongruenz**. Dabei zählt das lateinische Geschlecht, nicht das deutsche: "der kleine Frosch" ist *rāna parva*.

    Die Endungen müssen nicht gleich aussehen. *Puer* und *nauta* sind maskulin, also heißt es *puer laetus* und *nauta bonus*.

    - Als **Attribut** beschreibt das Adjektiv ein Nomen näher. Es kann hinter oder vor ihm stehen: *via longa*, *multī virī*.
    - Als **Prädikatsnomen** ergänzt es *esse*. Anders als im Deutschen passt es sich auch dann an: *Viae longae sunt* heißt "Die Straßen sind lang".

    Mit *tam* … *quam* vergleichst du: *tam magnus quam taurus* heißt "so groß wie ein Stier".
  en: |
    An **adjective** such as *magnus, magna, magnum* has forms for all three genders. There are no new endings: the masculine goes like *servus*, the feminine like *puella* and the neuter like *templum*. These are often called **2-1-2 adjectives**. *Meus* and *tuus* follow the same pattern.

    An adjective **agrees** with its noun in **case, number and gender**: *rāna parva* is "a small frog", and *rānās parvās* is its accusative plural.

    Agreeing does not always mean rhyming. *Puer* and *nauta* are masculine, so Latin says *puer laetus* and *nauta bonus*.

    - An adjective can stand after its noun or before it: *via longa*, *multī virī*.
    - As the **complement** of *esse*, it agrees with the subject: *Viae longae sunt* means "The roads are long".

    Use *tam* … *quam* to compare: *tam magnus quam taurus* means "as big as a bull".
  examples: |
    Rāna parva in herbā sedet.
    Ein kleiner Frosch sitzt im Gras.
    A small frog is sitting in the grass.

    Multī virī templum novum spectant.
    Viele Männer betrachten den neuen Tempel.
    Many men are looking at the new temple.

    Puer laetus nautam bonum salūtat.
    Der fröhliche Junge grüßt den guten Seemann.
    The happy boy greets the good sailor.

    Fīliae tuae dōnum parvum dō.
    Ich gebe deiner Tochter ein kleines Geschenk.
    I am giving your daughter a small present.

    Viae longae sunt.
    Die Straßen sind lang.
    The roads are long.

    Equus meus tam magnus est quam taurus.
    Mein Pferd ist so groß wie ein Stier.
    My horse is as big as a bull.
