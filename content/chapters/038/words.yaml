crescere:
  verb: crēscere, crēscō, crēvī; intransitive
  de: wachsen, zunehmen | größer werden, anwachsen, heranwachsen, steigen, sich vermehren
  en: grow, increase | rise, grow up, get bigger, thrive, swell
noscere:
  verb: nōscere, nōscō, nōvī, nōtum
  de: kennenlernen, erkennen, (Perfekt) kennen | kennen lernen, erfahren, wissen
  en: get to know, learn, (perfect) know | come to know, find out, recognise, recognize, become acquainted with
  overrides: {fut ptcp: "", fut inf act: ""}
nepos:
  noun: nepōs, nepōtis m.
  de: Enkel, Nachkomme | Enkelsohn, Enkelkind, Neffe
  en: grandson, descendant | grandchild, nephew
maiores:
  noun: maiōrēs, maiōrum m.
  de: Vorfahren | Ahnen, Vorväter
  en: ancestors | forefathers, forebears
posteri:
  noun: posterī, posterōrum m.
  de: Nachkommen, Nachwelt | Nachfahren, spätere Generationen
  en: descendants, posterity | future generations, later generations

orbis:
  noun: orbis, orbis m.
  de: Kreis, (mit terrārum) Erdkreis, (mit terrārum) Welt | Scheibe, Kreislauf, Erde, Ring
  en: circle, (with terrārum) world | ring, disc, disk, globe, orb, earth
saeculum:
  noun: saeculum, saeculī n.
  de: Zeitalter, Jahrhundert | Menschenalter, Generation, Zeit, Epoche
  en: age, century | generation, era, lifetime, epoch
aeternus:
  adj: aeternus, aeterna, aeternum; noComparison
  de: ewig | unvergänglich, immerwährend, unsterblich
  en: eternal, everlasting | perpetual, endless, undying, immortal
instituere:
  verb: īnstituere, īnstituō, īnstituī, īnstitūtum
  de: einrichten, beginnen, unterrichten | einführen, errichten, einsetzen, aufstellen, anfangen, unterweisen, ausbilden, lehren
  en: establish, begin, instruct | set up, institute, found, introduce, start, undertake, teach, train, educate
praeclarus:
  adj: praeclārus, praeclāra, praeclārum
  de: herrlich, hochberühmt | berühmt, sehr berühmt, glänzend, großartig, ausgezeichnet, vortrefflich, prächtig
  en: splendid, (very) famous | magnificent, glorious, renowned, distinguished, excellent, brilliant, illustrious

anima:
  noun: anima, animae f.
  de: Seele, Atem, Leben | Hauch, Geist, Lebenskraft
  en: soul, breath, life | spirit, ghost
inferi:
  noun: īnferī, īnferōrum m.
  de: Unterwelt, (die) Toten | Unterirdische, Unterirdischen, Tote, Götter der Unterwelt, Bewohner der Unterwelt, Unterweltsgötter, Totenreich
  en: (the) underworld, (the) dead | those below, gods of the underworld, gods below, lower world, shades
pius:
  adj: pius, pia, pium
  de: pflichtbewusst, fromm | gewissenhaft, rechtschaffen, gottesfürchtig, pflichtgetreu, liebevoll, gerecht
  en: dutiful, pious | devout, devoted, loyal, god-fearing, conscientious, righteous
hinc:
  adv: hinc
  de: von hier, daher | von hier aus, hieraus, von da, von hier weg, von nun an, hierauf
  en: from here, hence | from this place, from this, on this side, henceforth
expellere:
  verb: expellere, expellō, expulī, expulsum
  de: vertreiben, verbannen | hinaustreiben, verjagen, austreiben, verstoßen, hinauswerfen, ausstoßen
  en: drive out, banish | expel, drive away, throw out, eject, exile

tectum:
  noun: tēctum, tēctī n.
  de: Dach, Haus | Zimmerdecke, Decke, Obdach, Wohnung
  en: roof, house | ceiling, shelter, building, dwelling
incendium:
  noun: incendium, incendiī n.
  de: Brand, Feuer | Feuersbrunst, Brandstiftung, Großbrand
  en: fire, blaze | conflagration, burning, arson
ruere:
  verb: ruere, ruō, ruī, ruitūrus; intransitive
  de: stürzen, stürmen, einstürzen | eilen, sich stürzen, rennen, losstürmen, zusammenbrechen
  en: rush, collapse | fall, fall down, dash, charge, tumble down, hurry
conicere:
  verb: conicere, coniciō, coniēcī, coniectum
  de: werfen, schleudern, vermuten | zusammenwerfen, folgern, erschließen, erraten
  en: throw, hurl, guess | fling, cast, throw together, infer, conjecture, conclude
intra:
  prep: intrā + acc
  de: innerhalb (von) | binnen, in, in … hinein, im Inneren
  en: within, inside | inside of, in, into

statuere:
  verb: statuere, statuō, statuī, statūtum; thirdPersonPassive
  de: aufstellen, festsetzen, beschließen | errichten, hinstellen, bestimmen, festlegen, entscheiden
  en: set up, fix, decide | erect, put up, place, establish, determine, resolve, decree
egregius:
  adj: ēgregius, ēgregia, ēgregium
  de: hervorragend, ausgezeichnet | herausragend, vorzüglich, vortrefflich, außergewöhnlich, großartig
  en: outstanding, excellent | exceptional, distinguished, remarkable, extraordinary, eminent
voluntas:
  noun: voluntās, voluntātis f.
  de: Wille, Absicht | Wunsch, Willen, Zustimmung, Gesinnung
  en: will, wish, intention | desire, purpose, goodwill, consent
una:
  adv: ūnā
  de: zusammen, zugleich | gemeinsam, miteinander, gleichzeitig
  en: together, at the same time | along, jointly
humanus:
  adj: hūmānus, hūmāna, hūmānum
  de: menschlich, freundlich, gebildet | menschenfreundlich, human, kultiviert
  en: human, kind, civilised | civilized, humane, cultured, educated, refined

cupiditas:
  noun: cupiditās, cupiditātis f.
  de: Gier, Verlangen, Leidenschaft | Begierde, Habgier, Habsucht, Lust, Wunsch
  en: greed, desire, passion | longing, eagerness, craving, lust, avarice
perturbare:
  verb: perturbāre, perturbō, perturbāvī, perturbātum
  de: (völlig) verwirren, beunruhigen | durcheinanderbringen, in Verwirrung bringen, stören, in Unordnung bringen
  en: throw into confusion, upset | confuse, disturb, alarm, trouble, perturb
falsus:
  adj: falsus, falsa, falsum
  de: falsch, unwahr | gefälscht, unecht, erlogen, irrig, unrichtig
  en: false, untrue | wrong, fake, mistaken, deceptive, incorrect
  overrides: {adv superl: ""}
haerere:
  verb: haerēre, haereō, haesī, haesum; intransitive
  de: stecken bleiben, hängen, haften | hängen bleiben, steckenbleiben, hängenbleiben, festsitzen, feststecken, stecken, kleben, festhängen
  en: be stuck, stick, cling | get stuck, stick fast, adhere, hang, be at a loss, hesitate
adversus-opposite:
  adj: adversus, adversa, adversum; noAdverb
  de: ungünstig, gegenüberliegend, feindlich | widrig, entgegengesetzt, zugewandt, gegenüber, gegenüberstehend, unglücklich
  en: unfavourable, opposite, hostile | unfavorable, adverse, facing, contrary, opposed, opposing
