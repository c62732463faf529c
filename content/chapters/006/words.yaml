cum-with:
  prep: cum + abl
  de: mit, zusammen mit
  en: with | together with, along with
sine:
  prep: sine + abl
  de: ohne
  en: without
navigare:
  verb: nāvigāre, nāvigō, nāvigāvī, nāvigātum; intransitive
  de: segeln, mit dem Schiff fahren | zur See fahren, fahren
  en: sail | go by ship, navigate
navicula:
  noun: nāvicula, nāviculae f.
  de: Boot, kleines Schiff | Schiffchen, Kahn
  en: boat, small ship | little ship, small boat, skiff
ventus:
  noun: ventus, ventī m.
  de: Wind
  en: wind | breeze
ab:
  prep: ā, ab + abl
  de: von, von … her | von her, von weg, seit
  en: from, away from, by | since
ex:
  prep: ē, ex + abl
  de: aus, aus … heraus | aus heraus, von, seit
  en: out of, from | out from
insula:
  noun: īnsula, īnsulae f.
  de: Insel, Wohnblock | Mietshaus
  en: island, block of flats | isle, apartment block, apartment building
terra:
  noun: terra, terrae f.
  de: Erde, Land | Boden, Erdboden
  en: earth, land, ground | country, soil
unda:
  noun: unda, undae f.
  de: Welle | Woge
  en: wave | billow
de:
  prep: dē + abl
  de: von … herab, von, über | von herab, herab
  en: down from, from, about | concerning
pro:
  prep: prō + abl
  de: für, vor, anstelle (von) | anstatt, statt
  en: for, in front of, instead of | on behalf of, in return for, before
pugnare:
  verb: pugnāre, pugnō, pugnāvī, pugnātum; intransitive
  de: kämpfen | streiten
  en: fight | battle
periculum:
  noun: perīculum, perīculī n.
  de: Gefahr | Risiko
  en: danger | risk, peril
servare:
  verb: servāre, servō, servāvī, servātum
  de: retten, bewahren | schützen, beschützen, erhalten
  en: save, keep, protect | rescue, preserve, guard
sub:
  prep: sub + abl/acc
  de: unter | unterhalb, am Fuß von
  en: under | beneath, below, underneath
caelum:
  noun: caelum, caelī n.; singularOnly
  de: Himmel
  en: sky, heaven | heavens
rivus:
  noun: rīvus, rīvī m.
  de: Bach | Wasserlauf
  en: stream, brook | creek
habitare:
  verb: habitāre, habitō, habitāvī, habitātum; thirdPersonPassive
  de: wohnen, bewohnen | leben
  en: live, dwell | inhabit, reside, live in
terrere:
  verb: terrēre, terreō, terruī, territum
  de: (jemanden) erschrecken | ängstigen, in Schrecken versetzen, Angst machen
  en: frighten | scare, terrify, alarm
