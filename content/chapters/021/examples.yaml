regere: |
  Rōmulus populum Rōmānum diū rēxit.
  Romulus regierte das römische Volk lange Zeit.
  Romulus ruled the Roman people for a long time.
augere: |
  Rōmānī imperium multīs victōriīs auxērunt.
  Die Römer vergrößerten ihr Reich durch viele Siege.
  The Romans enlarged their empire by many victories.
dux: |
  Dux mīlitēs per silvam ad oppidum dūxit.
  Der Anführer führte die Soldaten durch den Wald zur Stadt.
  The leader took the soldiers through the wood to the town.
lex: |
  Rōmānī lēgēs in tabulīs scrīpsērunt et in forō posuērunt.
  Die Römer schrieben ihre Gesetze auf Tafeln und stellten sie auf dem Forum auf.
  The Romans wrote their laws on tablets and set them up in the forum.
patria: |
  Aenēās patriam relīquit et in Italiam vēnit.
  Aeneas verließ seine Heimat und kam nach Italien.
  Aeneas left his homeland and came to Italy.
claudere: |
  Cūr portam nōn clausistī? Fīdus in viam fūgit!
  Warum hast du das Tor nicht geschlossen? Fidus ist auf die Straße entwischt!
  Why did you not close the gate? Fidus has run away into the street!
murus: |
  Fīdus corvum in mūrō cōnspexit et lātrāvit.
  Fidus erblickte einen Raben auf der Mauer und bellte.
  Fidus caught sight of a raven on the wall and barked.
aedificare: |
  Mārcus et Iūlia catulō parvam casam aedificāvērunt.
  Marcus und Julia haben dem Welpen eine kleine Hütte gebaut.
  Marcus and Julia have built a little hut for the puppy.
condere: |
  Deī Aenēam oppidum novum condere iussērunt.
  Die Götter befahlen Aeneas, eine neue Stadt zu gründen.
  The gods ordered Aeneas to found a new town.
nondum: |
  Librum tuum accēpī, sed nōndum lēgī(legere).
  Ich habe dein Buch bekommen, aber noch nicht gelesen.
  I have received your book but have not yet read it.
cedere: |
  Taurus accessit, sed Fīdus nōn cessit.
  Der Stier kam heran, aber Fidus wich nicht.
  The bull approached, but Fidus did not give way.
ardere: |
  Postquam Graecī Trōiam cēpērunt, etiam templa ārsērunt.
  Nachdem die Griechen Troja erobert hatten, brannten sogar die Tempel.
  After the Greeks had captured Troy, even the temples burned.
bellum: |
  Multī agricolae in bellō agrōs āmīsērunt.
  Viele Bauern verloren im Krieg ihre Felder.
  Many farmers lost their fields in the war.
arma: |
  Mīlitēs arma cēpērunt et ad portam prōcessērunt.
  Die Soldaten griffen zu den Waffen und rückten zum Tor vor.
  The soldiers took up their weapons and advanced to the gate.
primo: |
  Fīdus prīmō(primo) aquam timuit, posteā in rīvō lūsit.
  Zuerst hatte Fidus Angst vor dem Wasser, später spielte er im Bach.
  At first Fidus was afraid of the water; later he played in the stream.
frangere: |
  Quis pōculum frēgit? Mārcus tacet, Fīdus sub mēnsā iacet.
  Wer hat den Becher zerbrochen? Marcus schweigt, Fidus liegt unter dem Tisch.
  Who has broken the cup? Marcus is silent; Fidus is lying under the table.
iuvare: |
  Grātiās vōbīs agō, quod mē iūvistis.
  Ich danke euch, dass ihr mich unterstützt habt.
  I thank you because you have helped me.
gladius: |
  Mīles clāmōrem audīvit, surrēxit, gladium sūmpsit.
  Der Soldat hörte Geschrei, stand auf und nahm sein Schwert.
  The soldier heard shouting, got up and took his sword.
tantus: |
  Tantam testūdinem numquam vīdī!
  Eine so große Schildkröte habe ich noch nie gesehen!
  I have never seen so big a tortoise!
quantus: |
  Quantus est catulus tuus? Num lupōs terret?
  Wie groß ist dein Welpe? Erschreckt er etwa Wölfe?
  How big is your puppy? Surely he does not frighten wolves?
convenire: |
  Heri cūnctī agricolae in forum convēnērunt.
  Gestern kamen alle Bauern auf dem Marktplatz zusammen.
  Yesterday all the farmers came together in the marketplace.
persuadere: |
  Iūlia patrī persuāsit: nunc Fīdō in vīllā dormīre licet.
  Julia hat ihren Vater überzeugt: Jetzt darf Fidus im Landhaus schlafen.
  Julia has convinced her father: now Fidus is allowed to sleep in the villa.
signum: |
  Deī Rōmulō signum dē caelō mīsērunt.
  Die Götter schickten Romulus ein Zeichen vom Himmel.
  The gods sent Romulus a sign from the sky.
aquila: |
  Aquila leporem vīdit, sed eum nōn cēpit.
  Der Adler sah den Hasen, aber er fing ihn nicht.
  The eagle saw the hare but did not catch it.
mortuus: |
  Cornēlia sub mēnsā mūrem mortuum invēnit.
  Cornelia hat unter dem Tisch eine tote Maus gefunden.
  Cornelia found a dead mouse under the table.
