1: |
  [S Equitēs] [D sociīs] [A subsidiō(dat)] [V vēnērunt].
  Die Reiter kamen den Verbündeten zu Hilfe.
  The horsemen came to the help of the allies.
  not: sociōs, subsidiī, vēnit

  [S Nix] [D mīlitibus] [P impedīmentō(dat)] [V erat].
  Der Schnee war für die Soldaten ein Hindernis.
  The snow was a hindrance to the soldiers.
  not: mīlitēs, impedīmentī, nivem

  [S Puella] [P magnō ingeniō(abl) praedita] [V est].
  Das Mädchen ist mit großer Begabung ausgestattet.
  The girl is endowed with great talent.
  not: magnō ingeniō praeditum, magnum ingenium, puellam

  [S Tyrannus] [O cīvēs] [O lībertāte] [V prīvāvit].
  Der Tyrann beraubte die Bürger ihrer Freiheit.
  The tyrant deprived the citizens of their freedom.
  not: lībertātem, lībertātī, cīvium
2: |
  [S Victōria] [D imperātōrī] [P decorī] [V fuit].
  Der Sieg brachte dem Feldherrn Ehre.
  The victory brought glory to the general.
  not: imperātōrem, decore, victōriam

  [S Fuga] [D mīlitī ignāvō] [P dēdecorī] [V erat].
  Die Flucht war für den feigen Soldaten eine Schande.
  His flight was a disgrace to the cowardly soldier.
  not: mīlitem ignāvum, dēdecore, fugam

  [S Haec verba] [P rēge indigna] [V sunt].
  Diese Worte sind eines Königs unwürdig.
  These words are unworthy of a king.
  not: rēge indignī, rēge digna, est

  [S Frāter maior nātū] [O vīnō] [V abstinet].
  Der ältere Bruder verzichtet auf Wein.
  The elder brother abstains from wine.
  not: in vīnum, frātrī maiōrī nātū, abstinent
3: |
  [S Bellum] [D agricolīs] [P magnō dētrīmentō(dat)] [V fuit].
  Der Krieg brachte den Bauern großen Schaden.
  The war did great harm to the farmers.
  not: agricolās, magna dētrīmenta, fuērunt

  [S Dux] {pc [O virtūte mīlitum] [V frētus]} [O proelium] [V commīsit].
  Im Vertrauen auf die Tapferkeit der Soldaten begann der Anführer die Schlacht.
  Relying on the courage of his soldiers, the leader joined battle.
  not: virtūtem mīlitum, frētum, proeliī

  [S Pīrātae] [O mercātōrem] [O aurō] [V spoliāvērunt].
  Die Piraten beraubten den Kaufmann seines Goldes.
  The pirates robbed the merchant of his gold.
  not: aurī, mercātōrī, spoliātī sunt

  [S Mūrī] [O hostēs] [A ab urbe] [V arcent].
  Die Mauern halten die Feinde von der Stadt fern.
  The walls keep the enemy away from the city.
  not: ad urbem, hostium, arcentur
4: |
  [S Scrība] [A iussū rēgis] [O epistulam] [A magnā cūrā] [V scrīpsit].
  Der Schreiber schrieb den Brief auf Befehl des Königs mit großer Sorgfalt.
  By order of the king, the scribe wrote the letter with great care.
  not: magnam cūram, magnae cūrae, scrībam

  [D Mīlitibus] [O stīpendiō] [V opus est].
  Die Soldaten brauchen Sold.
  The soldiers need pay.
  not: mīlitēs, mīlitum, opus erat

  [S Hoc cognōmen] [D victōrī] [P honōrī] [V erat].
  Dieser Beiname war für den Sieger eine Ehre.
  This surname was an honour for the victor.
  not: victōrem, honōre, honōrem

  [S Vir magnā prūdentiā] [O cōnsilium] [A cum(cum-with) amīcō] [V commūnicāvit].
  Ein Mann von großer Klugheit teilte seinen Plan einem Freund mit.
  A man of great good sense shared his plan with a friend.
  not: virum magnā prūdentiā, cōnsiliō, amīcum
5: |
  [S Cōnsul] [O līctōrēs] [D lēgātīs] [A praesidiō(dat)] [V relīquit].
  Der Konsul ließ den Gesandten die Liktoren zum Schutz zurück.
  The consul left the lictors as protection for the envoys.
  not: lēgātōs, praesidiī, līctōrum

  [S Secūrēs līctōrum] [D populō] [P terrōrī] [V erant].
  Die Beile der Liktoren waren für das Volk ein Schrecken.
  The axes of the lictors were a source of terror to the people.
  not: populum, terrōre, erat

  [S Tyrannus] [D omnibus] [P invīsus] [V erat].
  Der Tyrann war allen verhasst.
  The tyrant was hateful to everyone.
  not: omnēs, omnium, invīsō

  [S Cēnsor] [O senātōrem] [A magnā sevēritāte] [V notāvit].
  Der Zensor tadelte den Senator mit großer Strenge.
  The censor censured the senator with great severity.
  not: magnam sevēritātem, magnae sevēritātī, senātōrī
6: |
  [S Hic praecō] [O cēterōs] [A vōce] [V superat].
  Dieser Herold übertrifft die Übrigen an Stimmkraft.
  This herald surpasses the others in strength of voice.
  not: vōcem, vōcī, cēterīs

  [S Septendecim nāvēs] [A tempestāte] [V afflīctae sunt].
  Siebzehn Schiffe wurden durch den Sturm beschädigt.
  Seventeen ships were damaged by the storm.
  not: tempestātī, tempestātem, afflīxērunt

  [S Puerī] {pc [A invidiā] [V adductī]} [O victōrem] [V illūdunt].
  Von Neid getrieben, verspotten die Jungen den Sieger.
  Prompted by envy, the boys mock the winner.
  not: invidiam, invidiae, adductōs

  [S Agrī] [A lātē] [O aquā] [V carēbant].
  Den Feldern fehlte weithin das Wasser.
  Far and wide the fields lacked water.
  not: aquam, aqua, agrīs
