is: |
  Iūlia Fīdum vocat; is autem sub mēnsā manet.
  Julia ruft Fidus; er aber bleibt unter dem Tisch.
  Julia calls Fidus; he, however, stays under the table.
corvus: |
  Corvus in agrō sedet; Fīdus eum capere temptat.
  Ein Rabe sitzt auf dem Acker; Fidus versucht, ihn zu fangen.
  A raven is sitting in the field; Fidus tries to catch it.
niger: |
  Lūcius equum nigrum emit eumque fīliō dōnat.
  Lucius kauft ein schwarzes Pferd und schenkt es seinem Sohn.
  Lucius buys a black horse and gives it to his son.
arbor: |
  In hortō arbor alta est; sub eā lūdere solēmus.
  Im Garten steht ein hoher Baum; unter ihm spielen wir gewöhnlich.
  There is a tall tree in the garden; we usually play under it.
umbra: |
  Post labōrem agricolae in umbrā sedent.
  Nach der Arbeit sitzen die Bauern im Schatten.
  After work the farmers sit in the shade.
vulpes: |
  Vulpēs vīllae appropinquat, sed canēs eam audiunt.
  Ein Fuchs nähert sich dem Landhaus, aber die Hunde hören ihn.
  A fox is approaching the country house, but the dogs hear it.
callidus: |
  Ulixēs vir callidus est; poētae dolōs eius laudant.
  Odysseus ist ein schlauer Mann; die Dichter loben seine Listen.
  Ulysses is a clever man; the poets praise his tricks.
accedere: |
  Claudia ad equum accēdit eīque herbam praebet.
  Claudia tritt an das Pferd heran und hält ihm Gras hin.
  Claudia goes up to the horse and offers it some grass.
caseus: |
  Cāseus in mēnsā est, et mūrēs eum iam spectant.
  Der Käse liegt auf dem Tisch, und die Mäuse schauen ihn schon an.
  The cheese is on the table, and the mice are already looking at it.
rostrum: |
  Corvus nummum rōstrō capit et cum eō fugit.
  Der Rabe fasst eine Münze mit dem Schnabel und flieht mit ihr.
  The raven takes a coin in its beak and flees with it.
praeda: |
  Lupus praedam in silvam trahit et ibi eam edit.
  Der Wolf schleppt seine Beute in den Wald und frisst sie dort.
  The wolf drags its prey into the wood and eats it there.
tollere: |
  Quīntus in viā nummum videt eumque tollit.
  Quintus sieht auf der Straße eine Münze und hebt sie auf.
  Quintus sees a coin in the street and picks it up.
sumere: |
  Hīc sunt nummī: sūme eōs et eme cāseum!
  Hier sind Münzen: Nimm sie und kauf Käse!
  Here are some coins: take them and buy some cheese!
discedere: |
  Mercātōrēs ē forō discēdunt, sed servī eōrum manent.
  Die Kaufleute gehen vom Marktplatz weg, aber ihre Sklaven bleiben.
  The merchants go away from the forum, but their slaves stay.
propter: |
  Nautae propter magnās undās nāvigāre nōn possunt.
  Die Seeleute können wegen der großen Wellen nicht segeln.
  The sailors cannot sail because of the big waves.
clarus: |
  Homērus poēta clārus est; multī librōs eius legunt.
  Homer ist ein berühmter Dichter; viele lesen seine Bücher.
  Homer is a famous poet; many people read his books.
forma: |
  Iuppiter etiam fōrmam taurī sūmere potest.
  Jupiter kann sogar die Gestalt eines Stieres annehmen.
  Jupiter can even take the shape of a bull.
gloria: |
  Mīlitēs nōn sōlum praedae, sed etiam glōriae cupidī sunt.
  Die Soldaten sind nicht nur auf Beute, sondern auch auf Ruhm begierig.
  The soldiers are eager not only for plunder but also for glory.
optare: |
  Claudia catulum optat, sed pater eius canēs timet.
  Claudia wünscht sich einen Welpen, aber ihr Vater hat Angst vor Hunden.
  Claudia wishes for a puppy, but her father is afraid of dogs.
gratus: |
  Mūs grātus est: leōnī adest eumque ē laqueō līberat.
  Die Maus ist dankbar: Sie hilft dem Löwen und befreit ihn aus der Schlinge.
  The mouse is grateful: it helps the lion and frees him from the snare.
quidem: |
  Fīdus parvus quidem est, sed vōx eius magna est.
  Fidus ist zwar klein, aber seine Stimme ist laut.
  Fidus is admittedly small, but his voice is loud.
vero: |
  Cēterī discēdunt, Fīdus vērō(vero) apud coquum manet.
  Die anderen gehen weg, Fidus aber bleibt beim Koch.
  The others go away, but Fidus stays with the cook.
contra: |
  Rōmānī contrā Gallōs pugnant eōsque vincunt.
  Die Römer kämpfen gegen die Gallier und besiegen sie.
  The Romans fight against the Gauls and defeat them.
sentire: |
  Formīca per pedem senis currit, sed is nihil sentit.
  Eine Ameise läuft über den Fuß des alten Mannes, aber er fühlt nichts.
  An ant runs over the old man's foot, but he feels nothing.
cogere: |
  Dāvus dormīre cupit, sed dominus eum labōrāre cōgit.
  Davus will schlafen, aber der Herr zwingt ihn zu arbeiten.
  Davus wants to sleep, but the master forces him to work.
