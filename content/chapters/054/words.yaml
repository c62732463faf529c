auctor:
  noun: auctor, auctōris m.
  de: Urheber, Ratgeber, Verfasser | Autor, Anstifter, Veranlasser, Gründer, Schriftsteller, Gewährsmann, Stammvater, Schöpfer
  en: originator, adviser, author | instigator, founder, advisor, writer, creator, authority, proposer, person responsible, promoter
testis:
  noun: testis, testis m./f.
  de: Zeuge, Zeugin | Augenzeuge
  en: witness | eyewitness
conscius:
  adj: cōnscius, cōnscia, cōnscium + gen; noComparison
  de: eingeweiht (in), (sich) bewusst | mitwissend, Mitwisser, wissend, schuldbewusst, beteiligt
  en: in the know (about), conscious (of) | aware (of), privy (to), knowing, in on the secret, sharing knowledge, accomplice, guilty
regnare:
  verb: rēgnāre, rēgnō, rēgnāvī, rēgnātum; intransitive
  de: (als König) herrschen, König sein | regieren
  en: reign, be king | rule, govern
colloquium:
  noun: colloquium/conloquium, colloquiī/conloquiī n.
  de: Gespräch, Unterredung | Unterhaltung, Besprechung, Verhandlung
  en: conversation, talk | conference, discussion, parley, talks, meeting, interview, chat

pedes:
  noun: pedes, peditis m.
  de: Fußsoldat | Infanterist, Soldat zu Fuß, Fußgänger, Fußvolk, Infanterie
  en: foot soldier | infantryman, foot-soldier, footsoldier, infantry, pedestrian
instruere:
  verb: īnstruere, īnstruō, īnstrūxī, īnstrūctum
  de: aufstellen, ausrüsten, unterrichten | ausstatten, einrichten, ordnen, unterweisen, errichten, versehen, lehren
  en: draw up, equip, instruct | arrange, line up, deploy, marshal, fit out, furnish, prepare, teach, set up, build
dexter:
  adj: dexter, dextra/dextera, dextrum/dexterum; noComparison
  de: (der) rechte, rechts | rechter, rechtes, recht, geschickt, günstig
  en: right, on the right | right-hand, right hand, skilful, skillful, favourable, favorable
sinister:
  adj: sinister, sinistra, sinistrum; noComparison
  de: (der) linke, links | linker, linkes, link, ungünstig, unheilvoll
  en: left, on the left | left-hand, left hand, unlucky, unfavourable, unfavorable
latus-side:
  noun: latus, lateris n.
  de: Seite, Flanke | Körperseite
  en: side, flank

tuba:
  noun: tuba, tubae f.
  de: Trompete | Tuba, Kriegstrompete, Posaune
  en: trumpet | war trumpet, bugle
galea:
  noun: galea, galeae f.
  de: Helm | Lederhelm
  en: helmet
confligere:
  verb: cōnflīgere, cōnflīgō, cōnflīxī, cōnflīctum; intransitive
  de: zusammenstoßen, kämpfen | aneinandergeraten, aneinander geraten, zusammenprallen, aufeinandertreffen, sich schlagen, streiten
  en: clash, fight | collide, engage, join battle, come into conflict, contend, do battle
dimicare:
  verb: dīmicāre, dīmicō, dīmicāvī, dīmicātum; intransitive
  de: kämpfen | fechten, streiten, ringen
  en: fight, struggle | contend, battle, do battle, strive
protinus:
  adv: prōtinus
  de: sofort, unverzüglich | sogleich, gleich, auf der Stelle, augenblicklich, vorwärts, weiter, geradewegs
  en: immediately, at once | straight away, straightaway, right away, instantly, forthwith, straight on, forward

fugare:
  verb: fugāre, fugō, fugāvī, fugātum
  de: in die Flucht schlagen, vertreiben | verjagen, verscheuchen, in die Flucht treiben, in die Flucht jagen, wegjagen, fortjagen
  en: put to flight, chase away | rout, drive away, drive off, chase off, scare away, banish
recedere:
  verb: recēdere, recēdō, recessī, recessum; intransitive
  de: zurückweichen, sich zurückziehen | zurückgehen, weichen, sich entfernen, zurücktreten, weggehen
  en: draw back, withdraw | retreat, go back, move back, fall back, recede, retire, give way, step back, go away
vallum:
  noun: vāllum, vāllī n.; singularOnly
  de: Wall | Schutzwall, Lagerwall, Verschanzung, Palisade, Palisaden, Schanze
  en: rampart | palisade, wall, earthwork, stockade, entrenchment
turris:
  noun: turris, turris f.
  de: Turm | Belagerungsturm
  en: tower | turret, siege tower
ultra:
  prep: ultrā + acc
  de: jenseits, über … hinaus | über hinaus, jenseits von, darüber hinaus, hinter, weiter als
  en: beyond | on the far side of, on the other side of, past, further than, more than

triumphus:
  noun: triumphus, triumphī m.
  de: Triumphzug, Triumph | Siegeszug, Sieg, Siegesfeier
  en: triumphal procession, triumph | victory parade, victory procession, victory
triumphare:
  verb: triumphāre, triumphō, triumphāvī, triumphātum; intransitive
  de: einen Triumph feiern, triumphieren | Triumph feiern, einen Triumphzug halten, siegen, jubeln, frohlocken
  en: celebrate a triumph, triumph | hold a triumph, exult, rejoice
eligere:
  verb: ēligere, ēligō, ēlēgī, ēlēctum
  de: auswählen, wählen | aussuchen, auslesen, erwählen, sich aussuchen
  en: choose, pick out | select, pick, elect
ultro:
  adv: ultrō
  de: von sich aus, noch dazu | freiwillig, von selbst, unaufgefordert, aus eigenem Antrieb, aus freien Stücken, obendrein, überdies, sogar, hinüber
  en: unasked, moreover | of one's own accord, voluntarily, spontaneously, on one's own initiative, unprovoked, besides, even, to the other side
crudelitas:
  noun: crūdēlitās, crūdēlitātis f.; singularOnly
  de: Grausamkeit | Rohheit, Brutalität, Härte, Unbarmherzigkeit
  en: cruelty | brutality, savagery, barbarity, harshness

infestus:
  adj: īnfēstus, īnfēsta, īnfēstum
  de: feindlich, bedrohlich, unsicher | feindselig, gefährlich, kampfbereit, angriffsbereit, gefährdet, bedroht, feindlich gesinnt
  en: hostile, threatening, unsafe | dangerous, aggressive, ready to attack, infested, troubled
prospicere:
  verb: prōspicere, prōspiciō, prōspexī, prōspectum + acc/dat; thirdPersonPassive
  de: Ausschau halten, vorhersehen, (mit Dativ) sorgen für | ausschauen, hinausschauen, in die Ferne schauen, vorausschauen, voraussehen, erblicken, von fern sehen, sorgen, vorsorgen
  en: look out, foresee, (with dative) provide for | look ahead, look forward, see in the distance, watch, look out on, take care of, provide, look after
domesticus:
  adj: domesticus, domestica, domesticum; noComparison
  de: häuslich, einheimisch | zum Haus gehörig, privat, heimisch, familiär, eigen, innerer
  en: domestic, household, native | of the house, of the home, private, family, internal, civil, personal
quadraginta:
  num: quadrāgintā
  de: vierzig | 40
  en: forty | 40
quinquaginta:
  num: quīnquāgintā
  de: fünfzig | 50
  en: fifty | 50
