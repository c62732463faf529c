title: Eurōpa et taurus | Europa und der Stier | Europa and the bull
sentences: |
  Eurōpa, fīlia rēgis Agēnoris, cum amīcīs(amica) in lītore lūdit et flōrēs(acc) colligit.
  Europa, die Tochter des Königs Agenor, spielt mit ihren Freundinnen am Strand und sammelt Blumen.
  Europa, the daughter of King Agenor, is playing on the shore with her friends and gathering flowers.

  Iuppiter virginem pulchram procul cōnspicit et statim amōre ārdet.
  Jupiter erblickt die schöne junge Frau von Weitem und brennt sofort vor Liebe.
  Jupiter catches sight of the beautiful young woman from afar and at once burns with love.

  Itaque dē monte Olympō(abl) dēscendit et sē(acc) in taurum album mūtat.
  Deshalb steigt er vom Berg Olymp herab und verwandelt sich in einen weißen Stier.
  And so he comes down from Mount Olympus and changes himself into a white bull.

  Puellae(nom) prīmō(primo) animal(acc) ignōtum metuunt, sed taurus in herbā iacet et nēminī nocet.
  Die Mädchen fürchten das unbekannte Tier zuerst, aber der Stier liegt im Gras und tut niemandem etwas.
  At first the girls fear the unknown animal, but the bull lies in the grass and harms nobody.

  Mox Eurōpa accēdit, caput(acc) animālis flōribus(abl) ōrnat, dēnique in tergum eius ascendit.
  Bald tritt Europa heran, schmückt den Kopf des Tieres mit Blumen und steigt schließlich auf seinen Rücken.
  Soon Europa comes closer, decorates the animal's head with flowers and finally climbs onto its back.

  Subitō taurus surgit, in undās currit, virginem per mare lātum vehit.
  Plötzlich steht der Stier auf, läuft in die Wellen und trägt die junge Frau über das weite Meer.
  Suddenly the bull gets up, runs into the waves and carries the young woman over the wide sea.

  Amīcae(nom) clāmant, sed nēmō Eurōpam servāre potest: nāvēs(nom) enim rēgis procul absunt.
  Die Freundinnen schreien, aber niemand kann Europa retten: Die Schiffe des Königs sind nämlich weit entfernt.
  Her friends shout, but nobody can save Europa, for the king's ships are far away.

  Virgō misera iam nihil nisi mare(acc) et avēs(acc) videt; vim undārum metuit parentēsque frūstrā vocat.
  Die arme junge Frau sieht nichts mehr außer dem Meer und den Vögeln; sie fürchtet die Gewalt der Wellen und ruft vergeblich nach ihren Eltern.
  The poor young woman now sees nothing but the sea and the birds; she fears the force of the waves and calls for her parents in vain.

  Tandem taurus mediā nocte ad īnsulam Crētam advenit et fōrmam suam recipit.
  Endlich kommt der Stier mitten in der Nacht bei der Insel Kreta an und nimmt wieder seine eigene Gestalt an.
  At last, in the middle of the night, the bull arrives at the island of Crete and takes on his own shape again.

  "Iuppiter sum", inquit. "Mortem metuere nōn dēbēs: rēgnum(acc) et glōriam tibi prōmittō."
  "Ich bin Jupiter", sagt er. "Du sollst den Tod nicht fürchten: Ich verspreche dir ein Königreich und Ruhm."
  "I am Jupiter," he says. "You must not fear death: I promise you a kingdom and glory."

  Etiam hodiē magna pars terrārum ab Eurōpā nōmen(acc) habet.
  Noch heute hat ein großer Teil der Welt seinen Namen von Europa.
  Even today a large part of the world takes its name from Europa.
questions: |
  Wie verhält sich der Stier, als die Mädchen ihn fürchten? | How does the bull behave when the girls are afraid of him?
  - Er läuft in den Wald. | He runs into the wood.
  + Er liegt friedlich im Gras. | He lies peacefully in the grass.
  - Er frisst ihre Blumen. | He eats their flowers.

  Warum kann niemand Europa retten? | Why can nobody save Europa?
  - Keiner hat den Raub gesehen. | No one saw her being carried off.
  - Ein Sturm ist aufgezogen. | A storm has blown up.
  + Die Schiffe sind weit weg. | The ships are far away.

  Was verspricht Jupiter Europa? | What does Jupiter promise Europa?
  + Ein Königreich und Ruhm | A kingdom and glory
  - Die Heimkehr zu den Eltern | A return to her parents
  - Ein Leben auf dem Olymp | A life on Olympus
