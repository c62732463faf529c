forum: |
  Mārcus et Iūlia per viās in forum properant.
  Marcus und Julia eilen durch die Straßen auf den Marktplatz.
  Marcus and Julia hurry through the streets into the forum.
templum: |
  Catulī templum nōn intrant.
  Welpen betreten den Tempel nicht.
  Puppies do not enter the temple.
spectare: |
  Nautae ambulant et templa spectant.
  Die Seeleute gehen spazieren und betrachten die Tempel.
  The sailors stroll about and look at the temples.
ibi: |
  Iūlia forum amat: ibi amīcās videt.
  Julia mag den Marktplatz: Dort sieht sie ihre Freundinnen.
  Julia likes the forum: there she sees her friends.
stare: |
  Dominī sedent, servī stant.
  Die Herren sitzen, die Sklaven stehen.
  The masters sit; the slaves stand.
puer: |
  Puer ad portam stat et equōs spectat.
  Ein Junge steht am Tor und betrachtet die Pferde.
  A boy stands at the gate and watches the horses.
vir: |
  Virī et fēminae ad templum properant.
  Männer und Frauen eilen zum Tempel.
  Men and women are hurrying to the temple.
vocare: |
  Mārcus Fīdum vocat, sed catulus nōn properat.
  Marcus ruft Fidus, aber der Welpe beeilt sich nicht.
  Marcus calls Fidus, but the puppy does not hurry.
etiam: |
  Puerī rīdent; etiam virī rīdent.
  Die Jungen lachen; auch die Männer lachen.
  The boys are laughing; the men are also laughing.
tum: |
  Cornēlia templum spectat, tum intrat.
  Cornelia betrachtet den Tempel, dann tritt sie ein.
  Cornelia looks at the temple, then she goes in.
donum: |
  Nautae dōna in templum portant.
  Die Seeleute bringen Geschenke in den Tempel.
  The sailors carry gifts into the temple.
tenere: |
  Equus timet, sed Dāvus equum tenet.
  Das Pferd hat Angst, aber Davus hält das Pferd fest.
  The horse is afraid, but Davus holds the horse.
magister: |
  Magister intrat, et puerī tacent.
  Der Lehrer tritt ein, und die Jungen schweigen.
  The teacher comes in, and the boys are silent.
liber-book: |
  Quīntus dōnum spectat: liber est!
  Quintus betrachtet das Geschenk: Es ist ein Buch!
  Quintus looks at the gift: it is a book!
laudare: |
  Fīdus sedet et tacet; Iūlia catulum laudat.
  Fidus sitzt und ist still; Julia lobt den Welpen.
  Fidus sits and is quiet; Julia praises the puppy.
oppidum: |
  Brundisium oppidum est: portās et forum et templa habet.
  Brundisium ist eine Stadt: Es hat Tore, einen Marktplatz und Tempel.
  Brundisium is a town: it has gates, a forum and temples.
ager: |
  Servī aquam in agrōs portant.
  Die Sklaven tragen Wasser auf die Äcker.
  The slaves carry water into the fields.
lupus: |
  Etiam virī lupum timent.
  Sogar die Männer fürchten den Wolf.
  Even the men are afraid of the wolf.
agnus: |
  Puella agnum tenet, lupus agnum spectat.
  Das Mädchen hält das Lamm, der Wolf betrachtet das Lamm.
  The girl holds the lamb; the wolf watches the lamb.
subito: |
  Subitō Fīdus lātrat: lupum videt!
  Plötzlich bellt Fidus: Er sieht einen Wolf!
  Suddenly Fidus barks: he sees a wolf!
