pulcher:
  adj: pulcher, pulchra, pulchrum
  de: schön | hübsch, herrlich
  en: beautiful, handsome | pretty, lovely, fine
miser:
  adj: miser, misera, miserum
  de: unglücklich, elend, arm | erbärmlich, armselig, bedauernswert, kläglich
  en: unhappy, wretched, poor | miserable, sad, unfortunate, pitiful
casa:
  noun: casa, casae f.
  de: Hütte, Häuschen | Haus, kleines Haus
  en: cottage, hut | house, small house, cabin
liberi:
  noun: līberī, līberōrum m.
  de: Kinder
  en: children | kids, offspring
invitare:
  verb: invītāre, invītō, invītāvī, invītātum
  de: einladen | auffordern
  en: invite

noster:
  pron: noster, nostra, nostrum
  de: unser | unsere, unseres, unserer, unsre
  en: our, ours
vester:
  pron: vester, vestra, vestrum
  de: euer | eure, eures, eurer, euere
  en: your (of several people), yours | your plural, your pl
carus:
  adj: cārus, cāra, cārum
  de: lieb, teuer | wertvoll, wert, geliebt, kostbar
  en: dear, expensive | beloved, precious, costly, valued
vendere:
  verb: vēndere, vēndō, vēndidī, vēnditum
  de: verkaufen
  en: sell
  overrides: {pres pass: "", impf pass: "", fut ind pass: ""}
ostendere:
  verb: ostendere, ostendō, ostendī, ostentum/ostēnsum; thirdPersonPassive
  de: zeigen, darlegen | erklären, vorzeigen, entgegenhalten
  en: show, point out | display, reveal, make clear

liber-free:
  adj: līber, lībera, līberum
  de: frei | unabhängig, ungebunden
  en: free | independent
sacer:
  adj: sacer, sacra, sacrum; noComparison
  de: heilig, geweiht
  en: sacred, holy | consecrated, dedicated
tutus:
  adj: tūtus, tūta, tūtum
  de: sicher, geschützt | gefahrlos, in Sicherheit
  en: safe | secure, protected
solere:
  verb: solēre, soleō, solitus sum; intransitive noImperative
  de: gewöhnlich (etwas) tun, gewohnt sein, pflegen (zu tun) | gewöhnt sein, zu tun pflegen, die Gewohnheit haben
  en: usually do, be accustomed (to) | be used to, be in the habit of, tend to, usually
solum:
  adv: sōlum
  de: nur, allein | bloß, lediglich
  en: only | merely, just, alone

adesse:
  verb: adesse, adsum, adfuī/affuī + dat
  de: da sein, helfen (mit Dat.) | dasein, anwesend sein, dabei sein, beistehen, hier sein
  en: be here, be present, help (with dat.) | be there, assist, support, stand by, attend
abesse:
  verb: abesse, absum, āfuī/abfuī
  de: abwesend sein, entfernt sein, fehlen | weg sein, fort sein, nicht da sein, fern sein
  en: be absent, be away | be distant, be out, be missing, be far away
deesse:
  verb: dēesse, dēsum, dēfuī + dat; noImperative
  de: fehlen, im Stich lassen (mit Dat.) | mangeln, nicht da sein, abwesend sein, nicht helfen
  en: be lacking, fail (with dat.) | be missing, be wanting, lack, let down, be absent
cunctus:
  adj: cūnctus, cūncta, cūnctum; noComparison
  de: (Plural) alle, ganz, gesamt | sämtliche, sämtlich, alles, all
  en: (plural) all, whole | entire, all together, every, everyone
ceteri:
  adj: cēterī, cēterae, cētera; noComparison
  de: (die) übrigen, (die) anderen | übrige, andere, restlichen, restliche, übrig
  en: (the) others, (the) rest | other, remaining, rest of

rusticus:
  adj: rūsticus, rūstica, rūsticum; noComparison
  de: ländlich, bäuerlich, (als Substantiv) Bauer | vom Land, bäurisch, Landmann, Landbewohner
  en: of the country, rustic, (as a noun) countryman | rural, country, from the country, farmer, peasant
urbanus:
  adj: urbānus, urbāna, urbānum
  de: städtisch, gebildet, (als Substantiv) Städter | aus der Stadt, fein, geistreich, witzig, Stadtbewohner
  en: of the city, refined, (as a noun) city dweller | urban, city, town, from the city, of the town, urbane, sophisticated, witty, townsman
pauci:
  adj: paucī, paucae, pauca; noAdverb
  de: wenige | nur wenige, ein paar, einige wenige, wenig
  en: few, a few | only a few, not many
plenus:
  adj: plēnus, plēna, plēnum + gen
  de: voll (von) | voller, gefüllt, angefüllt, erfüllt
  en: full (of) | filled, filled with
magis:
  adv: magis
  de: mehr, eher | in höherem Maß, in höherem Grad
  en: more, rather | to a greater degree, to a greater extent
