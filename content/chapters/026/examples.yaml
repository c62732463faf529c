urbs: |
  Rōmulus urbem condidit eamque Rōmam appellāvit.
  Romulus gründete eine Stadt und nannte sie Rom.
  Romulus founded a city and called it Rome.
navis: |
  Multae nāvēs frūmentum ex Āfricā in Italiam portant.
  Viele Schiffe bringen Getreide aus Afrika nach Italien.
  Many ships bring grain from Africa to Italy.
mare: |
  Delphīnī in marī vīvunt, rānae in rīvīs.
  Delfine leben im Meer, Frösche in Bächen.
  Dolphins live in the sea, frogs in streams.
vehere: |
  Nāvis Titī vīnum trāns mare vehit.
  Das Schiff des Titus befördert Wein über das Meer.
  Titus's ship carries wine across the sea.
procul: |
  Nauta procul ā patriā familiam suam dēsīderat.
  Fern von der Heimat vermisst der Seemann seine Familie.
  Far away from his homeland, the sailor misses his family.
civis: |
  Lēgēs bonae iūra cīvium servant.
  Gute Gesetze bewahren die Rechte der Bürger.
  Good laws protect the rights of the citizens.
hostis: |
  Mīlitēs castra hostium dolō cēpērunt.
  Die Soldaten eroberten das Lager der Feinde durch eine List.
  The soldiers captured the enemies' camp by a trick.
vis: |
  Hostēs portās(porta) urbis vī aperuērunt.
  Die Feinde öffneten die Tore der Stadt mit Gewalt.
  The enemies opened the gates of the city by force.
metuere: |
  Fīdus lupōs nōn metuit, sed ā mūre fugit.
  Wölfe fürchtet Fidus nicht, aber vor einer Maus läuft er davon.
  Fidus does not fear wolves, but he runs away from a mouse.
nemo: |
  Nēmō dormīre potest, quod Fīdus lātrat.
  Niemand kann schlafen, weil Fidus bellt.
  Nobody can sleep because Fidus is barking.
mons: |
  Pāstōrēs agnōs in montēs altōs agunt.
  Die Hirten treiben die Lämmer in die hohen Berge.
  The shepherds drive the lambs into the high mountains.
ignis: |
  In templō Vestae ignis sacer semper ārdet.
  Im Tempel der Vesta brennt immer das heilige Feuer.
  In the temple of Vesta the sacred fire is always burning.
nox: |
  Mediā nocte Fīdus cūnctam familiam excitāvit.
  Mitten in der Nacht hat Fidus die ganze Familie geweckt.
  In the middle of the night Fidus woke the whole family.
descendere: |
  Dēscende statim dē arbore, Mārce!
  Steig sofort vom Baum herab, Marcus!
  Come down from the tree at once, Marcus!
paene: |
  Fīdus rānam capere temptāvit et paene in rīvum cecidit.
  Fidus versuchte einen Frosch zu fangen und wäre fast in den Bach gefallen.
  Fidus tried to catch a frog and almost fell into the stream.
animal: |
  In fābulīs leō rēx animālium est.
  In den Fabeln ist der Löwe der König der Tiere.
  In fables the lion is the king of the animals.
avis: |
  Poētae aquilam avem Iovis appellant.
  Die Dichter nennen den Adler den Vogel Jupiters.
  The poets call the eagle the bird of Jupiter.
albus: |
  Multōs corvōs nigrōs vīdī, album numquam.
  Ich habe viele schwarze Raben gesehen, einen weißen noch nie.
  I have seen many black ravens, but never a white one.
ornare: |
  Puellae templum Diānae flōribus ōrnant.
  Die Mädchen schmücken den Tempel der Diana mit Blumen.
  The girls are decorating the temple of Diana with flowers.
multum: |
  Catulī multum(multum) lūdunt et multum(multum) dormiunt.
  Welpen spielen viel und schlafen viel.
  Puppies play a lot and sleep a lot.
pars: |
  Mārcus Fīdō partem cēnae suae dat.
  Marcus gibt Fidus einen Teil seines Abendessens.
  Marcus gives Fidus part of his dinner.
gens: |
  Rōmānī cum multīs gentibus bella gessērunt.
  Die Römer führten mit vielen Völkern Kriege.
  The Romans waged wars with many peoples.
finis: |
  Līberī(liberi) fīnem fābulae audīre cupiunt.
  Die Kinder wollen das Ende der Geschichte hören.
  The children want to hear the end of the story.
ignotus: |
  Ventī nāvem Ulixis ad īnsulam ignōtam pepulērunt.
  Die Winde trieben das Schiff des Odysseus zu einer unbekannten Insel.
  The winds drove the ship of Ulysses to an unknown island.
latus-wide: |
  Flūmen lātum est, neque nāviculam habēmus.
  Der Fluss ist breit, und wir haben kein Boot.
  The river is wide, and we do not have a boat.
parens: |
  Lūcius et Cornēlia parentēs Mārcī Iūliaeque sunt.
  Lucius und Cornelia sind die Eltern von Marcus und Julia.
  Lucius and Cornelia are the parents of Marcus and Julia.
iuvenis: |
  Iuvenēs in campō currunt, senēs in umbrā sedent.
  Die jungen Männer laufen auf dem Feld, die alten sitzen im Schatten.
  The young men are running in the field; the old men are sitting in the shade.
mors: |
  Post mortem Remī Rōmulus urbem diū rēxit.
  Nach dem Tod des Remus regierte Romulus die Stadt lange Zeit.
  After the death of Remus, Romulus ruled the city for a long time.
litus: |
  Fīdus in lītore currit et undās capere temptat.
  Fidus rennt am Strand umher und versucht die Wellen zu fangen.
  Fidus runs about on the shore and tries to catch the waves.
advenire: |
  Nāvis Titī tandem ē Graeciā advēnit.
  Das Schiff des Titus ist endlich aus Griechenland angekommen.
  Titus's ship has at last arrived from Greece.
