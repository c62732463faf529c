1: |
  [S Puella] [O lānam] [I texere] [V cōnātur].
  Das Mädchen versucht, Wolle zu weben.
  The girl is trying to weave wool.
  not: cōnantur, cōnāris, lānae

  [S Dux] [O mīlitēs] [V hortātus est], {sub [C quod(quod-because)] [O hostem] [V verēbantur]}.
  Der Anführer ermunterte die Soldaten, weil sie den Feind fürchteten.
  The leader encouraged the soldiers because they feared the enemy.
  not: hortātī sunt, verēbuntur, verēbāmur
2: |
  [S Fēmina perīta] [D nōbīs] [O artificium] [V pollicita est].
  Die erfahrene Frau hat uns ein Kunstwerk versprochen.
  The skilled woman has promised us a work of art.
  not: pollicitus est, pollicēbitur, artificiō

  [V Arbitror] {aci [S hospitēs] [O hoc artificium] [V mīrārī]}.
  Ich glaube, dass die Gäste dieses Kunstwerk bewundern.
  I think that the guests admire this work of art.
  not: arbitrātur, mīrātur, mīrāre
3: |
  [S Līberī(liberi)] [O arāneam candidam] [V intuentur].
  Die Kinder betrachten eine weiße Spinne.
  The children are looking at a white spider.
  not: intuētur, intuēminī, arāneae candidae

  {main [S Poēta] [V glōriātur]}, {main [C sed] [S nēmō] [O eum] [V admīrātur]}.
  Der Dichter prahlt, aber niemand bewundert ihn.
  The poet boasts, but nobody admires him.
  not: glōrior, admīrantur, ab eō
4: |
  [S Gener] [O culpam] [V fassus est].
  Der Schwiegersohn hat seine Schuld zugegeben.
  The son-in-law has admitted his guilt.
  not: fassa est, fatēbitur, generum

  [O Deōs] [V precāmur], {sub [C quod(quod-because)] [S hostēs] [D urbī] [V minantur]}.
  Wir beten zu den Göttern, weil die Feinde der Stadt drohen.
  We are praying to the gods because the enemy are threatening the city.
  not: precāminī, urbem, minātur
5: |
  [S Pāstōrēs] [O gregem] [A ā ferīs(fera) immānibus] [V tuēbantur].
  Die Hirten schützten die Herde vor riesigen wilden Tieren.
  The shepherds were protecting the flock from huge wild animals.
  not: tuēbātur, tuēbuntur, grex

  [V Imitāre] [O sorōrem], [Voc Mārce]!
  Ahme deine Schwester nach, Marcus!
  Imitate your sister, Marcus!
  not: imitārī, imitāminī, sorōrī
6: |
  [V Suspicāmur] {aci [S nautam] [O mercem] [A occultē(occulte)] [V vēndidisse]}.
  Wir vermuten, dass der Seemann die Ware heimlich verkauft hat.
  We suspect that the sailor has secretly sold the merchandise.
  not: suspicantur, nauta, merx

  [S Fūrēs] [A post cognitiōnem] [O scelus] [V cōnfessī sunt].
  Die Diebe gestanden nach der Untersuchung ihr Verbrechen.
  The thieves confessed their crime after the inquiry.
  not: cōnfessus est, cōnfitēbuntur, fūribus
