alter:
  adj: alter, altera, alterum; noComparison
  de: der eine (von zweien), der andere (von zweien), der zweite | andere, anderer, einer, einer von beiden, der eine von beiden, zweiter, ein zweiter, der eine der andere
  en: one (of two), the other (of two), second | another, the other one, one of the two, the one the other
uter:
  adj: uter, utra, utrum; noComparison
  de: wer (von beiden)?, welcher (von beiden)? | welche von beiden, welches von beiden, wer von zweien, welcher von zweien, wer von den beiden, welcher der beiden
  en: which (of the two)? | which of two, which one, which one of the two
neuter:
  adj: neuter, neutra, neutrum; noComparison
  de: keiner (von beiden) | keine von beiden, keines von beiden, keins von beiden, keiner der beiden, keiner von zweien
  en: neither (of the two) | neither one, neither of them, neither of two
  pronunciation: "neu'.ter"
panis:
  noun: pānis, pānis m.
  de: Brot | Brotlaib, Laib
  en: bread, loaf | loaf of bread
ovum:
  noun: ōvum, ōvī n.
  de: Ei
  en: egg

ullus:
  adj: ūllus, ūlla, ūllum; noComparison
  de: irgendein | irgendeiner, irgendeine, irgendeines, irgendjemand, irgendwelche, jeglicher
  en: any | anyone, any one, anybody, any at all
aliter:
  adv: aliter
  de: anders, sonst | auf andere Weise, andernfalls, auf andere Art, ansonsten
  en: differently, otherwise | in another way, in a different way, or else
anus:
  noun: anus, anūs f.
  de: alte Frau, Greisin | die Alte
  en: old woman | old lady, elderly woman
paupertas:
  noun: paupertās, paupertātis f.; singularOnly
  de: Armut | Bedürftigkeit, Dürftigkeit, bescheidene Verhältnisse, Not
  en: poverty | need, humble circumstances, small means
benignus:
  adj: benignus, benigna, benignum
  de: gütig, freundlich | wohlwollend, freigebig, großzügig, gutmütig, liebenswürdig, nett
  en: kind, generous | friendly, kindly, kind-hearted, benevolent, benign

focus:
  noun: focus, focī m.
  de: Herd, Feuerstelle | Feuerstätte, Kamin, Heim
  en: hearth, fireplace | fireside, home
coquere:
  verb: coquere, coquō, coxī, coctum; thirdPersonPassive
  de: kochen, backen | braten, garen, sieden, zubereiten
  en: cook, boil, bake | roast
apponere:
  verb: appōnere/adpōnere, appōnō/adpōnō, apposuī/adposuī, appositum/adpositum; thirdPersonPassive
  de: (Speisen) vorsetzen, dazustellen | auftischen, servieren, auftragen, hinstellen, dazulegen, hinzufügen, hinlegen, danebenstellen
  en: serve (food), put beside | set before, serve up, place near, put near, place beside, add, put before
lac:
  noun: lac, lactis n.; singularOnly
  de: Milch
  en: milk
secare:
  verb: secāre, secō, secuī, sectum
  de: schneiden, zerschneiden | abschneiden, zerteilen, zerlegen, durchschneiden, aufschneiden
  en: cut, cut up | slice, cut off, carve, divide, chop, cut through

mel:
  noun: mel, mellis n.; singularOnly
  de: Honig
  en: honey
apis:
  noun: apis, apis f.
  de: Biene | Honigbiene
  en: bee | honeybee, honey bee
nidus:
  noun: nīdus, nīdī m.
  de: Nest | Vogelnest, Horst
  en: nest | bird's nest
ramus:
  noun: rāmus, rāmī m.
  de: Ast, Zweig
  en: branch | bough, twig
decidere:
  verb: dēcidere, dēcidō, dēcidī; intransitive
  de: herabfallen, herunterfallen | hinabfallen, hinunterfallen, runterfallen, abfallen, fallen, niederfallen, herabstürzen
  en: fall down, fall off | fall, drop, drop down, tumble down, fall from

pietas:
  noun: pietās, pietātis f.; singularOnly
  de: Frömmigkeit, Pflichtgefühl, Liebe (zu den Eltern) | Pflichtbewusstsein, Ehrfurcht, Gottesfurcht, Treue, Respekt
  en: piety, sense of duty, devotion | duty, dutifulness, loyalty, respect, reverence, love
pariter:
  adv: pariter
  de: in gleicher Weise, zugleich | ebenso, gleichermaßen, gleich, gleichzeitig, genauso, zusammen, auf gleiche Weise
  en: equally, at the same time | alike, together, in the same way, likewise, simultaneously
palus:
  noun: palūs, palūdis f.
  de: Sumpf | Moor, Morast, Sumpfgebiet, Tümpel
  en: marsh, swamp | bog, fen, marshland, morass
imprimis:
  adv: imprīmīs/in prīmīs/inprīmīs
  de: vor allem, besonders | insbesondere, in erster Linie, hauptsächlich, vornehmlich, vor allen Dingen
  en: above all, especially | particularly, in particular, chiefly, first of all, mainly, in the first place
considerare:
  verb: cōnsīderāre, cōnsīderō, cōnsīderāvī, cōnsīderātum; thirdPersonPassive
  de: betrachten, überlegen, bedenken | erwägen, nachdenken, nachdenken über, prüfen, überdenken, ansehen
  en: look at (closely), consider | examine, inspect, contemplate, think about, reflect on, reflect, ponder, think over

renovare:
  verb: renovāre, renovō, renovāvī, renovātum; thirdPersonPassive
  de: erneuern, wiederherstellen | renovieren, wieder aufnehmen, wiederaufnehmen, auffrischen, wieder beginnen, wiederholen
  en: renew, restore | renovate, revive, resume, refresh, repair, begin again
minuere:
  verb: minuere, minuō, minuī, minūtum; thirdPersonPassive
  de: verringern, vermindern | verkleinern, mindern, schmälern, schwächen, lindern, reduzieren, senken
  en: lessen, reduce | diminish, make smaller, decrease, weaken, lower, ease
expedire:
  verb: expedīre, expediō, expedīvī, expedītum
  de: befreien, bereitmachen, (unpersönlich) es nützt | losmachen, freimachen, frei machen, bereit machen, lösen, erledigen, nützen, nützlich sein, vorbereiten
  en: (set) free, get ready, (impersonal) it is useful | release, extricate, disentangle, make ready, prepare, settle, be useful, be advantageous, be expedient
inducere:
  verb: indūcere, indūcō, indūxī, inductum
  de: hineinführen, einführen, verleiten | hereinführen, veranlassen, verführen, bewegen, hinführen, überziehen
  en: lead in, introduce, induce | bring in, lead into, lead on, persuade, tempt, mislead
trecenti:
  num: trecentī, trecentae, trecenta
  de: dreihundert | 300
  en: three hundred | 300
