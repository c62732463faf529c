- topic: conjugation
  title: Das Partizip Präsens Aktiv | The present participle
  tables: [incitare pres ptcp, flectere pres ptcp, ire pres ptcp]
  de: |
    Das **Partizip Präsens Aktiv** (PPA) entspricht dem deutschen Partizip auf -end. Du erkennst es an **-ns** im Nominativ Singular und sonst meist an **-nt-**:

    - *clāmāns, clāmantis* – rufend
    - *rīdēns, rīdentis* – lachend
    - *currēns, currentis* – laufend
    - *fugiēns, fugientis* – fliehend
    - *audiēns, audientis* – hörend

    Zu *īre* gehört *iēns, euntis*; *esse* hat kein PPA.

    Dekliniert wird es wie *ingēns*, also mit **-ium** im Genitiv Plural und **-ia** im Neutrum Plural. Der Ablativ Singular endet aber auf **-e**; -ī steht vor allem, wenn das Partizip als reines Adjektiv dient.

    Das PPA ist **aktiv** und **gleichzeitig**: Seine Handlung läuft zur selben Zeit ab wie die des Prädikats. Als Participium coniunctum richtet es sich in KNG nach seinem Bezugswort, und es kann ein eigenes Objekt haben. *Aurīga equōs incitāns clāmābat* heißt:

    - Der Wagenlenker, **der** die Pferde antrieb, schrie.
    - **Während** der Wagenlenker die Pferde antrieb, schrie er.
    - Der Wagenlenker trieb die Pferde an **und** schrie **dabei**.
  en: |
    The **present participle** matches the English participle in -ing. Look for **-ns** in the nominative singular and **-nt-** in most other forms:

    - *clāmāns, clāmantis*, shouting
    - *rīdēns, rīdentis*, laughing
    - *currēns, currentis*, running
    - *fugiēns, fugientis*, fleeing
    - *audiēns, audientis*, hearing

    *Īre* has *iēns, euntis*; *esse* has no present participle.

    It declines like *ingēns*, with **-ium** in the genitive plural and **-ia** in the neuter plural. The ablative singular, however, ends in **-e**; -ī appears mainly when the participle is used simply as an adjective.

    The present participle is **active**, and its action happens **at the same time** as the main verb, even if that is in the past. It agrees with its noun in case, number and gender, and it can take an object of its own. *Aurīga equōs incitāns clāmābat* can be:

    - Urging on the horses, the charioteer shouted.
    - The charioteer, **who** was urging on the horses, shouted.
    - **While** he was urging on the horses, the charioteer shouted.
  examples: |
    Fīdus lātrāns per hortum currit.
    Fidus läuft bellend durch den Garten.
    Fidus runs through the garden, barking.

    Iūlia frātrem dormientem excitāvit.
    Julia weckte ihren schlafenden Bruder.
    Julia woke her sleeping brother.

    Māter puellae flentī mālum(malum-apple) dat.
    Die Mutter gibt dem weinenden Mädchen einen Apfel.
    The mother gives the crying girl an apple.

    Vōcēs puerōrum in viā lūdentium audīmus.
    Wir hören die Stimmen der Jungen, die auf der Straße spielen.
    We hear the voices of the boys who are playing in the street.

    Pater epistulam legēns rīdēbat.
    Während der Vater den Brief las, lachte er.
    The father was laughing while he read the letter.

    Fūr ā dominō domum redeunte comprehēnsus est.
    Der Dieb wurde vom heimkehrenden Hausherrn ergriffen.
    The thief was seized by the master, who was returning home.
