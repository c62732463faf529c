- topic: conjugation
  title: Weitere Perfektstämme | Other perfect stems
  tables: [pellere perf ind, defendere perf ind]
  de: |
    Beim **Reduplikationsperfekt** wird der Anfang des Verbs verdoppelt. Oft ändert sich dabei der Stammvokal:

    - *currere* – *cucurrī*, *poscere* – *poposcī*, *discere* – *didicī*
    - *pellere* – *pepulī*, *tangere* – *tetigī*, *cadere* – *cecidī*, *parcere* – *pepercī*
    - *dare* – *dedī*, *stāre* – *stetī*
    - im Wortinneren: *trādere* – *trādidī*, *reddere* – *reddidī*, *condere* – *condidī*

    Andere Verben bilden das Perfekt **ohne Stammveränderung**: *dēfendere* – *dēfendī*, *vertere* – *vertī*, *cōnstituere* – *cōnstituī*, *respondēre* – *respondī*.

    Gehört ein solches Verb zur konsonantischen Konjugation, sehen zwei Formen genauso aus wie im Präsens: *dēfendit* heißt "er verteidigt" oder "er verteidigte", *dēfendimus* "wir verteidigen" oder "wir verteidigten". Hier entscheidet der **Zusammenhang**: Achte auf die anderen Prädikate und auf Wörter wie *heri*.

    Ganz für sich lernen musst du *tollere* – *sustulī*.
  en: |
    Some verbs form the perfect by **reduplication**: they repeat their opening sound, and the vowel of the stem often changes too.

    - *currere*, *cucurrī*; *poscere*, *poposcī*; *discere*, *didicī*
    - *pellere*, *pepulī*; *tangere*, *tetigī*; *cadere*, *cecidī*; *parcere*, *pepercī*
    - *dare*, *dedī*; *stāre*, *stetī*
    - inside the word: *trādere*, *trādidī*; *reddere*, *reddidī*; *condere*, *condidī*

    Other verbs add the perfect endings to an **unchanged stem**: *dēfendere*, *dēfendī*; *vertere*, *vertī*; *cōnstituere*, *cōnstituī*; *respondēre*, *respondī*.

    If such a verb is in the third conjugation, two forms look exactly like the present: *dēfendit* is "he defends" or "he defended", and *dēfendimus* is "we defend" or "we defended". Let the **context** decide: look at the other verbs and at words like *heri*.

    One perfect has to be learnt on its own: *tollere*, *sustulī*.
  examples: |
    Quīntus cucurrit et cecidit.
    Quintus rannte und fiel hin.
    Quintus ran and fell.

    Quid hodiē didicistis?
    Was habt ihr heute gelernt?
    What have you learnt today?

    Librum tibi dedī, sed tū eum nōn reddidistī.
    Ich habe dir das Buch gegeben, aber du hast es nicht zurückgegeben.
    I gave you the book, but you did not give it back.

    Rōmulus Rōmam condidit et armīs dēfendit.
    Romulus gründete Rom und verteidigte es mit Waffen.
    Romulus founded Rome and defended it with weapons.

    Vulpēs cāseum sustulit; corvus nihil respondit.
    Der Fuchs hob den Käse auf; der Rabe antwortete nichts.
    The fox picked up the cheese; the raven made no reply.
- topic: syntax
  title: Der Infinitiv Perfekt im AcI | The perfect infinitive
  tables: [amare inf, esse inf]
  de: |
    Den **Infinitiv Perfekt** bildest du aus dem Perfektstamm und der Endung *-isse*: *amāvisse* (geliebt haben), *vēnisse* (gekommen sein), *dedisse* (gegeben haben), *fuisse* (gewesen sein).

    Im AcI gibt der Infinitiv keine eigene Zeit an, sondern ein **Zeitverhältnis** zum Prädikat des Satzes.

    Der Infinitiv Präsens bezeichnet die **Gleichzeitigkeit**:

    - *Audiō amīcum venīre.* – Ich höre, dass der Freund kommt.
    - *Audīvī amīcum venīre.* – Ich hörte, dass der Freund kam.

    Der Infinitiv Perfekt bezeichnet die **Vorzeitigkeit**. Was im AcI steht, ist also schon vorher geschehen:

    - *Audiō amīcum vēnisse.* – Ich höre, dass der Freund gekommen ist.
    - *Audīvī amīcum vēnisse.* – Ich hörte, dass der Freund gekommen war.
  en: |
    To form the **perfect infinitive**, add *-isse* to the perfect stem: *amāvisse* (to have loved), *vēnisse* (to have come), *dedisse* (to have given), *fuisse* (to have been).

    In an indirect statement, the infinitive shows time **in relation to the main verb**.

    The present infinitive is for something happening **at the same time**:

    - *Audiō amīcum venīre*, "I hear that my friend is coming".
    - *Audīvī amīcum venīre*, "I heard that my friend was coming".

    The perfect infinitive is for something that happened **earlier**. After a past main verb, English uses "had":

    - *Audiō amīcum vēnisse*, "I hear that my friend has come".
    - *Audīvī amīcum vēnisse*, "I heard that my friend had come".
  examples: |
    Coquus videt Fīdum carnem rapere.
    Der Koch sieht, dass Fidus das Fleisch raubt.
    The cook sees that Fidus is snatching the meat.

    Coquus videt Fīdum carnem rapuisse.
    Der Koch sieht, dass Fidus das Fleisch geraubt hat.
    The cook sees that Fidus has snatched the meat.

    Coquus vīdit Fīdum carnem rapuisse.
    Der Koch sah, dass Fidus das Fleisch geraubt hatte.
    The cook saw that Fidus had snatched the meat.

    Cōnstat Rōmulum prīmum rēgem Rōmānōrum fuisse.
    Es ist bekannt, dass Romulus der erste König der Römer gewesen ist.
    It is well known that Romulus was the first king of the Romans.

    Servus nūntiāvit mercātōrēs discessisse.
    Der Sklave meldete, dass die Kaufleute weggegangen waren.
    The slave reported that the merchants had left.
