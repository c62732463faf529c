omnis:
  adj: omnis, omne; noComparison
  de: (Plural) alle, jeder, ganz | all, alles, jede, jedes, gesamt, sämtliche
  en: all, every, whole | each, everyone, everybody, everything, entire
fortis:
  adj: fortis, forte
  de: tapfer, stark | mutig, kräftig, energisch
  en: brave, strong | courageous, valiant, bold
pons:
  noun: pōns, pontis m.
  de: Brücke | Steg
  en: bridge
rumpere:
  verb: rumpere, rumpō, rūpī, ruptum
  de: zerbrechen, zerreißen, abbrechen | brechen, durchbrechen, einreißen, abreißen, sprengen
  en: break, burst, break down | tear, break through, break open, snap, rupture
consul:
  noun: cōnsul, cōnsulis m.
  de: Konsul | Consul
  en: consul

gravis:
  adj: gravis, grave
  de: schwer, ernst, bedeutend | gewichtig, wichtig, schwerwiegend, ernsthaft, schlimm, würdevoll
  en: heavy, serious, important | grave, severe, weighty, dignified
brevis:
  adj: brevis, breve
  de: kurz | knapp
  en: short, brief | concise
epistula:
  noun: epistula/epistola, epistulae/epistolae f.
  de: Brief | Schreiben
  en: letter (to someone) | epistle
sustinere:
  verb: sustinēre, sustineō, sustinuī; thirdPersonPassive
  de: aushalten, standhalten, stützen | ertragen, tragen, aufhalten, hochhalten, aufrechthalten, aufrechterhalten
  en: withstand, bear, hold up | endure, support, sustain, hold out against, hold back, hold off, stand
crimen:
  noun: crīmen, crīminis n.
  de: Vorwurf, Anklage, Verbrechen | Beschuldigung, Anschuldigung, Anklagepunkt, Vergehen, Schuld
  en: charge, accusation, crime | allegation, offence, offense, guilt, reproach

acer:
  adj: ācer, ācris, ācre
  de: scharf, heftig, energisch | spitz, hitzig, erbittert, eifrig, leidenschaftlich, feurig
  en: sharp, fierce, keen | eager, bitter, violent, energetic, spirited
celer:
  adj: celer, celeris, celere
  de: schnell, rasch | flink, geschwind, eilig, zügig
  en: quick, swift, fast | speedy, rapid
auris:
  noun: auris, auris f.
  de: Ohr | Gehör
  en: ear
adulescens:
  noun: adulēscēns/adolēscēns, adulēscentis/adolēscentis m.
  de: junger Mann, Jugendlicher | Jüngling, Heranwachsender, junge Mann, Jugendliche, jung
  en: young man, youth | adolescent, young person, teenager, young
praestare:
  verb: praestāre, praestō, praestitī, praestātūrus + dat/acc
  de: übertreffen (mit Dat.), leisten (mit Akk.), zeigen (mit Akk.) | erweisen, beweisen, erfüllen, gewähren, überlegen sein, voranstehen, sich auszeichnen
  en: surpass (with dat.), perform (with acc.), show (with acc.) | excel, outdo, be superior (to), be better than, stand out, provide, display, fulfil, fulfill

ingens:
  adj: ingēns, ingentis; noComparison
  de: riesig, gewaltig, ungeheuer | ungeheuer groß, riesengroß, enorm, sehr groß
  en: huge, enormous | vast, immense, gigantic, massive, mighty, very large
felix:
  adj: fēlīx, fēlīcis
  de: glücklich, erfolgreich | glückbringend, Glück bringend, vom Glück begünstigt, fruchtbar
  en: happy, lucky, successful | fortunate, blessed, fruitful
audax:
  adj: audāx, audācis
  de: kühn, frech | verwegen, wagemutig, mutig, waghalsig, dreist, tollkühn
  en: bold, daring | audacious, reckless, rash, cheeky, brave
circum:
  prep: circum + acc
  de: um … herum, rings um | um, um herum, ringsum, rund um, ringsumher
  en: around | round, about, round about
prohibere:
  verb: prohibēre, prohibeō, prohibuī, prohibitum
  de: fernhalten, abhalten, hindern | verhindern, verbieten, abwehren, fern halten
  en: keep away, prevent, forbid | keep off, keep from, stop, hinder, prohibit, hold back, ward off

facilis:
  adj: facilis, facile
  de: leicht (zu tun), einfach | mühelos, umgänglich
  en: easy | simple, effortless, easy to do
difficilis:
  adj: difficilis, difficile
  de: schwierig, schwer (zu tun) | mühsam, beschwerlich, kompliziert
  en: difficult, hard (to do) | troublesome, tough
lingua:
  noun: lingua, linguae f.
  de: Sprache, Zunge | Rede
  en: language, tongue | speech
similis:
  adj: similis, simile + gen/dat
  de: ähnlich | gleichartig, vergleichbar
  en: similar (to), like | alike, resembling
desinere:
  verb: dēsinere, dēsinō, dēsiī, dēsitum; intransitive
  de: aufhören | ablassen, enden, unterlassen
  en: stop (doing), cease | leave off, desist, end, finish

nobilis:
  adj: nōbilis, nōbile; noAdverb
  de: vornehm, adlig, berühmt | adelig, edel, bekannt, angesehen
  en: noble, famous | well-known, well known, renowned, distinguished, of noble birth, high-born, aristocratic
incolumis:
  adj: incolumis, incolume; noComparison
  de: unversehrt, wohlbehalten | unverletzt, heil, unbeschädigt
  en: unharmed, safe | unhurt, uninjured, safe and sound, unscathed, intact, undamaged
ops:
  noun: ops, opis f.; consonantStem
  de: Hilfe, Kraft, (Plural) Reichtum, (Plural) Macht | Stärke, Beistand, Mittel, Vermögen, Schätze, Reichtümer, Einfluss, Streitkräfte
  en: help, strength, (plural) wealth, (plural) power | aid, assistance, support, might, resources, riches, means, influence
  overrides: {nom sg: "", dat sg: "", voc sg: ""}
carere:
  verb: carēre, careō, caruī + abl
  de: nicht haben, frei sein (von), entbehren | verzichten (auf), verzichten müssen, ohne etwas sein, vermissen
  en: lack, be without, be free (from) | not have, do without, go without, be free of, miss
parere-bear:
  verb: parere, pariō, peperī, partum; thirdPersonPassive
  de: zur Welt bringen, hervorbringen, erwerben | gebären, auf die Welt bringen, erzeugen, schaffen, verschaffen, gewinnen
  en: give birth (to), produce, gain | bear, bring forth, create, acquire, win, obtain
