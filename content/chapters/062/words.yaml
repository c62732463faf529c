ferre:
  verb: ferre, ferō, tulī, lātum
  de: tragen, bringen, ertragen | aushalten, erdulden, dulden, berichten
  en: carry, bring, bear | endure, put up with, suffer, tolerate, take, report
afferre:
  verb: afferre/adferre, afferō/adferō, attulī/adtulī, allātum/adlātum
  de: herbeibringen, bringen, melden | herbeitragen, mitbringen, herbringen, hinbringen, überbringen, holen, zufügen, verursachen
  en: bring (to), report | carry to, fetch, deliver, bring along, announce, cause
auferre:
  verb: auferre, auferō, abstulī, ablātum
  de: wegtragen, wegnehmen, rauben | wegbringen, forttragen, fortschaffen, wegschaffen, stehlen, entwenden, davontragen, entreißen
  en: carry off, take away, steal | carry away, remove, rob, snatch, snatch away
fax:
  noun: fax, facis f.
  de: Fackel | Kienspan, Brandfackel
  en: torch | firebrand, brand
furtum:
  noun: fūrtum, fūrtī n.
  de: Diebstahl | Raub, Diebesgut, Diebesbeute, Heimlichkeit, List
  en: theft | robbery, stealing, stolen goods, trick

referre:
  verb: referre, referō, rettulī/retulī, relātum
  de: zurückbringen, berichten | zurücktragen, melden, überbringen, erzählen, wiederbringen, zurückgeben, vortragen, erwidern
  en: bring back, report | carry back, take back, tell, relate, return, give back, refer, reply
offerre:
  verb: offerre, offerō, obtulī, oblātum
  de: anbieten, entgegenbringen | darbieten, bieten, hinhalten, darbringen, zeigen, entgegenhalten
  en: offer, present | hold out, show, expose, provide
vinea:
  noun: vīnea, vīneae f.
  de: Weinberg | Weingarten, Weinstock, Rebberg, Schutzdach
  en: vineyard | vine, vines
colonus:
  noun: colōnus, colōnī m.
  de: Bauer, Pächter, Siedler | Landwirt, Kolonist, Ansiedler, Kleinbauer
  en: farmer, tenant, settler | tenant farmer, colonist, peasant
grandis:
  adj: grandis, grande; noAdverb
  de: groß, bedeutend | gewaltig, großartig, erhaben, alt, erwachsen, betagt, riesig
  en: large, great | big, grand, huge, tall, important, full-grown, old

inferre:
  verb: īnferre, īnferō, intulī, illātum/inlātum; thirdPersonPassive
  de: hineintragen, zufügen | hineinbringen, hereintragen, hereinbringen, antun, einflößen, einjagen, verursachen, beibringen
  en: carry in, inflict | bring in, carry into, bring into, cause, bring against, bring upon, inflict on
conferre:
  verb: cōnferre, cōnferō, contulī, collātum/conlātum
  de: zusammentragen, vergleichen, (mit sē) sich begeben | zusammenbringen, sammeln, beitragen, vereinigen, hinbringen
  en: bring together, compare, (with sē) go | collect, gather, carry together, contribute, betake oneself, make one's way, confer
situs:
  adj: situs, sita, situm; noComparison
  de: gelegen, befindlich | liegend
  en: situated, lying | located, placed, sited, positioned
rupes:
  noun: rūpēs, rūpis f.
  de: Fels, Felswand | Felsen, Klippe, Steilwand
  en: cliff, rock | crag, rock face
quietus:
  adj: quiētus, quiēta, quiētum
  de: ruhig, friedlich | still, gelassen, ungestört, geruhsam
  en: quiet, calm | peaceful, still, at rest, tranquil, restful

perferre:
  verb: perferre, perferō, pertulī, perlātum; thirdPersonPassive
  de: ertragen, überbringen | aushalten, erdulden, durchstehen, erleiden, hinbringen, durchhalten
  en: endure, deliver | bear, suffer, put up with, undergo, carry through, convey
deferre:
  verb: dēferre, dēferō, dētulī, dēlātum
  de: hinabbringen, überbringen, melden, (ein Amt) übertragen | hinbringen, hinabtragen, hinuntertragen, hinunterbringen, anzeigen, berichten, wegtragen
  en: carry down, deliver, report, confer (an office) | bring down, take down, bring, convey, hand over, carry away, denounce, grant
cruciatus:
  noun: cruciātus, cruciātūs m.
  de: Qual, Folter | Marter, Folterung, Pein
  en: torment, torture | agony, pain, suffering
fortitudo:
  noun: fortitūdō, fortitūdinis f.; singularOnly
  de: Tapferkeit | Mut, Stärke, Unerschrockenheit
  en: bravery, courage | fortitude, valour, valor, strength
iecur:
  noun: iecur, iecoris/iecinoris n.
  de: Leber
  en: liver

proferre:
  verb: prōferre, prōferō, prōtulī, prōlātum
  de: hervorholen, vorbringen, erweitern | hervorbringen, herausholen, vorzeigen, vortragen, vorlegen, bekannt machen, ausdehnen, aufschieben, zur Sprache bringen
  en: bring out, put forward, extend | bring forward, bring forth, produce, take out, reveal, make known, mention, postpone
efferre:
  verb: efferre, efferō, extulī, ēlātum
  de: hinaustragen, emporheben | heraustragen, hinausbringen, herausbringen, herausheben, hervorbringen, erheben, bestatten, rühmen
  en: carry out, lift up | bring out, take out, carry outside, raise, produce, bury, extol, praise
furtim:
  adv: fūrtim
  de: heimlich, verstohlen | insgeheim, unbemerkt, im Geheimen, klammheimlich
  en: stealthily, secretly | by stealth, furtively, in secret, on the sly
intus:
  adv: intus
  de: drinnen, innen | im Inneren, im Innern, darin, drin
  en: inside, within | indoors, on the inside
integer:
  adj: integer, integra, integrum
  de: unversehrt, unberührt, anständig | ganz, heil, unverletzt, vollständig, frisch, unbescholten, redlich, unbeschädigt
  en: whole, untouched, honest | intact, unharmed, undamaged, unhurt, complete, entire, fresh, upright, blameless

differre:
  verb: differre, differō, distulī, dīlātum; thirdPersonPassive
  de: aufschieben, sich unterscheiden | verschieben, verschieden sein, unterscheiden, vertagen, verbreiten, auseinandertragen
  en: put off, differ | postpone, delay, defer, be different, scatter, spread
praeferre:
  verb: praeferre, praeferō, praetulī, praelātum
  de: vorziehen, vorantragen | bevorzugen, lieber mögen, den Vorzug geben, voraustragen, zeigen
  en: prefer, carry in front | put before, carry before, like better, display
transferre:
  verb: trānsferre, trānsferō, trānstulī, trānslātum
  de: hinüberbringen, übertragen, übersetzen | hinübertragen, verlegen, versetzen, hinüberschaffen
  en: carry across, transfer, translate | bring across, carry over, take across, bring over, move, transport, convey
difficultas:
  noun: difficultās, difficultātis f.
  de: Schwierigkeit | Mühe, Not, Problem, Notlage, Mangel
  en: difficulty | trouble, hardship, problem, distress
ornatus:
  noun: ōrnātus, ōrnātūs m.
  de: Schmuck, Ausstattung, (festliche) Kleidung | Ausrüstung, Tracht, Zierde, Verzierung, Ornat, Gewand
  en: adornment, equipment, (fine) dress | decoration, attire, finery, ornament, costume, outfit, clothing, apparel
