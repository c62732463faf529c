- topic: syntax
  title: Relativsatz und AcI verschränkt | Relative clauses with an indirect statement
  tables: [qui]
  de: |
    In einem **verschränkten Relativsatz** gehört das Relativpronomen zugleich zu einer zweiten Konstruktion, meist zu einem **AcI**. Oft ist es dessen Subjektsakkusativ:

    *Hannibal, quem fortem fuisse scīmus, …*

    Der ganze AcI ist hier das Objekt zu *scīmus*. Mache zur Probe einen eigenen Satz daraus: *Eum fortem fuisse scīmus.* – Wir wissen, dass er tapfer war. Dann wähle eine Übersetzung:

    - **mit "von dem"**: Hannibal, von dem wir wissen, dass er tapfer war
    - **mit Einschub**: Hannibal, der, wie wir wissen, tapfer war
    - **mit Adverb oder fester Wendung**: Hannibal, der bekanntlich (unseres Wissens) tapfer war

    Numerus und Genus des Pronomens richten sich wie immer nach dem Bezugswort, der Kasus nach seiner Aufgabe im AcI. Es kann dort auch Objekt sein oder bei einer Präposition stehen: *urbs, in quā tē habitāre audiō* – die Stadt, in der du, wie ich höre, wohnst.
  en: |
    In an **interlaced relative clause** the relative pronoun also belongs to a second construction, usually an **indirect statement**. It is often the accusative subject of the infinitive:

    *Hannibal, quem fortem fuisse scīmus, …*

    The whole indirect statement is the object of *scīmus*. To see how it works, make it a sentence of its own: *Eum fortem fuisse scīmus*, we know that he was brave. Then choose a translation, leaving out "that":

    - Hannibal, **who we know was** brave
    - Hannibal, **who, as we know, was** brave
    - Hannibal, **whom we know to have been** brave

    As always, the pronoun takes its gender and number from its antecedent. Its case comes from its job in the indirect statement, where it may also be an object or follow a preposition: *urbs, in quā tē habitāre audiō*, the city in which I hear you live.
  examples: |
    Rōmulus, quem(qui) Rōmam condidisse trādunt, fīlius Mārtis erat.
    Romulus, der der Überlieferung nach Rom gegründet hat, war ein Sohn des Mars.
    Romulus, who they say founded Rome, was a son of Mars.

    Fīdus, quem(qui) dormīre putābāmus, in culīnā erat.
    Fidus, von dem wir glaubten, dass er schlafe, war in der Küche.
    Fidus, who we thought was asleep, was in the kitchen.

    Ubi(ubi) est epistula, quam(qui) tē scrīpsisse dīcis?
    Wo ist der Brief, den du, wie du sagst, geschrieben hast?
    Where is the letter that you say you have written?

    Aurīga, cui(qui) tē favēre sciō, hodiē vīcit.
    Der Wagenlenker, zu dem du, wie ich weiß, hältst, hat heute gesiegt.
    The charioteer whom I know you support has won today.

    Caesar, ā quō(qui) Galliam pācātam esse cōnstat, etiam librōs scrīpsit.
    Caesar, von dem bekanntlich Gallien unterworfen wurde, schrieb auch Bücher.
    Caesar, by whom Gaul is known to have been subdued, also wrote books.
- topic: syntax
  title: Weitere Verschränkungen | Other interlaced relative clauses
  de: |
    Das Relativpronomen kann seinen Kasus auch von anderen Konstruktionen erhalten:

    - von einem **Nebensatz**: *Librum tibi dō, quem sī lēgeris, gaudēbis.* Hier ist *quem* das Objekt zu *lēgeris*: "Ich gebe dir ein Buch; wenn du es gelesen hast, wirst du dich freuen."
    - von einem **Ablativus absolutus**: *mōns, quō superātō tūtī erimus* – der Berg, nach dessen Überwindung wir sicher sein werden
    - von einem **Komparativ**: *pāx, quā nihil melius est* – der Friede, das Beste, was es gibt (eigentlich: nichts ist besser als er)

    Wörtlich lässt sich das kaum übersetzen. Ersetze das Relativpronomen zunächst durch die passende Form von *is, ea, id* und beginne einen neuen Satz. Danach kannst du nach einer eleganteren Fassung suchen.
  en: |
    The relative pronoun can take its case from other constructions too:

    - from a **subordinate clause**: *Librum tibi dō, quem sī lēgeris, gaudēbis.* Here *quem* is the object of *lēgeris*: "I am giving you a book, and if you read it, you will be glad."
    - from an **ablative absolute**: *mōns, quō superātō tūtī erimus*, the mountain after crossing which we shall be safe
    - from a **comparative**: *pāx, quā nihil melius est*, peace, the best thing there is (literally "than which nothing is better")

    A word-for-word version is usually clumsy. First replace the relative with the matching form of *is, ea, id* and start a new clause with "and", "but" or "for". Then look for a neater way to say it.
  examples: |
    Canem habēmus, quem(qui) cum(cum-when) fūrēs vident, fugiunt.
    Wir haben einen Hund, bei dessen Anblick die Diebe fliehen.
    We have a dog, and when thieves see him, they run away.

    Magistrum habēs, cui(qui) sī pārēbis, multa discēs.
    Du hast einen Lehrer; wenn du ihm gehorchst, wirst du viel lernen.
    You have a teacher, and if you obey him, you will learn a great deal.

    Hostēs arcem oppugnant, quā(qui) captā tōtam urbem tenēbunt.
    Die Feinde bestürmen die Burg, nach deren Eroberung sie die ganze Stadt beherrschen werden.
    The enemy are attacking the citadel, and when it has been taken, they will hold the whole city.

    Lībertātem, quā(qui) nihil cārius habēmus, dēfendēmus.
    Wir werden die Freiheit verteidigen, das Teuerste, was wir haben.
    We shall defend our freedom, the dearest thing we have.

    Cicerō, quō(qui) nēmō disertior erat, multōs cīvēs dēfendit.
    Cicero, den niemand an Redegewandtheit übertraf, verteidigte viele Bürger.
    Cicero, whom nobody surpassed in eloquence, defended many citizens.
