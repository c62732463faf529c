- topic: declension
  title: Die e-Deklination | The fifth declension
  tables: [res, dies]
  de: |
    Der Stamm dieser Substantive endet auf **e**. Du erkennst die **e-Deklination** (5. Deklination) am Genitiv: *rēs, reī*; *diēs, diēī*. Nach einem Vokal ist das e dort lang, nach einem Konsonanten kurz.

    Die Wörter sind **feminin**. Maskulin sind nur *merīdiēs* und *diēs*; in der Bedeutung "Termin" ist aber auch *diēs* oft feminin. Nur *rēs* und *diēs* haben einen vollständigen Plural.

    Mehrdeutig sind *reī* (Genitiv und Dativ Singular) und *rēs* (Nominativ Singular, Nominativ und Akkusativ Plural).

    Was *rēs* bedeutet, zeigt erst der Zusammenhang. Lerne diese **Wendungen**:

    - *rēs pūblica* – der Staat
    - *rēs secundae* – das Glück, *rēs adversae* – das Unglück
    - *rēs gestae* – die Taten
    - *rēs familiāris* – das Vermögen
    - *rēs mīlitāris* – das Kriegswesen
  en: |
    Nouns of the **fifth declension** have **e** in every form. You can recognise them by the genitive: *rēs, reī*; *diēs, diēī*. In that ending the e is long after a vowel and short after a consonant.

    They are **feminine**, except for *merīdiēs* and *diēs*; even *diēs* is often feminine when it means an appointed day. Only *rēs* and *diēs* have a complete plural.

    Two forms need care: *reī* is genitive or dative singular, and *rēs* is nominative singular or nominative or accusative plural.

    "Thing" is rarely the best translation of *rēs*, so choose a word that suits the context, and learn these **phrases**:

    - *rēs pūblica*, the state
    - *rēs secundae*, good fortune; *rēs adversae*, misfortune
    - *rēs gestae*, achievements
    - *rēs familiāris*, family property
    - *rēs mīlitāris*, warfare
  examples: |
    Cōnsulēs(consul) reī pūblicae praesunt.
    Die Konsuln stehen an der Spitze des Staates.
    The consuls are in charge of the state.

    In rēbus adversīs fidem amīcōrum cognōscimus.
    Im Unglück erkennen wir die Treue unserer Freunde.
    In misfortune we get to know the loyalty of our friends.

    Memoria illōrum diērum mē dēlectat.
    Die Erinnerung an jene Tage erfreut mich.
    The memory of those days delights me.

    Mīlitēs magnā cum(cum-with) spē in aciem prōcessērunt.
    Die Soldaten rückten mit großer Hoffnung in die Schlacht.
    The soldiers advanced into battle with great hope.

    Poēta rēs gestās Herculis nārrat.
    Der Dichter erzählt von den Taten des Herkules.
    The poet tells of the achievements of Hercules.

    Ante merīdiem discimus, post merīdiem lūdimus.
    Am Vormittag lernen wir, am Nachmittag spielen wir.
    Before midday we learn; after midday we play.
