forsitan: |
  Fīdus cibum nōn tangit; forsitan aeger sit.
  Fidus rührt sein Futter nicht an; vielleicht ist er krank.
  Fidus is not touching his food; perhaps he is ill.
haesitare: |
  Cūr haesitēmus? Viam bene nōvimus.
  Warum sollen wir unschlüssig sein? Wir kennen den Weg gut.
  Why should we hesitate? We know the way well.
dubitatio: |
  Cicerōnem sine(sine) dubitātiōne summum ōrātōrem Rōmānum dīxerim.
  Cicero möchte ich ohne Zweifel den größten römischen Redner nennen.
  I would without doubt call Cicero the greatest Roman orator.
anxius: |
  Discipulus ānxius sēcum cōgitat: "Quid magistrō respondeam?"
  Der ängstliche Schüler denkt bei sich: "Was soll ich dem Lehrer antworten?"
  The anxious pupil thinks to himself, "What answer am I to give the teacher?"
somnium: |
  Quis hoc somnium explicet? Fīdum volantem vīdī!
  Wer könnte wohl diesen Traum erklären? Ich habe Fidus fliegen sehen!
  Who could explain this dream? I saw Fidus flying!
heu: |
  Heu, tabulam meam frēgī! Quid nunc faciam?
  Ach, ich habe meine Tafel zerbrochen! Was soll ich jetzt tun?
  Alas, I have broken my tablet! What am I to do now?
perfidus: |
  Quis amīcō perfidō iterum crēdat?
  Wer würde einem treulosen Freund wohl noch einmal glauben?
  Who would believe a faithless friend a second time?
plorare: |
  Īnfāns tōtam noctem plōrābat; quōmodo dormīrēmus?
  Das kleine Kind weinte die ganze Nacht; wie hätten wir schlafen sollen?
  The baby was wailing all night; how were we to sleep?
solitudo: |
  Ego in sōlitūdine sine(sine) amīcīs(amicus) vīvere nōlim.
  Ich möchte nicht ohne Freunde in der Einsamkeit leben.
  I would not like to live in solitude without friends.
nusquam: |
  Canem fidēliōrem nusquam inveniās.
  Einen treueren Hund dürfte man nirgends finden.
  Nowhere would you find a more faithful dog.
gemere: |
  Discipulī gemunt: "Quōmodo tot verba ūnō diē discāmus?"
  Die Schüler seufzen: "Wie sollen wir so viele Wörter an einem einzigen Tag lernen?"
  The pupils groan, "How are we to learn so many words in one day?"
querela: |
  Quis querēlās tuās cotīdiē audīre velit?
  Wer möchte wohl täglich deine Klagen hören?
  Who would want to hear your complaints every day?
nequiquam: |
  Nēquīquam piscem cantāre doceās.
  Einen Fisch würde man wohl vergeblich singen lehren.
  In vain would you teach a fish to sing.
pontus: |
  Iuppiter caelum regit, Neptūnus pontum.
  Jupiter herrscht über den Himmel, Neptun über das Meer.
  Jupiter rules the sky, Neptune the sea.
ingratus: |
  Egone tē nōn adiuvem? Tam ingrātus nōn sum!
  Ich soll dir nicht helfen? So undankbar bin ich nicht!
  Am I not to help you? I am not so ungrateful!
tristitia: |
  Causam trīstitiae tuae scīre velim.
  Ich möchte gern den Grund für deine Traurigkeit wissen.
  I would like to know the reason for your sadness.
depellere: |
  Quōmodo avēs ā vīneā dēpellāmus?
  Wie sollen wir die Vögel vom Weinberg vertreiben?
  How are we to drive the birds away from the vineyard?
vanus: |
  Mercātor nōs vānīs verbīs dēcēpit.
  Der Kaufmann hat uns mit leeren Worten getäuscht.
  The merchant has deceived us with empty words.
crinis: |
  Syra crīnēs Iūliae flōribus ōrnāverat: puellam deam esse crēderēs.
  Syra hatte Julias Haare mit Blumen geschmückt: Man hätte glauben können, das Mädchen sei eine Göttin.
  Syra had decorated Julia's hair with flowers: you would have thought the girl was a goddess.
vestire: |
  Ovēs nōs lānā suā vestiunt.
  Die Schafe bekleiden uns mit ihrer Wolle.
  Sheep clothe us with their wool.
deprehendere: |
  Coquus Fīdum in culīnā dēprehenderat; quō(quo) catulus fugeret?
  Der Koch hatte Fidus in der Küche ertappt; wohin hätte das Hündchen fliehen sollen?
  The cook had caught Fidus in the kitchen; where was the puppy to flee?
maleficium: |
  Quis prō beneficiō maleficium reddat?
  Wer würde wohl eine Wohltat mit einer Übeltat vergelten?
  Who would repay a kindness with a misdeed?
vituperare: |
  Utrum(utrum) Fīdum vituperem an laudem(laudare)? Fūrem fugāvit, sed cāseum rapuit.
  Soll ich Fidus tadeln oder loben? Er hat den Dieb verjagt, aber den Käse geraubt.
  Am I to blame Fidus or praise him? He chased off the thief, but snatched the cheese.
iniquitas: |
  Quis tantam inīquitātem aequō animō ferat?
  Wer könnte eine so große Ungerechtigkeit mit Gleichmut ertragen?
  Who could bear such great unfairness calmly?
sollicitus: |
  Māter sollicita rogat: "Ubi(ubi) fīlium meum quaeram?"
  Die besorgte Mutter fragt: "Wo soll ich meinen Sohn suchen?"
  The worried mother asks, "Where am I to look for my son?"
sublevare: |
  Mārcus senem, quī(qui) in viā ceciderat, sublevāvit.
  Marcus richtete einen alten Mann auf, der auf der Straße gestürzt war.
  Marcus lifted up an old man who had fallen in the street.
moderari: |
  Quōmodo īrae moderer? Fīdus librum meum scidit!
  Wie soll ich meinen Zorn mäßigen? Fidus hat mein Buch zerrissen!
  How am I to restrain my anger? Fidus has torn my book!
violentia: |
  Nūlla nāvis tantam ventōrum violentiam sustineat.
  Kein Schiff dürfte eine so große Gewalt der Winde aushalten.
  No ship could withstand such violence from the winds.
plausus: |
  Spectātōrēs cōmoediam novam magnō plausū excēpērunt.
  Die Zuschauer nahmen die neue Komödie mit großem Beifall auf.
  The spectators greeted the new comedy with great applause.
septingenti: |
  Rōma iam septingentōs ferē(fere) annōs stābat, cum(cum-when) Caesar in Britanniam nāvigāvit.
  Rom stand schon ungefähr siebenhundert Jahre, als Caesar nach Britannien segelte.
  Rome had already been standing for about seven hundred years when Caesar sailed to Britain.
