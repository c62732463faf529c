1: |
  [O Quem(quis)] [S magister] [V interrogāvit]?
  Wen hat der Lehrer gefragt?
  Whom did the teacher ask?
  not: quis, cui(quis), magistrum

  {main [S Sacerdōs] [O respōnsum mīrum] [V dedit]}. {main [O Quod(qui)] [S nēmō] [V intellēxit]}.
  Der Priester gab eine sonderbare Antwort. Niemand verstand sie.
  The priest gave a strange answer. Nobody understood it.
  not: quam(qui), quōs, nēminem

  [A Unde] [S nauta] [O animal mīrum] [V habet]?
  Woher hat der Seemann das sonderbare Tier?
  Where has the sailor got the strange animal from?
  not: quō(quo), quis, animālia mīra

  {main [S Nūntiī] [V advēnērunt]}. {main [O Quōs] [S rēx] [A statim] [V interrogāvit]}.
  Die Boten kamen an. Diese befragte der König sofort.
  The messengers arrived. The king questioned them at once.
  not: quī, quibus, quem(qui)
2: |
  [S Quis] [O laqueum] [V solvit]?
  Wer hat die Schlinge gelöst?
  Who has untied the snare?
  not: quem(quis), cui(quis), laqueus

  {main [S Mārcus] [O nummōs] [V āmīsit]}. {main [O Quōs] [S Fīdus] [V repperit]}.
  Marcus verlor Münzen. Fidus fand sie wieder.
  Marcus lost some coins. Fidus found them.
  not: quās, quī, repperērunt

  [A Quōmodo] [S fūrēs] [O aurum] [V repperērunt]?
  Wie haben die Diebe das Gold gefunden?
  How did the thieves find the gold?
  not: quandō, quid, repperit

  [D Cui(quis)] [S nātūra] [O ratiōnem] [V dedit]?
  Wem hat die Natur Vernunft gegeben?
  To whom has nature given reason?
  not: cuius(quis), quem(quis), ratiō
3: |
  {main [S Īnfāns] [V flēbat]}. {main [D Cui(qui)] [S māter] [O cibum] [V dedit]}.
  Das kleine Kind weinte. Die Mutter gab ihm Essen.
  The baby was crying. The mother gave it food.
  not: quem(qui), cuius(qui), quibus

  [A Quōcum(quis)] [S Mārcus] [A māne] [V lūdēbat]?
  Mit wem spielte Marcus am Morgen?
  With whom was Marcus playing in the morning?
  not: quem(quis), cuius(quis), Mārcum

  {main [O Aquilam] [V vīdimus]}. {main [S Quae] [A ad montēs] [V volābat]}.
  Wir sahen einen Adler. Dieser flog zu den Bergen.
  We saw an eagle. It was flying towards the mountains.
  not: quī, quam(qui), volābant

  [O Quid] [S puellae] [A ante vesperum] [V fēcērunt]?
  Was haben die Mädchen vor dem Abend gemacht?
  What did the girls do before evening?
  not: quis, quem(quis), fēcit
4: |
  [D Cui(quis)] [S rēgīna] [O tāle mūnus] [V dedit]?
  Wem hat die Königin solch ein Geschenk gegeben?
  To whom did the queen give such a gift?
  not: quem(quis), quis, rēgīnam

  [S Cuius(quis) equus] [P secundus] [V fuit]?
  Wessen Pferd war das zweite?
  Whose horse was second?
  not: quem(qui) equum, secundum, fuērunt

  {main [S Poēta] [O tertium librum] [V scrīpsit]}. {main [O Quem(qui)] [A libenter] [V legimus]}.
  Der Dichter hat ein drittes Buch geschrieben. Dieses lesen wir gern.
  The poet has written a third book. We enjoy reading it.
  not: quī, quam(qui), tertius liber

  [O Quāle mūnus] [S pater] [V accēpit]?
  Was für ein Geschenk hat der Vater bekommen?
  What kind of gift did Father receive?
  not: tāle mūnus, quis, patrem
5: |
  [A Quārē] [S senātor] [O togam aliēnam] [V gerit]?
  Weshalb trägt der Senator eine fremde Toga?
  Why is the senator wearing someone else's toga?
  not: quandō, toga aliēna, gerunt

  [S Quis] [A in cīvitāte] [O magnam auctōritātem] [V habet]?
  Wer hat im Staat großes Ansehen?
  Who has great authority in the state?
  not: quem(quis), cuius(quis), magna auctōritās

  {main [S Cīvēs] [O mercātōrem] [V accūsāvērunt]}. {main [S Quī] [A ex urbe] [V fūgit]}.
  Die Bürger klagten den Kaufmann an. Dieser floh aus der Stadt.
  The citizens accused the merchant. He fled from the city.
  not: quem(qui), quae, fūgērunt

  {main [S Iūdex] [V advēnit]}. {main {sub [O Quem(qui)] [C ubi(ubi-when)] [V vīdimus]}, [O fūrem] [V accūsāvimus]}.
  Der Richter kam an. Sobald wir ihn sahen, klagten wir den Dieb an.
  The judge arrived. As soon as we saw him, we accused the thief.
  not: quī, cui(qui), fūr
6: |
  {main [S Equitēs] [V appropinquābant]}. {main [D Quibus] [S cīvēs] [O portam] [V aperuērunt]}.
  Die Reiter näherten sich. Die Bürger öffneten ihnen das Tor.
  The horsemen were approaching. The citizens opened the gate for them.
  not: quōs, cui(qui), equitum

  [S Quis] [O tantam multitūdinem] [I continēre] [V potest]?
  Wer kann eine so große Menge zurückhalten?
  Who can hold back so great a crowd?
  not: quem(quis), tanta multitūdō, possunt

  {main [O Carmina] [V didicimus]}. {main [O Quae] [A adhūc] [A memoriā] [V tenēmus]}.
  Wir haben Gedichte gelernt. Diese behalten wir immer noch im Gedächtnis.
  We learnt some poems. We still keep them in our memory.
  not: quās, quam(qui), memoriam

  [A Ā quō(quis)] [S mercātor] [O ferrum] [V ēmit]?
  Von wem hat der Händler das Eisen gekauft?
  From whom did the merchant buy the iron?
  not: quōcum(quis), quem(quis), ferrō
