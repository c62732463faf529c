conscendere:
  verb: cōnscendere, cōnscendō, cōnscendī, cōnscēnsum; thirdPersonPassive
  de: besteigen, an Bord gehen | hinaufsteigen, steigen auf, einsteigen, aufsteigen, ersteigen, sich einschiffen, erklimmen
  en: mount, board, climb | climb onto, climb into, climb up, get on, go on board, embark, ascend
frenum:
  noun: frēnum, frēnī n.
  de: Zügel, Zaum | Zaumzeug, Gebiss
  en: rein, bridle | reins, bit, curb
  overrides: {nom pl: "frēna, frēnī", acc pl: "frēna, frēnōs", voc pl: "frēna, frēnī"}
temerarius:
  adj: temerārius, temerāria, temerārium; noComparison
  de: leichtsinnig, unbesonnen, verwegen | unüberlegt, waghalsig, tollkühn, unbedacht, leichtfertig
  en: reckless, rash | thoughtless, foolhardy, careless, hasty, imprudent
suadere:
  verb: suādēre, suādeō, suāsī, suāsum + dat/acc; thirdPersonPassive
  de: raten, empfehlen | zureden, zuraten, anraten, raten zu, einen Rat geben
  en: advise, recommend, urge | suggest, give advice, counsel
mandatum:
  noun: mandātum, mandātī n.
  de: Auftrag, Befehl | Anweisung, Weisung, Anordnung, Gebot
  en: instruction, order | command, commission, charge, task, mandate

stella:
  noun: stēlla, stēllae f.
  de: Stern | Gestirn, Planet
  en: star | planet
lucere:
  verb: lūcēre, lūceō, lūxī; intransitive noPassive
  de: leuchten, scheinen | hell sein, strahlen, glänzen
  en: shine, be light | give light, glow, gleam, be bright
arduus:
  adj: arduus, ardua, arduum; noComparison
  de: steil, schwierig | hoch, mühsam, beschwerlich, schwer, hochragend
  en: steep, difficult | high, hard, arduous, lofty, towering
deterrere:
  verb: dēterrēre, dēterreō, dēterruī, dēterritum
  de: abschrecken, abhalten (von) | abbringen (von), zurückhalten, hindern
  en: deter, frighten off, discourage | put off, scare off, frighten away, scare away, prevent, dissuade
timidus:
  adj: timidus, timida, timidum
  de: ängstlich, furchtsam | scheu, schüchtern, zaghaft, feige
  en: timid, fearful | afraid, frightened, scared, shy, nervous, cowardly

sidus:
  noun: sīdus, sīderis n.
  de: Gestirn, Sternbild, Stern | Himmelskörper
  en: star, constellation | heavenly body, group of stars
fulgere:
  verb: fulgēre, fulgeō, fulsī; intransitive noPassive
  de: glänzen, strahlen, blitzen | leuchten, funkeln, schimmern, scheinen, glitzern
  en: gleam, shine, flash | glitter, glisten, sparkle, be bright
rapidus:
  adj: rapidus, rapida, rapidum
  de: reißend, schnell | rasend, rasch, ungestüm, rasend schnell, rasant
  en: rushing, swift | rapid, fast, quick, fast-flowing, fierce
  overrides: {adv superl: ""}
aegre:
  adv: aegrē, aegrius, aegerrimē
  de: mit Mühe, kaum, ungern | nur mit Mühe, mühsam, schwer, schwerlich, widerwillig, mit Mühe und Not
  en: with difficulty, hardly, reluctantly | scarcely, barely, only just, unwillingly, painfully
infra:
  prep: īnfrā + acc
  de: unterhalb (von), unter, unten (Adverb) | darunter
  en: below, beneath | under, underneath, lower than, lower down

flagrare:
  verb: flagrāre, flagrō, flagrāvī, flagrātūrus; intransitive noPassive
  de: brennen, lodern, glühen | in Flammen stehen, entbrannt sein, flammen
  en: blaze, burn | be on fire, be ablaze, be in flames, flame, glow
fumus:
  noun: fūmus, fūmī m.; singularOnly
  de: Rauch | Qualm, Dampf, Dunst
  en: smoke | fumes, steam
siccus:
  adj: siccus, sicca, siccum
  de: trocken | ausgetrocknet, dürr
  en: dry | dried up, parched, arid
  overrides: {adv comp: "", adv superl: ""}
oceanus:
  noun: ōceanus, ōceanī m.; singularOnly
  de: Ozean, Weltmeer | Meer
  en: ocean | sea
exitium:
  noun: exitium, exitiī n.
  de: Untergang, Verderben | Vernichtung, Zerstörung, Ende, Tod, Ruin
  en: destruction, ruin | downfall, doom, death, end

fulmen:
  noun: fulmen, fulminis n.
  de: Blitz, Blitzschlag | Blitzstrahl, Donnerkeil
  en: thunderbolt, lightning | lightning bolt, bolt of lightning, flash of lightning, bolt
excutere:
  verb: excutere, excutiō, excussī, excussum
  de: abschütteln, herausschlagen, abwerfen | ausschütteln, herausschütteln, hinauswerfen, hinausschleudern, herabstoßen, wegstoßen, vertreiben, durchsuchen
  en: shake off, knock out, throw off | shake out, throw out, knock off, cast off, drive out, search, examine
continuo:
  adv: continuō
  de: sofort, gleich darauf | sogleich, gleich, unverzüglich, auf der Stelle, unmittelbar danach
  en: immediately, at once | straight away, straightaway, right away, instantly, directly, forthwith
detrahere:
  verb: dētrahere, dētrahō, dētrāxī, dētractum; thirdPersonPassive
  de: herabziehen, wegnehmen, entreißen | herunterziehen, abziehen, wegziehen, entziehen, herunterreißen, abreißen, abnehmen, hinabziehen
  en: pull down, pull off, take away | drag down, drag off, drag away, draw off, remove, take off, withdraw
astrum:
  noun: astrum, astrī n.
  de: Stern, Gestirn | Sternbild, Himmelskörper
  en: star, heavenly body | constellation

recuperare:
  verb: recuperāre, recuperō, recuperāvī, recuperātum; thirdPersonPassive
  de: wiedererlangen, zurückgewinnen | wiedergewinnen, zurückbekommen, wiederbekommen, zurückerobern, zurückerhalten, zurückerlangen
  en: recover, regain | get back, win back, recapture, take back, retrieve
disponere:
  verb: dispōnere, dispōnō, disposuī, dispositum; thirdPersonPassive
  de: verteilen, aufstellen, ordnen | anordnen, einteilen, einrichten, postieren
  en: station, arrange, distribute | post, set out, place, position, set in order, put in order, lay out
humanitas:
  noun: hūmānitās, hūmānitātis f.; singularOnly
  de: Menschlichkeit, Bildung | Freundlichkeit, Menschenfreundlichkeit, Humanität, Güte
  en: humanity, kindness, culture | human nature, refinement, civilisation, civilization, education, courtesy
benevolentia:
  noun: benevolentia, benevolentiae f.; singularOnly
  de: Wohlwollen | Zuneigung, Gunst, Güte, Freundlichkeit
  en: goodwill, kindness | good will, benevolence, favour, favor, friendliness
octoginta:
  num: octōgintā
  de: achtzig | 80
  en: eighty | 80
