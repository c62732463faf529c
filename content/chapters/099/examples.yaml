pueritia: |
  Cicerō, quem(qui) ā pueritiā librōs amāvisse scīmus, summus ōrātor fuit.
  Cicero, der, wie wir wissen, von Kindheit an Bücher liebte, war ein sehr bedeutender Redner.
  Cicero, who we know loved books from childhood, was a very great orator.
sempiternus: |
  Poētae carminibus glōriam sempiternam quaerunt.
  Die Dichter suchen mit ihren Gedichten ewigen Ruhm.
  Poets seek everlasting glory through their poems.
celare: |
  Pila, quam(qui) Fīdum cēlāvisse putābāmus, sub mēnsā iacēbat.
  Der Ball, von dem wir glaubten, Fidus habe ihn verborgen, lag unter dem Tisch.
  The ball that we thought Fidus had hidden was lying under the table.
comperire: |
  Ex epistulā tuā comperī tē aegrum fuisse.
  Aus deinem Brief habe ich erfahren, dass du krank gewesen bist.
  I found out from your letter that you had been ill.
aperte: |
  Dīc apertē, quid dē carmine meō sentiās!
  Sag offen, was du von meinem Gedicht hältst!
  Say openly what you think of my poem!
adulescentia: |
  Caesar in adulēscentiā ā pīrātīs captus est.
  Caesar wurde in seiner Jugend von Piraten gefangen genommen.
  In his youth Caesar was captured by pirates.
puerilis: |
  Avus, quem(qui) sevērum esse putātis, lūdīs puerīlibus dēlectātur.
  Der Großvater, den ihr für streng haltet, hat Freude an kindlichen Spielen.
  Grandfather, who you think is strict, enjoys childish games.
conciliare: |
  Mārcus canem, quem(qui) saevum esse dīcēbant, cāseō sibi conciliāvit.
  Marcus gewann den Hund, von dem man sagte, er sei wild, mit Käse für sich.
  With some cheese Marcus won over the dog that people said was savage.
eximius: |
  Helena, cuius(qui) fōrmam eximiam fuisse poētae nārrant, causa bellī fuit.
  Helena, deren Schönheit, wie die Dichter erzählen, außerordentlich war, war die Ursache des Krieges.
  Helen, whose beauty the poets say was exceptional, was the cause of the war.
fovere: |
  Avis ōva in nīdō diēs noctēsque fovet.
  Der Vogel wärmt die Eier im Nest Tag und Nacht.
  The bird keeps the eggs warm in the nest day and night.
saltus: |
  Saltus, per quem(qui) Hannibalem vēnisse dīcunt, nive tēctus est.
  Der Gebirgspass, über den Hannibal gekommen sein soll, ist mit Schnee bedeckt.
  The mountain pass through which they say Hannibal came is covered with snow.
excogitare: |
  Dolus, quem(qui) Ulixem excōgitāvisse cōnstat, Trōiam perdidit.
  Die List, die sich bekanntlich Odysseus ausgedacht hat, richtete Troja zugrunde.
  The trick that Ulysses is known to have thought up destroyed Troy.
plaustrum: |
  Duo bovēs plaustrum ūvārum plēnum trahunt.
  Zwei Ochsen ziehen einen Wagen voller Trauben.
  Two oxen are pulling a wagon full of grapes.
dirigere: |
  Gubernātor stēllās spectāns nāvem ad portum dīrigit.
  Der Steuermann betrachtet die Sterne und lenkt das Schiff zum Hafen.
  Watching the stars, the helmsman directs the ship towards the harbour.
invictus: |
  Hannibal, quem(qui) omnēs invictum esse putābant, in Āfricā superātus est.
  Hannibal, den alle für unbesiegbar hielten, wurde in Afrika geschlagen.
  Hannibal, who everyone thought was invincible, was defeated in Africa.
obsidio: |
  Trōia post decem annōrum obsidiōnem capta est.
  Troja wurde nach einer Belagerung von zehn Jahren eingenommen.
  Troy was captured after a siege of ten years.
oppugnatio: |
  Ad oppugnātiōnem urbis turrēs et tormenta parantur.
  Für den Sturmangriff auf die Stadt werden Türme und Geschütze vorbereitet.
  Towers and catapults are being prepared for the assault on the city.
succurrere: |
  Amīcō, quem(qui) in perīculō esse vidēs, statim succurre!
  Eile einem Freund, von dem du siehst, dass er in Gefahr ist, sofort zu Hilfe!
  Run at once to help a friend who you see is in danger!
hostilis: |
  Exercitus(exercitus) hostīlis iam ad portās urbis accesserat.
  Das feindliche Heer war schon an die Tore der Stadt herangerückt.
  The hostile army had already come up to the gates of the city.
impar: |
  Certāmen erat impār; tamen testūdō leporem vīcit.
  Der Wettkampf war ungleich; dennoch besiegte die Schildkröte den Hasen.
  The contest was unequal; nevertheless the tortoise beat the hare.
perfugium: |
  Spēlunca pāstōribus in tempestāte perfugium praebuit.
  Eine Höhle bot den Hirten im Unwetter Zuflucht.
  A cave offered the shepherds refuge in the storm.
dissimulare: |
  Puer timōrem dissimulat, sed genua eius tremunt.
  Der Junge verheimlicht seine Angst, aber seine Knie zittern.
  The boy disguises his fear, but his knees are trembling.
simulatio: |
  Quīntus simulātiōne morbī scholam vītāre cōnātus est.
  Quintus versuchte, durch die Vortäuschung einer Krankheit der Schule zu entgehen.
  Quintus tried to avoid school by a pretence of illness.
vestibulum: |
  Clientēs māne in vestibulō patrōnum exspectant.
  Die Klienten warten morgens in der Vorhalle auf ihren Patron.
  In the morning the clients wait for their patron in the entrance hall.
postremus: |
  Convīva postrēmus nihil nisi ossa invēnit.
  Der letzte Gast fand nichts als Knochen vor.
  The last guest found nothing but bones.
honestas: |
  Fabricius honestātem aurō rēgis anteposuit.
  Fabricius zog die Ehre dem Gold des Königs vor.
  Fabricius put honour before the king's gold.
exstare: |
  Multī pontēs, quōs(qui) Rōmānōs aedificāvisse scīmus, hodiē quoque exstant.
  Viele Brücken, die, wie wir wissen, die Römer gebaut haben, sind auch heute noch vorhanden.
  Many bridges that we know the Romans built still exist even today.
supplicatio: |
  Victōriā nūntiātā senātus supplicātiōnem quīnque diērum dēcrēvit.
  Als der Sieg gemeldet worden war, beschloss der Senat ein Dankfest von fünf Tagen.
  When the victory had been announced, the senate decreed a thanksgiving of five days.
prosequi: |
  Tōta familia hospitem usque ad portam prōsecūta est.
  Die ganze Familie begleitete den Gast bis zum Tor.
  The whole household escorted the guest as far as the gate.
alias: |
  Nunc dormīte; fīnem fābulae aliās nārrābō.
  Schlaft jetzt; das Ende der Geschichte werde ich ein andermal erzählen.
  Go to sleep now; I shall tell the end of the story another time.
