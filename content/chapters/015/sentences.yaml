1: |
  [S Pater] [D nōbīs] [O leōnem] [V mōnstrat].
  Der Vater zeigt uns einen Löwen.
  Father shows us a lion.
  not: nōs, vōbīs, leōnī

  [S Mūrēs] [O vōs] [I terrēre] [V nōn possunt].
  Die Mäuse können euch nicht erschrecken.
  The mice cannot frighten you.
  not: vōbīs, nōn potest, nōn possumus

  [S Leō] [O tē] [V nōn timet].
  Der Löwe fürchtet dich nicht.
  The lion does not fear you.
  not: tibi, tū, nōn timēs

  [A Hodiē] [A vōbīscum] [I lūdere] [V possum].
  Heute kann ich mit euch spielen.
  Today I can play with you.
  not: nōbīscum, vōs, potest
2: |
  [S Mūs] [O mē] [A ē laqueō] [I līberāre] [V potest].
  Die Maus kann mich aus der Schlinge befreien.
  The mouse can free me from the snare.
  not: mihi, ego, possum

  [S Clāmor puerōrum] [O nōs] [V excitat].
  Das Geschrei der Jungen weckt uns.
  The shouting of the boys wakes us.
  not: nōbīs, vōs, excitāmus

  {main [I Dormīre] [V cupiō]}, {main [C at] [S canis] [O mē] [V excitat]}.
  Ich will schlafen, aber der Hund weckt mich.
  I want to sleep, but the dog wakes me.
  not: mihi, tē, canem

  [A Tēcum] [A sine timōre] [I nāvigāre] [V possumus].
  Mit dir können wir ohne Furcht segeln.
  With you we can sail without fear.
  not: mēcum, tibi, possunt
3: |
  [S Rēx] [D vōbīs] [O salūtem] [V prōmittit].
  Der König verspricht euch Rettung.
  The king promises you safety.
  not: vōs, nōbīs, salūs

  [O Librum] [D tibi] [I reddere] [V nōn possum].
  Ich kann dir das Buch nicht zurückgeben.
  I cannot give the book back to you.
  not: tē, mihi, nōn potest

  [O Quid] [D mihi] [V prōmittis], [Voc pater]?
  Was versprichst du mir, Vater?
  What do you promise me, father?
  not: mē, ego, tibi

  {sub [C Nisi] [O pecūniam] [V reddis]}, [O tē] [I dīmittere] [V nōn possum].
  Wenn du das Geld nicht zurückgibst, kann ich dich nicht gehen lassen.
  Unless you give back the money, I cannot let you go.
  not: tibi, nōn potes
4: |
  [S Delphīnus] [O tē] [A in tergō] [I portāre] [V potest].
  Der Delfin kann dich auf dem Rücken tragen.
  The dolphin can carry you on its back.
  not: tibi, tū, potes

  {sub [C Quamquam] [S poēta] [V cantat]}, [I dormīre] [V possumus].
  Obwohl der Dichter singt, können wir schlafen.
  Although the poet is singing, we can sleep.
  not: possunt, potestis, possum

  [S Poēta] [D nōbīs] [A dē delphīnīs] [V nārrat].
  Der Dichter erzählt uns von den Delfinen.
  The poet tells us about the dolphins.
  not: nōs, vōbīs, nārrāmus

  [A Cūr] [O delphīnōs] [I vidēre] [V nōn potes]?
  Warum kannst du die Delfine nicht sehen?
  Why can you not see the dolphins?
  not: nōn potest, nōn possum, delphīnī
5: |
  [O Mīlitem] [A certē] [I vincere] [V potestis].
  Ihr könnt den Soldaten sicherlich besiegen.
  You can certainly defeat the soldier.
  not: potest, possunt, mīlitī

  [V Redde] [D mihi] [O aurum], [Voc mīles]!
  Gib mir das Gold zurück, Soldat!
  Give me back the gold, soldier!
  not: mē, tibi, mīlitem

  [S Mīlitēs] [O nōs] [I invenīre] [V nōn possunt].
  Die Soldaten können uns nicht finden.
  The soldiers cannot find us.
  not: nōbīs, vōs, nōn possumus

  [D Tibi] [S multum aurum] [V est].
  Du hast viel Gold.
  You have a lot of gold.
  not: tū, tē, mihi
