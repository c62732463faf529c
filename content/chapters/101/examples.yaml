reus: |
  Utrum(utrum) reus pecūniam rapuit an accēpit?
  Hat der Angeklagte das Geld geraubt oder bekommen?
  Did the defendant steal the money or receive it?
accusator: |
  Accūsātor clāmat, tacet reus.
  Der Ankläger schreit, es schweigt der Angeklagte.
  The prosecutor shouts; the defendant is silent.
defensor: |
  Quis meliōrem dēfēnsōrem quam(quam) Cicerōnem invenīre potest?
  Wer kann einen besseren Verteidiger als Cicero finden?
  Who can find a better defender than Cicero?
testimonium: |
  Vērumne(verus) est testimōnium tuum an falsum(falsus)?
  Ist deine Zeugenaussage wahr oder falsch?
  Is your testimony true or false?
perspicuus: |
  Rēs perspicua est: abest carō, abest Fīdus.
  Die Sache ist klar: Fort ist das Fleisch, fort ist Fidus.
  The matter is clear: gone is the meat, gone is Fidus.
accusatio: |
  Accūsātiō longa erat, argūmenta pauca.
  Die Anklage war lang, Beweise gab es nur wenige.
  The accusation was long, the proofs few.
defensio: |
  Dēfēnsiō tam longa fuit, ut iūdicēs(iudex) dormīrent.
  Die Verteidigung war so lang, dass die Richter schliefen.
  The defence was so long that the judges slept.
innocentia: |
  Fīdus oculīs trīstibus innocentiam simulat.
  Fidus täuscht mit traurigen Augen Unschuld vor.
  With sad eyes Fidus feigns innocence.
excusare: |
  Māter fīlium aegrum apud magistrum excūsat.
  Die Mutter entschuldigt ihren kranken Sohn beim Lehrer.
  The mother excuses her sick son to the teacher.
atqui: |
  Negās tē in hortō fuisse? Atquī vestīgia tua ibi vīdī!
  Du leugnest, im Garten gewesen zu sein? Und doch habe ich dort deine Spuren gesehen!
  You deny that you were in the garden? And yet I saw your footprints there!
statua: |
  Utrum(utrum) haec statua ex aere an ex marmore facta(facere) est?
  Ist diese Statue aus Bronze oder aus Marmor gemacht?
  Is this statue made of bronze or of marble?
simulacrum: |
  In mediō templō simulācrum Minervae stābat.
  Mitten im Tempel stand ein Bild der Minerva.
  In the middle of the temple stood an image of Minerva.
delubrum: |
  Pāstōrēs parvum Diānae dēlūbrum flōribus ōrnant.
  Die Hirten schmücken das kleine Heiligtum der Diana mit Blumen.
  The shepherds decorate Diana's little shrine with flowers.
nefarius: |
  Quis umquam tam nefārium facinus vīdit, quis audīvit?
  Wer hat je eine so frevelhafte Tat gesehen, wer von ihr gehört?
  Who has ever seen so wicked a deed, who has heard of one?
videlicet: |
  Pānis abest, cāseus abest: mūrēs vidēlicet bene cēnāvērunt.
  Das Brot ist weg, der Käse ist weg: Die Mäuse haben offenbar gut gespeist.
  The bread is gone, the cheese is gone: the mice have evidently dined well.
quaestor: |
  Cicerō quaestor in Siciliā pecūniam pūblicam dīligenter administrāvit.
  Als Quästor verwaltete Cicero auf Sizilien sorgfältig das Geld des Staates.
  As quaestor in Sicily, Cicero managed the public money carefully.
sestertius: |
  Utrum(utrum) centum an ducentīs sēstertiīs asinum ēmistī?
  Hast du den Esel für hundert oder für zweihundert Sesterze gekauft?
  Did you buy the donkey for one hundred or two hundred sesterces?
publicanus: |
  Pūblicānī veniunt, poscunt, auferunt.
  Die Steuerpächter kommen, fordern, nehmen weg.
  The tax collectors come, demand, take away.
quaestus: |
  Mercātor quaestūs causā per omnia maria nāvigat.
  Der Kaufmann segelt um des Gewinns willen über alle Meere.
  The merchant sails over all the seas for the sake of profit.
reservare: |
  Fīdus partem cibī in posterum diem reservat.
  Fidus bewahrt einen Teil des Futters für den nächsten Tag auf.
  Fidus keeps back part of his food for the next day.
praetura: |
  Cicerō post praetūram etiam cōnsulātum petīvit.
  Nach der Prätur bewarb sich Cicero auch um das Konsulat.
  After his praetorship Cicero stood for the consulship too.
virga: |
  Līctōrēs ante cōnsulem virgās et secūrēs portābant.
  Die Liktoren trugen Ruten und Beile vor dem Konsul her.
  The lictors carried rods and axes in front of the consul.
saevire: |
  Saevit ventus, saevit mare, saevit gubernātor.
  Es tobt der Wind, es tobt das Meer, es tobt der Steuermann.
  The wind rages, the sea rages, the helmsman rages.
impudentia: |
  Ō impudentiam! Fīdus in lectō(lectus) dominī dormit!
  Welche Unverschämtheit! Fidus schläft im Bett seines Herrn!
  What impudence! Fidus is sleeping in his master's bed!
extendere: |
  Īnfāns ad mātrem brachia extendit.
  Das kleine Kind streckt die Arme nach der Mutter aus.
  The baby stretches out its arms to its mother.
nimirum: |
  Cibum nōn tangis, Fīde? Nīmīrum aeger es.
  Du rührst dein Futter nicht an, Fidus? Zweifellos bist du krank.
  You are not touching your food, Fidus? No doubt you are ill.
vadere: |
  Asinus lentē in agrum vādit, celeriter domum redit.
  Der Esel geht langsam aufs Feld und kehrt schnell nach Hause zurück.
  The donkey goes slowly to the field and comes quickly home.
ingeniosus: |
  Archimēdēs, vir ingeniōsus, multās māchinās mīrās invēnit.
  Archimedes, ein begabter Mann, erfand viele wunderbare Maschinen.
  Archimedes, a gifted man, invented many marvellous machines.
excludere: |
  Coquus Fīdum nōn sine(sine) causā ē culīnā exclūsit.
  Der Koch hat Fidus nicht ohne Grund aus der Küche ausgesperrt.
  Not without reason the cook has shut Fidus out of the kitchen.
bellus: |
  Quam(quam) bellus est catulus tuus!
  Wie hübsch dein Welpe ist!
  How pretty your puppy is!
