title: Iūs iūrandum Hannibalis | Hannibals Schwur (nach Nepos) | Hannibal's oath (after Nepos)
sentences: |
  Hannibal(nom), quem(qui) eximium(acc m) imperātōrem fuisse etiam inimīcī(nom) fatentur, ā pueritiā odium(acc) Rōmānōrum(m) fōvit.
  Hannibal, der, wie selbst seine Feinde zugeben, ein außerordentlicher Feldherr war, hegte von Kindheit an Hass auf die Römer.
  Hannibal, who even his enemies admit was an exceptional general, cherished a hatred of the Romans from childhood.

  Cuius(qui f) reī(gen) ūnum(acc n) exemplum(acc) afferam(fut).
  Dafür werde ich ein einziges Beispiel anführen.
  I shall give a single example of this.

  Patriā(patria) expulsus ad Antiochum rēgem vēnerat, apud quem(qui) sē(acc sg) perfugium(acc) tūtum(acc n) habitūrum esse spērābat.
  Aus der Heimat vertrieben, war er zu König Antiochus gekommen, bei dem er eine sichere Zuflucht zu haben hoffte.
  Driven from his country, he had come to King Antiochus, with whom he hoped he would have a safe refuge.

  Sed lēgātī(nom) Rōmānī(nom) dolum excōgitāvērunt: simulātiōne amīcitiae(gen) tam saepe cum(cum-with) eō(is m) collocūtī sunt, ut rēx dē fidē(fides) hospitis dubitāre inciperet.
  Doch römische Gesandte dachten sich eine List aus: Unter Vortäuschung von Freundschaft unterhielten sie sich so oft mit ihm, dass der König an der Treue seines Gastes zu zweifeln begann.
  But some Roman envoys thought up a trick: under a pretence of friendship they talked with him so often that the king began to doubt his guest's loyalty.

  Hannibal(nom), cum(cum-when) sē(acc sg) ā cōnsiliīs removērī sēnsisset, dolōrem nōn dissimulāvit, sed rēgem adiit apertēque locūtus est.
  Als Hannibal gemerkt hatte, dass er von den Beratungen ferngehalten wurde, verheimlichte er seinen Schmerz nicht, sondern ging zum König und sprach offen.
  When Hannibal had noticed that he was being kept away from the councils, he did not disguise his hurt, but went to the king and spoke openly.

  "Audī(imp) rem, quam(qui) adhūc paucōs comperisse putō."
  "Höre etwas, was meiner Meinung nach bisher nur wenige erfahren haben."
  "Listen to something that I think few people have so far found out."

  "Novem annōs nātus(nasci) eram, cum(cum-when) pater Hamilcar, quem(qui) in Hispāniam profectūrum(proficisci) esse sciēbam, Iovī(dat) sacrificium(acc) fēcit."
  "Ich war neun Jahre alt, als mein Vater Hamilkar, von dem ich wusste, dass er nach Spanien aufbrechen würde, Jupiter ein Opfer darbrachte."
  "I was nine years old when my father Hamilcar, who I knew was about to set out for Spain, made a sacrifice to Jupiter."

  "Quem(qui) cum(cum-when) puerīlibus(abl f) precibus(abl) ōrārem, nē mē(acc) domī relinqueret, ūnam condiciōnem prōposuit."
  "Als ich ihn mit kindlichen Bitten anflehte, mich nicht zu Hause zurückzulassen, stellte er eine einzige Bedingung."
  "When I begged him with childish entreaties not to leave me at home, he set a single condition."

  "Āram tangere iussus sum et iūrāre odium(acc) meum(acc n) in Rōmānōs sempiternum(acc n) fore."
  "Mir wurde befohlen, den Altar zu berühren und zu schwören, dass mein Hass auf die Römer ewig sein werde."
  "I was ordered to touch the altar and to swear that my hatred of the Romans would be everlasting."

  "Ita fidem dedī, quam(qui) sī violāverō, et patrem et deōs fallam(fut)."
  "So gab ich mein Wort; wenn ich es breche, werde ich sowohl meinen Vater als auch die Götter betrügen."
  "So I gave my word, and if I break it, I shall cheat both my father and the gods."

  "Sī igitur pācem(pax) cupis, alium quaere, quem(qui) cōnsulās; sīn bellum(acc), nēminem mē(abl) fidēliōrem(m) inveniēs."
  "Wenn du also Frieden wünschst, suche dir einen anderen, den du um Rat fragen kannst; wenn aber Krieg, wirst du niemanden finden, der treuer ist als ich."
  "If therefore you want peace, look for someone else to consult; but if you want war, you will find nobody more loyal than me."

  Hāc ōrātiōne rēgem, cuius(qui m) animum paulō ante hostīlem(m) esse vīderat, rūrsus sibi(sg) conciliāvit.
  Mit dieser Rede gewann er den König wieder für sich, dessen Gesinnung, wie er gesehen hatte, kurz zuvor noch feindlich gewesen war.
  With this speech he once more won over the king, whose attitude, as he had seen, had been hostile a little earlier.

  Quod(qui acc) autem puer prōmīserat, id(acc) usque ad postrēmum(m) vītae(gen) diem servāvit.
  Was er aber als Junge versprochen hatte, das hielt er bis zum letzten Tag seines Lebens.
  And what he had promised as a boy he kept to until the last day of his life.
questions: |
  Warum misstraut der König Hannibal? | Why does the king distrust Hannibal?
  - Hannibal hat eine Schlacht verloren. | Hannibal has lost a battle.
  + Römer sprechen auffällig oft mit Hannibal. | Romans talk with Hannibal suspiciously often.
  - Hannibal schickt heimlich Briefe nach Hause. | Hannibal is secretly sending letters home.

  Worum bat der neunjährige Hannibal seinen Vater? | What did Hannibal, aged nine, ask of his father?
  + Er wollte nicht zu Hause zurückbleiben. | He did not want to be left at home.
  - Er wollte selbst das Opfer darbringen. | He wanted to make the sacrifice himself.
  - Er wollte ein eigenes Schwert haben. | He wanted to have a sword of his own.

  Wann soll sich der König einen anderen Ratgeber suchen? | When should the king look for another adviser?
  - Wenn er nach Spanien zieht | If he marches to Spain
  - Wenn er Krieg führen will | If he wants to wage war
  + Wenn er Frieden haben will | If he wants to have peace
