- topic: adjective
  title: Adjektive auf -er; Substantivierung | Adjectives in -er; adjectives as nouns
  tables: [pulcher, miser]
  de: |
    Einige Adjektive der a- und o-Deklination enden im Nominativ und Vokativ Singular Maskulinum auf *-er*. Alle anderen Endungen kennst du von *bonus*, und auch die **KNG-Kongruenz** gilt wie immer. Den Stamm zeigt dir das Femininum:

    - Das e **bleibt** wie bei *puer*: *miser, misera, miserum*; ebenso *līber*.
    - Das e **fällt weg** wie bei *ager*: *pulcher, pulchra, pulchrum*; ebenso *sacer* und die Possessivpronomen *noster* und *vester*.

    Ein Adjektiv kann auch ohne Bezugswort stehen und selbst zum Substantiv werden. Bei dieser **Substantivierung** verrät das Genus, wer oder was gemeint ist:

    - Maskulinum für Männer oder Menschen allgemein: *miserī* – die Unglücklichen, *cūnctī* – alle
    - Femininum für Frauen: *misera* – die Unglückliche
    - Neutrum für Sachen: *bonum* – das Gute

    Das Neutrum Plural übersetzt du meist mit dem Singular: *multa* – vieles, *cūncta* – alles.
  en: |
    Some first and second declension adjectives end in *-er* in the masculine nominative and vocative singular. All their other endings are those of *bonus*, and they **agree** with their noun in case, number and gender as usual. The feminine shows you the stem:

    - Some **keep the e**, like *puer*: *miser, misera, miserum*; so does *līber*.
    - Others **drop the e**, like *ager*: *pulcher, pulchra, pulchrum*; so do *sacer* and the possessives *noster* and *vester*.

    An adjective can also stand alone and work **as a noun**. Its gender tells you which word to add in English:

    - masculine for men, or people in general: *miserī*, unhappy people; *cūnctī*, everyone
    - feminine for women: *misera*, the unhappy woman
    - neuter for things: *bonum*, a good thing; *multa*, many things; *cūncta*, everything
  examples: |
    Equus pulcher ante vīllam pulchram stat.
    Ein schönes Pferd steht vor einem schönen Landhaus.
    A beautiful horse is standing in front of a beautiful country house.

    Iūlia catulō miserō aquam dat.
    Julia gibt dem armen Welpen Wasser.
    Julia gives the poor puppy some water.

    Pater noster mātrem vestram salūtat.
    Unser Vater grüßt eure Mutter.
    Our father greets your mother.

    Bonī miserōs adiuvant.
    Die Guten helfen den Unglücklichen.
    Good people help the unhappy.

    Magister multa scit, sed nōn cūncta.
    Der Lehrer weiß vieles, aber nicht alles.
    The teacher knows many things, but not everything.
- topic: conjugation
  title: Komposita von esse | Compounds of esse
  tables: [adesse pres, abesse pres, deesse pres]
  de: |
    Ein Verb mit einer **Vorsilbe** (einem Präfix) heißt **Kompositum**. Für die Komposita von *esse* musst du keine neuen Endungen lernen: Setze die Vorsilbe einfach vor *sum, es, est, sumus, estis, sunt*.

    - *adesse* – da sein: *adsum, ades, adest*
    - *abesse* – abwesend sein, entfernt sein: *absum, abes, abest*
    - *dēesse* – fehlen: *dēsum, dēes, dēest*

    Diese Verben haben kein Akkusativobjekt. Wem etwas fehlt, steht im **Dativ**: *Pecūnia mihi dēest* – Mir fehlt Geld. Mit dem Dativ einer Person bedeutet *adesse* "helfen", also für jemanden da sein: *Amīcō adsum* – Ich helfe dem Freund. Wovon jemand entfernt ist, sagst du bei *abesse* mit *ā* oder *ab* und dem Ablativ.
  en: |
    A verb with a **prefix** is called a **compound verb**. The compounds of *esse* need no new endings: simply put the prefix in front of *sum, es, est, sumus, estis, sunt*.

    - *adesse*, to be here: *adsum, ades, adest*
    - *abesse*, to be absent or away: *absum, abes, abest*
    - *dēesse*, to be lacking: *dēsum, dēes, dēest*

    These verbs take no direct object. With *dēesse*, the missing thing is the subject and the person is in the **dative**: *Pecūnia mihi dēest* is literally "money is lacking to me", so "I lack money". With a person in the dative, *adesse* means "help", being there for someone: *Amīcō adsum*, "I help my friend". To say "away from", use *abesse* with *ā* or *ab* and the ablative.
  examples: |
    "Ubi es, Mārce?" – "Adsum!"
    "Wo bist du, Marcus?" – "Ich bin da!"
    "Where are you, Marcus?" – "I am here!"

    Cūr tam saepe ā lūdō abestis?
    Warum bleibt ihr so oft der Schule fern?
    Why are you so often absent from school?

    Vīnum habēmus, sed pōcula nōbīs dēsunt.
    Wein haben wir, aber uns fehlen Becher.
    We have wine, but we lack cups.

    Amīcīs(amicus) nostrīs semper adsumus.
    Wir helfen unseren Freunden immer.
    We always help our friends.

    Pater hodiē adesse nōn potest.
    Der Vater kann heute nicht da sein.
    Father cannot be here today.
