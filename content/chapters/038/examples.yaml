crescere: |
  Fīdus crēscet et aliquandō vīllam cūstōdiet.
  Fidus wird wachsen und irgendwann das Landhaus bewachen.
  Fidus will grow, and some day he will guard the country house.
noscere: |
  In hōc itinere multa oppida nōscēs.
  Auf dieser Reise wirst du viele Städte kennenlernen.
  On this journey you will get to know many towns.
nepos: |
  Avus nepōtī epistulam longam scrībet.
  Der Großvater wird seinem Enkel einen langen Brief schreiben.
  The grandfather will write his grandson a long letter.
maiores: |
  Mōrēs maiōrum semper colēmus.
  Wir werden die Sitten der Vorfahren immer pflegen.
  We shall always cherish the customs of our ancestors.
posteri: |
  Etiam posterī nostrī(noster) haec carmina legent.
  Auch unsere Nachkommen werden diese Gedichte lesen.
  Our descendants will also read these poems.
orbis: |
  Puellae orbem facient et pilā lūdent.
  Die Mädchen werden einen Kreis bilden und Ball spielen.
  The girls will form a circle and play ball.
saeculum: |
  Poēta dīcit: "Saeculum aureum iterum veniet."
  Der Dichter sagt: "Das goldene Zeitalter wird wiederkommen."
  The poet says, "The golden age will come again."
aeternus: |
  Rōmānī urbem suam aeternam esse crēdēbant.
  Die Römer glaubten, dass ihre Stadt ewig sei.
  The Romans believed that their city was eternal.
instituere: |
  Imperātor certāmen poētārum īnstituet.
  Der Kaiser wird einen Wettbewerb für Dichter einrichten.
  The emperor will establish a contest for poets.
praeclarus: |
  Athēnīs templum praeclārum Minervae aspiciētis.
  In Athen werdet ihr den herrlichen Tempel der Minerva erblicken.
  In Athens you will catch sight of the splendid temple of Minerva.
anima: |
  Multī virī sapientēs animam immortālem esse putābant.
  Viele weise Männer glaubten, dass die Seele unsterblich sei.
  Many wise men thought that the soul was immortal.
inferi: |
  Mercurius animās mortuōrum ad īnferōs dūcet.
  Merkur wird die Seelen der Toten in die Unterwelt führen.
  Mercury will lead the souls of the dead to the underworld.
pius: |
  Fīlius pius parentēs numquam dēseret.
  Ein pflichtbewusster Sohn wird seine Eltern niemals im Stich lassen.
  A dutiful son will never abandon his parents.
hinc: |
  Crās hinc discēdēmus et Capuam petēmus.
  Morgen werden wir von hier weggehen und nach Capua ziehen.
  Tomorrow we shall go away from here and make for Capua.
expellere: |
  Fīdus omnēs mūrēs ē vīllā expellet.
  Fidus wird alle Mäuse aus dem Landhaus vertreiben.
  Fidus will drive all the mice out of the country house.
tectum: |
  Avēs in tēctō sedent; Fīdus eās numquam capiet.
  Die Vögel sitzen auf dem Dach; Fidus wird sie niemals fangen.
  The birds are sitting on the roof; Fidus will never catch them.
incendium: |
  Post incendium cīvēs tēcta restituent.
  Nach dem Brand werden die Bürger die Häuser wiederherstellen.
  After the fire the citizens will restore the houses.
ruere: |
  Fīdus vōcem coquī audiet et statim ad mēnsam ruet.
  Fidus wird die Stimme des Kochs hören und sofort zum Tisch stürzen.
  Fidus will hear the cook's voice and rush to the table at once.
conicere: |
  Mīlitēs dē mūrō tēla in hostēs conicient.
  Die Soldaten werden von der Mauer Geschosse auf die Feinde werfen.
  The soldiers will throw missiles at the enemy from the wall.
intra: |
  Intrā moenia sine timōre dormiēmus.
  Innerhalb der Stadtmauern werden wir ohne Angst schlafen.
  Within the city walls we shall sleep without fear.
statuere: |
  Victōrēs in mediō forō āram statuent.
  Die Sieger werden mitten auf dem Forum einen Altar aufstellen.
  The victors will set up an altar in the middle of the forum.
egregius: |
  Hodiē poētam ēgregium audiētis.
  Heute werdet ihr einen hervorragenden Dichter hören.
  Today you will hear an outstanding poet.
voluntas: |
  Contrā voluntātem patris nihil faciam.
  Gegen den Willen meines Vaters werde ich nichts tun.
  I shall do nothing against my father's will.
una: |
  Iūlia et Claudia ūnā ad thermās venient.
  Julia und Claudia werden zusammen zu den Thermen kommen.
  Julia and Claudia will come to the baths together.
humanus: |
  Iuppiter fōrmam hūmānam sūmet et dē caelō dēscendet.
  Jupiter wird menschliche Gestalt annehmen und vom Himmel herabsteigen.
  Jupiter will take on human form and come down from the sky.
cupiditas: |
  Cupiditās aurī(aurum) tē numquam fēlīcem faciet.
  Die Gier nach Gold wird dich niemals glücklich machen.
  Greed for gold will never make you happy.
perturbare: |
  Hic nūntius tōtam cīvitātem perturbābit.
  Diese Nachricht wird die ganze Bürgerschaft verwirren.
  This message will throw the whole community into confusion.
falsus: |
  Iūdex mox intelleget hoc crīmen falsum esse.
  Der Richter wird bald erkennen, dass dieser Vorwurf falsch ist.
  The judge will soon realise that this charge is false.
haerere: |
  Pila in arbore haesit; quis ascendet?
  Der Ball ist im Baum stecken geblieben; wer wird hinaufklettern?
  The ball has got stuck in the tree; who will climb up?
adversus-opposite: |
  Propter ventōs adversōs nāvis hodiē nōn adveniet.
  Wegen ungünstiger Winde wird das Schiff heute nicht ankommen.
  Because of unfavourable winds the ship will not arrive today.
