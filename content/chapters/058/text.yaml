title: Sōl et ventus | Die Sonne und der Wind | The sun and the wind
sentences: |
  Ōlim sōl et ventus dē vīribus suīs(abl f) certābant.
  Einst stritten die Sonne und der Wind über ihre Kräfte.
  Once the sun and the wind were quarrelling about their strength.

  "Ego validior(nom m) sum quam(quam) tū", inquit ventus, "nam arborēs(acc) frangō, nūbēs(nubes acc) agō, nāvēs(acc) mergō."
  "Ich bin stärker als du", sagte der Wind, "denn ich knicke Bäume, treibe Wolken und versenke Schiffe."
  "I am stronger than you," said the wind, "for I break trees, drive clouds and sink ships."

  "Quid(nom) est tempestāte vehementius(nom)? Nōlī tē(acc) mēcum comparāre!"
  "Was ist heftiger als ein Sturm? Vergleiche dich nicht mit mir!"
  "What is more violent than a storm? Do not compare yourself with me!"

  Tum sōl viātōrem ostendit(perf), quī(qui nom sg) palliō(abl) tēctus per campōs viridēs(acc m) incēdēbat.
  Da zeigte die Sonne auf einen Wanderer, der in einen Mantel gehüllt durch die grünen Felder schritt.
  Then the sun pointed out a traveller who was striding through the green fields, wrapped in a cloak.

  "Is erit superior(nom m)", inquit, "quī(qui nom sg) illum hominem pallium(acc) exuere coēgerit. Temptā tū prior(nom m)!"
  "Der wird der Überlegene sein", sagte sie, "der jenen Menschen zwingt, den Mantel auszuziehen. Versuch du es als Erster!"
  "The winner," said the sun, "will be the one who forces that man to take off his cloak. You try first!"

  Statim ventus omnēs(acc f) vīrēs(acc) intendit(perf): vehementer flāvit et viātōrem imbre frīgidō(abl m) verberāvit.
  Sofort spannte der Wind alle Kräfte an: Er blies heftig und peitschte den Wanderer mit kaltem Regen.
  At once the wind exerted all his strength: he blew violently and lashed the traveller with cold rain.

  At ille, quod(quod-because) frīgus(nom) iam ācrius(nom) erat, pallium(acc) ambābus(abl) manibus(abl) tenuit.
  Doch weil die Kälte nun schärfer war, hielt dieser den Mantel mit beiden Händen fest.
  But because the cold was now sharper, the man held on to his cloak with both hands.

  Posterior(nom m) impetus(nom sg) priōre(m) saevior(nom m) fuit; homō tamen nōn sōlum(solum) pallium(acc) retinuit, sed etiam aliam vestem induit(perf).
  Der folgende Angriff war wilder als der erste; trotzdem behielt der Mann nicht nur den Mantel an, sondern zog sogar noch ein anderes Kleidungsstück über.
  The next attack was fiercer than the first; yet the man not only kept his cloak on but even put on another garment.

  Tandem ventus fessus sōlī(sol) locum dedit.
  Schließlich machte der Wind erschöpft der Sonne Platz.
  At last the wind, exhausted, made way for the sun.

  Quī(qui nom sg) prīmō(primo) radiōs lēniōrēs(acc m) in terram mīsit; mox caelum(nom) clārius(nom), āēr calidior(nom m) erat.
  Diese schickte zuerst ziemlich sanfte Strahlen auf die Erde; bald war der Himmel heller und die Luft wärmer.
  At first the sun sent rather gentle rays down to the earth; soon the sky was brighter and the air warmer.

  Viātor paulisper laetus prōcessit; deinde, quod(quod-because) aestus(nom) eum urgēbat, "Hoc(nom) pallium(nom)", inquit, "saxō(abl) gravius(nom) est!"
  Der Wanderer ging ein Weilchen fröhlich weiter; dann sagte er, weil die Hitze ihm zusetzte: "Dieser Mantel ist schwerer als ein Felsblock!"
  For a little while the traveller went on happily; then, because the heat was pressing on him, he said, "This cloak is heavier than a rock!"

  Suā sponte vestēs(acc) exuit(perf) et dēsīderiō(abl) aquae(gen) frīgidae(gen) adductus ad flūmen cucurrit.
  Freiwillig zog er seine Kleider aus und lief, von der Sehnsucht nach kaltem Wasser getrieben, zum Fluss.
  Of his own accord he took off his clothes and, driven by a longing for cold water, ran to the river.

  Sīc ventus sērō intellēxit sē(acc sg) īnferiōrem(m) esse: saepe enim clēmentia potentior(nom f) est quam(quam) vīs(vis).
  So sah der Wind zu spät ein, dass er unterlegen war: Oft ist nämlich Milde mächtiger als Gewalt.
  So the wind realised too late that he was the weaker, for mildness is often more powerful than force.
questions: |
  Was tut der Wanderer beim zweiten Angriff des Windes? | What does the traveller do when the wind attacks for the second time?
  - Er sucht Schutz unter einem Baum. | He takes shelter under a tree.
  - Er läuft seinem Mantel hinterher. | He goes running after his cloak.
  + Er zieht noch etwas anderes an. | He puts on something else as well.

  Worüber klagt der Wanderer in der Hitze? | What does the traveller complain about in the heat?
  + Über das Gewicht seines Mantels | The weight of his cloak
  - Über die Steine auf dem Weg | The stones on the road
  - Über den weiten Weg zum Fluss | The long way to the river

  Womit prahlt der Wind am Anfang? | What does the wind boast of at the beginning?
  - Er reißt Häuser nieder. | He tears down houses.
  + Er versenkt Schiffe. | He sinks ships.
  - Er löscht Feuer aus. | He puts out fires.
