title: Fīcī Catōnis | Catos Feigen | Cato's figs
sentences: |
  Catō(nom), cuius(qui m) sevēritās omnibus(dat m) nōta(notus nom f) erat, semper docēbat luxuriam vītandam et mōrēs(acc) maiōrum(maiores) servandōs esse.
  Cato, dessen Strenge allen bekannt war, lehrte stets, dass man Verschwendung meiden und die Sitten der Vorfahren bewahren müsse.
  Cato, whose strictness was known to all, always taught that extravagance must be avoided and the customs of the ancestors preserved.

  Iam senex cum(cum-with) lēgātiōne in Āfricam missus est, ubi(ubi) vīdit Carthāginem bis victam iterum flōrēre.
  Als er schon ein alter Mann war, wurde er mit einer Gesandtschaft nach Afrika geschickt, wo er sah, dass das zweimal besiegte Karthago wieder blühte.
  When he was already an old man, he was sent with an embassy to Africa, where he saw that Carthage, though twice defeated, was flourishing again.

  Portus nāvium plēnus erat, urbs armōrum et iuvenum.
  Der Hafen war voller Schiffe, die Stadt voller Waffen und junger Männer.
  The harbour was full of ships, and the city of weapons and young men.

  Domum reversus in cūriā dīxit: "Nōbīs(dat) nōn dormiendum(gerundive nom), sed vigilandum(gerundive nom) est; Poenī(nom) enim novum(acc n) bellum(acc) mōliuntur."
  Nach seiner Heimkehr sagte er in der Kurie: "Wir dürfen nicht schlafen, sondern müssen wachsam sein; die Karthager planen nämlich einen neuen Krieg."
  On returning home he said in the senate house, "We must not sleep but stay on our guard, for the Carthaginians are planning a new war."

  Ex illō(m) diē, quācumque dē rē senātōrēs(nom) dēlīberābant, ōrātiōnem sīc fīniēbat: "Cēterum(ceterum) cēnseō Carthāginem esse dēlendam."
  Worüber die Senatoren auch berieten, er beendete seine Rede von jenem Tag an immer so: "Im Übrigen meine ich, dass Karthago zerstört werden muss."
  From that day on, whatever matter the senators were considering, he would end his speech like this: "Moreover, I think that Carthage must be destroyed."

  Scīpiō Nāsīca autem dissentiēbat et sententiam contrāriam dēfendēbat: "Carthāgō nōbīs(dat) servanda(nom f) est."
  Scipio Nasica aber war anderer Meinung und vertrat die entgegengesetzte Ansicht: "Wir müssen Karthago erhalten."
  Scipio Nasica, however, disagreed and defended the opposite view: "We must preserve Carthage."

  "Sī enim nūllus hostis(nom) timendus erit, cīvēs(nom) nostrī(noster nom) ōtiō(abl) et luxuriā corrumpentur."
  "Wenn nämlich kein Feind zu fürchten ist, werden unsere Bürger durch Müßiggang und Luxus verdorben werden."
  "For if there is no enemy to be feared, our citizens will be corrupted by idleness and luxury."

  Tum Catō quōdam(m) diē fīcōs mātūrās in cūriam attulit et ē togā effūdit.
  Da brachte Cato eines Tages reife Feigen in die Kurie mit und schüttete sie aus seiner Toga.
  Then one day Cato brought some ripe figs into the senate house and tipped them out of his toga.

  Cum(cum-when) senātōrēs(nom) eās(is) admīrārentur, "Quandō", inquit, "hās fīcōs dē arbore carptās esse putātis?"
  Als die Senatoren sie bewunderten, sagte er: "Wann, glaubt ihr, sind diese Feigen vom Baum gepflückt worden?"
  While the senators were admiring them, he said, "When do you think these figs were picked from the tree?"

  Omnēs(nom m) cōnsentiēbant eās(is) recentēs(acc f) esse.
  Alle waren sich einig, dass sie frisch waren.
  Everyone agreed that they were fresh.

  "Ante trēs(acc m) diēs(acc)", inquit, "Carthāgine(loc) carptae sunt: tam propinquus est hostis(nom)! Nōn iam dēlīberandum(gerundive nom), sed agendum(gerundive nom) est."
  "Vor drei Tagen", sagte er, "sind sie in Karthago gepflückt worden: So nahe ist der Feind! Man darf nicht mehr beraten, sondern muss handeln."
  "They were picked three days ago," he said, "in Carthage: that is how near the enemy is! We must no longer deliberate but act."

  Senātōrēs(nom) paulisper mūtī(nom) sēdērunt; deinde plērīque Catōnī assēnsī sunt et bellum(acc) gerendum(gerundive acc n) esse cēnsuērunt.
  Die Senatoren saßen eine Weile stumm da; dann stimmten die meisten Cato zu und meinten, dass Krieg geführt werden müsse.
  For a short while the senators sat silent; then most of them agreed with Cato and judged that war must be waged.

  Post paucōs annōs Carthāgō funditus ēversa est; Catō autem ruīnās eius(f) nōn vīdit, nam iam ē vītā excesserat.
  Nach wenigen Jahren wurde Karthago von Grund auf zerstört; Cato aber sah die Trümmer der Stadt nicht, denn er war schon aus dem Leben geschieden.
  A few years later Carthage was utterly destroyed; but Cato did not see its ruins, for he had already departed this life.
questions: |
  Warum will Scipio Nasica Karthago erhalten? | Why does Scipio Nasica want to preserve Carthage?
  - Rom braucht das Getreide aus Afrika. | Rome needs the grain from Africa.
  + Ohne Feind würden die Römer verdorben. | Without an enemy the Romans would be corrupted.
  - Ein neuer Krieg wäre für Rom zu teuer. | A new war would cost Rome too much.

  Was will Cato mit den Feigen zeigen? | What does Cato want to show with the figs?
  - Wie fruchtbar Afrika ist | How fertile Africa is
  - Wie verwöhnt die Römer sind | How pampered the Romans are
  + Wie nahe der Feind ist | How near the enemy is

  Warum sieht Cato die Trümmer Karthagos nicht? | Why does Cato not see the ruins of Carthage?
  + Er ist vorher gestorben. | He has died by then.
  - Er ist für die Reise zu alt. | He is too old for the journey.
  - Er ist verbannt worden. | He has been sent into exile.
