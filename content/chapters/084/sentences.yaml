1: |
  [S Mūrī] [A funditus] [V ēvertendī sunt].
  Die Mauern müssen von Grund auf zerstört werden.
  The walls must be utterly destroyed.
  not: ēversī sunt, ēvertendus est, mūrōs

  [D Senātōribus] [A in cūriā] [V dēlīberandum est].
  Die Senatoren müssen in der Kurie beraten.
  The senators must deliberate in the senate house.
  not: senātōrēs, dēlīberandum erat, dēlīberātum est

  [A Cēterum(ceterum)] [V cēnseō] {aci [S cūriam] [V reficiendam esse]}.
  Im Übrigen meine ich, dass die Kurie ausgebessert werden muss.
  Moreover, I think that the senate house must be repaired.
  not: cūria, reficiendum esse, refectam esse

  [S Oppidum] [D mīlitibus] [V ēvertendum nōn est].
  Die Soldaten dürfen die Stadt nicht zerstören.
  The soldiers must not destroy the town.
  not: mīlitēs, ēvertenda nōn est, ēversum nōn est
2: |
  [S Fīcī mātūrae] [D puerīs] [V carpendae sunt].
  Die Jungen müssen die reifen Feigen pflücken.
  The boys must pick the ripe figs.
  not: puerī, carpendī sunt, carptae sunt

  [S Agrī] [D agricolīs] [A quotannīs] [V arandī sunt].
  Die Bauern müssen die Felder jedes Jahr pflügen.
  The farmers must plough the fields every year.
  not: agrōs, arandus est, arātī sunt

  [S Pābulum] [D tibi] [V emendum erit].
  Du wirst Futter kaufen müssen.
  You will have to buy fodder.
  not: tū, emendum erat, emendus erit

  [S Arborēs], {rel [S quae] [A in hortō] [V flōrent]}, [V caedendae nōn sunt].
  Die Bäume, die im Garten blühen, dürfen nicht gefällt werden.
  The trees that are blooming in the garden must not be cut down.
  not: caedendī nōn sunt, caesae nōn sunt, quās
3: |
  [D Patrī] [A ā vōbīs] [V assentiendum est].
  Ihr müsst dem Vater zustimmen.
  You must agree with your father.
  not: patrem, vōs, assēnsī estis

  [S Senātūs cōnsultum(consultum)] [D cīvibus] [V neglegendum nōn est].
  Die Bürger dürfen den Senatsbeschluss nicht missachten.
  The citizens must not disregard the decree of the senate.
  not: cīvēs, neglegendī nōn sunt, neglēctum nōn est

  {sub [C Quia] [S amīcī] [V dissentiunt]}, [D nōbīs] [A iterum] [V dēlīberandum est].
  Weil die Freunde anderer Meinung sind, müssen wir noch einmal überlegen.
  Because our friends disagree, we must deliberate again.
  not: nōs, dēlīberātum est, dissentit

  [D Iūdicī] [S etiam sententia contrāria] [V audienda est].
  Der Richter muss auch die entgegengesetzte Meinung hören.
  The judge must hear the opposite opinion too.
  not: iūdex, audiendus est, audīta est
4: |
  [S Luxuria] [D adulēscentibus] [V vītanda est].
  Junge Männer müssen Verschwendung meiden.
  Young men must avoid extravagance.
  not: adulēscentēs, vītandī sunt, luxuriam

  [S Philosophus] [V dīcit] {aci [S virtūtem] [V expetendam esse]}.
  Der Philosoph sagt, dass die Tugend erstrebt werden muss.
  The philosopher says that virtue must be sought.
  not: virtūs, expetendōs esse, expetītam esse

  [D Nōbīs] [S tempus opportūnum] [V exspectandum erat].
  Wir mussten auf einen günstigen Zeitpunkt warten.
  We had to wait for a favourable time.
  not: nōs, exspectandus erat, exspectandum erit

  [S Benignitās rēgīnae] [D omnibus] [V laudanda est].
  Alle müssen die Güte der Königin loben.
  Everyone must praise the kindness of the queen.
  not: omnēs, laudandī sunt, benignitātem rēgīnae
5: |
  [S Auxilium] [A statim] [V submittendum est].
  Es muss sofort Hilfe geschickt werden.
  Help must be sent at once.
  not: submittenda est, submissum est, auxiliī

  [S Quaestūra] [D iuvenī] [A dīligenter] [V gerenda est].
  Der junge Mann muss die Quästur gewissenhaft ausüben.
  The young man must carry out his quaestorship carefully.
  not: iuvenis, gerendus est, quaestūram

  [S Omnēs] [V cōnsentiunt] {aci [S pācem] [V servandam esse]}.
  Alle sind sich einig, dass der Frieden bewahrt werden muss.
  Everyone agrees that peace must be preserved.
  not: pāx, servandās esse, servātam esse

  [D Ōrātōrī] [A cum(cum-with) gravitāte] [V loquendum est].
  Ein Redner muss mit Würde sprechen.
  An orator must speak with dignity.
  not: ōrātor, locūtus est, loquendum erat
6: |
  [S Effigiēs deae] [A in templō] [V pōnenda est].
  Das Bildnis der Göttin muss im Tempel aufgestellt werden.
  The image of the goddess must be placed in the temple.
  not: pōnendum est, posita est, effigiem deae

  [S Tredecim epistulae] [D mihi] [V scrībendae sunt].
  Ich muss dreizehn Briefe schreiben.
  I must write thirteen letters.
  not: mē, scrībenda est, scrīptae sunt

  [S Sociī] [A hōc bellō] [V implicandī nōn sunt].
  Die Verbündeten dürfen nicht in diesen Krieg verwickelt werden.
  The allies must not be entangled in this war.
  not: sociōs, implicandum nōn est, implicātī nōn sunt

  [A Post ruīnam] [S turris] [D fabrīs] [V restituenda erat].
  Nach dem Einsturz mussten die Handwerker den Turm wiederaufbauen.
  After the collapse, the workmen had to rebuild the tower.
  not: fabrī, restituendus erat, restitūta erat
