1: |
  [S Serva] [A ē prātō] [V abducta erat].
  Die Sklavin war von der Wiese weggeführt worden.
  The slave woman had been led away from the meadow.
  not: abducta erit, abductus erat, abdūxerat

  [V Videō] {aci [S rosās] [A ā servā(serva)] [V carptās esse]}.
  Ich sehe, dass die Rosen von der Sklavin gepflückt worden sind.
  I see that the roses have been picked by the slave woman.
  not: carptae sunt, carpī, carpsisse
2: |
  [S Fīlia] [A ā mātre maestā] [A ubīque] [V requīsīta erat].
  Die Tochter war von der traurigen Mutter überall gesucht worden.
  The daughter had been searched for everywhere by her sad mother.
  not: requīsīta erit, requīsītae erant, requīsīverat

  {sub [C Cum] [S castra] [V mūnīta erunt]}, [A paulum] [V quiēscēmus].
  Wenn das Lager befestigt worden ist, werden wir ein wenig ruhen.
  When the camp has been fortified, we shall rest a little.
  not: mūnīta erant, mūnīta erit, mūnītī erunt
3: |
  [S Dux] [V audit] {aci [S captīvōs] [A ē castrīs] [V ēductōs esse]}.
  Der Anführer hört, dass die Gefangenen aus dem Lager herausgeführt worden sind.
  The leader hears that the prisoners have been led out of the camp.
  not: ēductī sunt, ēdūcī, ēdūxisse

  {sub [C Sī] [A ā rēge] [V arcessītī erimus]}, [V veniēmus].
  Wenn wir vom König herbeigerufen werden, werden wir kommen.
  If we are summoned by the king, we shall come.
  not: arcessītī erāmus, arcessīverimus, arcessītī eritis
4: |
  [S Frūgēs] [A ante autumnum] [A ab agricolīs] [V collēctae erant].
  Die Feldfrüchte waren vor dem Herbst von den Bauern eingesammelt worden.
  The crops had been gathered by the farmers before the autumn.
  not: collēctī erant, collēctae erunt, collēgerant

  [S Agricola] [V dīcit] {aci [S sēmina] [A ab avibus] [V rapta esse]}.
  Der Bauer sagt, dass die Samen von den Vögeln geraubt worden sind.
  The farmer says that the seeds have been snatched by the birds.
  not: rapta est, rapī, rapuisse
5: |
  [S Humus] [A cinere] [V tēcta(tegere) erat].
  Der Erdboden war mit Asche bedeckt worden.
  The ground had been covered with ash.
  not: tēctus erat, tēcta erit, tēxerat

  {sub [C Simulatque] [S locus idōneus] [V inventus erit]}, [O castra] [V pōnēmus].
  Sobald ein geeigneter Platz gefunden worden ist, werden wir das Lager aufschlagen.
  As soon as a suitable place has been found, we shall pitch camp.
  not: inventus erat, inventa erunt, invēnerit
6: |
  [V Scīmus] {aci [S iūdicem inīquum] [A sorte] [V dēlēctum esse]}.
  Wir wissen, dass der ungerechte Richter durch das Los ausgewählt worden ist.
  We know that the unfair judge was chosen by lot.
  not: dēlēctus est, dēligī, dēlēgisse

  [S Templum] [A suprā urbem] [V aedificātum erat].
  Der Tempel war oberhalb der Stadt gebaut worden.
  The temple had been built above the city.
  not: aedificātus erat, aedificātum erit, aedificāverat
