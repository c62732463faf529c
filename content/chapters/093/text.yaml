title: Caesar ad Rubicōnem | Caesar am Rubikon | Caesar at the Rubicon
sentences: |
  Quamdiū Iūlia, Caesaris fīlia et Pompēiī uxor, vīxit, necessitūdō inter illōs virōs mānsit.
  Solange Julia, Caesars Tochter und die Frau des Pompeius, lebte, blieb die enge Verbindung zwischen jenen Männern bestehen.
  As long as Julia, Caesar's daughter and Pompey's wife, was alive, the close bond between those men remained.

  Posteā autem Pompēius ad eōs senātōrēs(acc) trānsiit, quī(qui pl) Caesarem accūsābant, quod(quod-because) rēgnum(acc) appeteret.
  Später aber ging Pompeius zu den Senatoren über, die Caesar anklagten, weil er nach der Königsherrschaft strebe.
  Later, however, Pompey went over to those senators who were accusing Caesar of aiming at royal power.

  Caesar exercitum(exercitus) dīmittere parātus(paratus) erat, dummodo Pompēius idem(acc) faceret.
  Caesar war bereit, sein Heer zu entlassen, wenn nur Pompeius dasselbe tat.
  Caesar was ready to disband his army, provided that Pompey did the same.

  Senātus(nom) tamen, tametsī duo(nom m) tribūnī(nom) intercēdēbant, eum sōlum(solus acc m) arma(acc) dēpōnere iussit.
  Obwohl zwei Tribunen Einspruch erhoben, befahl der Senat dennoch ihm allein, die Waffen niederzulegen.
  Even though two tribunes were using their veto, the senate still ordered him alone to lay down his arms.

  Quō(qui n) dēcrētō(decretum abl) cognitō(abl n) Caesar, quī(qui sg) tum Ravennae(loc) erat, agere cōnstituit(perf), priusquam inimīcī(nom) cōpiās contraherent.
  Als Caesar, der damals in Ravenna war, von diesem Beschluss erfahren hatte, beschloss er zu handeln, bevor seine Gegner Truppen zusammenziehen konnten.
  On learning of this decree Caesar, who was then at Ravenna, decided to act before his enemies could assemble troops.

  Nē cōnsilium(nom) aperīrētur, vir cautus(cautus) lūdōs spectāvit et cum(cum-with) amīcīs(amicus) cēnāvit, quoad nox vēnit.
  Damit sein Plan nicht aufgedeckt würde, sah sich der vorsichtige Mann Spiele an und speiste mit Freunden, bis die Nacht kam.
  So that his plan should not be revealed, the cautious man watched the games and dined with friends until night came.

  Tum clam profectus(proficisci) in tenebrīs diū errāvit, dōnec prīmā lūce cohortēs(acc) suās ad Rubicōnem cōnsecūtus est.
  Dann brach er heimlich auf und irrte lange in der Dunkelheit umher, bis er bei Tagesanbruch seine Kohorten am Rubikon einholte.
  Then he set out secretly and wandered for a long time in the dark, until at dawn he caught up with his cohorts at the Rubicon.

  Ibi substitit; namque illud(nom) flūmen(nom), quamvīs(quamvis) parvum(nom n) esset, prōvinciam ab Italiā dīvidēbat, neque Caesarī licēbat id(acc) cum(cum-with) exercitū trāicere.
  Dort machte er halt; denn jener Fluss trennte, wenn er auch noch so klein war, die Provinz von Italien, und Caesar durfte ihn nicht mit einem Heer überqueren.
  There he halted; for that river, however small it was, divided the province from Italy, and Caesar was not allowed to cross it with an army.

  "Quamdiū in hāc rīpā stāmus", inquit, "redīre possumus; trānsitus(transitus nom) autem initium(nom) bellī(gen) cīvīlis(gen n) erit."
  "Solange wir an diesem Ufer stehen", sagte er, "können wir umkehren; der Übergang aber wird der Anfang eines Bürgerkriegs sein."
  "As long as we stand on this bank," he said, "we can go back; but the crossing will be the beginning of a civil war."

  Dum cūnctātur, mīrāculum(nom) accidisse dīcitur: vir ingēns(nom m) et fōrmōsus subitō(subito) iuxtā flūmen(acc) appāruit.
  Während er zögerte, soll ein Wunder geschehen sein: Ein riesiger, schöner Mann erschien plötzlich neben dem Fluss.
  While he was hesitating, a wonder is said to have happened: a huge and handsome man suddenly appeared beside the river.

  Quī(qui sg), antequam quisquam eum prohibēret, mīlitī tubam ēripuit signōque(abl) datō(abl n) ad alteram rīpam contendit(perf).
  Bevor ihn jemand hindern konnte, entriss dieser einem Soldaten die Trompete, gab das Signal und eilte zum anderen Ufer.
  Before anyone could stop him, this man snatched a trumpet from a soldier, gave the signal and hurried to the other bank.

  Tum Caesar "Sequāmur", inquit, "quoniam deī(nom) ipsī(nom) nōs(acc) vocant! Ālea iacta est."
  Da sagte Caesar: "Lasst uns folgen, da uns ja die Götter selbst rufen! Der Würfel ist geworfen."
  Then Caesar said, "Let us follow, since the gods themselves are calling us! The die has been cast."

  Statim exercitum(exercitus) trāiēcit; Pompēius autem, priusquam Caesar ad urbem accēderet, cum(cum-with) multīs(m) senātōribus Rōmā profūgit.
  Sofort brachte er das Heer hinüber; Pompeius aber flüchtete mit vielen Senatoren aus Rom, bevor Caesar an die Stadt heranrücken konnte.
  At once he took his army across; and Pompey fled from Rome with many senators before Caesar could approach the city.
questions: |
  Unter welcher Bedingung will Caesar sein Heer entlassen? | On what condition is Caesar willing to disband his army?
  - Der Senat muss ihn zum König machen. | The senate must make him king.
  - Die Tribunen müssen zustimmen. | The tribunes must give their consent.
  + Pompeius muss dasselbe tun. | Pompey must do the same thing.

  Warum sieht sich Caesar in Ravenna Spiele an? | Why does Caesar watch the games at Ravenna?
  + Er will seinen Plan geheim halten. | He wants to keep his plan secret.
  - Er wartet noch auf seine Kohorten. | He is still waiting for his cohorts.
  - Er will die Bürger für sich gewinnen. | He wants to win over the citizens.

  Was tut der riesige Mann am Fluss? | What does the huge man do at the river?
  - Er versperrt den Soldaten den Weg. | He blocks the way of the soldiers.
  + Er gibt ein Signal und eilt hinüber. | He gives a signal and hurries across.
  - Er wirft einen Würfel ins Wasser. | He throws a die into the water.
