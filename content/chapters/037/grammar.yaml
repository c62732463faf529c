- topic: conjugation
  title: Das Futur I auf -bō | The future in -bō
  tables: [confirmare fut, complere fut, esse fut, ire fut]
  de: |
    Das **Futur I** sagt, was geschehen wird. In der **a- und e-Konjugation** erkennst du es am Tempuszeichen **-b-**. An den Präsensstamm treten **-bō, -bis, -bit, -bimus, -bitis, -bunt**:

    - *vocā**bō*** – ich werde rufen
    - *vidē**bunt*** – sie werden sehen

    Genauso gehen *īre* und seine Komposita: *ībō*, *redībis*.

    Das Futur von *esse* lautet *erō, eris, erit, erimus, eritis, erunt*. Es steckt auch in den Komposita: *aderō*, *poterō*, *prōderō*. Bei *prōdesse* steht das d nur vor einem Vokal: *prōdest*, aber *prōsum*.

    Oft unterscheidet nur ein Vokal das Futur vom Imperfekt: *vocābit* (er wird rufen) und *vocābat* (er rief), *erunt* und *erant*.

    Im Deutschen genügt für die Zukunft häufig das Präsens: "Morgen gehe ich." Das Lateinische ist genauer und setzt das Futur: *Crās ībō*.
  en: |
    The **future tense** says what will happen. Verbs of the **first and second conjugations** add **-bō, -bis, -bit, -bimus, -bitis, -bunt** to the present stem:

    - *vocā**bō***, I shall call
    - *vidē**bunt***, they will see

    *Īre* and its compounds do the same: *ībō*, *redībis*.

    The future of *esse* is *erō, eris, erit, erimus, eritis, erunt*. You can see it in the compounds too: *aderō*, *poterō*, *prōderō*. *Prōdesse* keeps its d only before a vowel: *prōdest*, but *prōsum*.

    Often a single vowel separates the future from the imperfect: compare *vocābit* (he will call) with *vocābat* (he was calling), and *erunt* with *erant*.

    English can use a present tense for the future, as in "I am going tomorrow". Latin is more exact and uses the future: *Crās ībō*.
  examples: |
    Hodiē labōrāmus, crās ambulābimus.
    Heute arbeiten wir, morgen werden wir spazieren gehen.
    Today we are working; tomorrow we shall go for a walk.

    Mox Rōmam vidēbitis.
    Bald werdet ihr Rom sehen.
    Soon you will see Rome.

    Semper amīcus tuus erō.
    Ich werde immer dein Freund sein.
    I shall always be your friend.

    Quandō domum redībis?
    Wann wirst du nach Hause zurückkehren?
    When will you return home?

    Heri Fīdus lātrābat, crās quoque lātrābit.
    Gestern bellte Fidus, auch morgen wird er bellen.
    Yesterday Fidus was barking, and tomorrow he will bark too.

    Hostēs urbem capere nōn poterunt.
    Die Feinde werden die Stadt nicht einnehmen können.
    The enemy will not be able to capture the city.
