- topic: adjective
  title: Die Zahlwörter | Numerals
  tables: [duo, tres]
  de: |
    Die **Grundzahlen** antworten auf *quot?* (wie viele?): *ūnus* (I), *duo* (II), *trēs* (III), *quattuor* (IV), *quīnque* (V), *sex* (VI), *septem* (VII), *octō* (VIII), *novem* (IX), *decem* (X), *vīgintī* (XX), *centum* (C), *mīlle* (M).

    Von diesen werden nur *ūnus*, *duo* und *trēs* dekliniert. Sie richten sich in KNG nach ihrem Bezugswort: *cum duābus amīcīs*, aber *cum quattuor amīcīs*.

    Auch *mīlle* bleibt unverändert: *mīlle mīlitēs*. Der Plural *mīlia* ist dagegen ein Substantiv im Neutrum (*mīlia, mīlium, mīlibus*); das Gezählte steht im **Genitiv**: *tria mīlia mīlitum* – 3000 Soldaten.

    Die **Ordnungszahlen** *prīmus, secundus, tertius, quārtus, quīntus* dekliniert man wie *bonus*.

    Auf die Frage "wie oft?" antworten die **Zahladverbien** *semel* (einmal) und *bis* (zweimal).
  en: |
    **Cardinal numbers** answer *quot?* (how many?): *ūnus* (I), *duo* (II), *trēs* (III), *quattuor* (IV), *quīnque* (V), *sex* (VI), *septem* (VII), *octō* (VIII), *novem* (IX), *decem* (X), *vīgintī* (XX), *centum* (C), *mīlle* (M).

    Of these, only *ūnus*, *duo* and *trēs* decline. They agree with their noun: *cum duābus amīcīs*, but *cum quattuor amīcīs*.

    The word *mīlle* does not change either: *mīlle mīlitēs*. Its plural, however, is a neuter noun (*mīlia, mīlium, mīlibus*) and is followed by the **genitive**: *tria mīlia mīlitum*, literally "three thousands of soldiers".

    **Ordinal numbers** give the position in a series and decline like *bonus*: *prīmus, secundus, tertius, quārtus, quīntus*.

    The **numeral adverbs** *semel* (once) and *bis* (twice) say how often.
  examples: |
    Duo cōnsulēs(consul) reī pūblicae praeerant.
    Zwei Konsuln standen an der Spitze des Staates.
    Two consuls were in charge of the state.

    Iūlia cum(cum-with) duābus amīcīs(amica) et tribus canibus lūdit.
    Julia spielt mit zwei Freundinnen und drei Hunden.
    Julia is playing with two friends and three dogs.

    Nōmina septem rēgum didicimus.
    Wir haben die Namen der sieben Könige gelernt.
    We have learnt the names of the seven kings.

    Dux mīlle equitēs et quīnque mīlia mīlitum exspectat.
    Der Feldherr erwartet tausend Reiter und fünftausend Soldaten.
    The general is waiting for a thousand horsemen and five thousand soldiers.

    Librum quārtum bis lēgī(legere), quīntum semel.
    Das vierte Buch habe ich zweimal gelesen, das fünfte einmal.
    I have read the fourth book twice and the fifth once.
- topic: syntax
  title: Zeit und Ausdehnung | Time and distance
  de: |
    Viele Zeitangaben stehen **ohne Präposition**. Dann entscheidet der Kasus.

    Der **Ablativ der Zeit** (Ablativus temporis) antwortet auf

    - **wann?** *quārtō diē* – am vierten Tag, *hieme* – im Winter
    - **innerhalb welcher Zeit?** *tribus diēbus* – in drei Tagen

    Der **Akkusativ der Ausdehnung** antwortet auf

    - **wie lange?** *trēs diēs* – drei Tage lang; verstärkt *per trēs diēs*
    - **wie weit?** *centum passūs ambulāre* – hundert Schritte weit gehen
    - **wie lang, breit, hoch, tief?** *decem pedēs altus* – zehn Fuß hoch

    Ein *passus* ist ein Doppelschritt von fünf Fuß. *Mīlle passūs* ergeben eine römische **Meile**, knapp 1,5 km; *duo mīlia passuum* sind zwei Meilen.

    Den Tag teilten die Römer von Sonnenaufgang bis Sonnenuntergang in zwölf Stunden: *hōrā quīntā* ist also am späten Vormittag.
  en: |
    Many expressions of time have **no preposition**, so the case tells you what they mean.

    The **ablative** shows

    - **time when**: *quārtō diē*, on the fourth day; *hieme*, in winter
    - **time within which**: *tribus diēbus*, within three days

    The **accusative** shows

    - **time how long**: *trēs diēs*, for three days; more emphatically *per trēs diēs*
    - **distance**: *centum passūs ambulāre*, to walk a hundred paces
    - **length, width, height or depth**: *decem pedēs altus*, ten feet high

    A *passus* is a double step of five feet. *Mīlle passūs* make a Roman **mile**, just under 1.5 km, and *duo mīlia passuum* are two miles.

    The Romans divided the day from sunrise to sunset into twelve hours, so *hōrā quīntā* means late in the morning.
  examples: |
    Tertiō diē Capuam pervēnimus.
    Am dritten Tag gelangten wir nach Capua.
    On the third day we reached Capua.

    Fīdus tōtam noctem lātrāvit.
    Fidus hat die ganze Nacht gebellt.
    Fidus barked for the whole night.

    Pōns decem diēbus perfectus est.
    Die Brücke wurde innerhalb von zehn Tagen vollendet.
    The bridge was completed within ten days.

    Mūrus octō pedēs altus(altus) est.
    Die Mauer ist acht Fuß hoch.
    The wall is eight feet high.

    Legiō quīnque hōrīs vīgintī mīlia passuum prōcessit.
    Die Legion rückte in fünf Stunden zwanzig Meilen vor.
    The legion advanced twenty miles in five hours.
