title: Pyrrhus et Fabricius | Pyrrhus und Fabricius | Pyrrhus and Fabricius
laterWords: [pretium, vincire, cursus]
glosses:
  aulaeum:
    noun: aulaeum, aulaeī n.
    de: Vorhang
    en: curtain
sentences: |
  Pyrrhus rēx cum(cum-with) magnō(abl m) exercitū(exercitus) in Italiam nāvigāvit; cuius(qui m) adventū senātus Rōmānus commōtus est.
  König Pyrrhus segelte mit einem großen Heer nach Italien; durch seine Ankunft wurde der römische Senat in Unruhe versetzt.
  King Pyrrhus sailed to Italy with a large army; the Roman senate was alarmed by his arrival.

  Prīmō(primus abl n) proeliō(abl) Rōmānī(nom) crēbrōs impetūs(acc) hostium diū sustinuērunt.
  In der ersten Schlacht hielten die Römer den häufigen Angriffen der Feinde lange stand.
  In the first battle the Romans withstood the enemy's frequent attacks for a long time.

  Tum dēmum rēx elephantōs, quōs(qui) in cornibus(abl) collocāverat, in equitātum Rōmānum(acc m) mīsit.
  Da erst schickte der König die Elefanten, die er auf den Flügeln aufgestellt hatte, gegen die römische Reiterei.
  Not until then did the king send the elephants, which he had placed on the wings, against the Roman cavalry.

  Equī(nom) metū correptī(nom) sunt, et mox tōtus exercitus(exercitus) fūgit.
  Die Pferde wurden von Furcht gepackt, und bald floh das ganze Heer.
  The horses were seized with fear, and soon the whole army fled.

  Post hanc clādem Fabricius, vir pauper(nom m) et probus, ā senātū dē captīvīs(abl) ad Pyrrhum missus est.
  Nach dieser Niederlage wurde Fabricius, ein armer und anständiger Mann, vom Senat wegen der Gefangenen zu Pyrrhus geschickt.
  After this defeat Fabricius, a poor and honest man, was sent to Pyrrhus by the senate about the prisoners.

  Rēx eum aurō(abl) corrumpere temptāvit, sed ille dōna(acc) rēgia(regius acc) nōn attigit.
  Der König versuchte, ihn mit Gold zu bestechen, aber er rührte die königlichen Geschenke nicht an.
  The king tried to bribe him with gold, but he did not touch the royal gifts.

  Postrīdiē Pyrrhus elephantum post aulaeum(acc) collocārī iussit; subitō aulaeum(nom) remōtum(nom) est, et bēstia suprā caput(acc) Fabriciī vōcem ingentem(f) mīsit.
  Am folgenden Tag ließ Pyrrhus einen Elefanten hinter einem Vorhang aufstellen; plötzlich wurde der Vorhang entfernt, und das Tier stieß über dem Kopf des Fabricius einen gewaltigen Laut aus.
  The next day Pyrrhus ordered an elephant to be placed behind a curtain; suddenly the curtain was removed, and the beast let out a tremendous noise above Fabricius's head.

  Ille vultum nōn mūtāvit et "Neque heri", inquit "aurum(nom) tuum(nom) mē(acc) mōvit neque hodiē bēstia tua(nom f)."
  Der verzog keine Miene und sagte: "Weder hat mich gestern dein Gold beeindruckt noch heute dein Tier."
  He did not change his expression, and said, "Your gold did not move me yesterday, nor has your beast today."

  Posteā, dum Fabricius cōnsul exercituī praeest, medicus Pyrrhī noctū ad eum vēnit.
  Später, während Fabricius als Konsul das Heer befehligte, kam der Arzt des Pyrrhus bei Nacht zu ihm.
  Later, while Fabricius was in charge of the army as consul, Pyrrhus's doctor came to him by night.

  "Sī mihi praemium(acc) dederis", inquit, "rēgem venēnō(abl) necābō; nam ē manū meā pōculum(acc) sine(sine) metū accipit."
  "Wenn du mir eine Belohnung gibst", sagte er, "werde ich den König mit Gift töten; denn aus meiner Hand nimmt er den Becher ohne Furcht."
  "If you give me a reward," he said, "I shall kill the king with poison, for he takes a cup from my hand without fear."

  At Fabricius manūs(acc) medicī(gen) vincīrī eumque ad dominum redūcī iussit.
  Doch Fabricius ließ dem Arzt die Hände fesseln und ihn zu seinem Herrn zurückbringen.
  But Fabricius ordered the doctor's hands to be bound and the man to be taken back to his master.

  Simul rēgī scrīpsit Rōmānōs armīs(abl), nōn venēnō(abl) bellum(acc) gerere.
  Zugleich schrieb er dem König, dass die Römer mit Waffen, nicht mit Gift Krieg führten.
  At the same time he wrote to the king that the Romans waged war with weapons, not with poison.

  Pyrrhus diū tacitus stetit; tum "Neque sōl", inquit "ā cursū(cursus) suō(abl m) āvertī(inf) potest neque Fabricius ā virtūte."
  Pyrrhus stand lange schweigend da; dann sagte er: "Die Sonne kann nicht von ihrer Bahn abgebracht werden und Fabricius nicht von der Tugend."
  Pyrrhus stood silent for a long time; then he said, "The sun cannot be turned from its course, nor Fabricius from virtue."

  Deinde omnēs(acc m) captīvōs sine(sine) pretiō(abl) domum remīsit.
  Darauf schickte er alle Gefangenen ohne Lösegeld nach Hause zurück.
  Then he sent all the prisoners back home without a ransom.
questions: |
  Wie versucht Pyrrhus, Fabricius zu beeindrucken? | How does Pyrrhus try to sway Fabricius?
  + Erst mit Gold, dann mit einem Elefanten | First with gold, then with an elephant
  - Erst mit einem Elefanten, dann mit Gold | First with an elephant, then with gold
  - Erst mit einem Festmahl, dann mit Waffen | First with a banquet, then with weapons

  Was bietet der Arzt an? | What does the doctor offer to do?
  - Die Gefangenen zu befreien | To free the prisoners
  - Die Elefanten zu vergiften | To poison the elephants
  + Den König zu vergiften | To poison the king

  Wie dankt Pyrrhus dem Fabricius? | How does Pyrrhus thank Fabricius?
  - Er zieht mit seinem Heer ab | He withdraws with his army
  + Er lässt die Gefangenen frei | He lets the prisoners go
  - Er schenkt ihm ein großes Haus | He gives him a large house
