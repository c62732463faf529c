1: |
  [S Interpres] [V renūntiat] {aci [S rēgem] [V nōn venīre], {sub [C quod(quod-because)] [P aeger] [V sit]}}.
  Der Dolmetscher berichtet, der König komme nicht, weil er krank sei.
  The interpreter reports that the king is not coming because he is ill.
  not: rēx, esse, aegrum

  {main [S Dux] [V dīxit] {aci [S tempus] [V adesse]}}: {main [O concilium] [V convocārent]}.
  Der Anführer sagte, die Zeit sei da: Sie sollten die Versammlung einberufen.
  The leader said that the time had come: they were to call the council together.
  not: convocāte, convocābant, convocāvisse

  [S Lēgātī] [V dīcunt] {aci [S contrōversiam], {rel [S quae] [V orta sit]}, [P gravem] [V esse]}.
  Die Gesandten sagen, der Streit, der entstanden sei, sei ernst.
  The envoys say that the dispute which has arisen is serious.
  not: quam, ortus sit, gravis

  {main [S Gallus] [V dīxit] {aci [S sē] [O nihil] [V intellegere]}}: {main [O interpretem] [V vocārent]}.
  Der Gallier sagte, er verstehe nichts: Sie sollten einen Dolmetscher rufen.
  The Gaul said that he understood nothing: they should call an interpreter.
  not: sibi, vocāte, vocant
2: |
  {main [S Rēx] [V respondit] {aci [S sē] [O pācem] [V velle]}}: {main [O Germānōs] [V nē lacesserent]}.
  Der König antwortete, er wolle Frieden: Sie sollten die Germanen nicht reizen.
  The king replied that he wanted peace: they were not to provoke the Germans.
  not: nōn lacessēbant, nē lacesseret, vult

  [S Gallī] [V dīcunt] {aci [S sē] [V congressūrōs esse], {sub [C sī] [V lacessantur]}}.
  Die Gallier sagen, sie würden kämpfen, wenn sie gereizt würden.
  The Gauls say that they will join battle if they are provoked.
  not: lacessuntur, lacessant, congressōs esse

  [S Caesar] [V scrībit] {aci [S Haeduōs] [O prīncipātum] [V tenuisse], {sub [C antequam] [S Germānī] [V venīrent]}}.
  Caesar schreibt, die Häduer hätten die Vorherrschaft besessen, bevor die Germanen gekommen seien.
  Caesar writes that the Aedui held the leadership before the Germans came.
  not: Haeduī, tenēre, venīre

  {main [S Lēgātus] [V dīxit] {aci [S bellum] [V imminēre]}}: {main [O societātem] [V facerent]}.
  Der Gesandte sagte, ein Krieg drohe: Sie sollten ein Bündnis schließen.
  The envoy said that war was threatening: they should make an alliance.
  not: facite, faciēbant, imminēret
3: |
  [S Agricolae] [V dīcunt] {aci [S sē] [O vectīgal] [V nōn pendere], {sub [C quod(quod-because)] [P pauperēs] [V sint]}}.
  Die Bauern sagen, sie zahlten die Steuer nicht, weil sie arm seien.
  The farmers say that they are not paying the tax because they are poor.
  not: esse, essent, sibi

  {main [S Praetor] [V dīxit] {aci [S pecūniam] [V dēesse]}}: {main [S omnēs] [O vectīgālia] [V penderent]}.
  Der Prätor sagte, es fehle Geld: Alle sollten Steuern zahlen.
  The praetor said that money was lacking: everyone was to pay taxes.
  not: pendite, pependērunt, pecūnia

  [S Senex] [V dīxit] {aci [S possessiōnēs], {rel [O quās] [V ēmisset]}, [P parvās] [V esse]}.
  Der alte Mann sagte, die Besitzungen, die er gekauft habe, seien klein.
  The old man said that the properties which he had bought were small.
  not: quae, ēmisse, parvae

  [S Mercātor] [V nārrat] {aci [S gentēs vagās] [V nōn arāre], {sub [C quod(quod-because)] [O pecora] [V alant]}}.
  Der Kaufmann erzählt, die umherziehenden Völker pflügten nicht, weil sie Vieh hielten.
  The merchant relates that the wandering peoples do not plough because they rear cattle.
  not: gentēs vagae, alere, alerent
4: |
  [S Rōmānī] [V dēnūntiāvērunt] {aci [S sē] [O bellum] [V indictūrōs esse], {sub [C nisi] [S rēx] [V pārēret]}}.
  Die Römer kündigten an, sie würden den Krieg erklären, wenn der König nicht gehorche.
  The Romans gave notice that they would declare war unless the king obeyed.
  not: pāret, pārēre, indīxisse

  {main [S Dux] [V clāmāvit] {aci [S dēditiōnem] [P turpem] [V esse]}}: {main [A fortiter] [V dēcertārent]}!
  Der Feldherr rief, eine Kapitulation sei schändlich: Sie sollten tapfer um die Entscheidung kämpfen!
  The general shouted that surrender was shameful: they must fight it out bravely!
  not: dēcertāte, dēcertābant, turpis

  [S Vātēs] [V dīcit] {aci [S bellum], {rel [O quod(qui)] [S Gallī] [V indīxerint]}, [P fūnestum] [V fore]}.
  Der Seher sagt, der Krieg, den die Gallier erklärt hätten, werde unheilvoll sein.
  The prophet says that the war which the Gauls have declared will be disastrous.
  not: indīxisse, fuisse, fūnestus

  {main [S Cōnsul] [D mīlitibus] [V dīxit] {aci [S hostēs] [V fugere]}}: {main [A cūr] [A dē dēditiōne] [V cōgitārent]}?
  Der Konsul sagte zu den Soldaten, die Feinde flöhen: Warum dächten sie an Kapitulation?
  The consul told the soldiers that the enemy were fleeing: why were they thinking of surrender?
  not: cōgitātis, cōgitāret, fugiunt
5: |
  [S Socer] [V dīxit] {aci [S sē] [O cōnsilium], {rel [O quod(qui)] [V audīvisset]}, [V nōn ēnūntiāvisse]}.
  Der Schwiegervater sagte, er habe den Plan, den er gehört habe, nicht verraten.
  The father-in-law said that he had not revealed the plan which he had heard.
  not: quem, audīvisse, nōn ēnūntiāre

  [S Puerī] [V dīcunt] {aci [S sē] [V nōn natāre], {sub [C quod(quod-because)] [S pater] [V interdīxerit]}}.
  Die Jungen sagen, sie schwämmen nicht, weil der Vater es untersagt habe.
  The boys say that they are not swimming because their father has forbidden it.
  not: interdīxisse, interdīxerint, patrem

  {main [S Pāstor] [V dīcit] {aci [S bēluam horridam] [A penitus in silvā] [V habitāre]}}: {main [S omnēs] [V caveant]}!
  Der Hirte sagt, tief im Wald hause ein struppiges Untier: Alle sollten sich hüten!
  The shepherd says that a shaggy beast lives deep in the wood: everyone should beware!
  not: cavent, caveat, bēlua horrida

  {main [S Gener] [V scrīpsit] {aci [S uxōrem] [P aegram] [V esse]}}: {main [S socer] [A statim] [V venīret]}.
  Der Schwiegersohn schrieb, seine Frau sei krank: Der Schwiegervater solle sofort kommen.
  The son-in-law wrote that his wife was ill: his father-in-law should come at once.
  not: venī, veniēbat, uxor
6: |
  {main [S Nūtrīx] [V dīxit] {aci [S īnfantem] [V dormīre]}}: {main [S puerī] [V nē clāmārent]}.
  Die Amme sagte, das kleine Kind schlafe: Die Jungen sollten nicht schreien.
  The nurse said that the baby was asleep: the boys were not to shout.
  not: nōn clāmābant, nē clāmāret, īnfāns

  [S Poēta] [V dīcit] {aci [S chorum], {rel [S quī] [V cantet]}, [P optimum] [V esse]}.
  Der Dichter sagt, der Chor, der singe, sei sehr gut.
  The poet says that the chorus which is singing is excellent.
  not: cantāre, cantāvisset, quem

  [S Māter] [V dīcit] {aci [S sē] [P patientem(patiens)] [V esse], {sub [C quod(quod-because)] [O fīliōs] [V amet]}}.
  Die Mutter sagt, sie sei geduldig, weil sie ihre Söhne liebe.
  The mother says that she is patient because she loves her sons.
  not: patiēns, amāre, amāret

  [S Hospitēs] [V dīxērunt] {aci [S vīnum], {rel [O quod(qui)] [V bibissent]}, [P taetrum] [V fuisse]}.
  Die Gäste sagten, der Wein, den sie getrunken hätten, sei abscheulich gewesen.
  The guests said that the wine which they had drunk had been foul.
  not: bibisse, bibant, taeter
