- topic: syntax
  title: Der Potentialis | The potential subjunctive
  tables: [dicere pres subj act, dicere perf subj act]
  de: |
    Mit dem Konjunktiv im Hauptsatz kann man etwas als **möglich** hinstellen oder eine Behauptung höflich abschwächen. Dieser **Potentialis** wird mit *nōn* verneint.

    Für die **Gegenwart** steht der Konjunktiv **Präsens oder Perfekt**. Das Perfekt bezeichnet hier keine Vergangenheit! Übersetze mit "könnte", "dürfte", "möchte" oder "würde wohl":

    - *Dīcat aliquis* oder *dīxerit aliquis* – jemand könnte sagen
    - *Quis hoc nōn crēdat?* – Wer würde das wohl nicht glauben?
    - *velim* – ich möchte gern

    Für die **Vergangenheit** steht der Konjunktiv **Imperfekt**. Die 2. Person Singular bedeutet oft "man": *crēderēs* – man hätte glauben können.

    Auch ein Bedingungssatz kann potential sein: *Sī rogēs, respondeam* – falls du fragen solltest, würde ich wohl antworten.

    Bei *forsitan* (vielleicht) steht in der Regel der Konjunktiv, bei *fortasse* meist der Indikativ. Nach *forsitan* meint der Konjunktiv Perfekt gewöhnlich Vergangenes: *Forsitan errāverim* – vielleicht habe ich mich geirrt.
  en: |
    In a main clause the subjunctive can present something as **possible**, or soften a statement politely. This is the **potential subjunctive**, and its negative is *nōn*.

    The **present or perfect** subjunctive refers to the **present or future**. The perfect has no past meaning here! Translate with "would", "could" or "might":

    - *Dīcat aliquis* or *dīxerit aliquis*, someone might say
    - *Quis hoc nōn crēdat?* Who would not believe this?
    - *velim*, I would like

    The **imperfect** subjunctive refers to the **past**. The second person singular often means "you" in the sense of "anyone": *crēderēs*, you would have thought.

    A **remote future condition** has the present subjunctive in both halves: *Sī rogēs, respondeam*, if you were to ask, I would answer.

    *Forsitan*, "perhaps", normally takes the subjunctive, while *fortasse* usually has the indicative. After *forsitan* the perfect generally does refer to the past: *Forsitan errāverim*, perhaps I have made a mistake.
  examples: |
    Quis Fīdum nōn amet?
    Wer würde Fidus wohl nicht lieben?
    Who would not love Fidus?

    Dīxerit aliquis: "Via Appia nimis longa est."
    Jemand könnte sagen: "Die Via Appia ist zu lang."
    Someone might say, "The Appian Way is too long."

    Rōmam tandem vidēre velim.
    Ich möchte gern endlich Rom sehen.
    I would like to see Rome at last.

    Fīdus vehementer lātrābat: leōnem adesse putārēs.
    Fidus bellte heftig: Man hätte meinen können, ein Löwe sei da.
    Fidus was barking furiously: you would have thought a lion was there.

    Sī mē ad cēnam invītēs, libenter veniam(venire).
    Falls du mich zum Essen einladen solltest, würde ich wohl gern kommen.
    If you were to invite me to dinner, I would gladly come.

    Forsitan nāvis iam in portum pervēnerit.
    Vielleicht ist das Schiff schon in den Hafen gelangt.
    Perhaps the ship has already reached the harbour.
- topic: syntax
  title: Der Deliberativ | The deliberative subjunctive
  de: |
    Wer überlegt oder zweifelt, was er tun **soll**, fragt im Konjunktiv. Dieser **Deliberativ** (auch Dubitativ genannt) steht meist in der 1. Person und wird mit *nōn* verneint.

    - **Gegenwart**, Konjunktiv Präsens: *Quid faciam?* – Was soll ich tun? *Quō eāmus?* – Wohin sollen wir gehen?
    - **Vergangenheit**, Konjunktiv Imperfekt: *Quid facerem?* – Was hätte ich tun sollen?

    Ein Erzähler kann so auch in der 3. Person fragen: *Quid faceret?* – Was hätte er tun sollen?

    Achte auf Satzzeichen und Verneinung: *Maneāmus!* ist eine Aufforderung (verneint mit *nē*), *Cūr nōn maneāmus?* eine überlegende Frage. Formen wie *faciam* und *dīcam* können auch Futur I sein; hier entscheidet der Zusammenhang.
  en: |
    Someone who is wondering what **to do** asks the question in the subjunctive. This **deliberative subjunctive** is usually in the first person, and its negative is *nōn*.

    - The **present** subjunctive asks about now: *Quid faciam?* What am I to do? *Quō eāmus?* Where should we go?
    - The **imperfect** subjunctive looks back: *Quid facerem?* What was I to do?

    A storyteller can ask the same thing in the third person: *Quid faceret?* What was he to do?

    Watch the punctuation and the negative: *Maneāmus!* is an exhortation (negative *nē*), but *Cūr nōn maneāmus?* is a deliberative question. Forms such as *faciam* and *dīcam* can also be future, so let the context decide.
  examples: |
    Quid mātrī dōnem?
    Was soll ich der Mutter schenken?
    What am I to give my mother?

    Utrum(utrum) maneāmus an proficīscāmur?
    Sollen wir bleiben oder aufbrechen?
    Should we stay or set out?

    Cūr nōn rīdeam? Fīdus in lectō patris dormit!
    Warum soll ich nicht lachen? Fidus schläft in Vaters Bett!
    Why should I not laugh? Fidus is asleep in Father's bed!

    Pōns frāctus erat; quōmodo flūmen trānsīrem?
    Die Brücke war zerbrochen; wie hätte ich den Fluss überqueren sollen?
    The bridge was broken; how was I to cross the river?

    Lupus appropinquābat; quid agnus faceret?
    Der Wolf näherte sich; was hätte das Lamm tun sollen?
    The wolf was approaching; what was the lamb to do?
