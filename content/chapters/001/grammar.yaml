- topic: syntax
  title: Subjekt und Prädikat | Subject and verb
  tables: [clamare pres, ridere pres, esse pres]
  de: |
    Für einen Satz genügen zwei Wörter: *Puella clāmat* – das Mädchen ruft. Das **Subjekt** sagt, wer etwas tut, das **Prädikat**, was geschieht.

    Das Prädikat richtet sich nach dem Subjekt. Im **Singular** endet es auf **-t**, im **Plural** auf **-nt**:

    - a-Konjugation: *clāmat*, *clāmant*
    - e-Konjugation: *rīdet*, *rīdent*
    - *esse* (sein): *est*, *sunt*

    Das Subjekt kann auch in der Endung stecken: *Rīdet* heißt "er lacht", "sie lacht" oder "es lacht".

    Bei *est* und *sunt* steht oft ein **Prädikatsnomen**. Es sagt, wer oder was jemand ist, und steht wie das Subjekt im Nominativ: *Dāvus servus est* – Davus ist ein Sklave.

    Die Wortstellung ist frei, doch meist kommt das Prädikat zuletzt.
  en: |
    Two words make a sentence: *Puella clāmat*, the girl shouts. The **subject** says who acts, and the **verb** says what happens. One Latin form covers both "shouts" and "is shouting".

    The verb agrees with its subject. It ends in **-t** in the **singular** and in **-nt** in the **plural**:

    - first conjugation: *clāmat*, *clāmant*
    - second conjugation: *rīdet*, *rīdent*
    - *esse* (to be): *est*, *sunt*

    The ending alone can be the subject: *Rīdet* means "he laughs", "she laughs" or "it laughs".

    With *est* and *sunt* you often find a **complement**, or predicate noun. It says who or what someone is, and is nominative like the subject: *Dāvus servus est*, Davus is a slave.

    Word order is free, but the verb usually comes last.
  examples: |
    Puella clāmat.
    Das Mädchen ruft.
    The girl shouts.

    Servī labōrant.
    Die Sklaven arbeiten.
    The slaves are working.

    Nauta sedet. Tacet.
    Der Seemann sitzt da. Er schweigt.
    The sailor is sitting. He is silent.

    Fīdus catulus est.
    Fidus ist ein Welpe.
    Fidus is a puppy.

    Mārcus et Fīdus amīcī sunt.
    Marcus und Fidus sind Freunde.
    Marcus and Fidus are friends.
- topic: declension
  title: Nomen und Aussprache | Nouns and sounds
  tables: [puella, servus]
  de: |
    Latein hat **keine Artikel**: *puella* heißt "das Mädchen" oder "ein Mädchen". Das Subjekt steht im **Nominativ** (wer oder was?):

    - **a-Deklination**, meist feminin: *puell**a***, Plural *puell**ae***
    - **o-Deklination**, meist maskulin: *serv**us***, Plural *serv**ī***

    So klang Latein zur Zeit Caesars:

    - Ein Strich macht den Vokal **lang**: *rīdet*. Vokale ohne Strich sind kurz.
    - **c** ist immer k: *ecce* klingt wie "ek-ke".
    - **v** klingt wie das englische w, **ae** wie ai in "Kaiser".
    - **i** am Wortanfang vor einem Vokal ist j: *Iūlia*.
    - **s** ist stimmlos wie in "Fuß".

    Betont wird die vorletzte Silbe: *amīcus*, *puella*. Endet sie auf einen kurzen Vokal, rückt der Ton in längeren Wörtern auf die drittletzte: *dominus*.
  en: |
    Latin has **no articles**: *puella* is "the girl" or "a girl". A subject is in the **nominative** case:

    - **first declension**, mostly feminine: *puell**a***, plural *puell**ae***
    - **second declension**, mostly masculine: *serv**us***, plural *serv**ī***

    This is how Latin sounded in Caesar's day:

    - A bar marks a **long** vowel: the ī of *rīdet* is as in "machine". Unmarked vowels are short.
    - **c** is always k, so *ecce* is "ek-keh", and **g** is always as in "go".
    - **v** sounds like w, and **ae** like "eye".
    - **i** before a vowel at the start of a word is y: *Iūlia*.

    Stress the last syllable but one: *amīcus*, *puella*. If that syllable ends in a short vowel, a longer word is stressed one syllable earlier: *dominus*.
  examples: |
    Amīca rīdet.
    Die Freundin lacht.
    The friend laughs.

    Amīcae rīdent.
    Die Freundinnen lachen.
    The friends laugh.

    Catulus lātrat.
    Ein Welpe bellt.
    A puppy is barking.

    Catulī lātrant.
    Welpen bellen.
    Puppies are barking.

    Ecce, Iūlia et Dāvus hīc sunt!
    Schau, Julia und Davus sind hier!
    Look, Julia and Davus are here!
