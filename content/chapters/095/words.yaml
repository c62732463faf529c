mirabilis:
  adj: mīrābilis, mīrābile
  de: erstaunlich, wunderbar | bewundernswert, wundersam, sonderbar, verwunderlich, merkwürdig, außerordentlich, wunderlich
  en: amazing, wonderful | marvellous, marvelous, astonishing, extraordinary, strange, remarkable, wondrous, surprising
incredibilis:
  adj: incrēdibilis, incrēdibile
  de: unglaublich | unglaubhaft, unglaubwürdig, unfassbar, außerordentlich
  en: incredible, unbelievable | beyond belief, extraordinary
  overrides: {adv comp: ""}
fas:
  noun: fās n.
  de: (göttliches) Recht, (mit est) es ist erlaubt | göttliches Gebot, erlaubt, das Erlaubte, heilige Pflicht
  en: divine law, right, (with est) it is permitted | divine right, what is right, lawful, permitted, allowed, it is right, it is allowed, sacred duty
nefas:
  noun: nefās n.
  de: Frevel, Unrecht | Sünde, Freveltat, Gräuel, Gottlosigkeit, Verbrechen, verboten
  en: wrong (against the gods), sin | sacrilege, crime, wickedness, impiety, outrage, abomination, forbidden, wicked act
deportare:
  verb: dēportāre, dēportō, dēportāvī, dēportātum
  de: wegbringen, hinabtragen, heimbringen | fortbringen, fortschaffen, wegschaffen, wegtragen, hinabbringen, hinunterbringen, mitbringen, bringen, verbannen, deportieren
  en: carry away, carry down, bring home | take away, carry off, take down, bring down, convey, transport, remove, bring back, banish, deport

decemviri:
  noun: decemvirī, decemvirōrum m.
  de: Dezemvirn, Zehnmänner | Decemvirn, Dezemviri, Zehnmännerkollegium, Zehnerrat, Zehnerkommission, zehn Männer
  en: decemvirs, board of ten | ten men, commission of ten, board of ten men, ten commissioners
  overrides: {gen pl: "decemvirōrum, decemvirum"}
sancire:
  verb: sancīre, sanciō, sānxī, sānctum; thirdPersonPassive
  de: festsetzen, bestätigen, (bei Strafe) verbieten | festlegen, verordnen, bestimmen, heiligen, unverletzlich machen, bekräftigen, besiegeln, anerkennen
  en: lay down (by law), ratify, forbid (under penalty) | enact, establish, decree, ordain, confirm, make sacred, make inviolable, sanction, consecrate
lis:
  noun: līs, lītis f.
  de: Streit, Prozess | Rechtsstreit, Streitigkeit, Zank, Streitsache, Streitfall, Gerichtsverfahren
  en: dispute, lawsuit | quarrel, case, suit, legal dispute, court case, litigation, argument
arbiter:
  noun: arbiter, arbitrī m.
  de: Schiedsrichter, Augenzeuge | Richter, Schlichter, Vermittler, Zeuge, Gebieter, Herr
  en: arbitrator, eyewitness | judge, umpire, referee, arbiter, witness, onlooker, master
aes:
  noun: aes, aeris n.
  de: Bronze, Erz, Geld | Kupfer, Kupfergeld, Metall
  en: bronze, copper, money | brass, coin, copper coin, metal

heres:
  noun: hērēs, hērēdis m./f.
  de: (der) Erbe, Erbin | Nachfolger
  en: heir, heiress | successor, inheritor
hereditas:
  noun: hērēditās, hērēditātis f.
  de: Erbschaft | Erbe, Nachlass, Hinterlassenschaft, Erbteil
  en: inheritance | legacy, heirship, bequest, heritage
testamentum:
  noun: testāmentum, testāmentī n.
  de: Testament, letzter Wille | Vermächtnis
  en: (last) will, testament | last will and testament
commodare:
  verb: commodāre, commodō, commodāvī, commodātum; thirdPersonPassive
  de: leihen, gefällig sein | verleihen, ausleihen, borgen, zur Verfügung stellen, überlassen, gewähren, einen Gefallen tun
  en: lend, oblige | loan, provide, supply, grant, do a favour, do a favor, put at someone's disposal
quapropter:
  adv: quāpropter
  de: deshalb (als Satzanschluss), weshalb | deswegen, daher, darum, weswegen, warum, aus diesem Grund
  en: therefore (linking sentences), why | for this reason, for that reason, for which reason, wherefore, that is why, and so

damnum:
  noun: damnum, damnī n.
  de: Schaden, Verlust | Nachteil, Einbuße, Geldstrafe
  en: damage, loss | harm, injury, detriment, fine
fraus:
  noun: fraus, fraudis f.
  de: Betrug, Täuschung | Hinterlist, List, Tücke, Trug, Betrügerei, Schaden, Verbrechen
  en: fraud, deceit | deception, trickery, trick, cheating, dishonesty, harm, crime
as:
  noun: as, assis m.
  de: As (eine kleine Kupfermünze) | Ass, Kupfermünze, kleine Münze, Münze
  en: as (a small copper coin) | copper coin, small coin, coin, penny, copper
dissolvere:
  verb: dissolvere, dissolvō, dissolvī, dissolūtum; thirdPersonPassive
  de: auflösen, (Schulden) bezahlen | lösen, zerlegen, trennen, zerstören, aufheben, abschaffen, abzahlen, begleichen, widerlegen
  en: dissolve, break up, pay off | undo, loosen, take apart, melt, destroy, abolish, pay, discharge, refute
ferreus:
  adj: ferreus, ferrea, ferreum; noComparison
  de: eisern, hartherzig | aus Eisen, hart, gefühllos, unerbittlich
  en: (made of) iron, hard-hearted | of iron, hard, unfeeling, cruel, unyielding

patrimonium:
  noun: patrimōnium, patrimōniī n.
  de: (ererbtes) Vermögen, väterliches Erbe | Erbe, Erbgut, Erbvermögen, Familienbesitz, Familienvermögen, Erbschaft, Besitz
  en: (inherited) fortune, family estate | inheritance, patrimony, estate, property, inherited property, family fortune, paternal estate
dos:
  noun: dōs, dōtis f.
  de: Mitgift, Gabe | Aussteuer, Heiratsgut, Begabung, Talent, Vorzug
  en: dowry, gift | marriage portion, endowment, talent, quality
  overrides: {gen pl: "dōtium, dōtum"}
intercipere:
  verb: intercipere, intercipiō, intercēpī, interceptum
  de: abfangen, wegnehmen | auffangen, entreißen, unterschlagen, rauben, wegraffen, unterbrechen, abschneiden
  en: intercept, take away | cut off, seize, catch, capture, steal, snatch, carry off, interrupt
gloriosus:
  adj: glōriōsus, glōriōsa, glōriōsum
  de: ruhmvoll, prahlerisch | ruhmreich, rühmlich, glorreich, berühmt, ehrenvoll, angeberisch, ruhmsüchtig, großsprecherisch
  en: glorious, boastful | famous, renowned, illustrious, bragging, vain, conceited, boasting
concludere:
  verb: conclūdere, conclūdō, conclūsī, conclūsum
  de: einschließen, abschließen, folgern | einsperren, schließen, verschließen, beenden, schlussfolgern, den Schluss ziehen
  en: shut in, finish, conclude | shut up, shut, enclose, confine, lock up, close, end, infer, deduce

actio:
  noun: āctiō, āctiōnis f.
  de: Handlung, Klage (vor Gericht), Vortrag | Tätigkeit, Tat, Handeln, Ausführung, Aktion, Prozess, Gerichtsverhandlung, Verhandlung, Rede, Gerichtsrede
  en: action, lawsuit, delivery (of a speech) | act, activity, deed, doing, performance, legal action, suit, case, hearing, speech
delictum:
  noun: dēlictum, dēlictī n.
  de: Vergehen, Fehler | Verfehlung, Delikt, Fehltritt, Straftat, Verstoß, Verbrechen, Schuld
  en: offence, fault | offense, misdeed, wrong, wrongdoing, crime, transgression, misdemeanour
terminus:
  noun: terminus, terminī m.
  de: Grenzstein, Grenze, Ende | Grenzzeichen, Grenzlinie, Ziel, Schluss, Schranke, Endpunkt
  en: boundary stone, boundary, end | limit, border, boundary mark, boundary marker, bound
admovere:
  verb: admovēre, admoveō, admōvī, admōtum; thirdPersonPassive
  de: heranbringen, nähern | heranbewegen, heranführen, heranrücken, hinbewegen, heranschaffen, hinhalten, anlegen, anwenden, näher bringen
  en: move up (to), bring near | move towards, move to, bring up, bring to, bring close, move near, put to, apply
cliens:
  noun: cliēns, clientis m.
  de: Klient, Schützling | Schutzbefohlener, Gefolgsmann, Abhängiger, Höriger, Anhänger
  en: client, dependant | dependent, follower, retainer, vassal
