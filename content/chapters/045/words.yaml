res:
  noun: rēs, reī f.
  de: Sache, Ding, Angelegenheit | Gegenstand, Ereignis, Lage, Umstand, Tat, Besitz, Vermögen
  en: thing, matter, affair | business, event, situation, circumstance, fact, property
dies:
  noun: diēs, diēī m.
  de: Tag, (als Femininum) Termin | Frist, Datum
  en: day, (when feminine) appointed day | date, deadline
spes:
  noun: spēs, speī f.
  de: Hoffnung | Erwartung, Aussicht
  en: hope | expectation, prospect
fides:
  noun: fidēs, fideī f.; singularOnly
  de: Treue, Vertrauen, Glaube | Zuverlässigkeit, Glauben, Glaubwürdigkeit, Versprechen, Ehrenwort, Schutz
  en: loyalty, trust, faith | faithfulness, good faith, trustworthiness, reliability, belief, promise, fidelity, confidence
posterus:
  adj: posterus, postera, posterum; noComparison
  de: folgend, (der) nächste | nachfolgend, folgender, folgende, nächster, kommend, später
  en: following, next | coming, later, subsequent

meridies:
  noun: merīdiēs, merīdiēī m.; singularOnly
  de: Mittag, Süden | Mittagszeit
  en: midday, south | noon
arare:
  verb: arāre, arō, arāvī, arātum; thirdPersonPassive
  de: pflügen | ackern, beackern, umpflügen, bestellen
  en: plough | plow, till, cultivate
aratrum:
  noun: arātrum, arātrī n.
  de: Pflug
  en: plough (the tool) | plow
bos:
  noun: bōs, bovis m./f.
  de: Rind, Ochse, Kuh | Ochs, Stier
  en: ox, cow | bull, bullock, cattle
grex:
  noun: grex, gregis m.
  de: Herde, Schar | Gruppe, Haufen, Schwarm, Rudel
  en: flock, herd | crowd, group, band, troop

acies:
  noun: aciēs, aciēī f.
  de: Schlachtreihe, Schlacht, Schärfe | Schlachtordnung, Schlachtlinie, Heer, Front, Schneide, Feldschlacht
  en: battle line, battle, sharp edge | line of battle, battle-line, line, edge, sharpness, army, pitched battle
dictator:
  noun: dictātor, dictātōris m.
  de: Diktator | Dictator
  en: dictator
pernicies:
  noun: perniciēs, perniciēī f.; singularOnly
  de: Verderben, Untergang | Vernichtung, Unheil, Ruin
  en: ruin, destruction | disaster, downfall, doom
postridie:
  adv: postrīdiē
  de: am folgenden Tag | am nächsten Tag, tags darauf, am Tag darauf, am Tag danach, am folgenden Tage, am nächsten Tage
  en: (on) the next day | next day, on the following day, the following day, the day after
coniungere:
  verb: coniungere, coniungō, coniūnxī, coniūnctum
  de: verbinden, vereinigen | vereinen, zusammenfügen, zusammenschließen, verknüpfen
  en: join together, unite | join, connect, link, combine, bind together

facies:
  noun: faciēs, faciēī f.
  de: Gesicht, Aussehen, Gestalt | Antlitz, Angesicht, Äußeres, Erscheinung
  en: face, appearance, shape | look, looks, form
species:
  noun: speciēs, speciēī f.
  de: Aussehen, Anblick, Anschein | Gestalt, Erscheinung, Schein, Art, Äußeres
  en: appearance, sight, pretence | pretense, look, form, shape, show, semblance, kind, guise
asper:
  adj: asper, aspera, asperum
  de: rau, hart, streng | rauh, grob, schroff, uneben, schwierig, herb, bitter, barsch
  en: rough, harsh | hard, severe, rugged, uneven, difficult, bitter, fierce
pauper:
  adj: pauper, pauperis; noAdverb
  de: arm | ärmlich, mittellos, unbemittelt, Armer
  en: poor | needy, poor man, impoverished
contemnere:
  verb: contemnere, contemnō, contempsī, contemptum
  de: verachten, gering schätzen | geringschätzen, missachten, nicht beachten, gering achten
  en: despise, think little of | scorn, look down on, disregard, disdain

privatus:
  adj: prīvātus, prīvāta, prīvātum; noComparison
  de: privat, persönlich, ohne Amt | eigen, Privatmann
  en: private, personal, not in office | own, private citizen
necessarius:
  adj: necessārius, necessāria, necessārium
  de: notwendig, nahestehend | nötig, erforderlich, unentbehrlich, dringend, verwandt, befreundet
  en: necessary, closely connected | essential, needed, indispensable, unavoidable, urgent, related
numerare:
  verb: numerāre, numerō, numerāvī, numerātum
  de: zählen | abzählen, aufzählen, rechnen, zahlen, auszahlen
  en: count | number, count up, count out, reckon, pay
finire:
  verb: fīnīre, fīniō, fīnīvī, fīnītum; thirdPersonPassive
  de: beenden, begrenzen | beendigen, abschließen, enden, aufhören, festsetzen
  en: end, limit | finish, put an end to, conclude, stop, bound
cessare:
  verb: cessāre, cessō, cessāvī, cessātum; intransitive
  de: zögern, untätig sein, nachlassen | säumen, trödeln, rasten, ruhen, aufhören, faulenzen, zaudern
  en: delay, be idle, slacken | hesitate, dawdle, hold back, rest, stop, cease, do nothing

praedicare:
  verb: praedicāre, praedicō, praedicāvī, praedicātum; thirdPersonPassive
  de: rühmen, (öffentlich) verkünden | preisen, loben, ausrufen, behaupten, erklären, bekannt machen
  en: praise, proclaim | declare, announce, boast, extol, make known
palam:
  adv: palam
  de: öffentlich, offen | vor aller Augen, in aller Öffentlichkeit, offenkundig, unverhohlen
  en: openly, publicly | in public, plainly
obicere:
  verb: obicere, obiciō, obiēcī, obiectum
  de: vorwerfen, entgegenwerfen | hinwerfen, entgegenstellen, entgegenhalten, vorhalten, aussetzen, darbieten
  en: throw to, put in the way, reproach with | throw before, throw in the way, throw against, throw at, reproach, expose, oppose, object, present
ignoscere:
  verb: ignōscere, ignōscō, ignōvī, ignōtum + dat
  de: verzeihen | vergeben, entschuldigen, nachsehen, Nachsicht haben
  en: forgive, pardon | excuse, overlook
quantum:
  adv: quantum
  de: wie viel, wie sehr, soweit | wieviel, so viel wie, soviel, wie weit, so weit
  en: how much, as much as, as far as | how greatly, how far, to what extent
