title: Fūr in thermīs | Ein Dieb in den Thermen | A thief at the baths
sentences: |
  Aestāte Lūcius cum Mārcō fīliō(abl) cotīdiē thermās pūblicās petēbat.
  Im Sommer suchte Lucius mit seinem Sohn Marcus täglich die öffentlichen Thermen auf.
  In summer Lucius used to go to the public baths every day with his son Marcus.

  Fīdus semper ante aedificium manēbat, nam canibus(dat) intrāre nōn licēbat.
  Fidus blieb immer vor dem Gebäude, denn Hunde durften nicht hinein.
  Fidus always stayed in front of the building, for dogs were not allowed to go in.

  Ōlim thermae plēnae hominum erant: iuvenēs(nom) pilā lūdēbant, puerī(nom) in aquā frīgidā natābant.
  Einmal waren die Thermen voller Menschen: Junge Männer spielten Ball, Jungen schwammen im kalten Wasser.
  One day the baths were full of people: young men were playing ball, and boys were swimming in the cold water.

  Mārcus sē(acc) lavābat, Lūcius in aquā calidā sedēbat et cum senātōre sermōnem habēbat.
  Marcus wusch sich, Lucius saß im warmen Wasser und führte ein Gespräch mit einem Senator.
  Marcus was washing himself; Lucius was sitting in the warm water and having a conversation with a senator.

  Servus senātōris vestēs(acc) dominī(gen) cūstōdīre dēbēbat, sed dormiēbat.
  Der Sklave des Senators sollte die Kleider seines Herrn bewachen, aber er schlief.
  The senator's slave was supposed to be guarding his master's clothes, but he was sleeping.

  Subitō fūr togam tunicamque senātōris rapuit et ē thermīs fūgit.
  Plötzlich riss ein Dieb die Toga und die Tunika des Senators an sich und floh aus den Thermen.
  Suddenly a thief snatched the senator's toga and tunic and fled from the baths.

  Senātor īrātus iterum atque iterum vestēs(acc) suās postulābat; sine eīs enim per viās ambulāre nōn audēbat.
  Der zornige Senator verlangte immer wieder seine Kleider; ohne sie wagte er nämlich nicht durch die Straßen zu gehen.
  The angry senator demanded his clothes again and again, for he did not dare to walk through the streets without them.

  Servī(servus nom) togam frūstrā quaerēbant, reliquī hominēs(nom) rīdēbant.
  Die Sklaven suchten vergeblich nach der Toga, die übrigen Leute lachten.
  The slaves were looking for the toga in vain; the rest of the people were laughing.

  Tum Mārcus Fīdum lātrāre audīvit et ad portam cucurrit.
  Da hörte Marcus Fidus bellen und lief zum Tor.
  Then Marcus heard Fidus barking and ran to the gate.

  Ibi catulus laetus in vestibus senātōris sedēbat; fūr iam procul aberat.
  Dort saß der Welpe fröhlich auf den Kleidern des Senators; der Dieb war schon weit weg.
  There the puppy was sitting happily on the senator's clothes; the thief was already far away.

  Mārcus clāmāvit: "Venīte! Fīdus fūrī vestēs(acc) ēripuit!"
  Marcus rief: "Kommt! Fidus hat dem Dieb die Kleider entrissen!"
  Marcus shouted, "Come here! Fidus has snatched the clothes from the thief!"

  Toga quidem nōn iam alba erat, sed ex eō tempore senātor grātus Fīdō(dat) cotīdiē os(acc) dōnābat.
  Die Toga war zwar nicht mehr weiß, aber von dieser Zeit an schenkte der dankbare Senator Fidus täglich einen Knochen.
  Admittedly the toga was no longer white, but from that time on the grateful senator gave Fidus a bone every day.
questions: |
  Warum hat der Dieb leichtes Spiel? | Why is it easy for the thief?
  - Die Thermen sind leer. | The baths are empty.
  - Der Sklave spielt Ball. | The slave is playing ball.
  + Der Sklave schläft. | The slave is asleep.

  Warum läuft Marcus zum Tor? | Why does Marcus run to the gate?
  + Er hört Fidus bellen. | He hears Fidus barking.
  - Er sieht den Dieb fliehen. | He sees the thief running off.
  - Sein Vater schickt ihn hin. | His father sends him there.

  Was wird aus dem Dieb? | What becomes of the thief?
  - Die Sklaven fangen ihn am Tor. | The slaves catch him at the gate.
  + Er entkommt ohne die Kleider. | He gets away without the clothes.
  - Er entkommt mit der Tunika. | He gets away with the tunic.
  - Er fällt ins kalte Wasser. | He falls into the cold water.
