utinam:
  adv: utinam
  de: hoffentlich, wenn doch | wenn doch nur, dass doch, o dass doch, wenn nur, möge doch, ach wenn doch
  en: I hope (that), if only | I wish (that), would that, hopefully, may, oh that
ne-lest:
  conj: nē
  de: nicht (bei Wunsch und Verbot), dass nicht, damit nicht | um nicht zu, nicht zu, dass
  en: not (in wishes and commands), that not, so that not | lest, in order not to, so as not to, not to, in order that not, in case, do not, that
age:
  interj: age, agite
  de: los!, auf! | auf geht's, wohlan, vorwärts, komm, kommt, na los, also los, los geht's, nun denn
  en: come on! | come, come now, go on, well then, now then
festus:
  adj: fēstus, fēsta, fēstum; noComparison
  de: festlich, feierlich | Fest
  en: festive, festal | festival, holiday, solemn
celebrare:
  verb: celebrāre, celebrō, celebrāvī, celebrātum
  de: feiern, preisen, zahlreich besuchen | rühmen, verherrlichen, besuchen, oft besuchen, festlich begehen, begehen
  en: celebrate, praise, throng | honour, honor, glorify, make famous, frequent, crowd, fill

conviva:
  noun: convīva, convīvae m./f.
  de: Gast (beim Essen), Tischgenosse | Tischgast, Tischgenossin
  en: (dinner) guest | table companion, diner, fellow diner
triclinium:
  noun: trīclīnium, trīclīniī n.
  de: Speisezimmer, Speisesofa | Esszimmer, Speisesaal, Speiseraum, Triklinium, Triclinium
  en: dining room, dining couch | dining-room, triclinium
accumbere:
  verb: accumbere, accumbō, accubuī, accubitum; intransitive
  de: sich zu Tisch legen, Platz nehmen | sich hinlegen, sich legen, sich niederlegen, zu Tisch liegen, sich niederlassen
  en: recline (at table), take one's place | lie down, recline at the table, lie down at table, take one's place at table
minister:
  noun: minister, ministrī m.
  de: Diener, Gehilfe | Helfer, Bediensteter
  en: servant, attendant | assistant, helper, waiter
hilaris:
  adj: hilaris, hilare
  de: fröhlich, heiter | vergnügt, lustig, froh, gut gelaunt, munter
  en: cheerful, merry | happy, jolly, joyful, glad, lively, light-hearted
  overrides: {adv: "hilarē, hilariter", adv superl: ""}

culina:
  noun: culīna, culīnae f.
  de: Küche
  en: kitchen
porcus:
  noun: porcus, porcī m.
  de: Schwein | Ferkel, Hausschwein
  en: pig | hog, piglet, swine
uva:
  noun: ūva, ūvae f.
  de: Traube, Weintraube
  en: grape, bunch of grapes | grapes, cluster of grapes
vacare:
  verb: vacāre, vacō, vacāvī, vacātum + abl/dat; noPassive
  de: frei sein (von), leer sein, Zeit haben (für; mit Dat.) | Zeit haben für, leer stehen, leerstehen, frei haben, freihaben, Muße haben, nicht haben
  en: be free (from), be empty, have time (for; with dat.) | have time for, be free of, be vacant, be without, be at leisure, be unoccupied
licentia:
  noun: licentia, licentiae f.; singularOnly
  de: Freiheit, Zügellosigkeit, Willkür | Erlaubnis, Ausgelassenheit, Ungebundenheit, Frechheit
  en: freedom, licence, lack of restraint | license, liberty, permission, lawlessness, unruliness

iocus:
  noun: iocus, iocī m.
  de: Scherz, Spaß | Witz
  en: joke, jest | fun, prank
cantus:
  noun: cantus, cantūs m.
  de: Gesang, Klang | Lied, Singen, Melodie, Musik
  en: singing, song | music, melody, tune, sound, chant
saltare:
  verb: saltāre, saltō, saltāvī, saltātum; intransitive
  de: tanzen
  en: dance
oblectare:
  verb: oblectāre, oblectō, oblectāvī, oblectātum
  de: unterhalten, erfreuen | erheitern, vergnügen, ergötzen, amüsieren, Freude machen
  en: entertain, delight | amuse, please, cheer
ridiculus:
  adj: rīdiculus, rīdicula, rīdiculum
  de: lustig, lächerlich | witzig, komisch, spaßig, spaßhaft, albern
  en: funny, ridiculous | amusing, laughable, comical, silly, absurd, witty
  overrides: {comp: "", superl: ""}

libertus:
  noun: lībertus, lībertī m.
  de: Freigelassener | Freigelassene, freigelassener Sklave, ehemaliger Sklave
  en: freedman | ex-slave, freed slave, former slave, freed man
commendare:
  verb: commendāre, commendō, commendāvī, commendātum
  de: anvertrauen, empfehlen | übergeben, ans Herz legen
  en: entrust, recommend | commend, commit, hand over
innocens:
  adj: innocēns, innocentis
  de: unschuldig, rechtschaffen | schuldlos, harmlos, unschädlich, unbescholten, anständig
  en: innocent, blameless | harmless, guiltless, not guilty, upright
  overrides: {adv superl: ""}
iure:
  adv: iūre
  de: mit Recht, zu Recht | rechtmäßig, berechtigterweise, mit gutem Grund
  en: rightly, with good reason | justly, by right, rightfully, lawfully, justifiably, deservedly
attinere:
  verb: attinēre/adtinēre, attineō/adtineō, attinuī/adtinuī, attentum/adtentum; noPassive thirdPersonOnly
  de: betreffen, angehen (mit ad) | sich beziehen (auf), gehören zu, sich erstrecken, festhalten, zurückhalten
  en: concern, relate to (with ad) | pertain (to), belong (to), matter, have to do with, hold back, detain

salire:
  verb: salīre, saliō, saluī/saliī; intransitive noPassive
  de: springen, hüpfen
  en: jump, leap | hop, spring, bound
figere:
  verb: fīgere, fīgō, fīxī, fīxum
  de: befestigen, heften, durchbohren | anheften, festmachen, anschlagen, hineinstoßen, einschlagen, stecken, treffen
  en: fix, fasten, pierce | attach, drive in, stick, pin, nail, transfix
ferire:
  verb: ferīre, feriō
  de: schlagen, treffen, stoßen | hauen, stechen, erschlagen, töten
  en: strike, hit | beat, knock, stab, kill, slay
risus:
  noun: rīsus, rīsūs m.
  de: Lachen, Gelächter | Lächeln, Spott
  en: laughter, laugh | smile, laughing, ridicule
sescenti:
  num: sēscentī/sexcentī, sēscentae/sexcentae, sēscenta/sexcenta
  de: sechshundert, unzählige | 600, zahllose
  en: six hundred, countless | 600, innumerable, hundreds of
