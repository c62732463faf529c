forum:
  noun: forum, forī n.
  de: Marktplatz, Forum | Markt
  en: forum, marketplace | market, market place, market square
templum:
  noun: templum, templī n.
  de: Tempel | Heiligtum
  en: temple | shrine, sanctuary
spectare:
  verb: spectāre, spectō, spectāvī, spectātum
  de: betrachten, anschauen, zuschauen | ansehen, schauen, hinsehen, zusehen
  en: look at, watch | look, observe, view
ibi:
  adv: ibi
  de: dort | da
  en: there | in that place
stare:
  verb: stāre, stō, stetī, statum; intransitive
  de: stehen | dastehen
  en: stand | stand still
puer:
  noun: puer, puerī m.
  de: Junge | Knabe, Bub, Kind
  en: boy | child, lad
vir:
  noun: vir, virī m.
  de: Mann | Ehemann
  en: man | husband
vocare:
  verb: vocāre, vocō, vocāvī, vocātum
  de: rufen, nennen | herbeirufen, einladen
  en: call | summon, name, invite
etiam:
  adv: etiam
  de: auch, sogar | noch
  en: also, even | too, still, as well
tum:
  adv: tum
  de: dann, da, damals | darauf, danach
  en: then, at that time | next
donum:
  noun: dōnum, dōnī n.
  de: Geschenk | Gabe
  en: gift, present | offering
tenere:
  verb: tenēre, teneō, tenuī, tentum
  de: halten, festhalten, besitzen | haben
  en: hold, keep | possess, grasp, hold on to
magister:
  noun: magister, magistrī m.
  de: Lehrer | Meister, Lehrmeister
  en: teacher | master, schoolmaster, tutor
liber-book:
  noun: liber, librī m.
  de: Buch | Buchrolle, Schriftrolle
  en: book | scroll
laudare:
  verb: laudāre, laudō, laudāvī, laudātum
  de: loben | preisen, rühmen
  en: praise | commend
oppidum:
  noun: oppidum, oppidī n.
  de: Stadt, Kleinstadt | Landstadt, befestigte Siedlung
  en: town | fortified town
ager:
  noun: ager, agrī m.
  de: Acker, Feld, Gebiet | Land
  en: field, land | territory, farmland
lupus:
  noun: lupus, lupī m.
  de: Wolf
  en: wolf
agnus:
  noun: agnus, agnī m.
  de: Lamm | Lämmchen
  en: lamb
subito:
  adv: subitō
  de: plötzlich | auf einmal
  en: suddenly | all of a sudden, all at once
