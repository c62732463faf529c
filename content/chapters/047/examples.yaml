duo: |
  Duās aurēs habēmus, sed ūnum ōs.
  Wir haben zwei Ohren, aber nur einen Mund.
  We have two ears but only one mouth.
tres: |
  Cerberus, canis(canis) īnferōrum, tria capita habet.
  Zerberus, der Hund der Unterwelt, hat drei Köpfe.
  Cerberus, the dog of the underworld, has three heads.
quattuor: |
  Quattuor sunt tempora annī: vēr, aestās, autumnus, hiems.
  Es gibt vier Jahreszeiten: Frühling, Sommer, Herbst und Winter.
  There are four seasons of the year: spring, summer, autumn and winter.
quot: |
  Quot hōrās hodiē dormīvistī, Fīde?
  Wie viele Stunden hast du heute geschlafen, Fidus?
  How many hours have you slept today, Fidus?
pretium: |
  Equus mihi placet, pretium nōn placet.
  Das Pferd gefällt mir, der Preis gefällt mir nicht.
  I like the horse; I do not like the price.
quinque: |
  Quīnque diēs apud avum mānsimus.
  Wir sind fünf Tage beim Großvater geblieben.
  We stayed at our grandfather's for five days.
sex: |
  Formīca sex pedēs habet, Fīdus quattuor.
  Die Ameise hat sechs Füße, Fidus vier.
  An ant has six feet; Fidus has four.
quartus: |
  Quārtō diē nautae tandem terram cōnspexērunt.
  Am vierten Tag erblickten die Seeleute endlich Land.
  On the fourth day the sailors at last caught sight of land.
quintus: |
  Hōrā quīntā forum hominum plēnum est.
  Zur fünften Stunde ist das Forum voller Menschen.
  At the fifth hour the forum is full of people.
nix: |
  Hieme montēs nive teguntur.
  Im Winter werden die Berge von Schnee bedeckt.
  In winter the mountains are covered with snow.
septem: |
  Rōma in septem collibus aedificāta est.
  Rom wurde auf sieben Hügeln erbaut.
  Rome was built on seven hills.
octo: |
  Iūlia octō māla carpsit et tria frātrī dedit.
  Julia pflückte acht Äpfel und gab drei ihrem Bruder.
  Julia picked eight apples and gave three to her brother.
novem: |
  Novem Mūsae ā poētīs coluntur.
  Die neun Musen werden von den Dichtern verehrt.
  The nine Muses are worshipped by poets.
urere: |
  Autumnō agricolae folia et herbās ūrunt.
  Im Herbst verbrennen die Bauern Blätter und Gräser.
  In autumn the farmers burn leaves and grass.
lacrimare: |
  Ulixēs lacrimāvit, ubi(ubi-when) post vīgintī annōs canem suum vīdit.
  Odysseus weinte, als er nach zwanzig Jahren seinen Hund sah.
  Ulysses cried when he saw his dog after twenty years.
decem: |
  Trōia decem annōs ā Graecīs obsessa est.
  Troja wurde zehn Jahre lang von den Griechen belagert.
  Troy was besieged by the Greeks for ten years.
viginti: |
  Pyrrhus vīgintī elephantōs in Italiam dūxit.
  Pyrrhus führte zwanzig Elefanten nach Italien.
  Pyrrhus brought twenty elephants to Italy.
mille: |
  Graecī mīlle nāvibus Trōiam petīvērunt.
  Die Griechen fuhren mit tausend Schiffen nach Troja.
  The Greeks made for Troy with a thousand ships.
passus: |
  Vīlla nostra centum passūs ā marī abest.
  Unser Landhaus ist hundert Schritte vom Meer entfernt.
  Our country house is a hundred paces from the sea.
producere: |
  Mercātor trēs equōs prōdūxit, sed pater nūllum ēmit.
  Der Händler führte drei Pferde vor, aber der Vater kaufte keines.
  The dealer brought forward three horses, but Father bought none.
centum: |
  Pāstor centum ovēs numerāvit; tum somnus eum oppressit.
  Der Hirte zählte hundert Schafe; dann überwältigte ihn der Schlaf.
  The shepherd counted a hundred sheep; then sleep overwhelmed him.
semel: |
  Semel Fīdus ānserem momordit; numquam id iterum temptāvit.
  Einmal hat Fidus die Gans gebissen; er hat es nie wieder versucht.
  Fidus bit the goose once; he never tried it again.
bis: |
  Bis in diē grex ad rīvum dūcitur.
  Zweimal am Tag wird die Herde zum Bach geführt.
  Twice a day the flock is led to the stream.
fructus: |
  Frūctūs hārum arborum autumnō colliguntur.
  Die Früchte dieser Bäume werden im Herbst gesammelt.
  The fruits of these trees are gathered in autumn.
dedere: |
  Post sex mēnsēs cīvēs urbem hostibus dēdidērunt.
  Nach sechs Monaten lieferten die Bürger die Stadt den Feinden aus.
  After six months the citizens handed the city over to the enemy.
tot: |
  Quis tot verba ūnō diē discere potest?
  Wer kann so viele Wörter an einem einzigen Tag lernen?
  Who can learn so many words in a single day?
calamitas: |
  In calamitāte vērī(verus) amīcī cognōscuntur.
  Im Unglück erkennt man die wahren Freunde.
  True friends are recognised in times of disaster.
motus: |
  Fīdus omnēs mōtūs coquī dīligenter spectat.
  Fidus beobachtet aufmerksam alle Bewegungen des Kochs.
  Fidus carefully watches all the cook's movements.
sensus: |
  Hominī quīnque sēnsūs ā nātūrā datī sunt.
  Dem Menschen sind von der Natur fünf Sinne gegeben worden.
  Human beings have been given five senses by nature.
perspicere: |
  Corvus dolum vulpis nōn perspexit.
  Der Rabe durchschaute die List des Fuchses nicht.
  The raven did not see through the fox's trick.
