1: |
  [S Discipulī] [O litterās] [A in tabulīs] [V scrībunt].
  Die Schüler schreiben Buchstaben auf die Tafeln.
  The pupils write letters on the tablets.
  not: scrībit, scrībitis, litterae

  [A Hodiē] [O librum novum] [V legimus].
  Heute lesen wir ein neues Buch.
  Today we are reading a new book.
  not: legitis, legunt, liber novus
2: |
  [A In lūdō] [O multa verba] [V discitis].
  In der Schule lernt ihr viele Wörter.
  You learn many words at school.
  not: discimus, discunt, in lūdum

  [O Quid] [S magister] [D discipulīs] [V dīcit]?
  Was sagt der Lehrer den Schülern?
  What does the teacher say to the pupils?
  not: dīcunt, dīcis, discipulōs
3: |
  {sub [C Dum] [S puellae] [V lūdunt]}, [S catulus] [A per hortum] [V currit].
  Während die Mädchen spielen, läuft der Welpe durch den Garten.
  While the girls are playing, the puppy runs through the garden.
  not: lūdit, currunt

  [O Servum] [A ad agricolam] [V mittō].
  Ich schicke einen Sklaven zum Bauern.
  I am sending a slave to the farmer.
  not: mittit, mittis, servus
4: |
  [V Dūc] [O equum] [A ad rīvum], [Voc serve]!
  Führe das Pferd zum Bach, Sklave!
  Lead the horse to the stream, slave!
  not: dūcō, dūcit, servum

  [S Discipulī] [O tabulās] [A in lūdō] [V relinquunt].
  Die Schüler lassen die Tafeln in der Schule zurück.
  The pupils leave the tablets behind at school.
  not: relinquit, relinquimus, tabulīs
5: |
  [A Cūr] [D magistrō] [V nōn crēdis], [Voc Mārce]?
  Warum glaubst du dem Lehrer nicht, Marcus?
  Why do you not believe the teacher, Marcus?
  not: magistrum, nōn crēdit, nōn crēdō

  [O Auxilium] [V petimus], {sub [C quod] [O fābulam] [V nōn intellegimus]}.
  Wir bitten um Hilfe, weil wir die Geschichte nicht verstehen.
  We ask for help because we do not understand the story.
  not: petitis, nōn intellegunt, auxiliō
