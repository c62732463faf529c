omnis: |
  Nōn omnēs viae Rōmam dūcunt.
  Nicht alle Wege führen nach Rom.
  Not all roads lead to Rome.
fortis: |
  Fīdus canis fortis est, sed aquam frīgidam timet.
  Fidus ist ein tapferer Hund, aber er fürchtet kaltes Wasser.
  Fidus is a brave dog, but he is afraid of cold water.
pons: |
  Mīlitēs Caesaris in flūmine lātō pontem fēcērunt.
  Caesars Soldaten bauten eine Brücke über den breiten Fluss.
  Caesar's soldiers built a bridge over the wide river.
rumpere: |
  Vīs undārum pontem ligneum rūpit.
  Die Gewalt der Wellen zerbrach die hölzerne Brücke.
  The force of the waves broke the wooden bridge.
consul: |
  Omnēs cīvēs cōnsulibus pārēre dēbent.
  Alle Bürger müssen den Konsuln gehorchen.
  All citizens must obey the consuls.
gravis: |
  Dāvus mēnsam gravem in hortum portat.
  Davus trägt den schweren Tisch in den Garten.
  Davus carries the heavy table into the garden.
brevis: |
  Aestāte noctēs brevēs sunt.
  Im Sommer sind die Nächte kurz.
  In summer the nights are short.
epistula: |
  Iūlia ad amīcam epistulam brevem mīsit.
  Julia hat ihrer Freundin einen kurzen Brief geschickt.
  Julia has sent a short letter to her friend.
sustinere: |
  Arbor alta vim ventōrum diū sustinuit.
  Der hohe Baum hielt die Gewalt der Winde lange aus.
  The tall tree withstood the force of the winds for a long time.
crimen: |
  Iūdex mercātōrem dē crīmine gravī interrogat.
  Der Richter befragt den Kaufmann zu einem schweren Vorwurf.
  The judge questions the merchant about a serious charge.
acer: |
  Aquila oculīs ācribus praedam quaerit.
  Der Adler sucht mit scharfen Augen nach Beute.
  The eagle looks for prey with its sharp eyes.
celer: |
  Testūdō tarda leporem celerem vīcit.
  Die langsame Schildkröte besiegte den schnellen Hasen.
  The slow tortoise beat the quick hare.
auris: |
  Aurēs leporis longae sunt, aurēs leōnis brevēs.
  Die Ohren des Hasen sind lang, die Ohren des Löwen kurz.
  The hare's ears are long, the lion's ears short.
adulescens: |
  Adulēscentēs fortēs in campō corpora exercent.
  Starke junge Männer trainieren auf dem Feld ihre Körper.
  Strong young men are training their bodies on the field.
praestare: |
  Herculēs omnibus hominibus virtūte praestābat.
  Herkules übertraf alle Menschen an Tapferkeit.
  Hercules surpassed all men in courage.
ingens: |
  Graecī equum ingentem in lītore relīquērunt.
  Die Griechen ließen ein riesiges Pferd am Strand zurück.
  The Greeks left a huge horse behind on the shore.
felix: |
  Fīdus fēlīx est, quia os ingēns invēnit.
  Fidus ist glücklich, weil er einen riesigen Knochen gefunden hat.
  Fidus is happy because he has found a huge bone.
audax: |
  Ulixēs cōnsiliō audācī sociōs servāvit.
  Odysseus rettete seine Gefährten durch einen kühnen Plan.
  Ulysses saved his companions with a bold plan.
circum: |
  Fīdus circum mēnsam currit et carnem poscit.
  Fidus läuft um den Tisch herum und fordert Fleisch.
  Fidus runs around the table and demands meat.
prohibere: |
  Canēs ācrēs lupum ab ovibus prohibent.
  Scharfe Hunde halten den Wolf von den Schafen fern.
  Fierce dogs keep the wolf away from the sheep.
facilis: |
  Labōrēs Herculis facilēs nōn erant.
  Die Arbeiten des Herkules waren nicht leicht.
  The labours of Hercules were not easy.
difficilis: |
  Difficile est Fīdum ā cibō prohibēre.
  Es ist schwierig, Fidus vom Futter fernzuhalten.
  It is difficult to keep Fidus away from food.
lingua: |
  Multī adulēscentēs Rōmānī linguam Graecam discēbant.
  Viele junge Römer lernten die griechische Sprache.
  Many young Romans used to learn the Greek language.
similis: |
  Multī canēs lupō similēs sunt, Fīdus autem agnō.
  Viele Hunde sind einem Wolf ähnlich, Fidus aber einem Lamm.
  Many dogs are similar to a wolf, but Fidus to a lamb.
desinere: |
  Dēsine lātrāre, Fīde! Omnēs iam dormiunt.
  Hör auf zu bellen, Fidus! Alle schlafen schon.
  Stop barking, Fidus! Everyone is already asleep.
nobilis: |
  Fīliī virōrum nōbilium saepe magistrōs Graecōs habēbant.
  Die Söhne vornehmer Männer hatten oft griechische Lehrer.
  The sons of noble men often had Greek teachers.
incolumis: |
  Omnēs nautae incolumēs domum rediērunt.
  Alle Seeleute kehrten unversehrt nach Hause zurück.
  All the sailors returned home unharmed.
ops: |
  Nautae in perīculō gravī opem ā Neptūnō petunt.
  In ernster Gefahr erbitten die Seeleute Hilfe von Neptun.
  In serious danger, sailors ask Neptune for help.
carere: |
  Homō, quī(qui) amīcīs(amicus) caret, fēlīx nōn est.
  Ein Mensch, der keine Freunde hat, ist nicht glücklich.
  A person who lacks friends is not happy.
parere-bear: |
  Ovis nostra heri agnōs geminōs peperit.
  Unser Schaf hat gestern Zwillingslämmer zur Welt gebracht.
  Our sheep gave birth to twin lambs yesterday.
