title: Cloelia | Cloelia | Cloelia
laterWords: [statua]
sentences: |
  Rōmānī(nom) cum(cum-with) Porsennā rēge foedus(acc) fēcērunt eīque(dat m) obsidēs(acc) dedērunt, puerōs et puellās nōbilēs(acc).
  Die Römer schlossen mit König Porsenna einen Vertrag und gaben ihm Geiseln, vornehme Jungen und Mädchen.
  The Romans made a treaty with King Porsenna and gave him hostages, boys and girls of noble birth.

  Inter obsidēs erat Cloelia, virgō audāx(nom f), quae(qui nom sg f) lībertātem vehementer dēsīderābat.
  Unter den Geiseln war Cloelia, ein kühnes Mädchen, das sich sehr nach der Freiheit sehnte.
  Among the hostages was Cloelia, a bold girl who longed very much for freedom.

  Castra(nom) Etrūscōrum nōn longē ā Tiberī aberant, neque mīlitēs(nom) puellās dīligenter cūstōdiēbant.
  Das Lager der Etrusker war nicht weit vom Tiber entfernt, und die Soldaten bewachten die Mädchen nicht sorgfältig.
  The Etruscans' camp was not far from the Tiber, and the soldiers did not guard the girls carefully.

  Itaque Cloelia nocte amīcās excitāvit et ad rīpam dūxit.
  Deshalb weckte Cloelia in der Nacht ihre Freundinnen und führte sie zum Ufer.
  And so Cloelia woke her friends in the night and led them to the bank.

  "Natāte fortiter!" inquit. "Sīc facile(facile) domum redīre possumus."
  "Schwimmt tapfer!", sagte sie. "So können wir leicht nach Hause zurückkehren."
  "Swim bravely!" she said. "In this way we can easily return home."

  Cūstōdēs(nom) celeriter ad flūmen cucurrērunt et tēla(acc) iēcērunt, sed omnēs(nom f) puellae(nom) incolumēs(nom f) Rōmam pervēnērunt.
  Die Wächter liefen schnell zum Fluss und warfen Geschosse, doch alle Mädchen gelangten unversehrt nach Rom.
  The guards ran quickly to the river and threw missiles, but all the girls reached Rome unharmed.

  Rēx īrātus Rōmānōs graviter accūsāvit et Cloeliam poposcit.
  Der zornige König machte den Römern schwere Vorwürfe und forderte Cloelia.
  The angry king blamed the Romans severely and demanded Cloelia.

  Cōnsulēs(consul nom) trīstēs(nom m) erant, sed virginem remittere dēcrēvērunt; turpe(acc) enim esse cēnsēbant foedus(acc) rumpere.
  Die Konsuln waren traurig, beschlossen aber, das Mädchen zurückzuschicken; sie meinten nämlich, es sei schändlich, einen Vertrag zu brechen.
  The consuls were sad, but decided to send the girl back, for they thought that it was shameful to break a treaty.

  Cloelia ad rēgem accessit et audācter dīxit: "Mea(nom f) culpa est. Mē(acc) pūnī, cēterīs(dat f) parce!"
  Cloelia trat vor den König und sagte kühn: "Es ist meine Schuld. Bestrafe mich, verschone die anderen!"
  Cloelia went up to the king and said boldly, "It is my fault. Punish me and spare the others!"

  At Porsenna crūdēlis(nom m) nōn erat: "Rōmānī(nom)", inquit, "rēctē fēcērunt, tū fortiter. Redī domum et partem obsidum tēcum dūc!"
  Doch Porsenna war nicht grausam: "Die Römer", sagte er, "haben richtig gehandelt, du tapfer. Kehre nach Hause zurück und nimm einen Teil der Geiseln mit!"
  But Porsenna was not cruel. "The Romans," he said, "have acted rightly, and you bravely. Go back home and take some of the hostages with you!"

  Cloelia puerōs parvōs dēlēgit et cum(cum-with) eīs(abl m) in urbem rediit.
  Cloelia wählte die kleinen Jungen aus und kehrte mit ihnen in die Stadt zurück.
  Cloelia chose the small boys and returned to the city with them.

  Rōmānī(nom) virtūtem eius(f) novō(abl m) honōre ōrnāvērunt: in Sacrā Viā statuam virginis posuērunt, quae(qui nom sg f) in equō sedēbat.
  Die Römer zeichneten ihre Tapferkeit mit einer neuartigen Ehrung aus: An der Heiligen Straße stellten sie die Statue eines Mädchens auf, das auf einem Pferd saß.
  The Romans marked her courage with a new kind of honour: on the Sacred Way they set up a statue of a girl who was sitting on a horse.
questions: |
  Warum schicken die Konsuln Cloelia zurück? | Why do the consuls send Cloelia back?
  - Sie wollen sie für die Flucht bestrafen. | They want to punish her for escaping.
  - Sie bekommen dafür Gold vom König. | The king offers them gold for her.
  + Sie wollen den Vertrag nicht brechen. | They do not want to break the treaty.

  Worum bittet Cloelia den König? | What does Cloelia ask the king to do?
  + Er soll nur sie bestrafen. | To punish her alone
  - Er soll die Wächter schonen. | To spare the guards
  - Er soll das Lager verlassen. | To leave the camp

  Wen nimmt Cloelia am Ende mit nach Rom? | Whom does Cloelia take back to Rome in the end?
  - Alle übrigen Geiseln | All the other hostages
  + Die kleinen Jungen | The small boys
  - Die kranken Soldaten | The sick soldiers
