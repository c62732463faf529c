fieri:
  verb: fierī, fīō, factus sum; noImperative
  de: werden, geschehen, gemacht werden | passieren, entstehen, sich ereignen, getan werden, stattfinden
  en: become, happen, be made | be done, occur, take place, come about, turn into
creare:
  verb: creāre, creō, creāvī, creātum
  de: wählen (zu), erschaffen | schaffen, hervorbringen, erzeugen, ernennen, erwählen
  en: elect, create | appoint, choose, make, produce, bring forth
nominare:
  verb: nōmināre, nōminō, nōmināvī, nōminātum
  de: nennen, benennen | ernennen, bezeichnen, beim Namen nennen, erwähnen, einen Namen geben
  en: name, call | mention, nominate, call by name, appoint
collega:
  noun: collēga/conlēga, collēgae/conlēgae m.
  de: Amtskollege, Kollege | Amtsgenosse
  en: colleague | partner in office, fellow magistrate, associate
clemens:
  adj: clēmēns, clēmentis
  de: mild, gnädig, sanft | milde, nachsichtig, gütig, sanftmütig, barmherzig
  en: merciful, mild, gentle | lenient, kind, clement, forgiving

declarare:
  verb: dēclārāre, dēclārō, dēclārāvī, dēclārātum
  de: erklären (zu), verkünden, deutlich zeigen | ausrufen, bekannt geben, bekanntgeben, kundtun, zeigen, deutlich machen, klarmachen, offenbaren
  en: declare, proclaim, make clear | announce, show, reveal, make known, demonstrate
designare:
  verb: dēsignāre, dēsignō, dēsignāvī, dēsignātum
  de: bezeichnen, bestimmen (zu) | kennzeichnen, markieren, abgrenzen, abstecken, ernennen, vorsehen, ausersehen
  en: mark out, appoint | mark, designate, indicate, point out, choose, elect, nominate
evadere:
  verb: ēvādere, ēvādō, ēvāsī, ēvāsum; intransitive
  de: entkommen, herauskommen, sich entwickeln (zu) | entrinnen, entgehen, entfliehen, entwischen, hinausgehen, herausgehen, werden
  en: escape, get out, turn out (to be) | get away, come out, go out, evade, become, end up, emerge
patruus:
  noun: patruus, patruī m.
  de: Onkel (Bruder des Vaters) | Onkel väterlicherseits, Bruder des Vaters, Oheim
  en: uncle (father’s brother) | paternal uncle, father’s brother
raro:
  adv: rārō, rārius, rārissimē
  de: selten | nur selten, kaum einmal
  en: rarely, seldom | infrequently, hardly ever, not often

venari:
  verb: vēnārī, vēnor, vēnātus sum
  de: jagen | auf die Jagd gehen, Jagd machen (auf)
  en: hunt | go hunting, chase
vagari:
  verb: vagārī, vagor, vagātus sum; intransitive
  de: umherstreifen, umherziehen | umherschweifen, umherirren, umherwandern, streifen, schweifen, streunen, herumstreifen
  en: roam, wander | rove, range, stray, wander about, ramble
persequi:
  verb: persequī, persequor, persecūtus sum
  de: verfolgen | nachjagen, nachsetzen, folgen, rächen, fortsetzen
  en: pursue, chase | follow, hunt down, follow up, persecute, avenge
spernere:
  verb: spernere, spernō, sprēvī, sprētum
  de: verschmähen, verachten | zurückweisen, ablehnen, abweisen, verwerfen
  en: spurn, despise, reject | scorn, disdain, look down on
cupido:
  noun: cupīdō, cupīdinis f.
  de: Verlangen, Gier, Leidenschaft | Begierde, Lust, Wunsch, Sehnsucht, Begehren, Sucht
  en: desire, greed, passion | longing, lust, craving, eagerness, wish

laurus:
  noun: laurus, laurī f.
  de: Lorbeer, Lorbeerbaum | Lorbeerkranz
  en: laurel, bay tree | laurel tree, bay, laurel wreath
  overrides: {gen sg: "laurī, laurūs", abl sg: "laurō, laurū", nom pl: "laurī, laurūs", acc pl: "laurōs, laurūs"}
radix:
  noun: rādīx, rādīcis f.
  de: Wurzel, (Plural) Fuß (eines Berges) | Ursprung
  en: root, (plural) foot (of a mountain) | base, origin
brachium:
  noun: brachium/bracchium, brachiī/bracchiī n.
  de: Arm, Unterarm
  en: arm, forearm
tener:
  adj: tener, tenera, tenerum
  de: zart, jung | weich, fein, zärtlich, jugendlich, empfindlich
  en: tender, delicate, young | soft, youthful, gentle
exsistere:
  verb: exsistere/existere, exsistō/existō, exstitī/extitī; intransitive
  de: hervortreten, entstehen, auftreten (als) | auftauchen, erscheinen, hervorkommen, sich zeigen, werden, sich erweisen
  en: emerge, arise, prove (to be) | appear, come forth, come out, come into being, spring up, become, exist

insequi:
  verb: īnsequī, īnsequor, īnsecūtus sum + acc
  de: verfolgen, (unmittelbar) folgen | nachsetzen, nachfolgen, nachjagen, bedrängen, auf dem Fuße folgen
  en: pursue, follow (closely) | chase, follow after, come after, go after, come next, press upon
assequi:
  verb: assequī/adsequī, assequor/adsequor, assecūtus sum/adsecūtus sum
  de: einholen, erreichen | erlangen, gleichkommen, begreifen, erfassen
  en: catch up with, attain | catch up, overtake, reach, achieve, gain, obtain, catch, grasp
coma:
  noun: coma, comae f.
  de: Haar, Laub | Haare, Haupthaar, Kopfhaar, Mähne
  en: hair, foliage | leaves, locks, head of hair, mane
lentus:
  adj: lentus, lenta, lentum
  de: langsam, zäh, biegsam | träge, gemächlich, gelassen, ruhig, geschmeidig, gleichgültig
  en: slow, tough, pliant | sluggish, flexible, supple, pliable, calm, lingering, sticky
planus:
  adj: plānus, plāna, plānum
  de: eben, flach, deutlich | platt, klar, verständlich, glatt
  en: level, flat, clear | even, plain, obvious, smooth

consequi:
  verb: cōnsequī, cōnsequor, cōnsecūtus sum + acc
  de: erlangen, erreichen, (jemandem) nachfolgen | einholen, folgen, verfolgen, gewinnen, bekommen, erzielen
  en: gain, achieve, follow | obtain, attain, reach, catch up (with), overtake, pursue, win, acquire
affectus:
  noun: affectus/adfectus, affectūs/adfectūs m.
  de: Gefühl, Stimmung, Leidenschaft | Gemütsbewegung, Empfindung, Emotion, Affekt, Zuneigung, Zustand, Verfassung
  en: feeling, emotion, mood | passion, affection, state of mind, disposition
plane:
  adv: plānē, plānius, plānissimē
  de: deutlich, völlig | klar, ganz, gänzlich, ganz und gar, durchaus, vollkommen, ausdrücklich
  en: clearly, completely | plainly, distinctly, quite, entirely, utterly, absolutely, totally
fenestra:
  noun: fenestra, fenestrae f.
  de: Fenster | Fensteröffnung, Luke
  en: window | opening
sal:
  noun: sāl, salis m.; singularOnly
  de: Salz, Witz | Humor
  en: salt, wit | humour, humor
