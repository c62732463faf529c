- topic: adjective
  title: Der Komparativ | The comparative
  tables: [validus comp, lenis comp]
  de: |
    Die meisten Adjektive lassen sich steigern. Auf die Grundstufe, den **Positiv** (stark), folgt der **Komparativ** (stärker). Du bildest ihn, indem du an den Wortstamm **-ior** (m. und f.) oder **-ius** (n.) hängst. Den Stamm zeigt der Genitiv:

    - *validus*: *validior, validius*
    - *pulcher*: *pulchrior, pulchrius*
    - *vehemēns*: *vehementior, vehementius*

    Der Komparativ geht nach der **3. Deklination** (Genitiv *validiōris*) und richtet sich in Kasus, Numerus und Genus nach seinem Bezugswort. Anders als *fortis* hat er die Endungen der Konsonantenstämme: **-e** im Ablativ Singular, **-um** im Genitiv Plural, **-a** im Nominativ und Akkusativ Plural des Neutrums.

    Wird nichts verglichen, kann er "ziemlich" oder "zu" bedeuten: *Via longior est* – der Weg ist ziemlich lang, zu lang.

    Einige Komparative des Ortes und der Zeit lernst du als eigene Vokabeln, etwa *prior*, *superior* und *interior*.
  en: |
    The **comparative** is the form of an adjective that means "stronger" or "more violent". Add **-ior** (masculine and feminine) or **-ius** (neuter) to the stem, which you find by taking the ending off the genitive:

    - *validus*: *validior, validius*
    - *pulcher*: *pulchrior, pulchrius*
    - *vehemēns*: *vehementior, vehementius*

    Comparatives belong to the **third declension** (genitive *validiōris*) and agree with their noun in case, number and gender. Unlike *fortis*, they have the endings of nouns such as *rēx* and *corpus*: ablative singular **-e**, genitive plural **-um**, and neuter nominative and accusative plural **-a**.

    When nothing is being compared, the comparative can mean "rather" or "too": *Via longior est*, the road is rather long, or too long.

    You learn a few comparatives of place and time as words in their own right, such as *prior*, *superior* and *interior*.
  examples: |
    Hieme noctēs longiōrēs sunt.
    Im Winter sind die Nächte länger.
    In winter the nights are longer.

    Mōnstrā nōbīs iter brevius!
    Zeig uns einen kürzeren Weg!
    Show us a shorter route!

    Gladiātor ā virō validiōre victus est.
    Der Gladiator wurde von einem stärkeren Mann besiegt.
    The gladiator was defeated by a stronger man.

    Templa pulchriōra numquam vīdimus.
    Schönere Tempel haben wir nie gesehen.
    We have never seen more beautiful temples.

    Aqua hodiē frīgidior est; natāre nōlō.
    Das Wasser ist heute ziemlich kalt; ich will nicht schwimmen.
    The water is rather cold today; I do not want to swim.
- topic: syntax
  title: quam und der Ablativ des Vergleichs | quam and the ablative of comparison
  de: |
    Für das deutsche "als" nach einem Komparativ hat das Lateinische zwei Möglichkeiten:

    - Es setzt *quam*. Die beiden verglichenen Wörter stehen dann im **selben Kasus**: *Leō validior est quam lupus.*
    - Es lässt *quam* weg und setzt das zweite Wort in den Ablativ: *Leō lupō validior est.* Das ist der **Ablativ des Vergleichs** (Ablativus comparationis).

    Beide Sätze bedeuten: Der Löwe ist stärker als der Wolf.

    Der Ablativ des Vergleichs vertritt nur *quam* mit Nominativ oder Akkusativ. Besonders häufig ist er in verneinten Sätzen und in Fragen: *Quid est sōle clārius?* – Was ist heller als die Sonne?

    Steht bei einem Komparativ ein Ablativ ohne Präposition, probiere also zuerst die Übersetzung mit "als".
  en: |
    Latin has two ways of saying "than" after a comparative:

    - It uses *quam*. The two things compared are then in the **same case**: *Leō validior est quam lupus.*
    - It leaves out *quam* and puts the second thing into the ablative: *Leō lupō validior est.* This is the **ablative of comparison**.

    Both sentences mean "The lion is stronger than the wolf".

    The ablative of comparison only stands in for *quam* with a nominative or an accusative. It is especially common in negative sentences and in questions: *Quid est sōle clārius?* What is brighter than the sun?

    So when you meet a comparative together with an ablative that has no preposition, try "than" first.
  examples: |
    Lepus celerior est quam(quam) testūdō.
    Der Hase ist schneller als die Schildkröte.
    The hare is faster than the tortoise.

    Vulpēs corvō callidior erat.
    Der Fuchs war schlauer als der Rabe.
    The fox was more cunning than the raven.

    Nihil est amīcitiā dulcius.
    Nichts ist süßer als die Freundschaft.
    Nothing is sweeter than friendship.

    Scīmus aurum gravius esse quam(quam) ferrum.
    Wir wissen, dass Gold schwerer ist als Eisen.
    We know that gold is heavier than iron.

    Quis est Fīdō fidēlior?
    Wer ist treuer als Fidus?
    Who is more faithful than Fidus?
