- topic: syntax
  title: Relativsätze | Relative clauses
  tables: [qui]
  de: |
    Ein **Relativsatz** beschreibt ein Wort des übergeordneten Satzes näher, das **Bezugswort**. Eingeleitet wird er vom **Relativpronomen** *quī, quae, quod* (der, die, das).

    - **Numerus** und **Genus** übernimmt das Pronomen vom Bezugswort.
    - Sein **Kasus** hängt davon ab, welches Satzglied es im Relativsatz ist.

    In *Puella, quam vidēs, Iūlia est* ist *quam* Femininum Singular wie *puella*, aber Akkusativ, weil es Objekt zu *vidēs* ist. Beim Übersetzen zählt das Genus des deutschen Wortes: das Mädchen, **das** du siehst.

    Die Genitive *cuius, quōrum, quārum* heißen "dessen" oder "deren". Präpositionen stehen vor dem Pronomen (*in quā*); nur *cum* wird meist angehängt: *quōcum, quibuscum*. *Is, quī* heißt "derjenige, der", *id, quod* "das, was".

    Vorsicht: *quod* kann auch "weil" heißen, *quam* auch "wie" oder "als". Suche deshalb zuerst nach einem passenden Bezugswort.
  en: |
    A **relative clause** tells you more about a noun or pronoun, its **antecedent**. It is introduced by the **relative pronoun** *quī, quae, quod* (who, which, that).

    - The pronoun takes its **gender** and **number** from the antecedent.
    - It takes its **case** from its job in its own clause.

    In *Puella, quam vidēs, Iūlia est*, the pronoun *quam* is feminine singular like *puella*, but accusative because it is the object of *vidēs*. English can drop the pronoun ("the girl you see"); Latin cannot.

    The genitives *cuius, quōrum, quārum* mean "whose". A preposition stands before the pronoun (*in quā*, in which), but *cum* is usually joined to the end: *quōcum, quibuscum*. *Is quī* means "he who", and *id quod* "that which" or "what".

    Take care: *quod* can also mean "because", and *quam* "how" or "than". Look for a matching antecedent first.
  examples: |
    Sacerdōtēs, quae ignem Vestae cūstōdiēbant, prope forum habitābant.
    Die Priesterinnen, die das Feuer der Vesta hüteten, wohnten nahe beim Forum.
    The priestesses who guarded Vesta's fire lived near the forum.

    Puella, quam(qui) vidēs, Iūlia est.
    Das Mädchen, das du siehst, ist Julia.
    The girl whom you see is Julia.

    Nauta, cuius nāvem spectāmus, Titus est.
    Der Seemann, dessen Schiff wir betrachten, ist Titus.
    The sailor whose ship we are looking at is Titus.

    Catulus, cui os dedistī, gaudet.
    Der Welpe, dem du einen Knochen gegeben hast, freut sich.
    The puppy to whom you have given a bone is glad.

    Amīcī, quibuscum lūdō(ludere), in urbe habitant.
    Die Freunde, mit denen ich spiele, wohnen in der Stadt.
    The friends with whom I play live in the city.

    Id, quod(qui) dīcis, vērum est.
    Das, was du sagst, ist wahr.
    What you say is true.
