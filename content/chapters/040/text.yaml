title: Thēseus et Mīnōtaurus | Theseus und der Minotaurus | Theseus and the Minotaur
glosses:
  labyrinthus:
    noun: labyrinthus, labyrinthī m.
    de: Labyrinth, Irrgarten
    en: labyrinth, maze
  alligare:
    verb: alligāre, alligō, alligāvī, alligātum
    de: anbinden
    en: tie (to)
sentences: |
  Mīnōs, rēx potēns(nom m) Crētae(gen), Athēniēnsēs(acc m) bellō(abl) vīcerat et ab eīs(m) puerōs puellāsque poscēbat.
  Minos, der mächtige König von Kreta, hatte die Athener im Krieg besiegt und forderte von ihnen immer wieder Jungen und Mädchen.
  Minos, the powerful king of Crete, had defeated the Athenians in war and kept demanding boys and girls from them.

  Hōs in labyrinthum mittēbat, ubi(ubi) Mīnōtaurus habitābat, mōnstrum(nom) crūdēle(nom), quod(qui nom) corpus(acc) hūmānum(acc n) et caput(acc) taurī(gen) habēbat.
  Diese schickte er in das Labyrinth, wo der Minotaurus hauste, ein grausames Ungeheuer, das einen menschlichen Körper und den Kopf eines Stieres hatte.
  These he sent into the labyrinth, where the Minotaur lived, a cruel monster that had a human body and the head of a bull.

  Ex illō(n) aedificiō ingentī(abl n) nēmō umquam redierat.
  Aus jenem riesigen Gebäude war niemand jemals zurückgekehrt.
  Nobody had ever returned from that huge building.

  Tum Thēseus, fīlius rēgis Athēniēnsium(m), "Ego", inquit, "ūnā(una) cum(cum-with) cēterīs(m) nāvigābō. Sī mōnstrum(acc) vīcerō, patria lībera(nom f) erit."
  Da sagte Theseus, der Sohn des Königs der Athener: "Ich werde zusammen mit den anderen segeln. Wenn ich das Ungeheuer besiege, wird die Heimat frei sein."
  Then Theseus, son of the king of the Athenians, said, "I shall sail together with the others. If I defeat the monster, our country will be free."

  Ubi(ubi-when) nāvis(nom) ad ōram Crētae(gen) pervēnit, Ariadna, fīlia Mīnōis, adulēscentem audācem(m) cōnspexit et statim amōre ārsit.
  Als das Schiff die Küste Kretas erreichte, erblickte Ariadne, die Tochter des Minos, den kühnen jungen Mann und entbrannte sofort in Liebe.
  When the ship reached the coast of Crete, Ariadne, the daughter of Minos, caught sight of the bold young man and at once burned with love.

  Nocte eum adiit: "Mīnōtaurum fortasse occīdēs, sed sōlus viam numquam inveniēs."
  In der Nacht ging sie zu ihm: "Den Minotaurus wirst du vielleicht töten, aber allein wirst du den Weg niemals finden."
  In the night she went to him: "Perhaps you will kill the Minotaur, but on your own you will never find the way."

  "Accipe hunc gladium et hoc(acc) fīlum(acc)! Sī fīlum(acc) ad portam alligāveris et dīligenter tenueris, facile(facile) redībis."
  "Nimm dieses Schwert und diesen Faden! Wenn du den Faden am Tor anbindest und sorgfältig festhältst, wirst du leicht zurückkehren."
  "Take this sword and this thread! If you tie the thread to the gate and hold it carefully, you will return easily."

  "Hoc(acc) ūnum(acc n) ā tē petō: dūc mē(acc) tēcum Athēnās! Nam sī hīc mānserō, pater mē(acc) graviter pūniet."
  "Nur dies eine erbitte ich von dir: Nimm mich mit nach Athen! Denn wenn ich hier bleibe, wird mein Vater mich schwer bestrafen."
  "I ask this one thing of you: take me with you to Athens! For if I stay here, my father will punish me severely."

  Thēseus omnia(acc) fēcit, quae(qui acc pl n) virgō dīxerat, et diū per tenebrās errāvit.
  Theseus tat alles, was die junge Frau gesagt hatte, und irrte lange durch die Finsternis.
  Theseus did everything that the young woman had said, and wandered through the darkness for a long time.

  Repente Mīnōtaurus appāruit et magnō(abl m) furōre in eum ruit(perf).
  Plötzlich erschien der Minotaurus und stürzte sich in großer Wut auf ihn.
  Suddenly the Minotaur appeared and rushed at him in great fury.

  Certāmen(nom) ācre(nom) fuit: mōnstrum(nom) vīribus(abl) praestābat, adulēscēns arte.
  Der Kampf war heftig: Das Ungeheuer war an Kräften überlegen, der junge Mann an Geschick.
  The struggle was fierce: the monster was superior in strength, the young man in skill.

  Tandem Thēseus celeriter cessit, hostem ā tergō petīvit, gladiō(abl) interfēcit.
  Schließlich wich Theseus schnell aus, griff den Feind von hinten an und tötete ihn mit dem Schwert.
  At last Theseus quickly stepped aside, attacked his enemy from behind and killed him with the sword.

  Fīlum(nom) eum incolumem(m) ad portam redūxit, ubi(ubi) Ariadna fidēlis(nom f) exspectābat.
  Der Faden führte ihn unversehrt zum Tor zurück, wo die treue Ariadne wartete.
  The thread led him back unharmed to the gate, where the faithful Ariadne was waiting.

  Sine(sine) morā cum(cum-with) illā et cum(cum-with) omnibus(m) comitibus ex īnsulā fūgit, neque umquam posteā Athēniēnsēs(nom m) līberōs(liberi) suōs in Crētam mīsērunt.
  Unverzüglich floh er mit ihr und mit allen Gefährten von der Insel, und nie wieder schickten die Athener danach ihre Kinder nach Kreta.
  Without delay he fled from the island with her and with all his companions, and never afterwards did the Athenians send their children to Crete.
questions: |
  Was wird Theseus nach Ariadnes Worten allein nicht schaffen? | According to Ariadne, what will Theseus not manage on his own?
  - Das Tor zu öffnen | Opening the gate
  + Den Weg zu finden | Finding the way
  - Das Ungeheuer zu töten | Killing the monster

  Welchen Grund nennt Ariadne dafür, dass sie mit nach Athen will? | What reason does Ariadne give for wanting to go to Athens?
  - Sie hat Angst vor dem Minotaurus. | She is afraid of the Minotaur.
  - Sie möchte dort Königin werden. | She wishes to become queen there.
  + Ihr Vater wird sie sonst bestrafen. | Her father will punish her otherwise.

  Wie gewinnt Theseus den Kampf? | How does Theseus win the fight?
  + Er weicht aus und greift von hinten an. | He steps aside and attacks from behind.
  - Er fesselt den Gegner mit dem Faden. | He ties up his enemy with the thread.
  - Er überrascht den Gegner im Schlaf. | He surprises his enemy in his sleep.
