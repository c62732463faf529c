- topic: declension
  title: ipse und iste | ipse and iste
  tables: [ipse, iste]
  de: |
    Beide Pronomina werden im Wesentlichen wie *ille* dekliniert: Der Genitiv Singular endet auf **-īus**, der Dativ Singular auf **-ī**. Achte nur auf das Neutrum: Es heißt *istud*, aber *ipsum*.

    *Ipse, ipsa, ipsum* (selbst) **hebt hervor**. Es richtet sich in Kasus, Numerus und Genus nach seinem Bezugswort und passt zu jeder Person. Wähle die Übersetzung nach dem Zusammenhang:

    - *rēgīna ipsa* – die Königin selbst, die Königin persönlich
    - *ipse vīdī* – ich habe es selbst gesehen
    - *eō ipsō diē* – gerade an diesem Tag
    - *ante ipsam portam* – unmittelbar vor dem Tor

    Verwechsle *ipse* (selbst) nicht mit dem Reflexivpronomen *sē* (sich).

    *Iste, ista, istud* (dieser da) zeigt auf etwas, das **beim Angesprochenen** ist oder zu ihm gehört: *iste liber* – das Buch da bei dir. Oft klingt es abfällig. Vor Gericht nennt ein Redner so den Gegner: *iste* – dieser Kerl da.
  en: |
    Both pronouns decline much like *ille*, with a genitive singular in **-īus** and a dative singular in **-ī**. Just watch the neuter: it is *istud*, but *ipsum*.

    *Ipse, ipsa, ipsum* is the **emphatic pronoun**. It agrees with the word that it stresses and can go with any person, so it may mean myself, yourself, herself or themselves, and sometimes "very":

    - *rēgīna ipsa*, the queen herself
    - *ipse vīdī*, I saw it myself
    - *eō ipsō diē*, on that very day

    English uses "-self" for two jobs, but Latin keeps them apart. *Mārcus sē lavat* is reflexive: Marcus washes himself. *Mārcus ipse canem lavat* is emphatic: Marcus washes the dog himself.

    *Iste, ista, istud* (that) points to something **near the person spoken to**: *iste liber*, that book of yours. It often sounds scornful, and in court a speaker calls his opponent *iste*, that fellow.
  examples: |
    Rēgīna ipsa hospitēs salūtat.
    Die Königin begrüßt die Gäste persönlich.
    The queen herself greets the guests.

    Hanc nāviculam ipsī aedificāvimus.
    Dieses Boot haben wir selbst gebaut.
    We built this boat ourselves.

    Fīdus in lectō dominī ipsīus dormit.
    Fidus schläft im Bett des Hausherrn selbst.
    Fidus is sleeping in the bed of the master himself.

    Dā mihi istud pōculum!
    Gib mir diesen Becher da!
    Give me that cup you have there!

    Nōlīte istī hominī crēdere, iūdicēs!
    Glaubt diesem Menschen da nicht, ihr Richter!
    Do not believe that fellow, judges!
- topic: declension
  title: īdem, eadem, idem | īdem, eadem, idem
  tables: [idem]
  de: |
    *Īdem, eadem, idem* heißt "derselbe" oder "der gleiche". Es besteht aus den Formen von *is, ea, id* und der unveränderlichen Silbe **-dem**. Dekliniert wird also nur der vordere Teil: *eius**dem***, *eō**dem***, *eās**dem***.

    Merke dir zwei Besonderheiten:

    - Im Nominativ Singular hat das Maskulinum ein langes ī (*īdem*), das Neutrum ein kurzes i und nur ein d (*idem*).
    - Vor dem d wird **m zu n**: *eundem*, *eandem*, *eōrundem*, *eārundem*.

    Das deutsche "wie" nach "derselbe" drückt das Lateinische mit dem Relativpronomen oder mit *atque* aus: *Idem volō quod tū* – ich will dasselbe wie du.

    Unterscheide gut: *īdem rēx* ist "derselbe König", *rēx ipse* "der König selbst".
  en: |
    *Īdem, eadem, idem* means "the same". It is made from the forms of *is, ea, id* and the syllable **-dem**, which never changes. So the case ending is in the middle of the word: *eius**dem***, *eō**dem***, *eās**dem***.

    Two points need care:

    - In the nominative singular the masculine has a long ī (*īdem*), while the neuter has a short i and only one d (*idem*).
    - Before the d, **m becomes n**: *eundem*, *eandem*, *eōrundem*, *eārundem*.

    For "the same as", Latin uses the relative pronoun or *atque*: *Idem volō quod tū*, I want the same as you.

    Keep the two apart: *īdem rēx* is "the same king", and *rēx ipse* "the king himself".
  examples: |
    Mārcus et Quīntus eundem magistrum habent.
    Marcus und Quintus haben denselben Lehrer.
    Marcus and Quintus have the same teacher.

    Omnēs in eādem nāve sumus.
    Wir sind alle auf demselben Schiff.
    We are all on the same ship.

    Apollō et Diāna eiusdem mātris līberī(liberi) sunt.
    Apollo und Diana sind Kinder derselben Mutter.
    Apollo and Diana are children of the same mother.

    Īdem mercātor heri in forō erat.
    Derselbe Kaufmann war gestern auf dem Forum.
    The same merchant was in the forum yesterday.

    Fīdus semper idem cupit: carnem.
    Fidus will immer dasselbe: Fleisch.
    Fidus always wants the same thing: meat.
