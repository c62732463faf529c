nos: |
  Nōs in lūdō labōrāmus, Fīdus autem in hortō lūdit.
  Wir arbeiten in der Schule, Fidus aber spielt im Garten.
  We are working at school, but Fidus is playing in the garden.
vos: |
  Cūr vōs sedētis, dum ego aquam portō?
  Warum sitzt ihr da, während ich Wasser trage?
  Why are you sitting down while I am carrying water?
posse: |
  Fīdus legere nōn potest, sed bene lātrat.
  Fidus kann nicht lesen, aber er bellt gut.
  Fidus is not able to read, but he barks well.
leo: |
  Bēstiae leōnī pārent, quia rēx est.
  Die Tiere gehorchen dem Löwen, weil er der König ist.
  The animals obey the lion because he is the king.
mus: |
  Mūrēs frūmentum agricolae edunt.
  Die Mäuse fressen das Getreide des Bauern.
  The mice are eating the farmer's grain.

laqueus: |
  Virī laqueōs pōnunt, quod lupum capere cupiunt.
  Die Männer legen Schlingen, weil sie den Wolf fangen wollen.
  The men set snares because they want to catch the wolf.
liberare: |
  Herculēs hominēs ē multīs perīculīs līberat.
  Herkules befreit die Menschen aus vielen Gefahren.
  Hercules frees people from many dangers.
excitare: |
  Cūr mē excitās, Fīde? Dormīre cupiō!
  Warum weckst du mich, Fidus? Ich will schlafen!
  Why are you waking me, Fidus? I want to sleep!
timor: |
  Tēcum sine timōre per silvam ambulō.
  Mit dir gehe ich ohne Furcht durch den Wald.
  With you I walk through the wood without fear.
at: |
  Tū magnus es, at ego bene currere possum.
  Du bist groß, aber ich kann gut laufen.
  You are big, but I can run well.

dimittere: |
  Tandem magister nōs dīmittit, et in campum currimus.
  Endlich lässt uns der Lehrer gehen, und wir laufen aufs Feld.
  At last the teacher lets us go, and we run into the field.
promittere: |
  Pater mihi catulum prōmittit.
  Der Vater verspricht mir einen Welpen.
  My father promises me a puppy.
reddere: |
  Redde mihi librum meum, Fīde!
  Gib mir mein Buch zurück, Fidus!
  Give me back my book, Fidus!
salus: |
  Nautae Neptūnō prō salūte grātiās agunt.
  Die Seeleute danken Neptun für ihre Rettung.
  The sailors thank Neptune for their safety.
nisi: |
  Nisi tacētis, vōbīs fābulam nārrāre nōn possum.
  Wenn ihr nicht still seid, kann ich euch die Geschichte nicht erzählen.
  Unless you are quiet, I cannot tell you the story.

poeta: |
  Poēta nōbīs dē rēgibus et dē amōre cantat.
  Der Dichter singt für uns von Königen und von der Liebe.
  The poet sings to us of kings and of love.
delphinus: |
  Delphīnī prope nāviculam in undīs lūdunt.
  Delfine spielen nahe beim Boot in den Wellen.
  Dolphins are playing in the waves near the boat.
iacere-throw: |
  Hominēs nummōs in aquam iaciunt et ā deā auxilium petunt.
  Die Menschen werfen Münzen ins Wasser und bitten die Göttin um Hilfe.
  People throw coins into the water and ask the goddess for help.
tergum: |
  Eurōpa in tergō taurī sedet.
  Europa sitzt auf dem Rücken des Stiers.
  Europa is sitting on the bull's back.
quamquam: |
  Tē amō, Fīde, quamquam cēnam meam edis.
  Ich liebe dich, Fidus, obwohl du mein Essen frisst.
  I love you, Fidus, although you eat my dinner.

miles: |
  Bene dormīre possumus, quia mīlitēs portās(porta) cūstōdiunt.
  Wir können gut schlafen, weil Soldaten die Tore bewachen.
  We can sleep well because soldiers are guarding the gates.
vincere: |
  Sine dolō mē vincere nōn potes, frāter!
  Ohne eine List kannst du mich nicht besiegen, Bruder!
  You cannot defeat me without a trick, brother!
interficere: |
  Herculēs diū cum leōne pugnat tandemque bēstiam interficit.
  Herkules kämpft lange mit dem Löwen und tötet das Tier schließlich.
  Hercules fights with the lion for a long time and at last kills the beast.
aurum: |
  Rēx Midās aurum neque edere neque bibere potest.
  König Midas kann Gold weder essen noch trinken.
  King Midas can neither eat nor drink gold.
certe: |
  Certē mē audīs, Fīde; cūr nōn venīs?
  Sicherlich hörst du mich, Fidus; warum kommst du nicht?
  You certainly hear me, Fidus; why do you not come?
