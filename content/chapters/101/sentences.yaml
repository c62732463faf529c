1: |
  {main [X Utrum(utrum)] [S reus] [V mentītur]} {main [X an] [S accūsātor] [V errat]}?
  Lügt der Angeklagte, oder irrt sich der Ankläger? (mit utrum)
  Is the defendant lying, or is the prosecutor mistaken? (with utrum)
  not: vel, reum, errant

  {main [S Accūsātor] [V rogat]}, {main [V respondet] [S reus]}.
  Der Ankläger fragt, es antwortet der Angeklagte.
  The prosecutor asks; the defendant answers.
  not: accūsātōrem, respondent, rogātur

  [X Utrum(utrum)] [S testimōnium] [P perspicuum an obscūrum] [V est]?
  Ist die Zeugenaussage klar oder unklar? (mit utrum)
  Is the testimony clear or obscure? (with utrum)
  not: perspicuum vel obscūrum, perspicuus an obscūrus

  {main [S Quis] [D dēfēnsōrī] [V crēdit]}, {main [S quis] [D reō] [V favet]}?
  Wer glaubt dem Verteidiger, wer ist dem Angeklagten gewogen?
  Who believes the defence counsel, who favours the defendant?
  not: dēfēnsōrem, reum, quem
2: |
  [X Utrum(utrum)] [O accūsātiōnem an dēfēnsiōnem] [V parās]?
  Bereitest du eine Anklage oder eine Verteidigung vor? (mit utrum)
  Are you preparing an accusation or a defence? (with utrum)
  not: accūsātiō an dēfēnsiō, parāris

  [S Iūdex] [V quaerit], {iq [X utrum(utrum)] [S reus] [O sē] [V excūsāverit(subj) necne]}.
  Der Richter fragt, ob der Angeklagte sich entschuldigt hat oder nicht.
  The judge asks whether the defendant has excused himself or not.
  not: excūsāvit necne, eum, sibi

  {main [O Innocentiam tuam] [V laudās]}; {main [C atquī] [S nēmō] [D tibi] [V crēdit]}.
  Du lobst deine Rechtschaffenheit; und doch glaubt dir niemand.
  You praise your own integrity, and yet nobody believes you.
  not: innocentia tua, nēminem, tē

  {main [S Accūsātiō] [P gravis] [V est]}, {main [P levis] [S dēfēnsiō]}.
  Die Anklage ist gewichtig, unbedeutend die Verteidigung.
  The accusation is weighty, the defence slight.
  not: grave, levem, dēfēnsiōnem
3: |
  [S Homō nefārius] [O domōs, dēlūbra, urbēs] [V spoliāvit].
  Der frevelhafte Mensch hat Häuser, Heiligtümer, Städte ausgeraubt.
  The wicked man has plundered houses, shrines, cities.
  not: hominem nefārium, spoliātus est, spoliāvērunt

  {main [X Utrum(utrum)] [O statuam(statua)] [V ēmistī]} {main [X an] [V rapuistī]}?
  Hast du die Statue gekauft oder geraubt? (mit utrum)
  Did you buy the statue or steal it? (with utrum)
  not: statua, rapuisset, ēmptus es

  [S Simulācrum] [A vidēlicet] [A suā sponte] [A ē dēlūbrō] [V exiit]!
  Das Götterbild ist natürlich von selbst aus dem Heiligtum hinausgegangen!
  The image, of course, walked out of the shrine of its own accord!
  not: simulācrō, in dēlūbrum, exiērunt

  {main [O Nūllam statuam(statua)] [V relīquit]}, {main [O nūllum simulācrum] [V reddidit]}.
  Keine Statue ließ er zurück, kein Götterbild gab er wieder her.
  No statue did he leave, no image did he give back.
  not: nūlla statua, nūllīus simulācrī, redditus est
4: |
  [X Utrum(utrum)] [S quaestor an pūblicānus] [O centum sēstertiōs] [V accēpit]?
  Hat der Quästor oder der Steuerpächter die hundert Sesterze bekommen? (mit utrum)
  Was it the quaestor or the tax collector who received the hundred sesterces? (with utrum)
  not: quaestōrem an pūblicānum, centum sēstertiī, acceptus est

  {main [S Pūblicānī] [O quaestum] [V amant]}, {main [V neglegunt] [O lēgēs]}.
  Die Steuerpächter lieben den Gewinn, missachten die Gesetze.
  The tax collectors love profit and neglect the laws.
  not: quaestuī, negleguntur, lēgibus

  [V Rogō(rogare)], {iq [X utrum(utrum)] [O pecūniam] [D tibi an populō] [V reservēs]}.
  Ich frage, ob du das Geld für dich oder für das Volk aufbewahrst.
  I am asking whether you are keeping the money back for yourself or for the people.
  not: reservās, reservārēs, tē an populum

  [S Quaestor] [O nōn parvum quaestum] [V fēcit].
  Der Quästor machte keinen geringen Gewinn.
  The quaestor made no small profit.
  not: nōn parvus quaestus, quaestōrem, fēcērunt
5: |
  [S Iste] [A in praetūrā] [A verbīs, virgīs, secūribus] [V saeviēbat].
  Dieser Kerl wütete in seiner Prätur mit Worten, Ruten, Beilen.
  In his praetorship that man raged with words, rods, axes.
  not: istum, in praetūram, saeviēbant

  [S Quis] [O tantam impudentiam] [I ferre] [V potest]?
  Wer kann eine so große Unverschämtheit ertragen?
  Who can bear such great impudence?
  not: quem, tanta impudentia, possunt

  {main [S Mātrēs] [O manūs] [V extendunt]}, {main [S līctōrēs] [O virgās] [V tollunt]}.
  Die Mütter strecken die Hände aus, die Liktoren heben die Ruten.
  The mothers stretch out their hands; the lictors raise their rods.
  not: manibus, extenduntur, virgae

  [V Nesciō], {iq [X utrum(utrum)] [S stultitia an impudentia] [P maior] [V sit]}.
  Ich weiß nicht, ob die Dummheit oder die Unverschämtheit größer ist.
  I do not know whether the stupidity or the impudence is greater.
  not: est, maius, stultitiam an impudentiam
6: |
  {main [X Utrum(utrum)] [A in forum] [V vādis]} {main [X an] [A domī] [V manēs]}?
  Gehst du aufs Forum, oder bleibst du zu Hause? (mit utrum)
  Are you going to the forum, or are you staying at home? (with utrum)
  not: vel, domum, in forō

  [S Iste homō ingeniōsus] [A nīmīrum] [O omnia] [V scit]!
  Dieser begabte Mensch da weiß zweifellos alles!
  That gifted fellow no doubt knows everything!
  not: istum hominem ingeniōsum, omnibus, sciunt

  {main [O Amīcōs] [V exclūdis]}, {main [V admittis] [O fūrēs]}.
  Die Freunde sperrst du aus, herein lässt du die Diebe.
  Your friends you shut out; you let in the thieves.
  not: amīcī, exclūderis, fūribus

  [X Utrum(utrum)] [S vīlla] [P bella(bellus) an sordida] [V est]?
  Ist das Landhaus hübsch oder schmutzig? (mit utrum)
  Is the country house pretty or dirty? (with utrum)
  not: bellam an sordidam, bellus an sordidus, sunt
