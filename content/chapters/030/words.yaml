interrogare:
  verb: interrogāre, interrogō, interrogāvī, interrogātum
  de: fragen, befragen | verhören, ausfragen, abfragen
  en: ask, question | interrogate, inquire, enquire, examine
responsum:
  noun: respōnsum, respōnsī n.
  de: Antwort, Bescheid | Erwiderung, Orakelspruch, Auskunft
  en: answer, reply | response
unde:
  adv: unde
  de: woher? | von wo, wovon, woraus, von wo aus
  en: where from? | from where, whence
quo:
  adv: quō
  de: wohin?
  en: where to? | to where, where, whither, to what place
mirus:
  adj: mīrus, mīra, mīrum
  de: erstaunlich, wunderbar, sonderbar | seltsam, merkwürdig, wundersam, verwunderlich, eigenartig
  en: amazing, wonderful, strange | astonishing, extraordinary, surprising, marvellous, marvelous, remarkable
  overrides: {comp: "", superl: ""}

quomodo:
  adv: quōmodo/quō modō
  de: wie?, auf welche Weise? | auf welche Art, auf welche Art und Weise
  en: how?, in what way? | by what means, in what manner
quando:
  adv: quandō
  de: wann? | zu welcher Zeit
  en: when? | at what time
solvere:
  verb: solvere, solvō, solvī, solūtum
  de: lösen, bezahlen | losbinden, auflösen, befreien, zahlen, losmachen, öffnen
  en: untie, solve, pay | loosen, release, undo, free, set free, loose, cast off
reperire:
  verb: reperīre, reperiō, repperī/reperī, repertum
  de: finden, wiederfinden, herausfinden | entdecken, auffinden, erfahren, ermitteln, erfinden
  en: find, discover | find out, find again, learn, invent
ratio:
  noun: ratiō, ratiōnis f.
  de: Vernunft, Überlegung, Art und Weise, Rechnung | Grund, Methode, Berechnung, Verstand, Art, Weise, Plan, Rechenschaft
  en: reason, method, calculation, account | reasoning, way, plan, manner, reckoning, system, sense

mane:
  adv: māne
  de: morgens, früh am Morgen | am Morgen, früh, frühmorgens, in der Frühe
  en: in the morning | early, early in the morning, morning
vesper:
  noun: vesper, vesperī m.; singularOnly
  de: Abend | Abendstern
  en: evening | evening star
  early: vesperī
infans:
  noun: īnfāns, īnfantis m./f.
  de: kleines Kind, Säugling | Kind, Kleinkind, Baby, kleine Kind
  en: baby, small child | infant, child, little child, young child, toddler
aetas:
  noun: aetās, aetātis f.
  de: Alter, Lebenszeit, Zeitalter | Lebensalter, Zeit, Leben, Epoche, Generation
  en: age, lifetime, era | time of life, life, time, period, generation
volare:
  verb: volāre, volō, volāvī, volātum; intransitive
  de: fliegen | eilen
  en: fly | rush, speed

qualis:
  pron: quālis, quāle
  de: was für ein?, wie (beschaffen) | was für, was für eine, was für einer, welcher Art, von welcher Art
  en: what kind of?, (such) as | what sort of, of what kind, of what sort, what kind, what sort, what like
talis:
  pron: tālis, tāle
  de: solch (ein), so beschaffen | solcher, solche, solches, so ein, derartig, so
  en: such, of such a kind | such a, of this kind, of that kind, of such a sort, like this
munus:
  noun: mūnus, mūneris n.
  de: Geschenk, Aufgabe, Amt | Gabe, Pflicht, Dienst, Leistung, Gladiatorenspiel
  en: gift, duty, public show | present, task, service, office, function, show, gladiatorial show
secundus:
  num: secundus, secunda, secundum
  de: (der) zweite, günstig | zweiter, zweites, folgender, folgende, nächster, glücklich
  en: second, favourable | favorable, following, next, successful, 2nd
tertius:
  num: tertius, tertia, tertium
  de: (der) dritte | dritter, drittes
  en: third | 3rd

quare:
  adv: quārē/quā rē
  de: weshalb?, wodurch?, deshalb (als Satzanschluss) | warum, weswegen, wieso, daher, darum, deswegen
  en: why?, therefore (linking sentences) | for what reason, how, for which reason, and so, for this reason, wherefore
accusare:
  verb: accūsāre, accūsō, accūsāvī, accūsātum
  de: anklagen, beschuldigen | verklagen, bezichtigen, tadeln, vorwerfen
  en: accuse, blame | charge, prosecute, reproach
alienus:
  adj: aliēnus, aliēna, aliēnum; noAdverb
  de: fremd, abgeneigt | anderen gehörend, einem anderen gehörend, fremdartig, unpassend, ausländisch
  en: someone else’s, foreign | another’s, other people’s, belonging to another, strange, alien, unsuitable, averse
ignorare:
  verb: ignōrāre, ignōrō, ignōrāvī, ignōrātum; thirdPersonPassive
  de: nicht kennen, nicht wissen | verkennen, unwissend sein, keine Ahnung haben
  en: not know, be unaware (of) | be ignorant (of), do not know, not to know
auctoritas:
  noun: auctōritās, auctōritātis f.
  de: Ansehen, Einfluss | Autorität, Geltung, Macht, Würde, Gewicht
  en: authority, influence | prestige, reputation, standing, power

eques:
  noun: eques, equitis m.
  de: Reiter, Ritter | Reitersoldat, Kavallerist
  en: horseman, knight | rider, cavalryman, equestrian, cavalry
ferrum:
  noun: ferrum, ferrī n.; singularOnly
  de: Eisen, Schwert | Waffe, Stahl
  en: iron, sword | weapon, steel, blade
multitudo:
  noun: multitūdō, multitūdinis f.
  de: Menge, große Zahl | Vielzahl, Menschenmenge, Masse, große Anzahl, große Menge
  en: large number, crowd | multitude, great number, mass, mob, throng
continere:
  verb: continēre, contineō, continuī, contentum
  de: enthalten, zusammenhalten, festhalten | zurückhalten, umfassen, halten, beinhalten, umschließen, einschließen
  en: contain, hold together, hold back | restrain, keep, hold, enclose, confine, keep in
memoria:
  noun: memoria, memoriae f.; singularOnly
  de: Gedächtnis, Erinnerung | Andenken, Überlieferung, Gedenken, Zeit
  en: memory | recollection, remembrance, record, tradition
