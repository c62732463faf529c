- topic: syntax
  title: Korrelativa | Correlatives
  de: |
    **Korrelativa** sind Wortpaare, die aufeinander verweisen. Das Wort mit *t-* bedeutet "so …", sein Partner mit *qu-* heißt dann einfach **"wie"**:

    - *tam … quam*: so … wie
    - *tantus … quantus*: so groß … wie
    - *tantum … quantum*: so viel … wie
    - *tālis … quālis*: so (beschaffen) … wie
    - *tot … quot*: so viele … wie
    - *totiēns … quotiēns*: so oft … wie

    Mit Komparativen bedeuten *quō … eō* und *quantō … tantō* "je … desto".

    Der Teil mit *qu-* kann vorangehen, und ein gemeinsames Prädikat steht meist nur einmal: *Quālis dominus, tālis est canis.* Die deklinierbaren Wörter erhalten ihren Kasus jeweils aus dem eigenen Satz: *Praeda tanta est, quantam spērāvimus.*
  en: |
    **Correlatives** are pairs of words that answer each other. The word in *t-* carries the meaning, and its partner in *qu-* is then simply **"as"**:

    - *tam … quam*: as … as
    - *tantus … quantus*: as great … as
    - *tantum … quantum*: as much … as
    - *tālis … quālis*: such … as
    - *tot … quot*: as many … as
    - *totiēns … quotiēns*: as often … as

    With comparatives, *quō … eō* and *quantō … tantō* mean "the more … the more".

    The *qu-* half may come first, and a shared verb usually appears only once: *Quālis dominus, tālis est canis.* Each word that declines takes its case from its own clause: *Praeda tanta est, quantam spērāvimus.*
  examples: |
    Fīdus tam fortis est quam(quam) leō.
    Fidus ist so tapfer wie ein Löwe.
    Fidus is as brave as a lion.

    Quālis dominus, tālis est canis(canis).
    Wie der Herr, so ist der Hund.
    As the master is, so is the dog.

    Tot librōs habeō, quot legere possum.
    Ich habe so viele Bücher, wie ich lesen kann.
    I have as many books as I can read.

    Praeda tanta est, quantam spērāvimus.
    Die Beute ist so groß, wie wir gehofft haben.
    The booty is as great as we hoped.

    Quantō(quanto) plūra discimus, tantō(tanto) plūra quaerimus.
    Je mehr wir lernen, desto mehr fragen wir.
    The more we learn, the more we ask.
- topic: syntax
  title: Vergleichssätze | Comparison clauses
  de: |
    Ein **Vergleichssatz** (Komparativsatz) steht im **Indikativ**, wenn er mit etwas Wirklichem vergleicht:

    - *ut*, *sīcut*, *velut* oder *quemadmodum* heißt "wie"; im Hauptsatz steht oft *ita* oder *sīc*.
    - Nach Wörtern der Gleichheit und Verschiedenheit heißt *atque* oder *ac* **"wie"** oder **"als"**: *aequē ac* und *perinde ac* (ebenso wie), *īdem ac* (derselbe wie), *aliter ac* (anders als).

    Ist der Vergleich **nur gedacht**, steht der **Konjunktiv**. *Quasi*, *tamquam (sī)*, *velut sī* und *perinde ac sī* bedeuten **"als ob"**. Das Lateinische folgt dabei meist der Zeitenfolge, das Deutsche nimmt gern den Konjunktiv II: *Clāmat, quasi in perīculō sit.* – Er schreit, als ob er in Gefahr wäre.

    Auch nach Komparativ und *quam ut* steht der Konjunktiv: *Prūdentior est, quam ut hoc crēdat.* – Er ist zu klug, um das zu glauben.
  en: |
    A **comparison clause** has the **indicative** when it compares something with a fact:

    - *ut*, *sīcut*, *velut* or *quemadmodum* means "as"; the main clause often has *ita* or *sīc*.
    - After words of likeness and difference, *atque* or *ac* means **"as"** or **"than"**: *aequē ac* and *perinde ac* (just as), *īdem ac* (the same as), *aliter ac* (otherwise than).

    An **imaginary** comparison has the **subjunctive**. *Quasi*, *tamquam (sī)*, *velut sī* and *perinde ac sī* all mean **"as if"**. Latin normally follows the sequence of tenses here, while English uses "were" or "had": *Clāmat, quasi in perīculō sit.* He shouts as if he were in danger.

    A comparative with *quam ut* and the subjunctive means **"too … to"**: *Prūdentior est, quam ut hoc crēdat.* He is too sensible to believe this.
  examples: |
    Ut corpus cibō alitur, ita animus librīs.
    Wie der Körper durch Speise genährt wird, so der Geist durch Bücher.
    As the body is nourished by food, so is the mind by books.

    Rēs aliter ēvēnit, ac putāveram.
    Die Sache ging anders aus, als ich gedacht hatte.
    The matter turned out otherwise than I had thought.

    Fīdus lātrat, quasi fūr in hortō sit.
    Fidus bellt, als ob ein Dieb im Garten wäre.
    Fidus is barking as if there were a thief in the garden.

    Mārcus pallidus erat, velut sī mōnstrum vīdisset.
    Marcus war blass, als ob er ein Ungeheuer gesehen hätte.
    Marcus was pale, as if he had seen a monster.

    Saxum gravius est, quam(quam) ut tollī possit.
    Der Felsblock ist zu schwer, als dass man ihn heben könnte.
    The rock is too heavy to be lifted.
