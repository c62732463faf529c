1: |
  [S Rēgīna] [O patriam] [A bonīs lēgibus] [V rēxit].
  Die Königin regierte ihre Heimat mit guten Gesetzen.
  The queen ruled her homeland with good laws.
  not: rēxī, rēxērunt, patriae

  [S Ducēs] [O glōriam patriae] [V auxērunt].
  Die Feldherren haben den Ruhm ihrer Heimat vermehrt.
  The generals have increased the glory of their homeland.
  not: augent, auxit, ducem
2: |
  [S Servī] [O portam] [A nōndum] [V clausērunt].
  Die Sklaven haben das Tor noch nicht geschlossen.
  The slaves have not yet closed the gate.
  not: claudunt, clausistis, porta

  [S Rēx] {aci [S virōs] [O mūrum] [V aedificāre]} [V iussit].
  Der König befahl den Männern, eine Mauer zu bauen.
  The king ordered the men to build a wall.
  not: iussērunt, iussī, virīs
3: |
  {main [S Gallī] [A prīmō(primo)] [V cessērunt]}, {main [A deinde] [O arma] [V sūmpsērunt]}.
  Zuerst wichen die Gallier zurück, dann griffen sie zu den Waffen.
  At first the Gauls gave way; then they took up their weapons.
  not: cessit, sūmpsimus, armīs

  [S Multae vīllae] [A in eō bellō] [V ārsērunt].
  In diesem Krieg brannten viele Landhäuser.
  Many country houses burned in that war.
  not: ārsit, ārsistis, multās vīllās
4: |
  [A Cūr] [O gladium meum] [V frēgistī], [Voc Mārce]?
  Warum hast du mein Schwert zerbrochen, Marcus?
  Why did you break my sword, Marcus?
  not: frangis, frēgistis, frēgit

  [S Amīcī] [O nōs] [A in tantō perīculō] [V iūvērunt].
  Die Freunde haben uns in so großer Gefahr unterstützt.
  Our friends helped us in such great danger.
  not: iuvant, iūvimus, nōbīs
5: |
  [S Signum deōrum] [D pāstōribus] [V persuāsit].
  Das Zeichen der Götter überzeugte die Hirten.
  The sign of the gods convinced the shepherds.
  not: persuāsērunt, persuāsī, pāstōrēs

  [O Aquilam mortuam] [A in silvā] [V invēnimus].
  Wir haben im Wald einen toten Adler gefunden.
  We found a dead eagle in the wood.
  not: invēnistis, invēnērunt, aquila mortua
