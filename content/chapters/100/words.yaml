coniuratio:
  noun: coniūrātiō, coniūrātiōnis f.
  de: Verschwörung | Komplott, Geheimbund
  en: conspiracy, plot
iuventus:
  noun: iuventūs, iuventūtis f.; singularOnly
  de: Jugend, junge Leute | junge Männer, die jungen Leute, Jugendliche, Jugendzeit, junge Mannschaft
  en: youth, young people | young men, the young
sollicitare:
  verb: sollicitāre, sollicitō, sollicitāvī, sollicitātum
  de: aufwiegeln, beunruhigen | aufhetzen, erregen, aufregen, reizen, verführen, verlocken, anstiften
  en: stir up, worry | incite, rouse, disturb, trouble, agitate, tempt, harass
ambitio:
  noun: ambitiō, ambitiōnis f.
  de: Ehrgeiz, Werben um Gunst | Ehrsucht, Geltungsdrang, Bewerbung, Amtsbewerbung, Wahlkampf, Eitelkeit
  en: ambition, canvassing | desire for honour, desire for popularity, currying favour, vanity
pravus:
  adj: prāvus, prāva, prāvum
  de: schlecht, verkehrt, verdorben | böse, schlimm, krumm, schief, falsch, verworfen, unrecht
  en: bad, perverse, depraved | wicked, evil, crooked, corrupt, wrong, twisted, vicious

largiri:
  verb: largīrī, largior, largītus sum
  de: (großzügig) schenken, spenden | reichlich geben, freigebig schenken, verschenken, gewähren, geben, austeilen, bestechen
  en: give generously, bestow | give, give freely, lavish, grant, distribute, bribe
favor:
  noun: favor, favōris m.; singularOnly
  de: Gunst, Beifall | Wohlwollen, Beliebtheit, Zuneigung, Begünstigung, Unterstützung
  en: favour, goodwill | favor, support, popularity, applause, approval
concitare:
  verb: concitāre, concitō, concitāvī, concitātum
  de: antreiben, aufhetzen, erregen | aufwiegeln, anspornen, anstacheln, aufregen, hervorrufen, in Bewegung setzen
  en: spur on, rouse, stir up | urge on, incite, excite, arouse, provoke, agitate, drive on
libido:
  noun: libīdō, libīdinis f.
  de: Begierde, Lust, Willkür | Verlangen, Gier, Laune, Leidenschaft, Genusssucht, Zügellosigkeit, Trieb
  en: desire, lust, whim | passion, pleasure, longing, craving, caprice, wilfulness
neglegens:
  adj: neglegēns, neglegentis
  de: nachlässig, gleichgültig | unachtsam, achtlos, sorglos, leichtsinnig, fahrlässig, schlampig
  en: careless, negligent | neglectful, heedless, indifferent, thoughtless

flagitium:
  noun: flāgitium, flāgitiī n.
  de: Schandtat, Schande | Niederträchtigkeit, Gemeinheit, Verbrechen, Untat, Vergehen, Schmach, Skandal
  en: shameful act, disgrace | shameful deed, disgraceful act, outrage, scandal, crime, shame
factio:
  noun: factiō, factiōnis f.
  de: Partei, (politische) Gruppe | Gruppierung, Parteiung, Clique, Klüngel, Anhängerschaft, Anhang, Zirkuspartei
  en: faction, (political) party | group, political group, clique, side, following
inhumanus:
  adj: inhūmānus, inhūmāna, inhūmānum
  de: unmenschlich, roh | grausam, herzlos, unfreundlich, unhöflich, ungebildet, rücksichtslos
  en: inhuman, rude | inhumane, cruel, brutal, savage, heartless, unkind, uncivilised, uncivilized
  overrides: {adv superl: ""}
tractare:
  verb: tractāre, tractō, tractāvī, tractātum
  de: behandeln, handhaben | umgehen mit, sich beschäftigen mit, betreiben, bearbeiten, anfassen, verwalten, erörtern
  en: treat, handle | deal with, manage, discuss, touch, drag
coercere:
  verb: coercēre, coerceō, coercuī, coercitum
  de: im Zaum halten, zügeln, bestrafen | in Schranken halten, bändigen, einschränken, zusammenhalten, zurückhalten, eindämmen, strafen
  en: keep in check, restrain, punish | check, curb, control, confine, repress, hold back
  pronunciation: "co.er.cē'.re"

index:
  noun: index, indicis m./f.
  de: Informant, Verräter, Verzeichnis | Anzeiger, Denunziant, Kronzeuge, Spitzel, Zeigefinger, Titel, Liste, Kennzeichen
  en: informer, sign, list | informant, betrayer, witness, forefinger, index finger, index, title, catalogue
indicium:
  noun: indicium, indiciī n.
  de: Anzeichen, Beweis, Anzeige | Kennzeichen, Zeichen, Hinweis, Indiz, Merkmal, Aussage, Angabe
  en: sign, evidence, information | indication, proof, clue, token, disclosure
patefacere:
  verb: patefacere, patefaciō, patefēcī, patefactum; thirdPersonPassive
  de: öffnen, aufdecken | aufmachen, enthüllen, offenlegen, offenbaren, verraten, zugänglich machen, ans Licht bringen
  en: open, reveal | throw open, open up, lay open, expose, disclose, uncover, bring to light
manifestus:
  adj: manifēstus, manifēsta, manifēstum
  de: offenkundig, eindeutig, überführt | offensichtlich, offenbar, deutlich, klar, handgreiflich, augenscheinlich, ertappt
  en: obvious, clear, caught in the act | evident, plain, manifest, apparent, flagrant, caught red-handed
eloqui:
  verb: ēloquī, ēloquor, ēlocūtus sum
  de: aussprechen, ausdrücken | äußern, sagen, vortragen, reden, sprechen, in Worte fassen
  en: express, speak out | utter, say, tell, state, declare, speak, put into words

ferox:
  adj: ferōx, ferōcis
  de: wild, trotzig, kampflustig | ungestüm, unbändig, mutig, kühn, kriegerisch, übermütig, unerschrocken
  en: fierce, defiant, warlike | ferocious, wild, savage, bold, spirited, arrogant, headstrong
atrox:
  adj: atrōx, atrōcis
  de: schrecklich, grässlich | furchtbar, entsetzlich, grausam, abscheulich, scheußlich, hart, wild
  en: dreadful, savage | terrible, horrible, frightful, cruel, fierce, harsh, atrocious
procurrere:
  verb: prōcurrere, prōcurrō, prōcurrī/prōcucurrī, prōcursum; intransitive
  de: vorstürmen, hervorlaufen | vorlaufen, vorwärtslaufen, nach vorn laufen, nach vorne laufen, hervorstürmen, vorrücken, vorpreschen
  en: rush forward, run forward | rush forwards, run forwards, run out, rush out, charge, run ahead, jut out
trucidare:
  verb: trucīdāre, trucīdō, trucīdāvī, trucīdātum
  de: niedermetzeln, ermorden | abschlachten, schlachten, niedermachen, töten, umbringen, totschlagen
  en: slaughter, murder | massacre, butcher, kill, cut down, slay
temeritas:
  noun: temeritās, temeritātis f.; singularOnly
  de: Leichtsinn, Unbesonnenheit | Verwegenheit, Tollkühnheit, Unüberlegtheit, Waghalsigkeit, Zufall
  en: rashness, recklessness | thoughtlessness, foolhardiness, temerity, haste, chance

largitio:
  noun: largītiō, largītiōnis f.
  de: Bestechung, Schenkung, Freigebigkeit | Spende, Geschenk, Schenken, Großzügigkeit
  en: bribery, handout, generosity | bribe, largesse, largess, gift, lavish giving, distribution
largus:
  adj: largus, larga, largum
  de: reichlich, freigebig | üppig, reichhaltig, reich, großzügig, ausgiebig
  en: plentiful, generous | lavish, abundant, ample, copious, bountiful, liberal
latrocinium:
  noun: latrōcinium, latrōciniī n.
  de: Raubüberfall, Räuberei | Raub, Raubzug, Straßenraub, Räuberbande
  en: robbery, banditry | highway robbery, brigandage, piracy, raid, band of robbers
cubare:
  verb: cubāre, cubō, cubuī, cubitum; intransitive
  de: liegen, ruhen | im Bett liegen, schlafen, zu Tisch liegen, krank liegen
  en: lie (in bed), recline | lie down, rest, sleep, be in bed, lie asleep
feliciter:
  adv: fēlīciter
  de: glücklich (Adverb), erfolgreich | mit Glück, mit Erfolg, glücklicherweise, viel Glück
  en: happily, successfully | luckily, fortunately, favourably, favorably, good luck
  formOf: felix
