machina: |
  Puerīs spectantibus māchina lapidēs ingentēs tollit.
  Während die Jungen zuschauen, hebt die Maschine riesige Steine.
  While the boys watch, the machine lifts huge stones.
doctus: |
  Virō doctō dīcente omnēs tacēbant.
  Während der gelehrte Mann sprach, schwiegen alle.
  While the learned man was speaking, everyone was silent.
instare: |
  Equitēs Rōmānī hostibus fugientibus īnstant.
  Die römischen Reiter bedrängen die fliehenden Feinde.
  The Roman horsemen press hard on the fleeing enemy.
irrumpere: |
  Cūstōdibus dormientibus fūrēs in templum irrūpērunt.
  Während die Wächter schliefen, drangen Diebe in den Tempel ein.
  While the guards were sleeping, thieves broke into the temple.
strepitus: |
  Carrīs per viās euntibus Rōmae etiam noctū magnus strepitus erat.
  Weil Karren durch die Straßen fuhren, herrschte in Rom auch nachts großer Lärm.
  With carts going through the streets, there was a lot of noise in Rome even at night.
figura: |
  Iūlia frātre adiuvante figūrās ē cērā fingit.
  Julia formt mit Hilfe ihres Bruders Figuren aus Wachs.
  With her brother helping, Julia shapes figures out of wax.
pulvis: |
  Equīs currentibus pulvis tōtum circum(circus) complet.
  Während die Pferde laufen, erfüllt Staub den ganzen Zirkus.
  As the horses run, dust fills the whole circus.
describere: |
  Omnibus audientibus Titus īnsulās ignōtās dēscrībit.
  Während alle zuhören, beschreibt Titus unbekannte Inseln.
  With everyone listening, Titus describes unknown islands.
occupatus: |
  Dum coquus occupātus est, Fīdus carnem rapit.
  Während der Koch beschäftigt ist, schnappt sich Fidus das Fleisch.
  While the cook is busy, Fidus snatches the meat.
ignarus: |
  Trōiānī ignārī equum ligneum in urbem trāxērunt.
  Unwissend zogen die Trojaner das hölzerne Pferd in die Stadt.
  All unaware, the Trojans dragged the wooden horse into the city.
scientia: |
  Aetāte prōcēdente scientia quoque crēscit.
  Mit fortschreitendem Alter wächst auch das Wissen.
  As age advances, knowledge grows too.
disciplina: |
  Caesare imperante mīlitēs disciplīnam servābant.
  Solange Caesar den Befehl führte, wahrten die Soldaten die Disziplin.
  While Caesar was in command, the soldiers maintained discipline.
instrumentum: |
  Nocte appropinquante faber īnstrūmenta sua colligit.
  Weil die Nacht naht, sammelt der Handwerker seine Werkzeuge ein.
  Since night is approaching, the craftsman gathers up his tools.
edere-publish: |
  Patrōnō rogante poēta tandem carmina sua ēdidit.
  Auf Bitten seines Schutzherrn gab der Dichter endlich seine Gedichte heraus.
  At his patron's request, the poet finally published his poems.
undecim: |
  Ūndecim ovēs adsunt, ūnam pāstor adhūc quaerit.
  Elf Schafe sind da, eines sucht der Hirte noch.
  Eleven sheep are here; the shepherd is still looking for one.
speculum: |
  Iūliā rīdente Fīdus imāginem suam in speculō salūtat.
  Während Julia lacht, begrüßt Fidus sein eigenes Bild im Spiegel.
  While Julia laughs, Fidus greets his own image in the mirror.
pingere: |
  Dominō iubente servus Graecus in mūrō leōnem pīnxit.
  Auf Befehl des Herrn malte ein griechischer Sklave einen Löwen auf die Mauer.
  On the master's orders, a Greek slave painted a lion on the wall.
significare: |
  Ānserēs clāmōre significāvērunt Gallōs adesse.
  Die Gänse zeigten durch ihr Geschrei an, dass die Gallier da waren.
  By their noise the geese indicated that the Gauls were there.
rarus: |
  In ōrā Āfricae nix rāra est.
  An der Küste Afrikas ist Schnee selten.
  Snow is rare on the coast of Africa.
duodecim: |
  Minervā adiuvante Herculēs duodecim labōrēs cōnfēcit.
  Mit Minervas Hilfe vollbrachte Herkules zwölf Arbeiten.
  With Minerva's help, Hercules completed twelve labours.
quies: |
  Īnfante tandem dormiente parentēs quiētī sē dant.
  Weil das Kind endlich schläft, gönnen sich die Eltern Ruhe.
  With the baby asleep at last, the parents take some rest.
placidus: |
  Ventīs quiēscentibus mare placidum est.
  Wenn die Winde ruhen, ist das Meer ruhig.
  When the winds are at rest, the sea is calm.
foris: |
  Hospitibus cēnantibus Fīdus forīs manēre dēbet.
  Während die Gäste essen, muss Fidus draußen bleiben.
  While the guests are having dinner, Fidus has to stay outside.
superi: |
  Superīs faventibus Aenēās in Italiam pervēnit.
  Weil die Götter ihm gewogen waren, gelangte Aeneas nach Italien.
  With the favour of the gods above, Aeneas reached Italy.
interire: |
  Urbe ārdente multī Trōiānī interiērunt.
  Als die Stadt brannte, kamen viele Trojaner um.
  While the city was burning, many Trojans perished.
praeficere: |
  Bellō īnstante senātus virum prūdentem exercituī praefēcit.
  Weil ein Krieg bevorstand, stellte der Senat einen klugen Mann an die Spitze des Heeres.
  With war at hand, the senate put a sensible man in charge of the army.
exigere: |
  Mercātor pecūniam prōmissam ā Lūciō exigit.
  Der Kaufmann fordert von Lucius das versprochene Geld.
  The merchant demands the promised money from Lucius.
sponte: |
  Nūllō(nullus) iubente Mārcus suā sponte Fīdum lāvit.
  Ohne dass es jemand befahl, wusch Marcus Fidus aus eigenem Antrieb.
  Without anyone telling him to, Marcus washed Fidus of his own accord.
postremo: |
  Diū in silvā errāvimus; postrēmō Fīdō dūcente viam invēnimus.
  Lange irrten wir im Wald umher; schließlich fanden wir unter der Führung von Fidus den Weg.
  We wandered in the wood for a long time; finally, with Fidus leading, we found the way.
triginta: |
  Ventō adiuvante trīgintā nāvēs ante noctem in Siciliam pervēnērunt.
  Mit Hilfe des Windes gelangten dreißig Schiffe vor der Nacht nach Sizilien.
  With the help of the wind, thirty ships reached Sicily before nightfall.
