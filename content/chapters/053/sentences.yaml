1: |
  {abs [S Perīculō] [V īnstante]} [S cīvēs] [O portās] [V clausērunt].
  Weil Gefahr drohte, schlossen die Bürger die Tore.
  Because danger was threatening, the citizens closed the gates.
  not: īnstantēs, perīculum, īnstantibus

  {abs [S Cane] [V dormiente]} [S fūrēs] [A in vīllam] [V irrūpērunt].
  Während der Hund schlief, drangen Diebe in das Landhaus ein.
  While the dog was sleeping, thieves broke into the country house.
  not: dormientēs, canis, dormientem

  {abs [S Virō doctō(doctus)] [V adiuvante]} [S fabrī] [O māchinam] [V aedificant].
  Mit Hilfe eines gelehrten Mannes bauen die Handwerker eine Maschine.
  With a learned man helping, the craftsmen build a machine.
  not: adiūtō, adiuvantēs, vir doctus

  {abs [S Māchinīs] [O strepitum] [V facientibus]} [O tē] [V nōn audiō].
  Weil die Maschinen Lärm machen, höre ich dich nicht.
  Because the machines are making a noise, I do not hear you.
  not: factīs, faciente, māchinae
2: |
  {abs [S Magistrō] [O figūrās] [V dēscrībente]} [S discipulī] [V tacent].
  Während der Lehrer Figuren zeichnet, schweigen die Schüler.
  While the teacher is drawing figures, the pupils are silent.
  not: dēscrīptō, dēscrībentēs, magister

  {abs [S Ventō] [O pulverem] [V agitante]} [O viam] [V nōn vidēmus].
  Weil der Wind den Staub aufwirbelt, sehen wir den Weg nicht.
  Because the wind is stirring up the dust, we do not see the road.
  not: agitātō, agitantem, ventus

  {abs [S Fīliā] [V vocante]} [S pater occupātus(occupatus)] [C tamen] [V nōn venit].
  Obwohl die Tochter ruft, kommt der beschäftigte Vater dennoch nicht.
  Although his daughter is calling, the busy father still does not come.
  not: vocātā, vocāns, fīliam

  {abs [S Lupīs(lupus)] [V appropinquantibus]} [S agnī ignārī] [V lūdēbant].
  Während die Wölfe sich näherten, spielten die ahnungslosen Lämmer.
  While the wolves were approaching, the unsuspecting lambs were playing.
  not: appropinquante, appropinquantēs, lupōrum
3: |
  {abs [S Patrōnō] [V adiuvante]} [S poēta] [O ūndecim librōs] [V ēdidit].
  Mit Hilfe seines Schutzherrn gab der Dichter elf Bücher heraus.
  With his patron helping, the poet published eleven books.
  not: adiūtō, adiuvāns, patrōnus

  {abs [S Fabrīs] [V cēnantibus]} [S puerī] [O īnstrūmenta] [V spectant].
  Während die Handwerker essen, betrachten die Jungen die Werkzeuge.
  While the craftsmen are having dinner, the boys look at the tools.
  not: cēnantēs, cēnante, fabrōrum

  {abs [S Magistrō] [A bene] [V docente]} [S scientia(scientia) discipulōrum] [V crēscit].
  Weil der Lehrer gut unterrichtet, wächst das Wissen der Schüler.
  Because the teacher teaches well, the pupils' knowledge grows.
  not: doctō, docentium, magister

  {abs [S Mīlitibus] [O disciplīnam] [V neglegentibus]} [S castra] [V capta sunt].
  Weil die Soldaten die Disziplin vernachlässigten, wurde das Lager erobert.
  Because the soldiers were neglecting discipline, the camp was captured.
  not: neglēctīs, neglegente, mīlitēs
4: |
  {abs [S Ancillā] [O speculum] [V tenente]} [S domina] [O sē] [V ōrnat].
  Während die Sklavin den Spiegel hält, schmückt sich die Herrin.
  While the slave girl holds the mirror, the mistress adorns herself.
  not: tenēns, tenentibus, ancillam

  {abs [S Sorōre] [V pingente]} [S Mārcus] [O duodecim versūs] [V didicit].
  Während seine Schwester malte, lernte Marcus zwölf Verse.
  While his sister was painting, Marcus learnt twelve lines.
  not: pictā, pingēns, sorōrem

  {abs [S Cūstōde] [O perīculum] [V significante]} [S mīlitēs] [O arma] [V cēpērunt].
  Als der Wächter die Gefahr anzeigte, ergriffen die Soldaten die Waffen.
  As the guard was signalling danger, the soldiers took up their weapons.
  not: significātō, significantēs, cūstōs

  {abs [S Hieme] [V appropinquante]} [S flōrēs] [P rārī] [V sunt].
  Wenn der Winter naht, sind Blumen selten.
  When winter is approaching, flowers are rare.
  not: appropinquantēs, hiems, rārae
5: |
  {abs [S Superīs(superi)] [V adiuvantibus]} [S nēmō] [V interiit].
  Weil die Götter halfen, kam niemand um.
  Because the gods were helping, nobody perished.
  not: adiūtīs, adiuvante, adiuvāns

  {abs [S Fīdō] [A forīs(foris)] [V lātrante]} [S avus] [O quiētem] [V dēsīderat].
  Während Fidus draußen bellt, sehnt sich der Großvater nach Ruhe.
  While Fidus is barking outside, the grandfather longs for quiet.
  not: lātrāns, lātrantem, Fīdum

  {abs [S Mātre] [V canente]} [S puer] [P placidus] [V est].
  Wenn die Mutter singt, ist der Junge ruhig.
  When his mother is singing, the boy is calm.
  not: canēns, mātrem, placidō

  {abs [S Nāve] [V ārdente]} [S nautae] [C tamen] [V nōn interiērunt].
  Obwohl das Schiff brannte, kamen die Seeleute dennoch nicht um.
  Although the ship was burning, the sailors still did not perish.
  not: ārdentēs, ārdentibus, nāvis
6: |
  {abs [S Plēbe] [V postulante]} [S senātus] [O praetōrem] [D classī] [V praefēcit].
  Weil das Volk es forderte, stellte der Senat den Prätor an die Spitze der Flotte.
  Because the people were demanding it, the senate put the praetor in charge of the fleet.
  not: postulātā, postulantem, classis

  {abs [S Nūllō(nullus)] [V cōgente]} [S puerī] [A suā sponte] [V labōrant].
  Ohne dass jemand sie zwingt, arbeiten die Jungen aus eigenem Antrieb.
  With nobody forcing them, the boys work of their own accord.
  not: coāctō, cōgentēs, nūllus

  {abs [S Victōre] [O trīgintā obsidēs(obses)] [V exigente]} [S lēgātī] [V tacēbant].
  Während der Sieger dreißig Geiseln forderte, schwiegen die Gesandten.
  While the victor was demanding thirty hostages, the envoys were silent.
  not: exāctō, exigentēs, victor

  {abs [S Fīliā] [V ōrante]} [S pater] [A postrēmō] [O catulum] [V ēmit].
  Weil die Tochter darum bat, kaufte der Vater schließlich einen Welpen.
  Since his daughter was begging, the father finally bought a puppy.
  not: ōrātā, ōrāns, fīliam
