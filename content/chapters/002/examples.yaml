videre: |
  Fīdus nautam videt et lātrat.
  Fidus sieht einen Seemann und bellt.
  Fidus sees a sailor and barks.
amare: |
  Iūlia Fīdum amat, et Fīdus Iūliam.
  Julia liebt Fidus, und Fidus liebt Julia.
  Julia loves Fidus, and Fidus loves Julia.
rosa: |
  Ecce rosa! Claudia rosās amat.
  Schau, eine Rose! Claudia liebt Rosen.
  Look, a rose! Claudia loves roses.
salutare: |
  Mārcus amīcōs videt et salūtat.
  Marcus sieht seine Freunde und grüßt sie.
  Marcus sees his friends and greets them.
femina: |
  Fēminae catulum vident et rīdent.
  Die Frauen sehen den Welpen und lachen.
  The women see the puppy and laugh.
ad: |
  Dominus clāmat, et Dāvus ad dominum properat.
  Der Herr ruft, und Davus eilt zu seinem Herrn.
  The master shouts, and Davus hurries to his master.
via: |
  Mārcus viam nōn videt, sed Fīdus lātrat: hīc via est!
  Marcus sieht den Weg nicht, aber Fidus bellt: Hier ist der Weg!
  Marcus cannot see the road, but Fidus barks: here is the road!
properare: |
  Puellae nōn ambulant, sed properant.
  Die Mädchen spazieren nicht, sondern beeilen sich.
  The girls are not strolling but hurrying.
porta: |
  Ad portam fēminae sedent.
  Am Tor sitzen Frauen.
  Women are sitting at the gate.
exspectare: |
  Catulus sedet et Mārcum exspectat.
  Der Welpe sitzt da und wartet auf Marcus.
  The puppy sits and waits for Marcus.
in: |
  Fīdus amīcum videt et in viam properat.
  Fidus sieht einen Freund und eilt auf die Straße.
  Fidus sees a friend and hurries into the street.
villa: |
  Ecce vīlla! Hīc Cornēlia amīcās exspectat.
  Schau, das Landhaus! Hier erwartet Cornelia ihre Freundinnen.
  Look, the country house! Here Cornelia is waiting for her friends.
intrare: |
  Amīcī vīllam intrant et Lūcium salūtant.
  Die Freunde betreten das Landhaus und begrüßen Lucius.
  The friends enter the country house and greet Lucius.
portare: |
  Catulus nōn ambulat: Iūlia catulum portat.
  Der Welpe läuft nicht: Julia trägt den Welpen.
  The puppy is not walking: Julia is carrying the puppy.
aqua: |
  Nautae aquam amant, Fīdus nōn amat.
  Die Seeleute lieben das Wasser, Fidus liebt es nicht.
  The sailors love the water; Fidus does not.
per: |
  Catulī per vīllam properant et lātrant.
  Die Welpen eilen durch das Landhaus und bellen.
  The puppies hurry through the country house and bark.
equus: |
  Equus dominum ad vīllam portat.
  Das Pferd trägt seinen Herrn zum Landhaus.
  The horse carries its master to the country house.
timere: |
  Fīdus nōn equōs, sed aquam timet.
  Fidus fürchtet nicht die Pferde, sondern das Wasser.
  Fidus is afraid not of horses but of water.
habere: |
  Lūcius equum habet, Mārcus catulum.
  Lucius hat ein Pferd, Marcus einen Welpen.
  Lucius has a horse, and Marcus has a puppy.
iam: |
  Nautae iam Italiam vident.
  Die Seeleute sehen schon Italien.
  The sailors can already see Italy.
