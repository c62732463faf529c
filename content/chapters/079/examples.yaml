quisque: |
  Post cēnam in suum quisque cubiculum abiit.
  Nach dem Essen ging jeder in sein Schlafzimmer.
  After dinner each went off to his own bedroom.
uterque: |
  Mārcus et Quīntus certāvērunt; uterque sē victōrem putat.
  Marcus und Quintus haben gewetteifert; beide halten sich für den Sieger.
  Marcus and Quintus have had a contest; both consider themselves the winner.
fidus: |
  Amīcus fīdus aurō pretiōsior est.
  Ein treuer Freund ist kostbarer als Gold.
  A faithful friend is more precious than gold.
mutuus: |
  Amīcitia mūtuīs beneficiīs crēscit.
  Freundschaft wächst durch gegenseitige Wohltaten.
  Friendship grows through mutual acts of kindness.
reditus: |
  Canis(canis) Ulixis vīgintī annōs reditum dominī exspectāvit.
  Der Hund des Odysseus wartete zwanzig Jahre lang auf die Rückkehr seines Herrn.
  Ulysses' dog waited twenty years for his master's return.
quisquam: |
  Fīdus saepe lātrat neque tamen quemquam mordet.
  Fidus bellt oft, ohne jedoch irgendjemanden zu beißen.
  Fidus often barks, and yet he does not bite anyone.
constantia: |
  Etiam hostēs cōnstantiam Rōmānōrum admīrātī sunt.
  Sogar die Feinde bewunderten die Standhaftigkeit der Römer.
  Even the enemy admired the steadfastness of the Romans.
minae: |
  Minae coquī(coquus) nēminem terrent.
  Die Drohungen des Kochs erschrecken niemanden.
  The cook's threats frighten nobody.
dominari: |
  Iuppiter in caelō, Neptūnus in marī dominātur.
  Jupiter herrscht im Himmel, Neptun auf dem Meer.
  Jupiter rules in the sky, and Neptune in the sea.
edictum: |
  Praetor ēdictō vetuit quemquam in forō arma ferre.
  Der Prätor verbot durch einen Erlass, dass irgendjemand auf dem Forum Waffen trug.
  By an edict the praetor forbade anyone to carry weapons in the forum.
quicumque: |
  Quīcumque Fīdō carnem dat, amīcus eius fit(fieri).
  Wer auch immer Fidus Fleisch gibt, wird sein Freund.
  Whoever gives Fidus meat becomes his friend.
quocumque: |
  Quōcumque īs, umbra tua tē sequitur.
  Wohin auch immer du gehst, dein Schatten folgt dir.
  Wherever you go, your shadow follows you.
fiducia: |
  Verba ducis(dux) mīlitibus fīdūciam reddidērunt.
  Die Worte des Anführers gaben den Soldaten die Zuversicht zurück.
  The leader's words gave the soldiers back their confidence.
mereri: |
  Utraque discipula laudem(laus) merētur.
  Beide Schülerinnen verdienen Lob.
  Both pupils deserve praise.
verber: |
  Bonus magister verbīs docet, nōn verberibus.
  Ein guter Lehrer lehrt mit Worten, nicht mit Schlägen.
  A good teacher teaches with words, not with blows.
quisquis: |
  Quisquis es, hospes, intrā(intrare) et nōbīscum cēnā(cenare)!
  Wer auch immer du bist, Fremder, tritt ein und iss mit uns!
  Whoever you are, stranger, come in and dine with us!
pirata: |
  Pīrātae, quamcumque nāvem cōnspexerant, aggrediēbantur.
  Die Piraten griffen jedes Schiff an, das sie erblickt hatten.
  The pirates used to attack whatever ship they had sighted.
talentum: |
  Poenī victī Rōmānīs decem mīlia talentōrum solvere dēbuērunt.
  Die besiegten Punier mussten den Römern zehntausend Talente zahlen.
  The defeated Carthaginians had to pay the Romans ten thousand talents.
redimere: |
  Pater utrumque fīlium ā pīrātīs redēmit.
  Der Vater kaufte beide Söhne von den Piraten los.
  The father ransomed both his sons from the pirates.
septuaginta: |
  Avus iam septuāgintā annōs in eādem domō habitat.
  Der Großvater wohnt schon siebzig Jahre in demselben Haus.
  Grandfather has been living in the same house for seventy years now.
quivis: |
  Marī placidō quīvīs gubernātor esse potest.
  Bei ruhiger See kann jeder Beliebige Steuermann sein.
  When the sea is calm, anyone can be a helmsman.
recitare: |
  Discipulī suum quisque carmen recitant.
  Die Schüler lesen vor, jeder sein eigenes Gedicht.
  The pupils each read their own poem aloud.
advertere: |
  Gubernātor nāvem ad lītus advertit.
  Der Steuermann wendet das Schiff zur Küste hin.
  The helmsman turns the ship towards the shore.
labi: |
  Serpēns per herbam lābitur neque quisquam eam(is) videt.
  Die Schlange gleitet durch das Gras, und niemand sieht sie.
  The snake glides through the grass, and nobody sees it.
vilis: |
  Avārus hospitibus vīlissimum vīnum appōnit.
  Der Geizhals setzt seinen Gästen den billigsten Wein vor.
  The miser serves his guests the cheapest wine.
singuli: |
  Māter puerīs singula ōva dat.
  Die Mutter gibt den Jungen je ein Ei.
  The mother gives the boys one egg each.
praedo: |
  Viātor, quī nihil sēcum portat, praedōnēs nōn timet.
  Ein Wanderer, der nichts bei sich trägt, fürchtet keine Räuber.
  A traveller who carries nothing with him does not fear robbers.
immittere: |
  Iūnō duās serpentēs in cubiculum parvī Herculis immīsit.
  Juno schickte zwei Schlangen in das Schlafzimmer des kleinen Herkules hinein.
  Juno sent two snakes into the bedroom of little Hercules.
contentio: |
  Dē pilā contentiō orta est, nam uterque eam(is) habēre volēbat.
  Um den Ball entstand ein Streit, denn beide wollten ihn haben.
  A dispute arose over the ball, for both wanted to have it.
infinitus: |
  Philosophī quīdam mundum īnfīnītum esse putābant.
  Einige Philosophen glaubten, dass die Welt unendlich sei.
  Some philosophers thought that the universe was infinite.
