- topic: conjugation
  title: Rückblick auf Beneventum | Looking back on Beneventum
  tables: [crudelis, hic-this, ille, vincere plup, superare fut, vincere fut, vincere futp]
  de: |
    Der Minotaurus wartet! Das ist dein Faden durch das Labyrinth:

    - **Adjektive der 3. Deklination** haben meist -ī, -ia und -ium: *fortī*, *fortia*, *fortium*.
    - **Adverbien** zu Adjektiven enden meist auf -ē oder -iter: *tardē*, *fortiter*.
    - *Hic* zeigt auf Nahes, *ille* auf Fernes. Wie *illīus* und *illī* gehen Genitiv und Dativ von *ūnus*, *sōlus*, *tōtus* und *nūllus*.

    Dazu kommen drei neue Zeiten:

    - **Plusquamperfekt**: Perfektstamm mit -era-. *Vīcerat* heißt "er hatte gesiegt".
    - **Futur I**: *superābit*, *terrēbit* und *ībit*, aber *vincet*, *capiet* und *audiet*; zu *esse* gehört *erit*.
    - **Futur II**: Perfektstamm mit -erō, -eri-. Es steht oft nach *sī*, *nisi*, *cum* und *dōnec*: *Sī vīcerit, redībit* – wenn er siegt, wird er zurückkehren.

    Prüfe bei jeder Verbform zuerst den Stamm und dann den Vokal vor der Endung: *vincit*, *vincet*, *vīcit*, *vīcerat*, *vīcerit*.
  en: |
    The Minotaur is waiting! Here is your thread through the labyrinth:

    - **Third-declension adjectives** mostly have -ī, -ia and -ium: *fortī*, *fortia*, *fortium*.
    - **Adverbs** made from adjectives mostly end in -ē or -iter: *tardē*, *fortiter*.
    - *Hic* is "this" and *ille* "that". The genitive and dative of *ūnus*, *sōlus*, *tōtus* and *nūllus* go like *illīus* and *illī*.

    You also have three new tenses:

    - **pluperfect**: perfect stem with -era-. *Vīcerat* means "he had won".
    - **future**: *superābit*, *terrēbit* and *ībit*, but *vincet*, *capiet* and *audiet*; *esse* has *erit*.
    - **future perfect**: perfect stem with -erō, -eri-. It often follows *sī*, *nisi*, *cum* and *dōnec*: *Sī vīcerit, redībit*, if he wins, he will return.

    With every verb, check the stem first and then the vowel before the ending: *vincit*, *vincet*, *vīcit*, *vīcerat*, *vīcerit*.
  examples: |
    Hoc mōnstrum crūdēle omnēs terruerat.
    Dieses grausame Ungeheuer hatte alle erschreckt.
    This cruel monster had frightened everyone.

    Ille adulēscēns fortiter pugnābit.
    Jener junge Mann wird tapfer kämpfen.
    That young man will fight bravely.

    Audācia(audacia) ūnīus virī tōtī cīvitātī prōderit.
    Die Kühnheit eines einzigen Mannes wird dem ganzen Staat nützen.
    The boldness of one man will benefit the whole state.

    In tenebrīs viam haud facile(facile) inveniētis.
    In der Dunkelheit werdet ihr den Weg nicht leicht finden.
    In the darkness you will not find the way easily.

    Sī Mīnōtaurum vīcerimus, incolumēs domum redībimus.
    Wenn wir den Minotaurus besiegen, werden wir unversehrt nach Hause zurückkehren.
    If we defeat the Minotaur, we shall return home unharmed.
