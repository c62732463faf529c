1: |
  {sub [C Ubi(ubi-when)] [O māla] [V vīdimus]}, [A ad arborem] [V cucurrimus].
  Sobald wir die Äpfel sahen, liefen wir zum Baum.
  As soon as we saw the apples, we ran to the tree.
  not: mālum, vīdistis, cucurrērunt

  [S Puellae] [O māla] [V colligēbant], {sub [C cum(cum-when)] [A subitō] [S Fīdus] [V lātrāvit]}.
  Die Mädchen sammelten gerade Äpfel, als Fidus plötzlich bellte.
  The girls were gathering apples when Fidus suddenly barked.
  not: colligēbat, lātrāvērunt, Fīdō

  {sub [C Dum] [S rēgīna] [V dormit]}, [S fūr] [O pōculum aureum] [V rapuit].
  Während die Königin schlief, raubte ein Dieb den goldenen Becher.
  While the queen was sleeping, a thief snatched the golden cup.
  not: postquam, dormiunt, rapuērunt

  {sub [C Postquam] [S pater] [O nūptiās] [V parāvit]}, [S amīcī] [V advēnērunt].
  Nachdem der Vater die Hochzeit vorbereitet hatte, kamen die Freunde an.
  After the father had prepared the wedding, the friends arrived.
  not: dum, nūptiīs, advēnit
2: |
  {sub [C Simulatque] [S dominus] [V clāmāvit]}, [S equī] [V cōnstitērunt(consistere)].
  Sobald der Herr rief, blieben die Pferde stehen.
  As soon as the master shouted, the horses stopped.
  not: quamquam, clāmāvī, equōs

  [S Iuvenēs] [A dē praemiō] [V certābant], {sub [C cum(cum-when)] [S imperātor] [V advēnit]}.
  Die jungen Männer wetteiferten gerade um den Preis, als der Kaiser ankam.
  The young men were competing for the prize when the emperor arrived.
  not: certābat, imperātōre, advēnērunt

  {sub [C Dum] [S canēs] [V certant]}, [S corvus] [O carnem] [V rapuit].
  Während die Hunde stritten, raubte ein Rabe das Fleisch.
  While the dogs were fighting, a raven snatched the meat.
  not: postquam, certat, corvum

  {main [A Inter gentēs] [S discordia] [V erat]}, {main [C sed] [S rēgēs] [O pācem] [V fēcērunt]}.
  Zwischen den Völkern herrschte Zwietracht, aber die Könige schlossen Frieden.
  There was discord between the peoples, but the kings made peace.
  not: erant, fēcit, pāx
3: |
  {sub [C Ubi(ubi-when)] [S iūdex] [V surrēxit]}, [S turba] [V tacuit].
  Sobald der Richter aufstand, schwieg die Menge.
  As soon as the judge stood up, the crowd fell silent.
  not: iūdicem, surrēxī, tacuistī

  [S Senātor] [O ōrātiōnem] [V habēbat], {sub [C cum(cum-when)] [S nūntius] [V intrāvit]}.
  Der Senator hielt gerade eine Rede, als ein Bote eintrat.
  The senator was making a speech when a messenger came in.
  not: habēbant, ōrātiōne, intrāvērunt

  [O Claudiam] [V dēlēgimus], {sub [C quod] [P praemiō digna] [V erat]}.
  Wir wählten Claudia aus, weil sie des Preises würdig war.
  We chose Claudia because she was worthy of the prize.
  not: dēlēgērunt, praemiō dignus, erant

  {main [A Prīmum(primum)] [O iūdicem] [V dēlēgērunt]}, {main [A deinde] [V certāvērunt]}.
  Zuerst wählten sie einen Richter aus, dann wetteiferten sie.
  First they chose a judge, then they competed.
  not: iūdex, dēlēgit, certāvimus
4: |
  {sub [C Postquam] [O dīvitiās] [V āmīsī]}, [O vīllam] [V vēndidī].
  Nachdem ich meinen Reichtum verloren hatte, verkaufte ich das Landhaus.
  After I had lost my riches, I sold the country house.
  not: dum, dīvitiae, vēndidit

  [S Rēx] [O sapientiam coniugis] [A semper] [V laudābat].
  Der König lobte immer die Weisheit seiner Ehefrau.
  The king always used to praise his wife's wisdom.
  not: sapientia coniugis, laudābant, laudābam

  {sub [C Dum] [S rēgēs] [O potestātem] [V habēbant]}, [S populus] [P līber] [V nōn erat].
  Solange die Könige die Macht hatten, war das Volk nicht frei.
  As long as the kings had power, the people were not free.
  not: postquam, potestās, habēbat

  {sub [C Simulatque] [S imperātor] [V iūdicāvit]}, [S cīvēs] [V discessērunt].
  Sobald der Kaiser geurteilt hatte, gingen die Bürger weg.
  As soon as the emperor had given judgement, the citizens left.
  not: iūdicāvērunt, cīvium, discessit
5: |
  [A Tunc] [S nēmō] [O sententiam meam] [V probābat].
  Damals hieß niemand meine Meinung gut.
  At that time nobody approved of my opinion.
  not: nēminem, sententia mea, probābam

  {sub [C Postquam] [O scelus] [V commīsērunt]}, [A in montēs] [V fūgērunt].
  Nachdem sie das Verbrechen begangen hatten, flohen sie in die Berge.
  After they had committed the crime, they fled into the mountains.
  not: dum, commīsit, in montibus

  {sub [C Dum] [S cīvēs] [O iūdicium] [V exspectant]}, [S fūr] [V fūgit].
  Während die Bürger auf das Urteil warteten, floh der Dieb.
  While the citizens were waiting for the judgement, the thief fled.
  not: simulatque, iūdicum, fūgērunt

  {sub [C Ubi(ubi-when)] [S dux] [O signum] [V dedit]}, [S mīlitēs] [O proelium] [V commīsērunt].
  Sobald der Anführer das Zeichen gab, begannen die Soldaten die Schlacht.
  As soon as the leader gave the signal, the soldiers began the battle.
  not: ducem, dedērunt, commīsit
6: |
  {sub [C Simulatque] [S ultimus mīles] [V intrāvit]}, [O portās(porta)] [V clausimus].
  Sobald der letzte Soldat eingetreten war, schlossen wir die Tore.
  As soon as the last soldier had entered, we closed the gates.
  not: ultimum mīlitem, intrāvērunt, clausistis

  {main [S Poēta] [O magnum ingenium] [V habēbat]}, {main [C sed] [O nihil] [V effēcit]}.
  Der Dichter hatte großes Talent, aber er brachte nichts zustande.
  The poet had great talent, but he achieved nothing.
  not: habēbant, effēcī, poētam

  [S Magister] [A cotīdiē] [O mentēs discipulōrum] [V exercēbat].
  Der Lehrer trainierte täglich den Verstand der Schüler.
  The teacher used to train the pupils' minds every day.
  not: mentibus discipulōrum, exercēbant, magistrum

  {sub [C Postquam] [S coquus] [O artem suam] [V ostendit]}, [S domina] [O eum] [V laudāvit].
  Nachdem der Koch seine Kunst gezeigt hatte, lobte ihn die Herrin.
  After the cook had shown his skill, the mistress praised him.
  not: ars sua, sē, laudāvērunt
