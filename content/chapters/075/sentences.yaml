1: |
  [S Cūstōdēs] [O tyrannum] [A semper] [V sequuntur].
  Die Wächter folgen dem Tyrannen immer.
  The guards always follow the tyrant.
  not: tyrannō, sequitur, sequimur

  [S Cīvēs] [A dē iniūriīs] [V loquuntur], {rel [O quās] [V passī sunt]}.
  Die Bürger sprechen über die Ungerechtigkeiten, die sie erlitten haben.
  The citizens are speaking about the wrongs that they have suffered.
  not: loquitur, quibus, passī sumus
2: |
  [S Medicus] [O remediō novō] [V ūtitur].
  Der Arzt benutzt ein neues Heilmittel.
  The doctor is using a new remedy.
  not: remedium novum, ūtuntur, ūteris

  {sub [C Sī] [O hoc remedium] [V expertus eris]}, [O somnō] [V fruēris].
  Wenn du dieses Heilmittel ausprobierst, wirst du den Schlaf genießen.
  If you try this remedy, you will enjoy your sleep.
  not: somnum, expertus erās, fruētur
3: |
  [A Ante ortum sōlis] [A ē colōniā] [V proficīscēmur].
  Vor Sonnenaufgang werden wir aus der Kolonie aufbrechen.
  We shall set out from the colony before sunrise.
  not: proficīscentur, profectī sumus, proficīscēminī

  {main [S Mīlitēs] [A ē nāvibus] [V ēgrediuntur]} {main [C et] [O colōniā] [V potiuntur]}.
  Die Soldaten steigen aus den Schiffen und bemächtigen sich der Kolonie.
  The soldiers come out of the ships and take possession of the colony.
  not: colōniam, ēgreditur, potīmur
4: |
  [S Omnēs], {rel [S quī] [V nātī(nasci) sunt]}, [V morientur].
  Alle, die geboren worden sind, werden sterben.
  All who have been born will die.
  not: nātus est, moriētur, moriēbantur

  [S Puer] [A in gremiō mātris] [A dē frātre] [V queritur].
  Der Junge beklagt sich auf dem Schoß der Mutter über seinen Bruder.
  On his mother's lap the boy complains about his brother.
  not: quaerit, queruntur, quereris
5: |
  [S Cōpiae equestrēs] [O officiō] [A bene] [V fūnctae sunt].
  Die berittenen Truppen haben ihre Pflicht gut erfüllt.
  The mounted troops have performed their duty well.
  not: officium, fūnctī sunt, fungentur

  [S Avēs] [O partim sēminibus, partim pōmīs] [V vēscuntur].
  Die Vögel ernähren sich teils von Samen, teils von Früchten.
  The birds feed partly on seeds and partly on fruit.
  not: vēscitur, vēscimur, avium
6: |
  [S Convīva] [O ēnsis(gen)] [V oblītus est], {rel [S quī] [A suprā caput] [V pendēbat]}.
  Der Gast vergaß das Schwert, das über seinem Kopf hing.
  The guest forgot the sword that was hanging above his head.
  not: ēnse, oblīta sunt, quod

  [S Tyrannus] [D cūstōdibus] [V īrāscitur], {sub [C quod(quod-because)] [S perīculum] [V imminet]}.
  Der Tyrann zürnt den Wächtern, weil Gefahr droht.
  The tyrant is angry with the guards because danger is threatening.
  not: cūstōdēs, īrāscuntur, imminent
