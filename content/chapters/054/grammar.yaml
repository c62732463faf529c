- topic: syntax
  title: Der nominale Ablativus absolutus | The ablative absolute without a participle
  de: |
    Weil *esse* kein Partizip Präsens hat, gibt es den Ablativus absolutus auch **ohne Partizip**. An dessen Stelle steht ein zweites **Substantiv** oder ein **Adjektiv** im Ablativ. Dieser **nominale Abl. abs.** ist **gleichzeitig**. Denke dir eine Form von "sein" dazu: *Cicerōne cōnsule* – als Cicero Konsul war. Eleganter ist meist ein Präpositionalausdruck.

    Das Substantiv nennt eine Rolle, ein Amt oder ein Lebensalter:

    - *Hannibale duce* – unter Hannibals Führung
    - *patre auctōre* – auf Rat oder Veranlassung des Vaters
    - *Rōmulō rēge* – unter der Herrschaft des Romulus
    - *deīs testibus* – mit den Göttern als Zeugen
    - *mē puerō* – in meiner Kindheit

    Häufige Wendungen mit Adjektiv sind:

    - *mātre invītā* – gegen den Willen der Mutter
    - *rēge vīvō* – zu Lebzeiten des Königs
    - *dominō ignārō* – ohne Wissen des Herrn
    - *tē absente* – in deiner Abwesenheit

    So gaben die Römer auch das Jahr an, nämlich mit den Namen der beiden Konsuln: *Cicerōne et Antōniō cōnsulibus* ist das Jahr 63 v. Chr.
  en: |
    Since *esse* has no present participle, an ablative absolute can also come **without a participle**. A second **noun** or an **adjective** in the ablative takes its place, and you supply "being": *Cicerōne cōnsule*, "Cicero being consul", that is, when Cicero was consul. The phrase is true **at the same time** as the main verb.

    The noun names a role, an office or a time of life:

    - *Hannibale duce*, under Hannibal's leadership
    - *patre auctōre*, at the father's suggestion
    - *Rōmulō rēge*, in the reign of Romulus
    - *deīs testibus*, with the gods as witnesses
    - *mē puerō*, when I was a boy

    These phrases with adjectives are common:

    - *mātre invītā*, against the mother's wishes
    - *rēge vīvō*, in the king's lifetime
    - *dominō ignārō*, without the master's knowledge
    - *tē absente*, in your absence

    The Romans dated their years in this way, by naming the two consuls: *Cicerōne et Antōniō cōnsulibus* is the year 63 BC.
  examples: |
    Fīdō duce viam domum invēnimus.
    Unter der Führung von Fidus fanden wir den Weg nach Hause.
    With Fidus as our guide, we found the way home.

    Cicerōne cōnsule(consul) cīvitās in magnō perīculō erat.
    Unter Ciceros Konsulat war der Staat in großer Gefahr.
    In Cicero's consulship the state was in great danger.

    Medicō auctōre avus cotīdiē ambulat.
    Auf Rat des Arztes geht der Großvater täglich spazieren.
    On the doctor's advice, the grandfather goes for a walk every day.

    Mē puerō hīc silva erat.
    In meiner Kindheit war hier ein Wald.
    When I was a boy, there was a wood here.

    Cornēliā invītā(invitus) Fīdus in lectō dormit.
    Gegen Cornelias Willen schläft Fidus im Bett.
    Against Cornelia's wishes, Fidus sleeps in the bed.

    Hannibale vīvō(vivus) Rōmānī numquam sine(sine) metū erant.
    Zu Hannibals Lebzeiten waren die Römer nie ohne Furcht.
    While Hannibal was alive, the Romans were never without fear.
