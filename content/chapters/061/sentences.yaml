1: |
  [S Equus] [A multō(multo) vēlōcius(adv) quam(quam) bōs] [V currit].
  Ein Pferd läuft viel schneller als ein Ochse.
  A horse runs much faster than an ox.
  not: multō vēlōcius quam bovem, paulō vēlōcius quam bōs, vēlōcissimē

  [S Soror mea] [A nunc] [A paulō melius(melius)] [V scrībit].
  Meine Schwester schreibt jetzt ein wenig besser.
  My sister now writes a little better.
  not: paulō melior, multō melius, optimē
2: |
  [S Discipulus piger] [A tardissimē] [V prōficit].
  Der faule Schüler macht sehr langsam Fortschritte.
  The lazy pupil makes progress very slowly.
  not: tardius, tardissimum, discipulum pigrum

  [S Haec fābula] [D puellīs] [A maximē] [V placet].
  Diese Geschichte gefällt den Mädchen am meisten.
  This story pleases the girls most of all.
  not: maxima, minimē, puellās
3: |
  {rel [A Quantō(quanto) dīligentius(diligens adv)] [V discimus]}, [A tantō(tanto) celerius(adv)] [V prōficimus].
  Je sorgfältiger wir lernen, desto schneller machen wir Fortschritte.
  The more carefully we learn, the more quickly we make progress.
  not: quam dīligentissimē, tantō celerior, prōficiunt

  [S Aurīga] [O cēterōs] [A ad mētam] [A facillimē] [V antecessit].
  Der Wagenlenker überholte die übrigen an der Wendemarke sehr leicht.
  The charioteer overtook the others very easily at the turning post.
  not: facilius, facillimōs, cēterī
4: |
  [S Puerī] [A diūtius] [A in hortō] [I manēre] [V volunt].
  Die Jungen wollen länger im Garten bleiben.
  The boys want to stay in the garden longer.
  not: diū, diūtissimē, in hortum

  [S Elephantus] [O pōma] [A celerrimē] [V prehendit].
  Der Elefant ergreift die Früchte sehr schnell.
  The elephant seizes the fruit very quickly.
  not: celerius, celerrima, pōmīs
5: |
  [S Dominus fundī(fundus)] [O mercēdem] [A saepius] [I solvere] [V dēbet].
  Der Herr des Landguts muss den Lohn häufiger zahlen.
  The owner of the farm must pay the wages more often.
  not: saepe, saepissimē, mercēde

  [S Viātōrēs] [O spēluncam] [A quam(quam) celerrimē] [V praetereunt].
  Die Wanderer gehen möglichst schnell an der Höhle vorbei.
  The travellers go past the cave as quickly as possible.
  not: multō celerius, spēluncā, praeterit
6: |
  [S Hic scrīptor] [O concordiam] [A saepissimē] [V laudat].
  Dieser Schriftsteller lobt sehr oft die Eintracht.
  This writer very often praises harmony.
  not: saepius, concordiā, hunc scrīptōrem

  [S Concordia] [D cīvitātī] [A multō(multo) magis quam(quam) bellum] [V prōdest].
  Eintracht nützt dem Staat viel mehr als Krieg.
  Harmony benefits the state much more than war does.
  not: cīvitātem, multō minus quam bellum, maximē
