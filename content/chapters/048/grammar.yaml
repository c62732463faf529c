- topic: conjugation
  title: Rückblick auf Caudium | Looking back on Caudium
  tables: [ducere pres ind pass, ducere perf ind pass, res, exercitus]
  de: |
    Im Präsens, Imperfekt und Futur I hat das **Passiv** die Endungen **-(o)r, -ris, -tur, -mur, -minī, -ntur**: *dūcitur*, *dūcēbātur*, *dūcētur*.

    Perfekt, Plusquamperfekt und Futur II bestehen aus dem **PPP** und einer Form von *esse*: *ductus est*, *ductus erat*, *ductus erit*. Das PPP richtet sich nach dem Subjekt.

    Im AcI sind die **Infinitive** *vocārī* und *dūcī* gleichzeitig, *ductum esse* ist vorzeitig.

    Der **Urheber** steht mit *ā* oder *ab* (*ā duce*), das Mittel im bloßen Ablativ (*ferrō*).

    Du kennst nun alle fünf Deklinationen. Neu sind

    - die **e-Deklination**, meist feminin: *rēs, reī*; aber *diēs* ist in der Regel maskulin
    - die **u-Deklination**, meist maskulin: *exercitus, exercitūs*; aber *manus* und *domus* sind feminin, *cornū* ist ein Neutrum

    Von den **Grundzahlen** bis zehn werden nur *ūnus*, *duo* und *trēs* dekliniert; bei *mīlia* steht der Genitiv. Auf "wann?" antwortet der Ablativ (*quīntō diē*), auf "wie lange?" der Akkusativ (*quīnque diēs*).
  en: |
    In the present, imperfect and future, the **passive** has the endings **-(o)r, -ris, -tur, -mur, -minī, -ntur**: *dūcitur*, *dūcēbātur*, *dūcētur*.

    The perfect, pluperfect and future perfect use the **perfect passive participle** with part of *esse*: *ductus est*, *ductus erat*, *ductus erit*. The participle agrees with the subject.

    In an indirect statement the **infinitives** *vocārī* and *dūcī* show the same time as the main verb, and *ductum esse* an earlier time.

    The **agent** takes *ā* or *ab* (*ā duce*); the instrument is a plain ablative (*ferrō*).

    You now know all five declensions. The new ones are

    - the **fourth**, mostly masculine: *exercitus, exercitūs*; but *manus* and *domus* are feminine and *cornū* is neuter
    - the **fifth**, mostly feminine: *rēs, reī*; but *diēs* is usually masculine

    Of the **cardinal numbers** up to ten, only *ūnus*, *duo* and *trēs* decline; *mīlia* takes a genitive. The ablative says when (*quīntō diē*), and the accusative how long (*quīnque diēs*).
  examples: |
    Exercitus(exercitus) ab Hannibale per montēs dūcitur.
    Das Heer wird von Hannibal durch die Berge geführt.
    The army is being led through the mountains by Hannibal.

    Elephantī nive impediēbantur.
    Die Elefanten wurden vom Schnee behindert.
    The elephants were being hindered by the snow.

    Lēgātī, quī(qui) ā senātū missī erant, quīntō diē revocātī sunt.
    Die Gesandten, die vom Senat geschickt worden waren, wurden am fünften Tag zurückgerufen.
    The envoys who had been sent by the senate were called back on the fifth day.

    Sī hostēs repulsī erunt, rēs pūblica servābitur.
    Wenn die Feinde zurückgeschlagen worden sind, wird der Staat gerettet werden.
    If the enemy are driven back, the state will be saved.

    Nūntius dīcit portum captum esse, sed arcem adhūc dēfendī.
    Der Bote sagt, dass der Hafen erobert worden ist, die Burg aber noch verteidigt wird.
    The messenger says that the harbour has been captured but that the citadel is still being defended.

    Duo mīlia mīlitum trēs diēs in aciē stetērunt.
    Zweitausend Soldaten standen drei Tage lang in der Schlachtreihe.
    Two thousand soldiers stood in the battle line for three days.
