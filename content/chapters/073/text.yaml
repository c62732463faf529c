title: Domus horribilis | Das Spukhaus | The haunted house
sentences: |
  Athēnīs(loc) domus(nom) ampla(nom f) diū vacua(nom f) erat, quod(quod-because) sonitūs(nom) nocturnī(nom) omnēs(acc m) incolās(incola) fugāverant.
  In Athen stand ein geräumiges Haus lange leer, weil nächtliche Geräusche alle Bewohner vertrieben hatten.
  In Athens a spacious house stood empty for a long time, because noises in the night had driven away all its inhabitants.

  Mediā enim nocte umbra(nom) senis pallidī(gen m) appārēbat, cuius(qui m) artūs(nom) catēnīs(abl) vīnctī(nom) erant.
  Mitten in der Nacht erschien nämlich immer wieder der Geist eines bleichen alten Mannes, dessen Glieder mit Ketten gefesselt waren.
  For in the middle of the night there used to appear the ghost of a pale old man, whose limbs were bound with chains.

  Nēmō sciēbat, quis ille esset aut quamobrem per cubicula errāret.
  Niemand wusste, wer er war oder weshalb er durch die Zimmer irrte.
  Nobody knew who he was or why he wandered through the rooms.

  Tum Athēnodōrus philosophus in urbem vēnit et quaesīvit, cūr pretium(nom) tantae(gen) domūs(gen) tam parvum(nom) esset.
  Da kam der Philosoph Athenodorus in die Stadt und fragte, warum der Preis für ein so großes Haus so niedrig sei.
  Then the philosopher Athenodorus came to the city and asked why the price of such a large house was so low.

  Causā cognitā nōn horruit, sed domum statim condūxit: scīre enim volēbat, utrum(utrum) fābula(nom) vēra(nom f) esset necne.
  Als er den Grund erfahren hatte, schauderte er nicht, sondern mietete das Haus sofort: Er wollte nämlich wissen, ob die Geschichte wahr war oder nicht.
  When he had learnt the reason, he did not shudder, but rented the house at once, for he wanted to know whether the story was true or not.

  Vesperī(loc) lucernam poposcit et scrībere incēpit, nē inānī(abl m) timōre turbārētur.
  Am Abend verlangte er eine Lampe und begann zu schreiben, um nicht von grundloser Furcht verwirrt zu werden.
  In the evening he called for a lamp and began to write, so that he would not be disturbed by groundless fear.

  Subitō sonitum catēnārum audīvit; respexit et senem in līmine stantem(m) vīdit.
  Plötzlich hörte er das Geräusch von Ketten; er blickte sich um und sah den Alten auf der Schwelle stehen.
  Suddenly he heard the noise of chains; he looked round and saw the old man standing on the threshold.

  "Dīc mihi", inquit, "quis sīs et quemadmodum tibi subvenīre possim!"
  "Sag mir", sprach er, "wer du bist und wie ich dir helfen kann!"
  "Tell me," he said, "who you are and how I can help you!"

  Ille nihil(acc) respondit, sed philosophum lentē in angulum hortī(gen) dūxit; ibi repente ē cōnspectū(conspectus) abiit.
  Jener antwortete nichts, sondern führte den Philosophen langsam in eine Ecke des Gartens; dort verschwand er plötzlich aus dem Blickfeld.
  The old man made no reply, but slowly led the philosopher into a corner of the garden; there he suddenly vanished from sight.

  Athēnodōrus, cum(cum-when) nūllum(acc n) vestīgium(acc) vidēret, folia(acc) in eō(is m) locō(abl) posuit, ut postrīdiē scīret, ubi(ubi) senex(nom) stetisset.
  Weil Athenodorus keine Spur sah, legte er Blätter auf diese Stelle, um am nächsten Tag zu wissen, wo der Alte gestanden hatte.
  Since Athenodorus saw no footprint, he put leaves on that spot, so that the next day he would know where the old man had stood.

  Māne magistrātibus(dat) nārrāvit, quid(acc) vīdisset, eōsque monuit, ut servōs ibi fodere iubērent.
  Am Morgen erzählte er den Beamten, was er gesehen hatte, und forderte sie auf, dort Sklaven graben zu lassen.
  In the morning he told the magistrates what he had seen, and advised them to order slaves to dig there.

  Sub terrā ossa(nom) catēnīs(abl) vīncta(nom n) inventa(nom n) sunt.
  Unter der Erde wurden Gebeine gefunden, die mit Ketten gefesselt waren.
  Bones bound with chains were found under the ground.

  Quis senem necāverit(subj), etiam hodiē incertum(nom) est.
  Wer den Alten getötet hat, ist auch heute noch ungewiss.
  Who killed the old man is uncertain even today.

  Sed postquam ossa(nom) sepulta(nom n) sunt, umbra(nom) numquam rediit.
  Doch nachdem die Gebeine bestattet worden waren, kehrte der Geist nie mehr zurück.
  But after the bones had been given a burial, the ghost never returned.
questions: |
  Warum mietet Athenodorus das Haus? | Why does Athenodorus rent the house?
  - Er hofft, dort einen Schatz zu finden. | He hopes to find treasure there.
  + Er will wissen, ob die Geschichte stimmt. | He wants to know if the story is true.
  - Er findet in Athen kein anderes Haus. | He can find no other house in Athens.

  Was tut er, als der Geist verschwunden ist? | What does he do when the ghost has vanished?
  - Er beginnt sofort zu graben. | He starts digging at once.
  - Er stellt seine Lampe auf die Stelle. | He puts his lamp on the spot.
  + Er legt Blätter auf die Stelle. | He puts leaves on the spot.

  Was bleibt am Ende ungewiss? | What remains uncertain at the end?
  + Wer den Alten getötet hat | Who killed the old man
  - Wo die Gebeine gelegen haben | Where the bones had been lying
  - Ob der Geist wiedergekommen ist | Whether the ghost came back
