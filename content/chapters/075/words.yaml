loqui:
  verb: loquī, loquor, locūtus sum
  de: sprechen, reden | sagen
  en: speak, talk | say, tell
sequi:
  verb: sequī, sequor, secūtus sum + acc
  de: (jemandem) folgen, befolgen | nachfolgen, verfolgen, begleiten, nachgehen, sich anschließen
  en: follow | pursue, go after, come after, accompany
pati:
  verb: patī, patior, passus sum
  de: erleiden, ertragen, zulassen | leiden, dulden, erdulden, aushalten, lassen, erlauben, hinnehmen
  en: suffer, endure, allow | bear, undergo, put up with, tolerate, permit, let
tyrannus:
  noun: tyrannus, tyrannī m.
  de: Tyrann, Alleinherrscher | Gewaltherrscher, Herrscher, Despot
  en: tyrant, absolute ruler | despot, ruler, monarch
sella:
  noun: sella, sellae f.
  de: Stuhl, Sessel | Sitz, Hocker, Amtssessel, Tragsessel
  en: chair, seat | stool, sedan chair

uti:
  verb: ūtī, ūtor, ūsus sum + abl
  de: benutzen, gebrauchen | verwenden, nutzen, anwenden, benützen, Gebrauch machen (von), sich bedienen
  en: use (with abl.) | make use of, employ, utilise, utilize, enjoy
frui:
  verb: fruī, fruor, frūctus sum/fruitus sum + abl
  de: genießen | sich erfreuen (an), Nutzen ziehen (aus), auskosten
  en: enjoy (with abl.) | delight in, take pleasure in, profit from, have the benefit of
experiri:
  verb: experīrī, experior, expertus sum
  de: erproben, versuchen, erfahren | ausprobieren, probieren, prüfen, testen, auf die Probe stellen, erleben, kennenlernen
  en: test, try, experience | try out, put to the test, attempt, find out, prove, undergo
remedium:
  noun: remedium, remediī n.
  de: Heilmittel, Gegenmittel | Mittel, Arznei, Medizin, Medikament, Arzneimittel, Hilfsmittel, Abhilfe
  en: remedy, cure | medicine, treatment, antidote
ensis:
  noun: ēnsis, ēnsis m.
  de: Schwert (dichterisch) | Klinge
  en: sword (in poetry) | blade
  overrides: {gen pl: ""}

proficisci:
  verb: proficīscī, proficīscor, profectus sum; intransitive
  de: aufbrechen, abreisen | reisen, marschieren, abmarschieren, losziehen, sich auf den Weg machen, losgehen, sich aufmachen, ziehen
  en: set out, depart | set off, start out, leave, start, travel, march, set forth
egredi:
  verb: ēgredī, ēgredior, ēgressus sum; intransitive
  de: hinausgehen, herauskommen, verlassen | herausgehen, hinaustreten, heraustreten, aussteigen, an Land gehen, ausrücken
  en: go out, come out, leave | step out, exit, depart, disembark, march out
potiri:
  verb: potīrī, potior, potītus sum + abl/gen
  de: sich bemächtigen, in seine Gewalt bringen | erobern, einnehmen, erlangen, in Besitz nehmen, ergreifen, an sich reißen, gewinnen, besitzen
  en: take possession of (with abl.), gain control of (with abl.) | seize, capture, obtain, acquire, gain, get, get hold of, gain possession of, get possession of, take control of, become master of, possess
colonia:
  noun: colōnia, colōniae f.
  de: Kolonie, Siedlung | Ansiedlung, Niederlassung, Tochterstadt, Pflanzstadt
  en: colony, settlement
ortus:
  noun: ortus, ortūs m.
  de: Aufgang (eines Gestirns), Ursprung | Entstehung, Herkunft, Geburt, Anfang, Sonnenaufgang, Osten
  en: rising (of the sun or a star), origin | rise, sunrise, birth, beginning, source, east

nasci:
  verb: nāscī, nāscor, nātus sum; intransitive noImperative
  de: geboren werden, entstehen | zur Welt kommen, auf die Welt kommen, abstammen, wachsen, entspringen
  en: be born, arise | come into being, originate, spring (from), grow, be produced
mori:
  verb: morī, morior, mortuus sum, moritūrus; intransitive
  de: sterben | umkommen, versterben, ums Leben kommen
  en: die | pass away, perish, expire
queri:
  verb: querī, queror, questus sum
  de: sich beklagen (über), klagen | sich beschweren (über), jammern, bejammern
  en: complain (about), lament | complain of, grumble, moan, protest, bewail
gremium:
  noun: gremium, gremiī n.; singularOnly
  de: Schoß
  en: lap | bosom
castus:
  adj: castus, casta, castum
  de: rein, keusch, fromm | sittenrein, unschuldig, anständig, sittsam, züchtig, heilig
  en: pure, chaste, pious | innocent, virtuous, holy, spotless, clean

vesci:
  verb: vēscī, vēscor + abl
  de: sich ernähren (von), essen | leben von, sich nähren (von), fressen, verzehren, speisen, genießen
  en: feed on (with abl.), eat (with abl.) | live on, feed, live off, consume
fungi:
  verb: fungī, fungor, fūnctus sum + abl
  de: (eine Pflicht) erfüllen, verrichten, (ein Amt) verwalten | ausüben, ausführen, leisten, bekleiden, erledigen, versehen
  en: perform (with abl.), carry out (with abl.) | discharge, fulfil, fulfill, do, execute, administer
niti:
  verb: nītī, nītor, nīxus sum/nīsus sum + abl
  de: sich stützen (auf), sich anstrengen, streben (nach) | sich bemühen, sich stemmen, sich lehnen, sich verlassen (auf), trachten
  en: lean on (with abl.), rely on (with abl.), strive | lean, rest on, depend on, rely, struggle, make an effort, strain, exert oneself
equester:
  adj: equester, equestris, equestre; noComparison
  de: zur Reiterei gehörig, beritten, zum Ritterstand gehörig | Reiter-, Ritter-, Reiter, ritterlich, zu Pferd, zu Pferde, reitend
  en: of the cavalry, mounted, equestrian | cavalry, on horseback, of the knights, knightly, of a horseman
partim:
  adv: partim
  de: teils, zum Teil | teilweise
  en: partly, in part | partially

oblivisci:
  verb: oblīvīscī, oblīvīscor, oblītus sum + gen/acc
  de: vergessen
  en: forget (often with gen.) | be forgetful of
irasci:
  verb: īrāscī, īrāscor + dat
  de: zornig werden, (jemandem) zürnen | zornig sein, wütend werden, wütend sein, in Zorn geraten, böse sein, böse werden, sich ärgern
  en: get angry, be angry (with dat.) | become angry, grow angry, be angry with, get angry with, fly into a rage, be furious
pendere-hang:
  verb: pendēre, pendeō, pependī; intransitive
  de: hängen, schweben, abhängen (von) | herabhängen, herunterhängen, abhängig sein
  en: hang, be suspended, depend (on) | hang down, dangle, hover
imminere:
  verb: imminēre, immineō + dat
  de: drohen, bevorstehen, (über etwas) ragen | bedrohen, hereinragen, überragen, emporragen, drohend bevorstehen
  en: threaten (with dat.), be imminent, hang over (with dat.) | overhang, loom (over), menace, be at hand, tower over
admiratio:
  noun: admīrātiō, admīrātiōnis f.
  de: Bewunderung, Verwunderung | Staunen, Erstaunen
  en: admiration, wonder | astonishment, amazement, surprise
