1: |
  [S Patriciī] [O lēgātum] [V mīsērunt], {rel [S quī] [A cum(cum-with) plēbēiīs] [V loquerētur]}.
  Die Patrizier schickten einen Gesandten, der mit den Plebejern sprechen sollte.
  The patricians sent an envoy to speak with the plebeians.
  not: loquitur, loquēbātur, quem

  [S Nēmō] [V est], {rel [S quī] [O cōnsulātum] [V repudiet]}.
  Es gibt niemanden, der das Konsulat ablehnt.
  There is nobody who rejects the consulship.
  not: repudient, repudiētur, quem

  [S Candidātus] [P dignus] [V est], {rel [S quī] [V laudētur]}.
  Der Bewerber verdient es, gelobt zu werden.
  The candidate deserves to be praised.
  not: laudet, laudātur, dignum

  [V Erant], {rel [S quī] [D candidātō plēbēiō] [V favērent]}.
  Es gab Leute, die den plebejischen Bewerber begünstigten.
  There were people who favoured the plebeian candidate.
  not: faveant, favēret, candidātum plēbēium
2: |
  [S Cōnsul] [O virōs] [V dēligit], {rel [S quī] [O suffrāgia] [V numerent]}.
  Der Konsul wählt Männer aus, die die Stimmen zählen sollen.
  The consul chooses men to count the votes.
  not: numerant, numerārent, quōs

  [S Nihil] [V est], {rel [S quod(qui)] [D avārō] [V sufficiat]}.
  Es gibt nichts, was einem Habgierigen genügt.
  There is nothing that is enough for a greedy man.
  not: quī, sufficiant, avārum

  [S Nōbilitās] [O servōs] [V mīsit], {rel [S quī] [O comitia] [V turbārent]}.
  Der Adel schickte Sklaven, die die Wahlen stören sollten.
  The nobility sent slaves to disturb the elections.
  not: turbārentur, turbābant, quōs

  [V Sunt], {rel [S quī] [A praecipuē] [D nōbilitātī] [V invideant]}.
  Es gibt Leute, die besonders den Adel beneiden.
  There are people who especially envy the nobility.
  not: nōbilitātem, invidērent, invideat
3: |
  [S Quis] [V est], {rel [S quī] [O tantam contumēliam] [V ferat]}?
  Wen gibt es, der eine so große Beleidigung ertragen würde?
  Who is there who would bear so great an insult?
  not: quem, ferātur, ferant

  [S Rēx] [O mīlitēs] [V mīsit], {rel [S quī] [O fīlium] [V ulcīscerentur]}.
  Der König schickte Soldaten, die seinen Sohn rächen sollten.
  The king sent soldiers to avenge his son.
  not: ulcīscuntur, ultī essent, fīliō

  [O Locum] [V nōn habēmus], {rel [A in quem] [V profugiāmus]}.
  Wir haben keinen Ort, an den wir flüchten können.
  We have no place to flee to.
  not: in quam, profugiant, profūgimus

  [P Admodum stultus] [V es], {rel [S quī] [O inimīcitiās] [V quaerās]}.
  Du bist sehr dumm, weil du Feindschaften suchst.
  You are very foolish, since you look for feuds.
  not: quaerat, quaererēs, inimīcitiīs
4: |
  [O Dōna] [V ferimus], {rel [A quibus] [O deōs] [V plācēmus]}.
  Wir bringen Geschenke, um mit ihnen die Götter zu besänftigen.
  We are bringing gifts with which to appease the gods.
  not: placeāmus, plācārēmus, quōrum

  [S Nēmō] [V erat], {rel [S quī] [O īrācundiam rēgis] [V nōn timēret]}.
  Es gab niemanden, der den Jähzorn des Königs nicht fürchtete.
  There was nobody who did not fear the king's hot temper.
  not: nē timēret, nōn timeat, nōn timērent

  [P Nōn is] [V sum], {rel [S quī] [D tyrannō] [V supplicem]}.
  Ich bin keiner, der einen Tyrannen anfleht.
  I am not the sort to beg a tyrant.
  not: tyrannī, supplicārem, cui

  [S Rēgīna] [O fēminās supplicēs(supplex)] [V mīsit], {rel [S quae] [O pācem] [V peterent]}.
  Die Königin schickte flehende Frauen, die um Frieden bitten sollten.
  The queen sent suppliant women to ask for peace.
  not: quās, petēbant, petīvissent
5: |
  [O Lēgātōs] [V mittimus], {rel [S quī] [O perīculum] [V dēprecentur]}.
  Wir schicken Gesandte, die die Gefahr durch Bitten abwenden sollen.
  We are sending envoys to beg to be spared the danger.
  not: dēprecantur, dēprecārentur, quōs

  [O Verba] [V quaerēbam], {rel [A quibus] [O īram patris] [V mollīrem]}.
  Ich suchte Worte, um mit ihnen den Zorn des Vaters zu mildern.
  I was looking for words with which to soften my father's anger.
  not: molliam, mollīrer, quōrum

  [S Līberālitās tua] [P digna] [V est], {rel [O quam(qui)] [V imitēmur]}.
  Deine Freigebigkeit verdient es, dass wir sie nachahmen.
  Your generosity is worthy of our imitation.
  not: quae, imitāmur, dignam

  [S Nēmō] [P tam rudis] [V est], {rel [S quī] [O hoc] [V nesciat]}.
  Niemand ist so ungebildet, dass er das nicht weiß.
  Nobody is so uneducated that he does not know this.
  not: nescit, nescīret, quem
6: |
  [S Dux] [O equitēs] [V mīsit], {rel [S quī] [O fugitīvōs] [V conquīrerent]}.
  Der Anführer schickte Reiter, die die entlaufenen Sklaven aufspüren sollten.
  The leader sent horsemen to hunt down the runaway slaves.
  not: conquīrēbant, conquīrerentur, quibus

  [S Mercātor], {rel [S quī] [O multōs] [V fraudāvisset]}, [C tamen] [P pauper] [V erat].
  Der Kaufmann, der doch viele betrogen hatte, war dennoch arm.
  The merchant, although he had cheated many people, was nevertheless poor.
  not: fraudet, fraudātus esset, multīs

  [S Rōmānī] [O mōlem immēnsam] [V exstrūxērunt], {rel [S quae] [O undās] [V arcēret]}.
  Die Römer errichteten einen riesigen Damm, der die Wellen abhalten sollte.
  The Romans built an immense dam to keep away the waves.
  not: quam, arcet, arcērētur

  [S Mīlitēs] [O intervālla] [V relīquērunt], {rel [A per quae] [S elephantī] [V currerent]}.
  Die Soldaten ließen Zwischenräume, durch die die Elefanten laufen sollten.
  The soldiers left gaps for the elephants to run through.
  not: per quōs, currunt, cucurrissent
