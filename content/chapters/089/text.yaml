title: Ariadna relicta | Ariadne auf Naxos | Ariadne on Naxos
sentences: |
  Thēseus Mīnōtaurō(abl) victō(vincere abl m) cum(cum-with) Ariadnā ē Crētā fūgit et vespere ad īnsulam Naxum pervēnit.
  Nach dem Sieg über den Minotaurus floh Theseus mit Ariadne aus Kreta und gelangte am Abend zur Insel Naxos.
  After defeating the Minotaur, Theseus fled from Crete with Ariadne and in the evening reached the island of Naxos.

  Ibi, dum puella in lītore dormit, iuvenis(nom) perfidus clam nāvem solvit(perf).
  Während das Mädchen dort am Strand schlief, segelte der treulose junge Mann heimlich ab.
  There, while the girl was asleep on the shore, the faithless young man secretly set sail.

  Māne Ariadna somniō(abl) trīstī(abl n) excitāta(nom f) Thēseum ānxia(nom f) quaesīvit, sed nusquam invēnit.
  Am Morgen suchte Ariadne, von einem traurigen Traum geweckt, ängstlich nach Theseus, fand ihn aber nirgends.
  In the morning Ariadne, woken by a sad dream, looked anxiously for Theseus, but found him nowhere.

  Tum ex altā(altus) rūpe vēla(acc) procul in pontō(abl) cōnspexit et stupuit: crēderēs eam(is) in saxum mūtātam esse.
  Dann erblickte sie von einem hohen Felsen aus fern auf dem Meer die Segel und erstarrte: Man hätte glauben können, sie sei in Stein verwandelt worden.
  Then from a high cliff she caught sight of the sails far out at sea and was stunned: you would have thought she had been turned to stone.

  Quid(acc) faceret? Quem(quis) in illā sōlitūdine vocāret?
  Was hätte sie tun sollen? Wen hätte sie in jener Einöde rufen sollen?
  What was she to do? Whom was she to call in that wilderness?

  Crīnēs(acc) scindēns(nom f) plōrābat et nēquīquam clāmābat: "Heu, cūr mē(acc) dēseruistī, homō(voc) ingrāte, quem(qui) fīlō(abl) meō(abl n) servāvī?"
  Sie raufte sich die Haare, weinte und rief vergeblich: "Ach, warum hast du mich verlassen, du undankbarer Mensch, den ich mit meinem Faden gerettet habe?"
  Tearing her hair, she wailed and cried in vain, "Alas, why have you deserted me, you ungrateful man, whom I saved with my thread?"

  "Quō(quo) nunc eam(ire)? Domumne redeam, ubi(ubi) pater mihi īrāscitur, quod(quod-because) tē(acc) adiūvī?"
  "Wohin soll ich jetzt gehen? Soll ich nach Hause zurückkehren, wo mein Vater mir zürnt, weil ich dir geholfen habe?"
  "Where am I to go now? Am I to return home, where my father is angry with me because I helped you?"

  "An tē(acc) sequar(subj)? At quis sine(sine) nāve tantum(tantus acc n) mare(acc) trānseat?"
  "Oder soll ich dir folgen? Doch wer könnte ohne Schiff ein so großes Meer überqueren?"
  "Or am I to follow you? But who could cross so great a sea without a ship?"

  "Forsitan leōnēs(nom) in hīs(f) silvīs(abl) lateant, neque quisquam querēlās meās audit."
  "Vielleicht sind in diesen Wäldern Löwen verborgen, und niemand hört meine Klagen."
  "Perhaps lions are lurking in these woods, and nobody hears my laments."

  Dum ita gemit, subitō(subito) cantum(cantus) plausumque(plausus) audīvit: Bacchus cum(cum-with) comitibus laetīs(abl m) ad lītus dēscendēbat.
  Während sie so klagte, hörte sie plötzlich Gesang und Klatschen: Bacchus stieg mit seinen fröhlichen Begleitern zum Strand herab.
  While she was lamenting like this, she suddenly heard singing and clapping: Bacchus was coming down to the shore with his merry companions.

  Deus puellam iacentem(f) sublevāvit et "Quis", inquit, "tantum(tantus acc n) maleficium(acc) nōn vituperet? Ego tē(acc) in mātrimōnium dūcere velim neque umquam dēseram(fut)."
  Der Gott richtete das am Boden liegende Mädchen auf und sagte: "Wer würde eine so große Übeltat wohl nicht tadeln? Ich möchte dich heiraten und werde dich niemals verlassen."
  The god lifted the girl up from where she lay and said, "Who would not condemn so great a crime? I would like to marry you, and I shall never desert you."

  Ariadna prīmō(primo) haesitāvit: cūr iterum cuiquam(m) crēderet? Sed mītia(nom) deī(gen) verba(nom) dubitātiōnem trīstitiamque dēpulērunt.
  Ariadne war zuerst unschlüssig: Warum hätte sie noch einmal jemandem glauben sollen? Aber die sanften Worte des Gottes vertrieben Zweifel und Traurigkeit.
  At first Ariadne hesitated: why should she believe anyone again? But the god's gentle words drove away her doubt and sadness.

  Post nūptiās Bacchus corōnam uxōris in caelum iēcit, ubi(ubi) gemmae(nom) eius(f) in stēllās mūtātae sunt.
  Nach der Hochzeit warf Bacchus die Krone seiner Frau an den Himmel, wo ihre Edelsteine in Sterne verwandelt wurden.
  After the wedding Bacchus threw his wife's crown into the sky, where its jewels were turned into stars.

  Forsitan tū quoque nocte serēnā illam corōnam iam vīderis(videre subj).
  Vielleicht hast auch du in einer klaren Nacht jene Krone schon gesehen.
  Perhaps you too have already seen that crown on a clear night.
questions: |
  Wodurch wacht Ariadne auf? | What wakes Ariadne?
  - Durch die Rufe der Seeleute | The sailors' shouts
  + Durch einen traurigen Traum | An unhappy dream
  - Durch Gesang und Klatschen | Singing and clapping

  Was spricht für Ariadne gegen eine Rückkehr nach Hause? | What reason does Ariadne see for not returning home?
  + Ihr Vater ist zornig auf sie. | Her father is angry with her.
  - Sie fürchtet den Minotaurus. | She is afraid of the Minotaur.
  - Sie will auf Theseus warten. | She wants to wait for Theseus.

  Wie reagiert Ariadne zuerst auf die Worte des Bacchus? | How does Ariadne first react to the words of Bacchus?
  - Sie flieht vor ihm in den Wald. | She flees from him into the woods.
  - Sie bittet ihn um ein Schiff. | She asks him to give her a ship.
  + Sie zögert, ihm zu glauben. | She hesitates to believe him.
