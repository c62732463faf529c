- topic: syntax
  title: Indirekte Fragesätze | Indirect questions
  de: |
    Eine **indirekte Frage** hängt von einem Ausdruck des Fragens, Sagens oder Wissens ab. Ihr Prädikat steht im **Konjunktiv**: Aus *Ubi est?* wird *Nesciō, ubi sit* – ich weiß nicht, wo er ist. Im Deutschen genügt meist der Indikativ.

    Eingeleitet wird sie von den bekannten Fragewörtern, etwa *quis*, *quid*, *cūr*, *ubi*, *unde* und *quōmodo*.

    Das Tempus richtet sich nach der **Zeitenfolge** (Consecutio temporum).

    Nach Präsens oder Futur:

    - gleichzeitig Konjunktiv Präsens: *Sciō, quid faciat* – was er tut
    - vorzeitig Konjunktiv Perfekt: *Sciō, quid fēcerit* – was er getan hat

    Nach einem Tempus der Vergangenheit:

    - gleichzeitig Konjunktiv Imperfekt: *Sciēbam, quid faceret* – was er tat
    - vorzeitig Konjunktiv Plusquamperfekt: *Sciēbam, quid fēcisset* – was er getan hatte

    *Sē* und *suus* können sich in der indirekten Frage auf das Subjekt des übergeordneten Satzes beziehen.
  en: |
    An **indirect question** depends on an expression of asking, telling or knowing. Its verb is **subjunctive**: *Ubi est?* becomes *Nesciō, ubi sit*, I do not know where he is. Translate it with an ordinary English indicative.

    It begins with one of the question words you know, such as *quis*, *quid*, *cūr*, *ubi*, *unde* or *quōmodo*.

    The tense follows the **sequence of tenses**.

    In primary sequence, after a present or future:

    - present subjunctive for the same time: *Sciō, quid faciat*, what he is doing
    - perfect subjunctive for an earlier time: *Sciō, quid fēcerit*, what he did or has done

    In historic sequence, after a past tense:

    - imperfect subjunctive for the same time: *Sciēbam, quid faceret*, what he was doing
    - pluperfect subjunctive for an earlier time: *Sciēbam, quid fēcisset*, what he had done

    Inside an indirect question, *sē* and *suus* can refer back to the subject of the main verb.
  examples: |
    Mārcus rogat, ubi(ubi) Fīdus sit.
    Marcus fragt, wo Fidus ist.
    Marcus asks where Fidus is.

    Nārrā nōbīs, quid Formiīs vīderīs!
    Erzähl uns, was du in Formiae gesehen hast!
    Tell us what you saw at Formiae!

    Nēmō intellegēbat, cūr catulus lātrāret.
    Niemand verstand, warum der Welpe bellte.
    Nobody understood why the puppy was barking.

    Hospes nōbīs nārrāvit, unde vēnisset.
    Der Gast erzählte uns, woher er gekommen war.
    The guest told us where he had come from.

    Iūlia nesciēbat, quis sē vocāvisset.
    Julia wusste nicht, wer sie gerufen hatte.
    Julia did not know who had called her.
- topic: syntax
  title: Satzfragen und Doppelfragen | Whether and double questions
  de: |
    Eine Frage, auf die man mit Ja oder Nein antwortet, heißt **Satzfrage**. Wird sie abhängig, so leitet *num* oder das angehängte *-ne* sie ein. Beides heißt dann **ob**; anders als in der direkten Frage erwartet *num* hier kein Nein: *Rogō, num dormiat* – ich frage, ob er schläft.

    Eine **Doppelfrage** (Wahlfrage) stellt zwei Möglichkeiten zur Wahl:

    - *utrum* … *an* – ob … oder
    - *-ne* … *an* – ob … oder
    - *utrum* … *necne* – ob … oder nicht

    Vor der ersten Möglichkeit kann die Partikel auch fehlen. Das "oder" zwischen den beiden Möglichkeiten heißt *an*, nicht *aut*.

    Doppelfragen gibt es auch als direkte Fragen. Dann stehen sie im Indikativ, und *utrum* bleibt unübersetzt: *Utrum manēs an abīs?* – Bleibst du oder gehst du weg?
  en: |
    When a **yes-or-no question** is reported, it is introduced by *num*, or by *-ne* attached to its first word. Both then mean **whether**. Unlike *num* in a direct question, this *num* does not expect the answer no: *Rogō, num dormiat*, I ask whether he is asleep. English can also say "I ask if", but do not use *sī* for this.

    A **double question** offers two alternatives:

    - *utrum* … *an*, whether … or
    - *-ne* … *an*, whether … or
    - *utrum* … *necne*, whether … or not

    The first alternative sometimes has no particle at all. The "or" between the alternatives is *an*, not *aut*.

    A double question can also be direct. It then has the indicative, and *utrum* is left untranslated: *Utrum manēs an abīs?* Are you staying or leaving?
  examples: |
    Pater rogat, num cēna parāta(paratus) sit.
    Der Vater fragt, ob das Essen fertig ist.
    Father asks whether dinner is ready.

    Claudia mē rogāvit, vīdissemne catulum.
    Claudia fragte mich, ob ich den Welpen gesehen hätte.
    Claudia asked me whether I had seen the puppy.

    Nesciō, utrum(utrum) avus dormiat an cōgitet.
    Ich weiß nicht, ob der Großvater schläft oder nachdenkt.
    I do not know whether Grandfather is sleeping or thinking.

    Iūdex quaesīvit, utrum(utrum) testis adesset necne.
    Der Richter fragte, ob der Zeuge anwesend sei oder nicht.
    The judge asked whether the witness was present or not.

    Utrum(utrum) in urbe an rūrī habitāre māvīs?
    Willst du lieber in der Stadt oder auf dem Land wohnen?
    Do you prefer to live in the city or in the country?
