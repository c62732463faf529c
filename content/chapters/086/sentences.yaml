1: |
  [S Puer] [P perīculī immemor] [V erat].
  Der Junge dachte nicht an die Gefahr.
  The boy was heedless of the danger.
  not: perīculī immemorēs, perīculī memor, puerum

  [S Rēgīna] [O captīvōrum] [V miserētur].
  Die Königin hat Mitleid mit den Gefangenen.
  The queen pities the prisoners.
  not: captīvōs, cum captīvīs, miserentur

  [S Hī iuvenēs] [P bellī imperītī] [V sunt].
  Diese jungen Männer sind im Krieg unerfahren.
  These young men are inexperienced in war.
  not: bellī imperītōs, bellī imperītus, hōrum iuvenum

  [S Amor(amor)] [G philosophiae] [O nōs] [V coniungit].
  Die Liebe zur Philosophie verbindet uns.
  Love of philosophy unites us.
  not: philosophiam, philosophiā, nōbīs
2: |
  [S Dominus] [O servum] [O fūrtī] [V arguit].
  Der Herr beschuldigt den Sklaven des Diebstahls.
  The master accuses the slave of theft.
  not: fūrtum, servō, arguitur

  [S Iūdicēs(iudex)] [O parricīdam] [O capitis(caput)] [V condemnāvērunt].
  Die Richter verurteilten den Mörder zum Tode.
  The judges condemned the murderer to death.
  not: caput, parricīdā, condemnātī sunt

  [S Mercātor] [O caedis(caedes)] [V absolūtus est].
  Der Kaufmann wurde vom Vorwurf des Mordes freigesprochen.
  The merchant was acquitted of murder.
  not: caedem, mercātōris, absolvit

  [S Sociī] [P victōriae participēs] [V fuērunt].
  Die Verbündeten waren am Sieg beteiligt.
  The allies shared in the victory.
  not: victōriae particeps, victōriae participum, sociōs
3: |
  [S Philosophus] [O aurum] [A nihilī] [V facit].
  Der Philosoph hält Gold für wertlos.
  The philosopher thinks nothing of gold.
  not: aurī, magnī, philosophum

  [O Modestiam] [A magnī(gen n)] [V aestimāmus].
  Wir schätzen Bescheidenheit hoch.
  We value modesty highly.
  not: magnam, modestiae, parvī

  [S Metus] [G egestātis] [O multōs] [V torquet].
  Die Furcht vor Armut quält viele.
  Fear of poverty torments many people.
  not: egestātem, egestāte, multīs

  [P Hominis superbī(gen m)] [V est] [S aliōs dēspicere(inf)].
  Es ist das Zeichen eines hochmütigen Menschen, andere zu verachten.
  It is the mark of an arrogant person to despise others.
  not: homō superbus, hominem superbum, dēspicī
4: |
  [S Dōlium] [O satis(satis) vīnī] [V continet].
  Das Fass enthält genug Wein.
  The jar contains enough wine.
  not: nihil vīnī, dōliī, continent

  [V Miserēminī(imp)] [O hominum inopum], [Voc cīvēs]!
  Habt Mitleid mit den mittellosen Menschen, Bürger!
  Take pity on the destitute people, citizens!
  not: hominēs inopēs, hominibus inopibus, miserēre

  [S Magna pars] [G mīlitum] [V requiēscit].
  Ein großer Teil der Soldaten ruht sich aus.
  A large proportion of the soldiers are resting.
  not: mīlitēs, mīlitibus, magnam partem

  [O Hortum] [G modicae magnitūdinis] [V habēmus].
  Wir haben einen Garten von mäßiger Größe.
  We have a garden of moderate size.
  not: modicam magnitūdinem, modica magnitūdō, hortī
5: |
  [S Agricola parcus] [O vītēs(vitis)] [A minōris(n)] [V ēmit].
  Der sparsame Bauer hat die Weinstöcke billiger gekauft.
  The thrifty farmer bought the vines for less.
  not: minōrēs, minus, vītium

  [S Iuvenis ūndēvīgintī annōrum] [A ad verticem montis] [V pervēnit].
  Ein junger Mann von neunzehn Jahren gelangte zum Gipfel des Berges.
  A young man of nineteen reached the summit of the mountain.
  not: iuvenem ūndēvīgintī annōrum, ā vertice montis, pervēnērunt

  [P Servōrum] [V est] [S vīllam pūrgāre(inf)].
  Es ist die Aufgabe der Sklaven, das Landhaus zu reinigen.
  It is the slaves' job to clean the house.
  not: servōs, servus, sunt

  [S Pars] [G vītium] [A frīgore] [V periit].
  Ein Teil der Weinstöcke ging durch die Kälte zugrunde.
  Some of the vines died from the cold.
  not: vītibus, vītem, partem
6: |
  [S Cīvēs] [O interitūs urbis] [A numquam] [V oblīvīscentur].
  Die Bürger werden den Untergang der Stadt niemals vergessen.
  The citizens will never forget the destruction of the city.
  not: interitū urbis, oblītī sunt, cīvium

  [S Spēs lībertātis] [O servōs] [A ad fugam] [V adēgit].
  Die Hoffnung auf Freiheit trieb die Sklaven zur Flucht.
  The hope of freedom drove the slaves to flight.
  not: spem lībertātis, servōrum, adācta est

  [S Nēmō] [G nostrum(nos)] [A tam audācter] [V respondit].
  Niemand von uns hat so kühn geantwortet.
  None of us answered so boldly.
  not: nōs, nōbīs, nēminem

  [S Rōmānī] [O hoc vīnum] [A propter vetustātem] [A plūrimī(gen n)] [V faciunt].
  Die Römer schätzen diesen Wein wegen seines Alters sehr hoch.
  The Romans value this wine very highly because of its age.
  not: plūrimōs, minimī, huius vīnī
