title: Rēx Sāturnālium | Der König der Saturnalien | The king of the Saturnalia
sentences: |
  Mēnse Decembrī(abl m) Rōmānī(nom) Sāturnālia(acc) celebrant: lūdī(nom) clauduntur, servī(servus nom) labōre vacant.
  Im Monat Dezember feiern die Römer die Saturnalien: Die Schulen werden geschlossen, die Sklaven sind frei von Arbeit.
  In the month of December the Romans celebrate the Saturnalia: the schools are closed and the slaves are free from work.

  Māne Lūcius familiam convocat: "Agite(age), diem fēstum(acc m) celebrēmus! Hodiē servī(servus nom) accumbant, dominī(nom) ministrī(nom) sint!"
  Am Morgen ruft Lucius die Hausgemeinschaft zusammen: "Auf, lasst uns den Festtag feiern! Heute sollen sich die Sklaven zu Tisch legen, und die Herren sollen Diener sein!"
  In the morning Lucius calls the household together: "Come on, let us celebrate the holiday! Today let the slaves recline at table, and let the masters be servants!"

  "Nēmō trīstis(nom m) sit, nēmō pūniātur! Rēgem convīviī sorte dēligāmus!"
  "Niemand soll traurig sein, niemand soll bestraft werden! Lasst uns den König des Gastmahls durch das Los wählen!"
  "Let nobody be sad, let nobody be punished! Let us choose the king of the feast by lot!"

  Sors Dāvō(dat) favet, quī(qui sg) statim corōnam capitī impōnit et imperāre incipit:
  Das Los ist Davus günstig, der sich sofort einen Kranz auf den Kopf setzt und zu befehlen beginnt:
  The lot favours Davus, who at once puts a garland on his head and begins to give orders:

  "Lūcius in culīnā porcum coquat! Cornēlia vīnum(acc) misceat! Līberī(liberi) nōs(acc) cantū oblectent!"
  "Lucius soll in der Küche ein Schwein zubereiten! Cornelia soll den Wein mischen! Die Kinder sollen uns mit Gesang unterhalten!"
  "Let Lucius cook a pig in the kitchen! Let Cornelia mix the wine! Let the children entertain us with singing!"

  "Utinam cēnam edere possīmus!" inquit Syra. "Dominus enim numquam anteā cibum coxit."
  "Hoffentlich können wir die Mahlzeit essen!", sagt Syra. "Der Herr hat nämlich noch nie zuvor Essen gekocht."
  "I hope we can eat the dinner!" says Syra. "For the master has never cooked food before."

  Dum servī(servus nom) in trīclīniō(abl) ūvās gustant, Iūlia cantat, Mārcus etiam saltat.
  Während die Sklaven im Speisezimmer Trauben kosten, singt Julia, und Marcus tanzt sogar.
  While the slaves are tasting grapes in the dining room, Julia sings and Marcus even dances.

  Subitō Lūcius fūmō(abl) niger intrat: "Porcus ārdet! Utinam coquum cōnsuluissem!"
  Plötzlich kommt Lucius herein, schwarz vom Rauch: "Das Schwein brennt! Wenn ich doch den Koch um Rat gefragt hätte!"
  Suddenly Lucius comes in, black with smoke: "The pig is on fire! If only I had asked the cook for advice!"

  Omnēs(nom m) in culīnam currunt ignemque exstinguunt, sed carnem nigram nēmō praeter Fīdum edere vult.
  Alle laufen in die Küche und löschen das Feuer, aber das schwarze Fleisch will niemand außer Fidus essen.
  They all run into the kitchen and put out the fire, but nobody except Fidus wants to eat the black meat.

  Tum Dāvus vultū sevērō(abl m) "Audīte iūdicium(acc) rēgis!" inquit. "Fīdus porcum habeat, nōs(nom) pāne et cāseō(abl) contentī(contentus nom) sīmus!"
  Da sagt Davus mit strenger Miene: "Hört das Urteil des Königs! Fidus soll das Schwein haben, wir aber wollen mit Brot und Käse zufrieden sein!"
  Then Davus says with a stern expression, "Hear the judgement of the king! Let Fidus have the pig, and let us be content with bread and cheese!"

  "Lūcius autem nē umquam posteā culīnam intret!"
  "Lucius aber soll die Küche nie wieder betreten!"
  "But let Lucius never enter the kitchen again!"

  Ingēns(nom m) rīsus(risus) tollitur, et ipse dominus "Iūre(iure)", inquit, "damnātus sum."
  Ein gewaltiges Gelächter erhebt sich, und der Herr selbst sagt: "Mit Recht bin ich verurteilt worden."
  A huge laugh goes up, and the master himself says, "I have been rightly condemned."

  Convīvae(nom) hilarēs(nom m) ad mediam noctem iocīs(abl) sē(acc pl) oblectant.
  Die fröhlichen Gäste unterhalten sich bis Mitternacht mit Scherzen.
  The cheerful guests entertain themselves with jokes until midnight.

  Tandem Dāvus corōnam dēpōnit et sēcum(sg) cōgitat: "Crās rūrsus serviam(fut). Utinam semper Sāturnālia(nom) essent!"
  Schließlich legt Davus den Kranz ab und denkt bei sich: "Morgen werde ich wieder dienen. Wenn doch immer Saturnalien wären!"
  At last Davus takes off the garland and thinks to himself, "Tomorrow I shall be serving again. If only it were always the Saturnalia!"
questions: |
  Wie wird Davus König des Gastmahls? | How does Davus become king of the feast?
  - Lucius ernennt ihn. | Lucius appoints him.
  + Das Los fällt auf ihn. | He is chosen by lot.
  - Die Sklaven wählen ihn. | The slaves vote for him.

  Warum macht sich Syra Sorgen? | Why is Syra worried?
  - Fidus ist allein in der Küche. | Fidus is alone in the kitchen.
  - Es ist zu wenig Wein im Haus. | There is too little wine in the house.
  + Lucius hat noch nie gekocht. | Lucius has never cooked before.

  Welches Urteil fällt Davus über Lucius? | What sentence does Davus pass on Lucius?
  + Er darf nie mehr in die Küche. | He must never enter the kitchen again.
  - Er muss das schwarze Fleisch essen. | He must eat the black meat himself.
  - Er muss vor den Gästen tanzen. | He must dance in front of the guests.
