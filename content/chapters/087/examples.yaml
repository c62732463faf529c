subsidium: |
  Caesar equitēs legiōnī subsidiō(dat) mīsit.
  Caesar schickte der Legion Reiter zu Hilfe.
  Caesar sent cavalry as help for the legion.
impedimentum: |
  Toga longa Mārcō currentī impedīmentō(dat) est.
  Die lange Toga ist für Marcus beim Laufen ein Hindernis.
  The long toga is a hindrance to Marcus as he runs.
praeditus: |
  Elephantī mīrā memoriā praeditī esse dīcuntur.
  Elefanten sollen mit einem erstaunlichen Gedächtnis ausgestattet sein.
  Elephants are said to be endowed with an amazing memory.
privare: |
  Fīdus lātrandō tōtam familiam somnō(abl) prīvāvit.
  Fidus hat durch sein Bellen die ganze Familie des Schlafes beraubt.
  By barking, Fidus has deprived the whole household of sleep.
natu: |
  Quīntus(Quintus) nātū maior, sed corpore minor(minor) est quam(quam) Mārcus.
  Quintus ist Marcus an Alter voraus, aber kleiner von Gestalt.
  Quintus is ahead of Marcus in age, but smaller in build.
decus: |
  Templum Iovis tōtī oppidō decorī est.
  Der Tempel Jupiters ist eine Zierde für die ganze Stadt.
  The temple of Jupiter is the glory of the whole town.
dedecus: |
  Scūtum abicere mīlitī magnō dēdecorī erat.
  Den Schild wegzuwerfen war für einen Soldaten eine große Schande.
  To throw away his shield was a great disgrace for a soldier.
indignus: |
  Mentīrī virō(abl) honestō indignum est.
  Zu lügen ist eines ehrenhaften Mannes unwürdig.
  Lying is unworthy of an honourable man.
ignavus: |
  Mīles ignāvus metū tremēbat et post carrum latēbat.
  Der feige Soldat zitterte vor Furcht und hielt sich hinter einem Karren versteckt.
  The cowardly soldier was trembling with fear and hiding behind a cart.
abstinere: |
  Medicus avum vīnō(abl) abstinēre iubet.
  Der Arzt befiehlt dem Großvater, sich des Weines zu enthalten.
  The doctor tells Grandfather to abstain from wine.
detrimentum: |
  Imbrēs assiduī vītibus magnō dētrīmentō(dat) fuērunt.
  Die ständigen Regenfälle brachten den Weinstöcken großen Schaden.
  The constant showers did great harm to the vines.
commodum: |
  Via nova mercātōribus magnō commodō(dat) erit.
  Die neue Straße wird für die Kaufleute von großem Vorteil sein.
  The new road will be a great advantage to the merchants.
fretus: |
  Lepus celeritāte suā frētus in mediā viā dormīvit.
  Im Vertrauen auf seine Schnelligkeit schlief der Hase mitten auf dem Weg.
  Relying on his speed, the hare slept in the middle of the road.
spoliare: |
  Praedōnēs viātōrem omnī pecūniā spoliāvērunt.
  Die Räuber beraubten den Reisenden seines ganzen Geldes.
  The bandits robbed the traveller of all his money.
arcere: |
  Canēs(canis) fidēlēs lupōs ā grege arcent.
  Treue Hunde halten die Wölfe von der Herde fern.
  Faithful dogs keep the wolves away from the flock.
scriba: |
  Scrība doctus(doctus) Cicerōnī magnō ūsuī erat.
  Ein gebildeter Schreiber war für Cicero von großem Nutzen.
  A learned scribe was of great use to Cicero.
stipendium: |
  Mīlitēs tam parvō stīpendiō contentī(contentus) nōn erant.
  Die Soldaten waren mit einem so geringen Sold nicht zufrieden.
  The soldiers were not content with such low pay.
iussu: |
  Iussū dictātōris omnēs portae urbis clausae sunt.
  Auf Befehl des Diktators wurden alle Tore der Stadt geschlossen.
  By order of the dictator, all the gates of the city were shut.
cognomen: |
  Scīpiō, cognōmine Āfricānus, Hannibalem vīcit.
  Scipio, mit dem Beinamen Africanus, besiegte Hannibal.
  Scipio, who had the surname Africanus, defeated Hannibal.
communicare: |
  Iūlia gaudia et cūrās(cura) cum(cum-with) Claudiā commūnicat.
  Julia teilt ihre Freuden und Sorgen mit Claudia.
  Julia shares her joys and worries with Claudia.
lictor: |
  Duodecim līctōrēs cōnsulī(consul) praesidiō(dat) erant.
  Zwölf Liktoren dienten dem Konsul als Schutz.
  Twelve lictors served as protection for the consul.
securis: |
  Ad arborem caedendam secūrī acūtā opus est.
  Um einen Baum zu fällen, braucht man ein scharfes Beil.
  To cut down a tree, one needs a sharp axe.
invisus: |
  Tarquinius propter superbiam omnibus cīvibus invīsus erat.
  Tarquinius war wegen seines Hochmuts allen Bürgern verhasst.
  Tarquin was hated by all the citizens because of his arrogance.
notare: |
  Pāstor ovēs suās magnā cūrā(cura) notat.
  Der Hirte kennzeichnet seine Schafe mit großer Sorgfalt.
  The shepherd marks his sheep with great care.
testari: |
  Vīcīnus testātur fūrem ingentī corpore fuisse.
  Der Nachbar bezeugt, dass der Dieb von riesiger Gestalt war.
  The neighbour bears witness that the thief was of huge build.
praeco: |
  Praecō magnā vōce nōmen victōris prōnūntiat.
  Der Herold verkündet mit lauter Stimme den Namen des Siegers.
  The herald proclaims the name of the winner in a loud voice.
affligere: |
  Urbs obsessa famē et morbō afflīcta est.
  Die belagerte Stadt wurde von Hunger und Krankheit schwer getroffen.
  The besieged city was afflicted by hunger and disease.
illudere: |
  Vulpēs corvum cāseō(abl) prīvātum(privare) illūsit.
  Der Fuchs verspottete den Raben, der seines Käses beraubt worden war.
  The fox mocked the raven, who had been deprived of his cheese.
late: |
  Agrī circum(circum) Tarracīnam lātē palūdibus teguntur.
  Das Land um Tarracina ist weithin von Sümpfen bedeckt.
  The land around Tarracina is covered far and wide by marshes.
septendecim: |
  Mārcus librum septendecim nummīs(abl) ēmit.
  Marcus hat das Buch für siebzehn Münzen gekauft.
  Marcus bought the book for seventeen coins.
