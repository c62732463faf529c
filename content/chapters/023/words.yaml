se:
  pron: sē
  de: sich | sich selbst
  en: himself, herself, itself, themselves | oneself
suus:
  pron: suus, sua, suum
  de: sein (eigener), ihr (eigener) | seine, ihre, sein eigenes, ihr eigenes, eigen
  en: his (own), her (own), its (own), their (own) | own, one's own
aspicere:
  verb: aspicere/adspicere, aspiciō/adspiciō, aspexī/adspexī, aspectum/adspectum
  de: ansehen, erblicken | anschauen, anblicken, betrachten, sehen
  en: look at, catch sight of | see, behold, observe, look, gaze at
diligere:
  verb: dīligere, dīligō, dīlēxī, dīlēctum
  de: lieben, schätzen | hochachten, achten, hochschätzen, gernhaben, mögen
  en: love, value | esteem, be fond of, cherish, hold dear, like
nympha:
  noun: nympha, nymphae f.
  de: Nymphe | Naturgöttin
  en: nymph

mutare:
  verb: mūtāre, mūtō, mūtāvī, mūtātum
  de: ändern, verwandeln, tauschen | verändern, wechseln, vertauschen
  en: change, exchange | alter, transform, swap
flos:
  noun: flōs, flōris m.
  de: Blume, Blüte
  en: flower, blossom | bloom
desiderare:
  verb: dēsīderāre, dēsīderō, dēsīderāvī, dēsīderātum
  de: sich sehnen (nach), vermissen | ersehnen, verlangen, wünschen, begehren
  en: long for, miss | desire, want, yearn for, wish for
poena:
  noun: poena, poenae f.
  de: Strafe | Buße, Bestrafung
  en: punishment, penalty
sic:
  adv: sīc
  de: so, auf diese Weise | folgendermaßen
  en: in this way, thus, so | like this, like that, in that way

recipere:
  verb: recipere, recipiō, recēpī, receptum
  de: zurückbekommen, aufnehmen, (mit sē) sich zurückziehen | zurücknehmen, wiederbekommen, zurückerhalten, zurückgewinnen, empfangen, annehmen
  en: get back, receive, (with sē) withdraw | take back, recover, regain, take in, accept, welcome, retreat
spelunca:
  noun: spēlunca, spēluncae f.
  de: Höhle | Grotte
  en: cave | cavern, den, grotto
saxum:
  noun: saxum, saxī n.
  de: Fels, Stein | Felsen, Felsblock, Felsbrocken
  en: rock, stone | boulder
ferus:
  adj: ferus, fera, ferum; noComparison
  de: wild | ungezähmt, roh, grausam
  en: wild, fierce | savage, untamed, cruel
monstrum:
  noun: mōnstrum, mōnstrī n.
  de: Ungeheuer, Wunderzeichen | Monster, Ungetüm, Untier, Scheusal, Vorzeichen
  en: monster, omen | portent

vulnerare:
  verb: vulnerāre, vulnerō, vulnerāvī, vulnerātum
  de: verwunden, verletzen
  en: wound, injure | hurt, harm
sagitta:
  noun: sagitta, sagittae f.
  de: Pfeil
  en: arrow
collum:
  noun: collum, collī n.
  de: Hals | Nacken
  en: neck | throat
premere:
  verb: premere, premō, pressī, pressum
  de: drücken, bedrängen | pressen, bedrücken, unterdrücken, drängen, zudrücken
  en: press, press hard, oppress | squeeze, crush, push, weigh down
durus:
  adj: dūrus, dūra, dūrum
  de: hart | hartherzig, streng, beschwerlich, rau
  en: hard, harsh | tough, hard-hearted, stern, rough

gerere:
  verb: gerere, gerō, gessī, gestum; thirdPersonPassive
  de: tragen, (Krieg) führen, ausführen, (mit sē) sich verhalten | sich benehmen, verrichten, tun, verwalten, vollbringen
  en: wear, wage (war), carry out, (with sē) behave | carry, bear, do, carry on, manage, conduct
virtus:
  noun: virtūs, virtūtis f.
  de: Tapferkeit, Tüchtigkeit, Tugend | Mut, Leistung, Mannhaftigkeit, Vortrefflichkeit
  en: courage, excellence, virtue | bravery, valour, valor, manliness, merit
fama:
  noun: fāma, fāmae f.; singularOnly
  de: Gerücht, Ruf, Sage | Ruhm, guter Ruf, Kunde, Gerede, Ansehen
  en: rumour, reputation, fame | rumor, report, story, glory, news, legend
vix:
  adv: vix
  de: kaum, (nur) mit Mühe
  en: hardly, scarcely, with difficulty | barely, only just
modo:
  adv: modo
  de: eben (noch), nur, (doppelt) bald … bald | gerade, soeben, gerade eben, bloß, eben erst
  en: just now, only, (doubled) now … now | just, recently, merely, a moment ago
