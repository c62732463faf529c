abducere:
  verb: abdūcere, abdūcō, abdūxī, abductum
  de: wegführen, entführen | abführen, fortführen, wegbringen, fortbringen, verschleppen, abbringen
  en: lead away, carry off | take away, abduct, kidnap, lead off, remove
pratum:
  noun: prātum, prātī n.
  de: Wiese | Weide, Aue
  en: meadow | field, pasture
carpere:
  verb: carpere, carpō, carpsī, carptum; thirdPersonPassive
  de: pflücken, abrupfen | abpflücken, rupfen, zupfen, abreißen, genießen
  en: pick, pluck | gather, harvest, seize, enjoy
invitus:
  adj: invītus, invīta, invītum; noComparison
  de: gegen den Willen, ungern | widerwillig, unfreiwillig, wider Willen, unwillig, gegen seinen Willen, gegen ihren Willen
  en: unwilling, against one's will | reluctant, unwillingly, reluctantly, against his will, against her will
serva:
  noun: serva, servae f.
  de: Sklavin | Dienerin, Magd
  en: (female) slave | slave woman, slave girl, slave-girl, maid, servant, maidservant

requirere:
  verb: requīrere, requīrō, requīsīvī, requīsītum
  de: suchen, nachforschen, verlangen | aufsuchen, suchen nach, fragen, nachfragen, sich erkundigen, vermissen, erfordern
  en: search for, ask, require | look for, seek, search, ask for, inquire, enquire, need, miss, demand
ubique:
  adv: ubīque
  de: überall | allerorts, an jedem Ort
  en: everywhere | anywhere, in every place
maestus:
  adj: maestus, maesta, maestum; noAdverb
  de: traurig, betrübt | bekümmert, niedergeschlagen, trauernd, wehmütig
  en: sad, sorrowful | mournful, gloomy, unhappy, dejected, grieving
fessus:
  adj: fessus, fessa, fessum; noComparison
  de: müde, erschöpft | ermüdet, matt, ermattet
  en: tired, exhausted | weary, worn out
paulum:
  adv: paulum
  de: ein wenig | ein bisschen, etwas, wenig, kurz, eine Weile
  en: a little | a bit, a little bit, slightly, somewhat, a little while, for a short while

arcessere:
  verb: arcessere/accersere, arcessō/accersō, arcessīvī/accersīvī, arcessītum/accersītum
  de: herbeirufen, holen (lassen) | herbeiholen, kommen lassen, rufen, rufen lassen, vorladen
  en: summon, send for | fetch, call, call in
educere:
  verb: ēdūcere, ēdūcō, ēdūxī, ēductum
  de: herausführen, (das Schwert) ziehen | hinausführen, herausziehen, ausrücken lassen, herausbringen
  en: lead out, draw (a sword) | bring out, take out, draw out, march out
matrimonium:
  noun: mātrimōnium, mātrimōniī n.
  de: Ehe | Heirat, Ehestand
  en: marriage | matrimony, wedlock
permittere:
  verb: permittere, permittō, permīsī, permissum; thirdPersonPassive
  de: erlauben, überlassen | gestatten, zulassen, anvertrauen, lassen
  en: allow, entrust | permit, let, hand over, leave, grant
concedere:
  verb: concēdere, concēdō, concessī, concessum; thirdPersonPassive
  de: zugestehen, erlauben, nachgeben | gewähren, einräumen, gestatten, zugeben, überlassen, weichen
  en: grant, allow, give way | concede, permit, yield, admit, give in, withdraw

semen:
  noun: sēmen, sēminis n.
  de: Samen, Kern | Same, Samenkorn, Saat, Saatgut, Keim, Ursprung
  en: seed | pip, origin
fruges:
  noun: frūgēs, frūgum f.
  de: Feldfrüchte, Getreide | Früchte, Ernte, Korn
  en: crops, fruits of the earth | crop, produce, fruits, harvest, grain, corn
ver:
  noun: vēr, vēris n.; singularOnly
  de: Frühling | Frühjahr, Lenz
  en: spring (season) | springtime
autumnus:
  noun: autumnus, autumnī m.
  de: Herbst
  en: autumn | fall
mensis:
  noun: mēnsis, mēnsis m.
  de: Monat
  en: month

circumdare:
  verb: circumdare, circumdō, circumdedī, circumdatum
  de: umgeben, umschließen | umzingeln, umringen, umstellen, herumlegen, einschließen
  en: surround, put round | encircle, enclose, put around, place around
cinis:
  noun: cinis, cineris m.
  de: Asche
  en: ash, ashes | cinders, embers
humus:
  noun: humus, humī f.; singularOnly locative
  de: Erdboden, Erde | Boden, Erdreich, Grund
  en: ground, soil | earth
idoneus:
  adj: idōneus, idōnea, idōneum; noComparison
  de: geeignet, passend | tauglich, fähig, günstig
  en: suitable, fit | suited, appropriate, fitting, convenient, proper, capable
ve:
  conj: -ve
  de: oder (angehängt)
  en: or (joined to a word)

sors:
  noun: sors, sortis f.
  de: Los, Schicksal | Geschick, Orakel, Orakelspruch
  en: lot, fate | destiny, fortune, oracle, chance
iniquus:
  adj: inīquus, inīqua, inīquum
  de: ungerecht, ungleich, ungünstig | unfair, uneben, nachteilig, feindselig
  en: unfair, unequal, unfavourable | unfavorable, unjust, uneven, hostile, disadvantageous
pertinere:
  verb: pertinēre, pertineō, pertinuī; intransitive noPassive noImperative
  de: sich erstrecken, betreffen, gehören (zu) | reichen, sich beziehen, sich beziehen auf, angehen, sich ausdehnen
  en: extend, concern, belong (to) | stretch, reach, relate, relate to, pertain, pertain to, apply to
suspicere:
  verb: suspicere, suspiciō, suspexī, suspectum
  de: aufblicken, bewundern | hinaufblicken, emporblicken, hinaufschauen, aufschauen, hochschauen, aufsehen, verdächtigen, beargwöhnen
  en: look up (at), admire | look up to, look upwards, suspect, mistrust
supra:
  prep: suprā + acc
  de: oberhalb (von), über | über hinaus, oben
  en: above, over | beyond, on top of
