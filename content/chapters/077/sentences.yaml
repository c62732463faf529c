1: |
  [S Populus] [O virum clēmentem] [P cōnsulem] [V creat].
  Das Volk wählt einen milden Mann zum Konsul.
  The people elect a merciful man consul.
  not: cōnsul, cōnsulī, creātur

  [A Mox] [P collēga meus] [V fīēs(fieri)].
  Bald wirst du mein Amtskollege werden.
  You will soon become my colleague.
  not: collēgam meum, fīēbās, fīet
2: |
  [S Patruus] [P victor] [V dēclārātus est].
  Der Onkel ist zum Sieger erklärt worden.
  The uncle has been declared the winner.
  not: victōrem, victōrī, dēclārāvit

  [A Rārō(raro)] [V fit(fieri)], {sub [C ut] [S captīvī] [V ēvādant]}.
  Es geschieht selten, dass Gefangene entkommen.
  It rarely happens that prisoners escape.
  not: facit, fīunt, ēvādunt
3: |
  [S Cupīdō(cupido) glōriae] [O hominēs] [P audācēs] [V facit].
  Das Verlangen nach Ruhm macht die Menschen kühn.
  The desire for glory makes people bold.
  not: audācibus, fit, audāx

  [S Nympha] {pc [A in silvīs] [V vēnāns]} [P fessa] [V facta(fieri) est].
  Während die Nymphe in den Wäldern jagte, wurde sie müde.
  While hunting in the woods, the nymph became tired.
  not: fessam, fēcit, vēnantem
4: |
  [S Brachia tenera nymphae(gen)] [P dūra] [V fīunt(fieri)].
  Die zarten Arme der Nymphe werden hart.
  The nymph's tender arms become hard.
  not: dūrae, dūrīs, faciunt

  [S Rādīcēs laurī] [A paulātim] [P longiōrēs] [V fīēbant(fieri)].
  Die Wurzeln des Lorbeerbaums wurden allmählich länger.
  The roots of the laurel were gradually becoming longer.
  not: longiōra, fīent, faciēbant
5: |
  [S Iter longum] [O equōs] [P lentōs] [V reddidit].
  Der lange Weg hat die Pferde langsam gemacht.
  The long journey has made the horses slow.
  not: lentī, lentīs, equī

  [I Fierī(fieri)] [V potest], {sub [C ut] [O fūrem] [V assequāmur]}.
  Es kann geschehen, dass wir den Dieb einholen.
  It may happen that we catch up with the thief.
  not: facere, assequimur, fūrī
6: |
  [S Cibus] [A sale] [P melior] [V fit(fieri)].
  Das Essen wird durch Salz besser.
  Food is made better by salt.
  not: meliōrem, facit, fīunt

  [A Per fenestram] [A plānē] [V vidēmus], {iq [S quid] [V fīat(fieri)]}.
  Durch das Fenster sehen wir deutlich, was geschieht.
  Through the window we see clearly what is happening.
  not: fit, fieret, faciat
