- topic: syntax
  title: Rückblick auf Aricia | Looking back on Aricia
  tables: [meminisse perf ind, dicere supine, esse fut imp]
  de: |
    Zerberus hat drei Köpfe, du brauchst nur einen! Das gehört hinein:

    - **Potentialis** und **Deliberativ**: *dīxerit aliquis* – jemand könnte sagen; *Quid faciam?* – Was soll ich tun?
    - **Relativsätze im Konjunktiv** haben meist einen Nebensinn: *Mittit, quī rogent* – er schickt Leute, die fragen sollen.
    - **Fürchten, Hindern, Zweifeln**: *timeō, nē* – ich fürchte, dass; *impediō, quōminus* – ich verhindere, dass; *nōn dubitō, quīn* – ich zweifle nicht, dass.
    - **Unpersönliche Verben**: *Mē errōris pudet* – ich schäme mich für den Fehler. *Meminī* und *ōdī* haben Präsensbedeutung.
    - **Modus**: *Quamquam* und *tametsī* stehen mit Indikativ, *quamvīs* und *dummodo* mit Konjunktiv, *priusquam* und *quod* je nach Sinn.
    - **Indirekte Rede**: Aussagen stehen im AcI, Aufforderungen, echte Fragen und Nebensätze im Konjunktiv.
    - **Besondere Formen**: Supinum *rogātum* und *dictū*, Imperativ II *estō*, Kurzformen *vēnēre* und *amāsse*.
  en: |
    Cerberus has three heads, but you need only one! Here is what goes in it:

    - **Potential** and **deliberative subjunctive**: *dīxerit aliquis*, someone might say; *Quid faciam?* What am I to do?
    - **Relative clauses with the subjunctive** show purpose, type, cause or contrast: *Mittit, quī rogent*, he sends people to ask.
    - **Fearing, preventing and doubting**: *timeō, nē*, I fear that; *impediō, quōminus*, I prevent from; *nōn dubitō, quīn*, I do not doubt that.
    - **Impersonal verbs**: *Mē errōris pudet*, I am ashamed of the mistake. *Meminī* and *ōdī* have a present meaning.
    - **Mood**: *quamquam* and *tametsī* take the indicative, *quamvīs* and *dummodo* the subjunctive, *priusquam* and *quod* either, according to the sense.
    - **Indirect speech**: statements are accusative and infinitive; commands, real questions and subordinate clauses are subjunctive.
    - **Special forms**: the supines *rogātum* and *dictū*, the future imperative *estō*, the short forms *vēnēre* and *amāsse*.
  examples: |
    Quōmodo Cerberum vincāmus? Forsitan carnem amet.
    Wie sollen wir Zerberus besiegen? Vielleicht mag er Fleisch.
    How are we to defeat Cerberus? Perhaps he likes meat.

    Plūtō canem habet, quī(qui) portās(porta) cūstōdiat.
    Pluto hat einen Hund, der die Tore bewachen soll.
    Pluto has a dog to guard the gates.

    Fīdus timet, nē Cerberus sē mordeat, sed fugere eum pudet.
    Fidus fürchtet, dass Zerberus ihn beißt, aber er schämt sich zu fliehen.
    Fidus is afraid that Cerberus will bite him, but he is ashamed to run away.

    Quamvīs(quamvis) saeva sit bēlua, nōn dubitō, quīn eam(is) superāre possīs.
    Wenn das Untier auch noch so wild ist, ich zweifle nicht daran, dass du es besiegen kannst.
    However savage the beast may be, I do not doubt that you can overcome it.

    Charōn dīxit nāviculam, quam(qui) habēret, parvam esse: cēterī in rīpā manērent.
    Charon sagte, das Boot, das er habe, sei klein: Die Übrigen sollten am Ufer bleiben.
    Charon said that the boat which he had was small: the rest were to stay on the bank.

    Multī pugnātum(supine) iēre, paucī rediēre: cautus(cautus) estō!
    Viele gingen kämpfen, wenige kehrten zurück: Du sollst vorsichtig sein!
    Many went to fight, few returned: be cautious!
