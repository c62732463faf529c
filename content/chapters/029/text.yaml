title: Equus ligneus | Das hölzerne Pferd | The wooden horse
laterWords: [serpens]
sentences: |
  Graecī, quī(nom pl) Trōiam iam diū oppugnābant, moenia(acc) vī superāre nōn poterant.
  Die Griechen, die Troja schon lange belagerten, konnten die Stadtmauer nicht mit Gewalt überwinden.
  The Greeks, who had long been besieging Troy, could not overcome its walls by force.

  Tandem prīncipēs(nom) Ulixem cōnsuluērunt, cuius(m) ingenium(nom) cūnctīs nōtum erat.
  Schließlich fragten die führenden Männer Odysseus um Rat, dessen Begabung allen bekannt war.
  At last the leading men consulted Ulysses, whose talent was known to all.

  Is eōs magnum equum ligneum aedificāre iussit, in cuius(m) ventrem nōnnūllī virī(nom) ascendērunt.
  Der befahl ihnen, ein großes hölzernes Pferd zu bauen, in dessen Bauch einige Männer stiegen.
  He ordered them to build a large wooden horse, into whose belly some men climbed.

  Reliquae cōpiae(nom) ad īnsulam, quae(nom sg) nōn procul aberat, nāvigāvērunt.
  Die übrigen Truppen segelten zu einer Insel, die nicht weit entfernt war.
  The remaining troops sailed to an island that was not far away.

  Trōiānī, quī(nom pl) hostēs(acc) fūgisse exīstimābant, laetī ad lītus cucurrērunt.
  Die Trojaner, die meinten, die Feinde seien geflohen, liefen fröhlich zum Strand.
  The Trojans, who thought that their enemies had fled, ran happily to the shore.

  At Lāocoōn sacerdōs clāmāvit: "Cavēte īnsidiās! In dōnō, quod(qui acc) Graecī relīquērunt, dolus latet!"
  Aber der Priester Laokoon rief: "Hütet euch vor einer Falle! In dem Geschenk, das die Griechen zurückgelassen haben, ist eine List verborgen!"
  But the priest Laocoon shouted, "Beware of a trap! A trick lies hidden in the gift that the Greeks have left behind!"

  Praetereā hastam, quam(qui) tenēbat, magnā vī in equum iēcit.
  Außerdem schleuderte er die Lanze, die er hielt, mit großer Kraft gegen das Pferd.
  Moreover, he threw the spear that he was holding at the horse with great force.

  Subitō ē marī vēnērunt magnae serpentēs(nom), quae(nom pl f) sacerdōtem fīliōsque eius necāvērunt.
  Plötzlich kamen aus dem Meer große Schlangen, die den Priester und seine Söhne töteten.
  Suddenly out of the sea came great snakes, which killed the priest and his sons.

  Ob eam causam Trōiānī equum sacrum esse crēdidērunt eumque in arcem trāxērunt.
  Aus diesem Grund glaubten die Trojaner, das Pferd sei heilig, und zogen es auf die Burg.
  For that reason the Trojans believed that the horse was sacred, and dragged it into the citadel.

  Nocte virī(nom), quī(nom pl) in equō latēbant, dēscendērunt et sociīs(dat), quōrum(m) nāvēs(nom) iam aderant, portās(porta) aperuērunt.
  In der Nacht stiegen die Männer, die im Pferd verborgen waren, herab und öffneten ihren Gefährten, deren Schiffe schon da waren, die Tore.
  In the night the men who lay hidden in the horse climbed down and opened the gates to their companions, whose ships were already there.

  Tum Graecī Trōiānōs, quī(nom pl) dormiēbant, oppressērunt, arcem occupāvērunt, aedificia(acc) incendērunt.
  Dann überfielen die Griechen die Trojaner, die schliefen, besetzten die Burg und zündeten die Gebäude an.
  Then the Greeks overwhelmed the Trojans, who were sleeping, seized the citadel and set the buildings on fire.

  Sīc urbem, quam(qui) armīs(abl) capere nōn poterant, dolō(abl) et flammīs(abl) dēlēvērunt.
  So zerstörten sie die Stadt, die sie mit Waffen nicht erobern konnten, durch List und Flammen.
  Thus by trickery and flames they destroyed the city that they could not capture by arms.
questions: |
  Wo warten die Griechen, die nicht im Pferd sitzen? | Where do the Greeks who are not inside the horse wait?
  - In einem Wald bei der Stadt | In a wood near the city
  - In ihrem Lager am Strand | In their camp on the shore
  + Bei einer nahen Insel | At a nearby island

  Warum halten die Trojaner das Pferd für heilig? | Why do the Trojans believe that the horse is sacred?
  + Schlangen töten den Mann, der es angegriffen hat. | Snakes kill the man who attacked it.
  - Ihr Priester nennt es ein Geschenk der Götter. | Their priest calls it a gift from the gods.
  - Die Flammen können ihm nichts anhaben. | The flames are unable to harm it.

  Was tun die Männer aus dem Pferd als Erstes? | What do the men from the horse do first?
  - Sie zünden die Gebäude an. | They set the buildings on fire.
  + Sie öffnen die Tore. | They open the gates.
  - Sie suchen den König. | They look for the king.
