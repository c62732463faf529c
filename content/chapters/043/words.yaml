vallis:
  noun: vallis/vallēs, vallis f.
  de: Tal
  en: valley | vale
angustus:
  adj: angustus, angusta, angustum
  de: eng, schmal | knapp, beengt, begrenzt
  en: narrow | tight, confined, cramped, limited
includere:
  verb: inclūdere, inclūdō, inclūsī, inclūsum
  de: einschließen, einsperren | umschließen, einfügen
  en: shut in, lock up | enclose, confine, imprison, shut up, lock in, trap, include
circumvenire:
  verb: circumvenīre, circumveniō, circumvēnī, circumventum
  de: umzingeln, umringen | umstellen, einkreisen, umgeben, einschließen, bedrängen, hintergehen
  en: surround, encircle | beset, cheat, outflank
undique:
  adv: undique
  de: von allen Seiten, auf allen Seiten | von überall, von überall her, von überallher, überallher, ringsum
  en: from all sides, on all sides | from every side, on every side, from everywhere, from all directions, all around, all round

angustiae:
  noun: angustiae, angustiārum f.
  de: Engpass, Enge, Notlage | Engpaß, Engstelle, Schwierigkeit, Schwierigkeiten, Not, Bedrängnis
  en: (narrow) pass, narrowness, difficulties | narrows, defile, narrow place, strait, straits, difficulty
armatus:
  adj: armātus, armāta, armātum; noComparison
  de: bewaffnet | gerüstet, in Waffen, Bewaffneter
  en: armed | in arms, under arms, armed man
clades:
  noun: clādēs, clādis f.
  de: Niederlage, Unglück | Katastrophe, Schaden, Verlust, Unheil
  en: defeat, disaster | catastrophe, loss, calamity, destruction
iugum:
  noun: iugum, iugī n.
  de: Joch, Bergrücken | Gebirgskamm, Bergkamm, Gespann
  en: yoke, (mountain) ridge | team, pair
pudor:
  noun: pudor, pudōris m.; singularOnly
  de: Scham, Ehrgefühl | Schamgefühl, Anstand, Scheu, Schande
  en: shame, sense of honour | sense of honor, sense of shame, modesty, decency

legatus:
  noun: lēgātus, lēgātī m.
  de: Gesandter, Legat | Gesandte, Abgesandter, Botschafter, Unterfeldherr, Unterhändler, Bevollmächtigter
  en: envoy, legate | ambassador, deputy, commander, lieutenant, officer
proponere:
  verb: prōpōnere, prōpōnō, prōposuī, prōpositum
  de: vorschlagen, vorlegen, in Aussicht stellen | darlegen, vorstellen, ausstellen, anbieten, vor Augen stellen, bekannt machen
  en: propose, put forward, offer | suggest, set out, set forth, display, present
acerbus:
  adj: acerbus, acerba, acerbum
  de: bitter, herb, schmerzlich | sauer, hart, grausam, rücksichtslos, streng, unreif
  en: bitter, harsh, painful | sour, sharp, cruel, severe, grievous, unripe
revocare:
  verb: revocāre, revocō, revocāvī, revocātum
  de: zurückrufen | zurückholen, abberufen, widerrufen
  en: call back, recall | summon back, bring back, revoke
interim:
  adv: interim
  de: inzwischen, unterdessen | währenddessen, in der Zwischenzeit, mittlerweile, einstweilen, indessen
  en: meanwhile, in the meantime | meantime, for the time being

inopia:
  noun: inopia, inopiae f.; singularOnly
  de: Mangel, Not | Armut, Knappheit, Mittellosigkeit
  en: lack, need | shortage, scarcity, want, poverty
desperare:
  verb: dēspērāre, dēspērō, dēspērāvī, dēspērātum; thirdPersonPassive
  de: verzweifeln, die Hoffnung aufgeben | verzweifeln an, die Hoffnung verlieren, aufgeben
  en: despair, give up hope | despair of, lose hope, give up
pergere:
  verb: pergere, pergō, perrēxī, perrēctum; intransitive
  de: weitermachen, weiterziehen | fortfahren, fortsetzen, weitergehen, aufbrechen, vorrücken
  en: continue, go on | proceed, carry on, keep on, press on, move on
adversus-against:
  prep: adversus + acc
  de: gegen, gegenüber | wider, entgegen
  en: against, towards | toward, facing, opposite
adhibere:
  verb: adhibēre, adhibeō, adhibuī, adhibitum
  de: anwenden, hinzuziehen | verwenden, gebrauchen, benutzen, einsetzen, heranziehen, aufwenden
  en: use, call in | apply, employ, bring in, consult, make use of, summon

monumentum:
  noun: monumentum, monumentī n.
  de: Denkmal, Grabmal | Monument, Mahnmal, Andenken, Erinnerungszeichen
  en: monument, memorial | tomb, reminder, record
tribuere:
  verb: tribuere, tribuō, tribuī, tribūtum; thirdPersonPassive
  de: zuteilen, erweisen | zuweisen, gewähren, schenken, geben, verleihen, zuschreiben, zugestehen
  en: grant, assign | give, bestow, allot, award, confer, attribute
sanctus:
  adj: sānctus, sāncta, sānctum
  de: heilig, unverletzlich, ehrwürdig | geweiht, geheiligt, unantastbar, fromm
  en: holy, sacred, inviolable | venerable, hallowed, consecrated, virtuous, pious
religio:
  noun: religiō, religiōnis f.
  de: Götterverehrung, Ehrfurcht, Glaube | Religion, Gottesverehrung, Gottesfurcht, Frömmigkeit, Scheu, Aberglaube, Gewissenhaftigkeit, Bedenken, Kult
  en: worship (of the gods), reverence, religion | awe, piety, scruple, religious scruple, superstition, belief, cult
sive:
  conj: sīve, seu
  de: oder (wenn), (doppelt) sei es … oder | sei es, sei es dass, sei es oder, ob oder, entweder oder, oder ob
  en: or (if), (doubled) whether … or | whether, whether or, either or

orator:
  noun: ōrātor, ōrātōris m.
  de: Redner | Sprecher, Unterhändler
  en: orator, speaker | public speaker, spokesman
initium:
  noun: initium, initiī n.
  de: Anfang, Beginn | Ursprung, Eingang, Start
  en: beginning, start | origin, outset, opening
frons:
  noun: frōns, frontis f.
  de: Stirn, Vorderseite | Front, Stirnseite
  en: forehead, front | brow
indicare:
  verb: indicāre, indicō, indicāvī, indicātum
  de: anzeigen, verraten | zeigen, angeben, melden, aufdecken, bekannt machen
  en: point out, reveal | show, indicate, disclose, make known, betray, declare, give away
recens:
  adj: recēns, recentis; noAdverb
  de: frisch, neu | jung, kürzlich geschehen, ausgeruht
  en: fresh, recent | new
