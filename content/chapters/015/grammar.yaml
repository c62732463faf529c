- topic: declension
  title: Die Personalpronomen | Personal pronouns
  tables: [ego, tu, nos, vos]
  de: |
    Die **Personalpronomen** *ego* (ich), *tū* (du), *nōs* (wir) und *vōs* (ihr) werden dekliniert wie im Deutschen "ich, mir, mich":

    - Dativ: *mihi* (mir), *tibi* (dir), *nōbīs* (uns), *vōbīs* (euch)
    - Akkusativ: *mē* (mich), *tē* (dich), *nōs* (uns), *vōs* (euch)
    - Ablativ: *ā mē* (von mir), *ā tē*, *ā nōbīs*, *ā vōbīs*

    Frage bei "uns" und "euch" also immer: wem oder wen?

    Im **Nominativ** stehen diese Pronomen meist nur, wenn die Person betont ist, etwa bei einem Gegensatz: *Nōs labōrāmus, vōs lūditis*. Sonst genügt die Personalendung.

    Die Präposition *cum* wird an den Ablativ **angehängt**: *mēcum* (mit mir), *tēcum*, *nōbīscum*, *vōbīscum*.

    Den Genitiv brauchst du selten. Er gibt keinen Besitzer an: "mein Buch" heißt *liber meus*.
  en: |
    The **personal pronouns** are *ego* (I), *tū* (you, one person), *nōs* (we) and *vōs* (you, more than one). Like English "I" and "me", they change with their case:

    - Accusative: *mē* (me), *tē* (you), *nōs* (us), *vōs* (you)
    - Dative: *mihi* (to me), *tibi* (to you), *nōbīs* (to us), *vōbīs* (to you)
    - Ablative: *ā mē* (from me), *ā tē*, *ā nōbīs*, *ā vōbīs*

    The **nominative** is mostly used for emphasis or contrast: *Nōs labōrāmus, vōs lūditis*. Otherwise the verb ending is enough. That ending also tells you whether *nōs* or *vōs* is the subject.

    The preposition *cum* is **joined to the end** of the ablative: *mēcum* (with me), *tēcum*, *nōbīscum*, *vōbīscum*.

    You will rarely need the genitive. It does not show possession: "my book" is *liber meus*.
  examples: |
    Ego tē videō, sed tū mē nōn vidēs.
    Ich sehe dich, aber du siehst mich nicht.
    I see you, but you do not see me.

    Placetne tibi dōnum meum?
    Gefällt dir mein Geschenk?
    Does my present please you?

    Māter nōs vocat et nōbīs cibum dat.
    Die Mutter ruft uns und gibt uns Essen.
    Mother calls us and gives us food.

    Sine vōbīs lūdere nōn cupiō.
    Ohne euch will ich nicht spielen.
    I do not want to play without you.

    Venī mēcum, Fīde!
    Komm mit mir, Fidus!
    Come with me, Fidus!

    Mihi canis est.
    Ich habe einen Hund.
    I have a dog.

- topic: conjugation
  title: Das Verb posse | The verb posse
  tables: [posse pres]
  de: |
    Das Verb *posse* (können) ist ein **Kompositum** von *esse*. Du setzt einfach *pot-* vor die Formen, die du schon kennst. Vor einem s wird *pot-* zu *pos-*, weil sich das leichter spricht. Diese Angleichung heißt **Assimilation**:

    - *pos-* vor s: *possum* (ich kann), *possumus* (wir können), *possunt* (sie können)
    - *pot-* vor e: *potes* (du kannst), *potest* (er, sie, es kann), *potestis* (ihr könnt)

    Den Infinitiv *posse* musst du dir eigens merken. Einen Imperativ gibt es nicht.

    Wie *dēbēre* wird *posse* meist durch einen **Infinitiv** ergänzt. Die Verneinung steht gewöhnlich direkt vor der Form von *posse*: *Venīre nōn possum* heißt "Ich kann nicht kommen".
  en: |
    The verb *posse* (be able, can) is a **compound** of *esse*. Simply put *pot-* in front of the forms that you already know. Before an s, *pot-* turns into *pos-*, which is easier to say:

    - *pos-* before s: *possum* (I can), *possumus* (we can), *possunt* (they can)
    - *pot-* before e: *potes* (you can), *potest* (he, she or it can), *potestis* (you all can)

    The infinitive *posse* has to be learnt separately. There is no imperative.

    Like *dēbēre*, *posse* usually needs an **infinitive** to complete its meaning. The negative normally stands right before the form of *posse*: *Venīre nōn possum* means "I cannot come" or "I am not able to come".
  examples: |
    Hodiē venīre nōn possum.
    Heute kann ich nicht kommen.
    I cannot come today.

    Potesne mē adiuvāre?
    Kannst du mir helfen?
    Can you help me?

    Etiam mūs leōnem servāre potest.
    Auch eine Maus kann einen Löwen retten.
    Even a mouse can save a lion.

    Sine aquā vīvere nōn possumus.
    Ohne Wasser können wir nicht leben.
    We cannot live without water.

    Apud nōs manēre potestis.
    Ihr könnt bei uns bleiben.
    You can stay at our house.

    Delphīnī ambulāre nōn possunt.
    Delfine können nicht spazieren gehen.
    Dolphins cannot walk.
