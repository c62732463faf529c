- topic: adjective
  title: Unregelmäßige Steigerung | Irregular comparison
  tables: [melior, minor, plus]
  de: |
    Wie im Deutschen "gut, besser, am besten" verändern oder wechseln fünf häufige Adjektive beim Steigern den Stamm:

    - *bonus, melior, optimus* (gut)
    - *malus, peior, pessimus* (schlecht)
    - *magnus, maior, maximus* (groß)
    - *parvus, minor, minimus* (klein)
    - *multī, plūrēs, plūrimī* (viele)

    Die Endungen kennst du schon. Das Neutrum der Komparative lautet *melius*, *peius*, *maius*, *minus*. Bei Geschwistern bedeuten *maior* und *minor* "älter" und "jünger".

    *Plūs* ist im Singular ein Substantiv im Neutrum und hat den **Genitiv** bei sich: *plūs aurī* – mehr Gold. Der Plural ist ein Adjektiv: *plūrēs amīcī*, *plūra dōna*, Genitiv *plūrium*.

    Zu *superior* gehören die Superlative *summus* und *suprēmus*; auch *proximus* und *extrēmus* sind Superlative. *Summus* und *extrēmus* können einen Teil bezeichnen: *in summō monte* – ganz oben auf dem Berg, *in extrēmā epistulā* – am Ende des Briefes.
  en: |
    Like English "good, better, best", five common adjectives change their stem when they are compared:

    - *bonus, melior, optimus* (good)
    - *malus, peior, pessimus* (bad)
    - *magnus, maior, maximus* (big)
    - *parvus, minor, minimus* (small)
    - *multī, plūrēs, plūrimī* (many)

    English words such as optimist, pessimist, major and minimum will help you. The endings are the usual ones, and the neuter comparatives are *melius*, *peius*, *maius* and *minus*. Of brothers and sisters, *maior* and *minor* mean "older" and "younger".

    In the singular, *plūs* is a neuter noun followed by the **genitive**: *plūs aurī*, more gold. The plural is an adjective: *plūrēs amīcī*, *plūra dōna*, genitive *plūrium*.

    The superlatives of *superior* are *summus* and *suprēmus*; *proximus* and *extrēmus* are superlatives too. *Summus* and *extrēmus* can name a part of something: *in summō monte*, on top of the mountain; *in extrēmā epistulā*, at the end of the letter.
  examples: |
    Hoc vīnum bonum(bonus) est, illud melius(melior), nostrum(noster) optimum.
    Dieser Wein ist gut, jener besser, unserer am besten.
    This wine is good, that one is better and ours is the best.

    Soror maior frātrem minōrem in lūdum dūcit.
    Die ältere Schwester bringt den jüngeren Bruder in die Schule.
    The older sister takes her younger brother to school.

    Nihil est bellō peius.
    Nichts ist schlimmer als Krieg.
    Nothing is worse than war.

    Quī(qui) plūs pecūniae habet, plūrēs cūrās(cura) habet.
    Wer mehr Geld hat, hat mehr Sorgen.
    Whoever has more money has more worries.

    Ex minimō sēmine maxima arbor crēscit.
    Aus einem winzigen Samen wächst ein riesiger Baum.
    From a very small seed grows a very big tree.

    In summō monte nix iacet(iacere-lie).
    Ganz oben auf dem Berg liegt Schnee.
    Snow is lying on top of the mountain.
