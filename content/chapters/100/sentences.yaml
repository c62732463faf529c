1: |
  {main [S Catilīna] [O iuventūtem] [V sollicitāre]}, {main [O arma] [V parāre]}.
  Catilina wiegelte die Jugend auf, beschaffte Waffen.
  Catiline kept stirring up the young men and preparing weapons.
  not: Catilīnam, sollicitārī, iuventūtī

  [S Cōnsul] {aci [S coniūrātiōnem] [V factam(facere)]} [V comperit(perf)].
  Der Konsul erfuhr, dass eine Verschwörung gebildet worden war.
  The consul found out that a conspiracy had been formed.
  not: coniūrātiō, factōs, factūram

  {main [S Ambitiō] [V crēscere]}, {main [S mōrēs prāvī] [O cīvitātem] [V corrumpere]}.
  Der Ehrgeiz wuchs, schlechte Sitten verdarben den Staat.
  Ambition was growing; bad habits were corrupting the state.
  not: ambitiōnem, mōrēs prāvōs, corrumpī

  [S Philosophus] {aci [S ambitiōnem] [V vītandam]} [V putābat].
  Der Philosoph meinte, Ehrgeiz müsse gemieden werden.
  The philosopher thought that ambition ought to be avoided.
  not: ambitiō, vītanda, vītātam
2: |
  {main [S Candidātus] [O pecūniam] [V largīrī]}, {main [O favōrem] [V quaerere]}.
  Der Kandidat verschenkte Geld, suchte Gunst.
  The candidate kept handing out money and seeking favour.
  not: candidātum, quaerī, favōrī

  {main [S Tribūnī] [O plēbem] [V concitāre]}, {main [S cōnsul] [V timēre]}.
  Die Tribunen hetzten das Volk auf, der Konsul fürchtete sich.
  The tribunes were stirring up the people; the consul was afraid.
  not: tribūnōs, concitārī, cōnsulem

  [S Rēx] {aci [S sē] [O agrōs] [V largītūrum]} [V prōmīsit].
  Der König versprach, er werde Felder verschenken.
  The king promised that he would give away fields.
  not: largītūrus, largītūrōs, largītum

  {main [S Iuvenis neglegēns(neglegens)] [D libīdinī] [V servīre]}, {main [O patrimōnium] [V perdere]}.
  Der nachlässige junge Mann diente seiner Begierde, verschwendete sein Erbe.
  The careless young man was a slave to desire and wasted his inheritance.
  not: iuvenem neglegentem, libīdinem, patrimōniō
3: |
  {main [S Dominus inhūmānus] [O servōs] [A male] [V tractāre]}, {main [D nēminī] [V parcere]}.
  Der unmenschliche Herr behandelte die Sklaven schlecht, schonte niemanden.
  The inhuman master treated his slaves badly and spared nobody.
  not: dominum inhūmānum, tractārī, nēminem

  [S Cēnsor] {aci [S tanta flāgitia] [V coercenda]} [V putābat].
  Der Zensor meinte, so große Schandtaten müssten bestraft werden.
  The censor thought that such great outrages had to be punished.
  not: coercendōs, coercita, cēnsōrem

  [S Captīvī] {aci [S sē] [A bene] [V tractātōs]} [V dīxērunt].
  Die Gefangenen sagten, sie seien gut behandelt worden.
  The prisoners said that they had been treated well.
  not: tractātī, tractātūrōs, tractandōs

  {main [S Mīlitēs] [O flāgitia] [V committere]}, {main [S dux] [O nēminem] [V coercēre]}.
  Die Soldaten begingen Schandtaten, der Feldherr hielt niemanden im Zaum.
  The soldiers kept committing shameful acts; the general kept nobody in check.
  not: ducem, nēmō, coercērī
4: |
  {main [S Index] [A prīmō(primo)] [V tacēre]}, {main [A deinde] [O omnia] [V ēloquī]}.
  Der Informant schwieg zuerst, dann sprach er alles aus.
  At first the informer kept silent; then he began to tell everything.
  not: indicem, tacērī, omnibus

  [S Cicerō] {aci [S sē] [O coniūrātiōnem] [V patefactūrum]} [V dīxit].
  Cicero sagte, er werde die Verschwörung aufdecken.
  Cicero said that he would reveal the conspiracy.
  not: patefactūrus, patefactūram, patefactam

  {main [S Indicia] [P certa]}, {main [S scelus] [P manifēstum]}.
  Die Beweise sind sicher, das Verbrechen ist offenkundig.
  The evidence is certain; the crime is obvious.
  not: certae, manifēstus

  [S Coniūrātī(coniurati)] {aci [S cōnsilia sua] [A ab indice] [V patefacta]} [V sēnsērunt].
  Die Verschwörer merkten, dass ihre Pläne von einem Informanten aufgedeckt worden waren.
  The conspirators realised that their plans had been revealed by an informer.
  not: patefactī, patefactūra, sēnsit
5: |
  {main [S Hostēs ferōcēs] [V prōcurrere]}, {main [S Rōmānī] [V resistere]}.
  Die wilden Feinde stürmten vor, die Römer leisteten Widerstand.
  The fierce enemy kept rushing forward; the Romans resisted.
  not: hostibus ferōcibus, Rōmānōs

  [S Nūntius] {aci [S cohortem] [A proeliō atrōcī] [V trucīdātam]} [V nārrāvit].
  Der Bote erzählte, die Kohorte sei in einer schrecklichen Schlacht niedergemetzelt worden.
  The messenger related that the cohort had been slaughtered in a dreadful battle.
  not: cohors, trucīdātum, trucīdātūram

  {main [S Temeritās] [P caeca]}, {main [S prūdentia(prudentia)] [P cauta(cautus)]}.
  Leichtsinn ist blind, Klugheit ist vorsichtig.
  Rashness is blind; good sense is cautious.
  not: caecās, caecus, cautam

  {main [S Gallī] [A ē silvā] [V prōcurrere]}, {main [O cūstōdēs] [V trucīdāre]}.
  Die Gallier stürmten aus dem Wald hervor, metzelten die Wächter nieder.
  The Gauls rushed forward out of the wood and began to slaughter the guards.
  not: Gallōs, trucīdārī, cūstōdibus
6: |
  {main [S Dominus] [A in lectō(lectus)] [V cubāre]}, {main [S ancillae] [O cēnam largam] [V parāre]}.
  Der Herr lag im Bett, die Sklavinnen bereiteten ein reichliches Essen zu.
  The master was lying in bed; the slave girls were preparing a plentiful dinner.
  not: dominum, ancillās, parārī

  [S Dux] {aci [S rem] [A fēlīciter] [V gestam]} [V nūntiāvit].
  Der Feldherr meldete, die Sache sei glücklich ausgeführt worden.
  The general reported that the operation had been carried out successfully.
  not: rēs, gestum, gerendam

  {main [S Aliī] [A latrōciniīs] [V vīvere]}, {main [S aliī] [O largītiōnēs] [V exspectāre]}.
  Die einen lebten von Raubüberfällen, die anderen warteten auf Schenkungen.
  Some lived by robberies; others waited for handouts.
  not: aliōs, exspectārī, largītiōnibus

  [S Senātus] {aci [S largītiōnem] [V pūniendam]} [V cēnsuit].
  Der Senat war der Ansicht, Bestechung müsse bestraft werden.
  The senate's view was that bribery must be punished.
  not: largītiō, pūnienda, pūnītam
