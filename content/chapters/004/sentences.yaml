1: |
  [A Nunc] [O templum] [V spectāmus].
  Jetzt betrachten wir den Tempel.
  Now we are looking at the temple.
  not: spectō, spectātis, templa

  [S Ego et tū] [P amīcī] [V sumus].
  Du und ich sind Freunde.
  You and I are friends.
  not: amīcōs, sum, estis
2: |
  [O Fīlium et fīliam] [V habeō].
  Ich habe einen Sohn und eine Tochter.
  I have a son and a daughter.
  not: fīlius et fīlia, habēs, habēmus

  {main [V Respondēmus]}, {main [C nam] [S magister] [V rogat]}.
  Wir antworten, denn der Lehrer fragt.
  We answer, for the teacher is asking.
  not: respondētis, rogās, magistrum
3: |
  [A Hodiē] [A hīc] [I manēre] [V dēbētis].
  Heute müsst ihr hier bleiben.
  Today you must stay here.
  not: manētis, dēbēmus, dēbent

  {main [O Lupum] [V videō]}; {main [C itaque] [V clāmō]}.
  Ich sehe einen Wolf; deshalb schreie ich.
  I see a wolf, and so I shout.
  not: lupus, vidēs, clāmāre
4: |
  [A Saepe] [O fābulās] [V nārrās].
  Du erzählst oft Geschichten.
  You often tell stories.
  not: fābulae, nārrō, nārrat

  [S Servī] [A semper] [I labōrāre] [V dēbent].
  Die Sklaven müssen immer arbeiten.
  The slaves must always work.
  not: labōrant, dēbēmus, servōs
