title: In lūdō | Ein Tag in der Schule | A day at school
sentences: |
  Servus Mārcum in lūdum dūcit; Fīdus autem in vīllā manēre dēbet.
  Ein Sklave bringt Marcus in die Schule; Fidus aber muss im Landhaus bleiben.
  A slave takes Marcus to school, but Fidus has to stay in the house.

  Magister discipulīs(dat) dīcit: "Hodiē verba(acc) nova(acc) discimus; audīte et scrībite!"
  Der Lehrer sagt zu den Schülern: "Heute lernen wir neue Wörter; hört zu und schreibt!"
  The teacher says to the pupils, "Today we are learning new words; listen and write!"

  Dum amīcī(nom) scrībunt, Mārcus tabulam inter librōs quaerit, sed frūstrā.
  Während seine Freunde schreiben, sucht Marcus zwischen den Büchern seine Tafel, aber vergeblich.
  While his friends are writing, Marcus looks for his tablet among the books, but in vain.

  "Quid(acc) agis, Mārce?" rogat magister. "Cūr nōn scrībis?"
  "Was tust du, Marcus?", fragt der Lehrer. "Warum schreibst du nicht?"
  "What are you doing, Marcus?" asks the teacher. "Why are you not writing?"

  Mārcus respondet: "Tabulam nōn habeō; saepe enim catulus meus tabulā lūdit."
  Marcus antwortet: "Ich habe meine Tafel nicht; mein Welpe spielt nämlich oft mit der Tafel."
  Marcus replies, "I do not have my tablet, for my puppy often plays with the tablet."

  Magister īrātus puerō(dat) nōn crēdit: "Fābulās nārrās!"
  Der zornige Lehrer glaubt dem Jungen nicht: "Du erzählst Märchen!"
  The angry teacher does not believe the boy: "You are telling stories!"

  Subitō Fīdus in lūdum currit tabulamque ante magistrum pōnit.
  Plötzlich läuft Fidus in die Schule und legt die Tafel vor den Lehrer.
  Suddenly Fidus runs into the school and puts the tablet down in front of the teacher.

  Discipulī(nom) rīdent, et magister tandem intellegit: verba(nom) Mārcī vēra(nom pl) sunt.
  Die Schüler lachen, und der Lehrer erkennt endlich: Die Worte von Marcus sind wahr.
  The pupils laugh, and at last the teacher understands: Marcus's words are true.

  "Catulus bonus es(ind)", inquit. "Manē hīc et litterās disce!"
  "Du bist ein braver Welpe", sagt er. "Bleib hier und lerne die Buchstaben!"
  "You are a good puppy," he says. "Stay here and learn your letters!"

  Fīdus igitur inter discipulōs sedet, sed post hōram bene dormit.
  Fidus sitzt also zwischen den Schülern, aber nach einer Stunde schläft er fest.
  So Fidus sits among the pupils, but after an hour he is sleeping soundly.
questions: |
  Warum schreibt Marcus nicht? | Why is Marcus not writing?
  + Er findet seine Tafel nicht. | He cannot find his tablet.
  - Er versteht die Wörter nicht. | He does not understand the words.
  - Er spielt lieber mit Fidus. | He would rather play with Fidus.

  Wie nimmt der Lehrer die Antwort von Marcus zuerst auf? | How does the teacher first take Marcus's answer?
  - Er lacht darüber. | He laughs about it.
  - Er hört sie gar nicht. | He does not even hear it.
  + Er glaubt sie nicht. | He does not believe it.

  Wozu fordert der Lehrer Fidus auf? | What does the teacher tell Fidus to do?
  - Nach Hause zu laufen | To run back home
  + Zu bleiben und zu lernen | To stay and learn
  - Die Schule zu bewachen | To guard the school
