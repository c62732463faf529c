- topic: syntax
  title: Finalsätze und Begehrsätze | Purpose clauses and indirect commands
  de: |
    Nebensätze mit *ut* und **Konjunktiv** können sagen, was jemand erreichen will. Verneint beginnen sie mit *nē*; "und nicht" heißt dann *nēve*.

    Ein **Finalsatz** nennt den Zweck (wozu?). Übersetze mit "damit", bei gleichem Subjekt auch mit "um … zu":

    - *Currō, ut vincam.* – Ich laufe, um zu siegen.
    - *Taceō, nē mē audiās.* – Ich schweige, damit du mich nicht hörst.

    *Ideō* oder *idcircō* im Hauptsatz kann auf den Zweck vorausweisen.

    Ein **Begehrsatz** nennt den Inhalt einer Bitte oder Aufforderung. Er steht nach Verben wie *ōrāre*, *rogāre*, *monēre*, *imperāre* und *persuādēre*, auch nach *cūrāre* und *prōvidēre*. Übersetze mit "dass" oder einem Infinitiv: *Tē ōrō, ut veniās* – ich bitte dich zu kommen. Nach *iubēre* und *vetāre* steht dagegen der AcI.

    Im Deutschen steht meist der Indikativ. *Sē*, *sibi* und *suus* können sich in beiden Satzarten auf das Subjekt des Hauptsatzes beziehen: *Ōrat, ut sē adiuvem* – er bittet, dass ich ihm helfe.
  en: |
    A clause with *ut* and the **subjunctive** can say what someone wants to achieve. If it is negative it begins with *nē*, and "and not" is *nēve*.

    A **purpose clause** gives the aim of an action. English often uses "to" or "in order to", but Latin prose does not use an infinitive here:

    - *Currō, ut vincam.* I run in order to win.
    - *Taceō, nē mē audiās.* I keep quiet so that you do not hear me.

    *Ideō* or *idcircō* in the main clause may point ahead to the purpose.

    An **indirect command** reports what someone is asked or told to do. It follows verbs such as *ōrāre*, *rogāre*, *monēre*, *imperāre* and *persuādēre*: *Tē ōrō, ut veniās*, I beg you to come. *Cūrāre* and *prōvidēre* work in the same way, but *iubēre* and *vetāre* take an accusative and infinitive.

    In both kinds of clause *sē*, *sibi* and *suus* can refer to the subject of the main verb: *Ōrat, ut sē adiuvem*, he begs me to help him.
  examples: |
    In forum īmus, ut pānem emāmus.
    Wir gehen auf das Forum, um Brot zu kaufen.
    We are going to the forum to buy bread.

    Iānuam claude, nē Fīdus effugiat!
    Schließ die Tür, damit Fidus nicht entwischt!
    Shut the door so that Fidus does not escape!

    Gubernātor nautīs imperat, ut ancoram tollant.
    Der Steuermann befiehlt den Seeleuten, den Anker zu lichten.
    The helmsman orders the sailors to raise the anchor.

    Pater nōs monuit, ut domī manērēmus nēve iānuam aperīrēmus.
    Der Vater ermahnte uns, zu Hause zu bleiben und die Tür nicht zu öffnen.
    Our father warned us to stay at home and not to open the door.

    Mūs leōnem ōrāvit, ut sibi parceret.
    Die Maus bat den Löwen, sie zu verschonen.
    The mouse begged the lion to spare her.
- topic: syntax
  title: Die Zeitenfolge | The sequence of tenses
  tables: [venire pres subj, venire impf subj]
  de: |
    Welcher Konjunktiv im Nebensatz steht, hängt vom Tempus des übergeordneten Satzes ab. Diese Regel heißt **Zeitenfolge** (Consecutio temporum).

    Nach einem **Haupttempus** (Präsens, Futur, auch nach einem Imperativ) steht

    - bei Gleichzeitigkeit der **Konjunktiv Präsens**,
    - bei Vorzeitigkeit der **Konjunktiv Perfekt**.

    Nach einem **Nebentempus** (Imperfekt, erzählendes Perfekt, Plusquamperfekt) steht

    - bei Gleichzeitigkeit der **Konjunktiv Imperfekt**,
    - bei Vorzeitigkeit der **Konjunktiv Plusquamperfekt**.

    Final- und Begehrsätze gelten als gleichzeitig, denn die Absicht besteht zur Zeit der Haupthandlung. Du brauchst hier also nur zwei Formen: *Rogō, ut veniās* – ich bitte dich zu kommen. *Rogāvī, ut venīrēs* – ich bat dich zu kommen.

    Der Konjunktiv Imperfekt ist in solchen Sätzen kein Irrealis.
  en: |
    The tense of a subjunctive in a subordinate clause depends on the main verb. This rule is called the **sequence of tenses**.

    **Primary sequence** follows a present, a future or an imperative, and sometimes a perfect meaning "have done". It uses

    - the **present subjunctive** for the same time or later,
    - the **perfect subjunctive** for an earlier time.

    **Historic sequence** follows an imperfect, a pluperfect or a perfect meaning "did". It uses

    - the **imperfect subjunctive** for the same time or later,
    - the **pluperfect subjunctive** for an earlier time.

    A purpose or a command looks forward, so here you need only two tenses: *Rogō, ut veniās*, I ask you to come. *Rogāvī, ut venīrēs*, I asked you to come.
  examples: |
    Fīdus currit, ut pilam capiat.
    Fidus rennt, um den Ball zu fangen.
    Fidus runs to catch the ball.

    Fīdus cucurrit, ut pilam caperet.
    Fidus rannte, um den Ball zu fangen.
    Fidus ran to catch the ball.

    Mātrem rogābimus, ut fābulam nārret.
    Wir werden die Mutter bitten, eine Geschichte zu erzählen.
    We shall ask our mother to tell a story.

    Fūr tacēbat, nē audīrētur.
    Der Dieb schwieg, um nicht gehört zu werden.
    The thief kept quiet so as not to be heard.

    Dux mīlitibus praecēperat, ut pontem cūstōdīrent.
    Der Feldherr hatte den Soldaten befohlen, die Brücke zu bewachen.
    The general had instructed the soldiers to guard the bridge.
