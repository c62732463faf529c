title: Verrēs et Herculēs | Verres und Herkules (nach Cicero) | Verres and Hercules (after Cicero)
sentences: |
  Reum vidētis, iūdicēs(iudex voc), quālem(m) hoc(nom) forum(nom) numquam vīdit.
  Ihr seht einen Angeklagten, ihr Richter, wie ihn dieses Forum noch nie gesehen hat.
  Judges, you see a defendant such as this forum has never seen.

  Utrum(utrum) praetōrem in Siciliam mīsimus an praedōnem?
  Haben wir einen Prätor nach Sizilien geschickt oder einen Räuber?
  Did we send a praetor to Sicily, or a robber?

  Taceō dē frūmentō raptō(abl n), taceō dē iūdiciīs vēnditīs(abl n), taceō dē cīvibus virgīs(abl) caesīs(abl m): ūnam noctem ex tōtā praetūrā cognōscite!
  Ich schweige vom geraubten Getreide, ich schweige von den verkauften Urteilen, ich schweige von den mit Ruten geschlagenen Bürgern: Lernt eine einzige Nacht aus seiner ganzen Prätur kennen!
  I say nothing of the grain that was stolen, nothing of the verdicts that were sold, nothing of the citizens who were beaten with rods: learn of just one night out of his whole praetorship!

  Agrigentīnī(nom) in dēlūbrō antīquō(abl n) simulācrum(acc) Herculis habent, quō(qui n) nihil(nom) eīs(dat m) cārius(nom) est.
  Die Einwohner von Agrigent haben in einem alten Heiligtum ein Standbild des Herkules; nichts ist ihnen teurer als dieses.
  In an ancient shrine the people of Agrigentum have an image of Hercules, and nothing is dearer to them.

  Hoc(acc) iste vīdit, amāvit, auferre cōnstituit(perf).
  Dieser Kerl sah es, verliebte sich, beschloss, es wegzuschaffen.
  That man saw it, loved it, decided to carry it off.

  Mediā nocte servī(servus nom) eius(m) armātī(armatus nom) cūstōdēs(acc) pellunt, iānuam frangunt, deum(acc) ipsum(acc m) catēnīs(abl) dē sēde dētrahere cōnantur.
  Mitten in der Nacht vertrieben seine bewaffneten Sklaven die Wächter, brachen die Tür auf und versuchten, den Gott selbst mit Ketten von seinem Platz herabzuziehen.
  In the middle of the night his armed slaves drove off the guards, broke down the door and tried to drag the god himself from his place with chains.

  Hōram tōtam labōrant hominēs(nom), Herculēs(nom) stat.
  Eine ganze Stunde mühten sich die Leute ab, Herkules blieb stehen.
  For a whole hour the men toiled; Hercules stood firm.

  Intereā clāmōre excitātī(nom) concurrunt iuvenēs(nom), concurrunt senēs(nom), concurrit(pres) tōta(nom f) cīvitās.
  Vom Lärm geweckt, liefen inzwischen die Jungen zusammen, liefen die Alten zusammen, lief die ganze Bürgerschaft zusammen.
  Meanwhile, woken by the noise, the young came running, the old came running, the whole community came running.

  Lapidēs(nom) volant; fugit exercitus(exercitus nom) ille praeclārus neque quicquam(acc) praeter duās parvās statuās(statua) ad imperātōrem suum(acc m) refert.
  Steine flogen; jenes herrliche Heer floh und brachte seinem Feldherrn nichts außer zwei kleinen Statuen zurück.
  Stones flew; that splendid army fled and brought back to its general nothing except two small statues.

  Ō victōriam triumphō(triumphus abl) dignam!
  Welch ein Sieg, eines Triumphes würdig!
  What a victory, worthy of a triumph!

  Quid(quid acc) ad haec dēfēnsor, homō ingeniōsus, respondēbit?
  Was wird der Verteidiger, ein geistreicher Mann, darauf antworten?
  What will counsel for the defence, a clever man, say in reply to this?

  Servī(servus nom) vidēlicet ad templum vēnerant, ut precārentur!
  Die Sklaven waren natürlich zum Tempel gekommen, um zu beten!
  The slaves, of course, had come to the temple to pray!

  Atquī precantēs(nom m) manūs(acc) extendere solent, nōn iānuās frangere.
  Aber wer betet, streckt doch gewöhnlich die Hände aus und bricht keine Türen auf.
  And yet people who pray usually stretch out their hands; they do not break down doors.

  Utrum(utrum) igitur huic(f) dēfēnsiōnī crēdētis an testimōniō(dat) tōtīus(f) urbis?
  Werdet ihr also dieser Verteidigung glauben oder der Zeugenaussage einer ganzen Stadt?
  Will you, then, believe this defence, or the testimony of a whole city?

  Perspicua(nom f) est avāritia, perspicua(nom f) impudentia, perspicuum(nom) scelus(nom) nefārium(nom).
  Klar ist die Habgier, klar die Unverschämtheit, klar das frevelhafte Verbrechen.
  Clear is his greed, clear his impudence, clear his wicked crime.

  Herculēs(nom) sē(acc sg) ipse servāvit; Siciliam servāre vestrum(vester nom) est.
  Herkules hat sich selbst gerettet; Sizilien zu retten, ist eure Aufgabe.
  Hercules saved himself; it is your task to save Sicily.

  Condemnāte(imp) Verrem, nē populus Rōmānus dubitet, utrum(utrum) in hōc(n) iūdiciō(abl) lēgēs(nom) plūs(acc) valeant an sēstertiī(nom)!
  Verurteilt Verres, damit das römische Volk nicht zweifelt, ob in diesem Gericht die Gesetze mehr gelten oder die Sesterze!
  Condemn Verres, so that the Roman people do not wonder whether laws or sesterces count for more in this court!
questions: |
  Was bringen die Sklaven zu Verres zurück? | What do the slaves bring back to Verres?
  - Das Standbild des Herkules | The image of Hercules
  + Zwei kleine Statuen | Two small statues
  - Die Kasse des Tempels | The temple's money chest

  Wodurch werden die Sklaven vertrieben? | What drives the slaves away?
  - Die Wächter holen römische Soldaten. | The guards fetch Roman soldiers.
  - Das Standbild stürzt auf sie herab. | The image falls down on top of them.
  + Die Bürger laufen herbei und werfen Steine. | The citizens run up and throw stones.

  Welche Ausrede legt der Redner dem Verteidiger spöttisch in den Mund? | What excuse does the speaker mockingly suggest for the defence?
  + Die Sklaven wollten nur beten. | The slaves only wanted to pray.
  - Verres hatte das Standbild gekauft. | Verres had paid for the image.
  - Die Tür war schon zerbrochen. | The door was already broken.
