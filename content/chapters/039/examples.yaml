sin: |
  Sī vēneris, gaudēbō; sīn domī mānseris, trīstis erō.
  Wenn du kommst, werde ich mich freuen; wenn du aber zu Hause bleibst, werde ich traurig sein.
  If you come, I shall be glad; but if you stay at home, I shall be sad.
donec: |
  Fīdus lātrābit, dōnec coquus eī carnem dederit.
  Fidus wird bellen, bis der Koch ihm Fleisch gegeben hat.
  Fidus will bark until the cook has given him some meat.
canere: |
  Sī bene cecineris, omnēs tē laudābunt.
  Wenn du gut singst, werden dich alle loben.
  If you sing well, everyone will praise you.
lyra: |
  Simulatque Apollō lyram sūmpserit, omnēs deī tacēbunt.
  Sobald Apollo die Leier genommen hat, werden alle Götter schweigen.
  As soon as Apollo has taken up his lyre, all the gods will be silent.
dulcis: |
  Sī in hortum vēneritis, māla dulcia vōbīs dabō.
  Wenn ihr in den Garten kommt, werde ich euch süße Äpfel geben.
  If you come into the garden, I shall give you sweet apples.
serpens: |
  Sī serpentem in herbā vīderō, statim fugiam.
  Wenn ich eine Schlange im Gras sehe, werde ich sofort fliehen.
  If I see a snake in the grass, I shall run away at once.
mordere: |
  Fīdus tē nōn mordēbit, nisi eum laeseris.
  Fidus wird dich nicht beißen, wenn du ihm nicht wehtust.
  Fidus will not bite you unless you hurt him.
tenebrae: |
  Nisi properāverimus, in tenebrīs domum redībimus.
  Wenn wir uns nicht beeilen, werden wir in der Dunkelheit nach Hause zurückkehren.
  Unless we hurry, we shall return home in darkness.
repente: |
  Dum cēnāmus, repente mūs per mēnsam cucurrit.
  Während wir aßen, lief plötzlich eine Maus über den Tisch.
  While we were having dinner, a mouse suddenly ran across the table.
perdere: |
  Sī hanc pilam perdideris, aliam tibi nōn emam.
  Wenn du diesen Ball verlierst, werde ich dir keinen anderen kaufen.
  If you lose this ball, I shall not buy you another.
preces: |
  Sī Neptūnus precēs nostrās audīverit, salvī redībimus.
  Wenn Neptun unsere Bitten hört, werden wir wohlbehalten zurückkehren.
  If Neptune hears our pleas, we shall come back safe.
commovere: |
  Oculī trīstēs catulī etiam coquum commovēbunt.
  Die traurigen Augen des Welpen werden sogar den Koch bewegen.
  The puppy's sad eyes will move even the cook.
condicio: |
  Sī hostēs hanc condiciōnem accēperint, pāx erit.
  Wenn die Feinde diese Bedingung annehmen, wird Frieden sein.
  If the enemy accept this condition, there will be peace.
respicere: |
  Fūr saepe respicit, nam Fīdus post eum currit.
  Der Dieb blickt oft zurück, denn Fidus läuft hinter ihm.
  The thief often looks back, for Fidus is running behind him.
reducere: |
  Pāstor, cum(cum-when) ovem invēnerit, eam domum redūcet.
  Wenn der Hirte das Schaf gefunden hat, wird er es nach Hause zurückführen.
  When the shepherd has found the sheep, he will lead it back home.
sinere: |
  Cornēlia Fīdum in mēnsā dormīre nōn sinit.
  Cornelia lässt Fidus nicht auf dem Tisch schlafen.
  Cornelia does not let Fidus sleep on the table.
vetare: |
  Magister discipulōs in lūdō clāmāre vetat.
  Der Lehrer verbietet den Schülern, in der Schule zu schreien.
  The teacher forbids the pupils to shout in school.
rursus: |
  Sī ceciderō, rūrsus surgam.
  Wenn ich falle, werde ich wieder aufstehen.
  If I fall, I shall get up again.
superus: |
  Iuppiter deōs superōs regit, Plūtō īnferōs.
  Jupiter herrscht über die oberen Götter, Pluto über die der Unterwelt.
  Jupiter rules the gods of the upper world, and Pluto those of the underworld.
filum: |
  Sī hoc fīlum trāxeris, tōtam tunicam perdēs.
  Wenn du an diesem Faden ziehst, wirst du die ganze Tunika ruinieren.
  If you pull this thread, you will ruin the whole tunic.
voluptas: |
  Avus epistulās nepōtum cum(cum-with) voluptāte legit.
  Der Großvater liest die Briefe seiner Enkel mit Vergnügen.
  The grandfather reads his grandsons' letters with pleasure.
iucundus: |
  Iter iūcundum erit, sī nōbīscum vēneris.
  Die Reise wird angenehm sein, wenn du mit uns kommst.
  The journey will be pleasant if you come with us.
opera: |
  Sī operam dederis, linguam Latīnam bene discēs.
  Wenn du dir Mühe gibst, wirst du die lateinische Sprache gut lernen.
  If you make an effort, you will learn the Latin language well.
fingere: |
  Quīntus fābulam fingit: "Canis(canis) tabulam meam ēdit!"
  Quintus denkt sich eine Geschichte aus: "Der Hund hat meine Schreibtafel gefressen!"
  Quintus makes up a story: "The dog has eaten my writing tablet!"
plerique: |
  Plērīque canēs(canis) libenter natant, Fīdus autem aquam vītat.
  Die meisten Hunde schwimmen gern, Fidus aber meidet das Wasser.
  Most dogs like swimming, but Fidus avoids water.
sacrum: |
  Cum(cum-when) sacerdōs sacrum fēcerit, omnēs cēnābimus.
  Wenn der Priester das Opfer dargebracht hat, werden wir alle essen.
  When the priest has made the sacrifice, we shall all have dinner.
amplus: |
  Senātor dīves in aedibus amplīs habitat.
  Der reiche Senator wohnt in einem geräumigen Haus.
  The rich senator lives in a spacious house.
dignitas: |
  Cōnsul etiam in perīculō dignitātem suam servāvit.
  Der Konsul bewahrte auch in der Gefahr seine Würde.
  Even in danger the consul kept his dignity.
bonum: |
  Lībertās magnum bonum est.
  Die Freiheit ist ein hohes Gut.
  Freedom is a great good.
exstinguere: |
  Nisi ignem exstīnxeritis, tōta vīlla ārdēbit.
  Wenn ihr das Feuer nicht löscht, wird das ganze Landhaus brennen.
  Unless you put out the fire, the whole country house will burn.
