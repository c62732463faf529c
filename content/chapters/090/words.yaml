patricius:
  adj: patricius, patricia, patricium; noComparison
  de: patrizisch, adlig, (als Substantiv) Patrizier | adelig, Adliger, Adeliger, vornehm
  en: patrician, noble | aristocratic, aristocrat, nobleman, of the patricians
plebeius:
  adj: plēbēius, plēbēia, plēbēium; noComparison
  de: plebejisch, (als Substantiv) Plebejer | bürgerlich, nichtadlig, nicht adlig, aus dem Volk, zum Volk gehörig, gewöhnlich
  en: plebeian, of the common people | common, commoner, of the people, of the plebs, ordinary
candidatus:
  noun: candidātus, candidātī m.
  de: Bewerber (um ein Amt), Kandidat | Amtsbewerber, Anwärter
  en: candidate (for office) | applicant, office seeker
consulatus:
  noun: cōnsulātus, cōnsulātūs m.
  de: Konsulat | Amt des Konsuls, Konsulamt, Konsulwürde
  en: consulship | office of consul, consulate
repudiare:
  verb: repudiāre, repudiō, repudiāvī, repudiātum
  de: zurückweisen, ablehnen | verschmähen, abweisen, ausschlagen, verwerfen, verstoßen
  en: reject, refuse | turn down, scorn, spurn, repudiate, decline, disdain, divorce

comitia:
  noun: comitia, comitiōrum n.
  de: Volksversammlung, Wahlen | Wahl, Wahlversammlung, Komitien
  en: assembly (of the people), elections | election, people's assembly, popular assembly, voting assembly, electoral assembly
suffragium:
  noun: suffrāgium, suffrāgiī n.
  de: Stimme (bei einer Wahl), Abstimmung, Stimmrecht | Wahlstimme, Wahlrecht, Stimmabgabe, Wahl, Votum
  en: vote, right to vote | voting, ballot, suffrage, franchise
nobilitas:
  noun: nōbilitās, nōbilitātis f.; singularOnly
  de: Adel, vornehme Herkunft, Berühmtheit | Nobilität, Vornehmheit, Aristokratie, Adlige, Adligen, Oberschicht, Amtsadel
  en: nobility, noble birth, fame | nobles, aristocracy, high birth, renown, celebrity, high rank
sufficere:
  verb: sufficere, sufficiō, suffēcī, suffectum; intransitive noImperative
  de: genügen, ausreichen | reichen, genug sein, hinreichen, gewachsen sein, nachwählen, darreichen
  en: be enough, suffice | be sufficient, be adequate, supply, appoint as a substitute
praecipue:
  adv: praecipuē
  de: besonders, vor allem | insbesondere, hauptsächlich, vornehmlich, vorzugsweise, in erster Linie
  en: especially, above all | particularly, chiefly, mainly, principally, in particular

contumelia:
  noun: contumēlia, contumēliae f.
  de: Beleidigung, Schmach | Kränkung, Beschimpfung, Schmähung, Demütigung, Misshandlung, Schande
  en: insult, humiliation | abuse, affront, indignity, outrage, ill-treatment
ulcisci:
  verb: ulcīscī, ulcīscor, ultus sum
  de: rächen, sich rächen (an), bestrafen | sich rächen für, Rache nehmen (an), vergelten, strafen, ahnden
  en: avenge, take revenge (on), punish | take revenge for, take vengeance (on), revenge, get revenge (on), avenge oneself (on)
profugere:
  verb: profugere, profugiō, profūgī; intransitive
  de: flüchten, entfliehen | fliehen, sich flüchten, davonlaufen, entkommen, weglaufen, Zuflucht suchen, das Weite suchen
  en: flee, run away | escape, take refuge, run off, take flight, get away
inimicitia:
  noun: inimīcitia, inimīcitiae f.
  de: Feindschaft (meist im Plural) | Feindseligkeit, Fehde, persönliche Feindschaft
  en: enmity (usually plural), feud | hostility, ill will, animosity, unfriendliness
admodum:
  adv: admodum
  de: sehr, ziemlich, völlig | überaus, äußerst, ganz, recht, in hohem Maße, durchaus
  en: very, quite, completely | very much, extremely, rather, fully, entirely, greatly, exceedingly

supplex:
  adj: supplex, supplicis
  de: demütig bittend, flehend | demütig, bittend, flehentlich, kniefällig, schutzflehend, Bittsteller, Schutzflehender
  en: begging humbly, suppliant | humbly begging, begging, pleading, imploring, entreating, humble, kneeling, supplicant
  overrides: {comp: "", superl: "", gen pl: "supplicum, supplicium"}
supplicare:
  verb: supplicāre, supplicō, supplicāvī, supplicātum + dat
  de: anflehen, demütig bitten, beten (zu) | flehen (zu), bitten, kniefällig bitten, flehentlich bitten
  en: beg (humbly), pray (to) | implore, beseech, entreat, plead (with), supplicate, humbly beg, worship
placare:
  verb: plācāre, plācō, plācāvī, plācātum
  de: besänftigen, versöhnen | beruhigen, beschwichtigen, gnädig stimmen, milde stimmen
  en: appease, calm | placate, soothe, pacify, reconcile, calm down
iracundia:
  noun: īrācundia, īrācundiae f.; singularOnly
  de: Jähzorn, Zorn | Wut, Reizbarkeit, Zornausbruch, Wutausbruch
  en: hot temper, anger | temper, bad temper, quick temper, rage, wrath, irascibility, fury, passion
quodsi:
  conj: quodsī/quod sī
  de: wenn aber, wenn nun | wenn also, und wenn, aber wenn, wenn jedoch, falls aber, wenn
  en: but if, and if | now if, if however, if then, so if, if

deprecari:
  verb: dēprecārī, dēprecor, dēprecātus sum
  de: durch Bitten abwenden, um Gnade bitten, erbitten | abbitten, bitten, erflehen, Fürbitte einlegen, um Verzeihung bitten, abwenden, durch Bitten abzuwenden suchen
  en: beg to be spared, plead (for), intercede | avert by prayer, avert by pleading, plead against, pray against, beg off, beg (for), beg for mercy, beg pardon, entreat, pray (for)
mollire:
  verb: mollīre, molliō, mollīvī, mollītum
  de: weich machen, erweichen, mildern | weichmachen, aufweichen, lindern, besänftigen, mäßigen, verweichlichen
  en: soften, make milder | make soft, soothe, ease, mollify, moderate, calm, weaken, tame
liberalitas:
  noun: līberālitās, līberālitātis f.; singularOnly
  de: Freigebigkeit, Großzügigkeit | Freigiebigkeit, Güte, edle Gesinnung, Großmut
  en: generosity, kindness | liberality, munificence, open-handedness, courtesy
priscus:
  adj: prīscus, prīsca, prīscum; noComparison
  de: alt, altehrwürdig, altertümlich | uralt, früher, ehemalig, einstig, altmodisch, aus alter Zeit
  en: ancient, old-fashioned | old, of old, early, former, archaic, venerable, of former times
rudis:
  adj: rudis, rude; noComparison
  de: roh, unerfahren, ungebildet | unbearbeitet, ungeschult, unkundig, ungeschickt, kunstlos, unwissend, grob
  en: rough, inexperienced, uneducated | raw, unworked, crude, unskilled, untrained, ignorant, coarse, unpolished

conquirere:
  verb: conquīrere, conquīrō, conquīsīvī, conquīsītum
  de: zusammensuchen, aufspüren | suchen, aufsuchen, sammeln, zusammenbringen, auftreiben, ausfindig machen, zusammentragen
  en: seek out, hunt down, collect | search for, search out, look for, seek, track down, gather, get together
fraudare:
  verb: fraudāre, fraudō, fraudāvī, fraudātum
  de: betrügen (um) | hintergehen, täuschen, prellen, übervorteilen, unterschlagen, bringen um
  en: cheat (out of), defraud | swindle, deceive, rob, deprive, embezzle, trick
immensus:
  adj: immēnsus/inmēnsus, immēnsa/inmēnsa, immēnsum/inmēnsum; noComparison
  de: unermesslich, riesig | ungeheuer, unendlich, gewaltig, endlos, grenzenlos, maßlos, immens, ungeheuer groß
  en: immense, boundless | immeasurable, vast, huge, endless, enormous, limitless, measureless
moles:
  noun: mōlēs, mōlis f.
  de: Masse, Last, Damm, Anstrengung | Wucht, Größe, Mole, Riesenbau, Mühe, Block, Klumpen, Schwere
  en: mass, weight, dam, effort | bulk, burden, load, pier, breakwater, mole, massive structure, labour, difficulty, boulder
intervallum:
  noun: intervāllum, intervāllī n.
  de: Zwischenraum, Abstand, Zwischenzeit | Entfernung, Pause, Unterbrechung, Intervall, Lücke, Distanz
  en: gap, distance, interval | space, space between, pause, break, intermission
