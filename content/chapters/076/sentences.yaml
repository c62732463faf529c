1: |
  [S Amīcī] [A per rīmam parietis] [I colloquī] [V ausī sunt].
  Die Freunde wagten, sich durch einen Riss in der Wand zu unterhalten.
  The friends dared to talk through a crack in the wall.
  not: ausus est, audītī sunt, colloquere

  [S Puella] {pc [A domum] [V reversa]} [V gāvīsa est].
  Als das Mädchen nach Hause zurückgekehrt war, freute es sich.
  Having returned home, the girl was glad.
  not: reversus, gāvīsum est, domī
2: |
  [S Vīcīnus] {pc [O pallium cruentum] [V cōnspicātus]} [V exclāmāvit].
  Als der Nachbar den blutigen Mantel erblickt hatte, schrie er auf.
  Having caught sight of the bloodstained cloak, the neighbour cried out.
  not: cōnspicātum, cōnspicātī, palliō cruentō

  [S Pāstōrēs] {pc {aci [S lupum] [V adesse]} [V ratī(reri)]} [V fūgērunt].
  In der Meinung, der Wolf sei da, flohen die Hirten.
  Thinking that the wolf was there, the shepherds fled.
  not: ratus, ratōs, lupus
3: |
  [S Māter] {pc [O cubiculum] [V ingressa]} [D fīliō] [O ōsculum] [V dedit].
  Nachdem die Mutter das Schlafzimmer betreten hatte, gab sie ihrem Sohn einen Kuss.
  Having entered the bedroom, the mother gave her son a kiss.
  not: ingressum, ingressus, fīlium

  [S Avus] [O nepōtēs laetantēs] [V complexus est].
  Der Großvater umarmte seine Enkel, die sich freuten.
  The grandfather embraced his grandsons, who were rejoicing.
  not: nepōtibus laetantibus, complexī sunt, complectētur
4: |
  {abs [S Lūnā] [V ortā]} [S puella] [A ad sepulcrum] [V prōgressa est].
  Nachdem der Mond aufgegangen war, ging das Mädchen zum Grabmal weiter.
  After the moon had risen, the girl went forward to the tomb.
  not: ortō, lūnam, prōgressus est

  [S Dux] {pc [A paulisper] [V cūnctātus]} [O tumulum] [V occupāvit].
  Nachdem der Anführer kurze Zeit gezögert hatte, besetzte er den Hügel.
  Having hesitated for a short while, the leader seized the mound.
  not: cūnctātum, cūnctātō, tumulō
5: |
  [S Hostēs] [O statiōnem] [I aggredī] [V nōn ausī sunt].
  Die Feinde wagten nicht, den Posten anzugreifen.
  The enemy did not dare to attack the post.
  not: aggredere, nōn ausus est, statiōnī

  [S Mīlitēs dēfessī] {pc [A eōdem(eodem)] [V regressī]} [V quiēvērunt].
  Nachdem die erschöpften Soldaten an denselben Ort zurückgekehrt waren, ruhten sie sich aus.
  Having gone back to the same place, the exhausted soldiers rested.
  not: regressōs, regressus, mīlitibus dēfessīs
6: |
  [S Fīdus] [O dominum] [A in praedium] [I comitārī] [V solitus est].
  Fidus pflegte seinen Herrn auf das Landgut zu begleiten.
  Fidus was accustomed to accompany his master to the estate.
  not: comitātur, solitī sunt, dominō

  [S Anus] {pc [O notam] [V cōnspicāta]} [O Ulixem] [V amplexa est].
  Als die alte Frau das Merkmal erblickt hatte, umarmte sie Odysseus.
  Having caught sight of the mark, the old woman embraced Ulysses.
  not: cōnspicātam, cōnspicātus, amplexus est
