spondere: |
  Mārcus spopondit sē ante noctem domum reditūrum esse.
  Marcus versprach feierlich, dass er vor der Nacht nach Hause zurückkehren werde.
  Marcus solemnly promised that he would return home before night.
violare: |
  Rēx iūrāvit sē iūra cīvium nōn violātūrum esse.
  Der König schwor, dass er die Rechte der Bürger nicht verletzen werde.
  The king swore that he would not violate the rights of the citizens.
pactum: |
  Līberī(liberi) pactum fēcērunt: Mārcus Fīdum lavābit, Iūlia eī cibum dabit.
  Die Kinder haben eine Abmachung getroffen: Marcus wird Fidus waschen, Julia wird ihm Futter geben.
  The children have made an agreement: Marcus will wash Fidus, and Julia will give him his food.
legatio: |
  Lēgātiō Poenōrum Rōmam vēnit pācem petītūra.
  Eine Gesandtschaft der Karthager kam nach Rom, um Frieden zu erbitten.
  An embassy of the Carthaginians came to Rome to ask for peace.
brevi: |
  Medicus dīcit avum brevī sānum futūrum(esse) esse.
  Der Arzt sagt, dass der Großvater bald gesund sein wird.
  The doctor says that Grandfather will soon be well.
commutare: |
  Ducēs post proelium captīvōs commūtātūrī sunt.
  Die Anführer haben vor, nach der Schlacht die Gefangenen auszutauschen.
  The leaders are going to exchange the prisoners after the battle.
dissuadere: |
  Senātor surrēxit lēgem novam dissuāsūrus.
  Der Senator stand auf, um von dem neuen Gesetz abzuraten.
  The senator stood up, intending to advise against the new law.
posthac: |
  Quīntus(Quintus) prōmittit sē posthāc dīligentius scrīptūrum esse.
  Quintus verspricht, dass er von nun an sorgfältiger schreiben wird.
  Quintus promises that he will write more carefully from now on.
perfidia: |
  Perfidia ūnīus cīvis tōtam urbem perdidit.
  Die Treulosigkeit eines einzigen Bürgers richtete die ganze Stadt zugrunde.
  The treachery of a single citizen ruined the whole city.
constans: |
  Vir cōnstāns nē in perīculō quidem sententiam mūtat.
  Ein standhafter Mann ändert nicht einmal in der Gefahr seine Meinung.
  A steadfast man does not change his opinion even in danger.
torquere: |
  Famēs Fīdum torquet, quamquam iam bis cēnāvit.
  Der Hunger quält Fidus, obwohl er schon zweimal gefressen hat.
  Hunger is tormenting Fidus, although he has already had dinner twice.
profiteri: |
  Sōcratēs professus est sē ē carcere nōn fugitūrum esse.
  Sokrates erklärte offen, dass er nicht aus dem Gefängnis fliehen werde.
  Socrates declared openly that he would not flee from prison.
quaestio: |
  Magister nōbīs quaestiōnem difficilem prōpositūrus est.
  Der Lehrer ist im Begriff, uns eine schwierige Frage vorzulegen.
  The teacher is about to put a difficult question to us.
parricida: |
  Iūdicēs(iudex) parricīdam, quī patrem suum necāverat, damnātūrī erant.
  Die Richter waren im Begriff, den Mörder zu verurteilen, der seinen eigenen Vater getötet hatte.
  The judges were about to condemn the murderer, who had killed his own father.
mitis: |
  Agricolae spērant hiemem mītem fore.
  Die Bauern hoffen, dass der Winter mild sein wird.
  The farmers hope that the winter will be mild.
adipisci: |
  Aurīga spērat sē in circō magnam glōriam adeptūrum esse.
  Der Wagenlenker hofft, dass er im Zirkus großen Ruhm erlangen wird.
  The charioteer hopes that he will obtain great glory in the circus.
moliri: |
  Quid Fīdus in culīnā mōlītur? Carnem raptūrus est!
  Was plant Fidus in der Küche? Er will das Fleisch rauben!
  What is Fidus planning in the kitchen? He is going to snatch the meat!
eventus: |
  Nēmō scit, quālis ēventus pugnae futūrus(esse) sit.
  Niemand weiß, wie der Ausgang des Kampfes sein wird.
  Nobody knows what the outcome of the fight will be.
meritum: |
  Cīvēs cōnsulī(consul) prō tantīs meritīs grātiās āctūrī sunt.
  Die Bürger haben vor, dem Konsul für so große Verdienste zu danken.
  The citizens are going to thank the consul for such great services.
popularis: |
  Caesar sciēbat sē lūdīs magnificīs populārem futūrum(esse) esse.
  Caesar wusste, dass er durch prächtige Spiele beim Volk beliebt sein würde.
  Caesar knew that he would be popular because of his magnificent games.
nancisci: |
  Fīdus in forō magnum os nactus domum cucurrit.
  Nachdem Fidus auf dem Forum einen großen Knochen bekommen hatte, lief er nach Hause.
  Having got hold of a big bone in the forum, Fidus ran home.
spolia: |
  Imperātor spolia in templō Iovis positūrus est.
  Der Feldherr hat vor, die Beute im Tempel Jupiters niederzulegen.
  The general is going to place the spoils in the temple of Jupiter.
passim: |
  Post tempestātem rāmī passim in viīs iacēbant.
  Nach dem Sturm lagen überall Äste auf den Straßen.
  After the storm, branches were lying everywhere in the streets.
serenus: |
  Nautae crēdunt caelum crās serēnum futūrum(esse) esse.
  Die Seeleute glauben, dass der Himmel morgen heiter sein wird.
  The sailors believe that the sky will be clear tomorrow.
duodeviginti: |
  Hodiē duodēvīgintī mīlia passuum ambulātūrī sumus.
  Heute haben wir vor, achtzehn Meilen zu gehen.
  Today we are going to walk eighteen miles.
praeponere: |
  Fabricius negāvit sē umquam aurum patriae(patria) praepositūrum esse.
  Fabricius sagte, dass er niemals Gold dem Vaterland vorziehen werde.
  Fabricius said that he would never prefer gold to his country.
aequitas: |
  Iūdex propter aequitātem etiam ab inimīcīs laudābātur.
  Der Richter wurde wegen seiner Gerechtigkeit sogar von seinen Feinden gelobt.
  The judge was praised for his fairness even by his enemies.
robur: |
  Tantum(tantus) erat rōbur Herculis, ut caelum umerīs sustinēret.
  Die Kraft des Herkules war so groß, dass er den Himmel auf den Schultern trug.
  The strength of Hercules was so great that he held up the sky on his shoulders.
acutus: |
  Cavē, Mārce! Dentēs catulī parvī, sed acūtī sunt.
  Pass auf, Marcus! Die Zähne des Welpen sind klein, aber scharf.
  Look out, Marcus! The puppy's teeth are small but sharp.
vena: |
  Medicus vēnās puerī tetigit et dīxit eum mox valitūrum esse.
  Der Arzt befühlte die Adern des Jungen und sagte, dass er bald gesund sein werde.
  The doctor felt the boy's veins and said that he would soon be well.
