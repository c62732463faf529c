- topic: syntax
  title: Das historische Präsens | The historic present
  de: |
    Wenn es spannend wird, wechseln römische Erzähler gern ins Präsens, obwohl sie von Vergangenem berichten. Dieses **historische Präsens** steht anstelle des Perfekts und lässt dich das Geschehen miterleben:

    *Nox erat. Subitō hostēs castra adoriuntur.* – Es war Nacht. Plötzlich griffen die Feinde das Lager an.

    Du erkennst es am Zusammenhang: Ringsum stehen Vergangenheitsformen, oft im selben Satz. Übersetze es in der Regel mit dem **Präteritum**, damit dein Text nicht zwischen den Zeiten springt.

    Für die **Zeitenfolge** kann es als Haupttempus oder als Nebentempus gelten. "Er feuerte die Soldaten an zu kämpfen" heißt also:

    - *Mīlitēs cohortātur, ut pugnent.*
    - *Mīlitēs cohortātur, ut pugnārent.*
  en: |
    When a story becomes exciting, Roman writers often switch to the present tense, although the events are past. This **historic present** takes the place of the perfect and puts you on the spot:

    *Nox erat. Subitō hostēs castra adoriuntur.* It was night. Suddenly the enemy attacked the camp.

    You can recognise it from the context: there are past tenses around it, often in the same sentence. Normally translate it with a **past tense**, so that your English does not jump between times.

    In the **sequence of tenses** it may count as either primary or historic. Both of these can mean "he urged the soldiers to fight":

    - *Mīlitēs cohortātur, ut pugnent.*
    - *Mīlitēs cohortātur, ut pugnārent.*
  examples: |
    Omnēs iam dormiēbant. Subitō(subito) Fīdus lātrat, Lūcius surgit, fūr fugit.
    Alle schliefen schon. Plötzlich bellte Fidus, Lucius stand auf, der Dieb floh.
    Everyone was already asleep. Suddenly Fidus barked, Lucius got up and the thief fled.

    Quod(qui) cum(cum-when) Caesar audīvisset, statim proficīscitur.
    Als Caesar das gehört hatte, brach er sofort auf.
    When Caesar had heard this, he set out at once.

    Gallī lēgātōs mittunt, ut auxilium peterent.
    Die Gallier schickten Gesandte, um Hilfe zu erbitten.
    The Gauls sent envoys to ask for help.

    Hostēs iam aderant. Dux mīlitēs cohortātur, nē cēdant.
    Die Feinde waren schon da. Der Feldherr ermahnte die Soldaten, nicht zu weichen.
    The enemy were already there. The general urged the soldiers not to give way.

    Nautae, quī(qui) terram cōnspexerant, vēla contrahunt nāvemque appellunt.
    Die Seeleute, die Land erblickt hatten, holten die Segel ein und steuerten das Schiff ans Ufer.
    The sailors, who had sighted land, took in the sails and brought the ship to shore.
- topic: syntax
  title: Verschachtelte Partizipien | Nested participles
  de: |
    Bezugswort und Partizip bilden oft eine **Klammer** um alles, was zum Partizip gehört (**geschlossene Wortstellung**). In dieser Klammer kann eine zweite stecken:

    *Caesar mīlitēs ex nāve flūctibus frāctā dēsilientēs videt.*

    - Suche zu jedem Partizip das **Bezugswort** mit gleichem Kasus, Numerus und Genus (KNG).
    - Die **äußere Klammer** ist *mīlitēs … dēsilientēs*: die Soldaten, die hinabspringen.
    - Die **innere Klammer** ist *nāve … frāctā*: das Schiff, das zerschmettert worden ist.

    Übersetze zuerst den Kern (*Caesar mīlitēs videt*) und arbeite dich nach innen vor. Gib die Partizipien verschieden wieder, etwa eines als Nebensatz und eines wörtlich: "Caesar sieht die Soldaten, die aus dem von den Fluten zerschmetterten Schiff springen."
  en: |
    A noun and its participle often form a **bracket** round the words that go with the participle. One such bracket can sit inside another:

    *Caesar mīlitēs ex nāve flūctibus frāctā dēsilientēs videt.*

    - Match each participle with the **noun** that agrees with it in case, number and gender.
    - The **outer bracket** is *mīlitēs … dēsilientēs*: the soldiers jumping down.
    - The **inner bracket** is *nāve … frāctā*: the ship that has been wrecked.

    Translate the core first (*Caesar mīlitēs videt*) and then work inwards. It often helps to keep one participle and turn the other into a clause: "Caesar sees the soldiers jumping down from the ship that has been wrecked by the waves."
  examples: |
    Equitēs hostēs ex oppidō incēnsō fugientēs capiunt.
    Die Reiter fangen die Feinde, die aus der in Brand gesteckten Stadt fliehen.
    The horsemen capture the enemy fleeing from the town that has been set on fire.

    Iūlia catulum os ā coquō(coquus) datum portantem videt.
    Julia sieht den Welpen, der einen vom Koch geschenkten Knochen trägt.
    Julia sees the puppy carrying a bone that was given to him by the cook.

    Cīvēs clāmōre ānserum Gallōs sentientium excitātī arma cēpērunt.
    Geweckt vom Geschrei der Gänse, die die Gallier bemerkten, griffen die Bürger zu den Waffen.
    Woken by the noise of the geese, which noticed the Gauls, the citizens took up arms.

    Centuriō mīlitēs ab hostibus circumventōs cōnspicātus auxilium tulit.
    Als der Zenturio die von den Feinden umzingelten Soldaten erblickt hatte, brachte er Hilfe.
    When the centurion had caught sight of the soldiers surrounded by the enemy, he brought help.

    Nāvibus tempestāte laesīs refectīs Caesar in Galliam rediit.
    Nachdem die vom Sturm beschädigten Schiffe ausgebessert worden waren, kehrte Caesar nach Gallien zurück.
    When the ships damaged by the storm had been repaired, Caesar returned to Gaul.
