qui:
  pron: quī, quae, quod
  de: der (Relativpronomen), welcher | die, das, welche, welches, der die das, wer, was
  en: who (relative pronoun), which, that | what
ligneus:
  adj: ligneus, lignea, ligneum; noComparison
  de: hölzern, aus Holz
  en: wooden, (made) of wood
moenia:
  noun: moenia, moenium n.
  de: Stadtmauer, Mauern | Stadtmauern, Mauer, Befestigung
  en: (city) walls | city wall, town walls, wall, fortifications, defences, defenses, ramparts
oppugnare:
  verb: oppugnāre, oppugnō, oppugnāvī, oppugnātum
  de: angreifen, bestürmen, belagern | bekämpfen, attackieren
  en: attack, besiege | assault, storm, lay siege to
latere:
  verb: latēre, lateō, latuī; intransitive
  de: verborgen sein, versteckt sein | sich verstecken, sich verbergen, sich versteckt halten, verborgen bleiben
  en: lie hidden, hide | be hidden, be concealed, lurk, be in hiding, escape notice

sacerdos:
  noun: sacerdōs, sacerdōtis m./f.
  de: Priester, Priesterin
  en: priest, priestess
hasta:
  noun: hasta, hastae f.
  de: Lanze, Speer | Spieß, Wurfspieß
  en: spear, lance | javelin
insidiae:
  noun: īnsidiae, īnsidiārum f.
  de: Hinterhalt, Falle, Anschlag | Hinterlist, Attentat, List, Nachstellung, Intrige
  en: ambush, trap, plot | treachery, trick, trickery, snare
cavere:
  verb: cavēre, caveō, cāvī, cautum + acc; thirdPersonPassive
  de: sich hüten (vor), sich in Acht nehmen (vor) | aufpassen, sich vorsehen, achtgeben, vorsichtig sein, Vorsorge treffen, meiden
  en: beware (of), guard against | be on one’s guard, take care, be careful, watch out (for), look out (for), avoid
existimare:
  verb: exīstimāre, exīstimō, exīstimāvī, exīstimātum
  de: meinen, glauben, einschätzen | halten für, denken, schätzen, urteilen, beurteilen, annehmen
  en: think, consider | believe, suppose, judge, reckon, estimate

arx:
  noun: arx, arcis f.
  de: Burg | Festung, Zitadelle, Stadtburg
  en: citadel, fortress | stronghold, castle, fort
incendere:
  verb: incendere, incendō, incendī, incēnsum
  de: anzünden, in Brand stecken, entflammen | entzünden, in Brand setzen, anstecken, verbrennen, niederbrennen
  en: set on fire, burn, inflame | set fire to, kindle, light, ignite, set alight
flamma:
  noun: flamma, flammae f.
  de: Flamme, Feuer | Glut
  en: flame, fire | blaze
delere:
  verb: dēlēre, dēleō, dēlēvī, dēlētum
  de: zerstören, vernichten | auslöschen, tilgen, löschen
  en: destroy, wipe out | annihilate, erase, delete, ruin, demolish
nonnulli:
  adj: nōnnūllī, nōnnūllae, nōnnūlla; noComparison
  de: einige, manche | etliche, mehrere, ein paar
  en: some, several | a few, some people, a number of

copia:
  noun: cōpia, cōpiae f.
  de: Menge, Vorrat, Möglichkeit, (Plural) Truppen | Fülle, Überfluss, Gelegenheit, Streitkräfte, Vorräte
  en: supply, plenty, opportunity, (plural) troops | abundance, forces, amount, quantity, store, supplies
occupare:
  verb: occupāre, occupō, occupāvī, occupātum
  de: besetzen, einnehmen | in Besitz nehmen, ergreifen, erobern, beschäftigen, sich bemächtigen
  en: seize, occupy | take over, take possession of, capture, take
opprimere:
  verb: opprimere, opprimō, oppressī, oppressum
  de: überwältigen, überfallen, unterdrücken | niederdrücken, bedrängen, bedrohen, erdrücken, überraschen, niederwerfen
  en: overwhelm, crush, take by surprise | overpower, oppress, suppress, surprise, press down
numerus:
  noun: numerus, numerī m.
  de: Zahl, Anzahl | Menge, Nummer
  en: number | quantity, amount, total
praeterea:
  adv: praetereā
  de: außerdem | zudem, ferner, überdies, darüber hinaus, weiterhin, dazu
  en: besides, moreover | in addition, furthermore, also, as well, what is more

princeps:
  noun: prīnceps, prīncipis m.
  de: führender Mann, Fürst, Kaiser | Erster, Erste, Anführer, Herrscher, Oberhaupt, Prinzeps, Häuptling, führende Mann
  en: leading man, chief, emperor | leader, chieftain, prince, ruler, first man, leading citizen
civitas:
  noun: cīvitās, cīvitātis f.
  de: Staat, Bürgerschaft, Stamm, Bürgerrecht | Gemeinde, Stadt, Gemeinwesen
  en: state, community, tribe, citizenship | city, citizens, city-state
consulere:
  verb: cōnsulere, cōnsulō, cōnsuluī, cōnsultum + acc/dat
  de: um Rat fragen (mit Akk.), sorgen für (mit Dat.), beraten | befragen, sorgen, sich beraten, beratschlagen, sich kümmern (um), vorgehen gegen
  en: consult (with acc.), look after (with dat.), deliberate | ask for advice, ask advice (of), take care of, provide for, consider, care for
aequus:
  adj: aequus, aequa, aequum
  de: gerecht, gleich, eben, gelassen | fair, flach, günstig, angemessen, ruhig, ausgeglichen
  en: fair, equal, level, calm | just, even, flat, impartial, favourable, favorable
ob:
  prep: ob + acc
  de: wegen | aufgrund, auf Grund, für, um willen, infolge
  en: because of, on account of | for, due to, owing to

natura:
  noun: nātūra, nātūrae f.
  de: Natur, Wesen, Beschaffenheit | Charakter, Wesensart, Veranlagung
  en: nature, character | disposition, quality
exemplum:
  noun: exemplum, exemplī n.
  de: Beispiel, Vorbild | Muster, Exempel
  en: example, model | precedent, instance, pattern, sample
notus:
  adj: nōtus, nōta, nōtum; noAdverb
  de: bekannt | berühmt, vertraut
  en: (well) known, famous | well-known, familiar, noted, renowned
amicitia:
  noun: amīcitia, amīcitiae f.
  de: Freundschaft | Bündnis
  en: friendship | alliance
parum:
  adv: parum
  de: zu wenig, wenig | nicht genug, zuwenig, ungenügend
  en: too little, not enough | little, insufficiently
  formOf: parvus
