title: Ulixēs et Cyclōps | Odysseus und der Zyklop | Ulysses and the Cyclops
laterWords: [unus]
glosses:
  palus-stake:
    noun: pālus, pālī m.
    de: Pfahl
    en: stake
sentences: |
  Ulixēs, dum Trōiā domum redit, ad lītus ignōtum advēnit et cum(cum-with) nōnnūllīs comitibus(abl) magnam spēluncam iniit.
  Während Odysseus von Troja nach Hause zurückkehrte, kam er an eine unbekannte Küste und betrat mit einigen Gefährten eine große Höhle.
  While Ulysses was returning home from Troy, he arrived at an unknown shore and went into a large cave with some companions.

  In quā habitābat Polyphēmus Cyclōps, cui(qui m) ūnus tantum(tantum) oculus erat.
  In dieser wohnte der Zyklop Polyphem, der nur ein Auge hatte.
  In it lived the Cyclops Polyphemus, who had only one eye.

  Quī(nom sg) ubi(ubi-when) vesperī(loc) cum(cum-with) pecore rediit, spēluncam saxō(abl) clausit, quod(qui acc) nēmō praeter eum movēre poterat.
  Sobald dieser am Abend mit seinem Vieh zurückgekehrt war, verschloss er die Höhle mit einem Felsen, den niemand außer ihm bewegen konnte.
  When he returned with his flock in the evening, he closed the cave with a rock that nobody except him could move.

  Postquam hospitēs(acc) cōnspexit, nōnnūllōs rapuit et ēdit; posteā Ulixem interrogāvit: "Quis es?"
  Nachdem er die Fremden erblickt hatte, packte er einige und fraß sie; später fragte er Odysseus: "Wer bist du?"
  After he had caught sight of the strangers, he seized some and ate them; later he asked Ulysses, "Who are you?"

  Ulixēs, quī(nom sg) mōnstrum(acc) vī superāre nōn poterat, eī(dat) vīnum(acc) dedit et respondit: "Nēmō mihi nōmen(nom) est."
  Odysseus, der das Ungeheuer nicht mit Gewalt besiegen konnte, gab ihm Wein und antwortete: "Mein Name ist Niemand."
  Ulysses, who could not overcome the monster by force, gave him wine and answered, "My name is Nobody."

  Simulatque somnus Cyclōpem oppressit, Graecī pālum ligneum, quī(nom sg) in igne iacēbat, sustulērunt eōque(is) oculum eius vulnerāvērunt.
  Sobald der Schlaf den Zyklopen überwältigt hatte, hoben die Griechen einen hölzernen Pfahl auf, der im Feuer lag, und verletzten damit sein Auge.
  As soon as sleep had overwhelmed the Cyclops, the Greeks picked up a wooden stake that was lying in the fire and wounded his eye with it.

  Ob clāmōrem cēterī Cyclōpēs(nom) dē montibus dēscendērunt et ante spēluncam interrogāvērunt: "Quis tibi nocet?"
  Wegen des Geschreis stiegen die übrigen Zyklopen von den Bergen herab und fragten vor der Höhle: "Wer tut dir etwas an?"
  Because of the shouting the other Cyclopes came down from the mountains and asked in front of the cave, "Who is hurting you?"

  Quibus(dat m) Polyphēmus respondit: "Nēmō mihi nocet! Nēmō mē(acc) necāre temptat!"
  Polyphem antwortete ihnen: "Niemand tut mir etwas an! Niemand versucht mich zu töten!"
  Polyphemus answered them, "Nobody is hurting me! Nobody is trying to kill me!"

  "Quoniam nēmō tibi nocet, certē aeger es", dīxērunt Cyclōpēs(nom) et domum abiērunt.
  "Da dir ja niemand etwas antut, bist du sicherlich krank", sagten die Zyklopen und gingen nach Hause.
  "Since nobody is hurting you, you are surely ill," said the Cyclopes, and they went off home.

  Māne Polyphēmus caecus spēluncam aperuit; terga(acc) ovium, quae(nom pl f) exībant, tangēbat, sed Graecōs nōn repperit.
  Am Morgen öffnete der blinde Polyphem die Höhle; er betastete die Rücken der Schafe, die hinausgingen, aber die Griechen fand er nicht.
  In the morning the blind Polyphemus opened the cave; he kept touching the backs of the sheep that were going out, but he did not find the Greeks.

  Virī(nom) enim sub ventribus animālium latēbant.
  Die Männer waren nämlich unter den Bäuchen der Tiere verborgen.
  For the men were hiding under the bellies of the animals.

  Sīc effūgērunt et magnō cum(cum-with) gaudiō ad nāvem rediērunt.
  So entkamen sie und kehrten mit großer Freude zum Schiff zurück.
  In this way they escaped and returned to the ship with great joy.

  Inde Ulixēs superbus magnā vōce nōmen(acc) vērum dīxit; quod(qui acc) ubi(ubi-when) Cyclōps audīvit, ā Neptūnō patre auxilium(acc) petīvit.
  Von dort nannte Odysseus hochmütig mit lauter Stimme seinen wahren Namen; sobald der Zyklop diesen hörte, bat er seinen Vater Neptun um Hilfe.
  From there Ulysses proudly spoke his real name in a loud voice; as soon as the Cyclops heard it, he asked his father Neptune for help.

  Ob īram deī(gen) Ulixēs diū per maria errāvit et post multōs annōs sine comitibus domum rediit.
  Wegen des Zorns des Gottes irrte Odysseus lange über die Meere und kehrte nach vielen Jahren ohne Gefährten nach Hause zurück.
  Because of the god's anger Ulysses wandered over the seas for a long time, and after many years he returned home without his companions.
questions: |
  Warum gehen die anderen Zyklopen wieder weg? | Why do the other Cyclopes go away again?
  - Sie fürchten die Griechen. | They are afraid of the Greeks.
  + Sie halten Polyphem für krank. | They think that Polyphemus is ill.
  - Sie finden die Höhle nicht. | They cannot find the cave.

  Warum findet Polyphem die Griechen am Morgen nicht? | Why does Polyphemus not find the Greeks in the morning?
  - Sie sind schon in der Nacht geflohen. | They have already fled in the night.
  - Sie verstecken sich hinter dem Felsen. | They are hiding behind the rock.
  + Er betastet nur die Rücken der Schafe. | He touches only the backs of the sheep.

  Welchen Fehler macht Odysseus nach der Flucht? | What mistake does Ulysses make after the escape?
  + Er verrät seinen wahren Namen. | He gives away his real name.
  - Er kehrt in die Höhle zurück. | He goes back into the cave.
  - Er lässt einen Gefährten zurück. | He leaves a companion behind.
  - Er vergisst das Opfer für Neptun. | He forgets to sacrifice to Neptune.
