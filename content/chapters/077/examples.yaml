fieri: |
  Mārcus ōrātor fierī vult, Quīntus aurīga.
  Marcus will Redner werden, Quintus Wagenlenker.
  Marcus wants to become an orator, and Quintus a charioteer.
creare: |
  Populus Rōmānus Cicerōnem cōnsulem creāvit.
  Das römische Volk wählte Cicero zum Konsul.
  The Roman people elected Cicero consul.
nominare: |
  Catulum Fīdum nōmināvimus, quia nōs semper sequitur.
  Wir haben den Welpen Fidus genannt, weil er uns immer folgt.
  We have named the puppy Fidus because he always follows us.
collega: |
  Cōnsul Rōmae mānsit, collēga eius ad exercitum(exercitus) profectus(proficisci) est.
  Der Konsul blieb in Rom, sein Amtskollege brach zum Heer auf.
  The consul stayed in Rome, and his colleague set out to join the army.
clemens: |
  Caesar in adversāriōs victōs sē clēmentem praebuit.
  Caesar zeigte sich gegenüber besiegten Gegnern mild.
  Caesar showed himself merciful towards defeated opponents.
declarare: |
  Iūdicēs(iudex) aurīgam nostrum(noster) victōrem dēclārāvērunt.
  Die Schiedsrichter erklärten unseren Wagenlenker zum Sieger.
  The judges declared our charioteer the winner.
designare: |
  Rōmulus fīnēs urbis novae arātrō dēsignāvit.
  Romulus bezeichnete die Grenzen der neuen Stadt mit einem Pflug.
  Romulus marked out the boundaries of the new city with a plough.
evadere: |
  Quōmodo factum(fieri) est, ut fūr ē carcere ēvāderet?
  Wie ist es dazu gekommen, dass der Dieb aus dem Gefängnis entkam?
  How did it happen that the thief escaped from the prison?
patruus: |
  Patruus meus patrī tam similis est, ut etiam Fīdus fallātur.
  Mein Onkel ist meinem Vater so ähnlich, dass sich sogar Fidus täuschen lässt.
  My uncle is so like my father that even Fidus is deceived.
raro: |
  Rārō fit(fieri), ut Fīdus cibum relinquat.
  Es kommt selten vor, dass Fidus Futter übrig lässt.
  It rarely happens that Fidus leaves any food.
venari: |
  Diāna cum(cum-with) nymphīs in montibus vēnātur.
  Diana jagt mit den Nymphen in den Bergen.
  Diana hunts with the nymphs in the mountains.
vagari: |
  Hieme lupī per agrōs vagantur et audāciōrēs fīunt(fieri).
  Im Winter streifen die Wölfe auf den Feldern umher und werden kühner.
  In winter the wolves roam through the fields and become bolder.
persequi: |
  Coquus catulum per tōtam domum persecūtus est.
  Der Koch verfolgte den Welpen durch das ganze Haus.
  The cook pursued the puppy through the whole house.
spernere: |
  Vulpēs ūvās, quās attingere nōn potest, spernit.
  Der Fuchs verschmäht die Trauben, die er nicht erreichen kann.
  The fox spurns the grapes that it cannot reach.
cupido: |
  Cupīdō(cupido) aurī(aurum) hominēs caecōs reddit.
  Das Verlangen nach Gold macht die Menschen blind.
  The desire for gold makes people blind.
laurus: |
  Imperātor triumphāns laurō ōrnātus(ornare) per urbem vehitur.
  Der Feldherr fährt bei seinem Triumph mit Lorbeer geschmückt durch die Stadt.
  At his triumph the general rides through the city adorned with laurel.
radix: |
  Arbor, quae(qui) altās(altus) rādīcēs habet, ventōs nōn timet.
  Ein Baum, der tiefe Wurzeln hat, fürchtet die Winde nicht.
  A tree that has deep roots does not fear the winds.
brachium: |
  Brachia nautārum labōre valida fīunt(fieri).
  Die Arme der Seeleute werden durch die Arbeit kräftig.
  The sailors' arms become strong through work.
tener: |
  Agnī herbā tenerā vēscuntur.
  Die Lämmer ernähren sich von zartem Gras.
  The lambs feed on tender grass.
exsistere: |
  Subitō ē spēluncā mōnstrum immāne exstitit.
  Plötzlich trat aus der Höhle ein riesiges Ungeheuer hervor.
  Suddenly a huge monster emerged from the cave.
insequi: |
  Equitēs hostēs fugientēs usque ad flūmen īnsecūtī sunt.
  Die Reiter verfolgten die fliehenden Feinde bis zum Fluss.
  The horsemen pursued the fleeing enemy all the way to the river.
assequi: |
  Fierī(fieri) nōn potest, ut Fīdus leporem assequātur.
  Es ist unmöglich, dass Fidus den Hasen einholt.
  It is impossible for Fidus to catch up with the hare.
coma: |
  Coma avī(avus) paulātim alba fit(fieri).
  Das Haar des Großvaters wird allmählich weiß.
  Grandfather's hair is gradually turning white.
lentus: |
  Onus grave asinum lentum facit.
  Die schwere Last macht den Esel langsam.
  The heavy load makes the donkey slow.
planus: |
  Post montēs via tandem plāna fit(fieri).
  Hinter den Bergen wird die Straße endlich eben.
  Beyond the mountains the road at last becomes level.
consequi: |
  Cicerō ōrātiōnibus suīs magnam glōriam cōnsecūtus est.
  Cicero erlangte durch seine Reden großen Ruhm.
  Cicero gained great fame through his speeches.
affectus: |
  Cauda omnēs affectūs catulī prōdit.
  Der Schwanz verrät alle Gefühle des Welpen.
  The puppy's tail betrays all his feelings.
plane: |
  Loquere plānē, ut omnēs tē intellegant!
  Sprich deutlich, damit dich alle verstehen!
  Speak clearly, so that everyone understands you!
fenestra: |
  Iūlia ē fenestrā spectat, quid in viā fīat(fieri).
  Julia schaut aus dem Fenster, was auf der Straße geschieht.
  Julia looks out of the window to see what is happening in the street.
sal: |
  Cibus sale additō melior fīet(fieri).
  Das Essen wird besser werden, wenn Salz hinzugefügt worden ist.
  The food will become better once salt has been added.
