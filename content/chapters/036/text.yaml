title: Dīdō et Aenēās | Dido und Aeneas | Dido and Aeneas
laterWords: [clam]
sentences: |
  Aenēās, quī(qui nom sg) cum(cum-with) sociīs Trōiā fūgerat, Italiam petēbat.
  Aeneas, der mit seinen Gefährten aus Troja geflohen war, war auf dem Weg nach Italien.
  Aeneas, who had fled from Troy with his companions, was making for Italy.

  Sed tempestās, quam(qui) Iūnō excitāverat, classem diū iactāvit et ad ōram Āfricae(gen) pepulit.
  Doch ein Sturm, den Juno entfacht hatte, warf die Flotte lange hin und her und trieb sie an die Küste Afrikas.
  But a storm that Juno had stirred up tossed the fleet about for a long time and drove it to the coast of Africa.

  Ibi Dīdō rēgīna nūper Carthāginem condiderat.
  Dort hatte Königin Dido vor Kurzem Karthago gegründet.
  There Queen Dido had recently founded Carthage.

  Illa(nom sg) quoque patriam relīquerat, quod(quod-because) frāter improbus marītum eius(f) necāverat.
  Auch sie hatte ihre Heimat verlassen, weil ihr böser Bruder ihren Ehemann getötet hatte.
  She too had left her homeland, because her wicked brother had killed her husband.

  Itaque Trōiānōs īnfēlīcēs(acc m) hospitiō(abl) excēpit et in rēgiā convīvium(acc) parāvit.
  Deshalb nahm sie die unglücklichen Trojaner gastfreundlich auf und bereitete im Palast ein Gastmahl vor.
  And so she received the unlucky Trojans with hospitality and prepared a banquet in the palace.

  Dum Aenēās omnia(acc) nārrat, quae(qui nom pl n) Trōiānīs(dat m) acciderant, amor cor(acc) rēgīnae(gen) incendit(perf).
  Während Aeneas alles erzählte, was den Trojanern zugestoßen war, entflammte die Liebe das Herz der Königin.
  While Aeneas was relating everything that had happened to the Trojans, love set the queen's heart on fire.

  Mox Dīdō hospitī(hospes) nūbere cupiēbat, neque ille iam dē Italiā cōgitābat.
  Bald wollte Dido den Gast heiraten, und er dachte nicht mehr an Italien.
  Soon Dido wanted to marry her guest, and he no longer thought about Italy.

  Tum Mercurius, quem(qui) Iuppiter dē caelō mīserat, eum reprehendit(perf): "Cūr hīc manēs? Fāta(nom) tē(acc) in Italiam vocant. Nāvigā sine morā!"
  Da tadelte ihn Merkur, den Jupiter vom Himmel geschickt hatte: "Warum bleibst du hier? Das Schicksal ruft dich nach Italien. Segle ohne Aufschub los!"
  Then Mercury, whom Jupiter had sent down from heaven, scolded him: "Why are you staying here? The fates are calling you to Italy. Sail without delay!"

  Aenēās sociōs convocāvit eōsque clam classem parāre iussit; vērum(verum) rēgīnam fallere nōn potuit.
  Aeneas rief die Gefährten zusammen und befahl ihnen, heimlich die Flotte bereitzumachen; aber die Königin konnte er nicht täuschen.
  Aeneas called his companions together and ordered them to prepare the fleet secretly; but he could not deceive the queen.

  "Ego tē(acc) servāvī", inquit Dīdō, "et tū mē(acc) dēseris? Ubi(ubi) sunt prōmissa(nom) tua(nom n)?"
  "Ich habe dich gerettet", sagte Dido, "und du lässt mich im Stich? Wo sind deine Versprechen?"
  "I saved you," said Dido, "and you are abandoning me? Where are your promises?"

  Sed neque verbīs(abl) neque lacrimīs(abl) eum retinuit, nam ille, quamquam dolēbat, Iovī pārēre cōnstituerat.
  Doch weder mit Worten noch mit Tränen hielt sie ihn zurück, denn er hatte beschlossen, Jupiter zu gehorchen, obwohl er litt.
  But she held him back neither with words nor with tears, for although he was grieving, he had decided to obey Jupiter.

  Māne rēgīna ex arce lītus(acc) spectāvit: Trōiānī(nom) iam abierant.
  Am Morgen blickte die Königin von der Burg auf den Strand: Die Trojaner waren schon abgefahren.
  In the morning the queen looked at the shore from the citadel: the Trojans had already left.

  Tum Dīdō, quam(qui) dolor et furor vīcerant, ē vītā discessit; Aenēās autem, quī(qui nom sg) dē morte eius(f) nihil(acc) audīverat, ad Italiam nāvigābat.
  Da schied Dido, die Schmerz und Raserei überwältigt hatten, aus dem Leben; Aeneas aber, der von ihrem Tod nichts gehört hatte, segelte auf Italien zu.
  Then Dido, whom grief and frenzy had overcome, departed from life; but Aeneas, who had heard nothing of her death, was sailing towards Italy.
questions: |
  Warum hatte Dido ihre Heimat verlassen? | Why had Dido left her homeland?
  - Ein Sturm hatte ihre Stadt zerstört. | A storm had destroyed her city.
  + Ihr Bruder hatte ihren Mann getötet. | Her brother had killed her husband.
  - Juno hatte sie nach Afrika geschickt. | Juno had sent her away to Africa.

  Was tut Aeneas gleich nach Merkurs Worten? | What does Aeneas do straight after Mercury has spoken?
  + Er lässt heimlich die Flotte bereitmachen. | He has the fleet prepared in secret.
  - Er erzählt der Königin von dem Befehl. | He tells the queen about the order.
  - Er bittet Jupiter um einen Aufschub. | He begs Jupiter to allow a delay.

  Wie erfährt Dido, dass die Trojaner fort sind? | How does Dido learn that the Trojans have gone?
  - Ein Wächter meldet es ihr. | A guard reports it to her.
  - Sie findet einen Brief. | She finds a letter from Aeneas.
  + Sie sieht es von der Burg aus. | She sees it from the citadel.
