- topic: syntax
  title: "Wiederholung: Perfekt, AcI, Pronomen | Recap: perfect, indirect statement, pronouns"
  tables: [is, vincere perf]
  de: |
    **Adjektive auf -er** behalten ihr e (*miser, misera*) oder verlieren es (*pulcher, pulchra*). Adjektive können auch als Substantive stehen: *multī* – viele, *multa* – vieles. Die Komposita *adesse*, *abesse* und *dēesse* konjugierst du wie *esse*.

    Das **Perfekt** hat die Endungen *-ī, -istī, -it, -imus, -istis, -ērunt*, sein Infinitiv endet auf *-isse*. Der Perfektstamm entsteht

    - mit v oder u: *amāvī*, *monuī*
    - mit s: *mānsī*, *rēxī*
    - durch Dehnung: *vīdī*, *fēcī*
    - durch Reduplikation: *cucurrī*, *dedī*
    - ohne Veränderung: *dēfendī*

    Den **AcI** übersetzt du meist mit einem dass-Satz: Der Akkusativ wird zum Subjekt, der Infinitiv zum Prädikat. Der Infinitiv Präsens ist **gleichzeitig**, der Infinitiv Perfekt **vorzeitig**.

    Die **reflexiven** Formen *sē*, *sibi* und *suus* weisen auf das Subjekt zurück, im AcI oft auf das des übergeordneten Satzes. *Is, ea, id* und der Genitiv *eius* meinen jemand anderen.
  en: |
    **Adjectives in -er** either keep their e (*miser, misera*) or drop it (*pulcher, pulchra*). Adjectives can also work as nouns: *multī*, many people; *multa*, many things. The compounds *adesse*, *abesse* and *dēesse* go like *esse*.

    The **perfect** has the endings *-ī, -istī, -it, -imus, -istis, -ērunt*, and its infinitive ends in *-isse*. Its stem may

    - add v or u: *amāvī*, *monuī*
    - add s: *mānsī*, *rēxī*
    - lengthen the vowel: *vīdī*, *fēcī*
    - reduplicate: *cucurrī*, *dedī*
    - stay unchanged: *dēfendī*

    Translate an **indirect statement** with "that": the accusative becomes the subject and the infinitive its verb. A present infinitive shows the **same time** as the main verb, and a perfect infinitive an **earlier time**.

    The **reflexives** *sē*, *sibi* and *suus* point back to the subject; in an indirect statement this is often the subject of the main verb. *Is, ea, id* and its genitive *eius* mean someone else.
  examples: |
    Pāstōrēs miserī auxilium petīvērunt, et Herculēs eīs adfuit.
    Die unglücklichen Hirten baten um Hilfe, und Herkules stand ihnen bei.
    The unhappy shepherds asked for help, and Hercules stood by them.

    Fīdus leporem vīdit, surrēxit, in agrum cucurrit.
    Fidus sah einen Hasen, stand auf und rannte auf das Feld.
    Fidus saw a hare, got up and ran into the field.

    Nūntius dīcit leōnem in spēluncā iacēre.
    Der Bote sagt, dass der Löwe in der Höhle liegt.
    The messenger says that the lion is lying in the cave.

    Cōnstat Rōmulum Rōmam condidisse.
    Es ist bekannt, dass Romulus Rom gegründet hat.
    It is well known that Romulus founded Rome.

    Corvus sēnsit sē cāseum suum āmīsisse.
    Der Rabe merkte, dass er seinen Käse verloren hatte.
    The raven noticed that he had lost his cheese.

    Rēx Herculem ad sē vocāvit, quamquam virtūtem eius timuit.
    Der König rief Herkules zu sich, obwohl er dessen Tapferkeit fürchtete.
    The king summoned Hercules, although he feared his courage.
