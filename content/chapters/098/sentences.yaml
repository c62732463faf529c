1: |
  {sub [S Caesar], [C cum(cum-when)] [O nāvēs] [V coēgisset]}, [O legiōnem] [V trānsportat].
  Als Caesar Schiffe zusammengezogen hatte, brachte er die Legion hinüber.
  When Caesar had gathered ships, he carried the legion across.
  not: coēgissent, legiōnī, trānsportātur

  [S Nautae] {pc [A longā nāvigātiōne] [V fatīgātī]} [O sōlis occāsum(occasus)] [V exspectant].
  Von der langen Seefahrt ermüdet, erwarten die Seeleute den Sonnenuntergang.
  Tired out by the long voyage, the sailors are waiting for sunset.
  not: fatīgātōs, sōlis occāsuī, exspectantur

  [S Nāvis onerāria] [O frūmentum] {pc [A ab agricolīs] {pc [O Siciliam] [V incolentibus]} [V missum]} [V trānsportat].
  Das Lastschiff bringt das Getreide hinüber, das von den auf Sizilien wohnenden Bauern geschickt worden ist.
  The cargo ship is transporting the grain sent by the farmers who inhabit Sicily.
  not: incolentēs, missīs, trānsportant

  [S Caesar] [O hostēs] {pc [A ad septentriōnēs] [V contendentēs]} [V sequitur], {sub [C nē] [V effugerent]}.
  Caesar folgte den nach Norden eilenden Feinden, damit sie nicht entkamen.
  Caesar followed the enemy, who were hurrying north, so that they would not escape.
  not: hostibus, contendentibus, sequuntur
2: |
  {sub [S Praefectus(praefectus)], [C cum(cum-when)] [O portum] [V invēnisset]}, [O nāvem] [V appellit].
  Als der Befehlshaber einen Hafen gefunden hatte, steuerte er das Schiff an Land.
  When the commander had found a harbour, he brought the ship to land.
  not: invēnissent, nāvis, appellat

  [S Nautae] [O nāvem] {pc [A ad lītus] [V appulsam]} [V subdūcunt].
  Die Seeleute ziehen das Schiff, das an die Küste gesteuert worden ist, an Land.
  The sailors haul up the ship that has been brought to the shore.
  not: appulsōs, appellentem, subdūcuntur

  [S Imber] [O praefectum(praefectus)] {pc [A ad urbem] {pc [A ab hostibus] [V obsessam]} [V properantem]} [V tardat].
  Der Regen hält den Befehlshaber auf, der zu der von den Feinden belagerten Stadt eilt.
  The rain slows down the commander as he hurries to the city besieged by the enemy.
  not: obsessīs, properāns, tardātur

  [S Cīvitātēs maritimae] {pc [A adventū(adventus) Caesaris] [V territae]} [O lēgātōs] [V mittunt], {rel [S quī] [O pācem] [V peterent]}.
  Durch Caesars Ankunft erschreckt, schickten die Stämme an der Küste Gesandte, die um Frieden bitten sollten.
  Frightened by Caesar's arrival, the coastal tribes sent envoys who were to ask for peace.
  not: territōs, mittuntur, quōs
3: |
  [S Centuriō] {pc [O mīlitēs] {pc [A in nāve] [V cūnctantēs]} [V cohortātus]} [V dēsilit].
  Der Zenturio springt hinab, nachdem er die auf dem Schiff zögernden Soldaten angefeuert hat.
  The centurion jumps down after encouraging the soldiers who are hesitating on the ship.
  not: cūnctāns, cohortātōs, dēsiliunt

  [S Caesar] [O mīlitēs legiōnāriōs] [V cohortātur], {sub [C ut] [A strēnuē] [V pugnārent]}.
  Caesar feuerte die Legionssoldaten an, tatkräftig zu kämpfen.
  Caesar encouraged the legionary soldiers to fight vigorously.
  not: mīlitibus legiōnāriīs, cohortantur, pugnāre

  [S Dux] [O centuriōnem] {pc [O pontem] {pc [A ab hostibus] [V dēlētum]} [V reficientem]} [V laudat].
  Der Feldherr lobt den Zenturio, der die von den Feinden zerstörte Brücke wiederherstellt.
  The general praises the centurion who is repairing the bridge destroyed by the enemy.
  not: dēlētam, dēlētīs, reficiēns

  {sub [C Cum(cum-when)] [S signum] [V datum esset]}, [S equitēs] [A ex equīs] [V dēsiliunt].
  Als das Zeichen gegeben worden war, sprangen die Reiter von den Pferden.
  When the signal had been given, the horsemen jumped down from their horses.
  not: dedisset, equitibus, dēsilit
4: |
  [S Gallī] [O mīlitēs impedītōs(impeditus)] {pc [O flūmen] [V trānseuntēs]} [V adoriuntur].
  Die Gallier greifen die schwer bepackten Soldaten an, die den Fluss überqueren.
  The Gauls attack the heavily laden soldiers who are crossing the river.
  not: mīlitēs impedītī, trānseuntem, adorītur

  [S Rōmānī] {abs [S pīlīs] [V coniectīs]} [O Gallōs], {rel [S quī] [A iam] [V cēdēbant]}, [V adoriuntur].
  Die Römer schleuderten ihre Wurfspieße und griffen die Gallier an, die schon wichen.
  Having hurled their javelins, the Romans attacked the Gauls, who were already giving way.
  not: coniectī, quōs, adorītur

  [S Cohortēs expedītae(expeditus)] [O equitēs] {pc [A ā Caesare] [V praemissōs]} [V subsequuntur].
  Die kampfbereiten Kohorten folgen den von Caesar vorausgeschickten Reitern unmittelbar.
  The cohorts, ready for action, closely follow the horsemen sent ahead by Caesar.
  not: equitibus, praemissae, subsequitur

  [S Medicus] [O mīlitem] {pc [A pīlō] {pc [A dē mūrō] [V missō]} [V vulnerātum]} [V cūrat].
  Der Arzt behandelt den Soldaten, der durch einen von der Mauer geschleuderten Wurfspieß verwundet worden ist.
  The doctor is treating the soldier who has been wounded by a javelin thrown from the wall.
  not: missum, vulnerātus, vulnerantem
5: |
  [S Tormenta] {pc [A in aggere] [V posita]} [O mūrōs] [V quatiunt].
  Die auf dem Damm aufgestellten Geschütze erschüttern die Mauern.
  The catapults placed on the mound shake the walls.
  not: positōs, mūrīs, quatit

  {sub [S Dux], [C cum(cum-when)] [O hostēs cōnfertōs] [V vīdisset]}, [O agmen] [V sistit].
  Als der Feldherr die dicht gedrängten Feinde gesehen hatte, hielt er den Heereszug an.
  When the general had seen the closely packed enemy, he stopped the column.
  not: hostēs cōnfertī, vīdissent, sistunt

  [S Mīlitēs] {pc [A in aggere] {pc [A noctū] [V exstrūctō]} [V stantēs]} [O pīla] [V iaciunt].
  Die Soldaten, die auf dem nachts errichteten Damm stehen, schleudern Wurfspieße.
  The soldiers standing on the mound that was built by night are throwing javelins.
  not: exstrūctī, stante, iacent

  [S Eques] {pc [A tormentīs] {pc [O saxa] [V iacientibus]} [V territus]} [O equum] [V sistit].
  Erschreckt von den Geschützen, die Steine schleudern, hält der Reiter sein Pferd an.
  Frightened by the catapults that are hurling rocks, the rider stops his horse.
  not: iaciēns, territīs, sistitur
6: |
  [S Mīlitēs], {rel [S quī] [A iam] [V fugiēbant]}, {pc [O turpitūdinem] [V veritī]} [V redeunt].
  Die Soldaten, die schon flohen, kehrten aus Furcht vor der Schande zurück.
  The soldiers, who were already fleeing, returned because they feared disgrace.
  not: quōs, veritōs, redit

  [S Senātor] {pc [A familiāritāte Caesaris] [V adiūtus]} [O exīstimātiōnem] [V recuperat].
  Unterstützt durch die Freundschaft mit Caesar, gewinnt der Senator seinen guten Ruf zurück.
  Helped by his friendship with Caesar, the senator regains his reputation.
  not: adiūtam, adiuvāns, exīstimātiō

  [S Centuriō] {pc [A in proeliō] {pc [A heri] [V commissō]} [V occīsus]} [A pūblicē] [V sepelītur].
  Der Zenturio, der in der gestern geschlagenen Schlacht getötet worden ist, wird auf Staatskosten bestattet.
  The centurion who was killed in the battle fought yesterday is being buried at public expense.
  not: commissus, occīsō, sepelit

  [S Fīdus] {pc [O carnem] {pc [A in hortō] [V abditam]} [V quaerēns]} [A nāsō] [O terram] [V tangit].
  Fidus berührt mit der Nase die Erde, während er das im Garten versteckte Fleisch sucht.
  Fidus touches the ground with his nose as he looks for the meat hidden in the garden.
  not: abditum, quaerentem, nāsum
