- topic: syntax
  title: Stilmittel der Wortstellung | Figures of arrangement
  de: |
    Ein Redner wie Cicero ordnet seine Worte so, dass sie wirken. Diese **Stilmittel** solltest du erkennen:

    - **Alliteration**, gleicher Anlaut: *ferrō flammāque*
    - **Anapher**, gleiches Wort am Anfang mehrerer Glieder: *nihil dat, nihil reddit*
    - **Asyndeton**, Reihung ohne Konjunktion: *aurum, argentum, gemmae*
    - **Trikolon**, drei Glieder; steigern sie sich, ist es zugleich eine **Klimax**: *rogat, poscit, rapit*
    - **Parallelismus**, gleicher Bau (ab ab): *dominus cēnat, servus labōrat*
    - **Chiasmus**, Stellung über Kreuz (ab ba): *dominus cēnat, labōrat servus*
    - **Hyperbaton**, Trennung zusammengehöriger Wörter: *magnam rapuit pecūniam*

    Nenne immer auch die **Wirkung** an der Textstelle: Eine Anapher kann einen Vorwurf einhämmern, ein Asyndeton Tempo machen, ein Chiasmus einen Gegensatz schärfen, ein Hyperbaton ein Wort betonen.
  en: |
    An orator like Cicero arranges his words for effect. Learn to spot these **figures of speech**:

    - **alliteration**, the same initial sound: *ferrō flammāque*
    - **anaphora**, the same word opening several phrases: *nihil dat, nihil reddit*
    - **asyndeton**, a list without conjunctions: *aurum, argentum, gemmae*
    - **tricolon**, a group of three; if they grow in force, they form a **climax**: *rogat, poscit, rapit*
    - **parallelism**, the same order twice (ab ab): *dominus cēnat, servus labōrat*
    - **chiasmus**, a mirrored order (ab ba): *dominus cēnat, labōrat servus*
    - **hyperbaton**, separating words that belong together: *magnam rapuit pecūniam*

    Always explain the **effect** in the passage too. Anaphora can hammer a charge home, asyndeton can add speed, chiasmus can sharpen a contrast and hyperbaton can stress a word.
  examples: |
    Nūllum templum, nūllam domum, nūllam casam praeteriit.
    Keinen Tempel, kein Haus, keine Hütte ließ er aus. (Anapher, Trikolon)
    No temple, no house, no hut did he pass by. (anaphora, tricolon)

    Sociī dolent, gemunt, pereunt.
    Die Verbündeten leiden, stöhnen, gehen zugrunde. (Asyndeton, Klimax)
    The allies suffer, groan, perish. (asyndeton, climax)

    Pecūniam amat, contemnit lēgēs.
    Das Geld liebt er, er verachtet die Gesetze. (Chiasmus)
    Money he loves; he despises the laws. (chiasmus)

    Bonōs terret, improbōs adiuvat.
    Die Guten erschreckt er, die Schlechten unterstützt er. (Parallelismus)
    The good he frightens, the wicked he helps. (parallelism)

    Praetor pessimus prōvinciam perdidit.
    Der grundschlechte Prätor hat die Provinz zugrunde gerichtet. (Alliteration)
    The worst of praetors has ruined the province. (alliteration)

    Tōtam iste spoliāvit īnsulam.
    Die ganze Insel hat dieser Kerl ausgeraubt. (Hyperbaton)
    That man has plundered the whole island. (hyperbaton)
- topic: syntax
  title: Stilmittel des Sinns | Figures of meaning
  de: |
    Andere Stilmittel spielen mit der **Bedeutung**:

    - Die **rhetorische Frage** erwartet keine Antwort, weil jeder sie kennt: *Quis hoc crēdit?* Gemeint ist: niemand.
    - Die **Antithese** stellt Gegensätze gegenüber: *nōn cūstōs, sed fūr*.
    - Die **Metapher** verwendet ein Wort bildlich: *pestis prōvinciae* für einen schlechten Statthalter.
    - Die **Ironie** sagt das Gegenteil des Gemeinten, gern mit *vidēlicet*, *scīlicet* oder *nīmīrum*.
    - Die **Litotes** verneint das Gegenteil: *nōn parvus* heißt "ziemlich groß".
    - Das **Hendiadyoin** drückt einen Begriff durch zwei Wörter aus: *ōrō et obsecrō* – ich bitte inständig.
    - Die **Praeteritio** gibt vor, etwas zu übergehen, und erwähnt es gerade dadurch: *Dē fūrtīs taceō.*

    Seinen Gegner vor Gericht nennt Cicero oft nur *iste*: "der da".
  en: |
    Other figures play with **meaning**:

    - A **rhetorical question** expects no answer, since everyone knows it: *Quis hoc crēdit?* means that nobody does.
    - **Antithesis** sets opposites side by side: *nōn cūstōs, sed fūr*.
    - A **metaphor** uses a word as a picture: *pestis prōvinciae* for a bad governor.
    - **Irony** says the opposite of what is meant, often with *vidēlicet*, *scīlicet* or *nīmīrum*.
    - **Litotes** denies the opposite: *nōn parvus* means "pretty big".
    - **Hendiadys** expresses one idea by two words: *vī et armīs*, by force of arms.
    - **Praeteritio** mentions something by claiming to pass over it: *Dē fūrtīs taceō.*

    In court Cicero often calls his opponent just *iste*, "that man".
  examples: |
    Quis tālī hominī prōvinciam committere vult?
    Wer will einem solchen Menschen eine Provinz anvertrauen? (rhetorische Frage)
    Who wants to entrust a province to such a man? (rhetorical question)

    Nōn pāstōrem, sed lupum in Siciliam mīsistis.
    Nicht einen Hirten, sondern einen Wolf habt ihr nach Sizilien geschickt. (Antithese, Metapher)
    It was not a shepherd but a wolf that you sent to Sicily. (antithesis, metaphor)

    Fīdus, cūstōs vidēlicet optimus, tōtam noctem dormīvit.
    Fidus, natürlich ein ausgezeichneter Wächter, hat die ganze Nacht geschlafen. (Ironie)
    Fidus, an excellent guard of course, slept all night. (irony)

    Nōn ignōrō, quid fēceris.
    Ich weiß sehr wohl, was du getan hast. (Litotes)
    I am not unaware of what you have done. (litotes)

    Nihil dīcō dē statuīs(statua), quās(qui) rapuistī.
    Ich sage nichts von den Statuen, die du geraubt hast. (Praeteritio)
    I say nothing of the statues that you stole. (praeteritio)
- topic: syntax
  title: Doppelfragen | Double questions
  de: |
    Eine **Doppelfrage** (Wahlfrage) stellt zwei Möglichkeiten zur Wahl. Das "oder" heißt hier *an*, nicht *aut* oder *vel*. Für "Bleibst du oder gehst du weg?" sind drei Formen üblich:

    - *Utrum manēs an abīs?*
    - *Manēsne an abīs?*
    - *Manēs an abīs?*

    In der **direkten** Frage bleiben *utrum* und *-ne* unübersetzt. In der **indirekten** Frage bedeuten sie "ob", und das Prädikat steht im Konjunktiv: *Rogō, utrum maneās an abeās.*

    "Oder nicht" heißt in der direkten Frage meist *an nōn*, in der indirekten meist *necne*.

    Steht *an* allein am Satzanfang, leitet es oft eine rhetorische Frage ein: *An dormīs?* – Oder schläfst du etwa?
  en: |
    A **double question** (alternative question) offers a choice. Its word for "or" is *an*, not *aut* or *vel*. There are three common ways to ask "Are you staying or leaving?":

    - *Utrum manēs an abīs?*
    - *Manēsne an abīs?*
    - *Manēs an abīs?*

    In a **direct** question, *utrum* and *-ne* are not translated. In an **indirect** question they mean "whether", and the verb is subjunctive: *Rogō, utrum maneās an abeās.*

    "Or not" is usually *an nōn* in a direct question and *necne* in an indirect one.

    On its own at the start of a sentence, *an* often opens a rhetorical question: *An dormīs?* Or can it be that you are asleep?
  examples: |
    Utrum(utrum) lēgibus an pecūniae servītis?
    Dient ihr den Gesetzen oder dem Geld?
    Do you serve the laws or money?

    Mārcusne vās frēgit an Fīdus?
    Hat Marcus das Gefäß zerbrochen oder Fidus?
    Did Marcus break the pot, or did Fidus?

    Statuam(statua) reddēs an nōn?
    Wirst du die Statue zurückgeben oder nicht?
    Will you give the statue back or not?

    Iūdex quaerit, utrum(utrum) reus in templō fuerit necne.
    Der Richter fragt, ob der Angeklagte im Tempel gewesen ist oder nicht.
    The judge asks whether the defendant was in the temple or not.

    Cūr mentīris? An nōs caecōs esse putās?
    Warum lügst du? Oder glaubst du etwa, wir seien blind?
    Why are you lying? Or can it be that you think we are blind?
