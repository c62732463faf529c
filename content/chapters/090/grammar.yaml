- topic: syntax
  title: Relativsätze mit finalem Nebensinn | Relative clauses of purpose
  de: |
    Ein Relativsatz im Indikativ nennt eine Tatsache. Steht er im **Konjunktiv**, hat er meist einen **Nebensinn**: Er gibt zugleich einen Zweck, eine Folge, einen Grund oder einen Gegengrund an.

    Der **finale** Nebensinn (Zweck) ist häufig nach Verben wie *mittere*, *dēligere* und *dare*. *Quī* steht dann für *ut is*. Übersetze mit "sollen" oder "um … zu":

    - *Lēgātōs mīsit, quī pācem petīvērunt.* – Er schickte Gesandte, die um Frieden baten.
    - *Lēgātōs mīsit, quī pācem peterent.* – Er schickte Gesandte, die um Frieden bitten sollten.

    Das Relativpronomen kann in jedem Kasus stehen. Es gilt die Zeitenfolge: Konjunktiv Präsens nach einem Haupttempus, Konjunktiv Imperfekt nach einem Nebentempus.

    Vor einem Komparativ heißt *quō* mit Konjunktiv "damit umso": *quō facilius intellegās* – damit du es umso leichter verstehst.
  en: |
    A relative clause with the indicative states a fact. With the **subjunctive** it usually does more: it also gives a purpose, a result, a reason or a contrast.

    A **relative clause of purpose** is common after verbs such as *mittere*, *dēligere* and *dare*. *Quī* then stands for *ut is*, and English usually has "to":

    - *Lēgātōs mīsit, quī pācem petīvērunt.* He sent envoys, who asked for peace.
    - *Lēgātōs mīsit, quī pācem peterent.* He sent envoys to ask for peace.

    The pronoun can be in any case. The sequence of tenses applies: present subjunctive in primary sequence, imperfect in historic sequence.

    A purpose clause that contains a comparative normally begins with *quō*: *quō facilius intellegās*, so that you may understand more easily.
  examples: |
    Cornēlia Dāvum mittit, quī(qui) pānem emat.
    Cornelia schickt Davus, der Brot kaufen soll.
    Cornelia sends Davus to buy bread.

    Caesar mīlitēs relīquit, quī(qui) pontem cūstōdīrent.
    Caesar ließ Soldaten zurück, die die Brücke bewachen sollten.
    Caesar left soldiers behind to guard the bridge.

    Magister nōbīs librum dedit, quem(qui) legerēmus.
    Der Lehrer gab uns ein Buch, das wir lesen sollten.
    The teacher gave us a book to read.

    Fīdus locum quaerit, in quō(qui) os abdat.
    Fidus sucht einen Platz, um dort den Knochen zu verstecken.
    Fidus is looking for a place in which to hide his bone.

    In collem ascendimus, quō(qui) plūra videāmus.
    Wir steigen auf den Hügel, damit wir umso mehr sehen.
    We are climbing the hill so that we may see more.
- topic: syntax
  title: Konsekutiver, kausaler und konzessiver Nebensinn | Generic, causal and concessive relative clauses
  de: |
    Ein Relativsatz mit **konsekutivem** Nebensinn sagt, wie jemand beschaffen ist ("von der Art, dass"). Im Deutschen genügt meist der Indikativ. Er steht besonders nach:

    - *sunt, quī* – es gibt Leute, die
    - *nēmō est, quī* – es gibt niemanden, der; *quis est, quī* – wen gibt es, der
    - *is*, *tālis* und *tam*: *Nōn is sum, quī fugiam.* – Ich bin keiner, der flieht.
    - *dignus*, *indignus* und *idōneus*: *Dignus est, quī laudētur.* – Er verdient es, gelobt zu werden.

    Bei **kausalem** Nebensinn übersetzt du mit "weil" oder "der ja": *Fēlīx es, quī tālem amīcum habeās* – du bist glücklich, weil du einen solchen Freund hast. Das Prädikat richtet sich dabei in der Person nach dem Bezugswort.

    Bei **konzessivem** Nebensinn passt "obwohl" oder "der doch"; im Hauptsatz steht oft *tamen*.

    Die Verneinung ist in all diesen Sätzen *nōn*.
  en: |
    A **generic** relative clause has the subjunctive because it describes a type: "the sort of person who". It is close to a result clause and is common after:

    - *sunt, quī*, there are people who
    - *nēmō est, quī*, there is nobody who; *quis est, quī*, who is there who
    - *is*, *tālis* and *tam*: *Nōn is sum, quī fugiam.* I am not the sort to run away.
    - *dignus*, *indignus* and *idōneus*: *Dignus est, quī laudētur.* He deserves to be praised.

    A **causal** relative clause gives a reason, so translate *quī* as "since": *Fēlīx es, quī tālem amīcum habeās*, you are lucky, since you have such a friend. Notice that the verb takes the person of the antecedent.

    In a **concessive** relative clause *quī* means "although he", and the main clause often contains *tamen*.

    The negative in all these clauses is *nōn*.
  examples: |
    Sunt, quī(qui) canēs(canis) timeant.
    Es gibt Leute, die Hunde fürchten.
    There are people who are afraid of dogs.

    Nihil erat, quod(qui) Herculem terrēret.
    Es gab nichts, was Herkules erschreckte.
    There was nothing that frightened Hercules.

    Hic liber dignus est, quī(qui) bis legātur.
    Dieses Buch verdient es, zweimal gelesen zu werden.
    This book deserves to be read twice.

    Stultus erat corvus, quī(qui) vulpī crēderet.
    Der Rabe war dumm, weil er dem Fuchs glaubte.
    The raven was foolish, since he believed the fox.

    Lepus, quī(qui) celerrimus esset, tamen ā testūdine victus(vincere) est.
    Der Hase, der doch sehr schnell war, wurde dennoch von der Schildkröte besiegt.
    The hare, although he was very fast, was nevertheless beaten by the tortoise.
