comprehendere: |
  Mīlitēs fūrem ā Fīdō inventum comprehendērunt.
  Die Soldaten ergriffen den Dieb, der von Fidus gefunden worden war.
  The soldiers seized the thief who had been found by Fidus.
vincire: |
  Ulixēs ā sociīs vīnctus carmen dulce audīvit.
  Von seinen Gefährten gefesselt, hörte Odysseus das liebliche Lied.
  Bound by his companions, Ulysses heard the sweet song.
catena: |
  Herculēs Cerberum catēnīs vīnctum ad rēgem trāxit.
  Herkules schleppte den mit Ketten gefesselten Zerberus zum König.
  Hercules dragged Cerberus, bound with chains, to the king.
adducere: |
  Pāstor ovēs ē silvā revocātās ad rīvum addūcit.
  Der Hirte ruft die Schafe aus dem Wald zurück und führt sie an den Bach heran.
  The shepherd calls the sheep back from the wood and leads them to the stream.
incola: |
  Incolae Capuae Hannibalī portās(porta) aperuērunt.
  Die Einwohner von Capua öffneten Hannibal die Tore.
  The inhabitants of Capua opened their gates to Hannibal.
damnare: |
  Iūdex mercātōrem ā cīvibus accūsātum damnāvit.
  Der Richter verurteilte den Kaufmann, der von den Bürgern angeklagt worden war.
  The judge condemned the merchant who had been accused by the citizens.
vinculum: |
  Mūs parvus leōnem captum vinculīs līberāvit.
  Die kleine Maus befreite den gefangenen Löwen von seinen Fesseln.
  The little mouse freed the captured lion from his bonds.
amphitheatrum: |
  Amphitheātrum Capuae exstrūctum multa mīlia hominum capiēbat.
  Das in Capua errichtete Amphitheater fasste viele tausend Menschen.
  The amphitheatre built at Capua held many thousands of people.
spectaculum: |
  Iūlia spectāculō dēlectāta domī omnia mātrī nārrat.
  Von dem Schauspiel begeistert, erzählt Julia zu Hause alles ihrer Mutter.
  Delighted by the show, Julia tells her mother everything at home.
vulgus: |
  Vulgus ōrātiōne tribūnī commōtum frūmentum poposcit.
  Durch die Rede des Tribuns erregt, forderte das einfache Volk Getreide.
  Stirred up by the tribune's speech, the common people demanded grain.
permovere: |
  Pater lacrimīs fīliae permōtus Fīdō ignōvit.
  Von den Tränen seiner Tochter tief bewegt, verzieh der Vater Fidus.
  Deeply moved by his daughter's tears, the father forgave Fidus.
gemitus: |
  Medicus gemitū aegrī excitātus statim surrēxit.
  Vom Stöhnen des Kranken geweckt, stand der Arzt sofort auf.
  Woken by the sick man's groan, the doctor got up at once.
spina: |
  Iūlia spīnā laesa rosās nōn iam carpit.
  Julia ist von einem Dorn verletzt worden und pflückt keine Rosen mehr.
  Julia has been hurt by a thorn and is no longer picking roses.
extrahere: |
  Titus Fīdum ex aquā extractum tunicā suā tegit.
  Titus zieht Fidus aus dem Wasser heraus und deckt ihn mit seiner Tunika zu.
  Titus pulls Fidus out of the water and covers him with his tunic.
sanare: |
  Medicus mīlitem sagittā vulnerātum herbīs sānāvit.
  Der Arzt heilte den von einem Pfeil verwundeten Soldaten mit Kräutern.
  With herbs the doctor healed the soldier who had been wounded by an arrow.
afficere: |
  Epistula ab amīcō missa mē magnō gaudiō affēcit.
  Der Brief, den mein Freund geschickt hatte, erfüllte mich mit großer Freude.
  The letter sent by my friend filled me with great joy.
agnoscere: |
  Canis(canis) fidēlis Ulixem post vīgintī annōs statim agnōvit.
  Der treue Hund erkannte Odysseus nach zwanzig Jahren sofort wieder.
  After twenty years the faithful dog recognised Ulysses at once.
memor: |
  Fīdus, poenae memor, cāseum nōn iam attingit.
  In Erinnerung an die Strafe rührt Fidus den Käse nicht mehr an.
  Mindful of his punishment, Fidus no longer touches the cheese.
attonitus: |
  Coquus attonitus clāmat: "Ubi(ubi) est carō modo ēmpta?"
  Verblüfft ruft der Koch: "Wo ist das eben erst gekaufte Fleisch?"
  The astonished cook shouts, "Where is the meat that was bought just now?"
erga: |
  Fidēs canum ergā dominōs omnibus nōta(notus) est.
  Die Treue der Hunde gegenüber ihren Herren ist allen bekannt.
  The loyalty of dogs towards their masters is known to everyone.
natio: |
  Multae nātiōnēs ā Caesare victae obsidēs(obses) dedērunt.
  Viele Völker, die von Caesar besiegt worden waren, stellten Geiseln.
  Many nations that had been defeated by Caesar gave hostages.
diversus: |
  Frātrēs in dīversīs urbibus ēducātī dīversōs mōrēs habent.
  Die Brüder, die in verschiedenen Städten erzogen worden sind, haben verschiedene Sitten.
  The brothers, brought up in different cities, have different customs.
patrius: |
  Thēseus gladium patrium sub saxō positum invēnit.
  Theseus fand das väterliche Schwert, das unter einen Felsen gelegt worden war.
  Theseus found his father's sword, which had been placed under a rock.
universus: |
  Ūniversus populus in forum convocātus cōnsulem audiēbat.
  Das gesamte Volk war auf das Forum gerufen worden und hörte dem Konsul zu.
  The whole people had been summoned to the forum and were listening to the consul.
mundus: |
  Multī sapientēs mundum ā deīs(deus) regī crēdēbant.
  Viele Weise glaubten, dass die Welt von den Göttern gelenkt wird.
  Many wise men believed that the world was ruled by the gods.
versus: |
  Discipulī versūs ā magistrō lēctōs repetunt.
  Die Schüler wiederholen die vom Lehrer vorgelesenen Verse.
  The pupils repeat the lines read out by the teacher.
omittere: |
  Hostēs bis repulsī cōnsilium suum omīsērunt.
  Nachdem die Feinde zweimal zurückgeschlagen worden waren, gaben sie ihren Plan auf.
  After being driven back twice, the enemy gave up their plan.
ter: |
  Fīdus ter vocātus tandem ex hortō vēnit.
  Nachdem Fidus dreimal gerufen worden war, kam er endlich aus dem Garten.
  After being called three times, Fidus at last came out of the garden.
nimium: |
  Quīntus in amphitheātrō nimium clāmāvit; nunc vōce caret.
  Quintus hat im Amphitheater zu viel geschrien; jetzt hat er keine Stimme.
  Quintus shouted too much in the amphitheatre; now he has no voice.
scilicet: |
  Quis cāseum in mēnsā relictum ēdit? Fīdus scīlicet!
  Wer hat den Käse gefressen, der auf dem Tisch zurückgelassen worden war? Fidus natürlich!
  Who has eaten the cheese left on the table? Fidus, of course!
