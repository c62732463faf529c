hic-this:
  pron: hic, haec, hoc
  de: dieser, diese, dieses | dies, dieser hier, der hier, dieser diese dieses
  en: this, (plural) these | this one, this man, he, she, it, the latter
ille:
  pron: ille, illa, illud
  de: jener, jene, jenes | der dort, jener dort, er, sie, es, jener jene jenes
  en: that, (plural) those | that one, that man, he, she, it, the former
certamen:
  noun: certāmen, certāminis n.
  de: Wettkampf, Kampf | Streit, Wettstreit, Wettbewerb, Gefecht
  en: contest, struggle | competition, fight, match, battle, combat, rivalry
par:
  adj: pār, paris + dat; noComparison
  de: gleich, ebenbürtig | gewachsen, gleichwertig, gleich stark, angemessen
  en: equal (to), a match (for) | like, even, well-matched, same
vitare:
  verb: vītāre, vītō, vītāvī, vītātum
  de: meiden, vermeiden, ausweichen | entgehen, aus dem Weg gehen, umgehen
  en: avoid | shun, evade, dodge, escape, keep away from

unus:
  num: ūnus, ūna, ūnum
  de: einer, ein einziger | eins, ein, eine, eines, einzig, einziger, allein, 1
  en: one, a single | only one, only, alone, sole, 1
solus:
  adj: sōlus, sōla, sōlum; noComparison
  de: allein, einzig | nur, einsam, alleine, als Einziger
  en: alone, only | sole, lonely, on one's own, solitary
totus:
  adj: tōtus, tōta, tōtum; noComparison
  de: ganz, gesamt | völlig, vollständig, komplett
  en: whole, entire | all, the whole of, complete, total
legio:
  noun: legiō, legiōnis f.
  de: Legion
  en: legion
superesse:
  verb: superesse, supersum, superfuī + dat; noImperative
  de: übrig sein, überleben | übrig bleiben, übrigbleiben, noch vorhanden sein, am Leben bleiben
  en: be left, survive | remain, be left over, outlive

nullus:
  adj: nūllus, nūlla, nūllum; noComparison
  de: kein, keiner | keine, keines, keinerlei, niemand
  en: no, none | not any, not one, no one
alius:
  adj: alius, alia, aliud; noComparison
  de: ein anderer | anderer, andere, anderes, eine andere, ein anderes, verschieden
  en: other, another | else, different
negotium:
  noun: negōtium, negōtiī n.
  de: Geschäft, Aufgabe | Angelegenheit, Arbeit, Tätigkeit, Auftrag, Beschäftigung, Mühe
  en: business, task | job, work, affair, matter, occupation, trouble
suscipere:
  verb: suscipere, suscipiō, suscēpī, susceptum; thirdPersonPassive
  de: übernehmen, unternehmen, auf sich nehmen | aufnehmen, annehmen, beginnen, auffangen
  en: undertake, take on | take up, accept, take upon oneself, begin
cenare:
  verb: cēnāre, cēnō, cēnāvī, cēnātum; intransitive
  de: (zu Abend) essen, speisen | Abendessen, tafeln
  en: dine, have dinner | eat, eat dinner, have supper, have a meal

caedere:
  verb: caedere, caedō, cecīdī, caesum
  de: fällen, schlagen, niederhauen | töten, erschlagen, niederschlagen, hauen, schlachten, niedermetzeln
  en: cut down, strike, kill | fell, cut, beat, slaughter, slay, chop, chop down
caedes:
  noun: caedēs, caedis f.
  de: Mord, Blutbad | Ermordung, Gemetzel, Tötung, Totschlag, Morden
  en: murder, slaughter | killing, massacre, bloodshed, bloodbath, carnage
dextera:
  noun: dextera/dextra, dexterae/dextrae f.
  de: rechte Hand, (die) Rechte
  en: right hand | right
laedere:
  verb: laedere, laedō, laesī, laesum
  de: verletzen, beschädigen, kränken | beleidigen, schaden, schädigen, verwunden, wehtun
  en: hurt, damage, offend | injure, harm, wound, insult
salvus:
  adj: salvus, salva, salvum; noComparison
  de: wohlbehalten, gesund | unversehrt, unverletzt, heil, gerettet, am Leben, wohlauf
  en: safe, unharmed | well, sound, safe and sound, unhurt, healthy, alive

potens:
  adj: potēns, potentis; noAdverb
  de: mächtig, stark | einflussreich, fähig, wirksam
  en: powerful, mighty | strong, influential, capable, potent
praesidium:
  noun: praesidium, praesidiī n.
  de: Schutz, Besatzung, Posten | Schutztruppe, Wache, Hilfe, Stützpunkt, Garnison
  en: protection, garrison, guard | defence, defense, escort, help, post
ordo:
  noun: ōrdō, ōrdinis m.
  de: Reihe, Ordnung, Stand | Rang, Reihenfolge, Glied, Klasse
  en: row, order, rank | line, class, series, arrangement
cernere:
  verb: cernere, cernō, crēvī
  de: (deutlich) sehen, erkennen, wahrnehmen | bemerken, erblicken, unterscheiden
  en: see (clearly), make out, perceive | discern, distinguish, notice
haud:
  adv: haud
  de: nicht, nicht gerade | keineswegs, gar nicht, nicht eben
  en: not, by no means | not at all, not exactly, hardly

aedes:
  noun: aedēs, aedis f.
  de: Tempel, (Plural) Haus | Gebäude, Wohnhaus, Gemach
  en: temple, (plural) house | shrine, building, dwelling, room
apparere:
  verb: appārēre/adpārēre, appāreō/adpāreō, appāruī/adpāruī, appāritūrus/adpāritūrus; intransitive
  de: erscheinen, sich zeigen, offensichtlich sein | sichtbar werden, auftauchen, zum Vorschein kommen, klar sein, offenkundig sein
  en: appear, be evident | become visible, be visible, show oneself, be clear, be obvious, be apparent
facinus:
  noun: facinus, facinoris n.
  de: Untat, Verbrechen, Tat | Handlung, Schandtat, Übeltat, Missetat
  en: crime, deed | misdeed, outrage, act, action, wicked deed
audacia:
  noun: audācia, audāciae f.; singularOnly
  de: Kühnheit, Frechheit | Wagemut, Mut, Verwegenheit, Dreistigkeit, Tollkühnheit
  en: boldness, daring, audacity | courage, recklessness, insolence, cheek
tamquam:
  adv: tamquam/tanquam
  de: wie, gleichsam, als ob | so wie, sozusagen, wie wenn, als wenn, gleichwie
  en: like, just as, as if | as, as though, as it were, so to speak, just like
