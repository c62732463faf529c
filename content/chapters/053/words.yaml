machina:
  noun: māchina, māchinae f.
  de: Maschine | Gerät, Vorrichtung, Kriegsmaschine, Belagerungsmaschine, Kunstgriff, List
  en: machine | engine, device, siege engine, contrivance, trick
doctus:
  adj: doctus, docta, doctum
  de: gelehrt, gebildet | klug, kundig, geschickt, Gelehrter
  en: learned, educated | clever, skilled, skilful, skillful, scholarly, wise, expert, well educated
instare:
  verb: īnstāre, īnstō, īnstitī + dat
  de: bedrängen, bevorstehen, drohen | zusetzen, drängen, nachdrängen, andrängen, bestehen (auf), verfolgen, nachsetzen
  en: press hard, be at hand, threaten | press, press on, press upon, pursue, insist, urge, be imminent, approach, loom
irrumpere:
  verb: irrumpere/inrumpere, irrumpō/inrumpō, irrūpī/inrūpī, irruptum/inruptum; intransitive
  de: eindringen, hereinstürzen | einbrechen, einfallen, hineinstürzen, hineinstürmen, hereinstürmen, hereinbrechen
  en: break in, burst in | rush in, break into, burst into, rush into, invade, force one's way in
strepitus:
  noun: strepitus, strepitūs m.
  de: Lärm, Getöse | Krach, Geräusch, Gepolter, Krachen, Rasseln
  en: noise, din | crash, clatter, uproar, racket, sound, rattle

figura:
  noun: figūra, figūrae f.
  de: Figur, Gestalt | Form, Gebilde, Aussehen
  en: figure, shape | form, appearance, diagram
pulvis:
  noun: pulvis, pulveris m.; singularOnly
  de: Staub, Sand | Pulver
  en: dust, sand | powder
describere:
  verb: dēscrībere, dēscrībō, dēscrīpsī, dēscrīptum
  de: beschreiben, zeichnen, abschreiben | aufzeichnen, darstellen, schildern, abzeichnen, kopieren, bestimmen, einteilen
  en: describe, draw, copy | sketch, trace, mark out, write down, copy out, transcribe, represent
occupatus:
  adj: occupātus, occupāta, occupātum; noAdverb
  de: beschäftigt | in Anspruch genommen, vielbeschäftigt, viel beschäftigt, beansprucht
  en: busy, occupied | engaged, engrossed, preoccupied
ignarus:
  adj: ignārus, ignāra, ignārum + gen; noComparison
  de: unwissend, ahnungslos | unkundig, ohne Kenntnis, unerfahren, nichts ahnend, nichtsahnend, nicht wissend
  en: unaware (of), ignorant (of) | not knowing, unknowing, unacquainted (with), inexperienced, unsuspecting

scientia:
  noun: scientia, scientiae f.; singularOnly
  de: Wissen, Kenntnis | Wissenschaft, Kenntnisse, Einsicht, Fachwissen
  en: knowledge | science, skill, expertise, understanding
disciplina:
  noun: disciplīna, disciplīnae f.
  de: Disziplin, Unterricht, Fach | Zucht, Ordnung, Lehre, Erziehung, Ausbildung, Unterweisung, Lehrfach, Wissenschaft, Schule
  en: discipline, instruction, subject | training, teaching, education, learning, order, branch of study
instrumentum:
  noun: īnstrūmentum, īnstrūmentī n.
  de: Werkzeug, Gerät | Instrument, Hilfsmittel, Mittel, Ausrüstung, Ausstattung
  en: tool, equipment | instrument, implement, means, apparatus, utensil
edere-publish:
  verb: ēdere, ēdō, ēdidī, ēditum; thirdPersonPassive
  de: herausgeben, von sich geben, (Spiele) veranstalten | veröffentlichen, bekannt machen, bekanntmachen, bekannt geben, verkünden, hervorbringen, ausstoßen, äußern
  en: publish, give out, put on (games) | utter, produce, emit, put out, bring forth, make known, announce, declare, issue
undecim:
  num: ūndecim
  de: elf | 11
  en: eleven | 11

speculum:
  noun: speculum, speculī n.
  de: Spiegel | Abbild
  en: mirror | looking glass, looking-glass
pingere:
  verb: pingere, pingō, pīnxī, pictum
  de: malen, bemalen | zeichnen, anmalen, ausmalen, darstellen, schmücken, sticken
  en: paint | draw, depict, portray, colour, color, decorate, embroider
significare:
  verb: significāre, significō, significāvī, significātum; thirdPersonPassive
  de: anzeigen, bedeuten | bezeichnen, zeigen, andeuten, zu erkennen geben, zu verstehen geben, ein Zeichen geben, ankündigen, meinen
  en: indicate, mean | show, signify, signal, make known, point out, denote, make a sign
rarus:
  adj: rārus, rāra, rārum
  de: selten, vereinzelt | rar, spärlich, zerstreut, locker, dünn
  en: rare, scattered | scarce, uncommon, infrequent, sparse, few, thin
duodecim:
  num: duodecim
  de: zwölf | 12
  en: twelve | 12

quies:
  noun: quiēs, quiētis f.; singularOnly
  de: Ruhe, Erholung | Schlaf, Rast, Stille, Frieden
  en: rest, quiet | peace, sleep, repose, calm, peace and quiet
placidus:
  adj: placidus, placida, placidum
  de: ruhig, sanft, friedlich | still, mild, gelassen, sanftmütig, freundlich, zahm
  en: calm, gentle, peaceful | quiet, placid, mild, still, tranquil
foris:
  adv: forīs
  de: draußen | außen, außerhalb, auswärts, im Freien, außer Haus, im Ausland
  en: outside, out of doors | outdoors, abroad, away from home, out
superi:
  noun: superī, superōrum m.
  de: (die) Götter (des Himmels) | Himmlische, Himmlischen, Himmelsgötter, himmlische Götter, himmlischen Götter, obere Götter, oberen Götter, Überirdische, Oberwelt
  en: (the) gods (above) | those above, heavenly gods, gods of heaven, upper world
interire:
  verb: interīre, intereō, interiī, interitum; intransitive noPassive
  de: umkommen, untergehen | zugrunde gehen, zu Grunde gehen, sterben, ums Leben kommen, verloren gehen, vergehen
  en: perish, die | be lost, be destroyed, be killed, be ruined, die out

praeficere:
  verb: praeficere, praeficiō, praefēcī, praefectum + acc/dat
  de: an die Spitze stellen | die Leitung übertragen, das Kommando übertragen, das Kommando geben, den Befehl übertragen, mit der Führung beauftragen, voranstellen, einsetzen
  en: put in charge (of) | put in command (of), place in charge (of), place in command (of), set over, appoint
exigere:
  verb: exigere, exigō, exēgī, exāctum; thirdPersonPassive
  de: fordern, vertreiben, (Zeit) verbringen | verlangen, einfordern, eintreiben, hinaustreiben, vollenden, prüfen
  en: demand, drive out, spend (time) | require, exact, collect, expel, complete, finish, pass, examine
sponte:
  adv: sponte
  de: aus eigenem Antrieb, freiwillig | von selbst, von sich aus, von allein, aus freien Stücken, spontan
  en: of one's own accord, voluntarily | of my own accord, of his own accord, of her own accord, of their own accord, willingly, freely, spontaneously, of one's own free will, by oneself
postremo:
  adv: postrēmō
  de: schließlich, zuletzt | endlich, am Ende, zum Schluss, letztlich, kurz
  en: finally, at last | lastly, in the end, eventually, last of all
triginta:
  num: trīgintā
  de: dreißig | 30
  en: thirty | 30
