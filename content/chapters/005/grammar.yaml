- topic: conjugation
  title: Imperativ und Vokativ | Imperative and vocative
  tables: [portare pres imp, monere pres imp, amicus]
  de: |
    Mit dem **Imperativ** gibst du einen Befehl. Für eine Person nimmst du den bloßen Präsensstamm, für mehrere hängst du **-te** an:

    - *portā!* trag! – *portāte!* tragt!
    - *tacē!* schweig! – *tacēte!* schweigt!
    - *es!* sei! – *este!* seid!

    Auch die Grüße sind Imperative: *salvē* und *salvēte* zur Begrüßung, *valē* und *valēte* (leb wohl, lebt wohl) zum Abschied.

    Wen du anredest, der steht im **Vokativ**. Er sieht fast immer aus wie der Nominativ: *puella*, *puer*, *amīcī*. Nur die Nomen der o-Deklination auf -us haben im Singular die Endung **-e**: *amīc**e***, *Mārc**e***. Namen auf -ius und *fīlius* enden auf **-ī**: *Lūcī*, *fīlī*.
  en: |
    The **imperative** gives a command. Use the bare present stem for one person, and add **-te** for several:

    - *portā!* and *portāte!* carry!
    - *tacē!* and *tacēte!* be quiet!
    - *es!* and *este!* be!

    Greetings are imperatives too: *salvē* and *salvēte* for hello, *valē* and *valēte* ("be well") for goodbye.

    The person you speak to is in the **vocative** case. It nearly always looks like the nominative: *puella*, *puer*, *amīcī*. Only second-declension nouns in -us have an ending of their own in the singular, **-e**: *amīc**e***, *Mārc**e***. Names in -ius, and *fīlius*, end in **-ī**: *Lūcī*, *fīlī*.
  examples: |
    Sedē, Fīde!
    Sitz, Fidus!
    Sit, Fidus!

    Properāte, puellae!
    Beeilt euch, Mädchen!
    Hurry, girls!

    Dā pecūniam, amīce!
    Gib das Geld her, mein Freund!
    Hand over the money, my friend!

    Manē hīc, fīlī!
    Bleib hier, mein Sohn!
    Stay here, my son!

    Valēte, nautae!
    Lebt wohl, Seeleute!
    Goodbye, sailors!
- topic: syntax
  title: Fragen | Questions
  de: |
    Eine **Wortfrage** beginnt mit einem Fragewort: *quis* (wer?), *quid* (was?), *ubi* (wo?) oder *cūr* (warum?).

    Eine **Satzfrage** beantwortest du mit Ja oder Nein. Die **Fragepartikel** zeigt, welche Antwort erwartet wird:

    - **-ne** hängt am ersten Wort und lässt die Antwort offen: *Timēsne?* – Hast du Angst?
    - *Nōnne* erwartet ein Ja: *Nōnne timēs?* – Hast du denn keine Angst?
    - *Num* erwartet ein Nein: *Num timēs?* – Hast du etwa Angst?

    Für "ja" sagten die Römer *ita est* (so ist es), oder sie wiederholten das Verb: *Timeō.* Für "nein" verneinten sie es: *Nōn timeō.*
  en: |
    Many questions begin with a **question word**: *quis* (who?), *quid* (what?), *ubi* (where?) or *cūr* (why?).

    A **yes-or-no question** has a particle instead, and the particle shows which answer the speaker expects:

    - **-ne** is attached to the first word and leaves the answer open: *Timēsne?* Are you afraid?
    - *Nōnne* expects yes: *Nōnne timēs?* Surely you are afraid?
    - *Num* expects no: *Num timēs?* Surely you are not afraid?

    For "yes" the Romans said *ita est* (so it is), or repeated the verb: *Timeō.* For "no" they negated it: *Nōn timeō.*
  examples: |
    Quis vīnum portat?
    Wer bringt den Wein?
    Who is bringing the wine?

    Ubi taberna est?
    Wo ist das Gasthaus?
    Where is the inn?

    "Habēsne pecūniam?" "Habeō."
    "Hast du Geld?" "Ja."
    "Do you have money?" "I do."

    Nōnne Fīdum amātis?
    Mögt ihr Fidus etwa nicht?
    Surely you like Fidus?

    Num agnī lātrant?
    Bellen Lämmer etwa?
    Surely lambs do not bark?
