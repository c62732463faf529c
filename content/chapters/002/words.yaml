videre:
  verb: vidēre, videō, vīdī, vīsum
  de: sehen | erblicken, wahrnehmen
  en: see | notice
amare:
  verb: amāre, amō, amāvī, amātum
  de: lieben, mögen | gernhaben, gern haben, verliebt sein
  en: love, like | be fond of
rosa:
  noun: rosa, rosae f.
  de: Rose
  en: rose
salutare:
  verb: salūtāre, salūtō, salūtāvī, salūtātum
  de: grüßen, begrüßen
  en: greet | salute, welcome, say hello to
femina:
  noun: fēmina, fēminae f.
  de: Frau
  en: woman | female
ad:
  prep: ad + acc
  de: zu, an, bei, nach | hin zu, bis zu
  en: to, towards, at | toward, near, up to, by
via:
  noun: via, viae f.
  de: Weg, Straße
  en: road, way, street | path, route
properare:
  verb: properāre, properō, properāvī, properātum; intransitive
  de: eilen, sich beeilen | beeilen, hasten
  en: hurry | hasten, rush
porta:
  noun: porta, portae f.
  de: Tor | Stadttor, Pforte, Tür
  en: gate | city gate, door, entrance
exspectare:
  verb: exspectāre/expectāre, exspectō/expectō, exspectāvī/expectāvī, exspectātum/expectātum
  de: erwarten, warten (auf) | abwarten
  en: wait (for), expect | await
in:
  prep: in + acc/abl
  de: in, auf, nach (mit Akk.), gegen (mit Akk.) | hinein, in hinein, an, zu
  en: into (with acc.), onto (with acc.), in (with abl.), on (with abl.) | to, against, at
villa:
  noun: vīlla, vīllae f.
  de: Landhaus, Landgut | Villa, Haus, Gutshof
  en: country house, villa | house, farm, estate, farmhouse
intrare:
  verb: intrāre, intrō, intrāvī, intrātum; thirdPersonPassive
  de: betreten, eintreten | hineingehen, hereinkommen
  en: enter | go in, go into, come in
portare:
  verb: portāre, portō, portāvī, portātum
  de: tragen, bringen | befördern, transportieren
  en: carry, bring | bear, take, transport
aqua:
  noun: aqua, aquae f.
  de: Wasser
  en: water
per:
  prep: per + acc
  de: durch, über (… hin) | hindurch, entlang, während
  en: through, along | across, throughout, by means of, over
equus:
  noun: equus, equī m.
  de: Pferd | Ross, Hengst
  en: horse | steed, stallion
timere:
  verb: timēre, timeō, timuī
  de: fürchten, Angst haben (vor) | sich fürchten, sich fürchten vor, befürchten
  en: fear, be afraid (of) | dread, be scared, be scared of
habere:
  verb: habēre, habeō, habuī, habitum
  de: haben, halten | besitzen
  en: have, hold | own, possess, keep
iam:
  adv: iam
  de: schon, jetzt | bereits, nun
  en: already, now | by now
