- topic: declension
  title: Die u-Deklination | The fourth declension
  tables: [exercitus, cornu]
  de: |
    Die Substantive der **u-Deklination** (4. Deklination) sehen im Nominativ meist aus wie *servus*. Erst der **Genitiv auf -ūs** zeigt den Unterschied: *exercitus, exercitūs*. Lerne ihn immer mit.

    Achte auf die Länge: *exercitus* mit kurzem u ist Nominativ Singular. Die Form *exercitūs* kann Genitiv Singular, Nominativ Plural oder Akkusativ Plural sein. Oft hilft ein Adjektiv: *magnī exercitūs* oder *magnōs exercitūs*. Dativ und Ablativ Plural enden auf *-ibus*, der Genitiv Plural auf *-uum*.

    Zum **Genus**:

    - Die meisten Wörter auf *-us* sind **maskulin**.
    - **Feminin** sind vor allem *manus* und *domus*: *manus parva*.
    - Die wenigen Wörter auf *-ū* sind **Neutra**: *cornū*, im Plural *cornua*.

    Viele dieser Substantive sind von Verben abgeleitet: *advenīre* → *adventus*, *cadere* → *cāsus*.
  en: |
    Most nouns of the **fourth declension** look like *servus* in the nominative. The **genitive in -ūs** shows the difference, so always learn it: *exercitus, exercitūs*.

    Vowel length matters here. With a short u, *exercitus* is nominative singular, while *exercitūs* may be genitive singular, nominative plural or accusative plural. An adjective often helps: *magnī exercitūs* or *magnōs exercitūs*. The dative and ablative plural end in *-ibus*, and the genitive plural in *-uum*.

    As for **gender**:

    - Most nouns in *-us* are **masculine**.
    - The commonest **feminine** ones are *manus* and *domus*: *manus parva*.
    - The few nouns in *-ū* are **neuter**: *cornū*, plural *cornua*.

    Many of these nouns are made from verbs: *advenīre* → *adventus*, *cadere* → *cāsus*.
  examples: |
    Senātus adventum(adventus) exercitūs exspectat.
    Der Senat erwartet die Ankunft des Heeres.
    The senate is waiting for the arrival of the army.

    Lēgātus equitātuī praeest.
    Der Legat befehligt die Reiterei.
    The legate is in charge of the cavalry.

    Italia multōs portūs habet.
    Italien hat viele Häfen.
    Italy has many harbours.

    Īnfāns pilam manū parvā tenet.
    Das Kind hält den Ball mit seiner kleinen Hand.
    The baby is holding the ball in its little hand.

    Taurī cornibus sē dēfendunt.
    Stiere verteidigen sich mit den Hörnern.
    Bulls defend themselves with their horns.

    Nōmina magistrātuum omnibus nōta(notus) sunt.
    Die Namen der Beamten sind allen bekannt.
    The names of the magistrates are known to everyone.
- topic: declension
  title: Das Substantiv domus | The noun domus
  tables: [domus]
  de: |
    Das Wort *domus* (Haus) ist **feminin**: *domus magna*. Es gehört zur u-Deklination, nimmt aber einige Formen aus der **o-Deklination**:

    - Ablativ Singular: *domō*
    - Akkusativ Plural: meist *domōs*, seltener *domūs*
    - Genitiv Plural: *domōrum* neben *domuum*

    Drei Formen kennst du schon als **Ortsangaben**. Sie stehen wie Städtenamen ohne Präposition:

    - wo? *domī* – zu Hause
    - wohin? *domum* – nach Hause
    - woher? *domō* – von zu Hause

    Ist dagegen das Gebäude gemeint, vor allem mit einem beschreibenden Adjektiv, steht gewöhnlich eine Präposition: *in domō antīquā* – in einem alten Haus.
  en: |
    The noun *domus* (house, home) is **feminine**: *domus magna*. It belongs to the fourth declension but borrows some forms from the **second**:

    - ablative singular: *domō*
    - accusative plural: usually *domōs*, less often *domūs*
    - genitive plural: *domōrum* as well as *domuum*

    You already know three forms as **expressions of place**. Like the names of towns, they need no preposition:

    - *domī*, at home
    - *domum*, home, homewards
    - *domō*, from home

    When the building itself is meant, especially with an adjective that describes it, a preposition is usual: *in domō antīquā*, in an ancient house.
  examples: |
    Tēctum(tectum) domūs nostrae novum est.
    Das Dach unseres Hauses ist neu.
    The roof of our house is new.

    Senātor in domō amplā habitat.
    Der Senator wohnt in einem geräumigen Haus.
    The senator lives in a spacious house.

    Incendium multās domōs dēlēvit.
    Der Brand zerstörte viele Häuser.
    The fire destroyed many houses.

    Cīvēs ē domibus in forum currunt.
    Die Bürger laufen aus den Häusern auf das Forum.
    The citizens run out of their houses into the forum.

    Medicus domī nōn est; vesperī domum redībit.
    Der Arzt ist nicht zu Hause; am Abend wird er nach Hause zurückkehren.
    The doctor is not at home; he will return home in the evening.
