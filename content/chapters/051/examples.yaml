etsi: |
  Fīdus, etsī modo cēnāvit, cibum poscit.
  Auch wenn Fidus gerade erst gefressen hat, verlangt er Futter.
  Even if Fidus has only just had his dinner, he demands food.
exsilium: |
  Ovidius in exsilium missus tamen versūs scrībere nōn dēsiit.
  Obwohl Ovid in die Verbannung geschickt worden war, hörte er nicht auf, Verse zu schreiben.
  Although Ovid had been sent into exile, he did not stop writing verses.
custodia: |
  Cūstōdia hortī Fīdō trādita est; ille autem dormit.
  Die Bewachung des Gartens ist Fidus übertragen worden; der aber schläft.
  Fidus has been entrusted with guarding the garden, but he is asleep.
severus: |
  Quīntus magistrum sevērum timēns versūs dīligenter discit.
  Weil Quintus den strengen Lehrer fürchtet, lernt er die Verse sorgfältig.
  Because he fears the strict teacher, Quintus learns the lines carefully.
neglegere: |
  Nauta ab amīcīs(amicus) monitus tamen signa tempestātis neglēxit.
  Obwohl der Seemann von seinen Freunden gewarnt worden war, beachtete er die Anzeichen des Sturms nicht.
  Although he had been warned by his friends, the sailor disregarded the signs of the storm.
ala: |
  Aquila sagittā vulnerāta ālās movēre nōn poterat.
  Weil der Adler von einem Pfeil verwundet worden war, konnte er die Flügel nicht bewegen.
  Because it had been wounded by an arrow, the eagle could not move its wings.
penna: |
  Fīdus ānserem capere temptāns nihil nisi pennam rapuit.
  Als Fidus die Gans zu fangen versuchte, erwischte er nichts als eine Feder.
  When he tried to catch the goose, Fidus snatched nothing but a feather.
cera: |
  Ulixēs dē perīculō monitus aurēs sociōrum cērā clausit.
  Weil Odysseus vor der Gefahr gewarnt worden war, verschloss er die Ohren seiner Gefährten mit Wachs.
  Because he had been warned of the danger, Ulysses stopped his companions' ears with wax.
componere: |
  Mārcus īram mātris timēns partēs pōculī frāctī compōnit.
  Aus Angst vor dem Zorn der Mutter setzt Marcus die Teile des zerbrochenen Bechers zusammen.
  Fearing his mother's anger, Marcus puts the pieces of the broken cup together.
levis: |
  Folia levia ventō agitāta per hortum volant.
  Vom Wind getrieben, fliegen die leichten Blätter durch den Garten.
  Driven by the wind, the light leaves fly through the garden.
aer: |
  Aquila per āera volāns leporem in herbā cōnspexit.
  Während der Adler durch die Luft flog, erblickte er im Gras einen Hasen.
  While flying through the air, the eagle spotted a hare in the grass.
calor: |
  Fīdus calōrem quaerēns ad ignem accēdit.
  Weil Fidus Wärme sucht, geht er zum Feuer.
  Because he is looking for warmth, Fidus goes up to the fire.
mollis: |
  Senātor in lectō mollī iacēns tamen dormīre nōn potest.
  Obwohl der Senator in einem weichen Bett liegt, kann er nicht schlafen.
  Although he is lying in a soft bed, the senator cannot sleep.
paulatim: |
  Rōma ā paucīs pāstōribus condita paulātim crēvit(crescere).
  Nachdem Rom von wenigen Hirten gegründet worden war, wuchs es allmählich.
  After being founded by a few shepherds, Rome gradually grew.
imponere: |
  Agricola māla collēcta in carrum impōnit.
  Der Bauer sammelt die Äpfel und legt sie dann auf den Karren.
  The farmer gathers the apples and then puts them on the cart.
nimis: |
  Dāvus onus nimis grave portāns saepe cōnsistit.
  Weil Davus eine allzu schwere Last trägt, bleibt er oft stehen.
  Because he is carrying too heavy a load, Davus often stops.
praeceps: |
  Fīdus rānam petēns praeceps in rīvum cecidit.
  Als Fidus auf einen Frosch losging, fiel er kopfüber in den Bach.
  While going for a frog, Fidus fell headlong into the stream.
dictum: |
  Dicta sapientium saepe repetīta in memoriā haerent.
  Die Aussprüche der Weisen bleiben im Gedächtnis, wenn man sie oft wiederholt hat.
  The sayings of the wise stick in the memory when they have been repeated often.
sepelire: |
  Rōmānī lēgī(lex) pārentēs extrā urbem mortuōs sepeliēbant.
  Die Römer gehorchten dem Gesetz und begruben deshalb ihre Toten außerhalb der Stadt.
  Obeying the law, the Romans used to bury their dead outside the city.
sinus: |
  Nautae tempestātem metuentēs in sinum tūtum nāvigāvērunt.
  Weil die Seeleute einen Sturm fürchteten, segelten sie in eine sichere Bucht.
  Since they feared a storm, the sailors sailed into a safe bay.
nex: |
  Senātōrēs nece Caesaris perterritī domum fūgērunt.
  Durch den Mord an Caesar in Schrecken versetzt, flohen die Senatoren nach Hause.
  Terrified by the murder of Caesar, the senators fled home.
occultus: |
  Fīdus os dē mēnsā raptum in locum occultum portat.
  Nachdem Fidus den Knochen vom Tisch geraubt hat, trägt er ihn an einen verborgenen Ort.
  After snatching the bone from the table, Fidus carries it to a hidden place.
inicere: |
  Servus ignem facit et folia collēcta inicit.
  Der Sklave macht ein Feuer und wirft die gesammelten Blätter hinein.
  The slave makes a fire and throws in the leaves he has gathered.
peccare: |
  Discipulus ter monitus tamen iterum peccāvit.
  Obwohl der Schüler dreimal ermahnt worden war, machte er wieder einen Fehler.
  Although he had been warned three times, the pupil did wrong again.
temperare: |
  Ventus ā marī veniēns calōrem aestātis temperat.
  Wenn der Wind vom Meer kommt, mäßigt er die Hitze des Sommers.
  When it comes from the sea, the wind moderates the heat of summer.
traducere: |
  Hannibal elephantōs aquam timentēs tamen trāns flūmen trādūxit.
  Obwohl die Elefanten das Wasser fürchteten, führte Hannibal sie über den Fluss hinüber.
  Although the elephants were afraid of the water, Hannibal led them across the river.
intermittere: |
  Fabrī calōre cōnfectī opus intermīsērunt.
  Weil die Handwerker von der Hitze erschöpft waren, unterbrachen sie die Arbeit.
  Because they were worn out by the heat, the craftsmen interrupted their work.
succedere: |
  Numa ā populō dēlēctus Rōmulō successit.
  Nachdem Numa vom Volk gewählt worden war, folgte er Romulus nach.
  After being chosen by the people, Numa succeeded Romulus.
quindecim: |
  Mīlitēs onera gravia portantēs tamen quīndecim mīlia passuum prōcessērunt.
  Obwohl die Soldaten schwere Lasten trugen, rückten sie fünfzehn Meilen vor.
  Although they were carrying heavy loads, the soldiers advanced fifteen miles.
fons: |
  Narcissus ē fonte bibēns imāginem suam cōnspexit.
  Als Narziss aus der Quelle trank, erblickte er sein Spiegelbild.
  While drinking from the spring, Narcissus caught sight of his own reflection.
