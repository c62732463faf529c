- topic: syntax
  title: Die Sinnrichtungen des Partizips | Participles of time, cause and concession
  de: |
    Ein Participium coniunctum lässt offen, wie seine Handlung mit der des Prädikats zusammenhängt. Diese **Sinnrichtung** erschließt du aus dem Zusammenhang. Die drei wichtigsten kannst du jeweils mit Adverbialsatz, Beiordnung oder Präposition wiedergeben:

    - **temporal** (wann?): während, als, nachdem – und dabei, und dann – bei, nach
    - **kausal** (warum?): weil, da – und deshalb – wegen, aus
    - **konzessiv** (trotz welchen Umstands?): obwohl – und trotzdem – trotz

    *Puer monitus cāvit* heißt also: **Weil** der Junge gewarnt worden war, passte er auf. Dagegen *Puer monitus tamen nōn cāvit*: **Obwohl** der Junge gewarnt worden war, passte er nicht auf. Ein *tamen* weist auf den konzessiven Sinn hin, steht aber nicht immer dabei.

    Das **Zeitverhältnis** zeigt dir die Form: Das PPA ist gleichzeitig ("während"), das PPP vorzeitig ("nachdem"). "Weil" und "obwohl" passen zu beiden.

    Manchmal passt auch "indem" (modal) oder "wenn" (konditional). Oft ist mehr als eine Übersetzung richtig: Wähle die, die im Text am meisten Sinn ergibt.
  en: |
    A Latin participle does not say how its action is linked to the main verb. You work that out from the context, and often show it in English with a conjunction. The three main links are:

    - **time**: while, as, when, after
    - **cause**: because, since
    - **concession**: although, even though

    So *Puer monitus cāvit* means "**Because** he had been warned, the boy took care". But *Puer monitus tamen nōn cāvit* means "**Although** he had been warned, the boy did not take care". A *tamen* with the main verb points to "although", but it is not always there.

    The form of the participle gives you the timing. A present participle happens at the same time as the main verb ("while"), and a perfect participle before it ("after"). "Because" and "although" can go with either.

    Sometimes "by doing" or "if" fits as well. There is often more than one right translation, so try each and choose the one that makes most sense in the story.
  examples: |
    Mārcus per forum ambulāns amīcum cōnspexit.
    Während Marcus über das Forum spazierte, erblickte er einen Freund.
    While Marcus was walking through the forum, he caught sight of a friend.

    Urbs diū obsessa tandem capta est.
    Nach langer Belagerung wurde die Stadt schließlich erobert.
    After it had been besieged for a long time, the city was finally captured.

    Fīdus aquam timēns in rīpā manet.
    Weil Fidus das Wasser fürchtet, bleibt er am Ufer.
    Because Fidus is afraid of the water, he stays on the bank.

    Iūlia ā magistrō laudāta gaudet.
    Julia ist vom Lehrer gelobt worden und freut sich deshalb.
    Julia is glad because she has been praised by the teacher.

    Senex magnam pecūniam habēns tamen laetus nōn est.
    Obwohl der alte Mann viel Geld hat, ist er nicht froh.
    Although the old man has a lot of money, he is not happy.

    Rōmānī ab Hannibale saepe victī pācem nōn petīvērunt.
    Die Römer waren oft von Hannibal besiegt worden und baten trotzdem nicht um Frieden.
    Even though they had often been defeated by Hannibal, the Romans did not ask for peace.
