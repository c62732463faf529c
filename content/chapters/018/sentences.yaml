1: |
  {main [S Puella] [O corvum nigrum] [V videt]} {main [C et] [D eī] [O cibum] [V dat]}.
  Das Mädchen sieht einen schwarzen Raben und gibt ihm Futter.
  The girl sees a black raven and gives it food.
  not: eius, eīs, eum

  [S Puerī] [A in umbrā eius arboris] [V lūdunt].
  Die Jungen spielen im Schatten dieses Baumes.
  The boys are playing in the shade of that tree.
  not: in umbrā eārum arborum, puerōs, lūdit
2: |
  [S Vulpēs callida] [A ad eum] [V accēdit].
  Der schlaue Fuchs tritt an ihn heran.
  The clever fox goes up to him.
  not: ad eōs, vulpem callidam, accēdunt

  [S Is corvus] [O cāseum] [A rōstrō] [V tenet].
  Dieser Rabe hält den Käse mit dem Schnabel fest.
  That raven is holding the cheese with its beak.
  not: eum corvum, eius corvī, cāseus
3: |
  {main [S Pōculum] [V cadit]}, {main [C sed] [S ancilla] [O id] [V tollit]}.
  Der Becher fällt, aber die Sklavin hebt ihn auf.
  The cup falls, but the slave woman picks it up.
  not: eam, eī, eius

  [S Mercātōrēs] [A propter id perīculum] [V discēdunt].
  Die Kaufleute gehen wegen dieser Gefahr weg.
  The merchants go away because of that danger.
  not: propter ea perīcula, eius perīculī, discēdit
4: |
  [S Poētae clārī] [O fōrmam eius] [V laudant].
  Berühmte Dichter loben seine Schönheit.
  Famous poets praise his beauty.
  not: fōrmam eōrum, fōrma eius, laudat

  [S Id dōnum] [D eīs] [P grātum] [V est].
  Dieses Geschenk ist ihnen willkommen.
  That gift is pleasing to them.
  not: ea dōna, eōs, grātus
5: |
  {main [S Mīlitēs] [A contrā eum] [V pugnant]}, {main [S rēx] [C vērō(vero)] [V fugit]}.
  Die Soldaten kämpfen gegen ihn, der König aber flieht.
  The soldiers fight against him, but the king flees.
  not: contrā eōs, rēgem, pugnat

  [S Magister] [O eum] [I legere] [V cōgit].
  Der Lehrer zwingt ihn zu lesen.
  The teacher forces him to read.
  not: eī, eōs, cōgunt
