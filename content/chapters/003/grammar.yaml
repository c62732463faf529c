- topic: declension
  title: Neutra und Nomen auf -er | Neuters and nouns in -er
  tables: [templum, puer, ager]
  de: |
    Zur o-Deklination gehören noch zwei Gruppen.

    Nomen auf **-um** sind **Neutra**. Für alle Neutra gilt: Nominativ und Akkusativ sind gleich, und im Plural enden beide auf **-a**: *templ**um***, *templ**a***.

    Verwechsle *templa* (Plural) also nicht mit *puella* (Singular). Ob ein Neutrum Subjekt oder Objekt ist, zeigt dir der übrige Satz: In *Puella templa spectat* steht das Prädikat im Singular, also kann nur *puella* Subjekt sein.

    Einige **Maskulina** enden im Nominativ Singular auf **-er**. Sonst haben sie dieselben Endungen wie *servus*:

    - *puer* behält sein e: *puerum*, *puerī*.
    - *ager*, *liber* und *magister* verlieren es: *agrum*, *agrī*.
    - *vir* hängt die Endungen einfach an: *virum*, *virī*.

    Die zweite Form im Wörterbuch verrät dir, ob das e bleibt.
  en: |
    The second declension has two more groups.

    Nouns in **-um** are **neuter**. Every neuter has the same form in the nominative and the accusative, and in the plural both end in **-a**: *templ**um***, *templ**a***.

    So do not mistake *templa* (plural) for a word like *puella* (singular). The rest of the sentence shows whether a neuter is subject or object: in *Puella templa spectat* the verb is singular, so only *puella* can be its subject.

    Some **masculine** nouns end in **-er** in the nominative singular. Their other endings are those of *servus*:

    - *puer* keeps its e: *puerum*, *puerī*.
    - *ager*, *liber* and *magister* drop it: *agrum*, *agrī*.
    - *vir* simply adds the endings: *virum*, *virī*.

    The second form in a word's entry tells you whether the e stays.
  examples: |
    Ibi templum stat.
    Dort steht ein Tempel.
    A temple stands there.

    Puer templum spectat.
    Der Junge betrachtet den Tempel.
    The boy looks at the temple.

    Oppida templa habent.
    Städte haben Tempel.
    Towns have temples.

    Magister puerōs vocat.
    Der Lehrer ruft die Jungen.
    The teacher calls the boys.

    Virī per agrōs ambulant.
    Die Männer spazieren durch die Felder.
    The men walk through the fields.

    Librī dōna sunt.
    Die Bücher sind Geschenke.
    The books are gifts.
