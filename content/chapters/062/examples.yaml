ferre: |
  Aenēās patrem umerīs ex urbe tulit.
  Aeneas trug seinen Vater auf den Schultern aus der Stadt.
  Aeneas carried his father out of the city on his shoulders.
afferre: |
  Affer aquam, Dāve! Hospitēs manūs lavāre volunt.
  Bring Wasser herbei, Davus! Die Gäste wollen sich die Hände waschen.
  Bring some water, Davus! The guests want to wash their hands.
auferre: |
  "Quis cāseum dē mēnsā abstulit?" Fīdus tacet.
  "Wer hat den Käse vom Tisch weggetragen?" Fidus schweigt.
  "Who has carried off the cheese from the table?" Fidus keeps quiet.
fax: |
  Nocte servus facem ante dominum fert.
  Nachts trägt ein Sklave eine Fackel vor seinem Herrn her.
  At night a slave carries a torch in front of his master.
furtum: |
  Ossa sub lectō(lectus) inventa fūrtum Fīdī prōdidērunt.
  Die unter dem Bett gefundenen Knochen verrieten den Diebstahl des Fidus.
  The bones found under the bed gave away Fidus's theft.
referre: |
  Mārcus pilam iacit, Fīdus eam refert.
  Marcus wirft den Ball, Fidus bringt ihn zurück.
  Marcus throws the ball, and Fidus brings it back.
offerre: |
  Pyrrhus Fabriciō aurum frūstrā obtulit.
  Pyrrhus bot Fabricius vergeblich Gold an.
  Pyrrhus offered Fabricius gold in vain.
vinea: |
  Ex vīneīs Sinuessae vīnum optimum Rōmam fertur.
  Aus den Weinbergen von Sinuessa wird ausgezeichneter Wein nach Rom gebracht.
  Excellent wine is brought to Rome from the vineyards of Sinuessa.
colonus: |
  Colōnī frūmentum et pōma in oppidum ferunt.
  Die Bauern bringen Getreide und Obst in die Stadt.
  The farmers carry grain and fruit into the town.
grandis: |
  Quōmodo formīca tam grande onus ferre potest?
  Wie kann eine Ameise eine so große Last tragen?
  How can an ant carry such a large load?
inferre: |
  Servī(servus) mēnsās et pōcula in ātrium īnferunt.
  Die Sklaven tragen Tische und Becher in das Atrium hinein.
  The slaves carry tables and cups into the atrium.
conferre: |
  Fīdus omnia ossa sua in ūnum locum contulit.
  Fidus hat alle seine Knochen an einem einzigen Ort zusammengetragen.
  Fidus has brought all his bones together in one place.
situs: |
  Sinuessa inter montēs et mare sita est.
  Sinuessa ist zwischen den Bergen und dem Meer gelegen.
  Sinuessa is situated between the mountains and the sea.
rupes: |
  Aquila praedam in rūpem altissimam tulit.
  Der Adler trug seine Beute auf einen sehr hohen Felsen.
  The eagle carried its prey to a very high cliff.
quietus: |
  Nox quiēta erat; etiam ānserēs dormiēbant.
  Die Nacht war ruhig; sogar die Gänse schliefen.
  The night was quiet; even the geese were asleep.
perferre: |
  Ulixēs terrā marīque multōs labōrēs pertulit.
  Odysseus ertrug zu Wasser und zu Lande viele Strapazen.
  Ulysses endured many hardships on land and sea.
deferre: |
  Colōnī vīnum dē collibus ad portum dēferunt.
  Die Bauern bringen den Wein von den Hügeln zum Hafen hinab.
  The farmers carry the wine down from the hills to the harbour.
cruciatus: |
  Captīvus omnēs cruciātūs tulit neque amīcōs prōdidit.
  Der Gefangene ertrug alle Qualen und verriet seine Freunde nicht.
  The prisoner bore all the torments and did not betray his friends.
fortitudo: |
  Fortitūdō ūnīus virī tōtī urbī salūtem attulit.
  Die Tapferkeit eines einzigen Mannes brachte der ganzen Stadt Rettung.
  The bravery of one man brought safety to the whole city.
iecur: |
  Rōmānī dīvitēs iecur ānseris libenter edēbant.
  Reiche Römer aßen gern Gänseleber.
  Rich Romans liked to eat goose liver.
proferre: |
  Avus ē cellā vīnum vetus prōfert.
  Der Großvater holt aus der Vorratskammer einen alten Wein hervor.
  Grandfather brings out some old wine from the storeroom.
efferre: |
  Cīvēs rēs suās ex domibus ārdentibus extulērunt.
  Die Bürger trugen ihre Sachen aus den brennenden Häusern hinaus.
  The citizens carried their belongings out of the burning houses.
furtim: |
  Iūlia Fīdō sub mēnsā fūrtim carnem offert.
  Julia bietet Fidus unter dem Tisch heimlich Fleisch an.
  Julia stealthily offers Fidus some meat under the table.
intus: |
  Forīs(foris) ventus frīgidus flat, sed intus ignis ārdet.
  Draußen weht ein kalter Wind, aber drinnen brennt ein Feuer.
  Outside a cold wind is blowing, but inside a fire is burning.
integer: |
  Pōculum dē mēnsā cecidit, sed integrum mānsit.
  Der Becher fiel vom Tisch, blieb aber unversehrt.
  The cup fell off the table but stayed whole.
differre: |
  Propter imbrem lūdī(ludus) in posterum diem dīlātī sunt.
  Wegen des Regens wurden die Spiele auf den folgenden Tag verschoben.
  Because of the rain the games were put off until the next day.
praeferre: |
  Lupus lībertātem cibō praefert.
  Der Wolf zieht die Freiheit dem Futter vor.
  The wolf prefers freedom to food.
transferre: |
  Frūmentum nāviculīs in ulteriōrem rīpam trānsfertur.
  Das Getreide wird mit Booten ans jenseitige Ufer hinübergebracht.
  The grain is carried across to the further bank in boats.
difficultas: |
  Nix exercituī Hannibalis magnās difficultātēs attulit.
  Der Schnee bereitete Hannibals Heer große Schwierigkeiten.
  The snow caused Hannibal's army great difficulties.
ornatus: |
  Rēgīna etiam sine(sine) ōrnātū ab omnibus agnōscitur.
  Die Königin wird auch ohne Schmuck von allen erkannt.
  Even without adornment the queen is recognised by everyone.
