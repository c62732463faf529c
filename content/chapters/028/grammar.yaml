- topic: syntax
  title: Imperfekt oder Perfekt? | Imperfect or perfect?
  de: |
    In einer Erzählung teilen sich die beiden Tempora die Arbeit.

    Das **Imperfekt** malt den **Hintergrund**. Es antwortet auf die Frage "Wie war es?" und bezeichnet

    - einen Zustand oder eine laufende Handlung: *Fīdus dormiēbat* – Fidus schlief gerade.
    - eine Wiederholung: *Cotīdiē lātrābat* – Er bellte jeden Tag.
    - manchmal einen Versuch: *Fūr portam aperiēbat* – Der Dieb versuchte das Tor zu öffnen.

    Das **Perfekt** erzählt den **Vordergrund**. Es antwortet auf die Frage "Was geschah dann?" und stellt ein Ereignis als abgeschlossen dar, auch wenn es lange gedauert hat: *Subitō fūr intrāvit* – Plötzlich trat ein Dieb ein.

    Beim Erzählen übersetzt du beide mit dem **Präteritum**. In der wörtlichen Rede passt für das lateinische Perfekt oft das deutsche Perfekt: *Vīcī!* – Ich habe gesiegt!
  en: |
    In a story the two past tenses share the work.

    The **imperfect** paints the **background**. It answers the question "What was going on?" and shows

    - a state or an action in progress: *Fīdus dormiēbat*, Fidus was sleeping
    - a repeated action: *Cotīdiē lātrābat*, he used to bark every day
    - sometimes an attempt: *Fūr portam aperiēbat*, the thief was trying to open the gate

    The **perfect** tells the **events**. It answers the question "What happened next?" and presents an action as complete, even if it took a long time: *Subitō fūr intrāvit*, suddenly a thief came in.

    Translate the perfect with the simple past, or with "have" when the result matters now: *Vīcī!*, I have won! For states, English uses the simple past for the imperfect too: *habēbat* is "he had", not "he was having".
  examples: |
    Nox erat, cūnctī dormiēbant. Subitō Fīdus lātrāvit.
    Es war Nacht, alle schliefen. Plötzlich bellte Fidus.
    It was night and everyone was sleeping. Suddenly Fidus barked.

    Mārcus cotīdiē natābat, sed heri in vīllā mānsit.
    Marcus schwamm sonst jeden Tag, aber gestern blieb er im Landhaus.
    Marcus used to swim every day, but yesterday he stayed in the country house.

    Corvus in arbore sedēbat. Tum vulpēs accessit.
    Ein Rabe saß auf einem Baum. Da kam ein Fuchs heran.
    A raven was sitting in a tree. Then a fox approached.

    Fūr fūgit, quod canem metuēbat.
    Der Dieb floh, weil er den Hund fürchtete.
    The thief fled because he was afraid of the dog.

    Iūlia clāmat: "Vīcī(vincere)! Praemium accēpī!"
    Julia ruft: "Ich habe gesiegt! Ich habe den Preis bekommen!"
    Julia shouts, "I have won! I have received the prize!"
- topic: syntax
  title: Temporalsätze | Time clauses
  de: |
    **Temporalsätze** geben an, wann etwas geschieht. Einige Subjunktionen haben dabei ihr festes Tempus, das vom Deutschen abweichen kann:

    - *postquam* (nachdem) steht meist mit dem **Perfekt**. Im Deutschen brauchst du das Plusquamperfekt: *postquam vēnit* – nachdem er gekommen war.
    - *ubi* und *simulatque* (sobald) stehen bei einmaligen Ereignissen ebenfalls mit dem **Perfekt**: *ubi vēnit* – sobald er kam.
    - *dum* (während) steht mit dem **Präsens**, auch wenn von der Vergangenheit erzählt wird: *Dum dormit, fūr vēnit* – Während er schlief, kam ein Dieb. In der Bedeutung "solange" kann *dum* auch mit Imperfekt oder Perfekt stehen.
    - *cum* (als) mit dem **Perfekt** bringt oft die überraschende Wendung: *Dormiēbat, cum fūr vēnit* – Er schlief gerade, als ein Dieb kam.

    Prüfe immer den Zusammenhang: *ubi* heißt auch "wo", und *cum* ist auch die Präposition "mit".
  en: |
    **Time clauses** (temporal clauses) say when something happens. Some conjunctions prefer a tense that you might not expect:

    - *postquam* (after) usually takes the **perfect**, where English often says "had": *postquam vēnit*, after he had come.
    - *ubi* (when, as soon as) and *simulatque* (as soon as) also take the **perfect** for a single event: *ubi vēnit*, when he came.
    - *dum* (while) takes the **present**, even in a story about the past: *Dum dormit, fūr vēnit*, while he was sleeping, a thief came. When it means "as long as", *dum* can take the imperfect or perfect.
    - *cum* (when) with the **perfect** often brings a sudden turn of events: *Dormiēbat, cum fūr vēnit*, he was sleeping when a thief came.

    Always check the context: *ubi* also means "where", and *cum* is also the preposition "with".
  examples: |
    Postquam vestēs dēposuimus, in aquam dēscendimus.
    Nachdem wir die Kleider abgelegt hatten, stiegen wir ins Wasser hinab.
    After we had taken off our clothes, we went down into the water.

    Ubi(ubi-when) nautae terram vīdērunt, clāmāvērunt.
    Sobald die Seeleute Land sahen, schrien sie.
    As soon as the sailors saw land, they shouted.

    Simulatque coquus discessit, Fīdus carnem rapuit.
    Sobald der Koch weggegangen war, schnappte sich Fidus das Fleisch.
    As soon as the cook had left, Fidus snatched the meat.

    Dum lepus dormit, testūdō vīcit.
    Während der Hase schlief, siegte die Schildkröte.
    While the hare was sleeping, the tortoise won.

    Iūlia cum(cum-with) Claudiā lūdēbat, cum(cum-when) māter eam vocāvit.
    Julia spielte gerade mit Claudia, als die Mutter sie rief.
    Julia was playing with Claudia when her mother called her.
