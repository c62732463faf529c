validus:
  adj: validus, valida, validum
  de: stark, kräftig | gesund, mächtig, kraftvoll, wirksam, robust
  en: strong, powerful | sturdy, robust, healthy, mighty, vigorous
lenis:
  adj: lēnis, lēne
  de: sanft, mild | milde, lind, sacht, ruhig, leicht, gelinde
  en: gentle, mild | soft, smooth, lenient, calm, light
vehemens:
  adj: vehemēns, vehementis
  de: heftig, stürmisch | stark, energisch, leidenschaftlich, gewaltig, nachdrücklich, ungestüm
  en: violent, forceful | vehement, strong, vigorous, fierce, energetic, passionate, powerful
flare:
  verb: flāre, flō, flāvī, flātum; intransitive
  de: wehen, blasen | pusten
  en: blow | breathe, puff
aura:
  noun: aura, aurae f.
  de: Lufthauch, Luft | Hauch, Brise, Luftzug, Lüftchen, Windhauch, Wind
  en: breeze, air | breath of air, breath, wind, draught

pallium:
  noun: pallium, palliī n.
  de: Mantel | Umhang, Überwurf, griechischer Mantel
  en: cloak | mantle, coat, Greek cloak, cape
induere:
  verb: induere, induō, induī, indūtum
  de: anziehen, anlegen | bekleiden, sich anziehen, überziehen, aufsetzen, ankleiden, umlegen
  en: put on, dress (in) | clothe, don
exuere:
  verb: exuere, exuō, exuī, exūtum
  de: ausziehen, ablegen | abstreifen, entkleiden, abnehmen, berauben
  en: take off, strip | strip off, cast off, put off, remove, shed, lay aside, undress
frigus:
  noun: frīgus, frīgoris n.
  de: Kälte, Frost | Kühle
  en: cold, frost | coldness, chill, coolness, cold weather
prior:
  adj: prior, prius
  de: (der) frühere, (der) erste (von zweien), (der) vordere | früher, früherer, erster, vorderer, vorig, voriger, vorherig, eher, als Erster, ersterer
  en: earlier, first (of two), former | previous, prior, front, in front, preceding

superior:
  adj: superior, superius
  de: (der) obere, überlegen, früher | höher, höhere, höherer, oberer, höher gelegen, weiter oben, vorig, vorhergehend, frühere, stärker
  en: upper, superior, earlier | higher, previous, former, stronger, preceding, further up
inferior:
  adj: īnferior, īnferius
  de: (der) untere, unterlegen | niedriger, tiefer, unterer, tiefer gelegen, weiter unten, geringer, schwächer
  en: lower, inferior | weaker, further down, lower down, lesser
nubes:
  noun: nūbēs, nūbis f.
  de: Wolke | Gewölk
  en: cloud
imber:
  noun: imber, imbris m.
  de: Regen, Regenguss | Regenschauer, Schauer, Platzregen
  en: rain, shower | downpour, rainstorm, heavy rain, shower of rain, storm
comparare:
  verb: comparāre, comparō, comparāvī, comparātum
  de: vergleichen, beschaffen | erwerben, verschaffen, besorgen, kaufen, vorbereiten, bereiten, gegenüberstellen
  en: compare, obtain | get, acquire, buy, prepare, get ready, procure, provide

interior:
  adj: interior, interius
  de: (der) innere | innerer, inner, weiter innen, innen gelegen, vertrauter
  en: inner, interior | inside, further in, inner part of, internal
radius:
  noun: radius, radiī m.
  de: Strahl, Stab, Speiche | Sonnenstrahl, Lichtstrahl, Radspeiche, Zeichenstab, Radius
  en: ray, rod, spoke | beam, sunbeam, ray of light, staff, radius
aestus:
  noun: aestus, aestūs m.
  de: Hitze, Flut, Brandung | Glut, Schwüle, Strömung, Gezeiten, Wogen
  en: heat, tide, surge | swell, surf, hot weather, glow
viridis:
  adj: viridis, viride; noAdverb
  de: grün | frisch, grünend, jugendlich
  en: green | fresh, verdant, youthful
paulisper:
  adv: paulisper
  de: ein Weilchen, (für) kurze Zeit | eine Weile, eine kleine Weile, eine kurze Weile, kurz, einen Augenblick, einen Moment
  en: for a short time, for a little while | for a while, for a short while, a little while, a short time, briefly, for a moment

ulterior:
  adj: ulterior, ulterius
  de: jenseitig, weiter entfernt | der jenseitige, jenseitiger, entfernter, ferner, weiter, hinterer
  en: further, on the far side | farther, far, more distant, more remote, further away
citerior:
  adj: citerior, citerius
  de: diesseitig, näher (gelegen) | der diesseitige, diesseitiger, näher liegend, diesseits gelegen
  en: nearer, on this side | hither, closer, near, on the near side
incedere:
  verb: incēdere, incēdō, incessī, incessum; intransitive
  de: einherschreiten, vorrücken | schreiten, einhergehen, gehen, marschieren, heranrücken, stolzieren, eintreten, befallen
  en: stride, advance, march | walk, proceed, strut, go, step, march along
urgere:
  verb: urgēre, urgeō, ursī
  de: bedrängen, drängen | treiben, antreiben, drücken, zusetzen, bedrücken
  en: press (hard), urge | push, drive, urge on, beset, oppress, weigh down
sero:
  adv: sērō
  de: zu spät, spät | verspätet
  en: too late, late | belatedly, at a late hour

posterior:
  adj: posterior, posterius
  de: (der) spätere, (der) hintere | später, späterer, hinterer, folgend, nachfolgend, letzterer, der letztere, jünger
  en: later, hind, rear | following, next, latter, subsequent, back, behind
desiderium:
  noun: dēsīderium, dēsīderiī n.
  de: Sehnsucht, Verlangen | Wunsch, Bedürfnis, Sehnen
  en: longing, desire | yearning, wish, need, sense of loss
intendere:
  verb: intendere, intendō, intendī, intentum; thirdPersonPassive
  de: richten (auf), anspannen, beabsichtigen | spannen, anstrengen, ausstrecken, lenken, zielen, vorhaben
  en: direct (at), stretch, intend | aim, strain, stretch out, exert, turn, direct towards, extend
verberare:
  verb: verberāre, verberō, verberāvī, verberātum
  de: schlagen, prügeln, peitschen | verprügeln, auspeitschen, geißeln, hauen
  en: beat, whip, lash | flog, strike, hit, thrash
clementia:
  noun: clēmentia, clēmentiae f.; singularOnly
  de: Milde, Nachsicht | Gnade, Sanftmut, Güte, Schonung
  en: mercy, mildness | clemency, gentleness, leniency, kindness, forbearance
