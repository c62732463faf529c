- topic: conjugation
  title: Das Verb fierī | The verb fierī
  tables: [fieri pres, fieri impf, fieri fut, fieri pres subj, fieri impf subj, fieri perf]
  de: |
    *Fierī*, *fīō*, *factus sum* hat drei Bedeutungen:

    - **werden**: *Senex fit* – er wird ein alter Mann.
    - **geschehen**: *Quid fit?* – Was geschieht?
    - **gemacht werden**: *Cāseus ē lacte fit* – Käse wird aus Milch gemacht. So ersetzt es im Präsensstamm das Passiv von *facere*.

    Im Präsens, Imperfekt und Futur I hat es **aktive Endungen** und geht fast wie *audīre*: *fīō*, *fīēbam*, *fīam*. Nur der Infinitiv *fierī* sieht passiv aus. Das i ist auch vor einem Vokal lang; kurz ist es in *fit*, *fierī* und im Konjunktiv Imperfekt *fierem*.

    Das Perfekt teilt es mit dem Passiv von *facere*: *factum est* heißt "es ist geworden", "es ist geschehen" oder "es ist gemacht worden".

    Merke dir zwei Wendungen mit Konjunktiv: *fit, ut* – es kommt vor, dass; *fierī potest, ut* – es ist möglich, dass.
  en: |
    *Fierī*, *fīō*, *factus sum* has three meanings:

    - **become**: *Senex fit*, he is becoming an old man.
    - **happen**: *Quid fit?* What is happening?
    - **be made** or **be done**: *Cāseus ē lacte fit*, cheese is made from milk. In this way it serves as the passive of *facere*.

    In the present, imperfect and future it has **active endings** and goes almost like *audīre*: *fīō*, *fīēbam*, *fīam*. Only the infinitive *fierī* looks passive. The i is long even before a vowel, but short in *fit*, *fierī* and the imperfect subjunctive *fierem*.

    It shares its perfect with the passive of *facere*: *factum est* can mean "it became", "it happened" or "it was done".

    Learn two phrases that take the subjunctive: *fit, ut*, it happens that; *fierī potest, ut*, it is possible that.
  examples: |
    Vēre(ver) diēs longiōrēs fīunt(fieri).
    Im Frühling werden die Tage länger.
    In spring the days become longer.

    Pānis ē frūmentō fit(fieri).
    Brot wird aus Getreide gemacht.
    Bread is made from grain.

    Nēmō sciēbat, quid in forō fieret(fieri).
    Niemand wusste, was auf dem Forum geschah.
    Nobody knew what was happening in the forum.

    Sī semper edēs, Fīde, pinguis fīēs(fieri).
    Wenn du immer frisst, Fidus, wirst du fett werden.
    If you eat all the time, Fidus, you will become fat.

    Ita factum(fieri) est, ut sērō(sero) venīrēmus.
    So kam es, dass wir zu spät kamen.
    So it happened that we came late.
- topic: syntax
  title: Doppelter Akkusativ und Nominativ | Double accusative and double nominative
  de: |
    Manche Verben haben neben dem Akkusativobjekt ein **Prädikatsnomen**, das ebenfalls im Akkusativ steht. Dieser **doppelte Akkusativ** steht bei:

    - machen zu: *facere*, *reddere*
    - wählen, erklären zu: *creāre*, *dēclārāre*
    - nennen: *nōmināre*, *appellāre*, *vocāre*, *dīcere*
    - halten für: *putāre*, *exīstimāre*, *arbitrārī*
    - sich zeigen als: *sē praebēre*

    Im Deutschen ergänzt du oft "zu", "für" oder "als": *Populus Cicerōnem cōnsulem creat* – das Volk wählt Cicero zum Konsul.

    Im Passiv wird das Objekt zum Subjekt, und das Prädikatsnomen wechselt mit ihm den Kasus. So entsteht der **doppelte Nominativ**: *Cicerō cōnsul creātur* – Cicero wird zum Konsul gewählt. Er steht auch bei *fierī*, *manēre*, *ēvādere* (sich entwickeln zu) und *habērī* (gelten als).

    Ein Adjektiv richtet sich dabei in Kasus, Numerus und Genus nach seinem Bezugswort.
  en: |
    Some verbs take both a direct object and a **complement** that says what the object is or becomes. Both are accusative. This **double accusative** follows verbs of:

    - making: *facere*, *reddere*
    - electing and declaring: *creāre*, *dēclārāre*
    - calling: *nōmināre*, *appellāre*, *vocāre*, *dīcere*
    - considering: *putāre*, *exīstimāre*, *arbitrārī*
    - showing oneself: *sē praebēre*

    English does the same: *Populus Cicerōnem cōnsulem creat*, the people elect Cicero consul.

    In the passive the object becomes the subject, and the complement changes case with it. The result is a **double nominative**: *Cicerō cōnsul creātur*, Cicero is elected consul. You will also meet it with *fierī*, *manēre*, *ēvādere* (turn out to be) and *habērī* (be regarded as). Like *esse*, these link a complement to the subject, so do not treat it as an object.

    An adjective used as the complement agrees with its noun in case, number and gender.
  examples: |
    Rōmānī Cicerōnem patrem patriae(patria) appellāvērunt.
    Die Römer nannten Cicero Vater des Vaterlandes.
    The Romans called Cicero the father of his country.

    Epistula tua mātrem laetam reddidit.
    Dein Brief hat die Mutter froh gemacht.
    Your letter has made Mother happy.

    Fīdus sē leōnem putat.
    Fidus hält sich für einen Löwen.
    Fidus considers himself a lion.

    Cincinnātus dictātor factus(fieri) est.
    Cincinnatus wurde Diktator.
    Cincinnatus became dictator.

    Via Appia rēgīna viārum nōminātur.
    Die Via Appia wird Königin der Straßen genannt.
    The Appian Way is called the queen of roads.

    Vulpēs callida habētur.
    Der Fuchs gilt als schlau.
    The fox is regarded as cunning.
