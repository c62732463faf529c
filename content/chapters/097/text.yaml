title: Iter Helvētiōrum | Der Zug der Helvetier (nach Caesar) | The march of the Helvetii (after Caesar)
sentences: |
  Helvētiī(nom), quī(qui pl) inter Rhēnum et montem Iūram incolēbant, cum(cum-when) fīnēs(acc) suōs tantae(dat) multitūdinī nōn sufficere arbitrārentur, agrōs fertiliōrēs(acc m) quaerere cōnstituērunt.
  Die Helvetier, die zwischen dem Rhein und dem Juragebirge wohnten, meinten, ihr Gebiet reiche für eine so große Menschenmenge nicht aus. Deshalb beschlossen sie, fruchtbarere Felder zu suchen.
  The Helvetii, who lived between the Rhine and the Jura mountains, thought that their territory was not enough for so large a population. They therefore decided to look for more fertile fields.

  Itaque iūmentīs(abl) coāctīs(abl n) et commeātū parātō(parare abl m), nē quis(m) dē reditū(reditus) cōgitāret, ante profectiōnem tēcta(tectum acc) atque horrea(acc) sua(acc) ipsī(nom) incendērunt.
  Sie brachten also Zugtiere zusammen und beschafften Verpflegung. Damit niemand an Rückkehr dachte, zündeten sie dann vor dem Aufbruch selbst ihre Häuser und Speicher an.
  So they collected draught animals and prepared supplies. Then, so that nobody would think of returning, they themselves set fire to their houses and granaries before their departure.

  Caesar(nom), ā quō(qui m) petīverant, ut sibi(pl) per prōvinciam īre licēret, veritus, nē agrōs sociōrum populārentur, iter(acc) mūnītiōnibus(abl) castellīsque(abl) interclūsit.
  Sie hatten Caesar um die Erlaubnis gebeten, durch die Provinz zu ziehen. Weil er aber fürchtete, sie könnten die Felder der Verbündeten verwüsten, versperrte er den Weg mit Befestigungen und Kastellen.
  They had asked Caesar for permission to go through the province. But, fearing that they would ravage the fields of the allies, he blocked the route with fortifications and forts.

  Illī(nom), cum(cum-when) Rhodanum trānsīre frūstrā cōnātī essent, aliā viā profectī(proficisci nom) ad flūmen Ararim pervēnērunt.
  Nachdem jene vergeblich versucht hatten, die Rhone zu überqueren, brachen sie auf einem anderen Weg auf und gelangten an den Fluss Arar.
  When they had tried in vain to cross the Rhône, they set out by another road and reached the river Arar.

  Ibi Caesar, cum(cum-when) ab explōrātōribus, quōs(qui) praemīserat, audīvisset ūnum(acc m) pāgum nōndum trānsīsse, noctū ē castrīs ēgressus eōs, quī(qui pl) in rīpā remānserant, nihil(acc) suspicantēs(acc m) oppressit.
  Dort hörte Caesar von den Kundschaftern, die er vorausgeschickt hatte, dass ein Gau noch nicht übergesetzt war. Da rückte er nachts aus dem Lager aus und überfiel die, die am Ufer zurückgeblieben waren und nichts ahnten.
  There Caesar heard from the scouts whom he had sent ahead that the people of one district had not yet crossed. So he marched out of camp by night and overwhelmed those who had remained on the bank and suspected nothing.

  Cēterōs circiter quīndecim diēs(acc) secūtus, cum(cum-when) reī(gen) frūmentāriae(gen) causā iter(acc) mūtāvisset, ab hostibus, quī(qui pl) Rōmānōs timōre fugere crēdēbant, pugnāre coāctus est.
  Den Übrigen folgte er ungefähr fünfzehn Tage lang. Als er wegen der Getreideversorgung seinen Weg geändert hatte, wurde er von den Feinden, die glaubten, die Römer flöhen aus Furcht, zum Kampf gezwungen.
  He followed the rest for about fifteen days. When he had changed his route for the sake of the grain supply, he was forced to fight by the enemy, who believed that the Romans were fleeing in fear.

  Helvētiī(nom), quamquam usque ad noctem fortissimē restitērunt(resistere), tandem carrīs(abl) castrīsque(abl) āmissīs(abl n) fūgērunt.
  Obwohl die Helvetier bis in die Nacht sehr tapfer Widerstand leisteten, verloren sie schließlich ihre Karren und ihr Lager und flohen.
  Although the Helvetii resisted very bravely until nightfall, they finally lost their carts and their camp and fled.

  Caesar(nom), postquam trīduum(acc) mīlitēs(acc) recreāvit, victōs(vincere) īnsecūtus in dēditiōnem accēpit domumque redīre iussit, nē Germānī(nom) terram, quam(qui) illī(nom) relīquerant, occupārent.
  Nachdem Caesar seinen Soldaten drei Tage Erholung gegönnt hatte, verfolgte er die Besiegten und nahm ihre Kapitulation an. Er befahl ihnen, nach Hause zurückzukehren, damit nicht die Germanen das Land besetzten, das sie verlassen hatten.
  After Caesar had rested his soldiers for three days, he pursued the defeated people and accepted their surrender. He ordered them to return home so that the Germans would not seize the land that they had left.

  Ita accidit(perf), ut vīcōs, quōs(qui) suīs(abl f) manibus(abl) dēlēverant, eīsdem(abl f) manibus(abl) reficere cōgerentur.
  So kam es, dass sie gezwungen waren, die Dörfer, die sie mit eigenen Händen zerstört hatten, mit denselben Händen wieder aufzubauen.
  So it came about that, having destroyed the villages with their own hands, they were forced to rebuild them with the same hands.
questions: |
  Warum zünden die Helvetier ihre Häuser an? | Why do the Helvetii set fire to their houses?
  - Die Römer sollen keine Beute finden. | The Romans are to find no plunder.
  + Niemand soll an Rückkehr denken. | Nobody is to think of returning.
  - Der Rauch soll Verbündete herbeirufen. | The smoke is to summon their allies.

  Was melden die Kundschafter? | What do the scouts report?
  + Ein Gau ist noch nicht über den Fluss gelangt. | One district has not yet crossed the river.
  - Den Helvetiern ist das Getreide ausgegangen. | The Helvetii have run out of grain.
  - Die Germanen haben den Rhein überquert. | The Germans have crossed the Rhine.

  Warum schickt Caesar die Besiegten nach Hause? | Why does Caesar send the defeated people home?
  - Sie sollen dort Getreide für ihn anbauen. | They are to grow grain for him there.
  - Der Senat hat es ihm so befohlen. | The senate has ordered him to do so.
  + Die Germanen sollen ihr Land nicht besetzen. | The Germans are not to seize their land.
