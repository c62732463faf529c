cras: |
  Crās cum(cum-with) patre Beneventum ībimus.
  Morgen werden wir mit dem Vater nach Benevent gehen.
  Tomorrow we shall go to Beneventum with our father.
futurus: |
  Formīca iam aestāte dē hieme futūrā cōgitat.
  Die Ameise denkt schon im Sommer an den künftigen Winter.
  In summer the ant is already thinking about the winter to come.
vates: |
  Vātēs caecus Ulixī viam mōnstrābit.
  Ein blinder Seher wird Odysseus den Weg zeigen.
  A blind prophet will show Ulysses the way.
oraculum: |
  Quid ōrāculum rēgī respondēbit?
  Was wird das Orakel dem König antworten?
  What answer will the oracle give the king?
patere: |
  Vīlla nostra hospitibus semper patēbit.
  Unser Landhaus wird Gästen immer offen stehen.
  Our country house will always be open to guests.
ara: |
  Crās āram Diānae flōribus ōrnābimus.
  Morgen werden wir den Altar der Diana mit Blumen schmücken.
  Tomorrow we shall decorate Diana's altar with flowers.
numen: |
  Iuppiter nūmine suō caelum et terram regit.
  Jupiter lenkt mit seiner göttlichen Macht Himmel und Erde.
  Jupiter rules heaven and earth by his divine power.
divinus: |
  Sine auxiliō dīvīnō Ulixēs domum nōn redībit.
  Ohne göttliche Hilfe wird Odysseus nicht nach Hause zurückkehren.
  Without divine help Ulysses will not return home.
complere: |
  Dāvus pōcula aquā frīgidā complēbit.
  Davus wird die Becher mit kaltem Wasser füllen.
  Davus will fill the cups with cold water.
aliquando: |
  Aliquandō Fīdus magnus erit et lupōs terrēbit.
  Irgendwann wird Fidus groß sein und die Wölfe erschrecken.
  Some day Fidus will be big and will frighten the wolves.
prodesse: |
  Lingua Latīna tibi saepe prōderit.
  Die lateinische Sprache wird dir oft nützen.
  The Latin language will often be of use to you.
interesse: |
  Crās tōta familia nūptiīs intererit.
  Morgen wird die ganze Familie an der Hochzeit teilnehmen.
  Tomorrow the whole family will take part in the wedding.
avus: |
  Post cēnam avus nōbīs fābulam nārrābit.
  Nach dem Abendessen wird uns der Großvater eine Geschichte erzählen.
  After dinner our grandfather will tell us a story.
diligens: |
  Magister discipulīs dīligentibus praemia dabit.
  Der Lehrer wird den sorgfältigen Schülern Belohnungen geben.
  The teacher will give rewards to the careful pupils.
sicut: |
  "Ego quoque", inquit Mārcus, "nauta erō sīcut Titus."
  "Auch ich", sagt Marcus, "werde Seemann sein, so wie Titus."
  "I too," says Marcus, "shall be a sailor, just as Titus is."
mortalis: |
  Omnēs hominēs mortālēs sunt, etiam rēgēs.
  Alle Menschen sind sterblich, auch Könige.
  All human beings are mortal, even kings.
immortalis: |
  Glōria huius poētae immortālis erit.
  Der Ruhm dieses Dichters wird unsterblich sein.
  This poet's fame will be immortal.
omen: |
  Ecce, aquila! Hoc ōmen imperātōrī placēbit.
  Sieh da, ein Adler! Dieses Vorzeichen wird dem Feldherrn gefallen.
  Look, an eagle! This omen will please the general.
confirmare: |
  Cibus et somnus corpus tuum cōnfirmābunt.
  Essen und Schlaf werden deinen Körper stärken.
  Food and sleep will strengthen your body.
invidia: |
  Invidia amīcitiam nostram numquam dēlēbit.
  Neid wird unsere Freundschaft niemals zerstören.
  Envy will never destroy our friendship.
folium: |
  Hieme haec arbor foliīs carēbit.
  Im Winter wird dieser Baum keine Blätter haben.
  In winter this tree will be without leaves.
antiquus: |
  Rōmae multa templa antīqua vidēbitis.
  In Rom werdet ihr viele alte Tempel sehen.
  In Rome you will see many ancient temples.
conservare: |
  Cōnsulēs pācem et lībertātem cōnservābunt.
  Die Konsuln werden Frieden und Freiheit bewahren.
  The consuls will preserve peace and freedom.
varius: |
  In forō mercātōrēs variārum gentium vidēbis.
  Auf dem Forum wirst du Kaufleute verschiedener Völker sehen.
  In the forum you will see merchants of various nations.
magnitudo: |
  Magnitūdō illīus canis Fīdum nōn terrēbit.
  Die Größe jenes Hundes wird Fidus nicht erschrecken.
  The size of that dog will not frighten Fidus.
regio: |
  Pāstōrēs in hāc regiōne manēbunt, nam herba bona est.
  Die Hirten werden in dieser Gegend bleiben, denn das Gras ist gut.
  The shepherds will stay in this region, for the grass is good.
sedes: |
  Fāta Trōiānīs in Italiā sēdem novam dabunt.
  Das Schicksal wird den Trojanern in Italien einen neuen Wohnsitz geben.
  The fates will give the Trojans a new home in Italy.
extra: |
  Nōs intrābimus, sed tū, Fīde, extrā templum manēbis.
  Wir werden hineingehen, aber du, Fidus, wirst außerhalb des Tempels bleiben.
  We shall go in, but you, Fidus, will stay outside the temple.
tendere: |
  Īnfāns dexteram ad mātrem tendit.
  Das kleine Kind streckt die rechte Hand nach der Mutter aus.
  The baby stretches out its right hand towards its mother.
restituere: |
  Sine pecūniā pontem restituere nōn poterimus.
  Ohne Geld werden wir die Brücke nicht wiederherstellen können.
  Without money we shall not be able to restore the bridge.
