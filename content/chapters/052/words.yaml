gladiator:
  noun: gladiātor, gladiātōris m.
  de: Gladiator | Fechter, Schwertkämpfer
  en: gladiator | swordsman
servitus:
  noun: servitūs, servitūtis f.; singularOnly
  de: Sklaverei, Knechtschaft | Unfreiheit, Sklavendienst
  en: slavery | servitude, bondage, enslavement
erumpere:
  verb: ērumpere, ērumpō, ērūpī, ēruptum; intransitive
  de: ausbrechen, hervorbrechen | hervorstürzen, herausstürzen, hinausstürmen, herausbrechen, einen Ausfall machen
  en: break out, burst out | rush out, burst forth, erupt, sally out, sally forth, make a sortie
armare:
  verb: armāre, armō, armāvī, armātum
  de: bewaffnen, ausrüsten | rüsten, aufrüsten, wappnen
  en: arm, equip | fit out, provide with weapons
foras:
  adv: forās
  de: hinaus, nach draußen | heraus, raus, vor die Tür, nach außen
  en: out, (to the) outside | out of doors, outdoors, out of the door, outwards, forth

fugitivus:
  adj: fugitīvus, fugitīva, fugitīvum; noComparison
  de: entlaufen, flüchtig | entflohen, geflohen, entlaufener Sklave, Ausreißer, Flüchtling, Flüchtiger
  en: runaway, fugitive | escaped, runaway slave, fleeing, on the run
seditio:
  noun: sēditiō, sēditiōnis f.
  de: Aufstand, Aufruhr | Meuterei, Empörung, Rebellion, Revolte, Zwist, Zwietracht, Erhebung
  en: uprising, mutiny | rebellion, revolt, sedition, insurrection, riot, rising, discord
vastare:
  verb: vastāre, vastō, vastāvī, vastātum; thirdPersonPassive
  de: verwüsten | verheeren, zerstören
  en: lay waste, devastate | ravage, destroy, lay waste to, ruin
diripere:
  verb: dīripere, dīripiō, dīripuī, dīreptum; thirdPersonPassive
  de: plündern | ausplündern, ausrauben, rauben, zerreißen, auseinanderreißen
  en: plunder | loot, sack, pillage, ransack, tear apart
tumultus:
  noun: tumultus, tumultūs m.
  de: Aufruhr, Lärm | Tumult, Unruhe, Getümmel, Aufstand, Durcheinander, Trubel
  en: uproar, commotion | riot, tumult, disturbance, confusion, noise, turmoil, uprising

praetor:
  noun: praetor, praetōris m.
  de: Prätor (hoher Beamter) | Praetor, Statthalter
  en: praetor (a senior magistrate) | pretor, governor
conscribere:
  verb: cōnscrībere, cōnscrībō, cōnscrīpsī, cōnscrīptum
  de: (Truppen) ausheben, verfassen | anwerben, einberufen, rekrutieren, einschreiben, aufschreiben, abfassen, eintragen, aufstellen, Soldaten ausheben
  en: enlist, write | enrol, enroll, recruit, levy, raise (troops), conscript, compose, write down, draw up
cohors:
  noun: cohors, cohortis f.
  de: Kohorte (Zehntel einer Legion) | Schar, Gefolge, Truppe
  en: cohort (tenth of a legion) | company, troop, band, retinue
fundere:
  verb: fundere, fundō, fūdī, fūsum
  de: gießen, vergießen, (Feinde) zerstreuen | ausgießen, ausschütten, schütten, schlagen, in die Flucht schlagen, vertreiben, niederwerfen
  en: pour, shed, rout | pour out, scatter, spill, defeat, put to flight, spread
sedecim:
  num: sēdecim/sexdecim
  de: sechzehn | 16
  en: sixteen | 16

supplicium:
  noun: supplicium, suppliciī n.
  de: (harte) Strafe, Hinrichtung | Todesstrafe, Bestrafung, Marter, Qual, flehentliches Bitten, Flehen
  en: punishment, execution | death penalty, capital punishment, penalty, torture, suffering, entreaty
crux:
  noun: crux, crucis f.
  de: Kreuz | Marter, Qual, Kreuzigung
  en: cross | torment, torture, crucifixion
  overrides: {gen pl: ""}
sceleratus:
  adj: scelerātus, scelerāta, scelerātum
  de: verbrecherisch, frevelhaft | Verbrecher, ruchlos, kriminell, schändlich, böse, verrucht
  en: wicked, criminal | villainous, evil, accursed, guilty, villain, scoundrel
accendere:
  verb: accendere, accendō, accendī, accēnsum
  de: anzünden, entflammen | entzünden, anstecken, in Brand setzen, in Brand stecken, entfachen, anfeuern, reizen
  en: light, set on fire, inflame | kindle, set fire to, set alight, ignite, rouse, stir up
octavus:
  num: octāvus, octāva, octāvum
  de: (der) achte | achter, achtes
  en: eighth | 8th

praeceptum:
  noun: praeceptum, praeceptī n.
  de: Vorschrift, Anweisung, Lehre | Regel, Befehl, Weisung, Gebot, Anordnung, Rat, Auftrag
  en: instruction, rule, teaching | order, command, precept, direction, advice, maxim, lesson
explicare:
  verb: explicāre, explicō, explicāvī/explicuī, explicātum/explicitum; thirdPersonPassive
  de: erklären, entfalten | erläutern, darlegen, erörtern, ausbreiten, auseinanderfalten, aufrollen, entwickeln
  en: explain, unfold | set out, expound, spread out, unroll, deploy, disentangle
plerumque:
  adv: plērumque
  de: meistens | meist, zumeist, gewöhnlich, in der Regel, größtenteils, meistenteils
  en: usually, mostly | generally, for the most part, commonly, very often, as a rule, most of the time, normally
volvere:
  verb: volvere, volvō, volvī, volūtum
  de: wälzen, rollen, überlegen | drehen, wenden, erwägen, überdenken, nachdenken (über)
  en: roll, turn over, ponder | turn, turn round, revolve, consider, think over
nonus:
  num: nōnus, nōna, nōnum
  de: (der) neunte | neunter, neuntes
  en: ninth | 9th

opinio:
  noun: opīniō, opīniōnis f.
  de: Meinung, Vermutung, (guter) Ruf | Ansicht, Annahme, Erwartung, Glaube, Vorstellung, Auffassung
  en: opinion, belief, reputation | view, expectation, supposition, impression, conjecture
potentia:
  noun: potentia, potentiae f.; singularOnly
  de: Macht, Einfluss | Gewalt, Kraft, Stärke, Herrschaft
  en: power, influence | might, force, strength
sapere:
  verb: sapere, sapiō, sapīvī; intransitive noPassive
  de: Verstand haben, klug sein, schmecken | weise sein, vernünftig sein, verständig sein, Geschmack haben, verstehen, Einsicht haben
  en: be wise, have sense, taste (of) | be sensible, have taste, understand, be clever, show good sense
sane:
  adv: sānē
  de: gewiss, allerdings | sicher, sicherlich, freilich, in der Tat, wirklich, durchaus, überhaupt, meinetwegen, tatsächlich
  en: certainly, indeed | truly, really, of course, to be sure, surely, admittedly, by all means, very
decimus:
  num: decimus, decima, decimum
  de: (der) zehnte | zehnter, zehntes
  en: tenth | 10th
