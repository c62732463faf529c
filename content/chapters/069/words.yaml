ut:
  conj: ut
  de: damit, dass, sodass, wie (mit Indikativ) | um zu, so dass, auf dass, sobald, als
  en: so that, (in order) to, that, as (with indicative) | in order that, so as to, with the result that, when, how, as soon as, like
gubernator:
  noun: gubernātor, gubernātōris m.
  de: Steuermann, Lenker | Leiter
  en: helmsman, pilot | steersman, navigator, governor, director
scopulus:
  noun: scopulus, scopulī m.
  de: Klippe, Fels | Felsen, Riff, Bergspitze
  en: rock, cliff | crag, reef, boulder
obsecrare:
  verb: obsecrāre, obsecrō, obsecrāvī, obsecrātum
  de: anflehen, beschwören | inständig bitten, bitten, flehen, dringend bitten
  en: beg, beseech | implore, entreat, plead with, appeal to, pray
vastus:
  adj: vastus, vasta, vastum
  de: riesig, weit, öde | wüst, leer, ungeheuer, unermesslich, gewaltig, verwüstet, ungeheuer groß
  en: vast, huge, desolate | enormous, immense, empty, waste, deserted
  overrides: {adv superl: ""}

praecipere:
  verb: praecipere, praecipiō, praecēpī, praeceptum + dat/acc; thirdPersonPassive
  de: vorschreiben, befehlen, lehren | anordnen, anweisen, auftragen, unterrichten, belehren, vorwegnehmen
  en: instruct, order, teach | command, direct, tell, advise, prescribe, anticipate, take in advance
neve:
  conj: nēve, neu
  de: und (dass) nicht, und damit nicht | oder nicht, oder dass nicht, oder damit nicht, noch, auch nicht
  en: and (that) not, nor | and not to, or not, and so that not, and lest, or lest, neither
remus:
  noun: rēmus, rēmī m.
  de: Ruder | Riemen
  en: oar
velum:
  noun: vēlum, vēlī n.
  de: Segel, Tuch | Vorhang, Sonnensegel, Plane, Hülle
  en: sail, awning | curtain, cloth, covering, veil
ancora:
  noun: ancora, ancorae f.
  de: Anker
  en: anchor

allicere:
  verb: allicere/adlicere, alliciō/adliciō, allexī/adlexī, allectum/adlectum
  de: anlocken, für sich gewinnen | locken, verlocken, herbeilocken, anziehen, gewinnen, ködern
  en: lure, attract | entice, allure, tempt, win over, charm, draw
suavis:
  adj: suāvis, suāve
  de: lieblich, angenehm, süß | reizend, liebenswürdig, lecker, anziehend
  en: sweet, pleasant | delightful, agreeable, charming, lovely, pleasing
sonus:
  noun: sonus, sonī m.
  de: Klang, Ton, Geräusch | Laut, Schall
  en: sound, noise | tone, note
ideo:
  adv: ideō
  de: deshalb, deswegen | daher, darum, aus diesem Grund, dazu
  en: for this reason, therefore | for that reason, that is why, so, on that account, because of this, consequently
dirus:
  adj: dīrus, dīra, dīrum; noAdverb
  de: schrecklich, unheilvoll | grässlich, furchtbar, grauenhaft, grausig, entsetzlich, fürchterlich, grauenvoll
  en: dreadful, ominous | terrible, dire, awful, frightful, horrible, fearful, grim

providere:
  verb: prōvidēre, prōvideō, prōvīdī, prōvīsum + dat/acc; thirdPersonPassive
  de: (dafür) sorgen, sorgen für (mit Dat.), vorhersehen (mit Akk.) | vorsorgen, voraussehen, Vorsorge treffen, sich kümmern (um), besorgen
  en: take care, provide for (with dat.), foresee (with acc.) | see to it, see to, provide, make sure, take precautions, look after, take care of
naufragium:
  noun: naufragium, naufragiī n.
  de: Schiffbruch | Schiffsunglück, Untergang
  en: shipwreck | wreck, ruin
fluctus:
  noun: flūctus, flūctūs m.
  de: Woge, Flut, Strömung | Welle, Brandung
  en: wave, flood | billow, surge, tide, current
puppis:
  noun: puppis, puppis f.
  de: Heck, Schiff | Achterdeck, Hinterdeck
  en: stern, ship | poop, poop deck, boat
idcirco:
  adv: idcircō
  de: darum, deshalb | deswegen, daher, aus diesem Grund, dazu
  en: for that reason, therefore | for this reason, that is why, so, on that account, because of this, consequently

impetrare:
  verb: impetrāre, impetrō, impetrāvī, impetrātum; thirdPersonPassive
  de: (durch Bitten) erreichen, durchsetzen | erlangen, erwirken, bekommen, erhalten
  en: obtain (by asking), prevail on | get, achieve, gain, obtain by request, secure, procure, prevail upon
mandare:
  verb: mandāre, mandō, mandāvī, mandātum; thirdPersonPassive
  de: auftragen, anvertrauen, übergeben | beauftragen, einen Auftrag geben, befehlen, überlassen, übertragen
  en: instruct, entrust, hand over | order, command, commission, commit, charge
impellere:
  verb: impellere, impellō, impulī, impulsum
  de: antreiben, veranlassen, anstoßen | treiben, bewegen, verleiten, drängen, stoßen, anstiften
  en: drive (on), urge on, push | impel, urge, induce, incite, persuade, force, strike, propel
argumentum:
  noun: argūmentum, argūmentī n.
  de: Beweis, Argument, Inhalt | Beweismittel, Beweisgrund, Begründung, Grund, Stoff, Thema
  en: proof, argument, subject | evidence, piece of evidence, reason, theme, plot, subject matter, content
propterea:
  adv: proptereā
  de: deswegen, deshalb | darum, daher, aus diesem Grund
  en: for that reason, therefore | for this reason, that is why, so, on that account, because of this, because of that, consequently

invadere:
  verb: invādere, invādō, invāsī, invāsum; thirdPersonPassive
  de: eindringen, angreifen, befallen | einfallen, überfallen, losgehen (auf), einmarschieren, herfallen (über)
  en: invade, attack, seize | enter, assault, rush into, fall upon, break into
pulsare:
  verb: pulsāre, pulsō, pulsāvī, pulsātum
  de: schlagen, klopfen (an), stoßen | anklopfen, pochen, prügeln, verprügeln, stampfen
  en: hit, knock (at), beat | strike, knock on, thump, punch, batter, pound
tellus:
  noun: tellūs, tellūris f.; singularOnly
  de: Erde, Boden, Land | Erdboden, Erdreich
  en: earth, ground, land | soil, country
inferus:
  adj: īnferus, īnfera, īnferum; noComparison
  de: (der) untere, unterirdisch | unterer, unten, unten befindlich, unten gelegen
  en: lower, of the underworld | below, low, beneath, underground, infernal
tenuis:
  adj: tenuis, tenue
  de: dünn, fein, gering | zart, schwach, schmal, ärmlich, dürftig, schlicht
  en: thin, fine, slight | slender, delicate, weak, slim, poor, meagre, meager
