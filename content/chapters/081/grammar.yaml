- topic: conjugation
  title: Das Partizip Futur Aktiv (PFA) | The future participle
  tables: [violare fut ptcp]
  de: |
    Das **Partizip Futur Aktiv** (PFA) sagt, was jemand tun wird oder vorhat. Es ist **nachzeitig**. Ersetze das *-um* der letzten Stammform durch **-ūrus, -ūra, -ūrum** und dekliniere wie *bonus*:

    - *violātum*: *violātūrus*
    - *missum*: *missūrus*
    - bei Deponentien *profectus*: *profectūrus*

    Merke dir *futūrus* zu *esse* und *moritūrus* zu *morī*.

    Meist steht das PFA mit einer Form von *esse* (**umschreibendes Futur**): *Scrīptūrus sum* heißt "ich bin im Begriff zu schreiben", "ich habe vor zu schreiben" oder "ich will schreiben". Im indirekten Fragesatz drückt es mit *sim* oder *essem* die Zukunft aus: *Rogō, quid factūrus sīs* – ich frage, was du tun wirst.

    Als **Participium coniunctum** richtet es sich in KNG nach seinem Bezugswort. Vor allem bei Dichtern und seit Livius nennt es oft eine Absicht: *Vēnērunt pācem petītūrī* – sie kamen, **um** Frieden **zu** erbitten.
  en: |
    The **future participle** means "about to", "going to" or "intending to". It is always **active**, and its action comes **after** that of the main verb. Change the *-um* of the last principal part to **-ūrus, -ūra, -ūrum** and decline it like *bonus*:

    - *violātum*: *violātūrus*
    - *missum*: *missūrus*
    - deponent *profectus*: *profectūrus*

    Learn *futūrus* from *esse* and *moritūrus* from *morī*. The **-ur-** in "future" will remind you of the ending.

    It is usually joined to a form of *esse*: *scrīptūrus sum*, I am about to write; *scrīptūra erat*, she was going to write. With *sim* or *essem* it gives an indirect question a future: *Rogō, quid factūrus sīs*, I ask what you will do.

    It can also simply agree with a noun. In poetry and from Livy onwards it often shows purpose: *Vēnērunt pācem petītūrī*, they came **to** ask for peace.
  examples: |
    Epistulam scrīptūrus sum.
    Ich habe vor, einen Brief zu schreiben.
    I am going to write a letter.

    Puellae abitūrae erant, cum(cum-when) subitō Fīdus lātrāvit.
    Die Mädchen wollten gerade weggehen, als plötzlich Fidus bellte.
    The girls were about to leave when suddenly Fidus barked.

    Māter fīliō profectūrō(proficisci) pānem dat.
    Die Mutter gibt ihrem Sohn, der gleich aufbrechen wird, ein Brot.
    The mother gives a loaf to her son, who is about to set out.

    Cīvēs in forum convēnērunt cōnsulem audītūrī.
    Die Bürger kamen auf dem Forum zusammen, um den Konsul zu hören.
    The citizens gathered in the forum to hear the consul.

    Dīc mihi, Iūlia, quandō reditūra sīs!
    Sag mir, Julia, wann du zurückkommen wirst!
    Tell me, Julia, when you will come back!
- topic: syntax
  title: Der Infinitiv Futur im AcI | The future infinitive
  tables: [violare inf act, esse inf]
  de: |
    PFA und *esse* bilden den **Infinitiv Futur Aktiv**. Im AcI bezeichnet er die **Nachzeitigkeit**. Damit kennst du alle drei Zeitverhältnisse:

    - vorzeitig: *Dīcit sē vēnisse.* – Er sagt, dass er gekommen ist.
    - gleichzeitig: *Dīcit sē venīre.* – Er sagt, dass er kommt.
    - nachzeitig: *Dīcit sē ventūrum esse.* – Er sagt, dass er kommen wird.

    Das Partizip richtet sich in KNG nach dem Subjektsakkusativ: *Sciō puellās ventūrās esse.*

    Nach *spērāre*, *prōmittere*, *pollicērī*, *spondēre* und *iūrāre* steht in der Regel der Infinitiv Futur, wenn es um Künftiges geht. Im Deutschen genügt oft ein Infinitiv mit "zu": *Prōmittō mē ventūrum esse* – ich verspreche zu kommen.

    Für *futūrum esse* gibt es die unveränderliche Nebenform *fore*.
  en: |
    The future participle and *esse* make the **future active infinitive**. In an indirect statement it shows a **later time** than the main verb. You now know all three tenses of the infinitive:

    - earlier: *Dīcit sē vēnisse.* He says that he has come.
    - same time: *Dīcit sē venīre.* He says that he is coming.
    - later: *Dīcit sē ventūrum esse.* He says that he will come.

    After a past verb, "will" becomes "would": *Dīxit sē ventūrum esse*, he said that he would come.

    The participle agrees with the accusative subject: *Sciō puellās ventūrās esse.*

    Verbs of **hoping, promising and swearing** normally take an accusative and future infinitive where English has a plain "to": *Prōmittō mē ventūrum esse*, I promise to come.

    *Fore*, which never changes, can replace *futūrum esse*.
  examples: |
    Spērō amīcōs crās ventūrōs esse.
    Ich hoffe, dass die Freunde morgen kommen werden.
    I hope that my friends will come tomorrow.

    Iūlia prōmīsit sē mātrem adiūtūram esse.
    Julia versprach, ihrer Mutter zu helfen.
    Julia promised to help her mother.

    Hannibal iūrāvit sē semper hostem Rōmānōrum fore.
    Hannibal schwor, dass er immer ein Feind der Römer sein werde.
    Hannibal swore that he would always be an enemy of the Romans.

    Titus dīcit nāvēs mox ē portū exitūrās esse.
    Titus sagt, dass die Schiffe bald aus dem Hafen auslaufen werden.
    Titus says that the ships will soon leave the harbour.

    Lepus putābat sē testūdinem facile(facile) superātūrum esse.
    Der Hase glaubte, dass er die Schildkröte leicht besiegen werde.
    The hare thought that he would easily beat the tortoise.
