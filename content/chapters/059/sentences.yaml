1: |
  [S Mātrōna] [O gemmās pretiōsissimās] [V ostentat].
  Die Dame zeigt stolz ihre kostbarsten Edelsteine.
  The lady shows off her most precious jewels.
  not: gemmās pretiōsiōrēs, gemmīs pretiōsissimīs, ostentant

  [S Hoc ōrnāmentum] [P omnium pulcherrimum] [V est].
  Dieses Schmuckstück ist das schönste von allen.
  This ornament is the most beautiful of all.
  not: omnium pulcherrimus, omnium pulcherrima, pulchrius
2: |
  [S Mercātor dīvitissimus] [A in urbe celeberrimā] [V habitat].
  Der sehr reiche Kaufmann wohnt in einer sehr belebten Stadt.
  The very rich merchant lives in a very crowded city.
  not: mercātōrem dīvitissimum, in urbem celeberrimam, in urbe celebriōre

  [S Haec puella] [D sorōrī] [P dissimillima] [V est].
  Dieses Mädchen ist seiner Schwester sehr unähnlich.
  This girl is very unlike her sister.
  not: sorōrem, dissimillimum, dissimillimae
3: |
  [S Rēx] [D fīliae cārissimae] [O speculum argenteum] [V dōnat].
  Der König schenkt seiner liebsten Tochter einen silbernen Spiegel.
  The king gives his dearest daughter a silver mirror.
  not: fīlia cārissima, fīliābus cārissimīs, speculī argenteī

  [S Columnae gracillimae] [O tēctum(tectum) ātriī] [V sustinent].
  Sehr schlanke Säulen tragen das Dach des Atriums.
  Very slender columns hold up the roof of the atrium.
  not: columnās gracillimās, columnae graciliōrēs, sustinet
4: |
  [S Aula rēgis(rex)] [A hortīs ēlegantissimīs] [V cingitur].
  Der Palast des Königs wird von sehr geschmackvollen Gärten umgeben.
  The king's palace is surrounded by very elegant gardens.
  not: hortōs ēlegantissimōs, hortō ēlegantissimō, cingit

  [S Rēgīna] [A hodiē] [O vestem splendidissimam] [V gerit].
  Die Königin trägt heute ihr prächtigstes Kleid.
  Today the queen is wearing her most splendid dress.
  not: vestem splendidiōrem, vestis splendidissima, rēgīnam
5: |
  [S Dux illūstrissimus] [O adversāriōs ācerrimōs] [V vīcit].
  Der hochberühmte Feldherr hat die erbittertsten Gegner besiegt.
  The very famous general defeated the fiercest opponents.
  not: ducem illūstrissimum, adversāriōs ācriōrēs, adversāriīs ācerrimīs

  [S Equitēs] [O iter facillimum] [V explōrant].
  Die Reiter erkunden den leichtesten Weg.
  The horsemen are exploring the easiest route.
  not: iter difficillimum, itinera facillima, explōrat
6: |
  [S Discipulus modestissimus] [O laudem] [V meret].
  Der bescheidenste Schüler verdient Lob.
  The most modest pupil deserves praise.
  not: discipulum modestissimum, discipulus modestus, laude

  [S Poēta] [O rēs difficillimās] [A verbīs simplicibus] [V exprimit].
  Der Dichter drückt die schwierigsten Dinge mit einfachen Worten aus.
  The poet expresses the most difficult things in simple words.
  not: rēs difficillimae, rēs difficiliōrēs, verba simplicia
