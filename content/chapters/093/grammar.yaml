- topic: syntax
  title: Der Modus in Kausal- und Konzessivsätzen | Mood in causal and concessive clauses
  de: |
    **Kausalsätze** mit *quod*, *quia* und *quoniam* stehen im **Indikativ**, wenn der Sprecher den Grund als Tatsache nennt. Der **Konjunktiv** zeigt, dass er nur die Begründung eines anderen wiedergibt (obliquer Konjunktiv):

    - *Queritur, quod aeger est.* – Er klagt, weil er krank ist.
    - *Queritur, quod aeger sit.* – Er klagt, weil er krank sei.

    Kausales *cum* hat den Konjunktiv, meist auch *quippe quī* (da er ja). *Nam*, *namque* und *etenim* (denn) leiten dagegen Hauptsätze ein.

    In **Konzessivsätzen** hängt der Modus von der Subjunktion ab:

    - **Indikativ** nach *quamquam*, *etsī* und *tametsī* (obwohl)
    - **Konjunktiv** nach *cum* (obwohl) und *quamvīs* (wenn auch noch so)

    Auch *dummodo* (wenn nur) verlangt den Konjunktiv. Weil darin ein Wunsch steckt, wird es mit *nē* verneint.
  en: |
    **Causal clauses** with *quod*, *quia* and *quoniam* have the **indicative** when the writer gives the reason as a fact. The **subjunctive** shows that it is only an **alleged reason**, somebody else's view:

    - *Queritur, quod aeger est.* He complains because he is ill.
    - *Queritur, quod aeger sit.* He complains because, he says, he is ill.

    Causal *cum* takes the subjunctive, and so does *quippe quī*, "since he", as a rule. *Nam*, *namque* and *etenim*, "for", introduce main clauses instead.

    In **concessive clauses** the mood depends on the conjunction:

    - **indicative** after *quamquam*, *etsī* and *tametsī*, "although"
    - **subjunctive** after *cum*, "although", and *quamvīs*, "however much"

    *Dummodo*, "provided that", also needs the subjunctive. Because it contains a wish, its negative is *nē*.
  examples: |
    Domī manēmus, quia via perīculōsa est.
    Wir bleiben zu Hause, weil der Weg gefährlich ist.
    We are staying at home because the road is dangerous.

    Sōcratēs accūsātus est, quod(quod-because) adulēscentēs corrumperet.
    Sokrates wurde angeklagt, weil er die jungen Männer verderbe.
    Socrates was accused on the grounds that he was corrupting the young men.

    Tametsī fessī sumus, tamen pergimus.
    Obwohl wir müde sind, ziehen wir dennoch weiter.
    Even though we are tired, we are still going on.

    Quamvīs(quamvis) celeriter currās, Fīdum nōn capiēs.
    Wenn du auch noch so schnell läufst, du wirst Fidus nicht fangen.
    However fast you run, you will not catch Fidus.

    Lūdite, puerī, dummodo nē avum excitētis!
    Spielt nur, Jungen, wenn ihr bloß den Großvater nicht weckt!
    Play, boys, provided that you do not wake your grandfather!
- topic: syntax
  title: Der Modus in Temporalsätzen | Mood in time clauses
  de: |
    Gibt ein **Temporalsatz** nur die Zeit an, steht er im **Indikativ**: so nach *postquam*, *ubi* und *simulatque*, nach *dum* (während, mit Präsens) und nach *quamdiū* (solange). Das erzählende *cum* hat dagegen den Konjunktiv.

    Beide Modi kommen nach *antequam* und *priusquam* (bevor) sowie nach *dum*, *dōnec* und *quoad* (bis) vor. Der **Indikativ** nennt eine Tatsache. Der **Konjunktiv** zeigt meist, dass jemand auf etwas **wartet** oder einer Sache **zuvorkommt**:

    - *Mānsit, dōnec vēnī.* – Er blieb, bis ich kam.
    - *Exspectāvit, dum venīrem.* – Er wartete darauf, dass ich käme.
    - *Abiit, priusquam respondī.* – Er ging, bevor ich antwortete.
    - *Abiit, priusquam respondērem.* – Er ging, bevor ich antworten konnte.

    *Priusquam* und *antequam* können getrennt stehen: *Prius abiit, quam respondērem.*
  en: |
    A **time clause** that simply says when something happens has the **indicative**: after *postquam*, *ubi* and *simulatque*, after *dum*, "while" (with the present), and after *quamdiū*, "as long as". Narrative *cum*, however, takes the subjunctive.

    Both moods are found after *antequam* and *priusquam*, "before", and after *dum*, *dōnec* and *quoad*, "until". The **indicative** states a fact. The **subjunctive** usually shows that something is **awaited** or **forestalled**:

    - *Mānsit, dōnec vēnī.* He stayed until I came.
    - *Exspectāvit, dum venīrem.* He waited for me to come.
    - *Abiit, priusquam respondī.* He left before I answered.
    - *Abiit, priusquam respondērem.* He left before I could answer.

    *Priusquam* and *antequam* can be split: *Prius abiit, quam respondērem.*
  examples: |
    Quamdiū Rōmae fuimus, cotīdiē in forum iimus.
    Solange wir in Rom waren, gingen wir täglich auf das Forum.
    As long as we were in Rome, we went to the forum every day.

    Fīdus lātrāvit, quoad Dāvus iānuam aperuit.
    Fidus bellte, bis Davus die Tür öffnete.
    Fidus barked until Davus opened the door.

    Nautae exspectābant, dum tempestās dēsineret.
    Die Seeleute warteten darauf, dass der Sturm aufhörte.
    The sailors were waiting for the storm to stop.

    Antequam Arīciam vēnimus, multa oppida vīdimus.
    Bevor wir nach Aricia kamen, sahen wir viele Städte.
    Before we came to Aricia, we saw many towns.

    Mūs effūgit, priusquam Fīdus eum caperet.
    Die Maus entkam, bevor Fidus sie fangen konnte.
    The mouse escaped before Fidus could catch it.
