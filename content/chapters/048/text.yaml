title: Hannibal Alpēs trānsit | Hannibal überquert die Alpen | Hannibal crosses the Alps
glosses:
  acetum:
    noun: acētum, acētī n.
    de: Essig
    en: vinegar
  perfundere:
    verb: perfundere, perfundō, perfūdī, perfūsum
    de: übergießen
    en: drench
sentences: |
  Hannibal(nom), dux Poenōrum, bellum(acc) adversus(adversus-against) Rōmānōs in Italiā gerere cōnstituerat.
  Hannibal, der Feldherr der Karthager, hatte beschlossen, den Krieg gegen die Römer in Italien zu führen.
  Hannibal, the leader of the Carthaginians, had decided to wage the war against the Romans in Italy.

  Vēre multa(acc) mīlia(acc) mīlitum gregemque elephantōrum ē castrīs(abl) ēdūxit; autumnō(abl) ex Hispāniā ad Alpēs(acc) pervēnit.
  Im Frühling führte er viele tausend Soldaten und eine Herde Elefanten aus dem Lager; im Herbst gelangte er von Spanien aus an die Alpen.
  In spring he led many thousands of soldiers and a herd of elephants out of camp; in autumn he reached the Alps from Spain.

  Mīlitēs(nom), ubi(ubi-when) montēs(acc) ingentēs(acc m) nive tegī vīdērunt, metū correptī(nom) sunt.
  Sobald die Soldaten sahen, dass die riesigen Berge von Schnee bedeckt waren, wurden sie von Furcht gepackt.
  As soon as the soldiers saw that the huge mountains were covered with snow, they were seized with fear.

  At Hannibal "Cūr terrēminī?" inquit. "Alpēs(nom) caelum(acc) nōn attingunt: ā Gallīs(abl) saepe superātae(nom) sunt, ā nōbīs(abl) quoque superābuntur."
  Doch Hannibal sagte: "Warum lasst ihr euch erschrecken? Die Alpen berühren den Himmel nicht: Von den Galliern sind sie oft überwunden worden, auch von uns werden sie überwunden werden."
  But Hannibal said, "Why are you frightened? The Alps do not touch the sky: they have often been crossed by the Gauls, and they will be crossed by us too."

  Dum agmen(nom) per angustiās dūcitur, subitō barbarī(nom) undique impetum fēcērunt.
  Während der Heereszug durch einen Engpass geführt wurde, griffen plötzlich von allen Seiten Barbaren an.
  While the column was being led through a pass, barbarians suddenly made an attack from all sides.

  Saxa(nom) dē montibus(abl) dēiciēbantur; equī(nom) clāmōre perterrēbantur et cum(cum-with) oneribus(abl) in vallem cadēbant.
  Felsbrocken wurden von den Bergen hinabgeworfen; die Pferde wurden durch das Geschrei erschreckt und stürzten mit ihren Lasten ins Tal.
  Rocks were being thrown down from the mountains; the horses were terrified by the shouting and kept falling into the valley with their loads.

  Tandem hostēs(nom) repulsī(nom) sunt, et exercitus(exercitus) novem diēbus(abl) in iugum(acc) Alpium pervēnit; illīc duōs diēs(acc) quiēvit.
  Endlich wurden die Feinde zurückgeschlagen, und das Heer gelangte in neun Tagen auf den Kamm der Alpen; dort ruhte es zwei Tage lang.
  At last the enemy were driven back, and within nine days the army reached the ridge of the Alps; there it rested for two days.

  Dux mīlitibus(dat) fessīs(dat m), quōs(qui) iam spēs(nom sg) dēficiēbat, campōs Italiae(gen) manū mōnstrāvit.
  Der Feldherr zeigte den erschöpften Soldaten, denen schon die Hoffnung ausging, mit der Hand die Ebenen Italiens.
  With his hand the leader pointed out the plains of Italy to the tired soldiers, whose hope was already failing them.

  "Hī montēs(nom)", inquit "moenia(nom) Rōmae(gen) sunt; cum(cum-when) superātī(nom) erunt, urbs in manibus(abl) nostrīs(abl f) erit."
  "Diese Berge", sagte er, "sind die Mauern Roms; wenn sie überwunden sind, wird die Stadt in unseren Händen sein."
  "These mountains," he said, "are the walls of Rome; when they have been crossed, the city will be in our hands."

  Mox autem equitēs(nom) nūntiāvērunt viam angustam ingentī(abl n) saxō(abl) clausam esse neque elephantōs prōdūcī posse.
  Bald aber meldeten Reiter, dass der schmale Weg durch einen riesigen Felsen versperrt worden sei und die Elefanten nicht weitergeführt werden könnten.
  Soon, however, horsemen reported that the narrow path had been blocked by a huge rock and that the elephants could not be led forward.

  Tum Hannibal arborēs(acc) caedī(caedere) et circum saxum(acc) incendī(incendere inf) iussit.
  Da ließ Hannibal Bäume fällen und rings um den Felsen anzünden.
  Then Hannibal ordered trees to be cut down and set on fire around the rock.

  Saxum(nom) calidum(nom) acētō(abl) perfūsum(nom) et ferrō(abl) frāctum(nom) est; ita quattuor diēbus(abl) via mūnīta(nom f) est.
  Der heiße Fels wurde mit Essig übergossen und mit Eisen zerschlagen; so wurde in vier Tagen ein Weg gebahnt.
  The hot rock was drenched with vinegar and broken up with iron; in this way a road was built within four days.

  Quīntō(quintus abl m) dēmum mēnse itineris Poenī(nom) in Italiam dēscendērunt.
  Erst im fünften Monat des Marsches stiegen die Karthager nach Italien hinab.
  Not until the fifth month of the march did the Carthaginians come down into Italy.

  Magna(nom f) pars exercitūs(gen) āmissa(nom f) erat; sed Hannibal rem perfēcerat, quam(qui) nēmō Rōmae(loc) exspectāverat.
  Ein großer Teil des Heeres war verloren gegangen; aber Hannibal hatte eine Tat vollbracht, die in Rom niemand erwartet hatte.
  A large part of the army had been lost; but Hannibal had achieved something that nobody in Rome had expected.
questions: |
  Womit macht Hannibal seinen Soldaten am Fuß der Alpen Mut? | How does Hannibal encourage his soldiers at the foot of the Alps?
  - Die Gallier werden ihnen den Weg zeigen | The Gauls will show them the way
  + Andere haben die Berge schon überquert | Others have crossed the mountains before
  - Der Schnee wird in wenigen Tagen schmelzen | The snow will melt within a few days

  Wie lange ruht das Heer auf dem Kamm der Alpen? | How long does the army rest on the ridge of the Alps?
  + Zwei Tage | Two days
  - Vier Tage | Four days
  - Neun Tage | Nine days

  Wie wird der Felsen beseitigt? | How is the rock cleared away?
  - Er wird von den Elefanten weggezogen | It is dragged away by the elephants
  - Er wird mit Baumstämmen ins Tal gerollt | It is rolled into the valley on tree trunks
  + Er wird erhitzt, begossen und zerschlagen | It is heated, drenched and broken up
