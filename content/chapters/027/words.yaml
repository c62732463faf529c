thermae:
  noun: thermae, thermārum f.
  de: Thermen, Badeanlage | Therme, Bad, Bäder, warme Bäder, Badeanstalt, Badehaus, öffentliches Bad
  en: (public) baths | hot baths, bathhouse, bath house, thermae, thermal baths
lavare:
  verb: lavāre, lavō, lāvī, lautum/lavātum/lōtum
  de: waschen, baden | abwaschen, reinigen, spülen
  en: wash, bathe | clean, bath
natare:
  verb: natāre, natō, natāvī, natātum; intransitive
  de: schwimmen
  en: swim | float
calidus:
  adj: calidus, calida, calidum; noAdverb
  de: warm, heiß | hitzig
  en: warm, hot
frigidus:
  adj: frīgidus, frīgida, frīgidum; noAdverb
  de: kalt, kühl | frostig, eisig
  en: cold, cool | chilly

vestis:
  noun: vestis, vestis f.
  de: Kleidung, Kleidungsstück | Kleid, Gewand, Kleider, Bekleidung
  en: clothes, garment | clothing, dress, robe, piece of clothing
tunica:
  noun: tunica, tunicae f.
  de: Tunika, Untergewand | Hemd, Unterkleid
  en: tunic | shirt
toga:
  noun: toga, togae f.
  de: Toga | Obergewand
  en: toga
deponere:
  verb: dēpōnere, dēpōnō, dēposuī, dēpositum
  de: ablegen, niederlegen, aufgeben | abstellen, hinlegen, absetzen, weglegen, hinterlegen, ausziehen
  en: put down, take off, give up | lay down, lay aside, put aside, set down, deposit
cotidie:
  adv: cotīdiē/cottīdiē
  de: täglich, jeden Tag | Tag für Tag, tagtäglich
  en: every day, daily | each day, day by day

exercere:
  verb: exercēre, exerceō, exercuī, exercitum
  de: trainieren, üben, ausüben | ausbilden, betreiben, plagen, quälen
  en: train, exercise, practise | practice, drill, keep busy
pila:
  noun: pila, pilae f.
  de: Ball | Spielball, Kugel
  en: ball
libenter:
  adv: libenter, libentius, libentissimē
  de: gern | gerne, bereitwillig, mit Vergnügen, mit Freude
  en: gladly, willingly | with pleasure, happily, readily
senator:
  noun: senātor, senātōris m.
  de: Senator | Ratsherr
  en: senator
sermo:
  noun: sermō, sermōnis m.
  de: Gespräch, Sprache, Äußerung | Unterhaltung, Rede, Gerede, Redeweise, Unterredung
  en: conversation, talk, language | speech, discussion, chat, gossip

fur:
  noun: fūr, fūris m.
  de: Dieb | Diebin
  en: thief | robber, burglar
eripere:
  verb: ēripere, ēripiō, ēripuī, ēreptum
  de: entreißen, befreien | wegreißen, herausreißen, wegnehmen, rauben, retten
  en: snatch (away), rescue | tear away, take away, seize, grab, save, snatch from
audere:
  verb: audēre, audeō, ausus sum
  de: wagen | sich trauen, riskieren, sich getrauen
  en: dare | venture, risk, dare to
postulare:
  verb: postulāre, postulō, postulāvī, postulātum; thirdPersonPassive
  de: fordern, verlangen | beanspruchen, einfordern
  en: demand | ask for, claim, require, request
reliquus:
  adj: reliquus, reliqua, reliquum; noComparison
  de: übrig, restlich | übrig geblieben, verbleibend, künftig, zurückgeblieben
  en: remaining, rest of | left, left over, other, rest

aedificium:
  noun: aedificium, aedificiī n.
  de: Gebäude | Bauwerk, Bau, Haus
  en: building | structure, edifice
publicus:
  adj: pūblicus, pūblica, pūblicum; noComparison
  de: öffentlich, staatlich | allgemein
  en: public, of the state | state, common, official
imperator:
  noun: imperātor, imperātōris m.
  de: Feldherr, Kaiser | Oberbefehlshaber, Befehlshaber, Herrscher, Imperator, General, Heerführer
  en: general, emperor | commander, commander-in-chief, leader, ruler
curare:
  verb: cūrāre, cūrō, cūrāvī, cūrātum
  de: pflegen, sorgen (für), sich kümmern (um) | besorgen, versorgen, behandeln, heilen
  en: look after, take care (of), care (about) | care for, see to, attend to, treat, cure, supervise
antea:
  adv: anteā
  de: vorher, früher | zuvor, davor
  en: before, previously | earlier, formerly, beforehand, before that

hiems:
  noun: hiems, hiemis f.
  de: Winter, Unwetter | Sturm, Kälte
  en: winter, storm | stormy weather, cold
aestas:
  noun: aestās, aestātis f.
  de: Sommer
  en: summer
lux:
  noun: lūx, lūcis f.; singularOnly
  de: Licht, Tageslicht | Helligkeit, Tag, Glanz
  en: light, daylight | day, brightness
mos:
  noun: mōs, mōris m.
  de: Sitte, Brauch, (Plural) Charakter | Gewohnheit, Art, Verhalten, Tradition
  en: custom, habit, (plural) character | manner, way, tradition, practice, morals, behaviour, behavior
studium:
  noun: studium, studiī n.
  de: Eifer, Interesse, Beschäftigung | Bemühung, Streben, Studium, Engagement, Begeisterung, Vorliebe, Fleiß
  en: enthusiasm, eagerness, study | zeal, interest, pursuit, keenness, devotion
