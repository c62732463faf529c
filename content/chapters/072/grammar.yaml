- topic: syntax
  title: Rückblick auf Minturnae | Looking back on Minturnae
  tables: [superare pres subj, vincere pres subj, vincere impf subj, vincere perf subj, vincere plup subj, esse pres subj]
  de: |
    Der Drache schläft nie! Halte deine vier **Konjunktive** bereit: Präsens *superet* und *vincat*, Imperfekt *vinceret*, Perfekt *vīcerit*, Plusquamperfekt *vīcisset*.

    Im **Hauptsatz** bezeichnen sie:

    - **Aufforderung** und **Wunsch**: *Pugnēmus!* – Lasst uns kämpfen! *Utinam vincat!* – Hoffentlich siegt er!
    - **Verbot**: *Nē fūgeris!* – Flieh nicht!
    - **Irrealis**: *Sī pugnāret, vinceret* – wenn er kämpfte, würde er siegen. *Sī pugnāvisset, vīcisset* – wenn er gekämpft hätte, hätte er gesiegt.

    In diesen **Nebensätzen** übersetzt du meist mit dem Indikativ:

    - **Final- und Begehrsatz**: *ut* (damit, dass), verneint *nē*
    - **Konsekutivsatz**: *ut* (sodass), verneint *ut nōn*, oft nach *tam*, *tantus* oder *adeō*
    - *cum*: als, nachdem; weil; obwohl

    Denke an die **Zeitenfolge**: Nach einem Haupttempus steht der Konjunktiv Präsens oder Perfekt, nach einem Nebentempus in der Regel der Konjunktiv Imperfekt oder Plusquamperfekt.
  en: |
    The dragon never sleeps! Have your four **subjunctives** ready: present *superet* and *vincat*, imperfect *vinceret*, perfect *vīcerit*, pluperfect *vīcisset*.

    In a **main clause** they express:

    - **exhortations** and **wishes**: *Pugnēmus!* Let us fight! *Utinam vincat!* May he win!
    - **prohibitions**: *Nē fūgeris!* Do not run away!
    - **unreal conditions**: *Sī pugnāret, vinceret*, if he were fighting, he would be winning. *Sī pugnāvisset, vīcisset*, if he had fought, he would have won.

    You also know these **subordinate clauses**:

    - **purpose** and **indirect command**: *ut*, negative *nē*
    - **result**: *ut*, negative *ut nōn*, often after *tam*, *tantus* or *adeō*
    - *cum*: when, since, although

    Remember the **sequence of tenses**: a primary main verb is followed by the present or perfect subjunctive, and a historic one normally by the imperfect or pluperfect.
  examples: |
    Pellem auream petāmus! Nē dracōnem timueritis!
    Lasst uns das Goldene Vlies holen! Fürchtet den Drachen nicht!
    Let us fetch the Golden Fleece! Do not fear the dragon!

    Sī dracō dormīret, in perīculō nōn essēmus.
    Wenn der Drache schliefe, wären wir nicht in Gefahr.
    If the dragon were asleep, we would not be in danger.

    Nisi gubernātor scopulōs vīdisset, naufragium fēcissēmus.
    Wenn der Steuermann die Klippen nicht gesehen hätte, hätten wir Schiffbruch erlitten.
    If the helmsman had not seen the rocks, we would have been shipwrecked.

    Iāsōn Mēdēam obsecrat, ut sē adiuvet.
    Jason fleht Medea an, ihm zu helfen.
    Jason begs Medea to help him.

    Dracō tantōs dentēs habēbat, ut nēmō accēdere audēret.
    Der Drache hatte so große Zähne, dass niemand heranzutreten wagte.
    The dragon had such big teeth that nobody dared to approach.

    Cum(cum-when) nāvem cōnscendissent, ancoram sustulērunt.
    Nachdem sie das Schiff bestiegen hatten, lichteten sie den Anker.
    When they had boarded the ship, they raised the anchor.
