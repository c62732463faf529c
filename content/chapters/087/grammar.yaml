- topic: syntax
  title: Weitere Funktionen des Dativs | More uses of the dative
  de: |
    Du kennst den Dativ als Objekt, als Dativ des Besitzers und als Dativus auctoris.

    Der **Dativus commodi** (Dativ des Vorteils) antwortet auf die Frage "**für wen?**": *Nōn mihi, sed patriae labōrō* – ich arbeite nicht für mich, sondern für das Vaterland.

    Der **Dativus finalis** (Dativ des Zwecks) antwortet auf die Frage "**wozu?**". Meist tritt ein Dativ der Person hinzu (**doppelter Dativ**). Übersetze *esse* dann mit "dienen zu", "bringen" oder "bedeuten":

    - *Hoc mihi gaudiō est.* – Das macht mir Freude.
    - *Hoc tibi honōrī est.* – Das bringt dir Ehre.
    - *Hoc nōbīs ūsuī est.* – Das ist uns von Nutzen.
    - *Hoc mihi cūrae est.* – Das liegt mir am Herzen.

    Er steht auch bei *venīre*, *mittere*, *dare* und *relinquere*: *amīcīs auxiliō venīre* – den Freunden zu Hilfe kommen; *dōnō dare* – zum Geschenk geben.
  en: |
    You know the dative as an indirect object, as the possessor and as the agent with a gerundive.

    The **dative of advantage** shows **for whom** something is done: *Nōn mihi, sed patriae labōrō*, I work not for myself but for my country.

    The **predicative dative** shows what something serves as or leads to. It usually comes with a dative of the person, making a **double dative**. Start from "is a source of", then find natural English:

    - *Hoc mihi gaudiō est.* This is a joy to me.
    - *Hoc tibi honōrī est.* This does you honour.
    - *Hoc nōbīs ūsuī est.* This is of use to us.
    - *Hoc mihi cūrae est.* I care about this.

    With *venīre*, *mittere*, *dare* and *relinquere*, this dative shows **purpose**: *amīcīs auxiliō venīre*, to come to the help of friends; *dōnō dare*, to give as a present.
  examples: |
    Apēs nōn sibi, sed nōbīs mel faciunt.
    Die Bienen machen den Honig nicht für sich, sondern für uns.
    Bees make honey not for themselves but for us.

    Fīdus tōtī familiae gaudiō(dat) est.
    Fidus macht der ganzen Familie Freude.
    Fidus is a joy to the whole family.

    Ānserēs Rōmānīs salūtī fuērunt.
    Die Gänse brachten den Römern Rettung.
    The geese were the salvation of the Romans.

    Mūs leōnī auxiliō(dat) vēnit.
    Die Maus kam dem Löwen zu Hilfe.
    The mouse came to the help of the lion.

    Lūcius Iūliae ānulum dōnō(donum dat) dedit.
    Lucius gab Julia einen Ring zum Geschenk.
    Lucius gave Julia a ring as a present.
- topic: syntax
  title: Weitere Funktionen des Ablativs | More uses of the ablative
  de: |
    Ein Ablativ ohne Präposition nennt nicht nur Mittel oder Zeit. Frage auch:

    - **Wovon?** Der **Ablativus separativus** steht bei Verben des Trennens wie *līberāre*, *prīvāre*, *spoliāre*, *abstinēre* und *carēre*: *metū līberāre* – von der Furcht befreien.
    - **Warum?** **Ablativus causae**: *gaudiō flēre* – vor Freude weinen.
    - **Wie?** **Ablativus modi**: *magnā cūrā* – mit großer Sorgfalt. Ohne Adjektiv steht meist *cum*.
    - **In welcher Hinsicht?** **Ablativus limitationis**: *virtūte superāre* – an Tapferkeit übertreffen; *maior nātū* – älter.
    - **Wie beschaffen?** Der **Ablativus qualitatis** hat ein Attribut bei sich: *vir magnā audāciā* – ein Mann von großer Kühnheit.
    - **Für wie viel?** **Ablativus pretii**: *decem nummīs emere* – für zehn Münzen kaufen.

    Den Ablativ verlangen auch *dignus*, *indignus*, *contentus*, *frētus* und *praeditus*. Merke dir außerdem *opus est*: *Mihi aquā opus est* – ich brauche Wasser.
  en: |
    An ablative without a preposition does not always show means or time. It can also express:

    - **separation**, with verbs such as *līberāre*, *prīvāre*, *spoliāre*, *abstinēre* and *carēre*: *metū līberāre*, to free from fear
    - **cause**: *gaudiō flēre*, to weep for joy
    - **manner**: *magnā cūrā*, with great care. Without an adjective, *cum* is normally added.
    - **respect**, showing in what way something is true: *virtūte superāre*, to surpass in courage; *maior nātū*, older
    - **description**, with an adjective: *vir magnā audāciā*, a man of great daring
    - **price**: *decem nummīs emere*, to buy for ten coins

    The adjectives *dignus*, *indignus*, *contentus*, *frētus* and *praeditus* also take the ablative. So does *opus est*, with a dative of the person in need: *Mihi aquā opus est*, I need water.
  examples: |
    Herculēs incolās metū līberāvit.
    Herkules befreite die Einwohner von ihrer Furcht.
    Hercules freed the inhabitants from fear.

    Māter gaudiō(abl) flēvit.
    Die Mutter weinte vor Freude.
    The mother wept for joy.

    Lepus testūdinem celeritāte superat.
    Der Hase übertrifft die Schildkröte an Schnelligkeit.
    The hare surpasses the tortoise in speed.

    Philosophus erat senex longā barbā.
    Der Philosoph war ein alter Mann mit langem Bart.
    The philosopher was an old man with a long beard.

    Lūcius vīllam magnō pretiō(abl) vēndidit.
    Lucius verkaufte das Landhaus zu einem hohen Preis.
    Lucius sold the house for a high price.

    Viātōribus fessīs somnō(abl) opus est.
    Die müden Reisenden brauchen Schlaf.
    The tired travellers need sleep.
