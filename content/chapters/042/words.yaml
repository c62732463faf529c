obsidere:
  verb: obsidēre, obsideō, obsēdī, obsessum
  de: belagern, besetzt halten | einschließen, blockieren, besetzen, bedrängen
  en: besiege, blockade | lay siege to, occupy, beset, block
collis:
  noun: collis, collis m.
  de: Hügel | Anhöhe
  en: hill | hillock
expugnare:
  verb: expugnāre, expugnō, expugnāvī, expugnātum
  de: erobern, erstürmen | einnehmen, stürmen, bezwingen
  en: take by storm, capture | storm, conquer, take, take by assault
fames:
  noun: famēs, famis f.; singularOnly
  de: Hunger, Hungersnot
  en: hunger, famine | starvation
repellere:
  verb: repellere, repellō, reppulī/repulī, repulsum
  de: zurückschlagen, zurückstoßen, abweisen | zurücktreiben, zurückdrängen, vertreiben, abwehren, zurückweisen
  en: drive back, push back, reject | repel, repulse, drive away, drive off, beat back, ward off

anser:
  noun: ānser, ānseris m.
  de: Gans | Gänserich, Ganter
  en: goose | gander
noctu:
  adv: noctū
  de: nachts, bei Nacht | in der Nacht, des Nachts
  en: at night, by night | in the night, during the night
vigilare:
  verb: vigilāre, vigilō, vigilāvī, vigilātum; intransitive
  de: wach sein, wachen | wach bleiben, wachsam sein, Wache halten, aufpassen
  en: be awake, keep watch | stay awake, keep awake, watch, be watchful, be vigilant
silentium:
  noun: silentium, silentiī n.; singularOnly
  de: Stille, Schweigen | Ruhe, Stillschweigen
  en: silence | quiet, stillness
perterrere:
  verb: perterrēre, perterreō, perterruī, perterritum
  de: (heftig) erschrecken, einschüchtern | sehr erschrecken, gewaltig erschrecken, in Schrecken versetzen, in Angst versetzen
  en: terrify | frighten, scare, frighten thoroughly, alarm

scutum:
  noun: scūtum, scūtī n.
  de: Schild | Langschild, Schutzschild
  en: shield
deicere:
  verb: dēicere, dēiciō, dēiēcī, dēiectum
  de: hinabwerfen, hinabstoßen | herabwerfen, hinunterwerfen, herunterwerfen, hinunterstoßen, abwerfen, hinabstürzen, stürzen, niederwerfen, vertreiben
  en: throw down, knock down | hurl down, cast down, bring down, push down, dislodge
tribunus:
  noun: tribūnus, tribūnī m.
  de: Tribun | Volkstribun, Militärtribun, Offizier
  en: tribune | military tribune, officer
militaris:
  adj: mīlitāris, mīlitāre; noComparison
  de: militärisch, soldatisch | kriegerisch, Kriegs-, Soldaten-, Militär-
  en: military | soldierly, of a soldier, of soldiers, of war, warlike
vigilia:
  noun: vigilia, vigiliae f.
  de: Nachtwache, Wache | Wachen, Wachposten, Wachtposten, Schlaflosigkeit
  en: (night) watch, guard duty | watch of the night, guard, vigil, wakefulness, sleeplessness

luna:
  noun: lūna, lūnae f.
  de: Mond
  en: moon
lumen:
  noun: lūmen, lūminis n.
  de: Licht, Leuchte | Lampe, Schein, Lichtschein, Auge, Augenlicht
  en: light, lamp | eye, torch, brightness
clam:
  adv: clam
  de: heimlich | insgeheim, im Geheimen, unbemerkt, verstohlen
  en: secretly | in secret, stealthily, privately, in private
removere:
  verb: removēre, removeō, remōvī, remōtum
  de: entfernen, wegschaffen | beseitigen, wegbringen, wegräumen, fortschaffen, wegnehmen
  en: remove, move away | take away, move back, withdraw, clear away
apertus:
  adj: apertus, aperta, apertum
  de: offen, offenkundig | geöffnet, offensichtlich, offenbar, frei, ungeschützt, deutlich
  en: open, obvious | opened, clear, evident, plain, exposed, uncovered, frank

lectus:
  noun: lectus, lectī m.
  de: Bett, Liege | Speisesofa, Sofa, Speiseliege, Liegesofa
  en: bed, couch | dining couch, sofa
quiescere:
  verb: quiēscere, quiēscō, quiēvī, quiētum; intransitive
  de: ruhen, sich ausruhen, schlafen | ausruhen, ruhig sein, sich erholen, rasten, Ruhe geben
  en: rest, sleep | have a rest, take a rest, be at rest, keep quiet, be quiet, relax
illic:
  adv: illīc
  de: dort | da, dort drüben, an jenem Ort
  en: there, in that place | over there
eicere:
  verb: ēicere, ēiciō, ēiēcī, ēiectum
  de: hinauswerfen, vertreiben | herauswerfen, rauswerfen, auswerfen, verbannen, verstoßen, ausstoßen
  en: throw out, drive out | expel, eject, cast out, banish
item:
  adv: item
  de: ebenso, ebenfalls | gleichfalls, auch, genauso, desgleichen
  en: likewise, also | in the same way, similarly, too, as well

repetere:
  verb: repetere, repetō, repetīvī, repetītum; thirdPersonPassive
  de: wiederholen, zurückverlangen | zurückfordern, zurückholen, wieder aufsuchen
  en: repeat, demand back | ask back, claim back, reclaim, claim, seek again, return to, revise, go over again
consuetudo:
  noun: cōnsuētūdō, cōnsuētūdinis f.
  de: Gewohnheit, Brauch | Sitte, Angewohnheit, Gepflogenheit, Umgang
  en: habit, custom | practice, usage, tradition, companionship
prudens:
  adj: prūdēns, prūdentis
  de: klug, umsichtig | verständig, vernünftig, erfahren, kundig, vorausschauend, weise
  en: sensible, prudent | wise, shrewd, clever, intelligent, experienced, far-sighted
impius:
  adj: impius, impia, impium
  de: gottlos, gewissenlos | frevelhaft, ruchlos, pflichtvergessen, unfromm
  en: ungodly, wicked | impious, godless, irreverent, undutiful, unholy
perpetuus:
  adj: perpetuus, perpetua, perpetuum
  de: ununterbrochen, dauerhaft, ewig | ständig, beständig, dauernd, andauernd, fortwährend, unaufhörlich, fortlaufend
  en: continuous, lasting, everlasting | perpetual, constant, continual, unbroken, uninterrupted, permanent, endless, eternal
