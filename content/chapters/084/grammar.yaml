- topic: syntax
  title: Das Gerundivum mit esse | The gerundive of obligation
  de: |
    Mit einer Form von *esse* sagt das Gerundivum, dass etwas getan werden **muss** (**prädikatives Gerundivum**). Es richtet sich in KNG nach dem Subjekt; das Tempus erkennst du an *esse*:

    - *Epistula scrībenda est.* – Der Brief muss geschrieben werden.
    - *Mūrī reficiendī erant.* – Die Mauern mussten ausgebessert werden.

    **Verneint** bedeutet es meist "**nicht dürfen**", manchmal auch "nicht brauchen": *Fidēs violanda nōn est* – ein gegebenes Wort darf nicht gebrochen werden.

    Gibt es kein Subjekt, steht das Gerundivum **unpersönlich** im Neutrum Singular. Verben, die kein Akkusativobjekt haben können, bilden in der Regel nur diese Form: *Eundum est* – man muss gehen.

    Auch bei Deponentien ist der Sinn passiv: *Mīlitēs hortandī sunt* – die Soldaten müssen ermuntert werden.

    Im **AcI** steht das Gerundivum im Akkusativ: *Putō pācem servandam esse* – ich glaube, dass der Frieden bewahrt werden muss.
  en: |
    With a form of *esse*, the gerundive says that something **must** be done. This is the **gerundive of obligation**. It agrees with the subject, and *esse* shows the tense:

    - *Epistula scrībenda est.* The letter must be written.
    - *Mūrī reficiendī erant.* The walls had to be repaired.

    With a **negative** it usually means "must not", and sometimes "need not": *Fidēs violanda nōn est*, a promise must not be broken.

    If there is no subject, the gerundive is **impersonal** and neuter singular. Verbs that cannot take a direct object normally have only this form: *Eundum est*, one must go.

    The gerundive is passive even in deponent verbs: *Mīlitēs hortandī sunt*, the soldiers must be encouraged.

    In an **indirect statement** it becomes accusative: *Putō pācem servandam esse*, I think that peace must be preserved.

    English has borrowed some gerundives: an "agenda" lists things that must be done.
  examples: |
    Porta claudenda est.
    Das Tor muss geschlossen werden.
    The gate must be shut.

    Post tempestātem nāvēs reficiendae erant.
    Nach dem Sturm mussten die Schiffe ausgebessert werden.
    After the storm the ships had to be repaired.

    Leō dormiēns excitandus nōn est.
    Einen schlafenden Löwen darf man nicht wecken.
    A sleeping lion must not be woken.

    In scholā tacendum est.
    In der Schule muss man schweigen.
    One must be quiet in school.

    Catō cēnsēbat Carthāginem dēlendam esse.
    Cato meinte, dass Karthago zerstört werden müsse.
    Cato thought that Carthage had to be destroyed.
- topic: syntax
  title: Der Dativus auctoris | The dative of the agent
  de: |
    Wer etwas tun muss, steht beim Gerundivum mit *esse* im **Dativ**. Er heißt **Dativus auctoris** (Dativ des Urhebers). Übersetze am besten **aktiv** und mache den Dativ zum Subjekt:

    - *Liber mihi legendus est.* – Das Buch muss von mir gelesen werden. Besser: Ich muss das Buch lesen.
    - *Nōbīs eundum est.* – Wir müssen gehen.

    Vorsicht bei Verben, die selbst ein Dativobjekt haben: *Lēgibus pārendum est* heißt "man muss den Gesetzen gehorchen". Damit keine Verwechslung entsteht, steht die handelnde Person dann meist mit *ā* oder *ab* im Ablativ: *Lēgibus ā cīvibus pārendum est* – die Bürger müssen den Gesetzen gehorchen.
  en: |
    With a gerundive of obligation, the person who has to act goes into the **dative**. This is the **dative of the agent**. It is usually best to make that person the subject of an **active** English sentence:

    - *Liber mihi legendus est.* The book must be read by me. Better: I must read the book.
    - *Nōbīs eundum est.* We must go.

    Take care with verbs that have a dative object of their own: *Lēgibus pārendum est* means "one must obey the laws". To avoid confusion, the agent then usually takes *ā* or *ab* and the ablative: *Lēgibus ā cīvibus pārendum est*, the citizens must obey the laws.
  examples: |
    Cēna coquō(coquus) paranda est.
    Der Koch muss das Essen zubereiten.
    The cook must prepare the dinner.

    Hannibalī montēs altī(altus) trānseundī erant.
    Hannibal musste hohe Berge überqueren.
    Hannibal had to cross high mountains.

    Crās nōbīs māne surgendum erit.
    Morgen werden wir früh aufstehen müssen.
    Tomorrow we shall have to get up early.

    Haec carō tibi tangenda nōn est, catule!
    Dieses Fleisch darfst du nicht anrühren, Hündchen!
    You must not touch this meat, puppy!

    Captīvīs ā victōre parcendum est.
    Der Sieger muss die Gefangenen schonen.
    The victor must spare the prisoners.
