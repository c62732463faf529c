1: |
  {sub [C Sī] [O aurum] [V possidērem]}, [O nāvem] [V emerem].
  Wenn ich Gold besäße, würde ich ein Schiff kaufen.
  If I possessed gold, I would buy a ship.
  not: possideō, possidēret, emēbam

  {sub [C Nisi] [S rēx] [P avārus] [V esset]}, [O pauperēs] [V adiuvāret].
  Wenn der König nicht geizig wäre, würde er den Armen helfen.
  If the king were not miserly, he would help the poor.
  not: est, adiuvārent, avārum
2: |
  {sub [C Sī] [O aquam] [V habērēmus]}, [A statim] [V pōtārēmus].
  Wenn wir Wasser hätten, würden wir sofort trinken.
  If we had water, we would drink at once.
  not: habēmus, pōtābāmus, pōtārētis

  {sub [C Sī] [S Fīdus] [V adesset]}, [O epulās] [V gustāret].
  Wenn Fidus da wäre, würde er die Speisen probieren.
  If Fidus were here, he would taste the dishes.
  not: adest, gustārētur, epulae
3: |
  {sub [C Sī] [O frūmentō] [V abundārētis]}, [O auxiliō] [V nōn egērētis].
  Wenn ihr Getreide im Überfluss hättet, würdet ihr keine Hilfe brauchen.
  If you had plenty of grain, you would not need help.
  not: abundātis, auxilium, nōn egērēmus

  {sub [C Nisi] [S mercātōrēs] [O lucrum] [V spērārent]}, [A domī] [V manērent].
  Wenn die Kaufleute nicht auf Gewinn hofften, würden sie zu Hause bleiben.
  If the merchants were not hoping for profit, they would stay at home.
  not: spērāret, manent, domum
4: |
  {sub [C Sī] [A in perīculō] [V essēs]}, [O deōs] [V implōrārēs].
  Wenn du in Gefahr wärst, würdest du die Götter anflehen.
  If you were in danger, you would implore the gods.
  not: eris, implōrārēris, implōrābās

  {sub [C Sī] [S fluvius] [P altior] [V esset]}, [S pōns] [V aedificārētur].
  Wenn der Fluss tiefer wäre, würde eine Brücke gebaut.
  If the river were deeper, a bridge would be built.
  not: aedificāret, aedificātur, essent
5: |
  {sub [C Nisi] [S asinus] [P fessus] [V esset]}, [A tam lentē] [V nōn īret].
  Wenn der Esel nicht müde wäre, würde er nicht so langsam gehen.
  If the donkey were not tired, it would not be going so slowly.
  not: essem, nōn ībat, asinum

  {sub [C Sī] [V rogārer]}, [O vestīmenta] [V apportārem].
  Wenn ich gebeten würde, würde ich die Kleider herbeibringen.
  If I were being asked, I would bring the clothes.
  not: rogārem, apportāret, apportābam
6: |
  {sub [C Sī] [S urbs] [V oppugnārētur]}, [O gladiōs] [V stringerēmus].
  Wenn die Stadt angegriffen würde, würden wir die Schwerter ziehen.
  If the city were being attacked, we would draw our swords.
  not: oppugnāret, stringēmus, stringerent

  {sub [C Sī] [P senex] [V essem]}, [O barbam longam] [V habērem].
  Wenn ich ein alter Mann wäre, hätte ich einen langen Bart.
  If I were an old man, I would have a long beard.
  not: senem, sum, habēbam
