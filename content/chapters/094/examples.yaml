concilium: |
  Lēgātus nūntiāvit omnēs, quī(qui) vocātī essent, ad concilium vēnisse.
  Der Gesandte meldete, alle, die gerufen worden seien, seien zur Versammlung gekommen.
  The envoy announced that all who had been summoned had come to the council.
renuntiare: |
  Equitēs renūntiāvērunt collem, quem(qui) explōrāvissent, ab hostibus tenērī.
  Die Reiter berichteten, der Hügel, den sie erkundet hätten, werde von den Feinden gehalten.
  The horsemen reported that the hill which they had explored was held by the enemy.
interpres: |
  Rēx lēgātīs dīxit sē Latīnē nescīre: interpretem arcesserent.
  Der König sagte den Gesandten, er könne kein Latein: Sie sollten einen Dolmetscher holen.
  The king told the envoys that he did not know Latin: they were to fetch an interpreter.
controversia: |
  Pater dīxit contrōversiam stultam esse: puerī pōma inter sē dīviderent.
  Der Vater sagte, der Streit sei dumm: Die Jungen sollten das Obst unter sich aufteilen.
  Their father said that the dispute was silly: the boys should divide the fruit between them.
prorsus: |
  Quīntus ait sē prōrsus oblītum esse, ubi(ubi) librum posuisset.
  Quintus sagte, er habe völlig vergessen, wohin er das Buch gelegt habe.
  Quintus said that he had utterly forgotten where he had put the book.
lacessere: |
  Māter puerīs dīxit ānserēs īrātōs esse: nē eōs lacesserent.
  Die Mutter sagte den Jungen, die Gänse seien zornig: Sie sollten sie nicht reizen.
  The mother told the boys that the geese were angry: they were not to provoke them.
congredi: |
  Trādunt Scīpiōnem cum(cum-with) Hannibale congressum esse, antequam proelium committerētur.
  Man überliefert, Scipio sei mit Hannibal zusammengetroffen, bevor die Schlacht begonnen worden sei.
  They relate that Scipio met Hannibal before the battle was begun.
principatus: |
  Rōmānī et Poenī diū dē prīncipātū contendērunt.
  Römer und Punier kämpften lange um die Vorherrschaft.
  The Romans and the Carthaginians long competed for the leadership.
improvisus: |
  Coquus clāmāvit adventum(adventus) hospitum imprōvīsum esse: quid eīs appōneret?
  Der Koch rief, die Ankunft der Gäste sei unvorhergesehen: Was solle er ihnen vorsetzen?
  The cook shouted that the arrival of the guests was unforeseen: what was he to serve them?
societas: |
  Gallī respondērunt sē societātem, quam(qui) fēcissent, servātūrōs esse.
  Die Gallier antworteten, sie würden das Bündnis, das sie geschlossen hätten, einhalten.
  The Gauls replied that they would keep the alliance that they had made.
vectigal: |
  Mercātōrēs queruntur vectīgālia, quae(qui) in portū exigantur, nimia esse.
  Die Kaufleute klagen, die Steuern, die im Hafen eingetrieben würden, seien zu hoch.
  The merchants complain that the taxes which are demanded at the harbour are too high.
pendere-pay: |
  Poenī prōmīsērunt sē quotannīs ducenta talenta pēnsūrōs esse.
  Die Punier versprachen, sie würden jedes Jahr zweihundert Talente zahlen.
  The Carthaginians promised that they would pay two hundred talents every year.
possessio: |
  Fīdus putat omnia ossa, quae(qui) in hortō lateant, in suā possessiōne esse.
  Fidus meint, alle Knochen, die im Garten verborgen seien, seien in seinem Besitz.
  Fidus thinks that all the bones that lie hidden in the garden are in his possession.
edicere: |
  Cōnsul ēdīxit, nē quis noctū ex urbe exīret.
  Der Konsul ordnete an, dass niemand nachts die Stadt verlassen solle.
  The consul decreed that nobody should leave the city at night.
vagus: |
  Scrīptōrēs trādunt Scythās gentem vagam esse, quae(qui) in carrīs habitet.
  Die Schriftsteller berichten, die Skythen seien ein umherziehendes Volk, das auf Wagen wohne.
  Writers relate that the Scythians are a wandering people who live in wagons.
denuntiare: |
  Magister dēnūntiāvit sē omnēs, quī(qui) sērō(sero) vēnissent, pūnītūrum esse.
  Der Lehrer kündigte an, er werde alle bestrafen, die zu spät kämen.
  The teacher gave notice that he would punish all who came late.
indicere: |
  Saguntō dēlētō Rōmānī Poenīs bellum indīxērunt.
  Nach der Zerstörung Sagunts erklärten die Römer den Puniern den Krieg.
  After the destruction of Saguntum the Romans declared war on the Carthaginians.
decertare: |
  Dux mīlitibus dīxit hostēs adesse: prō patriā(patria) dēcertārent!
  Der Feldherr sagte den Soldaten, die Feinde seien da: Sie sollten für die Heimat um die Entscheidung kämpfen!
  The general told the soldiers that the enemy were there: they must fight it out for their country!
deditio: |
  Caesar respondit sē dēditiōnem acceptūrum esse, sī hostēs arma trādidissent.
  Caesar antwortete, er werde die Kapitulation annehmen, wenn die Feinde die Waffen ausgeliefert hätten.
  Caesar replied that he would accept the surrender if the enemy handed over their weapons.
funestus: |
  Cassandra Trōiānīs dīxit equum fūnestum fore: nē eum in urbem traherent!
  Kassandra sagte den Trojanern, das Pferd werde unheilvoll sein: Sie sollten es nicht in die Stadt ziehen!
  Cassandra told the Trojans that the horse would be disastrous: they must not drag it into the city!
interdicere: |
  Coquus Fīdō interdīxit, nē culīnam intrāret.
  Der Koch untersagte Fidus, die Küche zu betreten.
  The cook forbade Fidus to enter the kitchen.
enuntiare: |
  Iūlia iūrāvit sē ea, quae(qui) audīvisset, nēminī ēnūntiātūram esse.
  Julia schwor, sie werde das, was sie gehört habe, niemandem verraten.
  Julia swore that she would not reveal to anyone what she had heard.
socer: |
  Caesar, quamquam minor(minor) nātū(natu) erat, socer Pompēiī fuit.
  Caesar war der Schwiegervater des Pompeius, obwohl er der Jüngere war.
  Caesar was Pompey's father-in-law, although he was the younger man.
horridus: |
  Fīdus horridus et sordidus ē silvā revēnit.
  Fidus kam struppig und schmutzig aus dem Wald zurück.
  Fidus came back from the wood shaggy and dirty.
penitus: |
  Pāstor dīxit dracōnem penitus in spēluncā latēre: nē quis intrāret!
  Der Hirte sagte, tief in der Höhle sei ein Drache verborgen: Niemand solle hineingehen!
  The shepherd said that a dragon was lurking deep inside the cave: nobody should go in!
nutrix: |
  Nūtrīx dīxit sē Ulixem agnōvisse, cum(cum-when) pedēs(pes) eius lavāret.
  Die Amme sagte, sie habe Odysseus erkannt, als sie seine Füße gewaschen habe.
  The nurse said that she had recognised Ulysses while she was washing his feet.
caritas: |
  Philosophus docet vītam(vita), quae(qui) cāritāte careat, miseram esse.
  Der Philosoph lehrt, ein Leben, dem die Liebe fehle, sei elend.
  The philosopher teaches that a life which lacks affection is wretched.
patiens: |
  Magister dīxit sē patientem esse, sed nōn caecum: cūr Quīntus dormīret?
  Der Lehrer sagte, er sei geduldig, aber nicht blind: Warum schlafe Quintus?
  The teacher said that he was patient, but not blind: why was Quintus asleep?
chorus: |
  Chorus puellārum ante templum Diānae cantat.
  Ein Chor von Mädchen singt vor dem Tempel der Diana.
  A chorus of girls is singing in front of the temple of Diana.
taeter: |
  Mārcus clāmāvit remedium, quod(qui) medicus sibi dedisset, taetrum esse.
  Marcus rief, das Heilmittel, das der Arzt ihm gegeben habe, sei abscheulich.
  Marcus shouted that the remedy which the doctor had given him was foul.
