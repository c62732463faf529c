spondere:
  verb: spondēre, spondeō, spopondī, spōnsum; thirdPersonPassive
  de: (feierlich) versprechen, geloben, sich verbürgen | zusagen, zusichern, bürgen, garantieren, verloben, sich verpflichten
  en: promise (solemnly), pledge, guarantee | solemnly promise, vow, give one's word, vouch (for), betroth, undertake
violare:
  verb: violāre, violō, violāvī, violātum
  de: verletzen, entweihen | brechen, misshandeln, schänden, entehren, verstoßen gegen, kränken, beschädigen
  en: violate, injure | break, harm, hurt, dishonour, dishonor, profane, desecrate, mistreat, outrage
pactum:
  noun: pactum, pactī n.
  de: Abmachung, Vertrag | Vereinbarung, Übereinkunft, Abkommen, Verabredung, Pakt, Übereinkommen, Art, Weise, Art und Weise
  en: agreement, pact | contract, treaty, bargain, deal, arrangement, compact, way, manner
legatio:
  noun: lēgātiō, lēgātiōnis f.
  de: Gesandtschaft | Abordnung, Delegation, Gesandte, Gesandtenamt
  en: embassy, delegation | deputation, mission, legation, envoys
brevi:
  adv: brevī
  de: bald, in kurzer Zeit | in Kürze, binnen Kurzem, demnächst, kurz, nach kurzer Zeit, bald darauf, kurz darauf, mit wenigen Worten
  en: soon, in a short time | shortly, before long, briefly, in a little while, in a few words

commutare:
  verb: commūtāre, commūtō, commūtāvī, commūtātum; thirdPersonPassive
  de: austauschen, verändern | tauschen, vertauschen, eintauschen, umtauschen, ändern, wechseln, verwandeln, umwandeln
  en: exchange, change | swap, alter, trade, barter, interchange, transform, change completely
dissuadere:
  verb: dissuādēre, dissuādeō, dissuāsī, dissuāsum; thirdPersonPassive
  de: abraten (von) | widerraten, sich aussprechen gegen, sprechen gegen, ausreden
  en: advise against | dissuade, speak against, argue against, oppose, discourage
posthac:
  adv: posthāc
  de: von nun an, künftig | in Zukunft, von jetzt an, ab jetzt, zukünftig, fortan, später, danach, nachher
  en: from now on, in future | in the future, hereafter, henceforth, after this, afterwards
perfidia:
  noun: perfidia, perfidiae f.; singularOnly
  de: Treulosigkeit, Verrat | Untreue, Wortbruch, Treuebruch, Treubruch, Unredlichkeit, Hinterlist, Falschheit
  en: treachery, faithlessness | disloyalty, betrayal, perfidy, bad faith, dishonesty
constans:
  adj: cōnstāns, cōnstantis
  de: standhaft, beständig | fest, konsequent, beharrlich, unerschütterlich, gleichmäßig, charakterfest, konstant
  en: steadfast, steady | firm, constant, resolute, consistent, unchanging, unwavering, stable

torquere:
  verb: torquēre, torqueō, torsī, tortum
  de: quälen, foltern, drehen, schleudern | martern, peinigen, plagen, winden, verdrehen, wenden, werfen
  en: torment, torture, twist, hurl | turn, wind, bend, whirl, throw, rack, spin
profiteri:
  verb: profitērī, profiteor, professus sum
  de: (offen) erklären, bekennen | öffentlich erklären, offen bekennen, gestehen, angeben, verkünden, versprechen, anmelden, zugeben
  en: declare (openly), profess | openly declare, state, avow, acknowledge, announce, admit, confess, promise, claim
quaestio:
  noun: quaestiō, quaestiōnis f.
  de: Frage, (gerichtliche) Untersuchung | Befragung, Verhör, Problem, Streitfrage, Gerichtshof, Ermittlung, Vernehmung
  en: question, (judicial) inquiry | enquiry, investigation, interrogation, examination, problem, trial, court, questioning
parricida:
  noun: parricīda, parricīdae m./f.
  de: Mörder (eines Verwandten), Hochverräter | Vatermörder, Verwandtenmörder, Muttermörder, Brudermörder, Mörderin, Verräter
  en: murderer (of a relative), traitor | parricide, killer, assassin, murderer of a parent, murderer of a father
mitis:
  adj: mītis, mīte; noAdverb
  de: mild, sanft | milde, sanftmütig, friedlich, zahm, weich, reif, gütig, nachsichtig
  en: mild, gentle | soft, kind, mellow, ripe, lenient, meek, tame

adipisci:
  verb: adipīscī, adipīscor, adeptus sum
  de: erlangen, erreichen | erringen, bekommen, gewinnen, erwerben, erhalten, einholen
  en: obtain, attain | gain, get, win, acquire, achieve, reach, secure
moliri:
  verb: mōlīrī, mōlior, mōlītus sum
  de: planen, unternehmen, in Bewegung setzen | vorhaben, im Schilde führen, beabsichtigen, ins Werk setzen, betreiben, sich abmühen, bewegen, errichten, aushecken
  en: plan, undertake, set in motion | plot, work at, labour at, labor at, strive, contrive, devise, attempt, build, scheme
eventus:
  noun: ēventus, ēventūs m.
  de: Ausgang (einer Sache), Ergebnis, Ereignis | Erfolg, Folge, Resultat, Ende, Schicksal
  en: outcome, result, event | consequence, success, occurrence, issue, end, fate
meritum:
  noun: meritum, meritī n.
  de: (das) Verdienst, Wohltat | Leistung, gute Tat, Gefälligkeit, Dienst, Lohn, Schuld
  en: (good) service, merit | kindness, favour, favor, good deed, benefit, reward, deserts, worth
popularis:
  adj: populāris, populāre
  de: (beim Volk) beliebt, volksfreundlich, zum Volk gehörig | volkstümlich, populär, des Volkes, einheimisch, demokratisch, Popular, Landsmann, Volksfreund
  en: popular, of the people | democratic, native, fellow countryman, compatriot, belonging to the people
  overrides: {comp: "", superl: ""}

nancisci:
  verb: nancīscī, nancīscor, nactus sum/nānctus sum; noImperative
  de: (zufällig) bekommen, erlangen, finden | erreichen, erhalten, antreffen, stoßen auf, gewinnen, erwischen, vorfinden
  en: get (by chance), obtain, come upon | find, acquire, gain, meet with, come across, light upon, get hold of
spolia:
  noun: spolia, spoliōrum n.
  de: Beute, erbeutete Rüstung | Beutestücke, Kriegsbeute, Siegesbeute, erbeutete Waffen, Rüstung, Raub
  en: spoils, captured armour | booty, plunder, loot, captured armor, captured arms, spoils of war, trophies
passim:
  adv: passim
  de: überall, weit und breit | ringsum, ringsumher, nach allen Seiten, allenthalben, hier und da, verstreut, zerstreut, überallhin
  en: everywhere, far and wide | here and there, in all directions, all over, all over the place, in every direction, all around
serenus:
  adj: serēnus, serēna, serēnum; noAdverb
  de: heiter, klar | wolkenlos, hell, ruhig, sonnig, gelassen
  en: clear, calm | bright, fair, cloudless, serene, cheerful, tranquil, fine
duodeviginti:
  num: duodēvīgintī
  de: achtzehn | 18
  en: eighteen | 18

praeponere:
  verb: praepōnere, praepōnō, praeposuī, praepositum + dat/acc
  de: vorziehen, an die Spitze stellen | voranstellen, voransetzen, bevorzugen, den Vorzug geben, die Leitung übertragen, stellen über
  en: prefer, put in charge (of) | put before, place before, set before, put first, place in charge, put in command, place in command, set over, put in front
aequitas:
  noun: aequitās, aequitātis f.; singularOnly
  de: Gerechtigkeit, Gleichheit, Gelassenheit | Billigkeit, Fairness, Gleichmut, Ausgeglichenheit, Gerechtigkeitssinn
  en: fairness, evenness, calmness | justice, equity, equality, impartiality, equanimity, calm, composure
robur:
  noun: rōbur, rōboris n.
  de: Kraft, Stärke, Eichenholz | Eiche, Hartholz, Kernholz, Härte, Festigkeit, Kern, Kerntruppe
  en: strength, oak | power, vigour, vigor, might, hardwood, oak wood, oak tree, toughness, firmness
acutus:
  adj: acūtus, acūta, acūtum
  de: scharf, spitz, scharfsinnig | spitzig, geschärft, klug, geistreich, schrill, schlau
  en: sharp, pointed, shrewd | keen, acute, clever, intelligent, shrill, sharp-witted
vena:
  noun: vēna, vēnae f.
  de: Ader | Vene, Blutader, Blutgefäß, Wasserader, Pulsader, Puls
  en: vein | blood vessel, artery, pulse
