etsi:
  conj: etsī
  de: auch wenn, obwohl | wenn auch, obgleich, wenngleich, selbst wenn, obschon
  en: even if, although | though, even though
exsilium:
  noun: exsilium/exilium, exsiliī/exiliī n.
  de: Verbannung, Exil | Verbannungsort
  en: exile | banishment, place of exile
custodia:
  noun: cūstōdia, cūstōdiae f.
  de: Bewachung, Wache, Haft | Gefängnis, Gewahrsam, Aufsicht, Obhut, Schutz, Wachposten, Gefangenschaft
  en: guarding, guard, custody | watch, protection, care, prison, imprisonment, confinement, guard post
severus:
  adj: sevērus, sevēra, sevērum
  de: streng, ernst | hart, ernsthaft
  en: strict, stern | severe, serious, harsh, austere, grave
neglegere:
  verb: neglegere, neglegō, neglēxī, neglēctum
  de: nicht beachten, vernachlässigen | missachten, ignorieren, sich nicht kümmern (um), außer Acht lassen, übersehen, gering schätzen
  en: disregard, neglect | ignore, overlook, pay no attention to, take no notice of

ala:
  noun: āla, ālae f.
  de: Flügel | Schwinge, Fittich, Heeresflügel, Reiterabteilung
  en: wing | squadron, cavalry squadron
penna:
  noun: penna, pennae f.
  de: Feder | Flügel, Vogelfeder, Schwungfeder
  en: feather | wing, plume, quill
cera:
  noun: cēra, cērae f.
  de: Wachs, Wachstafel | Schreibtafel
  en: wax, wax tablet | writing tablet, tablet, beeswax
componere:
  verb: compōnere, compōnō, composuī, compositum; thirdPersonPassive
  de: zusammensetzen, ordnen, verfassen, vergleichen | zusammenstellen, zusammenfügen, zusammenlegen, abfassen, anordnen, dichten, schlichten, beilegen
  en: put together, arrange, compose, compare | assemble, construct, build, write, settle, put in order, place together
levis:
  adj: levis, leve
  de: leicht, leichtsinnig | unbedeutend, gering, geringfügig, leichtfertig, unzuverlässig
  en: light (in weight), slight, fickle | lightweight, trivial, unimportant, frivolous, unreliable

aer:
  noun: āēr, āeris m.; singularOnly
  de: Luft | Luftraum, Dunst
  en: air | atmosphere, sky, mist
calor:
  noun: calor, calōris m.
  de: Wärme, Hitze | Glut
  en: warmth, heat | glow
mollis:
  adj: mollis, molle
  de: weich, sanft | mild, zart, weichlich, geschmeidig, angenehm, freundlich
  en: soft, gentle | mild, tender, weak, supple, flexible
paulatim:
  adv: paulātim
  de: allmählich, nach und nach | langsam, schrittweise, Schritt für Schritt, mit der Zeit
  en: gradually, little by little | bit by bit, by degrees, slowly, step by step
imponere:
  verb: impōnere, impōnō, imposuī, impositum
  de: legen auf, setzen auf, auferlegen | auflegen, aufsetzen, stellen auf, darauflegen, daraufsetzen, daraufstellen, hineinlegen, hineinsetzen, aufladen, aufbürden, einsetzen
  en: put on, place on, impose | lay on, set on, put upon, place upon, put in, place in, load, inflict

nimis:
  adv: nimis
  de: allzu, zu sehr | zu, zu viel, allzu sehr, übermäßig, zuviel
  en: too, too much | excessively, overly
praeceps:
  adj: praeceps, praecipitis; noComparison
  de: kopfüber, überstürzt, steil | abschüssig, Hals über Kopf, jäh, voreilig, übereilt, eilig, schnell
  en: headlong, hasty, steep | head first, headfirst, precipitous, rash, sheer, precipitate
  overrides: {gen pl: ""}
dictum:
  noun: dictum, dictī n.
  de: Ausspruch, Wort | Äußerung, Spruch, Gesagte, Gesagtes, Aussage, Bemerkung, Befehl
  en: saying, word | remark, utterance, statement, maxim, order, command
sepelire:
  verb: sepelīre, sepeliō, sepelīvī, sepultum
  de: begraben, bestatten | beerdigen, beisetzen
  en: bury | inter, lay to rest
sinus:
  noun: sinus, sinūs m.
  de: Bucht, Gewandbausch, Schoß | Meerbusen, Golf, Busen, Brust, Bausch, Falte, Gewandfalte, Krümmung, Biegung, Tasche
  en: bay, fold (of a garment), lap | gulf, bosom, breast, curve, hollow, pocket

nex:
  noun: nex, necis f.; singularOnly
  de: Mord, (gewaltsamer) Tod | Ermordung, Tötung, Hinrichtung, Totschlag
  en: murder, (violent) death | killing, slaughter, execution, assassination
occultus:
  adj: occultus, occulta, occultum
  de: verborgen, geheim | versteckt, heimlich
  en: hidden, secret | concealed, covert
inicere:
  verb: inicere, iniciō, iniēcī, iniectum; thirdPersonPassive
  de: hineinwerfen, einflößen | einjagen, werfen auf, werfen in, daraufwerfen, überwerfen, einwerfen, anlegen
  en: throw in, throw on, inspire (a feeling) | throw into, throw onto, throw over, put on, instil, instill, strike into, cause, inject
peccare:
  verb: peccāre, peccō, peccāvī, peccātum; intransitive
  de: einen Fehler machen, sündigen | Fehler machen, einen Fehler begehen, sich vergehen, Unrecht tun, falsch handeln, fehlen, sich irren
  en: do wrong, make a mistake, sin | err, go wrong, offend, make mistakes, commit a fault, blunder
temperare:
  verb: temperāre, temperō, temperāvī, temperātum + acc/dat; thirdPersonPassive
  de: mäßigen, lenken, (mit Dativ) schonen | Maß halten, maßhalten, sich mäßigen, mildern, zügeln, beherrschen, ordnen, mischen, sich enthalten, sich zurückhalten
  en: moderate, control, (with dative) spare | temper, restrain, regulate, govern, rule, mix, blend, refrain (from), be moderate

traducere:
  verb: trādūcere, trādūcō, trādūxī, trāductum
  de: hinüberführen | hinüberbringen, übersetzen, führen über, herüberführen, überführen, vorbeiführen, verbringen
  en: lead across | take across, bring across, lead over, bring over, transfer, lead past
intermittere:
  verb: intermittere, intermittō, intermīsī, intermissum; thirdPersonPassive
  de: unterbrechen, verstreichen lassen | aussetzen, einstellen, unterlassen, pausieren, dazwischen frei lassen, vergehen lassen
  en: interrupt, let pass | break off, leave off, suspend, pause, stop, discontinue, leave a gap
succedere:
  verb: succēdere, succēdō, successī, successum + dat
  de: nachfolgen, nachrücken, gelingen | folgen, ablösen, heranrücken, anrücken, an die Stelle treten, Nachfolger werden, glücken, sich nähern
  en: succeed, take the place of, move up | follow, come after, relieve, replace, approach, advance, come up, turn out well
quindecim:
  num: quīndecim
  de: fünfzehn | 15
  en: fifteen | 15
fons:
  noun: fōns, fontis m.
  de: Quelle, Ursprung | Brunnen, Quell
  en: spring, source | fountain, origin, well
