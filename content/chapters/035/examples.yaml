hic-this: |
  Hic catulus omnia ossa huius vīcī(vicus) sua esse putat.
  Dieser Welpe glaubt, dass alle Knochen dieses Dorfes ihm gehören.
  This puppy thinks that all the bones of this village are his.
ille: |
  Vidēsne illum montem? Ibi pāstōrēs habitant.
  Siehst du jenen Berg? Dort wohnen Hirten.
  Do you see that mountain? Shepherds live there.
certamen: |
  In illō certāmine testūdō leporem vīcit.
  In jenem Wettkampf besiegte die Schildkröte den Hasen.
  In that contest the tortoise beat the hare.
par: |
  Hae partēs parēs nōn sunt: tua magna est, mea parva!
  Diese Teile sind nicht gleich: Deiner ist groß, meiner klein!
  These parts are not equal: yours is big and mine is small!
vitare: |
  Vītāte illam silvam, nam plēna lupōrum est!
  Meidet jenen Wald, denn er ist voller Wölfe!
  Avoid that wood, for it is full of wolves!
unus: |
  Polyphēmus ūnum oculum habēbat.
  Polyphem hatte nur ein Auge.
  Polyphemus had only one eye.
solus: |
  Fīdus sōlus domī est et trīstis familiam exspectat.
  Fidus ist allein zu Hause und wartet traurig auf die Familie.
  Fidus is alone at home and is waiting sadly for the family.
totus: |
  Rōma caput tōtīus Italiae est.
  Rom ist die Hauptstadt von ganz Italien.
  Rome is the capital of the whole of Italy.
legio: |
  Caesar cum(cum-with) ūnā legiōne illud flūmen trānsiit.
  Caesar überschritt jenen Fluss mit einer einzigen Legion.
  Caesar crossed that river with a single legion.
superesse: |
  Ex tōtā cēnā(cena) ūnum mālum superest.
  Vom ganzen Abendessen ist ein einziger Apfel übrig.
  Of the whole dinner, a single apple is left.
nullus: |
  In hāc īnsulā nūlla arbor est.
  Auf dieser Insel gibt es keinen Baum.
  There is no tree on this island.
alius: |
  Haec tunica mihi nōn placet; mōnstrā mihi aliās vestēs!
  Diese Tunika gefällt mir nicht; zeig mir andere Kleider!
  I do not like this tunic; show me some other clothes!
negotium: |
  Lūcius propter negōtia Beneventum iit.
  Lucius ist wegen seiner Geschäfte nach Benevent gegangen.
  Lucius has gone to Beneventum on business.
suscipere: |
  Quis hoc negōtium difficile suscipere audet?
  Wer wagt es, diese schwierige Aufgabe zu übernehmen?
  Who dares to undertake this difficult task?
cenare: |
  Hodiē apud illum senātōrem dīvitem cēnāmus.
  Heute essen wir bei jenem reichen Senator zu Abend.
  Today we are dining at the house of that rich senator.
caedere: |
  Cūr agricolae hanc arborem veterem caedunt?
  Warum fällen die Bauern diesen alten Baum?
  Why are the farmers cutting down this old tree?
caedes: |
  Post caedem Caesaris tōta urbs in timōre erat.
  Nach dem Mord an Caesar war die ganze Stadt in Angst.
  After the murder of Caesar the whole city was in fear.
dextera: |
  Mīles Rōmānus gladium dexterā tenet.
  Der römische Soldat hält das Schwert mit der rechten Hand.
  A Roman soldier holds his sword in his right hand.
laedere: |
  Hic canis vehementer lātrat, sed nēminem laedit.
  Dieser Hund bellt heftig, aber er verletzt niemanden.
  This dog barks furiously, but he hurts nobody.
salvus: |
  Māter gaudet, quia fīlius ex illō bellō salvus rediit.
  Die Mutter freut sich, weil ihr Sohn wohlbehalten aus jenem Krieg zurückgekehrt ist.
  The mother is glad because her son has come back safe from that war.
potens: |
  Huic rēgī potentī multae gentēs pārent.
  Diesem mächtigen König gehorchen viele Völker.
  Many peoples obey this powerful king.
praesidium: |
  Agricolae huius vīcī(vicus) ā cōnsule praesidium petīvērunt.
  Die Bauern dieses Dorfes baten den Konsul um Schutz.
  The farmers of this village asked the consul for protection.
ordo: |
  Illī senātōrēs semper in prīmō(primus) ōrdine sedent.
  Jene Senatoren sitzen immer in der ersten Reihe.
  Those senators always sit in the first row.
cernere: |
  Ex hōc monte tōtam urbem cernimus.
  Von diesem Berg aus sehen wir die ganze Stadt.
  From this mountain we see the whole city.
haud: |
  Haud facile(facilis nom) est Fīdum lavāre.
  Es ist nicht leicht, Fidus zu waschen.
  It is not easy to wash Fidus.
aedes: |
  In aede Vestae ignis semper ārdēbat.
  Im Tempel der Vesta brannte immer ein Feuer.
  A fire was always burning in the temple of Vesta.
apparere: |
  Simulatque coquus carnem in mēnsā posuit, Fīdus appāruit.
  Sobald der Koch das Fleisch auf den Tisch gelegt hatte, erschien Fidus.
  As soon as the cook put the meat on the table, Fidus appeared.
facinus: |
  Iūdex illum virum ob hoc facinus pūnīvit.
  Der Richter bestrafte jenen Mann wegen dieser Untat.
  The judge punished that man for this crime.
audacia: |
  Audācia huius puellae etiam hostibus placuit.
  Die Kühnheit dieses Mädchens gefiel sogar den Feinden.
  This girl's boldness pleased even the enemy.
tamquam: |
  Fīdus cibum suum tamquam leō dēfendit.
  Fidus verteidigt sein Futter wie ein Löwe.
  Fidus defends his food like a lion.
