ire:
  verb: īre, eō, iī, itum; intransitive
  de: gehen | laufen, reisen, fahren, ziehen, marschieren
  en: go | walk, travel, march
abire:
  verb: abīre, abeō, abiī, abitum; intransitive
  de: weggehen | fortgehen, abreisen, sich entfernen, davongehen, verschwinden, abtreten
  en: go away, leave | depart, go off, walk away
redire:
  verb: redīre, redeō, rediī, reditum; intransitive
  de: zurückkehren, zurückgehen | zurückkommen, wiederkommen, heimkehren, umkehren, wiederkehren
  en: return, go back | come back, get back
domus:
  noun: domus, domūs f.
  de: Haus, Zuhause | Heim, Wohnhaus, Wohnung, Heimat
  en: house, home | household
  early: domus, domī, domum, domō
rus:
  noun: rūs, rūris n.
  de: Land (im Gegensatz zur Stadt), Landgut | Feld
  en: countryside, country estate | country, farm, estate, land

adire:
  verb: adīre, adeō, adiī, aditum; thirdPersonPassive
  de: herangehen (an), aufsuchen, sich wenden an | hingehen (zu), herantreten (an), besuchen, angreifen, sich nähern, zugehen auf, bitten
  en: go up to, approach, visit | go to, go towards, come to, turn to, attack
exire:
  verb: exīre, exeō, exiī, exitum; intransitive
  de: hinausgehen, herauskommen | herausgehen, rausgehen, ausrücken, verlassen, ausziehen, aussteigen, ausgehen
  en: go out, come out | leave, exit, depart, get out
hospes:
  noun: hospes, hospitis m.
  de: Gast, Gastgeber, Fremder | Gastfreund, Fremde, Besucher
  en: guest, host, stranger | visitor, guest-friend, foreigner
huc:
  adv: hūc
  de: hierher | hierhin, her
  en: to this place, (to) here | hither, this way, over here
gaudium:
  noun: gaudium, gaudiī n.
  de: Freude | Vergnügen, Spaß, Fröhlichkeit
  en: joy, delight | gladness, pleasure, happiness

transire:
  verb: trānsīre, trānseō, trānsiī, trānsitum; thirdPersonPassive
  de: überqueren, hinübergehen, überschreiten | durchqueren, vorübergehen, vorbeigehen, übergehen, vergehen
  en: cross, go across | go over, cross over, pass, pass by, pass through
comes:
  noun: comes, comitis m./f.
  de: Begleiter, Gefährte | Begleiterin, Gefährtin, Kamerad, Weggefährte
  en: companion, comrade | attendant, follower, fellow traveller, fellow traveler
umerus:
  noun: umerus/humerus, umerī/humerī m.
  de: Schulter | Oberarm
  en: shoulder | upper arm
fatum:
  noun: fātum, fātī n.
  de: Schicksal, Götterspruch | Los, Geschick, Bestimmung, Verhängnis, Weissagung, Götterwille
  en: fate, destiny | doom, prophecy, lot
inde:
  adv: inde
  de: von dort, darauf, daher | von da, dann, danach, seitdem, deshalb, von da an, dorther
  en: from there, then | thence, after that, from that place, next, from then on, therefore

inire:
  verb: inīre, ineō, iniī, initum; thirdPersonPassive
  de: hineingehen, betreten, beginnen | eintreten, anfangen, eingehen, antreten, reingehen
  en: go into, enter, begin | go in, start, enter into, enter upon, come in
perire:
  verb: perīre, pereō, periī, peritūrus; intransitive
  de: umkommen, zugrunde gehen | sterben, untergehen, zu Grunde gehen, verloren gehen, ums Leben kommen
  en: perish, die | be lost, be destroyed, be killed, be ruined
effugere:
  verb: effugere, effugiō, effūgī; thirdPersonPassive
  de: entkommen, entfliehen | entgehen, fliehen, entrinnen, flüchten, entwischen, vermeiden
  en: escape | flee, get away, avoid, run away, escape from, flee from
paratus:
  adj: parātus, parāta, parātum; noAdverb
  de: bereit, vorbereitet | fertig, entschlossen, gerüstet
  en: ready, prepared | equipped, willing
quoniam:
  conj: quoniam
  de: da (ja), weil (ja) | da nun, da doch
  en: since, because | as, seeing that, now that

ovis:
  noun: ovis, ovis f.
  de: Schaf
  en: sheep | ewe
pecus:
  noun: pecus, pecoris n.
  de: Vieh, Herde | Kleinvieh, Viehherde
  en: livestock, cattle, flock | herd, farm animals
caecus:
  adj: caecus, caeca, caecum; noComparison
  de: blind | verblendet, dunkel, unsichtbar
  en: blind | unseeing, dark, hidden, sightless
somnus:
  noun: somnus, somnī m.
  de: Schlaf | Schlummer
  en: sleep | slumber
praeter:
  prep: praeter + acc
  de: außer, an … vorbei | vorbei (an), an vorbei, ausgenommen, abgesehen von, bis auf
  en: except, besides, past | apart from, except for, beyond, but, other than

subire:
  verb: subīre, subeō, subiī, subitum; thirdPersonPassive
  de: auf sich nehmen, (unter etwas) gehen, herangehen | ertragen, sich unterziehen, erdulden, übernehmen, sich nähern, erleiden
  en: undergo, go under, come up (to) | endure, face, take on, approach, suffer, submit to, undertake
  overrides: {perf pass: "", plup pass: "", futp pass: ""}
laus:
  noun: laus, laudis f.
  de: Lob, Ruhm | Anerkennung, Ehre, Verdienst
  en: praise, glory | fame, renown, credit, merit, honour, honor
factum:
  noun: factum, factī n.
  de: Tat, Tatsache | Handlung, Ereignis, Fakt, Werk
  en: deed, act, fact | action, achievement, exploit, event
iustus:
  adj: iūstus, iūsta, iūstum
  de: gerecht, rechtmäßig | berechtigt, richtig, fair, gebührend
  en: just, fair, rightful | lawful, right, proper, righteous, justified
barbarus:
  adj: barbarus, barbara, barbarum
  de: ausländisch, unzivilisiert, (als Substantiv) Barbar | barbarisch, fremd, wild, roh, ungebildet, grausam, nichtrömisch
  en: foreign, uncivilised, (as a noun) barbarian | uncivilized, barbarous, barbaric, savage, wild, cruel
  overrides: {comp: "", superl: ""}
