- topic: syntax
  title: Der NcI | The nominative with infinitive
  tables: [videri pres ind]
  de: |
    Einige Verben, die im Aktiv einen AcI haben, stehen im **Passiv** mit dem **Nominativ mit Infinitiv** (NcI):

    - AcI: *Dīcunt Numam iūstum fuisse.*
    - NcI: *Numa iūstus fuisse dīcitur.* – Numa soll gerecht gewesen sein.

    Der Akkusativ wird zum **Subjekt**, nach dem sich das Prädikat richtet. Auch das Prädikatsnomen und das Partizip eines Infinitivs stehen im **Nominativ**: *Urbs capta esse dīcitur.* Die Zeitverhältnisse sind dieselben wie im AcI.

    Den NcI findest du vor allem bei:

    - *vidētur* – er scheint; anscheinend
    - *dīcitur* – er soll; man sagt, dass er
    - *putātur*, *exīstimātur* – man glaubt, dass er
    - *trāditur*, *fertur* – er soll; es wird überliefert, dass er
    - *iubētur*, *vetātur* – man befiehlt ihm, man verbietet ihm

    Achte auf die Personalendung: *Errāre vidēris* heißt "du scheinst dich zu irren". Wem etwas so scheint, steht im Dativ: *Fessus mihi vidēris* – du scheinst mir müde zu sein. Wie hier kann *esse* fehlen.
  en: |
    Some verbs that take an accusative and infinitive in the active take a **nominative and infinitive** in the **passive**. English does just the same:

    - *Dīcunt Numam iūstum fuisse.* They say that Numa was just.
    - *Numa iūstus fuisse dīcitur.* Numa is said to have been just.

    The accusative becomes the **subject**, and the main verb agrees with it. A complement, or a participle in the infinitive, is **nominative** too: *Urbs capta esse dīcitur*, the city is said to have been captured. The tenses of the infinitive work as in any indirect statement.

    The most common verbs are:

    - *vidētur*, he seems
    - *dīcitur*, he is said
    - *putātur*, *exīstimātur*, he is thought
    - *trāditur*, *fertur*, he is reported, he is said
    - *iubētur*, *vetātur*, he is ordered, he is forbidden

    Where English has "it seems that you are wrong", Latin prefers the personal *errāre vidēris*. The person to whom it seems so is dative, and *esse* may be left out: *Fessus mihi vidēris*, you seem tired to me.
  examples: |
    Numa iūstus fuisse dīcitur.
    Numa soll gerecht gewesen sein.
    Numa is said to have been just.

    Rōmulus et Remus ā lupā servātī esse trāduntur.
    Es wird überliefert, dass Romulus und Remus von einer Wölfin gerettet wurden.
    Romulus and Remus are reported to have been saved by a she-wolf.

    Trīstis esse vidēris(videri), Iūlia.
    Du scheinst traurig zu sein, Julia.
    You seem to be sad, Julia.

    Fīdus cāseum raptūrus esse vidētur(videri).
    Fidus will anscheinend den Käse rauben.
    Fidus seems to be about to snatch the cheese.

    Vulpēs callidae esse putantur.
    Man glaubt, dass Füchse schlau sind.
    Foxes are thought to be cunning.

    In templō tacēre iubēmur.
    Man befiehlt uns, im Tempel zu schweigen.
    We are told to be silent in the temple.
