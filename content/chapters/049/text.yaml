title: Androclus et leō | Androclus und der Löwe | Androclus and the lion
glosses:
  lambere:
    verb: lambere, lambō, lambī
    de: lecken, ablecken
    en: lick
sentences: |
  Androclus servus, ā dominō crūdēlī(abl m) cotīdiē caesus, in loca dēserta(acc) Āfricae(gen) fūgit.
  Der Sklave Androclus, der von seinem grausamen Herrn täglich geschlagen worden war, floh in die einsamen Gegenden Afrikas.
  The slave Androclus, who had been beaten every day by his cruel master, fled to the deserted parts of Africa.

  Ibi longō(abl n) itinere cōnfectus spēluncam intrāvit.
  Dort betrat er, vom langen Weg erschöpft, eine Höhle.
  There, worn out by the long journey, he entered a cave.

  Subitō leō ingēns(nom m) appāruit, quī(qui sg) hominem perterritum(acc m) nōn petīvit, sed eī(dat m) cum(cum-with) gemitū pedem vulnerātum(acc m) ostendit(perf).
  Plötzlich erschien ein riesiger Löwe, der den erschrockenen Mann nicht angriff, sondern ihm unter Stöhnen seine verletzte Pfote zeigte.
  Suddenly a huge lion appeared, which did not attack the terrified man, but with a groan showed him its wounded paw.

  Androclus dolōre bēstiae(gen) permōtus magnam spīnam ē pede extrāxit vulnusque(acc) sānāvit.
  Vom Schmerz des Tieres tief bewegt, zog Androclus einen großen Dorn aus der Pfote und heilte die Wunde.
  Deeply moved by the animal's pain, Androclus pulled a large thorn out of the paw and healed the wound.

  Trēs(acc m) annōs ūnā(una) vīxērunt; leō praedam in campīs captam semper cum(cum-with) amīcō dīvidēbat.
  Drei Jahre lang lebten sie zusammen; der Löwe teilte die Beute, die er in den Ebenen gefangen hatte, immer mit seinem Freund.
  For three years they lived together; the lion always shared with his friend the prey he had caught on the plains.

  Tandem Androclus, quod(quod-because) hominēs(acc) dēsīderābat, spēluncam relīquit; sed mox ā mīlitibus comprehēnsus Rōmam ad dominum missus est.
  Schließlich verließ Androclus die Höhle, weil er sich nach Menschen sehnte; doch bald wurde er von Soldaten ergriffen und nach Rom zu seinem Herrn geschickt.
  At last Androclus left the cave because he missed people; but soon he was seized by soldiers and sent to his master in Rome.

  Ibi ad bēstiās damnātus et catēnīs(abl) vīnctus in amphitheātrum adductus est, ubi(ubi) vulgus(nom) spectāculum(acc) exspectābat.
  Dort wurde er zum Tod durch wilde Tiere verurteilt, mit Ketten gefesselt und ins Amphitheater geführt, wo die Menge auf das Schauspiel wartete.
  There he was condemned to the wild beasts, bound with chains and led into the amphitheatre, where the crowd was waiting for the show.

  Leō saevus in arēnam missus prīmō(primo) ad eum cucurrit, tum repente cōnstitit(consistere).
  Ein wilder Löwe, der in die Arena gelassen worden war, lief zuerst auf ihn zu, dann blieb er plötzlich stehen.
  A savage lion that had been let into the arena first ran towards him, then suddenly stopped.

  Agnōverat enim medicum suum(acc m) et beneficiī memor(nom m) manūs(acc) eius(m) lambēbat.
  Er hatte nämlich seinen Arzt wiedererkannt und leckte ihm in Erinnerung an die Wohltat die Hände.
  For he had recognised his doctor and, mindful of the kindness, began to lick his hands.

  Imperātor attonitus Androclum ad sē(sg) vocātum(acc m) interrogāvit: "Cūr haec(nom f) bēstia tibi parcit?"
  Der verblüffte Kaiser rief Androclus zu sich und fragte ihn: "Warum verschont dich dieses Tier?"
  The astonished emperor called Androclus to him and asked, "Why does this beast spare you?"

  Postquam servus omnia(acc) nārrāvit, ūniversus populus fidē leōnis ergā amīcum permōtus clāmāvit: "Līberā(liberare) eōs!"
  Nachdem der Sklave alles erzählt hatte, rief das gesamte Volk, von der Treue des Löwen gegenüber seinem Freund tief bewegt: "Lass sie frei!"
  After the slave had told the whole story, all the people, deeply moved by the lion's loyalty towards his friend, shouted, "Set them free!"

  Itaque Androclus vinculīs(abl) solūtus et lībertātem et leōnem accēpit.
  Daher wurde Androclus von den Fesseln gelöst und bekam sowohl die Freiheit als auch den Löwen.
  And so Androclus was released from his bonds and received both his freedom and the lion.

  Posteā saepe cum(cum-with) eō(is m) per urbem ambulābat, et incolae(nom) virō(dat) nummōs, leōnī flōrēs(acc) dabant.
  Später spazierte er oft mit ihm durch die Stadt, und die Einwohner gaben dem Mann Münzen und dem Löwen Blumen.
  Afterwards he often walked through the city with him, and the inhabitants gave the man coins and the lion flowers.
questions: |
  Warum verlässt Androclus die Höhle? | Why does Androclus leave the cave?
  - Er fürchtet sich vor dem Löwen. | He is afraid of the lion.
  + Er sehnt sich nach Menschen. | He misses other people.
  - Er findet nichts mehr zu essen. | He can find no more food.

  Wer verlangt, dass die beiden freigelassen werden? | Who demands that the two be set free?
  + Das gesamte Volk | All the people
  - Der Herr des Sklaven | The slave's master
  - Die Frau des Kaisers | The emperor's wife

  Was bekommt der Löwe später von den Einwohnern? | What do the inhabitants later give the lion?
  - Fleisch | Meat
  - Münzen | Coins
  + Blumen | Flowers
