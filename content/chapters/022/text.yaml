title: Sabīnae pācem faciunt | Die Sabinerinnen stiften Frieden | The Sabine women make peace
laterWords: [unus]
sentences: |
  Prīmō(primo) Rōmānīs(dat m) uxōrēs(nom) dēfuērunt; itaque Rōmulus Sabīnōs cum familiīs(abl) ad lūdōs invītāre cōnstituit(perf).
  Anfangs fehlten den Römern Ehefrauen; deshalb beschloss Romulus, die Sabiner mit ihren Familien zu Spielen einzuladen.
  At first the Romans lacked wives, and so Romulus decided to invite the Sabines with their families to some games.

  Dum cūnctī(nom pl) lūdōs spectant, rēx(nom) signum(acc) dedit: Rōmānī(nom pl) virginēs(acc) rapuērunt patrēsque(acc) eārum ex oppidō(abl) pepulērunt.
  Während alle den Spielen zuschauten, gab der König ein Zeichen: Die Römer raubten die jungen Frauen und vertrieben deren Väter aus der Stadt.
  While everyone was watching the games, the king gave a signal: the Romans seized the young women and drove their fathers out of the town.

  Sabīnī(nom pl) nūntiōs mīsērunt et fīliās poposcērunt, sed Rōmānī(nom pl) eās nōn reddidērunt.
  Die Sabiner schickten Boten und forderten ihre Töchter, aber die Römer gaben sie nicht zurück.
  The Sabines sent messengers and demanded their daughters, but the Romans did not give them back.

  Posteā Sabīnī(nom pl) propter tantam iniūriam arma(acc) cēpērunt et dolō(abl) in Capitōlium(acc) ascendērunt.
  Später griffen die Sabiner wegen dieses großen Unrechts zu den Waffen und stiegen mithilfe einer List auf das Kapitol.
  Later the Sabines took up arms because of so great a wrong, and by a trick they climbed the Capitol.

  Rōmānī(nom pl) restitērunt oppidumque(acc) dēfendērunt; multī(nom pl) virī(nom) in eō(n) proeliō(abl) cecidērunt.
  Die Römer leisteten Widerstand und verteidigten ihre Stadt; viele Männer fielen in dieser Schlacht.
  The Romans resisted and defended their town; many men fell in that battle.

  Subitō mulierēs(nom) Sabīnae(nom), iam uxōrēs(nom) Rōmānōrum(m), inter tēla(acc) in mediam pugnam cucurrērunt.
  Plötzlich liefen die Sabinerinnen, nun schon Ehefrauen der Römer, zwischen den Geschossen mitten in den Kampf.
  Suddenly the Sabine women, by now the wives of the Romans, ran among the missiles into the middle of the fight.

  "Parcite marītīs(dat) nostrīs(dat m), patrēs(voc)!" clāmāvērunt. "Parcite patribus(dat) nostrīs(dat m), marītī(voc pl)! Sine vōbīs(abl) vīvere nōn possumus."
  "Verschont unsere Ehemänner, Väter!", riefen sie. "Verschont unsere Väter, Ehemänner! Ohne euch können wir nicht leben."
  "Spare our husbands, fathers!" they shouted. "Spare our fathers, husbands! We cannot live without you."

  Verba(nom) et lacrimae(nom) eārum animōs virōrum tetigērunt.
  Ihre Worte und Tränen berührten die Herzen der Männer.
  Their words and tears touched the hearts of the men.

  Cūnctī(nom pl) stetērunt et tacuērunt; dēnique ducēs(dux nom) prōcessērunt pācemque fēcērunt.
  Alle standen still und schwiegen; schließlich traten die Anführer vor und schlossen Frieden.
  They all stood still and were silent; finally the leaders came forward and made peace.

  Cōnstat Rōmānōs et Sabīnōs posteā ūnum(acc m) populum fuisse.
  Es ist bekannt, dass Römer und Sabiner danach ein einziges Volk gewesen sind.
  It is well known that the Romans and the Sabines were afterwards one people.
questions: |
  Was tun die Sabiner nach dem Raub zuerst? | What do the Sabines do first after the women are seized?
  - Sie steigen auf das Kapitol | They climb the Capitol
  + Sie schicken Boten zu den Römern | They send messengers to the Romans
  - Sie laden die Römer zu Spielen ein | They invite the Romans to some games

  Worum bitten die Frauen? | What do the women ask for?
  + Väter und Ehemänner sollen einander verschonen | Their fathers and husbands should spare each other
  - Die Väter sollen sie mit nach Hause nehmen | Their fathers should take them back home
  - Die Ehemänner sollen die Väter vertreiben | Their husbands should drive their fathers out

  Was geschieht nach dem Friedensschluss? | What happens after peace is made?
  - Die Römer geben die Frauen zurück | The Romans give the women back
  - Die Sabiner gründen eine neue Stadt | The Sabines found a new town
  + Römer und Sabiner werden ein Volk | Romans and Sabines become one people
