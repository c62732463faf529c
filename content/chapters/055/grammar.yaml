- topic: conjugation
  title: velle, nōlle, mālle | velle, nōlle, mālle
  tables: [velle pres, nolle pres, malle pres]
  de: |
    Drei unregelmäßige Verben gehören zusammen: *velle* (wollen), *nōlle* (nicht wollen) und *mālle* (lieber wollen). In *nōlle* steckt eine Verneinung, in *mālle* das Wort *magis*.

    Lerne das **Präsens** auswendig. Achte besonders auf *vīs* (du willst), *vult* und *vultis*. Genau bei diesen drei Formen hat *nōlle* zwei Wörter: *nōn vīs*, *nōn vult*, *nōn vultis*.

    Die übrigen Zeiten bildest du wie in der konsonantischen Konjugation:

    - **Imperfekt**: *volēbam*, *nōlēbam*, *mālēbam*
    - **Futur I**: *volam, volēs, volet*; ebenso *nōlet*, *mālet*
    - **Perfekt**: *voluī*, *nōluī*, *māluī*

    Ein Passiv gibt es nicht. Meist steht ein **Infinitiv** dabei: *Lūdere volō*. Soll jemand anderes handeln, kann ein **AcI** stehen: *Tē venīre volō* – ich will, dass du kommst. Bei *mālle* heißt *quam* "als".

    Verwechsle *volunt* (sie wollen) und *volent* (sie werden wollen) nicht mit *volant* (sie fliegen). Ob *vīs* "du willst" oder "Kraft" bedeutet, zeigt der Zusammenhang.
  en: |
    Three irregular verbs belong together: *velle* (to want), *nōlle* (not to want, to refuse) and *mālle* (to prefer). *Nōlle* has a negative built in, and *mālle* the word *magis*.

    Learn the **present tense** by heart, especially *vīs* (you want), *vult* and *vultis*. In just these three forms *nōlle* is two words: *nōn vīs*, *nōn vult*, *nōn vultis*.

    The other tenses are formed as in the third conjugation:

    - **imperfect**: *volēbam*, *nōlēbam*, *mālēbam*
    - **future**: *volam, volēs, volet*; likewise *nōlet*, *mālet*
    - **perfect**: *voluī*, *nōluī*, *māluī*

    There is no passive. All three usually take an **infinitive**: *Lūdere volō*, I want to play. If someone else is to act, that person goes into the **accusative**: *Tē venīre volō*, I want you to come. With *mālle*, *quam* means "rather than".

    Do not confuse *volunt* (they want) and *volent* (they will want) with *volant* (they fly). The context shows whether *vīs* means "you want" or "force".
  examples: |
    Quid facere vīs(velle), Iūlia?
    Was willst du tun, Julia?
    What do you want to do, Julia?

    Fīdus lavārī nōn vult.
    Fidus will nicht gewaschen werden.
    Fidus does not want to be washed.

    Lūdere quam(quam) labōrāre mālumus.
    Wir wollen lieber spielen als arbeiten.
    We prefer to play rather than work.

    Pater nōs domī manēre vult.
    Der Vater will, dass wir zu Hause bleiben.
    Our father wants us to stay at home.

    Trōiānī sacerdōtī crēdere nōluērunt.
    Die Trojaner wollten dem Priester nicht glauben.
    The Trojans refused to believe the priest.

    Crās omnēs spectāculum vidēre volent.
    Morgen werden alle das Schauspiel sehen wollen.
    Tomorrow everyone will want to see the show.
- topic: syntax
  title: Verbote mit nōlī und nōlīte | Negative commands with nōlī and nōlīte
  tables: [nolle pres imp]
  de: |
    Willst du jemandem sagen, dass er etwas **nicht** tun soll, setzt du im Lateinischen nicht einfach *nōn* vor den Imperativ. Für ein solches **Verbot** nimmst du den Imperativ von *nōlle* und dazu den **Infinitiv**:

    - an eine Person: *Nōlī clāmāre!* – Schrei nicht!
    - an mehrere Personen: *Nōlīte clāmāre!* – Schreit nicht!

    Wörtlich heißt das "Wolle nicht schreien!". In der Übersetzung lässt du "wollen" aber weg und machst den Infinitiv zum verneinten Imperativ.

    Ob eine oder mehrere Personen gemeint sind, siehst du an *nōlī* oder *nōlīte*; der Infinitiv bleibt gleich. Sein Objekt steht im gewohnten Kasus: *Nōlī canem vexāre*, aber *Nōlī amīcō invidēre*.

    Von *velle* und *mālle* gibt es keinen Imperativ.
  en: |
    To tell someone **not** to do something, Latin does not simply put *nōn* before the imperative. For such a **negative command**, or prohibition, use the imperative of *nōlle* with an **infinitive**:

    - to one person: *Nōlī clāmāre!* Don't shout!
    - to more than one: *Nōlīte clāmāre!* Don't shout!

    Literally this means "be unwilling to shout", but you should translate it simply as "don't" or "do not".

    English uses the same words for one person and for several, so when you translate into Latin, check who is being spoken to before you choose *nōlī* or *nōlīte*. The infinitive does not change, and its object is in the usual case: *Nōlī canem vexāre*, but *Nōlī amīcō invidēre*.

    *Velle* and *mālle* have no imperative.
  examples: |
    Nōlī lātrāre, Fīde!
    Bell nicht, Fidus!
    Don't bark, Fidus!

    Nōlīte in viā lūdere, puerī!
    Spielt nicht auf der Straße, Jungen!
    Don't play in the street, boys!

    Nōlī timēre: hic canis(canis) nōn mordet.
    Hab keine Angst: Dieser Hund beißt nicht.
    Don't be afraid: this dog does not bite.

    Nōlīte equō ligneō crēdere, cīvēs!
    Traut dem hölzernen Pferd nicht, Bürger!
    Do not trust the wooden horse, citizens!

    Manē apud nōs, nōlī abīre!
    Bleib bei uns, geh nicht weg!
    Stay with us; don't go away!
