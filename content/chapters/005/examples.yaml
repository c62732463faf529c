salve: |
  Salvē, Mārce! Salvēte, amīcī!
  Sei gegrüßt, Marcus! Seid gegrüßt, Freunde!
  Hello, Marcus! Hello, friends!
valere: |
  Gaudeō, nam fīlia iam valet.
  Ich freue mich, denn meine Tochter ist jetzt gesund.
  I am glad, for my daughter is well now.
quis: |
  Quis ibi lātrat? Fīdus est!
  Wer bellt dort? Es ist Fidus!
  Who is barking there? It is Fidus!
quid: |
  Quid portās(portare), Dāve?
  Was trägst du, Davus?
  What are you carrying, Davus?
ubi: |
  Ubi es, Fīde? Respondē!
  Wo bist du, Fidus? Antworte!
  Where are you, Fidus? Answer!
ne-question: |
  Vidēsne templum, Iūlia?
  Siehst du den Tempel, Julia?
  Can you see the temple, Julia?
nonne: |
  Nōnne amīcī sumus?
  Sind wir etwa nicht Freunde?
  Surely we are friends?
num: |
  Num catulum timēs, nauta?
  Hast du etwa Angst vor einem Welpen, Seemann?
  Surely you are not afraid of a puppy, sailor?
cur: |
  Magister rogat: "Cūr tacētis, puerī?"
  Der Lehrer fragt: "Warum schweigt ihr, Jungen?"
  The teacher asks, "Why are you silent, boys?"
ita: |
  Spectā, fīlī: ita equum tenēre dēbēs.
  Schau her, mein Sohn: So musst du das Pferd halten.
  Watch, my son: you must hold the horse in this way.
taberna: |
  Intrāte tabernam, fēminae, et rosās spectāte!
  Betretet den Laden, ihr Frauen, und seht euch die Rosen an!
  Come into the shop, ladies, and look at the roses!
vinum: |
  "Estne vīnum?" rogat nauta. "Aqua est!"
  "Ist das Wein?", fragt der Seemann. "Das ist Wasser!"
  "Is this wine?" asks the sailor. "It is water!"
pecunia: |
  Pecūniam nōn habeō, sed amīcōs habeō.
  Geld habe ich nicht, aber Freunde habe ich.
  I have no money, but I do have friends.
dare: |
  Tū pecūniam dās, ego vīnum dō.
  Du gibst Geld, ich gebe Wein.
  You give money, and I give wine.
ancilla: |
  Cornēlia ancillam vocat: "Syra, portā aquam!"
  Cornelia ruft die Sklavin: "Syra, bring Wasser!"
  Cornelia calls the slave woman: "Syra, bring water!"
cibus: |
  Fīdus ad tabernam sedet et cibum exspectat.
  Fidus sitzt beim Gasthaus und wartet auf Futter.
  Fidus sits by the inn and waits for food.
monere: |
  Iūlia catulum monet: "Tacē, Fīde!"
  Julia ermahnt den Welpen: "Sei still, Fidus!"
  Julia warns the puppy: "Be quiet, Fidus!"
cogitare: |
  Cōgitā, Quīnte, tum respondē!
  Denk nach, Quintus, dann antworte!
  Think, Quintus, then answer!
nihil: |
  Cūr lātrās? Ego nihil videō.
  Warum bellst du? Ich sehe nichts.
  Why are you barking? I can see nothing.
statim: |
  Catulus cibum videt et statim ad ancillam properat.
  Der Welpe sieht das Futter und eilt sofort zur Sklavin.
  The puppy sees the food and at once hurries to the slave woman.
