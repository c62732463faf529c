1: |
  [S Hic puer] [O illud certāmen] [V spectat].
  Dieser Junge schaut sich jenen Wettkampf an.
  This boy is watching that contest.
  not: hunc puerum, illīus certāminis, hī puerī

  [D Huic adulēscentī] [S nēmō] [P pār] [V est].
  Diesem jungen Mann ist niemand ebenbürtig.
  Nobody is equal to this young man.
  not: hunc adulēscentem, hīs adulēscentibus, parēs
2: |
  [S Imperātor] [D tōtī legiōnī] [O praemia] [V dat].
  Der Feldherr gibt der ganzen Legion Belohnungen.
  The general gives rewards to the whole legion.
  not: tōta legiō, tōtam legiōnem, tōtā legiōne

  [S Virtūs ūnīus virī] [O hanc urbem] [V servāvit].
  Die Tapferkeit eines einzigen Mannes hat diese Stadt gerettet.
  The courage of a single man saved this city.
  not: haec urbs, huic urbī, virtūtem ūnīus virī
3: |
  [S Ille mercātor] [O aliud negōtium] [V suscipit].
  Jener Kaufmann übernimmt eine andere Aufgabe.
  That merchant takes on another task.
  not: alia negōtia, aliī negōtiō, illum mercātōrem

  [S Hic canis] [D nūllī dominō] [V pāret].
  Dieser Hund gehorcht keinem Herrn.
  This dog obeys no master.
  not: nūllīus dominī, nūllum dominum, hunc canem
4: |
  [S Agricolae] [O illās arborēs] [V caedunt].
  Die Bauern fällen jene Bäume.
  The farmers are cutting down those trees.
  not: illārum arborum, illae arborēs, cadunt

  [S Haec sagitta] [O dexteram ducis] [V laesit].
  Dieser Pfeil hat die rechte Hand des Anführers verletzt.
  This arrow hurt the leader's right hand.
  not: hanc sagittam, hae sagittae, laesērunt
5: |
  [O Ōrdinēs illīus legiōnis] [A iam] [V cernimus].
  Wir erkennen schon die Reihen jener Legion.
  We already see the ranks of that legion.
  not: ōrdinēs illārum legiōnum, ōrdinibus illīus legiōnis, cernitis

  [A In hōc oppidō] [S nūllum praesidium] [V est].
  In dieser Stadt gibt es keine Besatzung.
  There is no garrison in this town.
  not: in hoc oppidum, nūllīus praesidiī, sunt
6: |
  [S Dea] [A in illā aede] [V appāruit].
  Die Göttin erschien in jenem Tempel.
  The goddess appeared in that temple.
  not: in illam aedem, deam, appāruērunt

  [S Audācia(audacia) hōrum fūrum] [O tōtam urbem] [V terret].
  Die Frechheit dieser Diebe erschreckt die ganze Stadt.
  The audacity of these thieves frightens the whole city.
  not: audācia huius fūris, tōtī urbī, terrent
