title: In circō | Das Wagenrennen | The chariot race
laterWords: [meta]
glosses:
  mappa:
    noun: mappa, mappae f.
    de: Tuch (als Startsignal)
    en: cloth (as a starting signal)
sentences: |
  Hodiē Mārcus et Iūlia cum(cum-with) patre in circum(circus) veniunt, ubi(ubi) spectātōrēs(nom) frequentēs(nom m) iam cōnsēdērunt.
  Heute kommen Marcus und Julia mit ihrem Vater in den Zirkus, wo die Zuschauer schon zahlreich Platz genommen haben.
  Today Marcus and Julia come with their father to the circus, where the spectators have already sat down in large numbers.

  Quattuor aurīgae(nom) in curribus stantēs(nom m) signum(acc) exspectant; equōs currere cupientēs(acc m) vix retinent.
  Vier Wagenlenker stehen auf ihren Wagen und warten auf das Zeichen; nur mit Mühe halten sie die Pferde zurück, die laufen wollen.
  Four charioteers, standing in their chariots, wait for the signal; they can hardly hold back the horses, which are longing to run.

  Mārcus Scorpō(dat), aurīgae(dat) clārō(dat m), favet, Iūlia autem Fuscō(dat), adulēscentī prīmum(primum) in circō certantī(dat m).
  Marcus hält zu Scorpus, einem berühmten Wagenlenker, Julia aber zu Fuscus, einem jungen Mann, der zum ersten Mal im Zirkus um den Sieg kämpft.
  Marcus supports Scorpus, a famous charioteer, but Julia supports Fuscus, a young man competing in the circus for the first time.

  Frāter rīdēns(nom m) "Fuscus tuus", inquit, "ultimus erit; Scorpus enim vincere cōnsuēvit."
  Ihr Bruder sagt lachend: "Dein Fuscus wird Letzter sein; Scorpus ist es nämlich gewohnt zu siegen."
  Laughing, her brother says, "Your Fuscus will be last, for Scorpus is used to winning."

  Magistrātus mappam mittit, et statim currūs(nom) per arēnam volant.
  Ein Beamter lässt das Tuch fallen, und sofort fliegen die Wagen über den Sand.
  A magistrate drops the cloth, and at once the chariots fly across the sand.

  Scorpus equōs vehementer incitāns(nom m) cēterōs post sē(acc sg) relinquit.
  Scorpus treibt seine Pferde heftig an und lässt die Übrigen hinter sich.
  Urging his horses on furiously, Scorpus leaves the others behind him.

  Sed sextō(abl n) spatiō(abl) Fuscus eī(dat m) appropinquat, et circus vōcibus(abl) hominum clāmantium(m) complētur.
  Doch in der sechsten Runde nähert sich ihm Fuscus, und der Zirkus füllt sich mit den Stimmen schreiender Menschen.
  But on the sixth lap Fuscus draws near him, and the circus is filled with the voices of people shouting.

  Septimō(abl n) spatiō(abl) Scorpus ad adulēscentem respiciēns(nom m) mētam nōn videt: rota lapidem tangit et frangitur.
  In der siebten Runde blickt Scorpus zu dem jungen Mann zurück und sieht dabei die Wendesäule nicht: Ein Rad berührt den Stein und zerbricht.
  On the seventh lap Scorpus, looking back at the young man, does not see the turning post: a wheel touches the stone and breaks.

  Spectātōrēs(nom) aurīgam dē currū cadentem(m) vident neque prae metū clāmāre possunt.
  Die Zuschauer sehen den Wagenlenker vom Wagen fallen und können vor Angst nicht schreien.
  The spectators see the charioteer falling from his chariot and cannot cry out for fear.

  Fuscus autem equōs celeriter flectit et, quā(qua) via patet, ad fīnem contendit(pres).
  Fuscus aber lenkt seine Pferde schnell zur Seite und eilt dort, wo der Weg frei ist, zum Ziel.
  But Fuscus quickly turns his horses and, where the way is clear, races to the finish.

  Ūniversus populus victōrī corōnam accipientī(dat m) plaudit; plaudit etiam Scorpō(dat), quī(qui sg) incolumis(nom m) ex arēnā surrēxit.
  Das ganze Volk klatscht dem Sieger Beifall, während er den Kranz empfängt; es klatscht auch für Scorpus, der unverletzt aus dem Sand aufgestanden ist.
  All the people applaud the winner as he receives the garland; they also applaud Scorpus, who has got up from the sand unharmed.

  Tum Iūlia laetitiae(gen) plēna(nom f) frātrem tacentem(m) interrogat: "Quis(m) nunc ultimus est?"
  Da fragt Julia voller Freude ihren schweigenden Bruder: "Wer ist jetzt Letzter?"
  Then Julia, full of joy, asks her silent brother, "Who is last now?"
questions: |
  Was erfahren wir über Fuscus? | What do we learn about Fuscus?
  - Er hat schon oft im Zirkus gesiegt. | He has often won in the circus.
  - Er ist ein Freund von Julias Vater. | He is a friend of Julia's father.
  + Er fährt zum ersten Mal im Zirkus. | He is racing in the circus for the first time.

  Warum stößt Scorpus an die Wendesäule? | Why does Scorpus hit the turning post?
  + Er schaut sich nach Fuscus um. | He is looking back at Fuscus.
  - Er grüßt gerade die Zuschauer. | He is greeting the spectators.
  - Seine Pferde scheuen vor dem Lärm. | His horses shy at the noise.

  Was tut Marcus nach dem Rennen? | What does Marcus do after the race?
  - Er lacht. | He laughs.
  + Er schweigt. | He says nothing.
  - Er geht weg. | He walks away.
