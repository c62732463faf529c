title: Vulpēs et corvus | Der Fuchs und der Rabe | The fox and the raven
laterWords: [volare, avis, penna]
sentences: |
  Corvus cāseum dē mēnsā agricolae(gen) rapit et cum eā praedā in arborem altam volat.
  Ein Rabe raubt einen Käse vom Tisch eines Bauern und fliegt mit dieser Beute auf einen hohen Baum.
  A raven snatches a cheese from a farmer's table and flies into a tall tree with this plunder.

  Vulpēs(nom sg) callida(nom sg f), dum in umbrā eius(f) arboris sedet, eum cōnspicit.
  Während ein schlauer Fuchs im Schatten dieses Baumes sitzt, erblickt er ihn.
  A clever fox catches sight of him while she is sitting in the shade of that tree.

  Cāseum cupit quidem, sed ad eum accēdere nōn potest; itaque dolum parat.
  Er will den Käse zwar haben, kann aber nicht an ihn herankommen; deshalb bereitet er eine List vor.
  She does indeed want the cheese, but she cannot get near it, and so she prepares a trick.

  "Salvē, corve!" inquit. "Quam pulchra(nom sg f) est fōrma(nom) tua(nom sg f), quam nigrae(nom) sunt pennae(nom) tuae(nom)!"
  "Sei gegrüßt, Rabe!", sagt er. "Wie schön ist deine Gestalt, wie schwarz sind deine Federn!"
  "Hello, raven!" she says. "How beautiful your shape is, how black your feathers are!"

  "Sī etiam vōx(nom) tua(nom sg f) clāra(nom sg f) est, rēx(nom) cūnctārum avium es(ind); sed fortasse cantāre nescīs."
  "Wenn auch noch deine Stimme klar ist, bist du der König aller Vögel; aber vielleicht kannst du nicht singen."
  "If your voice is clear as well, you are the king of all the birds; but perhaps you do not know how to sing."

  Corvus, quod glōriae(gen) cupidus est, eī(dat f) vōcem ostendere cupit.
  Weil der Rabe auf Ruhm begierig ist, will er ihm seine Stimme vorführen.
  Because the raven is eager for glory, he wants to show her his voice.

  Statim rōstrum(acc) aperit et clāmat; cāseus vērō(vero) in terram cadit.
  Sofort öffnet er den Schnabel und schreit; der Käse aber fällt auf die Erde.
  At once he opens his beak and cries out; but the cheese falls to the ground.

  Vulpēs(nom sg) eum tollit et rīdet: "Vōx(nom) quidem tibi est, corve, sed cōnsilium(nom) dēest."
  Der Fuchs hebt ihn auf und lacht: "Eine Stimme hast du zwar, Rabe, aber es fehlt dir an Verstand."
  The fox picks it up and laughs: "You do indeed have a voice, raven, but you lack good sense."

  Post ea(acc) verba(acc) cum praedā in silvam discēdit.
  Nach diesen Worten geht er mit der Beute in den Wald davon.
  After these words she goes away into the wood with her plunder.

  Corvus miser tandem dolum eius(f) sentit et tacet.
  Der arme Rabe bemerkt endlich dessen List und schweigt.
  At last the poor raven notices her trick, and he is silent.
questions: |
  Woher hat der Rabe den Käse? | Where did the raven get the cheese?
  - Aus dem Laden eines Kaufmanns | From a merchant's shop
  - Aus dem Garten eines Königs | From a king's garden
  + Vom Tisch eines Bauern | From a farmer's table

  Was lobt der Fuchs am Raben? | What does the fox praise about the raven?
  + Seine Gestalt und seine Federn | His shape and his feathers
  - Seine Augen und seinen Schnabel | His eyes and his beak
  - Seinen Mut und seine Klugheit | His courage and his cleverness

  Was tut der Rabe am Ende? | What does the raven do at the end?
  - Er verfolgt den Fuchs in den Wald | He follows the fox into the wood
  + Er bemerkt die List und schweigt | He notices the trick and is silent
  - Er holt sich einen neuen Käse | He fetches himself another cheese
