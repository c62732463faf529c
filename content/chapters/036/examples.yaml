tempestas: |
  Tempestās nāvem frēgerat, sed nautae salvī erant.
  Ein Sturm hatte das Schiff zerschmettert, aber die Seeleute waren wohlbehalten.
  A storm had wrecked the ship, but the sailors were safe.
classis: |
  Classis, quam(qui) Rōmānī celeriter aedificāverant, Poenōs vīcit.
  Die Flotte, die die Römer schnell gebaut hatten, besiegte die Karthager.
  The fleet which the Romans had quickly built defeated the Carthaginians.
ora: |
  Trōiānī, quī(qui) diū errāverant, tandem ōram Italiae vīdērunt.
  Die Trojaner, die lange umhergeirrt waren, sahen endlich die Küste Italiens.
  The Trojans, who had wandered for a long time, at last saw the coast of Italy.
iactare: |
  Quīntus aeger erat, quia undae nāviculam diū iactāverant.
  Quintus war krank, weil die Wellen das Boot lange hin und her geworfen hatten.
  Quintus was ill because the waves had tossed the boat about for a long time.
nuper: |
  Fīdus os, quod(qui) nūper in hortō condiderat, frūstrā quaerēbat.
  Fidus suchte vergeblich den Knochen, den er neulich im Garten versteckt hatte.
  Fidus was looking in vain for the bone that he had recently hidden in the garden.
excipere: |
  Agricola hospitēs, quī(qui) nocte vēnerant, libenter excēpit.
  Der Bauer nahm die Gäste, die in der Nacht gekommen waren, gern auf.
  The farmer gladly received the guests who had come in the night.
hospitium: |
  Trōiānī rēgīnae prō hospitiō grātiās ēgērunt.
  Die Trojaner dankten der Königin für die Gastfreundschaft.
  The Trojans thanked the queen for her hospitality.
regia: |
  Rēx in rēgiā habitābat, quam(qui) pater eius aedificāverat.
  Der König wohnte in dem Palast, den sein Vater gebaut hatte.
  The king lived in the palace that his father had built.
convivium: |
  Post convīvium Fīdus omnia ēdit, quae(qui) dē mēnsā ceciderant.
  Nach dem Gastmahl fraß Fidus alles, was vom Tisch gefallen war.
  After the banquet Fidus ate everything that had fallen from the table.
convocare: |
  Cōnsul senātōrēs convocāvit, quia hostēs flūmen trānsierant.
  Der Konsul rief die Senatoren zusammen, weil die Feinde den Fluss überquert hatten.
  The consul called the senators together because the enemy had crossed the river.
nubere: |
  Soror Cornēliae mercātōrī dīvitī nūpserat.
  Cornelias Schwester hatte einen reichen Kaufmann geheiratet.
  Cornelia's sister had married a rich merchant.
promissum: |
  Pater prōmissum servāvit et fīliae catulum dōnāvit.
  Der Vater hielt sein Versprechen und schenkte seiner Tochter einen Welpen.
  The father kept his promise and gave his daughter a puppy.
fidelis: |
  Canis fidēlis Ulixem, quem(qui) diū exspectāverat, statim cognōvit.
  Der treue Hund erkannte Odysseus, auf den er lange gewartet hatte, sofort.
  The faithful dog at once recognised Ulysses, for whom he had long waited.
fallere: |
  Corvus īrātus erat, quia vulpēs eum fefellerat.
  Der Rabe war zornig, weil der Fuchs ihn getäuscht hatte.
  The raven was angry because the fox had deceived him.
profecto: |
  Carō in mēnsā nōn iam erat: profectō Fīdus eam rapuerat.
  Das Fleisch war nicht mehr auf dem Tisch: Sicherlich hatte Fidus es geraubt.
  The meat was no longer on the table: Fidus had certainly snatched it.
deserere: |
  Cūstōdēs portam dēseruerant; itaque hostēs facile(facile) intrāvērunt.
  Die Wächter hatten das Tor verlassen; deshalb kamen die Feinde leicht herein.
  The guards had abandoned the gate, and so the enemy entered easily.
retinere: |
  Mārcus Fīdum, quī(qui) leporem cōnspexerat, vix retinuit.
  Marcus hielt Fidus, der einen Hasen erblickt hatte, nur mit Mühe zurück.
  With difficulty Marcus held back Fidus, who had caught sight of a hare.
infelix: |
  Mercātor īnfēlīx omnēs nāvēs tempestāte āmīserat.
  Der unglückliche Kaufmann hatte alle Schiffe durch einen Sturm verloren.
  The unhappy merchant had lost all his ships in a storm.
dolor: |
  Puer, quī(qui) dē arbore ceciderat, magnum dolōrem sentiēbat.
  Der Junge, der vom Baum gefallen war, spürte großen Schmerz.
  The boy who had fallen from the tree felt great pain.
cor: |
  Sagitta Cupīdinis cor rēgīnae tetigerat.
  Cupidos Pfeil hatte das Herz der Königin getroffen.
  Cupid's arrow had touched the queen's heart.
furor: |
  Furor Polyphēmī ingēns erat, quia Ulixēs effūgerat.
  Polyphems Raserei war ungeheuer, weil Odysseus entkommen war.
  Polyphemus' frenzy was immense because Ulysses had escaped.
mora: |
  Nūntius epistulam, quam(qui) accēperat, sine morā Rōmam portāvit.
  Der Bote brachte den Brief, den er erhalten hatte, ohne Verzögerung nach Rom.
  Without delay the messenger carried to Rome the letter that he had received.
reprehendere: |
  Magister Quīntum, quī(qui) nihil didicerat, graviter reprehendit.
  Der Lehrer tadelte Quintus, der nichts gelernt hatte, heftig.
  The teacher severely scolded Quintus, who had learnt nothing.
improbus: |
  Senex flēbat, nam homō improbus eī pecūniam ēripuerat.
  Der alte Mann weinte, denn ein schlechter Mensch hatte ihm das Geld entrissen.
  The old man was weeping, for a wicked man had snatched his money from him.
omnino: |
  Ignis vīllam veterem omnīnō dēlēverat.
  Das Feuer hatte das alte Landhaus völlig zerstört.
  The fire had completely destroyed the old country house.
sapiens: |
  Senex sapiēns multa vīderat, sed pauca dīcēbat.
  Der weise alte Mann hatte vieles gesehen, aber er sagte wenig.
  The wise old man had seen many things, but he said little.
honestus: |
  Vir honestus amīcōs numquam fallit.
  Ein ehrenhafter Mann täuscht seine Freunde niemals.
  An honourable man never deceives his friends.
communis: |
  Perīculum commūne ex inimīcīs amīcōs fēcerat.
  Die gemeinsame Gefahr hatte aus Feinden Freunde gemacht.
  The common danger had made friends out of enemies.
obtinere: |
  Rōmulus, quī(qui) urbem condiderat, diū rēgnum obtinuit.
  Romulus, der die Stadt gegründet hatte, hatte lange die Herrschaft inne.
  Romulus, who had founded the city, held the throne for a long time.
verum: |
  Fīdum saepe vocāverāmus, vērum ille nōn vēnerat.
  Wir hatten Fidus oft gerufen, aber er war nicht gekommen.
  We had often called Fidus, but he had not come.
