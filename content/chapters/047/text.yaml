title: Librī Sibyllīnī | Die Sibyllinischen Bücher | The Sibylline books
laterWords: [anus, trecenti]
sentences: |
  Septem rēgēs(nom) Rōmae(loc) fuērunt; quōrum(qui m) ultimus, Tarquinius Superbus, quīnque et vīgintī annōs rēgnum(acc) obtinuit.
  In Rom gab es sieben Könige; der letzte von ihnen, Tarquinius Superbus, hatte die Herrschaft fünfundzwanzig Jahre lang inne.
  There were seven kings in Rome; the last of them, Tarquin the Proud, held the throne for twenty-five years.

  Ad eum quondam anus ignōta(nom f) vēnit, quae(qui nom sg f) multa(acc) mīlia(acc) passuum ambulāverat.
  Zu ihm kam einst eine unbekannte alte Frau, die viele Meilen weit gewandert war.
  One day there came to him an unknown old woman, who had walked for many miles.

  Novem librōs rēgī ostendit(perf) et "Hīs(abl m) librīs(abl)", inquit "ōrācula(nom) dīvīna(nom n) continentur; eōs tibi vēndere cupiō."
  Sie zeigte dem König neun Bücher und sagte: "In diesen Büchern sind göttliche Orakel enthalten; ich möchte sie dir verkaufen."
  She showed the king nine books and said, "Divine oracles are contained in these books; I want to sell them to you."

  "Quot nummōs poscis?" rogāvit rēx; illa(nom f) trecentōs nummōs aureōs poposcit.
  "Wie viele Münzen verlangst du?", fragte der König; sie verlangte dreihundert Goldmünzen.
  "How many coins are you asking for?" asked the king; she demanded three hundred gold coins.

  Tarquinius rīsit: "Quis(m) tot nummōs prō novem librīs(abl) dabit?"
  Tarquinius lachte: "Wer wird so viele Münzen für neun Bücher geben?"
  Tarquin laughed: "Who will give so many coins for nine books?"

  Tum anus trēs(acc m) librōs ante oculōs eius(m) ussit et prō sex reliquīs(abl m) iterum trecentōs nummōs postulāvit.
  Da verbrannte die Alte vor seinen Augen drei Bücher und forderte für die sechs übrigen wieder dreihundert Münzen.
  Then the old woman burnt three books before his eyes and again demanded three hundred coins for the remaining six.

  Rēx etiam magis rīsit eamque mente carēre dīxit.
  Der König lachte noch mehr und sagte, sie habe keinen Verstand.
  The king laughed even more and said that she was out of her mind.

  Statim illa(nom f) trēs(acc m) aliōs in ignem iēcit neque pretium(acc) mūtāvit.
  Sofort warf sie drei weitere ins Feuer und änderte den Preis nicht.
  At once she threw three more into the fire and did not change the price.

  "Bis mē(acc) contempsistī", inquit. "Nisi hōs trēs(acc m) ēmeris, nihil(nom) praeter cinerem supererit."
  "Zweimal hast du mich verachtet", sagte sie. "Wenn du diese drei nicht kaufst, wird nichts außer Asche übrig sein."
  "Twice you have scorned me," she said. "Unless you buy these three, nothing will be left except ash."

  Tum dēmum Tarquinius perspexit rem gravem(f) esse et prō tribus(abl m) librīs(abl) tōtum(acc n) pretium(acc) solvit(perf).
  Da erst erkannte Tarquinius, dass die Sache ernst war, und zahlte für drei Bücher den ganzen Preis.
  Only then did Tarquin see clearly that the matter was serious, and he paid the whole price for three books.

  Mulier abiit neque umquam posteā vīsa(nom f) est; Rōmānī(nom) eam Sibyllam fuisse crēdēbant.
  Die Frau ging fort und wurde später nie mehr gesehen; die Römer glaubten, dass sie die Sibylle gewesen sei.
  The woman went away and was never seen afterwards; the Romans believed that she had been the Sibyl.

  Librī(nom) duōbus(dat m) virīs(dat) trāditī(nom) et multa(acc) saecula(acc) in Capitōliō(abl) cūstōdītī(nom) sunt.
  Die Bücher wurden zwei Männern übergeben und viele Jahrhunderte lang auf dem Kapitol gehütet.
  The books were handed over to two men and were guarded on the Capitol for many centuries.

  Post terrae(gen) mōtūs(acc) aliāsque calamitātēs(acc) senātus eōs aperīrī iubēbat: ita Rōmānī(nom) voluntātem deōrum cognōscēbant.
  Nach Erdbeben und anderen Unglücksfällen ließ der Senat sie öffnen: So erfuhren die Römer den Willen der Götter.
  After earthquakes and other disasters the senate would order them to be opened: in this way the Romans found out the will of the gods.
questions: |
  Was tut die Frau, als der König sie zum ersten Mal auslacht? | What does the woman do when the king first laughs at her?
  - Sie verdoppelt den Preis | She doubles the price
  - Sie verbrennt sechs Bücher | She burns six books
  + Sie verbrennt drei Bücher | She burns three books

  Wie viel bezahlt Tarquinius am Ende? | How much does Tarquin pay in the end?
  - Hundert Goldmünzen | One hundred gold coins
  + Dreihundert Goldmünzen | Three hundred gold coins
  - Neunhundert Goldmünzen | Nine hundred gold coins

  Wann werden die Bücher später geöffnet? | When are the books opened in later times?
  + Nach einem schweren Unglück | After a serious disaster
  - Zu Beginn jedes Jahres | At the start of each year
  - Nach einem großen Sieg | After a great victory
