- topic: conjugation
  title: Die i-Konjugation | The fourth conjugation
  tables: [audire pres]
  de: |
    Verben wie *audīre* und *venīre* gehören zur **i-Konjugation**. Du erkennst sie am Infinitiv auf *-īre*. Ihr Stamm endet auf ein langes ī: *audī-*. Daran treten die Personalendungen, die du schon kennst: *audīs* (du hörst), *audīmus* (wir hören), *audītis* (ihr hört).

    Achte auf zwei Dinge:

    - In der **3. Person Plural** steht zwischen Stamm und Endung ein u: *audiunt* (sie hören).
    - Vor einem Vokal und vor der Endung *-t* wird das ī kurz: *audiō*, *audit*, *audiunt*.

    Der **Imperativ** ist im Singular der bloße Stamm, im Plural kommt *-te* dazu: *audī* (hör!), *audīte* (hört!).

    Mit einem Infinitiv bedeutet *scīre* "etwas können, sich darauf verstehen": *Nāvigāre sciō* heißt "Ich kann segeln".
  en: |
    Verbs such as *audīre* and *venīre* belong to the **fourth conjugation**. You can recognise them by the infinitive in *-īre*. Their stem ends in a long ī: *audī-*. Add the personal endings that you already know: *audīs* (you hear), *audīmus* (we hear), *audītis* (you all hear).

    Watch out for two things:

    - The **third person plural** has a u between stem and ending: *audiunt* (they hear).
    - The ī becomes short before a vowel and before the ending *-t*: *audiō*, *audit*, *audiunt*.

    The **imperative** is the bare stem in the singular and adds *-te* in the plural: *audī*, *audīte* (listen!).

    With an infinitive, *scīre* means "know how to": *Nāvigāre sciō* is "I know how to sail".
  examples: |
    Veniō, domine!
    Ich komme, Herr!
    I am coming, master!

    Audīsne rānās, Mārce?
    Hörst du die Frösche, Marcus?
    Do you hear the frogs, Marcus?

    Agnī dormiunt, Fīdus portam cūstōdit.
    Die Lämmer schlafen, Fidus bewacht das Tor.
    The lambs are sleeping; Fidus is guarding the gate.

    Nautae sumus et nāvigāre scīmus.
    Wir sind Seeleute und können segeln.
    We are sailors and know how to sail.

    Audīte verba mea, amīcī!
    Hört meine Worte, Freunde!
    Hear my words, friends!

- topic: syntax
  title: Kausalsätze und -que | Causal clauses and -que
  de: |
    Die Subjunktionen *quod* und *quia* ("weil") leiten einen **Kausalsatz** ein. Dieser Nebensatz nennt den Grund und antwortet auf die Frage "warum?". Er hat ein eigenes Prädikat und kann vor oder nach dem Hauptsatz stehen: *Fīdus lātrat, quod lupum audit* heißt "Fidus bellt, weil er einen Wolf hört". Nach Verben wie *gaudēre* kannst du *quod* auch mit "dass" übersetzen.

    Für "und" kennst du jetzt *et*, *atque* und *-que*. Die Kurzform *ac* steht in der Regel nur vor Konsonanten.

    Das Wörtchen *-que* steht nie allein. Es wird **hinten angehängt**, aber **vor** seinem Wort übersetzt: *puerī puellaeque* bedeutet dasselbe wie *puerī et puellae*. Verbindet es ganze Wortgruppen oder Sätze, so hängt es gewöhnlich am ersten Wort des zweiten Teils.
  en: |
    The conjunctions *quod* and *quia* ("because") introduce a **causal clause**. This is a subordinate clause that gives a reason and answers the question "why?". It has a verb of its own and can come before or after the main clause: *Fīdus lātrat, quod lupum audit* means "Fidus barks because he hears a wolf". After a verb such as *gaudēre*, you can also translate *quod* as "that".

    You now know three words for "and": *et*, *atque* and *-que*. The short form *ac* is normally used only before a consonant.

    The little word *-que* never stands alone. It is **joined to the end** of a word but translated **before** it: *puerī puellaeque* means the same as *puerī et puellae*. When it links whole phrases or clauses, it is usually joined to the first word of the second one.
  examples: |
    Fīdus lātrat, quod lupum audit.
    Fidus bellt, weil er einen Wolf hört.
    Fidus barks because he hears a wolf.

    Quia via longa est, in vīcō manēmus.
    Weil der Weg lang ist, bleiben wir im Dorf.
    Because the way is long, we are staying in the village.

    Gaudeō, quod venīs.
    Ich freue mich, dass du kommst.
    I am glad that you are coming.

    Agricola equōs taurōsque habet.
    Der Bauer hat Pferde und Stiere.
    The farmer has horses and bulls.

    Servus venit portamque aperit.
    Der Sklave kommt und öffnet das Tor.
    The slave comes and opens the gate.
