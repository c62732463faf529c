title: Spartacus | Spartacus | Spartacus
laterWords: [vitis]
glosses:
  culter:
    noun: culter, cultrī m.
    de: Messer
    en: knife
  scalae:
    noun: scālae, scālārum f.
    de: Leiter, Leitern
    en: ladder, ladders
sentences: |
  Spartacus, vir fortis(nom m) ē Thrāciā in servitūtem abductus, Capuae(loc) in lūdō gladiātōrum tenēbātur.
  Spartacus, ein tapferer Mann, der aus Thrakien in die Sklaverei verschleppt worden war, wurde in Capua in einer Gladiatorenschule festgehalten.
  Spartacus, a brave man who had been carried off from Thrace into slavery, was being held in a school for gladiators at Capua.

  Sociīs(abl) clam convocātīs(abl m) "Cūr", inquit, "sanguine nostrō(abl m) vulgus(acc) dēlectāmus? Sī sapitis, prō lībertāte pugnābitis!"
  Nachdem er heimlich seine Gefährten zusammengerufen hatte, sagte er: "Warum erfreuen wir die Menge mit unserem Blut? Wenn ihr Verstand habt, werdet ihr für die Freiheit kämpfen!"
  Having secretly called his companions together, he said, "Why do we entertain the crowd with our blood? If you are wise, you will fight for freedom!"

  Hīs(abl n) verbīs(abl) audītīs(abl n) gladiātōrēs(nom) cultrīs(abl) coquōrum sē(acc pl) armāvērunt et cūstōdibus(abl) oppressīs(abl m) forās ērūpērunt.
  Als die Gladiatoren diese Worte gehört hatten, bewaffneten sie sich mit den Messern der Köche, überwältigten die Wächter und brachen nach draußen aus.
  When they had heard these words, the gladiators armed themselves with the cooks' knives, overpowered the guards and broke out.

  Monte Vesuviō(abl) occupātō(abl m) vīllās propinquās dīripiēbant.
  Nachdem sie den Vesuv besetzt hatten, plünderten sie immer wieder die nahen Landhäuser.
  After seizing Mount Vesuvius, they kept plundering the nearby country houses.

  Sēditiōne nūntiātā praetor cum(cum-with) tribus(abl n) mīlibus(abl) mīlitum vēnit et viam angustam, quae(qui nom sg) sōla(nom f) dē monte dūcēbat, obsēdit.
  Als der Aufstand gemeldet worden war, kam ein Prätor mit dreitausend Soldaten und besetzte den schmalen Weg, der als einziger vom Berg herabführte.
  When the uprising had been reported, a praetor came with three thousand soldiers and blocked the narrow path that was the only one leading down from the mountain.

  Sed fugitīvī(nom) scālīs(abl) ē vītibus factīs(facere abl f) per saxa praecipitia(acc) dēscendērunt et cohortēs(acc) ā tergō circumventās fūdērunt.
  Doch die Entlaufenen machten Leitern aus Weinreben, stiegen über die steilen Felsen hinab, umzingelten die Kohorten von hinten und zerstreuten sie.
  But the runaways made ladders out of vines, climbed down the steep rocks, surrounded the cohorts from behind and routed them.

  Quā(qui) victōriā cognitā multa(nom pl) mīlia(nom) servōrum undique ad Spartacum convēnērunt.
  Als dieser Sieg bekannt geworden war, kamen viele tausend Sklaven von überall her zu Spartacus.
  When this victory had become known, many thousands of slaves came to Spartacus from all sides.

  Duōbus(abl m) cōnsulibus(abl) victīs(abl m) via ad Alpēs patēbat, et Spartacus suōs in patriam(patria) redūcere cupiēbat.
  Weil die beiden Konsuln besiegt worden waren, stand der Weg zu den Alpen offen, und Spartacus wollte seine Leute in die Heimat zurückführen.
  Since the two consuls had been defeated, the road to the Alps lay open, and Spartacus wanted to lead his men back to their homeland.

  Illī(nom) autem, cupiditāte praedae(gen) accēnsī(nom), praeceptīs(abl) ducis neglēctīs(abl n) Italiam vastāre perrēxērunt.
  Die aber missachteten, von Gier nach Beute entflammt, die Anweisungen ihres Anführers und verwüsteten Italien weiter.
  But they, inflamed by greed for plunder, ignored their leader's instructions and went on laying waste to Italy.

  Tum Crassus novīs(abl f) legiōnibus(abl) cōnscrīptīs(abl f) eōs in ultimam partem Italiae(gen) pepulit.
  Da hob Crassus neue Legionen aus und trieb die Aufständischen in den äußersten Teil Italiens.
  Then Crassus, after enlisting new legions, drove the rebels into the furthest part of Italy.

  Ante ultimum(acc n) proelium(acc) Spartacus equō(abl) suō(abl m) interfectō(abl m) "Sī vīcerō", inquit, "multōs equōs habēbō; sīn victus erō, nūllum(acc m) dēsīderābō."
  Vor der letzten Schlacht tötete Spartacus sein Pferd und sagte: "Wenn ich siege, werde ich viele Pferde haben; wenn ich aber besiegt werde, werde ich keines vermissen."
  Before the last battle Spartacus killed his horse and said, "If I win, I shall have many horses; but if I am defeated, I shall not miss having one."

  Fortiter pugnāns(nom m) cecidit; exercitū eius(m) fūsō(abl m) Crassus sex mīlia(acc) captīvōrum in crucem sustulit.
  Tapfer kämpfend fiel er; nachdem sein Heer geschlagen worden war, ließ Crassus sechstausend Gefangene ans Kreuz schlagen.
  He fell fighting bravely; after his army had been routed, Crassus had six thousand prisoners crucified.

  Corpus(nom) Spartacī numquam inventum est, sed nōmen(nom) eius(m) adhūc vīvit.
  Der Leichnam des Spartacus wurde nie gefunden, aber sein Name lebt noch immer.
  The body of Spartacus was never found, but his name still lives.
questions: |
  Womit bewaffnen sich die Gladiatoren bei ihrem Ausbruch? | What do the gladiators arm themselves with when they break out?
  - Mit den Schwertern der Wächter | The guards' swords
  + Mit den Messern der Köche | The cooks' knives
  - Mit den Lanzen der Soldaten | The soldiers' spears

  Wie entkommen sie vom Vesuv? | How do they escape from Vesuvius?
  + Sie klettern über steile Felsen hinab. | They climb down steep rocks.
  - Sie stürmen den schmalen Weg hinab. | They charge down the narrow path.
  - Sie verkleiden sich als Hirten. | They disguise themselves as shepherds.

  Warum ziehen sie nicht über die Alpen? | Why do they not cross the Alps?
  - Die Konsuln versperren den Weg. | The consuls are blocking the road.
  - Spartacus will zuerst Rom erobern. | Spartacus wants to take Rome first.
  + Die Männer wollen noch mehr Beute. | The men want still more plunder.
