title: Mūcius Scaevola | Mucius Scaevola | Mucius Scaevola
sentences: |
  Porsenna(nom), rēx Etrūscōrum, Tarquiniō(dat) ex urbe expulsō(dat m) subsidiō(dat) vēnerat et Rōmam obsidēbat.
  Porsenna, der König der Etrusker, war dem aus der Stadt vertriebenen Tarquinius zu Hilfe gekommen und belagerte Rom.
  Porsenna, king of the Etruscans, had come to the help of Tarquin, who had been driven out of the city, and was besieging Rome.

  Iam cīvēs(nom) frūmentō(abl) prīvātī(privare nom) famē afflīgēbantur.
  Schon wurden die Bürger, des Getreides beraubt, vom Hunger schwer getroffen.
  Deprived of grain, the citizens were already being afflicted by hunger.

  Tum Gāius Mūcius, adulēscēns magnā audāciā, cōnsilium(acc) suum(acc n) cum(cum-with) senātōribus(abl) commūnicāvit: "Dēdecorī nōbīs(dat) est intrā(intra) mūrōs sedēre(inf); rēgem ipsum(acc m) petam(fut)."
  Da teilte Gaius Mucius, ein junger Mann von großer Kühnheit, den Senatoren seinen Plan mit: "Es ist eine Schande für uns, innerhalb der Mauern zu sitzen; ich werde den König selbst angreifen."
  Then Gaius Mucius, a young man of great daring, shared his plan with the senators: "It is a disgrace for us to sit inside the walls; I shall attack the king himself."

  Virtūte suā frētus gladium sub veste abdidit, Tiberim trānsiit, castra(acc) hostium intrāvit.
  Im Vertrauen auf seine Tapferkeit verbarg er ein Schwert unter seinem Gewand, überquerte den Tiber und betrat das Lager der Feinde.
  Relying on his courage, he hid a sword under his clothes, crossed the Tiber and entered the enemy camp.

  Ibi forte(forte) mīlitibus(dat) stīpendium(nom) dabātur, et iuxtā rēgem sedēbat scrība, veste eī(dat m) simillimus.
  Dort wurde den Soldaten gerade der Sold ausgezahlt, und neben dem König saß ein Schreiber, der ihm in der Kleidung sehr ähnlich war.
  There the soldiers happened to be receiving their pay, and next to the king sat a scribe who was very like him in dress.

  Mūcius, quī(qui sg) rogāre(inf) nōn audēbat, uter rēx esset, errōre scrībam(scriba) prō rēge occīdit(perf).
  Mucius, der nicht zu fragen wagte, wer von beiden der König sei, tötete aus Versehen den Schreiber anstelle des Königs.
  Mucius, who did not dare to ask which of the two was the king, killed the scribe instead of the king by mistake.

  Statim comprehēnsus et gladiō(abl) spoliātus ad Porsennam tractus est.
  Sofort wurde er ergriffen, seines Schwertes beraubt und zu Porsenna geschleppt.
  He was seized at once, stripped of his sword and dragged to Porsenna.

  "Cīvis(nom) Rōmānus sum", inquit, "nōmine Mūcius. Nōn mihi, sed patriae(patria dat) vīvō(vivere); mors mihi terrōrī nōn est."
  "Ich bin ein römischer Bürger", sagte er, "mit Namen Mucius. Ich lebe nicht für mich, sondern für das Vaterland; der Tod bedeutet für mich keinen Schrecken."
  "I am a Roman citizen," he said, "Mucius by name. I live not for myself but for my country; death holds no terror for me."

  Rēx īrā incēnsus "Nisi sociōs tuōs prōdideris(futp)", inquit, "igne torquēberis."
  Von Zorn entbrannt sagte der König: "Wenn du deine Gefährten nicht verrätst, wirst du mit Feuer gefoltert werden."
  Burning with anger, the king said, "Unless you betray your companions, you will be tortured with fire."

  Tum Mūcius dexteram(dextera) ignī(dat), quī(qui sg) in ārā ārdēbat, imposuit et vultū serēnō(abl m) "Vidē", inquit, "quam(quam) parvī(gen n) dolōrem faciam(subj)!"
  Da legte Mucius seine rechte Hand in das Feuer, das auf dem Altar brannte, und sagte mit heiterer Miene: "Sieh, wie wenig ich mir aus dem Schmerz mache!"
  Then Mucius put his right hand into the fire that was burning on the altar, and said with a calm face, "See how little I care about pain!"

  Porsenna attonitus eum ab ārā removērī iussit: "Abī līber! Vir tantā virtūte praeditus suppliciō(abl) indignus est."
  Bestürzt ließ Porsenna ihn vom Altar wegbringen: "Geh, du bist frei! Ein Mann, der mit so großer Tapferkeit ausgestattet ist, verdient die Todesstrafe nicht."
  Astonished, Porsenna ordered him to be moved away from the altar: "Go free! A man endowed with such courage does not deserve execution."

  Cui(qui m) Mūcius: "Prō hōc(n) beneficiō(abl) tē(acc) moneō: trecentī iuvenēs(nom), mihi audāciā parēs(par nom m), idem(acc) temptātūrī(nom) sunt."
  Mucius erwiderte ihm: "Zum Dank für diese Wohltat warne ich dich: Dreihundert junge Männer, die mir an Kühnheit gleich sind, wollen dasselbe versuchen."
  Mucius answered him, "In return for this kindness I warn you: three hundred young men, my equals in daring, are going to attempt the same thing."

  Quibus(qui abl n) verbīs(abl) territus rēx pācem fēcit, et exercitus(exercitus) iussū eius(m) ab urbe discessit.
  Durch diese Worte erschreckt, schloss der König Frieden, und das Heer zog auf seinen Befehl von der Stadt ab.
  Frightened by these words, the king made peace, and by his order the army withdrew from the city.

  Mūciō(dat) autem vulnus(nom) decorī fuit: quia iam sōlā sinistrā manū ūtēbātur, cognōmine Scaevola appellātus est.
  Dem Mucius aber brachte die Wunde Ehre: Weil er nur noch die linke Hand gebrauchte, erhielt er den Beinamen Scaevola, "Linkshänder".
  But the wound brought Mucius glory: because he now used only his left hand, he was given the surname Scaevola, "the left-handed".
questions: |
  Warum tötet Mucius den Falschen? | Why does Mucius kill the wrong man?
  - Im Zelt des Königs ist es zu dunkel. | It is too dark in the king's tent.
  - Ein Soldat zeigt ihm den falschen Mann. | A soldier points out the wrong man.
  + König und Schreiber sind ähnlich gekleidet. | The king and the scribe are dressed alike.

  Was verlangt Porsenna von Mucius? | What does Porsenna demand of Mucius?
  + Er soll seine Gefährten verraten. | He is to betray his companions.
  - Er soll die Tore Roms öffnen. | He is to open the gates of Rome.
  - Er soll am Altar Treue schwören. | He is to swear loyalty at the altar.

  Was bringt den König dazu, Frieden zu schließen? | What makes the king agree to peace?
  - Sein Heer hat kein Getreide mehr. | His army has run out of grain.
  + Er fürchtet weitere Anschläge. | He fears more attempts on his life.
  - Er kann den Sold nicht mehr zahlen. | He can no longer pay his soldiers.
