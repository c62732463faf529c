circus: |
  Turba in circum properāns omnēs viās complet.
  Die Menge, die in den Zirkus eilt, füllt alle Straßen.
  The crowd hurrying to the circus fills all the streets.
spectator: |
  Spectātōrēs equōs intrantēs magnō clāmōre salūtant.
  Die Zuschauer begrüßen die hereinkommenden Pferde mit lautem Geschrei.
  The spectators greet the horses with a loud shout as they come in.
plaudere: |
  Populus victōrī in patriam(patria) redeuntī plaudit.
  Das Volk klatscht dem Sieger Beifall, der in die Heimat zurückkehrt.
  The people applaud the victor returning to his homeland.
considere: |
  Viātor umbram quaerēns sub arbore cōnsēdit.
  Ein Wanderer, der Schatten suchte, setzte sich unter einen Baum.
  A traveller looking for shade sat down under a tree.
frequens: |
  Cīvēs frequentēs in forum convēnērunt pācem postulantēs.
  Die Bürger kamen zahlreich auf dem Forum zusammen und forderten Frieden.
  The citizens gathered in the forum in large numbers, demanding peace.
currus: |
  Quattuor equī albī currum imperātōris trahunt.
  Vier weiße Pferde ziehen den Wagen des Feldherrn.
  Four white horses pull the general's chariot.
auriga: |
  Aurīga victōriam spērāns equōs suōs cotīdiē exercet.
  Der Wagenlenker, der auf den Sieg hofft, trainiert seine Pferde täglich.
  Hoping for victory, the charioteer trains his horses every day.
incitare: |
  Nūntius ad urbem properāns equum fessum incitat.
  Der Bote, der zur Stadt eilt, treibt sein müdes Pferd an.
  Hurrying to the city, the messenger urges on his tired horse.
cursus: |
  Fīdus leporem fugientem cursū superāre nōn potest.
  Fidus kann den fliehenden Hasen im Lauf nicht übertreffen.
  Fidus cannot beat the fleeing hare at running.
bini: |
  Māter puerīs ē lūdō redeuntibus bīna māla dat.
  Die Mutter gibt den Jungen, die aus der Schule zurückkommen, je zwei Äpfel.
  The mother gives the boys two apples each as they return from school.
flectere: |
  Ventus dē montibus veniēns etiam arborēs altās(altus) flectit.
  Der Wind, der von den Bergen kommt, biegt sogar hohe Bäume.
  The wind coming down from the mountains bends even tall trees.
rota: |
  Fīdus lātrāns rotās carrī mordēre temptat.
  Bellend versucht Fidus, in die Räder des Karrens zu beißen.
  Barking, Fidus tries to bite the wheels of the cart.
spatium: |
  Inter duōs currūs certantēs spatium angustum erat.
  Der Raum zwischen den beiden wetteifernden Wagen war eng.
  The space between the two competing chariots was narrow.
sextus: |
  Hōrā sextā servī(servus) in agrīs labōrantēs umbram dēsīderant.
  Zur sechsten Stunde sehnen sich die Sklaven, die auf den Feldern arbeiten, nach Schatten.
  At the sixth hour the slaves working in the fields long for shade.
septimus: |
  Tarquinius, septimus rēx Rōmānōrum, ex urbe expulsus est.
  Tarquinius, der siebte König der Römer, wurde aus der Stadt vertrieben.
  Tarquin, the seventh king of the Romans, was driven out of the city.
corona: |
  Puellae in prātō sedentēs corōnās ē flōribus faciunt.
  Die Mädchen sitzen auf der Wiese und machen dabei Kränze aus Blumen.
  Sitting in the meadow, the girls make garlands out of flowers.
laetitia: |
  Fīdus Mārcum domum redeuntem cum(cum-with) magnā laetitiā salūtat.
  Fidus begrüßt den heimkehrenden Marcus mit großer Freude.
  Fidus greets Marcus with great joy as he returns home.
prae: |
  Pāstor cantāns gregem prae sē agit.
  Singend treibt der Hirte die Herde vor sich her.
  The shepherd sings as he drives the flock in front of him.
agitare: |
  Ventī saevī nāvem portum petentem hūc et illūc agitant.
  Wilde Winde treiben das Schiff, das den Hafen ansteuert, hierhin und dorthin.
  Fierce winds drive the ship this way and that as it makes for the harbour.
magnopere: |
  Avus fābulās nārrāns nepōtēs magnopere dēlectat.
  Der Großvater erzählt Geschichten und erfreut damit seine Enkel sehr.
  By telling stories the grandfather greatly delights his grandchildren.
praesens: |
  Magister discipulōs praesentēs numerat: duo dēsunt.
  Der Lehrer zählt die anwesenden Schüler: Zwei fehlen.
  The teacher counts the pupils who are present: two are missing.
absens: |
  Fīdus ante portam iacēns dominum absentem dēsīderat.
  Fidus liegt vor dem Tor und vermisst seinen abwesenden Herrn.
  Lying in front of the gate, Fidus misses his absent master.
patronus: |
  Patrōnus agricolīs auxilium petentibus pecūniam dat.
  Der Schutzherr gibt den Bauern, die um Hilfe bitten, Geld.
  The patron gives money to the farmers who are asking for help.
prodere: |
  Fīdus lātrāns Mārcum post arborem latentem prōdidit.
  Der bellende Fidus verriet Marcus, der sich hinter einem Baum versteckt hielt.
  By barking, Fidus betrayed Marcus, who was hiding behind a tree.
veritas: |
  Iūdex vēritātem quaerēns omnēs incolās vīcī(vicus) interrogat.
  Auf der Suche nach der Wahrheit befragt der Richter alle Einwohner des Dorfes.
  Seeking the truth, the judge questions all the inhabitants of the village.
vexare: |
  Famēs mīlitēs arcem dēfendentēs vexābat.
  Hunger quälte die Soldaten, die die Burg verteidigten.
  Hunger tormented the soldiers who were defending the citadel.
consuescere: |
  Mārcus apud avum rūrī habitāns prīmā lūce surgere cōnsuēscit.
  Während Marcus beim Großvater auf dem Land wohnt, gewöhnt er sich daran, bei Tagesanbruch aufzustehen.
  While living with his grandfather in the country, Marcus gets used to rising at dawn.
adicere: |
  Cornēlia epistulae iam scrīptae pauca verba adiēcit.
  Cornelia fügte dem schon geschriebenen Brief wenige Worte hinzu.
  Cornelia added a few words to the letter she had already written.
qua: |
  Mīlitēs flūmen, quā altum(altus) nōn erat, pedibus trānsiērunt.
  Die Soldaten überquerten den Fluss dort, wo er nicht tief war, zu Fuß.
  The soldiers crossed the river on foot where it was not deep.
obscurus: |
  Viātōrēs per silvam obscūram euntēs lupōs audiēbant.
  Während die Wanderer durch den dunklen Wald gingen, hörten sie Wölfe.
  While going through the dark wood, the travellers could hear wolves.
