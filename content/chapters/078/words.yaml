aliquis:
  pron: aliquis, aliquid
  de: (irgend)jemand, (irgend)etwas, irgendein | jemand, etwas, irgendjemand, irgendetwas, irgendeiner, irgendwer, irgendwas, einer, irgendeine
  en: someone, something, some | somebody, anyone, anybody, anything, any, someone or other
quidam:
  pron: quīdam, quaedam, quoddam
  de: ein (gewisser), jemand, (Plural) einige | ein gewisser, gewisser, eine gewisse, ein bestimmter, einer, manche, gewisse
  en: a certain, someone, (plural) some | a, one, certain, somebody, a certain person, a kind of, some people
molestus:
  adj: molestus, molesta, molestum
  de: lästig, beschwerlich | unangenehm, ärgerlich, aufdringlich, nervig, störend, peinlich
  en: annoying, troublesome | tiresome, irksome, irritating, bothersome, disagreeable, unpleasant
occurrere:
  verb: occurrere, occurrō, occurrī, occursum + dat
  de: begegnen, entgegenlaufen, entgegentreten | treffen, entgegenkommen, entgegengehen, entgegeneilen, stoßen auf, einfallen, in den Sinn kommen
  en: meet (with dat.), run to meet (with dat.), oppose (with dat.) | run into, encounter, come across, go to meet, counter, occur, come to mind
festinare:
  verb: festīnāre, festīnō, festīnāvī, festīnātum; intransitive
  de: eilen, sich beeilen | hasten, beschleunigen, sich sputen
  en: hurry | hasten, rush, make haste, be in a hurry, hurry up

quisnam:
  pron: quisnam, quidnam
  de: wer denn?, was denn? | wer nur, was nur, wer eigentlich, was eigentlich, wer bloß, was bloß, welcher denn, wer
  en: who on earth?, what on earth? | who then, what then, who ever, who exactly, what exactly, just who, who
heus:
  interj: heus
  de: he!, hallo! | heda, hey, hör mal, holla, hör, hört
  en: hey!, hello there! | hello, hi, ho, listen, you there, hey there, oi
  pronunciation: heus
alloqui:
  verb: alloquī/adloquī, alloquor/adloquor, allocūtus sum/adlocūtus sum
  de: ansprechen, anreden | sprechen zu, zureden, eine Ansprache halten
  en: speak to, address | talk to, accost, greet
arripere:
  verb: arripere/adripere, arripiō/adripiō, arripuī/adripuī, arreptum/adreptum
  de: packen, an sich reißen | ergreifen, fassen, schnappen, greifen, raffen
  en: grab, seize | snatch, snatch up, grasp, take hold of, lay hold of
porticus:
  noun: porticus, porticūs f.
  de: Säulenhalle, Säulengang | Halle, Portikus, Wandelhalle, Kolonnade
  en: colonnade, portico | arcade, porch, gallery

aliquot:
  pron: aliquot
  de: einige, ein paar | etliche, mehrere, manche
  en: several, a few | some, a number of
visere:
  verb: vīsere, vīsō, vīsī; thirdPersonPassive
  de: besuchen, besichtigen | aufsuchen, ansehen, anschauen, nachsehen, betrachten
  en: visit, go to see | go and see, look at, view, inspect, call on, come to see
obviam:
  adv: obviam
  de: entgegen | in den Weg
  en: to meet, towards | toward, in the way, against
municipium:
  noun: mūnicipium, mūnicipiī n.
  de: Landstadt, Kleinstadt | Stadt, Munizipium, Gemeinde, Provinzstadt
  en: (self-governing) town, country town | municipality, free town, provincial town, borough
comitatus:
  noun: comitātus, comitātūs m.
  de: Gefolge, Begleitung | Geleit, Gefolgschaft, Reisegesellschaft, Eskorte
  en: retinue, escort | company, following, entourage, train, attendants

aliquantum:
  adv: aliquantum
  de: ziemlich viel, ein gutes Stück | ziemlich, beträchtlich, erheblich, einiges, etwas, einigermaßen, ein wenig
  en: a fair amount, somewhat | a good deal, quite a lot, quite a bit, a considerable amount, considerably, to some extent, rather, some
summa:
  noun: summa, summae f.
  de: Summe, Gesamtheit, Hauptsache | Betrag, Gesamtzahl, das Ganze, Ergebnis, höchste Stelle, Oberleitung
  en: sum, total, main point | amount, whole, sum total, chief point, gist, supreme command
mentiri:
  verb: mentīrī, mentior, mentītus sum
  de: lügen | die Unwahrheit sagen, schwindeln, vortäuschen, erlügen, erdichten, täuschen
  en: (tell a) lie | tell lies, tell a lie, fib, deceive, feign, pretend
opinari:
  verb: opīnārī, opīnor, opīnātus sum
  de: vermuten, meinen | glauben, annehmen, denken, wähnen, sich einbilden
  en: suppose, think | believe, imagine, guess, be of the opinion, reckon
nonnumquam:
  adv: nōnnumquam/nōnnunquam
  de: manchmal | bisweilen, zuweilen, mitunter, gelegentlich, ab und zu, hin und wieder
  en: sometimes | occasionally, at times, now and then, from time to time

versari:
  verb: versārī, versor, versātus sum; intransitive
  de: sich aufhalten, sich befinden, sich beschäftigen (mit) | verweilen, leben, sein, tätig sein, beschäftigt sein, verkehren
  en: spend one’s time, be (in a place or state), be engaged (in) | spend time, stay, live, dwell, be involved (in), be occupied (with), be busy, move about, be situated
basilica:
  noun: basilica, basilicae f.
  de: Basilika, Gerichtshalle, Markthalle | Halle, Gerichtsgebäude
  en: basilica, public hall | hall, law court, courthouse, court building, market hall
cotidianus:
  adj: cotīdiānus/cottīdiānus, cotīdiāna/cottīdiāna, cotīdiānum/cottīdiānum; noComparison
  de: täglich, alltäglich | gewöhnlich, tagtäglich
  en: daily, everyday | ordinary, usual, day-to-day
petitio:
  noun: petītiō, petītiōnis f.
  de: Bewerbung (um ein Amt), Bitte | Kandidatur, Amtsbewerbung, Gesuch, Forderung, Anspruch, Angriff, Wahlkampf
  en: candidacy, request | candidature, election campaign, campaign, application, petition, claim, attack, canvassing
identidem:
  adv: identidem
  de: immer wieder | wiederholt, mehrmals, wieder und wieder, ständig
  en: again and again, repeatedly | over and over, over and over again, time and again, continually, constantly

consolari:
  verb: cōnsōlārī, cōnsōlor, cōnsōlātus sum
  de: trösten | ermutigen, Trost spenden, beruhigen, lindern
  en: comfort, console | cheer up, encourage, soothe, reassure
discipula:
  noun: discipula, discipulae f.
  de: Schülerin
  en: (female) pupil, schoolgirl | student, female student, girl pupil, learner
cruor:
  noun: cruor, cruōris m.; singularOnly
  de: (vergossenes) Blut | Blutvergießen, Blutstrom
  en: blood (from a wound), gore | bloodshed
viscera:
  noun: vīscera, vīscerum n.
  de: (das) Innere, Eingeweide | Inneres, Innerstes, Innereien, innere Organe, Fleisch, Gedärme
  en: innermost parts, entrails, bowels | innards, guts, insides, internal organs, inner parts, flesh, vitals, intestines, depths
externus:
  adj: externus, externa, externum; noComparison
  de: ausländisch, äußerlich | auswärtig, fremd, äußerer, der äußere, extern
  en: foreign, external | outward, outer, outside, alien, from abroad
