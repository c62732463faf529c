audire:
  verb: audīre, audiō, audīvī, audītum
  de: hören, zuhören | anhören, vernehmen, erfahren, hören auf
  en: hear, listen (to)
venire:
  verb: venīre, veniō, vēnī, ventum; intransitive
  de: kommen | ankommen, herkommen, gelangen
  en: come | arrive
agricola:
  noun: agricola, agricolae m.
  de: Bauer | Landwirt, Landmann
  en: farmer | peasant, countryman
que:
  conj: -que
  de: und (angehängt)
  en: and (joined to a word)
quod-because:
  conj: quod
  de: weil, dass | da
  en: because, (the fact) that | since, as

dormire:
  verb: dormīre, dormiō, dormīvī, dormītum; intransitive
  de: schlafen
  en: sleep | be asleep
custodire:
  verb: cūstōdīre, cūstōdiō, cūstōdīvī, cūstōdītum
  de: bewachen, hüten | behüten, beschützen, schützen, bewahren, aufpassen (auf), beaufsichtigen, überwachen
  en: guard, watch over | protect, watch, keep, keep safe, look after, defend
quia:
  conj: quia
  de: weil | da
  en: because | since, as
vicus:
  noun: vīcus, vīcī m.
  de: Dorf, Gasse | Stadtviertel, Viertel, Straße, Gehöft, Siedlung
  en: village, street | hamlet, district, quarter, settlement, neighbourhood, neighborhood, lane
bestia:
  noun: bēstia, bēstiae f.
  de: (wildes) Tier | Raubtier, Bestie, Wildtier
  en: (wild) animal, beast | wild beast, creature

scire:
  verb: scīre, sciō, scīvī, scītum; thirdPersonPassive
  de: wissen, verstehen | kennen, können, sich verstehen auf
  en: know, know how (to) | understand
nescire:
  verb: nescīre, nesciō, nescīvī, nescītum; noImperative noPassive
  de: nicht wissen, nicht verstehen | nicht kennen, nicht können
  en: not know, not know how (to) | do not know, don't know, not to know, be ignorant (of), be unaware (of), not understand
verus:
  adj: vērus, vēra, vērum
  de: wahr, echt | richtig, wirklich, wahrhaftig
  en: true, real | genuine, actual, right, truthful
dolus:
  noun: dolus, dolī m.
  de: List, Täuschung | Betrug, Trick, Hinterlist, Arglist, Streich
  en: trick, deceit | trickery, cunning, deception, fraud, guile, ruse
numquam:
  adv: numquam/nunquam
  de: nie, niemals
  en: never | at no time, not ever

invenire:
  verb: invenīre, inveniō, invēnī, inventum
  de: finden, erfinden | entdecken, auffinden, herausfinden, stoßen auf
  en: find, invent | discover, come upon, come across, find out
auxilium:
  noun: auxilium, auxiliī n.
  de: Hilfe, Hilfstruppen (Plural) | Unterstützung, Beistand
  en: help, auxiliary troops (plural) | aid, assistance, support, auxiliaries, reinforcements
frustra:
  adv: frūstrā
  de: vergeblich, umsonst | vergebens, erfolglos, ohne Erfolg
  en: in vain | to no purpose, to no avail, vainly, for nothing, unsuccessfully, without success
prope:
  prep: prope + acc
  de: nahe bei, in der Nähe (von), beinahe (Adverb) | nahe, nah, bei, nahe an, nah bei, neben, fast
  en: near, almost (adverb) | near to, close to, close, close by, nearby, next to, nearly
atque:
  conj: atque, ac
  de: und, und auch, (im Vergleich) wie, (im Vergleich) als | sowie, und sogar, und dazu
  en: and, and also, (in comparisons) as, (in comparisons) than | and even, as well as

aperire:
  verb: aperīre, aperiō, aperuī, apertum; thirdPersonPassive
  de: öffnen, aufdecken | aufmachen, eröffnen, enthüllen, offenbaren
  en: open, reveal | uncover, disclose
flere:
  verb: flēre, fleō, flēvī, flētum; thirdPersonPassive
  de: weinen, beweinen | beklagen, heulen, klagen
  en: weep, cry | weep for, lament, mourn, shed tears
olim:
  adv: ōlim
  de: einst, (früher oder später) einmal | früher, ehemals, einstmals, eines Tages, vor langer Zeit, damals, dereinst, irgendwann
  en: one day, once, some time ago | formerly, once upon a time, long ago, some day, someday, at one time
igitur:
  conj: igitur
  de: also, folglich | daher, deshalb, somit, darum, demnach, deswegen
  en: therefore, so | and so, then, consequently, accordingly, thus
aut:
  conj: aut
  de: oder, entweder … oder (doppelt gesetzt) | entweder oder, entweder ... oder, entweder
  en: or, either … or (when repeated) | either or, either ... or, either
