title: Dāmōn et Phintiās | Damon und Phintias | Damon and Phintias
sentences: |
  Cum(cum-when) Dionȳsius Syrācūsīs(loc) dominārētur, vix quisquam līberē loquī audēbat.
  Als Dionysius in Syrakus herrschte, wagte kaum jemand, frei zu sprechen.
  When Dionysius ruled in Syracuse, hardly anyone dared to speak freely.

  Quīcumque(sg) enim ēdictīs(dat) eius(m) nōn pārēbat, verberibus(abl) aut morte pūniēbātur.
  Denn jeder, der seinen Erlassen nicht gehorchte, wurde mit Schlägen oder mit dem Tod bestraft.
  For whoever did not obey his edicts was punished with a beating or with death.

  In eā urbe Dāmōn(nom) et Phintiās vīvēbant, quōrum(m) uterque alterum(acc m) sīcut frātrem dīligēbat.
  In dieser Stadt lebten Damon und Phintias, von denen jeder den anderen wie einen Bruder liebte.
  In that city lived Damon and Phintias, each of whom loved the other like a brother.

  Phintiam, quod(quod-because) īnsidiās parāverat, tyrannus necārī iussit; neque ille quicquam(acc) ōrāvit nisi hoc(acc):
  Weil Phintias einen Anschlag vorbereitet hatte, befahl der Tyrann, ihn zu töten; und jener bat um nichts als um dies:
  Because Phintias had formed a plot, the tyrant ordered him to be killed; and Phintias did not ask for anything except this:

  "Dā mihi trēs(acc m) diēs(acc), ut familiae(dat) meae(dat) cōnsulam(subj); Dāmōn(nom) usque ad reditum(reditus) meum(acc m) obses(nom) erit."
  "Gib mir drei Tage, damit ich für meine Familie sorge; Damon wird bis zu meiner Rückkehr Geisel sein."
  "Give me three days to provide for my family; Damon will be a hostage until my return."

  "Ī, quōcumque(quocumque) vīs(velle)", respondit(perf) tyrannus, "sed nisi tertiō(abl m) diē redieris(futp), amīcus prō tē moriētur."
  "Geh, wohin auch immer du willst", antwortete der Tyrann, "aber wenn du nicht am dritten Tag zurückkehrst, wird dein Freund für dich sterben."
  "Go wherever you want," replied the tyrant, "but unless you return on the third day, your friend will die in your place."

  Iam tertius diēs(nom sg) aderat, neque quisquam Phintiam vīderat.
  Schon war der dritte Tag da, und niemand hatte Phintias gesehen.
  Now the third day had come, and nobody had seen Phintias.

  Prūdentissimus quisque fīdūciam Dāmōnis irrīdēbat: "Prōmittere quīvīs(sg) potest, sed sua(nom f) cuique(m) vīta(nom) cārissima(nom f) est."
  Gerade die Klügsten verspotteten Damons Zuversicht: "Versprechen kann jeder Beliebige, aber jedem ist sein eigenes Leben am liebsten."
  All the wisest people mocked Damon's confidence: "Anyone can make a promise, but to each man his own life is dearest."

  Ille autem "Quidquid(acc) dīcitis", inquit, "amīcō(dat) meō(dat m) cōnfīdō; nēminem enim umquam fefellit."
  Er aber sagte: "Was auch immer ihr sagt, ich vertraue meinem Freund; er hat nämlich noch nie jemanden getäuscht."
  But he said, "Whatever you say, I trust my friend, for he has never deceived anyone."

  Iam ad supplicium dūcēbātur, cum(cum-when) subitō Phintiās dēfessus per turbam cucurrit: "Adsum! Dīmittite eum!"
  Schon wurde er zur Hinrichtung geführt, als plötzlich Phintias erschöpft durch die Menge lief: "Ich bin da! Lasst ihn frei!"
  He was already being led to execution when suddenly Phintias ran exhausted through the crowd: "I am here! Let him go!"

  Tum mīra(nom f) contentiō(nom) orta(nom f) est, nam uterque prō alterō(m) morī volēbat.
  Da entstand ein erstaunlicher Streit, denn jeder von beiden wollte für den anderen sterben.
  Then an amazing dispute arose, for each of the two wanted to die for the other.

  Dionȳsius, cōnstantiam utrīusque(m) et mūtuum(acc m) amōrem admīrātus, poenam remīsit.
  Dionysius bewunderte die Standhaftigkeit der beiden und ihre gegenseitige Liebe und erließ die Strafe.
  Admiring the steadfastness of both and their mutual love, Dionysius cancelled the punishment.

  "Numquam quemquam tam fīdum(acc m) vīdī", inquit. "Ōrō vōs(acc), ut mē(acc) quoque amīcum vestrum(vester acc m) esse patiāminī."
  "Nie habe ich jemanden gesehen, der so treu ist", sagte er. "Ich bitte euch, auch mich euren Freund sein zu lassen."
  "I have never seen anyone so faithful," he said. "I beg you to allow me to be your friend too."
questions: |
  Wozu erbittet Phintias drei Tage? | Why does Phintias ask for three days?
  - Um seine Unschuld zu beweisen | To prove that he is innocent
  - Um Lösegeld zu sammeln | To collect money for a ransom
  + Um für seine Familie zu sorgen | To provide for his family

  Warum bleibt Damon zuversichtlich? | Why does Damon remain confident?
  + Phintias hat noch nie jemanden getäuscht. | Phintias has never deceived anyone.
  - Phintias ist schon gesehen worden. | Phintias has already been seen.
  - Der Tyrann hat ihm Gnade versprochen. | The tyrant has promised him mercy.

  Worüber streiten die Freunde? | What do the friends argue about?
  - Jeder gibt dem anderen die Schuld. | Each puts the blame on the other.
  + Jeder will für den anderen sterben. | Each wants to die for the other.
  - Jeder will den Tyrannen bestrafen. | Each wants to punish the tyrant.
