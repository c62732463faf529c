- topic: adjective
  title: Der Superlativ | The superlative
  tables: [pretiosus superl, pulcher superl, facilis superl]
  de: |
    Der **Superlativ** ist die Höchststufe. Er wird wie *bonus, bona, bonum* dekliniert und auf drei Arten gebildet:

    - Meist tritt **-issimus** an den Stamm: *pretiōsissimus*, *fortissimus*, *ēlegantissimus*.
    - Adjektive auf -er hängen **-rimus** an den Nominativ Singular des Maskulinums: *pulcherrimus*, *celeberrimus*.
    - Sechs Adjektive hängen **-limus** an den Stamm: *facilis*, *difficilis*, *similis*, *dissimilis*, *gracilis* und *humilis*. Es heißt also *facillimus*, aber *nōbilissimus*.

    *Magnificus* erweitert seinen Stamm: *magnificentior*, *magnificentissimus*.

    Für die Übersetzung hast du zwei Möglichkeiten:

    - Wird verglichen, wählst du den deutschen Superlativ. Die Gruppe steht im Genitiv oder mit *ex*: *omnium pulcherrima* – die schönste von allen.
    - Sonst drückt die Form oft nur einen sehr hohen Grad aus und heißt **Elativ**: *gemma pulcherrima* – ein sehr schöner, ein wunderschöner Edelstein.
  en: |
    The **superlative** declines like *bonus, bona, bonum*. It is formed in three ways:

    - Most adjectives add **-issimus** to the stem: *pretiōsissimus*, *fortissimus*, *ēlegantissimus*.
    - Adjectives in -er add **-rimus** to the masculine nominative singular: *pulcherrimus*, *celeberrimus*.
    - Six adjectives add **-limus** to the stem: *facilis*, *difficilis*, *similis*, *dissimilis*, *gracilis* and *humilis*. So it is *facillimus*, but *nōbilissimus*.

    Look out for the double letter: ss, rr or ll. *Magnificus* lengthens its stem: *magnificentior*, *magnificentissimus*.

    A superlative has two translations, and the context decides:

    - "-est" or "most", when one is picked out from a group. The group is in the genitive or follows *ex*: *omnium pulcherrima*, the most beautiful of all.
    - "very" or "extremely", when nothing is being compared: *gemma pulcherrima*, a very beautiful jewel.
  examples: |
    Herculēs omnium virōrum fortissimus erat.
    Herkules war der tapferste aller Männer.
    Hercules was the bravest of all men.

    Prope Sinuessam lītus pulcherrimum est.
    Bei Sinuessa gibt es einen wunderschönen Strand.
    There is a very beautiful beach near Sinuessa.

    Iūlia mātrī simillima est.
    Julia ist ihrer Mutter sehr ähnlich.
    Julia is very like her mother.

    Via brevissima nōn semper facillima est.
    Der kürzeste Weg ist nicht immer der leichteste.
    The shortest way is not always the easiest.

    Mārcus celer est, Iūlia celerior, Fīdus celerrimus.
    Marcus ist schnell, Julia schneller, Fidus am schnellsten.
    Marcus is fast, Julia is faster and Fidus is the fastest.

    Amīcō cārissimō epistulam longissimam scrīpsī.
    Ich habe meinem liebsten Freund einen sehr langen Brief geschrieben.
    I have written a very long letter to my dearest friend.
