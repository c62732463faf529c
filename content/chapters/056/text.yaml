title: Perseus et Medūsa | Perseus und Medusa | Perseus and Medusa
glosses:
  abscidere:
    verb: abscīdere, abscīdō, abscīdī, abscīsum
    de: abschlagen, abschneiden
    en: cut off
  saccus:
    noun: saccus, saccī m.
    de: Sack, Beutel
    en: bag, sack
sentences: |
  Polydectēs rēx mātrem Perseī(gen) in mātrimōnium dūcere volēbat, sed fīliō(abl) praesente(m) eam cōgere nōn audēbat.
  König Polydektes wollte die Mutter des Perseus heiraten, aber in Anwesenheit ihres Sohnes wagte er nicht, sie zu zwingen.
  King Polydectes wanted to marry the mother of Perseus, but with her son present he did not dare to force her.

  Itaque adulēscentem perdere cupiēns(nom m) "Sī vir fortis(nom m) es(ind)", inquit, "portā(portare) ad mē caput(acc) Medūsae(gen)!"
  Daher wollte er den jungen Mann zugrunde richten und sagte: "Wenn du ein tapferer Mann bist, bring mir den Kopf der Medusa!"
  And so, wishing to destroy the young man, he said, "If you are a brave man, bring me the head of Medusa!"

  Medūsa erat mōnstrum(nom) horribile(nom), quod(qui nom) prō capillīs serpentēs(acc) habēbat; omnēs(nom m) faciem eius(f) aspicientēs(nom m) in saxa convertēbantur.
  Medusa war ein entsetzliches Ungeheuer, das statt der Haare Schlangen hatte; alle, die ihr Gesicht ansahen, wurden in Steine verwandelt.
  Medusa was a horrible monster that had snakes instead of hair; all who looked at her face were turned into stones.

  Perseus perīculō(abl) cognitō(abl n) tamen recūsāre nōluit.
  Obwohl Perseus die Gefahr erkannt hatte, wollte er sich nicht weigern.
  Although he had recognised the danger, Perseus did not want to refuse.

  Superīs(superi abl) faventibus(abl m) arma(acc) mīra(acc) accēpit: Mercurius eī(dat m) ālās et gladium dedit, Minerva scūtum(acc) speculō(dat) simile(acc).
  Weil die Götter ihm gewogen waren, erhielt er eine wunderbare Ausrüstung: Merkur gab ihm Flügel und ein Schwert, Minerva einen Schild, der einem Spiegel glich.
  With the favour of the gods he received marvellous equipment: Mercury gave him wings and a sword, and Minerva a shield like a mirror.

  "Nōlī Medūsam aspicere!" inquit dea. "Sī vīvus redīre vīs(velle), spectā potius imāginem eius(f) in scūtō!"
  "Sieh Medusa nicht an!", sagte die Göttin. "Wenn du lebend zurückkehren willst, betrachte lieber ihr Bild im Schild!"
  "Do not look at Medusa!" said the goddess. "If you want to return alive, look rather at her image in the shield!"

  Ālīs(abl) ad pedēs ligātīs(ptcp abl f) Perseus Mercuriō(abl) duce trāns aequor ad ultimōs fīnēs mundī(gen) volāvit.
  Nachdem Perseus die Flügel an seine Füße gebunden hatte, flog er unter Merkurs Führung über das Meer zu den äußersten Grenzen der Welt.
  Having tied the wings to his feet, Perseus flew with Mercury as his guide across the sea to the furthest ends of the world.

  Ibi bēstiās et hominēs(acc) in lapidēs conversōs vīdit; quōrum(qui m) cōnspectū perterritus tamen prōcessit.
  Dort sah er Tiere und Menschen, die in Steine verwandelt worden waren; obwohl ihr Anblick ihn sehr erschreckt hatte, ging er weiter.
  There he saw animals and people that had been turned into stones; although terrified by the sight of them, he went on.

  Tandem Medūsam in spēluncā obscūrā inter duās sorōrēs(acc) dormientem(f) invēnit.
  Endlich fand er Medusa, die in einer dunklen Höhle zwischen ihren zwei Schwestern schlief.
  At last he found Medusa sleeping in a dark cave between her two sisters.

  Vultū āversō(abl m) in scūtum spectāns(nom m) accessit et Minervā manum regente(f) caput(acc) terribile(acc) abscīdit(perf).
  Mit abgewandtem Gesicht trat er heran, wobei er in den Schild blickte, und während Minerva ihm die Hand führte, schlug er den schrecklichen Kopf ab.
  With his face turned away he approached, looking into the shield, and with Minerva guiding his hand he cut off the terrible head.

  Sorōrēs(nom) strepitū excitātae(nom) eum comprehendere voluērunt, sed ille per āera effūgit.
  Vom Lärm geweckt, wollten die Schwestern ihn ergreifen, aber er entkam durch die Luft.
  Woken by the noise, the sisters wanted to seize him, but he escaped through the air.

  Rēx Perseum domum redeuntem(m) rīdēns(nom m) excēpit: "Tibi nōn crēdō. Caput(acc) vidēre volō(velle)!"
  Der König empfing den heimkehrenden Perseus lachend: "Ich glaube dir nicht. Ich will den Kopf sehen!"
  Laughing, the king received Perseus as he returned home: "I do not believe you. I want to see the head!"

  Tum Perseus "Nōlīte hūc spectāre, amīcī(voc)!" clāmāvit et caput(acc) ē saccō extractum(acc n) rēgī ostendit(perf).
  Da rief Perseus: "Schaut nicht hierher, Freunde!", zog den Kopf aus dem Sack und zeigte ihn dem König.
  Then Perseus shouted, "Do not look this way, friends!" and he pulled the head out of the bag and showed it to the king.

  Rēge in saxum conversō(abl m) Perseus mātrem līberāvit et caput(acc) Medūsae(gen) Minervae(dat) dōnāvit.
  Nachdem der König in Stein verwandelt worden war, befreite Perseus seine Mutter und schenkte Minerva den Kopf der Medusa.
  After the king had been turned to stone, Perseus freed his mother and presented the head of Medusa to Minerva.
questions: |
  Was bekommt Perseus von Merkur? | What does Perseus receive from Mercury?
  - Einen Helm und einen Schild | A helmet and a shield
  + Flügel und ein Schwert | Wings and a sword
  - Einen Spiegel und einen Sack | A mirror and a bag

  Wodurch wachen Medusas Schwestern auf? | What wakes Medusa's sisters?
  + Durch den Lärm | The noise
  - Durch das Licht | The light
  - Durch die Schlangen | The snakes

  Wie empfängt der König Perseus bei dessen Rückkehr? | How does the king receive Perseus on his return?
  - Er erschrickt und bittet um Gnade. | He takes fright and begs for mercy.
  - Er lobt ihn und verspricht ihm Gold. | He praises him and promises him gold.
  + Er lacht und glaubt ihm nicht. | He laughs and does not believe him.
