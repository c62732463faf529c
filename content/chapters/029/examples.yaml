qui: |
  Catulus, quī sub mēnsā dormit, Fīdus est.
  Der Welpe, der unter dem Tisch schläft, ist Fidus.
  The puppy who is sleeping under the table is Fidus.
ligneus: |
  Puerī gladiīs ligneīs pugnant, quōs Dāvus fēcit.
  Die Jungen kämpfen mit hölzernen Schwertern, die Davus gemacht hat.
  The boys are fighting with wooden swords that Davus has made.
moenia: |
  Moenia, quae Neptūnus Trōiānīs aedificāvit, alta erant.
  Die Stadtmauer, die Neptun den Trojanern baute, war hoch.
  The city walls that Neptune built for the Trojans were high.
oppugnare: |
  Graecī Trōiam diū frūstrā oppugnāvērunt.
  Die Griechen griffen Troja lange vergeblich an.
  For a long time the Greeks attacked Troy in vain.
latere: |
  Os, quod(qui) Fīdus quaerit, sub rosīs latet.
  Der Knochen, den Fidus sucht, ist unter den Rosen verborgen.
  The bone that Fidus is looking for lies hidden under the roses.
sacerdos: |
  Sacerdōs, cuius vestis alba erat, ante templum deōs ōrābat.
  Der Priester, dessen Gewand weiß war, betete vor dem Tempel zu den Göttern.
  The priest, whose robe was white, was praying to the gods in front of the temple.
hasta: |
  Dea, quae hastam tenet, Minerva est.
  Die Göttin, die eine Lanze hält, ist Minerva.
  The goddess who is holding a spear is Minerva.
insidiae: |
  Mīlitēs, quī in īnsidiīs latēbant, signum exspectābant.
  Die Soldaten, die im Hinterhalt verborgen waren, warteten auf das Zeichen.
  The soldiers who lay hidden in ambush were waiting for the signal.
cavere: |
  Cavē canem, quī nōn lātrat!
  Hüte dich vor einem Hund, der nicht bellt!
  Beware of a dog that does not bark!
existimare: |
  Fīdus sē magnum leōnem esse exīstimat.
  Fidus meint, dass er ein großer Löwe ist.
  Fidus thinks that he is a big lion.
arx: |
  Cīvēs in arcem, quae in monte erat, fūgērunt.
  Die Bürger flohen in die Burg, die auf dem Berg lag.
  The citizens fled into the citadel, which was on the mountain.
incendere: |
  Hostēs vīcōs, per quōs iter faciēbant, incendērunt.
  Die Feinde zündeten die Dörfer an, durch die sie zogen.
  The enemies set fire to the villages through which they were marching.
flamma: |
  Nautae flammās, quae ē monte surgēbant, procul vīdērunt.
  Die Seeleute sahen von Weitem die Flammen, die aus dem Berg aufstiegen.
  From afar the sailors saw the flames that were rising from the mountain.
delere: |
  Undae arcem dēlēvērunt, quam(qui) Iūlia in lītore aedificābat.
  Die Wellen zerstörten die Burg, die Julia gerade am Strand baute.
  The waves destroyed the castle that Julia was building on the beach.
nonnulli: |
  Nōnnūllae avēs verba hominum discere possunt.
  Einige Vögel können die Wörter der Menschen lernen.
  Some birds can learn the words of human beings.
copia: |
  Formīca aestāte magnam cōpiam frūmentī collēgit.
  Die Ameise sammelte im Sommer eine große Menge Getreide.
  In summer the ant collected a large supply of grain.
occupare: |
  Fīdus locum, in quō pater sedēre solet, occupāvit.
  Fidus hat den Platz besetzt, auf dem gewöhnlich der Vater sitzt.
  Fidus has seized the place in which Father usually sits.
opprimere: |
  Herculēs leōnem, quem cūnctī metuēbant, oppressit.
  Herkules überwältigte den Löwen, den alle fürchteten.
  Hercules overwhelmed the lion that everyone feared.
numerus: |
  Magnus erat numerus nāvium, quibus Graecī Trōiam petīvērunt.
  Groß war die Zahl der Schiffe, mit denen die Griechen gegen Troja fuhren.
  Great was the number of ships with which the Greeks made for Troy.
praeterea: |
  Coquus carnem et cāseum ēmit, praetereā multa māla.
  Der Koch kaufte Fleisch und Käse, außerdem viele Äpfel.
  The cook bought meat and cheese, and many apples besides.
princeps: |
  Prīncipēs Graecōrum cōnsilium Ulixis probāvērunt.
  Die führenden Männer der Griechen hießen den Plan des Odysseus gut.
  The leading men of the Greeks approved of Ulysses' plan.
civitas: |
  Cīvitās, cuius lēgēs bonae sunt, tūta est.
  Ein Staat, dessen Gesetze gut sind, ist sicher.
  A state whose laws are good is safe.
consulere: |
  Rōmānī ante proelium deōs cōnsulere solēbant.
  Die Römer fragten vor einer Schlacht gewöhnlich die Götter um Rat.
  The Romans usually consulted the gods before a battle.
aequus: |
  Iūdex, quī dōna accipit, aequus nōn est.
  Ein Richter, der Geschenke annimmt, ist nicht gerecht.
  A judge who accepts gifts is not fair.
ob: |
  Iūnō ob iūdicium Paridis Trōiānīs īrāta erat.
  Juno war wegen des Urteils des Paris zornig auf die Trojaner.
  Juno was angry with the Trojans because of the judgement of Paris.
natura: |
  Nātūra leōnibus vīrēs dedit, hominibus mentem.
  Die Natur hat den Löwen Kräfte gegeben, den Menschen Verstand.
  Nature has given strength to lions and a mind to human beings.
exemplum: |
  Magister, quī exemplīs docet, bene docet.
  Ein Lehrer, der mit Beispielen lehrt, lehrt gut.
  A teacher who teaches by examples teaches well.
notus: |
  Fābula, quam(qui) Titus nārrat, cūnctīs nautīs nōta est.
  Die Geschichte, die Titus erzählt, ist allen Seeleuten bekannt.
  The story that Titus is telling is known to all sailors.
amicitia: |
  Amīcitia, quam(qui) pecūniā emis, vēra nōn est.
  Eine Freundschaft, die du mit Geld kaufst, ist nicht echt.
  A friendship that you buy with money is not real.
parum: |
  Mārcus, quī nocte parum dormīvit, nunc in lūdō dormit.
  Marcus, der in der Nacht zu wenig geschlafen hat, schläft jetzt in der Schule.
  Marcus, who slept too little in the night, is now sleeping at school.
