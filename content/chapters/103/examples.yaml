velut: |
  Hōrae velut aqua inter digitōs fluunt.
  Die Stunden rinnen wie Wasser zwischen den Fingern hindurch.
  The hours run like water between our fingers.
perinde: |
  Fīdus perinde cibum poscit, ac sī trīduum nihil accēperit.
  Fidus verlangt genauso nach Futter, als hätte er drei Tage nichts bekommen.
  Fidus demands food in the same way as if he had been given nothing for three days.
aeque: |
  Iūlia aequē celeriter currit ac frāter.
  Julia läuft ebenso schnell wie ihr Bruder.
  Julia runs just as fast as her brother.
aevum: |
  Omne aevum suōs poētās habet.
  Jedes Zeitalter hat seine Dichter.
  Every age has its own poets.
exiguus: |
  Sapiēns(sapiens) in casā exiguā tam beātus est quam(quam) in rēgiā(regia).
  Der Weise ist in einer winzigen Hütte so glücklich wie in einem Palast.
  The wise man is as happy in a tiny hut as in a palace.
praeteritus: |
  Avus dē annīs praeteritīs libenter nārrat.
  Der Großvater erzählt gern von vergangenen Jahren.
  Grandfather likes to talk about past years.
momentum: |
  Cēnam, quam(qui) coquus tōtum diem parāverat, Fīdus ūnō mōmentō cōnsūmpsit.
  Das Essen, das der Koch den ganzen Tag zubereitet hatte, verzehrte Fidus in einem einzigen Augenblick.
  In a single moment Fidus ate up the dinner that the cook had been preparing all day.
iactura: |
  Iactūra(iactura) pecūniae nōn tam gravis est quam(quam) iactūra(iactura) amīcī.
  Der Verlust von Geld ist nicht so schwer wie der Verlust eines Freundes.
  The loss of money is not as serious as the loss of a friend.
terere: |
  Mārcus oculōs terit, quasi tōtam noctem vigilāverit.
  Marcus reibt sich die Augen, als ob er die ganze Nacht gewacht hätte.
  Marcus is rubbing his eyes as if he had been awake all night.
reparare: |
  Somnus vīrēs, quās(qui) labor cōnsūmpsit, reparat.
  Der Schlaf stellt die Kräfte wieder her, die die Arbeit verbraucht hat.
  Sleep restores the strength that work has used up.
proinde: |
  Sōl iam ortus(oriri) est; proinde surge, Mārce!
  Die Sonne ist schon aufgegangen; steh daher auf, Marcus!
  The sun has already risen; therefore get up, Marcus!
quantopere: |
  Nescīs, quantopere tē dēsīderem.
  Du weißt nicht, wie sehr ich dich vermisse.
  You do not know how much I miss you.
vindicare: |
  Leō tōtam praedam sibi vindicat, tamquam sōlus vēnātus sit.
  Der Löwe beansprucht die ganze Beute für sich, als ob er allein gejagt hätte.
  The lion claims all the prey for himself, as if he had hunted alone.
otiosus: |
  Cicāda tam ōtiōsa erat quam(quam) formīca occupāta(occupatus).
  Die Zikade war so untätig wie die Ameise beschäftigt.
  The cicada was as idle as the ant was busy.
interponere: |
  Bonus magister inter labōrēs brevem lūdum interpōnit.
  Ein guter Lehrer schiebt zwischen den Arbeiten ein kurzes Spiel ein.
  A good teacher inserts a short game between tasks.
tranquillus: |
  Mare hodiē tam tranquillum est quam(quam) lacus.
  Das Meer ist heute so ruhig wie ein See.
  Today the sea is as calm as a lake.
tranquillitas: |
  Tranquillitās animī pecūniā emī nōn potest.
  Die Ruhe der Seele kann man nicht mit Geld kaufen.
  Inner calm cannot be bought with money.
securus: |
  Quantō(quanto) pauciōra possidēs, tantō(tanto) sēcūrior dormīs.
  Je weniger du besitzt, desto sorgloser schläfst du.
  The fewer things you own, the more carefree you are when you sleep.
disputare: |
  Philosophī tam diū dē tempore disputāvērunt, ut cēnae oblīvīscerentur.
  Die Philosophen diskutierten so lange über die Zeit, dass sie das Essen vergaßen.
  The philosophers debated about time for so long that they forgot their dinner.
disserere: |
  Seneca dē paupertāte disserit, quasi ipse pauper sit.
  Seneca spricht über die Armut, als ob er selbst arm wäre.
  Seneca speaks about poverty as if he were poor himself.
castigare: |
  Magister Mārcum totiēns castīgat, quotiēns sērō(sero) venit.
  Der Lehrer weist Marcus so oft zurecht, wie dieser zu spät kommt.
  The teacher scolds Marcus as often as he comes late.
culpare: |
  Nōlī stilum culpāre, sī male scrīpsistī!
  Beschuldige nicht den Griffel, wenn du schlecht geschrieben hast!
  Do not blame the stylus if you have written badly!
comprimere: |
  Cōnsul sēditiōnem celerius compressit, quam(quam) spērāverāmus.
  Der Konsul unterdrückte den Aufstand schneller, als wir gehofft hatten.
  The consul suppressed the revolt more quickly than we had hoped.
ultio: |
  Ultiō nōn tam dulcis est, quam(quam) īrātī putant.
  Rache ist nicht so süß, wie die Zornigen glauben.
  Revenge is not as sweet as angry people think.
probitas: |
  Tanta erat probitās Dāvī, ut ānulum inventum statim redderet.
  So groß war die Redlichkeit des Davus, dass er den gefundenen Ring sofort zurückgab.
  Davus's honesty was so great that he at once gave back the ring he had found.
similitudo: |
  Tanta est geminōrum similitūdō, quantam numquam anteā vīdī.
  Die Ähnlichkeit der Zwillinge ist so groß, wie ich sie nie zuvor gesehen habe.
  The likeness between the twins is such as I have never seen before.
excidere: |
  Corvō cantantī cāseus ē rōstrō excidit.
  Als der Rabe sang, fiel ihm der Käse aus dem Schnabel heraus.
  As the raven sang, the cheese fell out of his beak.
inscribere: |
  Faber nōmen suum in statuā īnscrīpsit.
  Der Handwerker schrieb seinen Namen auf die Statue.
  The craftsman inscribed his name on the statue.
pudicus: |
  Uxor pudīca Ulixem vīgintī annōs exspectāvit.
  Die sittsame Ehefrau wartete zwanzig Jahre auf Odysseus.
  The virtuous wife waited twenty years for Ulysses.
sublimis: |
  Aquila in rūpe sublīmī nīdum facit.
  Der Adler baut sein Nest auf einem hohen Felsen.
  The eagle makes its nest on a lofty crag.
