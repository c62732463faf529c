occasio: |
  Fīdus nūllam occāsiōnem edendī omittit.
  Fidus lässt keine Gelegenheit zum Fressen aus.
  Fidus misses no opportunity of eating.
facultas: |
  Nātūra avibus facultātem volandī dedit.
  Die Natur hat den Vögeln die Fähigkeit zu fliegen gegeben.
  Nature has given birds the ability to fly.
studiosus: |
  Iūlia tam studiōsa discendī est, ut etiam noctū legat.
  Julia ist so eifrig bemüht zu lernen, dass sie sogar nachts liest.
  Julia is so eager to learn that she even reads at night.
pronuntiare: |
  Poēta surrēxit et carmen novum magnā vōce prōnūntiāvit.
  Der Dichter stand auf und trug mit lauter Stimme ein neues Gedicht vor.
  The poet stood up and recited a new poem in a loud voice.
meditari: |
  Philosophus meditandī causā in hortum abiit.
  Der Philosoph ging in den Garten, um nachzudenken.
  The philosopher went off into the garden in order to reflect.
aptus: |
  Hic lacus ad natandum aptus est, ille nimis frīgidus.
  Dieser See ist zum Schwimmen geeignet, jener ist zu kalt.
  This lake is suitable for swimming; that one is too cold.
schola: |
  Puerī discendī causā in scholam eunt, Fīdus dormiendī causā.
  Die Jungen gehen in die Schule, um zu lernen, Fidus, um zu schlafen.
  The boys go to school in order to learn, Fidus in order to sleep.
magistra: |
  Magistra puellās artem texendī docet.
  Die Lehrerin lehrt die Mädchen die Kunst des Webens.
  The teacher is teaching the girls the art of weaving.
corrigere: |
  Magister bonus errōrēs nōn clāmandō, sed explicandō corrigit.
  Ein guter Lehrer verbessert Fehler nicht durch Schreien, sondern durch Erklären.
  A good teacher corrects mistakes not by shouting but by explaining.
diligentia: |
  In scrībendō maiōrem dīligentiam adhibē, Mārce!
  Wende beim Schreiben größere Sorgfalt an, Marcus!
  Use greater care in writing, Marcus!
eloquentia: |
  Cicerō cēterōs ōrātōrēs ēloquentiā superābat.
  Cicero übertraf die übrigen Redner an Beredsamkeit.
  Cicero surpassed the other orators in eloquence.
exercitatio: |
  Nēmō artem dīcendī sine(sine) exercitātiōne discit.
  Niemand lernt die Kunst des Redens ohne Übung.
  Nobody learns the art of speaking without practice.
assiduus: |
  Propter imbrēs assiduōs nūlla erat occāsiō exeundī.
  Wegen der ständigen Regenfälle gab es keine Gelegenheit hinauszugehen.
  Because of the constant showers there was no chance of going out.
contio: |
  Tribūnus in cōntiōne fīnem loquendī nōn faciēbat.
  Der Tribun hörte in der Volksversammlung nicht auf zu reden.
  In the assembly the tribune would not stop talking.
exaudire: |
  In tantō strepitū nēmō vōcem ōrātōris exaudīre poterat.
  In so großem Lärm konnte niemand die Stimme des Redners deutlich hören.
  In such a din nobody could hear the speaker's voice clearly.
disertus: |
  Nēmō tacendō disertus fit(fieri).
  Niemand wird durch Schweigen redegewandt.
  Nobody becomes eloquent by keeping silent.
auditor: |
  Poēta nimis diū recitandō audītōrēs fatīgāvit.
  Der Dichter ermüdete seine Zuhörer, indem er zu lange vorlas.
  The poet tired his listeners by reciting for too long.
spiritus: |
  Mārcus sub aquā spīritum diū retinēre potest.
  Marcus kann unter Wasser lange den Atem anhalten.
  Marcus can hold his breath for a long time under water.
exanimare: |
  Longus cursus nūntium ita exanimāverat, ut loquī nōn posset.
  Der lange Lauf hatte den Boten so außer Atem gebracht, dass er nicht sprechen konnte.
  The long run had made the messenger so breathless that he could not speak.
merito: |
  Fīdus meritō laudātur, nam lātrandō fūrem fugāvit.
  Fidus wird mit Recht gelobt, denn er hat durch Bellen einen Dieb vertrieben.
  Fidus is deservedly praised, for he has driven off a thief by barking.
comoedia: |
  Cōmoediae Plautī multās causās rīdendī praebent.
  Die Komödien des Plautus bieten viele Gründe zum Lachen.
  The comedies of Plautus offer many reasons for laughing.
peragere: |
  Opus perēgimus; nunc tempus quiēscendī est.
  Wir haben das Werk vollendet; jetzt ist es Zeit zum Ausruhen.
  We have completed the work; now it is time to rest.
industria: |
  Industria sorōris etiam Mārcum ad discendum incitat.
  Der Fleiß seiner Schwester spornt auch Marcus zum Lernen an.
  His sister's hard work spurs Marcus on to learn as well.
patientia: |
  Ad docendum magna patientia necessāria est.
  Zum Unterrichten ist viel Geduld nötig.
  Great patience is necessary for teaching.
exoriri: |
  Cum(cum-when) catulus in scaenam cucurrisset, ingēns clāmor exortus est.
  Als der Welpe auf die Bühne gelaufen war, erhob sich ein gewaltiges Geschrei.
  When the puppy had run onto the stage, a huge shout arose.
doctrina: |
  Legendō et audiendō doctrīnam nostram augēmus.
  Durch Lesen und Zuhören erweitern wir unsere Bildung.
  By reading and listening we increase our learning.
pascere: |
  Pāstor ovēs in colle pāscit et canendō sē dēlectat.
  Der Hirte weidet die Schafe auf dem Hügel und vergnügt sich mit Singen.
  The shepherd grazes his sheep on the hill and amuses himself by singing.
illinc: |
  Ascende ad templum Iovis! Illinc tōtam Tarracīnam vidēbis.
  Steig zum Tempel Jupiters hinauf! Von dort wirst du ganz Tarracina sehen.
  Climb up to the temple of Jupiter! From there you will see the whole of Tarracina.
ebrius: |
  Cyclōps ēbrius dormiēbat, Ulixēs autem dē fugiendō cōgitābat.
  Der Kyklop schlief betrunken, Odysseus aber dachte ans Fliehen.
  The Cyclops was drunk and asleep, but Ulysses was thinking about escaping.
impendere: |
  Tempestās nōbīs impendet: tempus est domum redeundī.
  Uns droht ein Unwetter: Es ist Zeit, nach Hause zurückzukehren.
  A storm is threatening us: it is time to return home.
