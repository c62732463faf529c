heri: |
  Heri in forō fuimus, hodiē in hortō labōrāmus.
  Gestern waren wir auf dem Marktplatz, heute arbeiten wir im Garten.
  Yesterday we were in the forum; today we are working in the garden.
quondam: |
  Multī Graecī quondam in Italiā habitāvērunt.
  Viele Griechen wohnten einst in Italien.
  Many Greeks once lived in Italy.
imperare: |
  Dominus imperāvit, servī pāruērunt, Fīdus dormīvit.
  Der Herr befahl, die Sklaven gehorchten, Fidus schlief.
  The master gave orders, the slaves obeyed, Fidus slept.
regina: |
  Rēgīna Aenēam amīcōsque eius ad cēnam invītāvit.
  Die Königin lud Aeneas und seine Freunde zum Essen ein.
  The queen invited Aeneas and his friends to dinner.
regnum: |
  Rēx magnum rēgnum habuit, sed numquam laetus fuit.
  Der König hatte ein großes Königreich, aber er war niemals froh.
  The king had a great kingdom, but he was never happy.
geminus: |
  Cōnstat Apollinem et Diānam geminōs esse.
  Es ist bekannt, dass Apollo und Diana Zwillinge sind.
  It is well known that Apollo and Diana are twins.
exponere: |
  Servī rēgis puerōs parvōs prope Tiberim exposuērunt.
  Die Sklaven des Königs setzten die kleinen Jungen nahe beim Tiber aus.
  The king's slaves abandoned the little boys near the Tiber.
ripa: |
  Fīdus in rīpā diū rānās quaesīvit.
  Fidus hat am Ufer lange Frösche gesucht.
  Fidus looked for frogs on the bank for a long time.
saevus: |
  Rēx saevus multōs terruit, sed etiam multōs timuit.
  Der grausame König versetzte viele in Schrecken, aber er fürchtete auch viele.
  The cruel king frightened many people, but he also feared many.
imperium: |
  Cūr imperiō meō nōn pāruistī, Fīde?
  Warum hast du meinem Befehl nicht gehorcht, Fidus?
  Why did you not obey my command, Fidus?
lupa: |
  Lupa puerīs nōn nocuit, sed eōs servāvit.
  Die Wölfin schadete den Jungen nicht, sondern rettete sie.
  The she-wolf did not harm the boys but saved them.
alere: |
  Ager parvus agricolam et familiam eius aluit.
  Ein kleiner Acker ernährte den Bauern und seine Familie.
  A small field fed the farmer and his family.
pastor: |
  Pāstor lupum audīvit et statim canēs vocāvit.
  Der Hirte hörte den Wolf und rief sofort die Hunde.
  The shepherd heard the wolf and at once called his dogs.
errare: |
  Ulixēs diū per multās terrās errāvit.
  Odysseus irrte lange in vielen Ländern umher.
  Ulysses wandered through many lands for a long time.
vivus: |
  Heri Fīdus mūrem vīvum in vīllam portāvit.
  Gestern hat Fidus eine lebende Maus ins Landhaus getragen.
  Yesterday Fidus carried a live mouse into the country house.
mulier: |
  Mulierēs ad rīvum properāvērunt et aquam in vīcum portāvērunt.
  Die Frauen eilten zum Bach und trugen Wasser ins Dorf.
  The women hurried to the stream and carried water into the village.
educare: |
  "Fīlium et fīliam", inquit Cornēlia, "magnā cūrā ēducāvī."
  "Meinen Sohn und meine Tochter", sagt Cornelia, "habe ich mit großer Sorgfalt erzogen."
  "I have brought up my son and daughter with great care," says Cornelia.
appellare: |
  Cūr catulum vestrum(vester) Fīdum appellāvistis?
  Warum habt ihr euren Welpen Fidus genannt?
  Why did you call your puppy Fidus?
postea: |
  Mārcus diū in agrō labōrāvit; posteā in umbrā dormīvit.
  Marcus arbeitete lange auf dem Feld; später schlief er im Schatten.
  Marcus worked in the field for a long time; later he slept in the shade.
postquam: |
  Postquam Dāvus portam aperuit, Fīdus in viam properāvit.
  Nachdem Davus das Tor geöffnet hatte, eilte Fidus auf die Straße.
  After Davus had opened the gate, Fidus hurried into the street.
virgo: |
  Virginēs ante templum Diānae cantāvērunt.
  Die jungen Frauen sangen vor dem Tempel der Diana.
  The young women sang in front of the temple of Diana.
colere: |
  Rōmānī multōs deōs deāsque coluērunt.
  Die Römer verehrten viele Götter und Göttinnen.
  The Romans worshipped many gods and goddesses.
orare: |
  Mūs leōnem ōrāvit: "Dīmitte mē!"
  Die Maus bat den Löwen: "Lass mich gehen!"
  The mouse begged the lion, "Let me go!"
dolere: |
  Diū ambulāvī; nunc pedēs mihi dolent.
  Ich bin lange spazieren gegangen; jetzt tun mir die Füße weh.
  I have walked for a long time; now my feet hurt.
fortuna: |
  Fortūna nōbīs adfuit: lupus agnōs nōn rapuit.
  Das Glück hat uns geholfen: Der Wolf hat die Lämmer nicht geraubt.
  Fortune helped us: the wolf did not carry off the lambs.
