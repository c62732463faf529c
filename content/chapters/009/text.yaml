title: Fīdus in forō | Fidus auf dem Markt | Fidus at the market
glosses:
  botulus:
    noun: botulus, botulī m.
    de: Wurst
    en: sausage
  devorare:
    verb: dēvorāre, dēvorō, dēvorāvī, dēvorātum
    de: verschlingen
    en: gobble up, devour
sentences: |
  Hodiē Mārcus per forum ambulat et Fīdō(dat) tabernās mōnstrat.
  Heute spaziert Marcus über den Markt und zeigt Fidus die Läden.
  Today Marcus is walking through the market and showing Fidus the shops.

  Puerō(dat) nummī(nom) sunt; itaque diū ante tabernam stat et librōs spectat.
  Der Junge hat Münzen; deshalb steht er lange vor einem Laden und betrachtet die Bücher.
  The boy has some coins, and so he stands in front of a shop for a long time and looks at the books.

  Fīdō(dat) autem librī(nom) nōn placent; cibō(dat) enim studet.
  Fidus aber gefallen die Bücher nicht; er ist nämlich auf Futter aus.
  But the books do not please Fidus, for he is keen on food.

  Per turbam properat et mēnsae(dat) coquī(gen) appropinquat: ibi botulī(nom) sunt.
  Er eilt durch die Menschenmenge und nähert sich dem Tisch eines Kochs: Dort gibt es Würste.
  He hurries through the crowd and approaches a cook's table: there are sausages there.

  Subitō coquus clāmat: "Ecce, catulus botulum tenet!"
  Plötzlich ruft der Koch: "Seht, der Welpe hält eine Wurst fest!"
  Suddenly the cook shouts, "Look, the puppy has hold of a sausage!"

  Mārcus Fīdum vocat, iterum vocat, sed catulus puerō(dat) nōn pāret: sub mēnsā botulum dēvorat.
  Marcus ruft Fidus, er ruft ihn noch einmal, aber der Welpe gehorcht dem Jungen nicht: Unter dem Tisch verschlingt er die Wurst.
  Marcus calls Fidus, he calls him again, but the puppy does not obey the boy: he gobbles up the sausage under the table.

  Itaque Mārcus coquō(dat) nummōs dare dēbet.
  Deshalb muss Marcus dem Koch seine Münzen geben.
  And so Marcus has to give the cook his coins.

  Nunc neque pecūniam neque librum habet; mox in oculīs(abl) puerī(gen) lacrimae(nom) sunt.
  Jetzt hat er weder Geld noch ein Buch; bald stehen Tränen in den Augen des Jungen.
  Now he has neither money nor a book; soon there are tears in the boy's eyes.

  Lacrimae(nom) coquum movent: vir Mārcō(dat) botulum dōnat.
  Die Tränen rühren den Koch: Der Mann schenkt Marcus eine Wurst.
  The tears move the cook: the man gives Marcus a sausage as a present.

  Tum puer rīdet, Fīdus autem iterum cibum exspectat.
  Da lacht der Junge, Fidus aber wartet wieder auf Futter.
  Then the boy laughs, but Fidus is waiting for food again.
questions: |
  Was tut Marcus, als Fidus davonläuft? | What is Marcus doing when Fidus runs off?
  + Er betrachtet Bücher. | He is looking at books.
  - Er begrüßt einen Freund. | He is greeting a friend.
  - Er zählt seine Münzen. | He is counting his coins.
  - Er spricht mit dem Koch. | He is talking to the cook.

  Wo frisst Fidus die Wurst? | Where does Fidus eat the sausage?
  - Vor einem Laden | In front of a shop
  - Hinter dem Tempel | Behind the temple
  + Unter dem Tisch | Under the table

  Was tut der Koch, als er die Tränen sieht? | What does the cook do when he sees the tears?
  - Er gibt Marcus das Geld zurück. | He gives Marcus his money back.
  + Er schenkt Marcus eine Wurst. | He gives Marcus a sausage.
  - Er kauft Marcus ein Buch. | He buys Marcus a book.
