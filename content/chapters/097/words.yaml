incolere:
  verb: incolere, incolō, incoluī; thirdPersonPassive
  de: bewohnen, wohnen | siedeln, besiedeln, leben, ansässig sein, wohnen in, leben in
  en: inhabit, live (in) | dwell, dwell in, reside, reside in, occupy
pagus:
  noun: pāgus, pāgī m.
  de: Gau, Bezirk | Teilstamm, Stamm, Dorf, Landbezirk, Kanton, Distrikt
  en: district, canton | clan, village, country district, region
fertilis:
  adj: fertilis, fertile; noAdverb
  de: fruchtbar, ertragreich | ergiebig, reich
  en: fertile, fruitful | productive, rich
planities:
  noun: plānitiēs, plānitiēī f.; singularOnly
  de: Ebene, Fläche | Flachland, flaches Land, ebenes Gelände
  en: plain, level ground | flat ground, flat land, level surface, flat surface, plateau
circiter:
  adv: circiter
  de: ungefähr, etwa | circa, zirka, rund, gegen, um
  en: about, approximately | roughly, around, round about, more or less

explorator:
  noun: explōrātor, explōrātōris m.
  de: Kundschafter, Späher | Aufklärer, Spion
  en: scout, spy
praemittere:
  verb: praemittere, praemittō, praemīsī, praemissum
  de: vorausschicken | voraussenden, vorschicken, voranschicken
  en: send ahead | send on ahead, send forward, send in advance, send on, send before
profectio:
  noun: profectiō, profectiōnis f.; singularOnly
  de: Aufbruch, Abreise | Abmarsch, Abfahrt, Abzug
  en: departure | setting out, setting off, start, leaving
biduum:
  noun: bīduum, bīduī n.; singularOnly
  de: zwei Tage | Zeitraum von zwei Tagen, 2 Tage, zwei Tage lang
  en: two days | period of two days, space of two days, 2 days, for two days
alacer:
  adj: alacer, alacris, alacre
  de: munter, eifrig, freudig | lebhaft, feurig, aufgeregt, fröhlich, schwungvoll, begeistert
  en: lively, eager, cheerful | keen, brisk, spirited, quick, active, enthusiastic

commeatus:
  noun: commeātus, commeātūs m.
  de: Nachschub, Verpflegung | Zufuhr, Proviant, Versorgung, Vorräte, Lebensmittel, Transport, Urlaub
  en: supplies, provisions | supply, food supply, convoy, transport, leave
intercludere:
  verb: interclūdere, interclūdō, interclūsī, interclūsum
  de: abschneiden, versperren | absperren, sperren, blockieren, abriegeln, einschließen, trennen
  en: cut off, block | shut off, block off, blockade, bar, hinder, shut in
frumentarius:
  adj: frūmentārius, frūmentāria, frūmentārium; noComparison
  de: Getreide-, das Getreide betreffend | Getreide, zum Getreide gehörig, Korn-, Proviant-, getreidereich
  en: of grain, grain (as an adjective) | of corn, corn, relating to grain, concerning grain, for grain
horreum:
  noun: horreum, horreī n.
  de: Speicher, Scheune | Getreidespeicher, Kornspeicher, Kornkammer, Lagerhaus, Vorratskammer, Magazin
  en: granary, barn | storehouse, warehouse, store
iumentum:
  noun: iūmentum, iūmentī n.
  de: Zugtier, Lasttier | Packtier, Tragtier, Zugvieh
  en: draught animal, beast of burden | draft animal, pack animal, baggage animal, mule

hiberna:
  noun: hīberna, hībernōrum n.
  de: Winterlager | Winterquartier, Winterquartiere
  en: winter quarters, winter camp
hiemare:
  verb: hiemāre, hiemō, hiemāvī, hiemātum; intransitive
  de: überwintern | den Winter verbringen, im Winterlager liegen, im Winterlager sein
  en: spend the winter | winter, pass the winter, overwinter, be in winter quarters
pacare:
  verb: pācāre, pācō, pācāvī, pācātum
  de: unterwerfen, befrieden | bezwingen, beruhigen, zur Ruhe bringen, friedlich machen
  en: subdue, pacify | conquer, make peaceful, bring peace to, subjugate
triduum:
  noun: trīduum, trīduī n.; singularOnly
  de: drei Tage | Zeitraum von drei Tagen, 3 Tage, drei Tage lang
  en: three days | period of three days, space of three days, 3 days, for three days
recreare:
  verb: recreāre, recreō, recreāvī, recreātum
  de: erfrischen, stärken, wiederherstellen | kräftigen, beleben, wiederbeleben, erquicken, sich erholen lassen
  en: refresh, revive, restore | renew, reinvigorate, strengthen, recreate

munitio:
  noun: mūnītiō, mūnītiōnis f.
  de: Befestigung, Schanze | Befestigungsanlage, Verschanzung, Bollwerk, Schanzarbeit, Bau
  en: fortification, defences | defenses, defence, defense, fortifications, rampart, entrenchment, fortifying
castellum:
  noun: castellum, castellī n.
  de: Kastell, Festung | Fort, Burg, Stützpunkt, befestigter Platz
  en: fort, stronghold | fortress, castle, outpost
populari:
  verb: populārī, populor, populātus sum
  de: verwüsten, plündern | verheeren, ausplündern, zerstören
  en: ravage, plunder | lay waste, devastate, pillage, destroy, loot
promptus:
  adj: prōmptus, prōmpta, prōmptum
  de: bereit, entschlossen | bereitwillig, willig, griffbereit, schnell, rasch, sichtbar
  en: ready, willing | prompt, eager, quick, at hand, prepared, resolute
perpetuo:
  adv: perpetuō
  de: ununterbrochen, ständig | beständig, fortwährend, dauernd, andauernd, immer, für immer, unaufhörlich, ewig
  en: continuously, constantly | continually, perpetually, for ever, forever, always, without a break, without interruption

eruditus:
  adj: ērudītus, ērudīta, ērudītum
  de: gebildet, gelehrt | kenntnisreich, unterrichtet, ausgebildet, belesen
  en: educated, learned | well educated, well-educated, scholarly, erudite, cultured, skilled
turbidus:
  adj: turbidus, turbida, turbidum
  de: trüb, unruhig, stürmisch | trübe, aufgewühlt, verwirrt, wirr, erregt
  en: muddy, troubled, stormy | murky, cloudy, turbid, turbulent, confused, wild, disturbed
  overrides: {adv superl: ""}
demere:
  verb: dēmere, dēmō, dēmpsī, dēmptum; thirdPersonPassive
  de: wegnehmen, abnehmen | nehmen, abziehen, entfernen, beseitigen, herabnehmen
  en: take away, remove | take off, subtract, withdraw, take down
concipere:
  verb: concipere, concipiō, concēpī, conceptum; thirdPersonPassive
  de: fassen (Hoffnung, einen Plan), aufnehmen, empfangen | erfassen, auffassen, begreifen, sich vorstellen, schöpfen, abfassen
  en: conceive, take in | receive, catch, imagine, grasp, understand, absorb, form, take up
suspendere:
  verb: suspendere, suspendō, suspendī, suspēnsum
  de: aufhängen, in der Schwebe lassen | hängen, anhängen, emporheben, unterbrechen
  en: hang up, suspend | hang, keep in suspense, raise
