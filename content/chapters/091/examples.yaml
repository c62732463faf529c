quin: |
  Nōn dubitō, quīn Fīdus cāseum rapuerit.
  Ich zweifle nicht daran, dass Fidus den Käse geraubt hat.
  I do not doubt that Fidus has snatched the cheese.
quominus: |
  Imber impedit, quōminus in hortō lūdāmus.
  Der Regen verhindert, dass wir im Garten spielen.
  The rain prevents us from playing in the garden.
obstare: |
  Carrus frāctus in mediō ponte viātōribus obstābat.
  Ein zerbrochener Karren stand den Reisenden mitten auf der Brücke im Weg.
  A broken cart stood in the way of the travellers in the middle of the bridge.
pertimescere: |
  Nautae pertimuērunt, nē nāvis mergerētur.
  Die Seeleute gerieten in große Furcht, dass das Schiff sinken könnte.
  The sailors became very afraid that the ship would sink.
dubium: |
  Fīdus sine(sine) dubiō optimus omnium canum est.
  Fidus ist ohne Zweifel der beste aller Hunde.
  Fidus is without doubt the best of all dogs.
idus: |
  Īdibus cuiusque mēnsis Iovī ovis immolābātur.
  An den Iden jedes Monats wurde Jupiter ein Schaf geopfert.
  On the Ides of each month a sheep was sacrificed to Jupiter.
haruspex: |
  Haruspex verētur, nē deī īrātī sint.
  Der Opferschauer fürchtet, dass die Götter zornig sind.
  The soothsayer fears that the gods are angry.
praedicere: |
  Cassandra exitium Trōiae praedīxit, sed nēmō eī crēdidit.
  Kassandra sagte den Untergang Trojas vorher, aber niemand glaubte ihr.
  Cassandra foretold the destruction of Troy, but nobody believed her.
suspicio: |
  Carō abest; timeō, nē suspīciō in Fīdum cadat.
  Das Fleisch ist weg; ich fürchte, dass der Verdacht auf Fidus fällt.
  The meat is gone; I am afraid that suspicion will fall on Fidus.
prosper: |
  Mercātor metuit, nē ventī prōsperī nōn sint.
  Der Kaufmann fürchtet, dass die Winde nicht günstig sind.
  The merchant fears that the winds are not favourable.
coniurare: |
  Tyrannus semper timēbat, nē cīvēs contrā sē coniūrārent.
  Der Tyrann fürchtete immer, dass sich die Bürger gegen ihn verschwören würden.
  The tyrant was always afraid that the citizens would conspire against him.
coniurati: |
  Cicerō impedīvit, nē coniūrātī urbem incenderent.
  Cicero verhinderte, dass die Verschwörer die Stadt anzündeten.
  Cicero prevented the conspirators from setting fire to the city.
pugio: |
  Cūstōs verēbātur, nē hospes pūgiōnem sub togā occultāret.
  Der Wächter fürchtete, dass der Gast einen Dolch unter der Toga verbarg.
  The guard feared that the guest was hiding a dagger under his toga.
inermis: |
  Turpe est hominem inermem aggredī.
  Es ist schändlich, einen unbewaffneten Menschen anzugreifen.
  It is shameful to attack an unarmed person.
repugnare: |
  Fīdus frūstrā repugnat: hodiē lavābitur.
  Fidus leistet vergeblich Widerstand: Heute wird er gewaschen werden.
  Fidus fights back in vain: today he will be washed.
percutere: |
  Pāstor timet, nē fulmen arborem percutiat.
  Der Hirte fürchtet, dass ein Blitz den Baum trifft.
  The shepherd is afraid that lightning will strike the tree.
ictus: |
  Dāvus lignum ūnō ictū secūris scidit.
  Davus spaltete das Holz mit einem einzigen Schlag des Beils.
  Davus split the wood with one blow of the axe.
concidere: |
  Nōn multum(multum) āfuit, quīn asinus sub onere concideret.
  Es fehlte nicht viel, und der Esel wäre unter der Last zusammengebrochen.
  The donkey very nearly collapsed under its load.
pavor: |
  Pavor puerum impediēbat, quōminus clāmāret.
  Die Angst hinderte den Jungen daran zu schreien.
  Panic prevented the boy from shouting.
unicus: |
  Māter timet, nē fīlius ūnicus mīles fīat(fieri).
  Die Mutter fürchtet, dass ihr einziger Sohn Soldat wird.
  The mother is afraid that her only son will become a soldier.
formido: |
  Nūlla formīdō Orpheum dēterruit, quōminus ad īnferōs(inferi) dēscenderet.
  Keine Furcht hielt Orpheus davon ab, in die Unterwelt hinabzusteigen.
  No dread deterred Orpheus from going down to the underworld.
opponere: |
  Pyrrhus legiōnibus Rōmānīs elephantōs opposuit.
  Pyrrhus stellte den römischen Legionen Elefanten entgegen.
  Pyrrhus set elephants against the Roman legions.
revenire: |
  Fīdus cotīdiē timet, nē Mārcus ē scholā nōn reveniat.
  Fidus fürchtet jeden Tag, dass Marcus nicht aus der Schule zurückkommt.
  Every day Fidus is afraid that Marcus will not come back from school.
incommodum: |
  Nōn est dubium(dubius), quīn vīta urbāna multa incommoda habeat.
  Es besteht kein Zweifel, dass das Stadtleben viele Nachteile hat.
  There is no doubt that city life has many disadvantages.
praestans: |
  Quis dubitat, quīn Homērus poēta praestāns fuerit?
  Wer zweifelt daran, dass Homer ein hervorragender Dichter gewesen ist?
  Who doubts that Homer was an outstanding poet?
conscientia: |
  Cōnscientia fūrem impedit, quōminus placidē dormiat.
  Das Gewissen hindert den Dieb daran, ruhig zu schlafen.
  Conscience prevents the thief from sleeping peacefully.
fulgor: |
  Fulgor sōlis(sol) obstat, quōminus merīdiē stēllās videāmus.
  Der Glanz der Sonne verhindert, dass wir am Mittag die Sterne sehen.
  The brightness of the sun prevents us from seeing the stars at midday.
manare: |
  Aqua frīgida ē rīmā saxī mānat.
  Kaltes Wasser fließt aus einem Spalt des Felsens.
  Cold water flows from a crack in the rock.
decorus: |
  Decōrum est amīcōs in perīculō dēfendere.
  Es ist ehrenvoll, Freunde in der Gefahr zu verteidigen.
  It is honourable to defend friends in danger.
vulgo: |
  Rōmānī vulgō crēdēbant fulmina ā Iove mittī.
  Die Römer glaubten allgemein, dass die Blitze von Jupiter geschickt würden.
  The Romans commonly believed that thunderbolts were sent by Jupiter.
