quamvis:
  conj: quamvīs
  de: wenn auch (noch so), obwohl, noch so | obgleich, auch wenn, wie sehr auch, so sehr auch, wenngleich, obschon, beliebig
  en: however (much), although | though, even though, even if, no matter how, as much as you like
priusquam:
  conj: priusquam/prius quam
  de: bevor, ehe | eher als, früher als
  en: before | sooner than, earlier than, until, rather than
traicere:
  verb: trāicere, trāiciō, trāiēcī, trāiectum
  de: überqueren, hinüberbringen, durchbohren | übersetzen, überschreiten, hinüberwerfen, hinüberschaffen, hinüberfahren, durchstoßen
  en: cross, take across, pierce | cross over, go across, throw across, carry across, bring across, transport, transfer, ferry across, stab, transfix
alea:
  noun: ālea, āleae f.; singularOnly
  de: Würfelspiel, Würfel, Wagnis | Glücksspiel, Risiko, Zufall
  en: (game of) dice, die, risk | dice game, gambling, game of chance, gamble, chance, hazard
cautus:
  adj: cautus, cauta, cautum
  de: vorsichtig | behutsam, achtsam, umsichtig, bedachtsam, wachsam, sicher
  en: cautious, careful | wary, prudent, circumspect, on one's guard, safe

antequam:
  conj: antequam/ante quam
  de: bevor, ehe | eher als, früher als
  en: before | sooner than, earlier than, until
tametsi:
  conj: tametsī
  de: obwohl, wenn auch | obgleich, auch wenn, wenngleich, obschon, jedoch, indessen
  en: even though, although | though, even if, and yet
subsistere:
  verb: subsistere, subsistō, substitī; intransitive
  de: stehen bleiben, haltmachen, standhalten | stehenbleiben, Halt machen, anhalten, innehalten, stillstehen, stocken, zurückbleiben, Widerstand leisten
  en: halt, stop, stand firm | stand still, come to a halt, pause, stay, remain, make a stand, hold out, resist, withstand
transitus:
  noun: trānsitus, trānsitūs m.
  de: Übergang, Durchzug | Überquerung, Durchgang, Durchmarsch, Überfahrt, Überschreiten, Durchreise
  en: crossing, passage | way across, way through, transit, transition, passing, going over
civilis:
  adj: cīvīlis, cīvīle; noComparison
  de: bürgerlich, Bürger-, öffentlich | der Bürger, staatlich, politisch, zivil, staatsbürgerlich
  en: civil, of citizens, public | civic, political, civilian, of a citizen, of the citizens

quoad:
  conj: quoad
  de: bis, solange, soweit | solange bis, so lange bis, so lange, so weit, solange als, bis dass, inwieweit
  en: until, as long as, as far as | till, so long as, while, so far as, to the extent that
quamdiu:
  conj: quamdiū/quam diū
  de: solange, wie lange? | so lange, so lange wie, solange wie, solange als
  en: as long as, how long? | so long as, for how long, for as long as, while
decretum:
  noun: dēcrētum, dēcrētī n.
  de: Beschluss, Verordnung | Entscheidung, Erlass, Dekret, Anordnung, Entscheid, Grundsatz
  en: decree, decision | resolution, order, ruling, ordinance, principle
intercedere:
  verb: intercēdere, intercēdō, intercessī, intercessum; intransitive
  de: Einspruch erheben, dazwischentreten, dazwischenliegen | einschreiten, Einspruch einlegen, ein Veto einlegen, widersprechen, dazwischengehen, dazwischenkommen, vermitteln, bestehen zwischen
  en: veto, intervene, come between | use the veto, object, protest, oppose, go between, lie between, be between, exist between, intercede, step in
continuus:
  adj: continuus, continua, continuum; noComparison
  de: ununterbrochen, zusammenhängend, aufeinanderfolgend | fortlaufend, andauernd, dauernd, ständig, anhaltend, unaufhörlich, fortwährend, hintereinander, kontinuierlich
  en: continuous, unbroken, successive | uninterrupted, continual, constant, consecutive, in a row, incessant, connected

dummodo:
  conj: dummodo/dum modo
  de: wenn nur, sofern nur | solange nur, wenn bloß, sofern, vorausgesetzt (dass), Hauptsache
  en: provided that, if only | provided, so long as, as long as, providing (that), on condition that
quippe:
  adv: quippe
  de: ja (begründend), freilich, nämlich | denn, natürlich, allerdings, da ja, weil ja, schließlich
  en: after all, of course, since | for, indeed, naturally, certainly, obviously, seeing that, inasmuch as, because, in fact
denarius:
  noun: dēnārius, dēnāriī m.
  de: Denar (eine Silbermünze) | Silbermünze, Denarius
  en: denarius (a silver coin) | silver coin
locuples:
  adj: locuplēs, locuplētis; noAdverb
  de: wohlhabend, reich | begütert, vermögend, reich ausgestattet, zuverlässig, glaubwürdig
  en: wealthy, rich | well-off, well-to-do, affluent, opulent, prosperous, reliable, trustworthy
  overrides: {abl sg: "locuplētī, locuplēte", gen pl: "locuplētium, locuplētum"}
surripere:
  verb: surripere/subripere, surripiō/subripiō, surripuī/subripuī, surreptum/subreptum; thirdPersonPassive
  de: heimlich wegnehmen, stehlen | entwenden, wegnehmen, stibitzen, klauen, heimlich entwenden, wegschnappen
  en: take secretly, steal | pilfer, filch, pinch, snatch, snatch away, take away secretly, take away

etenim:
  conj: etenim
  de: denn, nämlich | ja, und in der Tat, allerdings
  en: for, and indeed | for indeed, because, since, in fact, the fact is
belua:
  noun: bēlua, bēluae f.
  de: Untier, (großes) Tier, Ungeheuer | wildes Tier, Bestie, Ungetüm, Monster
  en: beast, monster | wild beast, large animal, animal, wild animal, brute
miraculum:
  noun: mīrāculum, mīrāculī n.
  de: Wunder | Wunderding, Wunderwerk, Mirakel, wunderbare Erscheinung
  en: wonder, marvel, miracle | amazing thing, amazing event, prodigy
deridere:
  verb: dērīdēre, dērīdeō, dērīsī, dērīsum
  de: auslachen, verspotten | verlachen, verhöhnen, spotten (über), sich lustig machen (über), lachen über
  en: laugh at, mock | make fun of, ridicule, deride, jeer at, scoff at
reponere:
  verb: repōnere, repōnō, reposuī, repositum; thirdPersonPassive
  de: zurücklegen, zurückstellen, aufbewahren | wieder hinlegen, wieder hinstellen, weglegen, ablegen, beiseitelegen, ersetzen, wiederherstellen, niederlegen
  en: put back, store away | replace, put away, store, lay aside, put aside, lay down, restore, keep, place back

namque:
  conj: namque
  de: denn, nämlich | ja, denn ja
  en: for, for in fact | for indeed, because, since
seges:
  noun: seges, segetis f.
  de: Saat, Getreidefeld | Saatfeld, Kornfeld, Feld, Acker, Getreide, Ernte
  en: crop, cornfield | crops, standing corn, corn, field of grain, grain field, field, grain, harvest
volucris:
  noun: volucris, volucris f.
  de: Vogel | geflügeltes Tier, Geflügel
  en: bird | winged creature, flying creature, fowl
aequare:
  verb: aequāre, aequō, aequāvī, aequātum
  de: gleichmachen, ebnen, erreichen | gleich machen, gleichkommen, gleichstellen, gleichsetzen, angleichen, ausgleichen, einebnen, vergleichen
  en: make level, make equal, match | level, equal, equalise, equalize, make even, even out, come up to, rival, compare
necessitudo:
  noun: necessitūdō, necessitūdinis f.
  de: enge Verbindung, Verwandtschaft, Notwendigkeit | Verbindung, (enge) Beziehung, Freundschaft, Verbundenheit, Bindung, Notlage, Zwang
  en: close bond, relationship, necessity | bond, (close) tie, (close) connection, friendship, kinship, close relationship, need, obligation
