recte: |
  Magister Iūliam laudat, quia rēctē respondit.
  Der Lehrer lobt Julia, weil sie richtig geantwortet hat.
  The teacher praises Julia because she has answered correctly.
fortiter: |
  Horātius prō patriā fortiter pugnāvit.
  Horatius kämpfte tapfer für seine Heimat.
  Horatius fought bravely for his country.
celeriter: |
  Mārcus tardē in lūdum it, sed celeriter domum redit.
  Marcus geht langsam in die Schule, aber er kehrt schnell nach Hause zurück.
  Marcus goes to school slowly, but he returns home quickly.
custos: |
  Cūstōs portae dormit, sed canis eius omnia audit.
  Der Wächter des Tores schläft, aber sein Hund hört alles.
  The guard of the gate is asleep, but his dog hears everything.
captivus: |
  Captīvī nocte ē castrīs hostium fēlīciter effūgērunt.
  Die Gefangenen entkamen in der Nacht glücklich aus dem Lager der Feinde.
  The prisoners successfully escaped from the enemy's camp by night.
longe: |
  Rōma adhūc longē abest, sed Fīdus fortiter prōcēdit.
  Rom ist noch weit entfernt, aber Fidus geht tapfer weiter.
  Rome is still far away, but Fidus goes bravely on.
facile: |
  Herculēs saxum ingēns facile sustulit.
  Herkules hob den riesigen Felsen leicht hoch.
  Hercules easily lifted the huge rock.
obses: |
  Caesar ā Gallīs obsidēs et frūmentum poposcit.
  Caesar forderte von den Galliern Geiseln und Getreide.
  Caesar demanded hostages and grain from the Gauls.
foedus: |
  Post bellum Rōmānī cum(cum-with) Latīnīs foedus fēcērunt.
  Nach dem Krieg schlossen die Römer mit den Latinern einen Vertrag.
  After the war the Romans made a treaty with the Latins.
remittere: |
  Librum tuum cupidē lēgī(legere); nunc eum tibi remittō.
  Ich habe dein Buch begierig gelesen; jetzt schicke ich es dir zurück.
  I have read your book eagerly; now I am sending it back to you.
graviter: |
  Hasta equitem graviter vulnerāvit.
  Eine Lanze verwundete den Reiter schwer.
  A spear wounded the horseman seriously.
crudelis: |
  Omnēs cīvēs rēgem crūdēlem metuēbant.
  Alle Bürger fürchteten den grausamen König.
  All the citizens feared the cruel king.
turpis: |
  Turpe est amīcum in perīculō relinquere.
  Es ist schändlich, einen Freund in der Gefahr zurückzulassen.
  It is shameful to leave a friend behind in danger.
punire: |
  Coquus Fīdum pūnīre cupit, sed catulus callidē effugit.
  Der Koch will Fidus bestrafen, aber der Welpe entwischt schlau.
  The cook wants to punish Fidus, but the puppy cleverly escapes.
culpa: |
  "Mea culpa nōn est", inquit Mārcus, "Fīdus pōculum frēgit!"
  "Es ist nicht meine Schuld", sagt Marcus, "Fidus hat den Becher zerbrochen!"
  "It is not my fault," says Marcus. "Fidus broke the cup!"
vehementer: |
  Ventus arborēs vehementer movet.
  Der Wind bewegt die Bäume heftig.
  The wind is shaking the trees violently.
tristis: |
  Fīdus trīstis est, quia Mārcus et Iūlia in lūdō sunt.
  Fidus ist traurig, weil Marcus und Julia in der Schule sind.
  Fidus is sad because Marcus and Julia are at school.
libertas: |
  Dominus servō(servus), quī(qui) fīlium eius servāvit, lībertātem dat.
  Der Herr schenkt dem Sklaven, der seinen Sohn gerettet hat, die Freiheit.
  The master gives freedom to the slave who has saved his son.
odium: |
  Odium Hannibalis in Rōmānōs ingēns erat.
  Hannibals Hass auf die Römer war gewaltig.
  Hannibal's hatred of the Romans was enormous.
impedire: |
  Flūmina et montēs iter mīlitum impediēbant.
  Flüsse und Berge behinderten den Marsch der Soldaten.
  Rivers and mountains hindered the soldiers' march.
diligenter: |
  Iūlia litterās dīligenter et pulchrē scrībit.
  Julia schreibt die Buchstaben sorgfältig und schön.
  Julia writes the letters carefully and beautifully.
agmen: |
  Agmen longum tardē per montēs prōcēdēbat.
  Der lange Heereszug rückte langsam durch die Berge vor.
  The long column was advancing slowly through the mountains.
praeesse: |
  Hannibal cōpiīs Poenōrum praeerat.
  Hannibal stand an der Spitze der Truppen der Karthager.
  Hannibal was in charge of the Carthaginians' troops.
demonstrare: |
  Pāstor nōbīs iter tūtum dēmōnstrāvit.
  Ein Hirte zeigte uns einen sicheren Weg.
  A shepherd showed us a safe route.
vetus: |
  Senex cum(cum-with) amīcō vetere in forō ambulat.
  Der Greis geht mit einem alten Freund auf dem Forum spazieren.
  The old man is walking in the forum with an old friend.
honor: |
  Poētae apud Graecōs in magnō honōre erant.
  Dichter standen bei den Griechen in hohen Ehren.
  Poets were held in great honour among the Greeks.
beneficium: |
  Mūs beneficium leōnis memoriā tenēbat.
  Die Maus behielt die Wohltat des Löwen im Gedächtnis.
  The mouse remembered the lion's kindness.
decernere: |
  Senātōrēs captīvōs domum remittere dēcrēvērunt.
  Die Senatoren beschlossen, die Gefangenen nach Hause zurückzuschicken.
  The senators decided to send the prisoners back home.
censere: |
  Pater nōs rēctē fēcisse cēnset.
  Der Vater meint, dass wir richtig gehandelt haben.
  Father thinks that we have acted rightly.
dives: |
  Mercātor dīves multās nāvēs, sed paucōs amīcōs habet.
  Der reiche Kaufmann hat viele Schiffe, aber wenige Freunde.
  The rich merchant has many ships but few friends.
