1: |
  {sub [C Sī] [O carmen dulce] [V cecineris]}, [V gaudēbimus].
  Wenn du ein liebliches Lied singst, werden wir uns freuen.
  If you sing a sweet song, we shall be glad.
  not: cecinerās, cecinerit, gaudēbāmus

  [V Manēbō], {sub [C dōnec] [S poēta] [O lyram] [V dēposuerit]}.
  Ich werde bleiben, bis der Dichter die Leier abgelegt hat.
  I shall stay until the poet has put down his lyre.
  not: dēposuerat, dēposuerint, manēbam
2: |
  {sub [C Sī] [O serpentem] [V tetigeris]}, [O tē] [V mordēbit].
  Wenn du die Schlange berührst, wird sie dich beißen.
  If you touch the snake, it will bite you.
  not: tetigerās, tetigerō, tibi

  {sub [C Sī] [O pecūniam] [V perdiderimus]}, [O nihil] [V emēmus].
  Wenn wir das Geld verlieren, werden wir nichts kaufen.
  If we lose the money, we shall buy nothing.
  not: perdiderāmus, perdiderint, ēmimus
3: |
  {sub [C Sī] [S precēs] [O rēgem] [V commōverint]}, [O captīvōs] [V redūcēmus].
  Wenn die Bitten den König bewegen, werden wir die Gefangenen zurückführen.
  If the pleas move the king, we shall lead the prisoners back.
  not: commōverant, commōverit, redūximus

  {sub [C Sī] [V respexerō]}, [O uxōrem] [V perdam].
  Wenn ich zurückblicke, werde ich meine Frau verlieren.
  If I look back, I shall lose my wife.
  not: respexeram, respexerit, perdet
4: |
  {sub [C Nisi] [S pater] [V vetuerit]}, [A rūrsus] [V veniam].
  Wenn der Vater es nicht verbietet, werde ich wiederkommen.
  Unless my father forbids it, I shall come again.
  not: vetuerat, vetuerō, veniēbam

  {sub [C Sī] [O fīlum] [V rūperitis]}, [O viam] [V nōn inveniētis].
  Wenn ihr den Faden zerreißt, werdet ihr den Weg nicht finden.
  If you break the thread, you will not find the way.
  not: rūperātis, rūperint, nōn invēnistis
5: |
  {sub [C Sī] [S discipulī] [O operam] [V dederint]}, [O multa] [V discent].
  Wenn die Schüler sich Mühe geben, werden sie vieles lernen.
  If the pupils make an effort, they will learn many things.
  not: dederant, dederit, discet

  {sub [C Sī] [S fābula] [P iūcunda] [V est]}, [S plērīque] [A libenter] [V audiunt].
  Wenn eine Geschichte erfreulich ist, hören die meisten gern zu.
  If a story is pleasant, most people listen gladly.
  not: iūcundam, plērōsque, fuerat
6: |
  {sub [C Cum(cum-when)] [O sacrum(sacrum)] [V fēcerimus]}, [O ignem] [V exstinguēmus].
  Wenn wir das Opfer dargebracht haben, werden wir das Feuer löschen.
  When we have made the sacrifice, we shall put out the fire.
  not: fēcerāmus, fēcerint, exstīnximus

  {sub [C Sī] [S cōnsul] [V fūgerit]}, [O dignitātem] [V āmittet].
  Wenn der Konsul flieht, wird er seine Würde verlieren.
  If the consul flees, he will lose his dignity.
  not: fūgerat, fūgerint, dignitātis
