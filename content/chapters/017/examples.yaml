pulcher: |
  Quam pulchrae sunt rosae tuae, Cornēlia!
  Wie schön deine Rosen sind, Cornelia!
  How beautiful your roses are, Cornelia!
miser: |
  Fīdus miser est, quod coquus carnem cūstōdit.
  Fidus ist unglücklich, weil der Koch das Fleisch bewacht.
  Fidus is unhappy because the cook is guarding the meat.
casa: |
  Agricola cum uxōre in casā parvā habitat.
  Der Bauer wohnt mit seiner Frau in einer kleinen Hütte.
  The farmer lives with his wife in a small cottage.
liberi: |
  Māter līberīs(liberi dat) fābulam pulchram nārrat.
  Die Mutter erzählt ihren Kindern eine schöne Geschichte.
  The mother tells her children a beautiful story.
invitare: |
  Lūcius amīcōs ad cēnam invītat.
  Lucius lädt seine Freunde zum Abendessen ein.
  Lucius invites his friends to dinner.
noster: |
  Catulus noster nōn lupōs, sed mūrēs timet.
  Unser Welpe hat nicht vor Wölfen Angst, sondern vor Mäusen.
  Our puppy is afraid not of wolves but of mice.
vester: |
  Ubi sunt tabulae vestrae, discipulī?
  Wo sind eure Tafeln, Schüler?
  Where are your writing tablets, pupils?
carus: |
  Salvē, amīca cāra! Cūr tam misera es?
  Hallo, liebe Freundin! Warum bist du so unglücklich?
  Hello, dear friend! Why are you so unhappy?
vendere: |
  Agricolae in forō nostrō frūmentum et vīnum vēndunt.
  Die Bauern verkaufen auf unserem Marktplatz Getreide und Wein.
  The farmers sell grain and wine in our marketplace.
ostendere: |
  Lūcius amīcīs(amicus) agrōs et vīllam pulchram ostendit.
  Lucius zeigt seinen Freunden die Felder und das schöne Landhaus.
  Lucius shows his friends the fields and the beautiful country house.
liber-free: |
  Dāvus servus est, sed līber esse cupit.
  Davus ist ein Sklave, aber er will frei sein.
  Davus is a slave, but he wants to be free.
sacer: |
  Diāna bēstiās silvae sacrae cūstōdit.
  Diana hütet die Tiere des heiligen Waldes.
  Diana watches over the animals of the sacred wood.
tutus: |
  Agnī nostrī(noster) tūtī sunt, quia canēs nōn dormiunt.
  Unsere Lämmer sind sicher, weil die Hunde nicht schlafen.
  Our lambs are safe because the dogs are not asleep.
solere: |
  Post cēnam Fīdus sub mēnsā dormīre solet.
  Nach dem Abendessen schläft Fidus gewöhnlich unter dem Tisch.
  After dinner Fidus usually sleeps under the table.
solum: |
  Mārcus nōn sōlum legere, sed etiam scrībere discit.
  Marcus lernt nicht nur lesen, sondern auch schreiben.
  Marcus is learning not only to read but also to write.
adesse: |
  Mercātōrēs adsunt! Aperī portam, Dāve!
  Die Kaufleute sind da! Öffne das Tor, Davus!
  The merchants are here! Open the gate, Davus!
abesse: |
  Magister noster hodiē abest; itaque lūdimus.
  Unser Lehrer ist heute abwesend; deshalb spielen wir.
  Our teacher is absent today, and so we are playing.
deesse: |
  Equum emere cupimus, sed pecūnia dēest.
  Wir wollen ein Pferd kaufen, aber das Geld fehlt.
  We want to buy a horse, but the money is lacking.
cunctus: |
  Cūnctae puellae cum Fīdō lūdere cupiunt.
  Alle Mädchen wollen mit Fidus spielen.
  All the girls want to play with Fidus.
ceteri: |
  Quīntus dormit, dum cēterī scrībunt.
  Quintus schläft, während die Übrigen schreiben.
  Quintus sleeps while the others are writing.
rusticus: |
  Horātius poēta vītam rūsticam laudāre solet.
  Der Dichter Horaz lobt gewöhnlich das ländliche Leben.
  The poet Horace usually praises country life.
urbanus: |
  Vīta urbāna senī nōn placet, nam turbam timet.
  Das städtische Leben gefällt dem alten Mann nicht, denn er fürchtet die Menschenmenge.
  City life does not please the old man, for he is afraid of the crowd.
pauci: |
  Rēx multōs servōs, sed paucōs amīcōs habet.
  Der König hat viele Sklaven, aber wenige Freunde.
  The king has many slaves but few friends.
plenus: |
  Vīta nautārum plēna perīculōrum est.
  Das Leben der Seeleute ist voll von Gefahren.
  The life of sailors is full of dangers.
magis: |
  Fīdus carnem magis amat quam librōs.
  Fidus liebt Fleisch mehr als Bücher.
  Fidus loves meat more than books.
