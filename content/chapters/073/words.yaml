utrum:
  particle: utrum
  de: ob (in der Doppelfrage) | Fragepartikel, ob … oder, ob oder
  en: whether (in a double question) | if, whether … or, whether or, question marker, question particle
an:
  particle: an
  de: oder (in Fragen), oder etwa, ob | oder ob, etwa, ob nicht, ob etwa
  en: or (in questions), whether | or whether, or perhaps, or rather, if
incertus:
  adj: incertus, incerta, incertum; noAdverb
  de: ungewiss, unsicher | unbestimmt, unklar, unschlüssig, zweifelhaft, unentschieden
  en: uncertain, unsure | doubtful, unclear, undecided, not sure, unreliable
philosophus:
  noun: philosophus, philosophī m.
  de: Philosoph | Denker
  en: philosopher | thinker
conducere:
  verb: condūcere, condūcō, condūxī, conductum
  de: mieten, anwerben, zusammenführen | pachten, anmieten, anheuern, zusammenziehen, versammeln, zusammenbringen
  en: rent, hire, bring together | lease, employ, assemble, gather, collect, lead together

necne:
  particle: necne
  de: oder nicht | oder ob nicht
  en: or not
quamobrem:
  adv: quamobrem/quam ob rem
  de: weshalb, (am Satzanfang) deshalb | warum, weswegen, wieso, aus welchem Grund, deswegen, daher, darum, aus diesem Grund
  en: why, for what reason, (starting a sentence) therefore | wherefore, for which reason, for this reason, for that reason, that is why, and so
cubiculum:
  noun: cubiculum, cubiculī n.
  de: Schlafzimmer, Zimmer | Schlafgemach, Schlafraum, Gemach, Kammer
  en: bedroom, room | bedchamber, chamber
vacuus:
  adj: vacuus, vacua, vacuum; noComparison
  de: leer, frei (von) | unbesetzt, unbewohnt, leer stehend, ledig, müßig
  en: empty, free (from) | vacant, unoccupied, void, free of, devoid of, idle
lucerna:
  noun: lucerna, lucernae f.
  de: Lampe, Öllampe | Leuchte, Öllicht
  en: lamp, oil lamp | lantern

quotiens:
  adv: quotiēns/quotiēs
  de: wie oft, sooft | wie viele Male, wievielmal, so oft wie, jedes Mal wenn, immer wenn, wie häufig
  en: how often, as often as | how many times, whenever, every time, as many times as
nocturnus:
  adj: nocturnus, nocturna, nocturnum; noComparison
  de: nächtlich, bei Nacht | nachts, in der Nacht
  en: nocturnal, by night | nightly, at night, of the night, night-time, nighttime, night, in the night
sonitus:
  noun: sonitus, sonitūs m.
  de: Geräusch, Klang, Lärm | Ton, Schall, Getöse, Laut, Krach
  en: noise, sound | din, crash
horrere:
  verb: horrēre, horreō, horruī; noPassive
  de: schaudern (vor), sich entsetzen (vor), sich sträuben | erschaudern, zurückschrecken (vor), erschrecken, sich fürchten (vor), fürchten, zittern, starren, starr sein, zu Berge stehen, sich gruseln
  en: shudder (at), dread, bristle | tremble (at), shiver, be horrified (at), be terrified (of), fear, shrink from, stand on end
pallidus:
  adj: pallidus, pallida, pallidum; noAdverb
  de: blass, bleich | fahl
  en: pale | pallid, wan, ashen

quemadmodum:
  adv: quemadmodum/quem ad modum
  de: wie, auf welche Weise | auf welche Art, auf welche Art und Weise, so wie
  en: how, in what way, (just) as | in what manner, by what means
vestigium:
  noun: vestīgium, vestīgiī n.
  de: Spur, Fußspur | Fährte, Fußabdruck, Fußstapfe, Fußstapfen, Fußsohle, Schritt
  en: track, footprint, trace | footstep, trail, mark, sign, vestige, step
angulus:
  noun: angulus, angulī m.
  de: Ecke, Winkel | Eck
  en: corner, angle | nook
fodere:
  verb: fodere, fodiō, fōdī, fossum; thirdPersonPassive
  de: graben, stechen | ausgraben, umgraben, aufgraben, ausheben, durchbohren, buddeln
  en: dig, stab | dig up, dig out, pierce, prick, prod
inanis:
  adj: inānis, ināne
  de: leer, nichtig, vergeblich | hohl, wertlos, eitel, grundlos, unbegründet, sinnlos, unnütz
  en: empty, vain, pointless | hollow, void, idle, useless, worthless, groundless, futile
  overrides: {adv superl: ""}

dubius:
  adj: dubius, dubia, dubium
  de: zweifelhaft, unschlüssig | ungewiss, unsicher, zweifelnd, schwankend, fraglich, unentschieden, bedenklich
  en: doubtful, undecided | uncertain, dubious, unsure, hesitant, wavering, in doubt
subvenire:
  verb: subvenīre, subveniō, subvēnī, subventum + dat
  de: (jemandem) zu Hilfe kommen, (jemandem) helfen | beistehen, unterstützen, abhelfen, zur Hilfe kommen
  en: come to help (with dat.), assist (with dat.) | help, aid, come to the aid of, come to the help of, come to the rescue (of), relieve, rescue, support
artus:
  noun: artus, artūs m.
  de: Glied, Gelenk, (meist Plural) Gliedmaßen | Glieder, Gelenke, Körperglied
  en: limb, joint | limbs, joints
fatigare:
  verb: fatīgāre, fatīgō, fatīgāvī, fatīgātum
  de: müde machen, ermüden, zermürben | erschöpfen, plagen, quälen, abhetzen
  en: tire (out), wear out | weary, exhaust, fatigue, wear down, harass, make tired
militia:
  noun: mīlitia, mīlitiae f.; singularOnly
  de: Kriegsdienst, Militärdienst | Wehrdienst, Heeresdienst, Felddienst, Kriegswesen
  en: military service, warfare | service, army service, soldiering, war, campaign

aerarium:
  noun: aerārium, aerāriī n.; singularOnly
  de: Staatskasse, Schatzkammer | Staatsschatz, Kasse
  en: treasury | state treasury, public treasury, public funds, exchequer
exhaurire:
  verb: exhaurīre, exhauriō, exhausī, exhaustum; thirdPersonPassive
  de: leeren, ausschöpfen, erschöpfen | ausleeren, entleeren, austrinken, aufbrauchen, leer machen
  en: drain, empty, exhaust | use up, drink up, draw out, empty out, drain off
contrahere:
  verb: contrahere, contrahō, contrāxī, contractum; thirdPersonPassive
  de: zusammenziehen, versammeln, (ein Geschäft) abschließen | sammeln, zusammenbringen, vereinigen, verkürzen, sich zuziehen
  en: draw together, assemble, contract | gather, collect, bring together, pull together, concentrate, shorten, incur
redigere:
  verb: redigere, redigō, redēgī, redāctum
  de: (in einen Zustand) bringen, machen (zu), zurücktreiben | versetzen, zurückbringen, eintreiben
  en: reduce (to), bring (into a state), drive back | bring back, force back, make, render, turn into
felicitas:
  noun: fēlīcitās, fēlīcitātis f.; singularOnly
  de: Glück, Erfolg | Glückseligkeit, Segen, Fruchtbarkeit
  en: happiness, good fortune, success | luck, good luck, fortune, felicity, prosperity
