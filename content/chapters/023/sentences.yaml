1: |
  [S Nympha] [O sē] [A in aquā] [V aspicit].
  Die Nymphe sieht sich im Wasser an.
  The nymph looks at herself in the water.
  not: eam, sibi, aspiciunt

  [S Poēta] [O librōs suōs] [V laudat].
  Der Dichter lobt seine eigenen Bücher.
  The poet praises his own books.
  not: librōs eius, librīs suīs, laudant

  [S Claudia] [O Mārcum et catulum eius] [V dīligit].
  Claudia liebt Marcus und seinen Welpen.
  Claudia loves Marcus and his puppy.
  not: Mārcum et catulum suum, Mārcum et catulum eōrum, dīligunt

  [S Nympha] [V dīcit] {aci [S sē] [O pāstōrem] [V dīligere]}.
  Die Nymphe sagt, dass sie den Hirten liebt.
  The nymph says that she loves the shepherd.
  not: sibi, dīlēxisse, pāstor
2: |
  [S Iuppiter] [O sē] [A in taurum] [V mūtāvit].
  Jupiter verwandelte sich in einen Stier.
  Jupiter changed himself into a bull.
  not: eum, sibi, in taurō

  [S Puellae] [D sibi] [O flōrēs] [V emunt].
  Die Mädchen kaufen sich Blumen.
  The girls buy themselves flowers.
  not: eīs, sē, emit

  [S Nauta] [V scrībit] {aci [S sē] [O uxōrem suam] [V dēsīderāre]}.
  Der Seemann schreibt, dass er seine Frau vermisst.
  The sailor writes that he misses his wife.
  not: sibi, uxōrī suae, dēsīderāvisse

  [S Puerī] [V negant] {aci [S sē] [O poenam] [V timēre]}.
  Die Jungen leugnen, dass sie die Strafe fürchten.
  The boys deny that they fear the punishment.
  not: sibi, timuisse, poena
3: |
  [S Mōnstrum] [O sē] [A in spēluncam suam] [V recēpit].
  Das Ungeheuer zog sich in seine Höhle zurück.
  The monster withdrew into its cave.
  not: eum, sibi, in spēluncā suā

  [S Pāstōrēs] [O sē] [A saxīs] [V dēfendērunt].
  Die Hirten verteidigten sich mit Steinen.
  The shepherds defended themselves with stones.
  not: eōs, sibi, saxa

  [S Herculēs] [V nārrat] {aci [S sē] [O mōnstrum ferum] [V vīcisse]}.
  Herkules erzählt, dass er ein wildes Ungeheuer besiegt hat.
  Hercules relates that he has defeated a wild monster.
  not: sibi, vincere, mōnstrō(monstrum) ferō

  [S Iūlia] [V putat] {aci [S eum] [A in spēluncā] [V esse]}.
  Julia glaubt, dass er in der Höhle ist.
  Julia thinks that he is in the cave.
  not: sē, is, fuisse
4: |
  [S Puer] [O sē] [A sagittā] [V vulnerāvit].
  Der Junge hat sich mit einem Pfeil verletzt.
  The boy has injured himself with an arrow.
  not: eum, sibi, sagittam

  {main [S Herculēs] [O leōnem] [V cēpit]} {main [C et] [O collum eius] [V pressit]}.
  Herkules fasste den Löwen und drückte dessen Hals zu.
  Hercules caught the lion and squeezed its neck.
  not: collum suum, collum eōrum, pressī

  [S Agricolae] [V dīcunt] {aci [S vītam suam] [P dūram] [V esse]}.
  Die Bauern sagen, dass ihr Leben hart ist.
  The farmers say that their life is hard.
  not: vītae suae, dūra, dūrōs

  [S Mīlitēs] [O multās sagittās] [A sēcum] [V portant].
  Die Soldaten tragen viele Pfeile bei sich.
  The soldiers carry many arrows with them.
  not: mēcum, multīs sagittīs, portat
5: |
  [S Fīdus] [A hodiē] [O sē] [A bene] [V gessit].
  Fidus hat sich heute gut benommen.
  Fidus has behaved well today.
  not: eum, sibi, gessī

  [S Dux superbus] [O virtūtem suam] [A semper] [V laudat].
  Der hochmütige Feldherr lobt immer seine eigene Tapferkeit.
  The arrogant general always praises his own courage.
  not: virtūtem eius, virtūte suā, laudant

  [S Senex] [V dīcit] {aci [S sē] [A vix] [I surgere] [V posse]}.
  Der alte Mann sagt, dass er kaum aufstehen kann.
  The old man says that he can hardly get up.
  not: sibi, is, potuisse

  [S Mulierēs] [V dīcunt] {aci [S sē] [O eam fāmam] [A modo] [V audīvisse]}.
  Die Frauen sagen, dass sie dieses Gerücht eben gehört haben.
  The women say that they heard that rumour just now.
  not: sibi, eae, audīre
