title: Philēmōn et Baucis | Philemon und Baucis | Philemon and Baucis
glosses:
  quercus:
    noun: quercus, quercūs f.
    de: Eiche
    en: oak
  tilia:
    noun: tilia, tiliae f.
    de: Linde
    en: lime tree
sentences: |
  Ōlim duo(nom m) deī(nom) speciē hūmānā per Phrygiam errābant: alter Iuppiter erat, alter Mercurius.
  Einst zogen zwei Götter in menschlicher Gestalt durch Phrygien: Der eine war Jupiter, der andere Merkur.
  Once two gods were wandering through Phrygia in human form: one was Jupiter, the other Mercury.

  Mīlle domōs adiērunt, neque ūlla(nom f) iānua eīs(dat m) patuit: aliī(nom) incolae(nom) nihil(acc) respondēbant, aliī(nom) eōs abīre iubēbant.
  Tausend Häuser suchten sie auf, doch keine Tür stand ihnen offen: Die einen Bewohner antworteten nichts, die anderen befahlen ihnen wegzugehen.
  They went up to a thousand houses, and no door was open to them: some of the inhabitants gave no answer, and others told them to go away.

  Tandem in parvam casam receptī sunt, in quā(qui) Philēmōn senex et Baucis, anus benigna(nom f), paupertātem aequō(abl m) animō(abl) ferēbant.
  Endlich wurden sie in eine kleine Hütte aufgenommen, in der der alte Philemon und Baucis, eine gütige alte Frau, ihre Armut gelassen ertrugen.
  At last they were welcomed into a small hut, in which old Philemon and Baucis, a kind old woman, bore their poverty with a calm mind.

  Neuter ibi imperābat, neuter serviēbat: alter alterum(acc m) adiuvābat.
  Keiner von beiden befahl dort, keiner diente: Einer half dem anderen.
  Neither of them gave orders there, and neither was a servant: they helped each other.

  Sine(sine) ūllā morā Baucis ignem in focō renovāvit et ōva(acc) coxit; Philēmōn carnem secuit et pōma(acc), mel(acc), vīnum(acc) apposuit.
  Ohne jedes Zögern fachte Baucis das Feuer auf dem Herd wieder an und kochte Eier; Philemon schnitt Fleisch und tischte Obst, Honig und Wein auf.
  Without any delay Baucis revived the fire on the hearth and cooked some eggs; Philemon cut some meat and served fruit, honey and wine.

  Subitō vīdērunt vīnum(acc) nōn minuī(inf), sed suā sponte crēscere; sīc deōs agnōvērunt.
  Plötzlich sahen sie, dass der Wein nicht weniger wurde, sondern sich von selbst vermehrte; so erkannten sie die Götter.
  Suddenly they saw that the wine was not growing less but increasing of its own accord; in this way they recognised the gods.

  Perterritī(nom) ānserem, quem(qui) ūnum(acc m) habēbant, hospitibus(dat) caedere voluērunt, sed neuter eum capere potuit.
  Erschrocken wollten sie die einzige Gans, die sie hatten, für die Gäste schlachten, aber keiner von beiden konnte sie fangen.
  Terrified, they wanted to kill the only goose that they had for their guests, but neither could catch it.

  "Parcite ānserī", inquit Iuppiter, "et nōbīscum in montem ascendite!"
  "Verschont die Gans", sagte Jupiter, "und steigt mit uns auf den Berg!"
  "Spare the goose," said Jupiter, "and climb the mountain with us!"

  Inde tōtum(acc m) vīcum palūde mersum(acc m) vīdērunt; sōla(nom f) casa eōrum(m) restābat et in templum mūtābātur.
  Von dort sahen sie das ganze Dorf in einem Sumpf versunken; allein ihre Hütte war übrig und verwandelte sich gerade in einen Tempel.
  From there they saw the whole village sunk in a marsh; their hut alone remained, and it was being changed into a temple.

  Tum Iuppiter rogāvit: "Quid(acc) prō pietāte vestrā optātis?"
  Dann fragte Jupiter: "Was wünscht ihr euch für eure Frömmigkeit?"
  Then Jupiter asked, "What do you wish for in return for your piety?"

  Rē cōnsīderātā Philēmōn respondit: "Sacerdōtēs(nom) vestrī(vester nom) esse et eādem hōrā obīre volumus; neuter enim rogum alterīus(alter m) vidēre vult."
  Nachdem sie die Sache überlegt hatten, antwortete Philemon: "Wir wollen eure Priester sein und in derselben Stunde sterben; denn keiner von uns beiden will den Scheiterhaufen des anderen sehen."
  When they had considered the matter, Philemon replied, "We want to be your priests and to die in the same hour, for neither of us wants to see the other's funeral pyre."

  Multōs annōs templum(acc) cūstōdīvērunt; aliquandō autem, dum ante gradūs(acc) stant, alter in alterīus(alter m) corpore folia(acc) crēscere vīdit.
  Viele Jahre hüteten sie den Tempel; eines Tages aber, während sie vor den Stufen standen, sah einer am Körper des anderen Blätter wachsen.
  For many years they looked after the temple; but one day, while they were standing in front of the steps, each saw leaves growing on the other's body.

  "Valē, coniūnx(voc)!" pariter dīxērunt et pariter in arborēs mūtātī sunt.
  "Leb wohl, mein Mann!", "Leb wohl, meine Frau!", sagten sie zugleich, und zugleich wurden sie in Bäume verwandelt.
  "Farewell, husband!" "Farewell, wife!" they said at the same time, and at the same time they were changed into trees.

  Etiam nunc ibi quercus et tilia stant, et altera(nom f) rāmōs alterīus(alter f) tangit.
  Noch heute stehen dort eine Eiche und eine Linde, und die eine berührt die Zweige der anderen.
  Even now an oak and a lime tree stand there, and each touches the branches of the other.
questions: |
  Woran erkennen die beiden Alten die Götter? | How do the old couple recognise the gods?
  - Das Feuer entzündet sich von selbst. | The fire lights of its own accord.
  - Die Gans beginnt zu sprechen. | The goose begins to speak.
  + Der Wein wird nicht weniger. | The wine does not run low.

  Was sehen sie vom Berg aus? | What do they see from the mountain?
  + Ihr Dorf ist im Sumpf versunken. | Their village has sunk into a marsh.
  - Ihre Hütte steht in Flammen. | Their hut has gone up in flames.
  - Ihre Nachbarn bauen einen Tempel. | Their neighbours are building a temple.

  Was wünschen sie sich von Jupiter? | What do they ask of Jupiter?
  - Wieder jung zu sein und reich zu werden | To be young again and to grow rich
  + Priester zu sein und zugleich zu sterben | To be priests and to die together
  - Zu Bäumen zu werden und ewig zu leben | To become trees and to live for ever
