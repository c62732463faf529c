- topic: syntax
  title: Der Ablativus absolutus mit PPP | The ablative absolute with a perfect participle
  de: |
    Der **Ablativus absolutus** (Abl. abs.) besteht aus einem **Nomen im Ablativ** und einem **Partizip**, das in KNG dazu passt: *signō datō*, *urbe captā*, *hostibus victīs*. Er heißt "losgelöst", weil sein Nomen, anders als beim Participium coniunctum, in der Regel kein Satzglied des übrigen Satzes ist. Als Ganzes ist er ein **Adverbiale**.

    Mache beim Übersetzen das Nomen zum **Subjekt** und das Partizip zum **Prädikat** eines Nebensatzes. Das PPP ist dabei **passiv** und **vorzeitig**. Für *Urbe captā mīlitēs abiērunt* hast du drei Möglichkeiten:

    - **Adverbialsatz**: Nachdem die Stadt erobert worden war, zogen die Soldaten ab.
    - **Beiordnung**: Die Stadt wurde erobert, und danach zogen die Soldaten ab.
    - **Präpositionalausdruck**: Nach der Eroberung der Stadt zogen die Soldaten ab.

    Ein Relativsatz ist nicht möglich. Hat das Subjekt des Satzes selbst gehandelt, klingt das Aktiv besser: Nachdem die Soldaten die Stadt erobert hatten, zogen sie ab.

    Die **Sinnrichtung** kann temporal (nachdem), kausal (weil) oder konzessiv (obwohl) sein. Wörter zwischen Nomen und Partizip gehören meist dazu: *urbe ā Rōmānīs captā*.
  en: |
    An **ablative absolute** is a **noun or pronoun in the ablative** with a **participle** that agrees with it: *signō datō*, *urbe captā*, *hostibus victīs*. "Absolute" means "set free": the noun normally plays no other part in the sentence. The phrase gives the circumstances of the main action.

    The perfect participle is **passive** and happens **before** the main verb. Start with "with … having been …", then improve on it. *Urbe captā mīlitēs abiērunt* becomes:

    - With the city having been captured, the soldiers left.
    - **When** the city had been captured, the soldiers left.
    - **After** the capture of the city, the soldiers left.

    Most Latin verbs have no perfect active participle, so this is also how Latin says "having captured the city". Use the active in English when the context shows that the subject did both things.

    As with other participles, the link may be **time** (when, after), **cause** (because) or **concession** (although). Words sandwiched between noun and participle usually belong to the phrase: *urbe ā Rōmānīs captā*.
  examples: |
    Cēnā(cena) parātā(parare) coquus familiam vocat.
    Nachdem das Essen zubereitet worden ist, ruft der Koch die Familie.
    When dinner has been prepared, the cook calls the family.

    Epistulā lēctā Cornēlia rīsit.
    Nachdem Cornelia den Brief gelesen hatte, lachte sie.
    Having read the letter, Cornelia laughed.

    Hīs verbīs dictīs(dicere) nūntius discessit.
    Nach diesen Worten ging der Bote weg.
    After saying these words, the messenger left.

    Ponte ab hostibus dēlētō flūmen trānsīre nōn potuimus.
    Weil die Brücke von den Feinden zerstört worden war, konnten wir den Fluss nicht überqueren.
    Because the bridge had been destroyed by the enemy, we could not cross the river.

    Duce vulnerātō mīlitēs tamen nōn fūgērunt.
    Obwohl der Anführer verwundet worden war, flohen die Soldaten nicht.
    Although their leader had been wounded, the soldiers did not flee.

    Osse inventō Fīdus in hortum cucurrit.
    Fidus fand einen Knochen und lief dann in den Garten.
    Fidus found a bone and then ran into the garden.
