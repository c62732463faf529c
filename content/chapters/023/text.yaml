title: Narcissus | Narziss | Narcissus
laterWords: [somnus, fons]
sentences: |
  Multae(nom) nymphae(nom) Narcissum, puerum pulchrum(acc m), amāvērunt fōrmamque eius(m) laudāvērunt.
  Viele Nymphen liebten Narziss, einen schönen Jungen, und lobten seine Schönheit.
  Many nymphs loved Narcissus, a handsome boy, and praised his beauty.

  Ēchō quoque eī(dat m) amōrem suum(acc m) ostendit(perf), sed puer(nom) dūrus negāvit sē(acc sg) eam dīligere.
  Auch Echo zeigte ihm ihre Liebe, aber der hartherzige Junge sagte, dass er sie nicht liebe.
  Echo too showed him her love, but the hard-hearted boy said that he did not love her.

  Nympha(nom) misera(nom sg f) sē(acc sg) in spēluncam recēpit; dēnique nihil(nom) nisi vōx(nom) eius(f) inter saxa(acc) mānsit.
  Die unglückliche Nymphe zog sich in eine Höhle zurück; schließlich blieb nichts als ihre Stimme zwischen den Felsen.
  The unhappy nymph withdrew into a cave; finally nothing but her voice remained among the rocks.

  Tum dea(nom) īrāta(nom sg f) puerō(dat) superbō(dat m) poenam cōnstituit(perf).
  Da setzte eine zornige Göttin für den hochmütigen Jungen eine Strafe fest.
  Then an angry goddess fixed a punishment for the arrogant boy.

  Narcissus, dum ē fonte bibit(pres), imāginem suam in aquā aspexit statimque amōre ārsit.
  Während Narziss aus einer Quelle trank, erblickte er sein eigenes Bild im Wasser und brannte sofort vor Liebe.
  While Narcissus was drinking from a spring, he caught sight of his own image in the water and at once burned with love.

  Prīmō(primo) putāvit sē(acc sg) puerum vērum(acc m) vidēre, eumque ad sē(acc sg) vocāvit.
  Zuerst glaubte er, einen echten Jungen zu sehen, und rief ihn zu sich.
  At first he thought that he was seeing a real boy, and he called him over.

  Saepe eum tangere temptāvit, sed semper aquam tetigit.
  Oft versuchte er, ihn zu berühren, aber immer berührte er das Wasser.
  He often tried to touch him, but he always touched the water.

  Tandem intellēxit sē(acc sg) imāginem suam amāre; tamen discēdere nōn potuit.
  Endlich erkannte er, dass er sein eigenes Bild liebte; trotzdem konnte er nicht weggehen.
  At last he realised that he loved his own image; nevertheless he could not go away.

  Diū in herbā iacuit neque cibum aut somnum dēsīderāvit; sīc vītam āmīsit.
  Lange lag er im Gras und sehnte sich weder nach Essen noch nach Schlaf; so verlor er sein Leben.
  For a long time he lay in the grass and did not long for food or sleep; in this way he lost his life.

  Nymphae(nom) eum quaesīvērunt, sed flōrem novum(acc m) invēnērunt: fāma(nom) est deōs Narcissum in eum flōrem mūtāvisse.
  Die Nymphen suchten ihn, fanden aber eine neue Blume: Es geht die Sage, dass die Götter Narziss in diese Blume verwandelt haben.
  The nymphs looked for him but found a new flower: the story goes that the gods changed Narcissus into that flower.
questions: |
  Was tut Echo, nachdem Narziss sie abgewiesen hat? | What does Echo do after Narcissus rejects her?
  + Sie zieht sich in eine Höhle zurück | She withdraws into a cave
  - Sie versteckt sich in einer Quelle | She hides in a spring
  - Sie verwandelt sich in eine Blume | She changes into a flower

  Wen glaubt Narziss zuerst im Wasser zu sehen? | Whom does Narcissus at first think he sees in the water?
  - Eine zornige Göttin | An angry goddess
  - Eine schöne Nymphe | A beautiful nymph
  + Einen echten Jungen | A real boy

  Was geschieht, als Narziss die Wahrheit erkennt? | What happens when Narcissus realises the truth?
  - Er ruft die Nymphen zu Hilfe | He calls the nymphs to help him
  + Er kann trotzdem nicht weggehen | He still cannot go away
  - Er bittet Echo um Verzeihung | He asks Echo to forgive him
