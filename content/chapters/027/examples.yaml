thermae: |
  Rōmānī in thermīs saepe amīcōs conveniēbant.
  Die Römer trafen in den Thermen oft ihre Freunde.
  The Romans often used to meet their friends at the baths.
lavare: |
  Iūlia Fīdum lavābat, sed catulus semper fugere temptābat.
  Julia wusch Fidus, aber der Welpe versuchte immer wieder zu fliehen.
  Julia was washing Fidus, but the puppy kept trying to run away.
natare: |
  Puerī in flūmine natābant, Fīdus in rīpā lātrābat.
  Die Jungen schwammen im Fluss, Fidus bellte am Ufer.
  The boys were swimming in the river; Fidus was barking on the bank.
calidus: |
  Senēs in aquā calidā sedēbant et fābulās nārrābant.
  Die alten Männer saßen im warmen Wasser und erzählten Geschichten.
  The old men were sitting in the warm water and telling stories.
frigidus: |
  Nōn natābāmus, quod mare frīgidum erat.
  Wir schwammen nicht, weil das Meer kalt war.
  We were not swimming, because the sea was cold.
vestis: |
  Servī(servus) in thermīs vestēs dominōrum cūstōdiēbant.
  Sklaven bewachten in den Thermen die Kleidung ihrer Herren.
  At the baths slaves used to guard their masters' clothes.
tunica: |
  Tunica tua modo alba erat, Mārce! Cūr nunc nigra est?
  Deine Tunika war eben noch weiß, Marcus! Warum ist sie jetzt schwarz?
  Your tunic was white just now, Marcus! Why is it black now?
toga: |
  Cīvēs Rōmānī in forō togam gerēbant.
  Römische Bürger trugen auf dem Forum die Toga.
  Roman citizens used to wear the toga in the forum.
deponere: |
  Virī vestēs dēpōnēbant et in aquam dēscendēbant.
  Die Männer legten ihre Kleider ab und stiegen ins Wasser hinab.
  The men would take off their clothes and go down into the water.
cotidie: |
  Syra cotīdiē aquam in vīllam portābat.
  Syra trug täglich Wasser in das Landhaus.
  Syra used to carry water into the country house every day.
exercere: |
  Iuvenēs in campō corpora exercēbant.
  Die jungen Männer trainierten auf dem freien Platz ihre Körper.
  The young men were training their bodies on the field.
pila: |
  Puellae pilā lūdēbant; subitō Fīdus pilam rapuit.
  Die Mädchen spielten mit einem Ball; plötzlich schnappte sich Fidus den Ball.
  The girls were playing with a ball; suddenly Fidus snatched the ball.
libenter: |
  Iūlia fābulās Titī semper libenter audiēbat.
  Julia hörte die Geschichten des Titus immer gern.
  Julia always listened gladly to Titus's stories.
senator: |
  Multī cīvēs cotīdiē senātōrem salūtābant.
  Viele Bürger begrüßten täglich den Senator.
  Many citizens used to greet the senator every day.
sermo: |
  Sermō parentum longus erat; Mārcus paene dormiēbat.
  Das Gespräch der Eltern war lang; Marcus schlief schon fast.
  His parents' conversation was long; Marcus was almost asleep.
fur: |
  Fūr vīllam intrāre cupiēbat, sed Fīdum metuēbat.
  Der Dieb wollte das Landhaus betreten, aber er fürchtete Fidus.
  The thief wanted to enter the country house, but he was afraid of Fidus.
eripere: |
  Pāstor lupō agnum ēripuit.
  Der Hirte entriss dem Wolf das Lamm.
  The shepherd snatched the lamb away from the wolf.
audere: |
  Nēmō spēluncae leōnis appropinquāre audēbat.
  Niemand wagte es, sich der Höhle des Löwen zu nähern.
  Nobody dared to approach the lion's cave.
postulare: |
  Mercātor prō togā multōs nummōs postulābat.
  Der Händler forderte für die Toga viele Münzen.
  The merchant was demanding many coins for the toga.
reliquus: |
  Claudia scrībēbat, reliquī discipulī avēs spectābant.
  Claudia schrieb, die übrigen Schüler schauten den Vögeln zu.
  Claudia was writing; the remaining pupils were watching the birds.
aedificium: |
  In urbe multī hominēs in aedificiīs altīs habitābant.
  In der Stadt wohnten viele Menschen in hohen Gebäuden.
  In the city many people lived in tall buildings.
publicus: |
  Via Appia via pūblica erat.
  Die Via Appia war eine öffentliche Straße.
  The Appian Way was a public road.
imperator: |
  Imperātor mīlitēs etiam in pāce exercēbat.
  Der Feldherr trainierte seine Soldaten auch im Frieden.
  The general used to train his soldiers even in peacetime.
curare: |
  Māter fīlium aegrum cūrābat eīque fābulās nārrābat.
  Die Mutter pflegte ihren kranken Sohn und erzählte ihm Geschichten.
  The mother was looking after her sick son and telling him stories.
antea: |
  Nunc in urbe vīvimus; anteā in parvō vīcō habitābāmus.
  Jetzt leben wir in der Stadt; vorher wohnten wir in einem kleinen Dorf.
  Now we live in the city; before, we used to live in a small village.
hiems: |
  Hieme paucī nautae nāvigāre audēbant.
  Im Winter wagten nur wenige Seeleute zu segeln.
  In winter few sailors dared to sail.
aestas: |
  Aestāte cicāda cantābat, formīca labōrābat.
  Im Sommer sang die Zikade, die Ameise arbeitete.
  In summer the cicada was singing while the ant was working.
lux: |
  Lūx sōlis in spēluncam nōn perveniēbat.
  Das Licht der Sonne gelangte nicht in die Höhle.
  The light of the sun did not reach into the cave.
mos: |
  Apud Rōmānōs mōs erat ante cēnam thermās petere.
  Bei den Römern war es Sitte, vor dem Abendessen die Thermen aufzusuchen.
  Among the Romans it was the custom to go to the baths before dinner.
studium: |
  Claudia magnō studiō litterās Graecās discēbat.
  Claudia lernte mit großem Eifer die griechischen Buchstaben.
  Claudia was learning the Greek letters with great enthusiasm.
