capere:
  verb: capere, capiō, cēpī, captum
  de: fangen, fassen, nehmen, erobern | ergreifen, greifen, packen, einnehmen, gefangen nehmen, einfangen, erfassen
  en: catch, take, capture | seize, grab, grasp, take hold of, take prisoner
facere:
  verb: facere, faciō, fēcī, factum
  de: machen, tun | herstellen, handeln, anfertigen, schaffen, bauen
  en: do, make | create, build, produce, perform, act
formica:
  noun: formīca, formīcae f.
  de: Ameise
  en: ant
frumentum:
  noun: frūmentum, frūmentī n.
  de: Getreide | Korn, Weizen
  en: grain, corn | wheat, cereal
consilium:
  noun: cōnsilium, cōnsiliī n.
  de: Plan, Rat, Beschluss | Ratschlag, Absicht, Entschluss, Beratung, Überlegung, Vorhaben
  en: plan, advice, decision | idea, counsel, purpose, intention, judgement, judgment, council

cupere:
  verb: cupere, cupiō, cupīvī, cupītum; thirdPersonPassive
  de: wünschen, wollen, begehren | verlangen, sich wünschen, mögen, haben wollen, ersehnen
  en: want, desire | wish (for), long (for), be eager (for)
accipere:
  verb: accipere, accipiō, accēpī, acceptum
  de: bekommen, annehmen, erfahren | erhalten, empfangen, aufnehmen, entgegennehmen, vernehmen, kriegen, akzeptieren, nehmen
  en: receive, accept | get, take, take in, welcome, learn, hear
cicada:
  noun: cicāda, cicādae f.
  de: Zikade | Grille, Baumgrille
  en: cicada | cricket, tree cricket, grasshopper
cantare:
  verb: cantāre, cantō, cantāvī, cantātum; thirdPersonPassive
  de: singen | besingen, vorsingen
  en: sing | chant, sing of
satis:
  adv: satis
  de: genug | genügend, ausreichend, hinreichend, ziemlich
  en: enough | sufficiently, sufficient, quite

fugere:
  verb: fugere, fugiō, fūgī, fugitūrus
  de: fliehen (vor), meiden | flüchten, weglaufen, davonlaufen, wegrennen, entfliehen, vermeiden, entkommen
  en: flee (from), run away, avoid | escape, run away from, shun, take flight
conspicere:
  verb: cōnspicere, cōnspiciō, cōnspexī, cōnspectum
  de: erblicken | sehen, bemerken, wahrnehmen, entdecken, erspähen
  en: catch sight of, notice | see, spot, observe, perceive, glimpse
trahere:
  verb: trahere, trahō, trāxī, tractum
  de: ziehen, schleppen | zerren, schleifen
  en: drag, pull | draw, haul, tug
locus:
  noun: locus, locī m.
  de: Ort, Platz, Stelle | Gegend, Stätte, Gelände, Rang
  en: place | spot, position, location, site, region
fortasse:
  adv: fortasse
  de: vielleicht | möglicherweise, womöglich, eventuell
  en: perhaps | maybe, possibly

rapere:
  verb: rapere, rapiō, rapuī, raptum
  de: rauben, (an sich) reißen | wegreißen, fortreißen, entreißen, entführen, packen, stehlen, raffen, schnappen, wegnehmen, wegführen
  en: snatch, seize, carry off | grab, steal, take away, snatch away, abduct, plunder
edere-eat:
  verb: edere, edō, ēdī, ēsum; thirdPersonPassive
  de: essen, fressen | verzehren, speisen, verspeisen
  en: eat | consume, devour
  overrides:
    pres ind act 2 sg: edis, ēs
    pres ind act 3 sg: edit, ēst
    pres ind act 2 pl: editis, ēstis
bibere:
  verb: bibere, bibō, bibī; thirdPersonPassive
  de: trinken | saufen
  en: drink
emere:
  verb: emere, emō, ēmī, ēmptum; thirdPersonPassive
  de: kaufen | einkaufen, erwerben, erstehen
  en: buy | purchase
ergo:
  conj: ergō
  de: also, folglich | deshalb, daher, somit, darum, demnach, deswegen
  en: therefore, so | then, consequently, accordingly, thus, and so

incipere:
  verb: incipere, incipiō, incēpī, inceptum; thirdPersonPassive
  de: anfangen, beginnen | starten
  en: begin, start | commence
vivere:
  verb: vīvere, vīvō, vīxī, vīctum; intransitive
  de: leben | am Leben sein
  en: live, be alive
colligere:
  verb: colligere/conligere, colligō/conligō, collēgī/conlēgī, collēctum/conlēctum; thirdPersonPassive
  de: sammeln | einsammeln, aufsammeln, auflesen, versammeln, zusammentragen
  en: collect, gather | gather together, assemble, pick up, bring together
annus:
  noun: annus, annī m.
  de: Jahr
  en: year
cura:
  noun: cūra, cūrae f.
  de: Sorge, Sorgfalt, Pflege | Fürsorge, Kummer, Besorgnis
  en: care, worry | concern, anxiety, attention, trouble
