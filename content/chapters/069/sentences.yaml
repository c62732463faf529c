1: |
  [S Gubernātor] [V vigilat], {sub [C ut] [O scopulōs] [V vītet]}.
  Der Steuermann bleibt wach, um die Klippen zu meiden.
  The helmsman stays awake in order to avoid the rocks.
  not: vītat, vītāre, vītāret

  [S Nautae] [O deōs] [V obsecrābant], {sub [C ut] [O nāvem] [V servārent]}.
  Die Seeleute flehten die Götter an, das Schiff zu retten.
  The sailors were begging the gods to save the ship.
  not: servent, servābant, nē

  [O Tē] [V obsecrō], {sub [C nē] [A per mare vastum] [V nāvigēs]}.
  Ich flehe dich an, nicht über das weite Meer zu segeln.
  I beg you not to sail over the vast sea.
  not: ut, nāvigās, nāvigārēs

  [V Cantābāmus], {sub [C nē] [S gubernātor] [V dormīret]}.
  Wir sangen, damit der Steuermann nicht schlief.
  We were singing so that the helmsman would not sleep.
  not: ut, dormiat, dormiēbat
2: |
  [S Gubernātor] [D nautīs] [V praecipit], {sub [C ut] [O ancoram] [V tollant]}.
  Der Steuermann befiehlt den Seeleuten, den Anker zu lichten.
  The helmsman instructs the sailors to raise the anchor.
  not: tollunt, tollerent, nautās

  [O Rēmōs] [V sūmpsimus], {sub [C ut] [A ad portum] [V pervenīrēmus]}.
  Wir nahmen die Ruder, um zum Hafen zu gelangen.
  We took up the oars in order to reach the harbour.
  not: pervenīre, pervēnissēmus, pervenīrent

  [S Nautae] [V cavent], {sub [C nē] [S ventus] [O vēla] [V rumpat]}.
  Die Seeleute passen auf, dass der Wind die Segel nicht zerreißt.
  The sailors take care that the wind does not tear the sails.
  not: rumpit, rumperet, rumpant

  [S Dux] [V praecēperat], {sub [C nē] [S rēmī] [A in lītore] [V relinquerentur]}.
  Der Anführer hatte befohlen, dass die Ruder nicht am Strand zurückgelassen werden sollten.
  The leader had ordered that the oars should not be left on the shore.
  not: ut, relinquantur, relinquēbantur
3: |
  [S Sīrēnēs] [V canunt], {sub [C ut] [O nautās] [V alliciant]}.
  Die Sirenen singen, um die Seeleute anzulocken.
  The Sirens sing in order to lure the sailors.
  not: allicere, alliciunt, allicerent

  [O Aurēs] [V operuī], {sub [C nē] [O sonum dīrum] [V audīrem]}.
  Ich bedeckte meine Ohren, um das schreckliche Geräusch nicht zu hören.
  I covered my ears so as not to hear the dreadful sound.
  not: ut, audīre, audīvissem

  [V Tacēmus], {sub [C ut] [O carmen suāve] [V audiāmus]}.
  Wir schweigen, um das liebliche Lied zu hören.
  We are keeping quiet in order to hear the sweet song.
  not: nē, audīmus, audīrēmus

  [S Coquus] [O cāseum] [V operuit], {sub [C nē] [S mūrēs] [V allicerentur]}.
  Der Koch deckte den Käse zu, damit die Mäuse nicht angelockt wurden.
  The cook covered the cheese so that the mice would not be attracted.
  not: ut, alliciēbantur, allicerent
4: |
  [S Gubernātor] [V prōvidet], {sub [C nē] [O naufragium] [V faciāmus]}.
  Der Steuermann sorgt dafür, dass wir keinen Schiffbruch erleiden.
  The helmsman takes care that we do not suffer shipwreck.
  not: facimus, facerēmus, faciant

  [A In puppī] [V stābam], {sub [C ut] [O flūctūs] [V spectārem]}.
  Ich stand im Heck, um die Wogen zu betrachten.
  I was standing in the stern in order to watch the waves.
  not: spectem, spectāre, in puppim

  [A In portū] [V manēmus], {sub [C nē] [A flūctibus] [V mergāmur]}.
  Wir bleiben im Hafen, damit wir nicht von den Wogen versenkt werden.
  We are staying in the harbour so that we are not sunk by the waves.
  not: mergimur, mergāmus, mergerēmur

  [S Cōnsul] [V prōvīdit], {sub [C ut] [S cīvēs] [O frūmentum] [V habērent]}.
  Der Konsul sorgte dafür, dass die Bürger Getreide hatten.
  The consul took care that the citizens had grain.
  not: nē, habēbant, habuissent
5: |
  [S Captīvī] [V impetrāvērunt], {sub [C ut] [A domum] [V mitterentur]}.
  Die Gefangenen erreichten, dass sie nach Hause geschickt wurden.
  The prisoners obtained their request to be sent home.
  not: mitterent, mittēbantur, domī

  [S Domina] [D servō(servus)] [V mandat], {sub [C ut] [O aquam] [V apportet]}.
  Die Herrin trägt dem Sklaven auf, Wasser herbeizubringen.
  The mistress instructs the slave to bring water.
  not: servum, apportat, apportāret

  [S Avāritia] [O mercātōrem] [V impulit], {sub [C ut] [A hieme] [V nāvigāret]}.
  Die Habgier trieb den Kaufmann dazu, im Winter zu segeln.
  Greed drove the merchant to sail in winter.
  not: mercātōrī, nāvigābat, nāvigāvisset

  [S Ōrātor] [O argūmenta] [V affert], {sub [C ut] [D iūdicibus] [V persuādeat]}.
  Der Redner bringt Beweise vor, um die Richter zu überzeugen.
  The orator brings forward proofs in order to convince the judges.
  not: iūdicēs(iudex), persuādet, persuādēre
6: |
  [O Portās(porta)] [V claudimus], {sub [C nē] [S hostēs] [A in urbem] [V invādant]}.
  Wir schließen die Tore, damit die Feinde nicht in die Stadt eindringen.
  We are closing the gates so that the enemy do not invade the city.
  not: ut, invādunt, invāderent

  [S Viātor] [O iānuam] [V pulsābat], {sub [C ut] [V admitterētur]}.
  Der Wanderer klopfte an die Tür, um eingelassen zu werden.
  The traveller was knocking at the door in order to be let in.
  not: admittātur, admitteret, admittī

  [S Agricolae] [V ōrant], {sub [C ut] [S tellūs] [O frūgēs] [V ferat]}.
  Die Bauern beten, dass die Erde Früchte trägt.
  The farmers pray that the earth may bear crops.
  not: fert, ferret, tellūrem

  [S Māter] [O mē] [V monuerat], {sub [C nē] [O tunicam tenuem] [V induerem]}.
  Die Mutter hatte mich ermahnt, die dünne Tunika nicht anzuziehen.
  My mother had warned me not to put on the thin tunic.
  not: mihi, induam, indueret
