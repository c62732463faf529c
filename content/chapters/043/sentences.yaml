1: |
  [S Legiōnēs] [A in valle angustā] [V inclūsae sunt].
  Die Legionen sind in einem engen Tal eingeschlossen worden.
  The legions have been shut in a narrow valley.
  not: inclūsī sunt, inclūsa est, inclūsērunt

  [S Cōnsul] [A undique] [A ab hostibus] [V circumventus est].
  Der Konsul ist auf allen Seiten von den Feinden umzingelt worden.
  The consul has been surrounded by the enemy on all sides.
  not: circumventī sunt, circumvēnit, circumvenītur
2: |
  [S Angustiae] [A ā virīs armātīs] [V occupātae sunt].
  Der Engpass wurde von bewaffneten Männern besetzt.
  The pass was seized by armed men.
  not: occupāta est, occupātī sunt, occupantur

  [A Post clādem] [A sub iugum] [V missī sumus].
  Nach der Niederlage wurden wir unter das Joch geschickt.
  After the defeat we were sent under the yoke.
  not: mīsimus, missī estis, mittimur
3: |
  [S Condiciōnēs acerbae] [A ā lēgātō] [V prōpositae sunt].
  Vom Gesandten wurden bittere Bedingungen vorgelegt.
  Harsh conditions were put forward by the envoy.
  not: prōpositī sunt, prōpositus est, prōposuērunt

  [A Interim] [S agmen] [A in castra] [V revocātum est].
  Inzwischen wurde der Heereszug ins Lager zurückgerufen.
  Meanwhile the column was called back into the camp.
  not: revocātus est, revocāta sunt, revocāvit
4: |
  [S Dolus] [A adversus(adversus-against) Rōmānōs] [V adhibitus est].
  Gegen die Römer ist eine List angewandt worden.
  A trick has been used against the Romans.
  not: adhibita est, adhibitī sunt, adhibētur

  [S Oppidum] [A propter inopiam aquae] [V relictum est].
  Die Stadt wurde wegen des Mangels an Wasser verlassen.
  The town was abandoned because of the lack of water.
  not: relicta est, relictus est, relīquit
5: |
  [S Magnī honōrēs] [D virginibus sānctīs] [V tribūtī sunt].
  Den heiligen Jungfrauen wurden große Ehren erwiesen.
  Great honours were granted to the holy maidens.
  not: tribūtae sunt, tribūtus est, tribuērunt

  [S Monumenta] [A ā maiōribus nostrīs] [V exstrūcta sunt].
  Die Denkmäler wurden von unseren Vorfahren errichtet.
  The monuments were built by our ancestors.
  not: exstrūcta est, exstrūctae sunt, exstrūxērunt
6: |
  [S Initium ōrātiōnis] [A ā paucīs] [V audītum est].
  Der Anfang der Rede wurde von wenigen gehört.
  The beginning of the speech was heard by few people.
  not: audīta est, audītī sunt, audīvit

  [S Scelus] [A ab ōrātōre] [V indicātum est].
  Das Verbrechen ist vom Redner angezeigt worden.
  The crime has been revealed by the orator.
  not: indicātus est, indicātur, indicāvit
