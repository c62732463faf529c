title: Superbia Niobēs | Niobes Hochmut | The pride of Niobe
sentences: |
  Niobē(nom), rēgīna Thēbārum, septem fīliōs et totidem fīliās habēbat.
  Niobe, die Königin von Theben, hatte sieben Söhne und ebenso viele Töchter.
  Niobe, queen of Thebes, had seven sons and just as many daughters.

  Propter eōs tam superba(nom f) erat, ut etiam deōs contemneret.
  Ihretwegen war sie so hochmütig, dass sie sogar die Götter verachtete.
  Because of them she was so proud that she despised even the gods.

  Quondam ēvēnit, ut mulierēs(nom) ad ārās concurrerent et Lātōnae(dat), mātrī Apollinis et Diānae(gen), sacra(sacrum acc) facerent.
  Einmal geschah es, dass die Frauen bei den Altären zusammenliefen und Latona, der Mutter Apollos und Dianas, Opfer darbrachten.
  It once happened that the women flocked to the altars and made sacrifices to Latona, the mother of Apollo and Diana.

  Quās(qui) rēgīna irrīsit: "Cūr Lātōnam mihi antepōnitis? Illa(nom f) duōs līberōs(liberi) peperit, ego quattuordecim."
  Die Königin lachte sie aus: "Warum zieht ihr Latona mir vor? Sie hat zwei Kinder geboren, ich vierzehn."
  The queen laughed at them: "Why do you prefer Latona to me? She has borne two children, and I fourteen."

  "Tot nātōs habeō, ut fortūna mihi nocēre nōn possit. Abīte ab ārīs(abl)!"
  "Ich habe so viele Kinder, dass das Schicksal mir nicht schaden kann. Geht weg von den Altären!"
  "I have so many children that fortune cannot harm me. Go away from the altars!"

  Hīs(abl n) verbīs(abl) dea adeō(adeo) offēnsa(nom f) est, ut continuō fīlium fīliamque vocāret: "Pūnīte(imp) arrogantiam istīus(f) mulieris!"
  Durch diese Worte wurde die Göttin so sehr beleidigt, dass sie sofort ihren Sohn und ihre Tochter rief: "Bestraft die Überheblichkeit dieser Frau!"
  The goddess was so offended by these words that she immediately called her son and daughter: "Punish that woman's arrogance!"

  Illī(nom) nūbibus(abl) tēctī(tegere nom) Thēbās volāvērunt, ubi(ubi) fīliī(nom) rēgīnae(gen) ante moenia(acc) equōs exercēbant.
  Von Wolken verhüllt, flogen die beiden nach Theben, wo die Söhne der Königin vor der Stadtmauer ihre Pferde trainierten.
  Hidden by clouds, they flew to Thebes, where the queen's sons were exercising their horses outside the walls.

  Apollō totiēns arcum tetendit, ut ē septem iuvenibus(abl) nēmō superesset.
  Apollo spannte seinen Bogen so oft, dass von den sieben jungen Männern keiner übrig blieb.
  Apollo drew his bow so many times that not one of the seven young men survived.

  Sed tanta(nom f) erat superbia mātris, ut inter ipsa(acc) fūnera(acc) clāmāret: "Etiam nunc plūrēs(acc m) līberōs(liberi) habeō quam(quam) tū(nom), Lātōna(voc)!"
  Doch der Hochmut der Mutter war so groß, dass sie sogar während der Begräbnisse rief: "Auch jetzt habe ich mehr Kinder als du, Latona!"
  But the mother's pride was so great that even during the funerals she shouted, "Even now I have more children than you, Latona!"

  Tum Diāna puellās, quae(qui nom pl f) frātrēs(acc) lūgēbant, sagittīs(abl) petīvit.
  Da griff Diana die Mädchen, die ihre Brüder betrauerten, mit Pfeilen an.
  Then Diana aimed her arrows at the girls, who were mourning their brothers.

  Sex iam ceciderant; ultimam Niobē(nom) corpore suō(abl n) tegēns(nom f) "Hanc ūnam", inquit, "mihi relinque!" Sed precēs(nom) sērae(nom) erant.
  Sechs waren schon gefallen; die letzte deckte Niobe mit ihrem Körper und sagte: "Lass mir diese eine!" Doch ihre Bitten kamen zu spät.
  Six had already fallen; shielding the last with her own body, Niobe said, "Leave me this one!" But her pleas were too late.

  Sōla(nom f) inter mortuōs cōnsēdit et tantō(tantus abl m) maerōre affecta(nom f) est, ut sē(acc sg) movēre nōn posset.
  Allein setzte sie sich zwischen die Toten und wurde von so großem Kummer erfüllt, dass sie sich nicht bewegen konnte.
  She sat down alone among the dead and was filled with such great sorrow that she could not move.

  Paulātim in saxum(acc) mūtāta(nom f) est, quod(qui acc) ventus in montem Asiae(gen) abstulit.
  Allmählich wurde sie in einen Felsen verwandelt, den der Wind auf einen Berg in Kleinasien forttrug.
  Gradually she was changed into a rock, which the wind carried off to a mountain in Asia Minor.

  Ibi usque ad hunc diem lacrimae(nom) dē marmore cadunt.
  Dort fallen bis zum heutigen Tag Tränen vom Marmor herab.
  There, right up to this day, tears fall from the marble.
questions: |
  Warum hält sich Niobe für besser als Latona? | Why does Niobe think herself better than Latona?
  - Sie besitzt mehr Gold. | She owns more gold.
  + Sie hat mehr Kinder. | She has more children.
  - Sie hat mehr Altäre. | She has more altars.

  Was tun Niobes Söhne, als Apollo kommt? | What are Niobe's sons doing when Apollo comes?
  + Sie trainieren ihre Pferde. | They are exercising their horses.
  - Sie üben mit dem Bogen. | They are practising with the bow.
  - Sie bewachen die Stadtmauer. | They are guarding the city walls.

  Wie verhält sich Niobe gleich nach dem Tod ihrer Söhne? | How does Niobe behave just after her sons' death?
  - Sie bittet Latona um Verzeihung. | She asks Latona for forgiveness.
  - Sie flieht mit ihren Töchtern. | She flees with her daughters.
  + Sie prahlt weiter vor Latona. | She goes on boasting to Latona.
