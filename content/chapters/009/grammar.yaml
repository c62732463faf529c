- topic: declension
  title: Der Dativ als Objekt | The dative and the indirect object
  tables: [puella, servus, templum]
  de: |
    Der **Dativ** (3. Fall) antwortet auf die Frage **"wem?"**. Er nennt die Person, der man etwas gibt, zeigt oder erzählt: *Mārcus amīcō librum dat* heißt "Marcus gibt dem Freund ein Buch". Dieses Satzglied ist das **Dativobjekt**.

    - a-Deklination: Singular *-ae*, Plural *-īs* (*puellae*, *puellīs*)
    - o-Deklination: Singular *-ō*, Plural *-īs* (*servō*, *servīs*)

    Alle diese Endungen kennst du schon: *puellae* kann auch Genitiv Singular oder Nominativ Plural sein, *servō* und *servīs* auch Ablativ. Schau deshalb zuerst auf das Prädikat: Passt dazu die Frage "wem?", liegt der Dativ nahe. Von einer Präposition hängt im Lateinischen nie ein Dativ ab.

    Damit man Göttinnen und Töchter von Göttern und Söhnen unterscheiden kann, bilden *dea* und *fīlia* im Dativ und Ablativ Plural die Formen *deābus* und *fīliābus*.
  en: |
    The **dative** means **"to"** or **"for"** someone. It marks the **indirect object**, the person to whom something is given, shown or told. *Mārcus amīcō librum dat* means "Marcus gives a book to his friend" or "Marcus gives his friend a book".

    - First declension: singular *-ae*, plural *-īs* (*puellae*, *puellīs*)
    - Second declension: singular *-ō*, plural *-īs* (*servō*, *servīs*)

    You have met all these endings before: *puellae* can also be genitive singular or nominative plural, and *servō* and *servīs* can be ablative. So look at the verb first, and expect a dative with a verb of giving, showing or telling. No preposition takes the dative. For going "to" a place, keep using *ad* with the accusative.

    To keep goddesses and daughters apart from gods and sons, *dea* and *fīlia* have *deābus* and *fīliābus* in the dative and ablative plural.
  examples: |
    Mārcus amīcō librum dat.
    Marcus gibt dem Freund ein Buch.
    Marcus gives his friend a book.

    Domina ancillae hortum mōnstrat.
    Die Herrin zeigt der Sklavin den Garten.
    The mistress shows the garden to the slave woman.

    Nauta puellīs fābulam nārrat.
    Der Seemann erzählt den Mädchen eine Geschichte.
    The sailor tells the girls a story.

    Date equīs aquam, servī!
    Gebt den Pferden Wasser, Sklaven!
    Give the horses water, slaves!

    Fēminae deābus rosās dōnant.
    Die Frauen schenken den Göttinnen Rosen.
    The women present roses to the goddesses.

- topic: syntax
  title: Verben mit Dativ und Dativ des Besitzers | Dative verbs and the dative of possession
  de: |
    Manche Verben haben nur ein **Dativobjekt** bei sich. Oft ist das wie im Deutschen: *placēre* (jemandem gefallen), *pārēre* (jemandem gehorchen), *nocēre* (jemandem schaden). Lerne den Fall trotzdem immer mit, denn nicht überall stimmen die Sprachen überein: *studēre* (sich bemühen um) steht mit dem Dativ, *adiuvāre* (helfen) dagegen mit dem Akkusativ.

    Bei einer Form von *esse* kann der Dativ angeben, wer etwas besitzt. Das ist der **Dativ des Besitzers** (Dativus possessivus). *Puerō catulus est* heißt wörtlich "dem Jungen ist ein Welpe". Übersetze mit **"haben"** oder **"gehören"**: "Der Junge hat einen Welpen."

    Der Besitz ist im Lateinischen das Subjekt. Er steht also im Nominativ, und das Prädikat richtet sich nach ihm: *Puerō nummī sunt* heißt "Der Junge hat Münzen".
  en: |
    Some verbs **take the dative** where English has a direct object: *placēre* (please), *pārēre* (obey), *nocēre* (harm), *favēre* (favour), *studēre* (study) and *appropinquāre* (approach). It helps to think "be pleasing to", "be obedient to", "do harm to". Always learn the case with the verb: *adiuvāre* (help), for example, takes the ordinary accusative.

    With a form of *esse*, the dative can show who has something. This is the **dative of possession**. *Puerō catulus est* is literally "there is a puppy to the boy". In good English, use **"have"**: "The boy has a puppy."

    In Latin the thing possessed is the subject. It is therefore nominative, and the verb agrees with it: *Puerō nummī sunt* means "The boy has coins".
  examples: |
    Equus virō nōn pāret.
    Das Pferd gehorcht dem Mann nicht.
    The horse does not obey the man.

    Ventus rosīs nocet.
    Der Wind schadet den Rosen.
    The wind harms the roses.

    Puella coquum adiuvat.
    Das Mädchen hilft dem Koch.
    The girl helps the cook.

    Puerō catulus est.
    Der Junge hat einen Welpen.
    The boy has a puppy.

    Dominō agrī et silvae sunt.
    Dem Herrn gehören Felder und Wälder.
    The master has fields and woods.

    Nautīs pecūnia nōn est.
    Die Seeleute haben kein Geld.
    The sailors have no money.
