1: |
  [V Rogāmus], {iq [A cūr] [S philosophus] [O domum] [V condūcat]}.
  Wir fragen, warum der Philosoph das Haus mietet.
  We ask why the philosopher is renting the house.
  not: condūcit, condūceret, philosophum

  [P Incertum] [V est], {iq [S quis] [O vīllam] [V condūxerit]}.
  Es ist ungewiss, wer das Landhaus gemietet hat.
  It is uncertain who has rented the country house.
  not: condūxit, condūxisset, incertus

  [S Philosophus] [V quaerit], {iq [X utrum(utrum)] [S fābula] [P vēra an falsa(falsus)] [V sit]}.
  Der Philosoph fragt, ob die Geschichte wahr oder falsch ist.
  The philosopher asks whether the story is true or false.
  not: est, esset, fābulam

  [S Pater] [V rogāvit], {iq [X num] [O nāvem] [V condūxissēmus]}.
  Der Vater fragte, ob wir ein Schiff gemietet hätten.
  Father asked whether we had hired a ship.
  not: condūxerāmus, condūcāmus, condūxissent
2: |
  [V Nesciō], {iq [A quamobrem] [S cubiculum] [P vacuum] [V sit]}.
  Ich weiß nicht, weshalb das Schlafzimmer leer ist.
  I do not know why the bedroom is empty.
  not: est, esset, vacuus

  [S Māter] [V rogat], {iq [X utrum(utrum)] [S lucerna] [V ārdeat necne]}.
  Die Mutter fragt, ob die Lampe brennt oder nicht.
  Mother asks whether the lamp is burning or not.
  not: ārdet necne, ārdēret necne, lucernam

  [S Syra] [V nesciēbat], {iq [A ubi(ubi)] [O lucernam] [V relīquisset]}.
  Syra wusste nicht, wo sie die Lampe gelassen hatte.
  Syra did not know where she had left the lamp.
  not: relīquerat, relinquat, lucernae

  [V Scīmus], {iq [S quis] [A in cubiculō] [V dormiat]}.
  Wir wissen, wer im Schlafzimmer schläft.
  We know who is sleeping in the bedroom.
  not: dormit, dormīret, in cubiculum
3: |
  [S Philosophus] [V quaesīvit], {iq [A quotiēns] [O sonitum] [V audīvissēmus]}.
  Der Philosoph fragte, wie oft wir das Geräusch gehört hätten.
  The philosopher asked how often we had heard the noise.
  not: audīverāmus, audiāmus, sonitū

  [V Nōn intellegō], {iq [A cūr] [S puellae] [P pallidae] [V sint]}.
  Ich verstehe nicht, warum die Mädchen blass sind.
  I do not understand why the girls are pale.
  not: sunt, essent, pallidās

  [S Nēmō] [V sciēbat], {iq [A unde] [S sonitūs nocturnī] [V venīrent]}.
  Niemand wusste, woher die nächtlichen Geräusche kamen.
  Nobody knew where the nocturnal noises were coming from.
  not: veniēbant, veniant, sonitūs nocturnōs

  [V Sciō], {iq [A quamobrem] [S servī] [O tenebrās] [V horreant]}.
  Ich weiß, weshalb die Sklaven vor der Dunkelheit schaudern.
  I know why the slaves dread the darkness.
  not: horrent, horruissent, servōs
4: |
  [S Vestīgia] [V ostendunt], {iq [A quemadmodum] [S fūr] [V effūgerit]}.
  Die Spuren zeigen, wie der Dieb entkommen ist.
  The tracks show how the thief escaped.
  not: effūgit, effugiat, fūrem

  [S Dāvus] [V rogāvit], {iq [S quis] [A in angulō hortī] [V fōdisset]}.
  Davus fragte, wer in der Ecke des Gartens gegraben habe.
  Davus asked who had dug in the corner of the garden.
  not: fōderat, fodiat, fōdissent

  [V Nescīmus], {iq [X utrum(utrum)] [S vās] [P plēnum an ināne] [V sit]}.
  Wir wissen nicht, ob das Gefäß voll oder leer ist.
  We do not know whether the vessel is full or empty.
  not: est, fuisset, plēnus an inānis

  [S Iūlia] [V nōn intellegēbat], {iq [A cūr] [S Fīdus] [V foderet]}.
  Julia verstand nicht, warum Fidus grub.
  Julia did not understand why Fidus was digging.
  not: fodiēbat, fodiat, Fīdum
5: |
  [P Dubium] [V est], {iq [S uter gladiātor] [V vīcerit]}.
  Es ist zweifelhaft, welcher der beiden Gladiatoren gesiegt hat.
  It is doubtful which of the two gladiators has won.
  not: vīcit, vinceret, dubius

  [S Medicus] [V rogat], {iq [X num] [S artūs meī(meus)] [V doleant]}.
  Der Arzt fragt, ob meine Glieder schmerzen.
  The doctor asks whether my limbs ache.
  not: dolent, doleat, doluissent

  [S Veterānus] [V nārrāvit], {iq [A quantum(quantum)] [S mīlitia] [O sē] [V fatīgāvisset]}.
  Der Veteran erzählte, wie sehr der Kriegsdienst ihn zermürbt hatte.
  The veteran related how much military service had worn him out.
  not: fatīgāverat, fatīget, mīlitiam

  [S Dux] [V quaesīvit], {iq [A cūr] [D sociīs] [V nōn subvenīrēmus]}.
  Der Anführer fragte, warum wir den Verbündeten nicht zu Hilfe kämen.
  The leader asked why we were not coming to help the allies.
  not: nōn subveniēbāmus, nōn subvenīrent, sociōs
6: |
  [S Senātus] [V quaerit], {iq [S quis] [O aerārium] [V exhauserit]}.
  Der Senat fragt, wer die Staatskasse geleert hat.
  The senate asks who has drained the treasury.
  not: exhausit, exhauriat, aerāriō

  [S Hostēs] [V nesciēbant], {iq [A cūr] [S Caesar] [O cōpiās] [V contraheret]}.
  Die Feinde wussten nicht, warum Caesar seine Truppen zusammenzog.
  The enemy did not know why Caesar was drawing his forces together.
  not: contrahēbat, contrahat, Caesarem

  [V Discimus], {iq [A quemadmodum] [S Rōmānī] [O Siciliam] [A in suam potestātem] [V redēgerint]}.
  Wir lernen, wie die Römer Sizilien in ihre Gewalt gebracht haben.
  We are learning how the Romans brought Sicily under their control.
  not: redēgērunt, redigant, in suā potestāte

  [S Rēx] [O philosophum] [V rogāvit], {iq [P quid] [S fēlīcitās] [V esset]}.
  Der König fragte den Philosophen, was Glück sei.
  The king asked the philosopher what happiness was.
  not: erat, fuisset, philosophō
