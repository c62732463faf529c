- topic: conjugation
  title: Das Präsens Passiv | The present passive
  tables: [vocare pres ind pass, monere pres ind pass, mittere pres ind pass, capere pres ind pass, audire pres ind pass]
  de: |
    Im **Aktiv** handelt das Subjekt selbst, im **Passiv** geschieht etwas mit ihm: *vocat* – er ruft, *vocātur* – er wird gerufen. Das Deutsche braucht dafür "werden", das Lateinische nur andere **Personalendungen**:

    - Singular: **-or, -ris, -tur**
    - Plural: **-mur, -minī, -ntur**

    Sie treten an die Stelle der aktiven Endungen: *vocō* → *vocor*, *monēmus* → *monēmur*, *audiunt* → *audiuntur*.

    Achte in der konsonantischen Konjugation auf die 2. Person Singular. Vor dem r steht **e** statt i: *mittis* → *mitteris* (du wirst geschickt), ebenso *capis* → *caperis*.

    Verwechsle im Deutschen das Passiv nicht mit dem Futur: *vocor* heißt "ich werde gerufen", *vocābō* "ich werde rufen".

    Manchmal passt eine Übersetzung mit "sich" oder mit dem Aktiv besser: *movētur* – er bewegt sich, *vehor* – ich fahre.
  en: |
    With an **active** verb the subject does something; with a **passive** verb something is done to the subject: *vocat*, he calls; *vocātur*, he is called or he is being called. English needs the verb "to be", but Latin simply uses another set of **personal endings**:

    - singular: **-or, -ris, -tur**
    - plural: **-mur, -minī, -ntur**

    They take the place of the active endings: *vocō* → *vocor*, *monēmus* → *monēmur*, *audiunt* → *audiuntur*.

    Watch the second person singular of the third and mixed conjugations, which has **e** instead of i before the r: *mittis* → *mitteris* (you are sent), *capis* → *caperis* (you are caught).

    Do not confuse "I am calling", which is active (*vocō*), with "I am being called" (*vocor*).

    Sometimes an English active verb is the natural translation: *movētur*, it moves; *vehor*, I ride or travel.
  examples: |
    Via nova mūnītur.
    Eine neue Straße wird gebaut.
    A new road is being built.

    Vocāris, Mārce! Cūr nōn venīs?
    Du wirst gerufen, Marcus! Warum kommst du nicht?
    You are being called, Marcus! Why don't you come?

    Cūr semper ego in forum mittor? Cūr tū numquam mitteris?
    Warum werde immer ich auf das Forum geschickt? Warum wirst du nie geschickt?
    Why am I always sent to the forum? Why are you never sent?

    Nōs laudāmur, vōs monēminī.
    Wir werden gelobt, ihr werdet ermahnt.
    We are being praised; you are being warned.

    Fūrēs capiuntur et pūniuntur.
    Die Diebe werden gefasst und bestraft.
    The thieves are caught and punished.
- topic: syntax
  title: Von wem? Wodurch? | Agent and instrument
  de: |
    Setzt du einen Satz ins Passiv, wird das **Akkusativobjekt zum Subjekt**. Nach ihm richtet sich nun das Prädikat:

    - Aktiv: *Fabrī viam mūniunt.* – Die Handwerker bauen die Straße.
    - Passiv: *Via ā fabrīs mūnītur.* – Die Straße wird von den Handwerkern gebaut.

    Die handelnde Person, der **Urheber**, steht mit *ā* oder *ab* im Ablativ. Du fragst: **von wem?** Das gilt auch für Tiere, die selbst handeln: *ā Fīdō*.

    Eine Sache steht dagegen im **bloßen Ablativ** des Mittels. Du fragst: **womit, wodurch?** Auch wenn das Deutsche "von" sagt, fehlt die Präposition: *Folia ventō moventur.* – Die Blätter werden vom Wind bewegt.

    Oft wird gar kein Urheber genannt. Dann kannst du auch mit "man" übersetzen: *Porta clauditur.* – Man schließt das Tor.
  en: |
    When a sentence is made passive, the **direct object becomes the subject**, and the verb now agrees with it:

    - active: *Fabrī viam mūniunt*, the workmen are building the road
    - passive: *Via ā fabrīs mūnītur*, the road is being built by the workmen

    The person by whom something is done is the **agent**. Latin uses *ā* or *ab* with the ablative. Animals that act for themselves count as agents too: *ā Fīdō*.

    The thing by or with which something is done is the **instrument**. It goes into the **ablative without a preposition**: *Folia ventō moventur*, the leaves are moved by the wind.

    So *ā* now has two meanings, "from" and "by". With a passive verb and a person, try "by" first. Often no agent is named at all: *Porta clauditur*, the gate is being closed.
  examples: |
    Coquus cēnam parat. Cēna ā coquō parātur.
    Der Koch bereitet das Essen zu. Das Essen wird vom Koch zubereitet.
    The cook is preparing the dinner. The dinner is being prepared by the cook.

    Ab amīcīs(amicus) exspectāmur.
    Wir werden von den Freunden erwartet.
    We are expected by our friends.

    Nāvis undīs iactātur.
    Das Schiff wird von den Wellen hin und her geworfen.
    The ship is tossed about by the waves.

    Forum ā fabrīs lapidibus sternitur.
    Das Forum wird von den Handwerkern mit Steinen gepflastert.
    The forum is being paved with stones by the workmen.

    In hāc tabernā vīnum bonum(bonus) bibitur.
    In diesem Gasthaus trinkt man guten Wein.
    Good wine is drunk in this inn.
