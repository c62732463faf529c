nuntiare: |
  Dāvus dominō nūntiat amīcōs iam adesse.
  Davus meldet seinem Herrn, dass die Freunde schon da sind.
  Davus reports to his master that the friends are already here.
negare: |
  Mārcus negat Fīdum sub mēnsā esse, sed catulus lātrat.
  Marcus leugnet, dass Fidus unter dem Tisch ist, aber der Welpe bellt.
  Marcus denies that Fidus is under the table, but the puppy barks.
animadvertere: |
  Coquus animadvertit cāseum dēesse.
  Der Koch bemerkt, dass der Käse fehlt.
  The cook notices that the cheese is missing.
victor: |
  Turba victōrem magnō clāmōre salūtat.
  Die Menge begrüßt den Sieger mit großem Geschrei.
  The crowd greets the winner with a great shout.
victoria: |
  Post victōriam Rōmānī deīs(deus) grātiās agunt.
  Nach dem Sieg danken die Römer den Göttern.
  After the victory the Romans give thanks to the gods.
lepus: |
  Fīdus leporem per agrōs currere videt.
  Fidus sieht einen Hasen über die Felder laufen.
  Fidus sees a hare run through the fields.
testudo: |
  Iūlia dīcit testūdinem casam in tergō portāre.
  Julia sagt, dass die Schildkröte ein Häuschen auf dem Rücken trägt.
  Julia says that the tortoise carries a cottage on its back.
tardus: |
  Mercātor equum laudat, sed Lūcius eum tardum esse videt.
  Der Händler lobt das Pferd, aber Lucius sieht, dass es langsam ist.
  The merchant praises the horse, but Lucius sees that it is slow.
constare: |
  Cōnstat cūnctōs canēs carnem amāre.
  Es steht fest, dass alle Hunde Fleisch lieben.
  It is well known that all dogs love meat.
cognoscere: |
  Ex litterīs cognōscimus patrem valēre.
  Aus dem Brief erfahren wir, dass unser Vater gesund ist.
  From the letter we find out that our father is well.
iubere: |
  Magister discipulōs tacēre iubet.
  Der Lehrer befiehlt den Schülern zu schweigen.
  The teacher orders the pupils to be quiet.
licet: |
  Manē hīc, Fīde! Canibus templum intrāre nōn licet.
  Bleib hier, Fidus! Hunden ist es nicht erlaubt, den Tempel zu betreten.
  Stay here, Fidus! Dogs are not allowed to enter the temple.
oportet: |
  Puerōs senī adesse oportet.
  Es gehört sich, dass die Jungen dem alten Mann helfen.
  It is proper that the boys should help the old man.
necesse: |
  Sī aqua dēest, necesse est rīvum quaerere.
  Wenn Wasser fehlt, ist es notwendig, einen Bach zu suchen.
  If water is lacking, it is necessary to look for a stream.
surgere: |
  Surge, Mārce! Magister tē iam exspectat.
  Steh auf, Marcus! Der Lehrer wartet schon auf dich.
  Get up, Marcus! The teacher is already waiting for you.
sperare: |
  Spērō cēnam vōbīs placēre.
  Ich hoffe, dass euch das Essen schmeckt.
  I hope that you like the dinner.
iacere-lie: |
  Cornēlia videt Fīdum inter rosās iacēre.
  Cornelia sieht, dass Fidus zwischen den Rosen liegt.
  Cornelia sees that Fidus is lying among the roses.
sol: |
  Multī populī sōlem deum esse crēdunt.
  Viele Völker glauben, dass die Sonne ein Gott ist.
  Many peoples believe that the sun is a god.
adhuc: |
  Māter nescit Quīntum adhūc dormīre.
  Die Mutter weiß nicht, dass Quintus immer noch schläft.
  Mother does not know that Quintus is still asleep.
certus: |
  Certum est Fīdum amīcum bonum esse.
  Es ist sicher, dass Fidus ein guter Freund ist.
  It is certain that Fidus is a good friend.
contendere: |
  Agricolae in oppidum contendunt, quod cāseum vēndere cupiunt.
  Die Bauern eilen in die Stadt, weil sie Käse verkaufen wollen.
  The farmers hurry into town because they want to sell cheese.
procedere: |
  Audīmus mīlitēs per silvam prōcēdere.
  Wir hören, dass die Soldaten durch den Wald vorrücken.
  We hear that the soldiers are advancing through the wood.
pervenire: |
  Post multās hōrās tandem ad vīllam pervenīmus.
  Nach vielen Stunden gelangen wir endlich zum Landhaus.
  After many hours we at last reach the country house.
primus: |
  Fīdus semper prīmus ad cēnam venit.
  Fidus kommt immer als Erster zum Essen.
  Fidus is always the first to come to dinner.
interea: |
  Coquus dormit; intereā mūrēs cāseum edunt.
  Der Koch schläft; inzwischen fressen die Mäuse den Käse.
  The cook is asleep; meanwhile the mice are eating the cheese.
