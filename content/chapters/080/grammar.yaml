- topic: conjugation
  title: Rückblick auf Formiae | Looking back on Formiae
  tables: [conari pres, sequi pres, audere perf, fieri pres, quidam]
  de: |
    Piraten in Sicht! Damit kaufst du dich frei:

    - **Indirekte Fragen** stehen im Konjunktiv und folgen der Zeitenfolge: *Rogat, quis sim*; *rogāvit, quis essem*. *Num* heißt "ob", *utrum* … *an* "ob … oder".
    - **Deponentien** haben passive Formen, aber aktive Bedeutung: *sequitur* – er folgt, *secūtus* – nachdem er gefolgt ist, *sequere!* – folge!
    - *Ūtī*, *fruī*, *fungī*, *potīrī* und *vēscī* haben ihr Objekt im **Ablativ**.
    - **Semideponentien** wechseln im Perfekt die Form: *audeō*, *ausus sum*.
    - *Fierī* heißt "werden", "geschehen" oder "gemacht werden".
    - Aus dem **doppelten Akkusativ** wird im Passiv ein **doppelter Nominativ**: *Eum ducem creant*; *is dux creātur*.

    Halte die **Pronomina** auseinander: *aliquis* (irgendjemand), *quīdam* (ein gewisser), *quisquam* (jemand, im verneinten Satz), *quisque* (jeder), *uterque* (beide), *quīcumque* und *quisquis* (wer auch immer).
  en: |
    Pirates ahead! Here is your ransom:

    - **Indirect questions** take the subjunctive and follow the sequence of tenses: *Rogat, quis sim*; *rogāvit, quis essem*. *Num* is "whether", and *utrum* … *an* "whether … or".
    - **Deponent verbs** are passive in form but active in meaning: *sequitur*, he follows; *secūtus*, having followed; *sequere!* follow!
    - *Ūtī*, *fruī*, *fungī*, *potīrī* and *vēscī* take the **ablative**.
    - **Semi-deponents** change to passive forms in the perfect: *audeō*, *ausus sum*.
    - *Fierī* means "become", "happen" or "be made".
    - A **double accusative** turns into a **double nominative** in the passive: *Eum ducem creant*; *is dux creātur*.

    Keep the **pronouns** apart: *aliquis* (someone), *quīdam* (a certain), *quisquam* (anyone, after a negative), *quisque* (each), *uterque* (both), *quīcumque* and *quisquis* (whoever).
  examples: |
    Nautae nesciēbant, utrum(utrum) mercātōrēs an pīrātae appropinquārent.
    Die Seeleute wussten nicht, ob sich Kaufleute oder Piraten näherten.
    The sailors did not know whether merchants or pirates were approaching.

    Praedōnēs nāvem quandam persecūtī mercibus potītī sunt.
    Nachdem die Räuber ein Schiff verfolgt hatten, bemächtigten sie sich der Waren.
    Having pursued a certain ship, the robbers took possession of the goods.

    Pīrātae minābantur, neque quisquam resistere ausus est.
    Die Piraten drohten, und niemand wagte, Widerstand zu leisten.
    The pirates were making threats, and nobody dared to resist.

    Quīcumque audācissimus erat, dux fīēbat(fieri).
    Wer auch immer der Kühnste war, wurde Anführer.
    Whoever was the boldest became the leader.

    Ūtere aliquō dolō, ut ēvādās!
    Gebrauche irgendeine List, um zu entkommen!
    Use some trick to escape!

    Uterque captīvus sē fēlīcem arbitrābātur.
    Beide Gefangenen hielten sich für glücklich.
    Both prisoners considered themselves lucky.
