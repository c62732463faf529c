is:
  pron: is, ea, id
  de: er, sie, es, dieser | diese, dieses, dies, der, die, das, derjenige, er sie es
  en: he, she, it, that | this, they, them, he she it
corvus:
  noun: corvus, corvī m.
  de: Rabe
  en: raven | crow
niger:
  adj: niger, nigra, nigrum; noAdverb
  de: schwarz | dunkel
  en: black | dark
arbor:
  noun: arbor, arboris f.
  de: Baum
  en: tree
umbra:
  noun: umbra, umbrae f.
  de: Schatten | Totengeist
  en: shade, shadow | ghost

vulpes:
  noun: vulpēs/vulpis, vulpis f.
  de: Fuchs | Füchsin
  en: fox | vixen
callidus:
  adj: callidus, callida, callidum
  de: schlau, listig | klug, gerissen, geschickt, clever
  en: clever, cunning | crafty, sly, shrewd, smart, skilful, skillful
accedere:
  verb: accēdere, accēdō, accessī, accessum; intransitive
  de: herantreten, hinzukommen | herankommen, herbeikommen, sich nähern, näher kommen, hingehen, herangehen
  en: go up (to), approach, be added | come near, come up, come up to, draw near
caseus:
  noun: cāseus, cāseī m.
  de: Käse
  en: cheese
rostrum:
  noun: rōstrum, rōstrī n.
  de: Schnabel, (Plural) Rednerbühne | Schiffsschnabel, Rammsporn, Schnauze, Rednertribüne
  en: beak, (plural) speakers' platform | bill, snout, prow, ram, platform, rostra

praeda:
  noun: praeda, praedae f.
  de: Beute | Raub, Fang
  en: prey, plunder | booty, loot, spoils, prize
tollere:
  verb: tollere, tollō, sustulī, sublātum
  de: aufheben, hochheben, beseitigen | heben, erheben, emporheben, in die Höhe heben, wegnehmen, entfernen
  en: pick up, raise, remove | lift, lift up, take away, hold up
sumere:
  verb: sūmere, sūmō, sūmpsī, sūmptum; thirdPersonPassive
  de: nehmen | ergreifen, an sich nehmen, zu sich nehmen
  en: take, take up | pick up
discedere:
  verb: discēdere, discēdō, discessī, discessum; intransitive
  de: weggehen, auseinandergehen | fortgehen, sich entfernen, auseinander gehen, sich trennen, abziehen
  en: go away, leave | depart, withdraw, part, separate
propter:
  prep: propter + acc
  de: wegen | aufgrund, auf Grund
  en: because of, on account of | owing to, due to

clarus:
  adj: clārus, clāra, clārum
  de: berühmt, hell, klar | deutlich, laut, bekannt, glänzend
  en: famous, bright, clear | distinguished, well-known, renowned, loud
forma:
  noun: fōrma, fōrmae f.
  de: Gestalt, Form, Schönheit | Aussehen, Figur
  en: shape, form, beauty | appearance, figure, looks
gloria:
  noun: glōria, glōriae f.; singularOnly
  de: Ruhm, Ehre
  en: glory, fame | renown, honour, honor
optare:
  verb: optāre, optō, optāvī, optātum; thirdPersonPassive
  de: wünschen | sich wünschen, wählen, ersehnen
  en: wish (for), choose | desire, want, long for, pray for
gratus:
  adj: grātus, grāta, grātum
  de: dankbar, willkommen, beliebt | angenehm, lieb, erwünscht
  en: grateful, welcome, pleasing | thankful, pleasant, agreeable, popular

quidem:
  adv: quidem
  de: zwar, jedenfalls, wenigstens | gewiss, freilich, allerdings, sicherlich, zumindest
  en: admittedly, indeed, at least | certainly, in fact, to be sure, it is true
vero:
  adv: vērō
  de: aber, wirklich | jedoch, in der Tat, tatsächlich, in Wahrheit, wahrhaftig
  en: but, indeed | however, in fact, truly, really, in truth, certainly
contra:
  prep: contrā + acc
  de: gegen | gegenüber, wider, dagegen
  en: against | opposite, facing, contrary to
sentire:
  verb: sentīre, sentiō, sēnsī, sēnsum; thirdPersonPassive
  de: fühlen, merken, meinen | spüren, wahrnehmen, bemerken, empfinden, denken
  en: feel, notice, think | perceive, sense, realise, realize
cogere:
  verb: cōgere, cōgō, coēgī, coāctum
  de: zwingen, versammeln | sammeln, zusammentreiben, nötigen
  en: force, gather | compel, collect, drive together, assemble
