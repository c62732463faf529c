1: |
  [V Timeō], {sub [C nē] [S canis(canis)] [O mē] [V mordeat]}.
  Ich fürchte, dass der Hund mich beißt.
  I am afraid that the dog will bite me.
  not: ut, mordet, mordēret

  [V Nōn dubitō], {sub [C quīn] [S amīcī] [O nōs] [V exspectent]}.
  Ich zweifle nicht daran, dass die Freunde uns erwarten.
  I do not doubt that our friends are waiting for us.
  not: nē, exspectant, exspectārent

  [S Tempestās] [V obstitit], {sub [C quōminus] [V nāvigārēmus]}.
  Der Sturm verhinderte, dass wir segelten.
  The storm prevented us from sailing.
  not: ut, nāvigārent, nāvigābāmus

  [S Cīvēs] [V pertimuērunt], {sub [C nē] [S urbs] [V caperētur]}.
  Die Bürger gerieten in große Furcht, dass die Stadt eingenommen würde.
  The citizens became very afraid that the city would be captured.
  not: ut, quīn, caperet
2: |
  [S Haruspex] [V verētur], {sub [C nē] [S ōmina] [P prōspera] [V nōn sint]}.
  Der Opferschauer fürchtet, dass die Vorzeichen nicht günstig sind.
  The soothsayer fears that the omens are not favourable.
  not: nōn sunt, nōn essent, quōminus

  [S Nēmō] [V dubitat], {sub [C quīn] [S haruspex] [O perīculum] [V praedīxerit]}.
  Niemand zweifelt daran, dass der Opferschauer die Gefahr vorhergesagt hat.
  Nobody doubts that the soothsayer foretold the danger.
  not: nē, praedīcat, praedīxit

  [V Metuēbam], {sub [C nē] [S frāter] [A in suspīciōnem] [V venīret]}.
  Ich fürchtete, dass mein Bruder in Verdacht geraten würde.
  I was afraid that my brother would come under suspicion.
  not: ut, veniat, in suspīciōne

  [S Quid] [V obstat], {sub [C quōminus] [A Īdibus] [V proficīscāmur]}?
  Was hindert uns daran, an den Iden aufzubrechen?
  What stops us from setting out on the Ides?
  not: ut, proficīscimur, proficīscerēmur
3: |
  [S Rēx] [V timet], {sub [C nē] [S mīlitēs] [V coniūrāverint]}.
  Der König fürchtet, dass sich die Soldaten verschworen haben.
  The king is afraid that the soldiers have conspired.
  not: ut, coniūrent, coniūrāvērunt

  [S Cūstōs] [V impedit], {sub [C nē] [S coniūrātī] [V effugiant]}.
  Der Wächter verhindert, dass die Verschwörer entkommen.
  The guard prevents the conspirators from escaping.
  not: ut, effugiunt, effugerent

  [V Nōn dubitābāmus], {sub [C quīn] [S fūr] [O pūgiōnem] [V habēret]}.
  Wir zweifelten nicht daran, dass der Dieb einen Dolch hatte.
  We did not doubt that the thief had a dagger.
  not: nē, habeat, habēbat

  [S Metus] [O cīvēs inermēs] [V impediēbat], {sub [C quōminus] [V repugnārent]}.
  Die Furcht hinderte die unbewaffneten Bürger daran, Widerstand zu leisten.
  Fear prevented the unarmed citizens from fighting back.
  not: ut, repugnent, repugnābant
4: |
  [V Verēmur], {sub [C nē] [S mūrus] [V concidat]}.
  Wir fürchten, dass die Mauer einstürzt.
  We fear that the wall will collapse.
  not: ut, concidet, concideret

  [S Galea] [V obstitit], {sub [C nē] [S ictus] [O mīlitem] [V vulnerāret]}.
  Der Helm verhinderte, dass der Schlag den Soldaten verwundete.
  The helmet prevented the blow from wounding the soldier.
  not: ut, vulnerāvit, vulnerārētur

  [V Nōn multum(multum) āfuit], {sub [C quīn] [S fulmen] [O nāvem] [V percuteret]}.
  Es fehlte nicht viel, und der Blitz hätte das Schiff getroffen.
  The lightning very nearly struck the ship.
  not: nē, percutiat, percuterētur

  [S Pater] [V timēbat], {sub [C nē] [S fīlia ūnica] [P aegra] [V esset]}.
  Der Vater fürchtete, dass seine einzige Tochter krank war.
  The father was afraid that his only daughter was ill.
  not: ut, erat, sit
5: |
  [S Soror] [V timet], {sub [C nē] [S frātrēs] [V nōn reveniant]}.
  Die Schwester fürchtet, dass die Brüder nicht zurückkommen.
  The sister is afraid that her brothers will not come back.
  not: reveniant, nōn revenient, nōn revenīrent

  [V Nōn dubitāmus], {sub [C quīn] [S medicus] [P praestāns(praestans)] [V sit]}.
  Wir zweifeln nicht daran, dass der Arzt hervorragend ist.
  We do not doubt that the doctor is outstanding.
  not: nē, est, esset

  [S Dux] [V verēbātur], {sub [C nē] [S legiōnēs] [O incommodum] [V acciperent]}.
  Der Feldherr fürchtete, dass die Legionen eine Niederlage erleiden würden.
  The general feared that the legions would suffer a setback.
  not: ut, accipiant, accēpissent

  [S Formīdō] [O eum] [V nōn dēterruit], {sub [C quōminus] [O sē] [D hostibus] [V oppōneret]}.
  Die Furcht hielt ihn nicht davon ab, sich den Feinden entgegenzustellen.
  Dread did not deter him from setting himself against the enemy.
  not: ut, oppōnēbat, hostium
6: |
  [S Senātōrēs] [V timēbant], {sub [C nē] [S rūmor] [A per urbem] [V mānāret]}.
  Die Senatoren fürchteten, dass sich das Gerücht in der Stadt verbreiten würde.
  The senators were afraid that the rumour would spread through the city.
  not: ut, manēret, mānābat

  [S Cōnscientia] [O mē] [V impedit], {sub [C quōminus] [V mentiar]}.
  Das Gewissen hindert mich daran zu lügen.
  Conscience prevents me from lying.
  not: ut, mentior, mentīrer

  [S Quis] [V dubitat], {sub [C quīn] [S haec pāx] [P decōra] [V sit]}?
  Wer zweifelt daran, dass dieser Frieden ehrenvoll ist?
  Who doubts that this peace is honourable?
  not: nē, est, decōrus

  [S Perīculum] [V est], {sub [C nē] [S fulgor aurī(aurum)] [O fūrēs] [V alliciat]}.
  Es besteht die Gefahr, dass der Glanz des Goldes Diebe anlockt.
  There is a danger that the brightness of the gold will attract thieves.
  not: quīn, allicit, alliciant
