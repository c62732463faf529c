title: Lupus et canis | Der Wolf und der Haushund | The wolf and the house dog
glosses:
  interdiu:
    adv: interdiū
    de: tagsüber
    en: in the daytime
sentences: |
  Lupus famē cōnfectus noctū canem pinguem(m) forte(forte) convēnit.
  Ein vom Hunger geschwächter Wolf traf nachts zufällig einen fetten Hund.
  One night a wolf, worn out by hunger, happened to meet a fat dog.

  "Unde tantum(tantus acc n) corpus(acc) habēs?" inquit. "Ego, quī(qui sg) tam ācriter pugnō, famē paene pereō. Sānē tibi invideō."
  "Woher hast du einen so stattlichen Leib?", sagte er. "Ich, der ich so heftig kämpfe, komme vor Hunger fast um. Ich beneide dich wirklich."
  "Where do you get such a big body from?" he said. "I, who fight so fiercely, am almost dying of hunger. I certainly envy you."

  Cui(qui m) canis(canis nom) "Nōlī mihi invidēre!" inquit. "Sī vīs(velle), tū quoque sīc vīvere potes."
  Der Hund sagte zu ihm: "Beneide mich nicht! Wenn du willst, kannst auch du so leben."
  The dog said to him, "Don't envy me! If you want, you too can live like this."

  "Ante līmen(acc) iaceō et fūrēs(acc) ā iānuā prohibeō; prō hōc(n) officiō(abl) dominus mihi ossa(acc) dē mēnsā suā dat."
  "Ich liege vor der Schwelle und halte Diebe von der Tür fern; für diesen Dienst gibt mir mein Herr Knochen von seinem Tisch."
  "I lie in front of the threshold and keep thieves away from the door; for this service my master gives me bones from his table."

  "Vīsne(velle) mēcum venīre? Nōnne sub tēctō(tectum) dormīre māvīs quam(quam) in nive?"
  "Willst du mit mir kommen? Willst du nicht lieber unter einem Dach schlafen als im Schnee?"
  "Do you want to come with me? Wouldn't you rather sleep under a roof than in the snow?"

  "Venīre volō(velle)!", clāmāvit lupus. "Quis(m) tālem(f) vītam recūsābit? Ad prīstinōs labōrēs redīre nōlō."
  "Ich will mitkommen!", rief der Wolf. "Wer wird ein solches Leben ablehnen? Zu meinen früheren Mühen will ich nicht zurückkehren."
  "I want to come!" cried the wolf. "Who will refuse such a life? I do not want to go back to my former hardships."

  Iam ūnā(una) ad vīllam ībant, et canis(canis nom) laetus caudam movēbat; subitō lupus in collō eius(m) vulnus(acc) cōnspexit.
  Schon gingen sie zusammen zum Landhaus, und der Hund wedelte fröhlich mit dem Schwanz; plötzlich erblickte der Wolf an dessen Hals eine Wunde.
  They were already going to the country house together, and the dog was happily wagging his tail; suddenly the wolf noticed a wound on the dog's neck.

  "Quid(nom) hoc(nom) est, amīce(amicus)?" Canis(canis nom) capite(caput) dēmissō(abl n) prīmō(primo) respondēre nōlēbat.
  "Was ist das, mein Freund?" Der Hund senkte den Kopf und wollte zuerst nicht antworten.
  "What is this, my friend?" The dog lowered his head and at first did not want to answer.

  Lupō(abl) īnstante(m) "Nihil(nom) est", inquit. "Interdiū catēnā ligor, quod(quod-because) dominus mē(acc) tum quiēscere, noctū vigilāre vult."
  Als der Wolf drängte, sagte er: "Es ist nichts. Tagsüber werde ich mit einer Kette angebunden, weil mein Herr will, dass ich dann ruhe und nachts wache."
  When the wolf pressed him, he said, "It is nothing. In the daytime I am tied up with a chain, because my master wants me to rest then and keep watch at night."

  "Nōn igitur tibi licet īre, quō(quo) vīs(velle)? Nōnne miser es(ind)?"
  "Du darfst also nicht gehen, wohin du willst? Bist du nicht unglücklich?"
  "So you are not allowed to go where you want? Aren't you miserable?"

  "Immō contentus(contentus) sum: venter enim semper plēnus est."
  "Im Gegenteil, ich bin zufrieden: Mein Bauch ist nämlich immer voll."
  "On the contrary, I am content, for my belly is always full."

  Tum lupus sē(acc sg) convertit(perf): "Tū cēnīs(abl) tuīs(abl f) gaudē! Ego līber(nom) esse mālō(malle) quam(quam) pinguis(nom m)."
  Da wandte sich der Wolf um: "Freu du dich an deinen Mahlzeiten! Ich will lieber frei sein als fett."
  Then the wolf turned round: "Enjoy your dinners yourself! I prefer to be free rather than fat."

  Quibus(qui abl n) verbīs(abl) dictīs(dicere abl n) ē cōnspectū canis(canis gen) in silvās recessit.
  Nach diesen Worten zog er sich aus dem Blickfeld des Hundes in die Wälder zurück.
  Having said these words, he withdrew from the dog's sight into the woods.
questions: |
  Was bekommt der Hund für seinen Dienst? | What does the dog get for his service?
  + Knochen vom Tisch | Bones from the table
  - Käse aus der Küche | Cheese from the kitchen
  - Einen Platz am Feuer | A place by the fire

  Was bemerkt der Wolf auf dem Weg zum Landhaus? | What does the wolf notice on the way to the country house?
  - Die Spuren eines Diebes im Schnee | A thief's tracks in the snow
  - Einen Dorn in der Pfote des Hundes | A thorn in the dog's paw
  + Eine Wunde am Hals des Hundes | A wound on the dog's neck

  Warum wird der Hund tagsüber angebunden? | Why is the dog tied up in the daytime?
  - Er soll die Gäste nicht erschrecken. | He is not to frighten the guests.
  + Er soll ruhen und nachts wachen. | He is to rest and keep watch at night.
  - Er soll nicht in den Wald laufen. | He is not to run off into the woods.
