title: Coriolānus et māter | Coriolan und seine Mutter | Coriolanus and his mother
sentences: |
  Prīscīs(abl n) temporibus(abl) nēmō Rōmae(loc) erat, quī(qui sg) Coriolānum, virum patricium(acc m), virtūte superāret.
  In alten Zeiten gab es in Rom niemanden, der den Patrizier Coriolan an Tapferkeit übertraf.
  In ancient times there was nobody in Rome who surpassed Coriolanus, a patrician, in courage.

  Nōbilitās eum dignum(acc m) putābat, cui(qui m) cōnsulātus(nom) mandārētur; plēbs tamen comitiīs(abl) candidātum superbum(acc m) repudiāvit.
  Der Adel hielt ihn für würdig, dass ihm das Konsulat anvertraut werde; das Volk jedoch wies den hochmütigen Bewerber bei den Wahlen zurück.
  The nobility thought him worthy to be entrusted with the consulship; the common people, however, rejected the proud candidate at the elections.

  Quā(qui) contumēliā incēnsus, cum(cum-when) famēs(nom) urbem premeret, senātuī suāsit, nē frūmentum(nom) plēbēiīs(dat m) distribuerētur.
  Über diese Schmach erbittert, riet er dem Senat, als eine Hungersnot die Stadt bedrückte, kein Getreide an die Plebejer verteilen zu lassen.
  Enraged by this insult, he urged the senate, when famine was afflicting the city, that no grain should be distributed to the plebeians.

  Itaque ā tribūnīs accūsātus ad Volscōs, hostēs(acc) populī(gen) Rōmānī(gen m), profūgit.
  Deshalb wurde er von den Tribunen angeklagt und flüchtete zu den Volskern, den Feinden des römischen Volkes.
  He was therefore accused by the tribunes and fled to the Volsci, enemies of the Roman people.

  Illī(nom) exsulī exercitum(exercitus) dedērunt(dare), quō(qui m) Rōmānōs ulcīscerētur.
  Jene gaben dem Verbannten ein Heer, mit dem er sich an den Römern rächen sollte.
  They gave the exile an army with which to take revenge on the Romans.

  Cum(cum-when) Coriolānus castra(acc) prope urbem posuisset, senātus(nom) lēgātōs mīsit, quī(qui pl) pācem peterent.
  Als Coriolan sein Lager nahe bei der Stadt aufgeschlagen hatte, schickte der Senat Gesandte, die um Frieden bitten sollten.
  When Coriolanus had pitched camp near the city, the senate sent envoys to ask for peace.

  Deinde sacerdōtēs(nom) missī sunt, quī(qui pl) supplicēs(supplex nom m) īrācundiam eius(m) plācārent; sed nihil(nom) erat, quod(qui nom) animum dūrum(acc m) mollīret.
  Dann wurden Priester geschickt, die demütig bittend seinen Zorn besänftigen sollten; aber es gab nichts, was sein hartes Herz erweichte.
  Next priests were sent to appease his anger by begging humbly; but there was nothing that could soften his hard heart.

  Tum Veturia māter et Volumnia uxor cum(cum-with) duōbus(m) parvīs(abl m) fīliīs(filius abl) eius(m) in castra hostium iērunt.
  Da gingen seine Mutter Veturia und seine Frau Volumnia mit seinen zwei kleinen Söhnen ins Lager der Feinde.
  Then his mother Veturia and his wife Volumnia went into the enemy camp with his two little sons.

  Coriolānus mātrem complectī voluit, sed illa(nom f) "Prius(prius) scīre velim", inquit, "utrum(utrum) fīlium an hostem videam."
  Coriolan wollte die Mutter umarmen, aber sie sagte: "Vorher möchte ich wissen, ob ich einen Sohn oder einen Feind sehe."
  Coriolanus wanted to embrace his mother, but she said, "First I would like to know whether I am looking at a son or an enemy."

  "Misera(nom f) sum, quae(qui nom sg f) tālem(m) virum pepererim!"
  "Ich bin unglücklich, weil ich einen solchen Mann geboren habe!"
  "I am wretched, since I have given birth to such a man!"

  "Tūne(nom) is es(ind), quī(qui sg) patriam(patria) dēlēre possīs? Quodsī bellum(acc) gerere pergēs, etiam hī puerī(nom) lībertātem āmittent."
  "Bist du einer, der seine Vaterstadt zerstören könnte? Wenn du nun weiter Krieg führst, werden auch diese Jungen die Freiheit verlieren."
  "Are you the sort of man who could destroy his own country? And if you go on waging war, these boys too will lose their freedom."

  Hīs(abl n) verbīs(abl) victus(vincere) Coriolānus "Rōmam servāvistī, māter(voc)", inquit, "sed fīlium perdidistī", exercitumque(exercitus) ab urbe abdūxit.
  Von diesen Worten besiegt, sagte Coriolan: "Rom hast du gerettet, Mutter, aber deinen Sohn hast du zugrunde gerichtet", und führte das Heer von der Stadt weg.
  Defeated by these words, Coriolanus said, "You have saved Rome, mother, but you have ruined your son," and he led the army away from the city.

  Sunt, quī(qui pl) eum ā Volscīs īrātīs(abl m) necātum esse dīcant; aliī(nom) trādunt eum in exsiliō usque ad senectūtem vīxisse.
  Es gibt Leute, die sagen, er sei von den erzürnten Volskern getötet worden; andere überliefern, er habe bis ins hohe Alter in der Verbannung gelebt.
  There are some who say that he was killed by the angry Volsci; others relate that he lived in exile until old age.
questions: |
  Wodurch fühlt sich Coriolan beleidigt? | What makes Coriolanus feel insulted?
  + Das Volk wählt ihn nicht zum Konsul. | The people do not elect him consul.
  - Der Senat verweigert ihm ein Heer. | The senate refuses him an army.
  - Der Adel zweifelt an seiner Tapferkeit. | The nobility doubt his courage.

  Wer kommt gleich nach den Gesandten zu Coriolan? | Who comes to Coriolanus straight after the envoys?
  - Die Tribunen | The tribunes
  - Die Konsuln | The consuls
  + Die Priester | The priests

  Wovor warnt Veturia ihren Sohn? | What does Veturia warn her son about?
  - Die Volsker werden ihn verraten. | The Volsci will betray him.
  + Seine Söhne werden die Freiheit verlieren. | His sons will lose their freedom.
  - Die Götter werden seine Familie bestrafen. | The gods will punish his family.
