- topic: syntax
  title: Der Ablativus absolutus mit PPA | The ablative absolute with a present participle
  de: |
    Ein Ablativus absolutus kann auch mit dem **Partizip Präsens Aktiv** gebildet werden. Es endet dann im Singular auf **-nte** und im Plural auf **-ntibus**, und zwar in allen drei Genera: *mātre vocante*, *puerīs lūdentibus*.

    Mit dem PPA ist der Abl. abs. **aktiv** und **gleichzeitig**. Das Nomen im Ablativ handelt also selbst, und im deutschen Nebensatz steht dieselbe Zeitstufe wie im Hauptsatz. Vergleiche:

    - *Duce vocante mīlitēs vēnērunt* – **Als** der Anführer **rief**, kamen die Soldaten.
    - *Duce vocātō mīlitēs vēnērunt* – **Nachdem** der Anführer **gerufen worden war**, kamen die Soldaten.

    Als Einleitung passen "während", "als" oder "wenn", je nach Sinn auch "weil" oder "obwohl". Das Partizip kann ein eigenes Objekt haben: *patre epistulam legente* – während der Vater den Brief liest.

    Manche Wendungen gibst du am besten freier wieder:

    - *deīs adiuvantibus* – mit Hilfe der Götter
    - *rēge iubente* – auf Befehl des Königs
    - *nūllō resistente* – ohne dass jemand Widerstand leistet
  en: |
    An ablative absolute can also be made with the **present participle**. It then ends in **-nte** in the singular and **-ntibus** in the plural, in all three genders: *mātre vocante*, *puerīs lūdentibus*.

    This kind is **active** and happens **at the same time** as the main verb. The noun in the ablative does the action, and you take the tense from the main verb. Compare:

    - *Duce vocante mīlitēs vēnērunt*: **as** the leader **was calling**, the soldiers came.
    - *Duce vocātō mīlitēs vēnērunt*: **after** the leader **had been called**, the soldiers came.

    Start with "with the leader calling", then try "while", "as" or "when", or, if the sense requires it, "because" or "although". The participle can have its own object: *patre epistulam legente*, while the father is reading the letter.

    Some phrases are best translated more freely:

    - *deīs adiuvantibus*, with the help of the gods
    - *rēge iubente*, on the king's orders
    - *nūllō resistente*, without anyone resisting
  examples: |
    Coquō dormiente Fīdus cāseum rapit.
    Während der Koch schläft, schnappt sich Fidus den Käse.
    While the cook is sleeping, Fidus snatches the cheese.

    Puerīs lūdentibus māter epistulam scrībēbat.
    Während die Jungen spielten, schrieb die Mutter einen Brief.
    While the boys were playing, their mother was writing a letter.

    Avō fābulam nārrante omnēs tacent.
    Wenn der Großvater eine Geschichte erzählt, schweigen alle.
    When the grandfather is telling a story, everyone is silent.

    Tempestāte īnstante nautae in portū mānsērunt.
    Weil ein Sturm drohte, blieben die Seeleute im Hafen.
    Because a storm was threatening, the sailors stayed in the harbour.

    Magistrō clāmante Quīntus tamen dormiēbat.
    Obwohl der Lehrer schrie, schlief Quintus.
    Although the teacher was shouting, Quintus was asleep.

    Nūllō(nullus) resistente hostēs oppidum intrāvērunt.
    Ohne dass jemand Widerstand leistete, betraten die Feinde die Stadt.
    The enemy entered the town without anyone resisting.
