audire: |
  Fīdus coquum audit et statim ad mēnsam properat.
  Fidus hört den Koch und eilt sofort zum Tisch.
  Fidus hears the cook and hurries to the table at once.
venire: |
  Venīte ad cēnam, amīcī!
  Kommt zum Essen, Freunde!
  Come to dinner, friends!
agricola: |
  Agricola cum fīliō in agrō labōrat.
  Der Bauer arbeitet mit seinem Sohn auf dem Acker.
  The farmer is working in the field with his son.
que: |
  Puerī puellaeque fābulam novam audiunt.
  Die Jungen und Mädchen hören eine neue Geschichte.
  The boys and girls are listening to a new story.
quod-because: |
  Fīdus laetus est, quod Iūlia venit.
  Fidus ist fröhlich, weil Julia kommt.
  Fidus is happy because Julia is coming.

dormire: |
  Sī fābula longa est, Fīdus sub mēnsā dormit.
  Wenn eine Geschichte lang ist, schläft Fidus unter dem Tisch.
  If a story is long, Fidus sleeps under the table.
custodire: |
  Cerberus portam Orcī cūstōdit.
  Zerberus bewacht das Tor der Unterwelt.
  Cerberus guards the gate of the Underworld.
quia: |
  Hodiē nōn nāvigāmus, quia undae magnae sunt.
  Heute segeln wir nicht, weil die Wellen groß sind.
  We are not sailing today because the waves are big.
vicus: |
  In vīcō parvō neque forum neque templum est.
  In dem kleinen Dorf gibt es weder einen Marktplatz noch einen Tempel.
  In the small village there is neither a marketplace nor a temple.
bestia: |
  Etiam bēstiae veniunt Orpheumque audiunt.
  Sogar die wilden Tiere kommen und hören Orpheus zu.
  Even the wild animals come and listen to Orpheus.

scire: |
  Quid dē vītā agricolārum scīs?
  Was weißt du über das Leben der Bauern?
  What do you know about the life of farmers?
nescire: |
  "Ubi est Fīdus?" rogat Mārcus; ancilla respondet: "Nesciō."
  "Wo ist Fidus?", fragt Marcus; die Sklavin antwortet: "Ich weiß es nicht."
  "Where is Fidus?" asks Marcus; the slave woman replies, "I do not know."
verus: |
  Estne fābula tua vēra, nauta?
  Ist deine Geschichte wahr, Seemann?
  Is your story true, sailor?
dolus: |
  Vir parvus virum magnum saepe dolō superat.
  Ein kleiner Mann besiegt einen großen Mann oft durch eine List.
  A small man often defeats a big man by a trick.
numquam: |
  Amīcus vērus amīcō numquam nocet.
  Ein wahrer Freund schadet seinem Freund nie.
  A true friend never harms his friend.

invenire: |
  Fīdus cibum semper invenit, librōs Iūliae numquam.
  Futter findet Fidus immer, Julias Bücher nie.
  Fidus always finds food, but never Julia's books.
auxilium: |
  Agricola auxiliō fīliōrum lupum superat.
  Der Bauer besiegt den Wolf mit der Hilfe seiner Söhne.
  The farmer overcomes the wolf with the help of his sons.
frustra: |
  Lupus agnōs frūstrā exspectat; agricola enim portam cūstōdit.
  Der Wolf wartet vergeblich auf die Lämmer; der Bauer bewacht nämlich das Tor.
  The wolf waits for the lambs in vain, for the farmer is guarding the gate.
prope: |
  Prope rīvum multās rānās audīmus.
  Nahe beim Bach hören wir viele Frösche.
  Near the stream we hear many frogs.
atque: |
  Virī atque fēminae ē vīcīs in oppidum veniunt.
  Männer und Frauen kommen aus den Dörfern in die Stadt.
  Men and women come into the town from the villages.

aperire: |
  Aperī oculōs, Quīnte: magister venit!
  Öffne die Augen, Quintus: Der Lehrer kommt!
  Open your eyes, Quintus: the teacher is coming!
flere: |
  Puella flet, quod amīca nōn iam in vīcō habitat.
  Das Mädchen weint, weil seine Freundin nicht mehr im Dorf wohnt.
  The girl is weeping because her friend no longer lives in the village.
olim: |
  Ōlim Iuppiter dē caelō in terram venit.
  Einmal kommt Jupiter vom Himmel auf die Erde.
  One day Jupiter comes down from heaven to earth.
igitur: |
  Dominus dormit; tacēte igitur, puerī!
  Der Herr schläft; seid also still, Jungen!
  The master is asleep; therefore be quiet, boys!
aut: |
  Dā equō aquam aut herbam!
  Gib dem Pferd Wasser oder Gras!
  Give the horse water or grass!
