title: Rōmulus et Remus | Romulus und Remus | Romulus and Remus
glosses:
  alveus:
    noun: alveus, alveī m.
    de: Wanne, Trog
    en: tub, trough
sentences: |
  Amūlius, vir(nom) saevus, quondam rēgnum(acc) Numitōris frātris rapuit.
  Amulius, ein grausamer Mann, riss einst das Königreich seines Bruders Numitor an sich.
  Amulius, a cruel man, once seized the kingdom of his brother Numitor.

  Mārs(nom) autem fīliam Numitōris amāvit, et mox ea(nom sg f) māter(nom) geminōrum(m) fuit.
  Mars aber liebte Numitors Tochter, und bald war sie Mutter von Zwillingen.
  But Mars loved Numitor's daughter, and soon she was the mother of twins.

  Amūlius, postquam id(acc) audīvit, valdē timuit servīsque(dat) imperāvit: "Iacite puerōs in Tiberim!"
  Nachdem Amulius das gehört hatte, bekam er große Angst und befahl seinen Sklaven: "Werft die Jungen in den Tiber!"
  When Amulius heard this, he was very much afraid and commanded his slaves, "Throw the boys into the Tiber!"

  Servī(nom) geminōs in alveō(abl) posuērunt et prope rīpam in aquā exposuērunt.
  Die Sklaven legten die Zwillinge in eine Wanne und setzten sie nahe am Ufer im Wasser aus.
  The slaves put the twins in a tub and abandoned them in the water near the bank.

  Sed fortūna(nom) puerīs(dat) adfuit: undae(nom) eōs ad terram portāvērunt.
  Doch das Glück half den Jungen: Die Wellen trugen sie an Land.
  But fortune helped the boys: the waves carried them to land.

  Ibi diū iacuērunt et flēvērunt; tandem lupa(nom) vōcēs(acc) eōrum(m) audīvit.
  Dort lagen sie lange und weinten; endlich hörte eine Wölfin ihre Stimmen.
  There they lay and cried for a long time; at last a she-wolf heard their voices.

  Ea(nom sg f) geminōs nōn necāvit, sed aluit et cūstōdīvit.
  Sie tötete die Zwillinge nicht, sondern ernährte und behütete sie.
  She did not kill the twins but fed and guarded them.

  Posteā Faustulus pāstor(nom) forte rīpae(dat) appropinquāvit et clāmāvit: "Ecce, puerī(nom) vīvī(nom pl) apud lupam iacent!"
  Später näherte sich der Hirte Faustulus zufällig dem Ufer und rief: "Schau, da liegen lebende Jungen bei einer Wölfin!"
  Later the shepherd Faustulus came near the bank by chance and shouted, "Look, there are boys lying alive beside a she-wolf!"

  Statim eōs in casam ad uxōrem portāvit.
  Sofort trug er sie in seine Hütte zu seiner Frau.
  At once he carried them to his wife in their cottage.

  Pāstor(nom) et mulier(nom) geminōs ēducāvērunt eōsque Rōmulum et Remum appellāvērunt.
  Der Hirte und die Frau zogen die Zwillinge auf und nannten sie Romulus und Remus.
  The shepherd and the woman brought up the twins and called them Romulus and Remus.
questions: |
  Wer ist die Mutter der Zwillinge? | Who is the mother of the twins?
  - Die Tochter des Amulius | The daughter of Amulius
  + Die Tochter des Numitor | The daughter of Numitor
  - Die Schwester des Faustulus | The sister of Faustulus

  Wie kommen die Jungen wieder an Land? | How do the boys get back to land?
  - Die Wölfin zieht sie heraus | The she-wolf pulls them out
  - Ein Sklave holt sie zurück | A slave fetches them back
  + Die Wellen tragen sie dorthin | The waves carry them there

  Wodurch wird die Wölfin auf die Jungen aufmerksam? | How does the she-wolf notice the boys?
  + Sie hört sie weinen | She hears them crying
  - Sie sieht die Wanne | She sees the tub
  - Sie folgt dem Hirten | She follows the shepherd
