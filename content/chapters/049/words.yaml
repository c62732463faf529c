comprehendere:
  verb: comprehendere, comprehendō, comprehendī, comprehēnsum
  de: ergreifen, festnehmen, begreifen | fassen, erfassen, verhaften, packen, fangen, gefangen nehmen, ertappen, verstehen, umfassen
  en: seize, arrest, understand | catch, grasp, capture, take hold of, apprehend, comprehend, include
vincire:
  verb: vincīre, vinciō, vīnxī, vīnctum
  de: fesseln, binden | festbinden, anbinden, zusammenbinden, umwinden, in Fesseln legen
  en: bind, tie up | tie, fetter, chain, chain up, shackle, fasten
catena:
  noun: catēna, catēnae f.
  de: Kette | Fessel
  en: chain | fetter, shackle
adducere:
  verb: addūcere, addūcō, addūxī, adductum
  de: heranführen, veranlassen | hinführen, herbeiführen, herführen, führen, bringen, hinbringen, herbringen, mitbringen, bewegen, verleiten
  en: lead to, bring, induce | lead, lead up, bring to, bring along, take to, prompt, persuade, influence, lead on
incola:
  noun: incola, incolae m.
  de: Einwohner, Bewohner | Einwohnerin, Bewohnerin
  en: inhabitant | resident, dweller

damnare:
  verb: damnāre, damnō, damnāvī, damnātum
  de: verurteilen | verdammen, schuldig sprechen, missbilligen
  en: condemn | sentence, convict, find guilty, damn
vinculum:
  noun: vinculum, vinculī n.
  de: Fessel, Band, (Plural) Gefängnis | Fesseln, Strick, Kette, Haft
  en: bond, fetter, (plural) prison | chain, chains, bonds, fetters, tie, band, shackle, imprisonment
amphitheatrum:
  noun: amphitheātrum, amphitheātrī n.
  de: Amphitheater
  en: amphitheatre | amphitheater
spectaculum:
  noun: spectāculum, spectāculī n.
  de: Schauspiel, Vorstellung | Anblick, Aufführung, Vorführung, Schau, Spektakel, Veranstaltung, Darbietung
  en: show, spectacle | sight, performance, public show, display
vulgus:
  noun: vulgus, vulgī n.; singularOnly
  de: (das einfache) Volk, Menge | einfaches Volk, Masse, große Masse, breite Masse, Volksmenge, Menschenmenge, Pöbel, Leute
  en: (the) common people, crowd | people, mob, masses, public, multitude, rabble, ordinary people

permovere:
  verb: permovēre, permoveō, permōvī, permōtum
  de: (tief) bewegen, beunruhigen, veranlassen | rühren, erregen, erschüttern, beeindrucken, aufregen, heftig bewegen, stark bewegen
  en: move (deeply), alarm, induce | deeply move, stir, stir up, upset, disturb, affect, influence, persuade, prompt, excite
gemitus:
  noun: gemitus, gemitūs m.
  de: Stöhnen, Seufzen | Seufzer, Ächzen, Klage, Wehklagen, Gestöhn, Jammern
  en: groan, sigh | groaning, sighing, moan, moaning, lament
spina:
  noun: spīna, spīnae f.
  de: Dorn | Stachel, Gräte, Rückgrat
  en: thorn | prickle, spine, backbone
extrahere:
  verb: extrahere, extrahō, extrāxī, extractum
  de: herausziehen | hinausziehen, rausziehen, hervorziehen, herausholen, herausreißen, herausschleppen, in die Länge ziehen
  en: pull out, drag out | draw out, extract, take out, remove, prolong
sanare:
  verb: sānāre, sānō, sānāvī, sānātum
  de: heilen | gesund machen, kurieren, wiederherstellen
  en: heal, cure | make well, restore to health, remedy

afficere:
  verb: afficere/adficere, afficiō/adficiō, affēcī/adfēcī, affectum/adfectum
  de: erfüllen (mit), versehen (mit) | ausstatten (mit), behandeln, antun, zufügen, einwirken (auf), beeinflussen
  en: fill (with a feeling), affect | fill with, affect with, treat (with), afflict (with), influence, move
agnoscere:
  verb: agnōscere/adgnōscere, agnōscō/adgnōscō, agnōvī/adgnōvī, agnitum/adgnitum
  de: wiedererkennen, erkennen, anerkennen | wieder erkennen, wahrnehmen
  en: recognise, acknowledge | recognize, identify, know again
memor:
  adj: memor, memoris + gen; noComparison
  de: in Erinnerung (an), denkend (an) | eingedenk, sich erinnernd (an), erinnernd, im Gedanken (an), dankbar
  en: mindful (of), remembering | recalling, grateful, aware (of)
attonitus:
  adj: attonitus, attonita, attonitum; noComparison
  de: verblüfft, bestürzt | wie vom Donner gerührt, erstaunt, entsetzt, erschüttert, betäubt, fassungslos, sprachlos, erschrocken
  en: astonished, stunned | thunderstruck, amazed, astounded, shocked, dazed, dumbfounded
erga:
  prep: ergā + acc
  de: gegenüber, (freundlich) gegen | zu, für
  en: towards (a person) | toward, for, to, in relation to

natio:
  noun: nātiō, nātiōnis f.
  de: Volk, Volksstamm | Stamm, Nation, Völkerschaft
  en: nation, tribe | people, race
diversus:
  adj: dīversus, dīversa, dīversum
  de: verschieden, entgegengesetzt | unterschiedlich, verschiedenartig, gegensätzlich, abgewandt, entlegen, feindlich
  en: different, opposite | diverse, various, contrary, separate, opposed, distinct
patrius:
  adj: patrius, patria, patrium; noComparison
  de: väterlich, heimisch | des Vaters, heimatlich, vaterländisch, ererbt, angestammt, einheimisch
  en: father's, ancestral, native | paternal, fatherly, of a father, of one's father, of one's country, inherited
universus:
  adj: ūniversus, ūniversa, ūniversum; noComparison
  de: gesamt, ganz, (Plural) alle zusammen | sämtlich, sämtliche, alle, allgemein
  en: whole, entire, (plural) all together | all, universal, general, complete
mundus:
  noun: mundus, mundī m.
  de: Welt, Weltall | Universum, Kosmos, All, Erde, Weltordnung
  en: world, universe | cosmos, earth, heavens

versus:
  noun: versus, versūs m.
  de: Vers, Zeile | Verszeile, Reihe, Linie
  en: line (of poetry), verse | line of verse, row
omittere:
  verb: omittere, omittō, omīsī, omissum; thirdPersonPassive
  de: aufgeben, übergehen, unterlassen | auslassen, weglassen, loslassen, beiseitelassen, beiseite lassen, fallen lassen, sein lassen
  en: give up, leave out, let go | omit, abandon, pass over, neglect, disregard, lay aside, drop, leave off
ter:
  adv: ter
  de: dreimal | drei Mal, 3-mal
  en: three times | thrice, 3 times
nimium:
  adv: nimium
  de: zu sehr, zu viel, allzu | zu, allzu sehr, übermäßig, zuviel
  en: too much, too | excessively, overly
scilicet:
  adv: scīlicet
  de: natürlich, selbstverständlich, nämlich | freilich, offenbar, versteht sich, das heißt, gewiss, allerdings
  en: of course, evidently, namely | naturally, obviously, clearly, certainly, no doubt, that is to say, that is
