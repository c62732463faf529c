title: Iāsōn et dracō | Jason und der Drache | Jason and the dragon
glosses:
  efflare:
    verb: efflāre, efflō, efflāvī, efflātum
    de: ausatmen, schnauben
    en: breathe out
  sucus:
    noun: sūcus, sūcī m.
    de: Saft
    en: juice
sentences: |
  Iāsōn, cum(cum-when) rēgnum(acc) patris ā Peliā(abl) repeteret, hoc(acc) respōnsum(responsum acc) accēpit: "Rēgnum(acc) tibi reddam(fut), sī pellem auream attuleris(futp)."
  Als Jason das Reich seines Vaters von Pelias zurückforderte, erhielt er diese Antwort: "Ich werde dir das Reich zurückgeben, wenn du das Goldene Vlies bringst."
  When Jason was demanding his father's kingdom back from Pelias, he received this answer: "I shall give you back the kingdom if you bring the Golden Fleece."

  Itaque cum(cum-with) sociīs(abl) fortissimīs(abl m) nāvem cōnscendit(perf) et per mare(acc) vastum(acc n) ad Colchōs nāvigāvit.
  Deshalb bestieg er mit sehr tapferen Gefährten ein Schiff und segelte über das weite Meer zu den Kolchern.
  So he boarded a ship with some very brave companions and sailed over the vast sea to the Colchians.

  Ad quōs(qui) cum(cum-when) pervēnisset, rēgem ōrāvit, ut sibi(sg) pellem daret.
  Als er zu ihnen gelangt war, bat er den König, ihm das Vlies zu geben.
  When he had reached them, he begged the king to give him the fleece.

  Ille, nē eam(is) āmitteret, hospitī(hospes) imperāvit, ut taurīs(abl) flammās efflantibus(abl m) agrum arāret dentēsque(acc) serpentis sereret.
  Um es nicht zu verlieren, befahl dieser dem Gast, mit Stieren, die Flammen schnaubten, einen Acker zu pflügen und die Zähne einer Schlange zu säen.
  So as not to lose it, the king ordered his guest to plough a field with bulls that breathed out flames, and to sow the teeth of a serpent.

  Iāsōn certē interfectus esset, nisi Mēdēa, fīlia rēgis, amōre capta(nom f) eum adiūvisset.
  Jason wäre sicher getötet worden, wenn ihm nicht Medea, die Tochter des Königs, von Liebe ergriffen geholfen hätte.
  Jason would certainly have been killed if Medea, the king's daughter, had not fallen in love and helped him.

  Haec(nom f) eī(dat m) herbās dedit, quārum(qui) vīs(vis) tanta(nom f) erat, ut ignis(nom) corporī nocēre nōn posset.
  Sie gab ihm Kräuter, deren Kraft so groß war, dass das Feuer seinem Körper nicht schaden konnte.
  She gave him herbs whose power was so great that fire could not harm his body.

  "Ē dentibus(abl)", inquit, "virī(nom) armātī(armatus nom) crēscent. Nē fūgeris(subj)! Lapidem inter eōs iace, ut alius alium(acc) occīdat!"
  "Aus den Zähnen", sagte sie, "werden bewaffnete Männer wachsen. Flieh nicht! Wirf einen Stein zwischen sie, damit einer den anderen tötet!"
  "Armed men will grow from the teeth," she said. "Do not run away! Throw a stone among them so that they kill one another!"

  Cum(cum-when) Iāsōn omnia(acc) perfēcisset, rēx tamen pellem trādere nōluit.
  Obwohl Jason alles vollbracht hatte, wollte der König das Vlies dennoch nicht übergeben.
  Although Jason had completed everything, the king still refused to hand over the fleece.

  Tum Mēdēa "Noctū in silvam sacram eāmus!" inquit. "Ibi pellis(pellis nom) in arbore fīxa(nom f) est. Utinam nē pater nōs(acc) videat!"
  Da sagte Medea: "Lass uns nachts in den heiligen Wald gehen! Dort ist das Vlies an einem Baum befestigt. Hoffentlich sieht uns mein Vater nicht!"
  Then Medea said, "Let us go into the sacred wood by night! The fleece is fixed to a tree there. I hope my father does not see us!"

  Sed arborem dracō cūstōdiēbat, quī(qui sg) numquam dormiēbat; tam dīrus erat, ut ipse Iāsōn tremeret.
  Doch den Baum bewachte ein Drache, der niemals schlief; er war so schrecklich, dass selbst Jason zitterte.
  But the tree was guarded by a dragon that never slept; it was so dreadful that Jason himself trembled.

  "Etiam sī centum manūs(acc) habērem", inquit, "hoc(acc) mōnstrum(acc) vincere nōn possem."
  "Auch wenn ich hundert Hände hätte", sagte er, "könnte ich dieses Ungeheuer nicht besiegen."
  "Even if I had a hundred hands," he said, "I would not be able to defeat this monster."

  At Mēdēa carmen(acc) suāve(acc) cecinit et sūcum herbārum in oculōs dracōnis sparsit.
  Medea aber sang ein liebliches Lied und spritzte dem Drachen den Saft von Kräutern in die Augen.
  But Medea sang a sweet song and sprinkled the juice of herbs into the dragon's eyes.

  Cum(cum-when) mōnstrum(nom) tandem somnō(abl) victum(nom) esset, Iāsōn pellem fulgentem(f) dē arbore dētrāxit.
  Als das Ungeheuer endlich vom Schlaf überwältigt worden war, zog Jason das glänzende Vlies vom Baum herab.
  When the monster had at last been overcome by sleep, Jason pulled the gleaming fleece down from the tree.

  Ante lūcem cum(cum-with) Mēdēā ad nāvem cōnfūgit sociīsque(dat) praecēpit, ut rēmōs sūmerent; sīc pellem auream in Graeciam tulit.
  Vor Tagesanbruch flüchtete er sich mit Medea zum Schiff und befahl den Gefährten, die Ruder zu nehmen; so brachte er das Goldene Vlies nach Griechenland.
  Before daybreak he fled to the ship with Medea and instructed his companions to take up the oars; and so he brought the Golden Fleece to Greece.
questions: |
  Wovor schützen Medeas Kräuter Jason? | What do Medea's herbs protect Jason from?
  - Vor Gift | From poison
  + Vor Feuer | From fire
  - Vor Schwertern | From swords

  Was soll Jason tun, wenn die bewaffneten Männer erscheinen? | What is Jason to do when the armed men appear?
  - Die Stiere gegen sie treiben | Drive the bulls against them
  - In den heiligen Wald fliehen | Flee into the sacred wood
  + Einen Stein zwischen sie werfen | Throw a stone among them

  Wie kommt Jason am Drachen vorbei? | How does Jason get past the dragon?
  + Medea schläfert den Drachen ein. | Medea sends the dragon to sleep.
  - Die Gefährten locken den Drachen weg. | His companions lure the dragon away.
  - Er besiegt den Drachen im Kampf. | He defeats the dragon in a fight.
