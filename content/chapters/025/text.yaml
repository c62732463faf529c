title: Venter et membra | Der Bauch und die Glieder | The belly and the limbs
laterWords: [urbs, senator]
sentences: |
  Ōlim plēbs Rōmāna propter iniūriās senātōrum urbem relīquit.
  Einst verließ das einfache Volk von Rom wegen der Ungerechtigkeiten der Senatoren die Stadt.
  Once the common people of Rome left the city because of the wrongs done by the senators.

  Senātōrēs Menēnium Agrippam ad plēbem mīsērunt; is fābulam nārrāvit.
  Die Senatoren schickten Menenius Agrippa zum Volk; der erzählte eine Geschichte.
  The senators sent Menenius Agrippa to the people, and he told a story.

  Quondam membra(nom) corporis contrā ventrem cōnsilium(acc) cēpērunt.
  Einmal fassten die Glieder des Körpers einen Plan gegen den Bauch.
  Once upon a time the limbs of the body formed a plan against the belly.

  Clāmāvērunt: "Nōs semper labōrāmus et ventrī servīmus, at venter in ōtiō vīvit et cibōs cōnsūmit!"
  Sie riefen: "Wir arbeiten immer und dienen dem Bauch, aber der Bauch lebt in Muße und verzehrt die Speisen!"
  They shouted, "We are always working and serving the belly, but the belly lives at leisure and eats up the food!"

  Ex eō tempore neque pedēs(nom) corpus(acc) ad mēnsam portāvērunt neque ōs(nom) cibum accēpit.
  Von dieser Zeit an trugen weder die Füße den Körper zum Tisch, noch nahm der Mund Speise an.
  From that time on the feet did not carry the body to the table, nor did the mouth accept food.

  Sed eō modō membra(nom) nōn sōlum ventrī, sed etiam sibi nocuērunt: mox cūnctum corpus(nom) aegrum iacuit.
  Aber auf diese Weise schadeten die Glieder nicht nur dem Bauch, sondern auch sich selbst: Bald lag der ganze Körper krank da.
  But in that way the limbs harmed not only the belly but also themselves: soon the whole body lay sick.

  Tum dēnique intellēxērunt ventrī quoque officium(acc) esse.
  Da erst erkannten sie, dass auch der Bauch eine Aufgabe hat.
  Only then did they realise that the belly had a task too.

  Venter enim cibum in sanguinem mūtat et sanguine caput(acc), pectus(acc), cētera membra(acc) alit.
  Der Bauch verwandelt nämlich die Speise in Blut und ernährt mit dem Blut den Kopf, die Brust und die übrigen Körperteile.
  For the belly changes food into blood, and with the blood it feeds the head, the chest and the other parts of the body.

  Post fābulam Menēnius dīxit: "Vōs membra estis, senātōrēs venter sunt; sine pāce corpus valēre nōn potest."
  Nach der Geschichte sagte Menenius: "Ihr seid die Glieder, die Senatoren sind der Bauch; ohne Frieden kann der Körper nicht gesund sein."
  After the story Menenius said, "You are the limbs and the senators are the belly; without peace the body cannot be well."

  Eīs verbīs(abl) plēbī persuāsit.
  Mit diesen Worten überzeugte er das Volk.
  With those words he convinced the people.

  Plēbs cum senātōribus pācem fēcit et nova iūra(acc) accēpit.
  Das Volk schloss mit den Senatoren Frieden und bekam neue Rechte.
  The people made peace with the senators and received new rights.
questions: |
  Was werfen die Glieder dem Bauch vor? | What do the limbs accuse the belly of?
  + Er isst, ohne zu arbeiten. | It eats without working.
  - Er ist ihnen zu schwer. | It is too heavy for them.
  - Er lässt sie nicht schlafen. | It does not let them sleep.
  - Er ist ständig krank. | It is always ill.

  Wen meint Menenius mit dem Bauch? | Who does Menenius say is the belly?
  - Die Soldaten | The soldiers
  + Die Senatoren | The senators
  - Das einfache Volk | The common people

  Was bekommt das Volk am Ende? | What do the people receive in the end?
  - Billiges Getreide | Cheap grain
  - Eigene Felder | Their own fields
  + Neue Rechte | New rights
