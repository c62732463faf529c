alter: |
  Alter cōnsul Rōmae manet, alter exercitum(exercitus) dūcit.
  Der eine Konsul bleibt in Rom, der andere führt das Heer.
  One consul stays in Rome, and the other leads the army.
uter: |
  Mārcus et Fīdus ad portam currunt. Uter prior adveniet?
  Marcus und Fidus laufen zum Tor. Wer von beiden wird als Erster ankommen?
  Marcus and Fidus are running to the gate. Which of the two will arrive first?
neuter: |
  Duo puerī Fīdum vocant, sed ille neutrī pāret.
  Zwei Jungen rufen Fidus, aber der gehorcht keinem von beiden.
  Two boys call Fidus, but he obeys neither.
panis: |
  Māne Rōmānī pānem cum(cum-with) cāseō edēbant.
  Morgens aßen die Römer Brot mit Käse.
  In the morning the Romans used to eat bread with cheese.
ovum: |
  Cēna Rōmāna saepe ab ōvīs incipit.
  Ein römisches Abendessen beginnt oft mit Eiern.
  A Roman dinner often begins with eggs.
ullus: |
  Fīdus sine(sine) ūllā causā lātrat.
  Fidus bellt ohne irgendeinen Grund.
  Fidus is barking without any reason.
aliter: |
  Rūrī aliter vīvimus atque in urbe.
  Auf dem Land leben wir anders als in der Stadt.
  In the country we live differently from the way we do in the city.
anus: |
  Anus ante casam sedet et nepōtibus fābulās nārrat.
  Die alte Frau sitzt vor der Hütte und erzählt ihren Enkeln Geschichten.
  The old woman sits in front of the hut and tells her grandchildren stories.
paupertas: |
  Vir probus paupertātem sine(sine) ūllō pudōre fert.
  Ein anständiger Mann erträgt die Armut ohne jede Scham.
  An honest man bears poverty without any shame.
benignus: |
  Alter magister sevērus est, alter benignus.
  Der eine Lehrer ist streng, der andere gütig.
  One teacher is strict, and the other is kind.
focus: |
  Hieme Fīdus prope focum dormīre solet.
  Im Winter schläft Fidus gewöhnlich nahe beim Herd.
  In winter Fidus usually sleeps near the hearth.
coquere: |
  Syra alterī hospitī(hospes) ōva coquit, alterī carnem.
  Syra kocht dem einen Gast Eier, dem anderen Fleisch.
  Syra is cooking eggs for one guest and meat for the other.
apponere: |
  Iste dominus aliīs hospitibus vīnum optimum appōnit, aliīs pessimum.
  Dieser Hausherr da setzt den einen Gästen den besten Wein vor, den anderen den schlechtesten.
  That host serves the best wine to some guests and the worst to others.
lac: |
  Lupa Rōmulum et Remum lacte suō aluit.
  Die Wölfin ernährte Romulus und Remus mit ihrer Milch.
  The she-wolf fed Romulus and Remus with her milk.
secare: |
  Alter frāter pānem secat, alter partem ēligit.
  Der eine Bruder schneidet das Brot, der andere wählt sein Stück aus.
  One brother cuts the bread, and the other chooses his share.
mel: |
  Rōmānī vīnum saepe cum(cum-with) melle miscēbant.
  Die Römer mischten den Wein oft mit Honig.
  The Romans often mixed wine with honey.
apis: |
  Aliae apēs ad flōrēs(flos) volant, aliae mel cūstōdiunt.
  Die einen Bienen fliegen zu den Blüten, die anderen bewachen den Honig.
  Some bees fly to the flowers, and others guard the honey.
nidus: |
  Aliae avēs in arboribus nīdōs faciunt, aliae in rūpibus.
  Die einen Vögel bauen ihre Nester auf Bäumen, die anderen auf Felsen.
  Some birds make their nests in trees, others on cliffs.
ramus: |
  Corvus in rāmō sedet et cāseum rōstrō tenet.
  Der Rabe sitzt auf einem Ast und hält den Käse mit dem Schnabel fest.
  The raven is sitting on a branch and holding the cheese in his beak.
decidere: |
  Pōmum dē rāmō in caput Quīntī(Quintus) dēcidit.
  Ein Apfel fällt vom Ast auf den Kopf des Quintus herab.
  An apple falls down from the branch onto Quintus's head.
pietas: |
  Poētae pietātem Aenēae laudant, quia deōs semper coluit.
  Die Dichter loben die Frömmigkeit des Aeneas, weil er die Götter immer verehrt hat.
  The poets praise the piety of Aeneas because he always honoured the gods.
pariter: |
  Māter ambōs fīliōs pariter amat; neutrum alterī praefert.
  Die Mutter liebt beide Söhne in gleicher Weise; keinen zieht sie dem anderen vor.
  The mother loves both her sons equally; she prefers neither to the other.
palus: |
  Via Appia per palūdēs dūcit, in quibus(qui) plūrimae rānae vīvunt.
  Die Via Appia führt durch Sümpfe, in denen sehr viele Frösche leben.
  The Appian Way leads through marshes in which very many frogs live.
imprimis: |
  Fīdus omnēs cibōs amat, imprīmīs carnem.
  Fidus liebt alle Speisen, vor allem Fleisch.
  Fidus loves all kinds of food, above all meat.
considerare: |
  Mātrōna duōs ānulōs diū cōnsīderat, sed neutrum emit.
  Die Dame betrachtet lange zwei Ringe, kauft aber keinen von beiden.
  The lady looks closely at two rings for a long time but buys neither.
renovare: |
  Aliī fabrī tēctum(tectum) templī renovant, aliī columnās.
  Die einen Handwerker erneuern das Dach des Tempels, die anderen die Säulen.
  Some craftsmen are renewing the roof of the temple, others the columns.
minuere: |
  Verba benigna dolōrem saepe minuunt.
  Freundliche Worte verringern oft den Schmerz.
  Kind words often lessen pain.
expedire: |
  Mūs leōnem sine(sine) ūllō auxiliō ē laqueīs expedīvit.
  Die Maus befreite den Löwen ohne jede Hilfe aus den Schlingen.
  The mouse freed the lion from the snares without any help.
inducere: |
  Aurīgae equōs per alteram portam in circum(circus) indūcunt.
  Die Wagenlenker führen die Pferde durch das andere Tor in die Rennbahn hinein.
  The charioteers lead the horses into the circus through the other gate.
trecenti: |
  Trecentī Spartānī ingentī exercituī fortiter restitērunt(resistere).
  Dreihundert Spartaner leisteten einem riesigen Heer tapfer Widerstand.
  Three hundred Spartans bravely resisted a huge army.
