auctor: |
  Ulixēs auctor dolī fuit: eō(is) auctōre Graecī equum aedificāvērunt.
  Odysseus war der Urheber der List: Auf seinen Rat hin bauten die Griechen das Pferd.
  Ulysses was the originator of the trick: at his suggestion the Greeks built the horse.
testis: |
  Iūlia testis est: Fīdus cāseum nōn tetigit!
  Julia ist Zeugin: Fidus hat den Käse nicht angerührt!
  Julia is a witness: Fidus did not touch the cheese!
conscius: |
  Sōlā sorōre cōnsciā Mārcus mātrī dōnum parat.
  Marcus bereitet ein Geschenk für die Mutter vor; nur seine Schwester ist eingeweiht.
  With only his sister in the know, Marcus is preparing a present for his mother.
regnare: |
  Numā rēgnante Rōmānī nūllum bellum gessērunt.
  Solange Numa herrschte, führten die Römer keinen Krieg.
  While Numa reigned, the Romans waged no war.
colloquium: |
  Caesare auctōre prīncipēs Gallōrum ad colloquium convēnērunt.
  Auf Caesars Veranlassung kamen die führenden Männer der Gallier zu einem Gespräch zusammen.
  At Caesar's suggestion, the chiefs of the Gauls met for a talk.
pedes: |
  Tribūnō duce peditēs collem ascendērunt.
  Unter der Führung des Tribuns erstiegen die Fußsoldaten den Hügel.
  Led by the tribune, the foot soldiers climbed the hill.
instruere: |
  Prīmā lūce cōnsul legiōnēs ante castra īnstrūxit.
  Bei Tagesanbruch stellte der Konsul die Legionen vor dem Lager auf.
  At dawn the consul drew up the legions in front of the camp.
dexter: |
  Intrā(intrare) dextrō pede, hospes; id bonum(bonus) ōmen est!
  Tritt mit dem rechten Fuß ein, Gast; das ist ein gutes Vorzeichen!
  Enter with your right foot, guest; that is a good omen!
sinister: |
  Mīles Rōmānus scūtum manū sinistrā tenet.
  Ein römischer Soldat hält den Schild mit der linken Hand.
  A Roman soldier holds his shield in his left hand.
latus-side: |
  Mārcus aeger est, neque Fīdus ā latere eius discēdit.
  Marcus ist krank, und Fidus weicht nicht von seiner Seite.
  Marcus is ill, and Fidus does not leave his side.
tuba: |
  Tubā canente mīlitēs ē somnō excitantur.
  Wenn die Trompete ertönt, werden die Soldaten aus dem Schlaf geweckt.
  When the trumpet sounds, the soldiers are roused from sleep.
galea: |
  Mīlite ignārō mūs in galeā dormit.
  Ohne Wissen des Soldaten schläft eine Maus im Helm.
  Without the soldier knowing, a mouse is sleeping in the helmet.
confligere: |
  Duo exercitūs in valle angustā cōnflīxērunt.
  Die zwei Heere stießen in einem engen Tal zusammen.
  The two armies clashed in a narrow valley.
dimicare: |
  Spartacō duce servī(servus) prō lībertāte dīmicāvērunt.
  Unter der Führung des Spartacus kämpften die Sklaven für die Freiheit.
  Under the leadership of Spartacus, the slaves fought for freedom.
protinus: |
  Coquō absente Fīdus prōtinus ad mēnsam currit.
  Wenn der Koch nicht da ist, läuft Fidus sofort zum Tisch.
  When the cook is away, Fidus immediately runs to the table.
fugare: |
  Camillō dictātōre Rōmānī Gallōs fugāvērunt.
  Als Camillus Diktator war, schlugen die Römer die Gallier in die Flucht.
  When Camillus was dictator, the Romans put the Gauls to flight.
recedere: |
  Ānsere īnstante Fīdus paulātim recēdit.
  Weil die Gans herandrängt, weicht Fidus nach und nach zurück.
  As the goose presses forward, Fidus gradually draws back.
vallum: |
  Lēgātō auctōre mīlitēs castra vāllō fossāque mūnīvērunt.
  Auf Veranlassung des Legaten befestigten die Soldaten das Lager mit Wall und Graben.
  On the legate's advice, the soldiers fortified the camp with a rampart and a ditch.
turris: |
  Cūstōs in turrī stāns nāvēs advenientēs numerat.
  Der Wächter steht auf dem Turm und zählt die ankommenden Schiffe.
  Standing on the tower, the guard counts the ships as they arrive.
ultra: |
  Mātre invītā(invitus) puerī ultrā flūmen lūdunt.
  Gegen den Willen der Mutter spielen die Jungen jenseits des Flusses.
  Against their mother's wishes, the boys are playing beyond the river.
triumphus: |
  Tōtā urbe spectante rēgēs captī in triumphō dūcēbantur.
  Vor den Augen der ganzen Stadt wurden gefangene Könige im Triumphzug mitgeführt.
  With the whole city watching, captured kings were led in the triumphal procession.
triumphare: |
  Gallīs victīs Caesar Rōmae triumphāvit.
  Nach dem Sieg über die Gallier feierte Caesar in Rom einen Triumph.
  After defeating the Gauls, Caesar celebrated a triumph in Rome.
eligere: |
  Mātre auctōre Iūlia ē multīs tunicīs albam ēlēgit.
  Auf den Rat der Mutter hin wählte Julia aus vielen Tuniken eine weiße aus.
  On her mother's advice, Julia chose a white tunic from among many.
ultro: |
  Quīntus senem onus grave portantem ultrō adiūvit.
  Quintus half von sich aus einem alten Mann, der eine schwere Last trug.
  Unasked, Quintus helped an old man who was carrying a heavy load.
crudelitas: |
  Brūtō auctōre Rōmānī rēgem propter crūdēlitātem expulērunt.
  Auf Veranlassung des Brutus vertrieben die Römer den König wegen seiner Grausamkeit.
  At Brutus's urging, the Romans drove out the king because of his cruelty.
infestus: |
  Iūnō Trōiānīs īnfēsta Aenēam diū per maria agitāvit.
  Juno, die den Trojanern feindlich gesinnt war, trieb Aeneas lange über die Meere.
  Juno, who was hostile to the Trojans, drove Aeneas over the seas for a long time.
prospicere: |
  Iūlia ē lītore prōspicit, sed nāvem patris nōndum videt.
  Julia hält vom Strand aus Ausschau, aber sie sieht das Schiff des Vaters noch nicht.
  Julia looks out from the shore, but she does not yet see her father's ship.
domesticus: |
  Cornēliā absente Syra omnia negōtia domestica cūrat.
  In Cornelias Abwesenheit kümmert sich Syra um alle häuslichen Aufgaben.
  In Cornelia's absence, Syra takes care of all the domestic tasks.
quadraginta: |
  Ventō secundō quadrāgintā nāvēs ē portū exiērunt.
  Bei günstigem Wind liefen vierzig Schiffe aus dem Hafen aus.
  With a favourable wind, forty ships left the harbour.
quinquaginta: |
  Titō duce ūnō diē quīnquāgintā mīlia passuum nāvigāvimus.
  Unter der Führung von Titus segelten wir an einem einzigen Tag fünfzig Meilen.
  With Titus as our guide, we sailed fifty miles in a single day.
