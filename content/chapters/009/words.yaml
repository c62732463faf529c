donare:
  verb: dōnāre, dōnō, dōnāvī, dōnātum
  de: schenken, beschenken | geben, verschenken, spenden, stiften
  en: give (as a present), present | donate, grant, bestow, gift, give as a gift, present with, reward
monstrare:
  verb: mōnstrāre, mōnstrō, mōnstrāvī, mōnstrātum; thirdPersonPassive
  de: zeigen | weisen, hinweisen (auf), vorzeigen, zeigen auf
  en: show, point out | point to, point at, indicate, demonstrate
deus:
  noun: deus, deī m.
  de: Gott | Gottheit
  en: god | deity
dea:
  noun: dea, deae f.
  de: Göttin | Gottheit
  en: goddess | deity
nummus:
  noun: nummus, nummī m.
  de: Münze, Geldstück | Geld, Sesterz
  en: coin | piece of money, money, sesterce

placere:
  verb: placēre, placeō, placuī, placitum + dat
  de: gefallen | zusagen, Beifall finden, angenehm sein
  en: please, be pleasing (to) | suit, satisfy, appeal (to), be agreeable (to)
parere-obey:
  verb: pārēre, pāreō, pāruī + dat
  de: gehorchen, sich richten (nach) | folgen, befolgen, Folge leisten, gehorsam sein, hören auf
  en: obey | comply (with), be obedient (to), submit (to)
populus:
  noun: populus, populī m.
  de: Volk | Bevölkerung, Publikum, Nation, Volksmenge
  en: people, nation | populace, public, population
autem:
  conj: autem
  de: aber, jedoch | doch, andererseits, hingegen, dagegen
  en: but, however | on the other hand, moreover, yet
enim:
  conj: enim
  de: nämlich, denn
  en: for | you see, indeed, in fact, because

praebere:
  verb: praebēre, praebeō, praebuī, praebitum
  de: hinhalten, geben, gewähren | reichen, darreichen, bieten, anbieten, darbieten, zeigen, erweisen, liefern
  en: offer, provide | hold out, give, supply, show, furnish, present
appropinquare:
  verb: appropinquāre/adpropinquāre, appropinquō/adpropinquō, appropinquāvī/adpropinquāvī, appropinquātum/adpropinquātum + dat
  de: sich nähern | nähern, nahen, näher kommen, näherkommen, herankommen, herannahen, sich annähern
  en: approach, come near (to) | draw near (to), near, come closer, come close (to), get closer
turba:
  noun: turba, turbae f.
  de: Menschenmenge, Schar, Durcheinander | Menge, Gedränge, Getümmel, Gewühl, Trubel, Lärm, Verwirrung, Masse, Menschenmasse, Haufen
  en: crowd, uproar | mob, throng, multitude, commotion, turmoil, disturbance
apud:
  prep: apud + acc
  de: bei, in der Nähe (von) | nahe bei, an
  en: at the house of, among, with, near | at, by, at the home of, in the presence of, beside
mox:
  adv: mox
  de: bald | bald darauf, dann, darauf, demnächst
  en: soon | presently, shortly, soon afterwards, then, next

favere:
  verb: favēre, faveō, fāvī, fautum + dat
  de: gewogen sein, begünstigen, halten zu | unterstützen, fördern, wohlgesinnt sein, wohlgesonnen sein, geneigt sein, bevorzugen, die Daumen drücken
  en: favour, support | favor, back, be favourable (to), be favorable (to), side with
nocere:
  verb: nocēre, noceō, nocuī, nocitum + dat
  de: schaden | schädigen, Schaden zufügen, schädlich sein
  en: harm, hurt | injure, damage, do harm (to), be harmful (to)
gratia:
  noun: grātia, grātiae f.
  de: Dank, Gunst, Ansehen | Dankbarkeit, Beliebtheit, Gefälligkeit, Anmut, Gnade, Einfluss
  en: thanks, favour, influence | gratitude, favor, grace, goodwill, esteem, popularity, charm, kindness
adiuvare:
  verb: adiuvāre, adiuvō, adiūvī, adiūtum + acc
  de: unterstützen, helfen | beistehen, fördern
  en: help, support | assist, aid
si:
  conj: sī
  de: wenn, falls | sofern
  en: if

studere:
  verb: studēre, studeō, studuī + dat
  de: sich bemühen (um), streben (nach), sich beschäftigen (mit) | bemühen, studieren, eifrig betreiben, trachten (nach), sich widmen, lernen, wollen
  en: be keen (on), strive (for), study | be eager (for), devote oneself (to), be devoted (to), apply oneself (to), pursue, try, be keen to, be eager to
movere:
  verb: movēre, moveō, mōvī, mōtum
  de: bewegen, beeindrucken | rühren, erregen, veranlassen, beeinflussen, in Bewegung setzen
  en: move, affect | stir, influence, arouse, impress, set in motion
lacrima:
  noun: lacrima, lacrimae f.
  de: Träne
  en: tear (from weeping) | teardrop
diu:
  adv: diū, diūtius, diūtissimē
  de: lange, lange Zeit | lang
  en: for a long time | long, long time, for long, for a long while
iterum:
  adv: iterum
  de: wieder, zum zweiten Mal | wiederum, noch einmal, nochmal, nochmals, erneut, abermals
  en: again, for a second time | once more, once again, second time, for the second time
