- topic: declension
  title: Reflexivpronomen; suus und eius | Reflexives; suus and eius
  tables: [se, suus]
  de: |
    Das **Reflexivpronomen** der 3. Person (sich) bezieht sich auf das **Subjekt** des Satzes zurück. Es hat keinen Nominativ, und seine Formen gelten für alle Genera, im Singular wie im Plural: Genitiv *suī* (selten), Dativ *sibi*, Akkusativ und Ablativ *sē*. "Mit sich" heißt *sēcum*.

    - *Mārcus sē videt.* – Marcus sieht sich.
    - *Mārcus eum videt.* – Marcus sieht ihn (einen anderen).

    Genauso unterscheidet das Lateinische bei "sein" und "ihr". Ist das Subjekt der Besitzer, steht das **reflexive Possessivpronomen** *suus, sua, suum*. Es richtet sich in KNG nach dem Besitz, nicht nach dem Besitzer. Ist jemand anderes der Besitzer, steht der Genitiv *eius*, im Plural *eōrum* oder *eārum*.

    - *Iūlia canem suum vocat.* – Julia ruft ihren (eigenen) Hund.
    - *Iūlia canem eius vocat.* – Julia ruft dessen (oder deren) Hund.

    In der 1. und 2. Person nimmst du die bekannten Pronomen: *Mē videō.* – Ich sehe mich.
  en: |
    The third person **reflexive pronoun** refers back to the **subject**: himself, herself, itself or themselves. It has no nominative, and the same forms serve all genders, singular and plural: accusative and ablative *sē*, dative *sibi* and the rare genitive *suī*. With the preposition "with" it makes one word, *sēcum*.

    - *Mārcus sē videt*, "Marcus sees himself".
    - *Mārcus eum videt*, "Marcus sees him" (someone else).

    Latin makes the same distinction for "his", "her" and "their". If the subject is the owner, use the **reflexive possessive** *suus, sua, suum*. It agrees with the thing owned, not with the owner. If someone else is the owner, use the genitive *eius*, or *eōrum* or *eārum* for "their".

    - *Iūlia canem suum vocat*, "Julia calls her (own) dog".
    - *Iūlia canem eius vocat*, "Julia calls his dog" or "her dog" (someone else's).

    The first and second persons use their ordinary pronouns: *Mē videō*, "I see myself".
  examples: |
    Corvus sē laudat; vulpēs quoque eum laudat.
    Der Rabe lobt sich; auch der Fuchs lobt ihn.
    The raven praises himself; the fox praises him too.

    Pāstōrēs sibi casās aedificāvērunt.
    Die Hirten bauten sich Hütten.
    The shepherds built huts for themselves.

    Iūlia Fīdum sēcum in forum dūcit.
    Julia nimmt Fidus mit sich auf den Marktplatz.
    Julia takes Fidus with her to the forum.

    Mārcus sorōrem suam quaerit.
    Marcus sucht seine Schwester.
    Marcus is looking for his sister.

    Mārcus Quīntum et sorōrem eius quaerit.
    Marcus sucht Quintus und dessen Schwester.
    Marcus is looking for Quintus and his (Quintus's) sister.
- topic: syntax
  title: Pronomen im AcI | Pronouns in indirect statements
  de: |
    Ein AcI braucht in der Regel einen **Subjektsakkusativ**, auch wenn jemand über sich selbst spricht: *Sciō mē errāvisse.* – Ich weiß, dass ich mich geirrt habe.

    In der 3. Person steht dann das **Reflexivpronomen**. Es bezieht sich auf das Subjekt des übergeordneten Satzes. Übersetze *sē* hier nicht mit "sich", sondern mit "er", "sie" oder "es". Eine Form von *is* meint dagegen jemand anderen:

    - *Mārcus dīcit sē labōrāre.* – Marcus sagt, dass er (selbst) arbeitet.
    - *Mārcus dīcit eum labōrāre.* – Marcus sagt, dass er (zum Beispiel Davus) arbeitet.

    Auch *sibi* und *suus* weisen im AcI oft auf das übergeordnete Subjekt. Sie können sich aber ebenso auf den Subjektsakkusativ beziehen; der Sinn entscheidet.

    Ein Prädikatsnomen zeigt Genus und Numerus der gemeinten Person: *Puellae dīcunt sē laetās esse.*
  en: |
    An indirect statement normally needs an **accusative subject**, even when people speak about themselves: *Sciō mē errāvisse*, "I know that I was mistaken".

    In the third person, the **reflexive** *sē* shows that the subject is the same as that of the main verb. Translate it as "he", "she", "it" or "they", not "himself". A form of *is* means somebody else, so Latin is clearer than English here:

    - *Mārcus dīcit sē labōrāre*, "Marcus says that he (Marcus) is working".
    - *Mārcus dīcit eum labōrāre*, "Marcus says that he (Davus, perhaps) is working".

    Inside an indirect statement, *sibi* and *suus* often point to the main subject too. They can also refer to the accusative subject, so let the sense decide.

    A complement takes the gender and number of the people meant: *Puellae dīcunt sē laetās esse.*
  examples: |
    Gaudeō tē vēnisse.
    Ich freue mich, dass du gekommen bist.
    I am glad that you have come.

    Iūlia dīcit sē laetam esse.
    Julia sagt, dass sie fröhlich ist.
    Julia says that she is happy.

    Claudia abest; Iūlia putat eam dormīre.
    Claudia ist nicht da; Julia glaubt, dass sie schläft.
    Claudia is absent; Julia thinks that she is asleep.

    Mīlitēs nūntiāvērunt sē vīcisse.
    Die Soldaten meldeten, dass sie gesiegt hatten.
    The soldiers reported that they had won.

    Quīntus dīcit librum sibi placēre.
    Quintus sagt, dass ihm das Buch gefällt.
    Quintus says that the book pleases him.

    Videō Fīdum cibum suum cūstōdīre.
    Ich sehe, dass Fidus sein Futter bewacht.
    I see that Fidus is guarding his food.
