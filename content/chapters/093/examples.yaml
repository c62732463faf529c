quamvis: |
  Quamvīs parvus sit, Fīdus domum fortiter cūstōdit.
  Wenn er auch noch so klein ist, bewacht Fidus doch tapfer das Haus.
  However small he may be, Fidus guards the house bravely.
priusquam: |
  Fūr effūgit, priusquam Dāvus eum comprehenderet.
  Der Dieb entkam, bevor Davus ihn ergreifen konnte.
  The thief escaped before Davus could seize him.
traicere: |
  Hannibal Rhodanum trāiēcit, priusquam Rōmānī advenīrent.
  Hannibal überquerte die Rhone, bevor die Römer eintreffen konnten.
  Hannibal crossed the Rhône before the Romans could arrive.
alea: |
  Servī(servus) gaudent, quod(quod-because) Sāturnālibus ālea permittitur.
  Die Sklaven freuen sich, weil an den Saturnalien das Würfelspiel erlaubt wird.
  The slaves are glad because the game of dice is allowed at the Saturnalia.
cautus: |
  Mūs cautus exspectat, dum coquus abeat.
  Die vorsichtige Maus wartet ab, bis der Koch weggeht.
  The cautious mouse is waiting for the cook to go away.
antequam: |
  Antequam Rōma condita est, pāstōrēs in illīs collibus habitābant.
  Bevor Rom gegründet wurde, wohnten auf jenen Hügeln Hirten.
  Before Rome was founded, shepherds lived on those hills.
tametsi: |
  Tametsī sōl lūcet, aqua adhūc frīgida est.
  Obwohl die Sonne scheint, ist das Wasser noch kalt.
  Even though the sun is shining, the water is still cold.
subsistere: |
  Asinus in mediō ponte substitit, quamquam dominus clāmābat.
  Der Esel blieb mitten auf der Brücke stehen, obwohl sein Herr schrie.
  The donkey halted in the middle of the bridge, although its master was shouting.
transitus: |
  Trānsitus Alpium difficilis erat, quia nix viās tegēbat.
  Der Übergang über die Alpen war schwierig, weil Schnee die Wege bedeckte.
  The crossing of the Alps was difficult because snow covered the paths.
civilis: |
  Nihil trīstius est quam(quam) bellum cīvīle.
  Nichts ist trauriger als ein Bürgerkrieg.
  Nothing is sadder than a civil war.
quoad: |
  Fīdus ante scholam sēdit, quoad Mārcus exiit.
  Fidus saß vor der Schule, bis Marcus herauskam.
  Fidus sat in front of the school until Marcus came out.
quamdiu: |
  Quamdiū aestās fuit, cicāda cantāvit.
  Solange es Sommer war, sang die Zikade.
  As long as it was summer, the cicada sang.
decretum: |
  Cīvēs querēbantur, quod(quod-because) dēcrētum senātūs iniūstum esset.
  Die Bürger beklagten sich, weil der Beschluss des Senats ungerecht sei.
  The citizens complained on the grounds that the senate's decree was unjust.
intercedere: |
  Tribūnus intercessit, priusquam populus suffrāgia ferret.
  Der Tribun erhob Einspruch, bevor das Volk abstimmen konnte.
  The tribune used his veto before the people could cast their votes.
continuus: |
  Imber continuus nōs domī tenuit, dōnec sōl rediit.
  Ununterbrochener Regen hielt uns zu Hause fest, bis die Sonne zurückkehrte.
  Continuous rain kept us at home until the sun returned.
dummodo: |
  Fīdus omnia patitur, dummodo nē lavētur.
  Fidus erträgt alles, wenn er nur nicht gewaschen wird.
  Fidus puts up with everything, provided that he is not washed.
quippe: |
  Dāvus fessus est, quippe quī(qui) tōtum diem labōrāverit.
  Davus ist müde, da er ja den ganzen Tag gearbeitet hat.
  Davus is tired; after all, he has worked the whole day.
denarius: |
  Agricola gaudet, quod(quod-because) asinum centum dēnāriīs vēndidit.
  Der Bauer freut sich, weil er den Esel für hundert Denare verkauft hat.
  The farmer is glad because he has sold the donkey for a hundred denarii.
locuples: |
  Quamvīs(quamvis) locuplēs sīs, amīcōs emere nōn potes.
  Wenn du auch noch so wohlhabend bist, Freunde kannst du nicht kaufen.
  However wealthy you may be, you cannot buy friends.
surripere: |
  Coquus Fīdum accūsat, quod(quod-because) carnem surripuerit.
  Der Koch klagt Fidus an, weil er heimlich das Fleisch weggenommen habe.
  The cook accuses Fidus of having secretly taken the meat.
etenim: |
  Lucernās accendāmus; etenim nox appropinquat.
  Lasst uns die Lampen anzünden; denn die Nacht naht.
  Let us light the lamps, for night is approaching.
belua: |
  Priusquam bēlua virginem raperet, Perseus advēnit.
  Bevor das Untier die junge Frau rauben konnte, kam Perseus herbei.
  Before the beast could carry off the maiden, Perseus arrived.
miraculum: |
  Ecce mīrāculum! Fīdus cāseum nōn tetigit, quamquam sōlus erat.
  Sieh da, ein Wunder! Fidus hat den Käse nicht angerührt, obwohl er allein war.
  Look, a wonder! Fidus did not touch the cheese, although he was alone.
deridere: |
  Lepus testūdinem dērīdēbat, quod(quod-because) nimis tarda esset.
  Der Hase lachte die Schildkröte aus, weil sie zu langsam sei.
  The hare laughed at the tortoise because, he said, she was too slow.
reponere: |
  Mārcus ānulum in mēnsā reposuit, antequam māter redīret.
  Marcus legte den Ring auf den Tisch zurück, bevor die Mutter zurückkommen konnte.
  Marcus put the ring back on the table before his mother could return.
namque: |
  Ānserēs Rōmae in honōre erant; namque Capitōlium servāverant.
  Die Gänse standen in Rom in Ehren; denn sie hatten das Kapitol gerettet.
  Geese were held in honour at Rome, for they had saved the Capitol.
seges: |
  Agricola exspectat, dum seges mātūra sit.
  Der Bauer wartet ab, bis die Saat reif ist.
  The farmer is waiting for the crop to be ripe.
volucris: |
  Volucrēs canere coepērunt, antequam sōl ortus(oriri) est.
  Die Vögel fingen an zu singen, bevor die Sonne aufging.
  The birds began to sing before the sun rose.
aequare: |
  Somnus pauperēs cum(cum-with) dīvitibus aequat.
  Der Schlaf macht die Armen den Reichen gleich.
  Sleep makes the poor equal to the rich.
necessitudo: |
  Cicerōnī, quamdiū vīxit, magna necessitūdō cum(cum-with) Atticō fuit.
  Solange Cicero lebte, hatte er eine sehr enge Verbindung zu Atticus.
  As long as he lived, Cicero had a very close bond with Atticus.
