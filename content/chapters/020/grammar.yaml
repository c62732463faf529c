- topic: conjugation
  title: Das v- und u-Perfekt | The perfect in -vī and -uī
  tables: [amare perf, monere perf, esse perf]
  de: |
    Das **Perfekt** berichtet, was geschehen und abgeschlossen ist. Es besteht aus dem **Perfektstamm** und eigenen Endungen, die in allen Konjugationen gleich sind: *-ī, -istī, -it, -imus, -istis, -ērunt*.

    - Das **v-Perfekt** bilden die meisten Verben der a- und i-Konjugation: *amāvī*, *audīvī*. Merke auch *petīvī*, *cupīvī*, *flēvī* und *quaesīvī* (zu *quaerere*).
    - Das **u-Perfekt** bilden viele Verben der e-Konjugation und einige andere: *monuī*, *coluī*, *rapuī*, *aperuī*, *posuī* (zu *pōnere*).
    - Zu *esse* gehört *fuī*, zu *posse* gehört *potuī*.

    Lerne die 1. Person Singular Perfekt ab jetzt als **Stammform** mit.

    Das Perfekt ist das lateinische **Erzähltempus**. In Erzählungen übersetzt du es mit dem Präteritum (*clāmāvit* – er rief), in Gesprächen meist mit dem Perfekt (er hat gerufen).

    Nach *postquam* (nachdem) steht im Lateinischen Perfekt, im Deutschen aber Plusquamperfekt: *postquam clāmāvit* – nachdem er gerufen hatte.
  en: |
    The **perfect tense** describes a completed action. *Clāmāvit* means "he shouted" or "he has shouted"; questions and negatives often need "did".

    It is made from the **perfect stem** and a set of endings shared by all conjugations: *-ī, -istī, -it, -imus, -istis, -ērunt*.

    - Most first and fourth conjugation verbs have a stem in **v**: *amāvī*, *audīvī*. Note also *petīvī*, *cupīvī*, *flēvī* and *quaesīvī* (from *quaerere*).
    - Many second conjugation verbs, and some others, have a stem in **u**: *monuī*, *coluī*, *rapuī*, *aperuī*, *posuī* (from *pōnere*).
    - The perfect of *esse* is *fuī*, and that of *posse* is *potuī*.

    From now on, learn the perfect as one of each verb's **principal parts**. Take off its *-ī* to find the stem.

    *Postquam* (after) takes the perfect, where English often prefers "had": *postquam clāmāvit*, "after he had shouted".
  examples: |
    Fīdum vocāvī, sed is nōn pāruit.
    Ich habe Fidus gerufen, aber er hat nicht gehorcht.
    I called Fidus, but he did not obey.

    Ubi heri fuistī, Quīnte?
    Wo bist du gestern gewesen, Quintus?
    Where were you yesterday, Quintus?

    Fābulam pulchram audīvimus.
    Wir haben eine schöne Geschichte gehört.
    We have heard a beautiful story.

    Cūr tam diū tacuistis?
    Warum habt ihr so lange geschwiegen?
    Why were you silent for so long?

    Postquam magister intrāvit, discipulī librōs aperuērunt.
    Nachdem der Lehrer eingetreten war, öffneten die Schüler ihre Bücher.
    After the teacher had come in, the pupils opened their books.

    Propter clāmōrem dormīre nōn potuī.
    Wegen des Lärms konnte ich nicht schlafen.
    I could not sleep because of the noise.
