velut:
  adv: velut/velutī
  de: wie, gleichsam, wie wenn | so wie, gleichwie, als ob, als wenn, wie zum Beispiel, sozusagen
  en: like, just as, as if | as, just like, as though, as it were, for example
perinde:
  adv: perinde
  de: genauso, ebenso | geradeso, genau so, auf gleiche Weise, in gleicher Weise, gleichermaßen
  en: in the same way, just (as) | exactly as, equally, likewise, in the same manner, just so
aeque:
  adv: aequē
  de: ebenso, gleich | genauso, gleichermaßen, in gleicher Weise, auf gleiche Weise, gleichmäßig, gerecht
  en: equally, just as | as, alike, in the same way, likewise, evenly, fairly, justly
aevum:
  noun: aevum, aevī n.; singularOnly
  de: Zeitalter, Lebenszeit, Ewigkeit | Zeit, Leben, Alter, Lebensalter, Lebensdauer, Epoche
  en: age, lifetime, eternity | time, life, era, generation, lifespan
exiguus:
  adj: exiguus, exigua, exiguum
  de: winzig, gering, knapp | klein, unbedeutend, kurz, wenig, spärlich, dürftig
  en: tiny, slight, scanty | small, little, short, meagre, meager, scarce, trifling

praeteritus:
  adj: praeteritus, praeterita, praeteritum; noComparison
  de: vergangen | verflossen, früher, vorbei, vorüber, vorig
  en: past | bygone, gone by, former, previous
momentum:
  noun: mōmentum, mōmentī n.
  de: Augenblick, Bedeutung, Ausschlag | Moment, Gewicht, Einfluss, Wichtigkeit, Bewegung, Beweggrund, Anstoß
  en: moment, importance, influence | instant, weight, significance, movement, impulse
iactura:
  noun: iactūra, iactūrae f.
  de: Verlust, Einbuße | Schaden, Opfer, Nachteil, Aufwand
  en: loss, sacrifice | damage, waste, expense, throwing overboard
terere:
  verb: terere, terō, trīvī, trītum
  de: reiben, abnutzen, (Zeit) vergeuden | zerreiben, abreiben, aufreiben, verbrauchen, verschwenden, verbringen, dreschen
  en: rub, wear away, waste (time) | wear out, wear down, grind, use up, spend, fritter away, thresh
reparare:
  verb: reparāre, reparō, reparāvī, reparātum; thirdPersonPassive
  de: wiederherstellen, wiedergewinnen, ersetzen | erneuern, reparieren, wiedererwerben, zurückgewinnen, wiederbeschaffen
  en: restore, recover, replace | renew, repair, regain, get back, make good

proinde:
  adv: proinde
  de: daher, also, ebenso | deshalb, darum, deswegen, demnach, folglich, genauso
  en: therefore, so then, just (as) | so, accordingly, consequently, hence, then, in the same way
  pronunciation: "proin'.de"
quantopere:
  adv: quantopere/quantō opere
  de: wie sehr | wie stark, in welchem Maße, in welchem Maß, wie viel
  en: how much, how greatly | to what extent, how deeply, as much as
vindicare:
  verb: vindicāre, vindicō, vindicāvī, vindicātum
  de: beanspruchen, befreien, bestrafen | in Anspruch nehmen, Anspruch erheben, fordern, schützen, retten, rächen, strafen, vorgehen gegen
  en: claim, set free, punish | lay claim to, demand, free, liberate, protect, rescue, avenge
otiosus:
  adj: ōtiōsus, ōtiōsa, ōtiōsum
  de: untätig, müßig, frei von Pflichten | unbeschäftigt, ruhig, frei, faul, in Muße
  en: idle, at leisure | unoccupied, free, leisurely, inactive, quiet, on holiday, lazy
  overrides: {adv comp: "", adv superl: ""}
interponere:
  verb: interpōnere, interpōnō, interposuī, interpositum; thirdPersonPassive
  de: einschieben, dazwischenstellen | dazwischenlegen, dazwischensetzen, einlegen, einfügen, einschalten, geltend machen
  en: insert, put between | place between, put in, interpose, introduce, put in between

tranquillus:
  adj: tranquillus, tranquilla, tranquillum
  de: ruhig, still | friedlich, gelassen, windstill
  en: calm, quiet | peaceful, tranquil, still, serene
tranquillitas:
  noun: tranquillitās, tranquillitātis f.; singularOnly
  de: Ruhe, Stille | Gelassenheit, Windstille, Meeresstille, Seelenruhe, Frieden
  en: calm, peace | calmness, tranquillity, tranquility, stillness, quiet, serenity, peace of mind
securus:
  adj: sēcūrus, sēcūra, sēcūrum
  de: sorglos, sicher | unbesorgt, sorgenfrei, unbekümmert, furchtlos, ohne Sorge, ruhig
  en: carefree, safe | free from care, untroubled, unconcerned, unworried, secure, careless
  overrides: {adv superl: ""}
disputare:
  verb: disputāre, disputō, disputāvī, disputātum; thirdPersonPassive
  de: diskutieren, erörtern | debattieren, besprechen, untersuchen, streiten, disputieren
  en: debate, discuss | argue, dispute, examine, reason
disserere:
  verb: disserere, disserō, disseruī, dissertum; thirdPersonPassive
  de: sprechen (über), erörtern | reden, reden über, darlegen, vortragen, einen Vortrag halten, auseinandersetzen, besprechen, diskutieren
  en: speak (about), discuss | talk about, lecture, discourse, argue, explain, set out, examine

castigare:
  verb: castīgāre, castīgō, castīgāvī, castīgātum
  de: zurechtweisen, strafen | tadeln, rügen, schelten, bestrafen, züchtigen, ausschimpfen
  en: scold, punish | rebuke, reprimand, reprove, tell off, chastise, correct, castigate
culpare:
  verb: culpāre, culpō, culpāvī, culpātum
  de: beschuldigen, tadeln | die Schuld geben, Schuld geben, missbilligen, kritisieren, anklagen, vorwerfen
  en: blame, find fault with | criticise, criticize, censure, accuse, reproach, condemn
comprimere:
  verb: comprimere, comprimō, compressī, compressum
  de: unterdrücken, zusammendrücken | zusammenpressen, pressen, niederschlagen, zurückhalten, hemmen, bändigen
  en: suppress, press together | crush, squeeze, compress, restrain, check, hold back, put down
ultio:
  noun: ultiō, ultiōnis f.; singularOnly
  de: Rache, Vergeltung | Strafe, Bestrafung
  en: revenge, vengeance | retribution, punishment, retaliation
probitas:
  noun: probitās, probitātis f.; singularOnly
  de: Redlichkeit, Rechtschaffenheit | Ehrlichkeit, Anständigkeit, Anstand, Tüchtigkeit
  en: honesty, uprightness | integrity, goodness, decency, probity

similitudo:
  noun: similitūdō, similitūdinis f.
  de: Ähnlichkeit, Vergleich | Gleichnis, Gleichartigkeit, Analogie
  en: likeness, resemblance, comparison | similarity, simile, analogy
excidere:
  verb: excidere, excidō, excidī; intransitive
  de: herausfallen, entfallen | fallen, herabfallen, herunterfallen, hinausfallen, entgleiten, entschlüpfen, verloren gehen, vergessen werden
  en: fall out, slip from memory | fall, fall from, drop, drop out, slip out, escape, be forgotten, be lost
inscribere:
  verb: īnscrībere, īnscrībō, īnscrīpsī, īnscrīptum; thirdPersonPassive
  de: schreiben auf, beschriften, betiteln | daraufschreiben, darauf schreiben, aufschreiben, einschreiben, einmeißeln, eingravieren, mit einer Aufschrift versehen
  en: inscribe, write on, entitle | write in, engrave, label, give a title to
pudicus:
  adj: pudīcus, pudīca, pudīcum
  de: sittsam, keusch | schamhaft, anständig, tugendhaft, züchtig, ehrbar
  en: virtuous, chaste, modest | pure, decent
sublimis:
  adj: sublīmis, sublīme; noAdverb
  de: hoch, erhaben | hochragend, hoch aufragend, emporragend, in der Höhe, schwebend, hoch oben
  en: lofty, sublime | high, on high, raised, elevated, exalted, towering, aloft
  overrides: {superl: ""}
