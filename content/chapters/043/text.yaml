title: Sub iugum | Unter das Joch | Under the yoke
sentences: |
  In bellō(abl), quod(qui nom) ā Rōmānīs(abl m) adversus(adversus-against) Samnītēs(acc) gestum(nom) est, Pontius, dux Samnītium, dolum adhibuit.
  In dem Krieg, der von den Römern gegen die Samniten geführt wurde, wandte Pontius, der Anführer der Samniten, eine List an.
  In the war that was waged by the Romans against the Samnites, Pontius, the leader of the Samnites, used a trick.

  Paucī mīlitēs(nom), quī(qui nom pl) vestem pāstōrum gerēbant, ad castra(acc) Rōmāna(acc) missī(nom) sunt.
  Einige wenige Soldaten, die Hirtenkleidung trugen, wurden zum römischen Lager geschickt.
  A few soldiers, who were wearing shepherds' clothes, were sent towards the Roman camp.

  Quī(qui nom pl) ubi(ubi-when) captī(nom) et interrogātī(nom) sunt, dīxērunt Lūceriam, urbem sociōrum, obsidērī.
  Sobald diese gefasst und befragt worden waren, sagten sie, Luceria, eine Stadt der Verbündeten, werde belagert.
  As soon as they were caught and questioned, they said that Luceria, a city of the allies, was being besieged.

  Cōnsulēs(consul nom) statim iter(acc) breve(acc) dēlēgērunt: ita legiōnēs(nom) prope Caudium(acc) per angustiās in vallem ductae(nom) sunt.
  Die Konsuln wählten sofort den kurzen Weg: So wurden die Legionen bei Caudium durch einen Engpass in ein Tal geführt.
  The consuls at once chose the short route, and so near Caudium the legions were led through a pass into a valley.

  Sed pergere nōn potuērunt, nam in viā angustā arborēs(nom) caesae(nom) et saxa(nom) ingentia(nom) iacēbant.
  Aber sie konnten nicht weiterziehen, denn auf dem engen Weg lagen gefällte Bäume und riesige Felsbrocken.
  But they could not go on, for felled trees and huge rocks were lying on the narrow road.

  Interim via etiam ā tergō(abl) clausa(nom f) est, et undique in collibus(abl) hostēs(nom) armātī(nom) cōnspectī(nom) sunt.
  Inzwischen wurde der Weg auch in ihrem Rücken versperrt, und auf allen Seiten wurden auf den Hügeln bewaffnete Feinde gesichtet.
  Meanwhile the road was closed behind them too, and on all sides armed enemies were sighted on the hills.

  "Circumventī(nom) sumus!" clāmābant Rōmānī(nom) et propter inopiam cibī(gen) dē salūte dēspērābant.
  "Wir sind umzingelt worden!", riefen die Römer und gaben aus Mangel an Nahrung die Hoffnung auf Rettung auf.
  "We have been surrounded!" the Romans kept shouting, and for lack of food they began to despair of rescue.

  Tum pater Pontiī, senex prūdēns(nom m), ā fīliō(abl) cōnsultus est.
  Da wurde der Vater des Pontius, ein kluger alter Mann, von seinem Sohn um Rat gefragt.
  Then Pontius's father, a sensible old man, was consulted by his son.

  "Aut dīmitte omnēs(acc m) cum(cum-with) honōre", inquit "aut omnēs(acc m) interfice! Ita Rōmānī(nom) aut amīcī(nom) erunt aut diū nōbīs(dat) nocēre nōn poterunt."
  "Entweder lass alle in Ehren ziehen", sagte er, "oder töte alle! So werden die Römer entweder Freunde sein oder uns lange nicht schaden können."
  "Either let them all go with honour," he said, "or kill them all! That way the Romans will either be friends or be unable to harm us for a long time."

  Hoc(nom) cōnsilium(nom) ā Pontiō(abl) probātum(nom) nōn est; lēgātīs(dat) Rōmānōrum(m) condiciōnēs(nom) acerbae(nom) prōpositae(nom) sunt.
  Dieser Rat wurde von Pontius nicht gebilligt; den Gesandten der Römer wurden bittere Bedingungen vorgelegt.
  This advice was not approved by Pontius; harsh conditions were put to the envoys of the Romans.

  Arma(nom) trādita(nom n) sunt, obsidēs(obses nom) datī(nom) sunt, cōnsulēs(consul nom) cum(cum-with) omnibus(abl m) mīlitibus(abl) sub iugum(acc) missī(nom) sunt.
  Die Waffen wurden ausgeliefert, Geiseln wurden gestellt, die Konsuln wurden mit allen Soldaten unter das Joch geschickt.
  Their weapons were handed over, hostages were given, and the consuls were sent under the yoke with all their soldiers.

  Rōmānī(nom) incolumēs(nom m) quidem domum rediērunt, sed propter pudōrem noctū urbem intrāvērunt.
  Die Römer kehrten zwar unversehrt nach Hause zurück, aber aus Scham betraten sie die Stadt bei Nacht.
  The Romans did return home unharmed, but out of shame they entered the city by night.

  Senex autem rēctē monuerat: memoria clādis numquam dēlēta(nom f) est, et Samnītēs(nom) posteā ā Rōmānīs(abl m) victī(vincere nom) sunt.
  Der alte Mann aber hatte zu Recht gewarnt: Die Erinnerung an die Niederlage wurde nie ausgelöscht, und die Samniten wurden später von den Römern besiegt.
  But the old man had been right in his warning: the memory of the defeat was never wiped out, and the Samnites were later conquered by the Romans.
questions: |
  Wie werden die Römer in die Falle gelockt? | How are the Romans lured into the trap?
  - Die Samniten täuschen eine Flucht vor | The Samnites pretend to run away
  + Verkleidete Soldaten belügen sie | Soldiers in disguise lie to them
  - Gesandte versprechen ihnen Frieden | Envoys promise them peace

  Was rät der Vater des Pontius? | What does Pontius's father advise?
  - Alle entwaffnen oder als Sklaven verkaufen | To disarm them all or sell them as slaves
  - Die Konsuln als Geiseln bei sich behalten | To keep the consuls with him as hostages
  + Alle ehrenvoll entlassen oder alle töten | To release them all with honour or kill them all

  Warum betreten die Römer ihre Stadt bei Nacht? | Why do the Romans enter their city by night?
  + Sie schämen sich | They are ashamed
  - Sie werden verfolgt | They are being chased
  - Sie haben sich verirrt | They have lost their way
