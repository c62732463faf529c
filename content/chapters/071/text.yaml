title: Marius Minturnīs | Marius in Minturnae | Marius at Minturnae
sentences: |
  Gāius Marius, cum(cum-when) Cimbrōs vīcisset, ab omnibus(abl m) Rōmānīs(abl m) laudābātur.
  Weil Gaius Marius die Kimbern besiegt hatte, wurde er von allen Römern gelobt.
  Since Gaius Marius had defeated the Cimbri, he was praised by all the Romans.

  Posteā autem, cum(cum-when) Sulla, inimīcus eius(m), Rōmam occupāvisset, iam senex ex urbe fugere coāctus est.
  Später aber, als sein Feind Sulla Rom besetzt hatte, wurde er, schon ein alter Mann, gezwungen, aus der Stadt zu fliehen.
  Later, however, when his enemy Sulla had seized Rome, he was forced, now an old man, to flee from the city.

  Nautae(nom), quī(qui pl) exsulem vehēbant, cum(cum-when) poenam timērent, eum prope Minturnās in lītore relīquērunt.
  Weil die Seeleute, die den Verbannten beförderten, eine Strafe fürchteten, ließen sie ihn bei Minturnae am Strand zurück.
  Since the sailors who were carrying the exile feared punishment, they left him on the shore near Minturnae.

  Marius, cum(cum-when) equitēs(acc) appropinquāre audīret, vestīmenta(acc) exuit(perf) et sē(acc sg) in palūdem abdidit.
  Als Marius hörte, dass sich Reiter näherten, zog er seine Kleider aus und versteckte sich in einem Sumpf.
  When Marius heard that horsemen were approaching, he took off his clothes and hid in a marsh.

  Cum(cum-when) tōtum(acc n) corpus(acc) praeter caput(acc) aquā occultāvisset, tamen cito inventus est.
  Obwohl er den ganzen Körper außer dem Kopf im Wasser verborgen hatte, wurde er dennoch schnell gefunden.
  Although he had concealed his whole body in the water except for his head, he was nevertheless quickly found.

  Equitēs(nom) eum nūdum(acc m) et sordidum(acc m) Minturnās dūxērunt, ubi(ubi) in carcerem coniectus est.
  Die Reiter führten ihn nackt und schmutzig nach Minturnae, wo er ins Gefängnis geworfen wurde.
  The horsemen led him, naked and dirty, to Minturnae, where he was thrown into prison.

  Magistrātūs(nom), cum(cum-when) perīculōsum(nom n) esset Sullae(dat) nōn pārēre, captīvum necāre cōnstituērunt.
  Da es gefährlich war, Sulla nicht zu gehorchen, beschlossen die Beamten, den Gefangenen zu töten.
  Since it was dangerous not to obey Sulla, the magistrates decided to kill the prisoner.

  Sed cum(cum-when) nēmō cīvium id(acc) facere vellet, servum pūblicum(acc m) mīsērunt, quem(qui) Marius ipse quondam bellō(abl) cēperat.
  Weil aber keiner der Bürger das tun wollte, schickten sie einen Sklaven der Gemeinde, den Marius selbst einst im Krieg gefangen genommen hatte.
  But since none of the citizens was willing to do it, they sent a public slave whom Marius himself had once captured in war.

  Quī(qui sg) cum(cum-when) carcerem intrāvisset gladiumque strīnxisset, oculōs senis in tenebrīs(abl) fulgentēs(acc m) vīdit.
  Als dieser das Gefängnis betreten und das Schwert gezogen hatte, sah er die Augen des alten Mannes in der Dunkelheit funkeln.
  When this man had entered the prison and drawn his sword, he saw the old man's eyes gleaming in the darkness.

  Tum Marius magnā vōce "Tūne(nom)", inquit, "Gāium Marium occīdere audēs?"
  Da sagte Marius mit lauter Stimme: "Du wagst es, Gaius Marius zu töten?"
  Then Marius said in a loud voice, "Do you dare to kill Gaius Marius?"

  Servus terrōre tremēns(nom m) gladium abiēcit et, cum(cum-when) forās fugeret, exclāmāvit: "Hunc virum occīdere nōn possum!"
  Vor Schrecken zitternd warf der Sklave das Schwert weg und rief, als er hinausfloh: "Diesen Mann kann ich nicht töten!"
  Trembling with terror, the slave threw away the sword and, as he fled outside, exclaimed, "I cannot kill this man!"

  Quod(qui acc) cum(cum-when) cīvēs(nom) audīvissent, pudōre mōtī(nom) sunt: "Iniūstī(nom) sumus, praesertim cum(cum-when) Marius Italiam servāverit(subj)."
  Als die Bürger das gehört hatten, wurden sie von Scham ergriffen: "Wir sind ungerecht, zumal da Marius Italien gerettet hat."
  When the citizens had heard this, they were moved by shame: "We are unjust, especially since Marius saved Italy."

  Itaque omnium(m) cōnsēnsū eī(dat m) vestem nāvemque dedērunt, ut in Āfricam effugeret.
  Deshalb gaben sie ihm mit allgemeiner Zustimmung Kleidung und ein Schiff, damit er nach Afrika entkam.
  And so, with the agreement of all, they gave him clothing and a ship so that he might escape to Africa.

  Inde proximō(abl m) annō(abl) Rōmam rediit, ubi(ubi) mox rūrsus cōnsul fuit.
  Von dort kehrte er im nächsten Jahr nach Rom zurück, wo er bald wieder Konsul war.
  From there he returned the next year to Rome, where he was soon consul again.
questions: |
  Warum lassen die Seeleute Marius am Strand zurück? | Why do the sailors leave Marius on the shore?
  - Er kann die Fahrt nicht bezahlen. | He cannot pay for the voyage.
  - Ein Sturm bedroht ihr Schiff. | A storm threatens their ship.
  + Sie haben Angst vor Strafe. | They are afraid of punishment.

  Warum wird ein Sklave ins Gefängnis geschickt? | Why is it a slave who is sent into the prison?
  + Kein Bürger will Marius töten. | No citizen is willing to kill Marius.
  - Sulla hat ihn dafür ausgewählt. | Sulla has chosen him for the task.
  - Nur er kann Marius erkennen. | He alone can recognise Marius.

  Was tun die Bürger am Ende? | What do the citizens do in the end?
  - Sie liefern Marius an Sulla aus. | They hand Marius over to Sulla.
  + Sie geben Marius Kleidung und ein Schiff. | They give Marius clothing and a ship.
  - Sie verstecken Marius in einem nahen Sumpf. | They hide Marius in a nearby marsh.
