vas: |
  Nē hoc vās frēgeris: pretiōsum est!
  Zerbrich dieses Gefäß nicht: Es ist kostbar!
  Do not break this vessel: it is precious!
operire: |
  Māter īnfantem dormientem palliō operuit.
  Die Mutter deckte das schlafende Kind mit einem Mantel zu.
  The mother covered the sleeping baby with a cloak.
inspicere: |
  Nē libellum meum īnspexeris, Mārce!
  Schau nicht in mein Büchlein hinein, Marcus!
  Do not look into my little book, Marcus!
curiosus: |
  Nē tam cūriōsa fueris, Iūlia: crās dōnum vidēbis!
  Sei nicht so neugierig, Julia: Morgen wirst du das Geschenk sehen!
  Do not be so curious, Julia: you will see the present tomorrow!
inesse: |
  Vās grave est: fortasse aurum inest.
  Das Gefäß ist schwer: Vielleicht ist Gold darin.
  The jar is heavy: perhaps there is gold in it.
malum-evil: |
  Bellum multa mala sēcum fert.
  Der Krieg bringt viele Übel mit sich.
  War brings many evils with it.
morbus: |
  Utinam medicus causam morbī invēnerit!
  Hoffentlich hat der Arzt die Ursache der Krankheit gefunden!
  I hope the doctor has found the cause of the illness!
emittere: |
  Nē porcōs in hortum ēmīseritis, puerī!
  Lasst die Schweine nicht in den Garten hinaus, Jungen!
  Do not let the pigs out into the garden, boys!
vae: |
  Vae tibi, Fīde(Fidus), sī coquus tē in culīnā invēnerit!
  Wehe dir, Fidus, wenn der Koch dich in der Küche findet!
  Woe to you, Fidus, if the cook finds you in the kitchen!
infirmus: |
  Nē adversārium īnfirmum contempseris!
  Verachte einen schwachen Gegner nicht!
  Do not despise a weak opponent!
pestis: |
  Pestis Athēnīs multa mīlia hominum necāvit.
  Eine Seuche tötete in Athen viele Tausend Menschen.
  A plague killed many thousands of people in Athens.
spargere: |
  Puellae ante pedēs victōris rosās spargunt.
  Die Mädchen streuen dem Sieger Rosen vor die Füße.
  The girls scatter roses before the winner's feet.
miseria: |
  Nē amīcum in miseriā dēserueris!
  Lass einen Freund im Elend nicht im Stich!
  Do not abandon a friend in his misery!
eheu: |
  Ēheu! Pila mea in flūmen cecidit.
  Ach! Mein Ball ist in den Fluss gefallen.
  Oh dear! My ball has fallen into the river.
remanere: |
  Omnēs in theātrum iērunt; Fīdus sōlus domī remānsit.
  Alle gingen ins Theater; Fidus blieb allein zu Hause zurück.
  Everyone went to the theatre; Fidus alone stayed behind at home.
admonere: |
  Magister nōs admonet: "Nē sērō vēneritis!"
  Der Lehrer ermahnt uns: "Kommt nicht zu spät!"
  The teacher warns us, "Do not come late!"
pulchritudo: |
  Trēs deae dē praemiō pulchritūdinis certābant.
  Drei Göttinnen stritten um den Preis der Schönheit.
  Three goddesses were competing for the prize of beauty.
insignis: |
  Iam in lūdō Cicerō ingenium īnsigne ostendēbat.
  Schon in der Schule zeigte Cicero eine auffallende Begabung.
  Even at school Cicero showed remarkable talent.
maiestas: |
  Nē maiestātem populī Rōmānī laeseritis!
  Verletzt nicht die Hoheit des römischen Volkes!
  Do not offend the majesty of the Roman people!
impune: |
  Nēmō leōnem impūne excitat.
  Niemand weckt ungestraft einen Löwen.
  Nobody wakes a lion without punishment.
effundere: |
  Nē aquam effūderis: fōns longē abest!
  Gieß das Wasser nicht aus: Die Quelle ist weit entfernt!
  Do not pour out the water: the spring is far away!
piscis: |
  Utinam Titus multōs piscēs cēperit!
  Hoffentlich hat Titus viele Fische gefangen!
  I hope Titus has caught many fish!
lignum: |
  Faber mēnsam ē lignō dūrō fēcit.
  Der Handwerker machte einen Tisch aus hartem Holz.
  The craftsman made a table out of hard wood.
libens: |
  Sī mē rogāveris, libēns tē adiuvābō.
  Wenn du mich bittest, werde ich dir gern helfen.
  If you ask me, I shall be glad to help you.
sexaginta: |
  Sexāgintā nāvēs frūmentum ex Āfricā apportāvērunt.
  Sechzig Schiffe brachten Getreide aus Afrika herbei.
  Sixty ships brought grain from Africa.
decedere: |
  Nē dē ponte dēcesseritis, mīlitēs!
  Geht nicht von der Brücke weg, Soldaten!
  Do not go away from the bridge, soldiers!
confugere: |
  Fīdus fulmine territus sub mēnsam cōnfūgit.
  Vom Blitz erschreckt, flüchtete sich Fidus unter den Tisch.
  Frightened by the lightning, Fidus fled under the table.
luctus: |
  Rēge mortuō tōta urbs lūctūs plēna erat.
  Nach dem Tod des Königs war die ganze Stadt voller Trauer.
  After the king's death the whole city was full of grief.
proprius: |
  Lībertus tandem tabernam propriam habet.
  Der Freigelassene hat endlich einen eigenen Laden.
  At last the freedman has his own shop.
status: |
  Cōnsul dē statū prōvinciārum ōrātiōnem habuit.
  Der Konsul hielt eine Rede über den Zustand der Provinzen.
  The consul made a speech about the state of the provinces.
