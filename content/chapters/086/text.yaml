title: Diogenēs et Alexander | Diogenes und Alexander | Diogenes and Alexander
sentences: |
  Diogenēs(nom), philosophus magnī(gen n) ingeniī, Corinthī(loc) in dōliō habitāvisse dīcitur.
  Diogenes, ein Philosoph von großer Begabung, soll in Korinth in einem Fass gewohnt haben.
  Diogenes, a philosopher of great talent, is said to have lived in a large jar at Corinth.

  Dīvitiās nihilī faciēbat et saepe dīcēbat: "Sapientis(sapiens gen m) est pauca(acc) dēsīderāre(inf)."
  Reichtum galt ihm nichts, und er sagte oft: "Es ist das Zeichen eines Weisen, nur wenig zu begehren."
  He thought nothing of riches and often used to say, "It is the mark of a wise man to want few things."

  Cum(cum-when) aliquandō puerum manibus(abl) aquam haurientem(m) vīdisset, etiam pōculum(acc) suum(acc n) abiēcit.
  Als er einmal einen Jungen gesehen hatte, der mit den Händen Wasser schöpfte, warf er sogar seinen Becher weg.
  Once, when he had seen a boy scooping up water with his hands, he even threw away his cup.

  Magna(nom f) pars cīvium eum dēspiciēbat et stultitiae(gen) arguēbat; ille autem lūdibria(acc) parvī(gen n) aestimābat.
  Ein großer Teil der Bürger verachtete ihn und beschuldigte ihn der Dummheit; er aber machte sich wenig aus dem Spott.
  A large number of the citizens despised him and accused him of stupidity; but he cared little for their mockery.

  Illō(n) tempore Alexander rēx, adulēscēns vīgintī annōrum et glōriae(gen) cupidissimus, Corinthum vēnit.
  Zu jener Zeit kam König Alexander, ein junger Mann von zwanzig Jahren und überaus begierig nach Ruhm, nach Korinth.
  At that time King Alexander, a young man of twenty and very eager for glory, came to Corinth.

  Ingēns(nom f) multitūdō hominum ad eum salūtandum(gerundive acc m) convēnit; sōlus Diogenēs, quasi rēgis immemor(nom m), ante dōlium(acc) in sōle requiēscēbat.
  Eine riesige Menge von Menschen kam zusammen, um ihn zu begrüßen; nur Diogenes ruhte vor seinem Fass in der Sonne, als dächte er gar nicht an den König.
  A huge crowd of people gathered to greet him; only Diogenes, as if forgetful of the king, was resting in the sun in front of his jar.

  Itaque Alexander ipse eum adiit et, cum(cum-when) tantam egestātem vīdisset, hominis inopis(m) miseritus est.
  Deshalb ging Alexander selbst zu ihm, und als er so große Armut gesehen hatte, bekam er Mitleid mit dem mittellosen Mann.
  So Alexander himself went up to him and, when he had seen such poverty, took pity on the destitute man.

  "Ēn", inquit, "rēx ante tē(acc) stat! Satis(satis) aurī(aurum) habeō: pete, quidquid(acc) vīs(velle)!"
  "Sieh", sagte er, "der König steht vor dir! Ich habe genug Gold: Erbitte, was immer du willst!"
  "Look," he said, "the king is standing before you! I have enough gold: ask for whatever you want!"

  Tum Diogenēs audācter respondit: "Recēde paulum ā sōle! Lūcem enim eius(m) plūris(n) faciō quam(quam) aurum(acc) tuum(acc n)."
  Da antwortete Diogenes kühn: "Geh ein wenig aus der Sonne! Ihr Licht schätze ich nämlich höher als dein Gold."
  Then Diogenes boldly replied, "Step a little out of the sun! For I value its light more than your gold."

  Comitēs(nom) rēgis, philosophiae(gen) imperītī(nom), rīdēbant et hominem ratiōnis expertem(m) esse putābant.
  Die Begleiter des Königs, die in der Philosophie unerfahren waren, lachten und glaubten, der Mann sei ohne Verstand.
  The king's companions, who were ignorant of philosophy, laughed and thought that the man was without reason.

  Alexander autem magnitūdinem animī(gen) eius(m) admīrātus "Nēmō vestrum(vos)", inquit, "tam līber est quam(quam) hic."
  Alexander aber bewunderte seine innere Größe und sagte: "Niemand von euch ist so frei wie dieser Mann."
  But Alexander, admiring his greatness of spirit, said, "None of you is as free as this man."

  "Nisi Alexander essem, Diogenēs esse vellem."
  "Wenn ich nicht Alexander wäre, wollte ich Diogenes sein."
  "If I were not Alexander, I would want to be Diogenes."

  Posteā rēx magnam partem orbis(gen) terrārum vīcit, sed philosophī(gen), cui(qui m) nihil(acc) dare(inf) potuerat, numquam oblītus est.
  Später bezwang der König einen großen Teil der Welt, doch den Philosophen, dem er nichts hatte geben können, vergaß er nie.
  Later the king conquered a large part of the world, but he never forgot the philosopher to whom he had been able to give nothing.
questions: |
  Warum wirft Diogenes seinen Becher weg? | Why does Diogenes throw away his cup?
  - Die Bürger haben über den Becher gelacht. | The citizens have laughed at the cup.
  + Er sieht, dass die Hände genügen. | He sees that hands are enough.
  - Ein Junge hat daraus getrunken. | A boy has drunk out of it.

  Was empfindet Alexander zuerst, als er Diogenes sieht? | What does Alexander first feel when he sees Diogenes?
  - Zorn | Anger
  - Neid | Envy
  + Mitleid | Pity

  Was sagt Alexander seinen Begleitern über Diogenes? | What does Alexander tell his companions about Diogenes?
  + Keiner von ihnen sei so frei wie er. | None of them is as free as he is.
  - Keiner von ihnen sei so frech wie er. | None of them is as rude as he is.
  - Keiner von ihnen sei so arm wie er. | None of them is as poor as he is.
