title: Duo Menaechmī | Die Zwillinge aus Syrakus | The twins of Syracuse
sentences: |
  Mercātōrī, quī(qui nom sg) Syrācūsīs(loc) habitābat, fīliī(nom) geminī(nom) erant; māter ipsa(nom f) inter eōs discrīmen(acc) nōn vidēbat.
  Ein Kaufmann, der in Syrakus wohnte, hatte Zwillingssöhne; selbst die Mutter sah keinen Unterschied zwischen ihnen.
  A merchant who lived in Syracuse had twin sons; their mother herself saw no difference between them.

  Fīlium, cui(qui m) nōmen(nom) erat Menaechmus, pater sēcum(sg) Tarentum(acc) dūxit; ibi homō peregrīnus puerum in turbā rapuit et Epidamnum abdūxit.
  Den Sohn, der Menaechmus hieß, nahm der Vater mit nach Tarent; dort raubte ein fremder Mann den Jungen im Gedränge und entführte ihn nach Epidamnus.
  The father took the son whose name was Menaechmus with him to Tarentum; there a foreigner seized the boy in the crowd and took him away to Epidamnus.

  Tum avus maestus puerō(dat), quī(qui nom sg) domī mānserat, idem(acc) nōmen(acc) dedit.
  Da gab der traurige Großvater dem Jungen, der zu Hause geblieben war, denselben Namen.
  Then the sorrowful grandfather gave the same name to the boy who had stayed at home.

  Post multōs annōs hic Menaechmus frātrem quaerēns(nom m) cum(cum-with) servō(servus) in eam ipsam urbem vēnit, in quā(qui) ille vīvēbat.
  Nach vielen Jahren kam dieser Menaechmus auf der Suche nach seinem Bruder mit einem Sklaven gerade in die Stadt, in der jener lebte.
  After many years this Menaechmus, searching for his brother, came with a slave to the very city in which the other was living.

  Ibi fēmina ignōta(nom f) eum nōmine salūtāvit et ad cēnam invītāvit.
  Dort begrüßte ihn eine unbekannte Frau mit seinem Namen und lud ihn zum Essen ein.
  There an unknown woman greeted him by name and invited him to dinner.

  Adulēscēns stupuit: "Ista(nom f) mulier hercle sāna(nom f) nōn est! Equidem eam numquam vīdī." Cēnam tamen nōn recūsāvit.
  Der junge Mann staunte: "Diese Frau da ist, beim Herkules, nicht bei Verstand! Ich jedenfalls habe sie noch nie gesehen." Das Essen lehnte er trotzdem nicht ab.
  The young man was amazed: "By Hercules, that woman is not sane! I for my part have never seen her." Still, he did not refuse the dinner.

  Post cēnam uxor frātris, eōdem(m) errōre dēcepta(nom f), eum reprehendit(perf): "Ō marīte sceleste, istōs mōrēs(acc) nōn iam tolerābō!"
  Nach dem Essen tadelte ihn die Frau seines Bruders, die sich durch denselben Irrtum täuschen ließ: "O du Schurke von einem Ehemann, dein Benehmen werde ich nicht mehr ertragen!"
  After dinner his brother's wife, misled by the same mistake, scolded him: "O you wicked husband, I shall no longer put up with those ways of yours!"

  Ille per Iovem ipsum(m) iūrāvit sē(acc sg) peregrīnum(acc m) esse(esse) neque uxōrem habēre.
  Er schwor bei Jupiter selbst, dass er ein Fremder sei und keine Frau habe.
  He swore by Jupiter himself that he was a stranger and had no wife.

  Itaque pater mulieris eum īnsānum(acc m) esse(esse) affirmāvit et medicum arcessīvit.
  Deshalb behauptete der Vater der Frau, er sei verrückt, und holte einen Arzt.
  So the woman's father declared that he was mad and fetched a doctor.

  Sed adulēscēns effūgit, et servī(nom) senis marītum ipsum(acc m), quī(qui nom sg) forte(forte) domum redībat, comprehendērunt.
  Doch der junge Mann entkam, und die Sklaven des Alten ergriffen den Ehemann selbst, der zufällig gerade nach Hause zurückkehrte.
  But the young man escaped, and the old man's slaves seized the husband himself, who happened to be returning home.

  Hunc servus peregrīnī(gen m) līberāvit, quod(quod-because) eum dominum suum(acc m) esse(esse) putābat.
  Ihn befreite der Sklave des Fremden, weil er glaubte, er sei sein Herr.
  The stranger's slave set him free, because he thought that the man was his master.

  Tandem ambō(nom m) geminī(nom) in eundem locum vēnērunt, et servus clāmāvit: "Ō dī(voc) immortālēs(voc m)! Eadem(nom f) est faciēs(facies nom sg), eadem(nom f) vōx, idem(nom) nōmen(nom)!"
  Endlich kamen beide Zwillinge an denselben Ort, und der Sklave rief: "O ihr unsterblichen Götter! Es ist dasselbe Gesicht, dieselbe Stimme, derselbe Name!"
  At last both twins came to the same place, and the slave shouted, "O immortal gods! It is the same face, the same voice, the same name!"

  Sīc adulēscentēs(nom) sē(acc pl) eiusdem(m) patris fīliōs esse(esse) cognōvērunt.
  So erkannten die jungen Männer, dass sie Söhne desselben Vaters waren.
  In this way the young men found out that they were sons of the same father.

  Laetī(nom) servō(servus dat) lībertātem dedērunt et ūnā(una) in patriam(patria) redīre cōnstituērunt.
  Froh schenkten sie dem Sklaven die Freiheit und beschlossen, zusammen in die Heimat zurückzukehren.
  Joyfully they gave the slave his freedom and decided to return to their homeland together.
questions: |
  Warum heißen beide Brüder Menaechmus? | Why are both brothers called Menaechmus?
  - Die Mutter konnte sie nicht unterscheiden. | Their mother could not tell them apart.
  + Der Großvater hat den zweiten so genannt. | Their grandfather gave the second one that name.
  - Der Entführer hat den ersten so genannt. | The kidnapper gave the first one that name.

  Warum wird ein Arzt geholt? | Why is a doctor fetched?
  + Der junge Mann schwört, keine Frau zu haben. | The young man swears that he has no wife.
  - Der junge Mann ist nach dem Essen krank. | The young man is ill after the dinner.
  - Der junge Mann wird von Sklaven verletzt. | The young man is injured by some slaves.

  Warum befreit der Sklave den Ehemann? | Why does the slave set the husband free?
  - Er bekommt Geld dafür. | He is paid money for it.
  - Sein Herr hat es befohlen. | His master has ordered it.
  + Er hält ihn für seinen Herrn. | He takes him for his master.
