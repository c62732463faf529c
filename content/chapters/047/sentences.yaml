1: |
  [S Mercātor] [D duābus fēminīs] [O tria pōcula] [V vēndit].
  Der Kaufmann verkauft drei Becher an zwei Frauen.
  The merchant sells three cups to two women.
  not: duōbus fēminīs, duās fēminās, trēs pōcula

  [A Quot diēs] [A Rōmae] [V mānsistis]?
  Wie viele Tage seid ihr in Rom geblieben?
  For how many days did you stay in Rome?
  not: quot diērum, Rōmam, mānsimus
2: |
  [S Nix] [A quīnque mēnsēs] [A in montibus] [V iacet].
  Der Schnee liegt fünf Monate lang auf den Bergen.
  The snow lies on the mountains for five months.
  not: quīntō mēnse, quīnque mēnsium, nivem

  [A Quārtō diē] [S sex nāvēs] [V advēnērunt].
  Am vierten Tag kamen sechs Schiffe an.
  On the fourth day six ships arrived.
  not: quattuor diēs, quārtum diem, sex nāvium
3: |
  [S Cerēs] [A novem diēs] [O fīliam] [V requīsīvit].
  Ceres suchte ihre Tochter neun Tage lang.
  Ceres searched for her daughter for nine days.
  not: novem diērum, post novem diēs, fīliae

  [S Hostēs] [A ūnā(unus) nocte] [O octō nāvēs] [V ussērunt].
  Die Feinde verbrannten in einer einzigen Nacht acht Schiffe.
  The enemy burnt eight ships in a single night.
  not: ūnō nocte, ūnīus noctis, ustae sunt
4: |
  [S Legiō] [A decem mīlia passuum] [V prōcessit].
  Die Legion rückte zehn Meilen vor.
  The legion advanced ten miles.
  not: decem passūs, decem mīlium passuum, prōcessērunt

  [S Fossa] [A vīgintī pedēs] [P lāta] [V est].
  Der Graben ist zwanzig Fuß breit.
  The ditch is twenty feet wide.
  not: vīgintī pēs, lātus, lātam
5: |
  [S Centum obsidēs] [A tertiō diē] [V dēditī sunt].
  Hundert Geiseln wurden am dritten Tag ausgeliefert.
  A hundred hostages were handed over on the third day.
  not: trēs diēs, dēditus est, dēdidit

  [S Haec arbor] [A bis in annō] [O frūctūs] [V dat].
  Dieser Baum liefert zweimal im Jahr Früchte.
  This tree yields fruit twice a year.
  not: semel in annō, duo in annō, frūctuum
6: |
  [S Cīvitās] [A duōbus annīs] [O trēs calamitātēs] [V accēpit].
  Der Staat erlitt innerhalb von zwei Jahren drei Niederlagen.
  The state suffered three defeats within two years.
  not: duābus annīs, secundō annō, tria calamitātēs

  [S Dux] [O mōtūs duārum legiōnum] [A ē colle] [V perspexit].
  Der Feldherr erkannte vom Hügel aus die Bewegungen der zwei Legionen.
  From the hill the general saw the movements of the two legions clearly.
  not: mōtūs duōrum legiōnum, mōtus duārum legiōnum, in collem
