title: Anchīsēs futūra ostendit | Anchises zeigt die Zukunft | Anchises shows the future
glosses:
  eburneus:
    adj: eburneus, eburnea, eburneum; noComparison
    de: elfenbeinern, aus Elfenbein
    en: (made) of ivory
sentences: |
  Aenēās ūnā(una) cum(cum-with) Sibyllā ad īnferōs dēscendit(perf), quod(quod-because) patrem mortuum(acc m) vidēre cupiēbat.
  Aeneas stieg zusammen mit der Sibylle in die Unterwelt hinab, weil er seinen toten Vater sehen wollte.
  Aeneas went down to the underworld together with the Sibyl, because he wanted to see his dead father.

  Anchīsēs, ubi(ubi-when) fīlium pium(acc m) cōnspexit, "Tandem ades(ind)!" inquit. "Nunc tibi posterōs tuōs ostendam, et fāta(acc) tua(acc) nōscēs."
  Sobald Anchises seinen pflichtbewussten Sohn erblickte, sagte er: "Endlich bist du da! Jetzt werde ich dir deine Nachkommen zeigen, und du wirst dein Schicksal kennenlernen."
  When Anchises caught sight of his dutiful son, he said, "At last you are here! Now I shall show you your descendants, and you will learn your destiny."

  Tum eum ad flūmen dūxit, circum quod(qui acc) multae(nom) animae(nom) volābant.
  Dann führte er ihn zu einem Fluss, um den viele Seelen herumflogen.
  Then he led him to a river, around which many souls were flying.

  "Hae animae(nom) aliquandō hinc discēdent et corpora(acc) hūmāna(acc) accipient."
  "Diese Seelen werden irgendwann von hier weggehen und menschliche Körper bekommen."
  "Some day these souls will go away from here and receive human bodies."

  "Vidēsne illum iuvenem ēgregium(acc m)? Rōmulus est, Mārtis fīlius, quī(qui nom sg) urbem praeclāram condet."
  "Siehst du jenen hervorragenden jungen Mann? Es ist Romulus, der Sohn des Mars, der eine herrliche Stadt gründen wird."
  "Do you see that outstanding young man? He is Romulus, son of Mars, who will found a splendid city."

  "Haec(nom sg f) urbs prīmō(primo) parva(nom f) erit, sed crēscet et tōtum(acc m) orbem terrārum reget."
  "Diese Stadt wird zuerst klein sein, aber sie wird wachsen und den ganzen Erdkreis beherrschen."
  "This city will be small at first, but it will grow and rule the whole world."

  "Ille est Brūtus, quī(qui nom sg) rēgem superbum(acc m) expellet et lībertātem īnstituet."
  "Jener ist Brutus, der einen hochmütigen König vertreiben und die Freiheit einführen wird."
  "That one is Brutus, who will drive out an arrogant king and establish freedom."

  "Hic autem est Augustus: bellōrum fīnem faciet et saeculum(acc) aureum(acc n) restituet."
  "Dieser aber ist Augustus: Er wird den Kriegen ein Ende machen und das goldene Zeitalter wiederherstellen."
  "But this one is Augustus: he will put an end to the wars and restore the golden age."

  "Aliae gentēs(nom) signa(acc) pulchra(acc) facient, ōrātiōnēs(acc) ēgregiās scrībent, nātūram caelī cognōscent."
  "Andere Völker werden schöne Statuen schaffen, hervorragende Reden schreiben und die Natur des Himmels erkennen."
  "Other nations will make beautiful statues, write outstanding speeches and find out the nature of the heavens."

  "At nepōtēs(nom) tuī(tuus nom) populīs(dat) lēgēs(acc) statuent, pācem dēfendent, superbōs vincent."
  "Deine Nachkommen aber werden für die Völker Gesetze festsetzen, den Frieden verteidigen und die Hochmütigen besiegen."
  "But your descendants will lay down laws for the peoples, defend peace and conquer the proud."

  Aenēās, quem(qui) fortūna adversa(nom f) saepe perturbāverat, respondit: "Iam nihil(acc) metuam, pater(voc); voluntātī deōrum pārēbō."
  Aeneas, den ein ungünstiges Schicksal oft beunruhigt hatte, antwortete: "Nun werde ich nichts mehr fürchten, Vater; ich werde dem Willen der Götter gehorchen."
  Aeneas, whom hostile fortune had often upset, replied, "Now I shall fear nothing, father; I shall obey the will of the gods."

  Tum pater eum per portam eburneam dīmīsit, et Aenēās ad nāvēs sociōsque rediit.
  Dann entließ ihn der Vater durch ein Tor aus Elfenbein, und Aeneas kehrte zu den Schiffen und den Gefährten zurück.
  Then his father sent him away through a gate of ivory, and Aeneas returned to his ships and his companions.
questions: |
  Was wird mit den Seelen am Fluss geschehen? | What will happen to the souls by the river?
  + Sie werden menschliche Körper bekommen. | They will receive human bodies.
  - Sie werden für immer dort bleiben. | They will stay there for ever.
  - Sie werden Aeneas zum Schiff begleiten. | They will take Aeneas to his ship.

  Was sagt Anchises über Brutus? | What does Anchises say about Brutus?
  - Er wird eine Stadt gründen. | He will found a city.
  - Er wird die Kriege beenden. | He will end the wars.
  + Er wird einen König vertreiben. | He will drive out a king.

  Was werden laut Anchises andere Völker tun? | According to Anchises, what will other nations do?
  - Den Frieden verteidigen | Defend the peace
  + Schöne Statuen schaffen | Make beautiful statues
  - Die Hochmütigen besiegen | Conquer the proud
