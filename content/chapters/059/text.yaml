title: Ōrnāmenta Cornēliae | Cornelias Schmuck | Cornelia's jewels
laterWords: [statua]
glosses:
  hospita:
    noun: hospita, hospitae f.
    de: Besucherin, (weiblicher) Gast
    en: (female) guest, visitor
  arca:
    noun: arca, arcae f.
    de: Kasten, Truhe
    en: box, chest
sentences: |
  Cornēlia(nom), fīlia Scīpiōnis, imperātōris illūstrissimī(gen m), mātrōna nōbilissima(nom f) et doctissima(nom f) erat.
  Cornelia, die Tochter des hochberühmten Feldherrn Scipio, war eine sehr vornehme und sehr gebildete Frau.
  Cornelia, the daughter of the very famous general Scipio, was a very noble and very learned lady.

  Postquam marītus mortem obiit, līberōs(liberi) sōla(nom f) ēducāvit eīsque(dat m) magistrōs sapientissimōs ē Graeciā arcessīvit.
  Nachdem ihr Mann gestorben war, erzog sie die Kinder allein und holte für sie die weisesten Lehrer aus Griechenland.
  After her husband died, she brought up the children alone and summoned the wisest teachers from Greece for them.

  Rēx ipse Aegyptī(gen) eam in mātrimōnium dūcere voluit, sed illa(nom f) Rōmae(loc) manēre māluit quam(quam) in aulā splendidissimā vīvere.
  Der König von Ägypten selbst wollte sie heiraten, aber sie wollte lieber in Rom bleiben als an einem überaus prächtigen Hof leben.
  The king of Egypt himself wanted to marry her, but she preferred staying in Rome to living at a most splendid court.

  Aliquandō mātrōna Campāna(nom f), fēmina dīvitissima(nom f) et Cornēliae(dat) dissimillima(nom f), ad eam vēnit.
  Eines Tages kam eine Dame aus Kampanien zu ihr, eine steinreiche Frau, die Cornelia ganz unähnlich war.
  One day a lady from Campania came to see her, a very rich woman who was most unlike Cornelia.

  Collum(nom) gracile(nom) hospitae(gen) gemmīs(abl) cingēbātur; Cornēlia autem vestem simplicem(f) et modestam gerēbat.
  Der schlanke Hals der Besucherin war von Edelsteinen umgeben; Cornelia aber trug ein einfaches und bescheidenes Kleid.
  The guest's slender neck was encircled with jewels; Cornelia, however, was wearing a simple and modest dress.

  Simulatque in ātriō cōnsēdērunt, hospita arcam argenteam aperuit et ōrnāmenta(acc) sua(acc) ostentāvit.
  Sobald sie sich im Atrium gesetzt hatten, öffnete die Besucherin einen silbernen Kasten und zeigte stolz ihren Schmuck.
  As soon as they had sat down in the atrium, the guest opened a silver box and showed off her jewellery.

  "Vidē splendōrem huius(f) gemmae(gen)! Pretiōsissima(nom f) est omnium(f), quās(qui) marītus mihi dōnāvit."
  "Sieh den Glanz dieses Edelsteins! Er ist der kostbarste von allen, die mein Mann mir geschenkt hat."
  "Look at the brilliance of this jewel! It is the most precious of all that my husband has given me."

  "Nōnne hī ānulī(nom) ēlegantissimī(nom) sunt? Sed ubi(ubi) sunt ōrnāmenta(nom) tua(nom n)? Certē pulcherrima(nom n) sunt."
  "Sind diese Ringe nicht äußerst geschmackvoll? Aber wo sind deine Schmuckstücke? Sicher sind sie wunderschön."
  "Are these rings not extremely elegant? But where are your jewels? They are surely very beautiful."

  Cornēlia(nom) "Mox", inquit, "ea(acc) vidēbis", et hospitam sermōne longissimō(abl m) retinuit, dōnec fīliī(nom) ē lūdō(ludus) rediērunt.
  Cornelia sagte: "Bald wirst du sie sehen", und hielt die Besucherin mit einem sehr langen Gespräch auf, bis ihre Söhne aus der Schule zurückkamen.
  Cornelia said, "You will soon see them," and kept her guest there with a very long conversation until her sons came back from school.

  Tum Tiberium et Gāium ad sē(sg) vocāvit et "Haec(nom n)", inquit, "sunt ōrnāmenta(nom) mea(nom n)."
  Da rief sie Tiberius und Gaius zu sich und sagte: "Das sind meine Schmuckstücke."
  Then she called Tiberius and Gaius to her and said, "These are my jewels."

  Hospita stupuit; deinde pudōre commōta(nom f) arcam clausit.
  Die Besucherin war verblüfft; dann schloss sie beschämt den Kasten.
  The guest was amazed; then, moved by shame, she closed the box.

  Posteā ambō(nom m) frātrēs(nom) tribūnī(nom) plēbis ācerrimī(nom) et ōrātōrēs(nom) clārissimī(nom) fuērunt.
  Später waren beide Brüder sehr energische Volkstribunen und sehr berühmte Redner.
  Later both brothers were very energetic tribunes of the people and very famous orators.

  Mātrī autem populus Rōmānus in locō celeberrimō(abl m) statuam(statua) posuit, in quā(qui) haec(nom n) verba(nom) legēbantur: "Cornēlia(nom), māter Gracchōrum."
  Der Mutter aber errichtete das römische Volk an einem sehr belebten Platz eine Statue, auf der diese Worte zu lesen waren: "Cornelia, die Mutter der Gracchen."
  For their mother the Roman people set up a statue in a very busy place, and on it these words could be read: "Cornelia, mother of the Gracchi."
questions: |
  Was lehnt Cornelia nach dem Tod ihres Mannes ab? | What does Cornelia turn down after her husband's death?
  - Die Hilfe griechischer Lehrer | The help of Greek teachers
  + Die Heirat mit einem König | Marriage to a king
  - Eine Reise nach Kampanien | A journey to Campania

  Was sagt die Besucherin über ihren kostbarsten Edelstein? | What does the guest say about her most precious jewel?
  + Er ist ein Geschenk ihres Mannes. | It is a present from her husband.
  - Er stammt vom Hof in Ägypten. | It comes from the court of Egypt.
  - Er hat früher ihrer Mutter gehört. | It used to belong to her mother.

  Warum zieht Cornelia das Gespräch in die Länge? | Why does Cornelia spin out the conversation?
  - Sie möchte noch mehr Ringe sehen. | She would like to see more rings.
  - Eine Sklavin sucht noch ihren Schmuck. | A slave is still looking for her jewellery.
  + Ihre Söhne sind noch nicht zu Hause. | Her sons are not home yet.
