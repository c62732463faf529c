abducere: |
  Pāstor ovēs quaerēbat, quae(qui) ā fūribus abductae erant.
  Der Hirte suchte die Schafe, die von Dieben weggeführt worden waren.
  The shepherd was looking for the sheep that had been led away by thieves.
pratum: |
  Equī, quī(qui) ā puerō solūtī erant, per prātum currēbant.
  Die Pferde, die von dem Jungen losgebunden worden waren, liefen über die Wiese.
  The horses that had been untied by the boy were running across the meadow.
carpere: |
  Mēnsa rosīs ōrnābātur, quae(qui) in hortō carptae erant.
  Der Tisch wurde mit Rosen geschmückt, die im Garten gepflückt worden waren.
  The table was being decorated with roses that had been picked in the garden.
invitus: |
  Fīdus invītus ā Iūliā lavātur.
  Fidus wird gegen seinen Willen von Julia gewaschen.
  Fidus is being washed by Julia against his will.
serva: |
  Serva gaudēbat, quia ā dominā līberāta erat.
  Die Sklavin freute sich, weil sie von ihrer Herrin freigelassen worden war.
  The slave was glad because she had been freed by her mistress.
requirere: |
  Iūlia pilam requīrit; nescit eam ā Fīdō raptam esse.
  Julia sucht den Ball; sie weiß nicht, dass er von Fidus geraubt worden ist.
  Julia is searching for the ball; she does not know that it has been snatched by Fidus.
ubique: |
  Catulus ubīque quaesītus erat; tandem sub lectō inventus est.
  Der Welpe war überall gesucht worden; endlich wurde er unter dem Bett gefunden.
  The puppy had been looked for everywhere; at last he was found under the bed.
maestus: |
  Mercātor maestus erat, nam nāvis eius tempestāte frācta erat.
  Der Kaufmann war traurig, denn sein Schiff war vom Sturm zerschmettert worden.
  The merchant was sad, for his ship had been wrecked by a storm.
fessus: |
  Cum(cum-when) opus perfectum erit, fabrī fessī quiēscent.
  Wenn das Werk vollendet ist, werden die müden Handwerker ruhen.
  When the work has been completed, the tired workmen will rest.
paulum: |
  Exspectā paulum! Mox epistula scrīpta erit.
  Warte ein wenig! Bald wird der Brief geschrieben sein.
  Wait a little! Soon the letter will have been written.
arcessere: |
  Faber, quī(qui) māne(mane) arcessītus erat, vesperī tandem vēnit.
  Der Handwerker, der am Morgen herbeigerufen worden war, kam endlich am Abend.
  The workman who had been summoned in the morning came at last in the evening.
educere: |
  Nūntius dīcit legiōnēs ē castrīs ēductās esse.
  Der Bote sagt, dass die Legionen aus dem Lager herausgeführt worden sind.
  The messenger says that the legions have been led out of the camp.
matrimonium: |
  Avus nārrat mātrimōnium suum longum et fēlīx fuisse.
  Der Großvater erzählt, dass seine Ehe lang und glücklich gewesen ist.
  Grandfather says that his marriage was long and happy.
permittere: |
  Cum(cum-when) fābula lēcta erit, vōbīs lūdere permittam.
  Wenn die Geschichte gelesen ist, werde ich euch erlauben zu spielen.
  When the story has been read, I shall allow you to play.
concedere: |
  Captīvī gaudēbant lībertātem sibi concessam esse.
  Die Gefangenen freuten sich, dass ihnen die Freiheit zugestanden worden war.
  The prisoners were glad that freedom had been granted to them.
semen: |
  Ex parvō sēmine ingēns arbor crēscit.
  Aus einem kleinen Samen wächst ein riesiger Baum.
  From a small seed grows a huge tree.
fruges: |
  Agricola vīdit frūgēs tempestāte dēlētās esse.
  Der Bauer sah, dass die Feldfrüchte vom Unwetter vernichtet worden waren.
  The farmer saw that the crops had been destroyed by the storm.
ver: |
  Vēr adest: avēs redeunt, prāta flōribus teguntur.
  Der Frühling ist da: Die Vögel kehren zurück, die Wiesen bedecken sich mit Blumen.
  Spring is here: the birds are returning, and the meadows are becoming covered with flowers.
autumnus: |
  Autumnus nōbīs māla dulcia dōnat.
  Der Herbst schenkt uns süße Äpfel.
  Autumn gives us sweet apples.
mensis: |
  Prīmus mēnsis annī ā Iānō deō nōmen accēpit.
  Der erste Monat des Jahres hat seinen Namen vom Gott Janus erhalten.
  The first month of the year got its name from the god Janus.
circumdare: |
  Oppidum expugnārī nōn poterat, quia mūrō firmō circumdatum erat.
  Die Stadt konnte nicht erobert werden, weil sie mit einer starken Mauer umgeben worden war.
  The town could not be captured because it had been surrounded with a strong wall.
cinis: |
  Casa flammīs cōnsūmpta erat; nihil praeter cinerem supererat.
  Die Hütte war von den Flammen verzehrt worden; nichts außer Asche war übrig.
  The cottage had been consumed by the flames; nothing was left except ash.
humus: |
  Dominus in lectō dormit, Fīdus humī iacet.
  Der Herr schläft im Bett, Fidus liegt auf dem Erdboden.
  The master sleeps in a bed; Fidus lies on the ground.
idoneus: |
  Tribūnus nūntiat locum castrīs idōneum repertum esse.
  Der Tribun meldet, dass ein für das Lager geeigneter Platz gefunden worden ist.
  The tribune reports that a place suitable for the camp has been found.
ve: |
  Dā mihi, māter, mālum cāseumve!
  Gib mir einen Apfel oder Käse, Mutter!
  Give me an apple or some cheese, Mother!
sors: |
  Iūdicēs, quī(qui) sorte dēlēctī erant, in forum convēnērunt.
  Die Richter, die durch das Los ausgewählt worden waren, kamen auf dem Forum zusammen.
  The judges, who had been chosen by lot, gathered in the forum.
iniquus: |
  Poena inīqua erat, nam pōculum nōn ā Mārcō frāctum erat.
  Die Strafe war ungerecht, denn der Becher war nicht von Marcus zerbrochen worden.
  The punishment was unfair, for the cup had not been broken by Marcus.
pertinere: |
  Ager noster ā silvā ad flūmen pertinet.
  Unser Acker erstreckt sich vom Wald bis zum Fluss.
  Our field extends from the wood to the river.
suspicere: |
  Vulpēs suspexit et corvum in arbore vīdit.
  Der Fuchs blickte auf und sah den Raben auf dem Baum.
  The fox looked up and saw the raven in the tree.
supra: |
  Arx suprā oppidum in colle exstrūcta erat.
  Die Burg war oberhalb der Stadt auf einem Hügel errichtet worden.
  The citadel had been built on a hill above the town.
