meminisse:
  verb: meminisse, meminī + gen/acc
  de: sich erinnern (an), denken (an) | erinnern, gedenken, daran denken, noch wissen, im Gedächtnis haben, ich erinnere mich
  en: remember, bear in mind | recall, recollect, keep in mind, be mindful (of), I remember
odisse:
  verb: ōdisse, ōdī
  de: hassen | verabscheuen, nicht leiden können, nicht mögen, ich hasse
  en: hate | detest, loathe, dislike, I hate
coepisse:
  verb: coepisse, coepī, coeptum
  de: angefangen haben, begonnen haben | anfangen, beginnen, ich habe angefangen, ich habe begonnen, ich begann, ich fing an
  en: have begun, have started | begin, start, began, started, I began, I have begun
oblivio:
  noun: oblīviō, oblīviōnis f.; singularOnly
  de: (das) Vergessen, Vergessenheit | Vergesslichkeit
  en: oblivion, forgetfulness | forgetting, being forgotten
paternus:
  adj: paternus, paterna, paternum; noComparison
  de: väterlich, des Vaters | vom Vater, vom Vater geerbt, väterlicherseits
  en: father's, paternal | of a father, of the father, of one's father, fatherly, ancestral

pudet:
  verb: pudēre, pudet, puduit
  de: beschämen, (es) beschämt, (jemand) schämt sich | sich schämen, es beschämt mich, ich schäme mich, mit Scham erfüllen
  en: shame, (it) shames, (someone) is ashamed | be ashamed (of), make ashamed, it shames me, I am ashamed, feel shame, cause shame
  overrides: {perf ind act 3 sg: "puduit, puditum est"}
paenitet:
  verb: paenitēre, paenitet, paenituit
  de: reuen, (es) reut, (jemand) bereut | bereuen, es reut mich, ich bereue, leidtun, es tut leid, bedauern
  en: cause regret, (it) causes regret, (someone) regrets | regret, repent, be sorry, make sorry, I regret, it repents, it displeases
ait:
  verb: ait
  de: sagt (er, sie), sagte (er, sie), behauptet (er, sie) | er sagt, sie sagt, er sagte, sie sagte, sagt er, sagt sie, sagte er, sagte sie, er behauptet, sie behauptet, behauptete, sagen, behaupten, bejahen
  en: (he, she) says, (he, she) said, (he, she) claims | he says, she says, he said, she said, he claims, she claims, say, claim, assert, asserts, affirm, say yes
infamia:
  noun: īnfāmia, īnfāmiae f.; singularOnly
  de: Schande, übler Ruf | schlechter Ruf, Schmach, Ehrlosigkeit, Verruf, üble Nachrede
  en: disgrace, bad reputation | dishonour, dishonor, infamy, ill repute, shame, disrepute, notoriety
imprudens:
  adj: imprūdēns, imprūdentis
  de: ahnungslos, unabsichtlich, unklug | nichts ahnend, nichtsahnend, unwissend, unwissentlich, unvorsichtig, unüberlegt, unkundig, versehentlich
  en: unaware, unintentional, unwise | unsuspecting, unknowing, unwitting, ignorant, imprudent, careless, foolish, rash, off guard
  overrides: {adv superl: ""}

decet:
  verb: decēre, decet, decuit
  de: sich gehören (für), (es) gehört sich, (es) passt (zu) | sich schicken, es schickt sich, sich ziemen, es ziemt sich, passen (zu), gut stehen, es steht gut, angemessen sein
  en: be fitting (for), (it) is fitting, (it) suits | be proper, it is proper, it is right, suit, befit, it befits, become, it becomes, it is becoming
  overrides: {pres ind act 3 pl: decent}
libet:
  verb: libēre, libet, libuit + dat
  de: belieben, (es) beliebt, (jemand) hat Lust | gefallen, es gefällt, Lust haben, ich habe Lust, mögen, man mag
  en: please, (it) pleases, (someone) feels like | be pleasing, it is pleasing, it is agreeable, feel like, like, I like, want
  overrides: {perf ind act 3 sg: "libuit, libitum est"}
quaeso:
  verb: quaesō
  de: bitte, ich bitte | bitten, ich bitte dich, ich bitte euch, bitte sehr
  en: please, I ask | I beg, I pray, I beg you, I ask you, ask, beg, pray
arbitrium:
  noun: arbitrium, arbitriī n.
  de: Ermessen, Entscheidung, Urteil | freies Ermessen, Belieben, Gutdünken, Wille, Willkür, Schiedsspruch, freie Entscheidung, Wahl
  en: judgement, decision, choice | judgment, discretion, will, free will, authority, control, arbitration, wish
exemplar:
  noun: exemplar, exemplāris n.
  de: Vorbild, Muster, Abschrift | Beispiel, Modell, Vorlage, Exemplar, Kopie, Abbild
  en: model, pattern, copy | example, exemplar, original, transcript, ideal

taedet:
  verb: taedēre, taedet, taeduit
  de: anwidern, (es) widert an, (jemand) hat satt | ekeln, anekeln, es ekelt, satthaben, satt haben, ich habe satt, überdrüssig sein, genug haben (von), leid sein, langweilen, es langweilt
  en: weary, (it) wearies, (someone) is tired of | be tired (of), be sick of, be weary (of), be fed up (with), I am tired of, bore, it bores, tire, it tires, disgust, it disgusts
  overrides: {perf ind act 3 sg: "taeduit, pertaesum est, taesum est"}
piget:
  verb: pigēre, piget, piguit
  de: verdrießen, (es) verdrießt, (jemand) ärgert sich | ärgern, es ärgert, sich ärgern (über), ich ärgere mich, widerstreben, es widerstrebt, keine Lust haben
  en: annoy, (it) annoys, (someone) is annoyed | irk, it irks, be annoyed (at), I am annoyed, vex, it vexes, displease, it displeases, disgust, it disgusts, be reluctant
commemorare:
  verb: commemorāre, commemorō, commemorāvī, commemorātum; thirdPersonPassive
  de: erwähnen, in Erinnerung rufen | erinnern (an), anführen, berichten, erzählen, nennen, sich erinnern, in Erinnerung bringen
  en: mention, recall | call to mind, remind (of), relate, recount, speak of, remember, commemorate
mentio:
  noun: mentiō, mentiōnis f.; singularOnly
  de: Erwähnung | Nennung, Erinnerung, Anregung, Hinweis
  en: mention | reference, mentioning, naming, allusion
porro:
  adv: porrō
  de: weiter, ferner | vorwärts, weiterhin, außerdem, sodann, des Weiteren, nun aber, künftig
  en: onwards, furthermore | onward, further, further on, on, forward, forwards, moreover, besides, next, then

miseret:
  verb: miserēre, miseret, miseruit
  de: leidtun, (es) tut leid, (jemand) hat Mitleid | leid tun, Mitleid haben (mit), ich habe Mitleid, bemitleiden, dauern, es dauert, erbarmen, es erbarmt, es jammert, Mitleid erregen
  en: move to pity, (it) moves to pity, (someone) pities | pity, feel sorry (for), feel pity (for), I pity, I feel sorry for, be sorry for, it distresses, it grieves
obruere:
  verb: obruere, obruō, obruī, obrutum
  de: verschütten, überschütten, überwältigen | begraben, vergraben, bedecken, zudecken, zuschütten, überhäufen, erdrücken, versenken
  en: bury, cover over, overwhelm | cover, cover up, crush, overpower, smother, sink, swamp
crus:
  noun: crūs, crūris n.
  de: Bein, Unterschenkel | Schenkel, Schienbein
  en: leg, shin | lower leg, shank
cervix:
  noun: cervīx, cervīcis f.
  de: Nacken (oft im Plural), Hals | Genick
  en: neck (often plural) | nape, nape of the neck, back of the neck
aspectus:
  noun: aspectus/adspectus, aspectūs/adspectūs m.; singularOnly
  de: Anblick, Blick, Aussehen | Sicht, Ansicht, Erscheinung, Hinsehen, Gesichtskreis
  en: sight, look, appearance | view, glance, gaze, aspect, seeing, vision

refert:
  verb: rēferre, rēfert, rētulit
  de: wichtig sein, (es) ist wichtig, (es) kommt darauf an | darauf ankommen, es liegt daran, daran liegen, es macht einen Unterschied, von Bedeutung sein, es ist von Bedeutung
  en: matter, (it) matters, (it) makes a difference | be important, it is important, make a difference, concern, it concerns, it is of importance
evocare:
  verb: ēvocāre, ēvocō, ēvocāvī, ēvocātum
  de: herausrufen, vorladen | hinausrufen, hervorrufen, herbeirufen, aufrufen, rufen, einberufen, aufbieten, herauslocken
  en: call out, summon | call outside, call forth, call up, call, evoke, draw out, send for
recognoscere:
  verb: recognōscere, recognōscō, recognōvī, recognitum; thirdPersonPassive
  de: wiedererkennen, überprüfen | wieder erkennen, erkennen, sich erinnern (an), prüfen, durchsehen, mustern, durchgehen
  en: recognise, review | recognize, know again, recall, recollect, examine, inspect, check, go over, identify
cogitatio:
  noun: cōgitātiō, cōgitātiōnis f.
  de: Gedanke, Überlegung, (das) Denken | Nachdenken, Vorstellung, Erwägung, Plan, Absicht, Vorhaben
  en: thought, reflection | thinking, idea, consideration, deliberation, imagination, plan, intention
perditus:
  adj: perditus, perdita, perditum; noAdverb
  de: verkommen, verloren, hoffnungslos | verdorben, verworfen, ruchlos, verzweifelt, heillos, ruiniert, verrucht
  en: depraved, ruined, hopeless | lost, desperate, corrupt, wicked, abandoned, degenerate, immoral
