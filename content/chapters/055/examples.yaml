velle: |
  Fīdus lūdere vult, sed nōs dormīre volumus.
  Fidus will spielen, aber wir wollen schlafen.
  Fidus wants to play, but we want to sleep.
nolle: |
  Puerī in hortō lūdentēs ad cēnam venīre nōlunt.
  Die Jungen, die im Garten spielen, wollen nicht zum Essen kommen.
  The boys playing in the garden do not want to come to dinner.
malle: |
  Avus rūrī vīvere māvult quam(quam) in urbe.
  Der Großvater will lieber auf dem Land leben als in der Stadt.
  The grandfather prefers living in the country to living in the city.
potius: |
  Fīdus amīcus potius quam(quam) cūstōs est.
  Fidus ist eher ein Freund als ein Wächter.
  Fidus is a friend rather than a guard.
immo: |
  "Vultisne iam domum īre?" "Immō hīc manēre volumus!"
  "Wollt ihr schon nach Hause gehen?" "Im Gegenteil, wir wollen hier bleiben!"
  "Do you want to go home already?" "On the contrary, we want to stay here!"
pinguis: |
  Vulpēs ānserem pinguem capere voluit, sed nōn potuit.
  Der Fuchs wollte die fette Gans fangen, aber er konnte es nicht.
  The fox wanted to catch the fat goose, but could not.
ligare: |
  Nōlī Fīdum ad arborem ligāre; nōbīscum venīre vult.
  Binde Fidus nicht an den Baum; er will mit uns kommen.
  Don't tie Fidus to the tree; he wants to come with us.
contentus: |
  Agricola casā parvā contentus in urbe habitāre nōlēbat.
  Der Bauer war mit seiner kleinen Hütte zufrieden und wollte nicht in der Stadt wohnen.
  Content with his little cottage, the farmer did not want to live in the city.
invidere: |
  Nōlīte dīvitibus invidēre: multās cūrās(cura) habent.
  Beneidet die Reichen nicht: Sie haben viele Sorgen.
  Do not envy the rich: they have many worries.
cauda: |
  Fīdus, cum(cum-when) ambulāre vult, caudam movet.
  Wenn Fidus spazieren gehen will, wedelt er mit dem Schwanz.
  When Fidus wants to go for a walk, he wags his tail.
ianua: |
  Nōlī iānuam claudere: Fīdus adhūc forīs(foris) est!
  Schließ die Tür nicht: Fidus ist noch draußen!
  Don't shut the door: Fidus is still outside!
limen: |
  Canis(canis) ingēns in līmine iacet neque cēdere vult.
  Ein riesiger Hund liegt auf der Schwelle und will nicht weichen.
  A huge dog is lying on the threshold and does not want to give way.
recusare: |
  Fabricius aurum rēgis recūsāvit; pauper esse māluit.
  Fabricius lehnte das Gold des Königs ab; er wollte lieber arm sein.
  Fabricius refused the king's gold; he preferred to be poor.
exitus: |
  Spectātōrēs domum īre volunt, sed exitum nōn inveniunt.
  Die Zuschauer wollen nach Hause gehen, aber sie finden den Ausgang nicht.
  The spectators want to go home, but they cannot find the way out.
pristinus: |
  Gallī prīstinam lībertātem recipere volēbant.
  Die Gallier wollten ihre frühere Freiheit zurückgewinnen.
  The Gauls wanted to regain their former freedom.
capillus: |
  Senātor capillōs albōs in speculō vidēre nōn vult.
  Der Senator will im Spiegel keine weißen Haare sehen.
  The senator does not want to see white hairs in the mirror.
horribilis: |
  Nōlī noctū fābulās horribilēs nārrāre, Mārce!
  Erzähl nachts keine entsetzlichen Geschichten, Marcus!
  Don't tell horrible stories at night, Marcus!
convertere: |
  Nautae tempestāte īnstante nāvem convertere voluērunt.
  Weil ein Sturm drohte, wollten die Seeleute das Schiff umwenden.
  With a storm threatening, the sailors wanted to turn the ship round.
conspectus: |
  Equī cōnspectū elephantōrum perterritī prōcēdere nōlēbant.
  Vom Anblick der Elefanten erschreckt, wollten die Pferde nicht vorrücken.
  Terrified by the sight of the elephants, the horses refused to advance.
demittere: |
  Captīvī noctū sē dē mūrō dēmittere volēbant.
  Die Gefangenen wollten sich nachts von der Mauer hinablassen.
  The prisoners wanted to let themselves down from the wall by night.
aequor: |
  Nautae iam decem diēs nihil nisi caelum et aequor vident.
  Die Seeleute sehen schon seit zehn Tagen nichts als Himmel und Meer.
  For ten days now the sailors have seen nothing but sky and sea.
mergere: |
  Iūlia pedēs in aquam frīgidam mergere nōn vult.
  Julia will die Füße nicht in das kalte Wasser eintauchen.
  Julia does not want to plunge her feet into the cold water.
terribilis: |
  Fīdus bēstia terribilis esse vult, sed nēmō eum timet.
  Fidus will ein schreckliches Raubtier sein, aber niemand fürchtet ihn.
  Fidus wants to be a terrible beast, but nobody is afraid of him.
rumor: |
  Rūmor dē adventū Hannibalis celeriter per urbem iit.
  Das Gerücht von Hannibals Ankunft ging schnell durch die Stadt.
  The rumour of Hannibal's arrival went quickly through the city.
acriter: |
  Germānī ācriter pugnābant, quod(quod-because) servīre nōlēbant.
  Die Germanen kämpften heftig, weil sie keine Sklaven sein wollten.
  The Germans fought fiercely because they did not want to be slaves.
digitus: |
  Īnfāns digitō mōnstrat id, quod(qui) habēre vult.
  Das kleine Kind zeigt mit dem Finger auf das, was es haben will.
  The small child points with a finger at what it wants to have.
libellus: |
  Poēta libellum novum amīcō dōnāre vult.
  Der Dichter will sein neues Büchlein einem Freund schenken.
  The poet wants to give his new little book to a friend.
adiungere: |
  Viātor sē mercātōribus adiūnxit, quia sōlus īre nōlēbat.
  Der Reisende schloss sich den Kaufleuten an, weil er nicht allein gehen wollte.
  The traveller joined the merchants because he did not want to go alone.
iustitia: |
  Rēx bonus iūstitiā quam(quam) metū regere māvult.
  Ein guter König will lieber durch Gerechtigkeit als durch Furcht regieren.
  A good king prefers to rule by justice rather than by fear.
ducenti: |
  Sī hunc equum habēre vīs(velle), dā mihi ducentōs nummōs!
  Wenn du dieses Pferd haben willst, gib mir zweihundert Münzen!
  If you want to have this horse, give me two hundred coins!
