corpus: |
  Fīdō corpus parvum, sed animus magnus est.
  Fidus hat einen kleinen Körper, aber großen Mut.
  Fidus has a small body but great courage.
caput: |
  Fīdus caput in pedibus Iūliae pōnit et dormit.
  Fidus legt den Kopf auf Julias Füße und schläft.
  Fidus puts his head on Julia's feet and sleeps.
venter: |
  Fīdus cāseum coquī ēdit; nunc venter eī dolet.
  Fidus hat den Käse des Kochs gefressen; jetzt tut ihm der Bauch weh.
  Fidus has eaten the cook's cheese; now his belly hurts.
membrum: |
  Post longum labōrem cūncta membra mihi dolent.
  Nach der langen Arbeit tun mir alle Glieder weh.
  After the long toil all my limbs ache.
aeger: |
  Quīntus hodiē in lūdum nōn vēnit, quod aeger est.
  Quintus ist heute nicht in die Schule gekommen, weil er krank ist.
  Quintus has not come to school today because he is ill.
nomen: |
  Catulus nōmen suum audit et statim ad Mārcum currit.
  Der Welpe hört seinen Namen und läuft sofort zu Marcus.
  The puppy hears his name and runs to Marcus at once.
tempus: |
  Tempus est surgere, Mārce! Magister iam exspectat.
  Es ist Zeit aufzustehen, Marcus! Der Lehrer wartet schon.
  It is time to get up, Marcus! The teacher is already waiting.
carmen: |
  Poēta carminibus suīs etiam delphīnōs dēlectāvit.
  Der Dichter erfreute mit seinen Liedern sogar die Delfine.
  The poet delighted even the dolphins with his songs.
otium: |
  Dominus in ōtiō librōs legit; servīs(servus) ōtium nōn est.
  Der Herr liest in seiner freien Zeit Bücher; die Sklaven haben keine freie Zeit.
  The master reads books in his leisure time; the slaves have no leisure.
consumere: |
  Nautae aquam cōnsūmpsērunt; itaque īnsulam quaerunt.
  Die Seeleute haben das Wasser verbraucht; deshalb suchen sie eine Insel.
  The sailors have used up the water, and so they are looking for an island.
iter: |
  In itinere multa oppida pulchra vīdimus.
  Auf der Reise haben wir viele schöne Städte gesehen.
  On the journey we saw many beautiful towns.
flumen: |
  Lupa Rōmulum et Remum in rīpā flūminis invēnit.
  Die Wölfin fand Romulus und Remus am Ufer des Flusses.
  The she-wolf found Romulus and Remus on the bank of the river.
opus: |
  Via Appia magnum opus Rōmānōrum est.
  Die Via Appia ist ein großes Werk der Römer.
  The Appian Way is a great work of the Romans.
conficere: |
  Poēta post multōs annōs opus suum cōnfēcit.
  Nach vielen Jahren vollendete der Dichter sein Werk.
  After many years the poet finished his work.
vel: |
  Date Fīdō carnem vel cāseum!
  Gebt Fidus Fleisch oder Käse!
  Give Fidus meat or cheese!
vulnus: |
  Mīles in proeliō multa vulnera accēpit, sed nōn fūgit.
  Der Soldat erlitt in der Schlacht viele Wunden, aber er floh nicht.
  The soldier received many wounds in the battle, but he did not flee.
pectus: |
  Sagittae Herculis pectus leōnis vulnerāre nōn potuērunt.
  Die Pfeile des Herkules konnten die Brust des Löwen nicht verletzen.
  The arrows of Hercules could not wound the lion's chest.
sanguis: |
  Iūlia sanguinem in pede frātris videt et mātrem vocat.
  Julia sieht Blut am Fuß ihres Bruders und ruft die Mutter.
  Julia sees blood on her brother's foot and calls her mother.
os-bone: |
  Fīdus ossa sua in hortō condere solet.
  Fidus versteckt seine Knochen gewöhnlich im Garten.
  Fidus usually hides his bones in the garden.
tantum: |
  Mārcus equum emere cupit, sed paucōs tantum(tantum) nummōs habet.
  Marcus will ein Pferd kaufen, aber er hat nur wenige Münzen.
  Marcus wants to buy a horse, but he has only a few coins.
ius: |
  Rōmānī iūra sua contrā rēgem superbum dēfendērunt.
  Die Römer verteidigten ihre Rechte gegen den hochmütigen König.
  The Romans defended their rights against the arrogant king.
scelus: |
  Rōmulus frātrem suum occīdit. Quantum scelus!
  Romulus hat seinen eigenen Bruder getötet. Was für ein großes Verbrechen!
  Romulus has killed his own brother. What an enormous crime!
plebs: |
  Plēbs in forō frūmentum et lūdōs poscit.
  Das einfache Volk fordert auf dem Forum Getreide und Spiele.
  In the forum the common people demand grain and games.
officium: |
  Officium canis(gen) est vīllam cūstōdīre.
  Es ist die Pflicht des Hundes, das Landhaus zu bewachen.
  It is the dog's duty to guard the country house.
servire: |
  Herculēs diū rēgī malō servīvit.
  Herkules diente lange einem bösen König.
  Hercules served an evil king for a long time.
genus: |
  In Āfricā multa genera bēstiārum vīvunt.
  In Afrika leben viele Arten wilder Tiere.
  Many kinds of wild animals live in Africa.
os-mouth: |
  Claude ōs, Mārce, dum edis!
  Mach den Mund zu, Marcus, während du isst!
  Close your mouth while you are eating, Marcus!
modus: |
  Vulpēs corvum laudāvit et eō modō cāseum cēpit.
  Der Fuchs lobte den Raben und erbeutete auf diese Weise den Käse.
  The fox praised the raven and in that way got the cheese.
dubitare: |
  Cūr dē verbīs meīs dubitās? Fābula vēra est!
  Warum zweifelst du an meinen Worten? Die Geschichte ist wahr!
  Why do you doubt my words? The story is true!
umquam: |
  Vīdistīne umquam catulum tam callidum?
  Hast du jemals einen so schlauen Welpen gesehen?
  Have you ever seen such a clever puppy?
