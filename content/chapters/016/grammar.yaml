- topic: syntax
  title: Rückblick auf Tarent | Looking back at Tarentum
  tables: [rex, mittere pres, capere pres, audire pres, posse pres]
  de: |
    Das hast du in Tarent gelernt:

    - Der **Dativ** antwortet auf "wem?": *puellae*, *servō*, *rēgī*; im Plural *puellīs*, *servīs*, *rēgibus*. Bei *esse* kann er den Besitzer nennen.
    - **Adjektive** stimmen mit ihrem Bezugswort in Kasus, Numerus und Genus überein, auch wenn die Endungen verschieden aussehen: *poēta bonus*, *magnā vōce*.
    - In der **3. Deklination** zeigt dir der Genitiv den Stamm: *rēx, rēgis*; *mīles, mīlitis*.
    - Drei **Konjugationen** sind dazugekommen. Vergleiche *audiō, audīs, audiunt* mit *mittō, mittis, mittunt* und *capiō, capis, capiunt*.
    - *Posse* wird meist durch einen Infinitiv ergänzt: *Cantāre possum*.
    - Die **Personalpronomen** lauten im Dativ *mihi, tibi, nōbīs, vōbīs*, im Akkusativ *mē, tē, nōs, vōs*.
    - **Nebensätze** beginnen zum Beispiel mit *quod* oder *quia* (weil), *sī* (wenn), *nisi* (wenn nicht), *dum* (während) oder *quamquam* (obwohl).

    Suche beim Übersetzen in jedem Teilsatz zuerst das Prädikat. Frage dann: wer, wem, wen oder was?
  en: |
    This is what you have learnt in Tarentum:

    - The **dative** means "to" or "for": *puellae*, *servō*, *rēgī*; plural *puellīs*, *servīs*, *rēgibus*. With *esse* it can show the possessor.
    - **Adjectives** agree with their noun in case, number and gender, even when the endings look different: *poēta bonus*, *magnā vōce*.
    - In the **third declension** the genitive gives you the stem: *rēx, rēgis*; *mīles, mīlitis*.
    - You have met three more **conjugations**. Compare *audiō, audīs, audiunt* with *mittō, mittis, mittunt* and *capiō, capis, capiunt*.
    - *Posse* usually takes an infinitive: *Cantāre possum*.
    - The **personal pronouns** are *mē, tē, nōs, vōs* in the accusative and *mihi, tibi, nōbīs, vōbīs* in the dative.
    - **Subordinate clauses** can begin with *quod* or *quia* (because), *sī* (if), *nisi* (unless), *dum* (while) or *quamquam* (although).

    When you translate, find the verb of each clause first. Then look for its subject and objects.
  examples: |
    Rēx poētae bonō aurum dōnat.
    Der König schenkt dem guten Dichter Gold.
    The king presents gold to the good poet.

    Mercātōribus multī nummī sunt.
    Die Kaufleute haben viele Münzen.
    The merchants have many coins.

    Dum poēta cantat, hominēs tacent audiuntque.
    Während der Dichter singt, schweigen die Menschen und hören zu.
    While the poet sings, the people are silent and listen.

    Mūrēs fugiunt, quod canis per vīllam currit.
    Die Mäuse fliehen, weil der Hund durch das Haus läuft.
    The mice flee because the dog is running through the house.

    Nisi mihi crēdis, tē adiuvāre nōn possum.
    Wenn du mir nicht vertraust, kann ich dir nicht helfen.
    Unless you trust me, I cannot help you.

    Quamquam undae altae sunt, vōbīscum nāvigāmus.
    Obwohl die Wellen hoch sind, segeln wir mit euch.
    Although the waves are high, we are sailing with you.
