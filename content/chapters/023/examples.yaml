se: |
  Fīdus sē in aquā videt et lātrat.
  Fidus sieht sich im Wasser und bellt.
  Fidus sees himself in the water and barks.
suus: |
  Fīdus cibum suum iam ēdit; nunc cēnam Mārcī spectat.
  Fidus hat sein eigenes Futter schon gefressen; jetzt betrachtet er das Essen von Marcus.
  Fidus has already eaten his own food; now he is looking at Marcus's dinner.
aspicere: |
  Magister Quīntum aspexit eumque ad sē vocāvit.
  Der Lehrer sah Quintus an und rief ihn zu sich.
  The teacher looked at Quintus and called him over.
diligere: |
  Iūlia frātrem suum dīligit, quamquam amīcōs eius nōn amat.
  Julia liebt ihren Bruder, obwohl sie dessen Freunde nicht mag.
  Julia loves her brother, although she does not like his friends.
nympha: |
  Diāna nymphās sēcum in silvam dūxit.
  Diana nahm die Nymphen mit sich in den Wald.
  Diana took the nymphs with her into the wood.
mutare: |
  Nautae propter ventum cōnsilium suum mūtāvērunt.
  Die Seeleute änderten wegen des Windes ihren Plan.
  The sailors changed their plan because of the wind.
flos: |
  Claudia sibi et mātrī suae flōrēs ēmit.
  Claudia hat für sich und ihre Mutter Blumen gekauft.
  Claudia has bought flowers for herself and her mother.
desiderare: |
  Ulixēs dīcit sē patriam suam dēsīderāre.
  Odysseus sagt, dass er sich nach seiner Heimat sehnt.
  Ulysses says that he longs for his homeland.
poena: |
  Mārcus poenam timet; itaque negat sē pōculum frēgisse.
  Marcus fürchtet die Strafe; deshalb leugnet er, dass er den Becher zerbrochen hat.
  Marcus is afraid of punishment, and so he denies that he broke the cup.
sic: |
  Vulpēs corvum laudāvit; sīc sibi cāseum parāvit.
  Der Fuchs lobte den Raben; so verschaffte er sich den Käse.
  The fox praised the raven; in this way she got the cheese for herself.
recipere: |
  Mercātor gaudet sē pecūniam suam recēpisse.
  Der Kaufmann freut sich, dass er sein Geld zurückbekommen hat.
  The merchant is glad that he has got his money back.
spelunca: |
  Pāstor cum agnīs suīs in spēluncā dormīvit.
  Der Hirte schlief mit seinen Lämmern in einer Höhle.
  The shepherd slept in a cave with his lambs.
saxum: |
  Rāna in saxō sedet et sē rēgīnam rīvī appellat.
  Der Frosch sitzt auf einem Felsen und nennt sich Königin des Baches.
  The frog sits on a rock and calls herself queen of the stream.
ferus: |
  Fīdus sē lupum ferum esse putat.
  Fidus glaubt, dass er ein wilder Wolf ist.
  Fidus thinks that he is a wild wolf.
monstrum: |
  Herculēs multa mōnstra vīcit; itaque cūnctī eum laudant.
  Herkules hat viele Ungeheuer besiegt; deshalb loben ihn alle.
  Hercules has defeated many monsters, and so everyone praises him.
vulnerare: |
  Mīles stultus sē suō gladiō vulnerāvit.
  Der dumme Soldat verwundete sich mit seinem eigenen Schwert.
  The foolish soldier wounded himself with his own sword.
sagitta: |
  Apollō sagittās suās semper sēcum portat.
  Apollo trägt seine Pfeile immer bei sich.
  Apollo always carries his arrows with him.
collum: |
  Lupus collum canis aspexit et rogāvit: "Quis tē vulnerāvit?"
  Der Wolf sah den Hals des Hundes an und fragte: "Wer hat dich verletzt?"
  The wolf looked at the dog's neck and asked, "Who has injured you?"
premere: |
  Fīdus carnem pede premit: sīc praedam suam cūstōdit.
  Fidus drückt mit der Pfote auf das Fleisch: So bewacht er seine Beute.
  Fidus presses the meat down with his paw: in this way he guards his plunder.
durus: |
  Testūdō tūta est, quod tergum eius dūrum est.
  Die Schildkröte ist geschützt, weil ihr Rücken hart ist.
  The tortoise is safe because its back is hard.
gerere: |
  Dux etiam in pāce gladium suum gerit.
  Der Feldherr trägt sogar im Frieden sein Schwert.
  The general wears his sword even in peacetime.
virtus: |
  Caesar mīlitēs suōs vocāvit et virtūtem eōrum laudāvit.
  Caesar rief seine Soldaten und lobte ihre Tapferkeit.
  Caesar called his soldiers and praised their courage.
fama: |
  Fāma est mōnstrum in silvā nostrā habitāre.
  Es geht das Gerücht, dass in unserem Wald ein Ungeheuer wohnt.
  There is a rumour that a monster lives in our wood.
vix: |
  Post tantam cēnam Fīdus sē vix movēre potest.
  Nach einer so großen Mahlzeit kann Fidus sich kaum bewegen.
  After such a big dinner Fidus can hardly move.
modo: |
  Ubi est cāseus? Modo eum in mēnsā vīdī!
  Wo ist der Käse? Eben noch habe ich ihn auf dem Tisch gesehen!
  Where is the cheese? I saw it on the table just now!
