concilium:
  noun: concilium, conciliī n.
  de: Versammlung, Zusammenkunft | Rat, Ratsversammlung, Landtag, Treffen, Konzil
  en: council, meeting | assembly, gathering, conference
renuntiare:
  verb: renūntiāre, renūntiō, renūntiāvī, renūntiātum; thirdPersonPassive
  de: berichten, (als gewählt) ausrufen, aufkündigen | melden, zurückmelden, Bericht erstatten, verkünden, bekannt geben, bekanntgeben, kündigen, absagen
  en: report (back), declare (elected), renounce | bring back word, announce, proclaim, call off, give up, break off
interpres:
  noun: interpres, interpretis m./f.
  de: Dolmetscher, Vermittler, Erklärer | Dolmetscherin, Übersetzer, Übersetzerin, Vermittlerin, Deuter, Ausleger, Unterhändler, Interpret
  en: interpreter, go-between | translator, intermediary, mediator, negotiator, explainer, agent, messenger
controversia:
  noun: contrōversia, contrōversiae f.
  de: Streit, Streitfrage | Streitigkeit, Auseinandersetzung, Meinungsverschiedenheit, Rechtsstreit, Streitfall, Kontroverse, Widerspruch
  en: dispute, quarrel | controversy, argument, disagreement, debate, lawsuit
prorsus:
  adv: prōrsus
  de: völlig, durchaus, geradezu | ganz und gar, ganz, gänzlich, überhaupt, vollkommen, absolut, kurzum, vorwärts, geradewegs
  en: absolutely, utterly | completely, entirely, altogether, quite, totally, at all, certainly, in short, forwards, straight on

lacessere:
  verb: lacessere, lacessō, lacessīvī, lacessītum
  de: reizen, herausfordern, angreifen | provozieren, ärgern, necken, beunruhigen, aufreizen
  en: provoke, challenge, harass | attack, irritate, tease, annoy, rouse, assail
congredi:
  verb: congredī, congredior, congressus sum; intransitive
  de: zusammentreffen, kämpfen | zusammenkommen, sich treffen, treffen, begegnen, zusammenstoßen, aneinandergeraten, sich messen, aufeinandertreffen
  en: meet, join battle | come together, fight, engage, clash, encounter, meet in battle, contend
principatus:
  noun: prīncipātus, prīncipātūs m.; singularOnly
  de: Vorherrschaft, führende Stellung | Führung, Vorrang, erste Stelle, Vorrangstellung, Herrschaft, Vormacht, Oberbefehl, Prinzipat, Kaiserherrschaft
  en: leadership, first place | supremacy, leading position, pre-eminence, dominance, rule, command, principate, primacy
improvisus:
  adj: imprōvīsus, imprōvīsa, imprōvīsum
  de: unvorhergesehen, unerwartet | unvermutet, überraschend, plötzlich, unverhofft
  en: unforeseen, unexpected | sudden, surprising, surprise
  overrides: {comp: "", superl: ""}
societas:
  noun: societās, societātis f.
  de: Bündnis, Gemeinschaft | Gesellschaft, Bund, Verbindung, Partnerschaft, Allianz, Teilnahme, Vereinigung
  en: alliance, partnership, community | association, fellowship, society, union, league, company

vectigal:
  noun: vectīgal, vectīgālis n.
  de: Steuer, Abgabe | Zoll, Steuern, Abgaben, Einnahme, Einkünfte, Einnahmen, Gebühr
  en: tax, revenue | toll, duty, taxes, income, tribute, levy
pendere-pay:
  verb: pendere, pendō, pependī, pēnsum; thirdPersonPassive
  de: zahlen, abwiegen | bezahlen, entrichten, wiegen, abwägen, wägen, schätzen, beurteilen
  en: pay, weigh (out) | pay out, consider, value, judge, ponder
possessio:
  noun: possessiō, possessiōnis f.
  de: Besitz, Besitzung | Eigentum, Grundbesitz, Besitztum, Grundstück, Gut, Besitznahme
  en: possession, property | estate, holding, occupation, ownership, possessions
edicere:
  verb: ēdīcere, ēdīcō, ēdīxī, ēdictum; thirdPersonPassive
  de: anordnen, bekannt machen | verordnen, verkünden, bekanntmachen, bekannt geben, bekanntgeben, befehlen, ansagen, festsetzen, verfügen
  en: decree, proclaim | order, announce, declare, make known, ordain, publish, give notice
vagus:
  adj: vagus, vaga, vagum; noComparison
  de: umherziehend, unstet | umherschweifend, umherstreifend, umherirrend, wandernd, streunend, unbeständig, schwankend, unbestimmt, vage
  en: wandering, unsettled | roaming, roving, rambling, stray, nomadic, inconstant, fickle, vague

denuntiare:
  verb: dēnūntiāre, dēnūntiō, dēnūntiāvī, dēnūntiātum; thirdPersonPassive
  de: ankündigen, androhen | drohen (mit), erklären, verkünden, anzeigen, mitteilen, befehlen, kundtun
  en: give notice (of), threaten | announce, declare, warn, give warning (of), proclaim, order
indicere:
  verb: indīcere, indīcō, indīxī, indictum; thirdPersonPassive
  de: (Krieg) erklären, ansagen, auferlegen | ankündigen, ansetzen, anberaumen, einberufen, verkünden, bekannt machen, ausrufen, anordnen
  en: declare (war), proclaim, impose | announce, appoint, call, convene, fix, order, declare publicly
decertare:
  verb: dēcertāre, dēcertō, dēcertāvī, dēcertātum; intransitive
  de: (um die Entscheidung) kämpfen | bis zur Entscheidung kämpfen, ausfechten, auskämpfen, streiten, wetteifern, eine Entscheidungsschlacht schlagen
  en: fight it out, fight to the finish | fight, fight out, contend, struggle, compete, fight a decisive battle
deditio:
  noun: dēditiō, dēditiōnis f.; singularOnly
  de: Kapitulation, Übergabe | Unterwerfung, Ergebung, Aufgabe, Auslieferung
  en: surrender | capitulation, submission, giving up
funestus:
  adj: fūnestus, fūnesta, fūnestum; noAdverb
  de: unheilvoll, tödlich, traurig | verhängnisvoll, verderblich, todbringend, unheilbringend, unselig, in Trauer, trauernd
  en: disastrous, deadly, mournful | fatal, destructive, calamitous, dismal, sad, in mourning, ill-omened, grievous

interdicere:
  verb: interdīcere, interdīcō, interdīxī, interdictum + dat
  de: untersagen, verbieten | verwehren, ausschließen (von), ein Verbot erlassen
  en: forbid, ban (from) | prohibit, bar (from), debar, exclude (from), banish
enuntiare:
  verb: ēnūntiāre, ēnūntiō, ēnūntiāvī, ēnūntiātum; thirdPersonPassive
  de: verraten, aussprechen | ausplaudern, mitteilen, ausdrücken, aussagen, bekannt machen, preisgeben, enthüllen, verkünden
  en: reveal, express | disclose, divulge, give away, betray, tell, report, state, declare, make known, speak out
socer:
  noun: socer, socerī m.
  de: Schwiegervater
  en: father-in-law | father in law
horridus:
  adj: horridus, horrida, horridum
  de: struppig, rau, schrecklich | rauh, starrend, borstig, wild, schaurig, schauderhaft, entsetzlich, roh, ungepflegt, grausig, furchtbar
  en: shaggy, rough, dreadful | bristly, bristling, wild, rugged, unkempt, horrible, horrid, frightful, terrible, uncouth
  overrides: {superl: ""}
penitus:
  adv: penitus
  de: tief (hinein), völlig | tief innen, tief im Inneren, weit hinein, ganz und gar, gänzlich, gründlich, durch und durch, zutiefst, ganz, innerlich
  en: deep (inside), thoroughly | deeply, deep within, far within, completely, utterly, entirely, through and through, inwardly

nutrix:
  noun: nūtrīx, nūtrīcis f.
  de: Amme | Kinderfrau, Ernährerin, Kindermädchen, Pflegemutter, Ziehmutter
  en: nurse (of a child) | wet nurse, nanny, nursemaid, foster mother
caritas:
  noun: cāritās, cāritātis f.; singularOnly
  de: Liebe, Wertschätzung, hoher Preis | Zuneigung, Hochachtung, Hochschätzung, Nächstenliebe, Teuerung
  en: affection, esteem, high price | love, dearness, fondness, charity, high cost, regard
patiens:
  adj: patiēns, patientis
  de: geduldig, (mit Genitiv) fähig zu ertragen | ertragend, ausdauernd, abgehärtet (gegen), erduldend, duldsam, widerstandsfähig
  en: patient, (with the genitive) able to endure | enduring, tolerant (of), hardy, long-suffering, able to bear, capable of enduring
chorus:
  noun: chorus, chorī m.
  de: Chor, Reigen | Reigentanz, Tanz, Chortanz, Tanzgruppe, Schar
  en: chorus, (round) dance | choir, band of dancers, troupe, group, band
taeter:
  adj: taeter, taetra, taetrum
  de: abscheulich, hässlich, widerlich | ekelhaft, eklig, scheußlich, garstig, grässlich, schändlich, widerwärtig
  en: foul, hideous, disgusting | repulsive, revolting, loathsome, vile, offensive, horrible, ugly, shameful
