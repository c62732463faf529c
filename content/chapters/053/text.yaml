title: Archimēdēs | Archimedes | Archimedes
laterWords: [ferreus, festus]
sentences: |
  Rōmānīs(abl m) Syrācūsās terrā marīque(abl) oppugnantibus(abl m) ūnus senex urbem diū dēfendit(perf): Archimēdēs(nom), vir doctus(doctus).
  Als die Römer Syrakus zu Lande und zu Wasser angriffen, verteidigte ein einziger alter Mann die Stadt lange Zeit: Archimedes, ein gelehrter Mann.
  When the Romans were attacking Syracuse by land and sea, one old man defended the city for a long time: Archimedes, a learned man.

  Is enim anteā Hierōne rēge rogante(m) māchinās mīrās exstrūxerat.
  Er hatte nämlich zuvor auf Bitten König Hierons erstaunliche Maschinen gebaut.
  For earlier, at King Hiero's request, he had built amazing machines.

  Mīlitibus(abl) ad mūrōs succēdentibus(abl m) māchinae(nom) magnō(abl m) strepitū saxa(acc) ingentia(acc) iaciēbant.
  Wenn die Soldaten an die Mauern heranrückten, schleuderten die Maschinen mit großem Getöse riesige Felsbrocken.
  As the soldiers moved up to the walls, the machines would hurl huge rocks with a great din.

  Classe īnstante(f) manus(nom) ferrea(nom f) dē moenibus dēscendēbat et nāvēs(acc) correptās nautīs(abl) clāmantibus(abl m) ex aquā tollēbat.
  Wenn die Flotte herandrängte, senkte sich eine eiserne Hand von der Stadtmauer herab, packte die Schiffe und hob sie unter dem Geschrei der Seeleute aus dem Wasser.
  When the fleet pressed close, an iron hand would come down from the city walls, seize the ships and, while the sailors screamed, lift them out of the water.

  Nōnnūllī(nom) etiam nārrant eum speculīs(abl) nāvēs(acc) incendisse.
  Manche erzählen sogar, er habe mit Spiegeln Schiffe in Brand gesetzt.
  Some even say that he set ships on fire with mirrors.

  Itaque Mārcellus, quem(qui) senātus(nom) exercituī praefēcerat, urbem vī capere nōn poterat.
  Daher konnte Marcellus, den der Senat an die Spitze des Heeres gestellt hatte, die Stadt nicht mit Gewalt einnehmen.
  And so Marcellus, whom the senate had put in charge of the army, could not take the city by force.

  Postrēmō, cīvibus(abl) diem fēstum(acc m) Diānae(gen) agentibus(abl m) et cūstōdibus(abl) dormientibus(abl m), Rōmānī(nom) noctū in urbem irrūpērunt.
  Schließlich drangen die Römer nachts in die Stadt ein, während die Bürger ein Fest der Diana feierten und die Wächter schliefen.
  Finally, while the citizens were holding a festival of Diana and the guards were sleeping, the Romans broke into the city by night.

  Mārcellus, quī(qui sg) dē scientiā Archimēdis multa(acc) audīverat, eum laedī vetuit.
  Marcellus, der viel über das Wissen des Archimedes gehört hatte, verbot, ihm etwas anzutun.
  Marcellus, who had heard a great deal about Archimedes' knowledge, gave orders that he was not to be harmed.

  Mīlitibus(abl) domōs dīripientibus(abl m) senex, perīculī ignārus, figūrās in pulvere dēscrībēbat.
  Während die Soldaten die Häuser plünderten, zeichnete der alte Mann, ohne von der Gefahr zu wissen, Figuren in den Sand.
  While the soldiers were plundering the houses, the old man, unaware of the danger, was drawing figures in the sand.

  Multīs(abl m) forīs(foris) clāmantibus(abl m) ille tamen, studiīs(abl) occupātus(occupatus), nihil(acc) audiēbat.
  Obwohl draußen viele schrien, hörte er nichts, weil er mit seinen Studien beschäftigt war.
  Although many people were shouting outside, he heard nothing, being busy with his studies.

  Subitō mīles ante eum cōnstitit(consistere) et nōmen(acc) eius(m) quaesīvit; senex autem vōce placidā "Abī!" inquit. "Figūrās meās turbās(turbare)."
  Plötzlich blieb ein Soldat vor ihm stehen und fragte nach seinem Namen; der alte Mann aber sagte mit ruhiger Stimme: "Geh weg! Du bringst meine Figuren durcheinander."
  Suddenly a soldier stopped in front of him and asked his name; but the old man said in a calm voice, "Go away! You are disturbing my figures."

  Tum mīles īrā accēnsus eum gladiō(abl) interfēcit.
  Da tötete ihn der Soldat, von Zorn entflammt, mit dem Schwert.
  Then the soldier, inflamed with anger, killed him with his sword.

  Mārcellus, ubi(ubi-when) tantum(tantus acc m) virum interīsse audīvit, magnopere doluit eumque cum(cum-with) honōre sepelīrī iussit.
  Als Marcellus hörte, dass ein so großer Mann umgekommen war, war er sehr traurig und ließ ihn ehrenvoll bestatten.
  When Marcellus heard that so great a man had perished, he grieved deeply and ordered him to be buried with honour.
questions: |
  Was tut die eiserne Hand? | What does the iron hand do?
  - Sie wirft Felsen auf die Soldaten. | It throws rocks at the soldiers.
  - Sie hält das Stadttor geschlossen. | It holds the city gate shut.
  + Sie hebt Schiffe aus dem Wasser. | It lifts ships out of the water.

  Wann dringen die Römer in die Stadt ein? | When do the Romans break into the city?
  + Während die Bürger ein Fest feiern | While the citizens are holding a festival
  - Während die Bürger einen Brand löschen | While the citizens are putting out a fire
  - Während die Bürger den König bestatten | While the citizens are burying the king

  Was will der Soldat von Archimedes wissen? | What does the soldier want to know from Archimedes?
  - Was er zeichnet | What he is drawing
  + Wie er heißt | What his name is
  - Wo sein Geld ist | Where his money is
