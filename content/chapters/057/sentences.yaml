1: |
  [S Cōnsul ipse] [A in theātrō] [V sedet].
  Der Konsul selbst sitzt im Theater.
  The consul himself is sitting in the theatre.
  not: cōnsulem ipsum, īdem cōnsul, in theātrum

  [S Iste poēta] [A in scaenā] [O idem carmen] [V cantat].
  Dieser Dichter da singt auf der Bühne dasselbe Lied.
  That poet is singing the same song on the stage.
  not: istum poētam, eadem carmina, carmen ipsum
2: |
  [S Ambō frātrēs] [O eandem persōnam] [I emere] [V volunt].
  Beide Brüder wollen dieselbe Maske kaufen.
  Both brothers want to buy the same mask.
  not: eadem persōna, eāsdem persōnās, ambōbus frātribus

  [S Iste mercātor] [O nōs] [A eōdem dolō] [V dēcēpit].
  Dieser Kaufmann da hat uns mit derselben List getäuscht.
  That merchant deceived us with the same trick.
  not: istī mercātōrī, eundem dolum, eiusdem dolī
3: |
  [S Nūntius] [O ānulum] [D rēgīnae ipsī] [V dedit].
  Der Bote gab der Königin selbst den Ring.
  The messenger gave the ring to the queen herself.
  not: rēgīnam ipsam, rēgīnīs ipsīs, ānulō

  [S Testis] {aci [S istum hominem] [P scelestum] [V esse]} [V affirmat].
  Der Zeuge versichert, dass dieser Mensch da verbrecherisch ist.
  The witness declares that that man is wicked.
  not: iste homō, scelestus, istīus hominis
4: |
  [S Dominus istīus canis(canis)] [P īnsānus] [V est].
  Der Herr dieses Hundes da ist verrückt.
  The owner of that dog is mad.
  not: dominus istōrum canum, īnsānum, sunt

  [S Medicī ipsī] [O discrīmen] [V nōn vident].
  Die Ärzte selbst sehen den Unterschied nicht.
  The doctors themselves do not see the difference.
  not: medicōs ipsōs, eīdem medicī, discrīminis
5: |
  [S Duo cūstōdēs] [O eundem aditum(aditus)] [V observant].
  Zwei Wächter beobachten denselben Eingang.
  Two guards are watching the same entrance.
  not: īdem aditus, eōsdem aditūs, observat

  [S Fīnitimī] [O istōs hominēs] [A in oppidum] [V nōn admittunt].
  Die Nachbarn lassen diese Leute da nicht in die Stadt ein.
  The neighbours do not let those people into the town.
  not: istī hominēs, istīs hominibus, in oppidō
6: |
  [S Peregrīnī] [O eōsdem labōrēs] [V tolerant].
  Die Fremden ertragen dieselben Mühen.
  The strangers endure the same hardships.
  not: eōrundem labōrum, eundem labōrem, labōrēs ipsōs

  [S Lacrimae] [O misericordiam iūdicis ipsīus] [V mōvērunt].
  Die Tränen erregten das Mitleid des Richters selbst.
  The tears aroused the pity of the judge himself.
  not: misericordiam iūdicum ipsōrum, misericordiā iūdicis ipsīus, mōvit
