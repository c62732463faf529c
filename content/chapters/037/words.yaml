cras:
  adv: crās
  de: morgen | am morgigen Tag
  en: tomorrow
futurus:
  adj: futūrus, futūra, futūrum; noComparison
  de: zukünftig, künftig | kommend, bevorstehend
  en: future, to come | coming, about to be, going to be
vates:
  noun: vātēs, vātis m./f.
  de: Seher, Seherin, Dichter | Prophet, Prophetin, Wahrsager, Wahrsagerin, Sänger, Weissager
  en: prophet, prophetess, poet | seer, soothsayer, bard
oraculum:
  noun: ōrāculum, ōrāculī n.
  de: Orakel, Orakelspruch | Weissagung, Götterspruch, Orakelstätte, Prophezeiung
  en: oracle, prophecy
patere:
  verb: patēre, pateō, patuī; intransitive noPassive
  de: offen stehen, sich erstrecken, klar sein | offenstehen, offen sein, geöffnet sein, offenbar sein, offensichtlich sein, zugänglich sein
  en: be open, extend, be clear | stand open, lie open, stretch, be obvious, be evident, be accessible

ara:
  noun: āra, ārae f.
  de: Altar | Opfertisch
  en: altar
numen:
  noun: nūmen, nūminis n.
  de: göttliche Macht, göttlicher Wille, Gottheit | Gott, göttliches Wirken, Götterwille, göttliche Wille
  en: divine power, divine will, deity | divinity, god, godhead
divinus:
  adj: dīvīnus, dīvīna, dīvīnum
  de: göttlich | himmlisch, prophetisch
  en: divine | godlike, of the gods, heavenly, prophetic
  overrides: {adv superl: ""}
complere:
  verb: complēre, compleō, complēvī, complētum
  de: füllen, erfüllen | anfüllen, auffüllen, ausfüllen, vollmachen, vollenden
  en: fill, fill up | complete, fulfil, fulfill
aliquando:
  adv: aliquandō
  de: irgendwann, einmal, manchmal | irgendwann einmal, einst, eines Tages, endlich, bisweilen
  en: some day, at some time, sometimes | one day, someday, sometime, once, at last, now and then

prodesse:
  verb: prōdesse, prōsum, prōfuī + dat
  de: nützen, nützlich sein | nutzen, helfen, von Nutzen sein, guttun
  en: be of use (to), benefit | be useful (to), help, do good (to), be good for, profit
interesse:
  verb: interesse, intersum, interfuī + dat; noImperative
  de: teilnehmen (an), dazwischenliegen | dabei sein, beiwohnen, dazwischen sein, dazwischen liegen, anwesend sein, sich unterscheiden
  en: take part (in), lie between | attend, be present (at), participate (in), be between, be among, differ
avus:
  noun: avus, avī m.
  de: Großvater | Opa, Vorfahr, Ahn
  en: grandfather | grandad, granddad, grandpa, ancestor
diligens:
  adj: dīligēns, dīligentis
  de: sorgfältig, gewissenhaft | genau, gründlich, aufmerksam, fleißig, umsichtig, sorgsam
  en: careful, diligent | conscientious, attentive, thorough, hard-working
sicut:
  adv: sīcut/sīcutī
  de: so wie, wie | gleichwie, ebenso wie, genauso wie, gleichsam
  en: just as, like | as, just like, as it were

mortalis:
  adj: mortālis, mortāle; noComparison
  de: sterblich, (als Substantiv) Mensch | vergänglich, Sterblicher, menschlich
  en: mortal, (as a noun) human being | human, man, perishable
immortalis:
  adj: immortālis/inmortālis, immortāle/inmortāle; noComparison
  de: unsterblich | unvergänglich, ewig
  en: immortal | undying, everlasting, eternal, deathless
omen:
  noun: ōmen, ōminis n.
  de: Vorzeichen | Omen, Zeichen, Vorbedeutung, Anzeichen
  en: omen, sign | portent, token
confirmare:
  verb: cōnfirmāre, cōnfirmō, cōnfirmāvī, cōnfirmātum
  de: stärken, bekräftigen, ermutigen | bestätigen, versichern, festigen, befestigen, bestärken, sichern, behaupten
  en: strengthen, confirm, encourage | assert, affirm, assure, reassure, reinforce, declare
invidia:
  noun: invidia, invidiae f.; singularOnly
  de: Neid, Missgunst | Eifersucht, Hass, Unbeliebtheit, Anfeindung
  en: envy, ill will | jealousy, hatred, unpopularity, spite, resentment

folium:
  noun: folium, foliī n.
  de: Blatt | Laub
  en: leaf | foliage
antiquus:
  adj: antīquus, antīqua, antīquum; noAdverb
  de: alt, altertümlich | antik, uralt, früher, ehemalig, altehrwürdig
  en: ancient, old | former, antique, old-fashioned, of old
conservare:
  verb: cōnservāre, cōnservō, cōnservāvī, cōnservātum
  de: bewahren, erhalten, retten | aufbewahren, schützen, beibehalten, am Leben lassen
  en: preserve, keep safe, save | keep, maintain, conserve, protect, spare
varius:
  adj: varius, varia, varium
  de: verschieden, bunt, wechselhaft | verschiedenartig, vielfältig, mannigfaltig, unterschiedlich, abwechslungsreich, wankelmütig
  en: various, varied, changeable | different, diverse, colourful, colorful, changing, fickle
magnitudo:
  noun: magnitūdō, magnitūdinis f.
  de: Größe | Ausmaß, Umfang, Bedeutung, Stärke
  en: size, greatness | magnitude, extent, great size, bulk

regio:
  noun: regiō, regiōnis f.
  de: Gegend, Gebiet, Richtung | Region, Landschaft, Bezirk, Landstrich
  en: region, district, direction | area, territory, country
sedes:
  noun: sēdēs, sēdis f.
  de: Wohnsitz, Sitz | Platz, Heimat, Wohnung, Wohnort, Stuhl, Sitzplatz
  en: home, seat | dwelling, abode, residence, dwelling place, chair, place, settlement
extra:
  prep: extrā + acc
  de: außerhalb (von) | außer, außen, aus … hinaus
  en: outside | beyond, outside of, out of
tendere:
  verb: tendere, tendō, tetendī, tentum/tēnsum; thirdPersonPassive
  de: ausstrecken, spannen, streben (nach) | strecken, ausspannen, dehnen, eilen, ziehen
  en: stretch (out), head (for), strive | extend, hold out, spread, aim, make for, make one's way
restituere:
  verb: restituere, restituō, restituī, restitūtum
  de: wiederherstellen, zurückgeben | wieder aufbauen, wiederaufbauen, wieder herstellen, wieder einsetzen, wieder errichten, erneuern
  en: restore, give back | rebuild, repair, reinstate, return, put back, renew
