title: Caesar in Britanniā | Die Landung in Britannien (nach Caesar) | The landing in Britain (after Caesar)
glosses:
  aquilifer:
    noun: aquilifer, aquiliferī m.
    de: Adlerträger (er trägt das Feldzeichen der Legion)
    en: eagle-bearer (who carries the standard of the legion)
sentences: |
  Aestās iam paene cōnfecta erat, cum(cum-when) Caesar, quod(quod-because) Britannōs Gallīs(dat) auxilia(acc) mīsisse sciēbat, duās legiōnēs(acc) nāvibus(abl) onerāriīs(abl f) in īnsulam trānsportāre cōnstituit(perf).
  Der Sommer war schon fast vorbei, als Caesar beschloss, zwei Legionen mit Lastschiffen auf die Insel hinüberzubringen, weil er wusste, dass die Britannier den Galliern Hilfstruppen geschickt hatten.
  Summer was already almost over when Caesar decided to carry two legions across to the island in cargo ships, because he knew that the Britons had sent reinforcements to the Gauls.

  Post brevem(f) nāvigātiōnem barbarōs in rūpibus marī(dat) imminentibus(abl f) īnstrūctōs cōnspicit.
  Nach kurzer Seefahrt erblickte er die Barbaren, die auf den über das Meer ragenden Felsen aufgestellt waren.
  After a short voyage he caught sight of the barbarians drawn up on the cliffs that overhung the sea.

  Itaque, nē mīlitēs(nom) tēlīs(abl) inde missīs(abl n) obruerentur, praefectōs(praefectus) classem ad lītus plānum(acc n) dūcere iubet.
  Damit die Soldaten nicht mit von dort geschleuderten Geschossen überschüttet wurden, ließ er daher die Befehlshaber die Flotte zu einem flachen Strand führen.
  And so, to prevent the soldiers from being overwhelmed by missiles thrown from there, he ordered the commanders to take the fleet to a level beach.

  Sed hostēs(nom) equīs(abl) curribusque(abl) subsecūtī(nom) iam adsunt; nāvēs(nom) autem propter vada ad terram appellī nōn possunt.
  Doch die Feinde waren mit Pferden und Wagen gefolgt und schon zur Stelle; die Schiffe aber konnten wegen der Untiefen nicht an Land gesteuert werden.
  But the enemy had followed with horses and chariots and were already there, while the ships could not be brought to land because of the shallows.

  Nostrī(noster nom) armīs(abl) impedītī(impeditus nom) et undās veritī(nom) cūnctantur.
  Unsere Leute zögerten, weil sie durch ihre Waffen behindert waren und die Wellen fürchteten.
  Hampered by their weapons and fearing the waves, our men hesitated.

  Tum, dum tormenta(nom) in nāvibus longīs(abl f) collocāta(nom pl) hostem tardant, aquilifer quīdam(sg) comitēs(acc) cohortātus "Ego", inquit, "hanc aquilam in Britanniam feram(ferre fut); vōs(nom), sī turpitūdinem nōn timētis, in nāve manēte!"
  Da feuerte, während die auf den Kriegsschiffen aufgestellten Geschütze den Feind aufhielten, ein Adlerträger seine Kameraden an und rief: "Ich werde diesen Adler nach Britannien tragen; bleibt ihr auf dem Schiff, wenn ihr die Schande nicht fürchtet!"
  Then, while the catapults mounted on the warships slowed the enemy down, an eagle-bearer urged on his comrades and said, "I shall carry this eagle into Britain; as for you, stay on the ship, if you do not fear disgrace!"

  Vix haec(acc) dīxerat, cum(cum-when) sōlus in flūctūs(acc) dēsilit.
  Kaum hatte er das gesagt, da sprang er allein in die Fluten hinab.
  He had hardly said this when he jumped down alone into the waves.

  Cēterī virum(acc) aquilam sibi(sg) commissam ad hostēs portantem(m) cōnspicātī(nom) statim subsequuntur.
  Als die Übrigen sahen, wie der Mann den ihm anvertrauten Adler auf die Feinde zutrug, folgten sie sofort.
  When the others saw the man carrying the eagle entrusted to him towards the enemy, they followed at once.

  Britannī nostrōs per aquam aegrē prōgredientēs(acc m) undique adoriuntur; centuriōnēs(nom) ōrdinēs(acc) perturbātōs frūstrā restituere cōnantur.
  Die Britannier griffen unsere Leute, die mühsam durch das Wasser vorrückten, von allen Seiten an; die Zenturionen versuchten vergeblich, die durcheinandergeratenen Reihen wiederherzustellen.
  The Britons attacked our men from all sides as they advanced with difficulty through the water; the centurions tried in vain to restore the disordered ranks.

  At Caesar labōrantibus(dat m) nāviculās mīlitibus(abl) expedītīs(expeditus abl m) complētās auxiliō(dat) mittit.
  Caesar aber schickte den Bedrängten Boote zu Hilfe, die mit leicht bewaffneten Soldaten besetzt waren.
  But Caesar sent boats filled with lightly armed soldiers to help those who were struggling.

  Tandem Rōmānī(nom) lītus(acc) nactī(nom) pīlīs(abl) coniectīs(abl n) hostēs(acc) fugant.
  Endlich erreichten die Römer den Strand, schleuderten ihre Wurfspieße und schlugen die Feinde in die Flucht.
  At last the Romans gained the beach, hurled their javelins and put the enemy to flight.

  Fugientēs(acc m) tamen persequī nōn possunt: equitēs(nom) enim ventō(abl) adversō(adversus-opposite abl m) retentī(nom) adhūc in Galliā erant.
  Sie konnten die Fliehenden jedoch nicht verfolgen: Die Reiter waren nämlich vom Gegenwind zurückgehalten worden und noch in Gallien.
  However, they could not pursue the fleeing enemy, for the cavalry, held back by a contrary wind, were still in Gaul.
questions: |
  Warum landet Caesar nicht an der ersten Stelle? | Why does Caesar not land at the first place he reaches?
  + Die Feinde könnten Geschosse von den Felsen werfen. | The enemy could throw missiles from the cliffs.
  - Ein Sturm treibt die Flotte von der Küste fort. | A storm drives the fleet away from the coast.
  - Feindliche Schiffe versperren dort den Hafen. | Enemy ships are blocking the harbour there.

  Was bringt die Soldaten dazu, ins Wasser zu springen? | What makes the soldiers jump into the water?
  - Caesar verspricht ihnen reiche Beute. | Caesar promises them rich plunder.
  - Ihr Schiff beginnt langsam zu sinken. | Their ship is slowly beginning to sink.
  + Einer trägt den Adler auf die Feinde zu. | One man carries the eagle towards the enemy.

  Warum entkommen die Britannier? | Why do the Britons get away?
  - Die Nacht bricht herein. | Night is falling.
  + Den Römern fehlen die Reiter. | The Romans have no cavalry.
  - Die Römer kennen die Wege nicht. | The Romans do not know the paths.
