confidere:
  verb: cōnfīdere, cōnfīdō, cōnfīsus sum + dat/abl
  de: vertrauen (auf), sich verlassen (auf) | trauen, zuversichtlich sein, fest hoffen, bauen auf
  en: trust (with dat. or abl.), rely on, be confident | trust in, have confidence (in), rely, believe, be sure, have faith in
reverti:
  verb: revertī, revertor, revertī, reversum; intransitive
  de: zurückkehren | zurückkommen, umkehren, zurückgehen, heimkehren, wiederkommen
  en: return, come back | go back, turn back
colloqui:
  verb: colloquī/conloquī, colloquor/conloquor, collocūtus sum/conlocūtus sum; intransitive
  de: sich unterhalten, sich besprechen, verhandeln | sprechen (mit), reden (mit), miteinander sprechen, miteinander reden, sich unterreden
  en: talk (with), converse, confer | talk together, talk to, speak (with), chat, discuss, negotiate, have a conversation
paries:
  noun: pariēs, parietis m.
  de: Wand | Hauswand, Mauer
  en: wall (of a house) | house wall, partition
rima:
  noun: rīma, rīmae f.
  de: Riss, Spalt, Ritze | Spalte, Ritz, Sprung, Schlitz
  en: crack, chink | gap, slit, cleft, fissure, crevice

fidere:
  verb: fīdere, fīdō, fīsus sum + dat/abl
  de: trauen, vertrauen (auf) | sich verlassen (auf), glauben, bauen auf
  en: trust (with dat. or abl.), rely on | trust in, have faith in, have confidence (in), rely, believe
reri:
  verb: rērī, reor, ratus sum
  de: meinen, glauben | denken, annehmen, halten für, vermuten, rechnen
  en: think, suppose | believe, reckon, imagine, consider, judge
conspicari:
  verb: cōnspicārī, cōnspicor, cōnspicātus sum
  de: erblicken | sehen, bemerken, wahrnehmen, entdecken, erspähen
  en: catch sight of, notice | see, spot, observe, perceive, glimpse
vicinus:
  adj: vīcīnus, vīcīna, vīcīnum; noComparison
  de: benachbart, (als Substantiv) Nachbar | nahe, nah, angrenzend, in der Nähe, Nachbarin
  en: neighbouring, (as a noun) neighbour | neighboring, neighbor, nearby, near, next door, adjacent
cruentus:
  adj: cruentus, cruenta, cruentum; noAdverb
  de: blutig, blutbefleckt | blutverschmiert, blutbespritzt, blutrünstig, blutdürstig, grausam
  en: bloody, bloodstained | blood-stained, gory, bloodthirsty, bleeding, cruel

complecti:
  verb: complectī, complector, complexus sum
  de: umarmen, umfassen | umschließen, umschlingen, erfassen, begreifen, zusammenfassen, in die Arme nehmen
  en: embrace, hug, include | clasp, grasp, encircle, surround, comprise, encompass
laetari:
  verb: laetārī, laetor, laetātus sum + abl
  de: sich freuen (über) | froh sein, fröhlich sein, sich erfreuen (an), jubeln
  en: be glad, rejoice (at) | be happy, be delighted, be pleased, be joyful, delight in, rejoice in
ingredi:
  verb: ingredī, ingredior, ingressus sum
  de: betreten, hineingehen, beginnen | eintreten, hereinkommen, einziehen, einherschreiten, anfangen, antreten
  en: enter, go in, begin | go into, step into, come in, walk, advance, start, embark on
osculum:
  noun: ōsculum, ōsculī n.
  de: Kuss | Küsschen, Mündchen
  en: kiss | little mouth
deliciae:
  noun: dēliciae, dēliciārum f.
  de: Liebling, Vergnügen, Luxus | Wonne, Freude, Genuss, Lust, Schatz, Freuden, Genüsse
  en: darling, delight, luxury | pleasure, pet, sweetheart, favourite, favorite, delights, pleasures, luxuries

progredi:
  verb: prōgredī, prōgredior, prōgressus sum; intransitive
  de: vorrücken, weitergehen | voranschreiten, fortschreiten, vorwärtsgehen, vorangehen, vorgehen, vortreten, vordringen, Fortschritte machen
  en: advance, go forward | proceed, go on, move forward, step forward, progress, go forwards, march on
cunctari:
  verb: cūnctārī, cūnctor, cūnctātus sum; intransitive
  de: zögern, zaudern | schwanken, säumen, unschlüssig sein, abwarten
  en: hesitate, delay | linger, hold back, waver, dawdle
oriri:
  verb: orīrī, orior, ortus sum; intransitive noImperative
  de: aufgehen, entstehen, abstammen | sich erheben, entspringen, ausbrechen, beginnen, anfangen, aufkommen
  en: rise, arise, be descended (from) | spring up, originate, begin, break out, come up, spring (from), be born
sepulcrum:
  noun: sepulcrum/sepulchrum, sepulcrī/sepulchrī n.
  de: Grab, Grabmal | Grabstätte, Gruft, Grabstein
  en: tomb, grave | sepulchre, sepulcher, burial place
tumulus:
  noun: tumulus, tumulī m.
  de: Hügel, Grabhügel | Erdhügel, Anhöhe, Grab, Erdhaufen
  en: mound, hillock, burial mound | hill, small hill, knoll, barrow, grave, tomb

aggredi:
  verb: aggredī/adgredī, aggredior/adgredior, aggressus sum/adgressus sum
  de: angreifen, herangehen (an), in Angriff nehmen | überfallen, attackieren, sich nähern, sich wenden an, unternehmen, beginnen, anpacken
  en: attack, approach, undertake | assault, assail, go up to, set about, begin, tackle, attempt
regredi:
  verb: regredī, regredior, regressus sum; intransitive
  de: zurückgehen, zurückkehren | sich zurückziehen, zurückkommen, umkehren, zurückweichen
  en: go back, return | come back, retreat, withdraw, turn back
statio:
  noun: statiō, statiōnis f.
  de: Posten, Wache, Ankerplatz | Wachposten, Wachtposten, Standort, Stellung, Aufenthaltsort, Station
  en: post, guard, anchorage | station, guard post, outpost, position, picket, watch, sentry post
defessus:
  adj: dēfessus, dēfessa, dēfessum; noComparison
  de: erschöpft, ermüdet | müde, todmüde, ermattet, matt, entkräftet
  en: exhausted, tired out | tired, worn out, weary, very tired
eodem:
  adv: eōdem
  de: an denselben Ort, ebendorthin | ebendahin, eben dorthin, dorthin, an dieselbe Stelle, zum selben Ort, an den gleichen Ort
  en: to the same place | to the same spot, to the same point, to that same place

comitari:
  verb: comitārī, comitor, comitātus sum
  de: begleiten | geleiten, mitgehen, folgen
  en: accompany, escort | go with, attend, follow
amplecti:
  verb: amplectī, amplector, amplexus sum
  de: umarmen, umschlingen, umfassen | umschließen, umklammern, umgeben, in die Arme nehmen
  en: embrace, clasp | hug, encircle, surround, cling to, grasp, include, cherish
praedium:
  noun: praedium, praediī n.
  de: Landgut, Grundstück | Gut, Gutshof, Grundbesitz, Anwesen, Bauernhof
  en: estate, farm | country estate, property, land, manor
habitus:
  noun: habitus, habitūs m.
  de: Aussehen, Haltung, Kleidung | Äußeres, Erscheinung, Gestalt, Tracht, Zustand, Beschaffenheit
  en: appearance, bearing, dress | look, clothing, clothes, attire, posture, condition, state
nota:
  noun: nota, notae f.
  de: Zeichen, Merkmal | Kennzeichen, Mal, Markierung, Schriftzeichen, Fleck, Rüge
  en: mark, sign | token, symbol, character, note, brand, spot, feature
