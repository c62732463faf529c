ipse:
  pron: ipse, ipsa, ipsum
  de: selbst, persönlich, gerade | selber, er selbst, sie selbst, es selbst, eben, genau, unmittelbar, von selbst, höchstpersönlich
  en: himself, herself, itself, (the) very | self, myself, yourself, oneself, ourselves, yourselves, themselves, in person, personally
idem:
  pron: īdem, eadem, idem
  de: derselbe, dieselbe, dasselbe | der gleiche, die gleiche, das gleiche, ebenderselbe, derselbe dieselbe dasselbe
  en: (the) same | same man, same person, same one, same thing, very same, identical
iste:
  pron: iste, ista, istud
  de: dieser (da), diese (da), dieses (da) | der da, die da, das da, dieser dort, der dort, jener, dies, dieser diese dieses
  en: that (of yours), that one there | that one, that there, that man, that fellow, those, this
theatrum:
  noun: theātrum, theātrī n.
  de: Theater | Schauspielhaus, Schauplatz
  en: theatre | theater, playhouse
scaena:
  noun: scaena, scaenae f.
  de: Bühne | Schauplatz, Szene, Theaterbühne, Theater
  en: stage | scene, theatre stage

persona:
  noun: persōna, persōnae f.
  de: Maske, Rolle, Person | Theatermaske, Figur, Charakter, Persönlichkeit
  en: mask, role, character | person, part, personality
error:
  noun: error, errōris m.
  de: Irrtum, Fehler, Irrfahrt | Versehen, Täuschung, Umherirren, Irrweg, Missverständnis
  en: mistake, error, wandering | wanderings, fault, delusion, misunderstanding, blunder
decipere:
  verb: dēcipere, dēcipiō, dēcēpī, dēceptum
  de: täuschen, betrügen | hintergehen, hereinlegen, reinlegen, überlisten, irreführen
  en: deceive, trick | cheat, mislead, fool, dupe, take in
ambo:
  num: ambō, ambae, ambō
  de: beide (zusammen) | alle beide, die beiden
  en: both (together) | both of them, the two
o:
  interj: ō
  de: o!, ach! | oh, ah
  en: o!, oh! | ah

anulus:
  noun: ānulus, ānulī m.
  de: Ring | Fingerring, Siegelring
  en: ring | finger ring, signet ring
iurare:
  verb: iūrāre, iūrō, iūrāvī, iūrātum; intransitive
  de: schwören | einen Eid leisten, einen Eid ablegen, einen Eid schwören, beschwören, geloben
  en: swear, take an oath | swear an oath, vow
affirmare:
  verb: affirmāre/adfirmāre, affirmō/adfirmō, affirmāvī/adfirmāvī, affirmātum/adfirmātum; thirdPersonPassive
  de: versichern, behaupten, bekräftigen | beteuern, bestätigen
  en: declare, assert, confirm | affirm, maintain, state, assure, insist, claim
scelestus:
  adj: scelestus, scelesta, scelestum
  de: verbrecherisch, frevelhaft | ruchlos, verrucht, schurkisch, böse, kriminell, niederträchtig, Verbrecher, Schurke
  en: wicked, criminal | villainous, evil, infamous, villain, scoundrel
  overrides: {adv comp: "", adv superl: ""}
hercle:
  interj: hercle/mehercle, hercule/mehercule
  de: beim Herkules!, wahrhaftig! | bei Herkules, beim Hercules, bei Gott, wirklich, fürwahr, wahrlich
  en: by Hercules!, indeed! | good heavens, by Jove, really, truly, certainly

sanus:
  adj: sānus, sāna, sānum; noAdverb
  de: gesund, vernünftig | heil, bei Verstand, bei Sinnen, besonnen, verständig
  en: healthy, sane | sound, well, sensible, rational, in one's right mind
insanus:
  adj: īnsānus, īnsāna, īnsānum
  de: verrückt, wahnsinnig | unvernünftig, unsinnig, irre, rasend, toll, von Sinnen
  en: mad, insane | crazy, senseless, frantic, out of one's mind
  overrides: {adv superl: ""}
stupere:
  verb: stupēre, stupeō, stupuī; intransitive
  de: staunen, verblüfft sein | stutzen, erstaunt sein, starr sein, sprachlos sein, sich wundern, bestaunen
  en: be amazed, be stunned | be astonished, be astounded, be dumbfounded, be speechless, marvel, gape
equidem:
  adv: equidem
  de: ich jedenfalls, allerdings | ich für meinen Teil, ich meinerseits, meinerseits, jedenfalls, freilich, in der Tat, ich allerdings
  en: I for my part, indeed | for my part, I at any rate, I at least, personally, I personally, certainly, truly
discrimen:
  noun: discrīmen, discrīminis n.
  de: Unterschied, Entscheidung, Gefahr | Unterscheidung, Krise, gefährliche Lage, entscheidender Augenblick, Abstand
  en: difference, crisis, danger | distinction, turning point, decisive moment, critical moment, risk, peril, decision

aditus:
  noun: aditus, aditūs m.
  de: Zugang, Eingang, Zutritt | Audienz, Annäherung, Zufahrt
  en: entrance, access, approach | entry, way in, admittance, audience
admittere:
  verb: admittere, admittō, admīsī, admissum
  de: zulassen, einlassen, (eine Tat) begehen | vorlassen, hereinlassen, hineinlassen, Zutritt gewähren, hinzuziehen, gestatten, erlauben, empfangen
  en: let in, allow, commit (a crime) | admit, give access, permit, receive, allow in
observare:
  verb: observāre, observō, observāvī, observātum
  de: beobachten, beachten | einhalten, befolgen, achten auf, achtgeben, achten, ehren
  en: watch, observe | keep, pay attention to, comply with, respect, watch for, keep an eye on
finitimus:
  adj: fīnitimus, fīnitima, fīnitimum; noComparison
  de: benachbart, angrenzend, Nachbar (Substantiv) | Nachbarn, Grenznachbar, Grenznachbarn, Nachbarvolk
  en: neighbouring, bordering, neighbour (noun) | neighboring, neighbor, neighbours, neighbors, adjoining, adjacent
simplex:
  adj: simplex, simplicis
  de: einfach, schlicht | ehrlich, aufrichtig, natürlich, arglos, simpel, unkompliziert
  en: simple, plain | straightforward, single, honest, frank, sincere, uncomplicated

peregrinus:
  adj: peregrīnus, peregrīna, peregrīnum; noComparison
  de: fremd, ausländisch, Fremder (Substantiv) | Ausländer, Fremde, Fremdling, auswärtig
  en: foreign, stranger (noun) | foreigner, strange, alien, exotic, from abroad
misericordia:
  noun: misericordia, misericordiae f.; singularOnly
  de: Mitleid, Barmherzigkeit | Erbarmen, Mitgefühl
  en: pity, compassion | mercy, sympathy
tolerare:
  verb: tolerāre, tolerō, tolerāvī, tolerātum
  de: ertragen, aushalten | erdulden, dulden, tolerieren, hinnehmen
  en: bear, endure | tolerate, put up with, stand, withstand, suffer
explere:
  verb: explēre, expleō, explēvī, explētum
  de: ausfüllen, erfüllen, (Hunger) stillen | füllen, anfüllen, auffüllen, befriedigen, sättigen, vollenden
  en: fill up, fulfil, satisfy | fill, fill in, fulfill, complete, sate
occidere-fall:
  verb: occidere, occidō, occidī, occāsūrus; intransitive
  de: untergehen, umkommen | fallen, niederfallen, sterben, sinken, zugrunde gehen
  en: set (of the sun), fall, perish | go down, sink, die, fall down, be ruined
