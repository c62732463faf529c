- topic: adjective
  title: Rückblick auf Sinuessa | Looking back on Sinuessa
  tables: [idem, alter, fortis comp, acer superl, ferre pres]
  de: |
    Die Hydra hat viele Köpfe, aber du hast für jeden eine Waffe:

    - **Pronomina**: *ipse* (selbst), *īdem* (derselbe), *iste* (dieser da).
    - **Pronominaladjektive**: *alter*, *uter*, *neuter* und *ūllus* haben im Singular den Genitiv auf -īus und den Dativ auf -ī.
    - **Komparativ**: *fortior, fortius*. "Als" heißt *quam*, oder es steht der Ablativ des Vergleichs: *leōne fortior*.
    - **Superlativ** und Elativ: *fortissimus*, *ācerrimus*, *facillimus*.
    - **Unregelmäßig** sind *melior, optimus*; *peior, pessimus*; *maior, maximus*; *minor, minimus*; *plūrēs, plūrimī*.
    - **Adverbien**: *fortiter, fortius, fortissimē*. *Quam fortissimē* heißt "möglichst tapfer".
    - Der **Ablativ des Maßes** nennt den Unterschied: *multō maior*; *quantō … tantō* (je … desto).
    - *Ferre* und seine Komposita haben drei Stämme: *ferō, tulī, lātum*. Unterscheide *fert* (Präsens) und *feret* (Futur).
  en: |
    The Hydra has many heads, but you have a weapon for each of them:

    - **Pronouns**: *ipse* (himself), *īdem* (the same), *iste* (that of yours).
    - **Pronominal adjectives**: *alter*, *uter*, *neuter* and *ūllus* have a genitive singular in -īus and a dative singular in -ī.
    - **Comparative**: *fortior, fortius*. For "than", use *quam* or the ablative of comparison: *leōne fortior*.
    - **Superlative**, "most" or "very": *fortissimus*, *ācerrimus*, *facillimus*.
    - **Irregular comparison**: *melior, optimus*; *peior, pessimus*; *maior, maximus*; *minor, minimus*; *plūrēs, plūrimī*.
    - **Adverbs**: *fortiter, fortius, fortissimē*. *Quam fortissimē* means "as bravely as possible".
    - The **ablative of degree of difference** says by how much: *multō maior*; *quantō … tantō* (the more … the more).
    - *Ferre* and its compounds have three stems: *ferō, tulī, lātum*. Keep *fert* (present) apart from *feret* (future).
  examples: |
    Hydra multō(multo) peior erat quam(quam) leō.
    Die Hydra war viel schlimmer als der Löwe.
    The Hydra was much worse than the lion.

    Quis Hercule(Hercules) fortior est?
    Wer ist tapferer als Herkules?
    Who is braver than Hercules?

    Rēx ipse istud mōnstrum vidēre nōn vult.
    Der König selbst will dieses Ungeheuer da nicht sehen.
    The king himself does not want to see that monster.

    In maximō perīculō alter alterī auxilium tulit.
    In größter Gefahr brachte einer dem anderen Hilfe.
    In the greatest danger they brought help to each other.

    Affer facēs quam(quam) celerrimē!
    Bring möglichst schnell Fackeln herbei!
    Bring torches as quickly as possible!

    Ambō eōdem diē sine(sine) ūllō timōre ad palūdem iērunt.
    Beide gingen am selben Tag ohne jede Furcht zum Sumpf.
    Both went to the marsh on the same day without any fear.
