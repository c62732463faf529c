coniuratio: |
  Cicerō coniūrātiōnem statim opprimendam putāvit.
  Cicero meinte, die Verschwörung müsse sofort niedergeschlagen werden.
  Cicero thought that the conspiracy had to be crushed at once.
iuventus: |
  Ōlim iuventūs Rōmāna cotīdiē currere, natāre, armīs sē exercēre.
  Einst lief und schwamm die römische Jugend täglich und übte sich in den Waffen.
  In the old days the youth of Rome ran, swam and trained with weapons every day.
sollicitare: |
  Spartacus servōs sollicitāvit, ut arma caperent.
  Spartacus wiegelte die Sklaven auf, zu den Waffen zu greifen.
  Spartacus stirred up the slaves to take up arms.
ambitio: |
  Ambitiō candidātum dormīre nōn sinit.
  Der Ehrgeiz lässt den Kandidaten nicht schlafen.
  Ambition does not let the candidate sleep.
pravus: |
  Prāva exempla facilius imitāmur quam(quam) honesta.
  Schlechte Vorbilder ahmen wir leichter nach als ehrenhafte.
  We imitate bad examples more easily than honourable ones.
largiri: |
  Imperātor sē plēbī frūmentum largītūrum prōmīsit.
  Der Kaiser versprach, er werde dem Volk großzügig Getreide schenken.
  The emperor promised that he would give grain generously to the people.
favor: |
  Aedīlis lūdīs magnificīs favōrem populī sibi conciliāvit.
  Der Ädil gewann mit prächtigen Spielen die Gunst des Volkes.
  With magnificent games the aedile won the favour of the people.
concitare: |
  Signum datum erat: aurīgae equōs concitāre, spectātōrēs clāmāre.
  Das Zeichen war gegeben worden: Die Wagenlenker trieben die Pferde an, die Zuschauer schrien.
  The signal had been given: the charioteers spurred on their horses and the spectators shouted.
libido: |
  Tyrannus nōn lēgibus, sed libīdinī suae pāret.
  Ein Tyrann gehorcht nicht den Gesetzen, sondern seiner Begierde.
  A tyrant obeys not the laws but his own desire.
neglegens: |
  Coquus neglegēns prō melle salem addidit.
  Der nachlässige Koch gab statt Honig Salz hinzu.
  The careless cook added salt instead of honey.
flagitium: |
  Amīcum in perīculō dēserere flāgitium est.
  Einen Freund in der Gefahr im Stich zu lassen, ist eine Schandtat.
  To desert a friend in danger is a shameful act.
factio: |
  Cōnsul sē nōn factiōnī, sed patriae(patria) servītūrum prōmīsit.
  Der Konsul versprach, er werde nicht einer Partei, sondern dem Vaterland dienen.
  The consul promised that he would serve not a faction but his country.
inhumanus: |
  Dominus inhūmānus servīs(servus) aegrīs cibum negābat.
  Der unmenschliche Herr verweigerte den kranken Sklaven das Essen.
  The inhuman master denied food to his sick slaves.
tractare: |
  Seneca servōs bene tractandōs putābat.
  Seneca meinte, Sklaven müssten gut behandelt werden.
  Seneca thought that slaves ought to be treated well.
coercere: |
  Ūnus magister trīgintā puerōs vix coercēre potest.
  Ein einziger Lehrer kann dreißig Jungen kaum im Zaum halten.
  One teacher can hardly keep thirty boys in check.
index: |
  Index, quī(qui) nōmina coniūrātōrum(coniurati) prōdiderat, praemium accēpit.
  Der Informant, der die Namen der Verschwörer verraten hatte, erhielt eine Belohnung.
  The informer who had betrayed the names of the conspirators received a reward.
indicium: |
  Nāsus albus indicium est Fīdum lac bibisse.
  Die weiße Nase ist ein Anzeichen dafür, dass Fidus die Milch getrunken hat.
  His white nose is a sign that Fidus has drunk the milk.
patefacere: |
  Graecī ex equō ēgressī portās(porta) Trōiae patefēcērunt.
  Die Griechen stiegen aus dem Pferd und öffneten die Tore Trojas.
  The Greeks climbed out of the horse and opened the gates of Troy.
manifestus: |
  Fūrtum manifēstum: cāseus adhūc in ōre Fīdī!
  Der Diebstahl ist offenkundig: Der Käse ist noch in Fidus' Maul!
  The theft is obvious: the cheese is still in Fidus's mouth!
eloqui: |
  Prae gaudiō ēloquī nōn possum, quid sentiam.
  Vor Freude kann ich nicht aussprechen, was ich fühle.
  For sheer joy I cannot express what I feel.
ferox: |
  Tum taurus ferōx cornua iactāre, puerī in arborem fugere.
  Da warf der wilde Stier die Hörner hin und her, und die Jungen flohen auf einen Baum.
  Then the fierce bull tossed his horns and the boys fled up a tree.
atrox: |
  Tempestās atrōx multās nāvēs frēgit.
  Ein schrecklicher Sturm zerschmetterte viele Schiffe.
  A dreadful storm wrecked many ships.
procurrere: |
  Mārcus domum redierat: Fīdus prōcurrere, lātrāre, caudam movēre.
  Marcus war nach Hause zurückgekehrt: Fidus stürmte vor, bellte und wedelte mit dem Schwanz.
  Marcus had come home: Fidus rushed forward, barked and wagged his tail.
trucidare: |
  Lupī, nisi canēs(canis) vigilāvissent, tōtum gregem trucīdāvissent.
  Wenn die Hunde nicht gewacht hätten, hätten die Wölfe die ganze Herde niedergemetzelt.
  If the dogs had not kept watch, the wolves would have slaughtered the whole flock.
temeritas: |
  Temeritās Īcarum perdidit, prūdentia(prudentia) patrem servāvit.
  Leichtsinn richtete Ikarus zugrunde, Klugheit rettete seinen Vater.
  Rashness destroyed Icarus; good sense saved his father.
largitio: |
  Omnēs sciēbant illum largītiōne cōnsulem factum(fieri).
  Alle wussten, dass jener durch Bestechung Konsul geworden war.
  Everyone knew that he had become consul through bribery.
largus: |
  Post cēnam largam convīvae vix surgere poterant.
  Nach dem reichlichen Essen konnten die Gäste kaum aufstehen.
  After the plentiful dinner the guests could hardly get up.
latrocinium: |
  Propter crēbra latrōcinia nēmō noctū iter faciēbat.
  Wegen der häufigen Raubüberfälle reiste niemand bei Nacht.
  Because of the frequent robberies nobody travelled by night.
cubare: |
  Mārcus in lectō(lectus) cubat, Fīdus sub lectō(lectus).
  Marcus liegt im Bett, Fidus unter dem Bett.
  Marcus lies in the bed, Fidus under the bed.
feliciter: |
  Spērō vōs Rōmae fēlīciter vīctūrōs.
  Ich hoffe, dass ihr in Rom glücklich leben werdet.
  I hope that you will live happily in Rome.
