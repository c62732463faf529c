title: Scylla et Charybdis | Skylla und Charybdis | Scylla and Charybdis
glosses:
  remigare:
    verb: rēmigāre, rēmigō, rēmigāvī, rēmigātum; intransitive
    de: rudern
    en: row
sentences: |
  Ulixēs ab īnsulā Circēs discessūrus deam dē itinere faciendō(gerundive abl n) cōnsuluisse dīcitur.
  Als Odysseus die Insel der Kirke verlassen wollte, soll er die Göttin wegen der bevorstehenden Fahrt um Rat gefragt haben.
  When Ulysses was about to leave Circe's island, he is said to have consulted the goddess about making the journey.

  "Inter duōs scopulōs", inquit illa(nom f), "tibi nāvigandum(gerundive nom) erit: in alterō(m) Scylla habitat, mōnstrum(nom) sex capitum, sub alterō(m) Charybdis(nom)."
  "Du wirst zwischen zwei Klippen hindurchsegeln müssen", sagte sie. "In der einen haust Skylla, ein Ungeheuer mit sechs Köpfen, unter der anderen Charybdis."
  "You will have to sail between two rocks," she said. "In one lives Scylla, a monster with six heads, and under the other Charybdis."

  "Haec(nom f) cotīdiē ter mare(acc) haurit, ter reddit; sī nāvem corripuerit(futp), nēmō vestrum(vos) effugiet."
  "Diese verschlingt täglich dreimal das Meer und gibt es dreimal wieder von sich; wenn sie das Schiff packt, wird niemand von euch entkommen."
  "Three times every day Charybdis swallows the sea, and three times she gives it back; if she seizes the ship, none of you will escape."

  "Itaque Charybdis(nom) vōbīs(dat) vītanda(nom f) est: melius(melior nom) est sex comitēs(acc) āmittere(inf) quam(quam) omnēs(acc m)."
  "Deshalb müsst ihr Charybdis meiden: Es ist besser, sechs Gefährten zu verlieren als alle."
  "So you must avoid Charybdis: it is better to lose six companions than all of them."

  Cum(cum-when) Ulixēs dīxisset sē(acc sg) cum(cum-with) Scyllā pugnātūrum esse, Circē(nom) "Nōn armīs(abl)", inquit, "sed celeritāte opus(nom) est; Scylla enim immortālis(nom f) est."
  Als Odysseus gesagt hatte, er werde mit Skylla kämpfen, sagte Kirke: "Nicht Waffen sind nötig, sondern Schnelligkeit; Skylla ist nämlich unsterblich."
  When Ulysses had said that he would fight with Scylla, Circe said, "It is not weapons that are needed but speed, for Scylla is immortal."

  Postrīdiē nautae(nom), cum(cum-when) ingentem(m) strepitum aquārum exaudīvissent, metū rēmōs dīmīsērunt.
  Als die Seeleute am nächsten Tag das gewaltige Tosen des Wassers gehört hatten, ließen sie vor Furcht die Ruder los.
  On the next day, when the sailors had heard the tremendous roar of the waters, they let go of their oars in fear.

  Sed Ulixēs eōs hortandō(gerund abl) cōnfirmāvit: "Virōrum fortium(m) est in perīculō nōn dēspērāre(inf). Etiam in spēluncā Cyclōpis cōnsilium(nom) meum(nom) vōbīs(dat) salūtī fuit!"
  Doch Odysseus machte ihnen durch Zureden Mut: "Es ist das Zeichen tapferer Männer, in der Gefahr nicht zu verzweifeln. Auch in der Höhle des Kyklopen hat euch mein Plan Rettung gebracht!"
  But Ulysses put heart into them by urging them on: "It is the mark of brave men not to despair in danger. In the cave of the Cyclops, too, my plan was your salvation!"

  Dē Scyllā autem tacuit, nē comitēs(nom) officiī immemorēs(nom m) sē(acc pl) in nāvem abderent.
  Von Skylla aber schwieg er, damit die Gefährten nicht ihre Pflicht vergaßen und sich im Schiff versteckten.
  But he said nothing about Scylla, so that his companions would not forget their duty and hide in the ship.

  Ipse, praeceptōrum(praeceptum) deae(gen) oblītus et rōbore suō(abl n) frētus, ad sociōs dēfendendōs arma(acc) cēpit.
  Er selbst vergaß die Weisungen der Göttin und griff im Vertrauen auf seine Kraft zu den Waffen, um die Gefährten zu verteidigen.
  He himself, forgetting the goddess's instructions and relying on his own strength, took up his weapons to defend his comrades.

  Dum omnēs(nom m) Charybdim intuentur, quae(qui nom sg f) tōtum(acc n) mare(acc) ingentī(abl m) vertice haurīre(inf) vidēbātur(videri), Scylla subitō(subito) sex virōs ē nāve rapuit.
  Während alle auf Charybdis starrten, die in einem gewaltigen Strudel das ganze Meer zu verschlingen schien, riss Skylla plötzlich sechs Männer aus dem Schiff.
  While they were all gazing at Charybdis, who seemed to be swallowing the whole sea in a huge whirlpool, Scylla suddenly snatched six men from the ship.

  Frūstrā miserī(nom) ducem nōmine vocābant: arma(nom) eī(dat m) ūsuī nōn fuērunt, neque ūlla(nom f) facultās pugnandī(gerund) data est.
  Vergeblich riefen die Unglücklichen ihren Anführer beim Namen: Die Waffen nützten ihm nichts, und es bot sich keine Möglichkeit zu kämpfen.
  In vain the poor men called their leader by name: his weapons were of no use to him, and he was given no chance of fighting.

  Cēterī(nom) summīs(summus abl f) vīribus(abl) rēmigandō(abl) nāvem ex angustiīs ēripuērunt.
  Die Übrigen retteten das Schiff aus der Meerenge, indem sie mit aller Kraft ruderten.
  The others got the ship out of the straits by rowing with all their strength.

  Ita interitum(interitus) effūgērunt; Ulixēs autem in omnibus(abl m) errōribus(abl) suīs(abl m) nihil(acc) trīstius(acc) vīdisse trāditur.
  So entkamen sie dem Untergang; Odysseus aber soll auf all seinen Irrfahrten nichts Traurigeres gesehen haben.
  Thus they escaped destruction; but Ulysses is said to have seen nothing sadder in all his wanderings.
questions: |
  Warum soll Odysseus vor allem Charybdis meiden? | Why is Ulysses to avoid Charybdis above all?
  - Sie ist schneller als jedes Schiff. | She is faster than any ship.
  + Bei ihr würden alle umkommen. | With her, everyone would be lost.
  - Sie steht unter Kirkes Schutz. | She is under Circe's protection.

  Warum erzählt Odysseus den Gefährten nichts von Skylla? | Why does Ulysses not tell his companions about Scylla?
  + Sie sollen sich nicht im Schiff verstecken. | He does not want them to hide in the ship.
  - Kirke hat es ihm streng verboten. | Circe has strictly forbidden him to.
  - Er glaubt selbst nicht an das Ungeheuer. | He does not believe in the monster himself.

  Welchen Rat Kirkes missachtet Odysseus? | Which piece of Circe's advice does Ulysses ignore?
  - Nur bei Tageslicht zu segeln | To sail only by daylight
  - Den Göttern vorher zu opfern | To sacrifice to the gods first
  + Nicht auf Waffen zu setzen | Not to rely on weapons
