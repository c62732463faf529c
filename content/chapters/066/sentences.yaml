1: |
  {sub [C Nisi] [S puer] [P temerārius] [V fuisset]}, [O currum] [V nōn cōnscendisset].
  Wenn der Junge nicht leichtsinnig gewesen wäre, hätte er den Wagen nicht bestiegen.
  If the boy had not been reckless, he would not have mounted the chariot.
  not: fuerat, nōn cōnscenderet, temerārium

  {sub [C Sī] [O frēna] [V tenuissēs]}, [S equī] [V nōn fūgissent].
  Wenn du die Zügel festgehalten hättest, wären die Pferde nicht geflohen.
  If you had held the reins, the horses would not have fled.
  not: tenuissem, nōn fugerent, nōn fūgerant
2: |
  {sub [C Sī] [S stēllae] [V lūxissent]}, [O portum] [V invēnissēmus].
  Wenn die Sterne geleuchtet hätten, hätten wir den Hafen gefunden.
  If the stars had shone, we would have found the harbour.
  not: lūxisset, invenīrēmus, invēnissent

  {sub [C Sī] [P timidus] [V fuissem]}, [S via ardua] [O mē] [V dēterruisset].
  Wenn ich ängstlich gewesen wäre, hätte mich der steile Weg abgeschreckt.
  If I had been timid, the steep road would have deterred me.
  not: fueram, dēterruissem, dēterrita esset
3: |
  {sub [C Nisi] [S fluvius] [P rapidus] [V fuisset]}, [V natāvissēmus].
  Wenn der Fluss nicht reißend gewesen wäre, wären wir geschwommen.
  If the river had not been swift, we would have swum.
  not: fuissent, natāvimus, natāvissētis

  {sub [C Nisi] [S gemma] [V fulsisset]}, [O eam(is)] [V nōn vīdissem].
  Wenn der Edelstein nicht geglänzt hätte, hätte ich ihn nicht gesehen.
  If the jewel had not gleamed, I would not have seen it.
  not: fulserat, nōn vidērem, nōn vīdisset
4: |
  {sub [C Sī] [S vīlla] [V flagrāvisset]}, [O fūmum] [V vīdissētis].
  Wenn das Landhaus gebrannt hätte, hättet ihr den Rauch gesehen.
  If the country house had been on fire, you would have seen the smoke.
  not: flagrāvissent, vīdistis, fūmus

  {sub [C Sī] [S imber] [V cecidisset]}, [S agrī] [P siccī] [V nōn essent].
  Wenn Regen gefallen wäre, wären die Felder nicht trocken.
  If rain had fallen, the fields would not be dry.
  not: caderet, nōn fuissent, siccōs
5: |
  {sub [C Sī] [O fulmen] [V vīdissent]}, [A continuō] [V fūgissent].
  Wenn sie den Blitz gesehen hätten, wären sie sofort geflohen.
  If they had seen the lightning, they would have fled immediately.
  not: vīsī essent, fūgērunt, fūgisset

  {sub [C Nisi] [S equus] [V territus esset]}, [O equitem] [V nōn excussisset].
  Wenn das Pferd nicht erschreckt worden wäre, hätte es den Reiter nicht abgeworfen.
  If the horse had not been frightened, it would not have thrown off its rider.
  not: terruisset, territus erat, nōn excussus esset
6: |
  {sub [C Sī] [S fūr] [V captus esset]}, [O pecūniam] [V recuperāvissem].
  Wenn der Dieb gefasst worden wäre, hätte ich das Geld wiedererlangt.
  If the thief had been caught, I would have recovered the money.
  not: cēpisset, captī essent, recuperārem

  {sub [C Sī] [O octōgintā cūstōdēs] [V disposuissēs]}, [P tūtī] [V essēmus].
  Wenn du achtzig Wächter aufgestellt hättest, wären wir sicher.
  If you had stationed eighty guards, we would be safe.
  not: dispōnerēs, fuissēmus, tūtōs
