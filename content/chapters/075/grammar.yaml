- topic: conjugation
  title: Die übrigen Deponentien | Deponents of the other conjugations
  tables: [sequi pres, pati pres, experiri pres, sequi fut, sequi pres imp]
  de: |
    Auch in den übrigen Konjugationen gibt es **Deponentien**. Ihre Formen gleichen dem Passiv der Verben, die du kennst:

    - **konsonantische Konjugation**: *sequī*, *sequor* wie *mittī*, *mittor*
    - **konsonantische Konjugation mit i-Erweiterung**: *patī*, *patior* wie *capī*, *capior*; ebenso *morī* und *ēgredī*
    - **i-Konjugation**: *experīrī*, *experior* wie *audīrī*, *audior*

    Achte auf den Vokal vor der Endung: *sequitur* heißt "er folgt", *sequētur* "er wird folgen", *sequātur* "er soll folgen". In der 2. Person Singular unterscheidet nur die Länge das Präsens *sequeris* vom Futur *sequēris*.

    Die **Imperative** lauten *sequere*, *patere*, *experīre* und im Plural *sequiminī*, *patiminī*, *experīminī*.

    Das **Perfekt** musst du mitlernen: *secūtus sum*, *locūtus sum*, *passus sum*, *ūsus sum*, *profectus sum*, *nātus sum*, *mortuus sum*.

    Anders als "folgen" steht *sequī* mit dem Akkusativ: *Sequere mē!* – Folge mir!
  en: |
    The other conjugations have **deponent verbs** too. Their forms match the passive of verbs you know:

    - **third conjugation**: *sequī*, *sequor*, like *mittī*, *mittor*
    - **mixed conjugation** (third in -iō): *patī*, *patior*, like *capī*, *capior*; so too *morī* and *ēgredī*
    - **fourth conjugation**: *experīrī*, *experior*, like *audīrī*, *audior*

    Watch the vowel before the ending: *sequitur* is "he follows", *sequētur* "he will follow" and *sequātur* "let him follow". In the second person singular, only the length of the vowel separates the present *sequeris* from the future *sequēris*.

    The **imperatives** are *sequere*, *patere*, *experīre*, and in the plural *sequiminī*, *patiminī*, *experīminī*: *Sequere mē!* Follow me!

    The **perfect** is hard to predict, so learn it with each verb: *secūtus sum*, *locūtus sum*, *passus sum*, *ūsus sum*, *profectus sum*, *nātus sum*, *mortuus sum*.
  examples: |
    Agnī mātrem sequuntur.
    Die Lämmer folgen ihrer Mutter.
    The lambs follow their mother.

    Crās cum(cum-with) patre tuō loquar.
    Morgen werde ich mit deinem Vater sprechen.
    Tomorrow I shall speak with your father.

    Ulixēs in marī multa passus(pati) est.
    Odysseus hat auf dem Meer vieles erlitten.
    Ulysses suffered many things at sea.

    Experīminī vīrēs vestrās, puerī!
    Erprobt eure Kräfte, Jungen!
    Test your strength, boys!

    Proficīscāmur, nē sērō(sero) veniāmus!
    Lasst uns aufbrechen, damit wir nicht zu spät kommen!
    Let us set out, so that we do not arrive late!
- topic: syntax
  title: Objekte im Ablativ | Verbs that take the ablative
  de: |
    Einige Deponentien haben ihr **Objekt im Ablativ**, nicht im Akkusativ, vor allem diese fünf:

    - *ūtī* – benutzen: *gladiō ūtor*
    - *fruī* – genießen: *ōtiō fruor*
    - *fungī* – erfüllen, verwalten: *officiō fungor*
    - *potīrī* – sich bemächtigen: *urbe potior*
    - *vēscī* – sich ernähren von: *pāne vēscor*

    Ursprünglich ist das ein **Ablativ des Mittels** (Ablativus instrumenti): *ōtiō fruor* heißt eigentlich "ich erfreue mich durch die Muße". Im Deutschen wählst du den Kasus, den das deutsche Verb verlangt, meist den Akkusativ: "Ich genieße die Muße."

    Übersetze *ūtī* passend zum Objekt: *cōnsiliō ūtī* heißt "einen Rat befolgen".

    *Potīrī* kommt auch mit dem **Genitiv** vor, besonders in *rērum potīrī* – die Macht ergreifen. Bei *oblīvīscī* stehen Personen gewöhnlich im Genitiv, Sachen im Genitiv oder Akkusativ.
  en: |
    A few deponent verbs have their **object in the ablative** instead of the accusative, above all these five:

    - *ūtī*, use: *gladiō ūtor*
    - *fruī*, enjoy: *ōtiō fruor*
    - *fungī*, perform: *officiō fungor*
    - *potīrī*, take possession of: *urbe potior*
    - *vēscī*, feed on: *pāne vēscor*

    This began as an **ablative of means**: *ōtiō fruor* is really "I get enjoyment by means of leisure". Translate it as an ordinary object, without "by" or "with": I enjoy my leisure.

    Choose a translation of *ūtī* that suits its object: *cōnsiliō ūtī* means "to follow advice".

    *Potīrī* is also found with the **genitive**, especially in *rērum potīrī*, to seize power. With *oblīvīscī*, a person who is forgotten is normally genitive, and a thing is genitive or accusative.
  examples: |
    Discipulī tabulīs ūtuntur.
    Die Schüler benutzen Schreibtafeln.
    The pupils use writing tablets.

    Post bellum cīvēs pāce fruēbantur.
    Nach dem Krieg genossen die Bürger den Frieden.
    After the war the citizens enjoyed peace.

    Cōnsul mūnere suō bene fūnctus est.
    Der Konsul hat seine Aufgabe gut erfüllt.
    The consul has performed his task well.

    Hostēs castrīs nostrīs numquam potientur.
    Die Feinde werden sich niemals unseres Lagers bemächtigen.
    The enemy will never take possession of our camp.

    Pāstōrēs lacte et cāseō vēscuntur.
    Die Hirten ernähren sich von Milch und Käse.
    The shepherds live on milk and cheese.

    Nōlī amīcōrum veterum oblīvīscī!
    Vergiss die alten Freunde nicht!
    Do not forget your old friends!
