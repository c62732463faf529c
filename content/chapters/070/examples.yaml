adeo: |
  Fīdus adeō gaudet, ut cauda eius quiēscere nōn possit.
  Fidus freut sich so sehr, dass sein Schwanz nicht ruhen kann.
  Fidus is so very glad that his tail cannot keep still.
superbia: |
  Tanta erat superbia Tarquiniī, ut Rōmānī eum expellerent.
  Der Hochmut des Tarquinius war so groß, dass die Römer ihn vertrieben.
  Tarquin's pride was so great that the Romans drove him out.
irridere: |
  Lepus testūdinem irrīsit, sed ab eā victus est.
  Der Hase lachte die Schildkröte aus, wurde aber von ihr besiegt.
  The hare laughed at the tortoise, but was beaten by her.
totiens: |
  Avus hanc fābulam totiēns nārrāvit, ut omnia verba memoriā teneāmus.
  Der Großvater hat diese Geschichte so oft erzählt, dass wir alle Worte im Gedächtnis haben.
  Grandfather has told this story so often that we know all the words by heart.
offendere: |
  Verba tua mē adeō(adeo) offendērunt, ut respondēre nōllem.
  Deine Worte beleidigten mich so sehr, dass ich nicht antworten wollte.
  Your words offended me so much that I did not want to reply.
evenire: |
  Saepe ēvenit, ut Mārcus tabulam domī relinquat.
  Es geschieht oft, dass Marcus seine Schreibtafel zu Hause lässt.
  It often happens that Marcus leaves his writing tablet at home.
eiusmodi: |
  Eiusmodī iocī magistrō nōn placent.
  Derartige Scherze gefallen dem Lehrer nicht.
  Jokes of this kind do not please the teacher.
anteponere: |
  Fīdus ūnum os omnibus gemmīs antepōnit.
  Fidus zieht einen einzigen Knochen allen Edelsteinen vor.
  Fidus prefers a single bone to all jewels.
arrogantia: |
  Tanta est arrogantia tua, ut nēminem salūtēs.
  Deine Überheblichkeit ist so groß, dass du niemanden grüßt.
  Your arrogance is so great that you greet nobody.
quattuordecim: |
  Augustus urbem in quattuordecim regiōnēs dīvīsit.
  Augustus teilte die Stadt in vierzehn Bezirke ein.
  Augustus divided the city into fourteen districts.
natus: |
  Venus Aenēam, nātum suum, ē multīs perīculīs ēripuit.
  Venus rettete Aeneas, ihren Sohn, aus vielen Gefahren.
  Venus rescued Aeneas, her son, from many dangers.
nata: |
  Cerēs nātam adeō(adeo) dēsīderābat, ut agrōs neglegeret.
  Ceres vermisste ihre Tochter so sehr, dass sie die Felder vernachlässigte.
  Ceres missed her daughter so much that she neglected the fields.
totidem: |
  Novem convīvae adsunt; totidem pōcula in mēnsā stant.
  Neun Gäste sind da; ebenso viele Becher stehen auf dem Tisch.
  Nine guests are here; just as many cups are standing on the table.
arcus: |
  Arcus Ulixis tam dūrus erat, ut nēmō alius eum tendere posset.
  Der Bogen des Odysseus war so hart, dass kein anderer ihn spannen konnte.
  The bow of Ulysses was so stiff that nobody else could draw it.
concurrere: |
  Fīdus ita lātrāvit, ut tōta familia concurreret.
  Fidus bellte so, dass die ganze Familie zusammenlief.
  Fidus barked in such a way that the whole household came running together.
lugere: |
  Mātrōnae Rōmānae cōnsulem mortuum tōtum annum lūxērunt.
  Die römischen Frauen betrauerten den toten Konsul ein ganzes Jahr lang.
  The Roman women mourned the dead consul for a whole year.
funus: |
  Ad fūnus Caesaris tot hominēs vēnērunt, ut forum plēnum esset.
  Zu Caesars Begräbnis kamen so viele Menschen, dass das Forum voll war.
  So many people came to Caesar's funeral that the forum was full.
fletus: |
  Flētus īnfantis tantus erat, ut nēmō dormīret.
  Das Weinen des Kindes war so heftig, dass niemand schlief.
  The child's weeping was so loud that nobody slept.
marmor: |
  Hoc templum ē marmore albō exstrūctum est.
  Dieser Tempel ist aus weißem Marmor errichtet worden.
  This temple was built of white marble.
usque: |
  Via Appia ab urbe usque ad portum Brundisiī dūcit.
  Die Via Appia führt von der Stadt bis zum Hafen von Brundisium.
  The Appian Way leads from the city all the way to the harbour of Brundisium.
contingere: |
  Nōn omnibus contingit, ut Rōmam videant.
  Nicht allen gelingt es, Rom zu sehen.
  It is not granted to everyone to see Rome.
maerere: |
  Mārcō absente Fīdus ita maeret, ut cibum nōn tangat.
  Wenn Marcus fort ist, ist Fidus so traurig, dass er sein Futter nicht anrührt.
  When Marcus is away, Fidus is so sad that he does not touch his food.
maeror: |
  Epistula tua mē maerōre līberāvit.
  Dein Brief hat mich von meinem Kummer befreit.
  Your letter has freed me from my sorrow.
levare: |
  Agricola onus levāvit, ut asinus surgere posset.
  Der Bauer erleichterte die Last, damit der Esel aufstehen konnte.
  The farmer lightened the load so that the donkey could get up.
serus: |
  Sērus hospitum adventus coquō(coquus) nōn placuit.
  Die späte Ankunft der Gäste gefiel dem Koch nicht.
  The late arrival of the guests did not please the cook.
reicere: |
  Piscis tam parvus erat, ut Titus eum in mare reiceret.
  Der Fisch war so klein, dass Titus ihn ins Meer zurückwarf.
  The fish was so small that Titus threw it back into the sea.
commodus: |
  Lectus tam commodus est, ut surgere nōlim.
  Das Bett ist so bequem, dass ich nicht aufstehen will.
  The bed is so comfortable that I do not want to get up.
liberalis: |
  Patrōnus tam līberālis est, ut nēmō sine(sine) dōnō(donum) discēdat.
  Der Patron ist so großzügig, dass niemand ohne Geschenk weggeht.
  The patron is so generous that nobody leaves without a present.
ostium: |
  Quis mediā nocte ōstium pulsat?
  Wer klopft mitten in der Nacht an die Tür?
  Who is knocking at the door in the middle of the night?
consularis: |
  In exercitū cōnsulārī duae legiōnēs Rōmānae esse solēbant.
  In einem konsularischen Heer waren gewöhnlich zwei römische Legionen.
  There were usually two Roman legions in a consular army.
