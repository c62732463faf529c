pueritia:
  noun: pueritia, pueritiae f.; singularOnly
  de: Kindheit | Knabenalter, Kindesalter, Kinderzeit, Kinderjahre
  en: childhood, boyhood
sempiternus:
  adj: sempiternus, sempiterna, sempiternum; noComparison
  de: ewig, immerwährend | dauernd, beständig, unvergänglich, dauerhaft, fortwährend
  en: everlasting, eternal | perpetual, lasting, undying, endless, permanent
celare:
  verb: cēlāre, cēlō, cēlāvī, cēlātum
  de: verbergen, verheimlichen | verstecken, verhehlen, verschweigen, geheim halten
  en: hide, conceal | keep secret, keep hidden, cover up, keep in the dark
comperire:
  verb: comperīre, comperiō, comperī, compertum; thirdPersonPassive
  de: erfahren, in Erfahrung bringen | herausfinden, entdecken, ermitteln, feststellen, herausbekommen
  en: find out, learn | discover, ascertain, get to know
aperte:
  adv: apertē, apertius, apertissimē
  de: offen (Adverb), deutlich | offenkundig, offensichtlich, unverhohlen, klar, freimütig, öffentlich
  en: openly, plainly | clearly, frankly, obviously, publicly

adulescentia:
  noun: adulēscentia/adolēscentia, adulēscentiae/adolēscentiae f.; singularOnly
  de: Jugend, Jugendzeit | Jugendalter, Jugendjahre, Jünglingsalter
  en: youth | adolescence, young manhood, early manhood, young adulthood
puerilis:
  adj: puerīlis, puerīle
  de: kindlich, kindisch | knabenhaft, jungenhaft, Kinder-, Knaben-
  en: childish, boyish | childlike, of a child, of a boy, youthful, puerile
  overrides: {superl: "", adv comp: ""}
conciliare:
  verb: conciliāre, conciliō, conciliāvī, conciliātum
  de: (für sich) gewinnen, vermitteln | geneigt machen, zum Freund machen, verschaffen, erwerben, verbinden, vereinigen, versöhnen
  en: win over, bring about | win, gain, bring together, unite, procure, conciliate, reconcile
eximius:
  adj: eximius, eximia, eximium
  de: außerordentlich, hervorragend | außergewöhnlich, ausgezeichnet, herausragend, vortrefflich, ausnehmend, besonders
  en: exceptional, outstanding | extraordinary, excellent, remarkable, distinguished, special
fovere:
  verb: fovēre, foveō, fōvī, fōtum
  de: wärmen, hegen, begünstigen | warm halten, warmhalten, erwärmen, pflegen, fördern, unterstützen
  en: keep warm, cherish, support | warm, foster, nurse, nurture, favour, favor, look after

saltus:
  noun: saltus, saltūs m.
  de: Gebirgspass, Waldgebirge, Schlucht | Pass, Engpass, Bergwald, Wald, Waldtal, Waldschlucht, Weide, Sprung
  en: mountain pass, wooded hills, ravine | pass, defile, woodland, forest, glade, glen, pasture, leap, jump
excogitare:
  verb: excōgitāre, excōgitō, excōgitāvī, excōgitātum; thirdPersonPassive
  de: (sich) ausdenken, ersinnen | erdenken, erfinden, aushecken, sich einfallen lassen
  en: think up, devise | invent, contrive, think out, think of, work out, come up with
plaustrum:
  noun: plaustrum, plaustrī n.
  de: Wagen, Karren | Lastwagen, Frachtwagen, Fuhrwerk, Ochsenkarren, Lastkarren
  en: wagon, cart | waggon, ox cart, wain
dirigere:
  verb: dīrigere, dīrigō, dīrēxī, dīrēctum
  de: lenken, ausrichten | richten, steuern, leiten, hinlenken, gerade machen, gerade richten, aufstellen
  en: direct, steer | guide, aim, straighten, line up, arrange
invictus:
  adj: invictus, invicta, invictum; noComparison
  de: unbesiegbar, unbesiegt | unüberwindlich, ungeschlagen, unbezwingbar, unschlagbar, unbezwungen
  en: invincible, unconquered | undefeated, unbeaten, unbeatable, unconquerable

obsidio:
  noun: obsidiō, obsidiōnis f.
  de: Belagerung | Einschließung, Blockade, Bedrängnis
  en: siege, blockade
oppugnatio:
  noun: oppugnātiō, oppugnātiōnis f.
  de: Sturmangriff, Bestürmung | Angriff, Ansturm, Sturm, Belagerung, Attacke
  en: assault, attack | storming, siege
succurrere:
  verb: succurrere, succurrō, succurrī, succursum + dat
  de: zu Hilfe eilen, helfen | zu Hilfe kommen, zur Hilfe eilen, zur Hilfe kommen, beistehen, unterstützen, abhelfen, einfallen
  en: run to help, help | come to the aid of, come to help, hurry to help, aid, assist, relieve, come to mind
hostilis:
  adj: hostīlis, hostīle
  de: feindlich, feindselig | des Feindes, gegnerisch, Feindes-
  en: hostile, of the enemy | enemy, of an enemy, enemy’s, unfriendly
  overrides: {comp: "", superl: ""}
impar:
  adj: impār, imparis + dat; noComparison
  de: ungleich, nicht gewachsen | unterlegen, ungerade, nicht ebenbürtig, schwächer, verschieden
  en: unequal, no match (for) | uneven, inferior, odd, not equal, unequal to, ill-matched, weaker

perfugium:
  noun: perfugium, perfugiī n.
  de: Zuflucht, Zufluchtsort | Unterschlupf, Asyl, Schutz, Zufluchtsstätte
  en: refuge, shelter | place of refuge, asylum, sanctuary, haven
dissimulare:
  verb: dissimulāre, dissimulō, dissimulāvī, dissimulātum; thirdPersonPassive
  de: verheimlichen, sich nicht anmerken lassen | verbergen, verhehlen, sich verstellen, verleugnen, verschleiern, sich nichts anmerken lassen
  en: disguise, conceal | hide, keep secret, dissemble, pretend not, cover up, ignore
simulatio:
  noun: simulātiō, simulātiōnis f.
  de: Vortäuschung, Verstellung | Heuchelei, Täuschung, Schein, Vorwand, Vorspiegelung
  en: pretence, deceit | pretense, pretending, feigning, sham, show, pretext, hypocrisy, insincerity
vestibulum:
  noun: vestibulum, vestibulī n.
  de: Vorhalle, Eingang | Vorplatz, Vorhof, Vorraum, Eingangshalle, Flur
  en: entrance hall, forecourt | entrance, porch, vestibule, hall, lobby
postremus:
  adj: postrēmus, postrēma, postrēmum; noComparison
  de: (der) letzte, (der) hinterste | letzter, letztes, hinterster, äußerste, äußerster, zuletzt
  en: last, hindmost | final, rearmost, latest

honestas:
  noun: honestās, honestātis f.; singularOnly
  de: Ehre, Anstand | Ehrenhaftigkeit, Ehrbarkeit, Anständigkeit, Ansehen, Sittlichkeit, Würde, Tugend
  en: honour, integrity | honor, decency, respectability, honesty, reputation, virtue, uprightness
exstare:
  verb: exstāre/extāre, exstō/extō; intransitive noImperative
  de: (noch) vorhanden sein, herausragen | existieren, bestehen, noch bestehen, erhalten sein, hervorragen, hervorstehen, herausstehen
  en: (still) exist, stand out | survive, be extant, remain, project, protrude, stick out
supplicatio:
  noun: supplicātiō, supplicātiōnis f.
  de: Dankfest, Bittfest | Dankgebet, Bittgebet, öffentliches Gebet, Bettag, Bußtag, Danksagung
  en: (public) thanksgiving, day of prayer | public prayer, supplication, festival of thanksgiving
prosequi:
  verb: prōsequī, prōsequor, prōsecūtus sum
  de: begleiten, geleiten, verfolgen | das Geleit geben, folgen, nachfolgen
  en: escort, accompany, pursue | follow, attend, see off
alias:
  adv: aliās
  de: ein andermal, sonst | ein anderes Mal, zu anderer Zeit, bei anderer Gelegenheit, zu einer anderen Zeit
  en: (at) another time, at other times | some other time, on another occasion, on other occasions, otherwise
