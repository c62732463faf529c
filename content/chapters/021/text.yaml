title: Mūrus Rōmae | Die Mauer Roms | The wall of Rome
laterWords: [sex, duodecim]
glosses:
  vultur:
    noun: vultur, vulturis m.
    de: Geier
    en: vulture
  transilire:
    verb: trānsilīre, trānsiliō, trānsiluī
    de: überspringen, springen über
    en: jump over
sentences: |
  Rōmulus et Remus prope Tiberim oppidum(acc) condere cupīvērunt.
  Romulus und Remus wollten nahe am Tiber eine Stadt gründen.
  Romulus and Remus wanted to found a town near the Tiber.

  Rōmulus "Ego", inquit, "patriam novam regere dēbeō", sed frātrī nōn persuāsit.
  "Ich muss die neue Heimat regieren", sagte Romulus, aber er überzeugte seinen Bruder nicht.
  "I am the one who must rule our new homeland," said Romulus, but he did not convince his brother.

  Itaque geminī(nom pl) diū sēdērunt et signum(acc) deōrum exspectāvērunt.
  Deshalb saßen die Zwillinge lange da und warteten auf ein Zeichen der Götter.
  And so the twins sat for a long time and waited for a sign from the gods.

  Prīmō(primo) fortūna(nom) Remō(dat) fāvit, nam is sex vulturēs(acc) vīdit; mox autem Rōmulus duodecim cōnspexit.
  Zuerst war das Glück Remus gewogen, denn er sah sechs Geier; bald aber erblickte Romulus zwölf.
  At first fortune favoured Remus, for he saw six vultures; but soon Romulus caught sight of twelve.

  Pāstōrēs(nom) convēnērunt, et multī(nom pl) Rōmulum rēgem appellāvērunt; Remus vērō(vero) frātrī nōn cessit.
  Die Hirten kamen zusammen, und viele nannten Romulus König; Remus aber gab seinem Bruder nicht nach.
  The shepherds came together, and many called Romulus king; but Remus did not give way to his brother.

  Tum Rōmulus virōs in Palātium(acc) dūxit eōsque mūrum aedificāre iussit.
  Dann führte Romulus die Männer auf den Palatin und befahl ihnen, eine Mauer zu bauen.
  Then Romulus led the men onto the Palatine Hill and ordered them to build a wall.

  Remus, postquam mūrum nōndum altum(acc m) esse vīdit, rīsit: "Quantus mūrus! Num ita in bellō(abl) tūtī(nom pl) estis?"
  Nachdem Remus gesehen hatte, dass die Mauer noch nicht hoch war, lachte er: "Was für eine große Mauer! Seid ihr so etwa im Krieg sicher?"
  When Remus saw that the wall was not yet high, he laughed: "What a great wall! Surely you are not safe like that in a war?"

  Deinde ante oculōs frātris mūrum trānsiluit.
  Darauf sprang er vor den Augen seines Bruders über die Mauer.
  Then he jumped over the wall before his brother's eyes.

  Rōmulus īrā ārsit: gladium sūmpsit Remumque interfēcit.
  Romulus brannte vor Zorn: Er nahm sein Schwert und tötete Remus.
  Romulus burned with anger: he took his sword and killed Remus.

  Posteā frātrem mortuum(acc m) flēvit; oppidum(acc) autem Rōmam appellāvit, armīs(abl) auxit, lēgibus(abl) rēxit.
  Später beweinte er seinen toten Bruder; die Stadt aber nannte er Rom, vergrößerte sie mit Waffen und regierte sie mit Gesetzen.
  Later he wept for his dead brother; but he called the town Rome, enlarged it by arms and ruled it by laws.
questions: |
  Welches Zeichen bekommen die Brüder? | What sign do the brothers receive?
  - Erst sieht Romulus sechs Geier, dann Remus zwölf | First Romulus sees six vultures, then Remus twelve
  - Erst sieht Remus zwölf Geier, dann Romulus sechs | First Remus sees twelve vultures, then Romulus six
  + Erst sieht Remus sechs Geier, dann Romulus zwölf | First Remus sees six vultures, then Romulus twelve

  Warum lacht Remus? | Why does Remus laugh?
  + Die Mauer ist noch niedrig | The wall is still low
  - Die Mauer hat noch kein Tor | The wall has no gate yet
  - Die Mauer ist eingestürzt | The wall has fallen down

  Was tut Romulus später? | What does Romulus do later?
  - Er verlässt seine Stadt | He leaves his town
  + Er weint um seinen Bruder | He weeps for his brother
  - Er zerbricht sein Schwert | He breaks his sword
