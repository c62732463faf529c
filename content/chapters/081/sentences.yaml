1: |
  [S Lēgātiō] [A brevī(brevi)] [V reditūra est].
  Die Gesandtschaft hat vor, bald zurückzukehren.
  The embassy is going to return soon.
  not: reditūrus est, reditūra erat, lēgātiōnem

  [S Rēx] [V spondet] {aci [S sē] [O pactum] [V nōn violātūrum esse]}.
  Der König verspricht feierlich, dass er die Abmachung nicht verletzen wird.
  The king solemnly promises that he will not violate the agreement.
  not: nōn violāvisse, nōn violābit, pactō
2: |
  [S Ducēs] [O captīvōs] [V commūtātūrī erant].
  Die Anführer waren im Begriff, die Gefangenen auszutauschen.
  The leaders were about to exchange the prisoners.
  not: commūtātī erant, commūtātūrī sunt, captīvī

  [V Spērō] {aci [S amīcōs] [A posthāc] [P cōnstantēs(constans)] [V futūrōs(esse) esse]}.
  Ich hoffe, dass die Freunde von nun an standhaft sein werden.
  I hope that my friends will be steadfast from now on.
  not: amīcī, fuisse, futūrās esse
3: |
  [S Parricīda] [V spērābat] {aci [S iūdicēs(iudex)] [P mītēs] [V fore]}.
  Der Mörder hoffte, dass die Richter mild sein würden.
  The murderer hoped that the judges would be gentle.
  not: mītem, fuisse, iūdicibus

  [S Rēgīna] [V professa est] {aci [S sē] [O nēminem] [V tortūram esse]}.
  Die Königin erklärte offen, dass sie niemanden foltern werde.
  The queen declared openly that she would torture nobody.
  not: torsisse, tortam esse, nēmō
4: |
  [S Cōnsul] [A meritīs(meritum) suīs] [O glōriam] [V adeptūrus est].
  Der Konsul ist im Begriff, durch seine Verdienste Ruhm zu erlangen.
  The consul is about to obtain glory through his services.
  not: adeptus est, adeptūra est, glōriā

  [V Nescīmus], {iq [O quid] [S hostēs] [V mōlītūrī sint]}.
  Wir wissen nicht, was die Feinde unternehmen werden.
  We do not know what the enemy will undertake.
  not: mōlītī sint, mōlītūrus sit, hostibus
5: |
  [S Mīlitēs] [V crēdēbant] {aci [S sē] [O multa spolia] [V nactūrōs esse]}.
  Die Soldaten glaubten, dass sie viel Beute bekommen würden.
  The soldiers believed that they would get plenty of spoils.
  not: nactōs esse, nactūrī sunt, multīs spoliīs

  [S Nautae] {pc [V nāvigātūrī]} [O caelum serēnum] [V exspectant].
  Die Seeleute, die segeln wollen, warten auf einen heiteren Himmel.
  The sailors, intending to sail, are waiting for a clear sky.
  not: nāvigātūrōs, nāvigātūrae, caelō serēnō
6: |
  [S Iūdex] [V prōmīsit] {aci [S sē] [O aequitātem] [D pecūniae] [V praepositūrum esse]}.
  Der Richter versprach, dass er die Gerechtigkeit dem Geld vorziehen werde.
  The judge promised that he would prefer fairness to money.
  not: praepositum esse, praeposuisse, aequitās

  [S Gladiātor] {pc [V pugnātūrus]} [O gladium acūtum] [V sūmit].
  Der Gladiator, der gleich kämpfen wird, nimmt ein scharfes Schwert.
  The gladiator, who is about to fight, takes a sharp sword.
  not: pugnātūrum, pugnātūrī, gladiō acūtō
