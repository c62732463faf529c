1: |
  [S Hostēs], {rel [S quī] [O urbem] [V oppugnābant]}, [A ad moenia] [V accessērunt].
  Die Feinde, die die Stadt angriffen, rückten an die Stadtmauer heran.
  The enemies who were attacking the city came up to the walls.
  not: quōs, quibus, oppugnābat

  [S Equus], {rel [O quem] [S Graecī] [V aedificāvērunt]}, [P ligneus] [V erat].
  Das Pferd, das die Griechen bauten, war aus Holz.
  The horse that the Greeks built was made of wood.
  not: quī, quod(qui), ligneum

  [S Spēlunca], {rel [A in quā] [S leō] [V latet]}, [P magna] [V est].
  Die Höhle, in der der Löwe verborgen ist, ist groß.
  The cave in which the lion lies hidden is large.
  not: in quō, in quibus, leōnem

  [S Moenia], {rel [O quae] [V vidēmus]}, [P alta] [V sunt].
  Die Mauern, die wir sehen, sind hoch.
  The walls that we see are high.
  not: quās, quōs, altae
2: |
  [S Hasta], {rel [O quam(qui)] [S sacerdōs] [V iēcit]}, [P longa] [V erat].
  Die Lanze, die der Priester warf, war lang.
  The spear that the priest threw was long.
  not: quae, quem, sacerdōtem

  [V Cavēte] [O īnsidiās], {rel [O quās] [S hostēs] [V parant]}!
  Hütet euch vor dem Hinterhalt, den die Feinde vorbereiten!
  Beware of the ambush that the enemies are preparing!
  not: quem, quae, īnsidiae

  [S Sacerdōs], {rel [D cui] [S nēmō] [V crēdēbat]}, [O cīvēs] [V monuit].
  Der Priester, dem niemand glaubte, warnte die Bürger.
  The priest, whom nobody believed, warned the citizens.
  not: quem, cuius, quibus

  [S Mīles], {rel [S cuius hasta] [A in terrā] [V iacet]}, [V dormit].
  Der Soldat, dessen Lanze auf der Erde liegt, schläft.
  The soldier whose spear is lying on the ground is sleeping.
  not: quōrum hasta, cuius hastam, mīlitem
3: |
  [S Arx], {rel [O quam(qui)] [S hostēs] [V incendērunt]}, [A adhūc] [V ārdet].
  Die Burg, die die Feinde angezündet haben, brennt immer noch.
  The citadel that the enemies set on fire is still burning.
  not: quae, quem, arcem

  [S Flammae] [O templum], {rel [S quod(qui)] [A in arce] [V stābat]}, [V dēlēvērunt].
  Die Flammen zerstörten den Tempel, der auf der Burg stand.
  The flames destroyed the temple that stood on the citadel.
  not: quī, quem, dēlēvit

  [S Nōnnūllī cīvēs], {rel [S quōrum vīllae] [V ārdēbant]}, [O aquam] [V portābant].
  Einige Bürger, deren Landhäuser brannten, trugen Wasser.
  Some citizens, whose country houses were burning, were carrying water.
  not: cuius vīllae, quōrum vīllās, ārdēbat

  [S Ignis] [O librōs], {rel [O quōs] [S pater] [V amābat]}, [V dēlēvit].
  Das Feuer vernichtete die Bücher, die der Vater liebte.
  The fire destroyed the books that Father loved.
  not: quī, quās, dēlēvērunt
4: |
  [S Cōpiae], {rel [O quās] [S imperātor] [V dūcēbat]}, [O montem] [V occupāvērunt].
  Die Truppen, die der Feldherr führte, besetzten den Berg.
  The troops that the general was leading seized the mountain.
  not: quae, quārum, occupāvit

  [S Numerus nāvium], {rel [S quae] [O frūmentum] [V vehunt]}, [P magnus] [V est].
  Die Zahl der Schiffe, die Getreide befördern, ist groß.
  The number of ships that carry grain is large.
  not: quārum, quās, magna

  [O Hostēs], {rel [S quī] [A in silvā] [V latēbant]}, [V oppressimus].
  Wir überwältigten die Feinde, die im Wald verborgen waren.
  We overwhelmed the enemies who lay hidden in the wood.
  not: quōs, quibus, oppressērunt

  [A Praetereā] [O oppidum], {rel [A in quō] [S rēx] [V habitābat]}, [V occupāvērunt].
  Außerdem besetzten sie die Stadt, in der der König wohnte.
  Moreover, they seized the town in which the king lived.
  not: in quā, in quibus, rēgem
5: |
  [S Prīnceps], {rel [D cui] [S cīvēs] [V pārent]}, [P aequus] [V est].
  Der Fürst, dem die Bürger gehorchen, ist gerecht.
  The chief whom the citizens obey is fair.
  not: quem, quibus, aequum

  [S Senex], {rel [O quem] [V cōnsuluimus]}, [O nihil] [V respondit].
  Der alte Mann, den wir um Rat fragten, antwortete nichts.
  The old man whom we consulted said nothing in reply.
  not: cui, quī, senem

  [S Cīvitātēs], {rel [A quibuscum] [O pācem] [V fēcimus]}, [O frūmentum] [V mittunt].
  Die Staaten, mit denen wir Frieden geschlossen haben, schicken Getreide.
  The states with which we have made peace send grain.
  not: quācum, quās, mittit

  [S Scelus], {rel [A ob quod(qui)] [S prīnceps] [V fūgit]}, [P magnum] [V erat].
  Das Verbrechen, wegen dessen der Fürst floh, war groß.
  The crime on account of which the chief fled was a great one.
  not: ob quem, ob quae, magnus
6: |
  [S Poēta], {rel [O cuius carmina] [V legimus]}, [P nōtus] [V est].
  Der Dichter, dessen Gedichte wir lesen, ist bekannt.
  The poet whose poems we are reading is well known.
  not: quōrum carmina, cuius carminibus, nōtum

  [S Exempla], {rel [O quae] [S magister] [V dēlēgit]}, [D nōbīs] [V placent].
  Die Beispiele, die der Lehrer ausgewählt hat, gefallen uns.
  The examples that the teacher has chosen please us.
  not: quam(qui), quōs, placet

  [S Discipulī], {rel [S quī] [A parum] [V dormiunt]}, [A male(male)] [V discunt].
  Schüler, die zu wenig schlafen, lernen schlecht.
  Pupils who sleep too little learn badly.
  not: quōs, quae, dormit

  [S Amīcitia] [P dōnum] [V est], {rel [O quod(qui)] [S nātūra] [D hominibus] [V dedit]}.
  Die Freundschaft ist ein Geschenk, das die Natur den Menschen gegeben hat.
  Friendship is a gift that nature has given to human beings.
  not: quem, cui, nātūram
