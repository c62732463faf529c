1: |
  [S Collis] [A ab hostibus] [V obsidēbātur].
  Der Hügel wurde von den Feinden belagert.
  The hill was being besieged by the enemy.
  not: obsidēbat, obsidēbitur, obsidēbantur

  [S Gallī] [A ā Rōmānīs] [V repellentur].
  Die Gallier werden von den Römern zurückgeschlagen werden.
  The Gauls will be driven back by the Romans.
  not: repelluntur, repellent, repellēbantur
2: |
  [A Noctū] [A clāmōre ānserum] [V perterrēbāmur].
  Nachts wurden wir durch das Geschrei der Gänse erschreckt.
  At night we used to be terrified by the noise of the geese.
  not: perterrēbāmus, perterrēbimur, perterrēbāminī

  [S Ānserēs] [A ā Fīdō] [I capī] [V nōn possunt].
  Die Gänse können von Fidus nicht gefangen werden.
  The geese cannot be caught by Fidus.
  not: capere, cēpī, nōn potest
3: |
  [S Tribūnus] {aci [S scūta] [A in castra] [V portārī]} [V iubet].
  Der Tribun befiehlt, dass die Schilde ins Lager getragen werden.
  The tribune orders the shields to be carried into the camp.
  not: portantur, in castrīs, iubētur

  [A Ā tribūnō] [A dē mūrō] [V dēiciēris].
  Du wirst vom Tribun von der Mauer hinabgestoßen werden.
  You will be thrown down from the wall by the tribune.
  not: dēiceris, dēiciēs, dēiciēbāris
4: |
  [S Saxa] [A clam] [A ā portā] [V removēbantur].
  Die Felsbrocken wurden heimlich vom Tor entfernt.
  The rocks were secretly being removed from the gate.
  not: removēbātur, removēbuntur, removērī

  [S Lūmen] [A mox] [A ā nautīs] [V cōnspiciētur].
  Das Licht wird bald von den Seeleuten erblickt werden.
  The light will soon be seen by the sailors.
  not: cōnspiciet, cōnspiciēbātur, cōnspicientur
5: |
  [S Lectī] [A illīc] [A ā servīs] [V pōnentur].
  Die Betten werden dort von den Sklaven aufgestellt werden.
  The beds will be put there by the slaves.
  not: pōnuntur, pōnent, pōnētur

  [S Coquus] [V gaudet] {aci [S Fīdum] [A ē vīllā] [V ēicī]}.
  Der Koch freut sich, dass Fidus aus dem Landhaus hinausgeworfen wird.
  The cook is glad that Fidus is being thrown out of the country house.
  not: ēicere, ēiēcī, Fīdus
6: |
  [S Verba] [A ā discipulīs prūdentibus] [V repetēbantur].
  Die Wörter wurden von den klugen Schülern wiederholt.
  The words were being repeated by the sensible pupils.
  not: repetēbātur, repetentur, repetī

  [S Hominēs impiī] [A ā deīs(deus)] [V pūnientur].
  Die gottlosen Menschen werden von den Göttern bestraft werden.
  The ungodly people will be punished by the gods.
  not: pūnient, pūniēbantur, pūniētur
