scribere:
  verb: scrībere, scrībō, scrīpsī, scrīptum; thirdPersonPassive
  de: schreiben, verfassen | aufschreiben, beschreiben, niederschreiben
  en: write | compose, write down
legere:
  verb: legere, legō, lēgī, lēctum; thirdPersonPassive
  de: lesen, sammeln, auswählen | vorlesen, auflesen, wählen, auslesen
  en: read, gather, choose | pick, collect, select, read out
discipulus:
  noun: discipulus, discipulī m.
  de: Schüler | Lehrling
  en: pupil, student | learner, disciple, schoolboy, apprentice
littera:
  noun: littera, litterae f.
  de: Buchstabe, Brief (Plural), Wissenschaft (Plural) | Wissenschaften, Literatur
  en: letter (of the alphabet), letter to someone (plural), literature (plural) | epistle, character, learning, letters
tabula:
  noun: tabula, tabulae f.
  de: Tafel, Brett, Gemälde | Schreibtafel, Wachstafel, Bild, Verzeichnis
  en: (writing) tablet, board, painting | wax tablet, plank, picture, panel

dicere:
  verb: dīcere, dīcō, dīxī, dictum
  de: sagen, sprechen, nennen | reden, behaupten
  en: say, speak, tell, call | talk, state, name
discere:
  verb: discere, discō, didicī; thirdPersonPassive
  de: lernen, erfahren | erlernen, kennenlernen
  en: learn | find out, study, get to know
docere:
  verb: docēre, doceō, docuī, doctum
  de: lehren, unterrichten | beibringen, belehren, erklären, unterweisen
  en: teach | instruct, inform, explain
ludus:
  noun: lūdus, lūdī m.
  de: Schule, Spiel | Wettkampf, Schauspiel, Grundschule
  en: school, game | play, sport, show
bene:
  adv: bene
  de: gut (Adverb) | wohl, richtig
  en: well | rightly, properly
  formOf: bonus

currere:
  verb: currere, currō, cucurrī, cursum; intransitive
  de: laufen, rennen | eilen
  en: run | hurry, race, rush
ludere:
  verb: lūdere, lūdō, lūsī, lūsum; intransitive
  de: spielen | scherzen
  en: play | have fun, joke
mittere:
  verb: mittere, mittō, mīsī, missum
  de: schicken, werfen, loslassen | senden, gehen lassen, lassen, entsenden, wegschicken, schleudern
  en: send, throw, let go | dispatch, despatch, hurl, release
hora:
  noun: hōra, hōrae f.
  de: Stunde | Zeit, Uhrzeit
  en: hour | time
dum:
  conj: dum
  de: während, solange, bis | so lange, solange bis, so lange bis
  en: while, as long as, until | whilst, so long as, till

agere:
  verb: agere, agō, ēgī, āctum
  de: tun, treiben, handeln, verhandeln | machen, betreiben, führen, ausführen, verbringen
  en: do, drive, act | perform, carry out, lead, spend, discuss, negotiate, conduct
ducere:
  verb: dūcere, dūcō, dūxī, ductum
  de: führen, ziehen, halten für | leiten, anführen, geleiten, bringen
  en: lead, take, consider | guide, bring, draw, conduct, regard (as)
ponere:
  verb: pōnere, pōnō, posuī, positum
  de: stellen, legen, setzen | aufstellen, hinstellen, hinlegen, ablegen, abstellen, platzieren
  en: put, place, set up | set, lay, put down, lay down, pitch, position
relinquere:
  verb: relinquere, relinquō, relīquī, relictum
  de: verlassen, zurücklassen | hinterlassen, übrig lassen, übriglassen, im Stich lassen, lassen
  en: leave, leave behind | abandon, desert, relinquish
inter:
  prep: inter + acc
  de: zwischen, unter, während | inmitten
  en: between, among | amongst, during, amid, amidst

petere:
  verb: petere, petō, petīvī, petītum
  de: aufsuchen, erbitten, erstreben, angreifen | bitten (um), verlangen, fordern, streben (nach), anstreben, eilen (zu), gehen (nach), zu erreichen suchen, sich bewerben (um), ansteuern, losgehen auf
  en: make for, ask for, seek, attack | head for, beg (for), ask, request, aim at, go to, look for, demand, strive for
quaerere:
  verb: quaerere, quaerō, quaesīvī, quaesītum
  de: suchen, fragen | erwerben, erwerben wollen, sich erkundigen, untersuchen, forschen, suchen nach, erfragen
  en: look for, ask | search (for), seek, inquire, enquire, investigate
credere:
  verb: crēdere, crēdō, crēdidī, crēditum + dat/acc; thirdPersonPassive
  de: (jemandem) glauben, (jemandem) vertrauen, (jemandem etwas) anvertrauen | trauen, meinen, Glauben schenken
  en: believe (with dat.), trust (with dat.), entrust (with acc. and dat.) | have faith (in), think, suppose
intellegere:
  verb: intellegere, intellegō, intellēxī, intellēctum
  de: verstehen, erkennen, einsehen | begreifen, bemerken, merken
  en: understand, realise | realize, comprehend, grasp, perceive
male:
  adv: male
  de: schlecht (Adverb), schlimm | übel, böse
  en: badly | poorly, ill, wrongly, wickedly
  formOf: malus
