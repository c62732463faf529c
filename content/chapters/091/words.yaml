quin:
  conj: quīn
  de: dass (nach verneintem Zweifeln oder Hindern), ohne dass, warum nicht?, ja sogar | dass nicht, ohne zu, der nicht, vielmehr, sogar
  en: that (after negated doubting or preventing), without, why not?, indeed | but that, from, that not, who not, in fact, moreover, nay
quominus:
  conj: quōminus
  de: dass (nach Verben des Hinderns) | zu, dass nicht, damit nicht
  en: from (after verbs of preventing), so that not | that, that not, by which the less, lest
obstare:
  verb: obstāre, obstō, obstitī + dat
  de: im Weg stehen, hindern | im Wege stehen, entgegenstehen, hinderlich sein, behindern, verhindern, sich widersetzen, Widerstand leisten
  en: stand in the way (of), hinder | obstruct, block, prevent, oppose, be in the way, block the way, resist, thwart
pertimescere:
  verb: pertimēscere, pertimēscō, pertimuī; thirdPersonPassive
  de: in große Furcht geraten, sehr fürchten | fürchten, sich fürchten (vor), sich sehr fürchten (vor), in Furcht geraten, (große) Angst bekommen, erschrecken, in Angst geraten
  en: become very afraid (of), fear greatly | fear, dread, be very afraid (of), become afraid, be afraid, be frightened, become (very) frightened, take fright, be terrified
dubium:
  noun: dubium, dubiī n.; singularOnly
  de: Zweifel | Ungewissheit, Unsicherheit, Bedenken
  en: doubt | uncertainty, question

idus:
  noun: īdūs, īduum f.
  de: Iden (der 13. oder 15. Tag des Monats) | Monatsmitte
  en: Ides (the 13th or 15th day of the month) | middle of the month
haruspex:
  noun: haruspex, haruspicis m.
  de: Opferschauer, Wahrsager | Eingeweideschauer, Zeichendeuter, Seher, Weissager, Haruspex
  en: soothsayer, diviner | seer, haruspex, reader of entrails, inspector of entrails, prophet, fortune teller
praedicere:
  verb: praedīcere, praedīcō, praedīxī, praedictum; thirdPersonPassive
  de: vorhersagen, vorher sagen | voraussagen, prophezeien, weissagen, ankündigen, vorschreiben, einschärfen, warnen
  en: foretell, say beforehand | predict, prophesy, forecast, warn, forewarn, say in advance, instruct
suspicio:
  noun: suspīciō, suspīciōnis f.
  de: Verdacht, Vermutung | Argwohn, Ahnung, Misstrauen, Verdächtigung
  en: suspicion | mistrust, distrust, inkling, notion
prosper:
  adj: prōsper, prōspera, prōsperum
  de: günstig, glücklich | erfolgreich, erwünscht, gedeihlich, glückbringend
  en: favourable, successful | favorable, fortunate, prosperous, lucky, propitious
  overrides: {nom sg m: "prōsper, prōsperus"}

coniurare:
  verb: coniūrāre, coniūrō, coniūrāvī, coniūrātum; intransitive
  de: sich verschwören | verschwören, gemeinsam schwören, zusammen schwören, eine Verschwörung bilden, sich verbünden
  en: conspire, plot | swear together, form a conspiracy, band together, take an oath together
coniurati:
  noun: coniūrātī, coniūrātōrum m.
  de: (die) Verschwörer | Verschworene, Verschworenen
  en: conspirators | plotters
pugio:
  noun: pūgiō, pūgiōnis m.
  de: Dolch
  en: dagger | poniard, dirk
inermis:
  adj: inermis, inerme; noComparison
  de: unbewaffnet, wehrlos | waffenlos, ohne Waffen, schutzlos
  en: unarmed, defenceless | defenseless, without weapons, weaponless, helpless
repugnare:
  verb: repugnāre, repugnō, repugnāvī, repugnātum + dat
  de: Widerstand leisten, sich widersetzen | sich wehren (gegen), widerstehen, sich sträuben, widerstreben, widersprechen, ankämpfen (gegen), im Widerspruch stehen
  en: fight back, resist | oppose, fight against, struggle against, object (to), contradict, be inconsistent (with)

percutere:
  verb: percutere, percutiō, percussī, percussum
  de: (heftig) treffen, durchbohren, erschüttern | schlagen, stoßen, durchstoßen, erstechen, erschlagen, töten
  en: strike, pierce, shock | hit, strike hard, stab, run through, beat, kill, strike down
ictus:
  noun: ictus, ictūs m.
  de: Schlag, Stoß, Stich | Hieb, Treffer, Wurf, Schuss
  en: blow, stroke, thrust | hit, stab, strike, impact, wound
concidere:
  verb: concidere, concidō, concidī; intransitive
  de: zusammenbrechen, einstürzen | zusammenfallen, zusammenstürzen, niederstürzen, zu Boden fallen, niederfallen, umfallen, fallen, stürzen
  en: collapse, fall down | fall, tumble down, fall to the ground, drop, break down, perish
pavor:
  noun: pavor, pavōris m.
  de: Angst, Entsetzen | Furcht, Schrecken, Schreck, Panik, Zittern
  en: panic, fear | terror, dread, fright, alarm, trembling
unicus:
  adj: ūnicus, ūnica, ūnicum; noComparison
  de: einzig, einzigartig | alleinig, einmalig, außerordentlich, unvergleichlich, einziger
  en: only, unique | sole, single, one and only, unparalleled, singular

formido:
  noun: formīdō, formīdinis f.
  de: Furcht, Grauen | Angst, Schrecken, Entsetzen, Grausen, Schreckbild
  en: dread, terror | fear, horror, fright, alarm, awe
opponere:
  verb: oppōnere, oppōnō, opposuī, oppositum
  de: entgegenstellen, einwenden | entgegensetzen, gegenüberstellen, entgegenhalten, in den Weg stellen, davorstellen
  en: set against, put in the way, object | oppose, place against, put against, place opposite, put opposite, place in front, put in front, say in reply
revenire:
  verb: revenīre, reveniō, revēnī, reventum; intransitive
  de: zurückkommen | zurückkehren, wiederkommen, heimkommen, heimkehren, wiederkehren
  en: come back, return | come again, come home, get back
incommodum:
  noun: incommodum, incommodī n.
  de: Nachteil, Unannehmlichkeit, Niederlage | Schaden, Unglück, Unbequemlichkeit, Beschwerlichkeit, Verlust, Missgeschick
  en: disadvantage, inconvenience, setback | trouble, harm, misfortune, loss, defeat, drawback, discomfort, damage
praestans:
  adj: praestāns, praestantis; noAdverb
  de: hervorragend, vorzüglich | ausgezeichnet, vortrefflich, herausragend, überragend, außerordentlich, außergewöhnlich
  en: outstanding, excellent | distinguished, exceptional, pre-eminent, eminent, superior, remarkable

conscientia:
  noun: cōnscientia, cōnscientiae f.; singularOnly
  de: Gewissen, Bewusstsein, Mitwissen | Mitwisserschaft, Schuldbewusstsein, Kenntnis
  en: conscience, awareness, shared knowledge | consciousness, knowledge, complicity, sense of guilt
fulgor:
  noun: fulgor, fulgōris m.
  de: Glanz, Blitzen | Leuchten, Schimmer, Funkeln, Strahlen, Blitz, Schein, Helligkeit
  en: brightness, flash | gleam, glitter, brilliance, radiance, splendour, splendor, lightning, glare, shine
manare:
  verb: mānāre, mānō, mānāvī, mānātum; intransitive thirdPersonOnly
  de: fließen, sich verbreiten | rinnen, strömen, tropfen, triefen, sickern, sich ausbreiten, entspringen
  en: flow, spread | drip, trickle, run, stream, pour, ooze, seep
decorus:
  adj: decōrus, decōra, decōrum
  de: ehrenvoll, schicklich, schön | anständig, angemessen, passend, geziemend, anmutig, stattlich, geschmückt, ehrenhaft
  en: honourable, fitting, handsome | honorable, proper, right, seemly, becoming, suitable, graceful, beautiful, glorious, noble
  overrides: {comp: "", superl: ""}
vulgo:
  adv: vulgō
  de: allgemein, gewöhnlich | gemeinhin, im Allgemeinen, überall, in der Regel, üblicherweise, massenhaft, öffentlich
  en: commonly, generally | usually, widely, everywhere, publicly, universally, popularly, in general
