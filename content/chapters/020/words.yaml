heri:
  adv: heri
  de: gestern
  en: yesterday
quondam:
  adv: quondam
  de: einst, früher | einmal, ehemals, einstmals
  en: once, formerly | at one time, once upon a time, long ago
imperare:
  verb: imperāre, imperō, imperāvī, imperātum + dat
  de: befehlen, herrschen (über) | gebieten, beherrschen, anordnen, befehligen
  en: give orders (to), command, rule (over) | order, govern
regina:
  noun: rēgīna, rēgīnae f.
  de: Königin
  en: queen
regnum:
  noun: rēgnum, rēgnī n.
  de: Königreich, Herrschaft | Reich, Königsherrschaft, Königtum, Alleinherrschaft
  en: kingdom, rule | reign, realm, kingship, royal power, throne

geminus:
  adj: geminus, gemina, geminum; noComparison
  de: Zwilling, doppelt | Zwillings-, Zwillinge, zweifach
  en: twin, double | twins, twofold
exponere:
  verb: expōnere, expōnō, exposuī, expositum
  de: aussetzen, ausstellen, darlegen | erklären, auslegen, ausladen, an Land setzen
  en: abandon, set out, explain | expose, put out, display, unload, put ashore
ripa:
  noun: rīpa, rīpae f.
  de: Ufer | Flussufer
  en: (river) bank | riverbank, shore
saevus:
  adj: saevus, saeva, saevum
  de: grausam, wild, wütend | schrecklich, grimmig, tobend
  en: cruel, savage, fierce | wild, raging, ferocious
imperium:
  noun: imperium, imperiī n.
  de: Befehl, Herrschaft, Reich | Macht, Befehlsgewalt, Oberbefehl, Herrschaftsgebiet
  en: command, power, empire | order, rule, authority

lupa:
  noun: lupa, lupae f.
  de: Wölfin
  en: she-wolf | she wolf, female wolf, wolf
alere:
  verb: alere, alō, aluī, altum/alitum
  de: ernähren, großziehen | nähren, füttern, aufziehen, fördern
  en: feed, nourish, rear | support, raise, nurse, bring up
pastor:
  noun: pāstor, pāstōris m.
  de: Hirte | Hirt, Schäfer
  en: shepherd | herdsman
errare:
  verb: errāre, errō, errāvī, errātum; intransitive
  de: umherirren, sich irren | irren, herumirren, sich verirren, sich täuschen, umherstreifen
  en: wander, be mistaken | be wrong, make a mistake, err, stray, roam, go astray
vivus:
  adj: vīvus, vīva, vīvum; noComparison
  de: lebend, lebendig | am Leben
  en: alive, living | live

mulier:
  noun: mulier, mulieris f.
  de: Frau | Ehefrau
  en: woman | wife
educare:
  verb: ēducāre, ēducō, ēducāvī, ēducātum
  de: erziehen, aufziehen | großziehen
  en: bring up, educate | raise, rear
appellare:
  verb: appellāre, appellō, appellāvī, appellātum
  de: nennen, anreden | ansprechen, anrufen, benennen, bezeichnen
  en: call, address | name, call on, appeal to, speak to
postea:
  adv: posteā
  de: später, danach | nachher, darauf, hinterher
  en: later, afterwards | afterward, after that, then
postquam:
  conj: postquam
  de: nachdem | als
  en: after, when

virgo:
  noun: virgō, virginis f.
  de: junge Frau, Mädchen | Jungfrau, junges Mädchen
  en: young woman, maiden | girl, virgin, unmarried woman
colere:
  verb: colere, colō, coluī, cultum
  de: verehren, pflegen, bebauen | bewirtschaften, bestellen, ehren, bewohnen
  en: worship, look after, cultivate | honour, honor, tend, till, farm, inhabit
orare:
  verb: ōrāre, ōrō, ōrāvī, ōrātum
  de: bitten, beten | anflehen, flehen, erbitten, bitten um
  en: beg, pray (to) | ask, plead, ask for, beg for, entreat, implore
dolere:
  verb: dolēre, doleō, doluī; intransitive
  de: wehtun, traurig sein, bedauern | schmerzen, weh tun, Schmerz empfinden, leiden, trauern, betrübt sein
  en: hurt, grieve, be in pain | ache, feel pain, be sad, suffer, be sorry, regret
fortuna:
  noun: fortūna, fortūnae f.
  de: Glück, Schicksal | Zufall, Geschick, Los
  en: fortune, luck, fate | chance, good luck
