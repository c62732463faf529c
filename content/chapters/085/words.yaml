videri:
  verb: vidērī, videor, vīsus sum; intransitive noImperative
  de: scheinen, gelten (als) | erscheinen, den Anschein haben, den Eindruck machen, gesehen werden, wirken, gut scheinen, richtig scheinen
  en: seem, appear | be seen, look, seem good, seem right, be thought
  overrides: {pres ptcp: "", fut ptcp: "", fut inf: "", gerund: "", gerundive: "", supine: ""}
memorare:
  verb: memorāre, memorō, memorāvī, memorātum
  de: erwähnen, berichten | erzählen, erinnern (an), nennen, sagen, in Erinnerung rufen, in Erinnerung bringen
  en: mention, relate | tell (of), recount, recall, speak of, say, report, remind of, narrate
historia:
  noun: historia, historiae f.
  de: Geschichte, Geschichtsschreibung | Geschichtswerk, Erzählung, Bericht, Forschung, Historie
  en: history, account | story, narrative, inquiry, enquiry, historical work, tale
lucus:
  noun: lūcus, lūcī m.
  de: (heiliger) Hain | Wald, heiliger Wald, Wäldchen
  en: (sacred) grove | wood, sacred wood, woods
origo:
  noun: orīgō, orīginis f.
  de: Ursprung, Herkunft | Abstammung, Anfang, Entstehung, Quelle
  en: origin, source | beginning, descent, birth, ancestry, lineage

sacrificium:
  noun: sacrificium, sacrificiī n.
  de: Opfer | Opferhandlung, Opferung, Opferfeier, Opfergabe
  en: sacrifice | offering
immolare:
  verb: immolāre, immolō, immolāvī, immolātum
  de: opfern | als Opfer darbringen, darbringen, schlachten, ein Opfer bringen
  en: sacrifice | offer, offer up, immolate, offer in sacrifice, make a sacrifice
hostia:
  noun: hostia, hostiae f.
  de: Opfertier | Opfer, Schlachtopfer
  en: sacrificial animal, victim | sacrifice, sacrificial victim, offering
pontifex:
  noun: pontifex, pontificis m.
  de: Pontifex, Oberpriester | Priester
  en: pontiff, (high) priest | pontifex, chief priest
rite:
  adv: rīte
  de: nach (heiligem) Brauch, ordnungsgemäß | vorschriftsmäßig, feierlich, richtig, mit Recht, zu Recht, gebührend, nach dem Ritus, dem Brauch gemäß, auf rechte Weise
  en: with due ceremony, duly | properly, rightly, solemnly, correctly, according to custom, with the proper rites

augur:
  noun: augur, auguris m.
  de: Augur, Vogelschauer | Vogeldeuter, Seher, Wahrsager, Weissager, Zeichendeuter
  en: augur (priest who reads signs from birds) | soothsayer, seer, diviner, prophet
auspicium:
  noun: auspicium, auspiciī n.
  de: Vorzeichen, Vogelschau | Auspizium, Auspizien, Vogelzeichen, Omen, Zeichen, Oberbefehl, Leitung
  en: omen (from birds), auspices | auspice, sign, augury, divination, command
religiosus:
  adj: religiōsus, religiōsa, religiōsum
  de: gottesfürchtig, gewissenhaft, heilig | fromm, religiös, ehrwürdig, abergläubisch, geweiht, gläubig
  en: devout, conscientious, sacred | religious, pious, holy, scrupulous, god-fearing, superstitious, reverent
venerari:
  verb: venerārī, veneror, venerātus sum
  de: verehren, anbeten | anflehen, ehren, huldigen, bitten
  en: worship, revere | venerate, honour, honor, adore, pray to, respect
caelestis:
  adj: caelestis, caeleste; noComparison
  de: himmlisch, göttlich | des Himmels, am Himmel, vom Himmel, Gottheit, Gott
  en: heavenly, divine | celestial, of heaven, of the sky, from heaven, god

dedicare:
  verb: dēdicāre, dēdicō, dēdicāvī, dēdicātum; thirdPersonPassive
  de: weihen, widmen | einweihen, zueignen
  en: dedicate, consecrate | devote, inaugurate
cultus:
  noun: cultus, cultūs m.
  de: Verehrung, Pflege, Lebensweise | Kult, Kultur, Bildung, Anbau, Bearbeitung, Lebensart, Kleidung, Schmuck, Zivilisation
  en: worship, cultivation, way of life | care, culture, civilisation, civilization, cult, refinement, dress, lifestyle, adornment
institutum:
  noun: īnstitūtum, īnstitūtī n.
  de: Einrichtung, Brauch, Vorhaben | Sitte, Gewohnheit, Grundsatz, Plan, Anordnung, Institution, Absicht
  en: institution, custom, plan | practice, principle, habit, tradition, purpose, intention, arrangement
divus:
  adj: dīvus, dīva, dīvum; noComparison
  de: göttlich, vergöttlicht | Gott, Gottheit, zum Gott erhoben, himmlisch
  en: divine, deified | godlike, god, deity
praecipuus:
  adj: praecipuus, praecipua, praecipuum; noComparison
  de: besonderer, hervorragend | besondere, besonderes, besonders, vorzüglich, außerordentlich, ausgezeichnet, hauptsächlich, herausragend, wichtigster
  en: special, outstanding | particular, chief, principal, exceptional, excellent, main, foremost, especial

nemus:
  noun: nemus, nemoris n.
  de: Wald, Hain | Wäldchen, Gehölz, lichter Wald
  en: wood, grove | forest, woodland, glade, woods
sonare:
  verb: sonāre, sonō, sonuī; intransitive
  de: ertönen, klingen | tönen, erklingen, erschallen, schallen, rauschen, widerhallen, hallen, dröhnen
  en: sound, resound | ring, ring out, make a noise, make a sound, echo, roar
caper:
  noun: caper, caprī m.
  de: Ziegenbock | Bock, Geißbock
  en: (billy) goat | he-goat, male goat, billy-goat
libare:
  verb: lībāre, lībō, lībāvī, lībātum; thirdPersonPassive
  de: (als Trankopfer) ausgießen, opfern, kosten (von) | spenden, ein Trankopfer darbringen, darbringen, weihen, nippen, probieren, leicht berühren
  en: pour (as an offering), offer, sip | pour out, pour a libation, make a libation, taste, sacrifice, touch lightly
iuxta:
  prep: iuxtā + acc
  de: (dicht) neben, nahe bei, (als Adverb) daneben | bei, dicht bei, nahe, nahe an, in der Nähe, nebenan, ebenso, gleichermaßen
  en: next to, close to, (as an adverb) close by | beside, near, nearby, alongside, by, equally, alike

invehere:
  verb: invehere, invehō, invēxī, invectum
  de: einführen, hineinbringen, (Passiv) hineinfahren, (Passiv) angreifen | importieren, hineintragen, hineinführen, einfahren, hineinreiten, losfahren auf, losgehen auf, beschimpfen, anfahren
  en: import, bring in, (passive) ride in, (passive) attack | carry in, introduce, sail in, drive in, ride into, inveigh, bring into, carry into
partiri:
  verb: partīrī, partior, partītus sum
  de: teilen, aufteilen | verteilen, einteilen, zuteilen, trennen, zerlegen
  en: share, divide | distribute, share out, divide up, split, apportion
fallax:
  adj: fallāx, fallācis
  de: trügerisch, betrügerisch | täuschend, falsch, hinterlistig, irreführend, verlogen, heimtückisch
  en: deceptive, deceitful | treacherous, false, misleading, fallacious, deceiving, lying
  overrides: {adv superl: ""}
octingenti:
  num: octingentī, octingentae, octingenta
  de: achthundert | 800
  en: eight hundred | 800
coram:
  prep: cōram + abl
  de: in Gegenwart (von), vor (den Augen von), (als Adverb) persönlich | in Anwesenheit (von), im Beisein (von), angesichts, vor Augen, öffentlich, von Angesicht zu Angesicht
  en: in the presence of, in front of, (as an adverb) in person | before, face to face, openly, publicly, personally, before the eyes of
