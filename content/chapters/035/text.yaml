title: Horātiī et Cūriātiī | Die Horatier und die Curiatier | The Horatii and the Curiatii
laterWords: [duo, tres]
sentences: |
  Rōmānī(nom) cum(cum-with) Albānīs bellum(acc) gerēbant, sed ducēs(nom) magnam caedem vītāre cupiēbant.
  Die Römer führten mit den Albanern Krieg, aber die Anführer wollten ein großes Blutbad vermeiden.
  The Romans were waging war with the Albans, but the leaders wanted to avoid great slaughter.

  Forte(forte) apud Rōmānōs trēs(nom m) frātrēs(nom) erant, Horātiī(nom), et trēs(nom m) apud Albānōs, Cūriātiī(nom); hī illīs(dat m) aetāte et vīribus(abl) parēs(nom m) erant.
  Zufällig gab es bei den Römern drei Brüder, die Horatier, und drei bei den Albanern, die Curiatier; diese waren jenen an Alter und Kräften gleich.
  By chance there were three brothers among the Romans, the Horatii, and three among the Albans, the Curiatii; the latter were equal to the former in age and strength.

  Hī adulēscentēs(nom) sōlī(solus nom) certāmen(acc) prō patriā suscēpērunt; cēterī mīlitēs(nom) spectābant.
  Diese jungen Männer nahmen allein den Kampf für ihre Heimat auf sich; die übrigen Soldaten schauten zu.
  These young men alone undertook the contest for their country; the rest of the soldiers watched.

  Mox duo(nom m) Horātiī(nom) cecidērunt; ūnus supererat, contrā quem(qui) trēs(nom m) Cūriātiī(nom) stābant.
  Bald fielen zwei Horatier; ein einziger war übrig, dem drei Curiatier gegenüberstanden.
  Soon two of the Horatii fell; one was left, and against him stood the three Curiatii.

  Illī(nom) multa(acc) vulnera(acc) habēbant, hic nūllum(acc n).
  Jene hatten viele Wunden, dieser keine.
  They had many wounds; he had none.

  Horātius, quod(quod-because) sōlus tribus(dat m) pār(nom m) nōn erat, subitō fūgit.
  Weil Horatius allein den dreien nicht gewachsen war, floh er plötzlich.
  Because he alone was no match for the three, Horatius suddenly fled.

  Albānī(nom) gaudēbant, legiōnēs(nom) Rōmānae(nom) timēbant: salūs enim tōtīus(f) cīvitātis in dexterā huius(m) ūnīus(m) virī(gen) erat.
  Die Albaner freuten sich, die römischen Legionen hatten Angst: Das Wohl des ganzen Staates lag nämlich in der rechten Hand dieses einen Mannes.
  The Albans rejoiced and the Roman legions were afraid, for the safety of the whole state lay in the right hand of this one man.

  Sed haec(nom sg f) fuga dolus erat: nam Cūriātiī(nom), quōs(qui) vulnera(nom) impediēbant, mox longē inter sē aberant.
  Doch diese Flucht war eine List: Denn die Curiatier, die von ihren Wunden behindert wurden, waren bald weit voneinander entfernt.
  But this flight was a trick, for the Curiatii, whom their wounds hindered, were soon far apart from one another.

  Tum Horātius sē(acc) vertit(perf) et prīmum(primus acc m) hostem, quī(qui nom sg) haud procul erat, occīdit(perf).
  Da drehte sich Horatius um und tötete den ersten Feind, der nicht weit weg war.
  Then Horatius turned round and killed the first enemy, who was not far away.

  Deinde secundus appāruit; hunc quoque superāvit.
  Dann erschien der zweite; auch diesen besiegte er.
  Next the second appeared; he overcame this one too.

  Tertius vix arma(acc) sustinēbat: illud(nom) nōn iam certāmen(nom) fuit, sed caedēs(nom sg).
  Der dritte hielt kaum noch seine Waffen: Das war kein Kampf mehr, sondern ein Gemetzel.
  The third was barely holding up his weapons: that was no longer a contest, but slaughter.

  Sīc cōnsilium(nom) ūnīus(m) adulēscentis tōtī(dat m) populō(dat) Rōmānō(dat m) victōriam peperit, et Horātius salvus ad suōs rediit.
  So verschaffte der Plan eines einzigen jungen Mannes dem ganzen römischen Volk den Sieg, und Horatius kehrte wohlbehalten zu seinen Leuten zurück.
  In this way one young man's plan won victory for the whole Roman people, and Horatius returned safe to his own side.
questions: |
  Warum kämpfen nur die Brüder? | Why do only the brothers fight?
  + Die Anführer wollen ein Blutbad vermeiden. | The leaders want to avoid a bloodbath.
  - Die übrigen Soldaten sind schon geflohen. | The other soldiers have already fled.
  - Die Götter haben es so verlangt. | The gods have demanded that they do.

  Welchen Vorteil hat der letzte Horatier? | What advantage does the last of the Horatii have?
  - Er hat ein Pferd. | He has a horse.
  + Er ist unverletzt. | He is not wounded.
  - Er ist viel jünger. | He is much younger.

  Was erreicht er durch seine Flucht? | What does he achieve by running away?
  - Die Legionen kommen ihm zu Hilfe. | The legions come to his aid.
  - Die Gegner legen ihre Waffen ab. | His opponents lay down their arms.
  + Die Gegner werden voneinander getrennt. | His opponents become separated.
