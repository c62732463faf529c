1: |
  [A Hodiē] [O diem fēstum] [V celebrēmus]!
  Lasst uns heute den Festtag feiern!
  Let us celebrate the holiday today!
  not: celebrāmus, celebrent, diēs fēstus

  [X Utinam] [S amīcī] [A mox] [V veniant]!
  Hoffentlich kommen die Freunde bald!
  I hope our friends come soon!
  not: veniunt, vēnissent, amīcōs
2: |
  [S Convīvae] [A in trīclīniō] [V accumbant]!
  Die Gäste sollen sich im Speisezimmer zu Tisch legen!
  Let the guests recline in the dining room!
  not: accumbunt, accumbat, convīvās

  [X Utinam] [S ministrī] [P hilarēs] [V sint]!
  Hoffentlich sind die Diener fröhlich!
  I hope the servants are cheerful!
  not: sunt, sit, ministrōs
3: |
  [S Porcus] [O culīnam] [V nē intret]!
  Das Schwein soll die Küche nicht betreten!
  The pig is not to enter the kitchen!
  not: nōn intrat, nē intrent, porcum

  [S Ūvae] [A in culīnā] [V laventur]!
  Die Trauben sollen in der Küche gewaschen werden!
  Let the grapes be washed in the kitchen!
  not: lavantur, lavent, ūvās
4: |
  [O Convīvās] [A iocīs rīdiculīs] [V oblectēmus]!
  Lasst uns die Gäste mit lustigen Scherzen unterhalten!
  Let us entertain the guests with funny jokes!
  not: oblectāmus, oblectēmur, iocōs rīdiculōs

  [X Utinam] [A bene] [I saltāre] [V possem]!
  Wenn ich doch gut tanzen könnte!
  If only I could dance well!
  not: possum, potuissem, posset
5: |
  [S Lībertus innocēns] [A ā iūdice] [V nē pūniātur]!
  Der unschuldige Freigelassene soll vom Richter nicht bestraft werden!
  Let the innocent freedman not be punished by the judge!
  not: nōn pūnītur, nē pūniat, lībertum innocentem

  [O Pecūniam] [D lībertō] [V commendēmus]!
  Lasst uns das Geld dem Freigelassenen anvertrauen!
  Let us entrust the money to the freedman!
  not: commendāmus, commendētis, lībertum
6: |
  [A Dē saxō] [A in aquam] [V saliāmus]!
  Lasst uns vom Felsen ins Wasser springen!
  Let us jump from the rock into the water!
  not: salīmus, saliant, in aquā

  [X Utinam nē] [S fulmen] [O nāvem] [V feriat]!
  Hoffentlich trifft der Blitz das Schiff nicht!
  I hope the lightning does not strike the ship!
  not: ferit, feriātur, nāvis
