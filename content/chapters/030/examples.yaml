interrogare: |
  Magister Mārcum interrogat. Quī tacet, nam nihil didicit.
  Der Lehrer fragt Marcus. Dieser schweigt, denn er hat nichts gelernt.
  The teacher asks Marcus. He is silent, for he has learnt nothing.
responsum: |
  Cuius(quis) respōnsum magistrō placuit?
  Wessen Antwort hat dem Lehrer gefallen?
  Whose answer pleased the teacher?
unde: |
  Unde venīs, Fīde? Cūr pedēs tuī(tuus) nigrī sunt?
  Woher kommst du, Fidus? Warum sind deine Pfoten schwarz?
  Where are you coming from, Fidus? Why are your paws black?
quo: |
  Quō(quo) curritis, puerī? Quis vōs vocāvit?
  Wohin lauft ihr, Jungen? Wer hat euch gerufen?
  Where are you running to, boys? Who has called you?
mirus: |
  Titus fābulās mīrās nārrat. Quibus nēmō crēdit.
  Titus erzählt erstaunliche Geschichten. Niemand glaubt sie.
  Titus tells amazing stories. Nobody believes them.
quomodo: |
  Quōmodo Graecī Trōiam cēpērunt? Dolō!
  Wie haben die Griechen Troja erobert? Durch eine List!
  How did the Greeks capture Troy? By a trick!
quando: |
  Quandō nāvis tua advēnit, Tite? Heri?
  Wann ist dein Schiff angekommen, Titus? Gestern?
  When did your ship arrive, Titus? Yesterday?
solvere: |
  Iūlia laqueum solvit et avem miseram līberat.
  Julia löst die Schlinge und befreit den armen Vogel.
  Julia unties the snare and frees the poor bird.
reperire: |
  Iūlia pilam āmīsit. Quam(qui) Fīdus sub arbore repperit.
  Julia verlor ihren Ball. Fidus fand ihn unter einem Baum.
  Julia lost her ball. Fidus found it under a tree.
ratio: |
  Hominēs bēstiās nōn vīribus, sed ratiōne superant.
  Die Menschen übertreffen die Tiere nicht an Kräften, sondern an Vernunft.
  Human beings surpass animals not in strength but in reason.
mane: |
  Quis tē māne excitat? Fīdus!
  Wer weckt dich morgens? Fidus!
  Who wakes you in the morning? Fidus!
vesper: |
  Agricolae ā prīmā lūce ad vesperum labōrābant.
  Die Bauern arbeiteten vom ersten Tageslicht bis zum Abend.
  The farmers used to work from first light until evening.
infans: |
  Lupa īnfantēs invēnit. Quōs nōn necāvit, sed aluit.
  Die Wölfin fand die kleinen Kinder. Sie tötete diese nicht, sondern ernährte sie.
  The she-wolf found the babies. She did not kill them but fed them.
aetas: |
  Senex propter aetātem currere iam nōn potest.
  Der Greis kann wegen seines Alters nicht mehr rennen.
  The old man can no longer run because of his age.
volare: |
  Quō(quo) avēs ante hiemem volant? In Āfricam.
  Wohin fliegen die Vögel vor dem Winter? Nach Afrika.
  Where do the birds fly to before winter? To Africa.
qualis: |
  Quālis canis est Fīdus? Parvus, sed callidus.
  Was für ein Hund ist Fidus? Ein kleiner, aber schlauer.
  What kind of dog is Fidus? A small but clever one.
talis: |
  Quis umquam tāle mōnstrum vīdit?
  Wer hat jemals solch ein Ungeheuer gesehen?
  Who has ever seen such a monster?
munus: |
  Iūlia mātrī mūnus dedit. Quod(qui) eī valdē placuit.
  Julia gab ihrer Mutter ein Geschenk. Dieses gefiel ihr sehr.
  Julia gave her mother a gift. It pleased her very much.
secundus: |
  Rōmulus prīmus rēx Rōmānōrum fuit, Numa secundus.
  Romulus war der erste König der Römer, Numa der zweite.
  Romulus was the first king of the Romans, Numa the second.
tertius: |
  Fīdus iam tertium os in hortō condit.
  Fidus versteckt schon den dritten Knochen im Garten.
  Fidus is already hiding his third bone in the garden.
quare: |
  Quārē flēs, Claudia? Quid tibi accidit?
  Weshalb weinst du, Claudia? Was ist dir zugestoßen?
  Why are you crying, Claudia? What has happened to you?
accusare: |
  Quem(quis) accūsātis, cīvēs? Quod(qui) scelus commīsit?
  Wen klagt ihr an, Bürger? Welches Verbrechen hat er begangen?
  Whom are you accusing, citizens? What crime has he committed?
alienus: |
  Quīntus in thermīs forte tunicam aliēnam sūmpsit.
  Quintus nahm in den Thermen zufällig eine fremde Tunika.
  At the baths Quintus happened to take someone else's tunic.
ignorare: |
  Quis nōmen Herculis ignōrat?
  Wer kennt den Namen des Herkules nicht?
  Who does not know the name of Hercules?
auctoritas: |
  Apud Rōmānōs magna erat auctōritās senum.
  Bei den Römern war das Ansehen der alten Männer groß.
  Among the Romans the authority of old men was great.
eques: |
  Eques ante vīllam cōnstitit(consistere). Cui(qui) Syra aquam dedit.
  Ein Reiter hielt vor dem Landhaus. Syra gab ihm Wasser.
  A horseman stopped in front of the country house. Syra gave him water.
ferrum: |
  Rōmānī gladiōs ē ferrō faciēbant.
  Die Römer machten ihre Schwerter aus Eisen.
  The Romans used to make their swords out of iron.
multitudo: |
  Quid accidit? Cūr tanta multitūdō in forum currit?
  Was ist geschehen? Warum läuft eine so große Menge auf das Forum?
  What has happened? Why is such a large number of people running into the forum?
continere: |
  Quid liber tuus continet? Fābulās dē deīs(deus).
  Was enthält dein Buch? Geschichten über die Götter.
  What does your book contain? Stories about the gods.
memoria: |
  Fīdō bona memoria est: cūncta ossa sua reperit.
  Fidus hat ein gutes Gedächtnis: Er findet alle seine Knochen wieder.
  Fidus has a good memory: he finds all his bones again.
