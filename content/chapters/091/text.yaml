title: Īdūs Mārtiae | Die Iden des März | The Ides of March
sentences: |
  Cum(cum-when) Caesar dictātor perpetuus factus(fieri) esset, multī(nom) senātōrēs(nom) verēbantur, nē rēx esse vellet.
  Als Caesar Diktator auf Lebenszeit geworden war, fürchteten viele Senatoren, dass er König sein wolle.
  When Caesar had become dictator for life, many senators feared that he wanted to be king.

  Itaque sexāgintā ferē(fere) virī(nom) Brūtō(abl) et Cassiō(abl) ducibus(abl) contrā eum coniūrāvērunt.
  Deshalb verschworen sich ungefähr sechzig Männer unter der Führung von Brutus und Cassius gegen ihn.
  And so about sixty men, led by Brutus and Cassius, conspired against him.

  Spurinna haruspex praedīxerat Caesarem usque ad Īdūs Mārtiās in magnō(n) perīculō fore.
  Der Opferschauer Spurinna hatte vorhergesagt, Caesar werde bis zu den Iden des März in großer Gefahr sein.
  The soothsayer Spurinna had foretold that Caesar would be in great danger until the Ides of March.

  Nocte, quae(qui nom sg f) Īdūs(acc) antecessit, Calpurnia per somnium vīdit sanguinem ē corpore marītī(gen) mānāre.
  In der Nacht, die den Iden vorausging, sah Calpurnia im Traum Blut aus dem Körper ihres Mannes fließen.
  In the night that preceded the Ides, Calpurnia saw in a dream that blood was flowing from her husband's body.

  Māne plēna(nom f) formīdinis Caesarem retinēre cōnāta est: "Timeō, nē domum nōn reveniās."
  Am Morgen versuchte sie voller Furcht, Caesar zurückzuhalten: "Ich fürchte, dass du nicht nach Hause zurückkommst."
  In the morning, full of dread, she tried to hold Caesar back: "I am afraid that you will not come back home."

  Nōn multum(multum) āfuit, quīn Caesar domī manēret.
  Es fehlte nicht viel, und Caesar wäre zu Hause geblieben.
  Caesar very nearly stayed at home.

  Sed ūnus ē coniūrātīs, quī(qui sg) pertimuerat, nē cōnsilium(nom) aperīrētur, "Num somnium(nom) uxōris", inquit, "obstat, quōminus in senātum veniās(venire)?"
  Aber einer der Verschwörer, der in große Furcht geraten war, dass der Plan aufgedeckt würde, sagte: "Hindert dich etwa ein Traum deiner Frau daran, in den Senat zu kommen?"
  But one of the conspirators, who had become very afraid that the plan would be revealed, said, "Surely your wife's dream does not stop you from coming to the senate?"

  Caesar(nom), cum(cum-when) nōn dubitāret, quīn ille amīcus fidēlis(nom m) esset, sine(sine) ūllā suspīciōne inermis(nom m) profectus(proficisci) est.
  Weil Caesar nicht daran zweifelte, dass jener ein treuer Freund war, brach er ohne jeden Verdacht unbewaffnet auf.
  Since Caesar did not doubt that the man was a faithful friend, he set out unarmed, without any suspicion.

  In itinere quīdam(sg) eī(dat m) libellum trādidit, quī(qui sg) īnsidiās indicābat; turba autem impedīvit, nē Caesar eum legeret.
  Unterwegs übergab ihm jemand ein Schreiben, das den Anschlag verriet; die Menschenmenge aber verhinderte, dass Caesar es las.
  On the way someone handed him a note that revealed the plot; but the crowd prevented Caesar from reading it.

  Ante cūriam haruspicem cōnspicātus rīsit: "Ecce, Īdūs(nom) Mārtiae(nom) vēnērunt!" At ille: "Vēnērunt, sed nōndum abiērunt."
  Als er vor der Kurie den Opferschauer erblickte, lachte er: "Sieh da, die Iden des März sind gekommen!" Doch der erwiderte: "Gekommen sind sie, aber noch nicht vergangen."
  Catching sight of the soothsayer in front of the senate house, he laughed: "Look, the Ides of March have come!" But the other replied, "They have come, but they have not yet gone."

  Vix Caesar cōnsēderat, cum(cum-when) coniūrātī(nom) eum circumvēnērunt pūgiōnibusque(abl) percussērunt.
  Kaum hatte Caesar sich gesetzt, als die Verschwörer ihn umringten und mit ihren Dolchen trafen.
  Caesar had scarcely sat down when the conspirators surrounded him and struck him with their daggers.

  Prīmō(primo) repugnāvit; sed cum(cum-when) etiam Brūtum inter eōs vīdisset, caput(acc) togā tēxit et multīs(abl m) ictibus(abl) vulnerātus concidit(perf).
  Zuerst leistete er Widerstand; als er aber auch Brutus unter ihnen gesehen hatte, verhüllte er sein Haupt mit der Toga und brach, von vielen Stichen verwundet, zusammen.
  At first he fought back; but when he had seen that Brutus too was among them, he covered his head with his toga and collapsed, wounded by many blows.

  Cēterī(nom) senātōrēs(nom) pavōre captī(nom) ē cūriā fūgērunt.
  Die übrigen Senatoren flohen, von Entsetzen gepackt, aus der Kurie.
  The other senators, seized by panic, fled from the senate house.

  Coniūrātī(nom) sē(acc pl) lībertātem restituisse putābant, sed impedīre nōn potuērunt, quōminus novum(nom n) bellum(nom) orīrētur.
  Die Verschwörer glaubten, sie hätten die Freiheit wiederhergestellt, konnten aber nicht verhindern, dass ein neuer Krieg ausbrach.
  The conspirators thought that they had restored freedom, but they could not prevent a new war from breaking out.
questions: |
  Warum geht Caesar doch noch in den Senat? | Why does Caesar go to the senate after all?
  - Der Opferschauer erklärt die Gefahr für beendet. | The soothsayer declares that the danger is over.
  + Ein vermeintlicher Freund überredet ihn. | A man he takes for a friend persuades him.
  - Calpurnia bittet ihn am Morgen darum. | Calpurnia asks him to in the morning.

  Warum liest Caesar die Warnung nicht? | Why does Caesar not read the warning?
  - Ein Verschwörer nimmt sie ihm weg. | A conspirator takes it from him.
  - Er hat sie zu Hause vergessen. | He has left it behind at home.
  + Die Menschenmenge hindert ihn daran. | The crowd prevents him from doing so.

  Wann hört Caesar auf, sich zu wehren? | When does Caesar stop fighting back?
  + Als er Brutus unter den Angreifern sieht | When he sees Brutus among the attackers
  - Als ihm sein Dolch aus der Hand fällt | When his dagger falls from his hand
  - Als die übrigen Senatoren fliehen | When the other senators run away
