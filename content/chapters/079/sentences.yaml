1: |
  [S Uterque frāter] [O reditum(reditus) amīcī fīdī] [V exspectat].
  Beide Brüder erwarten die Rückkehr des treuen Freundes.
  Both brothers are waiting for the return of their faithful friend.
  not: utrumque frātrem, utrīusque frātris, exspectātur

  [S Dux] [D fortissimō cuique] [O praemium] [V dat].
  Der Anführer gibt gerade den Tapfersten eine Belohnung.
  The leader gives all the bravest men a reward.
  not: fortissimus quisque, fortissimum quemque, dant
2: |
  {main [S Tyrannus] [V dominātur]} {main [C neque] [D cuiquam] [V parcit]}.
  Der Tyrann herrscht und verschont niemanden.
  The tyrant rules and does not spare anyone.
  not: quemquam, quisquam, nēminem

  [S Minae rēgis] [A numquam] [O quemquam] [V terruērunt].
  Die Drohungen des Königs haben nie irgendjemanden erschreckt.
  The king's threats have never frightened anyone.
  not: cuiquam, quisquam, quicquam
3: |
  {rel [S Quīcumque] [O amīcōs] [V adiuvat]}, [O laudem] [V merētur(mereri)].
  Wer auch immer seine Freunde unterstützt, verdient Lob.
  Whoever helps his friends deserves praise.
  not: quemcumque, cuicumque, merentur

  {rel [A Quōcumque(quocumque)] [S dux] [V it]}, [S uterque mīles] [A cum(cum-with) fīdūciā] [V sequitur].
  Wohin auch immer der Anführer geht, beide Soldaten folgen mit Zuversicht.
  Wherever the leader goes, both soldiers follow with confidence.
  not: quodcumque, utrumque mīlitem, utrīque mīlitī
4: |
  [S Pīrātae] [V rapiunt], {rel [O quidquid] [V inveniunt]}.
  Die Piraten rauben, was auch immer sie finden.
  The pirates seize whatever they find.
  not: quisquis, pīrātās, inveniuntur

  [S Cīvēs] [O utrumque lēgātum] [A septuāgintā talentīs] [V redēmērunt].
  Die Bürger kauften beide Gesandten für siebzig Talente los.
  The citizens ransomed both envoys for seventy talents.
  not: uterque lēgātus, utrīque lēgātō, septuāgintā talenta
5: |
  [S Quīvīs] [O hoc carmen] [I recitāre] [V potest].
  Jeder Beliebige kann dieses Gedicht vorlesen.
  Anyone at all can read this poem aloud.
  not: quemvīs, cuivīs, recitārī

  [S Avārus] [V emit], {rel [S quodcumque] [P vīle] [V est]}.
  Der Geizhals kauft, was auch immer billig ist.
  The miser buys whatever is cheap.
  not: quemcumque, vīlem, cuicumque
6: |
  [S Dux] [D utrīque praedōnī] [O singula talenta] [V dat].
  Der Anführer gibt beiden Räubern je ein Talent.
  The leader gives both robbers one talent each.
  not: utrīusque praedōnis, utrumque praedōnem, singulīs talentīs

  [S Contentiō īnfīnīta] [D nēminī] [V prōdest].
  Ein endloser Streit nützt niemandem.
  An endless dispute benefits nobody.
  not: nēminem, nēmō, cuiquam
