- topic: declension
  title: i-Stämme und Mischklasse | i-stems and mixed stems
  tables: [urbs, mare, vis]
  de: |
    Manche Substantive der 3. Deklination zeigen in einigen Endungen ein **i**.

    Die **Mischklasse** geht wie *rēx*, hat aber im Genitiv Plural *-ium*. Dazu gehören meist:

    - Wörter auf *-is* oder *-ēs* mit gleich vielen Silben in Nominativ und Genitiv: *nāvis, nāvis*, also *nāvium*
    - Wörter, deren Stamm auf zwei Konsonanten endet: *urbs, urbis*, also *urbium*

    Merke als Ausnahmen *canum, iuvenum, patrum, mātrum, frātrum* und meist *parentum*.

    Die **Neutra** auf *-e* und *-al* sind **i-Stämme**. Sie haben im Ablativ Singular *-ī*, im Nominativ und Akkusativ Plural *-ia* und im Genitiv Plural *-ium*: *in marī, animālia, animālium*.

    Wenige andere i-Stämme haben im Akkusativ Singular *-im* und im Ablativ *-ī*. Der wichtigste ist *vīs* (Gewalt, Kraft). Im Singular sind nur *vīs, vim* und *vī* üblich; der Plural *vīrēs* heißt "Kräfte". Verwechsle ihn nicht mit *virī* (Männer)!
  en: |
    Some third-declension nouns show an **i** in certain endings.

    **Mixed stems** decline like *rēx*, except that the genitive plural ends in *-ium*. They include most nouns that:

    - end in *-is* or *-ēs* and gain no syllable in the genitive: *nāvis, nāvis*, so *nāvium*
    - have a stem ending in two consonants: *urbs, urbis*, so *urbium*

    The exceptions to learn are "the family and its dog": *patrum, mātrum, frātrum, iuvenum, canum* and usually *parentum*.

    **Neuters** in *-e* and *-al* are **i-stems**. They have *-ī* in the ablative singular, *-ia* in the nominative and accusative plural, and *-ium* in the genitive plural: *in marī, animālia, animālium*.

    A few other i-stems have *-im* in the accusative singular and *-ī* in the ablative. The commonest is *vīs* (force), whose usual singular forms are just *vīs, vim* and *vī*. Its plural *vīrēs* means "strength": do not confuse it with *virī* (men).
  examples: |
    Titus nōmina multārum urbium scit.
    Titus kennt die Namen vieler Städte.
    Titus knows the names of many cities.

    Cīvēs nāvēs hostium cōnspexērunt.
    Die Bürger erblickten die Schiffe der Feinde.
    The citizens caught sight of the enemies' ships.

    In marī multa animālia vīvunt.
    Im Meer leben viele Tiere.
    Many animals live in the sea.

    Nautae vim ventōrum metuunt.
    Die Seeleute fürchten die Gewalt der Winde.
    Sailors fear the force of the winds.

    Herculēs cēterōs virōs vīribus superat.
    Herkules übertrifft die übrigen Männer an Kräften.
    Hercules surpasses the other men in strength.

    Vōcēs canum avēs terrent.
    Die Stimmen der Hunde erschrecken die Vögel.
    The voices of the dogs frighten the birds.
