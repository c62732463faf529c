1: |
  [S Servus] [V nūntiat] {aci [S mercātōrem] [V venīre]}.
  Der Sklave meldet, dass ein Kaufmann kommt.
  The slave reports that a merchant is coming.
  not: mercātor, mercātōrī, veniunt

  [S Turba] {aci [S victōrem] [V adesse]} [V animadvertit].
  Die Menge bemerkt, dass der Sieger da ist.
  The crowd notices that the winner is here.
  not: victōrēs, victōris, adest

  [S Iūlia] [V negat] {aci [S catulum] [P stultum] [V esse]}.
  Julia bestreitet, dass der Welpe dumm ist.
  Julia denies that the puppy is stupid.
  not: stultus, stultam, est

  [V Scīmus] {aci [S rēgem] [O victōriam] [V optāre]}.
  Wir wissen, dass der König den Sieg wünscht.
  We know that the king wishes for victory.
  not: rēx, victōria, optāmus
2: |
  [V Cōnstat] {aci [S testūdinēs] [P tardās] [V esse]}.
  Es steht fest, dass Schildkröten langsam sind.
  It is well known that tortoises are slow.
  not: tardae, tardōs, cōnstant

  [S Puellae] [V vident] {aci [S leporem] [A in silvam] [V fugere]}.
  Die Mädchen sehen, dass der Hase in den Wald flieht.
  The girls see that the hare is fleeing into the wood.
  not: lepus, fugiunt, in silvā

  [S Agricola] [V cognōscit] {aci [S leporēs] [A in hortō] [V habitāre]}.
  Der Bauer erfährt, dass im Garten Hasen wohnen.
  The farmer finds out that hares are living in the garden.
  not: leporem, leporibus, habitat

  [S Lepus] [V negat] {aci [S testūdinem] [I currere] [V posse]}.
  Der Hase bestreitet, dass die Schildkröte rennen kann.
  The hare denies that the tortoise can run.
  not: testūdinī, currit, potest
3: |
  [S Māter] {aci [S fīlium] [V surgere]} [V iubet].
  Die Mutter befiehlt dem Sohn aufzustehen.
  The mother orders her son to get up.
  not: fīliō, fīlius, surgit

  {aci [S Discipulōs] [D magistrō] [V pārēre]} [V oportet].
  Es gehört sich, dass die Schüler dem Lehrer gehorchen.
  It is right that the pupils should obey the teacher.
  not: discipulī, magistrum, pārent

  [P Necesse] [V est] {aci [S servōs] [O aquam] [V portāre]}.
  Es ist notwendig, dass die Sklaven Wasser tragen.
  It is necessary that the slaves carry water.
  not: servī, portant, sunt

  [D Puerīs] [A in hortō] [I lūdere] [V licet].
  Den Jungen ist es erlaubt, im Garten zu spielen.
  The boys are allowed to play in the garden.
  not: puerī, puerō, lūdunt
4: |
  [V Spērāmus] {aci [S amīcōs] [A adhūc] [A in oppidō] [V esse]}.
  Wir hoffen, dass die Freunde noch in der Stadt sind.
  We hope that our friends are still in town.
  not: amīcī, in oppidum, sumus

  [S Mārcus] [V videt] {aci [S catulum] [A in sōle] [V iacēre]}.
  Marcus sieht, dass der Welpe in der Sonne liegt.
  Marcus sees that the puppy is lying in the sun.
  not: catulō, in sōlem, iacet

  [S Mīlitēs] {aci [S victōriam] [P certam] [V esse]} [V putant].
  Die Soldaten glauben, dass der Sieg sicher ist.
  The soldiers think that victory is certain.
  not: victōria, certum, est

  [S Ancilla] [V dīcit] {aci [S dominam] [A adhūc] [V dormīre]}.
  Die Sklavin sagt, dass die Herrin noch schläft.
  The slave woman says that the mistress is still asleep.
  not: ancillam, domina, dīcere
5: |
  [S Mīles] [V nūntiat] {aci [S Gallōs] [A ad oppidum] [V prōcēdere]}.
  Der Soldat meldet, dass die Gallier zur Stadt vorrücken.
  The soldier reports that the Gauls are advancing towards the town.
  not: Gallīs, prōcēdunt, mīlitem

  [V Gaudēmus] {aci [S equum nigrum] [P prīmum] [V esse]}.
  Wir freuen uns, dass das schwarze Pferd das erste ist.
  We are glad that the black horse is first.
  not: equus niger, prīmus, sumus

  [S Pater] [V videt] {aci [S fīliās] [A in forum] [V contendere]}.
  Der Vater sieht, dass seine Töchter auf den Marktplatz eilen.
  The father sees that his daughters are hurrying into the forum.
  not: fīliae, in forō, contendit

  [S Lepus] [V nescit] {aci [S testūdinem] [A intereā] [A ad arborem] [V pervenīre]}.
  Der Hase weiß nicht, dass die Schildkröte inzwischen zum Baum gelangt.
  The hare does not know that meanwhile the tortoise is arriving at the tree.
  not: testūdō, leporem, nescīre
