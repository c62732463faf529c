title: Ōrāculum Sibyllae | Die Weissagung der Sibylle | The Sibyl's prophecy
sentences: |
  Aenēās tandem Cūmās pervēnit, ubi(ubi) Sibylla in spēluncā ingentī(abl f) habitābat.
  Aeneas gelangte endlich nach Cumae, wo die Sibylle in einer riesigen Höhle wohnte.
  At last Aeneas reached Cumae, where the Sibyl lived in a huge cave.

  Haec(nom sg f) vātēs(nom sg) fāta(acc) hominum in foliīs scrībere solēbat, sed ventus folia(acc) saepe turbābat.
  Diese Seherin schrieb die Schicksale der Menschen gewöhnlich auf Blätter, doch der Wind brachte die Blätter oft durcheinander.
  This prophetess usually wrote people's fates on leaves, but the wind often muddled the leaves up.

  Itaque Aenēās ante āram dexteram ad caelum tetendit et ōrāvit: "Nōn foliīs(abl), sed vōce tuā respondē! Dabuntne nōbīs(dat) deī(nom) immortālēs(nom m) sēdem in hāc regiōne?"
  Deshalb streckte Aeneas vor dem Altar die rechte Hand zum Himmel aus und bat: "Antworte nicht mit Blättern, sondern mit deiner Stimme! Werden uns die unsterblichen Götter in dieser Gegend einen Wohnsitz geben?"
  And so, before the altar, Aeneas stretched out his right hand to the sky and begged, "Answer not with leaves but with your voice! Will the immortal gods give us a home in this region?"

  "Prō hōc(n) beneficiō Apollinī templum(acc) aedificābō et ōrācula(acc) tua(acc) semper cōnservābō."
  "Für diese Wohltat werde ich Apollo einen Tempel bauen und deine Orakelsprüche immer bewahren."
  "In return for this kindness I shall build a temple to Apollo and shall always preserve your prophecies."

  Subitō nūmen(nom) deī(gen) pectus(acc) vātis complēvit, et vōx dīvīna(nom f) ē spēluncā vēnit:
  Plötzlich erfüllte die Macht des Gottes die Brust der Seherin, und eine göttliche Stimme kam aus der Höhle:
  Suddenly the power of the god filled the heart of the prophetess, and a divine voice came out of the cave:

  "Perīcula(acc) maris superāvistī, sed in terrā alia(acc) perīcula(acc) subībis."
  "Die Gefahren des Meeres hast du überwunden, aber an Land wirst du andere Gefahren auf dich nehmen."
  "You have overcome the dangers of the sea, but on land you will undergo other dangers."

  "Trōiānī(nom) in Italiā sēdem habēbunt, sed nōn statim gaudēbunt."
  "Die Trojaner werden in Italien einen Wohnsitz haben, aber sie werden sich nicht sofort freuen."
  "The Trojans will have a home in Italy, but they will not rejoice at once."

  "Diū enim cum(cum-with) hoste ācrī(abl m) pugnābitis, et Tiberis(nom) plēnus sanguinis erit."
  "Denn ihr werdet lange mit einem erbitterten Feind kämpfen, und der Tiber wird voller Blut sein."
  "For you will fight for a long time with a fierce enemy, and the Tiber will be full of blood."

  "Causa bellī(gen), sīcut anteā, fēmina erit, neque Iūnō tibi favēbit."
  "Der Grund des Krieges wird, so wie früher, eine Frau sein, und Juno wird dir nicht gewogen sein."
  "The cause of the war, just as before, will be a woman, and Juno will not favour you."

  "Tū tamen audācter contrā hostēs ībis, et prīmam viam salūtis urbs Graeca(nom f) tibi mōnstrābit."
  "Du wirst dennoch kühn gegen die Feinde ziehen, und den ersten Weg zur Rettung wird dir eine griechische Stadt zeigen."
  "Nevertheless you will go boldly against the enemy, and a Greek city will show you the first way to safety."

  Hoc(nom) ōrāculum(nom) comitēs(acc) terruit, nam Graecī(nom) Trōiam dēlēverant.
  Dieser Orakelspruch erschreckte die Gefährten, denn die Griechen hatten Troja zerstört.
  This prophecy frightened his companions, for the Greeks had destroyed Troy.

  Aenēās autem animōs eōrum(m) cōnfirmāvit: "Nūllum(acc m) labōrem timēbimus, amīcī(voc). Aliquandō in patriā novā fēlīcēs(nom m) erimus!"
  Aeneas aber stärkte ihren Mut: "Wir werden keine Mühe fürchten, Freunde. Irgendwann werden wir in einer neuen Heimat glücklich sein!"
  But Aeneas strengthened their courage: "We shall fear no hardship, friends. Some day we shall be happy in a new homeland!"
questions: |
  Warum soll die Sibylle mit ihrer Stimme antworten? | Why is the Sibyl asked to answer with her voice?
  - In der Höhle ist es zum Lesen zu dunkel. | The cave is too dark for reading.
  - Aeneas versteht ihre Schrift nicht. | Aeneas cannot read her writing.
  + Der Wind bringt ihre Blätter durcheinander. | The wind muddles up her leaves.

  Was verspricht Aeneas? | What does Aeneas promise?
  + Einen Tempel für Apollo | A temple for Apollo
  - Einen Altar für Juno | An altar for Juno
  - Ein Haus für die Sibylle | A house for the Sibyl

  Woher wird laut der Sibylle die erste Hilfe kommen? | According to the Sibyl, where will help first come from?
  - Von einer fremden Frau | From a foreign woman
  + Von einer griechischen Stadt | From a Greek city
  - Vom Gott des Meeres | From the god of the sea
