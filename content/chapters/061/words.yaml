multo:
  adv: multō
  de: (um) viel, bei Weitem | um vieles, weit, weitaus, sehr viel
  en: (by) much, (by) far | a lot, a great deal, by a lot
paulo:
  adv: paulō
  de: (um) ein wenig, etwas | um weniges, wenig, ein bisschen, kurz
  en: (by) a little, somewhat | a bit, slightly, a little bit, shortly
melius:
  adv: melius
  de: besser (Adverb) | auf bessere Weise
  en: better (adverb) | in a better way
velox:
  adj: vēlōx, vēlōcis
  de: schnell, flink | rasch, geschwind, behände, gewandt
  en: swift, fast | quick, rapid, speedy, fleet, nimble
celeritas:
  noun: celeritās, celeritātis f.; singularOnly
  de: Schnelligkeit, Geschwindigkeit | Tempo, Eile, Raschheit
  en: speed, swiftness | quickness, rapidity, haste, pace

maxime:
  adv: maximē
  de: am meisten, besonders | sehr, vor allem, überaus, höchst, äußerst, hauptsächlich, ganz besonders
  en: most (of all), especially, very much | very greatly, particularly, chiefly, above all, extremely, very, mostly
minus:
  adv: minus
  de: weniger | minder, nicht so sehr, nicht besonders
  en: less | not so, not so much, not very
minime:
  adv: minimē
  de: am wenigsten, keineswegs | überhaupt nicht, gar nicht, ganz und gar nicht, nein, sehr wenig, durchaus nicht, keinesfalls
  en: least (of all), not at all | very little, no, by no means, not in the least, certainly not
piger:
  adj: piger, pigra, pigrum
  de: faul, träge | langsam, lustlos, verdrossen, bequem, träg
  en: lazy, sluggish | slow, idle, reluctant, indolent, slothful
  overrides: {adv superl: ""}
proficere:
  verb: prōficere, prōficiō, prōfēcī, prōfectum; intransitive
  de: Fortschritte machen, (etwas) erreichen | vorankommen, weiterkommen, vorwärtskommen, ausrichten, bewirken, nützen, Erfolg haben
  en: make progress, achieve (something) | progress, advance, accomplish, succeed, get on, be of use, make headway

quanto:
  adv: quantō
  de: (um) wie viel, je (mit Komparativ) | wieviel, um wieviel
  en: (by) how much, the (first of two comparatives) | by as much as, the more
tanto:
  adv: tantō
  de: (um) so viel, desto (mit Komparativ) | umso, um so, soviel, um soviel
  en: (by) so much, the (second of two comparatives) | so much the, all the, by that much, the more
eo:
  adv: eō
  de: dorthin, desto (mit Komparativ), deshalb | dahin, umso, um so, deswegen, dadurch, so weit
  en: (to) there, so much the (with a comparative), for that reason | to that place, thither, by so much, all the, therefore, to that point
meta:
  noun: mēta, mētae f.
  de: Wendemarke, Ziel | Wendesäule, Wendemal, Wendepunkt, Zielsäule, Grenze, Ende
  en: turning post, finishing post, goal | turning point, winning post, finish, finishing line, finish line, limit, end
antecedere:
  verb: antecēdere, antecēdō, antecessī, antecessum
  de: vorausgehen, überholen, übertreffen | vorangehen, vorauseilen, vorauslaufen, vorhergehen, voraus sein
  en: go ahead (of), overtake, surpass | go before, precede, go in front, outstrip, excel, outdo, get ahead of, be ahead

diutius:
  adv: diūtius
  de: länger (zeitlich) | längere Zeit, noch länger, ziemlich lange, zu lange, allzu lange
  en: longer (in time) | for longer, any longer, for a longer time, too long
  formOf: diu
propius:
  adv: propius
  de: näher (Adverb) | näher heran, dichter, aus größerer Nähe
  en: nearer (adverb), closer | more closely, more nearly
pomum:
  noun: pōmum, pōmī n.
  de: Frucht, Apfel, (Plural) Obst | Baumfrucht, Obstfrucht
  en: fruit, apple | piece of fruit
proicere:
  verb: prōicere, prōiciō, prōiēcī, prōiectum
  de: hinwerfen, wegwerfen | vorwerfen, niederwerfen, werfen, nach vorn werfen, hinauswerfen, preisgeben
  en: throw down, throw away | throw, throw forward, throw out, fling, fling down, cast away, abandon
prehendere:
  verb: prehendere/prēndere, prehendō/prēndō, prehendī/prēndī, prehēnsum/prēnsum
  de: ergreifen, fassen | packen, nehmen, anfassen, fangen, ertappen, greifen, erwischen
  en: seize, grasp | catch, grab, take hold of, take, snatch, catch hold of

prius:
  adv: prius
  de: vorher, früher, zuerst | eher, zuvor, erst, davor, zunächst
  en: before, earlier, first | sooner, previously, beforehand, formerly
amplius:
  adv: amplius
  de: mehr, weiter | länger, mehr als, darüber hinaus, außerdem, ferner, noch mehr
  en: more, further | longer, more than, any more, besides, in addition
praeterire:
  verb: praeterīre, praetereō, praeteriī, praeteritum
  de: vorbeigehen (an), übergehen, vergehen | vorübergehen, überholen, auslassen, verstreichen, vorbeilaufen, vorbeikommen, passieren
  en: go past, pass (by), leave out | go by, pass over, omit, overtake, walk past, elapse
fundus:
  noun: fundus, fundī m.
  de: Landgut, Grund, Boden | Grundstück, Gut, Bauernhof, Gutshof, Hof
  en: farm, estate, bottom | country estate, piece of land, land, base, foundation
merces:
  noun: mercēs, mercēdis f.
  de: Lohn, Bezahlung | Sold, Honorar, Belohnung, Miete, Preis, Gehalt, Pacht
  en: pay, wages, reward | wage, fee, payment, salary, rent, price

plurimum:
  adv: plūrimum
  de: sehr viel (Adverb), am meisten | meistens, größtenteils, höchstens
  en: very much, most | a great deal, most of all, mostly, for the most part
concordia:
  noun: concordia, concordiae f.; singularOnly
  de: Eintracht, Einigkeit | Harmonie, Einvernehmen, Einklang, Übereinstimmung
  en: harmony, agreement | concord, unity, accord
scriptor:
  noun: scrīptor, scrīptōris m.
  de: Schriftsteller, Schreiber | Autor, Verfasser
  en: writer, author | scribe
adimere:
  verb: adimere, adimō, adēmī, adēmptum; thirdPersonPassive
  de: wegnehmen, nehmen | rauben, entziehen, entreißen, abnehmen, an sich nehmen
  en: take away | remove, take, deprive of, take from, rob
desistere:
  verb: dēsistere, dēsistō, dēstitī; intransitive
  de: aufhören, ablassen (von) | aufgeben, Abstand nehmen, abstehen von, unterlassen
  en: stop, give up | cease, desist, desist from, leave off
