title: Fidēs Rēgulī | Regulus hält sein Wort | Regulus keeps his word
sentences: |
  Rēgulus, quī(qui sg) prīmō(primus abl n) bellō(abl) Pūnicō(abl n) exercitum(exercitus) in Āfricam trādūxerat, ā Poenīs victus et captus est.
  Regulus, der im Ersten Punischen Krieg ein Heer nach Afrika hinübergeführt hatte, wurde von den Karthagern besiegt und gefangen genommen.
  Regulus, who had led an army across to Africa in the First Punic War, was defeated and captured by the Carthaginians.

  Post paucōs annōs Poenī(nom), quī(qui pl) lēgātiōnem Rōmam missūrī(nom) erant, eum ē carcere ēdūxērunt.
  Nach wenigen Jahren holten ihn die Karthager, die eine Gesandtschaft nach Rom schicken wollten, aus dem Gefängnis.
  After a few years the Carthaginians, who were about to send an embassy to Rome, brought him out of prison.

  Dux eōrum(m) "Persuādē senātuī", inquit, "ut captīvōs commūtet! Sī persuāseris(futp), līber eris."
  Ihr Anführer sagte: "Überrede den Senat, die Gefangenen auszutauschen! Wenn du ihn überredest, wirst du frei sein."
  Their leader said, "Persuade the senate to exchange the prisoners! If you persuade them, you will be free."

  Rēgulus profectūrus(proficisci) "Iūrō", inquit, "mē(acc) Carthāginem reditūrum esse, nisi Rōmānī(nom) captīvōs reddiderint."
  Als Regulus im Begriff war aufzubrechen, sagte er: "Ich schwöre, dass ich nach Karthago zurückkehren werde, wenn die Römer die Gefangenen nicht zurückgeben."
  As he was about to set out, Regulus said, "I swear that I shall return to Carthage if the Romans do not give back the prisoners."

  Poenī(nom) spērābant eum omnia(acc) factūrum esse, ut lībertātem adipīscerētur.
  Die Karthager hofften, dass er alles tun werde, um die Freiheit zu erlangen.
  The Carthaginians hoped that he would do everything to obtain his freedom.

  At ille in senātū pactum(acc) dissuāsit: "Poenī(nom), quōs(qui) cēpistis, iuvenēs(nom) sunt et plēnī(nom) rōboris; ego senex sum et brevī(brevi) moritūrus."
  Doch er riet im Senat von der Abmachung ab: "Die Karthager, die ihr gefangen habt, sind junge Männer und voller Kraft; ich bin ein alter Mann und werde bald sterben."
  But in the senate he advised against the agreement: "The Carthaginians you have captured are young men and full of strength; I am an old man and am going to die soon."

  "Sciō illōs, sī domum redierint, iterum contrā vōs(acc) pugnātūrōs esse. Nōlīte ūnum(acc m) cīvem patriae(patria dat) praepōnere(inf)!"
  "Ich weiß, dass sie wieder gegen euch kämpfen werden, wenn sie nach Hause zurückkehren. Zieht nicht einen einzigen Bürger dem Vaterland vor!"
  "I know that they will fight against you again if they return home. Do not put one citizen before your country!"

  Senātōrēs(nom) hīs(abl n) verbīs(abl) permōtī(nom) lēgātiōnī respondērunt sē(acc pl) captīvōs retentūrōs esse.
  Von diesen Worten bewegt, antworteten die Senatoren der Gesandtschaft, dass sie die Gefangenen behalten würden.
  Moved by these words, the senators replied to the embassy that they would keep the prisoners.

  Tum uxor et amīcī(nom) Rēgulum abitūrum(acc m) ōrāvērunt, ut Rōmae(loc) manēret: "Nōnne intellegis Poenōs tē(acc) tortūrōs esse?"
  Da baten seine Frau und seine Freunde Regulus, der schon gehen wollte, in Rom zu bleiben: "Begreifst du denn nicht, dass die Karthager dich foltern werden?"
  Then, as Regulus was about to leave, his wife and friends begged him to stay in Rome: "Don't you understand that the Carthaginians will torture you?"

  "Nōn ignōrō", inquit, "quid(acc) passūrus sim. Sed spopondī mē(acc) reditūrum esse, neque fidem hostibus(dat) datam violābō."
  "Ich weiß genau", sagte er, "was ich erleiden werde. Aber ich habe feierlich versprochen zurückzukehren, und ich werde das Wort, das ich den Feinden gegeben habe, nicht brechen."
  "I know very well," he said, "what I am going to suffer. But I have solemnly promised to return, and I shall not break the word I gave to the enemy."

  Itaque līberōs(liberi) complexus nāvem cōnscendit(perf) et vultū serēnō(abl m) Carthāginem rediit.
  So umarmte er seine Kinder, bestieg das Schiff und kehrte mit heiterer Miene nach Karthago zurück.
  So he embraced his children, boarded the ship and returned to Carthage with a calm face.

  Ibi crūdēliter necātus est; Rōmānī(nom) autem virī(gen) tam cōnstantis(constans gen m) numquam oblītī sunt.
  Dort wurde er grausam getötet; die Römer aber vergaßen einen so standhaften Mann niemals.
  There he was cruelly put to death; but the Romans never forgot so steadfast a man.
questions: |
  Was soll Regulus für die Karthager in Rom erreichen? | What do the Carthaginians want Regulus to achieve in Rome?
  - Die Zahlung eines Lösegelds | The payment of a ransom
  + Den Austausch der Gefangenen | An exchange of prisoners
  - Den Abzug der römischen Flotte | The withdrawal of the Roman fleet

  Womit begründet Regulus seinen Rat an den Senat? | What reason does Regulus give for his advice to the senate?
  + Die gefangenen Karthager würden wieder kämpfen. | The captured Carthaginians would fight again.
  - Die Karthager würden ihr Wort nicht halten. | The Carthaginians would not keep their word.
  - Der Krieg werde ohnehin bald zu Ende sein. | The war would soon be over in any case.

  Warum bleibt Regulus nicht in Rom? | Why does Regulus not stay in Rome?
  - Er hofft auf die Milde der Feinde. | He hopes that the enemy will be merciful.
  - Der Senat schickt ihn fort. | The senate sends him away.
  + Er hat seine Rückkehr versprochen. | He has promised to go back.
