donare: |
  Mārcus amīcae rosam dōnat.
  Marcus schenkt seiner Freundin eine Rose.
  Marcus gives his friend a rose as a present.
monstrare: |
  Nauta puerīs viam ad templum mōnstrat.
  Der Seemann zeigt den Jungen den Weg zum Tempel.
  The sailor shows the boys the way to the temple.
deus: |
  Neptūnus, deus undārum, nautās servat.
  Neptun, der Gott der Wellen, rettet die Seeleute.
  Neptune, the god of the waves, saves the sailors.
dea: |
  Diāna dea silvārum est.
  Diana ist die Göttin der Wälder.
  Diana is the goddess of the woods.
nummus: |
  Ecce, sub mēnsā nummus est!
  Schau, unter dem Tisch ist eine Münze!
  Look, there is a coin under the table!

placere: |
  Fābulae magistrī puerīs et puellīs placent.
  Die Geschichten des Lehrers gefallen den Jungen und Mädchen.
  The teacher's stories please the boys and girls.
parere-obey: |
  Fīdus Iūliae pāret, sed nōn semper.
  Fidus gehorcht Julia, aber nicht immer.
  Fidus obeys Julia, but not always.
populus: |
  Populus ad templum properat et deō dōna dat.
  Das Volk eilt zum Tempel und gibt dem Gott Geschenke.
  The people hurry to the temple and give gifts to the god.
autem: |
  Servī labōrant, dominus autem in hortō sedet.
  Die Sklaven arbeiten, der Herr aber sitzt im Garten.
  The slaves are working, but the master is sitting in the garden.
enim: |
  Agnī timent; lupum enim vident.
  Die Lämmer fürchten sich; sie sehen nämlich einen Wolf.
  The lambs are afraid, for they see a wolf.

praebere: |
  Claudia equō cibum praebet.
  Claudia hält dem Pferd Futter hin.
  Claudia offers the horse some food.
appropinquare: |
  Nāvicula tandem īnsulae appropinquat.
  Endlich nähert sich das Boot der Insel.
  At last the boat is approaching the island.
turba: |
  Mārcus amīcum in turbā nōn videt.
  Marcus sieht seinen Freund in der Menschenmenge nicht.
  Marcus does not see his friend in the crowd.
apud: |
  Hodiē apud amīcum manēmus.
  Heute bleiben wir bei einem Freund.
  Today we are staying at the house of a friend.
mox: |
  Coquus cēnam parat; mox ancilla familiam vocat.
  Der Koch bereitet das Essen zu; bald ruft die Sklavin die Familie.
  The cook prepares dinner; soon the slave woman calls the family.

favere: |
  Neptūnus nautīs nōn semper favet.
  Neptun ist den Seeleuten nicht immer gewogen.
  Neptune does not always favour sailors.
nocere: |
  Vīnum puerīs nocet, aqua nōn nocet.
  Wein schadet den Jungen, Wasser schadet ihnen nicht.
  Wine harms boys; water does not harm them.
gratia: |
  Amīcō prō dōnō grātiam dēbeō.
  Ich schulde meinem Freund Dank für das Geschenk.
  I owe my friend thanks for the present.
adiuvare: |
  Cūr amīcōs nōn adiuvās, Mārce?
  Warum unterstützt du deine Freunde nicht, Marcus?
  Why are you not helping your friends, Marcus?
si: |
  Sī Fīdus lātrat, ancilla ad portam properat.
  Wenn Fidus bellt, eilt die Sklavin zum Tor.
  If Fidus barks, the slave woman hurries to the gate.

studere: |
  Dominus pecūniae studet, magister librīs.
  Der Herr bemüht sich um Geld, der Lehrer um Bücher.
  The master is keen on money, the teacher on books.
movere: |
  Ventus aquam movet, aqua nāviculam.
  Der Wind bewegt das Wasser, das Wasser das Boot.
  The wind moves the water, and the water moves the boat.
lacrima: |
  Fīdus lacrimās puellae videt et statim appropinquat.
  Fidus sieht die Tränen des Mädchens und kommt sofort näher.
  Fidus sees the girl's tears and comes closer at once.
diu: |
  Fīdus diū ante tabernam sedet et Mārcum exspectat.
  Fidus sitzt lange vor dem Laden und wartet auf Marcus.
  Fidus sits in front of the shop for a long time and waits for Marcus.
iterum: |
  Puer nōn respondet; itaque magister iterum rogat.
  Der Junge antwortet nicht; deshalb fragt der Lehrer wieder.
  The boy does not answer, and so the teacher asks again.
