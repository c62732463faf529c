1: |
  [S Cēnsor] [O fabrōs] [A ad aquaeductum reficiendum] [V mittit].
  Der Zensor schickt Handwerker zur Ausbesserung der Wasserleitung.
  The censor sends workmen to repair the aqueduct.
  not: ad aquaeductum refectum, ad aquaeductūs reficiendōs, fabrīs

  [S Rōmānī] [A in pontibus cōnstruendīs] [P dīligentēs(diligens)] [V erant].
  Die Römer waren beim Bauen von Brücken sorgfältig.
  The Romans were careful in building bridges.
  not: in pontibus cōnstrūctīs, dīligentem, Rōmānōs
2: |
  [S Ancillae] [A aquae hauriendae causā] [A ad amnem] [V eunt].
  Die Sklavinnen gehen zum Fluss, um Wasser zu schöpfen.
  The slave girls go to the river in order to draw water.
  not: aquā haustā, ab amne, ancillās

  [S Dux] [O mīlitēs] [A secundum(secundum) amnem] [A ad castra dēfendenda] [V dūcit].
  Der Anführer führt die Soldaten den Strom entlang, um das Lager zu verteidigen.
  The leader leads the soldiers along the river to defend the camp.
  not: ad castra dēfēnsa, in castrīs dēfendendīs, mīlitibus
3: |
  [S Aedīlis] [O balneum reficiendum] [V locāvit].
  Der Ädil gab die Ausbesserung des Bades in Auftrag.
  The aedile contracted out the repair of the bathhouse.
  not: balneum refectum, balneī reficiendī, aedīlem

  [S Senātōrēs] [A dē frūmentō distribuendō] [V loquuntur].
  Die Senatoren sprechen darüber, Getreide zu verteilen.
  The senators are talking about distributing grain.
  not: dē frūmentō distribūtō, ad frūmentum distribuendum, loquitur
4: |
  [S Ars] [G prōvinciae administrandae] [P difficilis] [V est].
  Die Kunst, eine Provinz zu verwalten, ist schwierig.
  The art of governing a province is difficult.
  not: prōvinciae administrātae, prōvinciam administrandam, difficilem

  [S Mīlitēs] [A māteriae colligendae causā] [A in silvam] [V iērunt].
  Die Soldaten gingen in den Wald, um Bauholz zu sammeln.
  The soldiers went into the wood in order to collect timber.
  not: māteriā colligendā, māteriā collēctā, in silvā
5: |
  [S Agricolae] [A ad arva colenda] [O bōbus] [V ūtuntur].
  Die Bauern benutzen Ochsen, um die Felder zu bestellen.
  The farmers use oxen to cultivate the fields.
  not: ad arva culta, bovēs, ūtitur

  [S Lātitūdō amnis] [D nōbīs] [O spem pontis faciendī] [V adēmit].
  Die Breite des Stromes nahm uns die Hoffnung, eine Brücke zu bauen.
  The width of the river took from us the hope of building a bridge.
  not: spē pontis faciendī, nōs, lātitūdinem amnis
6: |
  [S Aurīga] [A palmae adipīscendae causā] [O equōs] [A temere] [V incitat].
  Um den Siegespreis zu erlangen, treibt der Wagenlenker die Pferde unüberlegt an.
  In order to obtain the prize, the charioteer rashly urges on his horses.
  not: palmam adeptus, dē palmā adipīscendā, equīs

  [S Domina] [D ancillae] [O vestēs tingendās] [V dat].
  Die Herrin gibt der Sklavin Kleider zum Färben.
  The mistress gives the slave girl clothes to dye.
  not: vestēs tīnctās, vestium tingendārum, ancillam
