gladiator: |
  Signō datō gladiātōrēs in arēnam prōcessērunt.
  Nachdem das Zeichen gegeben worden war, schritten die Gladiatoren in die Arena.
  After the signal had been given, the gladiators advanced into the arena.
servitus: |
  Urbe captā multī incolae in servitūtem abductī sunt.
  Nach der Eroberung der Stadt wurden viele Einwohner in die Sklaverei weggeführt.
  After the capture of the city, many inhabitants were led away into slavery.
erumpere: |
  Catēnā ruptā elephantus ē castrīs ērūpit.
  Der Elefant zerriss die Kette und brach aus dem Lager aus.
  Having snapped its chain, the elephant broke out of the camp.
armare: |
  Adventū hostium nūntiātō cōnsul cīvēs armāvit.
  Als die Ankunft der Feinde gemeldet worden war, bewaffnete der Konsul die Bürger.
  When the enemy's arrival had been reported, the consul armed the citizens.
foras: |
  Vōce Mārcī audītā Fīdus forās currit.
  Sobald Fidus die Stimme von Marcus gehört hat, läuft er hinaus.
  Having heard Marcus's voice, Fidus runs out.
fugitivus: |
  Servus fugitīvus nōmine mūtātō in montibus vīvēbat.
  Der entlaufene Sklave hatte seinen Namen geändert und lebte in den Bergen.
  The runaway slave had changed his name and was living in the mountains.
seditio: |
  Pretiō frūmentī auctō plēbs sēditiōnem fēcit.
  Weil der Preis des Getreides erhöht worden war, machte das Volk einen Aufstand.
  Because the price of grain had been raised, the people started an uprising.
vastare: |
  Agrīs vastātīs hostēs ad urbem accessērunt.
  Nachdem die Feinde die Felder verwüstet hatten, rückten sie an die Stadt heran.
  After laying waste the fields, the enemy approached the city.
diripere: |
  Trōiā expugnātā Graecī domōs et templa dīripuērunt.
  Nach der Eroberung Trojas plünderten die Griechen Häuser und Tempel.
  After Troy had been taken, the Greeks plundered the houses and temples.
tumultus: |
  Fīdus ānserēs per forum agitāns magnum tumultum fēcit.
  Als Fidus die Gänse über das Forum trieb, verursachte er großen Aufruhr.
  By chasing the geese through the forum, Fidus caused a great uproar.
praetor: |
  Vēritāte cognitā praetor mercātōrem domum dīmīsit.
  Nachdem der Prätor die Wahrheit erfahren hatte, entließ er den Kaufmann nach Hause.
  Having learnt the truth, the praetor let the merchant go home.
conscribere: |
  Duābus legiōnibus cōnscrīptīs Caesar in Galliam contendit.
  Nachdem Caesar zwei Legionen ausgehoben hatte, eilte er nach Gallien.
  After enlisting two legions, Caesar hurried to Gaul.
cohors: |
  In ūnā(unus) legiōne decem cohortēs sunt.
  In einer Legion gibt es zehn Kohorten.
  There are ten cohorts in one legion.
fundere: |
  Precibus fīnītīs sacerdōs vīnum in āram fūdit.
  Als die Gebete beendet waren, goss der Priester Wein auf den Altar.
  When the prayers had been finished, the priest poured wine onto the altar.
sedecim: |
  Hannibal sēdecim ferē annōs in Italiā bellum gessit.
  Hannibal führte fast sechzehn Jahre lang in Italien Krieg.
  Hannibal waged war in Italy for almost sixteen years.
supplicium: |
  Scelere cognitō cīvēs īrātī supplicium poposcērunt.
  Als das Verbrechen bekannt geworden war, forderten die zornigen Bürger eine harte Strafe.
  When the crime had become known, the angry citizens demanded punishment.
crux: |
  Spartacō victō Rōmānī ad viam Appiam multās crucēs statuērunt.
  Nach dem Sieg über Spartacus stellten die Römer an der Via Appia viele Kreuze auf.
  After Spartacus had been defeated, the Romans set up many crosses by the Appian Way.
sceleratus: |
  Homine scelerātō comprehēnsō tōtus vīcus sine(sine) metū dormit.
  Weil der verbrecherische Mensch festgenommen worden ist, schläft das ganze Dorf ohne Angst.
  Now that the wicked man has been arrested, the whole village sleeps without fear.
accendere: |
  Igne accēnsō coquus cēnam parāre incipit.
  Nachdem der Koch das Feuer angezündet hat, beginnt er das Essen zuzubereiten.
  Having lit the fire, the cook begins to prepare dinner.
octavus: |
  Negōtiīs cōnfectīs Lūcius hōrā octāvā in thermās it.
  Wenn die Geschäfte erledigt sind, geht Lucius zur achten Stunde in die Thermen.
  With his business finished, Lucius goes to the baths at the eighth hour.
praeceptum: |
  Praeceptīs medicī neglēctīs avus ē lectō surrēxit.
  Der Großvater missachtete die Vorschriften des Arztes und stand aus dem Bett auf.
  The grandfather ignored the doctor's instructions and got out of bed.
explicare: |
  Versibus lēctīs magister verba difficilia explicat.
  Nachdem die Verse gelesen worden sind, erklärt der Lehrer die schwierigen Wörter.
  After the lines have been read, the teacher explains the difficult words.
plerumque: |
  Cēnā(cena) fīnītā Fīdus plērumque sub mēnsā dormit.
  Wenn das Essen beendet ist, schläft Fidus meistens unter dem Tisch.
  When dinner is over, Fidus usually sleeps under the table.
volvere: |
  Sīsyphus saxum ingēns iterum atque iterum in montem volvit.
  Sisyphus wälzt einen riesigen Felsblock immer wieder auf einen Berg.
  Sisyphus rolls a huge rock up a mountain again and again.
nonus: |
  Multī Rōmānī hōrā nōnā cēnāre solēbant.
  Viele Römer aßen gewöhnlich zur neunten Stunde.
  Many Romans used to have dinner at the ninth hour.
opinio: |
  Omnibus audītīs iūdex tamen in opīniōne suā mānsit.
  Obwohl der Richter alle angehört hatte, blieb er bei seiner Meinung.
  Although he had heard everyone, the judge stuck to his opinion.
potentia: |
  Carthāgine dēlētā Rōmānī potentiam suam auxērunt.
  Nach der Zerstörung Karthagos vergrößerten die Römer ihre Macht.
  After the destruction of Carthage, the Romans increased their power.
sapere: |
  Sī sapis, canem dormientem nōn excitābis.
  Wenn du Verstand hast, wirst du einen schlafenden Hund nicht wecken.
  If you are wise, you will not wake a sleeping dog.
sane: |
  Fīdus sānē parvus est, sed fūrēs nōn timet.
  Fidus ist gewiss klein, aber Diebe fürchtet er nicht.
  Fidus is certainly small, but he is not afraid of thieves.
decimus: |
  Decimō annō Graecī dolō adhibitō Trōiam cēpērunt.
  Im zehnten Jahr wandten die Griechen eine List an und eroberten Troja.
  In the tenth year the Greeks used a trick and captured Troy.
