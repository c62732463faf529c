- topic: conjugation
  title: Das Plusquamperfekt | The pluperfect tense
  tables: [convocare plup, fallere plup, esse plup]
  de: |
    Das **Plusquamperfekt** bezeichnet, was schon geschehen war, bevor etwas anderes in der Vergangenheit geschah. Es drückt also **Vorzeitigkeit** aus: *Flēbat, quod pilam āmīserat* – er weinte, weil er den Ball verloren hatte.

    Alle Konjugationen bilden es gleich. An den **Perfektstamm** treten **-eram, -erās, -erat, -erāmus, -erātis, -erant**; das sieht aus wie das Imperfekt von *esse*:

    - *vocāvī* → *vocāv**eram*** (ich hatte gerufen)
    - *mīsī* → *mīs**eram*** (ich hatte geschickt)
    - *fuī* → *fu**eram*** (ich war gewesen)
    - *iī* → *i**eram*** (ich war gegangen)

    Im Deutschen brauchst du je nach Verb "hatte" oder "war".

    Schau genau hin: *vocāvērunt* ist Perfekt, *vocāverant* Plusquamperfekt. Und denk daran: Nach *postquam* und *ubi* steht im Lateinischen gewöhnlich das Perfekt, auch wenn du mit dem Plusquamperfekt übersetzt.
  en: |
    The **pluperfect** tells you what **had** already happened before something else in the past: *Flēbat, quod pilam āmīserat*, he was crying because he had lost the ball.

    All conjugations form it in the same way. Take the **perfect stem** and add **-eram, -erās, -erat, -erāmus, -erātis, -erant**, which look just like the imperfect of *esse*:

    - *vocāvī* → *vocāv**eram*** (I had called)
    - *mīsī* → *mīs**eram*** (I had sent)
    - *fuī* → *fu**eram*** (I had been)
    - *iī* → *i**eram*** (I had gone)

    Look closely at the third person plural: *vocāvērunt* is perfect, "they called", while *vocāverant* is pluperfect, "they had called".

    Remember that after *postquam* and *ubi* Latin normally uses the perfect, even where English says "had".
  examples: |
    Cōnsul cīvēs convocāverat.
    Der Konsul hatte die Bürger zusammengerufen.
    The consul had called the citizens together.

    Epistulam, quam(qui) mīserās, libenter lēgī(legere).
    Den Brief, den du geschickt hattest, habe ich gern gelesen.
    I enjoyed reading the letter that you had sent.

    Ad lītus cucurrimus, sed nautae iam abierant.
    Wir liefen zum Strand, aber die Seeleute waren schon weggegangen.
    We ran to the shore, but the sailors had already left.

    Numquam anteā Rōmae fueram.
    Ich war nie zuvor in Rom gewesen.
    I had never been in Rome before.

    Laetī erāmus, quia Fīdum invēnerāmus.
    Wir waren froh, weil wir Fidus gefunden hatten.
    We were happy because we had found Fidus.
