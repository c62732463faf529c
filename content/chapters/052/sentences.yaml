1: |
  {abs [S Portā] [V frāctā]} [S gladiātōrēs] [V ērūpērunt].
  Nachdem das Tor zertrümmert worden war, brachen die Gladiatoren aus.
  After the gate had been smashed, the gladiators broke out.
  not: frāctō, porta, frāctī

  {abs [S Servīs(servus)] [V armātīs(armare)]} [S dominus] [O vīllam] [V dēfendit].
  Nachdem der Herr die Sklaven bewaffnet hatte, verteidigte er das Landhaus.
  After arming the slaves, the master defended the country house.
  not: armātus, servōs, armātō

  {abs [S Incendiō] [V cōnspectō]} [S incolae] [A forās] [V cucurrērunt].
  Als die Bewohner den Brand erblickt hatten, liefen sie hinaus.
  When they had spotted the fire, the inhabitants ran out.
  not: cōnspectī, incendium, cōnspectā

  {abs [S Vinculīs] [V ruptīs]} [S captīvī] [A ē servitūte] [V fūgērunt].
  Nachdem die Fesseln zerrissen worden waren, flohen die Gefangenen aus der Sklaverei.
  After their bonds had been broken, the prisoners fled from slavery.
  not: ruptī, vincula, ruptā
2: |
  {abs [S Vīllā] [V dīreptā]} [S servī(servus) fugitīvī] [O montem] [V petīvērunt].
  Nachdem die entlaufenen Sklaven das Landhaus geplündert hatten, zogen sie zum Berg.
  After plundering the country house, the runaway slaves made for the mountain.
  not: dīreptī, vīllam, dīreptō

  {abs [S Agrīs] [V vastātīs]} [S agricolae] [O frūmentum] [V nōn habēbant].
  Weil die Felder verwüstet worden waren, hatten die Bauern kein Getreide.
  Because the fields had been laid waste, the farmers had no grain.
  not: agrī, vastātae, vastātō

  {abs [S Sēditiōne] [V oppressā]} [S cōnsul] [A Rōmam] [V rediit].
  Nach der Niederschlagung des Aufstands kehrte der Konsul nach Rom zurück.
  After the uprising had been crushed, the consul returned to Rome.
  not: oppressō, oppressus, sēditiōnem

  {abs [S Tumultū] [V audītō]} [S mercātōrēs] [O tabernās] [V clausērunt].
  Als die Kaufleute den Lärm gehört hatten, schlossen sie die Läden.
  Having heard the uproar, the merchants closed their shops.
  not: audītī, tumultum, audītā
3: |
  {abs [S Exercitū] [V cōnscrīptō]} [S praetor] [A Capuam] [V properāvit].
  Nachdem der Prätor ein Heer ausgehoben hatte, eilte er nach Capua.
  After enlisting an army, the praetor hurried to Capua.
  not: cōnscrīptus, exercitum, cōnscrīptīs

  {abs [S Hostibus] [V fūsīs]} [S cohortēs] [A in castra] [V rediērunt].
  Nachdem die Feinde zerstreut worden waren, kehrten die Kohorten ins Lager zurück.
  When the enemy had been routed, the cohorts returned to the camp.
  not: fūsae, hostēs, fūsā

  {abs [S Sēdecim nāvibus] [V āmissīs]} [S dux] [C tamen] [V nōn dēspērāvit].
  Obwohl sechzehn Schiffe verloren gegangen waren, verzweifelte der Anführer dennoch nicht.
  Although sixteen ships had been lost, the leader still did not despair.
  not: āmissus, sēdecim nāvēs, āmissā

  {abs [S Praetōre] [A ā gladiātōribus] [V victō]} [S senātus] [O cōnsulēs] [V mīsit].
  Weil der Prätor von den Gladiatoren besiegt worden war, schickte der Senat die Konsuln.
  Since the praetor had been defeated by the gladiators, the senate sent the consuls.
  not: victīs, victus, praetōrem
4: |
  {abs [S Lūminibus] [V accēnsīs]} [S hospitēs] [V cōnsēdērunt].
  Nachdem die Lichter angezündet worden waren, setzten sich die Gäste.
  After the lights had been lit, the guests sat down.
  not: accēnsī, lūmina, accēnsō

  {abs [S Virō scelerātō] [V damnātō]} [S turba] [O supplicium] [V exspectābat].
  Nach der Verurteilung des verbrecherischen Mannes wartete die Menge auf die Bestrafung.
  After the wicked man had been condemned, the crowd was waiting for the punishment.
  not: damnātā, vir scelerātus, damnātum

  {abs [S Crucibus] [V vīsīs]} [S viātōrēs] [O oculōs] [V āvertērunt].
  Als die Reisenden die Kreuze gesehen hatten, wandten sie die Augen ab.
  When they had seen the crosses, the travellers turned their eyes away.
  not: vīsī, crucēs, vīsā

  {abs [S Octāvā cohorte] [V revocātā]} [S tribūnus] [O castra] [V mūnīvit].
  Nachdem der Tribun die achte Kohorte zurückgerufen hatte, befestigte er das Lager.
  Having recalled the eighth cohort, the tribune fortified the camp.
  not: revocātus, revocātō, octāvam cohortem
5: |
  {abs [S Praeceptīs] [V explicātīs]} [S magister] [O discipulōs] [V dīmīsit].
  Nachdem der Lehrer die Vorschriften erklärt hatte, entließ er die Schüler.
  After explaining the rules, the teacher dismissed the pupils.
  not: explicātus, praecepta, explicātōs

  {abs [S Saxō] [A ante spēluncam] [V volūtō]} [S nēmō] [I exīre] [V poterat].
  Weil ein Felsblock vor die Höhle gewälzt worden war, konnte niemand hinausgehen.
  Because a rock had been rolled in front of the cave, nobody could go out.
  not: volūtā, volūtus, saxum

  {abs [S Labōre] [V fīnītō]} [A plērumque] [V lūdimus].
  Wenn die Arbeit beendet ist, spielen wir meistens.
  When the work has been finished, we usually play.
  not: fīnītā, fīnītī, labōrem

  {abs [S Nōnā epistulā] [V scrīptā]} [S senātor] [V quiēvit].
  Nachdem der Senator den neunten Brief geschrieben hatte, ruhte er sich aus.
  Having written the ninth letter, the senator rested.
  not: scrīptus, scrīptō, nōnam epistulam
6: |
  {abs [S Ōrātiōne] [V audītā]} [S multī] [O opīniōnem] [V mūtāvērunt].
  Nachdem sie die Rede gehört hatten, änderten viele ihre Meinung.
  After hearing the speech, many changed their opinion.
  not: audītī, audītō, ōrātiōnem

  {abs [S Rēgibus] [V expulsīs]} [S potentia(potentia) senātūs] [V crēvit(crescere)].
  Nach der Vertreibung der Könige wuchs die Macht des Senats.
  After the kings had been driven out, the power of the senate grew.
  not: expulsā, rēgēs, expulsa

  {abs [S Decimā legiōne] [V missā]} [S Caesar] [O sociōs] [V servāvit].
  Caesar schickte die zehnte Legion und rettete so die Verbündeten.
  Caesar sent the tenth legion and so saved the allies.
  not: missus, missō, decimam legiōnem

  {abs [S Multīs librīs] [V lēctīs]} [S Quīntus] [C tamen] [V nōn sapit].
  Obwohl Quintus viele Bücher gelesen hat, ist er dennoch nicht klug.
  Although he has read many books, Quintus is still not wise.
  not: lēctus, multōs librōs, lēctō
