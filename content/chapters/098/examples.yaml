navigatio: |
  Hieme nāvigātiō tam perīculōsa est, ut nautae domī maneant.
  Im Winter ist die Seefahrt so gefährlich, dass die Seeleute zu Hause bleiben.
  In winter a voyage is so dangerous that the sailors stay at home.
transportare: |
  Hannibal elephantōs ratibus in alteram rīpam trānsportāvit.
  Hannibal brachte die Elefanten mit Flößen ans andere Ufer hinüber.
  Hannibal carried the elephants across to the other bank on rafts.
onerarius: |
  Nāvis onerāria mercibus complēta portum lentē intrat.
  Das mit Waren gefüllte Lastschiff läuft langsam in den Hafen ein.
  The cargo ship, filled with goods, is slowly entering the harbour.
occasus: |
  Agricolae ā prīmā lūce usque ad sōlis occāsum labōrant.
  Die Bauern arbeiten vom Tagesanbruch bis zum Untergang der Sonne.
  The farmers work from first light until the setting of the sun.
septentriones: |
  Ventus ā septentriōnibus flāns nivem affert.
  Der von Norden wehende Wind bringt Schnee.
  The wind blowing from the north brings snow.
appellere: |
  Aenēās nāvēs tempestāte iactātās ad Āfricam appulit.
  Äneas steuerte die vom Sturm umhergeworfenen Schiffe in Afrika an Land.
  Aeneas brought his storm-tossed ships to land in Africa.
maritimus: |
  Oppida maritima pīrātās semper timēbant.
  Die am Meer gelegenen Städte fürchteten immer die Piraten.
  The coastal towns were always afraid of pirates.
subducere: |
  Nautae nāvem flūctibus laesam in lītus subdūcunt.
  Die Seeleute ziehen das von den Fluten beschädigte Schiff auf den Strand.
  The sailors haul the ship, which has been damaged by the waves, up on to the shore.
praefectus: |
  Praefectus classis nāvēs ē portū exīre iubet.
  Der Befehlshaber der Flotte lässt die Schiffe aus dem Hafen auslaufen.
  The commander of the fleet orders the ships to leave the harbour.
tardare: |
  Fīdus ad singulās arborēs cōnsistēns iter nostrum(noster) tardat.
  Fidus verzögert unsere Reise, weil er an jedem einzelnen Baum stehen bleibt.
  Fidus slows down our journey by stopping at every single tree.
centurio: |
  Centuriō mīlitem in statiōne dormientem magnā vōce excitat.
  Der Zenturio weckt den Soldaten, der auf seinem Posten schläft, mit lauter Stimme.
  In a loud voice the centurion wakes the soldier who is sleeping at his post.
cohortari: |
  Spectātōrēs aurīgam iam dēspērantem clāmōre cohortantur.
  Die Zuschauer feuern den schon verzweifelnden Wagenlenker mit Geschrei an.
  With their shouting the spectators encourage the charioteer, who is already losing hope.
desilire: |
  Fīdus vōce coquī(coquus) audītā dē mēnsā dēsilit.
  Nachdem Fidus die Stimme des Kochs gehört hat, springt er vom Tisch herab.
  Having heard the cook's voice, Fidus jumps down from the table.
legionarius: |
  Mīlitēs legiōnāriī nōn sōlum(solum) pugnant, sed etiam viās mūniunt.
  Die Legionssoldaten kämpfen nicht nur, sondern bauen auch Straßen.
  Legionary soldiers not only fight but also build roads.
strenue: |
  Formīcae aestāte strēnuē labōrant, nē hieme cibō careant.
  Die Ameisen arbeiten im Sommer tatkräftig, damit es ihnen im Winter nicht an Nahrung fehlt.
  Ants work vigorously in summer so that they do not lack food in winter.
adoriri: |
  Praedōnēs mercātōrem ē forō redeuntem adortī sunt.
  Räuber griffen den Kaufmann an, als er vom Markt zurückkehrte.
  Robbers attacked the merchant as he was returning from the market.
impeditus: |
  Mīlitēs impedītī per palūdem vix prōgredī poterant.
  Die schwer bepackten Soldaten konnten kaum durch den Sumpf vorrücken.
  The heavily laden soldiers could hardly advance through the marsh.
expeditus: |
  Peditēs expedītī celerius quam(quam) carrī prōcēdunt.
  Leicht bewaffnete Fußsoldaten kommen schneller voran als Karren.
  Lightly armed foot soldiers advance more quickly than carts.
subsequi: |
  Iūlia in hortum currit; Fīdus lātrāns subsequitur.
  Julia läuft in den Garten; Fidus folgt ihr bellend auf dem Fuß.
  Julia runs into the garden; Fidus follows closely, barking.
pilum: |
  Pīlum ā mīlite missum in scūtō hostis haesit.
  Der vom Soldaten geschleuderte Wurfspieß blieb im Schild des Feindes stecken.
  The javelin thrown by the soldier stuck in the enemy's shield.
agger: |
  Rōmānī ante mūrōs oppidī obsessī ingentem aggerem exstruunt.
  Die Römer errichten vor den Mauern der belagerten Stadt einen gewaltigen Damm.
  The Romans build a huge mound in front of the walls of the besieged town.
tormentum: |
  Tormenta in colle posita saxa gravia in urbem iaciunt.
  Die auf dem Hügel aufgestellten Geschütze schleudern schwere Steine in die Stadt.
  The catapults placed on the hill hurl heavy rocks into the city.
quatere: |
  Puerī arborem quatiunt, ut māla mātūra dēcidant.
  Die Jungen schütteln den Baum, damit die reifen Äpfel herabfallen.
  The boys shake the tree so that the ripe apples fall down.
confertus: |
  Per turbam cōnfertam aegrē ad theātrum pervēnimus.
  Durch die dicht gedrängte Menge gelangten wir nur mit Mühe zum Theater.
  With difficulty we reached the theatre through the closely packed crowd.
sistere: |
  Aurīga puerum in viā lūdentem cōnspicātus equōs sistit.
  Der Wagenlenker erblickt einen Jungen, der auf der Straße spielt, und hält die Pferde an.
  Catching sight of a boy playing in the road, the driver stops his horses.
familiaritas: |
  Cicerōnem et Atticum vetus familiāritās coniungēbat.
  Eine alte, enge Freundschaft verband Cicero und Atticus.
  An old and close friendship united Cicero and Atticus.
turpitudo: |
  Vir fortis turpitūdinem magis quam(quam) vulnera timet.
  Ein tapferer Mann fürchtet Schande mehr als Wunden.
  A brave man fears disgrace more than wounds.
existimatio: |
  Mercātor semel in fraude dēprehēnsus exīstimātiōnem āmittit.
  Ein Kaufmann, der einmal beim Betrug ertappt worden ist, verliert seinen guten Ruf.
  A merchant who has once been caught cheating loses his reputation.
publice: |
  Ānserēs in Capitōliō pūblicē alēbantur.
  Die Gänse auf dem Kapitol wurden auf Staatskosten gefüttert.
  The geese on the Capitol were fed at public expense.
nasus: |
  Cāseus sub lectō(lectus) abditus nāsum Fīdī nōn fallit.
  Der unter dem Bett versteckte Käse entgeht Fidus' Nase nicht.
  The cheese hidden under the bed does not escape Fidus's nose.
