occasio:
  noun: occāsiō, occāsiōnis f.
  de: (günstige) Gelegenheit | Chance, Möglichkeit, Anlass, günstiger Zeitpunkt, günstiger Augenblick
  en: opportunity, chance | occasion, right moment, right time, opening
facultas:
  noun: facultās, facultātis f.
  de: Fähigkeit, Möglichkeit | Gelegenheit, Begabung, Talent, Befähigung, Können, Vermögen, Mittel, Erlaubnis, Vorrat
  en: ability, opportunity | capability, skill, power, means, chance, possibility, faculty, capacity, talent, supply
studiosus:
  adj: studiōsus, studiōsa, studiōsum + gen
  de: eifrig (bemüht um), interessiert (an) | bemüht (um), eifrig bemüht, bedacht (auf), begierig, fleißig, wissbegierig, lernbegierig, bestrebt, zugetan
  en: eager (for), keen (on) | devoted (to), fond (of), enthusiastic, studious, zealous, interested (in), diligent
pronuntiare:
  verb: prōnūntiāre, prōnūntiō, prōnūntiāvī, prōnūntiātum; thirdPersonPassive
  de: vortragen, verkünden | bekannt geben, bekannt machen, ausrufen, aussprechen, aufsagen, ankündigen, verkündigen, rezitieren
  en: recite, proclaim | announce, declare, deliver, pronounce, declaim, make known
meditari:
  verb: meditārī, meditor, meditātus sum
  de: nachdenken (über), einüben | überlegen, überdenken, bedenken, nachsinnen, sinnen (auf), sich vorbereiten (auf), üben, planen, einstudieren
  en: reflect (on), practise | practice, think (about), think over, consider, ponder, contemplate, meditate, plan, rehearse, prepare

aptus:
  adj: aptus, apta, aptum
  de: geeignet, passend | tauglich, angemessen, fähig, brauchbar, zweckmäßig
  en: suitable, fit | suited, fitting, appropriate, apt, fitted, proper, adapted
schola:
  noun: schola, scholae f.
  de: Schule, Vorlesung | Vortrag, Unterricht, Lehrvortrag, Hörsaal
  en: school, lecture | lesson, class, lecture hall
magistra:
  noun: magistra, magistrae f.
  de: Lehrerin | Lehrmeisterin, Meisterin, Leiterin
  en: (female) teacher | mistress, schoolmistress, instructress, instructor, woman teacher
corrigere:
  verb: corrigere, corrigō, corrēxī, corrēctum
  de: verbessern, berichtigen | korrigieren, gerade richten, bessern, richtigstellen, zurechtweisen, wiedergutmachen
  en: correct, put right | improve, amend, set right, straighten, reform, rectify
diligentia:
  noun: dīligentia, dīligentiae f.; singularOnly
  de: Sorgfalt, Gewissenhaftigkeit | Genauigkeit, Umsicht, Achtsamkeit, Aufmerksamkeit, Gründlichkeit, Fleiß
  en: care, diligence | carefulness, attentiveness, attention, thoroughness, conscientiousness, accuracy

eloquentia:
  noun: ēloquentia, ēloquentiae f.; singularOnly
  de: Beredsamkeit, Redekunst | Redegewandtheit, Redegabe, Eloquenz, Wortgewandtheit, Sprachgewandtheit
  en: eloquence | oratory, skill in speaking, fluency, rhetoric, art of speaking
exercitatio:
  noun: exercitātiō, exercitātiōnis f.
  de: Übung | Training, Geübtheit, Ausübung, Üben, Praxis
  en: practice, exercise | training, drill, experience
assiduus:
  adj: assiduus, assidua, assiduum
  de: ständig, unermüdlich, fleißig | beständig, beharrlich, unablässig, dauernd, andauernd, ununterbrochen, ausdauernd, stetig, anhaltend
  en: constant, tireless, hard-working | continual, continuous, persistent, unremitting, incessant, assiduous, diligent, regular
contio:
  noun: cōntiō, cōntiōnis f.
  de: Volksversammlung, Rede (vor einer Versammlung) | Versammlung, Heeresversammlung, Ansprache
  en: (public) assembly, speech (to an assembly) | meeting, public meeting, gathering, address, oration
exaudire:
  verb: exaudīre, exaudiō, exaudīvī, exaudītum
  de: (deutlich) hören, erhören | vernehmen, heraushören, verstehen, von fern hören, Gehör schenken
  en: hear (clearly), heed | listen to, hear from afar, catch, make out, grant

disertus:
  adj: disertus, diserta, disertum
  de: redegewandt, beredt | wortgewandt, beredsam, sprachgewandt, eloquent, deutlich, klar
  en: eloquent, fluent | articulate, well-spoken, skilled in speaking, clear
auditor:
  noun: audītor, audītōris m.
  de: Zuhörer, Schüler | Hörer, Student
  en: listener, student | hearer, pupil, member of the audience, disciple
spiritus:
  noun: spīritus, spīritūs m.
  de: Atem, Hauch, Geist | Atemzug, Lufthauch, Luft, Seele, Leben, Mut, Hochmut, Gesinnung, Atmen
  en: breath, spirit | breathing, breeze, air, soul, life, pride, courage
exanimare:
  verb: exanimāre, exanimō, exanimāvī, exanimātum
  de: außer Atem bringen, (zu Tode) erschrecken, töten | erschöpfen, den Atem rauben, den Atem nehmen, atemlos machen, entkräften, umbringen, entsetzen, betäuben
  en: make breathless, terrify, kill | exhaust, leave breathless, put out of breath, wind, tire out, wear out, frighten, scare to death, alarm, stun
merito:
  adv: meritō
  de: mit Recht, verdientermaßen | zu Recht, verdient, verdienterweise, nach Verdienst, mit gutem Grund
  en: deservedly, rightly | justly, with good reason, justifiably, rightfully

comoedia:
  noun: cōmoedia, cōmoediae f.
  de: Komödie | Lustspiel
  en: comedy | comic play
peragere:
  verb: peragere, peragō, perēgī, perāctum; thirdPersonPassive
  de: vollenden, durchführen | zu Ende führen, zu Ende bringen, beenden, ausführen, erledigen, vollbringen, verbringen, abschließen
  en: complete, carry through | finish, accomplish, carry out, perform, go through, execute
industria:
  noun: industria, industriae f.; singularOnly
  de: Fleiß, Einsatz | Eifer, Betriebsamkeit, Tatkraft, Tätigkeit, Emsigkeit, Anstrengung, Arbeitseifer
  en: hard work, diligence | industry, effort, application, industriousness, energy, activity, zeal
patientia:
  noun: patientia, patientiae f.; singularOnly
  de: Geduld, Ausdauer | Ertragen, Erdulden, Nachsicht, Durchhaltevermögen, Langmut
  en: patience, endurance | tolerance, forbearance, suffering, perseverance
exoriri:
  verb: exorīrī, exorior, exortus sum; intransitive noImperative
  de: sich erheben, entstehen, aufgehen | aufkommen, auftreten, erscheinen, hervorkommen, ausbrechen, losbrechen, auftauchen, beginnen
  en: arise, spring up, rise | appear, emerge, break out, come out, begin, come forth
  overrides: {fut ptcp: "", fut inf: "", supine: ""}

doctrina:
  noun: doctrīna, doctrīnae f.
  de: Bildung, Unterricht, Lehre | Gelehrsamkeit, Wissenschaft, Unterweisung, Belehrung, Wissen, Ausbildung
  en: learning, teaching | instruction, education, knowledge, doctrine, training, science, erudition
pascere:
  verb: pāscere, pāscō, pāvī, pāstum
  de: (Vieh) weiden, füttern | hüten, weiden lassen, ernähren, nähren, auf die Weide führen, auf die Weide treiben, grasen lassen
  en: graze (animals), feed | pasture, put out to pasture, tend, nourish, herd, rear
illinc:
  adv: illinc
  de: von dort | dorther, von dorther, von da, von dort aus, von jener Seite, auf jener Seite, von drüben
  en: from there | from that place, thence, from that side, on that side, from over there
ebrius:
  adj: ēbrius, ēbria, ēbrium; noComparison
  de: betrunken | berauscht, trunken, angetrunken
  en: drunk | drunken, intoxicated, inebriated, tipsy
impendere:
  verb: impendēre, impendeō + dat; thirdPersonOnly
  de: drohen, bevorstehen, hängen (über) | schweben (über), überhängen, bedrohen, hereinhängen, überragen, ragen über
  en: threaten (with dat.), be imminent, hang over (with dat.) | overhang, loom (over), impend, menace, be at hand
