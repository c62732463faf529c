- topic: adjective
  title: Die Steigerung der Adverbien | Comparison of adverbs
  tables: [velox adv, bonus adv]
  de: |
    Auch Adverbien lassen sich steigern. Du gehst dabei vom Adjektiv aus:

    - Der **Komparativ** endet auf **-ius**, genau wie das Neutrum des Adjektivs im Komparativ: *longē, longius*; *celeriter, celerius*.
    - Im **Superlativ** ersetzt du -us durch **-ē**: *longissimē*, *celerrimē*, *facillimē*.

    Diese Reihen musst du dir eigens merken:

    - *bene, melius, optimē* (gut)
    - *male, peius, pessimē* (schlecht)
    - *magnopere, magis, maximē* (sehr)
    - *multum, plūs, plūrimum* (viel)
    - *parum, minus, minimē* (wenig)
    - *diū, diūtius, diūtissimē* (lange)
    - *saepe, saepius, saepissimē* (oft)

    Ob eine Form auf -ius Adjektiv oder Adverb ist, zeigt der Satz: *iter longius* – ein längerer Weg, aber *longius currit* – er läuft weiter.

    *Quam* mit Superlativ bedeutet "möglichst": *quam celerrimē* – möglichst schnell.

    Mit *magis* und *maximē* steigert man die meisten Adjektive auf -eus und -ius: *magis idōneus*, *maximē idōneus*.
  en: |
    Adverbs can be compared too. Start from the adjective:

    - The **comparative** adverb ends in **-ius**, exactly like the neuter of the comparative adjective: *longē, longius*; *celeriter, celerius*.
    - For the **superlative** adverb, change -us to **-ē**: *longissimē*, *celerrimē*, *facillimē*.

    Learn these by heart:

    - *bene, melius, optimē* (well)
    - *male, peius, pessimē* (badly)
    - *magnopere, magis, maximē* (greatly)
    - *multum, plūs, plūrimum* (much)
    - *parum, minus, minimē* (little)
    - *diū, diūtius, diūtissimē* (for a long time)
    - *saepe, saepius, saepissimē* (often)

    The sentence shows whether a form in -ius is an adjective or an adverb: *iter longius*, a longer journey, but *longius currit*, he runs further.

    *Quam* with a superlative means "as … as possible": *quam celerrimē*, as quickly as possible.

    Most adjectives in -eus and -ius are compared with *magis* and *maximē*: *magis idōneus*, more suitable; *maximē idōneus*, most suitable.
  examples: |
    Claudia pilam longius(adv) iacit quam(quam) Quīntus.
    Claudia wirft den Ball weiter als Quintus.
    Claudia throws the ball further than Quintus.

    Gallī fortiter pugnāvērunt, Rōmānī fortius(adv).
    Die Gallier kämpften tapfer, die Römer tapferer.
    The Gauls fought bravely, the Romans more bravely.

    Corvus optimē volat, sed pessimē cantat.
    Der Rabe fliegt sehr gut, aber er singt sehr schlecht.
    The raven flies very well but sings very badly.

    Redī domum quam(quam) celerrimē!
    Komm möglichst schnell nach Hause zurück!
    Come back home as quickly as possible!

    Cūr nōn saepius ad nōs venītis?
    Warum kommt ihr nicht öfter zu uns?
    Why do you not come to us more often?
- topic: syntax
  title: Der Ablativ des Maßes | The ablative of degree of difference
  de: |
    Bei einem Vergleich kann ein Ablativ angeben, **um wie viel** sich zwei Dinge unterscheiden. Er heißt **Ablativ des Maßes** (Ablativus mensurae):

    - *multō melius* – viel besser
    - *paulō minor* – ein wenig kleiner
    - *tribus pedibus altior* – um drei Fuß höher

    Er steht auch bei *ante* und *post*. Beide sind dann Adverbien und haben keinen Akkusativ bei sich: *paulō post* – wenig später, *multīs annīs ante* – viele Jahre vorher.

    Zwei Komparative verbindest du mit *quantō … tantō* oder mit *quō … eō*. Beides heißt "je … desto".

    Unterscheide ihn vom Ablativ des Vergleichs. In *Mārcus sorōre duōbus annīs maior est* kommen beide vor: Marcus ist zwei Jahre (Maß) älter als seine Schwester (Vergleich).
  en: |
    In a comparison, an ablative can show **by how much** two things differ. It is called the **ablative of degree of difference**, or of measure of difference:

    - *multō melius*, much better
    - *paulō minor*, a little smaller
    - *tribus pedibus altior*, three feet higher

    It is also used with *ante* and *post*, which are then adverbs and take no accusative: *paulō post*, a little later; *multīs annīs ante*, many years earlier.

    Two comparatives are linked by *quantō … tantō* or by *quō … eō*. Both work like English "the … the", as in "the sooner, the better".

    Keep this ablative apart from the ablative of comparison. *Mārcus sorōre duōbus annīs maior est* has both: Marcus is two years (difference) older than his sister (comparison).
  examples: |
    Sōl multō(multo) maior est quam(quam) lūna.
    Die Sonne ist viel größer als der Mond.
    The sun is much bigger than the moon.

    Turris decem pedibus altior est quam(quam) mūrus.
    Der Turm ist um zehn Fuß höher als die Mauer.
    The tower is ten feet higher than the wall.

    Hodiē paulō diūtius ambulāvimus.
    Heute sind wir ein wenig länger spazieren gegangen.
    Today we walked a little longer.

    Quantō(quanto) altius(adv) ascendimus, tantō(tanto) longius(adv) prōspicimus.
    Je höher wir steigen, desto weiter blicken wir.
    The higher we climb, the further we see.

    Quō(qui) plūs Fīdus edit, eō(eo) pigrior est.
    Je mehr Fidus frisst, desto fauler ist er.
    The more Fidus eats, the lazier he is.
