possidere:
  verb: possidēre, possideō, possēdī, possessum; thirdPersonPassive
  de: besitzen | haben, innehaben, in Besitz haben, im Besitz haben
  en: possess, own | have, hold, occupy
avarus:
  adj: avārus, avāra, avārum
  de: habgierig, geizig | habsüchtig, gierig, geldgierig
  en: greedy, miserly | avaricious, mean, stingy, covetous, grasping
votum:
  noun: vōtum, vōtī n.
  de: Wunsch, Gelübde, Gebet | Gelöbnis, Versprechen, Weihgeschenk
  en: wish, vow, prayer | desire, promise, pledge, votive offering
quasi:
  adv: quasi
  de: als ob, wie, gleichsam | als wenn, wie wenn, sozusagen, gewissermaßen, ungefähr, fast, gleichwie, beinahe
  en: as if, like, as it were | as though, just as if, just as, as, so to speak, almost, nearly, about
avaritia:
  noun: avāritia, avāritiae f.; singularOnly
  de: Habgier, Geiz | Habsucht, Gier, Geldgier
  en: greed, avarice | greediness, miserliness, meanness, stinginess, covetousness

epulae:
  noun: epulae, epulārum f.
  de: Festmahl, Speisen | Mahl, Festessen, Essen, Gastmahl, Mahlzeit, Gerichte, Bankett, Schmaus, Festschmaus
  en: feast, banquet, dishes | food, meal, dinner, feasting
gustare:
  verb: gustāre, gustō, gustāvī, gustātum; thirdPersonPassive
  de: probieren, (eine Speise) kosten | schmecken, genießen, versuchen, verkosten
  en: taste, sample | try, have a taste of, enjoy, sip
potare:
  verb: pōtāre, pōtō, pōtāvī, pōtātum/pōtum; thirdPersonPassive
  de: trinken, zechen | saufen, austrinken
  en: drink | drink up, drink heavily, tipple
sitis:
  noun: sitis, sitis f.; singularOnly
  de: Durst | Gier, Trockenheit, Dürre
  en: thirst | craving, dryness, drought
avidus:
  adj: avidus, avida, avidum + gen
  de: gierig (nach), begierig | begierig nach, begierig auf, gierig auf, süchtig, unersättlich, versessen (auf)
  en: greedy (for), eager (for) | keen (on), desirous (of), avid, hungry (for), longing (for)

abundare:
  verb: abundāre, abundō, abundāvī, abundātum + abl; noPassive noImperative
  de: im Überfluss haben, reich sein (an), überfließen | Überfluss haben (an), reichlich haben, überströmen, überlaufen, im Überfluss vorhanden sein
  en: have plenty (of), be rich (in), overflow | abound (in), be full (of), be abundant, be plentiful, have in abundance
egere:
  verb: egēre, egeō, eguī + abl; noPassive noImperative
  de: brauchen, nötig haben, Not leiden | bedürfen, benötigen, Mangel haben (an), Mangel leiden, entbehren, nicht haben, arm sein
  en: need, lack, be in need | be in need of, require, be without, want, be poor, be needy
lucrum:
  noun: lucrum, lucrī n.
  de: Gewinn, Vorteil | Profit, Nutzen, Ertrag
  en: profit, gain | advantage, benefit
nimius:
  adj: nimius, nimia, nimium; noComparison
  de: zu groß, übermäßig | zu viel, allzu groß, übertrieben, maßlos, übergroß
  en: too much, excessive | too great, too big, immoderate
satiare:
  verb: satiāre, satiō, satiāvī, satiātum
  de: sättigen, stillen, befriedigen | satt machen, sattmachen, zufriedenstellen
  en: satisfy, fill | sate, satiate, fill up, quench

implorare:
  verb: implōrāre, implōrō, implōrāvī, implōrātum
  de: anflehen, erflehen | flehen (um), anrufen, inständig bitten, bitten (um), erbitten
  en: implore, beg for | beg, beseech, entreat, appeal to, plead for, plead with, call upon
stultitia:
  noun: stultitia, stultitiae f.; singularOnly
  de: Dummheit, Torheit | Einfalt, Unvernunft, Albernheit
  en: stupidity, foolishness | folly, silliness
fluvius:
  noun: fluvius, fluviī m.
  de: Fluss, Strom
  en: river, stream
color:
  noun: color, colōris m.
  de: Farbe | Färbung, Gesichtsfarbe, Farbton
  en: colour | color, hue, complexion, tint
circa:
  prep: circā + acc
  de: um (... herum), in der Nähe (von), ringsum (Adverb) | um herum, rings um, rund um, bei, nahe bei, ungefähr, gegen, ringsherum, umher
  en: around, near, about | round, round about, all around, close to, approximately

asinus:
  noun: asinus, asinī m.
  de: Esel
  en: donkey | ass
apportare:
  verb: apportāre/adportāre, apportō/adportō, apportāvī/adportāvī, apportātum/adportātum; thirdPersonPassive
  de: herbeibringen, herbeitragen | bringen, mitbringen, herbringen, herbeischaffen, heranbringen, hintragen, überbringen
  en: bring, carry (to) | bring along, fetch, bring to, deliver, convey
lente:
  adv: lentē, lentius, lentissimē
  de: langsam, gemächlich | ruhig, gelassen, bedächtig, träge
  en: slowly | calmly, leisurely, without haste, sluggishly
vestimentum:
  noun: vestīmentum, vestīmentī n.
  de: Kleidungsstück, (Plural) Kleidung | Kleid, Kleider, Gewand, Bekleidung
  en: garment, (plural) clothes | clothing, piece of clothing, item of clothing, article of clothing, dress
quingenti:
  num: quīngentī, quīngentae, quīngenta
  de: fünfhundert | 500
  en: five hundred | 500

gignere:
  verb: gignere, gignō, genuī, genitum
  de: hervorbringen, erzeugen, gebären | zeugen, zur Welt bringen, verursachen, erschaffen
  en: produce, give birth to, beget | bear, bring forth, create, father, cause, generate
stringere:
  verb: stringere, stringō, strīnxī, strictum; thirdPersonPassive
  de: (eine Waffe) ziehen, streifen, straff anziehen | zücken, abstreifen, berühren, schnüren, zusammenschnüren, zusammenziehen, abpflücken
  en: draw (a weapon), graze, draw tight | unsheathe, touch lightly, tighten, bind, strip off, pluck
barba:
  noun: barba, barbae f.
  de: Bart
  en: beard
singularis:
  adj: singulāris, singulāre; noComparison
  de: einzigartig, einzeln | außerordentlich, außergewöhnlich, einmalig, ausgezeichnet, einzig, besonders, hervorragend
  en: unique, remarkable, single | extraordinary, exceptional, outstanding, singular, individual, unparalleled, matchless
propior:
  adj: propior, propius + dat
  de: näher | (der) nähere, näher gelegen, näherliegend, näher liegend
  en: nearer, closer | nearer to, closer to
