1: |
  [S Cōnsul] [D reī pūblicae] [A magnā fidē] [V servit].
  Der Konsul dient dem Staat mit großer Treue.
  The consul serves the state with great loyalty.
  not: rem pūblicam, magnam fidem, magnō fidē

  [S Hic diēs] [D nautīs] [O spem] [V reddidit].
  Dieser Tag gab den Seeleuten die Hoffnung zurück.
  This day gave hope back to the sailors.
  not: speī, spē, hunc diem
2: |
  [S Agricola] [A ante merīdiem] [A bōbus] [V arat].
  Der Bauer pflügt vor dem Mittag mit den Ochsen.
  The farmer ploughs with his oxen before midday.
  not: ante merīdiē, bovēs, boum

  [A Merīdiē] [S grex] [A in umbrā] [V iacet].
  Am Mittag liegt die Herde im Schatten.
  At midday the flock lies in the shade.
  not: merīdiēī, merīdiēs, gregem
3: |
  [S Dictātor] [O rem pūblicam] [A ā perniciē] [V servāvit].
  Der Diktator rettete den Staat vor dem Untergang.
  The dictator saved the state from ruin.
  not: reī pūblicae, rēs pūblica, ad perniciem

  [A Postrīdiē] [S sociī] [A in prīmā aciē] [V pugnāvērunt].
  Am folgenden Tag kämpften die Verbündeten in der ersten Schlachtreihe.
  On the next day the allies fought in the first battle line.
  not: in prīmam aciem, in prīmō aciē, sociōs
4: |
  [S Puerī] [O faciem mōnstrī] [V timent].
  Die Jungen fürchten das Gesicht des Ungeheuers.
  The boys fear the monster's face.
  not: faciē mōnstrī, faciēs mōnstrī, timentur

  [S Senātor] [O virum pauperem] [A propter speciem] [V contemnit].
  Der Senator verachtet den armen Mann wegen seines Aussehens.
  The senator despises the poor man because of his appearance.
  not: propter speciēī, virō pauperī, contemnitur
5: |
  [S Mīlitēs] [O rēbus necessāriīs] [V carent].
  Die Soldaten entbehren die notwendigen Dinge.
  The soldiers lack the necessary things.
  not: rēs necessāriae, reī necessāriae, caret

  [S Captīvus] [O diēs] [A dīligenter] [V numerat].
  Der Gefangene zählt sorgfältig die Tage.
  The prisoner counts the days carefully.
  not: diem, diērum, diēbus
6: |
  [S Populus] [O fidem sociōrum] [A palam] [V praedicat].
  Das Volk rühmt öffentlich die Treue der Verbündeten.
  The people openly praise the loyalty of the allies.
  not: fidēs sociōrum, fideī sociōrum, praedicātur

  [S Pater] [D fīliō] [A illō diē] [V ignōvit].
  Der Vater verzieh seinem Sohn an jenem Tag.
  The father forgave his son on that day.
  not: fīlium, illīus diēī, illīs diēbus
