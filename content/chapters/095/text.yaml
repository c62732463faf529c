title: Duodecim tabulae | Die Zwölf Tafeln | The Twelve Tables
sentences: |
  Prīscīs(abl n) temporibus(abl) Rōmānī(nom) lēgēs(acc) scrīptās nōn habēbant, et sōlī(solus nom) patriciī(nom) sciēbant, quid(nom) iūs(nom), quid(nom) fās(nom) esset.
  In alten Zeiten hatten die Römer keine geschriebenen Gesetze, und allein die Patrizier wussten, was menschliches und was göttliches Recht war.
  In ancient times the Romans had no written laws, and only the patricians knew what was human and what was divine law.

  Quāpropter plēbēiī(nom), quī(qui pl) in lītibus saepe vincēbantur, ad tribūnōs questum(supine) vēnēre(venire).
  Deshalb kamen die Plebejer, die in Prozessen oft unterlagen, zu den Tribunen, um sich zu beklagen.
  Therefore the plebeians, who were often defeated in lawsuits, came to the tribunes to complain.

  Post longās contrōversiās trēs(nom m) lēgātī(nom) Athēnās nāvigāsse dīcuntur lēgēs(acc) Solōnis cognitum(supine).
  Nach langen Streitigkeiten sollen drei Gesandte nach Athen gesegelt sein, um die Gesetze Solons kennenzulernen.
  After long disputes three envoys are said to have sailed to Athens to learn about the laws of Solon.

  Quī(qui pl) cum(cum-when) redīssent, decemvirī(nom) creātī sunt, quī(qui pl) iūra(acc) inter omnīs(m) cīvīs aequārent.
  Als diese zurückgekehrt waren, wurden Dezemvirn gewählt, die die Rechte aller Bürger einander angleichen sollten.
  When they had returned, decemvirs were elected to make rights equal among all the citizens.

  Illī(nom) – mīrābile(nom) dictū! – duōbus(abl m) annīs(abl) tōtum(acc n) opus(acc) perfēcēre, et duodecim tabulae(nom) ex aere factae(facere nom) in forō prōpositae sunt.
  Sie vollendeten – erstaunlich zu sagen! – in zwei Jahren das ganze Werk, und zwölf aus Bronze gefertigte Tafeln wurden auf dem Forum ausgestellt.
  They finished the whole work – amazing to say! – in two years, and twelve tablets made of bronze were displayed in the forum.

  Prīma(nom f) lēx facilis(nom f) est intellēctū: "Quī(qui sg) in iūs vocātur, ītō(3)! Sī nōn ībit, adversārius testīs adhibētō(3)!"
  Das erste Gesetz ist leicht zu verstehen: "Wer vor Gericht gerufen wird, soll gehen! Wenn er nicht geht, soll der Gegner Zeugen hinzuziehen!"
  The first law is easy to understand: "Whoever is called to court shall go! If he does not go, his opponent shall bring in witnesses!"

  "Sī morbō(abl) aut senectūte impediētur, adversārius eī(dat m) carrum commodātō(imp 3)!"
  "Wenn er durch Krankheit oder Alter gehindert wird, soll der Gegner ihm einen Karren leihen!"
  "If he is hindered by illness or old age, his opponent shall lend him a cart!"

  Alia(nom f) lēx ad agrōs pertinet: "Sī vīcīnī(nom) dē terminīs dissentient, trēs(nom m) arbitrī(nom) lītem iūdicantō!"
  Ein anderes Gesetz betrifft die Felder: "Wenn Nachbarn über die Grenzen uneinig sind, sollen drei Schiedsrichter den Streit entscheiden!"
  Another law concerns fields: "If neighbours disagree about boundaries, three arbitrators shall judge the dispute!"

  Dē damnō(damnum) decemvirī(nom) haec(acc) sānxēre: "Quī(qui sg) aliēnam arborem cecīderit(futp), vīgintī quīnque assēs(acc) penditō(3)!"
  Über Schaden setzten die Dezemvirn Folgendes fest: "Wer einen fremden Baum gefällt hat, soll fünfundzwanzig Asse zahlen!"
  About damage the decemvirs laid down the following: "Whoever has felled another's tree shall pay twenty-five copper coins!"

  Fraudem(fraus) autem gravissimē pūnīvēre: "Patrōnus, quī(qui sg) clientem fraudārit(futp), sacer estō(3)!"
  Betrug aber bestraften sie sehr schwer: "Ein Patron, der seinen Klienten betrogen hat, soll den Göttern verfallen sein!"
  Fraud, however, they punished very severely: "A patron who has cheated his client shall be forfeit to the gods!"

  Ipsī(nom) tamen decemvirī(nom), cum(cum-when) potestātem dēpōnere nōllent, ā populō īrātō(abl m) magistrātū abīre coāctī sunt.
  Die Dezemvirn selbst jedoch wurden, weil sie ihre Macht nicht niederlegen wollten, vom erzürnten Volk gezwungen, aus dem Amt zu scheiden.
  The decemvirs themselves, however, since they refused to lay down their power, were forced by the angry people to leave office.

  Lēgēs(nom) vērō(vero) mānsēre: trecentīs(abl m) quīnquāgintā ferē(fere) annīs(abl) post Cicerō puer eās(is) in lūdō(ludus) didicit.
  Die Gesetze aber blieben: Ungefähr dreihundertfünfzig Jahre später lernte Cicero sie als Junge in der Schule.
  But the laws remained: about three hundred and fifty years later Cicero learnt them at school as a boy.

  Tū quoque, cum(cum-when) Rōmam forum(acc) spectātum(supine) vēneris(futp), illārum tabulārum mementō(2)!
  Denk auch du an jene Tafeln, wenn du nach Rom kommst, um das Forum anzuschauen!
  You too, when you come to Rome to look at the forum, remember those tablets!
questions: |
  Warum beklagen sich die Plebejer? | Why do the plebeians complain?
  + Nur die Patrizier kennen das Recht. | Only the patricians know the law.
  - Die Gesetze sind griechisch geschrieben. | The laws are written in Greek.
  - Die Tribunen verlangen zu viel Geld. | The tribunes demand too much money.

  Was gilt, wenn ein Kranker vor Gericht gerufen wird? | What is the rule if a sick man is called to court?
  - Er darf einen Zeugen schicken. | He may send a witness instead.
  - Der Richter kommt in sein Haus. | The judge comes to his house.
  + Der Gegner leiht ihm einen Karren. | His opponent lends him a cart.

  Wofür muss man fünfundzwanzig Asse zahlen? | For what must someone pay twenty-five copper coins?
  - Für das Versetzen eines Grenzsteins | For moving a boundary stone
  + Für das Fällen eines fremden Baumes | For felling someone else's tree
  - Für den Betrug an einem Klienten | For cheating one of his clients
