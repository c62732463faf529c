- topic: conjugation
  title: Das attributive Gerundivum | The gerundive with a noun
  tables: [reficere gerundive]
  de: |
    Das **Gerundivum** hat wie das Gerundium das Kennzeichen **-nd-**, ist aber ein **Verbaladjektiv** mit passivem Sinn: *legendus, legenda, legendum*. Es wird wie *bonus* dekliniert und richtet sich in **KNG** nach seinem Bezugswort.

    Es steht oft dort, wo du ein Gerundium mit Akkusativobjekt erwartest, nach Präpositionen fast immer. Übersetze **aktiv** und mache das Bezugswort zum Objekt oder zum Genitivattribut:

    - *cōnsilium urbis capiendae* – der Plan, die Stadt zu erobern
    - *pācis petendae causā* – um Frieden zu erbitten
    - *ad nāvēs reficiendās* – zur Ausbesserung der Schiffe
    - *in librīs legendīs* – beim Lesen der Bücher

    So unterscheidest du die **nd-Formen**: Das Gerundium hat nur die Endungen *-ī*, *-ō* und *-um* und richtet sich nach keinem Wort. Findest du ein Bezugswort in KNG-Kongruenz, ist es ein Gerundivum.

    Bei *dare*, *trādere*, *cūrāre* und *locāre* steht das Gerundivum prädikativ und nennt den Zweck: *Librum legendum dō* – ich gebe ein Buch zum Lesen. *Pontem faciendum cūrat* – er lässt eine Brücke bauen.
  en: |
    The **gerundive** has the same **-nd-** as the gerund, but it is a passive **verbal adjective**: *legendus, legenda, legendum*. It declines like *bonus* and **agrees** with a noun in case, number and gender.

    Latin often uses it instead of a gerund with a direct object, and nearly always does so after a preposition. *Ad nāvēs reficiendās* is literally "for the ships to be repaired". Turn it round: make the verb **active** and the noun its object.

    - *ad nāvēs reficiendās*, to repair the ships
    - *pācis petendae causā*, in order to seek peace
    - *cōnsilium urbis capiendae*, the plan of capturing the city
    - *in librīs legendīs*, in reading books

    To tell the two apart, remember that a gerund ends only in *-ī*, *-ō* or *-um* and agrees with nothing. If the form agrees with a noun, it is a gerundive.

    With *dare*, *trādere*, *cūrāre* and *locāre*, a gerundive shows what is to be done with the object: *Librum legendum dō*, I give a book to be read. *Pontem faciendum cūrat*, he has a bridge built.
  examples: |
    Dāvus ad pānem emendum in forum it.
    Davus geht auf das Forum, um Brot zu kaufen.
    Davus goes to the forum to buy bread.

    Rōmulus cōnsilium urbis condendae cēpit.
    Romulus fasste den Plan, eine Stadt zu gründen.
    Romulus formed the plan of founding a city.

    Puellae catulī quaerendī causā in hortum cucurrērunt.
    Die Mädchen liefen in den Garten, um den Welpen zu suchen.
    The girls ran into the garden in order to look for the puppy.

    Cicerō in epistulīs scrībendīs multās hōrās cōnsūmēbat.
    Cicero verbrachte viele Stunden mit dem Schreiben von Briefen.
    Cicero used to spend many hours writing letters.

    Bonīs(bonus) librīs legendīs multa discimus.
    Durch das Lesen guter Bücher lernen wir vieles.
    We learn many things by reading good books.

    Avus nāviculam veterem reficiendam cūrāvit.
    Der Großvater ließ das alte Boot ausbessern.
    Grandfather had the old boat repaired.
