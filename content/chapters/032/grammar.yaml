- topic: syntax
  title: Rückblick auf Aeclanum | Looking back on Aeclanum
  tables: [qui, ire pres]
  de: |
    Das brauchst du gegen den Zyklopen:

    - **Neutra der 3. Deklination** haben im Nominativ und Akkusativ dieselbe Form: *nōmen*, Plural *nōmina*.
    - **Mischklasse** und **i-Stämme** bilden den Genitiv Plural auf *-ium*: *ovium*. Merke auch *in marī, animālia* und *vīs, vim, vī*.
    - Das **Imperfekt** (*habitābat, erat*) schildert den Hintergrund, das **Perfekt** (*clausit*) die Ereignisse.
    - *Postquam, ubi* und *simulatque* stehen meist mit dem Perfekt, *dum* (während) mit dem Präsens.
    - Das **Relativpronomen** richtet sich in Numerus und Genus nach dem Bezugswort, im Kasus nach seiner Aufgabe im Relativsatz.
    - Am Satzanfang ist es oft ein **relativer Satzanschluss**: *Quibus respondit* – Er antwortete ihnen. In einer Frage heißen *cuius, cui, quem* "wessen, wem, wen".
    - *Īre* wechselt den Stamm: *eō, it, eunt, ībat, iit*.
    - **Städtenamen**, *domus* und *rūs* stehen auf die Fragen "Wohin?", "Woher?" und "Wo?" ohne Präposition: *domum, Trōiā, Rōmae*.
  en: |
    This is what you need against the Cyclops:

    - **Third-declension neuters** have the same form in the nominative and accusative: *nōmen*, plural *nōmina*.
    - **Mixed stems** and **i-stems** have a genitive plural in *-ium*: *ovium*. Remember *in marī, animālia* and *vīs, vim, vī* too.
    - The **imperfect** (*habitābat, erat*) gives the background, the **perfect** (*clausit*) the events.
    - *Postquam, ubi* and *simulatque* usually take the perfect; *dum* (while) takes the present.
    - The **relative pronoun** takes its gender and number from its antecedent, and its case from its job in its own clause.
    - At the start of a sentence it is often a **connecting relative**: *Quibus respondit*, he answered them. In a question *quem, cuius, cui* mean "whom, whose, to whom".
    - *Īre* changes its stem: *eō, it, eunt, ībat, iit*.
    - **Towns**, *domus* and *rūs* need no preposition for "to", "from" and "in": *domum, Trōiā, Rōmae*.
  examples: |
    Nāvēs Ulixis iam diū per maria errābant.
    Die Schiffe des Odysseus irrten schon lange über die Meere.
    The ships of Ulysses had long been wandering over the seas.

    Dum comitēs in lītore sedent, vōcēs ovium audīvērunt.
    Während die Gefährten am Strand saßen, hörten sie die Stimmen von Schafen.
    While the companions were sitting on the shore, they heard the voices of sheep.

    Mōnstrum, cuius(qui) corpus magnum erat, in monte habitābat.
    Das Ungeheuer, dessen Körper groß war, wohnte auf einem Berg.
    The monster, whose body was large, lived on a mountain.

    Graecī spēluncam vīdērunt. Quam(qui) statim iniērunt.
    Die Griechen sahen eine Höhle. Diese betraten sie sofort.
    The Greeks saw a cave. They went into it at once.

    Cuius(quis) pecus ē spēluncā exit?
    Wessen Vieh kommt aus der Höhle heraus?
    Whose flock is coming out of the cave?

    Coniūnx Ulixem domī exspectābat.
    Zu Hause wartete auf Odysseus seine Ehefrau.
    Ulysses' wife was waiting for him at home.
