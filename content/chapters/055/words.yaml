velle:
  verb: velle, volō, voluī
  de: wollen | wünschen, mögen, beabsichtigen
  en: want, wish | be willing, will, desire, intend
nolle:
  verb: nōlle, nōlō, nōluī
  de: nicht wollen | sich weigern, nicht wünschen, nicht mögen
  en: not want, refuse | be unwilling, not wish, not to want, do not want, don't want, not be willing
  overrides: {fut ind 1 sg: ""}
malle:
  verb: mālle, mālō, māluī
  de: lieber wollen | vorziehen, bevorzugen, lieber mögen
  en: prefer | would rather, want more, wish rather, want rather
  overrides: {fut ind 1 sg: ""}
potius:
  adv: potius
  de: eher, lieber | vielmehr, besser
  en: rather | preferably, instead, sooner, more
immo:
  adv: immō
  de: im Gegenteil, ja sogar | vielmehr, nein vielmehr, nein, sogar, keineswegs, doch
  en: on the contrary, or rather | no indeed, rather, indeed, no, in fact, nay, even

pinguis:
  adj: pinguis, pingue; noAdverb
  de: fett, dick | wohlgenährt, feist, fettig, fruchtbar
  en: fat, plump | rich, fertile, well fed, well-fed, greasy, sleek
ligare:
  verb: ligāre, ligō, ligāvī, ligātum
  de: binden, anbinden | festbinden, zusammenbinden, verbinden, fesseln, zubinden
  en: tie, tie up | bind, fasten, bind up, bandage, tether
contentus:
  adj: contentus, contenta, contentum + abl; noComparison
  de: zufrieden (mit) | genügsam, befriedigt, sich begnügend
  en: content (with), satisfied (with) | contented, happy (with), pleased (with)
invidere:
  verb: invidēre, invideō, invīdī, invīsum + dat
  de: beneiden | neidisch sein (auf), missgönnen, neiden, nicht gönnen
  en: envy | be jealous (of), be envious (of), begrudge, grudge
cauda:
  noun: cauda, caudae f.
  de: Schwanz | Schweif, Rute
  en: tail

ianua:
  noun: iānua, iānuae f.
  de: Tür, Haustür | Türe, Eingang, Zugang, Pforte
  en: door, front door | entrance, doorway
limen:
  noun: līmen, līminis n.
  de: Schwelle | Türschwelle, Eingang, Tür
  en: threshold | doorstep, doorway, entrance
recusare:
  verb: recūsāre, recūsō, recūsāvī, recūsātum; thirdPersonPassive
  de: ablehnen, sich weigern | zurückweisen, verweigern, ausschlagen, abweisen, Einspruch erheben
  en: refuse, reject | decline, turn down, object (to), protest
exitus:
  noun: exitus, exitūs m.
  de: Ausgang, Ende | Ergebnis, Ausweg, Schluss, Tod, Erfolg
  en: way out, end, outcome | exit, result, ending, departure, conclusion, death
pristinus:
  adj: prīstinus, prīstina, prīstinum; noComparison
  de: früher, ehemalig | alt, vorig, einstig, ursprünglich, vormalig, bisherig
  en: former, earlier | previous, old, original, early

capillus:
  noun: capillus, capillī m.
  de: Haar | Haare, Kopfhaar, Haupthaar
  en: hair | hair of the head
horribilis:
  adj: horribilis, horribile; noAdverb
  de: entsetzlich, schrecklich | schauderhaft, schaurig, grauenhaft, grauenvoll, furchtbar, fürchterlich, grässlich
  en: horrible, dreadful | terrible, frightful, horrifying, awful, fearful, horrific
convertere:
  verb: convertere, convertō, convertī, conversum
  de: umwenden, verwandeln, richten (auf) | wenden, umdrehen, drehen, umkehren, hinwenden, zuwenden, verändern, ändern, umwandeln, lenken, übersetzen
  en: turn (round), change, direct | turn around, turn back, transform, convert, alter, reverse, turn into, translate
conspectus:
  noun: cōnspectus, cōnspectūs m.; singularOnly
  de: Anblick, Blickfeld | Blick, Sicht, Sichtweite, Gesichtskreis, Erscheinen, Angesicht
  en: sight, view | appearance, presence, range of sight
demittere:
  verb: dēmittere, dēmittō, dēmīsī, dēmissum
  de: hinablassen, senken | herablassen, hinunterlassen, herunterlassen, sinken lassen, hängen lassen, fallen lassen, hinabschicken, herabschicken
  en: let down, lower | send down, drop, let fall, sink, hang

aequor:
  noun: aequor, aequoris n.
  de: Meer, (ebene) Fläche | Meeresfläche, Meeresoberfläche, Meeresspiegel, See, Ebene, Wasserfläche
  en: sea, (level) surface | surface of the sea, open sea, ocean, plain, expanse
mergere:
  verb: mergere, mergō, mersī, mersum
  de: eintauchen, versenken | tauchen, untertauchen, ertränken
  en: plunge, sink | dip, immerse, submerge, drown, overwhelm
terribilis:
  adj: terribilis, terribile; noAdverb
  de: schrecklich, furchtbar | fürchterlich, entsetzlich, furchterregend, erschreckend, grauenhaft
  en: terrible, frightening | dreadful, terrifying, frightful, fearsome, horrible, awful
rumor:
  noun: rūmor, rūmōris m.
  de: Gerücht, Gerede | Ruf, Klatsch, Gemurmel, öffentliche Meinung
  en: rumour, gossip | rumor, hearsay, report, talk, reputation
acriter:
  adv: ācriter
  de: heftig (Adverb), scharf | erbittert, hitzig, energisch, eifrig, leidenschaftlich, hart
  en: fiercely, keenly | sharply, eagerly, bitterly, vigorously, violently
  formOf: acer

digitus:
  noun: digitus, digitī m.
  de: Finger, Zehe | Zeh
  en: finger, toe | digit
libellus:
  noun: libellus, libellī m.
  de: Büchlein, Heft | kleines Buch, Buch, Schrift, kleine Schrift, Bittschrift, Notizbuch
  en: little book, notebook | booklet, small book, book, pamphlet, petition
adiungere:
  verb: adiungere, adiungō, adiūnxī, adiūnctum
  de: anschließen, hinzufügen | anfügen, verbinden, anbinden, angliedern, beifügen, anspannen
  en: join (to), add | attach, connect, annex, harness, add to
iustitia:
  noun: iūstitia, iūstitiae f.; singularOnly
  de: Gerechtigkeit | Gerechtigkeitssinn
  en: justice | fairness, righteousness, uprightness
ducenti:
  num: ducentī, ducentae, ducenta
  de: zweihundert | 200
  en: two hundred | 200
