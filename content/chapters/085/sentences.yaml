1: |
  [S Hic lūcus] [P sacer] [I fuisse] [V vidētur(videri)].
  Dieser Hain scheint heilig gewesen zu sein.
  This grove seems to have been sacred.
  not: hunc lūcum, sacra, videt

  [S Nymphae] [A in lūcō] [I habitāvisse] [V dīcuntur].
  In dem Hain sollen Nymphen gewohnt haben.
  Nymphs are said to have lived in the grove.
  not: dīcitur, habitāre, dīcunt

  [O Historiam] [I amāre] [V vidēris(videri)].
  Du scheinst die Geschichte zu lieben.
  You seem to love history.
  not: vidētur, vidēs, historia

  [S Poēta] [O orīginem urbis] [I memorāvisse] [V fertur].
  Der Dichter soll den Ursprung der Stadt erwähnt haben.
  The poet is said to have mentioned the origin of the city.
  not: feruntur, memorāre, fert
2: |
  [S Pontifex] [O hostiam] [I immolāvisse] [V dīcitur].
  Der Oberpriester soll das Opfertier geopfert haben.
  The pontiff is said to have sacrificed the victim.
  not: pontificēs, immolātus esse, dīcit

  [S Sacrificia] [A rīte] [I perācta esse] [V videntur(videri)].
  Die Opfer scheinen ordnungsgemäß durchgeführt worden zu sein.
  The sacrifices seem to have been duly completed.
  not: vidētur, perēgisse, vident

  [S Ministrī] [O hostiās] [A ad āram] [I dūcere] [V iubentur].
  Den Dienern wird befohlen, die Opfertiere zum Altar zu führen.
  The attendants are ordered to lead the victims to the altar.
  not: ministrīs, iubētur, dūcī

  [S Taurus] [D Iovī] [I immolātus esse] [V trāditur].
  Ein Stier soll Jupiter geopfert worden sein.
  A bull is reported to have been sacrificed to Jupiter.
  not: taurum, immolāvisse, trādit
3: |
  [S Augurēs] [O signa caelestia] [I intellegere] [V putābantur].
  Man glaubte, dass die Auguren die himmlischen Zeichen verstünden.
  The augurs were thought to understand the heavenly signs.
  not: putābātur, intellegī, auguribus

  [S Auspicium] [D augurī] [I placēre] [V vidēbātur(videri)].
  Das Vorzeichen schien dem Augur zu gefallen.
  The omen seemed to please the augur.
  not: augurem, placuisse, vidēbat

  [S Rēgīna] [P religiōsa] [I fuisse] [V trāditur].
  Die Königin soll gottesfürchtig gewesen sein.
  The queen is reported to have been devout.
  not: religiōsam, esse, trādit

  [S Germānī] [O sōlem] [I venerātī esse] [V dīcuntur].
  Die Germanen sollen die Sonne verehrt haben.
  The Germans are said to have worshipped the sun.
  not: Germānōs, venerārī, sōlī
4: |
  [S Imperātor] [O templum] [I dēdicātūrus esse] [V vidētur(videri)].
  Der Feldherr scheint einen Tempel weihen zu wollen.
  The general seems to be about to dedicate a temple.
  not: imperātōrem, dēdicāvisse, videt

  [S Cultus(cultus) Vestae] [O urbem] [I tuērī] [V putābātur].
  Man glaubte, dass die Verehrung der Vesta die Stadt schütze.
  The worship of Vesta was thought to protect the city.
  not: urbī, putābantur, putābat

  [O Īnstitūta(institutum) maiōrum(maiores)] [I servāre] [V iubēmur].
  Man befiehlt uns, die Einrichtungen der Vorfahren zu bewahren.
  We are told to preserve the institutions of our ancestors.
  not: iubēmus, iubētur, servārī

  [S Dīvus Augustus] [D poētīs] [O praecipuum honōrem] [I tribuisse] [V dīcitur].
  Der göttliche Augustus soll den Dichtern besondere Ehre erwiesen haben.
  The divine Augustus is said to have given special honour to poets.
  not: poētās, tribuere, dīcuntur
5: |
  [S Caper] [A in nemus] [I fūgisse] [V vidētur(videri)].
  Der Ziegenbock scheint in den Wald geflohen zu sein.
  The goat seems to have fled into the wood.
  not: caprum, fugere, in nemore

  [S Vōx deī] [A ē nemore] [I sonuisse] [V fertur].
  Aus dem Wald soll die Stimme eines Gottes ertönt sein.
  The voice of a god is said to have sounded from the wood.
  not: sonāre, feruntur, fert

  [S Sacerdōs] [A iuxtā āram] [O vīnum] [I lībāre] [V iussus est].
  Dem Priester wurde befohlen, neben dem Altar Wein als Trankopfer auszugießen.
  The priest was ordered to pour wine as an offering next to the altar.
  not: sacerdōtī, iussit, lībārī

  [S Pāstōrēs] [A iuxtā fontem] [I dormīre] [V vidēbantur(videri)].
  Die Hirten schienen neben der Quelle zu schlafen.
  The shepherds seemed to be sleeping next to the spring.
  not: vidēbātur, vidēbant, dormīvisse
6: |
  [S Frātrēs] [O rēgnum] [I partītī esse] [V trāduntur].
  Die Brüder sollen das Reich geteilt haben.
  The brothers are reported to have divided the kingdom.
  not: partīrī, frātribus, trādimur

  [S Iste mercātor] [D mihi] [P fallāx] [V vidētur(videri)].
  Dieser Kaufmann erscheint mir betrügerisch.
  That merchant seems deceitful to me.
  not: fallācem, mē, videor

  [S Octingentī equī] [A in Italiam] [I invectī esse] [V dīcuntur].
  Achthundert Pferde sollen nach Italien eingeführt worden sein.
  Eight hundred horses are said to have been imported into Italy.
  not: in Italiā, invēxisse, dīcitur

  [S Captīvus] [A cōram rēge] [I loquī] [V vetātur].
  Dem Gefangenen wird verboten, in Gegenwart des Königs zu sprechen.
  The prisoner is forbidden to speak in the presence of the king.
  not: captīvō, vetat, loquitur
