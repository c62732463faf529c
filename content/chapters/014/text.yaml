title: Canis et imāgō | Der Hund und sein Spiegelbild | The dog and his reflection
laterWords: [pons, alienus]
sentences: |
  Mercātor in forō(abl) carnem emit et uxōrī trādit.
  Ein Kaufmann kauft auf dem Markt Fleisch und übergibt es seiner Frau.
  A merchant buys meat at the market and hands it to his wife.

  Forte carō in terram cadit; statim canis(nom) carnem rapit.
  Zufällig fällt das Fleisch auf die Erde; sofort reißt ein Hund das Fleisch an sich.
  By chance the meat falls to the ground; at once a dog snatches the meat.

  Magnus clāmor est, sed canis(nom) inter pedēs(acc) hominum currit et ex oppidō(abl) fugit.
  Es gibt ein großes Geschrei, aber der Hund läuft zwischen den Füßen der Leute hindurch und flieht aus der Stadt.
  There is a lot of shouting, but the dog runs between the people's feet and flees from the town.

  Mox ad rīvum altum(acc m) venit et cēnam per pontem trāns aquam portat.
  Bald kommt er an einen tiefen Bach und trägt seine Mahlzeit auf einer Brücke über das Wasser.
  Soon he comes to a deep stream and carries his dinner across the water by a bridge.

  Subitō in aquā canem cōnspicit; et ecce, canis(nom) aliēnus quoque carnem tenet!
  Plötzlich erblickt er im Wasser einen Hund; und siehe da, auch der fremde Hund hält ein Stück Fleisch!
  Suddenly he catches sight of a dog in the water; and look, the strange dog is holding meat too!

  "Quam bona(nom f) est carō aliēna(nom f)!" cōgitat canis(nom) cupidus.
  "Wie gut ist das fremde Fleisch!", denkt der gierige Hund.
  "How good the other dog's meat is!" thinks the greedy dog.

  Itaque magnā vōce lātrat carnemque aliēnam rapere temptat.
  Deshalb bellt er mit lauter Stimme und versucht, das fremde Fleisch zu rauben.
  And so he barks in a loud voice and tries to snatch the other dog's meat.

  Sed dum lātrat, carō vēra(nom f) in rīvum cadit aquamque turbat.
  Aber während er bellt, fällt das echte Fleisch in den Bach und wühlt das Wasser auf.
  But while he is barking, the real meat falls into the stream and stirs up the water.

  Tum tandem intellegit: in aquā nōn canis(nom) est, sed imāgō.
  Da endlich erkennt er: Im Wasser ist kein Hund, sondern ein Spiegelbild.
  Then at last he understands: it is not a dog in the water, but a reflection.

  Ita canis(nom) stultus, quod cēnae(gen) aliēnae(gen) cupidus est, cēnam āmittit.
  So verliert der dumme Hund seine Mahlzeit, weil er nach einer fremden Mahlzeit gierig ist.
  So the foolish dog loses his dinner because he is greedy for someone else's dinner.
questions: |
  Wie kommt der Hund an das Fleisch? | How does the dog get the meat?
  - Ein Kaufmann schenkt es ihm. | A merchant gives it to him.
  - Er holt es von einem Tisch. | He takes it from a table.
  + Es fällt zufällig zu Boden. | It happens to fall to the ground.

  Wohin läuft der Hund mit seiner Beute? | Where does the dog run with his prize?
  + Aus der Stadt hinaus | Out of the town
  - In einen Laden hinein | Into a shop
  - Hinter einen Tempel | Behind a temple

  Warum fällt das Fleisch ins Wasser? | Why does the meat fall into the water?
  - Der Hund stolpert. | The dog stumbles.
  + Der Hund bellt. | The dog barks.
  - Der Hund trinkt. | The dog drinks.
