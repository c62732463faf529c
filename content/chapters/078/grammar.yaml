- topic: declension
  title: Das Indefinitpronomen aliquis | The indefinite pronoun aliquis
  tables: [aliquis]
  de: |
    **Indefinitpronomina** (unbestimmte Fürwörter) bezeichnen jemanden oder etwas, ohne Genaueres zu sagen. Wer *aliquis* sagt, weiß nicht, wer es ist, oder es ist ihm gleichgültig.

    Vor die Formen von *quis* und *quī* tritt ein unveränderliches **ali-**: *alicuius*, *alicui*, *aliquem*.

    - **Substantivisch**, also allein stehend: *aliquis*, *aliquid* – irgendjemand, irgendetwas
    - **Adjektivisch**, also bei einem Substantiv: *aliquī* (auch *aliquis*), *aliqua*, *aliquod* – irgendein: *aliquod dōnum*

    Beachte: Der Nominativ Singular Femininum und der Nominativ und Akkusativ Plural Neutrum heißen *aliqua*.

    Nach *sī*, *nisi*, *nē* und *num* steht gewöhnlich nur *quis* oder *quid*: *sī quis* – wenn jemand, *nē quid* – damit nicht etwas, damit nichts. Der Merkspruch lautet: Nach *sī*, *nisi*, *nē* und *num* fällt das ali- um.
  en: |
    **Indefinite pronouns** refer to a person or thing without saying which. A speaker who uses *aliquis* does not know who it is, or does not care.

    Put an unchanging **ali-** in front of the forms of *quis* and *quī*: *alicuius*, *alicui*, *aliquem*.

    - As a **pronoun**, standing alone: *aliquis*, *aliquid*, someone, something
    - As an **adjective**, with a noun: *aliquī* (or *aliquis*), *aliqua*, *aliquod*, some: *aliquod dōnum*, some gift or other

    Note that the feminine nominative singular and the neuter nominative and accusative plural are *aliqua*.

    After *sī*, *nisi*, *num* and *nē*, Latin normally uses plain *quis* or *quid*, meaning "anyone" or "anything": *sī quis*, if anyone; *nē quid*, so that nothing. Remember the rhyme: after *sī*, *nisi*, *num* and *nē*, every ali- drops away.
  examples: |
    Aliquis cāseum meum ēdit(edere-eat).
    Irgendjemand hat meinen Käse gegessen.
    Someone has eaten my cheese.

    Vōcem alicuius in hortō audiō.
    Ich höre im Garten die Stimme von irgendjemandem.
    I can hear someone's voice in the garden.

    Mātrī aliquod dōnum emere volumus.
    Wir wollen der Mutter irgendein Geschenk kaufen.
    We want to buy Mother some present or other.

    Aliqua spēs semper manet.
    Irgendeine Hoffnung bleibt immer.
    Some hope always remains.

    Sī quis iānuae appropinquat, Fīdus lātrat.
    Wenn sich jemand der Tür nähert, bellt Fidus.
    If anyone approaches the door, Fidus barks.
- topic: declension
  title: Das Indefinitpronomen quīdam | The indefinite pronoun quīdam
  tables: [quidam]
  de: |
    Mit *quīdam* meint der Sprecher eine **bestimmte** Person oder Sache, die er nicht näher nennen kann oder will. Vergleiche: *Aliquem quaerō* – ich suche irgendjemanden; *quendam quaerō* – ich suche jemand Bestimmten.

    Dekliniert wird wie beim Relativpronomen; **-dam** bleibt unverändert: *quīdam*, *quaedam*, *quoddam*, Genitiv *cuiusdam*, Dativ *cuidam*. Vor dem d wird **m zu n**: *quendam*, *quandam*, *quōrundam*, *quārundam*. Das kennst du von *eundem*.

    Im Neutrum steht *quoddam* bei einem Substantiv, *quiddam* (etwas) allein.

    *Quīdam* folgt meist seinem Substantiv. Im Singular genügt zur Übersetzung oft der unbestimmte Artikel: *poēta quīdam* – ein (gewisser) Dichter. Im Plural heißt es "einige" oder "manche". Die Gruppe, zu der jemand gehört, wird gern mit *ex* angeschlossen: *quīdam ē nautīs* – einer von den Seeleuten.
  en: |
    With *quīdam* the speaker has a **particular** person or thing in mind, but cannot or will not say more. Compare *aliquem quaerō*, I am looking for someone or other, with *quendam quaerō*, I am looking for a certain person.

    It declines like the relative pronoun, with an unchanging **-dam**: *quīdam*, *quaedam*, *quoddam*, genitive *cuiusdam*, dative *cuidam*. Before the d, **m becomes n**: *quendam*, *quandam*, *quōrundam*, *quārundam*. You have seen this in *eundem*.

    In the neuter, *quoddam* goes with a noun, and *quiddam* (something) stands alone.

    *Quīdam* usually follows its noun. In the singular, "a" or "one" is often enough to translate it: *poēta quīdam*, a (certain) poet. In the plural it means "some". The group to which someone belongs is commonly added with *ex*: *quīdam ē nautīs*, one of the sailors.
  examples: |
    Agricola quīdam trēs fīliōs habēbat.
    Ein Bauer hatte drei Söhne.
    A certain farmer had three sons.

    In portū nautam quendam Graecum vīdimus.
    Im Hafen sahen wir einen griechischen Seemann.
    In the harbour we saw a certain Greek sailor.

    Ad oppidum quoddam parvum pervēnimus.
    Wir gelangten zu einer kleinen Stadt.
    We reached a certain small town.

    Quīdam ē discipulīs(discipulus) dormiēbant.
    Einige von den Schülern schliefen.
    Some of the pupils were asleep.

    Quārundam avium cantus dulcissimus est.
    Der Gesang mancher Vögel ist sehr lieblich.
    The song of some birds is very sweet.
