nos:
  pron: nōs
  de: wir, uns
  en: we, us
vos:
  pron: vōs
  de: ihr, euch
  en: you (plural) | you all
posse:
  verb: posse, possum, potuī
  de: können | vermögen, imstande sein, im Stande sein, in der Lage sein, fähig sein
  en: be able, can | be able to, be capable (of)
leo:
  noun: leō, leōnis m.
  de: Löwe
  en: lion
mus:
  noun: mūs, mūris m.; mixedIStem
  de: Maus
  en: mouse

laqueus:
  noun: laqueus, laqueī m.
  de: Schlinge, Strick | Fallstrick, Falle, Fessel
  en: snare, noose | trap
liberare:
  verb: līberāre, līberō, līberāvī, līberātum
  de: befreien, freilassen | frei lassen, erlösen
  en: free, set free | liberate, release
excitare:
  verb: excitāre, excitō, excitāvī, excitātum
  de: wecken, antreiben, erregen | aufwecken, ermuntern, aufscheuchen, anfeuern, aufregen, anregen, erwecken
  en: wake (up), rouse | awaken, waken, awake, arouse, stir up, excite
timor:
  noun: timor, timōris m.
  de: Furcht, Angst | Befürchtung, Besorgnis
  en: fear | dread, fright, alarm, anxiety
at:
  conj: at
  de: aber, jedoch, dagegen | doch, hingegen
  en: but, yet | however, on the other hand

dimittere:
  verb: dīmittere, dīmittō, dīmīsī, dīmissum
  de: gehen lassen, entlassen, wegschicken, aufgeben | fortschicken, freilassen, loslassen, laufen lassen, gehenlassen, ausschicken
  en: let go, send away, dismiss | release, send off, send out, give up
promittere:
  verb: prōmittere, prōmittō, prōmīsī, prōmissum; thirdPersonPassive
  de: versprechen | zusagen, zusichern, verheißen, geloben
  en: promise | pledge, assure
reddere:
  verb: reddere, reddō, reddidī, redditum
  de: zurückgeben, machen (zu) | wiedergeben, erstatten, zurückzahlen, vergelten, geben, bringen, zurückbringen
  en: give back, restore, make | return, hand back, repay, pay back, render, hand over
salus:
  noun: salūs, salūtis f.; singularOnly
  de: Rettung, Wohl, Gesundheit, Gruß | Heil, Wohlergehen, Wohlbefinden, Sicherheit, Glück
  en: safety, health, greeting | rescue, welfare, well-being, wellbeing, salvation, greetings, survival
nisi:
  conj: nisi
  de: wenn nicht, außer | falls nicht, es sei denn, außer wenn
  en: unless, if not, except | except for, apart from

poeta:
  noun: poēta, poētae m.
  de: Dichter | Poet
  en: poet
delphinus:
  noun: delphīnus, delphīnī m.
  de: Delfin | Delphin
  en: dolphin
iacere-throw:
  verb: iacere, iaciō, iēcī, iactum; thirdPersonPassive
  de: werfen, schleudern | schmeißen
  en: throw | hurl, cast, fling, toss
tergum:
  noun: tergum, tergī n.
  de: Rücken | Rückseite
  en: back | rear
quamquam:
  conj: quamquam/quanquam
  de: obwohl, obgleich | obschon, wenn auch, auch wenn, wenngleich
  en: although | though, even though

miles:
  noun: mīles, mīlitis m.
  de: Soldat | Krieger
  en: soldier | warrior
vincere:
  verb: vincere, vincō, vīcī, victum
  de: besiegen, siegen | gewinnen, übertreffen, überwinden, schlagen, bezwingen
  en: defeat, conquer, win | beat, overcome, be victorious, vanquish
interficere:
  verb: interficere, interficiō, interfēcī, interfectum
  de: töten | umbringen, ermorden, vernichten, erschlagen
  en: kill | murder, slay, put to death, destroy
aurum:
  noun: aurum, aurī n.; singularOnly
  de: Gold
  en: gold
certe:
  adv: certē
  de: sicherlich, gewiss, wenigstens | sicher, bestimmt, jedenfalls, zweifellos, auf jeden Fall, zumindest
  en: certainly, surely, at least | definitely, of course, undoubtedly, for sure, at any rate
