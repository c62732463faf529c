1: |
  {abs [S Cōnsule(consul)] [P auctōre]} [S lēgātī] [A ad colloquium] [V vēnērunt].
  Auf Veranlassung des Konsuls kamen die Gesandten zu einem Gespräch.
  At the consul's suggestion, the envoys came for a talk.
  not: auctor, cōnsulis, auctōrēs

  {abs [S Patre] [P vīvō(vivus)]} [S fīlius] [V nōn rēgnābat].
  Zu Lebzeiten des Vaters herrschte der Sohn nicht.
  While the father was alive, the son did not reign.
  not: vīvus, patris, vīvā

  {abs [S Deīs(deus)] [P testibus]} [O pācem] [V facimus].
  Mit den Göttern als Zeugen schließen wir Frieden.
  With the gods as witnesses, we make peace.
  not: testēs, teste, deōrum

  {abs [S Nūllō(nullus)] [P cōnsciō]} [S rēgīna] [O urbem] [V relīquit].
  Ohne dass jemand eingeweiht war, verließ die Königin die Stadt.
  With nobody in the know, the queen left the city.
  not: cōnscia, nūllus, cōnsciīs
2: |
  {abs [S Scīpiōne] [P duce]} [S peditēs] [O flūmen] [V trānsiērunt].
  Unter Scipios Führung überquerten die Fußsoldaten den Fluss.
  Under Scipio's leadership, the foot soldiers crossed the river.
  not: Scīpiōnis, dux, ducibus

  {abs [S Hostibus] [P ignārīs]} [S lēgātus] [O cohortēs] [V īnstrūxit].
  Ohne Wissen der Feinde stellte der Legat die Kohorten auf.
  Without the enemy's knowledge, the legate drew up the cohorts.
  not: hostium, ignārus, ignārās

  {abs [S Tribūnō] [P auctōre]} [S equitēs] [O latus dextrum] [V petīvērunt].
  Auf Rat des Tribuns griffen die Reiter die rechte Flanke an.
  On the tribune's advice, the horsemen attacked the right flank.
  not: tribūnī, auctōrēs, laterī dextrō

  {abs [S Imperātōre] [P absente]} [S cornū sinistrum] [V cessit].
  In Abwesenheit des Feldherrn wich der linke Flügel.
  In the general's absence, the left wing gave way.
  not: imperātōris, absēns, absentem
3: |
  {abs [S Hannibale] [P duce]} [S Poenī] [A cum(cum-with) Rōmānīs] [V cōnflīxērunt].
  Unter Hannibals Führung stießen die Punier mit den Römern zusammen.
  Under Hannibal's leadership, the Carthaginians clashed with the Romans.
  not: Hannibalis, ducem, ducēs

  {abs [S Praetōre] [P praesente]} [S gladiātōrēs] [A fortiter] [V dīmicant].
  In Anwesenheit des Prätors kämpfen die Gladiatoren tapfer.
  In the praetor's presence, the gladiators fight bravely.
  not: praetōris, praesentēs, praesēns

  {abs [S Tubā] [V audītā]} [S peditēs] [A prōtinus] [O galeās] [V sūmpsērunt].
  Als die Fußsoldaten die Trompete gehört hatten, nahmen sie sofort die Helme.
  Having heard the trumpet, the foot soldiers immediately picked up their helmets.
  not: audiente, audītī, tubam

  {abs [S Mātre] [P ignārā]} [S puer] [O tubam] [V ēmit].
  Ohne Wissen der Mutter kaufte der Junge eine Trompete.
  Without his mother's knowledge, the boy bought a trumpet.
  not: ignārō, mātris, ignāram
4: |
  {abs [S Caesare] [P duce]} [S legiō] [O hostēs] [V fugāvit].
  Unter Caesars Führung schlug die Legion die Feinde in die Flucht.
  Under Caesar's leadership, the legion put the enemy to flight.
  not: Caesaris, dux, fūgit

  {abs [S Mē] [P vīvō(vivus)]} [S nēmō] [A ā vāllō] [V recēdet].
  Solange ich lebe, wird niemand vom Wall zurückweichen.
  While I am alive, nobody will draw back from the rampart.
  not: vīvus, meī, vīvum

  {abs [S Fabrō] [P auctōre]} [S cīvēs] [O turrim] [V exstrūxērunt].
  Auf Rat des Handwerkers errichteten die Bürger einen Turm.
  On the craftsman's advice, the citizens built a tower.
  not: fabrī, auctōrēs, turrī

  {abs [S Duce] [P invītō(invitus)]} [S mīlitēs] [A ultrā vāllum] [V prōcessērunt].
  Gegen den Willen des Anführers rückten die Soldaten über den Wall hinaus vor.
  Against their leader's wishes, the soldiers advanced beyond the rampart.
  not: invītōs, ducis, invītus
5: |
  {abs [S Senātū] [P invītō(invitus)]} [S cōnsul] [V triumphāvit].
  Gegen den Willen des Senats feierte der Konsul einen Triumph.
  Against the senate's wishes, the consul celebrated a triumph.
  not: senātūs, invītus, invītīs

  {abs [S Tē] [P auctōre]} [O hunc equum] [V ēlēgī].
  Auf deinen Rat hin habe ich dieses Pferd ausgewählt.
  On your advice I chose this horse.
  not: tuō, tibi, auctor

  {abs [S Mē] [P iūdice]} [S crūdēlitās] [V pūniētur].
  Solange ich Richter bin, wird Grausamkeit bestraft werden.
  While I am judge, cruelty will be punished.
  not: mihi, iūdex, iūdicem

  {abs [S Caesare] [P dictātōre]} [S populus] [O multōs triumphōs] [V spectāvit].
  Als Caesar Diktator war, sah das Volk viele Triumphzüge.
  When Caesar was dictator, the people watched many triumphal processions.
  not: Caesaris, dictātor, dictātōrem
6: |
  {abs [S Neptūnō] [P īnfēstō]} [S Ulixēs] [A domum] [I redīre] [V nōn poterat].
  Weil Neptun feindlich gesinnt war, konnte Odysseus nicht nach Hause zurückkehren.
  Since Neptune was hostile, Ulysses could not return home.
  not: īnfēstus, Neptūnum, īnfēstā

  {abs [S Cicerōne] [P cōnsule(consul)]} [S senātus] [O hostēs domesticōs] [V timēbat].
  Unter Ciceros Konsulat fürchtete der Senat Feinde im eigenen Land.
  In Cicero's consulship the senate feared domestic enemies.
  not: Cicerōnis, cōnsul, cōnsulibus

  {abs [S Marī] [P placidō]} [S quīnquāgintā nāvēs] [O portum] [V relīquērunt].
  Bei ruhiger See verließen fünfzig Schiffe den Hafen.
  With the sea calm, fifty ships left the harbour.
  not: placidā, maris, placidae

  {abs [S Pāstōribus] [P ducibus]} [S quadrāgintā mīlitēs] [O montem] [V ascendērunt].
  Unter der Führung von Hirten bestiegen vierzig Soldaten den Berg.
  With shepherds as guides, forty soldiers climbed the mountain.
  not: duce, pāstōrum, ducēs
