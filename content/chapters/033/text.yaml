title: Horātius in ponte | Horatius auf der Brücke | Horatius on the bridge
laterWords: [scutum, fragor, desilire, statua]
sentences: |
  Porsenna, rēx Etrūscōrum, cum(cum-with) ingentibus(abl f) cōpiīs(abl) Rōmam contendēbat.
  Porsenna, der König der Etrusker, eilte mit gewaltigen Truppen nach Rom.
  Porsenna, king of the Etruscans, was hurrying towards Rome with huge forces.

  Omnēs(nom m) agricolae(nom) ex agrīs in urbem fūgērunt, quam(qui) mūrī(nom) et Tiberis(nom) dēfendēbant.
  Alle Bauern flohen von den Feldern in die Stadt, welche die Mauern und der Tiber schützten.
  All the farmers fled from the fields into the city, which the walls and the Tiber protected.

  Sed pōns ligneus hostibus(dat) iter(acc) facile(facilis acc) in urbem praebēbat.
  Doch eine hölzerne Brücke bot den Feinden einen leichten Weg in die Stadt.
  But a wooden bridge offered the enemy an easy route into the city.

  Mīlitēs(nom), quī(qui) pontem cūstōdiēbant, multitūdinem hostium vīdērunt et statim fūgērunt.
  Die Soldaten, die die Brücke bewachten, sahen die Menge der Feinde und flohen sofort.
  The soldiers who were guarding the bridge saw the great number of the enemy and fled at once.

  Tum Horātius, adulēscēns fortis(nom m) et audāx(nom m), clāmāvit: "Dēsinite fugere! Rumpite pontem ferrō(abl) et flammīs(abl)! Ego intereā hostēs(acc) sustinēre possum."
  Da rief Horatius, ein tapferer und kühner junger Mann: "Hört auf zu fliehen! Brecht die Brücke mit Eisen und Flammen ab! Ich kann inzwischen den Feinden standhalten."
  Then Horatius, a brave and bold young man, shouted, "Stop running away! Break down the bridge with iron and flames! Meanwhile I can withstand the enemy."

  Dum cēterī labōrant, Horātius in prīmā parte pontis cōnstitit(consistere) et hostēs(acc) ab urbe prohibuit.
  Während die Übrigen arbeiteten, stellte sich Horatius auf dem vordersten Teil der Brücke auf und hielt die Feinde von der Stadt fern.
  While the others were working, Horatius took his stand on the foremost part of the bridge and kept the enemy away from the city.

  Etrūscī(nom) prīmō(primo) accēdere nōn audēbant; deinde ex omnibus(abl f) partibus tēla(acc) in eum iēcērunt.
  Die Etrusker wagten zuerst nicht heranzukommen; dann warfen sie von allen Seiten Geschosse auf ihn.
  At first the Etruscans did not dare to approach; then they threw missiles at him from all sides.

  Pugna ācris(nom f) erat, sed Horātius scūtō(abl) sē(acc) dēfendit(perf) neque cessit.
  Der Kampf war heftig, aber Horatius verteidigte sich mit seinem Schild und wich nicht.
  The fight was fierce, but Horatius defended himself with his shield and did not give way.

  Subitō post tergum eius(m) pōns ingentī(abl m) fragōre in flūmen(acc) cecidit.
  Plötzlich stürzte hinter seinem Rücken die Brücke mit gewaltigem Krachen in den Fluss.
  Suddenly, behind his back, the bridge fell into the river with an enormous crash.

  Tum Horātius "Pater(voc) Tiberīne", inquit, "accipe mē(acc) et arma(acc) mea(acc)!" et in undās dēsiluit.
  Da sagte Horatius: "Vater Tiberinus, nimm mich und meine Waffen auf!", und sprang in die Wellen hinab.
  Then Horatius said, "Father Tiberinus, receive me and my weapons!" and jumped down into the waves.

  Difficile(nom) erat in armīs gravibus(abl n) natāre; tamen incolumis(nom m) ad suōs pervēnit.
  Es war schwierig, in der schweren Rüstung zu schwimmen; dennoch gelangte er unversehrt zu seinen Leuten.
  It was difficult to swim in heavy armour; nevertheless he reached his own men unharmed.

  Cīvēs(nom) fēlīcēs(nom m) virō(dat) fortī(dat m) agrum dōnāvērunt et statuam eius(m) in forō posuērunt.
  Die glücklichen Bürger schenkten dem tapferen Mann Ackerland und stellten seine Statue auf dem Forum auf.
  The happy citizens presented the brave man with land and set up his statue in the forum.
questions: |
  Was verlangt Horatius von den fliehenden Soldaten? | What does Horatius tell the fleeing soldiers to do?
  - Sie sollen die Stadttore schließen. | To close the city gates
  + Sie sollen die Brücke abbrechen. | To break down the bridge
  - Sie sollen den Konsul herbeiholen. | To go and fetch the consul

  Wie verhalten sich die Etrusker zuerst, als Horatius vor ihnen steht? | What do the Etruscans do at first when Horatius faces them?
  - Sie lachen ihn laut aus. | They laugh at him loudly.
  - Sie schwimmen durch den Fluss. | They swim across the river.
  + Sie wagen sich nicht heran. | They dare not come near.

  Was bekommt Horatius außer einer Statue? | What does Horatius receive besides a statue?
  + Ein Stück Land | A piece of land
  - Einen neuen Schild | A new shield
  - Ein Haus am Forum | A house by the forum
