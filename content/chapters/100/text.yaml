title: Coniūrātiō Catilīnae | Catilinas Verschwörung (nach Sallust) | Catiline's conspiracy (after Sallust)
sentences: |
  Catilīnae(gen) maiōrēs(maiores nom) clārī(nom), patrimōnium(nom) cōnsūmptum(nom), ambitiō īnfīnīta(nom f).
  Catilinas Vorfahren waren berühmt, sein Erbe war aufgebraucht, sein Ehrgeiz grenzenlos.
  Catiline's ancestors were famous, his inheritance was spent and his ambition was boundless.

  Neque cīvitās tum sāna(sanus nom f): nōbilitās libīdinī servīre, honōrēs(acc) largītiōne emere, plēbs egestāte premī.
  Auch der Staat war damals nicht gesund: Der Adel diente seiner Begierde und kaufte Ämter durch Bestechung, das Volk wurde von Armut bedrückt.
  Nor was the state healthy at that time: the nobility were slaves to desire and bought offices by bribery, while the people were weighed down by poverty.

  Igitur ille, postquam cōnsulātum frūstrā petīvit, rem pūblicam vī(abl) occupandam ratus coniūrātiōnem fēcit.
  Nachdem er sich vergeblich um das Konsulat beworben hatte, meinte er daher, der Staat müsse mit Gewalt in Besitz genommen werden, und zettelte eine Verschwörung an.
  Therefore, after he had stood for the consulship in vain, he thought that the state must be seized by force, and he formed a conspiracy.

  Iuventūtem sollicitāre, prāvōs(m) sibi(sg) adiungere, multa(acc) largīrī, plūra(acc) pollicērī.
  Er wiegelte die Jugend auf, zog schlechte Menschen auf seine Seite, verschenkte viel und versprach noch mehr.
  He kept stirring up the young, attaching bad men to himself, giving much away and promising more.

  Simul Mānlius, socius eius(m), in Etrūriā pauperēs(acc m) concitāre, arma(arma acc) colligere, hominēs(acc) latrōciniīs(abl) nōtōs(notus) in castra recipere.
  Gleichzeitig hetzte sein Gefährte Manlius in Etrurien die Armen auf, sammelte Waffen und nahm Leute, die für Raubüberfälle bekannt waren, in sein Lager auf.
  At the same time his ally Manlius was rousing the poor in Etruria, collecting weapons and admitting men known for their robberies into his camp.

  Sed ūnus ē coniūrātīs(coniurati), homō vānus ac neglegēns(neglegens nom m), apud Fulviam amīcam glōriātus est sē(acc sg) mox dīvitem(m) futūrum(esse acc m).
  Doch einer der Verschwörer, ein eitler und nachlässiger Mensch, prahlte bei seiner Freundin Fulvia, er werde bald reich sein.
  But one of the conspirators, a vain and careless man, boasted to his friend Fulvia that he would soon be rich.

  Illa(nom f) rē cognitā tantum(tantus acc n) flāgitium(acc) nōn cēlandum(gerundive acc n) putāvit; ita cōnsilia(nom) Cicerōnī patefacta(nom pl).
  Als sie von der Sache erfahren hatte, meinte sie, eine so große Schandtat dürfe nicht verheimlicht werden; so wurden die Pläne Cicero enthüllt.
  When she had learnt of the affair, she thought that so great an outrage should not be concealed; in this way the plans were revealed to Cicero.

  Tum in urbe ingēns(nom m) pavor: cīvēs(nom) concurrere, rūmōribus(dat) crēdere, suum(acc m) quisque(m) vīcīnum(acc m) timēre.
  Da herrschte in der Stadt gewaltige Angst: Die Bürger liefen zusammen, glaubten den Gerüchten, und jeder fürchtete seinen Nachbarn.
  Then there was enormous panic in the city: the citizens flocked together and believed rumours, and each feared his own neighbour.

  Catilīna ad Mānlium profūgit; sociī(nom), quōs(qui) Rōmae(loc) relīquerat, indiciīs(abl) manifēstīs(abl n) oppressī(nom) et in carcere necātī(nom).
  Catilina floh zu Manlius; die Gefährten, die er in Rom zurückgelassen hatte, wurden durch eindeutige Beweise überführt und im Gefängnis getötet.
  Catiline fled to Manlius; the allies whom he had left in Rome were overwhelmed by clear evidence and killed in prison.

  Ipse cum(cum-with) exercitū(exercitus) Galliam petēbat; sed ā fronte legiōnēs(nom), ā tergō legiōnēs(nom), nusquam perfugium(nom).
  Er selbst wollte mit seinem Heer Gallien erreichen; aber vorn waren Legionen, im Rücken waren Legionen, nirgends gab es eine Zuflucht.
  He himself was making for Gaul with his army; but there were legions in front, legions behind and no refuge anywhere.

  Proelium(nom) atrōx(nom n): Catilīna ferōx(nom m) prōcurrere, fessōs cohortārī, cēdentēs(acc m) revocāre; nēmō sē(acc sg) dēdere.
  Die Schlacht war schrecklich: Catilina stürmte wild vor, feuerte die Erschöpften an, rief die Weichenden zurück; niemand ergab sich.
  The battle was dreadful: Catiline rushed forward fiercely, encouraged the weary and called back those who were giving way; nobody surrendered.

  Postrēmō(postremo) dux cum(cum-with) suīs(m) trucīdātus.
  Schließlich wurde der Anführer mit seinen Leuten niedergemetzelt.
  Finally the leader was slaughtered with his men.

  Victōrēs(nom) tamen tacēre, maerēre: cīvēs(nom) enim ā cīvibus victī(vincere nom).
  Die Sieger jedoch schwiegen und trauerten: Bürger waren nämlich von Bürgern besiegt worden.
  Yet the victors were silent and grieved, for citizens had been defeated by citizens.
questions: |
  Wann beschließt Catilina, Gewalt anzuwenden? | When does Catiline decide to use force?
  - Nachdem man ihn verbannt hat | After he has been sent into exile
  - Nachdem Manlius gefallen ist | After Manlius has fallen in battle
  + Nachdem er nicht Konsul geworden ist | After he has failed to become consul

  Wie kommen die Pläne ans Licht? | How do the plans come to light?
  + Ein Verschwörer prahlt vor seiner Freundin. | A conspirator boasts to his friend.
  - Ein Sklave belauscht ein geheimes Treffen. | A slave overhears a secret meeting.
  - Manlius läuft zum Heer des Konsuls über. | Manlius deserts to the consul's army.

  Warum trauern die Sieger? | Why do the victors grieve?
  - Catilina ist nach Gallien entkommen. | Catiline has escaped to Gaul.
  + Sie haben Mitbürger besiegt. | They have defeated fellow citizens.
  - Ihr eigener Feldherr ist gefallen. | Their own general has been killed.
