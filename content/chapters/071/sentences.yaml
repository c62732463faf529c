1: |
  {sub [C Cum(cum-when)] [S exsul] [O mīlitēs] [V vīdisset]}, [O sē] [V abdidit].
  Als der Verbannte die Soldaten gesehen hatte, versteckte er sich.
  When the exile had seen the soldiers, he hid himself.
  not: vīdissent, videat, eum

  {sub [C Cum(cum-when)] [S lacus] [P altus(altus)] [V sit]}, [A in rīpā] [V manēmus].
  Weil der See tief ist, bleiben wir am Ufer.
  Since the lake is deep, we are staying on the bank.
  not: esset, sint, in rīpam

  {sub [C Cum(cum-when)] [S iter] [P perīculōsum] [V esset]}, [C tamen] [V perrēximus].
  Obwohl der Weg gefährlich war, zogen wir dennoch weiter.
  Although the journey was dangerous, we nevertheless continued.
  not: sit, erat, perīculōsus

  [O Exsulem] [V adiuvāmus], {sub [C praesertim cum(cum-when)] [P innocēns] [V sit]}.
  Wir helfen dem Verbannten, zumal da er unschuldig ist.
  We are helping the exile, especially since he is innocent.
  not: exsulī, esset, innocentem
2: |
  {sub [C Cum(cum-when)] [S fūr] [V comprehēnsus esset]}, [A in carcerem] [V ductus est].
  Nachdem der Dieb ergriffen worden war, wurde er ins Gefängnis geführt.
  When the thief had been seized, he was led into the prison.
  not: comprehendisset, comprehēnsus sit, in carcere

  {sub [C Cum(cum-when)] [S tunica] [P sordida] [V sit]}, [O eam(is)] [V lavō].
  Weil die Tunika schmutzig ist, wasche ich sie.
  Since the tunic is dirty, I am washing it.
  not: esset, fuisset, sordidam

  {sub [C Cum(cum-when)] [O vadum] [V quaererēmus]}, [O pontem] [V cōnspeximus].
  Als wir eine Furt suchten, erblickten wir eine Brücke.
  While we were looking for a ford, we caught sight of a bridge.
  not: quaerāmus, quaesīvissēmus, quaererēmur

  {sub [C Cum(cum-when)] [S senex] [O aurum] [V occultāvisset]}, [S fūrēs] [O nihil] [V invēnērunt].
  Weil der alte Mann das Gold verborgen hatte, fanden die Diebe nichts.
  Since the old man had concealed the gold, the thieves found nothing.
  not: occultet, occultāvissent, occultātus esset
3: |
  {sub [C Cum(cum-when)] [S puella] [O serpentem] [V cōnspexisset]}, [V exclāmāvit].
  Als das Mädchen die Schlange erblickt hatte, schrie es auf.
  When the girl had caught sight of the snake, she cried out.
  not: cōnspiciat, cōnspecta esset, exclāmāvisset

  {sub [C Cum(cum-when)] [A frīgore] [V tremās]}, [D tibi] [O pallium] [V dō].
  Weil du vor Kälte zitterst, gebe ich dir einen Mantel.
  Since you are trembling with cold, I am giving you a cloak.
  not: tremerēs, tremat, tē

  {sub [C Cum(cum-when)] [S terror] [P magnus] [V esset]}, [S mīlitēs] [O arma] [V abiēcērunt].
  Weil der Schrecken groß war, warfen die Soldaten die Waffen weg.
  Since the terror was great, the soldiers threw away their weapons.
  not: sit, essent, abiēcissent

  {sub [C Cum(cum-when)] [A cito] [V cucurrerim]}, [P fessus] [V sum].
  Weil ich schnell gelaufen bin, bin ich müde.
  Since I have run quickly, I am tired.
  not: cucurrerō, cucurrissem, cucurrerit
4: |
  {sub [C Cum(cum-when)] [O ratem] [V aedificāvissent]}, [O flūmen] [V trānsiērunt].
  Nachdem sie ein Floß gebaut hatten, überquerten sie den Fluss.
  When they had built a raft, they crossed the river.
  not: aedificārent, aedificent, ratī

  {sub [C Cum(cum-when)] [S lēx] [P iniūsta] [V sit]}, [C tamen] [S cīvēs] [V silent].
  Obwohl das Gesetz ungerecht ist, schweigen die Bürger dennoch.
  Although the law is unjust, the citizens are nevertheless silent.
  not: esset, sileant, iniūstum

  {sub [C Cum(cum-when)] [S dominus] [V abesset]}, [S servī(servus)] [A līberē] [V rīdēbant].
  Weil der Herr fort war, lachten die Sklaven ungezwungen.
  Since the master was away, the slaves were laughing freely.
  not: absit, abessent, rīdērent

  {sub [C Cum(cum-when)] [S magister] [V docet]}, [S discipulī] [V silent].
  Immer wenn der Lehrer unterrichtet, sind die Schüler still.
  Whenever the teacher is teaching, the pupils are silent.
  not: docēret, docuisset, sileant
5: |
  {sub [C Cum(cum-when)] [S dracō] [V dormīret]}, [S iuvenis] [O pellem] [V rapuit].
  Als der Drache schlief, raubte der junge Mann das Fell.
  While the dragon was sleeping, the young man snatched the fleece.
  not: dormiat, dormīvisset, raperet

  {sub [C Cum(cum-when)] [S agricola] [O nihil] [V sēverit]}, [O frūmentum] [V nōn habet].
  Weil der Bauer nichts gesät hat, hat er kein Getreide.
  Since the farmer has sown nothing, he has no grain.
  not: sēvisset, sēverint, nōn habeat

  {sub [C Cum(cum-when)] [O lacum] [V circumīrēmus]}, [O dracōnem] [V vīdimus].
  Als wir um den See herumgingen, sahen wir einen Drachen.
  While we were going round the lake, we saw a dragon.
  not: circumeāmus, circumīrent, dracō

  {sub [C Cum(cum-when)] [S canis(canis)] [O dentēs magnōs] [V habeat]}, [C tamen] [O nēminem] [V mordet].
  Obwohl der Hund große Zähne hat, beißt er dennoch niemanden.
  Although the dog has big teeth, he nevertheless bites nobody.
  not: habēret, mordeat, nēmō
6: |
  {sub [C Cum(cum-when)] [S veterānī] [O castra] [V firmāvissent]}, [V quiēvērunt].
  Nachdem die Veteranen das Lager gesichert hatten, ruhten sie sich aus.
  When the veterans had secured the camp, they rested.
  not: firmārent, firmāvisset, quiēvissent

  {sub [C Cum(cum-when)] [S ventus] [O vēlum] [V scidisset]}, [O rēmōs] [V sūmpsimus].
  Weil der Wind das Segel zerrissen hatte, nahmen wir die Ruder.
  Since the wind had torn the sail, we took up the oars.
  not: scindat, scidissent, sūmpsissēmus

  {sub [C Cum(cum-when)] [S cēna] [P mediocris] [V sit]}, [C tamen] [O coquum] [V laudāmus].
  Obwohl das Essen mittelmäßig ist, loben wir dennoch den Koch.
  Although the dinner is mediocre, we nevertheless praise the cook.
  not: mediocre, esset, laudāmur

  {sub [C Cum(cum-when)] [S quadringentī equitēs] [V appropinquārent]}, [S hostēs] [V fūgērunt].
  Als sich vierhundert Reiter näherten, flohen die Feinde.
  When four hundred horsemen were approaching, the enemy fled.
  not: quadringentīs equitibus, appropinquent, fūgissent
