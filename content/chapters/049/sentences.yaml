1: |
  [S Fūr] {pc [A ab incolīs] [V comprehēnsus]} [O pecūniam] [V reddidit].
  Der von den Einwohnern ergriffene Dieb gab das Geld zurück.
  Seized by the inhabitants, the thief gave the money back.
  not: comprehēnsī, comprehēnsam, ad incolās

  [S Mīlitēs] [O captīvōs] {pc [A catēnīs] [V vīnctōs]} [V addūcunt].
  Die Soldaten führen die mit Ketten gefesselten Gefangenen heran.
  The soldiers bring the prisoners, who have been bound with chains.
  not: vīnctī, victōs, vīnctum

  [S Fēmina] {pc [A ad iūdicem] [V adducta]} [O nihil] [V dīxit].
  Die Frau, die zum Richter geführt worden war, sagte nichts.
  The woman who had been led to the judge said nothing.
  not: adductus, adductam, ā iūdice

  [S Incolae] [O fūrem] {pc [V comprehēnsum]} [V vīnxērunt].
  Die Einwohner ergriffen den Dieb und fesselten ihn.
  The inhabitants seized the thief and tied him up.
  not: comprehēnsī, comprehēnsus, vīcērunt
2: |
  [S Servus] {pc [A ā iūdice] [V damnātus]} [A in amphitheātrum] [V dūcitur].
  Der vom Richter verurteilte Sklave wird ins Amphitheater geführt.
  The slave condemned by the judge is led into the amphitheatre.
  not: damnātum, damnātō, dūcit

  [S Vulgus] {pc [A spectāculō] [V dēlectātum]} [V clāmat].
  Von dem Schauspiel erfreut, schreit die Menge.
  Delighted by the show, the crowd shouts.
  not: dēlectāta, dēlectātō, spectāculum

  [S Rēx] [O virōs] {pc [A in vincula] [V coniectōs]} [V līberāvit].
  Der König befreite die Männer, die ins Gefängnis geworfen worden waren.
  The king freed the men who had been thrown into prison.
  not: coniectus, coniectī, coniecta

  [O Bēstiās] {pc [A in Āfricā] [V captās]} [A in amphitheātrō] [V vīdimus].
  Im Amphitheater sahen wir wilde Tiere, die in Afrika gefangen worden waren.
  In the amphitheatre we saw wild animals that had been caught in Africa.
  not: captī, captōs, captae
3: |
  [S Puella] {pc [A gemitū patris] [V permōta]} [O medicum] [V vocat].
  Durch das Stöhnen des Vaters beunruhigt, ruft das Mädchen den Arzt.
  Alarmed by her father's groan, the girl calls the doctor.
  not: permōtum, permōtō, gemitum patris

  [S Medicus] [O pedem] {pc [A spīnā] [V vulnerātum]} [V sānāvit].
  Der Arzt heilte den von einem Dorn verletzten Fuß.
  The doctor healed the foot that had been injured by a thorn.
  not: vulnerātus, vulnerātā, spīnam

  [S Māter] [O spīnam] {pc [A ē pede] [V extractam]} [D fīliō] [V mōnstrat].
  Die Mutter zeigt ihrem Sohn den aus dem Fuß gezogenen Dorn.
  The mother shows her son the thorn pulled out of his foot.
  not: extracta, extractō, extractum

  [S Equī] {pc [A ā pāstōre] [V sānātī]} [A rūrsus] [V currunt].
  Die vom Hirten geheilten Pferde laufen wieder.
  The horses healed by the shepherd are running again.
  not: sānātōs, sānātus, sānātō
4: |
  [S Fūr] {pc [A ā mercātōre] [V agnitus]} [A ē forō] [V fūgit].
  Nachdem der Dieb vom Kaufmann erkannt worden war, floh er vom Forum.
  After the thief had been recognised by the merchant, he fled from the forum.
  not: agnitum, agnitō, mercātōrem

  [S Rēgīna] {pc [A magnō dolōre] [V affecta]} [V flēbat].
  Von großem Schmerz erfüllt, weinte die Königin.
  Filled with great sorrow, the queen was weeping.
  not: affectō, affectam, magnum dolōrem

  [S Pater attonitus] [O fīlium] {pc [A diū] [V quaesītum]} [V agnōvit].
  Der verblüffte Vater erkannte den lange gesuchten Sohn wieder.
  The astonished father recognised his long-sought son.
  not: quaesītus, quaesītō, agnitus est

  [S Nautae] {pc [A ē perīculō] [V servātī]} [P beneficiī memorēs] [V erant].
  Die aus der Gefahr geretteten Seeleute dachten an die Wohltat.
  The sailors who had been saved from danger were mindful of the kindness.
  not: servātae, servātōs, beneficiī memor
5: |
  [S Nātiōnēs] {pc [A ā Rōmānīs] [V victae]} [O mōrēs patriōs] [V servābant].
  Die von den Römern besiegten Völker bewahrten ihre heimischen Sitten.
  The nations defeated by the Romans kept their ancestral customs.
  not: victōs, victās, vīnctae

  [S Lēgātī] {pc [A ē dīversīs regiōnibus] [V missī]} [O pācem] [V petīvērunt].
  Gesandte, die aus verschiedenen Gegenden geschickt worden waren, baten um Frieden.
  Envoys sent from different regions asked for peace.
  not: missīs, missōs, missam

  [S Ūniversus populus] [O templum] {pc [A incendiō] [V dēlētum]} [V restituit].
  Das gesamte Volk baute den durch einen Brand zerstörten Tempel wieder auf.
  The whole people rebuilt the temple that had been destroyed by a fire.
  not: dēlētus, dēlētō, dēlēta

  [S Trēs deī] [O mundum] {pc [A in partēs] [V dīvīsum]} [V regunt].
  Drei Götter lenken die in Teile gegliederte Welt.
  Three gods rule the world, which has been divided into parts.
  not: dīvīsī, dīvīsās, dīvīsam
6: |
  [S Puer] {pc [A ter] [V monitus]} [O librum(liber-book)] [V aperuit].
  Nachdem der Junge dreimal ermahnt worden war, öffnete er das Buch.
  After being warned three times, the boy opened the book.
  not: monitum, monitī, trēs

  [O Versūs] {pc [A ā poētā] [V scrīptōs]} [V legimus].
  Wir lesen die vom Dichter geschriebenen Verse.
  We are reading the lines written by the poet.
  not: scrīptus, scrīptī, scrīptā

  [S Dux] {pc [A precibus mātris] [V adductus]} [O cōnsilium] [V omīsit].
  Durch die Bitten seiner Mutter veranlasst, gab der Anführer den Plan auf.
  Prompted by his mother's pleas, the leader gave up the plan.
  not: adductum, adductīs, precēs mātris

  [S Discipulī] {pc [A nimium] [V laudātī]} [O operam] [V nōn dant].
  Schüler, die zu sehr gelobt worden sind, geben sich keine Mühe.
  Pupils who have been praised too much do not make an effort.
  not: laudātōs, laudātus, laudātam
