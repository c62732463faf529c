1: |
  [S Nepōtēs] [A celeriter] [V crēscent].
  Die Enkel werden schnell wachsen.
  The grandsons will grow quickly.
  not: crēscunt, crēscet, nepōtum

  [O Fābulās maiōrum] [A libenter] [V audiēmus].
  Wir werden die Geschichten der Vorfahren gern hören.
  We shall gladly listen to the stories of our ancestors.
  not: audīmus, audiēbāmus, audiētis
2: |
  [S Cōnsul] [O lūdōs praeclārōs] [V īnstituet].
  Der Konsul wird herrliche Spiele einrichten.
  The consul will establish splendid games.
  not: īnstituit, īnstituent, lūdīs praeclārīs

  [O Glōriam aeternam] [A frūstrā] [V quaerēs].
  Du wirst vergeblich ewigen Ruhm suchen.
  You will look for eternal glory in vain.
  not: quaeris, quaeret, glōriae aeternae
3: |
  [O Hostēs] [A hinc] [V expellam].
  Ich werde die Feinde von hier vertreiben.
  I shall drive the enemies out from here.
  not: expellēbam, expellet, hostibus

  [S Vir pius] [A ad īnferōs] [V dēscendet].
  Der pflichtbewusste Mann wird in die Unterwelt hinabsteigen.
  The dutiful man will go down to the underworld.
  not: dēscendit, dēscendent, virum pium
4: |
  [S Tēctum vetus] [A mox] [V ruet].
  Das alte Dach wird bald einstürzen.
  The old roof will soon collapse.
  not: ruit, ruent, ruēbat

  [A Intrā(intra) mūrōs] [O aquam] [V inveniētis].
  Innerhalb der Mauern werdet ihr Wasser finden.
  You will find water within the walls.
  not: invenītis, inveniēmus, invēnistis
5: |
  [A Ūnā(una)] [O opus ēgregium] [V cōnficiēmus].
  Zusammen werden wir ein hervorragendes Werk vollenden.
  Together we shall complete an outstanding piece of work.
  not: cōnficimus, cōnficient, operis ēgregiī

  [A Crās] [O voluntātem rēgis] [V cognōscētis].
  Morgen werdet ihr den Willen des Königs erfahren.
  Tomorrow you will find out the king's will.
  not: cognōscēbātis, cognōscent, voluntāte rēgis
6: |
  [D Verbīs falsīs] [A numquam] [V crēdam].
  Ich werde falschen Worten niemals glauben.
  I shall never believe false words.
  not: crēdō, crēdet, verbōrum falsōrum

  {main [S Ventus adversus] [V surget]} {main [C et] [O nautās] [V perturbābit]}.
  Ein ungünstiger Wind wird sich erheben und die Seeleute beunruhigen.
  An unfavourable wind will rise and will upset the sailors.
  not: surgit, perturbābat, nautīs
