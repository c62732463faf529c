title: Phaethōn et currus Sōlis | Phaethon und der Sonnenwagen | Phaethon and the chariot of the Sun
glosses:
  scorpio:
    noun: scorpiō, scorpiōnis m.
    de: Skorpion (hier das Sternbild)
    en: scorpion (here the constellation)
sentences: |
  Phaethōn fīlius Sōlis erat, sed amīcus eī(dat m) nōn crēdēbat: "Sī deus pater tuus esset, id(acc) dēmōnstrāre possēs."
  Phaethon war der Sohn des Sonnengottes, doch ein Freund glaubte ihm nicht: "Wenn ein Gott dein Vater wäre, könntest du es beweisen."
  Phaethon was the son of the sun god, but a friend did not believe him: "If a god were your father, you would be able to prove it."

  Itaque puer ad rēgiam(regia) Sōlis iit, quae(qui nom sg f) aurō(abl) gemmīsque(abl) fulgēbat.
  Deshalb ging der Junge zum Palast des Sonnengottes, der von Gold und Edelsteinen glänzte.
  So the boy went to the sun god's palace, which gleamed with gold and jewels.

  Pater eum benignē excēpit: "Fīlius meus es(ind). Pete mūnus(acc)! Omnia(acc) tibi dabō; per Stygem iūrō."
  Der Vater nahm ihn freundlich auf: "Du bist mein Sohn. Bitte um ein Geschenk! Ich werde dir alles geben; ich schwöre es bei der Styx."
  His father received him kindly: "You are my son. Ask for a gift! I shall give you everything; I swear by the Styx."

  Continuō Phaethōn "Ūnum(acc m) diem", inquit, "currum tuum(acc m) regere volō(velle)."
  Sofort sagte Phaethon: "Ich will einen Tag lang deinen Wagen lenken."
  Immediately Phaethon said, "I want to drive your chariot for one day."

  Sōl perterritus respondit: "Sī hoc(acc) scīvissem, nihil(acc) prōmīsissem. Via ardua(nom f) est, et ego ipse equōs aegrē retineō."
  Entsetzt antwortete der Sonnengott: "Wenn ich das gewusst hätte, hätte ich nichts versprochen. Der Weg ist steil, und ich selbst halte die Pferde nur mit Mühe zurück."
  Terrified, the sun god replied, "If I had known this, I would have promised nothing. The road is steep, and I myself can hardly hold the horses back."

  Sed puer temerārius dēterrērī nōn potuit: currum cōnscendit(perf) et frēna(acc) corripuit.
  Doch der leichtsinnige Junge ließ sich nicht abschrecken: Er bestieg den Wagen und ergriff die Zügel.
  But the reckless boy could not be deterred: he mounted the chariot and seized the reins.

  Equī(nom) rapidī(nom), ubi(ubi-when) onus(acc) levius(acc) esse sēnsērunt, viam nōtam(notus) relīquērunt et inter sīdera(acc) errāvērunt.
  Sobald die schnellen Pferde merkten, dass die Last leichter war, verließen sie den bekannten Weg und irrten zwischen den Gestirnen umher.
  When the swift horses felt that their load was lighter, they left the familiar road and wandered among the stars.

  Ibi Phaethōn scorpiōnem ingentem(m) cōnspexit et metū victus frēna(acc) dīmīsit.
  Dort erblickte Phaethon einen riesigen Skorpion und ließ, von Furcht überwältigt, die Zügel los.
  There Phaethon caught sight of a huge scorpion and, overcome by fear, let go of the reins.

  Iam currus ad terram ruēbat: silvae(nom) flagrābant, fluviī(nom) siccī(nom) erant, fūmus omnia(acc) tegēbat.
  Schon stürzte der Wagen auf die Erde zu: Die Wälder brannten, die Flüsse waren trocken, Rauch bedeckte alles.
  Now the chariot was rushing towards the earth: the woods were blazing, the rivers were dry, and smoke covered everything.

  Tōtus mundus flammīs(abl) dēlētus esset, nisi Iuppiter fulmen(acc) in aurīgam mīsisset.
  Die ganze Welt wäre von den Flammen vernichtet worden, wenn Jupiter nicht einen Blitz auf den Wagenlenker geschleudert hätte.
  The whole world would have been destroyed by the flames if Jupiter had not hurled a thunderbolt at the charioteer.

  Phaethōn ē currū excussus tamquam stēlla dē caelō(abl) in Ēridanum fluvium cecidit.
  Phaethon wurde aus dem Wagen geworfen und fiel wie ein Stern vom Himmel in den Fluss Eridanus.
  Knocked out of the chariot, Phaethon fell like a star from the sky into the river Eridanus.

  Nymphae(nom) eum sepelīvērunt; sorōrēs(nom) in rīpā flēbant: "Sī patrī pāruissēs, nunc vīverēs!"
  Nymphen bestatteten ihn; seine Schwestern weinten am Ufer: "Wenn du dem Vater gehorcht hättest, würdest du jetzt leben!"
  Nymphs buried him; his sisters wept on the bank: "If you had obeyed our father, you would be alive now!"

  Sōl autem maestus vultum tēxit et tōtum(acc m) diem nōn lūxit.
  Der Sonnengott aber verhüllte traurig sein Gesicht und leuchtete einen ganzen Tag lang nicht.
  But the sun god sadly covered his face and did not shine for a whole day.
questions: |
  Warum geht Phaethon zum Palast seines Vaters? | Why does Phaethon go to his father's palace?
  + Ein Freund zweifelt an seiner Herkunft. | A friend doubts who his father is.
  - Seine Schwestern schicken ihn dorthin. | His sisters have sent him there.
  - Der Vater hat ihn zu sich gerufen. | His father has summoned him.

  Warum verlassen die Pferde ihren Weg? | Why do the horses leave their road?
  - Ein Blitz hat sie erschreckt. | A thunderbolt has frightened them.
  - Der Rauch nimmt ihnen die Sicht. | They cannot see through the smoke.
  + Sie spüren die leichtere Last. | They feel that the load is lighter.

  Wann lässt Phaethon die Zügel los? | When does Phaethon let go of the reins?
  - Als er die Wälder brennen sieht | When he sees the woods burning
  + Als er ein riesiges Tier erblickt | When he sees a huge creature
  - Als er den Vater rufen hört | When he hears his father calling
