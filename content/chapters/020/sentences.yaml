1: |
  [S Rēgīna] [A quondam] [D multīs populīs] [V imperāvit].
  Die Königin herrschte einst über viele Völker.
  The queen once ruled over many peoples.
  not: imperāvī, imperāvērunt, multōs populōs

  [A Heri] [A apud rēgīnam] [V fuimus].
  Gestern sind wir bei der Königin gewesen.
  Yesterday we were with the queen.
  not: sumus, fuistis, fuērunt
2: |
  [S Servī] [O geminōs] [A in rīpā] [V exposuērunt].
  Die Sklaven setzten die Zwillinge am Ufer aus.
  The slaves abandoned the twins on the bank.
  not: exposuit, exposuimus, geminīs

  [A Cūr] [D imperiō saevō] [V pāruistis], [Voc mīlitēs]?
  Warum habt ihr dem grausamen Befehl gehorcht, Soldaten?
  Why did you obey the cruel command, soldiers?
  not: pāruistī, pārētis, imperium saevum
3: |
  [S Lupa] [O puerōs parvōs] [V aluit].
  Eine Wölfin ernährte die kleinen Jungen.
  A she-wolf fed the little boys.
  not: aluī, aluērunt, lupam

  [A Cum pāstōre] [A diū] [A per silvam] [V errāvī].
  Ich bin mit dem Hirten lange durch den Wald geirrt.
  I wandered through the wood with the shepherd for a long time.
  not: errāvit, errō, errāvistī
4: |
  [S Mulier] [O fīlium] [P Mārcum] [V appellāvit].
  Die Frau nannte ihren Sohn Marcus.
  The woman called her son Marcus.
  not: appellāvistī, appellāvērunt, fīliō

  {sub [C Postquam] [O clāmōrem] [V audīvimus]}, [O portam] [V aperuimus].
  Nachdem wir das Geschrei gehört hatten, öffneten wir das Tor.
  After we had heard the shouting, we opened the gate.
  not: audīvistis, aperuērunt, clāmōre
5: |
  [S Virginēs] [O deam] [A magnā cūrā] [V coluērunt].
  Die jungen Frauen verehrten die Göttin mit großer Sorgfalt.
  The young women worshipped the goddess with great care.
  not: coluit, coluistis, deae

  [S Fortūna] [O nōs] [A ē perīculō] [V servāvit].
  Das Glück hat uns aus der Gefahr gerettet.
  Fortune has saved us from danger.
  not: servāvimus, servat, nōbīs
