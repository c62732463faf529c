circus:
  noun: circus, circī m.
  de: Zirkus, Rennbahn | Circus, Pferderennbahn, Kreis
  en: circus, racecourse | racetrack, race track, race course, circle
spectator:
  noun: spectātor, spectātōris m.
  de: Zuschauer | Betrachter, Beobachter
  en: spectator | onlooker, watcher, observer, viewer
plaudere:
  verb: plaudere, plaudō, plausī, plausum + dat
  de: Beifall klatschen | klatschen, applaudieren, Beifall spenden
  en: applaud, clap | clap one's hands, give applause
considere:
  verb: cōnsīdere, cōnsīdō, cōnsēdī, cōnsessum; intransitive
  de: sich setzen, sich niederlassen | sich hinsetzen, sich niedersetzen, Platz nehmen, sich lagern, lagern
  en: sit down, settle | take a seat, take one's seat, settle down, encamp, take up position
frequens:
  adj: frequēns, frequentis
  de: zahlreich, häufig, gut besucht | in großer Zahl, belebt, voll, viel besucht, dicht bevölkert
  en: in large numbers, frequent, crowded | numerous, in crowds, in great numbers, well attended, busy, full, packed, repeated

currus:
  noun: currus, currūs m.
  de: Wagen, Rennwagen | Streitwagen, Triumphwagen, Gespann
  en: chariot | racing chariot, car, carriage
auriga:
  noun: aurīga, aurīgae m.
  de: Wagenlenker | Lenker, Rennfahrer, Fuhrmann, Kutscher, Fahrer
  en: charioteer | driver, chariot driver
incitare:
  verb: incitāre, incitō, incitāvī, incitātum
  de: antreiben, anfeuern | anspornen, erregen, aufhetzen, anstacheln, reizen, anregen, beschleunigen
  en: urge on, spur on | urge, incite, encourage, rouse, stir up, drive on, cheer on, excite, spur
cursus:
  noun: cursus, cursūs m.
  de: Lauf, Rennen, Kurs | Fahrt, Bahn, Wettlauf, Wettrennen, Verlauf, Richtung, Laufen
  en: running, race, course | run, voyage, journey, direction, speed, passage
bini:
  num: bīnī, bīnae, bīna
  de: je zwei | jeweils zwei, je 2, zu zweit, paarweise, Paar
  en: two each, two at a time | 2 each, two apiece, two by two, in pairs, pair (of)

flectere:
  verb: flectere, flectō, flexī, flexum
  de: biegen, lenken, umstimmen | beugen, wenden, drehen, krümmen, ändern, erweichen
  en: bend, turn, persuade | steer, curve, guide, bow, influence, sway, soften, change
rota:
  noun: rota, rotae f.
  de: Rad | Wagenrad, Scheibe
  en: wheel
spatium:
  noun: spatium, spatiī n.
  de: Raum, Strecke, Zeitraum, Runde (im Rennen) | Platz, Zwischenraum, Abstand, Entfernung, Zeit, Frist, Zeitspanne, Bahn
  en: space, distance, period (of time), lap | room, interval, extent, gap, time, length, area
sextus:
  num: sextus, sexta, sextum
  de: (der) sechste | sechster, sechstes
  en: sixth | 6th
septimus:
  num: septimus, septima, septimum
  de: (der) siebte | siebter, siebtes, siebente, siebenter, siebentes
  en: seventh | 7th

corona:
  noun: corōna, corōnae f.
  de: Kranz, Krone | Siegeskranz, Zuhörerkreis
  en: garland, crown | wreath, circle of listeners
laetitia:
  noun: laetitia, laetitiae f.; singularOnly
  de: Freude, Fröhlichkeit | Heiterkeit, Frohsinn, Jubel
  en: joy, happiness | gladness, delight, cheerfulness, rejoicing
prae:
  prep: prae + abl
  de: vor, im Vergleich zu | wegen, im Vergleich mit, verglichen mit, voran
  en: in front of, for (joy or fear), compared with | before, because of, in comparison with, compared to
agitare:
  verb: agitāre, agitō, agitāvī, agitātum
  de: treiben, (heftig) bewegen, überlegen | antreiben, jagen, hetzen, betreiben, schütteln, schwenken, erwägen, beunruhigen, hin und her bewegen
  en: drive, shake, consider | chase, hunt, toss, stir, stir up, move, wave, agitate, disturb, ponder, discuss
magnopere:
  adv: magnopere/magnō opere
  de: sehr, überaus | in hohem Maße, dringend, nachdrücklich, besonders, außerordentlich, heftig, stark
  en: greatly, very much | much, exceedingly, especially, particularly, earnestly, strongly

praesens:
  adj: praesēns, praesentis; noComparison
  de: anwesend, gegenwärtig | persönlich, jetzig, augenblicklich, zugegen, momentan
  en: present, in person | at hand, immediate, current
absens:
  adj: absēns, absentis; noComparison
  de: abwesend | in Abwesenheit, fern, entfernt, nicht da
  en: absent | away, not present, in one's absence, distant
patronus:
  noun: patrōnus, patrōnī m.
  de: Schutzherr, Anwalt | Patron, Beschützer, Verteidiger, Schirmherr, Gönner
  en: patron, advocate | protector, defender, lawyer, counsel
prodere:
  verb: prōdere, prōdō, prōdidī, prōditum
  de: verraten, überliefern | preisgeben, ausliefern, bekannt machen, weitergeben, berichten
  en: betray, hand down | give away, reveal, give up, record, report, pass on, disclose
veritas:
  noun: vēritās, vēritātis f.; singularOnly
  de: Wahrheit | Wirklichkeit, Wahrhaftigkeit, Aufrichtigkeit
  en: truth | truthfulness, reality, honesty

vexare:
  verb: vexāre, vexō, vexāvī, vexātum
  de: quälen, plagen, heimsuchen | ärgern, belästigen, misshandeln, beunruhigen, bedrängen, peinigen
  en: torment, annoy, harass | trouble, vex, bother, pester, plague, distress, ravage, tease
consuescere:
  verb: cōnsuēscere, cōnsuēscō, cōnsuēvī, cōnsuētum; intransitive
  de: sich gewöhnen (an), (Perfekt) gewohnt sein | sich angewöhnen, sich daran gewöhnen, pflegen
  en: get used (to), (perfect) be accustomed (to) | become accustomed (to), grow accustomed (to), get accustomed (to), become used to, be used to, accustom oneself
adicere:
  verb: adicere, adiciō, adiēcī, adiectum; thirdPersonPassive
  de: hinzufügen | dazutun, hinzutun, dazugeben, anfügen, beifügen, ergänzen, hinwerfen, dazuwerfen
  en: add | add to, attach, throw to, throw towards
qua:
  adv: quā
  de: wo, auf welchem Weg | wie, wo entlang, auf welchem Wege, soweit
  en: where, by which way | which way, by what way, by which route, by what route, how, as far as
obscurus:
  adj: obscūrus, obscūra, obscūrum
  de: dunkel, unklar | finster, düster, undeutlich, unverständlich, unbekannt, verborgen
  en: dark, obscure | dim, gloomy, shady, unclear, unknown, hidden
