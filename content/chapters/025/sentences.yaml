1: |
  [S Puer aeger] [O caput] [V nōn movet].
  Der kranke Junge bewegt den Kopf nicht.
  The sick boy does not move his head.
  not: capitis, capitī, puerum aegrum

  [S Taurī] [O magna corpora] [V habent].
  Stiere haben große Körper.
  Bulls have large bodies.
  not: magnōrum corporum, magnīs corporibus, habet
2: |
  [S Magister] [O nōmina discipulōrum] [V discit].
  Der Lehrer lernt die Namen der Schüler.
  The teacher is learning the names of the pupils.
  not: nōmen discipulī, nōminibus discipulōrum, discunt

  [S Poēta] [O rēgīnam] [A carmine novō] [V dēlectāvit].
  Der Dichter erfreute die Königin mit einem neuen Lied.
  The poet delighted the queen with a new song.
  not: carminis novī, carminibus novīs, carmen novum
3: |
  [S Mīlitēs] [A ad flūmen] [O castra] [V posuērunt].
  Die Soldaten schlugen am Fluss ein Lager auf.
  The soldiers pitched camp by the river.
  not: ad flūmina, flūminis, posuit

  [S Mercātōrēs] [A tandem] [O iter longum] [V cōnfēcērunt].
  Die Kaufleute haben die lange Reise endlich beendet.
  The merchants have at last finished the long journey.
  not: itinera longa, itineris longī, cōnfēcit
4: |
  [S Mīles] [D amīcīs(amicus)] [O vulnera sua] [V mōnstrat].
  Der Soldat zeigt den Freunden seine Wunden.
  The soldier shows his wounds to his friends.
  not: vulnus suum, vulneribus suīs, amīcōs

  [S Fīdus] [A sub mēnsā] [O multa ossa] [V invēnit].
  Fidus hat unter dem Tisch viele Knochen gefunden.
  Fidus has found many bones under the table.
  not: multīs ossibus, ossis, invēnērunt
5: |
  [S Plēbs] [O nova iūra] [V poscit].
  Das einfache Volk fordert neue Rechte.
  The common people demand new rights.
  not: novum iūs, novī iūris, plēbem

  [S Rēx] [A dē scelere] [O nihil] [V audīvit].
  Der König hat nichts von dem Verbrechen gehört.
  The king has heard nothing about the crime.
  not: dē sceleribus, scelera, rēgem
6: |
  [S Mercātor] [O multa genera vīnī] [V vēndit].
  Der Händler verkauft viele Arten von Wein.
  The merchant sells many kinds of wine.
  not: multīs generibus vīnī, genus vīnī, vēndunt

  [S Canis] [O carnem] [A in ōre] [V tenet].
  Der Hund hält das Fleisch im Maul.
  The dog is holding the meat in its mouth.
  not: in osse, in ōs, carō(caro)
