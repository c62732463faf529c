1: |
  [S Dominus] [D servō] [O nummōs] [V dōnat].
  Der Herr schenkt dem Sklaven Münzen.
  The master gives coins to the slave.
  not: servum, dominō, dōnant

  [S Puella] [D fēminīs] [O templum deae] [V mōnstrat].
  Das Mädchen zeigt den Frauen den Tempel der Göttin.
  The girl shows the women the temple of the goddess.
  not: fēminās, fēminārum, mōnstrant
2: |
  [S Forum] [D populō] [V placet].
  Das Forum gefällt dem Volk.
  The forum pleases the people.
  not: populum, populus, placent

  {main [D Dominō] [S equī] [V sunt]}, {main [D puerō] [C autem] [S catulus] [V est]}.
  Der Herr hat Pferde, der Junge aber hat einen Welpen.
  The master has horses, but the boy has a puppy.
  not: equōs, puer
3: |
  [S Turba] [D templō] [V appropinquat].
  Die Menschenmenge nähert sich dem Tempel.
  The crowd is approaching the temple.
  not: templī, templīs, turbam

  [S Ancilla] [D nautae] [O aquam] [V praebet].
  Die Sklavin reicht dem Seemann Wasser.
  The slave woman offers the sailor water.
  not: nautam, nautīs, ancillam
4: |
  {sub [C Sī] [S dea] [D nautīs] [V favet]}, [S ventus] [D nāviculae] [V nōn nocet].
  Wenn die Göttin den Seeleuten gewogen ist, schadet der Wind dem Boot nicht.
  If the goddess favours the sailors, the wind does not harm the boat.
  not: nautās, nāviculam

  [S Puerī] [D magistrō] [O grātiam] [V dēbent].
  Die Jungen schulden dem Lehrer Dank.
  The boys owe the teacher thanks.
  not: magistrum, puerīs, dēbet
5: |
  [S Fīlius] [A diū] [D librīs] [V studet].
  Der Sohn beschäftigt sich lange mit den Büchern.
  The son studies the books for a long time.
  not: librōs, cum librīs, librō

  [S Catulus] [D puellae] [A iterum] [V pāret].
  Der Welpe gehorcht dem Mädchen wieder.
  The puppy obeys the girl again.
  not: puellam, puellīs, catulō
