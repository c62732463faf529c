magnus: |
  In forō templum magnum stat.
  Auf dem Forum steht ein großer Tempel.
  A big temple stands in the forum.
parvus: |
  Fīdus parvus est, tamen lupōs nōn timet.
  Fidus ist klein, trotzdem fürchtet er die Wölfe nicht.
  Fidus is small, yet he is not afraid of wolves.
rana: |
  Rānae in aquā et in terrā habitant.
  Frösche wohnen im Wasser und auf dem Land.
  Frogs live in water and on land.
taurus: |
  Nōnne taurum magnum timēs, Fīde?
  Fürchtest du den großen Stier denn nicht, Fidus?
  Aren't you afraid of the big bull, Fidus?
campus: |
  Equī per campum ad rīvum properant.
  Die Pferde eilen über das Feld zum Bach.
  The horses hurry across the field to the stream.

bonus: |
  Amīcus bonus etiam in perīculō amīcus manet.
  Ein guter Freund bleibt auch in der Gefahr ein Freund.
  A good friend remains a friend even in danger.
malus: |
  Sī cēna mala est, coquus īram dominae timet.
  Wenn das Essen schlecht ist, fürchtet der Koch den Zorn der Herrin.
  If the dinner is bad, the cook fears the anger of his mistress.
multus: |
  Dominus multam pecūniam habet, sed nōn multōs amīcōs.
  Der Herr hat viel Geld, aber nicht viele Freunde.
  The master has a lot of money, but not many friends.
herba: |
  Equī herbam amant, Fīdus autem cēnam dominī.
  Die Pferde mögen Gras, Fidus aber mag das Abendessen des Herrn.
  The horses like grass, but Fidus likes the master's dinner.
vita: |
  In vītā nautārum multa perīcula sunt.
  Im Leben der Seeleute gibt es viele Gefahren.
  There are many dangers in the life of sailors.

meus: |
  "Ubi est cēna mea?" clāmat dominus; Fīdus tacet.
  "Wo ist mein Essen?", ruft der Herr; Fidus schweigt.
  "Where is my dinner?" shouts the master; Fidus keeps quiet.
tuus: |
  Cūr catulus tuus in hortō meō est, Iūlia?
  Warum ist dein Welpe in meinem Garten, Julia?
  Why is your puppy in my garden, Julia?
novus: |
  Nauta amīcō nāviculam novam mōnstrat.
  Der Seemann zeigt seinem Freund das neue Boot.
  The sailor shows his friend the new boat.
animus: |
  Verba tua puerō animum dant.
  Deine Worte machen dem Jungen Mut.
  Your words give the boy courage.
valde: |
  Catulī valdē parvī sunt, sed iam lātrant.
  Die Welpen sind sehr klein, aber sie bellen schon.
  The puppies are very small, but they are already barking.

laetus: |
  Puerī laetī sunt, nam magister hodiē fābulās nārrat.
  Die Jungen sind fröhlich, denn der Lehrer erzählt heute Geschichten.
  The boys are happy, for the teacher is telling stories today.
iratus: |
  Iuppiter īrātus caelum et terram movet.
  Der zornige Jupiter erschüttert Himmel und Erde.
  Angry Jupiter shakes heaven and earth.
longus: |
  Via Appia longa est, sed Fīdus laetus ambulat.
  Die Via Appia ist lang, aber Fidus spaziert fröhlich dahin.
  The Appian Way is long, but Fidus walks along happily.
quam: |
  Quam magnī sunt oculī tuī, lupe!
  Wie groß deine Augen sind, Wolf!
  How big your eyes are, wolf!
deinde: |
  Ancilla aquam portat, deinde coquum adiuvat.
  Die Sklavin trägt Wasser, dann hilft sie dem Koch.
  The slave woman carries water, then she helps the cook.

stultus: |
  Agnus stultus lupum ad cēnam vocat.
  Das dumme Lamm lädt den Wolf zum Essen ein.
  The stupid lamb invites the wolf to dinner.
superbus: |
  Domina superba ancillās nōn salūtat.
  Die stolze Herrin grüßt die Sklavinnen nicht.
  The proud mistress does not greet the slave women.
superare: |
  Fīlius meus iam magistrum superat.
  Mein Sohn übertrifft schon seinen Lehrer.
  My son already surpasses his teacher.
temptare: |
  Fīdus librum magnum portāre temptat.
  Fidus versucht, ein großes Buch zu tragen.
  Fidus is trying to carry a big book.
tam: |
  Cūr hodiē tam laeta es, Claudia?
  Warum bist du heute so fröhlich, Claudia?
  Why are you so happy today, Claudia?
