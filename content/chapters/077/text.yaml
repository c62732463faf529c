title: Apollō et Daphnē | Apollo und Daphne | Apollo and Daphne
sentences: |
  Apollō(nom) ōlim Cupīdinem puerum īnfirmum(acc m) nōmināvit arcumque eius(m) irrīsit.
  Apollo nannte Cupido einst einen schwachen Jungen und verspottete seinen Bogen.
  Apollo once called Cupid a feeble boy and made fun of his bow.

  Ille īrātus duās sagittās mīsit: altera(f), quae(qui nom sg) amōrem creābat, Apollinem vulnerāvit, altera(f), quae(qui nom sg) amōrem fugābat, Daphnēn nympham.
  Zornig schoss dieser zwei Pfeile ab: Der eine, der Liebe erzeugte, verwundete Apollo, der andere, der Liebe vertrieb, die Nymphe Daphne.
  In anger Cupid shot two arrows: one, which created love, wounded Apollo, and the other, which drove love away, wounded the nymph Daphne.

  Ita factum(fieri nom) est, ut deus(nom) nympham amāret, illa(f) autem eum sperneret.
  So kam es, dass der Gott die Nymphe liebte, sie ihn aber verschmähte.
  So it happened that the god loved the nymph, but she spurned him.

  Daphnē(nom) enim per silvās vagārī et ferās(fera) vēnārī mālēbat quam(quam) uxor(nom) fierī(fieri).
  Daphne wollte nämlich lieber durch die Wälder streifen und wilde Tiere jagen als Ehefrau werden.
  For Daphne preferred roaming through the woods and hunting wild animals to becoming a wife.

  Quam(qui) cum(cum-when) Apollō(nom) cōnspexisset, "Manē!" clāmāvit. "Nōlī mē(acc) hostem putāre: Iovis fīlius sum et tē(acc) beātam reddam(fut)!"
  Als Apollo sie erblickt hatte, rief er: "Bleib! Halte mich nicht für einen Feind: Ich bin Jupiters Sohn und werde dich glücklich machen!"
  When Apollo had caught sight of her, he shouted, "Stay! Do not think me an enemy: I am the son of Jupiter and I shall make you happy!"

  Sed illa(f) fūgit, et deus(nom) cupīdine incēnsus eam(is) per campōs plānōs persecūtus est.
  Doch sie floh, und der Gott verfolgte sie, von Verlangen entflammt, über die ebenen Felder.
  But she fled, and the god, fired with desire, pursued her across the level fields.

  Deum(acc) amor(amor nom) celerem(m) faciēbat, nympham timor(nom).
  Den Gott machte die Liebe schnell, die Nymphe die Angst.
  Love made the god swift; fear made the nymph swift.

  Paulātim tamen gradūs(nom) puellae(gen) lentiōrēs(nom m) fīēbant(fieri), et Apollō(nom) eam(is) iam paene assecūtus erat.
  Allmählich jedoch wurden die Schritte des Mädchens langsamer, und Apollo hatte sie schon fast eingeholt.
  Gradually, however, the girl's steps were becoming slower, and Apollo had now almost caught up with her.

  Tum Daphnē(nom) patrem, deum(acc) flūminis, precāta(nom f) est: "Subvenī mihi, pater(voc)! Mūtā hanc fōrmam, quae(qui nom sg) mē(acc) miseram facit!"
  Da bat Daphne ihren Vater, einen Flussgott: "Komm mir zu Hilfe, Vater! Verwandle diese Gestalt, die mich unglücklich macht!"
  Then Daphne begged her father, a river god, "Come to my aid, Father! Change this form which makes me wretched!"

  Statim rēs(nom sg) mīra(nom f) facta(fieri nom f) est: brachia(nom) tenera(nom n) rāmī(nom) fīēbant(fieri), comae(nom) folia(nom), ē pedibus rādīcēs(nom) exsistēbant.
  Sofort geschah etwas Wunderbares: Die zarten Arme wurden zu Zweigen, die Haare zu Blättern, aus den Füßen traten Wurzeln hervor.
  At once a wonderful thing happened: her tender arms were becoming branches and her hair leaves, and roots were emerging from her feet.

  Sīc nympha(nom) laurus facta(fieri nom f) est.
  So wurde die Nymphe zu einem Lorbeerbaum.
  In this way the nymph became a laurel tree.

  Apollō(nom) trīstis(nom m) rāmōs amplexus "Quoniam uxor(nom) mea(nom f) numquam fīēs(fieri)", inquit, "tē(acc) arborem meam dēclārō."
  Traurig umarmte Apollo die Zweige und sagte: "Da du niemals meine Frau werden wirst, erkläre ich dich zu meinem Baum."
  Sadly embracing the branches, Apollo said, "Since you will never become my wife, I declare you my tree."

  Inde fit(fieri), ut victōrēs(nom) et poētae(nom) laurō(abl) ōrnentur.
  Daher kommt es, dass Sieger und Dichter mit Lorbeer geschmückt werden.
  That is how it comes about that victors and poets are adorned with laurel.
questions: |
  Warum schießt Cupido seine Pfeile ab? | Why does Cupid shoot his arrows?
  + Apollo hat ihn verspottet. | Apollo has made fun of him.
  - Daphne hat ihn verschmäht. | Daphne has spurned him.
  - Jupiter hat es ihm befohlen. | Jupiter has ordered him to.

  Was ruft Apollo der Nymphe zu? | What does Apollo call out to the nymph?
  - Dass er mit ihr jagen will | That he wants to hunt with her
  - Dass ein Feind sie verfolgt | That an enemy is pursuing her
  + Dass er Jupiters Sohn ist | That he is the son of Jupiter

  Worum bittet Daphne ihren Vater? | What does Daphne ask her father to do?
  - Sie schneller zu machen | To make her run faster
  + Ihre Gestalt zu verwandeln | To change her form
  - Sie im Fluss zu verstecken | To hide her in the river
