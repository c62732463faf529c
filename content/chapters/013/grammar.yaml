- topic: conjugation
  title: Konsonantische Konjugation mit i-Erweiterung | The mixed conjugation
  tables: [capere pres]
  de: |
    Einige Verben auf *-ere* haben in manchen Formen ein zusätzliches kurzes **i**. Sie bilden die **konsonantische Konjugation mit i-Erweiterung**, die auch gemischte oder kurzvokalische i-Konjugation heißt.

    Im Präsens siehst du den Unterschied zu *mittere* nur an zwei Stellen:

    - in der 1. Person Singular: *capiō*, aber *mittō*
    - in der 3. Person Plural: *capiunt*, aber *mittunt*

    Die übrigen Formen gehen wie bei *mittere*: *capis*, *capit*, *capimus*, *capitis*. Ihr i ist kurz, anders als in *audīs*, *audīmus*, *audītis*.

    Am Infinitiv erkennst du diese Verben nicht. Lerne deshalb die 1. Person mit: *capere, capiō*. Ebenso gehen *facere*, *cupere*, *fugere*, *rapere*, *accipere*, *incipere* und *cōnspicere*.

    Der **Imperativ** lautet *cape* (nimm!) und *capite* (nehmt!). Wie *dīc* und *dūc* hat auch *fac* (mach!) kein e. Merke dir außerdem die Wendung *cōnsilium capere*: "einen Plan fassen".
  en: |
    Some verbs in *-ere* have an extra short **i** in certain forms. They are called the **mixed conjugation**, or third conjugation verbs in *-iō*, because they look partly like *mittere* and partly like *audīre*.

    In the present tense they differ from *mittere* in only two places:

    - the first person singular: *capiō*, but *mittō*
    - the third person plural: *capiunt*, but *mittunt*

    The other forms go like *mittere*: *capis*, *capit*, *capimus*, *capitis*. Their i is short, unlike that of *audīs*, *audīmus*, *audītis*.

    The infinitive does not give these verbs away, so learn the first person with it: *capere, capiō*. The same pattern is followed by *facere*, *cupere*, *fugere*, *rapere*, *accipere*, *incipere* and *cōnspicere*.

    The **imperative** is *cape*, *capite* (take!). Like *dīc* and *dūc*, *fac* (do!) has no final e. Note also the phrase *cōnsilium capere*, "to form a plan".
  examples: |
    Ego lūdere cupiō, tū legere cupis.
    Ich will spielen, du willst lesen.
    I want to play; you want to read.

    Amīcī cōnsilium capiunt.
    Die Freunde fassen einen Plan.
    The friends form a plan.

    Puella dōnum accipit et grātiās agit.
    Das Mädchen bekommt ein Geschenk und bedankt sich.
    The girl receives a present and says thank you.

    Cūr fugitis? Num lupum cōnspicitis?
    Warum flieht ihr? Erblickt ihr etwa einen Wolf?
    Why are you running away? Surely you do not see a wolf?

    Hodiē nāviculam facimus.
    Heute bauen wir ein Boot.
    Today we are making a boat.

    Cape tabulam et scrībere incipe!
    Nimm die Tafel und fang an zu schreiben!
    Take your tablet and begin to write!
