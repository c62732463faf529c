urbs:
  noun: urbs, urbis f.
  de: Stadt, Großstadt | Hauptstadt, Rom
  en: city | town, Rome
navis:
  noun: nāvis, nāvis f.
  de: Schiff
  en: ship | boat, vessel
mare:
  noun: mare, maris n.
  de: Meer | See
  en: sea | ocean
vehere:
  verb: vehere, vehō, vēxī, vectum
  de: befördern, tragen, (etwas) fahren | transportieren, bringen, ziehen, fortbringen
  en: carry, transport | convey, bear, bring, draw
procul:
  adv: procul
  de: fern, in der Ferne, von Weitem | weit, weit weg, weit entfernt, entfernt, von fern, aus der Ferne, weithin
  en: far away, in the distance, from afar | far, far off, at a distance, from a distance, distant

civis:
  noun: cīvis, cīvis m./f.
  de: Bürger, Bürgerin | Mitbürger, Mitbürgerin, Staatsbürger
  en: citizen | fellow citizen
hostis:
  noun: hostis, hostis m.
  de: Feind | Landesfeind, Staatsfeind, Gegner, Kriegsgegner
  en: enemy | foe, public enemy, opponent
vis:
  noun: vīs f.
  de: Gewalt, Kraft, Menge, (Plural) Streitkräfte | Stärke, Macht, Wucht, Kräfte
  en: force, violence, (plural) strength | power, might, forces, quantity
metuere:
  verb: metuere, metuō, metuī
  de: fürchten, sich fürchten (vor) | befürchten, Angst haben (vor)
  en: fear, be afraid (of) | dread, be scared (of), be frightened (of)
nemo:
  pron: nēmō
  de: niemand | keiner, kein Mensch
  en: nobody, no one | no-one

mons:
  noun: mōns, montis m.
  de: Berg | Gebirge, Hügel
  en: mountain | hill, mount
ignis:
  noun: ignis, ignis m.
  de: Feuer | Brand
  en: fire | blaze
nox:
  noun: nox, noctis f.
  de: Nacht
  en: night | night-time
descendere:
  verb: dēscendere, dēscendō, dēscendī, dēscēnsum; intransitive
  de: herabsteigen, hinabsteigen | absteigen, hinuntersteigen, heruntersteigen, hinuntergehen, hinabgehen, herabkommen, herunterkommen
  en: come down, go down | descend, climb down, get down, dismount
paene:
  adv: paene
  de: fast, beinahe | beinah, nahezu
  en: almost, nearly | practically

animal:
  noun: animal, animālis n.
  de: Tier, Lebewesen | Geschöpf, Wesen
  en: animal, living creature | creature, living being, living thing, beast
avis:
  noun: avis, avis f.
  de: Vogel
  en: bird
albus:
  adj: albus, alba, album; noComparison
  de: weiß
  en: white
ornare:
  verb: ōrnāre, ōrnō, ōrnāvī, ōrnātum
  de: schmücken, ausstatten | verzieren, ausrüsten, zieren, dekorieren, auszeichnen
  en: decorate, equip | adorn, furnish, fit out, honour, honor
multum:
  adv: multum
  de: viel (Adverb), sehr | oft
  en: a lot, much (adverb) | very much, greatly, a great deal, often

pars:
  noun: pars, partis f.
  de: Teil, Seite, Richtung | Anteil, Stück, Partei
  en: part, side, direction | share, portion, piece, section
gens:
  noun: gēns, gentis f.
  de: Volk, Stamm, (vornehme) Familie | Volksstamm, Geschlecht, Sippe, Völkerschaft, Familienverband, Großfamilie
  en: people, tribe, family | nation, clan, race
finis:
  noun: fīnis, fīnis m.
  de: Ende, Grenze, Ziel, (Plural) Gebiet | Zweck, Schluss, Land
  en: end, boundary, (plural) territory | border, limit, frontier, goal, aim, purpose, land, finish
ignotus:
  adj: ignōtus, ignōta, ignōtum; noAdverb
  de: unbekannt | fremd
  en: unknown | unfamiliar, strange
latus-wide:
  adj: lātus, lāta, lātum
  de: breit, weit | ausgedehnt, weitläufig
  en: wide, broad | extensive

parens:
  noun: parēns, parentis m./f.
  de: (Plural) Eltern, Vater, Mutter | Elternteil
  en: parent | father, mother, parents
iuvenis:
  noun: iuvenis, iuvenis m.
  de: junger Mann | Jüngling, Jugendlicher, junge Mann, jung
  en: young man | youth, young person, young
mors:
  noun: mors, mortis f.
  de: Tod | Sterben, Todesfall
  en: death
litus:
  noun: lītus, lītoris n.
  de: Strand, Küste | Ufer, Meeresufer, Gestade
  en: shore, beach, coast | seashore, seaside
advenire:
  verb: advenīre, adveniō, advēnī, adventum; intransitive
  de: ankommen | eintreffen, herankommen, herbeikommen, hinkommen
  en: arrive | reach, come (to), arrive at
