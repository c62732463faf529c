title: Ānserēs Capitōliī | Die Gänse des Kapitols | The geese of the Capitol
laterWords: [quotannis]
sentences: |
  Gallī(nom) Rōmam iam occupāverant; Capitōlium(nom) tantum(tantum) ā Rōmānīs(abl m) dēfendēbātur.
  Die Gallier hatten Rom schon besetzt; nur das Kapitol wurde von den Römern verteidigt.
  The Gauls had already seized Rome; only the Capitol was being defended by the Romans.

  Is collis(collis nom), quia vī expugnārī nōn poterat, ab hostibus(abl) obsidēbātur.
  Weil dieser Hügel nicht mit Gewalt erobert werden konnte, wurde er von den Feinden belagert.
  Because this hill could not be taken by force, it was being besieged by the enemy.

  Rōmānī(nom) famē premēbantur; ānseribus(dat) tamen, quī(qui nom pl) illīc alēbantur, parcēbant, quod(quod-because) Iūnōnī sacrī(sacer nom) erant.
  Die Römer wurden vom Hunger gequält; dennoch verschonten sie die Gänse, die dort gehalten wurden, weil sie der Juno heilig waren.
  The Romans were hard pressed by hunger; yet they spared the geese that were kept there, because they were sacred to Juno.

  "Sī avēs(acc) deae(gen) necāverimus," dīcēbant, "impiī(nom) erimus et ab eā pūniēmur."
  "Wenn wir die Vögel der Göttin töten", sagten sie, "werden wir gottlos sein und von ihr bestraft werden."
  "If we kill the goddess's birds," they would say, "we shall be ungodly and shall be punished by her."

  Intereā dux Gallōrum, quī(qui nom sg) viam inter saxa(acc) invēnerat, suōs convocārī iussit.
  Inzwischen ließ der Anführer der Gallier, der einen Weg zwischen den Felsen gefunden hatte, seine Leute zusammenrufen.
  Meanwhile the leader of the Gauls, who had found a way between the rocks, ordered his men to be called together.

  "Noctū", inquit "clam ascendēmus; neque cōnspiciēmur neque audiēmur: ita arx capiētur."
  "In der Nacht", sagte er, "werden wir heimlich hinaufsteigen; wir werden weder gesehen noch gehört werden: So wird die Burg eingenommen werden."
  "By night," he said, "we shall climb up secretly; we shall be neither seen nor heard: in this way the citadel will be taken."

  Tertiā vigiliā Gallī(nom) magnō(abl n) silentiō(abl) ascendērunt; via eīs(dat m) lūmine lūnae(gen) mōnstrābātur.
  Zur dritten Nachtwache stiegen die Gallier in tiefer Stille hinauf; der Weg wurde ihnen vom Licht des Mondes gezeigt.
  At the third watch the Gauls climbed up in deep silence; the way was shown to them by the light of the moon.

  Cūstōdēs(nom) quiēscēbant, canēs(canis nom) item dormiēbant; sōlī(solus nom) ānserēs(nom) vigilābant.
  Die Wächter ruhten, die Hunde schliefen ebenfalls; allein die Gänse waren wach.
  The guards were resting, and the dogs were likewise asleep; the geese alone were awake.

  Quōrum(qui m) clāmor(clamor) Mārcum Mānlium, virum fortem(m), ē somnō(abl) excitāvit.
  Ihr Geschrei weckte Marcus Manlius, einen tapferen Mann, aus dem Schlaf.
  Their noise woke Marcus Manlius, a brave man, from his sleep.

  Ille arma(acc) rapuit et Gallum, quī(qui nom sg) prīmus ascenderat, scūtō(abl) dēiēcit.
  Der riss seine Waffen an sich und stieß den Gallier, der als Erster hinaufgestiegen war, mit dem Schild hinab.
  He snatched up his weapons and with his shield knocked down the Gaul who had climbed up first.

  Mox cēterī Rōmānī(nom) aderant; hostēs(nom) tēlīs(abl) lapidibusque(abl) repellēbantur, dōnec omnēs(nom m) fūgērunt.
  Bald waren die übrigen Römer da; die Feinde wurden mit Geschossen und Steinen zurückgetrieben, bis alle flohen.
  Soon the other Romans were there; the enemy kept being driven back with missiles and stones until they all fled.

  Posteā haec(nom f) cōnsuētūdō Rōmae(loc) servābātur: quotannīs ānser aurō(abl) ōrnābātur et per urbem portābātur, canēs(canis nom) autem pūniēbantur.
  Später wurde in Rom dieser Brauch gepflegt: Jedes Jahr wurde eine Gans mit Gold geschmückt und durch die Stadt getragen, die Hunde aber wurden bestraft.
  Afterwards this custom was kept in Rome: every year a goose was decorated with gold and carried through the city, but the dogs were punished.
questions: |
  Warum essen die hungrigen Römer die Gänse nicht? | Why do the hungry Romans not eat the geese?
  + Sie fürchten die Strafe einer Göttin | They fear punishment from a goddess
  - Sie brauchen die Tiere als Wächter | They need the birds as guards
  - Sie wollen sie den Galliern anbieten | They want to offer them to the Gauls

  Wie wehrt Manlius den ersten Gallier ab? | How does Manlius fight off the first Gaul?
  - Er trifft ihn mit einem Stein | He hits him with a stone
  - Er hetzt die Hunde auf ihn | He sets the dogs on him
  + Er stößt ihn mit dem Schild hinab | He knocks him down with his shield

  Was geschieht später jedes Jahr? | What happens every year afterwards?
  - Eine Gans wird der Juno geopfert | A goose is sacrificed to Juno
  + Eine Gans wird durch Rom getragen | A goose is carried through Rome
  - Ein Hund wird mit Gold geschmückt | A dog is decorated with gold
