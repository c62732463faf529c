puella: |
  Iūlia puella est.
  Julia ist ein Mädchen.
  Julia is a girl.
servus: |
  Servus clāmat: "Ecce Fīdus!"
  Der Sklave ruft: "Schau, da ist Fidus!"
  The slave shouts, "Look, there is Fidus!"
esse: |
  Iūlia et Claudia puellae sunt.
  Julia und Claudia sind Mädchen.
  Julia and Claudia are girls.
clamare: |
  Mārcus clāmat, et puellae clāmant.
  Marcus ruft, und die Mädchen rufen.
  Marcus shouts, and the girls shout.
et: |
  Mārcus et Iūlia clāmant.
  Marcus und Julia rufen.
  Marcus and Julia are shouting.
amicus: |
  Fīdus nōn servus est: amīcus est.
  Fidus ist kein Sklave: Er ist ein Freund.
  Fidus is not a slave: he is a friend.
amica: |
  Puellae amīcae sunt.
  Die Mädchen sind Freundinnen.
  The girls are friends.
ridere: |
  Amīcī clāmant et rīdent.
  Die Freunde rufen und lachen.
  The friends shout and laugh.
ambulare: |
  Iūlia et Fīdus ambulant.
  Julia und Fidus gehen spazieren.
  Julia and Fidus are taking a walk.
non: |
  Mārcus rīdet, Iūlia nōn rīdet.
  Marcus lacht, Julia lacht nicht.
  Marcus is laughing; Julia is not laughing.
dominus: |
  Lūcius dominus est, Dāvus servus.
  Lucius ist der Herr, Davus der Sklave.
  Lucius is the master, Davus the slave.
nauta: |
  Nautae clāmant: "Italia! Italia!"
  Die Seeleute rufen: "Italien! Italien!"
  The sailors shout, "Italy! Italy!"
laborare: |
  Nautae labōrant, dominus ambulat.
  Die Seeleute arbeiten, der Herr geht spazieren.
  The sailors are working; the master is taking a walk.
sedere: |
  Fīdus nōn ambulat: sedet.
  Fidus geht nicht spazieren: Er sitzt.
  Fidus is not walking: he is sitting.
sed: |
  Servī labōrant, sed Dāvus sedet et rīdet.
  Die Sklaven arbeiten, aber Davus sitzt da und lacht.
  The slaves are working, but Davus sits and laughs.
catulus: |
  Fīdus nōn nauta, sed catulus est.
  Fidus ist kein Seemann, sondern ein Welpe.
  Fidus is not a sailor but a puppy.
latrare: |
  Catulus lātrat, et nautae rīdent.
  Der Welpe bellt, und die Seeleute lachen.
  The puppy barks, and the sailors laugh.
tacere: |
  Dominus clāmat, servī tacent.
  Der Herr schreit, die Sklaven schweigen.
  The master shouts; the slaves are silent.
ecce: |
  Ecce, catulus sedet et nōn lātrat!
  Schau, der Welpe sitzt und bellt nicht!
  Look, the puppy is sitting and not barking!
hic-here: |
  Iūlia hīc est, sed Mārcus hīc nōn est.
  Julia ist hier, aber Marcus ist nicht hier.
  Julia is here, but Marcus is not here.
