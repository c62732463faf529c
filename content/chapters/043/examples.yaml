vallis: |
  Castra in valle inter montēs altōs(altus) posita sunt.
  Das Lager wurde in einem Tal zwischen hohen Bergen aufgeschlagen.
  The camp was pitched in a valley between high mountains.
angustus: |
  Carrus lātus in portā(porta) angustā haesit.
  Der breite Karren blieb im engen Tor stecken.
  The wide cart got stuck in the narrow gate.
includere: |
  Fīdus in hortō inclūsus est, quia carnem rapuerat.
  Fidus wurde im Garten eingeschlossen, weil er Fleisch geraubt hatte.
  Fidus was shut in the garden because he had snatched some meat.
circumvenire: |
  Lupus ā canibus pāstōris circumventus est.
  Der Wolf wurde von den Hunden des Hirten umzingelt.
  The wolf was surrounded by the shepherd's dogs.
undique: |
  Hominēs undique ad lūdōs convēnērunt.
  Von allen Seiten kamen die Menschen zu den Spielen zusammen.
  People gathered from all sides for the games.
angustiae: |
  Angustiae ā paucīs Graecīs fortiter dēfēnsae sunt.
  Der Engpass wurde von wenigen Griechen tapfer verteidigt.
  The pass was bravely defended by a few Greeks.
armatus: |
  In equō ligneō virī armātī latēbant.
  Im hölzernen Pferd waren bewaffnete Männer verborgen.
  Armed men lay hidden in the wooden horse.
clades: |
  Clādēs legiōnum Rōmam nūntiāta est.
  Die Niederlage der Legionen wurde nach Rom gemeldet.
  The defeat of the legions was reported to Rome.
iugum: |
  Vesperī taurī iugō gravī līberātī sunt.
  Am Abend wurden die Stiere vom schweren Joch befreit.
  In the evening the bulls were freed from the heavy yoke.
pudor: |
  Puer, quī(qui) ā magistrō reprehēnsus est, propter pudōrem tacet.
  Der Junge, der vom Lehrer getadelt worden ist, schweigt vor Scham.
  The boy who has been scolded by the teacher is silent out of shame.
legatus: |
  Lēgātī cum(cum-with) dōnīs ad rēgem missī sunt.
  Gesandte wurden mit Geschenken zum König geschickt.
  Envoys were sent to the king with gifts.
proponere: |
  Cōnsilium callidum ab Ulixe prōpositum est.
  Ein schlauer Plan wurde von Odysseus vorgeschlagen.
  A clever plan was proposed by Ulysses.
acerbus: |
  Verba tua acerba, sed vēra sunt.
  Deine Worte sind bitter, aber wahr.
  Your words are bitter but true.
revocare: |
  Fīdus ā Mārcō revocātus est, sed nōn vēnit.
  Fidus wurde von Marcus zurückgerufen, aber er kam nicht.
  Fidus was called back by Marcus, but he did not come.
interim: |
  Coquus dormiēbat; interim cēna ā Fīdō cōnsūmpta est.
  Der Koch schlief; inzwischen wurde das Essen von Fidus verzehrt.
  The cook was asleep; meanwhile the dinner was eaten up by Fidus.
inopia: |
  Cīvēs inopiā aquae portās(porta) aperīre coāctī sunt.
  Die Bürger wurden durch den Mangel an Wasser gezwungen, die Tore zu öffnen.
  The citizens were forced by lack of water to open the gates.
desperare: |
  Nautae iam dēspērābant; tum subitō terra cōnspecta est.
  Die Seeleute verzweifelten schon; da wurde plötzlich Land gesichtet.
  The sailors were already despairing; then suddenly land was sighted.
pergere: |
  Perge, Iūlia! Fābula tua nōs dēlectat.
  Mach weiter, Julia! Deine Geschichte macht uns Freude.
  Continue, Julia! Your story delights us.
adversus-against: |
  Multa bella adversus Gallōs gesta sunt.
  Viele Kriege wurden gegen die Gallier geführt.
  Many wars were waged against the Gauls.
adhibere: |
  Vulpēs nōn vim, sed dolum adhibuit.
  Der Fuchs wandte nicht Gewalt, sondern eine List an.
  The fox used not force but a trick.
monumentum: |
  Multa monumenta ad viam Appiam exstrūcta sunt.
  An der Via Appia wurden viele Denkmäler errichtet.
  Many monuments were built beside the Appian Way.
tribuere: |
  Pars praedae mīlitibus tribūta est.
  Ein Teil der Beute wurde den Soldaten zugeteilt.
  Part of the booty was granted to the soldiers.
sanctus: |
  Aedēs Vestae Rōmānīs locus sānctus erat.
  Der Tempel der Vesta war für die Römer ein heiliger Ort.
  The temple of Vesta was a holy place for the Romans.
religio: |
  Religiō nōbīs ā maiōribus trādita est.
  Die Götterverehrung ist uns von den Vorfahren überliefert worden.
  The worship of the gods has been handed down to us by our ancestors.
sive: |
  Sīve domī sumus sīve iter facimus, Fīdus nōbīscum est.
  Ob wir zu Hause sind oder eine Reise machen, Fidus ist bei uns.
  Whether we are at home or making a journey, Fidus is with us.
orator: |
  Ōrātor ā populō magnō silentiō audītus est.
  Der Redner wurde vom Volk in tiefem Schweigen angehört.
  The orator was heard by the people in deep silence.
initium: |
  Initium fābulae trīste erat, fīnis laetus.
  Der Anfang der Geschichte war traurig, das Ende fröhlich.
  The beginning of the story was sad, the end happy.
frons: |
  Frōns victōris foliīs aureīs ōrnāta est.
  Die Stirn des Siegers wurde mit goldenen Blättern geschmückt.
  The winner's forehead was decorated with golden leaves.
indicare: |
  Fūr ab ancillā indicātus et statim captus est.
  Der Dieb wurde von einer Sklavin angezeigt und sofort gefasst.
  The thief was pointed out by a slave woman and caught at once.
recens: |
  Hic cāseus recēns est: hodiē māne(mane) factus est.
  Dieser Käse ist frisch: Er ist heute Morgen gemacht worden.
  This cheese is fresh: it was made this morning.
