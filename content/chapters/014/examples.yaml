mercator: |
  Mercātor fēminīs pōcula Graeca mōnstrat.
  Der Kaufmann zeigt den Frauen griechische Becher.
  The merchant shows the women Greek cups.
pater: |
  Mārcus cum patre ad forum ambulat.
  Marcus geht mit seinem Vater zum Forum.
  Marcus walks to the forum with his father.
mater: |
  Agnus parvus per campum currit mātremque quaerit.
  Das kleine Lamm läuft über das Feld und sucht seine Mutter.
  The little lamb runs across the field and looks for its mother.
canis: |
  Fīdus canis parvus est, sed magnum animum habet.
  Fidus ist ein kleiner Hund, aber er hat großen Mut.
  Fidus is a small dog, but he has great courage.
tradere: |
  Servus dominō litterās mercātōris trādit.
  Der Sklave übergibt dem Herrn den Brief des Kaufmanns.
  The slave hands over the merchant's letter to his master.

frater: |
  Rōmulus et Remus frātrēs sunt.
  Romulus und Remus sind Brüder.
  Romulus and Remus are brothers.
soror: |
  Puer sorōrī parvae fābulam dē formīcā nārrat.
  Der Junge erzählt seiner kleinen Schwester die Geschichte von der Ameise.
  The boy tells his little sister the story of the ant.
clamor: |
  Discipulī in lūdō clāmōrem mercātōrum audiunt.
  Die Schüler hören in der Schule das Geschrei der Händler.
  At school the pupils hear the shouting of the merchants.
vox: |
  Magister magnā vōce clāmat: "Tacēte tandem!"
  Der Lehrer ruft mit lauter Stimme: "Seid endlich still!"
  The teacher shouts in a loud voice, "Do be quiet!"
forte: |
  Dum agricola in agrō labōrat, forte nummōs invenit.
  Während der Bauer auf dem Acker arbeitet, findet er zufällig Münzen.
  While the farmer is working in the field, he finds some coins by chance.

rex: |
  Populus rēgī superbō nōn iam pāret.
  Das Volk gehorcht dem hochmütigen König nicht mehr.
  The people no longer obey the proud king.
uxor: |
  Iūnō, uxor rēgis deōrum, saepe īrāta est.
  Juno, die Ehefrau des Königs der Götter, ist oft zornig.
  Juno, the wife of the king of the gods, is often angry.
amor: |
  Venus dea amōris est.
  Venus ist die Göttin der Liebe.
  Venus is the goddess of love.
cupidus: |
  Vir pecūniae cupidus numquam satis habet.
  Ein Mann, der gierig nach Geld ist, hat nie genug.
  A man who is greedy for money never has enough.
amittere: |
  Sī amīcōs numquam adiuvās, amīcōs āmittis.
  Wenn du deinen Freunden nie hilfst, verlierst du deine Freunde.
  If you never help your friends, you lose your friends.

homo: |
  Iuppiter dē caelō vītam hominum spectat.
  Jupiter betrachtet vom Himmel herab das Leben der Menschen.
  From heaven Jupiter watches the life of human beings.
senex: |
  Puerī senī aquam in vīllam portant.
  Die Jungen tragen dem alten Mann Wasser ins Haus.
  The boys carry water into the house for the old man.
labor: |
  Post labōrem agricolae bene dormiunt.
  Nach der Arbeit schlafen die Bauern gut.
  After their work the farmers sleep well.
putare: |
  Quid putās, pater? Estne fābula vēra?
  Was glaubst du, Vater? Ist die Geschichte wahr?
  What do you think, father? Is the story true?
altus: |
  Templum altum iam ē nāviculā cōnspicimus.
  Den hohen Tempel erblicken wir schon vom Boot aus.
  We already catch sight of the high temple from the boat.

pes: |
  Fīdus ad pedēs Iūliae dormit.
  Fidus schläft zu Julias Füßen.
  Fidus sleeps at Julia's feet.
caro: |
  Lupī carnem edunt, agnī herbam.
  Wölfe fressen Fleisch, Lämmer Gras.
  Wolves eat meat; lambs eat grass.
imago: |
  Vidēsne in nummō imāginem rēgis?
  Siehst du auf der Münze das Bild des Königs?
  Do you see the picture of the king on the coin?
cadere: |
  Pōculum dē mēnsā cadit, et Fīdus in hortum fugit.
  Ein Becher fällt vom Tisch, und Fidus flieht in den Garten.
  A cup falls off the table, and Fidus flees into the garden.
trans: |
  Pater fīliam parvam trāns rīvum portat.
  Der Vater trägt seine kleine Tochter über den Bach.
  The father carries his little daughter across the stream.
