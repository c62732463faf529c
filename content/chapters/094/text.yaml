title: Ariovistus Caesarī respondet | Ariovist antwortet Caesar | Ariovistus answers Caesar
sentences: |
  Prīncipēs(nom) Gallōrum conciliō(abl) habitō(habere abl n) ad Caesarem vēnērunt et dē Ariovistō, rēge Germānōrum, questī sunt.
  Die führenden Männer der Gallier kamen, nachdem sie eine Versammlung abgehalten hatten, zu Caesar und beklagten sich über Ariovist, den König der Germanen.
  After holding a council, the chiefs of the Gauls came to Caesar and complained about Ariovistus, the king of the Germans.

  Dīxērunt illum agrōs suōs occupāvisse et obsidēs(obses acc), quōs(qui) accēpisset, crūdēliter vexāre: Caesar Galliae(dat) subvenīret!
  Sie sagten, jener habe ihre Felder besetzt und quäle grausam die Geiseln, die er erhalten habe: Caesar solle Gallien zu Hilfe kommen!
  They said that he had seized their fields and was cruelly ill-treating the hostages whom he had received: Caesar must come to the help of Gaul!

  Caesar lēgātōs mīsit, quī(qui pl) colloquium(acc) peterent; sed illī(nom) renūntiāvērunt rēgem venīre prōrsus nōlle.
  Caesar schickte Gesandte, die um eine Unterredung bitten sollten; aber sie berichteten, der König wolle durchaus nicht kommen.
  Caesar sent envoys to ask for a conference; but they reported back that the king absolutely refused to come.

  Tum Caesar haec(acc) ab eō(is m) postulāvit: nē plūrēs(acc m) Germānōs trāns Rhēnum dūceret; obsidēs(obses acc) redderet nēve Haeduōs, amīcōs populī(gen) Rōmānī(gen m), lacesseret.
  Da forderte Caesar Folgendes von ihm: Er solle keine weiteren Germanen über den Rhein führen; er solle die Geiseln zurückgeben und die Häduer, die Freunde des römischen Volkes, nicht reizen.
  Then Caesar made these demands of him: he was not to lead any more Germans across the Rhine; he was to return the hostages and not provoke the Aedui, friends of the Roman people.

  Sī id(acc) fēcisset, amīcitiam mānsūram esse; sī recūsāvisset, sē(acc sg) sociōs dēfēnsūrum esse.
  Wenn er das tue, werde die Freundschaft bestehen bleiben; wenn er sich weigere, werde er, Caesar, die Verbündeten verteidigen.
  If he did this, their friendship would remain; if he refused, Caesar would defend his allies.

  Ad haec Ariovistus respondit(perf) sē(acc sg) Haeduōs, quī(qui pl) sēcum(sg) congressī essent, ūnō(abl n) proeliō(abl) vīcisse.
  Darauf antwortete Ariovist, er habe die Häduer, die mit ihm gekämpft hätten, in einer einzigen Schlacht besiegt.
  To this Ariovistus replied that he had defeated the Aedui, who had fought with him, in a single battle.

  Iūre(iure) igitur eōs sibi(sg) stīpendium(acc) pendere; agrōs, quōs(qui) armīs(abl) cēpisset, in suā possessiōne esse.
  Mit Recht also zahlten sie ihm Tribut; die Felder, die er mit Waffen erobert habe, seien in seinem Besitz.
  It was therefore right, he said, that they paid him tribute; the fields that he had taken by force of arms were in his possession.

  Sē(acc sg) in prōvinciam Rōmānam numquam invāsisse: cūr Caesar in suam Galliam vēnisset? Cūr vectīgālia(acc) sua(acc) minuere vellet?
  Er selbst sei nie in die römische Provinz eingedrungen: Warum sei Caesar in sein Gallien gekommen? Warum wolle er ihm seine Steuern schmälern?
  He himself had never invaded the Roman province: why had Caesar come into his part of Gaul? Why did he want to reduce his revenues?

  Obsidēs(obses acc) sē(acc sg) nōn redditūrum esse; Caesar aliēnīs(abl f) contrōversiīs(abl) abstinēret.
  Die Geiseln werde er nicht zurückgeben; Caesar solle sich aus fremden Streitigkeiten heraushalten.
  He would not return the hostages; Caesar should keep out of other people's disputes.

  Quodsī dēcertāre māllet, venīret: Germānōs, virōs frīgoris et labōris patientēs(patiens acc m), quattuordecim annōs sine(sine) tēctō(tectum) vīxisse neque umquam victōs esse.
  Wenn er aber lieber um die Entscheidung kämpfen wolle, solle er kommen: Die Germanen, gegen Kälte und Mühsal abgehärtete Männer, hätten vierzehn Jahre ohne Dach gelebt und seien niemals besiegt worden.
  But if he preferred to fight it out, let him come: the Germans, men able to endure cold and hardship, had lived for fourteen years without a roof and had never been defeated.

  Quae(qui nom pl n) cum(cum-when) renūntiāta essent, Caesar magnīs(abl n) itineribus(abl) contrā Ariovistum contendit(perf).
  Als das berichtet worden war, zog Caesar in Eilmärschen gegen Ariovist.
  When this had been reported, Caesar hurried against Ariovistus by forced marches.

  Proelium(nom) Germānīs(dat) fūnestum(nom n) fuit: rēx ipse, quī(qui sg) prīncipātum Galliae(gen) spērāverat, nāviculā trāns Rhēnum vix effūgit.
  Die Schlacht war für die Germanen unheilvoll: Der König selbst, der auf die Vorherrschaft in Gallien gehofft hatte, entkam nur mit Mühe in einem Boot über den Rhein.
  The battle was disastrous for the Germans: the king himself, who had hoped for the leadership of Gaul, barely escaped across the Rhine in a small boat.
questions: |
  Was verlangt Caesar von Ariovist? | What does Caesar demand of Ariovistus?
  - Er soll Rom Tribut zahlen. | He is to pay tribute to Rome.
  + Er soll die Geiseln zurückgeben. | He is to return the hostages.
  - Er soll seine Waffen ausliefern. | He is to hand over his weapons.

  Womit begründet Ariovist sein Recht auf Tribut? | How does Ariovistus justify his right to tribute?
  - Der Senat habe es ihm verliehen. | The senate granted it to him.
  - Er beschütze die Häduer vor Feinden. | He protects the Aedui from enemies.
  + Er habe die Häduer im Kampf besiegt. | He defeated the Aedui in battle.

  Was sagt Ariovist über seine Germanen? | What does Ariovistus say about his Germans?
  + Sie hätten jahrelang ohne Dach gelebt. | They have lived for years without a roof.
  - Sie hätten vierzehn Städte erobert. | They have captured fourteen cities.
  - Sie seien zahlreicher als die Römer. | They are more numerous than the Romans.
