conscendere: |
  Sī equum cōnscendissēs, ante noctem advēnissēs.
  Wenn du ein Pferd bestiegen hättest, wärst du vor der Nacht angekommen.
  If you had mounted a horse, you would have arrived before night.
frenum: |
  Aurīga frēna manū sinistrā tenet.
  Der Wagenlenker hält die Zügel mit der linken Hand.
  The charioteer holds the reins in his left hand.
temerarius: |
  Nisi Īcarus tam temerārius fuisset, in mare nōn cecidisset.
  Wenn Ikarus nicht so leichtsinnig gewesen wäre, wäre er nicht ins Meer gefallen.
  If Icarus had not been so reckless, he would not have fallen into the sea.
suadere: |
  Senēs pācem suādēbant, iuvenēs bellum.
  Die alten Männer rieten zum Frieden, die jungen zum Krieg.
  The old men advised peace, the young men war.
mandatum: |
  Sī Dāvus mandātum intellēxisset, ōva ēmisset, nōn ovēs.
  Wenn Davus den Auftrag verstanden hätte, hätte er Eier gekauft, nicht Schafe.
  If Davus had understood the instruction, he would have bought eggs, not sheep.
stella: |
  Quis omnēs stēllās numerāre potest?
  Wer kann alle Sterne zählen?
  Who can count all the stars?
lucere: |
  Nisi lūna lūxisset, viam nōn invēnissēmus.
  Wenn der Mond nicht geleuchtet hätte, hätten wir den Weg nicht gefunden.
  If the moon had not shone, we would not have found the way.
arduus: |
  Via ardua ad templum Iovis dūcit.
  Ein steiler Weg führt zum Tempel Jupiters.
  A steep road leads to the temple of Jupiter.
deterrere: |
  Nisi Fīdus fūrēs dēterruisset, argentum ablātum esset.
  Wenn Fidus die Diebe nicht abgeschreckt hätte, wäre das Silber geraubt worden.
  If Fidus had not deterred the thieves, the silver would have been carried off.
timidus: |
  Lepus timidus etiam umbram suam fugit.
  Der ängstliche Hase flieht sogar vor seinem eigenen Schatten.
  The timid hare runs away even from its own shadow.
sidus: |
  Nautae noctū sīdera dīligenter observant.
  Nachts beobachten die Seeleute sorgfältig die Gestirne.
  At night sailors watch the stars carefully.
fulgere: |
  Galeae mīlitum in sōle fulgēbant.
  Die Helme der Soldaten glänzten in der Sonne.
  The soldiers' helmets were gleaming in the sun.
rapidus: |
  Fluvius rapidus pontem ligneum abstulit.
  Der reißende Fluss trug die hölzerne Brücke fort.
  The rushing river carried away the wooden bridge.
aegre: |
  Mārcus Fīdum lātrantem aegrē retinet.
  Marcus hält den bellenden Fidus nur mit Mühe zurück.
  With difficulty Marcus holds back the barking Fidus.
infra: |
  Īnfrā arcem parvus vīcus situs est.
  Unterhalb der Burg liegt ein kleines Dorf.
  Below the citadel lies a small village.
flagrare: |
  Nisi imber ignem exstīnxisset, tōta silva nunc flagrāret.
  Wenn der Regen das Feuer nicht gelöscht hätte, würde jetzt der ganze Wald brennen.
  If the rain had not put out the fire, the whole wood would now be blazing.
fumus: |
  Fūmus ē casā pāstōris ad caelum surgit.
  Aus der Hütte des Hirten steigt Rauch zum Himmel auf.
  Smoke rises to the sky from the shepherd's hut.
siccus: |
  Sī domī mānsissēs, tunica tua nunc sicca esset.
  Wenn du zu Hause geblieben wärst, wäre deine Tunika jetzt trocken.
  If you had stayed at home, your tunic would be dry now.
oceanus: |
  Britannia undique ōceanō cingitur.
  Britannien wird auf allen Seiten vom Ozean umgeben.
  Britain is surrounded on all sides by the ocean.
exitium: |
  Equus ligneus Trōiānīs exitium attulit.
  Das hölzerne Pferd brachte den Trojanern den Untergang.
  The wooden horse brought destruction to the Trojans.
fulmen: |
  Iuppiter īrātus fulmina dē caelō mittit.
  Der zornige Jupiter schleudert Blitze vom Himmel.
  In his anger Jupiter hurls thunderbolts from the sky.
excutere: |
  Viātor ante iānuam nivem ē palliō excutit.
  Vor der Tür schüttelt der Wanderer den Schnee von seinem Mantel ab.
  Outside the door the traveller shakes the snow off his cloak.
continuo: |
  Sī mē vocāvissēs, continuō vēnissem.
  Wenn du mich gerufen hättest, wäre ich sofort gekommen.
  If you had called me, I would have come immediately.
detrahere: |
  Fīdus togam Lūciī dē lectō(lectus) dētrāxit.
  Fidus zog die Toga des Lucius vom Bett herab.
  Fidus pulled Lucius's toga down from the bed.
astrum: |
  Simulatque sōl appāruit, astra fūgērunt.
  Sobald die Sonne erschien, flohen die Sterne.
  As soon as the sun appeared, the stars fled.
recuperare: |
  Sine(sine) Fīdō ānulum meum numquam recuperāvissem.
  Ohne Fidus hätte ich meinen Ring nie wiedererlangt.
  Without Fidus I would never have recovered my ring.
disponere: |
  Sī dux cūstōdēs in vāllō disposuisset, castra capta nōn essent.
  Wenn der Feldherr Wächter auf dem Wall verteilt hätte, wäre das Lager nicht erobert worden.
  If the general had stationed guards on the rampart, the camp would not have been captured.
humanitas: |
  Etiam captīvī hūmānitātem victōris laudāvērunt.
  Sogar die Gefangenen lobten die Menschlichkeit des Siegers.
  Even the prisoners praised the victor's humanity.
benevolentia: |
  Quid sine(sine) benevolentiā tuā fēcissēmus?
  Was hätten wir ohne dein Wohlwollen getan?
  What would we have done without your goodwill?
octoginta: |
  Ille agricola octōgintā annōs vīxit neque umquam mare vīdit.
  Jener Bauer lebte achtzig Jahre und sah niemals das Meer.
  That farmer lived for eighty years and never saw the sea.
