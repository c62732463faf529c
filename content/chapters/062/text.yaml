title: Promētheus ignem affert | Prometheus bringt das Feuer | Prometheus brings fire
glosses:
  ferula:
    noun: ferula, ferulae f.
    de: Stängel (des Riesenfenchels)
    en: fennel stalk
sentences: |
  Antīquīs(abl n) temporibus(abl) hominēs(nom) ignem nōn habēbant; frīgus(acc) et tenebrās vix ferēbant.
  In alten Zeiten hatten die Menschen kein Feuer; Kälte und Dunkelheit ertrugen sie nur mit Mühe.
  In ancient times people had no fire; they could hardly bear the cold and the darkness.

  Iuppiter enim eīs(dat m) ignem abstulerat et in caelō cūstōdiēbat.
  Jupiter hatte ihnen nämlich das Feuer weggenommen und bewachte es im Himmel.
  For Jupiter had taken fire away from them and was guarding it in heaven.

  Promētheus autem, quī(qui nom sg) salūtem hominum grātiae(dat) deōrum praeferēbat, miserīs(dat m) auxilium(acc) ferre cōnstituit(perf).
  Prometheus aber, der das Wohl der Menschen der Gunst der Götter vorzog, beschloss, den Unglücklichen Hilfe zu bringen.
  But Prometheus, who preferred the welfare of mankind to the favour of the gods, decided to bring help to the wretched people.

  Nocte sē(acc sg) in caelum contulit et parvam flammam in ferulā fūrtim extulit; nēmō eam vīdit, quod(quod-because) intus latēbat.
  In der Nacht begab er sich in den Himmel und trug in einem Fenchelstängel heimlich eine kleine Flamme hinaus; niemand sah sie, weil sie im Inneren verborgen war.
  By night he made his way to heaven and stealthily carried out a small flame in a fennel stalk; nobody saw it, because it lay hidden inside.

  Ignem in terram dētulit et hominibus(dat) obtulit: "Afferte facēs(acc)! Ferte hoc(acc) dōnum(acc) in omnēs(f) casās!"
  Er brachte das Feuer auf die Erde hinab und bot es den Menschen an: "Bringt Fackeln herbei! Tragt dieses Geschenk in alle Hütten!"
  He carried the fire down to earth and offered it to the people: "Bring torches! Carry this gift into all the huts!"

  Mox ignis(nom) ex vīcō(vicus) in vīcum trānsferēbātur, et hominēs(nom) multās artēs(acc) discēbant.
  Bald wurde das Feuer von Dorf zu Dorf getragen, und die Menschen lernten viele Künste.
  Soon fire was being carried from village to village, and people were learning many skills.

  Iuppiter(nom), ubi(ubi-when) dē caelō tot lūmina(acc) cōnspexit, fūrtum(acc) intellēxit et gravissimē tulit.
  Sobald Jupiter vom Himmel aus so viele Lichter erblickte, erkannte er den Diebstahl und ärgerte sich sehr darüber.
  When Jupiter caught sight of so many lights from heaven, he became aware of the theft and was extremely annoyed at it.

  Promētheum ad montem Caucasum, in extrēmīs(f) terrīs situm(situs acc m), auferrī et catēnīs(abl) ad rūpem ligārī iussit.
  Er ließ Prometheus zum Kaukasus fortschaffen, einem am Ende der Welt gelegenen Gebirge, und mit Ketten an einen Felsen binden.
  He ordered Prometheus to be carried off to Mount Caucasus, situated at the ends of the earth, and to be tied to a cliff with chains.

  Eō(eo) cotīdiē aquila grandis(nom f) volābat et iecur(acc) eius(m) edēbat.
  Dorthin flog jeden Tag ein großer Adler und fraß seine Leber.
  Every day a large eagle flew there and ate his liver.

  Sed iecur(nom) nocte crēscēbat et māne iterum integrum(nom) erat.
  Doch die Leber wuchs in der Nacht nach und war am Morgen wieder unversehrt.
  But the liver grew in the night and was whole again in the morning.

  Hōs cruciātūs(acc) Promētheus per multa saecula summā fortitūdine pertulit neque umquam veniam(venia) petīvit.
  Diese Qualen ertrug Prometheus viele Jahrhunderte hindurch mit größter Tapferkeit, und niemals bat er um Verzeihung.
  Prometheus endured these torments for many centuries with the greatest bravery and never asked for pardon.

  Tandem Herculēs, quī(qui nom sg) māla(acc) aurea(acc) quaerēbat, ad rūpem vēnit, aquilam sagittā interfēcit, vincula(acc) rūpit.
  Endlich kam Herkules, der die goldenen Äpfel suchte, zu dem Felsen, tötete den Adler mit einem Pfeil und zerbrach die Fesseln.
  At last Hercules, who was looking for the golden apples, came to the cliff, killed the eagle with an arrow and broke the chains.

  Cui(qui m) Promētheus grātiam rettulit: viam enim mōnstrāvit, quae(qui nom sg f) ad māla dūcēbat.
  Ihm erwies sich Prometheus dankbar: Er zeigte ihm nämlich den Weg, der zu den Äpfeln führte.
  Prometheus returned the favour, for he showed him the road that led to the apples.

  Ignis(nom) autem hominibus(dat) numquam posteā ablātus est.
  Das Feuer aber wurde den Menschen danach nie mehr weggenommen.
  And fire was never afterwards taken away from mankind.
questions: |
  Woran erkennt Jupiter den Diebstahl? | How does Jupiter find out about the theft?
  - Ein Adler meldet ihm die Tat. | An eagle reports the deed to him.
  + Er sieht viele Lichter auf der Erde. | He sees many lights on the earth.
  - Er findet im Himmel eine Fackel. | He finds a torch lying in heaven.

  Wie verhält sich Prometheus während seiner Strafe? | How does Prometheus behave during his punishment?
  + Er bittet kein einziges Mal um Verzeihung. | He does not once ask for pardon.
  - Er ruft jeden Tag Herkules zu Hilfe. | He calls to Hercules for help every day.
  - Er verspricht, das Feuer zurückzubringen. | He promises to bring the fire back.

  Wie dankt Prometheus seinem Retter? | How does Prometheus thank his rescuer?
  - Er schenkt ihm goldene Äpfel. | He gives him golden apples.
  - Er lehrt ihn viele Künste. | He teaches him many skills.
  + Er zeigt ihm den richtigen Weg. | He shows him the right way.
