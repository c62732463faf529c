1: |
  [S Rāna] [G parva] [O taurum] [G magnum] [V videt].
  Der kleine Frosch sieht den großen Stier.
  The small frog sees the big bull.
  not: parvus, magnam

  [S Taurī] [G magnī] [A in campō] [V stant].
  Die großen Stiere stehen auf dem Feld.
  The big bulls are standing in the field.
  not: magnae, magnōs, magnus
2: |
  [S Nauta] [G bonus] [O vītam puerī] [V servat].
  Der gute Seemann rettet das Leben des Jungen.
  The good sailor saves the boy's life.
  not: bona, bonum, servant

  [A In hortō] [G multae] [S herbae] [V sunt].
  Im Garten sind viele Kräuter.
  There are many herbs in the garden.
  not: multī, multās, est
3: |
  [S Dōnum] [G tuum] [D fīliae meae] [A valdē] [V placet].
  Dein Geschenk gefällt meiner Tochter sehr.
  Your present pleases my daughter very much.
  not: tuus, tua, fīliam meam

  [S Vīlla mea] [P nova] [V est].
  Mein Landhaus ist neu.
  My country house is new.
  not: novus, novam, vīllam meam
4: |
  {main [S Puellae] [P laetae] [V sunt]}, {main [C sed] [S magister] [P īrātus] [V est]}.
  Die Mädchen sind fröhlich, aber der Lehrer ist zornig.
  The girls are happy, but the teacher is angry.
  not: laetī, īrātum

  [A Deinde] [S nauta] [O fābulam] [G longam] [V nārrat].
  Dann erzählt der Seemann eine lange Geschichte.
  Then the sailor tells a long story.
  not: longa, longum, longās
5: |
  [S Rāna] [G stulta] [O taurum] [I superāre] [V temptat].
  Der dumme Frosch versucht, den Stier zu übertreffen.
  The stupid frog tries to surpass the bull.
  not: stultus, stultum, taurō

  [A Cūr] [S domina] [P tam superba] [V est]?
  Warum ist die Herrin so stolz?
  Why is the mistress so proud?
  not: tam superbus, tam superbam
