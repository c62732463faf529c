1: |
  [O Occāsiōnem] [G fugiendī] [V exspectāmus].
  Wir warten auf eine Gelegenheit zu fliehen.
  We are waiting for an opportunity to flee.
  not: fugiendum, fugientī, occāsiō

  [S Ōrātor] [A meditandō] [O facultātem dīcendī] [V auget].
  Der Redner steigert durch Üben seine Fähigkeit zu reden.
  By practising, the orator increases his ability to speak.
  not: meditandī, meditandum, facultās dīcendī
2: |
  [S Haec schola] [A ad discendum] [P apta] [V est].
  Diese Schule ist zum Lernen geeignet.
  This school is suitable for learning.
  not: discendī, aptum, hanc scholam

  [S Magistra] [A in corrigendō] [O dīligentiam] [V adhibet].
  Die Lehrerin wendet beim Verbessern Sorgfalt an.
  The teacher uses care in correcting.
  not: corrigendum, corrigere, dīligentiā
3: |
  [S Cīvēs] [A audiendī causā] [A in cōntiōnem] [V veniunt].
  Die Bürger kommen in die Volksversammlung, um zuzuhören.
  The citizens come into the assembly in order to listen.
  not: in audiendō, in cōntiōne, cīvium

  [A Legendō et scrībendō] [O ēloquentiam] [V adipīscimur].
  Durch Lesen und Schreiben erlangen wir Beredsamkeit.
  By reading and writing we attain eloquence.
  not: legendī et scrībendī, legere et scrībere, ēloquentiā
4: |
  [S Senex disertus] [O audītōrēs] [A nārrandō] [V dēlectat].
  Der redegewandte alte Mann erfreut die Zuhörer durch Erzählen.
  The eloquent old man delights his listeners by telling stories.
  not: nārrandī, ad nārrandum, audītōribus

  [S Nūntius] [A celeriter currendō] [V exanimātus est].
  Der Bote ist durch schnelles Laufen außer Atem gebracht worden.
  The messenger has been made breathless by running quickly.
  not: celeriter currendī, celeriter currere, exanimāvit
5: |
  [S Cōmoedia] [D spectātōribus] [O occāsiōnem rīdendī] [V dat].
  Die Komödie gibt den Zuschauern Gelegenheit zum Lachen.
  The comedy gives the spectators an opportunity to laugh.
  not: occāsiōne rīdendī, spectātōrēs, cōmoediam

  [S Patientia(patientia)] [A ad vēnandum] [P ūtilis] [V est].
  Geduld ist zum Jagen nützlich.
  Patience is useful for hunting.
  not: dē vēnandō, ūtile, patientiam
6: |
  [S Pāstor] [A pāscendī causā] [O gregem] [A in montēs] [V agit].
  Der Hirte treibt die Herde in die Berge, um sie zu weiden.
  The shepherd drives the flock into the mountains in order to graze it.
  not: ā pāscendō, in montibus, gregī

  [S Nauta ēbrius] [A ad nāvigandum] [P aptus] [V nōn est].
  Ein betrunkener Seemann ist zum Segeln nicht geeignet.
  A drunk sailor is not fit for sailing.
  not: nāvigandī, apta, nautam ēbrium
