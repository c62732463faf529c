aquaeductus:
  noun: aquaeductus, aquaeductūs m.
  de: Wasserleitung, Aquädukt
  en: aqueduct | water channel, conduit, water conduit
reficere:
  verb: reficere, reficiō, refēcī, refectum
  de: ausbessern, wiederherstellen, (wieder) stärken | reparieren, erneuern, wieder aufbauen, wiederaufbauen, instand setzen, erfrischen, kräftigen
  en: repair, restore, refresh | rebuild, mend, renew, remake, revive, fix
construere:
  verb: cōnstruere, cōnstruō, cōnstrūxī, cōnstrūctum; thirdPersonPassive
  de: bauen, errichten, aufschichten | erbauen, aufbauen, aufhäufen, anhäufen, zusammenfügen, konstruieren, auftürmen
  en: build, construct, pile up | erect, heap up, put together, put up
censor:
  noun: cēnsor, cēnsōris m.
  de: Zensor (Beamter für Bürgerlisten, Sitten und Bauaufträge) | Censor, Sittenrichter, Kritiker
  en: censor (magistrate for the census, morals and public contracts) | critic
purus:
  adj: pūrus, pūra, pūrum
  de: rein, sauber | klar, pur, unvermischt, unbefleckt, lauter, unschuldig
  en: pure, clean | clear, spotless, unstained, plain, unmixed, innocent

amnis:
  noun: amnis, amnis m.
  de: Strom, Fluss | Gewässer, Strömung, Wasserlauf
  en: river, stream | torrent, current
fluere:
  verb: fluere, fluō, flūxī; intransitive
  de: fließen, strömen | rinnen, triefen, dahinfließen, zerfließen
  en: flow, stream | run, pour, drip
haurire:
  verb: haurīre, hauriō, hausī, haustum; thirdPersonPassive
  de: schöpfen, austrinken, verschlingen | ausschöpfen, herausschöpfen, leeren, trinken, einsaugen, aufnehmen, verschlucken
  en: draw (water), drain, swallow | scoop up, draw up, draw out, drink, drink up, drink in, swallow up, devour, scoop
perducere:
  verb: perdūcere, perdūcō, perdūxī, perductum
  de: hinführen, (ans Ziel) bringen, leiten | führen, hinbringen, hindurchführen, geleiten, hinleiten, fortführen, anlegen, verleiten
  en: lead (to), bring (to) | lead through, conduct, guide, carry, convey, extend, prolong, take
secundum:
  prep: secundum + acc
  de: entlang, gemäß, (gleich) nach | längs, an entlang, entsprechend, zufolge, laut, nächst
  en: along, according to, (just) after | alongside, in accordance with, following, next to, beside, by

distribuere:
  verb: distribuere, distribuō, distribuī, distribūtum; thirdPersonPassive
  de: verteilen, einteilen | austeilen, aufteilen, zuteilen
  en: distribute, divide (up) | share out, hand out, allot, assign, give out, share
balneum:
  noun: balneum, balneī n.
  de: Bad | Badezimmer, Badehaus, Badeanstalt, Baderaum
  en: bath, bathhouse | bathroom, baths, bath house
aedilis:
  noun: aedīlis, aedīlis m.
  de: Ädil (Beamter für Märkte, Straßen und Spiele)
  en: aedile (magistrate for markets, streets and games) | edile
locare:
  verb: locāre, locō, locāvī, locātum
  de: aufstellen, in Auftrag geben, vermieten | stellen, setzen, legen, hinstellen, platzieren, errichten, verpachten, vergeben, verdingen, unterbringen
  en: place, contract out, hire out | put, set, set up, position, station, locate, lease, let, rent out, let out
sumptus:
  noun: sūmptus, sūmptūs m.
  de: Aufwand, Kosten | Ausgabe, Ausgaben, Unkosten, Kostenaufwand, Aufwendung
  en: expense, cost | expenses, costs, expenditure, outlay, spending

administrare:
  verb: administrāre, administrō, administrāvī, administrātum; thirdPersonPassive
  de: verwalten, leiten | lenken, führen, besorgen, ausführen, regieren, durchführen, verrichten
  en: govern, manage | administer, run, direct, conduct, look after, carry out, attend to
utilitas:
  noun: ūtilitās, ūtilitātis f.
  de: Nutzen, Vorteil | Nützlichkeit, Brauchbarkeit, Wohl, Interesse, Tauglichkeit
  en: usefulness, advantage | benefit, use, utility, profit, interest, expediency
materia:
  noun: māteria, māteriae f.
  de: Bauholz, Material, Stoff | Holz, Baumaterial, Baustoff, Materie, Rohstoff, Nutzholz, Thema, Gegenstand
  en: timber, material, subject matter | wood, matter, building material, substance, stuff, subject, topic
pridem:
  adv: prīdem
  de: längst, vor langer Zeit | schon längst, seit Langem, schon lange, lange, vor Langem, früher, einst
  en: long ago, long since | a long time ago, for a long time, some time ago, previously, formerly
repentinus:
  adj: repentīnus, repentīna, repentīnum; noComparison
  de: plötzlich (Adjektiv), unerwartet | unvermutet, überraschend, jäh, unverhofft
  en: sudden, unexpected | abrupt, hasty, unforeseen

altitudo:
  noun: altitūdō, altitūdinis f.
  de: Höhe, Tiefe | Erhabenheit
  en: height, depth | altitude, loftiness
latitudo:
  noun: lātitūdō, lātitūdinis f.
  de: Breite | Weite, Ausdehnung
  en: width, breadth | extent, broadness
nonaginta:
  num: nōnāgintā
  de: neunzig | 90
  en: ninety | 90
arvum:
  noun: arvum, arvī n.
  de: Feld, Ackerland | Acker, Flur, Saatfeld, Gefilde, Land
  en: (ploughed) field, farmland | plowed field, arable land, ploughland, ploughed land, land, cultivated land
subitus:
  adj: subitus, subita, subitum; noComparison
  de: plötzlich (Adjektiv), unvermutet | unerwartet, überraschend, jäh, dringend, unverhofft
  en: sudden, unexpected | abrupt, hasty, unforeseen

tingere:
  verb: tingere/tinguere, tingō/tinguō, tīnxī, tīnctum
  de: färben, eintauchen, benetzen | befeuchten, tränken, nass machen, einfärben, tauchen, anfeuchten
  en: dye, dip, wet | colour, color, stain, tinge, moisten, soak, tint
palma:
  noun: palma, palmae f.
  de: Palme, Siegespreis, Handfläche | Palmzweig, Siegespalme, Sieg, flache Hand, Hand, Dattelpalme
  en: palm (tree), prize (of victory), palm of the hand | palm branch, victory, hand, first prize, date palm
virilis:
  adj: virīlis, virīle
  de: männlich, mannhaft | mutig, tapfer, des Mannes, eines Mannes, erwachsen
  en: of a man, manly | male, masculine, virile, brave, adult, of manhood
  overrides: {comp: "", superl: ""}
demens:
  adj: dēmēns, dēmentis
  de: wahnsinnig, unvernünftig | verrückt, von Sinnen, unsinnig, töricht, sinnlos, irre, verblendet
  en: mad, senseless | insane, crazy, out of one's mind, demented, foolish, reckless
temere:
  adv: temere
  de: unüberlegt, blindlings | leichtfertig, unbesonnen, planlos, aufs Geratewohl, ohne Grund, grundlos, zufällig, leichtsinnig, ohne Weiteres, voreilig
  en: rashly, blindly | recklessly, thoughtlessly, at random, by chance, without thinking, heedlessly, without reason, hastily, carelessly
