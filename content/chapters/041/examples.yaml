munire: |
  Castra Rōmāna semper dīligenter mūniuntur.
  Ein römisches Lager wird immer sorgfältig befestigt.
  A Roman camp is always carefully fortified.
faber: |
  Porta vīllae ā fabrō restituitur.
  Das Tor des Landhauses wird von einem Handwerker wiederhergestellt.
  The gate of the country house is being restored by a craftsman.
lapis: |
  Ingentēs lapidēs ā servīs ad pontem trahuntur.
  Riesige Steine werden von Sklaven zur Brücke gezogen.
  Huge stones are being dragged to the bridge by slaves.
sternere: |
  Pāstor sub arbore folia sternit et ibi dormit.
  Der Hirte breitet unter einem Baum Blätter aus und schläft dort.
  The shepherd spreads leaves under a tree and sleeps there.
rectus: |
  Viae Rōmānae saepe tam rēctae sunt quam(quam) hasta.
  Römische Straßen sind oft so gerade wie eine Lanze.
  Roman roads are often as straight as a spear.
fossa: |
  Fossa lāta aquā complētur.
  Der breite Graben wird mit Wasser gefüllt.
  The wide ditch is being filled with water.
arena: |
  Fīdus in arēnā calidā iacet et undās spectat.
  Fidus liegt im warmen Sand und betrachtet die Wellen.
  Fidus is lying on the warm sand and watching the waves.
miscere: |
  Apud Rōmānōs vīnum aquā miscētur.
  Bei den Römern wird der Wein mit Wasser gemischt.
  Among the Romans, wine is mixed with water.
addere: |
  Epistulae patris pauca verba ā mātre adduntur.
  Dem Brief des Vaters werden von der Mutter ein paar Worte hinzugefügt.
  A few words are added to Father's letter by Mother.
tegere: |
  Os ā Fīdō terrā et foliīs tegitur.
  Der Knochen wird von Fidus mit Erde und Blättern bedeckt.
  The bone is being covered with earth and leaves by Fidus.
carrus: |
  Frūmentum carrīs in urbem vehitur.
  Das Getreide wird mit Karren in die Stadt gefahren.
  The grain is carried into the city on carts.
onus: |
  Onera gravia ē nāve in lītus portantur.
  Schwere Lasten werden aus dem Schiff an den Strand getragen.
  Heavy loads are being carried from the ship to the shore.
pondus: |
  Pōns ligneus pondus carrī vix sustinet.
  Die Holzbrücke hält das Gewicht des Karrens kaum aus.
  The wooden bridge can hardly bear the weight of the cart.
firmus: |
  Domus nostra firma est: nūllā tempestāte movētur.
  Unser Haus ist fest: Es wird von keinem Sturm erschüttert.
  Our house is firm: it is not shaken by any storm.
super: |
  Aquila super tēcta oppidī volat.
  Ein Adler fliegt über die Dächer der Stadt.
  An eagle is flying over the roofs of the town.
exstruere: |
  In mediō forō templum novum exstruitur.
  Mitten auf dem Forum wird ein neuer Tempel errichtet.
  A new temple is being built in the middle of the forum.
columna: |
  Tēctum templī columnīs altīs sustinētur.
  Das Dach des Tempels wird von hohen Säulen getragen.
  The roof of the temple is supported by tall columns.
viator: |
  Omnēs viātōrēs ā Fīdō magnā vōce salūtantur.
  Alle Reisenden werden von Fidus mit lauter Stimme begrüßt.
  All travellers are greeted by Fidus in a loud voice.
perficere: |
  Magna opera(opus) sine(sine) labōre nōn perficiuntur.
  Große Werke werden nicht ohne Mühe vollendet.
  Great works are not completed without effort.
utilis: |
  Viae nōn sōlum(solum) mīlitibus, sed etiam mercātōribus ūtilēs sunt.
  Straßen sind nicht nur für Soldaten, sondern auch für Kaufleute nützlich.
  Roads are useful not only to soldiers but also to merchants.
provincia: |
  Sicilia prīma prōvincia populī Rōmānī fuit.
  Sizilien war die erste Provinz des römischen Volkes.
  Sicily was the first province of the Roman people.
iungere: |
  Rīpae flūminis ponte iunguntur.
  Die Ufer des Flusses werden durch eine Brücke verbunden.
  The banks of the river are joined by a bridge.
dividere: |
  Cāseus ā mātre in partēs parēs(par) dīviditur.
  Der Käse wird von der Mutter in gleiche Teile geteilt.
  The cheese is being divided into equal parts by Mother.
deducere: |
  Vesperī ovēs ā pāstōre dē monte dēdūcuntur.
  Am Abend werden die Schafe vom Hirten den Berg hinabgeführt.
  In the evening the sheep are led down from the mountain by the shepherd.
fere: |
  Fīdus ab omnibus ferē amātur; ā coquō nōn amātur.
  Fidus wird von fast allen geliebt; vom Koch wird er nicht geliebt.
  Fidus is loved by almost everyone; he is not loved by the cook.
propinquus: |
  Aqua ē rīvō propinquō in hortum dūcitur.
  Das Wasser wird aus einem nahen Bach in den Garten geleitet.
  The water is brought into the garden from a nearby stream.
familiaris: |
  Fīdus vōcem familiārem audit et ad portam currit.
  Fidus hört eine vertraute Stimme und läuft zum Tor.
  Fidus hears a familiar voice and runs to the gate.
vitium: |
  Aliēna vitia facile(facile) vidēmus, nostra nōn vidēmus.
  Fremde Fehler sehen wir leicht, unsere eigenen sehen wir nicht.
  We easily see other people's faults; we do not see our own.
venia: |
  Mārcus nōn pūnītur, quia statim veniam petīvit.
  Marcus wird nicht bestraft, weil er sofort um Verzeihung gebeten hat.
  Marcus is not being punished, because he asked for pardon at once.
vere: |
  Sī vērē amāris, numquam sōlus es.
  Wenn du wirklich geliebt wirst, bist du nie allein.
  If you are truly loved, you are never alone.
