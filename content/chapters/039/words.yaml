sin:
  conj: sīn
  de: wenn aber | falls aber, aber wenn, wenn jedoch, wenn dagegen, aber falls
  en: but if | if however, if on the other hand
donec:
  conj: dōnec
  de: bis, solange | solange bis, so lange bis, solange als, so lange wie
  en: until, as long as | till, while, so long as
canere:
  verb: canere, canō, cecinī; thirdPersonPassive
  de: singen, (ein Instrument) spielen, besingen | ertönen, blasen, musizieren
  en: sing, play (an instrument), sing of | sound, chant, sing about
lyra:
  noun: lyra, lyrae f.
  de: Leier, Lyra
  en: lyre
dulcis:
  adj: dulcis, dulce
  de: süß, lieblich | angenehm, lieb, reizend
  en: sweet, pleasant | dear, delightful, charming

serpens:
  noun: serpēns, serpentis m./f.
  de: Schlange
  en: snake, serpent
mordere:
  verb: mordēre, mordeō, momordī, morsum
  de: beißen | zubeißen, kränken, stechen
  en: bite | sting, nip
tenebrae:
  noun: tenebrae, tenebrārum f.
  de: Dunkelheit, Finsternis | Dunkel
  en: darkness | dark, gloom, shadows
repente:
  adv: repente
  de: plötzlich, unerwartet | auf einmal, unvermutet, jäh
  en: suddenly, unexpectedly | all of a sudden, all at once
perdere:
  verb: perdere, perdō, perdidī, perditum
  de: verlieren, zugrunde richten, verschwenden | vernichten, verderben, zerstören, vergeuden, ruinieren, zu Grunde richten
  en: lose, ruin, waste | destroy, squander
  overrides: {pres pass: "", impf pass: "", fut ind pass: ""}

preces:
  noun: precēs, precum f.
  de: Bitten, Gebet | Bitte, Gebete, Flehen
  en: pleas, prayers | prayer, plea, entreaties, entreaty, requests, request
commovere:
  verb: commovēre, commoveō, commōvī, commōtum
  de: (innerlich) bewegen, erregen, veranlassen | rühren, erschüttern, beeindrucken, aufregen, beunruhigen
  en: move (deeply), stir up, upset | affect, disturb, alarm, excite, rouse, shake, provoke, stir
condicio:
  noun: condiciō, condiciōnis f.
  de: Bedingung, Lage | Zustand, Verabredung, Abmachung, Voraussetzung, Vorschlag, Situation
  en: condition, situation | terms, term, agreement, state, circumstances, proposal
respicere:
  verb: respicere, respiciō, respexī, respectum
  de: zurückblicken, sich umsehen (nach), berücksichtigen | zurückschauen, sich umschauen, zurücksehen, sich umblicken, beachten, Rücksicht nehmen (auf)
  en: look back (at), consider | look round, look around, look behind, have regard for, take into account
reducere:
  verb: redūcere, redūcō, redūxī, reductum
  de: zurückführen, zurückbringen | zurückziehen, zurückholen
  en: lead back, bring back | take back, withdraw, draw back

sinere:
  verb: sinere, sinō, sīvī, situm; noPassive
  de: lassen, zulassen, erlauben | gestatten, dulden
  en: let, allow | permit
vetare:
  verb: vetāre, vetō, vetuī, vetitum + acc
  de: verbieten | untersagen, nicht erlauben, verhindern
  en: forbid | prohibit, ban, order not to, tell not to, veto
rursus:
  adv: rūrsus/rūrsum
  de: wieder, von Neuem | wiederum, erneut, noch einmal, abermals, zurück, nochmals
  en: again, once more | back, back again, once again, anew, in turn
superus:
  adj: superus, supera, superum; noComparison
  de: (der) obere, oben befindlich | oberer, oben, oben gelegen, himmlisch, oberirdisch
  en: upper, above | higher, heavenly, on high
filum:
  noun: fīlum, fīlī n.
  de: Faden | Garn, Schnur, Saite
  en: thread | string, yarn, cord

voluptas:
  noun: voluptās, voluptātis f.
  de: Vergnügen, Lust | Genuss, Freude, Spaß
  en: pleasure, delight | enjoyment, joy
iucundus:
  adj: iūcundus, iūcunda, iūcundum
  de: angenehm, erfreulich | liebenswürdig, ansprechend, willkommen
  en: pleasant, delightful | agreeable, pleasing, enjoyable, nice
opera:
  noun: opera, operae f.
  de: Mühe, Arbeit, Hilfe | Bemühung, Anstrengung, Tätigkeit, Dienst
  en: effort, work, help | trouble, pains, service, labour, labor, attention
fingere:
  verb: fingere, fingō, fīnxī, fictum; thirdPersonPassive
  de: sich ausdenken, formen, vortäuschen | erfinden, erdichten, ausdenken, bilden, gestalten, ersinnen, heucheln
  en: make up, shape, pretend | invent, form, mould, mold, fashion, imagine, feign, devise
plerique:
  adj: plērīque, plēraeque, plēraque; noComparison
  de: die meisten, sehr viele | meisten, meiste, Mehrzahl, Mehrheit
  en: most, very many | most people, the majority, the majority of, most of
  overrides: {gen: ""}

sacrum:
  noun: sacrum, sacrī n.
  de: Opfer, Heiligtum, heilige Handlung | Gottesdienst, Opferfest, heiliger Gegenstand, Ritus, Kult
  en: sacrifice, sacred object, rite | holy thing, shrine, sanctuary, ritual, offering, sacred rite, holy place
amplus:
  adj: amplus, ampla, amplum
  de: geräumig, weit, bedeutend | groß, ansehnlich, angesehen, reichlich, großartig, umfangreich, weitläufig
  en: spacious, large, distinguished | ample, wide, roomy, great, splendid, important, generous, big
dignitas:
  noun: dignitās, dignitātis f.
  de: Würde, Ansehen | Rang, Stellung, Ehre
  en: dignity, standing | rank, prestige, honour, honor, worth, reputation, status
bonum:
  noun: bonum, bonī n.
  de: (das) Gut, (das) Gute, (Plural) Besitz | Güter, Hab und Gut, Vermögen, Vorteil, Wohl, Gutes
  en: good (thing), blessing, (plural) goods | property, possessions, advantage, benefit
exstinguere:
  verb: exstinguere/extinguere, exstinguō/extinguō, exstīnxī/extīnxī, exstīnctum/extīnctum
  de: löschen, auslöschen, vernichten | ausmachen, tilgen, töten
  en: put out, extinguish, destroy | quench, wipe out, kill
