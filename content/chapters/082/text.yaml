title: Dēmosthenēs dīcere discit | Demosthenes lernt reden | Demosthenes learns to speak
glosses:
  histrio:
    noun: histriō, histriōnis m.
    de: Schauspieler
    en: actor
  radere:
    verb: rādere, rādō, rāsī, rāsum
    de: rasieren, kahl scheren
    en: shave
sentences: |
  Dēmosthenēs(nom) Athēniēnsis(nom m) iam puer dīcendī studiōsus erat, sed ad dīcendum parum aptus.
  Der Athener Demosthenes war schon als Junge eifrig um das Reden bemüht, aber zum Reden wenig geeignet.
  Even as a boy, Demosthenes the Athenian was keen on speaking, but not well suited to it.

  Nam vōcem īnfirmam et spīritum brevem(m) habēbat neque omnēs(acc f) litterās rēctē dīcere(inf) poterat.
  Denn er hatte eine schwache Stimme und einen kurzen Atem und konnte nicht alle Buchstaben richtig aussprechen.
  For he had a weak voice and was short of breath, and he could not say all his letters properly.

  Cum(cum-when) adulēscēns in cōntiōne prīmum(primum) loquerētur, tantus rīsus(risus) exortus est, ut nēmō eum exaudīret.
  Als er als junger Mann zum ersten Mal in der Volksversammlung sprach, erhob sich ein solches Gelächter, dass ihn niemand hörte.
  When as a young man he spoke in the assembly for the first time, such laughter arose that nobody heard him.

  Trīstis(nom m) domum redībat, cum(cum-when) Satyrus histriō eī(dat m) occurrit(perf).
  Traurig war er auf dem Heimweg, als ihm der Schauspieler Satyros begegnete.
  He was going sadly home when the actor Satyrus met him.

  Is Dēmosthenem aliquot versūs(acc) prōnūntiāre(inf) iussit; deinde eōsdem ipse tam bene prōnūntiāvit, ut adulēscēns eōs vix agnōsceret.
  Dieser ließ Demosthenes einige Verse vortragen; dann trug er dieselben Verse selbst so gut vor, dass der junge Mann sie kaum wiedererkannte.
  He told Demosthenes to recite a few lines; then he recited the same lines himself so well that the young man hardly recognised them.

  "Nōn querendō(abl)", inquit, "sed assiduā exercitātiōne facultātem dīcendī adipīscēris."
  "Nicht durch Klagen", sagte er, "sondern durch ständige Übung wirst du die Fähigkeit zu reden erlangen."
  "It is not by complaining," he said, "but by constant practice that you will gain the ability to speak."

  Tum Dēmosthenēs(nom) sub terrā cellam aedificāvit, in quam(qui) cotīdiē meditandī causā dēscendēbat.
  Da baute Demosthenes unter der Erde eine Kammer, in die er täglich hinabstieg, um zu üben.
  Then Demosthenes built a room under the ground, into which he went down every day in order to practise.

  Etiam partem capitis(caput) rāsit, ut pudor eum ab exeundō dēterrēret.
  Er schor sich sogar einen Teil des Kopfes kahl, damit die Scham ihn vom Ausgehen abhielt.
  He even shaved part of his head, so that shame would deter him from going out.

  Parvōs lapidēs(acc) in ōs coniciēbat et ita loquendō(abl) vitia(acc) linguae(gen) corrigēbat.
  Er steckte sich kleine Steine in den Mund und verbesserte seine Sprachfehler, indem er so redete.
  He would put small stones into his mouth and correct the faults in his speech by talking like that.

  Currendō(abl) et in collēs arduōs ascendendō(abl) spīritum firmābat.
  Durch Laufen und durch das Steigen auf steile Hügel stärkte er seinen Atem.
  By running and by climbing steep hills he strengthened his breathing.

  Saepe in lītore stābat et flūctūs(acc) clāmandō(abl) superāre(inf) cōnābātur, ut strepitum populī(gen) ferre(inf) disceret.
  Oft stand er am Strand und versuchte, durch Rufen die Wellen zu übertönen, um den Lärm des Volkes ertragen zu lernen.
  He often stood on the shore and tried to outdo the waves by shouting, so as to learn to bear the noise of the people.

  Posteā, cum(cum-when) magnum(nom n) perīculum(nom) patriae(patria dat) impendēret, occāsiōnem dīcendī nactus in cōntiōnem prōcessit.
  Als später seiner Heimat große Gefahr drohte, bekam er eine Gelegenheit zu reden und trat vor die Volksversammlung.
  Later, when great danger was threatening his country, he got an opportunity to speak and came before the assembly.

  Nēmō iam rīdēbat; ōrātiōne perāctā audītōrēs(nom) fīnem plaudendī nōn faciēbant.
  Niemand lachte mehr; als die Rede beendet war, hörten die Zuhörer nicht auf zu klatschen.
  Nobody was laughing now; when the speech was finished, the listeners would not stop clapping.

  Sīc industriā et patientiā tantam ēloquentiam adeptus est, ut meritō(merito) summus ōrātor Graecōrum(m) appellētur.
  So erlangte er durch Fleiß und Geduld eine so große Beredsamkeit, dass er mit Recht der größte Redner der Griechen genannt wird.
  Thus by hard work and patience he attained such eloquence that he is deservedly called the greatest orator of the Greeks.
questions: |
  Wie zeigt Satyros dem Demosthenes, was ihm noch fehlt? | How does Satyrus show Demosthenes what he still lacks?
  + Er trägt dieselben Verse viel besser vor. | He recites the same lines much better.
  - Er schreibt ihm eine ganz neue Rede. | He writes him a completely new speech.
  - Er nimmt ihn in eine Komödie mit. | He takes him along to see a comedy.

  Warum schert sich Demosthenes einen Teil des Kopfes kahl? | Why does Demosthenes shave part of his head?
  - Damit ihn niemand erkennt | So that nobody will recognise him
  - Damit die Götter ihm helfen | So that the gods will help him
  + Damit er zu Hause bleibt | So that he will stay at home

  Wozu übt er am Strand? | Why does he practise on the shore?
  - Um beim Üben allein zu sein | To be alone while he practises
  + Um sich an Lärm zu gewöhnen | To get used to noise
  - Um kleine Steine zu finden | To find small stones
