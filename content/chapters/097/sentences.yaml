1: |
  [S Gallī], {rel [S quī] [O plānitiem] [V incolēbant]}, {abs [S hostibus] [V cōnspectīs]} [V fūgērunt].
  Die Gallier, die die Ebene bewohnten, flohen, als sie die Feinde erblickt hatten.
  The Gauls who inhabited the plain fled when they had caught sight of the enemy.
  not: quōs, incolēbat, cōnspectī

  {sub [C Cum(cum-when)] {aci [S pāgum] [P fertilem] [V esse]} [V audīvissent]}, [A ibi] [V mānsērunt].
  Weil sie gehört hatten, dass der Gau fruchtbar war, blieben sie dort.
  Since they had heard that the district was fertile, they stayed there.
  not: pāgus, fertile, audīvisset

  {abs [S Monte] [V superātō]} [A in plānitiem] [V vēnimus], {rel [S quae] [A circiter tria mīlia passuum] [V patēbat]}.
  Nachdem wir den Berg überwunden hatten, kamen wir in eine Ebene, die sich ungefähr drei Meilen weit erstreckte.
  After getting over the mountain, we came to a plain that stretched for about three miles.
  not: superātī, quam, patēbant

  {sub [S Caesar], [C cum(cum-when)] [V nescīret], {iq [S quis] [O īnsulam] [V incoleret]}}, [O mercātōrēs] [V convocāvit].
  Weil Caesar nicht wusste, wer die Insel bewohnte, rief er die Kaufleute zusammen.
  Since Caesar did not know who inhabited the island, he called the merchants together.
  not: incolit, nescīrent, mercātōribus
2: |
  [S Dux] {abs [S explōrātōribus] [V praemissīs]} [O legiōnem], {rel [O quam(qui)] [V cōnscrīpserat]}, [V ēdūxit].
  Nachdem Kundschafter vorausgeschickt worden waren, führte der Feldherr die Legion hinaus, die er ausgehoben hatte.
  After scouts had been sent ahead, the general led out the legion that he had enlisted.
  not: praemissōs, quem, ēductus est

  {sub [C Ubi(ubi-when)] [A dē profectiōne hostium] [V audīvit]}, [O equitēs] [V praemīsit], {sub [C ut] [O pontem] [V occupārent]}.
  Sobald er vom Aufbruch der Feinde hörte, schickte er Reiter voraus, damit sie die Brücke besetzten.
  As soon as he heard about the enemy's departure, he sent horsemen ahead so that they might seize the bridge.
  not: equitibus, occupāvērunt, occupārentur

  {sub [S Mīlitēs], [C quamquam] {pc [O hostem] [V sequentēs]} [A bīduum] [V nōn dormīverant]}, [P alacrēs] [V erant].
  Obwohl die Soldaten, während sie dem Feind folgten, zwei Tage nicht geschlafen hatten, waren sie munter.
  Although the soldiers had not slept for two days while following the enemy, they were lively.
  not: sequēns, nōn dormīverat, alacris

  [S Explōrātor], {rel [O quem] [V praemīserāmus]}, {aci [S Gallōs] [O profectiōnem] [V parāre]} [V nūntiāvit].
  Der Kundschafter, den wir vorausgeschickt hatten, meldete, dass die Gallier den Aufbruch vorbereiteten.
  The scout whom we had sent ahead reported that the Gauls were preparing their departure.
  not: quī, Gallī, parārī
3: |
  {sub [S Hostēs], [C cum(cum-when)] [A commeātū] [V interclūsī essent]}, {abs [S armīs] [V trāditīs]} [O pācem] [V petīvērunt].
  Weil die Feinde vom Nachschub abgeschnitten worden waren, übergaben sie die Waffen und baten um Frieden.
  Since the enemy had been cut off from supplies, they handed over their weapons and asked for peace.
  not: interclūsissent, trāditī, petīvissent

  [S Frūmentum], {rel [O quod(qui)] [S iūmenta] [V portāverant]}, [A in horreō] [V servābātur], {sub [C nē] [V corrumperētur]}.
  Das Getreide, das die Lasttiere getragen hatten, wurde im Speicher aufbewahrt, damit es nicht verdarb.
  The grain that the beasts of burden had carried was kept in the granary so that it would not be spoilt.
  not: quem, portāverat, servābat

  {sub [C Cum(cum-when)] [S nāvēs frūmentāriae], {rel [O quās] [V exspectābāmus]}, [V nōn vēnissent]}, [S horrea] [P vacua] [V erant].
  Weil die Getreideschiffe, die wir erwarteten, nicht gekommen waren, waren die Speicher leer.
  Since the grain ships that we were expecting had not come, the granaries were empty.
  not: quae, nōn vēnisset, vacuae

  [S Dux] {pc [V veritus], {sub [C nē] [V interclūderētur]}}, {abs [S iūmentīs] [V relictīs]} [V discessit].
  Der Feldherr, der fürchtete, abgeschnitten zu werden, ließ die Lasttiere zurück und zog ab.
  Fearing that he might be cut off, the general left the beasts of burden behind and departed.
  not: ut, interclūderet, relictus
4: |
  [S Caesar] {abs [S Galliā] [V pācātā]} [O legiōnēs], {sub [C ut] [V recreārentur]}, [A in hīberna] [V dūxit].
  Nachdem Gallien unterworfen worden war, führte Caesar die Legionen ins Winterlager, damit sie sich erholten.
  After Gaul had been subdued, Caesar led the legions into winter quarters so that they might be refreshed.
  not: pācātō, recreārētur, in hībernīs

  {sub [C Cum(cum-when)] {aci [S mare] [P perīculōsum] [V esse]} [V scīrēmus]}, [A in īnsulā] [V hiemāvimus].
  Weil wir wussten, dass das Meer gefährlich war, überwinterten wir auf der Insel.
  Since we knew that the sea was dangerous, we spent the winter on the island.
  not: perīculōsam, sciāmus, in īnsulam

  {pc [A Cibō] [V recreātī]} [O hīberna], {rel [O quae] [S Gallī] [V oppugnābant]}, [A trīduum] [V dēfendimus].
  Durch Nahrung gestärkt, verteidigten wir drei Tage lang das Winterlager, das die Gallier bestürmten.
  Refreshed by food, we defended the winter camp, which the Gauls were attacking, for three days.
  not: recreātōs, quam, oppugnābantur

  [S Gentēs], {rel [O quās] [S Caesar] [V pācāverat]}, {abs [S exercitū] [V hiemante]} [O bellum] [V renovāvērunt].
  Die Stämme, die Caesar unterworfen hatte, nahmen den Krieg wieder auf, während das Heer überwinterte.
  The tribes that Caesar had subdued renewed the war while the army was in winter quarters.
  not: quōs, hiemantem, renovāvit
5: |
  [S Cōnsul], {sub [C nē] [S hostēs] [O agrōs] [V populārentur]}, {aci [S castellum] [V aedificārī]} [V iussit].
  Damit die Feinde die Felder nicht verwüsteten, befahl der Konsul, dass ein Kastell gebaut werde.
  So that the enemy would not ravage the fields, the consul ordered a fort to be built.
  not: populābantur, aedificātur, iussus est

  [S Mīlitēs], {rel [S quī] [O mūnītiōnēs] [V dēfendēbant]}, {abs [S hoste] [V īnstante]} [A perpetuō(perpetuo)] [V vigilābant].
  Die Soldaten, die die Befestigungen verteidigten, wachten ununterbrochen, weil der Feind herandrängte.
  The soldiers who were defending the fortifications kept watch continuously, since the enemy was pressing hard.
  not: quōs, īnstantem, vigilābat

  {sub [C Cum(cum-when)] {aci [S omnēs] [P ad pugnam prōmptōs] [V esse]} [V vidēret]}, [A ē castellō] [V ērūpit].
  Als er sah, dass alle zum Kampf bereit waren, brach er aus dem Kastell aus.
  When he saw that all were ready for the fight, he broke out of the fort.
  not: ad pugnam prōmptī, vidērent, ērūpisset

  [S Germānī] {pc [O pāgum] [V populātī]}, {sub [C priusquam] [S legiō] [V venīret]}, [V discessērunt].
  Die Germanen verwüsteten den Gau und zogen ab, bevor die Legion kommen konnte.
  Having ravaged the district, the Germans departed before the legion could come.
  not: populātōs, legiōnem, venīrent
6: |
  {sub [C Cum(cum-when)] [S aqua], {rel [O quam(qui)] [V hauserāmus]}, [P turbida] [V esset]}, [O fontem] [V quaesīvimus].
  Weil das Wasser, das wir geschöpft hatten, trüb war, suchten wir eine Quelle.
  Since the water that we had drawn was muddy, we looked for a spring.
  not: quae, turbidam, essent

  [S Veterānus] {abs [S bellō] [V cōnfectō]} [O gladium], {rel [A quō(qui)] [V pugnāverat]}, [V suspendit].
  Nachdem der Krieg beendet worden war, hängte der Veteran das Schwert auf, mit dem er gekämpft hatte.
  When the war had been ended, the veteran hung up the sword with which he had fought.
  not: cōnfectus, quem, suspēnsus est

  [S Vir ērudītus], {sub [C ut] [D nōbīs] [O metum] [V dēmeret]}, [V explicāvit], {iq [S quid] [V accidisset]}.
  Um uns die Angst zu nehmen, erklärte ein gebildeter Mann, was geschehen war.
  To take away our fear, an educated man explained what had happened.
  not: nōs, dēmere, acciderat

  {sub [S Captīvī], [C cum(cum-when)] {aci [S cōnsulem] [V adesse]} [V audīvissent]}, [O novam spem] [V concēpērunt].
  Als die Gefangenen gehört hatten, dass der Konsul da war, fassten sie neue Hoffnung.
  When the prisoners had heard that the consul was there, they conceived new hope.
  not: cōnsul, audīvisset, conceptī sunt
