incolere: |
  Gallī, quī hās terrās incolēbant, multōs deōs colēbant.
  Die Gallier, die diese Länder bewohnten, verehrten viele Götter.
  The Gauls who inhabited these lands worshipped many gods.
pagus: |
  Helvētiī quattuor pāgōs et circiter duodecim oppida habēbant.
  Die Helvetier hatten vier Gaue und ungefähr zwölf Städte.
  The Helvetii had four districts and about twelve towns.
fertilis: |
  Sicilia tam fertilis erat, ut etiam Rōmam aleret.
  Sizilien war so fruchtbar, dass es auch Rom ernährte.
  Sicily was so fertile that it fed Rome too.
planities: |
  Cum(cum-when) dē monte dēscendissēmus, in lātam(latus-wide) plānitiem vēnimus.
  Als wir vom Berg herabgestiegen waren, kamen wir in eine weite Ebene.
  When we had climbed down from the mountain, we came to a wide plain.
circiter: |
  Legiō illō diē circiter vīgintī mīlia passuum prōcessit.
  Die Legion rückte an jenem Tag ungefähr zwanzig Meilen vor.
  On that day the legion advanced about twenty miles.
explorator: |
  Explōrātōrēs nūntiāvērunt pontem ab hostibus tenērī.
  Die Kundschafter meldeten, dass die Brücke von den Feinden gehalten werde.
  The scouts reported that the bridge was being held by the enemy.
praemittere: |
  Lūcius, cum(cum-when) domum redīret, Dāvum praemīsit, ut cēnam parāret.
  Als Lucius nach Hause zurückkehrte, schickte er Davus voraus, damit er das Essen vorbereitete.
  When Lucius was returning home, he sent Davus ahead to prepare dinner.
profectio: |
  Profectiō nostra, quia Fīdus nusquam erat, dīlāta est.
  Unser Aufbruch wurde verschoben, weil Fidus nirgends zu finden war.
  Our departure was put off because Fidus was nowhere to be found.
biduum: |
  Propter tempestātem bīduum in portū mānsimus.
  Wegen des Sturms blieben wir zwei Tage im Hafen.
  Because of the storm we stayed in the harbour for two days.
alacer: |
  Fīdus, quamquam tōtum diem cucurrit, adhūc alacer est.
  Obwohl Fidus den ganzen Tag gelaufen ist, ist er immer noch munter.
  Although Fidus has been running all day, he is still lively.
commeatus: |
  Sine(sine) commeātū nūllus exercitus(exercitus) diū bellum gerere potest.
  Ohne Nachschub kann kein Heer lange Krieg führen.
  Without supplies no army can wage war for long.
intercludere: |
  Nix, quae(qui) noctū ceciderat, viātōribus reditum(reditus) interclūsit.
  Der Schnee, der in der Nacht gefallen war, schnitt den Reisenden den Rückweg ab.
  The snow that had fallen in the night cut off the travellers' way back.
frumentarius: |
  Plēbs nāvēs frūmentāriās ex Āfricā exspectābat.
  Das Volk erwartete die Getreideschiffe aus Afrika.
  The people were waiting for the grain ships from Africa.
horreum: |
  Mūrēs gaudent, quia horreum frūmentī plēnum est.
  Die Mäuse freuen sich, weil der Speicher voll Getreide ist.
  The mice are glad because the granary is full of grain.
iumentum: |
  Iūmenta fessa carrōs gravēs vix trahere poterant.
  Die müden Zugtiere konnten die schweren Karren kaum ziehen.
  The tired draught animals could hardly pull the heavy carts.
hiberna: |
  Mīlitēs in hībernīs arma reficiēbant et vēr exspectābant.
  Im Winterlager besserten die Soldaten ihre Waffen aus und warteten auf den Frühling.
  In their winter quarters the soldiers repaired their weapons and waited for spring.
hiemare: |
  Multae avēs, quae(qui) aestāte apud nōs sunt, in Āfricā hiemant.
  Viele Vögel, die im Sommer bei uns sind, überwintern in Afrika.
  Many birds that are with us in summer spend the winter in Africa.
pacare: |
  Caesar, postquam Galliam pācāvit, in Italiam rediit.
  Nachdem Caesar Gallien unterworfen hatte, kehrte er nach Italien zurück.
  After Caesar had subdued Gaul, he returned to Italy.
triduum: |
  Convīvae, quōs(qui) ad ūnam cēnam invītāverāmus, trīduum mānsērunt.
  Die Gäste, die wir zu einem einzigen Essen eingeladen hatten, blieben drei Tage.
  The guests whom we had invited to a single dinner stayed for three days.
recreare: |
  Aqua frīgida viātōrēs aestū fatīgātōs recreāvit.
  Das kalte Wasser erfrischte die von der Hitze ermüdeten Wanderer.
  The cold water refreshed the travellers, who had been tired out by the heat.
munitio: |
  Mūnītiō tam alta(altus) erat, ut nēmō eam(is) ascendere posset.
  Die Befestigung war so hoch, dass niemand sie ersteigen konnte.
  The fortification was so high that nobody could climb it.
castellum: |
  Rōmānī, nē Germānī Rhēnum trānsīrent, in rīpā castella aedificāvērunt.
  Damit die Germanen den Rhein nicht überquerten, bauten die Römer am Ufer Kastelle.
  The Romans built forts on the bank so that the Germans would not cross the Rhine.
populari: |
  Agricolae, cum(cum-when) hostēs agrōs populārentur, in oppidum fūgērunt.
  Als die Feinde die Felder verwüsteten, flohen die Bauern in die Stadt.
  When the enemy were ravaging the fields, the farmers fled into the town.
promptus: |
  Mārcus ad lūdendum semper prōmptus est, ad discendum rārō(raro).
  Zum Spielen ist Marcus immer bereit, zum Lernen selten.
  Marcus is always ready to play, but seldom to learn.
perpetuo: |
  In aede Vestae ignis perpetuō ārdēbat.
  Im Tempel der Vesta brannte ununterbrochen ein Feuer.
  In the temple of Vesta a fire burned continuously.
eruditus: |
  Cornēlia, fēmina ērudīta, librōs Graecōs legere solet.
  Cornelia, eine gebildete Frau, liest gewöhnlich griechische Bücher.
  Cornelia, an educated woman, usually reads Greek books.
turbidus: |
  Post imbrem aqua Tiberis turbida est.
  Nach dem Regen ist das Wasser des Tibers trüb.
  After rain the water of the Tiber is muddy.
demere: |
  Sī dē decem nummīs trēs dēmis, septem restant.
  Wenn du von zehn Münzen drei wegnimmst, bleiben sieben übrig.
  If you take away three coins from ten, seven remain.
concipere: |
  Nautae, quī(qui) iam dēspērāverant, terrā cōnspectā novam spem concēpērunt.
  Die Seeleute, die schon verzweifelt waren, fassten neue Hoffnung, als sie Land erblickt hatten.
  The sailors, who had already despaired, conceived new hope when they had sighted land.
suspendere: |
  Veterānus scūtum, quod(qui) vīgintī annōs portāverat, in templō suspendit.
  Der Veteran hängte den Schild, den er zwanzig Jahre lang getragen hatte, im Tempel auf.
  In the temple the veteran hung up the shield that he had carried for twenty years.
