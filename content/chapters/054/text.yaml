title: Scīpiō et Hannibal | Scipio bei Zama | Scipio at Zama
sentences: |
  Hannibale duce Poenī(nom) multōs annōs Italiam vastāverant.
  Unter Hannibals Führung hatten die Punier viele Jahre lang Italien verwüstet.
  Under Hannibal's leadership, the Carthaginians had laid waste to Italy for many years.

  Tandem Scīpiōne auctōre Rōmānī(nom), multīs(abl m) senātōribus(abl) invītīs(abl m), exercitum(exercitus) in Āfricam trādūxērunt.
  Schließlich setzten die Römer auf Scipios Veranlassung, gegen den Willen vieler Senatoren, ein Heer nach Afrika über.
  At last, at Scipio's urging and against the wishes of many senators, the Romans took an army across to Africa.

  Itaque Hannibal in patriam(patria) revocātus prope Zamam castra(acc) posuit et ultrō colloquium(acc) petīvit.
  Daher wurde Hannibal in die Heimat zurückgerufen, schlug nahe bei Zama sein Lager auf und bat von sich aus um ein Gespräch.
  And so Hannibal, having been recalled to his homeland, pitched camp near Zama and of his own accord asked for a talk.

  Paucīs(abl m) testibus(abl) praesentibus(abl m) duo(nom m) imperātōrēs(nom) convēnērunt et prīmō(primo) tacuērunt.
  In Anwesenheit weniger Zeugen kamen die zwei Feldherren zusammen und schwiegen zunächst.
  With few witnesses present, the two generals met, and at first they were silent.

  Tum Hannibal "Tē(abl) puerō(abl)", inquit, "ego iam vincēbam; sed fortūna celeriter mūtātur. Accipe pācem, dum licet!"
  Dann sagte Hannibal: "Als du ein Junge warst, siegte ich schon; aber das Glück ändert sich schnell. Nimm den Frieden an, solange es möglich ist!"
  Then Hannibal said, "When you were a boy, I was already winning; but fortune changes quickly. Accept peace while you may!"

  Cui(qui m) Scīpiō "Deīs(deus abl) testibus(abl)", inquit, "foedus(acc) fēcerāmus, sed vōs(nom) id(acc) rūpistis. Nunc armīs(abl) dīmicābimus."
  Ihm antwortete Scipio: "Mit den Göttern als Zeugen hatten wir einen Vertrag geschlossen, aber ihr habt ihn gebrochen. Jetzt werden wir mit Waffen kämpfen."
  Scipio answered him, "With the gods as witnesses we had made a treaty, but you broke it. Now we shall fight with weapons."

  Posterō(abl m) diē Hannibal ante aciem multōs elephantōs collocāvit.
  Am folgenden Tag stellte Hannibal vor seiner Schlachtreihe viele Elefanten auf.
  On the next day Hannibal placed many elephants in front of his battle line.

  Scīpiō autem, quī(qui sg) hoc(acc) prōspexerat, spatiīs(abl) inter ōrdinēs relictīs(abl n) peditēs(acc) īnstrūxit.
  Scipio aber, der das vorhergesehen hatte, ließ zwischen den Reihen Zwischenräume frei und stellte so seine Fußsoldaten auf.
  But Scipio, who had foreseen this, drew up his foot soldiers with spaces left between the ranks.

  Tubīs(abl) Rōmānōrum(m) canentibus(abl f) elephantī(nom) perterritī sunt: pars per illa spatia(acc) cucurrit, pars in equitēs Poenōrum ruit(perf).
  Als die Trompeten der Römer ertönten, wurden die Elefanten in Schrecken versetzt: Ein Teil lief durch jene Zwischenräume, ein Teil stürzte sich auf die Reiter der Punier.
  When the Romans' trumpets sounded, the elephants were terrified: some ran through those spaces, and some charged into the Carthaginians' horsemen.

  Prōtinus equitēs(nom) Scīpiōnis Laeliō(abl) et Masinissā ducibus(abl) equitātum hostium ā dextrō(n) et sinistrō(abl n) cornū(abl) fugāvērunt.
  Sofort schlugen Scipios Reiter unter der Führung von Laelius und Masinissa die Reiterei der Feinde auf dem rechten und dem linken Flügel in die Flucht.
  At once Scipio's horsemen, led by Laelius and Masinissa, put the enemy's cavalry to flight on the right and left wings.

  Deinde peditēs(nom) cōnflīxērunt, neque veterēs(nom m) mīlitēs(nom) Hannibalis recessērunt, dōnec equitēs(nom) Rōmānī(nom) rediērunt et eōs ā tergō petīvērunt.
  Dann stießen die Fußsoldaten zusammen, und Hannibals altgediente Soldaten wichen nicht zurück, bis die römischen Reiter zurückkehrten und sie von hinten angriffen.
  Then the foot soldiers clashed, and Hannibal's veteran soldiers did not draw back until the Roman horsemen returned and attacked them from behind.

  Exercitū āmissō(abl m) Hannibal cum(cum-with) paucīs(m) effūgit, et eō(is m) auctōre Poenī(nom) pācem petīvērunt.
  Nach dem Verlust seines Heeres entkam Hannibal mit wenigen Männern, und auf seinen Rat hin baten die Punier um Frieden.
  Having lost his army, Hannibal escaped with a few men, and on his advice the Carthaginians asked for peace.

  Scīpiō Rōmae(loc) triumphāvit et ex eō(is n) tempore Āfricānus appellātus est.
  Scipio feierte in Rom einen Triumph und wurde seit dieser Zeit Africanus genannt.
  Scipio celebrated a triumph in Rome, and from that time he was called Africanus.
questions: |
  Was wirft Scipio den Puniern im Gespräch vor? | What does Scipio accuse the Carthaginians of during the talk?
  - Sie haben Gesandte getötet. | They have killed envoys.
  + Sie haben den Vertrag gebrochen. | They have broken the treaty.
  - Sie haben Tempel geplündert. | They have plundered temples.

  Was versetzt die Elefanten in Schrecken? | What terrifies the elephants?
  - Das Feuer im Lager | The fire in the camp
  - Der Glanz der Helme | The gleam of the helmets
  + Der Klang der Trompeten | The sound of the trumpets

  Wer rät den Puniern nach der Schlacht, um Frieden zu bitten? | Who advises the Carthaginians to ask for peace after the battle?
  + Hannibal | Hannibal
  - Masinissa | Masinissa
  - Laelius | Laelius
