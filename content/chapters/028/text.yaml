title: Iūdicium Paridis | Das Urteil des Paris | The judgement of Paris
sentences: |
  Pēleus et Thetis deōs deāsque ad nūptiās invītāvērunt, Discordiam autem nōn vocāvērunt.
  Peleus und Thetis luden die Götter und Göttinnen zur Hochzeit ein, Discordia aber riefen sie nicht dazu.
  Peleus and Thetis invited the gods and goddesses to their wedding, but they did not ask Discord.

  Cūnctī laetī edēbant et bibēbant, cum(cum-when) subitō Discordia īrāta mālum(acc) aureum in mediam turbam iēcit.
  Alle aßen und tranken fröhlich, als die zornige Discordia plötzlich einen goldenen Apfel mitten in die Menge warf.
  They were all happily eating and drinking when suddenly angry Discord threw a golden apple into the middle of the crowd.

  "Ecce", inquit, "praemium(nom) fōrmae(gen)!"
  "Seht her", sagte sie, "der Preis für Schönheit!"
  "Look," she said, "the prize for beauty!"

  Simulatque ea verba(acc) audīvērunt, Iūnō et Minerva et Venus mālum(acc) postulāvērunt.
  Sobald sie diese Worte hörten, forderten Juno, Minerva und Venus den Apfel.
  As soon as they heard those words, Juno, Minerva and Venus demanded the apple.

  Deae(nom) certābant, sed Iuppiter iūdicāre nōn audēbat, quod īram coniugis metuēbat.
  Die Göttinnen stritten, aber Jupiter wagte nicht zu urteilen, weil er den Zorn seiner Ehefrau fürchtete.
  The goddesses kept arguing, but Jupiter did not dare to judge, because he feared his wife's anger.

  Itaque Paridem, fīlium rēgis Trōiānōrum, iūdicem dēlēgit; is tunc in monte Īdā inter pāstōrēs vīvēbat.
  Deshalb wählte er Paris, den Sohn des Königs der Trojaner, als Richter aus; der lebte damals auf dem Berg Ida unter Hirten.
  And so he chose Paris, the son of the king of the Trojans, as judge; at that time Paris was living among herdsmen on Mount Ida.

  Dum iuvenis(nom) taurōs cūstōdit, subitō deae(nom) ante eum cōnstitērunt(consistere).
  Während der junge Mann die Stiere hütete, stellten sich plötzlich die Göttinnen vor ihm auf.
  While the young man was watching over the bulls, the goddesses suddenly stood before him.

  Prīmum(primum) Iūnō eī(dat) potestātem et dīvitiās prōmīsit, deinde Minerva sapientiam et glōriam bellī.
  Zuerst versprach ihm Juno Macht und Reichtum, dann Minerva Weisheit und Kriegsruhm.
  First Juno promised him power and riches, then Minerva promised wisdom and glory in war.

  Venus ultima accessit et dīxit: "Ego tibi Helenam coniugem prōmittō; ea cūnctās mulierēs(acc) fōrmā superat."
  Venus trat als Letzte heran und sagte: "Ich verspreche dir Helena als Ehefrau; sie übertrifft alle Frauen an Schönheit."
  Venus came up last and said, "I promise you Helen as your wife; she surpasses all women in beauty."

  Ubi(ubi-when) Paris id(acc) audīvit, nōn iam dubitāvit: Venerī mālum(acc) dedit.
  Sobald Paris das hörte, zögerte er nicht mehr: Er gab Venus den Apfel.
  As soon as Paris heard that, he hesitated no longer: he gave the apple to Venus.

  Iūnō et Minerva iūdicium(acc) nōn probāvērunt et īrātae discessērunt.
  Juno und Minerva hießen das Urteil nicht gut und gingen zornig weg.
  Juno and Minerva did not approve of the judgement and went away angry.

  Helena autem iam coniūnx rēgis Graecī erat.
  Helena aber war schon die Ehefrau eines griechischen Königs.
  Helen, however, was already the wife of a Greek king.

  Postquam Paris eam rapuit, Graecī multīs nāvibus(abl) Trōiam petīvērunt: sīc parvum mālum(nom) causa magnī bellī fuit.
  Nachdem Paris sie geraubt hatte, fuhren die Griechen mit vielen Schiffen gegen Troja: So war ein kleiner Apfel die Ursache eines großen Krieges.
  After Paris had carried her off, the Greeks made for Troy with many ships: thus a small apple was the cause of a great war.
questions: |
  Warum urteilt Jupiter nicht selbst? | Why does Jupiter not give the judgement himself?
  - Er ist nicht zur Hochzeit eingeladen. | He has not been invited to the wedding.
  + Er fürchtet den Zorn seiner Frau. | He is afraid of his wife's anger.
  - Er will den Apfel selbst behalten. | He wants to keep the apple himself.

  Was tut Paris gerade, als die Göttinnen erscheinen? | What is Paris doing when the goddesses appear?
  + Er hütet Stiere. | He is watching over bulls.
  - Er sammelt Äpfel. | He is gathering apples.
  - Er schläft im Schatten. | He is sleeping in the shade.

  Was verspricht Juno? | What does Juno promise?
  - Weisheit und Kriegsruhm | Wisdom and glory in war
  - Eine schöne Ehefrau | A beautiful wife
  + Macht und Reichtum | Power and riches
  - Ein langes Leben | A long life
