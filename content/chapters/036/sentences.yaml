1: |
  [S Tempestās] [O classem] [V dēlēverat].
  Ein Sturm hatte die Flotte zerstört.
  A storm had destroyed the fleet.
  not: dēlēverant, dēlēbat, classis

  [A Nūper] [A ad ōram] [V pervēnerāmus].
  Wir waren vor Kurzem an die Küste gelangt.
  We had recently reached the coast.
  not: pervēnimus, pervēnerant, pervēnerātis
2: |
  [S Rēx] [O amīcōs] [A in rēgiam] [V convocāverat].
  Der König hatte seine Freunde in den Palast zusammengerufen.
  The king had summoned his friends to the palace.
  not: convocāvit, convocāverant, amīcōrum

  [P Laetī] [V erāmus], {sub [C quia] [O nōs] [A hospitiō] [V excēperātis]}.
  Wir waren froh, weil ihr uns gastfreundlich aufgenommen hattet.
  We were happy because you had received us with hospitality.
  not: excēperāmus, excipitis, nōbīs
3: |
  [S Fēmina] [D virō fidēlī] [V nūpserat].
  Die Frau hatte einen treuen Mann geheiratet.
  The woman had married a faithful man.
  not: virum fidēlem, nūpsit, nūpserant

  [A Multīs prōmissīs] [O mē] [V fefellerās].
  Du hattest mich mit vielen Versprechen getäuscht.
  You had deceived me with many promises.
  not: fefelleram, fallēbās, mihi
4: |
  [S Puella īnfēlīx] [V flēbat], {sub [C quia] [S amīcae] [O eam] [V dēseruerant]}.
  Das unglückliche Mädchen weinte, weil die Freundinnen es im Stich gelassen hatten.
  The unhappy girl was crying because her friends had abandoned her.
  not: dēseruerat, dēserunt, eī

  [S Dolor] [O mē] [A domī] [V retinuerat].
  Der Schmerz hatte mich zu Hause festgehalten.
  The pain had kept me at home.
  not: retinueram, retinēbat, dolōrem
5: |
  [O Puerum improbum] [A saepe] [V reprehenderam].
  Ich hatte den unverschämten Jungen oft getadelt.
  I had often scolded the shameless boy.
  not: reprehenderat, reprehendēbam, puerō improbō

  [S Tempestās] [P causa morae] [V fuerat].
  Ein Sturm war der Grund der Verzögerung gewesen.
  A storm had been the cause of the delay.
  not: erat, fuerant, causam morae
6: |
  [S Rēx sapiēns] [A diū] [O imperium] [V obtinuerat].
  Der weise König hatte lange die Herrschaft innegehabt.
  The wise king had held power for a long time.
  not: obtinuerant, obtinet, rēgem sapientem

  [S Virī honestī] [O lībertātem commūnem] [V dēfenderant].
  Ehrenhafte Männer hatten die gemeinsame Freiheit verteidigt.
  Honourable men had defended their common freedom.
  not: dēfendērunt, dēfenderat, lībertātī commūnī
