nuntiare:
  verb: nūntiāre, nūntiō, nūntiāvī, nūntiātum; thirdPersonPassive
  de: melden, verkünden | berichten, mitteilen, verkündigen
  en: report, announce | tell, declare
negare:
  verb: negāre, negō, negāvī, negātum; thirdPersonPassive
  de: leugnen, verneinen, verweigern | bestreiten, abstreiten, ablehnen, nein sagen, sagen dass nicht
  en: deny, say that … not, refuse | say no, say not, say that not
animadvertere:
  verb: animadvertere, animadvertō, animadvertī, animadversum; thirdPersonPassive
  de: bemerken, wahrnehmen | merken, beachten, erkennen
  en: notice | observe, perceive, realise, realize, pay attention to
victor:
  noun: victor, victōris m.
  de: Sieger | Gewinner, siegreich
  en: winner, victor | conqueror, victorious
victoria:
  noun: victōria, victōriae f.
  de: Sieg
  en: victory | win

lepus:
  noun: lepus, leporis m.
  de: Hase | Feldhase
  en: hare
testudo:
  noun: testūdō, testūdinis f.
  de: Schildkröte | Schilddach
  en: tortoise | turtle
tardus:
  adj: tardus, tarda, tardum
  de: langsam, träge | spät, schwerfällig, säumig
  en: slow, late | sluggish, tardy
constare:
  verb: cōnstāre, cōnstō, cōnstitī; intransitive noImperative noPassive
  de: feststehen, bekannt sein, bestehen (aus), kosten | es steht fest, es ist bekannt
  en: be well known, be agreed, consist (of), cost | be certain, be known, be established, stand firm, it is well known, it is agreed
cognoscere:
  verb: cognōscere, cognōscō, cognōvī, cognitum
  de: erfahren, erkennen, kennenlernen | kennen lernen, bemerken, herausfinden
  en: find out, get to know, recognise | learn, recognize, discover, realise, realize

iubere:
  verb: iubēre, iubeō, iussī, iussum + acc
  de: befehlen, auffordern | anordnen, beauftragen, lassen, heißen
  en: order, tell (someone to) | command, bid
licet:
  verb: licēre, licet, licuit + dat
  de: erlaubt sein, (es) ist erlaubt | dürfen, man darf, es ist möglich, möglich sein, freistehen
  en: be allowed, (it) is allowed | be permitted, it is permitted, one may, may
  overrides: {perf ind act 3 sg: "licuit, licitum est"}
oportet:
  verb: oportēre, oportet, oportuit
  de: sich gehören, (es) gehört sich, (es) ist nötig | nötig sein, man muss, man soll, sollen, müssen
  en: be proper, (it) is right, (one) ought | it is proper, be right, one should, one must, ought to, it is necessary, be necessary, it is fitting
necesse:
  adj: necesse
  de: notwendig, nötig | unvermeidlich, es ist notwendig, es ist nötig
  en: necessary | unavoidable, inevitable, essential, it is necessary
surgere:
  verb: surgere, surgō, surrēxī, surrēctum; intransitive
  de: aufstehen, sich erheben | sich aufrichten, aufgehen, aufsteigen
  en: get up, rise | stand up, arise

sperare:
  verb: spērāre, spērō, spērāvī, spērātum; thirdPersonPassive
  de: hoffen, erhoffen | hoffen auf, erwarten
  en: hope, hope for | expect
iacere-lie:
  verb: iacēre, iaceō, iacuī; intransitive
  de: liegen | daliegen
  en: lie (on something) | lie down, be lying, be situated
sol:
  noun: sōl, sōlis m.; singularOnly
  de: Sonne | Sonnenschein
  en: sun | sunshine
adhuc:
  adv: adhūc
  de: (immer) noch, bis jetzt | bisher, noch immer, bislang
  en: still, so far | until now, up to now, till now, yet, as yet
certus:
  adj: certus, certa, certum
  de: sicher, gewiss, bestimmt | zuverlässig, feststehend, fest
  en: certain, sure | fixed, definite, reliable

contendere:
  verb: contendere, contendō, contendī, contentum; intransitive
  de: eilen, sich anstrengen, kämpfen, behaupten | wetteifern, sich messen, sich beeilen, streiten
  en: hurry, strive, compete, claim | hasten, march, contend, fight, struggle, maintain, assert
procedere:
  verb: prōcēdere, prōcēdō, prōcessī, prōcessum; intransitive
  de: vorrücken, vorwärtsgehen | vorwärts gehen, vorankommen, voranschreiten, weitergehen, vorangehen, vortreten
  en: advance, go forward | proceed, move forward, go forwards, go on, step forward
pervenire:
  verb: pervenīre, perveniō, pervēnī, perventum; intransitive
  de: gelangen, ankommen | hinkommen, hingelangen, erreichen, kommen zu
  en: reach, arrive | arrive at, get to, come to
primus:
  num: prīmus, prīma, prīmum
  de: (der) erste | erster, erstes, als Erster, vorderste, zuerst
  en: first | foremost, 1st
interea:
  adv: intereā
  de: inzwischen, unterdessen | währenddessen, in der Zwischenzeit, mittlerweile, indessen
  en: meanwhile | in the meantime, meantime
