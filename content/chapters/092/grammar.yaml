- topic: conjugation
  title: Unvollständige Verben | Defective verbs
  tables: [meminisse perf ind, odisse plup ind, ait pres]
  de: |
    Manchen Verben fehlt ein Teil ihrer Formen. Sie heißen **Verba defectiva**.

    *Meminisse* (sich erinnern) und *ōdisse* (hassen) haben keinen Präsensstamm. Ihr Perfekt hat **Präsensbedeutung**, und die anderen Tempora rücken mit:

    - Perfekt *ōdī* – ich hasse
    - Plusquamperfekt *ōderam* – ich hasste
    - Futur II *ōderō* – ich werde hassen

    Woran man sich erinnert, steht im Genitiv oder Akkusativ: *Tuī meminī* – ich denke an dich.

    Auch *coepisse* fehlt der Präsensstamm, doch sein Perfekt bezeichnet wirklich Vergangenes: *coepī* – ich habe angefangen. Für die Gegenwart nimmt man *incipiō*.

    Von *aiō* (ich sage, behaupte) begegnen vor allem *ait* (sagt er, sagte er), *aiunt* und *aiēbat*; *ut aiunt* heißt "wie man sagt". *Quaesō* wird wie unser "bitte" in den Satz eingeschoben.
  en: |
    Verbs that lack some of their forms are called **defective**.

    *Meminisse*, to remember, and *ōdisse*, to hate, have no present stem. Their perfect has a **present meaning**, and the other tenses shift with it:

    - perfect *ōdī*, I hate
    - pluperfect *ōderam*, I hated
    - future perfect *ōderō*, I shall hate

    What you remember is genitive or accusative: *Tuī meminī*, I remember you.

    *Coepisse* has no present stem either, but its perfect really is past: *coepī*, I began or I have begun. For the present, use *incipiō*.

    The commonest forms of *aiō*, I say, are *ait* (he says, he said), *aiunt* and *aiēbat*; *ut aiunt* means "as they say". *Quaesō* is slipped into a sentence like our "please".
  examples: |
    Meministīne nōmen illīus oppidī?
    Erinnerst du dich an den Namen jener Stadt?
    Do you remember the name of that town?

    Hannibal Rōmānōs ōderat.
    Hannibal hasste die Römer.
    Hannibal hated the Romans.

    Beneficiī tuī(tuus) semper meminerō.
    Ich werde mich immer an deine Wohltat erinnern.
    I shall always remember your kindness.

    Subitō(subito) Fīdus lātrāre coepit.
    Plötzlich fing Fidus an zu bellen.
    Suddenly Fidus began to bark.

    Rōmulus, ut aiunt, fīlius Mārtis erat.
    Romulus war, wie man sagt, ein Sohn des Mars.
    Romulus was, as they say, a son of Mars.
- topic: syntax
  title: Unpersönliche Verben | Impersonal verbs
  tables: [pudet ind]
  de: |
    **Unpersönliche Verben** stehen wie *licet* und *oportet* in der 3. Person Singular oder im Infinitiv.

    Fünf bezeichnen ein **Gefühl**: *pudet* (Scham), *paenitet* (Reue), *piget* (Ärger), *taedet* (Überdruss) und *miseret* (Mitleid). Wer das Gefühl hat, steht im **Akkusativ**, der Anlass im **Genitiv** oder Infinitiv. Mach im Deutschen die Person zum Subjekt:

    - *Mē errōris pudet.* – Ich schäme mich für den Fehler.
    - *Nōs tacuisse paenituit.* – Wir bereuten es, geschwiegen zu haben.

    *Decet* (es gehört sich) hat die Person im **Akkusativ**, *libet* (es beliebt) im **Dativ**: *Tē tacēre decet*, aber *mihi cantāre libet*.

    Bei *rēfert* und dem gleichbedeutenden *interest* (es ist wichtig) heißt "für mich" *meā* und "für dich" *tuā*. Unterscheide *rēfert* von *refert* (er bringt zurück).

    Auch das Passiv kann unpersönlich sein: *pugnātur* – man kämpft.
  en: |
    Like *licet* and *oportet*, **impersonal verbs** are used in the third person singular or the infinitive.

    Five express a **feeling**: *pudet* (shame), *paenitet* (regret), *piget* (annoyance), *taedet* (weariness) and *miseret* (pity). The person who feels it is **accusative**, and the cause is a **genitive** or an infinitive. In English, make the person the subject:

    - *Mē errōris pudet.* I am ashamed of the mistake.
    - *Nōs tacuisse paenituit.* We regretted having kept quiet.

    *Decet*, it is fitting, takes the **accusative** of the person, and *libet*, it pleases, the **dative**: *Tē tacēre decet*, but *mihi cantāre libet*.

    *Rēfert* and *interest* both mean "it matters". With them "to me" is *meā* and "to you" is *tuā*. Do not confuse *rēfert* with *refert*, he brings back.

    A passive can be impersonal too: *pugnātur*, there is fighting.
  examples: |
    Nōnne tē pudet, Fīde? Cēnam nostram rapuistī!
    Schämst du dich nicht, Fidus? Du hast unser Essen geraubt!
    Are you not ashamed, Fidus? You have snatched our dinner!

    Discipulōs longae ōrātiōnis taedēbat.
    Die Schüler hatten die lange Rede satt.
    The pupils were tired of the long speech.

    Numquam tē huius itineris paenitēbit.
    Du wirst diese Reise nie bereuen.
    You will never regret this journey.

    Puerīs rīdēre libet, sed in templō eōs tacēre decet.
    Die Jungen haben Lust zu lachen, aber im Tempel gehört es sich für sie zu schweigen.
    The boys feel like laughing, but in the temple it is fitting for them to be silent.

    Meā nōn rēfert, utrum(utrum) dīves an pauper sīs.
    Für mich ist es nicht wichtig, ob du reich oder arm bist.
    It does not matter to me whether you are rich or poor.

    Usque ad noctem pugnātum est.
    Man kämpfte bis zur Nacht.
    The fighting went on until nightfall.
