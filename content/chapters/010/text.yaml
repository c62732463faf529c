title: Rāna et taurus | Der Frosch und der Stier | The frog and the bull
glosses:
  bucca:
    noun: bucca, buccae f.
    de: Backe
    en: cheek
  inflare:
    verb: īnflāre, īnflō, īnflāvī, īnflātum
    de: aufblasen
    en: puff out, blow up
  dissilire:
    verb: dissilīre, dissiliō, dissiluī; intransitive
    de: platzen, zerspringen
    en: burst
sentences: |
  Rāna cum fīliīs(filius abl) parvīs(abl m) in herbā sedet.
  Ein Frosch sitzt mit seinen kleinen Söhnen im Gras.
  A frog is sitting in the grass with her little sons.

  Subitō in campō(abl) taurum vident.
  Plötzlich sehen sie auf dem Feld einen Stier.
  Suddenly they see a bull in the field.

  "Quam magnus est taurus!" clāmant fīliī(nom).
  "Wie groß der Stier ist!", rufen die Söhne.
  "How big the bull is!" shout the sons.

  Verba(nom) fīliōrum rānae(dat) superbae(dat) nōn placent; itaque taurum superāre temptat.
  Die Worte der Söhne gefallen dem stolzen Frosch nicht; deshalb versucht er, den Stier zu übertreffen.
  Her sons' words do not please the proud frog, and so she tries to outdo the bull.

  Buccās īnflat, deinde fīliōs rogat: "Nōnne tam magna(nom f) sum quam taurus?"
  Er bläst die Backen auf, dann fragt er die Söhne: "Bin ich nicht so groß wie der Stier?"
  She puffs out her cheeks, then asks her sons, "Am I not as big as the bull?"

  Fīliī(nom) respondent: "Taurus magnus est, tū autem parva(nom f) es(ind)."
  Die Söhne antworten: "Der Stier ist groß, du aber bist klein."
  The sons reply, "The bull is big, but you are small."

  Rāna īrāta(nom f) buccās iterum īnflat et rogat: "Quis nunc magnus est?"
  Zornig bläst der Frosch die Backen wieder auf und fragt: "Wer ist jetzt groß?"
  The angry frog puffs out her cheeks again and asks, "Who is big now?"

  Fīliī(nom) valdē timent et clāmant: "Taurus! Cōgitā dē vītā tuā!"
  Die Söhne fürchten sich sehr und rufen: "Der Stier! Denk an dein Leben!"
  The sons are very much afraid and shout, "The bull! Think of your life!"

  Sed rāna stulta(nom f) nōn pāret: diū buccās īnflat et subitō dissilit.
  Aber der dumme Frosch gehorcht nicht: Lange bläst er die Backen auf, und plötzlich platzt er.
  But the foolish frog does not obey: she puffs out her cheeks for a long time, and suddenly she bursts.

  Taurus autem nihil(acc) videt et laetus per campum ambulat.
  Der Stier aber sieht nichts und spaziert fröhlich über das Feld.
  The bull, however, sees nothing and walks happily across the field.
questions: |
  Warum will der Frosch den Stier übertreffen? | Why does the frog want to outdo the bull?
  - Der Stier lacht über die Frösche. | The bull laughs at the frogs.
  + Die Söhne staunen über den Stier. | The sons marvel at the bull.
  - Der Stier frisst das ganze Gras. | The bull eats all the grass.

  Was tun die Söhne nach dem zweiten Versuch? | What do the sons do after the second attempt?
  - Sie loben den Frosch. | They praise the frog.
  - Sie laufen zum Stier. | They run to the bull.
  + Sie warnen den Frosch. | They warn the frog.

  Was tut der Stier am Ende? | What does the bull do at the end?
  + Er spaziert fröhlich weiter. | He walks on happily.
  - Er läuft erschrocken davon. | He runs off in fright.
  - Er tröstet die kleinen Frösche. | He comforts the little frogs.
