title: Mūs rūsticus et mūs urbānus | Die Landmaus und die Stadtmaus | The country mouse and the town mouse
laterWords: [triclinium]
sentences: |
  Mūs rūsticus mūrem urbānum(acc m) in casam parvam invītat.
  Eine Landmaus lädt eine Stadtmaus in ihre kleine Hütte ein.
  A country mouse invites a town mouse to his little cottage.

  Frūmentum(acc) et paucās herbās in mēnsā pōnit, sed cēna mūrī urbānō(dat m) nōn placet.
  Sie legt Getreide und ein paar Kräuter auf den Tisch, aber das Essen gefällt der Stadtmaus nicht.
  He puts grain and a few herbs on the table, but the dinner does not please the town mouse.

  "Quam misera(nom sg f) est vīta(nom) tua(nom sg f)!" inquit mūs urbānus. "Venī mēcum: apud nōs(acc) nihil(nom) dēest."
  "Wie elend dein Leben ist!", sagt die Stadtmaus. "Komm mit mir: Bei uns fehlt nichts."
  "How wretched your life is!" says the town mouse. "Come with me: at our house nothing is lacking."

  Itaque mūrēs(nom) in oppidum(acc) properant et trīclīnium(acc) pulchrum(acc n) intrant.
  Deshalb eilen die Mäuse in die Stadt und betreten ein schönes Speisezimmer.
  And so the mice hurry into town and enter a beautiful dining room.

  Dominus abest, cēterī(nom) dormiunt, mēnsa(nom) cibōrum bonōrum(m) plēna(nom sg f) est.
  Der Hausherr ist fort, die Übrigen schlafen, der Tisch ist voll von guten Speisen.
  The master is away, the others are asleep, and the table is full of good food.

  Mūrēs(nom) laetī(nom pl) nōn sōlum carnem edunt, sed etiam vīnum(acc) bibunt.
  Die fröhlichen Mäuse fressen nicht nur Fleisch, sondern trinken auch Wein.
  The happy mice not only eat meat but also drink wine.

  Subitō magnī(nom pl) canēs(nom) adsunt et lātrant.
  Plötzlich sind große Hunde da und bellen.
  Suddenly some big dogs are there, barking.

  Mūrēs(nom) miserī(nom pl) cūncta(acc) relinquunt et diū locum tūtum(acc m) quaerunt.
  Die armen Mäuse lassen alles zurück und suchen lange einen sicheren Platz.
  The poor mice leave everything behind and spend a long time looking for a safe place.

  Tum mūs rūsticus "Valē!" inquit. "Cibī(nom) vestrī(vester nom pl) bonī(nom pl) sunt, sed vīta(nom) tūta(nom sg f) et lībera(nom sg f) mihi magis placet."
  Da sagt die Landmaus: "Leb wohl! Eure Speisen sind gut, aber ein sicheres und freies Leben gefällt mir besser."
  Then the country mouse says, "Goodbye! Your food is good, but a safe and free life pleases me more."

  Statim in agrōs currit et ibi sine timōre frūmentum(acc) edit.
  Sofort läuft sie auf die Felder und frisst dort ohne Angst ihr Getreide.
  At once he runs to the fields, and there he eats his grain without fear.
questions: |
  Was setzt die Landmaus ihrem Gast vor? | What does the country mouse serve his guest?
  - Fleisch und Wein | Meat and wine
  + Getreide und Kräuter | Grain and herbs
  - Getreide und Wein | Grain and wine

  Warum können die Mäuse in der Stadt zunächst ungestört fressen? | Why can the mice eat in peace at first in the town?
  + Der Hausherr ist fort und die anderen schlafen | The master is away and the others are asleep
  - Der Hausherr schläft und die anderen sind fort | The master is asleep and the others are away
  - Der Hausherr ist mit den Hunden auf dem Feld | The master is in the fields with the dogs

  Was sagt die Landmaus zum Abschied? | What does the country mouse say as he leaves?
  - Das Essen in der Stadt schmeckt schlecht | The food in town tastes bad
  - Die Stadtmaus soll mit aufs Land kommen | The town mouse should come to the country
  + Sicherheit ist besser als gutes Essen | Safety is better than good food
