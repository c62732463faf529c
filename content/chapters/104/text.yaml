title: Cicerō in Catilīnam | Die Rede gegen Catilina (nach Cicero) | The speech against Catiline (after Cicero)
sentences: |
  Ante diem sextum(acc m) Īdūs(acc) Novembrēs(acc f) Cicerō cōnsul, cum(cum-when) īnsidiās sibi(sg) parātās(parare) vix effūgisset, senātum in templum Iovis armātīs(armatus abl m) cīnctum(acc n) convocat.
  Am 8. November berief der Konsul Cicero, nachdem er einem gegen ihn vorbereiteten Anschlag nur knapp entkommen war, den Senat in den von Bewaffneten umstellten Tempel Jupiters.
  On 8 November the consul Cicero, having barely escaped a trap that had been laid for him, summoned the senate to the temple of Jupiter, which was ringed with armed men.

  Venit etiam Catilīna(nom), quem(qui) nēmō ventūrum(acc m) putāverat.
  Es kam auch Catilina, von dem niemand geglaubt hatte, dass er kommen würde.
  Catiline, who nobody had thought would come, came too.

  Senātōrēs(nom) tacēre, oculōs āvertere, ab eō(is m) velut ā peste abscēdere.
  Die Senatoren schwiegen, wandten die Augen ab und rückten von ihm weg wie von einer Seuche.
  The senators were silent, turned their eyes aside and moved away from him as if from a plague.

  Tum cōnsul surgit: "Utrum(utrum) senātor hūc vēnistī, Catilīna(voc), an explōrātor?"
  Da erhob sich der Konsul: "Bist du als Senator hierhergekommen, Catilina, oder als Kundschafter?"
  Then the consul rose: "Have you come here as a senator, Catiline, or as a spy?"

  "Sedēs inter nōs, perinde ac sī nēmō sciat, quid(quid acc) mōliāris."
  "Du sitzt unter uns, geradeso, als ob niemand wüsste, was du planst."
  "You sit among us just as if nobody knew what you were plotting."

  "Atquī sciō, apud quem(quis m) noctū fueris(subj); sciō, cui(quis m) urbem incendendam trādideris(subj); sciō, quōs(qui) sociōs ad mē trucīdandum(gerundive acc m) mīseris(subj)."
  "Und doch weiß ich, bei wem du nachts gewesen bist; ich weiß, wem du die Stadt zum Anzünden übergeben hast; ich weiß, welche Gefährten du geschickt hast, damit sie mich ermorden."
  "And yet I know at whose house you were by night; I know to whom you handed over the city to be burnt; I know which accomplices you sent to murder me."

  "Vēnērunt illī(nom) prīmā lūce, salūtandī(gerund) vidēlicet causā; sed iānuam clausam, cōnsulem vigilantem(m) invēnērunt."
  "Sie kamen bei Tagesanbruch, natürlich nur, um zu grüßen; aber sie fanden die Tür verschlossen und den Konsul wach."
  "They came at first light, to pay their respects, of course; but they found the door shut and the consul awake."

  "Tū(nom) tenebrīs(tenebrae) cōnfīdis, ego lēgibus; tū(nom) gladiōs colligis, ego testimōnia(acc)."
  "Du vertraust auf die Dunkelheit, ich auf die Gesetze; du sammelst Schwerter, ich Zeugenaussagen."
  "You trust in darkness, I in the laws; you collect swords, I collect evidence."

  "Quantō(quanto) dīligentius(diligens adv) coniūrātiōnem cēlās, tantō(tanto) manifēstior(nom f) fit(fieri)."
  "Je sorgfältiger du die Verschwörung verbirgst, desto offenkundiger wird sie."
  "The more carefully you hide the conspiracy, the more obvious it becomes."

  "Proinde relinque hoc(acc) templum(acc), quod(qui acc) violās, hōs cīvēs(acc), quōs(qui) ōdistī, hanc patriam(patria), quam(qui) perīre cupis!"
  "Verlass daher diesen Tempel, den du entweihst, diese Bürger, die du hasst, diese Vaterstadt, deren Untergang du wünschst!"
  "Therefore leave this temple, which you defile, these citizens, whom you hate, this country, which you long to see perish!"

  Catilīna(nom) prīmō(primo) innocentiam simulāre, maiōrēs(maiores acc) suōs laudāre, humile(acc) cōnsulis(consul) genus(acc) irrīdēre.
  Catilina täuschte zuerst Unschuld vor, lobte seine Vorfahren und verspottete die niedrige Herkunft des Konsuls.
  At first Catiline feigned innocence, praised his own ancestors and mocked the consul's humble birth.

  Sed clāmōre omnium(m) oppressus ē templō ērumpit et proximā nocte ad exercitum(exercitus) in Etrūriā collēctum(acc m) proficīscitur.
  Doch vom Geschrei aller überwältigt, stürzte er aus dem Tempel und brach in der nächsten Nacht zu dem Heer auf, das in Etrurien gesammelt worden war.
  But, overwhelmed by the shouts of all, he burst out of the temple and on the following night set out for the army that had been gathered in Etruria.

  Cicerō autem, cuius(qui m) vōce urbem servātam multī(nom) crēdēbant, posteā pater patriae(patria gen) appellātus est.
  Cicero aber, durch dessen Stimme, wie viele glaubten, die Stadt gerettet worden war, wurde später Vater des Vaterlandes genannt.
  Cicero, however, by whose voice many believed the city had been saved, was later called father of his country.

  Tantum(tantum) illō(m) diē verba(nom) valuērunt, quantum(quantum) aliās(alias) legiōnēs(nom).
  So viel vermochten an jenem Tag Worte wie sonst Legionen.
  On that day words had as much power as legions do at other times.
questions: |
  Wie verhalten sich die Senatoren, als Catilina kommt? | How do the senators behave when Catiline arrives?
  - Sie versperren ihm den Eingang. | They block his way in.
  + Sie schweigen und rücken von ihm ab. | They fall silent and move away from him.
  - Sie bestürmen ihn mit Fragen. | They bombard him with questions.

  Warum scheiterte der Anschlag auf Cicero? | Why did the attempt on Cicero's life fail?
  - Cicero hatte bei einem Freund übernachtet. | Cicero had spent the night at a friend's house.
  - Die Männer verirrten sich in der Dunkelheit. | The men lost their way in the darkness.
  + Die Tür war verschlossen und Cicero wach. | The door was shut and Cicero was awake.

  Wie antwortet Catilina zunächst auf die Rede? | How does Catiline first respond to the speech?
  + Er spielt den Unschuldigen und verspottet Cicero. | He plays the innocent and mocks Cicero.
  - Er gesteht alles und bittet den Senat um Gnade. | He confesses and begs the senate for mercy.
  - Er gibt seinen Gefährten die ganze Schuld. | He puts all the blame on his companions.
