- topic: syntax
  title: Der römische Brief | Roman letters
  de: |
    Ein Brief beginnt mit dem **Absender im Nominativ** und dem **Empfänger im Dativ**: *Mārcus Quīntō suō salūtem dīcit* – Marcus grüßt seinen lieben Quintus. Oft steht nur *salūtem* oder die Abkürzung S. oder S. D.

    Am **Schluss** heißt es *valē* oder *cūrā, ut valeās* (bleib gesund). Danach können Ort und Datum folgen: *Dabam Rōmae* – geschrieben in Rom. Gemeint ist: Ich gab den Brief dort dem Boten.

    Ein Brief war lange unterwegs. Deshalb wählt der Schreiber das Tempus manchmal aus der Sicht des späteren Lesers (**Brieftempus**):

    - Imperfekt oder Perfekt statt Präsens: *Haec in hortō scrībēbam.* – Ich schreibe dies im Garten.
    - Plusquamperfekt statt Perfekt: *Nihil audīveram.* – Ich habe nichts gehört.

    Auch der Plural *litterae* bezeichnet meist einen einzigen Brief.
  en: |
    A letter begins with the **sender in the nominative** and the **recipient in the dative**: *Mārcus Quīntō suō salūtem dīcit*, Marcus greets his dear Quintus. Often there is just *salūtem*, or the abbreviation S. or S. D.

    It **ends** with *valē* or *cūrā, ut valeās* (take care of yourself). The place and date may follow: *Dabam Rōmae*, written at Rome. This really means "I was giving it to the messenger at Rome".

    Letters travelled slowly, so the writer sometimes chooses tenses from the later reader's point of view. These are **epistolary tenses**:

    - imperfect or perfect for our present: *Haec in hortō scrībēbam.* I am writing this in the garden.
    - pluperfect for our perfect: *Nihil audīveram.* I have heard nothing.

    Remember that the plural *litterae* usually means a single letter.
  examples: |
    Iūlia Claudiae suae salūtem(salus) plūrimam dīcit.
    Julia grüßt ihre liebe Claudia ganz herzlich.
    Julia sends warmest greetings to her dear Claudia.

    Sī valēs, gaudeō; ego et Fīdus valēmus.
    Wenn du gesund bist, freue ich mich; Fidus und ich sind gesund.
    If you are well, I am glad; Fidus and I are well.

    Litterās tuās heri accēpī et bis lēgī(legere).
    Deinen Brief habe ich gestern bekommen und zweimal gelesen.
    I received your letter yesterday and read it twice.

    Hanc epistulam in nāve scrībēbam; nōndum cēnāveram.
    Diesen Brief schreibe ich auf dem Schiff; ich habe noch nicht gegessen. (Brieftempus)
    I am writing this letter on the ship; I have not had dinner yet. (epistolary tenses)

    Cūrā(curare), ut valeās, et mātrem meīs verbīs salūtā!
    Bleib gesund und grüße deine Mutter von mir!
    Take care of yourself, and give your mother my greetings!
- topic: syntax
  title: Das römische Datum | Roman dates
  de: |
    Jeder Monat hat drei feste Tage:

    - *Kalendae*: der 1.
    - *Nōnae*: der 5.
    - *Īdūs*: der 13.

    Im **März, Mai, Juli und Oktober** fallen die Nonen auf den 7. und die Iden auf den 15. Der Monatsname ist ein Adjektiv.

    - Der feste Tag selbst steht im **Ablativ**: *Kalendīs Mārtiīs* – am 1. März.
    - Für den Tag davor steht *prīdiē* mit **Akkusativ**: *prīdiē Īdūs Mārtiās* – am 14. März.
    - Sonst zählt man vom nächsten festen Tag **rückwärts** und rechnet **Anfangs- und Endtag mit**: *ante diem tertium Īdūs Mārtiās* (a. d. III Id. Mart.) ist der 13. März, denn du zählst 15, 14, 13.

    Tage vor den Kalenden gehören zum Vormonat: *prīdiē Kalendās Maiās* ist der 30. April.

    Das **Jahr** nennt man meist nach den beiden Konsuln.
  en: |
    Every month has three fixed days:

    - *Kalendae*: the 1st
    - *Nōnae*: the 5th
    - *Īdūs*: the 13th

    In **March, May, July and October** the Nones fall on the 7th and the Ides on the 15th. The name of the month is an adjective.

    - The fixed day itself is in the **ablative**: *Kalendīs Mārtiīs*, on 1 March.
    - The day before it is *prīdiē* with the **accusative**: *prīdiē Īdūs Mārtiās*, on 14 March.
    - For other days, count **backwards** from the next fixed day, **including both ends**: *ante diem tertium Īdūs Mārtiās* (a. d. III Id. Mart.) is 13 March, because you count 15, 14, 13.

    Days before the Kalends belong to the previous month: *prīdiē Kalendās Maiās* is 30 April.

    The **year** is usually named after its two consuls.
  examples: |
    Kalendīs Aprīlibus rūs ībimus.
    Am 1. April werden wir aufs Land gehen.
    On 1 April we shall go to the country.

    Iūlia Nōnīs(nonae) Maiīs nāta(nasci) est.
    Julia wurde am 7. Mai geboren.
    Julia was born on 7 May.

    Prīdiē Kalendās Iānuāriās annus fīnītur.
    Am 31. Dezember endet das Jahr.
    The year ends on 31 December.

    Cicerō ante diem tertium Nōnās(nonae) Iānuāriās nātus(nasci) est.
    Cicero wurde am 3. Januar geboren.
    Cicero was born on 3 January.

    Ante diem quīntum Īdūs Octōbrēs nāvem cōnscendimus.
    Am 11. Oktober gingen wir an Bord.
    On 11 October we boarded the ship.

    Dabam Brundisiī Īdibus Septembribus.
    Geschrieben in Brundisium am 13. September.
    Written at Brundisium on 13 September.
