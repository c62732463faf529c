1: |
  [S Puer] {pc [A ā patre sevērō] [V monitus]} [C tamen] [O officium] [V neglēxit].
  Obwohl der Junge vom strengen Vater ermahnt worden war, vernachlässigte er dennoch seine Pflicht.
  Although he had been warned by his strict father, the boy still neglected his duty.
  not: monēns, monitum, monitō

  [S Senātor] {pc [O exsilium] [V timēns]} [V tacuit].
  Weil der Senator die Verbannung fürchtete, schwieg er.
  Because he feared exile, the senator kept silent.
  not: timentem, timentēs, timentis

  [S Captīvī] {pc [A ē cūstōdiā] [V dīmissī]} [A domum] [V rediērunt].
  Nachdem die Gefangenen aus der Haft entlassen worden waren, kehrten sie nach Hause zurück.
  After they had been released from custody, the prisoners returned home.
  not: dīmittentēs, dīmissōs, dīmissā

  {sub [C Etsī] [S magister] [P sevērus] [V est]}, [O discipulōs] {pc [V labōrantēs]} [V laudat].
  Auch wenn der Lehrer streng ist, lobt er die Schüler, wenn sie arbeiten.
  Even if the teacher is strict, he praises the pupils when they are working.
  not: labōrāns, labōrantibus, sevērum
2: |
  [S Faber] [O pennās] {pc [V collēctās]} [A cērā] [V iūnxit].
  Nachdem der Handwerker die Federn gesammelt hatte, verband er sie mit Wachs.
  After collecting the feathers, the craftsman joined them with wax.
  not: collēctus, colligentēs, cēram

  [S Ālae] {pc [A ē pennīs] [V compositae]} [P levēs] [V sunt].
  Weil die Flügel aus Federn zusammengesetzt sind, sind sie leicht.
  Because they have been put together from feathers, the wings are light.
  not: compōnentēs, compositīs, levia

  [S Fīlia] [O patrem] {pc [O ālās] [V compōnentem]} [V spectat].
  Die Tochter schaut dem Vater zu, während er die Flügel zusammensetzt.
  The daughter watches her father while he puts the wings together.
  not: compōnēns, compositum, compōnentī

  [S Avis] {pc [O ālās] [V movēns]} [C tamen] [I volāre] [V nōn potest].
  Obwohl der Vogel die Flügel bewegt, kann er dennoch nicht fliegen.
  Although it is moving its wings, the bird still cannot fly.
  not: mōta, moventēs, moventem
3: |
  [S Cēra] {pc [A in sōle] [V relicta]} [P mollis] [V est].
  Weil das Wachs in der Sonne zurückgelassen worden ist, ist es weich.
  Because it has been left in the sun, the wax is soft.
  not: relinquēns, relictum, relictō

  [S Viātōrēs] {pc [A calōre] [V vexātī]} [C tamen] [V perrēxērunt].
  Obwohl die Wanderer von der Hitze geplagt waren, zogen sie dennoch weiter.
  Although tormented by the heat, the travellers still went on.
  not: vexantēs, vexātōs, vexātō

  [S Avēs] {pc [A per āera] [V volantēs]} [V cantant].
  Die Vögel singen, während sie durch die Luft fliegen.
  The birds sing while they are flying through the air.
  not: volāns, volantia, volantium

  [S Puella] {pc [A in equum] [V imposita]} [O timōrem] [A paulātim] [V dēposuit].
  Nachdem das Mädchen auf das Pferd gesetzt worden war, legte es allmählich seine Angst ab.
  After she had been put on the horse, the girl gradually lost her fear.
  not: impōnēns, impositum, impositam
4: |
  [S Puer] {pc [O dicta(dictum) patris] [V neglegēns]} [A in perīculum] [V vēnit].
  Weil der Junge die Worte des Vaters nicht beachtete, geriet er in Gefahr.
  Because he disregarded his father's words, the boy got into danger.
  not: neglēctus, neglegentis, neglegentem

  [S Cīvēs] [O ducem] {pc [A in proeliō] [V occīsum]} [V sepelīvērunt].
  Nachdem der Anführer in der Schlacht getötet worden war, begruben ihn die Bürger.
  After the leader had been killed in battle, the citizens buried him.
  not: occīsī, occīsus, occīdentem

  [S Nāvis] {pc [O sinum] [V intrāns]} [O saxum] [V tetigit].
  Als das Schiff in die Bucht einfuhr, berührte es einen Felsen.
  As it was entering the bay, the ship touched a rock.
  not: intrantem, intrāta, intrantēs

  [S Equus] {pc [A nimis] [V incitātus]} [V cecidit].
  Weil das Pferd zu sehr angetrieben worden war, stürzte es.
  Because it had been urged on too much, the horse fell.
  not: incitāns, incitātum, cecīdit
5: |
  [S Rēx] {pc [O necem] [V timēns]} [A in locō occultō] [V dormiēbat].
  Weil der König seine Ermordung fürchtete, schlief er an einem verborgenen Ort.
  Because he feared being murdered, the king used to sleep in a hidden place.
  not: timentem, timentēs, nece

  [S Māter] [D fīliō] {pc [A iterum] [V peccantī]} [C tamen] [V ignōscit].
  Obwohl der Sohn wieder einen Fehler macht, verzeiht ihm die Mutter dennoch.
  Although her son is doing wrong again, the mother still forgives him.
  not: peccāns, peccantem, peccantis

  [S Leō] {pc [V vīnctus]} [C tamen] [D nōbīs] [O metum] [V inicit].
  Obwohl der Löwe gefesselt ist, flößt er uns dennoch Furcht ein.
  Although it has been tied up, the lion still inspires fear in us.
  not: vinciēns, vīnctīs, vīnctum

  [S Victor] {pc [A precibus] [V permōtus]} [O īram] [V temperāvit].
  Weil der Sieger von den Bitten bewegt worden war, mäßigte er seinen Zorn.
  Because he had been moved by the pleas, the victor moderated his anger.
  not: permovēns, permōtam, permōtīs
6: |
  [S Pāstor] [O lupōs] {pc [A ē fonte] [V bibentēs]} [V cōnspexit].
  Der Hirte erblickte die Wölfe, während sie aus der Quelle tranken.
  The shepherd caught sight of the wolves while they were drinking from the spring.
  not: bibēns, bibentem, bibente

  [S Ōrātor] {pc [A clāmōre] [V perturbātus]} [O ōrātiōnem] [V intermīsit].
  Weil der Redner durch das Geschrei verwirrt worden war, unterbrach er seine Rede.
  Because he had been confused by the shouting, the speaker broke off his speech.
  not: perturbāns, perturbātō, clāmōrem

  [S Quīndecim elephantī] {pc [A trāns flūmen] [V trāductī]} [V quiēvērunt].
  Nachdem die fünfzehn Elefanten über den Fluss geführt worden waren, ruhten sie sich aus.
  After they had been led across the river, the fifteen elephants rested.
  not: trādūcentēs, trāductōs, trāductum

  [S Fīlius] {pc [A ab exsiliō] [V revocātus]} [D patrī] [V successit].
  Nachdem der Sohn aus der Verbannung zurückgerufen worden war, folgte er seinem Vater nach.
  After the son had been recalled from exile, he succeeded his father.
  not: revocāns, revocātō, patrem
