utinam: |
  Utinam crās sōl lūceat!
  Hoffentlich scheint morgen die Sonne!
  I hope the sun shines tomorrow!
ne-lest: |
  Nē canem dormientem excitēmus!
  Lasst uns den schlafenden Hund nicht wecken!
  Let us not wake the sleeping dog!
age: |
  Age, Mārce, ad thermās eāmus!
  Los, Marcus, lass uns zu den Thermen gehen!
  Come on, Marcus, let's go to the baths!
festus: |
  Diēbus fēstīs nēmō labōret!
  An festlichen Tagen soll niemand arbeiten!
  Let nobody work on festive days!
celebrare: |
  Victōriam aurīgae nostrī(noster) celebrēmus!
  Lasst uns den Sieg unseres Wagenlenkers feiern!
  Let us celebrate our charioteer's victory!
conviva: |
  Convīvae intrent: cēna iam in mēnsā est.
  Die Gäste sollen eintreten: Das Essen steht schon auf dem Tisch.
  Let the guests come in: dinner is already on the table.
triclinium: |
  In trīclīniō trēs lectī(lectus) circā mēnsam stant.
  Im Speisezimmer stehen drei Liegen um den Tisch herum.
  In the dining room three couches stand around the table.
accumbere: |
  Manūs lavēmus et accumbāmus!
  Waschen wir uns die Hände und legen wir uns zu Tisch!
  Let us wash our hands and recline at table!
minister: |
  Ministrī ōva et pānem apportent!
  Die Diener sollen Eier und Brot herbeibringen!
  Let the servants bring eggs and bread!
hilaris: |
  Utinam magister semper tam hilaris esset!
  Wenn der Lehrer doch immer so fröhlich wäre!
  If only the teacher were always so cheerful!
culina: |
  Coquus clāmat: "Nē iste catulus culīnam meam intret!"
  Der Koch ruft: "Dieser Welpe da soll meine Küche nicht betreten!"
  The cook shouts, "That puppy is not to enter my kitchen!"
porcus: |
  Porcus pinguis in mediā viā dormit.
  Ein fettes Schwein schläft mitten auf der Straße.
  A fat pig is sleeping in the middle of the road.
uva: |
  Utinam hōc annō ūvae dulcēs sint!
  Hoffentlich sind die Trauben in diesem Jahr süß!
  I hope the grapes are sweet this year!
vacare: |
  Vīta tua semper cūrīs vacet!
  Möge dein Leben immer frei von Sorgen sein!
  May your life always be free from cares!
licentia: |
  Sāturnālibus servīs(servus) magna licentia datur.
  An den Saturnalien wird den Sklaven große Freiheit gewährt.
  At the Saturnalia great freedom is given to the slaves.
iocus: |
  Utinam nē avus eōsdem iocōs repetat!
  Hoffentlich wiederholt der Großvater nicht dieselben Scherze!
  I hope Grandfather does not repeat the same jokes!
cantus: |
  Cantus avium nōs māne excitat.
  Der Gesang der Vögel weckt uns am Morgen.
  The singing of the birds wakes us in the morning.
saltare: |
  Iūlia cantet, cēterī saltent!
  Julia soll singen, die Übrigen sollen tanzen!
  Let Julia sing, and let the others dance!
oblectare: |
  Poēta convīvās carminibus novīs oblectet!
  Der Dichter soll die Gäste mit neuen Gedichten unterhalten!
  Let the poet entertain the guests with new poems!
ridiculus: |
  Quīntus in scaenā persōnam rīdiculam gerit.
  Quintus trägt auf der Bühne eine lustige Maske.
  Quintus is wearing a funny mask on the stage.
libertus: |
  Tīrō, lībertus Cicerōnis, epistulās patrōnī collēgit.
  Tiro, ein Freigelassener Ciceros, sammelte die Briefe seines Patrons.
  Tiro, Cicero's freedman, collected his patron's letters.
commendare: |
  Catulum meum tibi commendō: bene eum cūrā(curare)!
  Ich vertraue dir meinen Welpen an: Sorge gut für ihn!
  I entrust my puppy to you: look after him well!
innocens: |
  Nē iūdex hominem innocentem damnet!
  Der Richter soll keinen unschuldigen Menschen verurteilen!
  Let the judge not condemn an innocent man!
iure: |
  Coquus iūre īrātus est: Fīdus carnem rapuit.
  Der Koch ist mit Recht zornig: Fidus hat das Fleisch geraubt.
  The cook is rightly angry: Fidus has snatched the meat.
attinere: |
  Omnēs audiant, nam haec rēs ad tōtam familiam attinet!
  Alle sollen zuhören, denn diese Sache betrifft die ganze Familie!
  Let everyone listen, for this matter concerns the whole household!
salire: |
  Rānae territae dē rīpā in aquam saliunt.
  Die erschrockenen Frösche springen vom Ufer ins Wasser.
  The frightened frogs jump from the bank into the water.
figere: |
  Haec tabula in iānuā templī fīgātur!
  Diese Tafel soll an der Tür des Tempels befestigt werden!
  Let this tablet be fixed to the door of the temple!
ferire: |
  Mīlitēs ante pugnam scūta hastīs feriunt.
  Vor dem Kampf schlagen die Soldaten mit den Lanzen an die Schilde.
  Before the battle the soldiers strike their shields with their spears.
risus: |
  Rīsus puellārum per tōtam domum audītur.
  Das Lachen der Mädchen ist im ganzen Haus zu hören.
  The girls' laughter is heard through the whole house.
sescenti: |
  Cicerōne cōnsule(consul) sēscentī ferē(fere) senātōrēs erant.
  Als Cicero Konsul war, gab es ungefähr sechshundert Senatoren.
  When Cicero was consul, there were about six hundred senators.
