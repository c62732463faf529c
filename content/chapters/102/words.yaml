kalendae:
  noun: kalendae/calendae, kalendārum/calendārum f.
  de: Kalenden (der 1. Tag des Monats) | Monatserster, der Monatserste, erster Tag des Monats, der erste Tag des Monats, Monatsanfang
  en: Kalends (the 1st day of the month) | Calends, first day of the month, first of the month
nonae:
  noun: nōnae, nōnārum f.
  de: Nonen (der 5. oder 7. Tag des Monats)
  en: Nones (the 5th or 7th day of the month)
pridie:
  adv: prīdiē
  de: am Tag vorher, am Tag vor | am Vortag, tags zuvor, am Tag zuvor, am Tag davor, am Tage vorher, einen Tag vorher
  en: (on) the day before | day before, on the previous day, the previous day, on the eve of
avunculus:
  noun: avunculus, avunculī m.
  de: Onkel (Bruder der Mutter) | Onkel mütterlicherseits, Bruder der Mutter, Oheim
  en: uncle (mother’s brother) | maternal uncle, mother’s brother
hodiernus:
  adj: hodiernus, hodierna, hodiernum; noComparison
  de: heutig | der heutige, heutiger, von heute, gegenwärtig
  en: today’s, present | of today, of this day, present-day

tabella:
  noun: tabella, tabellae f.
  de: Schreibtafel, Täfelchen, Brief (Plural) | Schreibtäfelchen, Wachstafel, Tafel, kleine Tafel, Stimmtafel, Urkunde
  en: (writing) tablet, letter (plural) | wax tablet, small board, voting tablet, note, document
stilus:
  noun: stilus, stilī m.
  de: Griffel, Schreibstift | Stift, Schreibgriffel, Stil, Schreibweise
  en: stylus, pen | style
charta:
  noun: charta, chartae f.
  de: Papyrusblatt, Papier | Papyrus, Blatt, Blatt Papier, Schriftstück, Schrift
  en: (sheet of) papyrus, paper | sheet, page, sheet of paper, writing
signare:
  verb: signāre, signō, signāvī, signātum; thirdPersonPassive
  de: versiegeln, kennzeichnen | siegeln, besiegeln, bezeichnen, markieren, prägen, unterzeichnen
  en: seal, mark | stamp, sign, indicate, mint
hesternus:
  adj: hesternus, hesterna, hesternum; noComparison
  de: gestrig | der gestrige, gestriger, von gestern
  en: yesterday’s | of yesterday, from yesterday

valetudo:
  noun: valētūdō, valētūdinis f.; singularOnly
  de: Gesundheit, Gesundheitszustand, Krankheit | Befinden, Wohlbefinden, Verfassung
  en: health, state of health, illness | good health, ill health, bad health, sickness
lectica:
  noun: lectīca, lectīcae f.
  de: Sänfte | Tragbett, Trage, Bahre, Tragsessel
  en: litter (a portable couch) | sedan chair, sedan, portable couch
recumbere:
  verb: recumbere, recumbō, recubuī; intransitive
  de: sich hinlegen, sich zurücklehnen | sich niederlegen, sich legen, hinlegen, sich zu Tisch legen, niedersinken
  en: lie down, recline | lie back, lean back, sink down, recline at table
flagitare:
  verb: flāgitāre, flāgitō, flāgitāvī, flāgitātum
  de: (dringend) fordern, verlangen | dringend verlangen, auffordern, einfordern, drängen, dringend bitten
  en: demand, ask urgently (for) | insist on, press for, clamour for, entreat, ask for, demand urgently
mendax:
  adj: mendāx, mendācis; noAdverb
  de: lügnerisch, verlogen | lügenhaft, trügerisch, unehrlich, falsch, Lügner
  en: lying, untruthful | deceitful, false, dishonest, mendacious, liar

eruptio:
  noun: ēruptiō, ēruptiōnis f.
  de: Ausbruch, Ausfall (aus einer Festung) | Vulkanausbruch, Eruption, Hervorbrechen
  en: eruption, sortie | sally, breakout, outbreak, outburst, breaking out
fragor:
  noun: fragor, fragōris m.
  de: Krachen, Getöse | Krach, Lärm, Knall, Donnern, Dröhnen
  en: crash, din | noise, crashing, bang, roar, uproar
ater:
  adj: āter, ātra, ātrum; noComparison
  de: schwarz, düster | dunkel, finster, unheilvoll, traurig
  en: black, dark | gloomy, dismal, murky, unlucky
collabi:
  verb: collābī/conlābī, collābor/conlābor, collāpsus sum/conlāpsus sum; intransitive
  de: einstürzen, zusammenbrechen | zusammenfallen, zusammensinken, zusammenstürzen, verfallen, umfallen
  en: collapse, fall down | fall in, cave in, sink down, fall, faint
gubernare:
  verb: gubernāre, gubernō, gubernāvī, gubernātum
  de: steuern, lenken | leiten, regieren, führen
  en: steer, govern | pilot, direct, guide, control, manage, rule

caligo:
  noun: cālīgō, cālīginis f.; singularOnly
  de: Nebel, Finsternis | Dunst, Dunkel, Dunkelheit, Qualm, Rauch
  en: fog, darkness | mist, gloom, murk, haze
densus:
  adj: dēnsus, dēnsa, dēnsum
  de: dicht | dicht gedrängt, gedrängt, dick, häufig
  en: thick, dense | close, crowded, closely packed, compact
odor:
  noun: odor, odōris m.
  de: Geruch, Duft | Gestank, Wohlgeruch, Dunst
  en: smell, scent | odour, odor, fragrance, perfume, stench, stink, aroma
spirare:
  verb: spīrāre, spīrō, spīrāvī, spīrātum; intransitive
  de: atmen, wehen | hauchen, blasen, Atem holen, ausatmen, leben
  en: breathe, blow | draw breath, exhale, be alive
abscedere:
  verb: abscēdere, abscēdō, abscessī, abscessum; intransitive
  de: weggehen, sich entfernen | fortgehen, abziehen, weichen, sich zurückziehen, abrücken, verschwinden
  en: go away, withdraw | move away, depart, leave, retire, retreat

compellere:
  verb: compellere, compellō, compulī, compulsum
  de: treiben, zusammentreiben, zwingen | hintreiben, antreiben, drängen, nötigen, bewegen, jagen
  en: drive, drive together, force | compel, round up, herd, impel, urge
immotus:
  adj: immōtus/inmōtus, immōta/inmōta, immōtum/inmōtum; noComparison
  de: unbeweglich, unbewegt | regungslos, reglos, bewegungslos, ruhig, ungerührt, unerschütterlich, fest
  en: motionless, unmoved | still, immobile, immovable, unmoving, unshaken, fixed
invocare:
  verb: invocāre, invocō, invocāvī, invocātum
  de: anrufen, zu Hilfe rufen | anflehen, um Hilfe bitten, herbeirufen, rufen
  en: call upon, invoke | call on, appeal to, pray to, call for help
intervenire:
  verb: intervenīre, interveniō, intervēnī, interventum; intransitive
  de: dazwischenkommen, eingreifen | dazukommen, hinzukommen, dazwischentreten, unterbrechen, einschreiten, sich einmischen
  en: intervene, interrupt | come between, step in, interfere, come upon, turn up
pronus:
  adj: prōnus, prōna, prōnum; noAdverb
  de: vorgebeugt, geneigt (zu) | vornübergeneigt, nach vorn geneigt, vorwärts geneigt, vornüber, abschüssig, bereit
  en: leaning forward, inclined (to) | leaning forwards, bent forward, bending forward, prone, face down, headlong, sloping
