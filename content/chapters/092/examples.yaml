meminisse: |
  Fīdus semper meminit, ubi(ubi) ossa abdiderit.
  Fidus erinnert sich immer, wo er die Knochen versteckt hat.
  Fidus always remembers where he has hidden his bones.
odisse: |
  Fīdus balneum ōdit, sed in rīvō libenter natat.
  Fidus hasst das Bad, aber im Bach schwimmt er gern.
  Fidus hates the bath, but he likes swimming in the stream.
coepisse: |
  Festīnā, Mārce! Hospitēs iam cēnāre coepērunt.
  Beeil dich, Marcus! Die Gäste haben schon angefangen zu essen.
  Hurry, Marcus! The guests have already begun to dine.
oblivio: |
  Poētae nōmina virōrum fortium ab oblīviōne dēfendunt.
  Die Dichter schützen die Namen tapferer Männer vor dem Vergessen.
  Poets defend the names of brave men from oblivion.
paternus: |
  Phaethōn currum paternum regere nōn potuit.
  Phaethon konnte den väterlichen Wagen nicht lenken.
  Phaethon could not steer his father's chariot.
pudet: |
  Mārcum errōris suī(suus) pudet.
  Marcus schämt sich für seinen Fehler.
  Marcus is ashamed of his mistake.
paenitet: |
  Midam mox stultī vōtī paenituit.
  Midas bereute bald seinen dummen Wunsch.
  Midas soon regretted his foolish wish.
ait: |
  "Nēmō", ait philosophus, "sine(sine) amīcīs(amicus) beātus est."
  "Niemand", sagt der Philosoph, "ist ohne Freunde glücklich."
  "Nobody," says the philosopher, "is happy without friends."
infamia: |
  Vir honestus īnfāmiam magis timet quam(quam) paupertātem.
  Ein ehrenhafter Mann fürchtet die Schande mehr als die Armut.
  An honourable man fears disgrace more than poverty.
imprudens: |
  Caesar hostēs imprūdentēs noctū aggressus est.
  Caesar griff die ahnungslosen Feinde bei Nacht an.
  Caesar attacked the enemy by night while they were unaware.
decet: |
  Victōrem decet captīvīs parcere.
  Für einen Sieger gehört es sich, die Gefangenen zu schonen.
  It is fitting for a victor to spare the prisoners.
libet: |
  Fīdus venit, sī eī libet; hodiē nōn libet.
  Fidus kommt, wenn es ihm beliebt; heute beliebt es ihm nicht.
  Fidus comes if it pleases him; today it does not please him.
quaeso: |
  Dā mihi, quaesō, pānem et cāseum!
  Gib mir bitte Brot und Käse!
  Give me some bread and cheese, please!
arbitrium: |
  Tyrannus omnia suō arbitriō administrat.
  Der Tyrann verwaltet alles nach eigenem Ermessen.
  The tyrant manages everything according to his own judgement.
exemplar: |
  Cincinnātus Rōmānīs exemplar modestiae erat.
  Cincinnatus war für die Römer ein Vorbild an Bescheidenheit.
  For the Romans Cincinnatus was a model of modesty.
taedet: |
  Nautās piscium taedet: cotīdiē eundem cibum edunt.
  Die Seeleute haben die Fische satt: Jeden Tag essen sie dieselbe Speise.
  The sailors are tired of fish: they eat the same food every day.
piget: |
  Rota frācta est; viātōrēs longae morae piget.
  Ein Rad ist gebrochen; die Reisenden ärgern sich über den langen Aufenthalt.
  A wheel is broken; the travellers are annoyed at the long delay.
commemorare: |
  Cicerōnem numquam taedēbat cōnsulātum suum commemorāre.
  Cicero hatte es nie satt, sein Konsulat zu erwähnen.
  Cicero never tired of mentioning his consulship.
mentio: |
  Prīmā cēnae mentiōne Fīdus ē somnō excitātur.
  Durch die erste Erwähnung des Essens wird Fidus aus dem Schlaf geweckt.
  Fidus is roused from sleep by the first mention of dinner.
porro: |
  Fessī sumus, sed porrō īre oportet: Rōma iam prope est.
  Wir sind müde, aber wir müssen weitergehen: Rom ist schon nahe.
  We are tired, but we ought to go onwards: Rome is now near.
miseret: |
  Iūliam asinī miseret, quī(qui) tantum(tantus) onus portat.
  Julia tut der Esel leid, der eine so große Last trägt.
  Julia pities the donkey that is carrying such a big load.
obruere: |
  Vesuvius complūra oppida cinere obruit.
  Der Vesuv verschüttete mehrere Städte mit Asche.
  Vesuvius buried several towns in ash.
crus: |
  Fīdus crūra brevia habet, sed celerrimē currit.
  Fidus hat kurze Beine, läuft aber sehr schnell.
  Fidus has short legs, but he runs very fast.
cervix: |
  Agricola iugum cervīcibus boum impōnit.
  Der Bauer legt den Ochsen das Joch auf den Nacken.
  The farmer puts the yoke on the necks of the oxen.
aspectus: |
  Aspectus(aspectus) Medūsae hominēs in saxa mūtābat.
  Der Anblick der Medusa verwandelte Menschen in Steine.
  The sight of Medusa turned people into stones.
refert: |
  Nōn rēfert, quot librōs habeās, sed quot lēgeris.
  Es ist nicht wichtig, wie viele Bücher du hast, sondern wie viele du gelesen hast.
  What matters is not how many books you have, but how many you have read.
evocare: |
  Quīntus Mārcum ē vīllā ēvocat, ut pilā lūdant.
  Quintus ruft Marcus aus dem Landhaus heraus, damit sie Ball spielen.
  Quintus calls Marcus out of the house so that they can play ball.
recognoscere: |
  Canis(canis) fidēlis Ulixem post vīgintī annōs recognōvit.
  Der treue Hund erkannte Odysseus nach zwanzig Jahren wieder.
  The faithful dog recognised Ulysses after twenty years.
cogitatio: |
  Omnēs Fīdī cōgitātiōnēs ad cibum pertinent.
  Alle Gedanken von Fidus betreffen das Futter.
  All of Fidus's thoughts have to do with food.
perditus: |
  Catilīna hominēs perditōs circum(circum) sē collēgerat.
  Catilina hatte verkommene Menschen um sich gesammelt.
  Catiline had gathered depraved people around him.
