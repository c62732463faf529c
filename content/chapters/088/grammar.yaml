- topic: syntax
  title: Rückblick auf Tarracina | Looking back on Tarracina
  tables: [vitare fut ptcp, vitare gerund, vitare gerundive]
  de: |
    Zwischen Skylla und Charybdis zählt jede Endung!

    - Das **PFA** ist nachzeitig: *Nāvigātūrī sumus* – wir haben vor zu segeln. Mit *esse* bildet es den **Infinitiv Futur**: *Spērō nōs victūrōs esse* – ich hoffe, dass wir siegen werden.
    - Das **Gerundium** ist ein Verbalsubstantiv: *ars nāvigandī* – die Kunst des Segelns.
    - Das **Gerundivum** richtet sich nach einem Bezugswort: *ad nāvem servandam* – um das Schiff zu retten.
    - **Mit** *esse* bedeutet es "müssen", verneint meist "nicht dürfen". Wer handeln muss, steht im **Dativus auctoris**: *Scopulus nōbīs vītandus est* – wir müssen die Klippe meiden.
    - Der **NcI** steht bei *vidērī* und Passivformen wie *dīcitur*: *Scylla saeva esse dīcitur* – Skylla soll wild sein.

    Prüfe auch die **Kasusfunktionen**:

    - **Genitiv**: *metus mortis* (Furcht vor dem Tod), *pars nautārum* (ein Teil der Seeleute), *magnī facere* (hoch schätzen)
    - **Dativ**: *nōbīs salūtī esse* (uns Rettung bringen)
    - **Ablativ**: *vītā prīvāre* (des Lebens berauben), *metū tremere* (vor Furcht zittern)
  en: |
    Between Scylla and Charybdis, every ending counts!

    - The **future participle** looks ahead: *Nāvigātūrī sumus*, we are going to sail. With *esse* it makes the **future infinitive**: *Spērō nōs victūrōs esse*, I hope that we shall win.
    - The **gerund** is a verbal noun: *ars nāvigandī*, the art of sailing.
    - The **gerundive** agrees with a noun: *ad nāvem servandam*, to save the ship.
    - With *esse* it shows **obligation**, and the **agent** is dative: *Scopulus nōbīs vītandus est*, we must avoid the rock.
    - The **nominative with infinitive** goes with *vidērī* and passives such as *dīcitur*: *Scylla saeva esse dīcitur*, Scylla is said to be savage.

    Check the **uses of the cases** too:

    - **genitive**: *metus mortis* (fear of death), *pars nautārum* (some of the sailors), *magnī facere* (to value highly)
    - **dative**: *nōbīs salūtī esse* (to be our salvation)
    - **ablative**: *vītā prīvāre* (to deprive of life), *metū tremere* (to tremble with fear)
  examples: |
    Ulixēs spērābat sē brevī(brevi) domum reditūrum esse.
    Odysseus hoffte, dass er bald nach Hause zurückkehren werde.
    Ulysses hoped that he would soon return home.

    Gubernātor artem nāvigandī bene didicit.
    Der Steuermann hat die Kunst des Segelns gut gelernt.
    The helmsman has learnt the art of sailing well.

    Nautae nāvis servandae causā mercēs(merx) in mare iēcērunt.
    Um das Schiff zu retten, warfen die Seeleute die Waren ins Meer.
    In order to save the ship, the sailors threw the goods into the sea.

    Hī scopulī nōbīs vītandī sunt.
    Diese Klippen müssen wir meiden.
    We must avoid these rocks.

    Scylla ōlim puella pulchra fuisse dīcitur.
    Skylla soll einst ein schönes Mädchen gewesen sein.
    Scylla is said to have once been a beautiful girl.

    Ducis est salūtem(salus) comitum plūrimī facere.
    Es ist die Pflicht eines Anführers, das Wohl seiner Gefährten am höchsten zu schätzen.
    It is a leader's duty to value the safety of his companions most highly.

    Ulixēs, vir magnā prūdentiā, sociīs saepe auxiliō(dat) fuit.
    Odysseus, ein Mann von großer Klugheit, war seinen Gefährten oft eine Hilfe.
    Ulysses, a man of great good sense, was often a help to his companions.
