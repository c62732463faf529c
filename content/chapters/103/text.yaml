title: Diēs āmissus | Der verlorene Tag (nach Seneca) | The lost day (after Seneca)
sentences: |
  Heri, mī Lūcīlī(voc), cum(cum-when) ratiōnēs(acc) īnspicerem, decem sēstertiōs dēesse animadvertī(perf).
  Als ich gestern die Rechnungen durchsah, mein lieber Lucilius, bemerkte ich, dass zehn Sesterze fehlten.
  Yesterday, my dear Lucilius, when I was examining my accounts, I noticed that ten sesterces were missing.

  Exigua(nom f) erat iactūra(iactura); ego tamen, velut sī tōtum(nom) patrimōnium(nom) perīsset, servōs castīgāvī, tabellās excussī(perf ind), omnēs(acc m) praeter mē(acc) culpāvī.
  Der Verlust war winzig; ich aber wies, als ob mein ganzes Vermögen verloren gegangen wäre, die Sklaven zurecht, durchstöberte die Schreibtafeln und beschuldigte alle außer mir selbst.
  The loss was tiny; yet, as if my whole fortune had vanished, I scolded the slaves, ransacked the tablets and blamed everyone except myself.

  Sub occāsum(occasus) sōlis(sol) nummī(nom) tandem inventī sunt: ē meō(m) sinū excidērunt.
  Gegen Sonnenuntergang wurden die Münzen endlich gefunden: Sie fielen aus meinem eigenen Gewand heraus.
  Towards sunset the coins were at last found: they fell out of a fold of my own clothes.

  Gaudēbam, perinde ac sī prōvinciam pācāvissem, cum(cum-when) servus quīdam(sg) senex "Pecūniam", inquit, "domine, invēnimus; diem ubi(ubi) quaerēmus?"
  Ich freute mich genauso, als hätte ich eine Provinz unterworfen; da sagte ein alter Sklave: "Das Geld haben wir gefunden, Herr; wo werden wir den Tag suchen?"
  I was rejoicing just as if I had subdued a province, when an old slave said, "We have found the money, master; where shall we look for the day?"

  Tacuī: nēmō philosophōrum, quōs(qui) dē tempore disserentēs(acc m) audīvī, tantum(tantum) mē(acc) docuit, quantum(quantum) ille.
  Ich schwieg: Keiner der Philosophen, die ich über die Zeit sprechen hörte, hat mich so viel gelehrt wie er.
  I was silent: none of the philosophers whom I have heard speaking about time has taught me as much as he did.

  Tālēs(nom m) sumus plērīque, quālis(nom m) ego heri fuī.
  Die meisten von uns sind so, wie ich gestern gewesen bin.
  Most of us are such as I was yesterday.

  Nummōs numerāmus, tamquam reparārī nōn possint; hōrās terimus, tamquam reditūrae(nom) sint.
  Münzen zählen wir, als ob sie nicht ersetzt werden könnten; Stunden vergeuden wir, als ob sie wiederkommen würden.
  We count coins as if they could not be replaced; we waste hours as if they were going to come back.

  Atquī ut aqua ē vāse frāctō(abl n) paulātim fluit, ita aevum(nom) per singula(acc) mōmenta(acc) abit.
  Und doch: Wie Wasser nach und nach aus einem zerbrochenen Gefäß fließt, so vergeht die Lebenszeit Augenblick für Augenblick.
  And yet, as water flows little by little from a broken jar, so a lifetime passes moment by moment.

  Diem praeteritum(praeteritus acc m) dīves(nom m) aequē ac pauper(nom m) frūstrā revocat.
  Einen vergangenen Tag ruft der Reiche ebenso vergeblich zurück wie der Arme.
  The rich man, just like the poor man, calls back a past day in vain.

  Quantō(quanto) plūra(acc) possidēmus, tantō(tanto) minus(minus) sēcūrī(securus nom) sumus; tot enim dominōs habēmus, quot cūrās(cura).
  Je mehr wir besitzen, desto weniger sorglos sind wir; wir haben nämlich so viele Herren wie Sorgen.
  The more we own, the less carefree we are, for we have as many masters as worries.

  "Quid(quid) ergō?", rogās, "semper ōtiōsus sedēbō?"
  "Was nun?", fragst du, "werde ich immer untätig dasitzen?"
  "What then?" you ask. "Shall I always sit idle?"

  Minimē; sed tam dīligenter tempus(acc) cūstōdī(custodire), quam(quam) avārus aurum(acc).
  Keineswegs; aber hüte die Zeit so sorgfältig wie ein Geiziger sein Gold.
  Not at all; but guard your time as carefully as a miser guards his gold.

  Proinde cotīdiē ante somnum tē(acc) interrogā, nōn quantum(quantum) habeās, sed quemadmodum vīxeris(subj): hinc nāscitur tranquillitās.
  Frage dich daher täglich vor dem Schlaf nicht, wie viel du hast, sondern wie du gelebt hast: Daraus entsteht Ruhe.
  Therefore ask yourself every day before you sleep, not how much you have, but how you have lived: this is where calm comes from.

  Quaeris, ubi(ubi) nunc sint illī(nom) decem sēstertiī(nom)?
  Du fragst, wo jene zehn Sesterze jetzt sind?
  You ask where those ten sesterces are now?

  Senī(senex) eōs dedī: numquam tam bonum(bonus acc m) magistrum tam parvō(abl n) pretiō(abl) condūxī. Valē.
  Ich habe sie dem Alten gegeben: Nie habe ich einen so guten Lehrer für einen so geringen Preis angestellt. Leb wohl.
  I gave them to the old man: never have I hired so good a teacher at so small a price. Farewell.
questions: |
  Wo waren die vermissten Münzen? | Where were the missing coins?
  - Unter den Schreibtafeln | Under the writing tablets
  + Im Gewand des Erzählers | In the narrator's own clothes
  - In einem zerbrochenen Gefäß | Inside a broken jar

  Worauf macht der alte Sklave aufmerksam? | What does the old slave point out?
  + Die Suche hat einen ganzen Tag gekostet. | The search has cost a whole day.
  - Es fehlen immer noch einige Münzen. | Some of the coins are still missing.
  - Der Herr hat sich nur verrechnet. | The master has merely miscounted.

  Was soll sich Lucilius täglich fragen? | What is Lucilius to ask himself every day?
  - Wie viel er besitzt | How much he owns
  - Wem er etwas schuldet | Whom he owes something
  + Wie er gelebt hat | How he has lived
