pretiosus:
  adj: pretiōsus, pretiōsa, pretiōsum
  de: kostbar, wertvoll | teuer, kostspielig, edel
  en: precious, valuable | expensive, costly, dear
  overrides: {adv superl: ""}
gemma:
  noun: gemma, gemmae f.
  de: Edelstein, Knospe | Juwel, Gemme, Schmuckstein
  en: jewel, gem, bud | precious stone, gemstone
ornamentum:
  noun: ōrnāmentum, ōrnāmentī n.
  de: Schmuckstück, Schmuck, Zierde | Zier, Verzierung, Auszeichnung, Ausrüstung, Ausstattung
  en: ornament, decoration, (plural) jewellery | jewelry, jewel, jewels, piece of jewellery, adornment, distinction, equipment
matrona:
  noun: mātrōna, mātrōnae f.
  de: (verheiratete) Frau, (vornehme) Dame | Ehefrau, Matrone, ehrbare Frau, vornehme Frau, Gattin
  en: (married) woman, lady | matron, wife, married lady
ostentare:
  verb: ostentāre, ostentō, ostentāvī, ostentātum; thirdPersonPassive
  de: (stolz) zeigen, zur Schau stellen | vorzeigen, vorführen, prahlen, prahlen mit, angeben mit, herzeigen, hinhalten
  en: show off, display | show, exhibit, flaunt, parade, boast of, hold out

celeber:
  adj: celeber, celebris, celebre; noAdverb
  de: viel besucht, berühmt | vielbesucht, belebt, gefeiert, bekannt, bevölkert, gut besucht, feierlich
  en: much visited, crowded, famous | busy, frequented, celebrated, renowned, well-known, populous, popular
humilis:
  adj: humilis, humile
  de: niedrig, unbedeutend | gering, einfach, klein, demütig, unterwürfig, bescheiden, flach
  en: low, humble | lowly, insignificant, small, poor, obscure
  overrides: {adv superl: ""}
dissimilis:
  adj: dissimilis, dissimile + gen/dat
  de: unähnlich, verschieden | ungleich, unterschiedlich, anders, andersartig
  en: unlike, different (from) | dissimilar, dissimilar to, different to
  overrides: {adv comp: "", adv superl: ""}
atrium:
  noun: ātrium, ātriī n.
  de: Atrium, Empfangshalle | Halle, Eingangshalle, Vorhalle, Empfangsraum, Hauptraum
  en: atrium, (entrance) hall | main room, reception room, reception hall, main hall
interdum:
  adv: interdum
  de: manchmal, bisweilen | zuweilen, mitunter, ab und zu, hin und wieder, gelegentlich, dann und wann
  en: sometimes, now and then | occasionally, at times, from time to time, now and again

gracilis:
  adj: gracilis, gracile; noAdverb
  de: schlank, dünn | zierlich, schmal, mager, schmächtig, grazil
  en: slender, thin | slim, slight, lean, skinny
formosus:
  adj: fōrmōsus, fōrmōsa, fōrmōsum; noAdverb
  de: schön, wohlgestaltet | hübsch, gut aussehend, gutaussehend, wohlgeformt, stattlich
  en: beautiful, handsome | good-looking, shapely, pretty, lovely, fine
argentum:
  noun: argentum, argentī n.; singularOnly
  de: Silber, Geld | Silbergeschirr, Silbergeld, Tafelsilber
  en: silver, money | silver plate, silverware
argenteus:
  adj: argenteus, argentea, argenteum; noComparison
  de: silbern, aus Silber | silbrig, versilbert, silberfarben
  en: (made of) silver | of silver, silvery
aestimare:
  verb: aestimāre, aestimō, aestimāvī, aestimātum
  de: schätzen, einschätzen, beurteilen | abschätzen, bewerten, meinen, halten für, würdigen
  en: value, estimate, judge | assess, rate, reckon, appraise, consider, evaluate, think

splendidus:
  adj: splendidus, splendida, splendidum
  de: glänzend, prächtig | strahlend, hell, leuchtend, herrlich, angesehen, glanzvoll
  en: bright, splendid | shining, brilliant, gleaming, glittering, magnificent, distinguished
splendor:
  noun: splendor, splendōris m.; singularOnly
  de: Glanz, Pracht | Ansehen, Schimmer, Helligkeit, Leuchten, Ruhm
  en: brightness, splendour | splendor, brilliance, gleam, glitter, shine, lustre, magnificence
elegans:
  adj: ēlegāns, ēlegantis
  de: geschmackvoll, fein, elegant | gewählt, vornehm, gepflegt, wählerisch
  en: tasteful, refined, elegant | fine, stylish, graceful, polished, smart
aula:
  noun: aula, aulae f.
  de: Hof (eines Fürsten), Palast | Königshof, Fürstenhof, Halle, Innenhof, Vorhof, Schloss
  en: (royal) court, palace | hall, courtyard, forecourt
cingere:
  verb: cingere, cingō, cīnxī, cīnctum
  de: umgeben, umzingeln, gürten | umgürten, umschließen, einschließen, umringen, bekränzen
  en: surround, encircle, gird | enclose, ring, encompass, wreathe, crown

illustris:
  adj: illūstris/inlūstris, illūstre/inlūstre; noAdverb
  de: berühmt, hell | angesehen, bekannt, glänzend, strahlend, leuchtend, vornehm, bedeutend, klar
  en: famous, bright | illustrious, distinguished, renowned, brilliant, clear, well-known, shining
adversarius:
  noun: adversārius, adversāriī m.
  de: Gegner | Widersacher, Feind, Gegenspieler, Rivale, Kontrahent
  en: opponent | adversary, rival, enemy, foe
subicere:
  verb: subicere, subiciō, subiēcī, subiectum
  de: unterwerfen, darunterlegen | unterordnen, unterlegen, darunter legen, legen unter, unterjochen, aussetzen
  en: subject, put under | subdue, place under, throw under, make subject, subjugate, subordinate, expose
explorare:
  verb: explōrāre, explōrō, explōrāvī, explōrātum; thirdPersonPassive
  de: erkunden, erforschen | auskundschaften, untersuchen, prüfen, ausspähen, ermitteln
  en: explore, investigate | reconnoitre, reconnoiter, scout, spy out, find out, examine, test
iussum:
  noun: iussum, iussī n.
  de: Befehl | Anordnung, Gebot, Anweisung, Auftrag, Geheiß, Weisung
  en: order, command | instruction, bidding

magnificus:
  adj: magnificus, magnifica, magnificum
  de: großartig, prächtig | prachtvoll, herrlich, prunkvoll, glänzend, grandios
  en: magnificent, grand | splendid, sumptuous, great, glorious, superb
modestus:
  adj: modestus, modesta, modestum
  de: bescheiden, maßvoll | besonnen, anständig, sittsam, gemäßigt, zurückhaltend
  en: modest, restrained | moderate, unassuming, well-behaved, temperate, humble
merere:
  verb: merēre, mereō, meruī, meritum; thirdPersonPassive
  de: verdienen | sich verdienen, erwerben, sich verdient machen, wert sein
  en: deserve, earn | merit, be worthy of, gain, win
exprimere:
  verb: exprimere, exprimō, expressī, expressum; thirdPersonPassive
  de: ausdrücken, auspressen, darstellen | herauspressen, herausdrücken, wiedergeben, nachbilden, abbilden, schildern, abnötigen
  en: express, squeeze out, portray | press out, squeeze, represent, depict, describe, extort, copy
obire:
  verb: obīre, obeō, obiī, obitum; thirdPersonPassive
  de: sterben, (eine Aufgabe) übernehmen, besuchen | entgegengehen, bereisen, aufsuchen, auf sich nehmen, besorgen, erledigen, untergehen
  en: die, take on (a task), visit | meet, go to meet, undertake, attend to, carry out, perform, travel through, pass away
