navigatio:
  noun: nāvigātiō, nāvigātiōnis f.
  de: Seefahrt, Schifffahrt | Seereise, Schiffsreise, Überfahrt, Fahrt, Segeln
  en: voyage, sailing | sea voyage, navigation, seafaring, crossing
transportare:
  verb: trānsportāre, trānsportō, trānsportāvī, trānsportātum
  de: hinüberbringen, übersetzen (über ein Gewässer) | hinüberschaffen, hinübertragen, hinüberfahren, transportieren, befördern
  en: carry across, transport | take across, bring across, carry over, ferry, ferry across, convey
onerarius:
  adj: onerārius, onerāria, onerārium; noComparison
  de: Last-, Fracht- | Last, Fracht, lasttragend, Lasten tragend, Transport-, zum Transport bestimmt
  en: cargo (as an adjective), for freight | for cargo, of burden, freight, transport, carrying cargo, carrying freight, load-bearing
occasus:
  noun: occāsus, occāsūs m.
  de: Untergang, Westen | Sonnenuntergang, Ende, Fall
  en: setting (of the sun), west | sunset, going down, fall, downfall
septentriones:
  noun: septentriōnēs, septentriōnum m.
  de: Norden, Großer Wagen (Sternbild) | Nord, Großer Bär, der Große Wagen, der Große Bär, Siebengestirn
  en: north, Plough (the constellation) | Great Bear, Big Dipper, Plow

appellere:
  verb: appellere/adpellere, appellō/adpellō, appulī/adpulī, appulsum/adpulsum
  de: (ein Schiff) an Land steuern, landen | anlegen, heransteuern, herantreiben, hintreiben, an Land bringen, anlanden
  en: bring (a ship) to land, put in | land, bring to shore, bring ashore, drive to, drive towards, steer towards, moor
maritimus:
  adj: maritimus, maritima, maritimum; noComparison
  de: am Meer gelegen, See- | zum Meer gehörig, Meeres-, Meer-, Küsten-, am Meer, an der Küste, maritim
  en: coastal, of the sea | maritime, sea, marine, naval, by the sea, on the coast, seaside
subducere:
  verb: subdūcere, subdūcō, subdūxī, subductum
  de: (an Land) ziehen, wegführen, entziehen | hinaufziehen, hochziehen, heraufziehen, wegziehen, abziehen, zurückziehen, heimlich wegnehmen
  en: haul up, beach, withdraw | draw up, pull up, haul ashore, pull ashore, lead away, remove, take away
praefectus:
  noun: praefectus, praefectī m.
  de: Befehlshaber, Präfekt | Kommandant, Kommandeur, Vorsteher, Statthalter, Offizier, Anführer
  en: commander, prefect | officer, governor, overseer, captain
tardare:
  verb: tardāre, tardō, tardāvī, tardātum
  de: verzögern, aufhalten | hemmen, verlangsamen, bremsen, hindern, behindern, zögern
  en: slow down, delay | slow, hinder, hold up, hold back, check, impede

centurio:
  noun: centuriō, centuriōnis m.
  de: Zenturio, Hauptmann | Centurio, Führer einer Hundertschaft
  en: centurion
cohortari:
  verb: cohortārī, cohortor, cohortātus sum
  de: anfeuern, ermutigen | ermuntern, ermahnen, auffordern, anspornen, aufmuntern, Mut machen
  en: encourage, urge on | urge, exhort, cheer on, spur on, rally
desilire:
  verb: dēsilīre, dēsiliō, dēsiluī, dēsultum; intransitive
  de: herabspringen, hinabspringen | herunterspringen, hinunterspringen, abspringen, runterspringen, springen
  en: jump down, leap down | jump off, leap off, dismount, jump
legionarius:
  adj: legiōnārius, legiōnāria, legiōnārium; noComparison
  de: Legions-, zur Legion gehörig | zu einer Legion gehörig, zur Legion gehörend, Legionär, Legionssoldat
  en: legionary, of a legion | of the legion, belonging to a legion
strenue:
  adv: strēnuē
  de: tatkräftig, tüchtig (Adverb) | eifrig, entschlossen, energisch, fleißig, wacker, rührig, munter
  en: vigorously, energetically | strenuously, actively, briskly, hard, busily

adoriri:
  verb: adorīrī, adorior, adortus sum
  de: angreifen, in Angriff nehmen | überfallen, anfallen, attackieren, unternehmen, beginnen, herangehen
  en: attack, set about | assault, assail, fall upon, undertake, attempt, begin, accost
impeditus:
  adj: impedītus, impedīta, impedītum; noAdverb
  de: schwer bepackt, behindert, unwegsam | bepackt, beladen, gehindert, gehemmt, nicht kampfbereit, unzugänglich, schwierig
  en: heavily laden, hampered, hard to pass | laden, burdened, encumbered, weighed down, hindered, impeded, obstructed, impassable, difficult
expeditus:
  adj: expedītus, expedīta, expedītum
  de: leicht bewaffnet, kampfbereit, ungehindert | leichtbewaffnet, ohne Gepäck, einsatzbereit, bereit, unbehindert, frei, leicht, bequem
  en: lightly armed, ready for action, unhindered | light-armed, lightly equipped, without baggage, unencumbered, ready, free, easy
subsequi:
  verb: subsequī, subsequor, subsecūtus sum + acc
  de: (unmittelbar) folgen, nachfolgen | auf dem Fuß folgen, gleich folgen, dicht folgen, nachrücken, nachkommen
  en: follow closely | follow, follow after, follow up, come after, follow close behind, pursue
pilum:
  noun: pīlum, pīlī n.
  de: Wurfspieß, Wurfspeer | Speer, Spieß, Pilum, Wurflanze
  en: javelin | spear, throwing spear, pilum

agger:
  noun: agger, aggeris m.
  de: Damm, Erdwall | Wall, Belagerungsdamm, Rampe, Aufschüttung, Schanze
  en: mound, rampart | ramp, siege ramp, embankment, earthwork, bank, dam, dyke
tormentum:
  noun: tormentum, tormentī n.
  de: Geschütz, Folter | Wurfmaschine, Wurfgeschütz, Katapult, Schleudermaschine, Qual, Marter
  en: catapult, torture | siege engine, artillery, war engine, torment, rack
quatere:
  verb: quatere, quatiō, -, quassum
  de: schütteln, erschüttern | rütteln, schwingen, stoßen, schlagen, zerschmettern
  en: shake, batter | shatter, brandish, strike, beat, rock
confertus:
  adj: cōnfertus, cōnferta, cōnfertum; noAdverb
  de: dicht gedrängt, vollgestopft | dichtgedrängt, dicht, gedrängt, zusammengedrängt, geschlossen, voll
  en: closely packed, crowded | packed, tightly packed, dense, in close order, crammed, thick, full
sistere:
  verb: sistere, sistō, stitī/stetī, statum; thirdPersonPassive
  de: anhalten, hinstellen, sich stellen | zum Stehen bringen, stellen, aufstellen, stoppen, aufhalten, hemmen, stehen bleiben
  en: stop, set up, stand | halt, bring to a halt, check, place, set, make stand, stand still

familiaritas:
  noun: familiāritās, familiāritātis f.
  de: (enge) Freundschaft, Vertrautheit | vertrauter Umgang, Vertraulichkeit, Bekanntschaft
  en: (close) friendship, familiarity | intimacy, closeness, acquaintance
turpitudo:
  noun: turpitūdō, turpitūdinis f.
  de: Schande, Hässlichkeit | Schmach, Schändlichkeit, Schlechtigkeit, Unsittlichkeit
  en: disgrace, ugliness | shame, dishonour, dishonor, baseness, shamefulness, infamy
existimatio:
  noun: exīstimātiō, exīstimātiōnis f.; singularOnly
  de: (guter) Ruf, Ansehen, Meinung | Urteil, Einschätzung, Beurteilung, Achtung, guter Name, Wertschätzung
  en: reputation, good name, opinion | judgement, judgment, esteem, estimation, standing
publice:
  adv: pūblicē
  de: auf Staatskosten, im Namen des Staates, öffentlich | von Staats wegen, staatlich, amtlich, offiziell, auf öffentliche Kosten, in der Öffentlichkeit
  en: at public expense, officially, publicly | on behalf of the state, in the name of the state, at state expense, by the state, in public
nasus:
  noun: nāsus, nāsī m.
  de: Nase
  en: nose
