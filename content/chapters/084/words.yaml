evertere:
  verb: ēvertere, ēvertō, ēvertī, ēversum; thirdPersonPassive
  de: zerstören, umstürzen | umwerfen, umstoßen, vernichten, stürzen, umkippen, zugrunde richten, niederreißen, umkehren
  en: destroy, overturn | overthrow, ruin, upset, knock over, demolish, turn upside down, topple
deliberare:
  verb: dēlīberāre, dēlīberō, dēlīberāvī, dēlīberātum; thirdPersonPassive
  de: überlegen, beraten | erwägen, abwägen, nachdenken, bedenken, beratschlagen, sich beraten
  en: deliberate, consider | think over, weigh up, think about, ponder, consult, debate, discuss, think, consider carefully
curia:
  noun: cūria, cūriae f.
  de: Kurie, Senatsgebäude | Rathaus, Curia, Senat, Senatsversammlung
  en: senate house | curia, senate, senate-house, senate building
ceterum:
  adv: cēterum
  de: im Übrigen, übrigens, aber | doch, jedoch, sonst, ansonsten, außerdem
  en: moreover, for the rest, but | furthermore, besides, however, otherwise, yet, still, in other respects
funditus:
  adv: funditus
  de: von Grund auf, völlig | gänzlich, vollständig, ganz und gar, ganz, vollkommen, gründlich, bis auf den Grund, restlos, von Grund aus
  en: utterly, from the foundations | completely, entirely, totally, to the ground, from the bottom, wholly

ficus:
  noun: fīcus, fīcī f.
  de: Feige, Feigenbaum
  en: fig, fig tree | fig-tree
  overrides: {gen sg: "fīcī, fīcūs", abl sg: "fīcō, fīcū", nom pl: "fīcī, fīcūs", acc pl: "fīcōs, fīcūs"}
maturus:
  adj: mātūrus, mātūra, mātūrum
  de: reif, frühzeitig | früh, zeitig, rechtzeitig, gereift, erwachsen, ausgereift
  en: ripe, early | mature, timely, full-grown, seasonable, speedy
quotannis:
  adv: quotannīs
  de: jedes Jahr, jährlich | alljährlich, Jahr für Jahr, alle Jahre, in jedem Jahr
  en: every year | annually, yearly, each year, year by year, year after year
florere:
  verb: flōrēre, flōreō, flōruī; intransitive
  de: blühen, in Blüte stehen | angesehen sein, gedeihen, florieren, glänzen, mächtig sein, erfolgreich sein
  en: bloom, flourish | flower, blossom, prosper, thrive, be in bloom, be in flower
pabulum:
  noun: pābulum, pābulī n.
  de: Futter | Nahrung, Viehfutter, Weide, Grünfutter
  en: fodder | food, feed, forage, pasture, nourishment, animal feed

assentiri:
  verb: assentīrī/adsentīrī, assentior/adsentior, assēnsus sum/adsēnsus sum + dat
  de: zustimmen | beipflichten, beistimmen, recht geben, einverstanden sein
  en: agree (with), assent (to) | approve, agree to, give assent, concur
dissentire:
  verb: dissentīre, dissentiō, dissēnsī, dissēnsum; intransitive
  de: anderer Meinung sein, uneinig sein | nicht übereinstimmen, nicht zustimmen, widersprechen, abweichen, uneins sein, verschiedener Meinung sein, sich uneinig sein, streiten
  en: disagree, differ | dissent, disagree with, be of a different opinion, think differently, quarrel
consultum:
  noun: cōnsultum, cōnsultī n.
  de: Beschluss | Entschluss, Plan, Verordnung, Entscheidung, Erlass, Maßnahme
  en: decree, resolution | decision, plan, order, measure
contrarius:
  adj: contrārius, contrāria, contrārium; noComparison
  de: entgegengesetzt, gegenüberliegend | gegensätzlich, gegenteilig, widersprechend, widersprüchlich, feindlich, konträr, gegnerisch
  en: opposite, contrary | opposed, opposing, conflicting, contradictory, hostile, facing
necessitas:
  noun: necessitās, necessitātis f.
  de: Notwendigkeit, Notlage | Not, Zwang, Zwangslage, Unvermeidlichkeit, Bedürfnis
  en: necessity, need | compulsion, inevitability, emergency, constraint, difficulty

expetere:
  verb: expetere, expetō, expetīvī, expetītum; thirdPersonPassive
  de: erstreben, verlangen | anstreben, streben (nach), begehren, fordern, wünschen, trachten (nach), suchen
  en: seek, strive for | desire, aim at, demand, seek after, seek out, long for, aspire to, ask for, covet
luxuria:
  noun: luxuria, luxuriae f.; singularOnly
  de: Verschwendung, Luxus | Genusssucht, Üppigkeit, Überfluss, Prunksucht, Verschwendungssucht, Schwelgerei, Ausschweifung
  en: extravagance, luxury | excess, indulgence, luxuriance, luxurious living
severitas:
  noun: sevēritās, sevēritātis f.; singularOnly
  de: Strenge, Ernst | Härte, Ernsthaftigkeit
  en: strictness, severity | sternness, seriousness, harshness, austerity
benignitas:
  noun: benignitās, benignitātis f.; singularOnly
  de: Güte, Freundlichkeit, Freigebigkeit | Gutmütigkeit, Wohlwollen, Großzügigkeit, Milde, Wohltätigkeit
  en: kindness, generosity | friendliness, goodwill, benevolence, kindliness, goodness, liberality
opportunus:
  adj: opportūnus, opportūna, opportūnum
  de: günstig, geeignet | passend, gelegen, bequem, vorteilhaft, rechtzeitig, brauchbar
  en: favourable, suitable, convenient | favorable, opportune, advantageous, timely, fit, appropriate, useful

submittere:
  verb: submittere/summittere, submittō/summittō, submīsī/summīsī, submissum/summissum
  de: senken, unterwerfen, zu Hilfe schicken | herablassen, sinken lassen, niederlassen, beugen, dämpfen, unterordnen, nachschicken, heimlich schicken, schicken
  en: lower, submit, send as help | let down, drop, bow, subject, send to help, send up, send secretly, send, send as reinforcements
consentire:
  verb: cōnsentīre, cōnsentiō, cōnsēnsī, cōnsēnsum; intransitive
  de: übereinstimmen, (sich) einig sein | zustimmen, einverstanden sein, sich einigen, einer Meinung sein, übereinkommen, sich verschwören
  en: agree, be of one mind | consent, be in agreement, concur, conspire, agree with, be agreed
gravitas:
  noun: gravitās, gravitātis f.; singularOnly
  de: Würde, Ernst, Schwere | Gewicht, Bedeutung, Ernsthaftigkeit, Erhabenheit, Nachdruck, Wichtigkeit
  en: dignity, seriousness, weight | gravity, heaviness, importance, authority, severity, solemnity
quaestura:
  noun: quaestūra, quaestūrae f.; singularOnly
  de: Quästur (Amt des Finanzbeamten) | Amt des Quästors, Quästorenamt
  en: quaestorship (office of treasurer) | office of quaestor, questorship
aequalis:
  adj: aequālis, aequāle
  de: gleich, gleichaltrig, (als Substantiv) Altersgenosse | gleich groß, gleich alt, gleichmäßig, gleichzeitig, Zeitgenosse, Gleichaltriger, eben
  en: equal, of the same age, (as a noun) contemporary | even, level, uniform, same age, peer, like, alike
  overrides: {comp: "", superl: ""}

implicare:
  verb: implicāre, implicō, implicāvī/implicuī, implicātum/implicitum
  de: verwickeln, umschlingen | einwickeln, verstricken, verflechten, verwirren, verknüpfen, verbinden, umwickeln, hineinziehen
  en: entangle, involve, entwine | enfold, implicate, tangle, wrap, envelop, entrap, embroil, intertwine
ruina:
  noun: ruīna, ruīnae f.
  de: Einsturz, Untergang, (Plural) Trümmer | Sturz, Zusammenbruch, Ruine, Ruinen, Ruin, Verderben, Fall
  en: collapse, downfall, (plural) ruins | ruin, fall, destruction, disaster, catastrophe, rubble
effigies:
  noun: effigiēs, effigiēī f.
  de: Bildnis, Abbild | Bild, Ebenbild, Statue, Nachbildung, Porträt, Gestalt, Standbild
  en: likeness, image | portrait, statue, effigy, copy, representation, figure
  overrides: {nom pl: effigiēs, acc pl: effigiēs}
mutus:
  adj: mūtus, mūta, mūtum; noComparison
  de: stumm | sprachlos, still, schweigend, lautlos, wortlos
  en: mute, silent | dumb, speechless, voiceless, unable to speak
tredecim:
  num: tredecim
  de: dreizehn | 13
  en: thirteen | 13
