pellere: |
  Canēs pāstōris lupum ex agrīs pepulērunt.
  Die Hunde des Hirten vertrieben den Wolf von den Feldern.
  The shepherd's dogs drove the wolf out of the fields.
tangere: |
  Fīdus testūdinem pede tetigit et statim fūgit.
  Fidus berührte die Schildkröte mit der Pfote und floh sofort.
  Fidus touched the tortoise with his paw and ran away at once.
telum: |
  Multa tēla dē mūrō in mīlitēs cecidērunt.
  Viele Geschosse fielen von der Mauer auf die Soldaten herab.
  Many missiles fell from the wall onto the soldiers.
proelium: |
  Cōnstat Hannibalem multīs proeliīs Rōmānōs vīcisse.
  Es ist bekannt, dass Hannibal die Römer in vielen Schlachten besiegt hat.
  It is well known that Hannibal defeated the Romans in many battles.
fuga: |
  Lepus canēs vīdit et fugā salūtem petīvit.
  Der Hase sah die Hunde und suchte Rettung in der Flucht.
  The hare saw the dogs and sought safety in flight.
defendere: |
  Fīdus cāseum ā mūribus dēfendit; deinde eum ēdit.
  Fidus verteidigte den Käse gegen die Mäuse; dann fraß er ihn.
  Fidus defended the cheese from the mice; then he ate it.
resistere: |
  Trōiānī Graecīs diū restitērunt.
  Die Trojaner leisteten den Griechen lange Widerstand.
  The Trojans resisted the Greeks for a long time.
castra: |
  Dux audīvit Gallōs prope rīvum castra posuisse.
  Der Feldherr hörte, dass die Gallier nahe am Bach ihr Lager aufgeschlagen hatten.
  The general heard that the Gauls had pitched camp near the stream.
socius: |
  Poēta nārrat Ulixem cūnctōs sociōs āmīsisse.
  Der Dichter erzählt, dass Odysseus alle Gefährten verloren hat.
  The poet relates that Ulysses lost all his companions.
simul: |
  Cūnctī simul respondērunt; itaque magister nihil intellēxit.
  Alle antworteten gleichzeitig; deshalb verstand der Lehrer nichts.
  Everyone answered at the same time, and so the teacher understood nothing.
poscere: |
  Gallī ā Rōmānīs aurum poposcērunt.
  Die Gallier forderten von den Römern Gold.
  The Gauls demanded gold from the Romans.
parcere: |
  Leō mūrī(mus) pepercit eumque dīmīsit.
  Der Löwe verschonte die Maus und ließ sie gehen.
  The lion spared the mouse and let it go.
pax: |
  Populus gaudet rēgēs tandem pācem fēcisse.
  Das Volk freut sich, dass die Könige endlich Frieden geschlossen haben.
  The people are glad that the kings have at last made peace.
inimicus: |
  Scīmus Caesarem multīs inimīcīs pepercisse.
  Wir wissen, dass Caesar viele Feinde verschont hat.
  We know that Caesar spared many enemies.
iniuria: |
  Lupus agnō iniūriam fēcit: agnus enim aquam nōn turbāvit.
  Der Wolf hat dem Lamm ein Unrecht angetan: Das Lamm hat nämlich das Wasser nicht getrübt.
  The wolf did the lamb a wrong, for the lamb did not stir up the water.
accidere: |
  Quid heri accidit? Cūr in lūdum nōn vēnistī?
  Was ist gestern geschehen? Warum bist du nicht in die Schule gekommen?
  What happened yesterday? Why did you not come to school?
constituere: |
  Mārcus et Iūlia Fīdum litterās docēre cōnstituērunt.
  Marcus und Julia haben beschlossen, Fidus die Buchstaben beizubringen.
  Marcus and Julia have decided to teach Fidus his letters.
nuntius: |
  Nūntius in forum cucurrit et clāmāvit: "Vīcimus!"
  Der Bote lief auf das Forum und rief: "Wir haben gesiegt!"
  The messenger ran into the forum and shouted, "We have won!"
maritus: |
  Cornēlia marītō librum novum dedit.
  Cornelia gab ihrem Ehemann ein neues Buch.
  Cornelia gave her husband a new book.
denique: |
  Fīdus cucurrit, lūsit, bibit; dēnique sub mēnsā dormīvit.
  Fidus rannte, spielte und trank; schließlich schlief er unter dem Tisch.
  Fidus ran, played and drank; finally he slept under the table.
ascendere: |
  Puerī in arborem ascendērunt, Fīdus sub eā mānsit.
  Die Jungen stiegen auf den Baum hinauf, Fidus blieb darunter.
  The boys climbed the tree; Fidus stayed under it.
vertere: |
  Nautae nāviculam vertērunt et ad īnsulam contendērunt.
  Die Seeleute wendeten das Boot und eilten zur Insel.
  The sailors turned the boat and hurried towards the island.
occidere-kill: |
  Poētae trādunt Rōmulum frātrem occīdisse.
  Die Dichter überliefern, dass Romulus seinen Bruder getötet hat.
  The poets record that Romulus killed his brother.
pugna: |
  Post longam pugnam Fīdus coquō carnem reddidit.
  Nach langem Kampf gab Fidus dem Koch das Fleisch zurück.
  After a long fight Fidus gave the meat back to the cook.
medius: |
  Taurus diū in mediā viā stetit.
  Der Stier stand lange mitten auf der Straße.
  The bull stood in the middle of the road for a long time.
