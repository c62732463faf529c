corpus:
  noun: corpus, corporis n.
  de: Körper, Leichnam | Leib, Leiche
  en: body, corpse | dead body
caput:
  noun: caput, capitis n.
  de: Kopf, Hauptstadt | Haupt, Oberhaupt
  en: head, capital (city)
venter:
  noun: venter, ventris m.
  de: Bauch, Magen | Leib, Unterleib
  en: belly, stomach | tummy, abdomen
membrum:
  noun: membrum, membrī n.
  de: Glied, Körperteil | Gliedmaße, Gliedmaßen, Körperglied
  en: limb, part of the body | member, body part
aeger:
  adj: aeger, aegra, aegrum; noComparison
  de: krank | leidend, erkrankt, bekümmert
  en: ill, sick | unwell, ailing, poorly

nomen:
  noun: nōmen, nōminis n.
  de: Name | Namen, Bezeichnung, Benennung
  en: name | title
tempus:
  noun: tempus, temporis n.
  de: Zeit, Zeitpunkt | Zeitraum, Zeitabschnitt, Gelegenheit, günstige Zeit, Umstände
  en: time | period, occasion, season, moment, period of time
carmen:
  noun: carmen, carminis n.
  de: Lied, Gedicht | Gesang, Dichtung
  en: song, poem | verse, chant, ode
otium:
  noun: ōtium, ōtiī n.; singularOnly
  de: freie Zeit, Muße, Ruhe | Freizeit, Nichtstun, Müßiggang, Frieden, Erholung
  en: leisure, free time, rest | spare time, idleness, peace, ease, quiet, relaxation
consumere:
  verb: cōnsūmere, cōnsūmō, cōnsūmpsī, cōnsūmptum
  de: verbrauchen, verzehren, (Zeit) verbringen | aufbrauchen, verwenden, essen, aufessen, fressen, konsumieren, vergeuden
  en: use up, eat, spend (time) | consume, eat up, devour, use, waste, exhaust

iter:
  noun: iter, itineris n.
  de: Reise, Weg, Marsch | Fahrt, Route, Strecke, Wanderung
  en: journey, route, march | way, trip, road, path, voyage
flumen:
  noun: flūmen, flūminis n.
  de: Fluss | Strom, Strömung
  en: river | stream, current
opus:
  noun: opus, operis n.
  de: Werk, Arbeit, (mit est) es ist nötig | Bauwerk, Kunstwerk, Tätigkeit, Mühe, Aufgabe, nötig, nötig sein, es ist notwendig, man braucht, brauchen
  en: (piece of) work, task, (with est) there is need | job, labour, labor, deed, work of art, construction, need, there is need of, there is a need, it is necessary
conficere:
  verb: cōnficere, cōnficiō, cōnfēcī, cōnfectum
  de: vollenden, beenden, anfertigen, erschöpfen | fertigstellen, fertig machen, fertigmachen, erledigen, herstellen, ausführen, zustande bringen, zu Ende bringen, aufreiben
  en: finish, complete, wear out | accomplish, make, carry out, exhaust, end, finish off
vel:
  conj: vel
  de: oder, sogar | oder auch, entweder, entweder oder
  en: or, even | either, either or, or else

vulnus:
  noun: vulnus, vulneris n.
  de: Wunde, Verletzung | Verwundung, Verlust
  en: wound, injury
pectus:
  noun: pectus, pectoris n.
  de: Brust, Herz | Seele, Gemüt, Brustkorb
  en: chest, breast, heart | soul
sanguis:
  noun: sanguis, sanguinis m.; singularOnly
  de: Blut
  en: blood
os-bone:
  noun: os, ossis n.
  de: Knochen | Gebein, Gebeine
  en: bone
tantum:
  adv: tantum
  de: nur, so sehr, so viel | bloß, lediglich, soviel
  en: only, so much | just, merely, so greatly

ius:
  noun: iūs, iūris n.
  de: Recht | Anrecht, Berechtigung, Rechtsanspruch
  en: (legal) right, law | justice
scelus:
  noun: scelus, sceleris n.
  de: Verbrechen, Frevel | Untat, Freveltat, Schandtat, Straftat
  en: crime, wicked deed | wickedness, evil deed, sin
plebs:
  noun: plēbs, plēbis f.; singularOnly
  de: (einfaches) Volk, Plebs | einfache Volk, Plebejer, einfache Leute, Volksmenge, Pöbel
  en: common people, plebs | plebeians, people, ordinary people, commoners, masses
officium:
  noun: officium, officiī n.
  de: Pflicht, Aufgabe, Dienst | Pflichtgefühl, Amt, Gefälligkeit, Verpflichtung, Pflichterfüllung
  en: duty, task, service | job, obligation, office, function, sense of duty, favour, favor
servire:
  verb: servīre, serviō, servīvī, servītum + dat
  de: dienen, Sklave sein
  en: serve, be a slave (to) | work for

genus:
  noun: genus, generis n.
  de: Art, Geschlecht, Abstammung | Gattung, Herkunft, Sorte, Familie, Stamm
  en: kind, family, descent | type, sort, race, birth, origin, class, species, gender
os-mouth:
  noun: ōs, ōris n.
  de: Mund, Gesicht | Maul, Antlitz, Mündung
  en: mouth, face
modus:
  noun: modus, modī m.
  de: Weise, Art, Maß | Art und Weise, Methode
  en: way, manner, measure, limit | method, kind, mode, moderation, sort
dubitare:
  verb: dubitāre, dubitō, dubitāvī, dubitātum; intransitive
  de: zweifeln, zögern (mit Infinitiv) | bezweifeln, Bedenken haben, zaudern, schwanken
  en: doubt, hesitate (with an infinitive) | be in doubt, be uncertain, be doubtful, have doubts, waver
umquam:
  adv: umquam/unquam
  de: jemals | je, irgendwann, irgendeinmal
  en: ever | at any time
