mirabilis: |
  Fīdus – mīrābile dictū! – hodiē cēnāre nōn vult.
  Fidus will – erstaunlich zu sagen! – heute nicht fressen.
  Fidus – amazing to say! – does not want his dinner today.
incredibilis: |
  Incrēdibile est audītū, quot terrās Titus vīderit.
  Es ist unglaublich zu hören, wie viele Länder Titus gesehen hat.
  It is incredible to hear how many lands Titus has seen.
fas: |
  Quī(qui) hospitem violat, contrā iūs fāsque agit.
  Wer einen Gast verletzt, handelt gegen menschliches und göttliches Recht.
  Anyone who harms a guest acts against human and divine law.
nefas: |
  Scītōte nefās esse templa spoliāre!
  Ihr sollt wissen, dass es ein Frevel ist, Tempel zu plündern!
  Know that it is a sin to plunder temples!
deportare: |
  Pīrātae omnem praedam in īnsulam dēportāvēre.
  Die Piraten brachten die ganze Beute auf eine Insel.
  The pirates carried all the loot away to an island.
decemviri: |
  Decemvirī lēgēs in duodecim tabulīs scrīpsēre.
  Die Dezemvirn schrieben die Gesetze auf zwölf Tafeln.
  The decemvirs wrote the laws on twelve tablets.
sancire: |
  Rōmānī lēge sānxēre, nē quis in urbe sepelīrētur.
  Die Römer setzten durch ein Gesetz fest, dass niemand in der Stadt bestattet werden durfte.
  The Romans laid down by law that nobody should be buried in the city.
lis: |
  Vīcīnī dē ūnā(unus) arbore trīs annōs lītem habuēre.
  Die Nachbarn hatten drei Jahre lang Streit um einen einzigen Baum.
  The neighbours had a dispute about a single tree for three years.
arbiter: |
  Sī frātrēs dissentient, avus arbiter estō!
  Wenn die Brüder uneinig sind, soll der Großvater Schiedsrichter sein!
  If the brothers disagree, their grandfather shall be the arbitrator!
aes: |
  Rōmānī specula ex aere vel argentō faciēbant.
  Die Römer machten Spiegel aus Bronze oder Silber.
  The Romans used to make mirrors of bronze or silver.
heres: |
  Lūcius scrībit: "Mārcus fīlius meus hērēs estō!"
  Lucius schreibt: "Mein Sohn Marcus soll Erbe sein!"
  Lucius writes, "My son Marcus shall be heir!"
hereditas: |
  Titus Capuam profectus(proficisci) est hērēditātem petītum(supine).
  Titus ist nach Capua aufgebrochen, um eine Erbschaft einzufordern.
  Titus has set out for Capua to claim an inheritance.
testamentum: |
  Cōnstat dominum testāmentō omnīs servōs līberāsse.
  Es steht fest, dass der Herr durch sein Testament alle Sklaven freigelassen hat.
  It is well known that the master freed all his slaves in his will.
commodare: |
  Librum, quem(qui) mihi commodāstī, crās reddam.
  Das Buch, das du mir geliehen hast, werde ich morgen zurückgeben.
  Tomorrow I shall give back the book that you lent me.
quapropter: |
  Iam nox est; quāpropter omnēs dormītum(supine) īmus.
  Es ist schon Nacht; deshalb gehen wir alle schlafen.
  It is already night; therefore we are all going off to sleep.
damnum: |
  Vīcīnus vēnit questum(supine) dē damnō(damnum), quod(qui) Fīdus dederat.
  Der Nachbar kam, um sich über den Schaden zu beklagen, den Fidus angerichtet hatte.
  The neighbour came to complain about the damage that Fidus had caused.
fraus: |
  Fraus mercātōris facilis erat cognitū.
  Der Betrug des Kaufmanns war leicht zu erkennen.
  The merchant's fraud was easy to recognise.
as: |
  Mārcus duōs assēs accipit et pānem ēmptum(supine) it.
  Marcus bekommt zwei Asse und geht Brot kaufen.
  Marcus receives two copper coins and goes to buy bread.
dissolvere: |
  Aqua calida salem celeriter dissolvit.
  Warmes Wasser löst Salz schnell auf.
  Hot water dissolves salt quickly.
ferreus: |
  Prīscī Rōmānī ānulōs ferreōs, nōn aureōs gessēre.
  Die alten Römer trugen eiserne Ringe, keine goldenen.
  The ancient Romans wore iron rings, not golden ones.
patrimonium: |
  Patrimōnium dīligenter cūstōdītō(imp), mī fīlī(filius)!
  Du sollst das ererbte Vermögen sorgfältig hüten, mein Sohn!
  You shall guard your inherited fortune carefully, my son!
dos: |
  Cum(cum-when) fīlia nūbet, pater eī dōtem datō(imp)!
  Wenn die Tochter heiratet, soll der Vater ihr eine Mitgift geben!
  When the daughter marries, her father shall give her a dowry!
intercipere: |
  Caesar spērābat epistulās hostium interceptum īrī.
  Caesar hoffte, dass die Briefe der Feinde abgefangen werden würden.
  Caesar hoped that the enemy's letters would be intercepted.
gloriosus: |
  Mīlitēs post victōriam glōriōsam domum rediēre.
  Die Soldaten kehrten nach einem ruhmvollen Sieg nach Hause zurück.
  The soldiers returned home after a glorious victory.
concludere: |
  Ovīs(ovis) vespere conclūditōte, nē lupus eās(is) rapiat!
  Ihr sollt die Schafe am Abend einschließen, damit der Wolf sie nicht raubt!
  You shall shut in the sheep in the evening, so that the wolf does not snatch them!
actio: |
  Philosophus docet omnīs āctiōnēs nostrās causam habēre.
  Der Philosoph lehrt, dass alle unsere Handlungen einen Grund haben.
  The philosopher teaches that all our actions have a cause.
delictum: |
  Quīntus ad magistrum it veniam(venia) dēlictī rogātum(supine).
  Quintus geht zum Lehrer, um Verzeihung für sein Vergehen zu erbitten.
  Quintus goes to the teacher to ask pardon for his offence.
terminus: |
  Nēmō terminum ē locō(locus) movētō!
  Niemand soll einen Grenzstein von der Stelle bewegen!
  Nobody shall move a boundary stone from its place!
admovere: |
  Rōmānī turrīs ad mūrōs oppidī admōvēre.
  Die Römer brachten Türme an die Mauern der Stadt heran.
  The Romans moved towers up to the walls of the town.
cliens: |
  Clientēs māne patrōnum salūtātum(supine) veniunt.
  Die Klienten kommen am Morgen, um ihren Patron zu begrüßen.
  The clients come in the morning to greet their patron.
