title: Aqua Appia | Wasser für Rom | Water for Rome
glosses:
  puteus:
    noun: puteus, puteī m.
    de: Brunnen
    en: well
  metiri:
    verb: mētīrī, mētior, mēnsus sum
    de: messen
    en: measure
sentences: |
  Rōmānī(nom) per multa saecula aquam aut ē Tiberī aut ē puteīs aut ē fontibus hauriēbant.
  Viele Jahrhunderte lang schöpften die Römer ihr Wasser entweder aus dem Tiber oder aus Brunnen oder aus Quellen.
  For many centuries the Romans drew their water either from the Tiber or from wells or springs.

  Sed urbe crēscente(f) amnis(nom) sordidior(m) fīēbat(fieri), neque fontēs(nom) ad tot hominēs(acc) alendōs satis(satis) erant.
  Doch als die Stadt wuchs, wurde der Strom schmutziger, und die Quellen reichten nicht aus, um so viele Menschen zu versorgen.
  But as the city grew, the river became dirtier, and the springs were not enough to supply so many people.

  Itaque Appius Claudius et Gāius Plautius cēnsōrēs(nom) cōnsilium(acc) aquae(gen) pūrae(gen) in urbem perdūcendae(gen) cēpērunt.
  Deshalb fassten die Zensoren Appius Claudius und Gaius Plautius den Plan, reines Wasser in die Stadt zu leiten.
  So the censors Appius Claudius and Gaius Plautius formed a plan to bring pure water into the city.

  Plautius, fontium quaerendōrum(m) causā diū per arva vagātus, tandem procul ab urbe vēnās aquae(gen) invēnit.
  Plautius streifte lange durch die Felder, um Quellen zu suchen, und fand endlich fern von der Stadt Wasseradern.
  After wandering through the fields for a long time in search of springs, Plautius at last found veins of water far from the city.

  Tum cēnsōrēs(nom) aquaeductum cōnstruendum(gerundive acc m) locāvērunt, quamquam sūmptus(sumptus) ingēns(nom m) erat.
  Dann gaben die Zensoren den Bau einer Wasserleitung in Auftrag, obwohl der Aufwand gewaltig war.
  Then the censors contracted out the building of an aqueduct, although the expense was huge.

  Plūrimī(nom) fabrī(nom) convēnērunt, aliī(nom) ad terram fodiendam, aliī(nom) ad saxa secanda(acc), aliī(nom) ad māteriam apportandam.
  Sehr viele Handwerker kamen zusammen, die einen, um die Erde aufzugraben, andere, um Steine zu schneiden, wieder andere, um Bauholz herbeizubringen.
  A great many workmen gathered, some to dig the earth, others to cut stone, and others to bring timber.

  Rīvum paene tōtum(acc m) sub terrā dūcēbant et in altitūdine mētiendā summam(summus) dīligentiam adhibēbant, nē aqua in itinere cōnsisteret.
  Sie führten fast den ganzen Kanal unter der Erde und wandten beim Messen der Höhe größte Sorgfalt an, damit das Wasser unterwegs nicht stehen blieb.
  They ran almost the whole channel under the ground and took the greatest care in measuring its height, so that the water would not stop on the way.

  Sed post duodēvīgintī mēnsēs(acc), cum(cum-when) opus(nom) nōndum perfectum esset, tempus(nom) magistrātūs(gen) dēpōnendī(gerundive gen m) aderat.
  Doch nach achtzehn Monaten, als das Werk noch nicht vollendet war, war die Zeit da, das Amt niederzulegen.
  But after eighteen months, when the work had not yet been finished, it was time to lay down their office.

  Plautius lēgī(lex) pāruit, quod(quod-because) crēdēbat collēgam idem(acc) factūrum esse.
  Plautius gehorchte dem Gesetz, weil er glaubte, sein Kollege werde dasselbe tun.
  Plautius obeyed the law, because he believed that his colleague would do the same.

  Appius autem, glōriae(gen) adipīscendae(gen) cupidus, cēnsor mānsit, quamquam multī(nom) eum superbum(acc m) et dēmentem(m) vocābant.
  Appius aber, begierig, Ruhm zu erlangen, blieb Zensor, obwohl viele ihn hochmütig und wahnsinnig nannten.
  Appius, however, eager to win glory, remained censor, although many called him arrogant and mad.

  "Nōn temere", inquit, "hoc(acc) faciō, sed operis perficiendī(gerundive gen n) causā; ūtilitātī omnium(m) serviō."
  "Ich tue das nicht unüberlegt", sagte er, "sondern um das Werk zu vollenden; ich diene dem Nutzen aller."
  "I am not doing this rashly," he said, "but in order to finish the work; I am serving the good of all."

  Tandem aqua per ūndecim mīlia(acc) passuum in urbem flūxit et cīvibus(dat) distribūta est.
  Endlich floss das Wasser elf Meilen weit in die Stadt und wurde an die Bürger verteilt.
  At last the water flowed for eleven miles into the city and was distributed to the citizens.

  Quae(qui nom sg f) ab Appiō(m) sōlō(abl m) nōmen(acc) accēpit: "aqua Appia(nom f)" vocātur; Plautiī autem, quī(qui sg) eam(is) invēnerat, plērīque oblītī sunt.
  Seinen Namen erhielt es allein von Appius: Es heißt "Aqua Appia"; Plautius aber, der es gefunden hatte, haben die meisten vergessen.
  It took its name from Appius alone: it is called the "Aqua Appia"; but most people have forgotten Plautius, who had found it.
questions: |
  Was trägt Plautius zum Bau der Wasserleitung bei? | What does Plautius contribute to the building of the aqueduct?
  - Er bezahlt die Handwerker selbst. | He pays the workmen himself.
  - Er lässt den Tiber reinigen. | He has the Tiber cleaned.
  + Er findet das Wasser. | He finds the water.

  Wo verläuft der größte Teil der Leitung? | Where does most of the channel run?
  + Unter der Erde | Under the ground
  - Auf hohen Bögen | On high arches
  - Am Ufer des Tibers | Along the bank of the Tiber

  Was geschieht nach achtzehn Monaten? | What happens after eighteen months?
  - Beide Zensoren legen ihr Amt nieder. | Both censors lay down their office.
  + Nur Appius bleibt im Amt. | Only Appius stays in office.
  - Das Wasser erreicht die Stadt. | The water reaches the city.
