- topic: conjugation
  title: Imperfekt und Futur I Passiv | The imperfect and future passive
  tables: [vocare impf ind pass, mittere impf ind pass, vocare fut ind pass, mittere fut ind pass]
  de: |
    Die **Tempuszeichen** kennst du schon aus dem Aktiv. An sie treten die passiven Endungen **-(o)r, -ris, -tur, -mur, -minī, -ntur**.

    Das **Imperfekt** hat in allen Konjugationen *-bā-*: *vocābar* (ich wurde gerufen), *monēbāris*, *mittēbātur*, *audiēbantur*.

    Das **Futur I** wird auf zwei Arten gebildet:

    - a- und e-Konjugation mit b: *vocābor* (ich werde gerufen werden), *vocāberis*, *vocābitur*. Merke dir das e in *-beris*.
    - konsonantische und i-Konjugation mit e, in der 1. Person Singular mit a: *mittar*, *mittēris*, *mittētur*; ebenso *capiar* und *audiar*.

    In der konsonantischen Konjugation unterscheidet oft nur ein Vokal die Zeiten: *mittitur* (er wird geschickt) und *mittētur* (er wird geschickt werden). In der 2. Person Singular ist es sogar nur seine Länge: *mitteris* ist Präsens, *mittēris* Futur.
  en: |
    Both tenses keep the **tense signs** that you know from the active and add the passive endings **-(o)r, -ris, -tur, -mur, -minī, -ntur**.

    The **imperfect** has *-bā-* in every conjugation: *vocābar* (I was being called, I used to be called), *monēbāris*, *mittēbātur*, *audiēbantur*.

    The **future** is formed in two ways:

    - First and second conjugations have b: *vocābor* (I shall be called), *vocāberis*, *vocābitur*. Note the e in *-beris*.
    - Third, mixed and fourth conjugations have e, or a in the first person singular: *mittar*, *mittēris*, *mittētur*; likewise *capiar* and *audiar*.

    In the third conjugation one vowel often decides the tense: *mittitur*, he is sent; *mittētur*, he will be sent. In the second person singular only its length differs: *mitteris* is present, *mittēris* future.
  examples: |
    Arx ā Gallīs obsidēbātur.
    Die Burg wurde von den Galliern belagert.
    The citadel was being besieged by the Gauls.

    Cotīdiē ā Fīdō excitābar.
    Jeden Tag wurde ich von Fidus geweckt.
    Every day I used to be woken by Fidus.

    Sī bene respondēbis, laudāberis.
    Wenn du gut antwortest, wirst du gelobt werden.
    If you answer well, you will be praised.

    Epistula hodiē scrībitur, crās mittētur.
    Der Brief wird heute geschrieben, morgen wird er abgeschickt werden.
    The letter is being written today; tomorrow it will be sent.

    Sī tacēbimus, ā cūstōdibus nōn audiēmur.
    Wenn wir schweigen, werden wir von den Wächtern nicht gehört werden.
    If we keep quiet, we shall not be heard by the guards.
- topic: conjugation
  title: Der Infinitiv Präsens Passiv | The present passive infinitive
  tables: [vocare pres inf, mittere pres inf, capere pres inf]
  de: |
    Der **Infinitiv Präsens Passiv** endet in der a-, e- und i-Konjugation auf **-rī**:

    - *vocārī* – gerufen werden
    - *monērī* – ermahnt werden
    - *audīrī* – gehört werden

    In der konsonantischen Konjugation tritt ein bloßes **-ī** an die Stelle von *-ere*: *mittī* – geschickt werden, *capī* – gefangen werden. Verwechsle diese Formen nicht mit dem Perfekt *mīsī*, *cēpī*. Bei *dēfendī* (verteidigt werden; ich habe verteidigt) entscheidet der Zusammenhang.

    Der Infinitiv ergänzt Verben wie *posse* und *dēbēre*. Im **AcI** bezeichnet er die **Gleichzeitigkeit**: *Videō portam claudī.* – Ich sehe, dass das Tor geschlossen wird.

    Bei *iubēre* steht er, wenn nicht gesagt wird, wer den Befehl ausführt. Dann passt "lassen": *Dux portam claudī iubet.* – Der Anführer lässt das Tor schließen.
  en: |
    In the first, second and fourth conjugations the **present passive infinitive** ends in **-rī**:

    - *vocārī*, to be called
    - *monērī*, to be warned
    - *audīrī*, to be heard

    In the third and mixed conjugations a simple **-ī** replaces the whole of *-ere*: *mittī*, to be sent; *capī*, to be caught. Do not confuse these with the perfects *mīsī* and *cēpī*. With *dēfendī* (to be defended; I defended) the context decides.

    The infinitive completes verbs such as *posse* and *dēbēre*. In an **indirect statement** it shows the **same time** as the main verb: *Videō portam claudī*, I see that the gate is being closed.

    It follows *iubēre* when we are not told who carries out the order: *Dux portam claudī iubet*, the leader orders the gate to be closed.
  examples: |
    Fīdus laudārī cupit, lavārī nōn cupit.
    Fidus will gelobt werden, gewaschen werden will er nicht.
    Fidus wants to be praised; he does not want to be washed.

    Hoc saxum movērī nōn potest.
    Dieser Felsen kann nicht bewegt werden.
    This rock cannot be moved.

    Tribūnus castra mūnīrī iussit.
    Der Tribun ließ das Lager befestigen.
    The tribune ordered the camp to be fortified.

    Cīvēs hostēs repellī vident.
    Die Bürger sehen, dass die Feinde zurückgeschlagen werden.
    The citizens see that the enemy are being driven back.

    Nūntius dīxit urbem obsidērī.
    Der Bote sagte, dass die Stadt belagert werde.
    The messenger said that the city was being besieged.
