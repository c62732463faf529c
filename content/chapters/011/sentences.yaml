1: |
  [S Agricolae servīque] [A ex agrō] [V veniunt].
  Die Bauern und die Sklaven kommen vom Acker.
  The farmers and the slaves are coming from the field.
  not: venit, venītis, in agrum

  [V Gaudēmus], {sub [C quod] [O fābulam] [V audīmus]}.
  Wir freuen uns, weil wir eine Geschichte hören.
  We are glad because we are listening to a story.
  not: audītis, audiunt, fābulae
2: |
  [S Virī] [O vīcum] [V cūstōdiunt], {sub [C quia] [O bēstiās] [V timent]}.
  Die Männer bewachen das Dorf, weil sie die wilden Tiere fürchten.
  The men guard the village because they fear the wild animals.
  not: cūstōdit, cūstōdīmus

  [A Cūr] [V nōn dormītis], [Voc puerī]?
  Warum schlaft ihr nicht, Jungen?
  Why are you not sleeping, boys?
  not: nōn dormīmus, nōn dormiunt, puerōs
3: |
  [O Causam] [G vēram] [V nescīmus].
  Wir wissen den wahren Grund nicht.
  We do not know the true reason.
  not: vēra, nescītis, nesciunt

  [S Agricolae] [A dē dolō] [O nihil] [V sciunt].
  Die Bauern wissen nichts von der List.
  The farmers know nothing about the trick.
  not: scit, scīs, agricolās
4: |
  [A Prope vīcum] [O nummōs] [V inveniō].
  Nahe beim Dorf finde ich Münzen.
  I find coins near the village.
  not: invenit, invenīs, nummī

  [S Nautae] [V timent], {sub [C quod] [S auxilium] [V nōn venit]}.
  Die Seeleute fürchten sich, weil die Hilfe nicht kommt.
  The sailors are afraid because help is not coming.
  not: nōn venīs, nōn veniunt, auxiliō
5: |
  [V Aperīte] [O portam], [Voc servī]!
  Öffnet das Tor, Sklaven!
  Open the gate, slaves!
  not: aperiō, aperiunt, servōs

  [S Puer] [V flet], {sub [C quia] [O catulum] [V nōn invenit]}.
  Der Junge weint, weil er den Welpen nicht findet.
  The boy is weeping because he cannot find the puppy.
  not: nōn inveniunt, nōn inveniō, catulus
