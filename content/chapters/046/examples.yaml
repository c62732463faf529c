exercitus: |
  Cōnsul cum(cum-with) exercitū(exercitus) flūmen trānsiit.
  Der Konsul überquerte mit seinem Heer den Fluss.
  The consul crossed the river with his army.
manus: |
  Ante cēnam manūs lavāte, puerī!
  Wascht euch vor dem Essen die Hände, Jungen!
  Wash your hands before dinner, boys!
cornu: |
  Fīdus cornua taurī vīdit et statim lātrāre dēsiit.
  Fidus sah die Hörner des Stiers und hörte sofort auf zu bellen.
  Fidus saw the bull's horns and stopped barking at once.
elephantus: |
  Mīlitēs Rōmānī numquam anteā elephantōs vīderant.
  Die römischen Soldaten hatten nie zuvor Elefanten gesehen.
  The Roman soldiers had never seen elephants before.
metus: |
  Lepus miser in perpetuō metū vīvit.
  Der arme Hase lebt in ständiger Furcht.
  The poor hare lives in constant fear.
impetus: |
  Oppidum prīmō(primus) impetū expugnātum est.
  Die Stadt wurde beim ersten Angriff erobert.
  The town was captured at the first attack.
equitatus: |
  Equitātus hostium subitō ā tergō appāruit.
  Die Reiterei der Feinde erschien plötzlich von hinten.
  The enemy's cavalry suddenly appeared from behind.
collocare: |
  Tribūnus cūstōdēs in ponte collocāvit.
  Der Tribun stellte auf der Brücke Wächter auf.
  The tribune placed guards on the bridge.
creber: |
  Crēbrae epistulae tuae mē valdē dēlectant.
  Deine häufigen Briefe erfreuen mich sehr.
  Your frequent letters delight me very much.
deficere: |
  Nautae portum petīvērunt, quia aqua dēficiēbat.
  Die Seeleute steuerten einen Hafen an, weil das Wasser ausging.
  The sailors made for a harbour because the water was running out.
senatus: |
  Cicerō in senātū ōrātiōnem ācrem habuit.
  Cicero hielt im Senat eine scharfe Rede.
  Cicero made a fierce speech in the senate.
magistratus: |
  Cīvēs magistrātibus pārent, magistrātūs lēgibus.
  Die Bürger gehorchen den Beamten, die Beamten den Gesetzen.
  The citizens obey the magistrates, and the magistrates the laws.
probus: |
  Vir probus pecūniam, quam(qui) in viā invēnerat, dominō reddidit.
  Der anständige Mann gab das Geld, das er auf der Straße gefunden hatte, dem Besitzer zurück.
  The honest man gave the money that he had found in the street back to its owner.
corrumpere: |
  Frūmentum in nāve aquā corruptum est.
  Das Getreide wurde im Schiff durch Wasser verdorben.
  The grain was spoilt by water in the ship.
regius: |
  Ante portam domūs rēgiae cūstōdēs armātī stābant.
  Vor dem Tor des königlichen Hauses standen bewaffnete Wächter.
  Armed guards were standing in front of the gate of the royal house.
medicus: |
  Medicus arcessītus est, quia avus aeger erat.
  Der Arzt wurde geholt, weil der Großvater krank war.
  The doctor was sent for because Grandfather was ill.
venenum: |
  Venēnum huius serpentis etiam taurum necāre potest.
  Das Gift dieser Schlange kann sogar einen Stier töten.
  The poison of this snake can kill even a bull.
vultus: |
  Mārcus ē vultū mātris intellēxit eam īrātam esse.
  Marcus erkannte am Gesichtsausdruck der Mutter, dass sie zornig war.
  Marcus realised from his mother's expression that she was angry.
avertere: |
  Fīdus oculōs ā carne āvertere nōn potest.
  Fidus kann die Augen nicht vom Fleisch abwenden.
  Fidus cannot turn his eyes away from the meat.
simulare: |
  Discipulus, quī(qui) nihil didicit, sē aegrum esse simulat.
  Der Schüler, der nichts gelernt hat, täuscht vor, krank zu sein.
  The pupil who has learnt nothing pretends that he is ill.
portus: |
  Propter tempestātem omnēs nāvēs in portū manent.
  Wegen des Sturms bleiben alle Schiffe im Hafen.
  Because of the storm all the ships are staying in the harbour.
adventus: |
  Fīdus adventum hospitum magnā vōce nūntiat.
  Fidus meldet die Ankunft der Gäste mit lauter Stimme.
  Fidus announces the arrival of the guests in a loud voice.
illuc: |
  In forō elephantus est; omnēs illūc currunt.
  Auf dem Forum ist ein Elefant; alle laufen dorthin.
  There is an elephant in the forum; everyone is running there.
excedere: |
  Post sacrum(sacrum) sacerdōtēs ē templō excessērunt.
  Nach dem Opfer gingen die Priester aus dem Tempel hinaus.
  After the sacrifice the priests went out of the temple.
demum: |
  Merīdiē dēmum Quīntus ē lectō surrēxit.
  Erst am Mittag stand Quintus aus dem Bett auf.
  Not until midday did Quintus get out of bed.
casus: |
  Avēs cāsū arboris ingentis perterritae sunt.
  Die Vögel wurden durch den Fall eines riesigen Baumes erschreckt.
  The birds were terrified by the fall of a huge tree.
usus: |
  Ūsus ferrī prīmīs hominibus ignōtus erat.
  Der Gebrauch des Eisens war den ersten Menschen unbekannt.
  The use of iron was unknown to the first humans.
corripere: |
  Fūr togam senātōris corripuit et ē thermīs fūgit.
  Der Dieb packte die Toga des Senators und floh aus den Thermen.
  The thief seized the senator's toga and fled from the baths.
attingere: |
  Iūlia elephantum manū attingere audet.
  Julia wagt es, den Elefanten mit der Hand zu berühren.
  Julia dares to touch the elephant with her hand.
tacitus: |
  Discipulī tacitī sedēbant et magistrum audiēbant.
  Die Schüler saßen schweigend da und hörten dem Lehrer zu.
  The pupils sat silent and listened to the teacher.
