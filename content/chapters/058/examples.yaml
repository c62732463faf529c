validus: |
  Taurus validus est, sed elephantus validior.
  Der Stier ist stark, aber der Elefant ist stärker.
  The bull is strong, but the elephant is stronger.
lenis: |
  Vōx mātris lēnior est quam(quam) vōx magistrī.
  Die Stimme der Mutter ist sanfter als die Stimme des Lehrers.
  Mother's voice is gentler than the teacher's voice.
vehemens: |
  Tempestātem vehementiōrem nautae numquam vīderant.
  Einen heftigeren Sturm hatten die Seeleute noch nie gesehen.
  The sailors had never seen a more violent storm.
flare: |
  Ventus ā marī flat et folia arborum movet.
  Der Wind weht vom Meer her und bewegt die Blätter der Bäume.
  The wind blows from the sea and stirs the leaves of the trees.
aura: |
  Vespere aura lēnis viātōrēs fessōs dēlectat.
  Am Abend erfreut ein sanfter Lufthauch die müden Wanderer.
  In the evening a gentle breeze delights the tired travellers.
pallium: |
  Rōmānī togam gerunt, Graecī pallium.
  Die Römer tragen eine Toga, die Griechen einen Mantel.
  Romans wear a toga, Greeks a cloak.
induere: |
  Indue tunicam pulchriōrem, Mārce! Hospitēs veniunt.
  Zieh eine schönere Tunika an, Marcus! Es kommen Gäste.
  Put on a nicer tunic, Marcus! Guests are coming.
exuere: |
  In thermīs puerī vestēs exuunt et in aquam currunt.
  In den Thermen ziehen die Jungen ihre Kleider aus und laufen ins Wasser.
  At the baths the boys take off their clothes and run into the water.
frigus: |
  In montibus frīgus ācrius est quam(quam) in ōrā(ora).
  In den Bergen ist die Kälte schärfer als an der Küste.
  In the mountains the cold is sharper than on the coast.
prior: |
  Prior epistula tua longior erat quam(quam) haec.
  Dein früherer Brief war länger als dieser.
  Your earlier letter was longer than this one.
superior: |
  Ex superiōre parte domūs mare vidēre possumus.
  Vom oberen Teil des Hauses aus können wir das Meer sehen.
  From the upper part of the house we can see the sea.
inferior: |
  Senātōrēs in īnferiōre parte theātrī sedent.
  Die Senatoren sitzen im unteren Teil des Theaters.
  The senators sit in the lower part of the theatre.
nubes: |
  Domum properāte! Illae nūbēs nigriōrēs sunt quam(quam) corvī.
  Eilt nach Hause! Die Wolken dort sind schwärzer als Raben.
  Hurry home! Those clouds are blacker than ravens.
imber: |
  Propter imbrem Fīdus forās exīre nōn vult.
  Wegen des Regens will Fidus nicht nach draußen gehen.
  Because of the rain Fidus does not want to go outside.
comparare: |
  Rāna sē cum(cum-with) taurō comparat: "Nōnne pulchrior sum?"
  Der Frosch vergleicht sich mit dem Stier: "Bin ich nicht schöner?"
  The frog compares herself with the bull: "Am I not more beautiful?"
interior: |
  In interiōre parte templī signum deae stat.
  Im inneren Teil des Tempels steht das Standbild der Göttin.
  The statue of the goddess stands in the inner part of the temple.
radius: |
  Prīmī radiī sōlis Iūliam ē somnō excitant.
  Die ersten Strahlen der Sonne wecken Julia aus dem Schlaf.
  The first rays of the sun wake Julia from her sleep.
aestus: |
  Merīdiē aestus gravior est quam(quam) māne.
  Am Mittag ist die Hitze drückender als am Morgen.
  At midday the heat is more oppressive than in the morning.
viridis: |
  Post imbrem prāta viridiōra sunt.
  Nach dem Regen sind die Wiesen grüner.
  After the rain the meadows are greener.
paulisper: |
  Manē paulisper, Quīnte! Pēs mihi dolet.
  Warte ein Weilchen, Quintus! Mir tut der Fuß weh.
  Wait for a little while, Quintus! My foot hurts.
ulterior: |
  Fīdus ad ulteriōrem rīpam natat, quia ibi leporem vīdit.
  Fidus schwimmt zum jenseitigen Ufer, weil er dort einen Hasen gesehen hat.
  Fidus is swimming to the further bank because he has seen a hare there.
citerior: |
  Caesar in Galliā citeriōre duās legiōnēs cōnscrīpsit.
  Caesar hob im diesseitigen Gallien zwei Legionen aus.
  Caesar enrolled two legions in Nearer Gaul.
incedere: |
  Ānser per hortum incēdit, superbior quam(quam) cōnsul.
  Die Gans schreitet durch den Garten, stolzer als ein Konsul.
  The goose strides through the garden, prouder than a consul.
urgere: |
  Hostēs legiōnem ā tergō urgēbant.
  Die Feinde bedrängten die Legion von hinten.
  The enemy were pressing the legion hard from behind.
sero: |
  Sērō venīs, Mārce: Fīdus cēnam tuam iam cōnsūmpsit.
  Du kommst zu spät, Marcus: Fidus hat dein Essen schon verzehrt.
  You are too late, Marcus: Fidus has already eaten up your dinner.
posterior: |
  Cōnsilia posteriōra saepe prūdentiōra sunt quam(quam) priōra.
  Spätere Pläne sind oft klüger als frühere.
  Later plans are often wiser than earlier ones.
desiderium: |
  Dēsīderium patriae(patria) Ulixem numquam relīquit.
  Die Sehnsucht nach der Heimat verließ Odysseus nie.
  The longing for his homeland never left Ulysses.
intendere: |
  Omnēs spectātōrēs oculōs in scaenam intendunt.
  Alle Zuschauer richten ihre Augen auf die Bühne.
  All the spectators direct their gaze at the stage.
verberare: |
  Nōlī equum verberāre! Onus eius gravius est.
  Schlag das Pferd nicht! Seine Last ist zu schwer.
  Do not beat the horse! Its load is too heavy.
clementia: |
  Clēmentia victōris captīvīs grātior erat quam(quam) aurum.
  Die Milde des Siegers war den Gefangenen willkommener als Gold.
  The victor's mercy was more welcome to the prisoners than gold.
