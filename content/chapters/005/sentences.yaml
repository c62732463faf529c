1: |
  [V Spectā] [O equōs], [Voc Mārce]!
  Betrachte die Pferde, Marcus!
  Look at the horses, Marcus!
  not: spectāte, Mārcus, equī

  [S Quis] [O catulum] [V vocat]?
  Wer ruft den Welpen?
  Who is calling the puppy?
  not: quid, catulus, vocā
2: |
  [A Cūr] [V nōn respondēs], [Voc amīce]?
  Warum antwortest du nicht, Freund?
  Why do you not answer, friend?
  not: amīcus, amīcum, nōn respondētis

  [X Num] [O agnum] [V timētis], [Voc puerī]?
  Fürchtet ihr etwa ein Lamm, Jungen?
  Surely you are not afraid of a lamb, boys?
  not: nōnne, timēte, puerōs
3: |
  [V Portāte] [O vīnum] [A in tabernam], [Voc ancillae]!
  Tragt den Wein in das Gasthaus, Sklavinnen!
  Carry the wine into the inn, slave women!
  not: portā, portātis, ancillās

  [V Dā] [O pecūniam], [Voc fīlī]!
  Gib das Geld her, mein Sohn!
  Hand over the money, my son!
  not: date, fīlius, pecūnia
4: |
  [V Portā] [A statim] [O cibum], [Voc serve]!
  Bring sofort das Essen, Sklave!
  Bring the food at once, slave!
  not: portāte, cibus, servus

  [V Monē] [O puerōs], [Voc magister]!
  Ermahne die Jungen, Lehrer!
  Warn the boys, teacher!
  not: monēte, puerī, magistrum
