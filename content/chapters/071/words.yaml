praesertim:
  adv: praesertim
  de: zumal, besonders | vor allem, insbesondere, namentlich
  en: especially, particularly | above all, in particular, chiefly
exsul:
  noun: exsul/exul, exsulis/exulis m./f.
  de: Verbannter | Verbannte, verbannt, Vertriebener, Flüchtling, heimatlos
  en: exile (a person), outcast | banished person, exiled person, exiled, banished, refugee
abdere:
  verb: abdere, abdō, abdidī, abditum
  de: verstecken, verbergen | entfernen, wegtun, zurückziehen
  en: hide, put away | conceal, hide away, remove, withdraw
lacus:
  noun: lacus, lacūs m.
  de: (der) See | Teich, Becken, Wasserbecken, Gewässer
  en: lake | pond, pool, basin, tank, reservoir
periculosus:
  adj: perīculōsus, perīculōsa, perīculōsum
  de: gefährlich | gefahrvoll, riskant
  en: dangerous | perilous, risky, hazardous

carcer:
  noun: carcer, carceris m.
  de: Gefängnis, Kerker | Verlies, Startbox, Schranke
  en: prison | jail, gaol, dungeon, cell, starting gate
sordidus:
  adj: sordidus, sordida, sordidum
  de: schmutzig, gemein | dreckig, unsauber, niedrig, schäbig, niederträchtig, geizig, ärmlich
  en: dirty, mean | filthy, squalid, sordid, shabby, unclean, base, grubby
  overrides: {adv superl: ""}
nudus:
  adj: nūdus, nūda, nūdum; noComparison
  de: nackt, bloß | unbekleidet, entblößt, unbedeckt, ungeschützt, kahl
  en: bare, naked | nude, unclothed, uncovered, unprotected, stripped
occultare:
  verb: occultāre, occultō, occultāvī, occultātum
  de: verbergen, verstecken | verheimlichen, geheim halten, verdecken, verhüllen
  en: conceal, hide | keep secret, cover, cover up, keep hidden
vadum:
  noun: vadum, vadī n.
  de: Furt, seichte Stelle | Untiefe, seichtes Wasser, flache Stelle, flaches Wasser
  en: ford, shallows | shallow, shallow water, shoal, shallow place

exclamare:
  verb: exclāmāre, exclāmō, exclāmāvī, exclāmātum; thirdPersonPassive
  de: ausrufen, aufschreien | rufen, schreien, laut rufen, laut schreien
  en: exclaim, cry out | shout, shout out, call out, yell
terror:
  noun: terror, terrōris m.
  de: Schrecken | Schreck, Entsetzen, Angst, Furcht, Panik
  en: terror, fright | fear, alarm, panic, dread
tremere:
  verb: tremere, tremō, tremuī; noPassive
  de: zittern, beben | zittern vor, erzittern, erbeben, schlottern
  en: tremble, shake | shiver, quake, quiver, shudder, tremble at
abicere:
  verb: abicere, abiciō, abiēcī, abiectum
  de: wegwerfen, aufgeben | hinwerfen, abwerfen, niederwerfen, fortwerfen, von sich werfen, fallen lassen, hinabwerfen
  en: throw away, give up | throw down, cast aside, cast away, throw aside, discard, abandon
cito:
  adv: cito, citius, citissimē
  de: schnell, rasch | geschwind, eilig, zügig, bald, flink
  en: quickly, soon | fast, swiftly, rapidly, speedily

ratis:
  noun: ratis, ratis f.
  de: Floß, Boot, Schiff | Kahn
  en: raft, boat, ship | vessel, craft
consensus:
  noun: cōnsēnsus, cōnsēnsūs m.; singularOnly
  de: Zustimmung, Übereinstimmung | Einigkeit, Einstimmigkeit, Einverständnis, Einvernehmen, Einmütigkeit, Konsens
  en: agreement, consent | consensus, unanimity, harmony, accord
iniustus:
  adj: iniūstus, iniūsta, iniūstum
  de: ungerecht | unrechtmäßig, unfair, unberechtigt, unrecht
  en: unjust, unfair | wrongful, wrong, unlawful
libere:
  adv: līberē, līberius
  de: frei, offen, freimütig | ungehindert, ungezwungen, unbefangen, ohne Scheu
  en: freely, openly, frankly | without restraint, boldly, candidly
silere:
  verb: silēre, sileō, siluī; noPassive
  de: still sein, schweigen | ruhig sein, ruhen, verschweigen, verstummen
  en: be silent, be still | be quiet, keep silent, keep quiet, stay silent, remain silent, say nothing

draco:
  noun: dracō, dracōnis m.
  de: Drache, Schlange | Drachen
  en: dragon, serpent | snake
dens:
  noun: dēns, dentis m.
  de: Zahn | Stoßzahn, Zacke, Zinke
  en: tooth | fang, tusk, prong
serere:
  verb: serere, serō, sēvī, satum; thirdPersonPassive
  de: säen, pflanzen | aussäen, anpflanzen, einpflanzen, besäen, hervorbringen
  en: sow, plant | beget, produce
pellis:
  noun: pellis, pellis f.
  de: Fell, Haut | Pelz, Vlies, Tierhaut, Leder
  en: skin, hide, fleece | pelt, fur, animal skin, leather
circumire:
  verb: circumīre/circuīre, circumeō/circueō, circumiī/circuiī, circumitum/circuitum; thirdPersonPassive
  de: herumgehen (um), umgehen, umzingeln | umrunden, umringen, umgeben, umhergehen, einschließen, umkreisen, gehen um
  en: go round, surround | go around, walk round, walk around, encircle, circle, enclose

veteranus:
  noun: veterānus, veterānī m.
  de: Veteran, altgedienter Soldat | ausgedienter Soldat, alter Soldat, ehemaliger Soldat
  en: veteran | old soldier, veteran soldier, former soldier, retired soldier
firmare:
  verb: firmāre, firmō, firmāvī, firmātum
  de: stärken, sichern, festigen | befestigen, kräftigen, verstärken, bekräftigen, ermutigen, bestätigen, stark machen
  en: strengthen, secure | make firm, make strong, fortify, reinforce, confirm, encourage
scindere:
  verb: scindere, scindō, scidī, scissum
  de: zerreißen, spalten | reißen, aufreißen, einreißen, zerschneiden, teilen, trennen, zerteilen
  en: tear, split | rip, tear up, tear apart, cut, divide, rend, cleave
mediocris:
  adj: mediocris, mediocre
  de: mittelmäßig, mäßig, unbedeutend | durchschnittlich, gewöhnlich, gering, mittelgroß, gemäßigt
  en: mediocre, moderate, ordinary | average, middling, medium, modest, unremarkable
  overrides: {comp: "", superl: ""}
quadringenti:
  num: quadringentī, quadringentae, quadringenta
  de: vierhundert | 400
  en: four hundred | 400
