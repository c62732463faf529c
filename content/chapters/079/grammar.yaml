- topic: declension
  title: quisque, uterque, quīvīs | quisque, uterque, quīvīs
  tables: [quisque sg, uterque sg]
  de: |
    Drei Pronomina bedeuten "jeder". Du deklinierst nur ihren ersten Teil; **-que** und **-vīs** bleiben unverändert, und -que heißt hier nicht "und".

    *Quisque*, *quaeque*, *quidque* (bei einem Substantiv *quodque*) heißt **jeder einzelne**. Es lehnt sich gewöhnlich an ein vorangehendes Wort an:

    - an ein Reflexivpronomen oder *suus*: *sibi quisque cōnsulit* – jeder sorgt für sich
    - an einen Superlativ: *optimus quisque* – gerade die Besten
    - an eine Ordnungszahl: *decimus quisque* – jeder Zehnte
    - an ein Relativ- oder Fragewort: *quid quisque dīxit?*

    *Uterque*, *utraque*, *utrumque* heißt **jeder von beiden** und geht wie *uter*: Genitiv *utrīusque*, Dativ *utrīque*. Es steht in der Regel im Singular, wo wir "beide" mit dem Plural sagen: *Uterque cōnsul adest* – beide Konsuln sind da.

    *Quīvīs*, *quaevīs*, *quodvīs* (allein stehend *quidvīs*) heißt **jeder beliebige**, wörtlich "wen du willst".
  en: |
    Three pronouns mean "each" or "any". Decline only their first part: **-que** and **-vīs** never change, and this -que does not mean "and".

    *Quisque*, *quaeque*, *quidque* (*quodque* with a noun) means **each one**. It normally comes straight after:

    - a reflexive or *suus*: *sibi quisque cōnsulit*, each looks after himself
    - a superlative: *optimus quisque*, all the best people
    - an ordinal number: *decimus quisque*, every tenth man
    - a relative or question word: *quid quisque dīxit?*

    *Uterque*, *utraque*, *utrumque* means **each of two** and goes like *uter*: genitive *utrīusque*, dative *utrīque*. It is normally singular, where English uses "both" with a plural: *Uterque cōnsul adest*, both consuls are here.

    *Quīvīs*, *quaevīs*, *quodvīs* (*quidvīs* when it stands alone) means **anyone you like** or any you like. Its ending is *vīs*, you want.
  examples: |
    Suam quisque patriam(patria) amat.
    Jeder liebt seine eigene Heimat.
    Each person loves his own country.

    Fortissimus quisque in prīmā aciē pugnābat.
    Gerade die Tapfersten kämpften in der vordersten Reihe.
    All the bravest men fought in the front line.

    Magister rogat, quid quisque didicerit.
    Der Lehrer fragt, was jeder gelernt hat.
    The teacher asks what each one has learnt.

    In utrāque rīpā arborēs stant.
    An beiden Ufern stehen Bäume.
    Trees stand on both banks.

    Hoc cuivīs accidere potest.
    Das kann jedem Beliebigen passieren.
    This can happen to anyone.
- topic: declension
  title: quisquam und nēmō | quisquam and nēmō
  tables: [quisquam, nemo]
  de: |
    *Quisquam* (irgendjemand) und *quicquam* oder *quidquam* (irgendetwas) stehen in **verneinten Sätzen** und in Sätzen mit verneinendem Sinn, etwa nach *vix* oder in einer Frage, die ein Nein erwartet. Dekliniert wird *quis*; **-quam** bleibt unverändert. Einen Plural gibt es nicht, und als Adjektiv dient meist *ūllus*.

    Für "und niemand" zieht das Lateinische die Verneinung gewöhnlich zum "und":

    - *neque quisquam* – und niemand
    - *neque quicquam* – und nichts

    *Nēmō* (niemand) bildet den Dativ *nēminī* und den Akkusativ *nēminem*. Genitiv und Ablativ leiht es sich in klassischer Prosa von *nūllus*: *nūllīus*, *nūllō*.

    Folgt auf *nēmō* ein *nōn*, so ergibt sich eine starke Bejahung: *nēmō nōn* heißt "jeder".
  en: |
    *Quisquam* (anyone) and *quicquam* or *quidquam* (anything) are used in **negative sentences** and in those that imply a negative, for example after *vix* or in a question that expects the answer no. Decline *quis* and leave **-quam** unchanged. There is no plural, and the matching adjective is usually *ūllus*.

    For "and nobody", Latin normally moves the negative on to the "and":

    - *neque quisquam*, and nobody (literally "nor anyone")
    - *neque quicquam*, and nothing

    *Nēmō* (nobody) has the accusative *nēminem* and the dative *nēminī*. In classical prose it borrows its genitive and ablative from *nūllus*: *nūllīus*, *nūllō*.

    When *nōn* follows *nēmō*, the two make a strong positive: *nēmō nōn* means "everyone".
  examples: |
    Clāmāvimus, neque quisquam respondit.
    Wir riefen, und niemand antwortete.
    We shouted, and nobody answered.

    In tenebrīs vix quicquam vidēre poterāmus.
    In der Dunkelheit konnten wir kaum etwas sehen.
    In the darkness we could hardly see anything.

    Numquam cuiquam nocuī.
    Ich habe nie irgendjemandem geschadet.
    I have never harmed anyone.

    Tyrannus nēminem amat, nēminī cōnfīdit.
    Der Tyrann liebt niemanden und vertraut niemandem.
    The tyrant loves nobody and trusts nobody.

    Fūr ā nūllō(nemo) cōnspectus(conspicere) est.
    Der Dieb wurde von niemandem erblickt.
    The thief was seen by nobody.
- topic: declension
  title: quīcumque und quisquis | quīcumque and quisquis
  tables: [quicumque]
  de: |
    *Quīcumque* und *quisquis* sind **verallgemeinernde Relativpronomina**. Du übersetzt sie mit "wer auch immer" oder "jeder, der", im Neutrum mit "was auch immer" oder "alles, was".

    - *Quīcumque*, *quaecumque*, *quodcumque* geht wie das Relativpronomen; **-cumque** bleibt unverändert. Es steht allein oder bei einem Substantiv: *quemcumque librum legis* – welches Buch du auch liest.
    - *Quisquis* ist ein verdoppeltes *quis*. Gebräuchlich sind fast nur *quisquis*, das Neutrum *quidquid* (auch *quicquid*) und der Ablativ in *quōquō modō* – auf welche Weise auch immer.

    Beide leiten einen Relativsatz ein, der in der Regel im **Indikativ** steht. Ihr Kasus richtet sich nach ihrer Aufgabe in diesem Satz.

    Auch Adverbien lassen sich so verallgemeinern: *quō* – wohin, *quōcumque* – wohin auch immer.
  en: |
    *Quīcumque* and *quisquis* are **indefinite relative pronouns**. Translate them as "whoever" or "anyone who", and in the neuter as "whatever" or "everything that".

    - *Quīcumque*, *quaecumque*, *quodcumque* declines like the relative pronoun, with an unchanging **-cumque** that matches the English "-ever". It stands alone or with a noun: *quemcumque librum legis*, whichever book you read.
    - *Quisquis* is *quis* doubled. Its only common forms are *quisquis*, the neuter *quidquid* (also spelt *quicquid*) and the ablative in *quōquō modō*, in whatever way.

    Both introduce a relative clause, whose verb is normally **indicative**. Their case depends on their job in that clause.

    Adverbs can take the same suffix: *quō*, where to; *quōcumque*, to wherever.
  examples: |
    Quīcumque vīcerit, corōnam accipiet.
    Wer auch immer siegt, wird einen Kranz erhalten.
    Whoever wins will receive a garland.

    Fīdus, quemcumque videt, salūtat.
    Fidus begrüßt jeden, den er sieht.
    Fidus greets whoever he sees.

    Quaecumque pollicitus sum, faciam.
    Ich werde alles tun, was ich versprochen habe.
    I shall do everything that I have promised.

    Quidquid Midās tetigerat, aurum fīēbat(fieri).
    Was auch immer Midas berührt hatte, wurde zu Gold.
    Whatever Midas had touched became gold.

    Quisquis hoc dīxit, mentītus est.
    Wer auch immer das gesagt hat, hat gelogen.
    Whoever said this lied.
