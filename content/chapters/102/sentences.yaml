1: |
  [S Avunculus] [A Kalendīs Mārtiīs] [V veniet].
  Der Onkel wird am 1. März kommen.
  Uncle will come on 1 March.
  not: Nōnīs Mārtiīs, Īdibus Mārtiīs, avunculum

  [A Prīdiē Nōnās(nonae) Iūniās] [A Rōmam] [V pervēnimus].
  Am 4. Juni sind wir nach Rom gelangt.
  We reached Rome on 4 June.
  not: Nōnīs Iūniīs, prīdiē Kalendās Iūniās, Rōmā

  [S Mārcus] [D avunculō suō] [O salūtem(salus)] [V dīcit].
  Marcus grüßt seinen lieben Onkel.
  Marcus sends greetings to his dear uncle.
  not: avunculī suī, Mārcō, salūs

  [D Hodiernīs litterīs] [A ante diem tertium Īdūs Maiās] [V respondēbō].
  Auf den heutigen Brief werde ich am 13. Mai antworten.
  I shall reply to today's letter on 13 May.
  not: Īdibus Maiīs, prīdiē Īdūs Maiās, respondēbit
2: |
  [O Hās tabellās] [A Nōnīs(nonae) Octōbribus] [V signāvī].
  Diese Schreibtafeln habe ich am 7. Oktober versiegelt.
  I sealed these tablets on 7 October.
  not: Īdibus Octōbribus, Kalendīs Octōbribus, hae tabellae

  [A Hesternō diē] [O litterās tuās] [V accēpī].
  Am gestrigen Tag habe ich deinen Brief bekommen.
  I received your letter yesterday.
  not: hodiernō diē, litterae tuae, accēpit

  [O Hanc epistulam] [A novō stilō] [V scrībēbam].
  Diesen Brief schreibe ich mit einem neuen Griffel. (Brieftempus)
  I am writing this letter with a new stylus. (epistolary tense)
  not: scrībēbat, haec epistula, novum stilum

  [V Mitte] [D mihi] [O chartam], {sub [C ut] [I respondēre] [V possim]}!
  Schick mir Papier, damit ich antworten kann!
  Send me some paper so that I can reply!
  not: mē, charta, possum
3: |
  [O Litterās] [A ā tē] [V flāgitō], {sub [C quia] [A dē valētūdine tuā] [V timeō]}.
  Ich fordere dringend einen Brief von dir, weil ich um deine Gesundheit fürchte.
  I demand a letter from you because I am anxious about your health.
  not: litterīs, flāgitor, timet

  [A Prīdiē Kalendās Maiās] [A lectīcā] [A in vīllam] [V portātus sum].
  Am 30. April wurde ich mit einer Sänfte ins Landhaus getragen.
  On 30 April I was carried to the country house by litter.
  not: prīdiē Kalendās Aprīlēs, lectīcam, portāvī

  {abs [S Epistulā] [V signātā]} [A in hortō] [V recubuī].
  Nachdem ich den Brief versiegelt hatte, legte ich mich im Garten hin.
  Having sealed the letter, I lay down in the garden.
  not: signātus, signātō, recubuit

  [V Nōlī] [D nūntiō(nuntius) mendācī] [I crēdere], [Voc mea Iūlia]!
  Glaube dem lügnerischen Boten nicht, meine liebe Julia!
  Do not believe the lying messenger, my dear Julia!
  not: nōlīte, nūntium mendācem, meae Iūliae
4: |
  [S Plīnius] [D amīcō] [A dē ēruptiōne] [V scrīpsit].
  Plinius schrieb seinem Freund über den Ausbruch.
  Pliny wrote to his friend about the eruption.
  not: amīcum, Plīniō, scrīptus est

  [A Ante diem nōnum Kalendās Septembrēs] [S nūbēs ātra] [V appāruit].
  Am 24. August erschien eine schwarze Wolke.
  On 24 August a black cloud appeared.
  not: ante diem tertium Kalendās Septembrēs, Nōnīs Septembribus, nūbem ātram

  [A Īdibus Aprīlibus] [S pōns] [A magnō fragōre] [V collāpsus est].
  Am 13. April stürzte die Brücke mit lautem Krachen ein.
  On 13 April the bridge collapsed with a great crash.
  not: Nōnīs Aprīlibus, prīdiē Īdūs Aprīlēs, collāpsa est

  [V Scrībe] [D mihi], {iq [S quis] [O nāvem] [V gubernāverit(subj)]}!
  Schreib mir, wer das Schiff gesteuert hat!
  Write and tell me who steered the ship!
  not: mē, quem, gubernāvit
5: |
  [V Scītō(fut imp 2)] {aci [S nōs] [A in cālīgine dēnsā] [V errāvisse]}!
  Du sollst wissen, dass wir im dichten Nebel umhergeirrt sind!
  You should know that we wandered about in thick fog!
  not: nōbīs, errāre, errātūrōs esse

  [A Hesternō diē] [A propter odōrem] [A vix] [I spīrāre] [V poterāmus].
  Am gestrigen Tag konnten wir wegen des Geruchs kaum atmen.
  Yesterday we could hardly breathe because of the smell.
  not: hesternus diēs, spīrāmus, poterimus

  [S Hostēs] [A ante diem quārtum Nōnās(nonae) Iānuāriās] [A ā mūrīs(murus)] [V abscessērunt].
  Die Feinde zogen am 2. Januar von den Mauern ab.
  The enemy withdrew from the walls on 2 January.
  not: ante diem tertium Nōnās Iānuāriās, prīdiē Kalendās Iānuāriās, abscessistis

  [V Cūrā(curare)], {sub [C ut] [A ā fūmō dēnsō] [V abscēdās]}!
  Sorge dafür, dass du dich von dem dichten Rauch entfernst!
  Make sure that you move away from the thick smoke!
  not: abscēdis, abscēderēs, nē
6: |
  [A Kalendīs Iānuāriīs] [S cōnsulēs] [O Iovem] [V invocant].
  Am 1. Januar rufen die Konsuln Jupiter an.
  On 1 January the consuls call upon Jupiter.
  not: Īdibus Iānuāriīs, Kalendās Iānuāriās, Iovī

  [A Prīdiē Īdūs Octōbrēs] [S tempestās] [O nōs] [A in portum] [V compulit].
  Am 14. Oktober trieb uns ein Sturm in den Hafen.
  On 14 October a storm drove us into the harbour.
  not: Īdibus Octōbribus, prīdiē Nōnās Octōbrēs, in portū

  {sub [C Dum] [O epistulam] [V signō(signare)]}, [S avunculus] [V intervēnit].
  Während ich den Brief versiegelte, kam der Onkel dazwischen.
  While I was sealing the letter, my uncle interrupted.
  not: signat, avunculum, intervēnī

  [V Scrībis] {aci [S frātrem] [P ad īram prōnum] [V esse]}.
  Du schreibst, dass dein Bruder zum Zorn neigt.
  You write that your brother is inclined to anger.
  not: frāter, ad īram prōnus, fuisse
