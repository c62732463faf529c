title: Herculēs et leō | Herkules und der Löwe | Hercules and the lion
laterWords: [pellis, duo, ostium, alter, dolium]
sentences: |
  Leō(nom) ferus quondam prope Nemeam in spēluncā vīxit.
  Ein wilder Löwe lebte einst in der Nähe von Nemea in einer Höhle.
  A fierce lion once lived in a cave near Nemea.

  Id(nom) mōnstrum(nom) nōn sōlum agnōs et taurōs, sed etiam multōs pāstōrēs(acc) occīdit(perf).
  Dieses Ungeheuer tötete nicht nur Lämmer und Stiere, sondern auch viele Hirten.
  This monster killed not only lambs and bulls but also many shepherds.

  Itaque Eurystheus rēx(nom) Herculem ad sē(acc sg) vocāvit eumque leōnem interficere iussit.
  Deshalb rief König Eurystheus Herkules zu sich und befahl ihm, den Löwen zu töten.
  And so King Eurystheus summoned Hercules and ordered him to kill the lion.

  Herculēs(nom) arma(acc) sua(acc) sūmpsit et diū per silvās errāvit; dēnique bēstiam inter saxa(acc) iacēre animadvertit(perf).
  Herkules nahm seine Waffen und irrte lange durch die Wälder; schließlich bemerkte er, dass das Tier zwischen den Felsen lag.
  Hercules took his weapons and wandered through the woods for a long time; finally he noticed that the beast was lying among the rocks.

  Prīmō(primo) sagittās mīsit, sed eae dē tergō(abl) leōnis in terram cecidērunt.
  Zuerst schoss er Pfeile ab, aber sie fielen vom Rücken des Löwen auf die Erde.
  At first he shot arrows, but they fell from the lion's back to the ground.

  Deinde bēstiam gladiō(abl) petīvit, sed frūstrā: leō(nom) sē(acc sg) in spēluncam suam recēpit.
  Dann griff er das Tier mit dem Schwert an, aber vergeblich: Der Löwe zog sich in seine Höhle zurück.
  Then he attacked the beast with his sword, but in vain: the lion withdrew into its cave.

  Sīc Herculēs(nom) cognōvit sē(acc sg) mōnstrum(acc) propter pellem dūram vulnerāre nōn posse.
  So erkannte Herkules, dass er das Ungeheuer wegen des harten Fells nicht verwunden konnte.
  In this way Hercules found out that he could not wound the monster because of its hard hide.

  Tum vir(nom) callidus, postquam vīdit spēluncam duo(acc n) ōstia(acc) habēre, alterum(acc n) saxīs(abl) clausit, per alterum(acc n) intrāvit.
  Nachdem der schlaue Mann dann gesehen hatte, dass die Höhle zwei Eingänge hatte, verschloss er den einen mit Felsen und ging durch den anderen hinein.
  Then, when the clever man saw that the cave had two entrances, he closed one with rocks and went in through the other.

  Leō(nom) saevus surrēxit, sed Herculēs(nom) nōn cessit: sine armīs(abl) ad eum accessit collumque(acc) eius(m) pressit.
  Der wütende Löwe erhob sich, aber Herkules wich nicht: Ohne Waffen trat er an ihn heran und drückte ihm den Hals zu.
  The savage lion rose, but Hercules did not give way: he went up to it without weapons and squeezed its neck.

  Mōnstrum(nom) diū restitit, sed sē(acc sg) līberāre nōn potuit.
  Das Ungeheuer leistete lange Widerstand, konnte sich aber nicht befreien.
  The monster resisted for a long time but could not free itself.

  Pāstōrēs(nom) virtūtem victōris laudāvērunt et dīxērunt sē(acc pl) tandem tūtōs esse.
  Die Hirten lobten die Tapferkeit des Siegers und sagten, dass sie endlich sicher seien.
  The shepherds praised the victor's courage and said that they were safe at last.

  Herculēs(nom) leōnem mortuum(acc m) ad rēgem portāvit eīque(dat m) praedam suam ostendit(perf).
  Herkules trug den toten Löwen zum König und zeigte ihm seine Beute.
  Hercules carried the dead lion to the king and showed him his prize.

  Is vērō(vero), postquam tantam bēstiam aspexit, fūgit et sē(acc sg) in magnum(acc n) dōlium(acc) condidit.
  Der aber floh, nachdem er das gewaltige Tier erblickt hatte, und verbarg sich in einem großen Fass.
  But when the king caught sight of so great a beast, he fled and hid himself in a large jar.

  Fāma(nom) est Herculem posteā pellem leōnis semper gessisse.
  Es geht die Sage, dass Herkules danach immer das Fell des Löwen getragen hat.
  The story goes that afterwards Hercules always wore the lion's hide.
questions: |
  Warum nützen Herkules seine Waffen nichts? | Why are Hercules's weapons of no use to him?
  - Der Löwe ist zu schnell | The lion is too quick
  + Das Fell des Löwen ist zu hart | The lion's hide is too hard
  - Die Höhle ist zu dunkel | The cave is too dark

  Was tut Herkules, bevor er die Höhle betritt? | What does Hercules do before he enters the cave?
  - Er legt ein Lamm als Köder davor | He puts a lamb outside as bait
  - Er ruft die Hirten zu Hilfe | He calls the shepherds to help
  + Er verschließt einen der Eingänge | He closes one of the entrances

  Wie verhält sich der König am Ende? | How does the king behave at the end?
  + Er flieht und versteckt sich | He runs away and hides
  - Er lobt den Mut des Siegers | He praises the victor's courage
  - Er verlangt das Fell für sich | He demands the hide for himself
