- topic: syntax
  title: Der Genitiv als Attribut | The genitive with nouns
  de: |
    Der Genitiv nennt nicht nur den Besitzer (**Genitivus possessivus**).

    Bei Wörtern für Gefühle und Handlungen nennt der **Genitivus subiectivus**, wer fühlt oder handelt, der **Genitivus obiectivus**, worauf sich das richtet. *Metus hostium* ist also "die Furcht der Feinde" oder "die Furcht **vor** den Feinden". Der Zusammenhang entscheidet.

    Der **Genitivus partitivus** nennt das Ganze, von dem ein Teil gemeint ist. Er steht bei Mengenangaben, Pronomen und Superlativen:

    - *satis pecūniae* – genug Geld
    - *nihil novī* – nichts Neues
    - *fortissimus omnium* – der Tapferste von allen
    - *quis nostrum*, *quis vestrum* – wer von uns, wer von euch

    Der **Genitivus qualitatis** nennt eine Eigenschaft, ein Maß oder das Alter. Er hat ein Adjektiv oder Zahlwort bei sich: *vir magnī ingeniī* – ein Mann **von** großer Begabung; *puer decem annōrum* – ein zehnjähriger Junge.
  en: |
    The genitive does more than show **possession**.

    With nouns of feeling or action, the **subjective genitive** names the one who feels or acts, and the **objective genitive** names what the feeling or action is aimed at. So *amor mātris* is either "a mother's love" or "love **for** a mother". The context decides.

    The **partitive genitive** names the whole from which a part is taken. It follows words of quantity, pronouns and superlatives, and English often drops the "of":

    - *satis pecūniae*, enough money
    - *nihil novī*, nothing new
    - *fortissimus omnium*, the bravest of all
    - *quis nostrum*, *quis vestrum*, which of us, which of you

    The **genitive of description** gives a quality, a measurement or an age. It comes with an adjective or numeral: *vir magnī ingeniī*, a man of great talent; *puer decem annōrum*, a ten-year-old boy.
  examples: |
    Amor(amor) mātris līberōs(liberi) cōnsōlātur.
    Die Liebe der Mutter tröstet die Kinder.
    Their mother's love comforts the children.

    Metus lupōrum pāstōrem dormīre nōn sinit.
    Die Furcht vor den Wölfen lässt den Hirten nicht schlafen.
    Fear of the wolves does not let the shepherd sleep.

    Quid novī(novus) in forō audīvistī?
    Was hast du auf dem Forum Neues gehört?
    What news have you heard in the forum?

    Fīdus numquam satis(satis) cibī habet.
    Fidus hat nie genug Futter.
    Fidus never has enough food.

    Hannibal, puer novem annōrum, cum(cum-with) patre in Hispāniam iit.
    Als Junge von neun Jahren ging Hannibal mit seinem Vater nach Spanien.
    As a boy of nine, Hannibal went to Spain with his father.
- topic: syntax
  title: Der Genitiv bei Adjektiven und Verben | The genitive with adjectives and verbs
  de: |
    Der Genitiv ergänzt **Adjektive** mit den Bedeutungen "begierig, kundig, eingedenk, teilhaftig, mächtig, voll" und ihr Gegenteil: *cupidus*, *perītus*, *imperītus*, *memor*, *immemor*, *particeps*, *expers*, *plēnus*.

    Außerdem steht er bei diesen **Verben**:

    - **Erinnern, Vergessen, Erbarmen**: *Amīcī nōn oblīvīscor* – ich vergesse den Freund nicht. Sachen stehen bei *oblīvīscī* auch im Akkusativ, bei *recordārī* sogar meistens; *miserērī* hat den Genitiv.
    - **Anklagen, Verurteilen, Freisprechen** (**Genitivus criminis**): *fūrtī arguere* – des Diebstahls beschuldigen. Merke: *capitis condemnāre* – zum Tode verurteilen.
    - **Schätzen** (**Genitivus pretii**): *magnī*, *plūris*, *parvī*, *nihilī facere* – hoch, höher, gering, gar nicht schätzen. Beim Kaufen nennen *tantī*, *quantī*, *plūris* und *minōris* den Preis.

    Bei *est* mit Infinitiv ergänzt du "Aufgabe", "Pflicht" oder "Zeichen": *Cōnsulis est cīvēs servāre* – es ist die Pflicht des Konsuls, die Bürger zu retten.
  en: |
    The genitive completes **adjectives** of desire, knowledge, memory, sharing and fullness, and their opposites: *cupidus*, *perītus*, *imperītus*, *memor*, *immemor*, *particeps*, *expers*, *plēnus*.

    It also goes with these **verbs**:

    - **remembering, forgetting and pitying**: *Amīcī nōn oblīvīscor*, I do not forget my friend. A thing may also be accusative with *oblīvīscī*, and usually is with *recordārī*; *miserērī* takes the genitive.
    - **accusing, convicting and acquitting** (**genitive of the charge**): *fūrtī arguere*, to accuse of theft. Note *capitis condemnāre*, to condemn to death.
    - **valuing** (**genitive of value**): *magnī*, *plūris*, *parvī*, *nihilī facere*, to value highly, more, little, not at all. In buying and selling, *tantī*, *quantī*, *plūris* and *minōris* give the price.

    With *est* and an infinitive, add a word such as "duty", "job" or "mark" (**genitive of characteristic**): *Cōnsulis est cīvēs servāre*, it is the consul's duty to save the citizens.
  examples: |
    Leō beneficiī memor fuit.
    Der Löwe dachte an die Wohltat.
    The lion was mindful of the kindness.

    Amīcōrum veterum numquam oblīvīscar.
    Ich werde die alten Freunde niemals vergessen.
    I shall never forget my old friends.

    Mercātor vīcīnum fūrtī accūsāvit.
    Der Kaufmann klagte seinen Nachbarn wegen Diebstahls an.
    The merchant accused his neighbour of theft.

    Lībertātem plūris faciō quam(quam) pecūniam.
    Ich schätze die Freiheit höher als das Geld.
    I value freedom more than money.

    Quantī hunc equum ēmistī?
    Für wie viel hast du dieses Pferd gekauft?
    How much did you buy this horse for?

    Pāstōris est ovēs cūstōdīre.
    Es ist die Aufgabe des Hirten, die Schafe zu bewachen.
    It is the shepherd's job to guard the sheep.
