title: Homō molestus | Ein lästiger Mensch | A bore in the street
sentences: |
  Horātius poēta(nom) aliquandō per forum ambulābat et dē versibus quibusdam(abl m) cōgitābat.
  Der Dichter Horaz ging einmal über das Forum und dachte über einige Verse nach.
  The poet Horace was once walking through the forum and thinking about some lines of verse.

  Subitō homō(nom) quīdam(sg) eī(dat m) occurrit(perf), manum eius(m) arripuit eumque sīc allocūtus est: "Heus, amīce(amicus) cārissime! Valēsne?"
  Plötzlich lief ihm ein Mann entgegen, packte seine Hand und sprach ihn so an: "He, liebster Freund! Geht es dir gut?"
  Suddenly a man ran up to him, grabbed his hand and addressed him like this: "Hey, my dearest friend! Are you well?"

  Poēta(nom), quī(sg) vix nōmen(acc) eius(m) sciēbat, "Valeō", inquit, "sed festīnō: amīcum quendam aegrum(acc m) vīsere volō(velle), quī(sg) procul trāns Tiberim habitat."
  Der Dichter, der kaum seinen Namen kannte, sagte: "Es geht mir gut, aber ich bin in Eile: Ich will einen kranken Freund besuchen, der weit weg jenseits des Tibers wohnt."
  The poet, who hardly knew his name, said, "I am well, but I am in a hurry: I want to visit a sick friend who lives far away across the Tiber."

  Mentiēbātur, ut aliquō(m) modō(abl) ēvāderet; at ille "Ōtium(acc) habeō", respondit(perf), "tē(acc) comitābor."
  Er log, um auf irgendeine Weise zu entkommen; doch jener antwortete: "Ich habe Zeit, ich werde dich begleiten."
  He was lying in order to escape in some way; but the man replied, "I have time to spare; I shall come with you."

  In itinere identidem glōriābātur: "Nēmō plūrēs(acc m) versūs(versus acc) scrībit quam(quam) ego, nēmō melius(melius) saltat!"
  Unterwegs prahlte er immer wieder: "Niemand schreibt mehr Verse als ich, niemand tanzt besser!"
  On the way he boasted again and again, "Nobody writes more verses than I do, and nobody dances better!"

  Dēnique fassus est, quid(acc) vellet: "Sī mē(acc) Maecēnātī, patrōnō(dat) tuō(dat m), commendāveris(futp), ego quoque aliquid(acc) prō tē faciam(fut)."
  Schließlich gestand er, was er wollte: "Wenn du mich deinem Gönner Maecenas empfiehlst, werde auch ich etwas für dich tun."
  Finally he admitted what he wanted: "If you recommend me to your patron Maecenas, I shall do something for you too."

  Tum forte(forte) Fuscus, amīcus poētae(gen), eīs(dat m) obviam vēnit.
  Da kam ihnen zufällig Fuscus entgegen, ein Freund des Dichters.
  Then by chance Fuscus, a friend of the poet, came towards them.

  Horātius eī(dat m) oculīs(abl) aliquot signa(acc) dedit: "Nōnne aliquid(acc) mihi sōlī(solus dat m) dīcere volēbās?"
  Horaz gab ihm mit den Augen einige Zeichen: "Wolltest du nicht mir allein etwas sagen?"
  Horace made several signs to him with his eyes: "Didn't you want to say something to me alone?"

  Fuscus rem plānē intellēxit, sed rīdēns(nom m) "Aliō(m) diē dīcam(fut)" respondit(perf) et abiit.
  Fuscus verstand die Sache völlig, antwortete aber lachend: "Ich werde es an einem anderen Tag sagen", und ging fort.
  Fuscus understood the matter completely, but replied with a laugh, "I shall tell you another day," and went off.

  "Quisnam mē(acc) ab hōc(m) homine molestō(abl m) līberābit?" cōgitābat poēta(nom) miser(nom).
  "Wer wird mich denn nur von diesem lästigen Menschen befreien?", dachte der arme Dichter.
  "Who on earth will free me from this annoying man?" thought the poor poet.

  Repente aliquis clāmāvit: "Quō(quo) festīnās, sceleste? Iūdex(nom) tē(acc) exspectat!"
  Plötzlich rief jemand: "Wohin eilst du, du Schurke? Der Richter wartet auf dich!"
  Suddenly someone shouted, "Where are you hurrying to, you scoundrel? The judge is waiting for you!"

  Erat adversārius quīdam(sg) illīus(m) hominis, quī(sg) eum magnō(abl m) clāmōre in iūdicium trāxit.
  Es war ein Gegner jenes Mannes, der ihn mit lautem Geschrei vor Gericht schleppte.
  It was an opponent of that man, who dragged him off to court with a lot of shouting.

  Horātius autem, tandem līber(nom), "Deus(nom) aliquis", inquit, "mē(acc) servāvit; Apollinem fuisse opīnor."
  Horaz aber, endlich frei, sagte: "Irgendein Gott hat mich gerettet; ich vermute, es ist Apollo gewesen."
  But Horace, free at last, said, "Some god has saved me; I suppose it was Apollo."
questions: |
  Mit welcher Ausrede will Horaz entkommen? | With what excuse does Horace try to escape?
  - Er müsse zu Hause Verse schreiben. | He has to write verses at home.
  + Er wolle einen Kranken besuchen. | He wants to visit a sick man.
  - Er werde vor Gericht erwartet. | He is expected in court.

  Was will der lästige Mann wirklich? | What does the annoying man really want?
  + Dem Maecenas empfohlen werden | To be recommended to Maecenas
  - Sich von Horaz Geld leihen | To borrow money from Horace
  - Von Horaz das Dichten lernen | To learn poetry from Horace

  Wie wird Horaz ihn los? | How does Horace get rid of him?
  - Fuscus nimmt den Mann mit sich. | Fuscus takes the man away with him.
  - Horaz flüchtet in Apollos Tempel. | Horace flees into Apollo's temple.
  + Ein Gegner schleppt ihn vor Gericht. | An opponent drags him off to court.
