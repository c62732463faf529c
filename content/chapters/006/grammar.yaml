- topic: declension
  title: Der Ablativ | The ablative
  tables: [insula, ventus, periculum]
  de: |
    Den **Ablativ** gibt es im Deutschen nicht. Im Singular endet er auf **-ā** oder **-ō**, im Plural auf **-īs**. Achte auf die Länge: *īnsula* ist Nominativ, *īnsulā* Ablativ.

    Er steht nach den **Präpositionen** *cum*, *sine*, *ā*, *ē*, *dē* und *prō*. Vor Vokal und h heißt es immer *ab* und *ex*.

    Bei *in* und *sub* entscheidet der Kasus:

    - Wo? Ablativ: *in aquā* – im Wasser
    - Wohin? Akkusativ: *in aquam* – ins Wasser

    Ohne Präposition nennt er das **Mittel** (Ablativus instrumenti). Du fragst "Womit? Wodurch?": *verbīs terrēre* – mit Worten erschrecken. Wer dich begleitet, steht dagegen mit *cum*: *cum amīcō*.

    Angaben zu Ort, Zeit, Mittel und Begleitung sind im Satz **adverbiale Bestimmungen**.
  en: |
    The **ablative** covers much of what English says with "by", "with", "from" and "in". It ends in **-ā** or **-ō** in the singular and **-īs** in the plural. Mind the long vowel: *īnsula* is nominative, *īnsulā* ablative.

    It follows the **prepositions** *cum*, *sine*, *ā*, *ē*, *dē* and *prō*. Before a vowel or h, always use *ab* and *ex*.

    After *in* and *sub*, the case decides the meaning:

    - ablative for position: *in aquā*, in the water
    - accusative for motion: *in aquam*, into the water

    Without a preposition it names the thing you use. This is the **ablative of means**: *verbīs terrēre*, to frighten with words. A companion, however, needs *cum*: *cum amīcō*.

    Phrases that say where, when, how or with whom are **adverbials**.
  examples: |
    Mārcus cum amīcīs(amicus) nāvigat.
    Marcus segelt mit seinen Freunden.
    Marcus is sailing with his friends.

    Nāvicula ab īnsulā properat.
    Das Boot eilt von der Insel fort.
    The boat hurries away from the island.

    Equus in rīvō stat.
    Das Pferd steht im Bach.
    The horse is standing in the stream.

    Equus in rīvum properat.
    Das Pferd eilt in den Bach.
    The horse hurries into the stream.

    Dominus servōs verbīs terret.
    Der Herr erschreckt die Sklaven mit seinen Worten.
    The master frightens the slaves with his words.

    Nauta dē perīculīs nārrat.
    Der Seemann erzählt von den Gefahren.
    The sailor tells of the dangers.
