1: |
  [S Puerī] [A in aquā frīgidā] [V natābant].
  Die Jungen schwammen im kalten Wasser.
  The boys were swimming in the cold water.
  not: natābat, natābātis, puerōs

  [S Aqua thermārum] [P calida] [V erat].
  Das Wasser der Thermen war warm.
  The water of the baths was warm.
  not: erant, eram, calidam
2: |
  [S Ancillae] [A cotīdiē] [O tunicās] [V lavābant].
  Die Sklavinnen wuschen täglich die Tuniken.
  The slave women used to wash the tunics every day.
  not: lavābat, lavābās, tunicīs

  [A In thermīs] [O vestēs] [V dēpōnēbāmus].
  In den Thermen legten wir die Kleider ab.
  At the baths we used to take off our clothes.
  not: dēpōnēbam, dēpōnēbātis, vestium
3: |
  [S Senātor] [A libenter] [A pilā] [V lūdēbat].
  Der Senator spielte gern mit dem Ball.
  The senator used to enjoy playing with a ball.
  not: lūdēbant, lūdēbam, senātōrem

  [A In forō] [O sermōnēs senātōrum] [V audiēbam].
  Auf dem Forum hörte ich den Gesprächen der Senatoren zu.
  In the forum I was listening to the senators' conversations.
  not: audiēbat, audiēbās, sermōnum senātōrēs
4: |
  [S Fūrēs] [O vīllam] [I intrāre] [V nōn audēbant].
  Die Diebe wagten es nicht, das Landhaus zu betreten.
  The thieves did not dare to enter the country house.
  not: nōn audiēbant, nōn audēbat, fūribus

  [A Cūr] [A semper] [O pecūniam] [V postulābās], [Voc Mārce]?
  Warum fordertest du immer Geld, Marcus?
  Why were you always demanding money, Marcus?
  not: postulābātis, postulābam, pecūniā
5: |
  [S Imperātor] [O aedificia pūblica] [V cūrābat].
  Der Kaiser kümmerte sich um die öffentlichen Gebäude.
  The emperor used to look after the public buildings.
  not: cūrābant, cūrābās, aedificium pūblicum

  [A Anteā] [P servī] [V erāmus].
  Früher waren wir Sklaven.
  Previously we were slaves.
  not: erātis, erant, servōs
6: |
  [A Hieme] [O lūcem sōlis] [V dēsīderābāmus].
  Im Winter vermissten wir das Licht der Sonne.
  In winter we used to miss the light of the sun.
  not: dēsīderābant, dēsīderābātis, lūx sōlis

  [A Aestāte] [S puellae] [A in flūmine] [I natāre] [V poterant].
  Im Sommer konnten die Mädchen im Fluss schwimmen.
  In summer the girls were able to swim in the river.
  not: poterat, erant, aestātis
