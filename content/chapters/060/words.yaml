melior:
  adj: melior, melius
  de: besser | der bessere, besserer, tüchtiger
  en: better
optimus:
  adj: optimus, optima, optimum; noComparison
  de: (der) beste, sehr gut | bester, bestes, am besten, ausgezeichnet, hervorragend, vortrefflich
  en: best, very good, excellent | finest, outstanding
maior:
  adj: maior, maius
  de: größer, älter | der größere, größerer, bedeutender, der ältere
  en: bigger, greater, older | larger, elder, more important
maximus:
  adj: maximus, maxima, maximum; noComparison
  de: (der) größte, sehr groß | größter, größtes, am größten, der bedeutendste, der älteste, riesig
  en: biggest, greatest, very great | largest, very big, very large, eldest, oldest, huge
solacium:
  noun: sōlācium, sōlāciī n.
  de: Trost | Trostmittel, Tröstung, Linderung
  en: comfort, consolation | solace, relief

peior:
  adj: peior, peius
  de: schlechter, schlimmer | der schlechtere, der schlimmere, übler, ärger, böser
  en: worse | more wicked, more evil
pessimus:
  adj: pessimus, pessima, pessimum; noComparison
  de: (der) schlechteste, (der) schlimmste, sehr schlecht | schlechtester, schlimmster, am schlechtesten, am schlimmsten, sehr schlimm, sehr böse, der übelste
  en: worst, very bad | very wicked, most wicked, very evil, terrible
minor:
  adj: minor, minus
  de: kleiner, geringer, jünger | der kleinere, kleinerer, der geringere, der jüngere, unbedeutender
  en: smaller, less, younger | lesser, less important, minor
minimus:
  adj: minimus, minima, minimum; noComparison
  de: (der) kleinste, (der) geringste, sehr klein | kleinster, geringster, am kleinsten, sehr gering, winzig, der jüngste
  en: smallest, least, very small | very little, tiny, slightest, youngest, tiniest
cella:
  noun: cella, cellae f.
  de: Kammer, Vorratsraum | Vorratskammer, Keller, Zelle, Speisekammer, kleiner Raum, Kämmerchen
  en: small room, storeroom | room, store room, store, cell, cellar, chamber, larder, pantry

plus:
  adj: plūs, plūris
  de: mehr | mehrere
  en: more | several
plurimus:
  adj: plūrimus, plūrima, plūrimum; noComparison
  de: sehr viel, (der) meiste, (Plural) sehr viele | die meisten, am meisten, meist
  en: very much, most, (plural) very many | a great many, a great deal of
complures:
  adj: complūrēs, complūra
  de: mehrere, ziemlich viele | einige, etliche
  en: several, quite a few | a good many, a number of, many, some, quite a lot
appetere:
  verb: appetere/adpetere, appetō/adpetō, appetīvī/adpetīvī, appetītum/adpetītum
  de: erstreben, haben wollen, angreifen | streben nach, begehren, verlangen, verlangen nach, anstreben, trachten nach, greifen nach
  en: strive for, desire, attack | seek, strive after, long for, try to get, reach for, want, crave, aim at
beatus:
  adj: beātus, beāta, beātum
  de: glücklich, reich | glückselig, selig, gesegnet, wohlhabend
  en: happy, blessed, wealthy | fortunate, rich, prosperous, blissful

summus:
  adj: summus, summa, summum; noComparison
  de: (der) höchste, (der) oberste | höchster, oberster, der größte, größter, äußerster, sehr hoch, am höchsten, ganz oben
  en: highest, greatest, top (of) | topmost, utmost, supreme, uppermost, very high
proximus:
  adj: proximus, proxima, proximum; noComparison
  de: (der) nächste, (der) letzte | nächster, letzter, am nächsten, sehr nah, ganz nah, nächstgelegen, voriger, folgender
  en: nearest, next, last | closest, next to, very near, very close, most recent, previous, following
gradus:
  noun: gradus, gradūs m.
  de: Stufe, Schritt, Rang | Grad, Tritt, Treppenstufe, Stellung
  en: step, pace, rank | degree, stair, grade, stage, position
implere:
  verb: implēre, impleō, implēvī, implētum
  de: füllen, erfüllen | anfüllen, auffüllen, vollmachen, ausfüllen, befüllen
  en: fill, fulfil | fill up, fulfill, complete, satisfy
prudentia:
  noun: prūdentia, prūdentiae f.; singularOnly
  de: Klugheit, Umsicht | Einsicht, Voraussicht, Vorsicht, Weisheit, Verstand, Erfahrung, Kenntnis
  en: good sense, prudence | wisdom, foresight, sense, intelligence, discretion, common sense, knowledge

extremus:
  adj: extrēmus, extrēma, extrēmum; noComparison
  de: (der) äußerste, (der) letzte | äußerster, letzter, der entfernteste, der hinterste, hinterster, am Ende
  en: furthest, last, end (of) | farthest, outermost, extreme, final, utmost, edge of
supremus:
  adj: suprēmus, suprēma, suprēmum; noComparison
  de: (der) letzte, (der) höchste | letzter, höchster, der oberste, oberster, äußerster
  en: last, highest | final, supreme, topmost, greatest, uppermost
senectus:
  noun: senectūs, senectūtis f.; singularOnly
  de: (hohes) Alter | Greisenalter, das hohe Alter
  en: old age | age
rogus:
  noun: rogus, rogī m.
  de: Scheiterhaufen
  en: (funeral) pyre | funeral pile
restare:
  verb: restāre, restō, restitī; intransitive noImperative
  de: übrig bleiben, übrig sein | übrigbleiben, bleiben, zurückbleiben, bevorstehen, noch bevorstehen, Widerstand leisten
  en: remain, be left | be left over, stay behind, survive, stand firm, resist

fortunatus:
  adj: fortūnātus, fortūnāta, fortūnātum
  de: glücklich, vom Glück begünstigt | beglückt, gesegnet, wohlhabend, begütert, reich
  en: fortunate, lucky | happy, blessed, prosperous, wealthy, rich
  overrides: {adv superl: ""}
principium:
  noun: prīncipium, prīncipiī n.
  de: Anfang, Ursprung | Beginn, Grundlage, Grundsatz, Prinzip
  en: beginning, origin | start, principle, foundation, outset
furere:
  verb: furere, furō; intransitive
  de: rasen, wüten, toben | wütend sein, wahnsinnig sein, von Sinnen sein, verrückt sein, außer sich sein
  en: rage, be mad | rave, be furious, be insane, be in a rage, be out of one's mind
incidere:
  verb: incidere, incidō, incidī; intransitive
  de: hineinfallen, geraten (in), sich ereignen | fallen in, fallen auf, stoßen auf, hineingeraten, vorfallen, geschehen, befallen, passieren
  en: fall into, come upon, happen | fall in, fall on, fall upon, run into, come across, occur, meet
saltem:
  adv: saltem
  de: wenigstens | zumindest, mindestens, immerhin, jedenfalls
  en: at least | at any rate, at all events, anyhow
