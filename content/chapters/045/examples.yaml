res: |
  In tabernā mercātōris multās rēs mīrās vīdimus.
  Im Laden des Kaufmanns haben wir viele erstaunliche Sachen gesehen.
  We saw many amazing things in the merchant's shop.
dies: |
  Rōma nōn ūnō diē aedificāta est.
  Rom ist nicht an einem Tag erbaut worden.
  Rome was not built in one day.
spes: |
  Spēs cēnae Fīdum semper domum redūcit.
  Die Hoffnung auf das Essen führt Fidus immer nach Hause zurück.
  The hope of dinner always brings Fidus back home.
fides: |
  Fidēs canum ā multīs poētīs laudāta est.
  Die Treue der Hunde ist von vielen Dichtern gelobt worden.
  The loyalty of dogs has been praised by many poets.
posterus: |
  Noctū quiēvimus, posterō diē Capuam perrēximus.
  In der Nacht ruhten wir, am folgenden Tag zogen wir nach Capua weiter.
  We rested at night, and on the following day we went on to Capua.
meridies: |
  Merīdiē pāstōrēs in umbrā arborum quiēscunt.
  Am Mittag ruhen die Hirten im Schatten der Bäume.
  At midday the shepherds rest in the shade of the trees.
arare: |
  Agricola ā prīmā lūce ad merīdiem agrum arāvit.
  Der Bauer pflügte den Acker vom Tagesanbruch bis zum Mittag.
  The farmer ploughed the field from first light until midday.
aratrum: |
  Arātrum grave ā bōbus per agrum trahitur.
  Der schwere Pflug wird von Ochsen über den Acker gezogen.
  The heavy plough is pulled across the field by oxen.
bos: |
  Herculēs bovēs suōs in spēluncā invēnit.
  Herkules fand seine Rinder in einer Höhle.
  Hercules found his oxen in a cave.
grex: |
  Fīdus gregem cūstōdīre temptat, sed ovēs eī nōn pārent.
  Fidus versucht, die Herde zu hüten, aber die Schafe gehorchen ihm nicht.
  Fidus tries to guard the flock, but the sheep do not obey him.
acies: |
  Imperātor ante aciem ōrātiōnem brevem habuit.
  Der Feldherr hielt vor der Schlachtreihe eine kurze Rede.
  The general made a short speech in front of the battle line.
dictator: |
  In magnīs perīculīs rēs pūblica ā dictātōre regēbātur.
  In großen Gefahren wurde der Staat von einem Diktator gelenkt.
  In times of great danger the state was ruled by a dictator.
pernicies: |
  Equus ligneus Trōiānīs causa perniciēī fuit.
  Das hölzerne Pferd war für die Trojaner die Ursache ihres Verderbens.
  For the Trojans the wooden horse was the cause of their ruin.
postridie: |
  Fīdus os arēnā tēxit; postrīdiē id reperīre nōn potuit.
  Fidus bedeckte einen Knochen mit Sand; am folgenden Tag konnte er ihn nicht wiederfinden.
  Fidus covered a bone with sand; the next day he could not find it.
coniungere: |
  Via Appia Rōmam cum(cum-with) Capuā coniungit.
  Die Via Appia verbindet Rom mit Capua.
  The Appian Way joins Rome and Capua together.
facies: |
  Cotīdiē faciem aquā frīgidā lavō.
  Jeden Tag wasche ich mein Gesicht mit kaltem Wasser.
  Every day I wash my face with cold water.
species: |
  Iuppiter speciem suam saepe mūtābat.
  Jupiter veränderte oft sein Aussehen.
  Jupiter often used to change his appearance.
asper: |
  Hiems in montibus longa et aspera est.
  Der Winter ist in den Bergen lang und rau.
  Winter in the mountains is long and harsh.
pauper: |
  Agricola pauper ūnum tantum(tantum) bovem habēbat.
  Der arme Bauer hatte nur einen einzigen Ochsen.
  The poor farmer had only one ox.
contemnere: |
  Lepus testūdinem contempsit, sed ab eā victus est.
  Der Hase verachtete die Schildkröte, aber er wurde von ihr besiegt.
  The hare despised the tortoise, but he was beaten by her.
privatus: |
  Bonus cōnsul rem pūblicam magis quam(quam) rēs prīvātās cūrat.
  Ein guter Konsul kümmert sich mehr um den Staat als um seine privaten Angelegenheiten.
  A good consul cares more for the state than for his private affairs.
necessarius: |
  Aqua omnibus animālibus necessāria est.
  Wasser ist für alle Lebewesen notwendig.
  Water is necessary for all living creatures.
numerare: |
  Iūlia diēs numerat, nam pater mox redībit.
  Julia zählt die Tage, denn der Vater wird bald zurückkehren.
  Julia is counting the days, for her father will soon return.
finire: |
  Nox tandem proelium longum fīnīvit.
  Die Nacht beendete endlich die lange Schlacht.
  Night at last ended the long battle.
cessare: |
  Cūr cessās, Mārce? Magister iam exspectat!
  Warum zögerst du, Marcus? Der Lehrer wartet schon!
  Why are you delaying, Marcus? The teacher is already waiting!
praedicare: |
  Omnēs cīvēs fidem et virtūtem dictātōris praedicābant.
  Alle Bürger rühmten die Treue und die Tapferkeit des Diktators.
  All the citizens praised the dictator's loyalty and courage.
palam: |
  Cēterī tacēbant, sed tribūnus cōnsulem palam reprehendit.
  Die Übrigen schwiegen, aber der Tribun tadelte den Konsul öffentlich.
  The others were silent, but the tribune criticised the consul openly.
obicere: |
  Post cēnam coquus canibus ossa obicit.
  Nach dem Essen wirft der Koch den Hunden die Knochen vor.
  After dinner the cook throws the bones to the dogs.
ignoscere: |
  Ignōsce mihi, māter! Pōculum tuum frēgī.
  Verzeih mir, Mutter! Ich habe deinen Becher zerbrochen.
  Forgive me, Mother! I have broken your cup.
quantum: |
  Quantum Fīdus hodiē ēdit? Vix ambulāre potest!
  Wie viel hat Fidus heute gefressen? Er kann kaum laufen!
  How much has Fidus eaten today? He can hardly walk!
