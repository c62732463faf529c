- topic: conjugation
  title: īre und seine Komposita | īre and its compounds
  tables: [ire pres, ire impf, ire perf]
  de: |
    Das Verb *īre* (gehen) hat die gewohnten Personalendungen, aber sein kurzer **Stamm wechselt**: Vor a, o und u lautet er *e-*, sonst *ī-* oder *i-*. Im Präsens fallen deshalb *eō* (ich gehe) und *eunt* (sie gehen) auf.

    - Imperativ: *ī!*, *īte!*
    - Imperfekt: *ībam, ībās, ībat*
    - Perfekt: *iī, īstī, iit*; vor s verschmelzen die beiden i meist, so auch im Infinitiv *īsse*

    Die **Komposita** werden genauso konjugiert. Ihre Bedeutung verrät oft die Vorsilbe: *ab-* (weg), *ad-* (heran), *ex-* (hinaus), *in-* (hinein), *red-* (zurück), *trāns-* (hinüber). Eigens merken musst du dir *perīre* (umkommen) und *subīre* (auf sich nehmen).

    Vorsicht: *eō* kann auch der Ablativ von *is* oder *id* sein. Und *īs* (du gehst) hat anders als das Pronomen *is* ein langes i.
  en: |
    The irregular verb *īre* (to go) has the usual personal endings, but its short **stem changes**: it is *e-* before a, o and u, and *ī-* or *i-* elsewhere. In the present, watch for *eō* (I go) and *eunt* (they go).

    - imperative: *ī!*, *īte!*
    - imperfect: *ībam, ībās, ībat*
    - perfect: *iī, īstī, iit*; before s the double i usually merges, as in the infinitive *īsse*

    Its **compounds** are conjugated in the same way, and the prefix often gives you the meaning: *ab-* (away), *ad-* (up to), *ex-* (out), *in-* (in), *red-* (back), *trāns-* (across), *sub-* (under). *Perīre* means "perish".

    Take care: *eō* can also be the ablative of *is* or *id*. And *īs* (you go) has a long i, unlike the pronoun *is*.
  examples: |
    Quō(quo) īs, Mārce? In forum eō(ire).
    Wohin gehst du, Marcus? Ich gehe auf das Forum.
    Where are you going, Marcus? I am going to the forum.

    Puellae ē templō exeunt.
    Die Mädchen gehen aus dem Tempel hinaus.
    The girls are going out of the temple.

    Abīte, fūrēs!
    Geht weg, ihr Diebe!
    Go away, you thieves!

    Cotīdiē in lūdum ībāmus.
    Wir gingen täglich in die Schule.
    We used to go to school every day.

    Equitēs flūmen trānsiērunt.
    Die Reiter überquerten den Fluss.
    The horsemen crossed the river.

    Audiō patrem redīsse.
    Ich höre, dass der Vater zurückgekehrt ist.
    I hear that Father has returned.
- topic: syntax
  title: Städtenamen und Lokativ | Place names and the locative
  de: |
    Bei den Namen von **Städten** und kleinen Inseln stehen Ortsangaben **ohne Präposition**:

    - Wohin? **Akkusativ**: *Rōmam* – nach Rom
    - Woher? **Ablativ**: *Rōmā* – aus Rom
    - Wo? **Lokativ**: *Rōmae* – in Rom

    Der Lokativ ist ein alter Ortskasus. Im Singular der a- und o-Deklination sieht er aus wie der Genitiv: *Rōmae, Tarentī*. Bei Namen im Plural und in der 3. Deklination steht auf die Frage "Wo?" die Form des Ablativs: *Athēnīs, Carthāgine* (daneben *Carthāginī*).

    Wie Städtenamen verhalten sich *domus* und *rūs*:

    - *domum* – nach Hause, *domō* – von zu Hause, *domī* – zu Hause
    - *rūs* – aufs Land, *rūre* – vom Land, *rūrī* – auf dem Land

    Die übrigen Formen von *domus* lernst du später. **Länder** behalten ihre Präposition: *in Italiam, ex Italiā, in Italiā*.
  en: |
    The names of **towns** and small islands take **no preposition** for "to", "from" and "in":

    - to: **accusative**, *Rōmam*, to Rome
    - from: **ablative**, *Rōmā*, from Rome
    - in or at: **locative**, *Rōmae*, in Rome

    The locative is an old case for the place where something is. In the singular of the first and second declensions it looks like the genitive: *Rōmae, Tarentī*. In plural names and in the third declension it looks like the ablative: *Athēnīs, Carthāgine* (also *Carthāginī*).

    *Domus* and *rūs* behave like towns:

    - *domum*, home(wards); *domō*, from home; *domī*, at home
    - *rūs*, to the country; *rūre*, from the country; *rūrī*, in the country

    You will learn the other forms of *domus* later. The names of **countries** keep their preposition: *in Italiam, ex Italiā, in Italiā*.
  examples: |
    Via Appia nōs Brundisiō(abl) Rōmam dūcit.
    Die Via Appia führt uns von Brundisium nach Rom.
    The Appian Way leads us from Brundisium to Rome.

    Senātor hieme Rōmae(loc), aestāte rūrī(loc) habitat.
    Der Senator wohnt im Winter in Rom, im Sommer auf dem Land.
    The senator lives in Rome in winter and in the country in summer.

    Tarentī(loc) templa Graeca vīdimus.
    In Tarent haben wir griechische Tempel gesehen.
    In Tarentum we saw Greek temples.

    Titus Athēnīs(abl) in Italiam nāvigat.
    Titus segelt von Athen nach Italien.
    Titus is sailing from Athens to Italy.

    Pater māne domō exit, vesperī(loc) domum redit.
    Der Vater geht morgens von zu Hause fort und kehrt abends nach Hause zurück.
    Father leaves home in the morning and returns home in the evening.

    Fīdus domī manēre nōn cupit.
    Fidus will nicht zu Hause bleiben.
    Fidus does not want to stay at home.
