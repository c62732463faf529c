munire:
  verb: mūnīre, mūniō, mūnīvī, mūnītum
  de: befestigen, (eine Straße) bauen, schützen | sichern, verschanzen, anlegen, bahnen
  en: fortify, build (a road), protect | defend, strengthen, secure, construct
faber:
  noun: faber, fabrī m.
  de: Handwerker, Schmied | Arbeiter, Bauarbeiter, Zimmermann, Baumeister
  en: craftsman, workman, smith | artisan, worker, builder, carpenter, blacksmith, engineer
  overrides: { gen pl: "fabrōrum, fabrum" }
lapis:
  noun: lapis, lapidis m.
  de: Stein | Meilenstein, Grenzstein
  en: stone | milestone, rock
sternere:
  verb: sternere, sternō, strāvī, strātum
  de: ausbreiten, pflastern, niederwerfen | hinbreiten, streuen, hinstreuen, bestreuen, bedecken, niederstrecken, ebnen
  en: spread (out), pave, knock down | strew, scatter, cover, lay low, throw down, strike down, level, lay out
rectus:
  adj: rēctus, rēcta, rēctum
  de: gerade, richtig | recht, aufrecht, direkt, korrekt, geradlinig
  en: straight, right | correct, direct, upright, proper

fossa:
  noun: fossa, fossae f.
  de: Graben | Kanal, Grube
  en: ditch, trench | moat, channel
arena:
  noun: arēna/harēna, arēnae/harēnae f.
  de: Sand, Kampfplatz | Arena, Sandplatz, Kampfbahn
  en: sand, arena
miscere:
  verb: miscēre, misceō, miscuī, mixtum/mistum
  de: mischen, verwirren | vermischen, mengen, vermengen, durcheinanderbringen, in Verwirrung bringen
  en: mix, confuse | mingle, blend, mix up, stir up, throw into confusion
addere:
  verb: addere, addō, addidī, additum; thirdPersonPassive
  de: hinzufügen | dazugeben, hinzugeben, hinzutun, beifügen, anfügen, zufügen, ergänzen, addieren
  en: add | add on, add to, attach, give in addition
tegere:
  verb: tegere, tegō, tēxī, tēctum
  de: bedecken, schützen, verbergen | decken, zudecken, verdecken, beschützen, verstecken, verhüllen
  en: cover, protect, hide | conceal, shelter, shield, cover up

carrus:
  noun: carrus, carrī m.
  de: Karren, Wagen | Karre, Fuhrwerk, Lastwagen
  en: cart, wagon | waggon
onus:
  noun: onus, oneris n.
  de: Last, Ladung | Bürde, Fracht, Belastung
  en: load, burden | cargo, freight
pondus:
  noun: pondus, ponderis n.
  de: Gewicht | Last, Schwere, Masse, Bedeutung
  en: weight | burden, heaviness, mass, importance
firmus:
  adj: firmus, firma, firmum
  de: fest, stark, zuverlässig | sicher, stabil, kräftig, standhaft, dauerhaft
  en: firm, strong, reliable | solid, stable, sturdy, steady, secure, steadfast
super:
  prep: super + acc
  de: über, (oben) auf | oberhalb, über hinaus
  en: over, above, on top of | on, upon, beyond, onto

exstruere:
  verb: exstruere/extruere, exstruō/extruō, exstrūxī/extrūxī, exstrūctum/extrūctum; thirdPersonPassive
  de: errichten, aufschichten | bauen, erbauen, aufbauen, aufhäufen, auftürmen
  en: build, pile up | construct, erect, build up, put up, heap up, raise
columna:
  noun: columna, columnae f.
  de: Säule | Pfeiler
  en: column, pillar
viator:
  noun: viātor, viātōris m.
  de: Reisender, Wanderer | Reisende, Wandersmann
  en: traveller | traveler, wayfarer
perficere:
  verb: perficere, perficiō, perfēcī, perfectum; thirdPersonPassive
  de: vollenden, fertigstellen, durchsetzen | ausführen, beenden, fertig machen, fertig stellen, zustande bringen, erreichen, bewirken
  en: complete, finish, achieve | accomplish, carry out, bring about, perfect
utilis:
  adj: ūtilis, ūtile
  de: nützlich, brauchbar | vorteilhaft, tauglich, hilfreich
  en: useful | helpful, beneficial, advantageous, profitable

provincia:
  noun: prōvincia, prōvinciae f.
  de: Provinz | Amtsbereich, Aufgabenbereich
  en: province | sphere of duty
iungere:
  verb: iungere, iungō, iūnxī, iūnctum
  de: verbinden, vereinigen | vereinen, zusammenfügen, verknüpfen, anspannen
  en: join, unite | connect, link, join together, yoke, harness
dividere:
  verb: dīvidere, dīvidō, dīvīsī, dīvīsum
  de: teilen, trennen | aufteilen, einteilen, verteilen, zerteilen
  en: divide, separate | share, share out, split, distribute
deducere:
  verb: dēdūcere, dēdūcō, dēdūxī, dēductum
  de: hinabführen, wegführen, geleiten | herabführen, hinunterführen, hinführen, fortführen, abführen, begleiten, abbringen
  en: lead down, lead away, escort | bring down, take down, take away, withdraw, accompany, launch
fere:
  adv: ferē
  de: fast, ungefähr, meistens | beinahe, etwa, nahezu, meist, in der Regel
  en: almost, about, usually | nearly, roughly, approximately, generally, mostly

propinquus:
  adj: propinquus, propinqua, propinquum; noAdverb
  de: nahe, verwandt, (als Substantiv) Verwandter | nah, benachbart, nahe gelegen, nahegelegen, Verwandte, Angehöriger
  en: nearby, related, (as a noun) relative | near, close, neighbouring, neighboring, relation, kinsman
familiaris:
  adj: familiāris, familiāre
  de: vertraut, zum Haus gehörig, (als Substantiv) Freund | befreundet, eng befreundet, häuslich, Vertrauter, enger Freund, bekannt, freundschaftlich
  en: familiar, of the household, (as a noun) close friend | friend, friendly, intimate, domestic, household, relative, relation
vitium:
  noun: vitium, vitiī n.
  de: Fehler, Laster | Mangel, schlechte Eigenschaft, Schwäche, Makel
  en: fault, vice | flaw, defect, failing, weakness
venia:
  noun: venia, veniae f.; singularOnly
  de: Verzeihung, Nachsicht, Erlaubnis | Vergebung, Gnade, Gefallen, Gefälligkeit
  en: pardon, forgiveness, permission | mercy, indulgence, favour, favor, leave
vere:
  adv: vērē
  de: wirklich, wahrheitsgemäß | wahrhaft, wahrhaftig, tatsächlich, richtig, aufrichtig, in Wahrheit, wahrlich
  en: truly, truthfully | really, rightly, correctly, honestly, genuinely
