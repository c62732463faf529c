- topic: declension
  title: "Die 3. Deklination: Maskulina und Feminina | Third declension: masculine and feminine"
  tables: [mercator, vox]
  de: |
    In der **3. Deklination** sieht der Nominativ Singular sehr verschieden aus: *mercātor*, *rēx*, *homō*. Du erkennst sie am **Genitiv auf** *-is*. Streichst du diese Endung, bleibt der **Stamm** übrig: *rēgis* ergibt *rēg-*, *hominis* ergibt *homin-*, *patris* ergibt *patr-*. Weil er hier auf einen Konsonanten endet, spricht man auch von der konsonantischen Deklination.

    Maskulina und Feminina hängen dieselben Endungen an den Stamm:

    - Singular: Genitiv *-is*, Dativ *-ī*, Akkusativ *-em*, Ablativ *-e*
    - Plural: Nominativ und Akkusativ *-ēs*, Genitiv *-um*, Dativ und Ablativ *-ibus*

    Lerne also immer **Genitiv und Geschlecht** mit. Der Vokativ lautet wie der Nominativ.

    Vorsicht, Verwechslungsgefahr: *rēgī* ist Dativ, anders als *servī*; *rēgum* ist Genitiv Plural, anders als *servum*.

    Adjektive der a- und o-Deklination behalten ihre eigenen Endungen. Die KNG-Kongruenz gilt trotzdem: *rēx bonus*, *rēgī bonō*, *magnā vōce*.
  en: |
    In the **third declension** the nominative singular takes many shapes: *mercātor*, *rēx*, *homō*. You recognise these nouns by the **genitive in** *-is*. Take off that ending to find the **stem**: *rēgis* gives *rēg-*, *hominis* gives *homin-*, and *patris* gives *patr-*.

    Masculine and feminine nouns add the same endings to the stem:

    - Singular: accusative *-em*, genitive *-is*, dative *-ī*, ablative *-e*
    - Plural: nominative and accusative *-ēs*, genitive *-um*, dative and ablative *-ibus*

    So always learn the **genitive and gender** with the noun. The vocative is the same as the nominative.

    Beware of lookalikes: *rēgī* is dative, unlike *servī*, and *rēgum* is genitive plural, unlike *servum*.

    First and second declension adjectives keep their own endings, but still agree with the noun in case, number and gender: *rēx bonus*, *rēgī bonō*, *magnā vōce*.
  examples: |
    Canis mercātōris portam cūstōdit.
    Der Hund des Kaufmanns bewacht das Tor.
    The merchant's dog guards the gate.

    Hominēs rēgī bonō pārent.
    Die Menschen gehorchen dem guten König.
    The people obey the good king.

    Māter patrem magnā vōce vocat.
    Die Mutter ruft den Vater mit lauter Stimme.
    The mother calls the father in a loud voice.

    Vōcēs sorōrum audiō.
    Ich höre die Stimmen meiner Schwestern.
    I hear my sisters' voices.

    Puella cum frātribus lūdit.
    Das Mädchen spielt mit seinen Brüdern.
    The girl is playing with her brothers.

    Senex canibus carnem dat.
    Der alte Mann gibt den Hunden Fleisch.
    The old man gives the dogs meat.
