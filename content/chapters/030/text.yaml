title: Oedipus et Sphinx | Ödipus und die Sphinx | Oedipus and the Sphinx
laterWords: [quattuor, meridies, duo, tres]
glosses:
  baculum:
    noun: baculum, baculī n.
    de: Stock, Stab
    en: stick, staff
sentences: |
  Prope Thēbās in saxō altō Sphinx sedēbat.
  Nahe bei Theben saß auf einem hohen Felsen die Sphinx.
  On a high rock near Thebes sat the Sphinx.

  Quae(nom sg) mōnstrum(nom) mīrum erat: caput(acc) virginis et corpus(acc) leōnis habēbat, praetereā volāre poterat.
  Diese war ein sonderbares Ungeheuer: Sie hatte den Kopf einer jungen Frau und den Körper eines Löwen, außerdem konnte sie fliegen.
  She was a strange monster: she had the head of a young woman and the body of a lion, and she could fly besides.

  Cūnctōs, quī(nom pl) urbem petēbant, interrogābat; quōs necābat, sī respōnsum(acc) ignōrābant.
  Sie befragte alle, die zur Stadt wollten, und tötete sie, wenn sie die Antwort nicht wussten.
  She used to question all who were making for the city, and she killed them if they did not know the answer.

  Quārē Thēbānī in magnō timōre vīvēbant: quis tāle(acc) mōnstrum(acc) vincere poterat?
  Deshalb lebten die Thebaner in großer Furcht: Wer konnte solch ein Ungeheuer besiegen?
  Therefore the Thebans lived in great fear: who could defeat such a monster?

  Tandem Oedipus, iuvenis(nom) callidus, ad saxum accessit.
  Endlich trat Ödipus, ein schlauer junger Mann, an den Felsen heran.
  At last Oedipus, a clever young man, went up to the rock.

  Quem(qui) ubi(ubi-when) Sphinx cōnspexit, clāmāvit: "Quis es? Unde venīs? Quō(quo) properās? Cōnsiste et respondē!"
  Sobald die Sphinx ihn erblickte, rief sie: "Wer bist du? Woher kommst du? Wohin eilst du? Bleib stehen und antworte!"
  As soon as the Sphinx caught sight of him, she shouted, "Who are you? Where do you come from? Where are you hurrying to? Stop and answer!"

  Tum interrogāvit: "Quod(qui nom) animal(nom) māne quattuor pedibus(abl) ambulat, merīdiē duōbus(abl m), vesperī(loc) tribus(tres abl m)?"
  Dann fragte sie: "Welches Lebewesen geht morgens auf vier Füßen, mittags auf zweien und abends auf dreien?"
  Then she asked, "Which creature walks on four feet in the morning, on two at midday and on three in the evening?"

  Dē quibus(n) verbīs Oedipus diū cōgitāvit; dēnique respōnsum(acc) repperit.
  Über diese Worte dachte Ödipus lange nach; schließlich fand er die Antwort.
  Oedipus thought about these words for a long time; finally he found the answer.

  "Homō est", inquit, "nam prīmā aetāte, dum īnfāns est, quattuor membrīs(abl) sē(acc) movet, secundā aetāte duōbus(abl m) pedibus(abl) ambulat."
  "Es ist der Mensch", sagte er, "denn im ersten Lebensalter, solange er ein kleines Kind ist, bewegt er sich auf vier Gliedern, im zweiten Lebensalter geht er auf zwei Füßen."
  "It is man," he said, "for in his first age, while he is a baby, he moves on four limbs, and in his second age he walks on two feet."

  "Tertia autem aetās vesper vītae(gen) est: tum baculum(nom) senī tertius pēs est."
  "Das dritte Lebensalter aber ist der Abend des Lebens: Dann ist der Stock für den alten Mann ein dritter Fuß."
  "But the third age is the evening of life: then a stick is a third foot for the old man."

  Quae(acc pl) postquam audīvit, Sphinx īrāta sē(acc) dē saxō iēcit.
  Nachdem sie das gehört hatte, stürzte sich die Sphinx zornig vom Felsen.
  After she had heard this, the Sphinx threw herself from the rock in anger.

  Sīc mōnstrum(acc) nōn ferrō(abl), sed ratiōne vīcit Oedipus.
  So besiegte Ödipus das Ungeheuer nicht mit dem Schwert, sondern durch Überlegung.
  Thus Oedipus defeated the monster not by the sword but by reason.

  Cui(qui m) Thēbānī grātī magnum mūnus(acc) dedērunt: rēgnum(acc) urbis suae.
  Ihm machten die dankbaren Thebaner ein großes Geschenk: die Herrschaft über ihre Stadt.
  The grateful Thebans gave him a great gift: the rule of their city.
questions: |
  Was erfährst du über die Sphinx? | What do you learn about the Sphinx?
  - Sie hat den Kopf eines Löwen. | She has the head of a lion.
  + Sie kann fliegen. | She is able to fly.
  - Sie haust in einer Höhle. | She lives in a cave.

  Wie kommt Ödipus auf die Antwort? | How does Oedipus arrive at the answer?
  - Ein alter Mann verrät sie ihm. | An old man tells it to him.
  - Er weiß sie sofort. | He knows it at once.
  + Er denkt lange nach. | He thinks for a long time.

  Was tut die Sphinx, nachdem sie die Antwort gehört hat? | What does the Sphinx do after hearing the answer?
  + Sie stürzt sich vom Felsen. | She throws herself from the rock.
  - Sie stellt eine zweite Frage. | She asks a second question.
  - Sie greift Ödipus an. | She attacks Oedipus.
  - Sie macht Ödipus ein Geschenk. | She gives Oedipus a gift.
