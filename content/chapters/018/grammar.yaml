- topic: declension
  title: Das Pronomen is, ea, id | The pronoun is, ea, id
  tables: [is]
  de: |
    *Is, ea, id* weist meist auf etwas zurück, von dem schon die Rede war. Die meisten Endungen kennst du aus der a- und o-Deklination. Neu sind *is* und *id* sowie der Genitiv *eius* und der Dativ *eī*, die im Singular für alle drei Genera gelten.

    Das Pronomen hat drei Aufgaben:

    - Allein dient es als **Personalpronomen** der 3. Person: *Eum videō* – Ich sehe ihn.
    - Bei einem Substantiv ist es **Demonstrativpronomen** und steht in KNG-Kongruenz: *ea arbor* – dieser Baum.
    - Im **Genitiv** nennt es einen Besitzer, der nicht das Subjekt ist: *Canem eius videō* – Ich sehe seinen (oder ihren) Hund. Bei mehreren Besitzern steht *eōrum* oder *eārum*: ihr, deren.

    Achtung: Genus und Numerus richten sich nach dem **lateinischen** Wort, das vertreten wird. *Arbor* ist feminin. Ist ein Baum gemeint, heißt *Eam videō* also: Ich sehe ihn.
  en: |
    *Is, ea, id* usually points back to someone or something already mentioned. Most of its endings are those of the first and second declensions. Learn *is* and *id* specially, and also the genitive *eius* and dative *eī*, which serve all three genders in the singular.

    It has three jobs:

    - On its own it is the **third person pronoun** (he, she, it, they): *Eum videō*, "I see him".
    - With a noun it is a **demonstrative**, "that" or "this", and agrees with the noun: *ea arbor*, "that tree".
    - Its **genitive** names an owner who is not the subject: *Canem eius videō*, "I see his (or her) dog". For "their", use *eōrum* or *eārum*.

    Take care with "it". The pronoun has the gender and number of the **Latin** noun that it stands for. *Arbor* is feminine, so if you mean a tree, "I see it" is *Eam videō*.
  examples: |
    Ubi est Fīdus? Eum nōn videō.
    Wo ist Fidus? Ich sehe ihn nicht.
    Where is Fidus? I do not see him.

    Iūlia adest; Mārcus eī rosam dat.
    Julia ist da; Marcus gibt ihr eine Rose.
    Julia is here; Marcus gives her a rose.

    Venusia oppidum est; in eō oppidō amīcī nostrī(noster) habitant.
    Venusia ist eine Stadt; in dieser Stadt wohnen unsere Freunde.
    Venusia is a town; our friends live in that town.

    Claudia amīca mea est; frātrem eius saepe videō.
    Claudia ist meine Freundin; ihren Bruder sehe ich oft.
    Claudia is my friend; I often see her brother.

    Agricolae labōrant, canēs eōrum dormiunt.
    Die Bauern arbeiten, ihre Hunde schlafen.
    The farmers are working; their dogs are asleep.

    Arbor pulchra est; cūnctī eam spectant.
    Der Baum ist schön; alle betrachten ihn.
    The tree is beautiful; everyone is looking at it.
