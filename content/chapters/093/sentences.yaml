1: |
  {sub [C Quamvīs(quamvis)] [P cautus(cautus)] [V sīs]}, [I errāre] [V potes].
  Wenn du auch noch so vorsichtig bist, du kannst dich irren.
  However cautious you may be, you can make a mistake.
  not: es, essēs, potest

  [S Hostēs] [V fūgērunt], {sub [C priusquam] [O flūmen] [V trāicerēmus]}.
  Die Feinde flohen, bevor wir den Fluss überqueren konnten.
  The enemy fled before we could cross the river.
  not: trāiciāmus, trāicerent, postquam

  {sub [C Quamquam] [S pater] [O āleam] [V vituperat]}, [S fīliī] [A saepe] [V lūdunt].
  Obwohl der Vater das Würfelspiel tadelt, spielen die Söhne oft.
  Although the father criticises the game of dice, his sons often play.
  not: vituperet, vituperāret, lūdant

  {sub [C Quoniam] [P cautī(cautus)] [V fuimus]}, [S nēmō] [O nōs] [V vīdit].
  Da wir ja vorsichtig waren, hat uns niemand gesehen.
  Since we were cautious, nobody saw us.
  not: sīmus, cautōs, nēminem
2: |
  {sub [C Tametsī] [S trānsitus(transitus)] [P difficilis] [V est]}, [V nōn subsistimus].
  Obwohl der Übergang schwierig ist, bleiben wir nicht stehen.
  Even though the crossing is difficult, we do not halt.
  not: sit, difficile, nōn subsistāmus

  [S Equus] [V substitit], {sub [C antequam] [A ad pontem] [V vēnimus]}.
  Das Pferd blieb stehen, bevor wir zur Brücke kamen.
  The horse halted before we came to the bridge.
  not: veniāmus, postquam, subsistat

  [S Senātus] [O pācem] [V fēcit], {sub [C antequam] [S bella cīvīlia] [V orīrentur]}.
  Der Senat schloss Frieden, bevor Bürgerkriege entstehen konnten.
  The senate made peace before civil wars could arise.
  not: oriantur, orīrētur, bellīs cīvīlibus

  {sub [C Cum(cum-when)] [S hostēs] [O trānsitum(transitus)] [V cūstōdīrent]}, [V substitimus].
  Weil die Feinde den Übergang bewachten, machten wir halt.
  Since the enemy were guarding the crossing, we halted.
  not: cūstōdiunt, cūstōdīrentur, trānsitū
3: |
  {sub [C Quamdiū] [S tribūnī] [V intercēdunt]}, [S dēcrētum(decretum)] [V nōn valet].
  Solange die Tribunen Einspruch erheben, gilt der Beschluss nicht.
  As long as the tribunes use their veto, the decree has no force.
  not: intercēdant, nōn valeat, tribūnōs

  [V Exspectābāmus], {sub [C quoad] [S praecō] [O dēcrētum(decretum)] [V recitāret]}.
  Wir warteten ab, bis der Herold den Beschluss vorlesen würde.
  We were waiting for the herald to read out the decree.
  not: recitet, recitārētur, praecōnem

  [S Cōnsul] [V querēbātur], {sub [C quod(quod-because)] [S tribūnī] [V intercessissent]}.
  Der Konsul beklagte sich, weil die Tribunen Einspruch erhoben hätten.
  The consul complained because, he said, the tribunes had used their veto.
  not: intercesserant, intercēdant, tribūnōs

  {sub [C Quia] [S labor(labor)] [P continuus] [V erat]}, [S servī(servus)] [V gemēbant].
  Weil die Arbeit ununterbrochen war, stöhnten die Sklaven.
  Because the work was continuous, the slaves groaned.
  not: sit, gemerent, continua
4: |
  [D Tibi] [O dēnārium] [V dabō], {sub [C dummodo] [V taceās]}.
  Ich werde dir einen Denar geben, wenn du nur schweigst.
  I shall give you a denarius, provided that you keep quiet.
  not: tacēs, tacērēs, tē

  {sub [C Quamvīs(quamvis)] [P locuplēs] [V sit]}, [S nēmō] [O eum] [V amat].
  Wenn er auch noch so wohlhabend ist, niemand liebt ihn.
  However wealthy he may be, nobody loves him.
  not: est, esset, nēminem

  [S Dominus] [O servōs] [V accūsāvit], {sub [C quod(quod-because)] [O dēnārium] [V surripuissent]}.
  Der Herr klagte die Sklaven an, weil sie einen Denar gestohlen hätten.
  The master accused the slaves on the grounds that they had stolen a denarius.
  not: surripiant, surripiunt, surreptī essent

  [S Mercātor] [V gaudet], {rel [S quippe quī] [O multa] [V vēndiderit]}.
  Der Kaufmann freut sich, da er ja vieles verkauft hat.
  The merchant is glad, since after all he has sold many things.
  not: vēndidisset, vēndiderint, quippe quem
5: |
  {sub [C Dum] [S bēlua] [V dormit]}, [S nautae] [V effūgērunt].
  Während das Untier schlief, entkamen die Seeleute.
  While the beast was sleeping, the sailors escaped.
  not: dormiat, dormiunt, bēluam

  {sub [C Quamvīs(quamvis)] [O mē] [V dērīdeātis]}, [O mīrāculum] [V vīdī].
  Wenn ihr mich auch noch so sehr auslacht, ich habe ein Wunder gesehen.
  However much you may laugh at me, I have seen a wonder.
  not: dērīdētis, dērīdeāminī, mihi

  [O Librum] [V reposuī], {sub [C priusquam] [S magister] [V redīret]}.
  Ich legte das Buch zurück, bevor der Lehrer zurückkommen konnte.
  I put the book back before the teacher could return.
  not: redeat, redīrem, reposuerim

  {main [S Nēmō] [O bēluam] [V dērīsit]}; {main [C etenim] [P ingēns] [V erat]}.
  Niemand lachte das Untier aus; denn es war riesig.
  Nobody laughed at the beast, for it was huge.
  not: esset, ingentem, bēluae
6: |
  [S Agricola] [O volucrēs] [V dēpellit], {sub [C priusquam] [D segetī] [V noceant]}.
  Der Bauer vertreibt die Vögel, bevor sie der Saat schaden können.
  The farmer drives away the birds before they can harm the crop.
  not: nocērent, noceat, segetem

  [S Volucrēs] [V exspectābant], {sub [C dum] [S agricola] [V abīret]}.
  Die Vögel warteten darauf, dass der Bauer wegging.
  The birds were waiting for the farmer to go away.
  not: abeat, abībat, abīrent

  {sub [C Tametsī] [A bene] [V cantās]}, [O magistram] [V nōn aequās(aequare)].
  Obwohl du gut singst, kommst du der Lehrerin nicht gleich.
  Even though you sing well, you do not match your teacher.
  not: cantārēs, cantāvissēs, magistra

  [S Necessitūdō nostra] [V manēbit], {sub [C quamdiū] [V vīvēmus]}.
  Unsere enge Verbindung wird bleiben, solange wir leben.
  Our close bond will remain as long as we live.
  not: vīvāmus, vīverēmus, mānsit
