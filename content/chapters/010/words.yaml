magnus:
  adj: magnus, magna, magnum
  de: groß, bedeutend | wichtig, gewaltig
  en: big, large, great | important
parvus:
  adj: parvus, parva, parvum
  de: klein, gering | unbedeutend, winzig
  en: small, little | tiny, slight
rana:
  noun: rāna, rānae f.
  de: Frosch
  en: frog
taurus:
  noun: taurus, taurī m.
  de: Stier | Bulle
  en: bull
campus:
  noun: campus, campī m.
  de: Feld, Ebene, freier Platz | Wiese, Fläche, freies Feld, Platz
  en: field, plain | open space, level ground, meadow, open field

bonus:
  adj: bonus, bona, bonum
  de: gut, tüchtig | gütig, brav, anständig
  en: good | kind, worthy, honest
malus:
  adj: malus, mala, malum
  de: schlecht, schlimm, böse | übel
  en: bad, evil | wicked, nasty
multus:
  adj: multus, multa, multum
  de: viel, viele (Plural) | zahlreich, zahlreiche
  en: much, many (plural) | a lot (of), lots (of), numerous
herba:
  noun: herba, herbae f.
  de: Gras, Kraut, Pflanze | Halm, Grashalm
  en: grass, herb, plant | blade of grass
vita:
  noun: vīta, vītae f.
  de: Leben | Lebensweise
  en: life | way of life

meus:
  pron: meus, mea, meum
  de: mein | meine, meiner, meines, meins
  en: my, mine | my own
tuus:
  pron: tuus, tua, tuum
  de: dein | deine, deiner, deines, deins
  en: your (of one person), yours | your own, thy
novus:
  adj: novus, nova, novum; noAdverb
  de: neu, ungewöhnlich | neuartig, frisch
  en: new, strange | fresh, novel, unusual
animus:
  noun: animus, animī m.
  de: Mut, Geist, Herz, Sinn | Gemüt, Gesinnung, Seele, Verstand, Stimmung
  en: courage, mind, spirit, heart | soul, feelings, feeling, attitude
valde:
  adv: valdē
  de: sehr | stark, überaus, heftig, besonders
  en: very, very much | greatly, strongly, extremely, exceedingly, a lot

laetus:
  adj: laetus, laeta, laetum
  de: fröhlich, froh | freudig, glücklich, heiter, erfreut, vergnügt
  en: happy, glad | cheerful, joyful, pleased, delighted, merry
iratus:
  adj: īrātus, īrāta, īrātum; noAdverb
  de: zornig, wütend | erzürnt, verärgert, ärgerlich, böse, aufgebracht
  en: angry | furious, enraged, irate, annoyed, cross, angered
longus:
  adj: longus, longa, longum
  de: lang, weit | ausgedehnt, lang dauernd
  en: long | lengthy
quam:
  adv: quam
  de: wie, als
  en: how, as, than
deinde:
  adv: deinde/dein
  de: dann, darauf | danach, daraufhin, hierauf, anschließend, sodann, ferner
  en: then, next | afterwards, afterward, after that, thereupon, secondly
  pronunciation: dein'.de

stultus:
  adj: stultus, stulta, stultum
  de: dumm, töricht | einfältig, blöd, närrisch, unklug
  en: stupid, foolish | silly, unwise
superbus:
  adj: superbus, superba, superbum
  de: stolz, hochmütig | überheblich, arrogant, eingebildet, übermütig, hochnäsig
  en: proud, arrogant | haughty, conceited
superare:
  verb: superāre, superō, superāvī, superātum
  de: übertreffen, besiegen, überwinden | überragen, überlegen sein, schlagen, bezwingen, überwältigen, siegen
  en: surpass, overcome, defeat | outdo, overpower, beat, conquer, exceed, excel
temptare:
  verb: temptāre/tentāre, temptō/tentō, temptāvī/tentāvī, temptātum/tentātum
  de: versuchen, prüfen, angreifen | probieren, ausprobieren, erproben, testen, auf die Probe stellen, betasten
  en: try, test, attack | attempt, try out, put to the test, tempt
tam:
  adv: tam
  de: so | so sehr, dermaßen, ebenso
  en: so | so much, as, to such a degree
