1: |
  [S Haec fābula] [P incrēdibilis] [A audītū] [V est].
  Diese Geschichte ist unglaublich anzuhören.
  This story is incredible to hear.
  not: audītum, incrēdibile, hanc fābulam

  [S Hospitēs] [V veniunt] [O effigiem mīrābilem] [A spectātum(supine)].
  Die Gäste kommen, um das wunderbare Bildnis zu betrachten.
  The guests are coming to look at the wonderful image.
  not: spectātū, spectātam, spectātī
2: |
  [S Arbiter] [O lītem] [V iūdicātō(imp 3)]!
  Der Schiedsrichter soll den Streit entscheiden!
  The arbitrator shall judge the dispute!
  not: iūdicantō, iūdicātōte, lītī

  [S Decemvirī] [O multās lēgēs] [V sānxēre].
  Die Dezemvirn setzten viele Gesetze fest.
  The decemvirs laid down many laws.
  not: sānxisse, sānxit, sanciuntō
3: |
  [S Fīliī meī(meus)] [P hērēdēs] [V suntō]!
  Meine Söhne sollen Erben sein!
  My sons shall be heirs!
  not: estō, fuēre, hērēdibus

  [A Cūr] [D hērēdī] [O pecūniam] [V commodāstī]?
  Warum hast du dem Erben Geld geliehen?
  Why did you lend money to the heir?
  not: commodāsse, commodārunt, hērēdem
4: |
  [S Fūr] [A prō damnō(damnum)] [O centum assēs] [V solvitō(imp 3)]!
  Der Dieb soll für den Schaden hundert Asse zahlen!
  The thief shall pay a hundred copper coins for the damage!
  not: solvuntō, solvitōte, solvēre

  [S Cīvēs] [A ad praetōrem] [V eunt] [A dē fraude] [A questum(supine)].
  Die Bürger gehen zum Prätor, um sich über den Betrug zu beklagen.
  The citizens are going to the praetor to complain about the fraud.
  not: questū, questī, euntō
5: |
  [S Hostēs] [O omnīs epistulās] [V intercēpēre].
  Die Feinde fingen alle Briefe ab.
  The enemy intercepted all the letters.
  not: intercēpisse, intercipiuntō, omnis epistulae

  [O Patrimōnium] [V servātōte], [Voc fīliī]!
  Ihr sollt das ererbte Vermögen bewahren, Söhne!
  You shall preserve your inherited fortune, sons!
  not: servātō, servantō, patrimōniō
6: |
  [S Clientēs] [O auxilium] [A rogātum(supine)] [V vēnēre(venire)].
  Die Klienten kamen, um Hilfe zu erbitten.
  The clients came to ask for help.
  not: rogātū, vēnit, veniuntō

  [S Vīcīnus] [O terminum] [V nē movētō(imp 3)]!
  Der Nachbar soll den Grenzstein nicht bewegen!
  The neighbour shall not move the boundary stone!
  not: nē moventō, nōn movet, terminō
