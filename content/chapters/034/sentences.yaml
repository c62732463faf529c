1: |
  [S Captīvī] [A celeriter] [A ē castrīs] [V fugiunt].
  Die Gefangenen fliehen schnell aus dem Lager.
  The prisoners flee quickly from the camp.
  not: celer, celerem, captīvōs

  [S Cūstōdēs] [O portam] [A fortiter] [V dēfendunt].
  Die Wächter verteidigen das Tor tapfer.
  The guards defend the gate bravely.
  not: fortis, fortem, dēfendit
2: |
  [S Rēx] [D obsidibus] [A superbē] [V respondit].
  Der König antwortete den Geiseln hochmütig.
  The king answered the hostages arrogantly.
  not: superbī, superbīs, obsidēs

  [S Obsidēs] [A longē] [A ā patriā] [V absunt].
  Die Geiseln sind weit von der Heimat entfernt.
  The hostages are far away from their homeland.
  not: longī, longus, abest
3: |
  [S Dominus] [O servōs] [A crūdēliter] [V pūnīvit].
  Der Herr bestrafte die Sklaven grausam.
  The master punished the slaves cruelly.
  not: crūdēlēs, crūdēlem, servōrum

  [A Turpiter] [A ē proeliō] [V fūgistis].
  Ihr seid schändlich aus der Schlacht geflohen.
  You fled shamefully from the battle.
  not: turpis, turpem, fūgērunt
4: |
  [S Cīvēs] [A prō lībertāte] [A ācriter] [V pugnant].
  Die Bürger kämpfen erbittert für die Freiheit.
  The citizens are fighting fiercely for freedom.
  not: ācer, ācrem, cīvium

  [S Puella trīstis] [A vehementer] [V flet].
  Das traurige Mädchen weint heftig.
  The sad girl is weeping bitterly.
  not: puellam trīstem, puellae trīstī, flent
5: |
  [S Dux] [O viam] [A dīligenter] [V dēmōnstrat].
  Der Anführer zeigt sorgfältig den Weg.
  The leader carefully points out the way.
  not: ducem, viā, dēmōnstrant

  [S Agmen] [A tardē] [A ad pontem veterem] [V prōcēdit].
  Der Heereszug rückt langsam zur alten Brücke vor.
  The column advances slowly to the old bridge.
  not: tardus, tardī, prōcēdunt
6: |
  [S Senex dīves] [A miserē] [V vīvit].
  Der reiche alte Mann lebt elend.
  The rich old man lives wretchedly.
  not: miserī, miserōs, senem dīvitem

  [S Iūdicēs] [A iūstē] [V dēcrēvērunt].
  Die Richter haben gerecht entschieden.
  The judges have decided justly.
  not: iūstus, iūstōs, dēcrēvit
