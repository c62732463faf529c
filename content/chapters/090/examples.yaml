patricius: |
  Caesar, quī(qui) ē gente patriciā ortus(oriri) esset, tamen plēbī favēbat.
  Caesar, der doch aus einem patrizischen Geschlecht stammte, begünstigte dennoch das einfache Volk.
  Caesar, although he was descended from a patrician family, nevertheless favoured the common people.
plebeius: |
  Tribūnī creātī sunt, quī(qui) familiās plēbēiās tuērentur.
  Es wurden Tribunen gewählt, die die plebejischen Familien schützen sollten.
  Tribunes were elected to protect the plebeian families.
candidatus: |
  Nūllus est candidātus, quī(qui) nōn multa prōmittat.
  Es gibt keinen Bewerber, der nicht vieles verspricht.
  There is no candidate who does not promise many things.
consulatus: |
  Cicerō poētam quaerēbat, quī(qui) cōnsulātum suum laudāret.
  Cicero suchte einen Dichter, der sein Konsulat loben sollte.
  Cicero was looking for a poet to praise his consulship.
repudiare: |
  Fīdus nōn is est, quī(qui) carnem repudiet.
  Fidus ist keiner, der Fleisch zurückweist.
  Fidus is not the sort to reject meat.
comitia: |
  Cōnsulēs(consul) quotannīs comitiīs creābantur.
  Die Konsuln wurden jedes Jahr in der Volksversammlung gewählt.
  The consuls were elected every year at the assembly of the people.
suffragium: |
  Erant, quī(qui) suffrāgia cīvium emerent.
  Es gab Leute, die die Stimmen der Bürger kauften.
  There were people who bought the citizens' votes.
nobilitas: |
  Nōbilitās Rōmāna imāginēs maiōrum(maiores) in ātriīs pōnēbat.
  Der römische Adel stellte die Bilder der Vorfahren in den Atrien auf.
  The Roman nobility used to place the portraits of their ancestors in their halls.
sufficere: |
  Nūlla cēna tanta est, quae(qui) Fīdō sufficiat.
  Keine Mahlzeit ist so groß, dass sie Fidus genügt.
  No dinner is so big that it is enough for Fidus.
praecipue: |
  Iūlia fābulās amat, praecipuē eās(is), quās(qui) avus nārrat.
  Julia liebt Geschichten, besonders die, die der Großvater erzählt.
  Julia loves stories, especially those that her grandfather tells.
contumelia: |
  Nūlla est contumēlia, quae(qui) philosophum laedat.
  Es gibt keine Beleidigung, die einen Philosophen verletzen könnte.
  There is no insult that could hurt a philosopher.
ulcisci: |
  Ulixēs sociōs, quōs(qui) Cyclōps necāverat, dolō ultus est.
  Odysseus rächte mit einer List die Gefährten, die der Kyklop getötet hatte.
  By a trick Ulysses avenged the companions whom the Cyclops had killed.
profugere: |
  Servus nēminem habēbat, ad quem(qui) profugeret.
  Der Sklave hatte niemanden, zu dem er hätte flüchten können.
  The slave had nobody to flee to.
inimicitia: |
  Inter Fīdum et ānserēs nostrōs magnae inimīcitiae sunt.
  Zwischen Fidus und unseren Gänsen herrscht große Feindschaft.
  There is great enmity between Fidus and our geese.
admodum: |
  Epistula tua mihi admodum grāta fuit.
  Dein Brief war mir sehr willkommen.
  Your letter was very welcome to me.
supplex: |
  Captīvī supplicēs ad pedēs(pes) imperātōris iacēbant.
  Die Gefangenen lagen demütig bittend zu Füßen des Feldherrn.
  The prisoners lay at the general's feet, begging humbly.
supplicare: |
  Fīdus coquō(coquus) supplicat, ut sibi aliquid det.
  Fidus fleht den Koch an, ihm etwas zu geben.
  Fidus begs the cook to give him something.
placare: |
  Mārcus rosās quaerit, quibus(qui) mātrem plācet.
  Marcus sucht Rosen, um mit ihnen die Mutter zu besänftigen.
  Marcus is looking for roses with which to appease his mother.
iracundia: |
  Fortis es, quī(qui) īrācundiam tuam vīceris.
  Du bist stark, weil du deinen Jähzorn besiegt hast.
  You are strong, since you have conquered your hot temper.
quodsi: |
  Crās nāvigābimus; quodsī tempestās erit, domī manēbimus.
  Morgen werden wir segeln; wenn es aber Sturm gibt, werden wir zu Hause bleiben.
  Tomorrow we shall sail; but if there is a storm, we shall stay at home.
deprecari: |
  Gallī lēgātōs mīsērunt, quī(qui) bellum dēprecārentur.
  Die Gallier schickten Gesandte, die den Krieg durch Bitten abwenden sollten.
  The Gauls sent envoys to beg to be spared a war.
mollire: |
  Daedalus ignem fēcit, quō(qui) cēram mollīret.
  Dädalus machte ein Feuer, um damit das Wachs weich zu machen.
  Daedalus made a fire with which to soften the wax.
liberalitas: |
  Nēmō est, quī(qui) līberālitātem Lūciī nōn laudet.
  Es gibt niemanden, der die Freigebigkeit des Lucius nicht lobt.
  There is nobody who does not praise Lucius's generosity.
priscus: |
  Paucī sunt, quī(qui) prīsca carmina sacerdōtum intellegant.
  Es gibt nur wenige, die die alten Lieder der Priester verstehen.
  There are few who understand the ancient songs of the priests.
rudis: |
  Faber ē rudī saxō effigiem deae fēcit.
  Der Handwerker schuf aus einem rohen Stein das Bildnis einer Göttin.
  The craftsman made the likeness of a goddess out of a rough stone.
conquirere: |
  Avēs rāmōs parvōs conquīrunt, ē quibus(qui) nīdōs faciant.
  Die Vögel suchen kleine Zweige zusammen, um daraus Nester zu bauen.
  The birds seek out small twigs from which to make their nests.
fraudare: |
  Mercātor nōs fraudāvit; dignus nōn est, cui(qui) crēdāmus.
  Der Kaufmann hat uns betrogen; er verdient es nicht, dass wir ihm glauben.
  The merchant has cheated us; he does not deserve our trust.
immensus: |
  Quis est, quī(qui) stēllās caelī immēnsī numerāre possit?
  Wen gibt es, der die Sterne des unermesslichen Himmels zählen könnte?
  Who is there who could count the stars of the immense sky?
moles: |
  Ingēns mōlēs nivis viam clausit.
  Eine gewaltige Masse Schnee hat die Straße versperrt.
  A huge mass of snow has blocked the road.
intervallum: |
  Agricola inter vītēs intervālla relinquit, per quae(qui) bovēs eant.
  Der Bauer lässt zwischen den Weinstöcken Zwischenräume, durch die die Ochsen gehen sollen.
  The farmer leaves gaps between the vines for the oxen to go through.
