- topic: adjective
  title: Adverbien bilden | Forming adverbs
  de: |
    Ein Adjektiv sagt, wie jemand ist. Ein **Adverb** sagt, wie etwas geschieht. Im Deutschen sehen beide oft gleich aus, im Lateinischen nicht: *Mīles fortis est* – der Soldat ist tapfer. *Mīles fortiter pugnat* – der Soldat kämpft tapfer. Das Adverb wird nicht dekliniert und ist im Satz eine **adverbiale Bestimmung**.

    Du bildest es vom Stamm des Adjektivs:

    - a- und o-Deklination mit **-ē**: *tardus* → *tard**ē***, *pulcher* → *pulchr**ē***
    - dritte Deklination mit **-iter**: *gravis* → *grav**iter***, *ācer* → *ācr**iter***, *fēlīx* → *fēlīc**iter***
    - Stämme auf -nt nur mit **-er**: *vehement**er***, *dīligent**er***

    Diese Ausnahmen musst du dir merken: *bonus* → *bene*, *malus* → *male*, *facilis* → *facile*, *audāx* → *audācter*, *tūtus* → *tūtō*.

    Achte außerdem auf zwei neue Adjektive: *vetus* und *dīves* sind keine i-Stämme. Es heißt also *vetere*, *veterum*, *vetera* und *dīvite*, *dīvitum*.
  en: |
    An adjective says what someone is like; an **adverb** says how something is done. Compare *Mīles fortis est*, the soldier is brave, with *Mīles fortiter pugnat*, the soldier fights bravely. An adverb does not decline, so it agrees with nothing.

    Where English adds "-ly", Latin adds an ending to the adjective's stem:

    - first and second declension, **-ē**: *tardus* → *tard**ē***, *pulcher* → *pulchr**ē***
    - third declension, **-iter**: *gravis* → *grav**iter***, *ācer* → *ācr**iter***, *fēlīx* → *fēlīc**iter***
    - stems in -nt, just **-er**: *vehement**er***, *dīligent**er***

    Learn these exceptions: *bonus* → *bene*, *malus* → *male*, *facilis* → *facile*, *audāx* → *audācter*, *tūtus* → *tūtō*.

    Watch two of the new adjectives as well. *Vetus* and *dīves* are not i-stems, so they have *vetere*, *veterum*, *vetera* and *dīvite*, *dīvitum*.
  examples: |
    Lepus celeriter currit, testūdō tardē prōcēdit.
    Der Hase läuft schnell, die Schildkröte kommt langsam voran.
    The hare runs quickly; the tortoise moves forward slowly.

    Avis pulchra pulchrē cantat.
    Der schöne Vogel singt schön.
    The beautiful bird sings beautifully.

    Cōnsul breviter et clārē respondit.
    Der Konsul antwortete kurz und deutlich.
    The consul answered briefly and clearly.

    Fīdus vīllam dīligenter cūstōdit.
    Fidus bewacht das Landhaus gewissenhaft.
    Fidus guards the country house carefully.

    Magistrum bonum facile(facile) intellegimus.
    Einen guten Lehrer verstehen wir leicht.
    We understand a good teacher easily.

    Mūs audācter ad leōnem accessit.
    Die Maus ging kühn auf den Löwen zu.
    The mouse went boldly up to the lion.
