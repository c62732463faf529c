- topic: syntax
  title: Verben des Fürchtens | Verbs of fearing
  de: |
    Nach **Ausdrücken des Fürchtens** wie *timēre*, *metuere*, *verērī*, *pertimēscere* und *perīculum est* steht ein Nebensatz im Konjunktiv. Vorsicht: Hier heißt *nē* **"dass"**!

    - *Timeō, nē veniat.* – Ich fürchte, dass er kommt.
    - *Timeō, nē nōn veniat.* – Ich fürchte, dass er nicht kommt.

    Dahinter steckt ein Wunsch: "Ich habe Angst. Hoffentlich kommt er nicht!" Deshalb kann statt *nē nōn* auch *ut* stehen, besonders nach *verērī*: *Vereor, ut veniat* – ich fürchte, dass er **nicht** kommt.

    Es gilt die Zeitenfolge. Konjunktiv Präsens und Imperfekt bezeichnen auch, was erst noch geschehen könnte; Konjunktiv Perfekt und Plusquamperfekt, was vielleicht schon geschehen ist.

    Wer sich scheut, selbst etwas zu tun, sagt es mit dem Infinitiv: *Vereor dīcere* – ich scheue mich, es zu sagen.
  en: |
    **Expressions of fearing** such as *timēre*, *metuere*, *verērī*, *pertimēscere* and *perīculum est* take a clause in the subjunctive. Take care: here *nē* means **"that"**!

    - *Timeō, nē veniat.* I am afraid that he will come.
    - *Timeō, nē nōn veniat.* I am afraid that he will not come.

    Behind the fear lies a wish: "I am afraid. May he not come!" This is why *ut* can replace *nē nōn*, especially after *verērī*: *Vereor, ut veniat*, I fear that he will **not** come.

    The sequence of tenses applies. The present and imperfect subjunctive also cover what may still happen; the perfect and pluperfect show what may have happened already.

    Being afraid **to do** something takes the infinitive, as in English: *Vereor dīcere*, I am afraid to say.
  examples: |
    Coquus timet, nē Fīdus carnem rapiat.
    Der Koch fürchtet, dass Fidus das Fleisch raubt.
    The cook is afraid that Fidus will snatch the meat.

    Fīdus timet, nē coquus sibi nihil det.
    Fidus fürchtet, dass der Koch ihm nichts gibt.
    Fidus is afraid that the cook will give him nothing.

    Metuēbāmus, nē viam nōn invenīrēmus.
    Wir fürchteten, dass wir den Weg nicht finden würden.
    We were afraid that we would not find the way.

    Vereor, ut pecūnia sufficiat.
    Ich fürchte, dass das Geld nicht ausreicht.
    I fear that the money will not be enough.

    Titus verētur, nē nāvis iam abierit.
    Titus fürchtet, dass das Schiff schon abgefahren ist.
    Titus fears that the ship has already left.
- topic: syntax
  title: Hindern und Zweifeln | Preventing and doubting
  de: |
    Nach **Verben des Hinderns und Widerstrebens** wie *impedīre*, *obstāre*, *dēterrēre* und *recūsāre* steht *nē* oder *quōminus* mit Konjunktiv. Übersetze mit "dass" oder einem Infinitiv, aber **ohne "nicht"**:

    - *Impediō, nē fugiat.* – Ich verhindere, dass er flieht.
    - *Quid obstat, quōminus eāmus?* – Was hindert uns zu gehen?

    Ist das Verb verneint, steht *quōminus* oder *quīn*. *Prohibēre* hat meist den Infinitiv bei sich.

    *Quīn* mit Konjunktiv folgt auf **verneinte Ausdrücke** und auf Fragen mit verneintem Sinn:

    - *nōn dubitō, quīn* – ich zweifle nicht, dass
    - *nōn est dubium, quīn* – es besteht kein Zweifel, dass
    - *facere nōn possum, quīn* – ich muss einfach
    - *nōn multum abest, quīn* – es fehlt nicht viel, dass
    - *nēmō est, quīn* – es gibt niemanden, der nicht

    Nach anderen verneinten Sätzen passt oft "ohne dass". Im Hauptsatz heißt *quīn* "warum nicht?" und *quīn etiam* "ja sogar".
  en: |
    **Verbs of preventing and refusing** such as *impedīre*, *obstāre*, *dēterrēre* and *recūsāre* take *nē* or *quōminus* with the subjunctive. English usually has "from", **without "not"**:

    - *Impediō, nē fugiat.* I prevent him from escaping.
    - *Quid obstat, quōminus eāmus?* What stops us from going?

    If the verb is negative, use *quōminus* or *quīn*. *Prohibēre* usually takes an infinitive.

    *Quīn* with the subjunctive follows **negative expressions**, and questions that imply a negative:

    - *nōn dubitō, quīn*, I do not doubt that
    - *nōn est dubium, quīn*, there is no doubt that
    - *facere nōn possum, quīn rīdeam*, I cannot help laughing
    - *nōn multum āfuit, quīn caderem*, I very nearly fell
    - *nēmō est, quīn sciat*, there is nobody who does not know

    After other negative clauses "without" often fits. In a main clause *quīn* means "why not?" and *quīn etiam* "indeed".
  examples: |
    Ānserēs impedīvērunt, nē Gallī Capitōlium caperent.
    Die Gänse verhinderten, dass die Gallier das Kapitol einnahmen.
    The geese prevented the Gauls from taking the Capitol.

    Nihil obstat, quōminus Rōmam proficīscāmur.
    Nichts hindert uns daran, nach Rom aufzubrechen.
    Nothing stops us from setting out for Rome.

    Nōn dubitābam, quīn amīcus mihi fidēlis esset.
    Ich zweifelte nicht daran, dass der Freund mir treu war.
    I did not doubt that my friend was faithful to me.

    Facere nōn possum, quīn rīdeam.
    Ich muss einfach lachen.
    I cannot help laughing.

    Fīdus numquam ānserem videt, quīn lātret.
    Fidus sieht nie eine Gans, ohne dass er bellt.
    Fidus never sees a goose without barking.

    Quīn nōbīscum venīs?
    Warum kommst du nicht mit uns?
    Why do you not come with us?
