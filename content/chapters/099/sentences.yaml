1: |
  [S Amīcitia], {rel [O quam(qui) sempiternam esse] [V putābāmus]}, [P brevis] [V fuit].
  Die Freundschaft, von der wir glaubten, sie sei ewig, war kurz.
  The friendship that we thought was everlasting was short.
  not: quae sempiterna esse, quem sempiternum esse, brevem

  [O Aurum], {rel [O quod(qui)] {aci [S servum] [V cēlāvisse]} [V comperimus]}, [V quaerimus].
  Wir suchen das Gold, das der Sklave, wie wir erfahren haben, verborgen hat.
  We are looking for the gold that, as we have found out, the slave has hidden.
  not: servus, quem, cēlārī

  [S Amīcus], {rel [D cui] {aci [S mē] [A ā pueritiā] [V crēdidisse]} [V scīs]}, [V adest].
  Der Freund, dem ich, wie du weißt, von Kindheit an vertraut habe, ist da.
  The friend whom you know I have trusted since childhood is here.
  not: quī, ego, amīcum

  [O Virum], {rel [O quem apertē loquī] [V scīmus]}, [V laudāmus].
  Wir loben den Mann, von dem wir wissen, dass er offen spricht.
  We praise the man who we know speaks openly.
  not: quī apertē loquī, cui apertē loquī, virō
2: |
  [S Adulēscentia], {rel [O quam(qui) brevem esse] [V scīmus]}, [A numquam] [V redit].
  Die Jugend, die, wie wir wissen, kurz ist, kehrt nie zurück.
  Youth, which we know is short, never returns.
  not: quae brevis esse, quod breve esse, redīre

  [S Rēx], {rel [O cuius virtūtem eximiam esse] [V audīmus]}, [O multōs] [D sibi] [V conciliat].
  Der König, dessen Tapferkeit, wie wir hören, außerordentlich ist, gewinnt viele für sich.
  The king, whose courage we hear is exceptional, wins many people over to his side.
  not: cuius virtūs eximia esse, multī, conciliātur

  [O Catulum] [V invēnī], {rel [O quem] {sub [C nisi] [V fōveris(futp)]}, [V perībit]}.
  Ich habe einen Welpen gefunden; wenn du ihn nicht wärmst, wird er umkommen.
  I have found a puppy, and unless you keep him warm, he will die.
  not: cui, fōverit, perībunt

  [S Lūdī puerīlēs], {rel [A quibus] {aci [S tē] [V dēlectārī]} [V videō]}, [D mihi] [V nōn placent].
  Die kindischen Spiele, an denen du, wie ich sehe, Freude hast, gefallen mir nicht.
  The childish games that I see you are delighted by do not please me.
  not: quōs, tū, nōn placet
3: |
  [S Dux], {rel [O quem invictum esse] [V crēdēbāmus]}, [A in saltū] [V circumventus est].
  Der Feldherr, von dem wir glaubten, er sei unbesiegbar, wurde in einem Gebirgspass umzingelt.
  The general who we believed was invincible was surrounded in a mountain pass.
  not: quī invictus esse, quem invictus esse, circumvēnit

  [S Dolus], {rel [O quem] {aci [S Hannibalem] [V excōgitāvisse]} [V cōnstat]}, [O Rōmānōs] [V fefellit].
  Die List, die sich bekanntlich Hannibal ausgedacht hat, täuschte die Römer.
  The trick that Hannibal is known to have thought up deceived the Romans.
  not: quam, Hannibal, excōgitārī

  [S Plaustrum], {rel [A in quō] {aci [S pecūniam] [V esse]} [V putābant]}, [P vacuum] [V erat].
  Der Wagen, in dem, wie sie glaubten, das Geld war, war leer.
  The wagon that they thought the money was in was empty.
  not: in quā, pecūnia, vacuus

  [O Iter] [A ad saltum(saltus)] [V dīrigimus], {rel [A quō(qui) superātō] [P tūtī] [V erimus]}.
  Wir lenken unseren Marsch zu dem Gebirgspass, nach dessen Überwindung wir sicher sein werden.
  We are directing our march towards the mountain pass, and when it has been crossed, we shall be safe.
  not: quā superātā, quī superātus, tūtōs
4: |
  [D Sociīs], {rel [O quōs hostibus imparēs esse] [V vidēmus]}, [V succurrimus].
  Wir eilen den Verbündeten zu Hilfe, die, wie wir sehen, den Feinden nicht gewachsen sind.
  We are running to help the allies, who we see are no match for the enemy.
  not: sociōs, quī hostibus imparēs esse

  [S Obsidiō], {rel [O quam(qui) brevem fore] [V spērāverāmus]}, [P longa] [V fuit].
  Die Belagerung, von der wir gehofft hatten, sie werde kurz sein, war lang.
  The siege, which we had hoped would be short, was long.
  not: quae brevis fore, quam brevem fuisse, longam

  [S Exercitus(exercitus) hostīlis] [V adest], {rel [D cui] {sub [C nisi] [V resistēmus]}, [V perībimus]}.
  Ein feindliches Heer ist da; wenn wir ihm nicht Widerstand leisten, werden wir umkommen.
  A hostile army is here, and unless we resist it, we shall perish.
  not: quem, resistent, perierāmus

  [S Cīvēs] [O oppugnātiōnem], {rel [O quam(qui)] {aci [S cōnsulem] [V parāre]} [V compererant]}, [V timēbant].
  Die Bürger fürchteten den Sturmangriff, den der Konsul, wie sie erfahren hatten, vorbereitete.
  The citizens feared the assault that they had found out the consul was preparing.
  not: quem, cōnsul, parārī
5: |
  [S Perfugium postrēmum], {rel [A in quō] {aci [S nōs] [P tūtōs] [V esse]} [V putābāmus]}, [V inventum est].
  Der letzte Zufluchtsort, an dem wir, wie wir glaubten, sicher waren, wurde entdeckt.
  The last refuge in which we thought we were safe was discovered.
  not: in quā, tūtīs, invēnit

  [S Hospes], {rel [O quem discessisse] [V crēdēbam]}, [A in vestibulō] [V stat].
  Der Gast, von dem ich glaubte, er sei weggegangen, steht in der Vorhalle.
  The guest who I believed had left is standing in the entrance hall.
  not: quī discessisse, quem discēdere, in vestibulum

  [S Dolor], {rel [O quem] {aci [S tē] [V dissimulāre]} [V sentiō]}, [P gravis] [V est].
  Der Schmerz, den du, wie ich merke, verheimlichst, ist schwer.
  The pain that I notice you are disguising is severe.
  not: quī, tū, gravem

  [S Amīcus], {rel [O quem aegrum esse] [V putābāmus]}, [O nōs] [A simulātiōne] [V dēcēpit].
  Der Freund, den wir für krank hielten, hat uns durch Verstellung getäuscht.
  The friend who we thought was ill deceived us by a pretence.
  not: quī aeger esse, nōbīs, dēceptus est
6: |
  [S Librī], {rel [O quōs] {aci [S Hannibalem] [V scrīpsisse]} [V scīmus]}, [V nōn exstant].
  Die Bücher, die Hannibal, wie wir wissen, geschrieben hat, sind nicht erhalten.
  The books that we know Hannibal wrote do not survive.
  not: quī, Hannibal, nōn exstat

  [O Honestātem], {rel [A quā(qui)] [S nihil] [P pulchrius] [V est]}, [V colimus].
  Wir pflegen den Anstand; denn nichts ist schöner als er.
  We cultivate integrity, for nothing is finer than that.
  not: quō, quae, pulchrior

  [S Supplicātiō], {rel [O quam(qui)] {aci [S senātum] [V dēcrēvisse]} [V audīvistī]}, [A aliās(alias)] [V habēbitur].
  Das Dankfest, das der Senat, wie du gehört hast, beschlossen hat, wird ein andermal abgehalten werden.
  The thanksgiving that you heard the senate had decreed will be held at another time.
  not: quod, senātus, habēbit

  [S Cīvēs] [O cōnsulem], {rel [A ā quō] {aci [S urbem] [V servātam esse]} [V sciēbant]}, [V prōsecūtī sunt].
  Die Bürger begleiteten den Konsul, von dem, wie sie wussten, die Stadt gerettet worden war.
  The citizens escorted the consul by whom they knew the city had been saved.
  not: urbs, servāvisse, prōsecūtus est
