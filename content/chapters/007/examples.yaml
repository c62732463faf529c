cena: |
  Lūcius amīcōs fīliī ad cēnam vocat.
  Lucius lädt die Freunde seines Sohnes zum Abendessen ein.
  Lucius invites his son's friends to dinner.
parare: |
  Ancillae Cornēliae iam cēnam parant.
  Cornelias Sklavinnen bereiten schon das Abendessen vor.
  Cornelia's slave women are already preparing dinner.
domina: |
  Syra verba dominae exspectat.
  Syra wartet auf die Worte ihrer Herrin.
  Syra waits for her mistress's words.
familia: |
  Familia Mārcī in Italiā habitat.
  Die Familie des Marcus wohnt in Italien.
  Marcus's family lives in Italy.
mensa: |
  Cibus in mēnsā est, Fīdus sub mēnsā.
  Das Essen ist auf dem Tisch, Fidus unter dem Tisch.
  The food is on the table, and Fidus is under the table.
coquus: |
  Coquus clāmat: "Ubi est cēna dominī?"
  Der Koch schreit: "Wo ist das Abendessen des Herrn?"
  The cook shouts, "Where is the master's dinner?"
poculum: |
  In pōculīs puerōrum nōn vīnum, sed aqua est.
  In den Bechern der Jungen ist kein Wein, sondern Wasser.
  In the boys' cups there is not wine but water.
delectare: |
  Fābulae nautārum familiam dēlectant.
  Die Geschichten der Seeleute erfreuen die Familie.
  The sailors' stories delight the family.
quoque: |
  Fīdus quoque amīcus coquī est.
  Auch Fidus ist ein Freund des Kochs.
  Fidus, too, is a friend of the cook.
tandem: |
  Tandem coquus cum cibīs intrat.
  Endlich kommt der Koch mit den Speisen herein.
  At last the cook comes in with the dishes.
hortus: |
  Puellae in hortō vīllae rosās spectant.
  Die Mädchen betrachten im Garten des Landhauses die Rosen.
  The girls look at the roses in the garden of the country house.
silva: |
  In silvīs Italiae lupī habitant.
  In den Wäldern Italiens leben Wölfe.
  Wolves live in the woods of Italy.
oculus: |
  Oculī catulī rogant: "Nōnne cibum dās?"
  Die Augen des Welpen fragen: "Gibst du mir denn kein Futter?"
  The puppy's eyes ask, "Surely you are giving me some food?"
ante: |
  Ante portam oppidī equī stant.
  Vor dem Tor der Stadt stehen Pferde.
  Horses are standing in front of the gate of the town.
post: |
  Post cēnam in hortō ambulāmus.
  Nach dem Abendessen gehen wir im Garten spazieren.
  After dinner we walk in the garden.
causa: |
  Ventus saepe causa perīculōrum est.
  Der Wind ist oft die Ursache von Gefahren.
  The wind is often a cause of dangers.
turbare: |
  Equī aquam rīvī turbant.
  Die Pferde wühlen das Wasser des Baches auf.
  The horses stir up the water of the stream.
necare: |
  Lupus agnum nōn necat, nam Fīdus virōs vocat.
  Der Wolf tötet das Lamm nicht, denn Fidus ruft die Männer.
  The wolf does not kill the lamb, for Fidus calls the men.
ira: |
  Catulus īram coquī timet et sub mēnsā manet.
  Der Welpe fürchtet den Zorn des Kochs und bleibt unter dem Tisch.
  The puppy fears the cook's anger and stays under the table.
tamen: |
  Undās timeō; tamen cum Titō nāvigō.
  Ich fürchte die Wellen; dennoch segle ich mit Titus.
  I am afraid of the waves; nevertheless I sail with Titus.
