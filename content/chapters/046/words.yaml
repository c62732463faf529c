exercitus:
  noun: exercitus, exercitūs m.
  de: Heer | Armee, Streitmacht
  en: army
manus:
  noun: manus, manūs f.
  de: Hand, Schar | Gruppe, Truppe, Trupp, Mannschaft, Handvoll
  en: hand, band (of men) | group, group of people, gang, troop, force
cornu:
  noun: cornū, cornūs n.
  de: Horn, Flügel (des Heeres) | Heeresflügel, Geweih, Flanke
  en: horn, wing (of an army) | flank, antler
elephantus:
  noun: elephantus, elephantī m.
  de: Elefant
  en: elephant
metus:
  noun: metus, metūs m.
  de: Furcht, Angst | Besorgnis, Befürchtung
  en: fear, dread | anxiety, fright, alarm

impetus:
  noun: impetus, impetūs m.
  de: Angriff, Ansturm, Schwung | Attacke, Andrang, Wucht, Drang, Ungestüm
  en: attack, charge, force | assault, onset, onslaught, rush, impulse
  overrides: { gen pl: "" }
equitatus:
  noun: equitātus, equitātūs m.; singularOnly
  de: Reiterei | Kavallerie, Reiter
  en: cavalry | horsemen
collocare:
  verb: collocāre/conlocāre, collocō/conlocō, collocāvī/conlocāvī, collocātum/conlocātum
  de: aufstellen, unterbringen | stellen, hinstellen, setzen, legen, ansiedeln, platzieren, stationieren
  en: place, station | put, position, set up, post, arrange, settle
creber:
  adj: crēber, crēbra, crēbrum
  de: häufig, zahlreich, dicht | wiederholt, gedrängt, dicht gedrängt
  en: frequent, numerous, crowded | repeated, thick, dense, close together
deficere:
  verb: dēficere, dēficiō, dēfēcī, dēfectum; thirdPersonPassive
  de: ausgehen, im Stich lassen, abfallen (von) | fehlen, mangeln, zu Ende gehen, nachlassen, abnehmen, ermatten, schwinden, versagen, verlassen
  en: run out, fail, revolt (from) | run short, give out, be lacking, desert, defect, rebel, weaken, let down

senatus:
  noun: senātus, senātūs m.; singularOnly
  de: Senat | Senatssitzung, Senatsversammlung, Ältestenrat
  en: senate | meeting of the senate
magistratus:
  noun: magistrātus, magistrātūs m.
  de: Beamter, Amt | Beamte, Magistrat, Behörde, Staatsamt, Amtsträger
  en: magistrate, (public) office | official, magistracy, public official
probus:
  adj: probus, proba, probum
  de: anständig, rechtschaffen, tüchtig | ehrlich, redlich, gut, brav
  en: honest, upright | good, decent, virtuous, honourable, honorable
corrumpere:
  verb: corrumpere, corrumpō, corrūpī, corruptum
  de: verderben, bestechen | vernichten, verführen, fälschen, verfälschen, zugrunde richten
  en: spoil, bribe | corrupt, ruin, destroy, damage, falsify
regius:
  adj: rēgius, rēgia, rēgium
  de: königlich | des Königs, fürstlich
  en: royal, the king's | regal, kingly, of the king

medicus:
  noun: medicus, medicī m.
  de: Arzt | Doktor, Mediziner
  en: doctor | physician
venenum:
  noun: venēnum, venēnī n.
  de: Gift | Zaubertrank, Gifttrank
  en: poison | venom, potion, drug
vultus:
  noun: vultus, vultūs m.
  de: Gesichtsausdruck, Miene, Gesicht | Gesichtszüge, Blick, Antlitz
  en: expression, face | facial expression, look, countenance, features
avertere:
  verb: āvertere, āvertō, āvertī, āversum
  de: abwenden, ablenken | wegwenden, wegdrehen, abwehren, fernhalten, vertreiben, abbringen
  en: turn away, avert | divert, turn aside, ward off, distract
simulare:
  verb: simulāre, simulō, simulāvī, simulātum; thirdPersonPassive
  de: vortäuschen, so tun als ob | vorgeben, heucheln, nachahmen, simulieren, vorspiegeln, so tun
  en: pretend, feign | fake, simulate, imitate

portus:
  noun: portus, portūs m.
  de: Hafen | Zuflucht
  en: harbour, port | harbor, haven
adventus:
  noun: adventus, adventūs m.
  de: Ankunft | Eintreffen, Anmarsch, Kommen
  en: arrival | approach, coming
illuc:
  adv: illūc
  de: dorthin | dahin
  en: to that place, (to) there | thither, that way
excedere:
  verb: excēdere, excēdō, excessī, excessum; intransitive
  de: hinausgehen, weggehen | herausgehen, verlassen, sich entfernen, scheiden, weichen, überschreiten
  en: go out, leave | depart, withdraw, go away, exceed
demum:
  adv: dēmum
  de: erst, endlich | schließlich, zuletzt
  en: not until, at last | only, only then, finally, at length

casus:
  noun: cāsus, cāsūs m.
  de: Fall, Zufall, Unglücksfall | Sturz, Vorfall, Unfall, Unglück, Ereignis, Kasus
  en: fall, chance, misfortune | accident, event, mishap, disaster, case
usus:
  noun: ūsus, ūsūs m.
  de: Gebrauch, Nutzen, Erfahrung | Benutzung, Verwendung, Anwendung, Nutzung, Übung, Praxis, Bedarf
  en: use, benefit, experience | practice, usage, usefulness, advantage, need
corripere:
  verb: corripere, corripiō, corripuī, correptum
  de: packen, an sich reißen | ergreifen, hastig ergreifen, schnappen, fassen, erfassen, befallen, tadeln
  en: seize, snatch up | grab, snatch, grasp, catch, rebuke
attingere:
  verb: attingere/adtingere, attingō/adtingō, attigī/adtigī, attāctum/adtāctum
  de: berühren, erreichen | anrühren, anfassen, angrenzen, grenzen an
  en: touch, reach | arrive at, border on, attain, touch on
tacitus:
  adj: tacitus, tacita, tacitum
  de: schweigend, still | stumm, schweigsam, verschwiegen, stillschweigend, lautlos, wortlos, leise, heimlich
  en: silent, quiet | in silence, silently, unspoken, secret, tacit
  overrides: { comp: "", superl: "" }
