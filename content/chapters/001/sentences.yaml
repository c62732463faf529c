1: |
  [S Puella et servus] [V clāmant].
  Das Mädchen und der Sklave rufen.
  The girl and the slave are shouting.
  not: clāmat, puellae et servī

  [S Dāvus] [P servus] [V est].
  Davus ist ein Sklave.
  Davus is a slave.
  not: servī, sunt
2: |
  [S Amīcae] [V nōn rīdent].
  Die Freundinnen lachen nicht.
  The friends are not laughing.
  not: amīca, nōn rīdet

  [S Mārcus et Quīntus] [P amīcī] [V sunt].
  Marcus und Quintus sind Freunde.
  Marcus and Quintus are friends.
  not: amīcus, est
3: |
  [S Titus] [P nauta] [V est].
  Titus ist ein Seemann.
  Titus is a sailor.
  not: nautae, sunt

  {main [S Dominus] [V sedet]}, {main [C sed] [S servī] [V labōrant]}.
  Der Herr sitzt, aber die Sklaven arbeiten.
  The master is sitting, but the slaves are working.
  not: sedent, labōrat
4: |
  [A Hīc] [S catulī] [V lātrant].
  Hier bellen Welpen.
  Puppies are barking here.
  not: catulus, lātrat

  {main [S Puellae] [V clāmant]}, {main [C sed] [S catulus] [V tacet]}.
  Die Mädchen rufen, aber der Welpe schweigt.
  The girls are shouting, but the puppy is silent.
  not: puella, tacent
