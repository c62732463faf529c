title: Cincinnātus dictātor | Cincinnatus als Diktator | Cincinnatus the dictator
sentences: |
  Rēs(nom sg) pūblica(nom f) in magnō(abl n) perīculō(abl) erat, nam cōnsul cum(cum-with) legiōnibus(abl) ab Aequīs(abl) obsidēbātur.
  Der Staat war in großer Gefahr, denn der Konsul wurde mit seinen Legionen von den Äquern belagert.
  The state was in great danger, for the consul and his legions were being besieged by the Aequi.

  In hīs(abl f) rēbus(abl) adversīs(abl f) ūna(nom) spēs(nom sg) Rōmānīs(dat m) supererat: Cincinnātus, cuius(qui m) fidem et virtūtem omnēs(nom m) praedicābant.
  In diesem Unglück blieb den Römern eine einzige Hoffnung: Cincinnatus, dessen Treue und Tapferkeit alle rühmten.
  In this misfortune one hope was left to the Romans: Cincinnatus, whose loyalty and courage everyone praised.

  Is pauper(nom m) erat et trāns Tiberim parvum(acc m) agrum colēbat.
  Er war arm und bebaute jenseits des Tibers einen kleinen Acker.
  He was poor and farmed a small field across the Tiber.

  Dum ibi bōbus(abl) arat, merīdiē lēgātī(nom) ex urbe advēnērunt.
  Während er dort mit seinen Ochsen pflügte, kamen am Mittag Gesandte aus der Stadt an.
  While he was ploughing there with his oxen, envoys arrived from the city at midday.

  Quī(qui nom pl) eum togam sūmere iussērunt; nōn enim dē rē prīvātā, sed dē salūte reī(gen) pūblicae(gen) agere cupiēbant.
  Diese forderten ihn auf, die Toga anzulegen; sie wollten nämlich nicht über eine private Angelegenheit, sondern über die Rettung des Staates verhandeln.
  They told him to put on his toga, for they wanted to discuss not a private matter but the safety of the state.

  Cincinnātus arātrum(acc) relīquit, faciem lāvit, togam ab uxōre accēpit.
  Cincinnatus ließ den Pflug stehen, wusch sich das Gesicht und nahm von seiner Frau die Toga entgegen.
  Cincinnatus left his plough, washed his face and took his toga from his wife.

  Tum ūnus ē lēgātīs(abl) "Dictātor es(ind)", inquit. "Servā(servare) patriam ā perniciē!"
  Da sagte einer der Gesandten: "Du bist Diktator. Rette die Heimat vor dem Untergang!"
  Then one of the envoys said, "You are dictator. Save your country from ruin!"

  Ille nōn cessāvit: postrīdiē omnēs(acc m) iuvenēs(acc) cum(cum-with) armīs(abl) rēbusque(abl) necessāriīs(abl f) convenīre iussit.
  Er zögerte nicht: Am folgenden Tag befahl er allen jungen Männern, sich mit Waffen und den notwendigen Dingen zu versammeln.
  He did not delay: on the next day he ordered all the young men to assemble with weapons and the necessary supplies.

  Mediā nocte ad castra(acc) hostium pervēnit eaque(acc) fossā circumdedit.
  Um Mitternacht gelangte er zum Lager der Feinde und umgab es mit einem Graben.
  At midnight he reached the enemy's camp and surrounded it with a ditch.

  Posterō(abl m) diē Aequī(nom), quī(qui nom pl) inter aciem dictātōris et aciem cōnsulis(consul) inclūsī(ptcp nom) erant, omnem(f) spem āmīsērunt.
  Am nächsten Tag verloren die Äquer, die zwischen der Schlachtreihe des Diktators und der des Konsuls eingeschlossen worden waren, alle Hoffnung.
  On the following day the Aequi, who had been shut in between the dictator's battle line and the consul's, lost all hope.

  Dictātor vītae(dat) eōrum(m) pepercit, sed eōs sub iugum(acc) mīsit; ita bellum(nom) fīnītum(nom) est.
  Der Diktator schonte ihr Leben, schickte sie aber unter das Joch; so wurde der Krieg beendet.
  The dictator spared their lives but sent them under the yoke; in this way the war was ended.

  Cincinnātō(dat) imperium(acc) diū retinēre licēbat, sed ille potestātem dīvitiāsque contemnēbat.
  Es stand Cincinnatus frei, den Oberbefehl noch lange zu behalten, aber er verachtete Macht und Reichtum.
  Cincinnatus was allowed to keep his command for a long time, but he despised power and riches.

  Itaque post paucōs diēs(acc) imperium(acc) dēposuit et prīvātus ad bovēs(acc) suōs rediit.
  Deshalb legte er nach wenigen Tagen den Oberbefehl nieder und kehrte als Privatmann zu seinen Ochsen zurück.
  And so after a few days he laid down his command and returned to his oxen as a private citizen.
questions: |
  Was soll Cincinnatus tun, bevor er die Botschaft hört? | What must Cincinnatus do before he hears the message?
  - Seine Ochsen ausspannen | Unyoke his oxen
  + Seine Toga anlegen | Put on his toga
  - Seine Waffen holen | Fetch his weapons

  Warum geben die Äquer auf? | Why do the Aequi give up?
  + Sie stecken zwischen zwei Heeren fest | They are trapped between two armies
  - Ihr Lager ist in Brand gesteckt worden | Their camp has been set on fire
  - Ihr Anführer ist gefangen worden | Their leader has been captured

  Warum legt Cincinnatus sein Amt so bald nieder? | Why does Cincinnatus give up his office so soon?
  - Das Gesetz zwingt ihn dazu | The law forces him to
  - Seine Frau bittet ihn darum | His wife begs him to
  + Macht bedeutet ihm nichts | Power means nothing to him
