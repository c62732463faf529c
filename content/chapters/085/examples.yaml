videri: |
  Fīdus dormīre vidētur, sed omnia audit.
  Fidus scheint zu schlafen, aber er hört alles.
  Fidus seems to be asleep, but he hears everything.
memorare: |
  Homērus in carmine suō multōs ducēs Graecōrum memorat.
  Homer erwähnt in seinem Gedicht viele Anführer der Griechen.
  Homer mentions many leaders of the Greeks in his poem.
historia: |
  Hērodotus prīmus historiam scrīpsisse putātur.
  Man glaubt, dass Herodot als Erster Geschichte aufgeschrieben hat.
  Herodotus is thought to have been the first to write history.
lucus: |
  In hōc lūcō dea habitāre dīcitur.
  In diesem Hain soll eine Göttin wohnen.
  A goddess is said to live in this grove.
origo: |
  Rōmānī orīginem ā Trōiānīs dūcere dīcuntur.
  Die Römer sollen ihren Ursprung von den Trojanern herleiten.
  The Romans are said to trace their origin from the Trojans.
sacrificium: |
  Sacrificium nostrum(noster) Neptūnō placuisse vidētur(videri).
  Unser Opfer scheint Neptun gefallen zu haben.
  Our sacrifice seems to have pleased Neptune.
immolare: |
  Herculēs post victōriam Iovī taurum immolāvisse trāditur.
  Herkules soll nach seinem Sieg Jupiter einen Stier geopfert haben.
  Hercules is reported to have sacrificed a bull to Jupiter after his victory.
hostia: |
  Hostia flōribus ōrnāta ad āram dūcitur.
  Das mit Blumen geschmückte Opfertier wird zum Altar geführt.
  The sacrificial animal, decorated with flowers, is led to the altar.
pontifex: |
  Pontificēs populō diēs fēstōs nūntiābant.
  Die Oberpriester gaben dem Volk die Festtage bekannt.
  The pontiffs used to announce the festival days to the people.
rite: |
  Sacrificiō rīte perāctō omnēs domum abīre iussī(iubere) sunt.
  Nachdem das Opfer nach heiligem Brauch vollzogen worden war, befahl man allen, nach Hause zu gehen.
  When the sacrifice had been completed with due ceremony, everyone was told to go home.
augur: |
  Augur in colle stat et avēs observāre vidētur(videri).
  Der Augur steht auf dem Hügel und scheint die Vögel zu beobachten.
  The augur is standing on the hill and seems to be watching the birds.
auspicium: |
  Rōma optimīs auspiciīs condita esse dīcitur.
  Rom soll unter den besten Vorzeichen gegründet worden sein.
  Rome is said to have been founded with the best of omens.
religiosus: |
  Rōmānī religiōsiōrēs quam(quam) cēterī populī esse putābantur.
  Man glaubte, dass die Römer gottesfürchtiger seien als die übrigen Völker.
  The Romans were thought to be more devout than the other peoples.
venerari: |
  Aegyptiī etiam bēstiās venerātī esse dīcuntur.
  Die Ägypter sollen sogar Tiere verehrt haben.
  The Egyptians are said to have worshipped even animals.
caelestis: |
  Promētheus ignem caelestem hominibus dedisse fertur.
  Prometheus soll den Menschen das himmlische Feuer gegeben haben.
  Prometheus is said to have given the heavenly fire to humans.
dedicare: |
  Cōnsul templum novum Iūnōnī dēdicāre iussus est.
  Der Konsul erhielt den Befehl, Juno einen neuen Tempel zu weihen.
  The consul was ordered to dedicate a new temple to Juno.
cultus: |
  Cultus Bacchī ē Graeciā in Italiam vēnisse putātur.
  Man glaubt, dass die Verehrung des Bacchus aus Griechenland nach Italien gekommen ist.
  The worship of Bacchus is thought to have come to Italy from Greece.
institutum: |
  Rōmānī multa īnstitūta ab Etrūscīs accēpisse videntur(videri).
  Die Römer scheinen viele Einrichtungen von den Etruskern übernommen zu haben.
  The Romans seem to have taken over many institutions from the Etruscans.
divus: |
  Senātus dīvō Augustō templum dēcrēvit.
  Der Senat beschloss einen Tempel für den göttlichen Augustus.
  The senate decreed a temple for the divine Augustus.
praecipuus: |
  Mercurius apud mercātōrēs in praecipuō honōre est.
  Merkur steht bei den Kaufleuten in besonderem Ansehen.
  Mercury is held in special honour among merchants.
nemus: |
  Diāna cum(cum-with) nymphīs in nemoribus vēnārī dīcitur.
  Diana soll mit den Nymphen in den Wäldern jagen.
  Diana is said to hunt in the woods with her nymphs.
sonare: |
  Tuba sonat, et mīlitēs arma capere iubentur.
  Die Trompete ertönt, und den Soldaten wird befohlen, zu den Waffen zu greifen.
  The trumpet sounds, and the soldiers are ordered to take up their weapons.
caper: |
  Caper omnēs rosās Cornēliae ēdisse(edere-eat) vidētur(videri).
  Der Ziegenbock scheint alle Rosen Cornelias gefressen zu haben.
  The goat seems to have eaten all Cornelia's roses.
libare: |
  Nautae profectūrī(proficisci) Neptūnō vīnum lībant.
  Die Seeleute, die aufbrechen wollen, gießen für Neptun Wein als Trankopfer aus.
  The sailors, about to set out, pour wine as an offering to Neptune.
iuxta: |
  Dum cēnāmus, Fīdus semper iuxtā mēnsam sedet.
  Während wir essen, sitzt Fidus immer dicht neben dem Tisch.
  While we have dinner, Fidus always sits next to the table.
invehere: |
  Mercātōrēs frūmentum ex Āfricā in Italiam invehunt.
  Die Kaufleute führen Getreide aus Afrika nach Italien ein.
  The merchants import grain from Africa into Italy.
partiri: |
  Leō praedam cum(cum-with) sociīs partīrī nōluisse dīcitur.
  Man sagt, dass der Löwe die Beute nicht mit seinen Gefährten teilen wollte.
  The lion is said to have been unwilling to share the prey with his companions.
fallax: |
  Mare placidum esse vidētur(videri), sed saepe fallāx est.
  Das Meer scheint ruhig zu sein, aber es ist oft trügerisch.
  The sea seems to be calm, but it is often deceptive.
octingenti: |
  Octingentī equitēs ūnā(unus) nocte flūmen trānsiisse trāduntur.
  Achthundert Reiter sollen in einer einzigen Nacht den Fluss überquert haben.
  Eight hundred horsemen are reported to have crossed the river in a single night.
coram: |
  Mārcus cōram hospitibus carmen prōnūntiāre iubētur.
  Marcus wird aufgefordert, in Gegenwart der Gäste ein Gedicht vorzutragen.
  Marcus is told to recite a poem in the presence of the guests.
