confidere: |
  Caesar decimae legiōnī maximē cōnfīsus est.
  Caesar vertraute der zehnten Legion am meisten.
  Caesar trusted the tenth legion most.
reverti: |
  Multae avēs autumnō abeunt, vēre revertuntur.
  Viele Vögel ziehen im Herbst fort und kehren im Frühling zurück.
  Many birds leave in autumn and return in spring.
colloqui: |
  Rōmānī in thermīs cum(cum-with) amīcīs(amicus) colloquī solitī sunt.
  Die Römer pflegten sich in den Thermen mit ihren Freunden zu unterhalten.
  The Romans were accustomed to talk with their friends at the baths.
paries: |
  Quis in pariete cubiculī asinum pingere ausus est?
  Wer hat es gewagt, einen Esel an die Wand des Schlafzimmers zu malen?
  Who has dared to paint a donkey on the bedroom wall?
rima: |
  Mūs per rīmam angustam in culīnam vēnit.
  Die Maus kam durch einen schmalen Riss in die Küche.
  The mouse came into the kitchen through a narrow crack.
fidere: |
  Nauta prūdēns marī placidō nōn fīdit.
  Ein kluger Seemann traut dem ruhigen Meer nicht.
  A wise sailor does not trust a calm sea.
reri: |
  Trōiānī, hostēs abiisse ratī, portās(porta) aperuērunt.
  Weil die Trojaner meinten, die Feinde seien abgezogen, öffneten sie die Tore.
  Thinking that the enemy had left, the Trojans opened the gates.
conspicari: |
  Nautae terram cōnspicātī magnopere gāvīsī sunt.
  Als die Seeleute Land erblickt hatten, freuten sie sich sehr.
  Having caught sight of land, the sailors rejoiced greatly.
vicinus: |
  Pila nostra iterum in hortum vīcīnum volāvit.
  Unser Ball ist wieder in den benachbarten Garten geflogen.
  Our ball has flown into the neighbouring garden again.
cruentus: |
  Māter genū cruentum puerī querentis lavat.
  Die Mutter wäscht das blutige Knie des klagenden Jungen.
  The mother washes the complaining boy's bloody knee.
complecti: |
  Pater domum reversus līberōs(liberi) complexus est.
  Als der Vater nach Hause zurückgekehrt war, umarmte er seine Kinder.
  Having returned home, the father embraced his children.
laetari: |
  Tōta cīvitās pāce novā laetābātur.
  Die ganze Bürgerschaft freute sich über den neuen Frieden.
  The whole community was glad of the new peace.
ingredi: |
  Discipulī magistrum lūdum ingredientem salūtant.
  Die Schüler grüßen den Lehrer, während er die Schule betritt.
  The pupils greet the teacher as he enters the school.
osculum: |
  Cornēlia fīliō proficīscentī ōsculum dat.
  Cornelia gibt ihrem Sohn, der gerade aufbricht, einen Kuss.
  Cornelia gives her son a kiss as he sets out.
deliciae: |
  Fīdus, dēliciae tōtīus familiae, in mediō lectō(lectus) dormit.
  Fidus, der Liebling der ganzen Familie, schläft mitten auf dem Bett.
  Fidus, the darling of the whole household, sleeps in the middle of the bed.
progredi: |
  Mīlitēs decem mīlia passuum prōgressī castra posuērunt.
  Nachdem die Soldaten zehn Meilen vorgerückt waren, schlugen sie ein Lager auf.
  Having advanced ten miles, the soldiers pitched camp.
cunctari: |
  Mārcus, diū cūnctātus, tandem in aquam frīgidam dēscendit.
  Nachdem Marcus lange gezögert hatte, stieg er endlich ins kalte Wasser.
  After hesitating for a long time, Marcus finally went down into the cold water.
oriri: |
  Sōle oriente avēs canere incipiunt.
  Wenn die Sonne aufgeht, beginnen die Vögel zu singen.
  As the sun rises, the birds begin to sing.
sepulcrum: |
  Viātōrēs in viā Appiā multa sepulcra praetereunt.
  Die Reisenden kommen auf der Via Appia an vielen Gräbern vorbei.
  Travellers pass many tombs on the Appian Way.
tumulus: |
  Dux ē tumulō hostēs prōgredientēs observābat.
  Der Anführer beobachtete von einem Hügel aus die vorrückenden Feinde.
  From a mound the leader was watching the advancing enemy.
aggredi: |
  Lupus taurum aggredī nōn ausus est.
  Der Wolf wagte nicht, den Stier anzugreifen.
  The wolf did not dare to attack the bull.
regredi: |
  Imbre ortō(oriri) in vīllam regressī sumus.
  Als Regen eingesetzt hatte, gingen wir ins Landhaus zurück.
  When it had begun to rain, we went back into the country house.
statio: |
  Mīles, quī statiōnem dēseruerat, graviter pūnītus est.
  Der Soldat, der seinen Posten verlassen hatte, wurde schwer bestraft.
  The soldier who had deserted his post was severely punished.
defessus: |
  Fīdus, leporem frūstrā secūtus, dēfessus domum revertitur.
  Nachdem Fidus vergeblich einem Hasen gefolgt ist, kehrt er erschöpft nach Hause zurück.
  Having chased a hare in vain, Fidus returns home exhausted.
eodem: |
  Mārcus ad portum cucurrit; mox Iūlia eōdem vēnit.
  Marcus lief zum Hafen; bald kam Julia an denselben Ort.
  Marcus ran to the harbour; soon Julia came to the same place.
comitari: |
  Servus puerum in lūdum euntem comitātur.
  Ein Sklave begleitet den Jungen, wenn er zur Schule geht.
  A slave accompanies the boy as he goes to school.
amplecti: |
  Aenēās umbram patris ter amplectī cōnātus est.
  Dreimal versuchte Aeneas, den Schatten seines Vaters zu umarmen.
  Three times Aeneas tried to embrace his father's ghost.
praedium: |
  Avus in praediō suō ovēs et apēs alit.
  Der Großvater hält auf seinem Landgut Schafe und Bienen.
  Grandfather keeps sheep and bees on his estate.
habitus: |
  Minerva habitum Ulixis ita mūtāvit, ut nēmō eum agnōsceret.
  Minerva veränderte das Aussehen des Odysseus so, dass niemand ihn erkannte.
  Minerva changed the appearance of Ulysses in such a way that nobody recognised him.
nota: |
  Pāstor ovēs suās notā nigrā agnōscit.
  Der Hirte erkennt seine Schafe an einem schwarzen Zeichen.
  The shepherd recognises his sheep by a black mark.
