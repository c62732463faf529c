- topic: conjugation
  title: Semideponentien | Semi-deponent verbs
  tables: [audere pres, audere perf, reverti pres, reverti perf]
  de: |
    **Semideponentien** sind "halbe Deponentien": Im Präsens, Imperfekt und Futur I haben sie aktive Formen, im Perfekt, Plusquamperfekt und Futur II passive. Ihre **Bedeutung bleibt aktiv**.

    - *audēre*, *audeō*, *ausus sum* – wagen
    - *gaudēre*, *gaudeō*, *gāvīsus sum* – sich freuen
    - *solēre*, *soleō*, *solitus sum* – gewohnt sein
    - *cōnfīdere*, *cōnfīdō*, *cōnfīsus sum* – vertrauen; ebenso *fīdere*

    *Audet* heißt also "sie wagt", *ausa est* "sie hat gewagt" und *ausa erat* "sie hatte gewagt".

    Bei *revertī* ist es umgekehrt: Das Präsens *revertor* hat passive Endungen, das Perfekt *revertī* aktive. *Revertitur* heißt "er kehrt zurück", *revertit* "er ist zurückgekehrt". Dazu gehört das Partizip *reversus* – zurückgekehrt. Vor allem spätere Autoren bilden damit auch das Perfekt *reversus sum*.
  en: |
    **Semi-deponent verbs** are "half deponent". They have active forms in the present, imperfect and future, and passive forms in the perfect, pluperfect and future perfect. Their **meaning stays active** throughout.

    - *audēre*, *audeō*, *ausus sum*, dare
    - *gaudēre*, *gaudeō*, *gāvīsus sum*, be glad
    - *solēre*, *soleō*, *solitus sum*, be accustomed
    - *cōnfīdere*, *cōnfīdō*, *cōnfīsus sum*, trust; so too *fīdere*

    So *audet* means "she dares", *ausa est* "she dared" and *ausa erat* "she had dared".

    *Revertī* works the other way round: its present *revertor* has passive endings, and its perfect *revertī* active ones. *Revertitur* is "he returns" and *revertit* "he returned". Its participle is *reversus*, having returned. Later authors in particular also use this to make the perfect *reversus sum*.
  examples: |
    Nēmō spēluncam intrāre ausus est.
    Niemand wagte, die Höhle zu betreten.
    Nobody dared to enter the cave.

    Iūlia dōnō(donum) avī(avus) valdē gāvīsa est.
    Julia hat sich über das Geschenk des Großvaters sehr gefreut.
    Julia was very pleased with her grandfather's present.

    Fīdus, quī cāseum rapere ausus erat, in hortum fūgit.
    Fidus, der es gewagt hatte, den Käse zu rauben, floh in den Garten.
    Fidus, who had dared to snatch the cheese, fled into the garden.

    Semper tibi cōnfīsus sum et semper cōnfīdam.
    Ich habe dir immer vertraut und werde dir immer vertrauen.
    I have always trusted you and I shall always trust you.

    Māter heri revertit, pater hodiē revertitur.
    Die Mutter ist gestern zurückgekehrt, der Vater kehrt heute zurück.
    Mother returned yesterday; Father is returning today.
- topic: syntax
  title: Die Partizipien der Deponentien | Participles of deponent verbs
  tables: [sequi pres ptcp, sequi perf ptcp]
  de: |
    Das **Partizip Präsens** bilden Deponentien wie alle anderen Verben, also mit aktiver Form: *hortāns* – ermunternd, *sequēns* – folgend, *moriēns* – sterbend. Es ist gleichzeitig.

    Ihr **Partizip Perfekt** sieht aus wie ein PPP, hat aber in der Regel **aktive Bedeutung** und kann ein Objekt haben. Vergleiche:

    - *dux laudātus* – der Anführer, der gelobt worden ist
    - *dux mīlitēs hortātus* – der Anführer, der die Soldaten ermuntert hat

    Beide Partizipien stehen als **Participium coniunctum** und im **Ablativus absolutus**: *sōle oriente* – während die Sonne aufgeht, *sōle ortō* – nachdem die Sonne aufgegangen ist.

    Einige Partizipien des Perfekts übersetzt du meist **gleichzeitig**:

    - *ratus*, *arbitrātus* – in der Meinung
    - *veritus* – aus Furcht
    - *cōnfīsus* – im Vertrauen auf
    - *ūsus* – unter Verwendung von, mit
  en: |
    Deponents form their **present participle** like any other verb, with an active form: *hortāns*, encouraging; *sequēns*, following; *moriēns*, dying.

    Their **perfect participle** looks passive, but is normally **active in meaning** and can take an object. It is often called the **perfect active participle**, something that ordinary Latin verbs lack. Compare:

    - *dux laudātus*, the leader, having been praised
    - *dux mīlitēs hortātus*, the leader, having encouraged the soldiers

    Both participles can agree with a noun in the sentence or stand in an **ablative absolute**: *sōle oriente*, as the sun is rising; *sōle ortō*, after the sun has risen.

    A few perfect participles are usually best translated by an English **present** participle:

    - *ratus*, *arbitrātus*, thinking
    - *veritus*, fearing
    - *cōnfīsus*, trusting
    - *ūsus*, using
  examples: |
    Puellās in hortō colloquentēs audīvimus.
    Wir hörten, wie sich die Mädchen im Garten unterhielten.
    We heard the girls talking in the garden.

    Caesar mīlitēs hortātus signum dedit.
    Nachdem Caesar die Soldaten ermuntert hatte, gab er das Zeichen.
    Having encouraged the soldiers, Caesar gave the signal.

    Hospitēs ātrium ingressōs dominus salūtāvit.
    Der Hausherr begrüßte die Gäste, die das Atrium betreten hatten.
    The master greeted the guests who had entered the atrium.

    Sōle ortō(oriri) profectī(proficisci) sumus.
    Nachdem die Sonne aufgegangen war, brachen wir auf.
    After the sun had risen, we set out.

    Fīdus īram coquī(coquus) veritus sub mēnsā latēbat.
    Aus Furcht vor dem Zorn des Kochs hielt sich Fidus unter dem Tisch versteckt.
    Fearing the cook's anger, Fidus was hiding under the table.
