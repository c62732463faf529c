- topic: declension
  title: Neutra der 3. Deklination | Third-declension neuters
  tables: [corpus, nomen]
  de: |
    Auch in der 3. Deklination gibt es **Neutra**. Für sie gilt, was du von *templum* kennst: Nominativ und Akkusativ sind **gleich** und enden im Plural auf *-a*. Die übrigen Endungen sind dieselben wie bei *rēx*.

    Den **Stamm** zeigt erst der Genitiv. Lerne ihn deshalb immer mit:

    - *nōmen, nōminis*; ebenso *flūmen* und *carmen*
    - *corpus, corporis*; ebenso *tempus* und *pectus*
    - *opus, operis*; ebenso *genus, scelus* und *vulnus*
    - *caput, capitis*; *iter, itineris*; *iūs, iūris*

    Vorsicht: *corpus* sieht aus wie *servus*, gehört aber nicht zur o-Deklination und kann auch Akkusativ sein. Ein Adjektiv richtet sich nach der **KNG-Kongruenz** und behält seine eigenen Endungen: *corpus magnum, corporis magnī*.

    Unterscheide *ōs, ōris* (Mund) mit langem und *os, ossis* (Knochen) mit kurzem o.
  en: |
    The third declension has **neuter** nouns too. They follow the rule you know from *templum*: the nominative and accusative are **the same**, and in the plural both end in *-a*. The other cases have the endings of *rēx*.

    To find the **stem**, take *-is* off the genitive:

    - *nōmen, nōminis*; likewise *flūmen* and *carmen*
    - *corpus, corporis*; likewise *tempus* and *pectus*
    - *opus, operis*; likewise *genus, scelus* and *vulnus*
    - *caput, capitis*; *iter, itineris*; *iūs, iūris*

    English often keeps the stem: nominate, corporal, operate, capital, itinerary.

    Take care: *corpus* looks like *servus*, but it is not second declension and it can be the object. An adjective agrees with it but keeps its own endings: *corpus magnum, corporis magnī*.

    Do not confuse *ōs, ōris* (mouth), which has a long o, with *os, ossis* (bone).
  examples: |
    Flūmen altum est.
    Der Fluss ist tief.
    The river is deep.

    Equī flūmen altum timent.
    Die Pferde fürchten den tiefen Fluss.
    The horses are afraid of the deep river.

    Puellae carmina pulchra cantant.
    Die Mädchen singen schöne Lieder.
    The girls are singing beautiful songs.

    Discipulī nōmina flūminum discunt.
    Die Schüler lernen die Namen der Flüsse.
    The pupils are learning the names of the rivers.

    Fīdus os in ōre portat.
    Fidus trägt einen Knochen im Maul.
    Fidus is carrying a bone in his mouth.

    Titus dē itineribus suīs nārrat.
    Titus erzählt von seinen Reisen.
    Titus is talking about his journeys.
