1: |
  [S Puer] [A adeō(adeo)] [V gaudet], {sub [C ut] [I dormīre] [V nōn possit]}.
  Der Junge freut sich so sehr, dass er nicht schlafen kann.
  The boy is so glad that he cannot sleep.
  not: nē, nōn potest, nōn posset

  [S Superbia rēgīnae] [P tanta] [V erat], {sub [C ut] [O deōs] [V irrīdēret]}.
  Der Hochmut der Königin war so groß, dass sie die Götter verspottete.
  The queen's pride was so great that she mocked the gods.
  not: tantus, irrīdēbat, irrīdeat

  [O Amīcōs] [A totiēns] [V offendistī], {sub [C ut] [V abīrent]}.
  Du hast die Freunde so oft beleidigt, dass sie weggingen.
  You offended your friends so often that they went away.
  not: nē, abiērunt, abīrēs

  [S Toga] [P tam longa] [V est], {sub [C ut] [S omnēs] [O mē] [V irrīdeant]}.
  Die Toga ist so lang, dass mich alle auslachen.
  The toga is so long that everyone laughs at me.
  not: irrīdent, irrīdērent, tam longam
2: |
  [A Saepe] [V ēvenit], {sub [C ut] [S nāvēs] [A noctū] [V adveniant]}.
  Es geschieht oft, dass Schiffe nachts ankommen.
  It often happens that ships arrive at night.
  not: nē, adveniunt, advenīrent

  [S Fīdus] [P tam fessus] [V est], {sub [C ut] [O somnum] [D cibō] [V antepōnat]}.
  Fidus ist so müde, dass er den Schlaf dem Futter vorzieht.
  Fidus is so tired that he prefers sleep to food.
  not: antepōnit, antepōneret, somnō

  [S Arrogantia rēgis] [P eiusmodī] [V erat], {sub [C ut] [S nēmō] [O eum] [V amāret]}.
  Die Überheblichkeit des Königs war derartig, dass niemand ihn liebte.
  The king's arrogance was such that nobody loved him.
  not: nē, amābat, amārētur

  [S Mārcus] [P tam avidus] [V erat], {sub [C ut] [O quattuordecim ōva] [V ederet]}.
  Marcus war so gierig, dass er vierzehn Eier aß.
  Marcus was so greedy that he ate fourteen eggs.
  not: edēbat, ederent, tam avidum
3: |
  [S Clāmor] [P tantus] [V erat], {sub [C ut] [S cīvēs] [V concurrerent]}.
  Das Geschrei war so groß, dass die Bürger zusammenliefen.
  The shouting was so great that the citizens came running together.
  not: tot, concurrēbant, concurrant

  [S Arcus] [P tam gravis] [V est], {sub [C ut] [O eum] [I tollere] [V nōn possim]}.
  Der Bogen ist so schwer, dass ich ihn nicht hochheben kann.
  The bow is so heavy that I cannot lift it.
  not: nē, nōn possum, nōn possit

  [S Nāta rēgis] [A tam bene] [V cantat], {sub [C ut] [A ab omnibus] [V laudētur]}.
  Die Tochter des Königs singt so gut, dass sie von allen gelobt wird.
  The king's daughter sings so well that she is praised by everyone.
  not: laudātur, laudet, laudārētur

  [S Pater] [O tot nātōs] [V habēbat], {sub [C ut] [S domus] [P plēna] [V esset]}.
  Der Vater hatte so viele Söhne, dass das Haus voll war.
  The father had so many sons that the house was full.
  not: tantōs nātōs, erat, plēnus
4: |
  [S Rēx] [O fīlium] [A adeō(adeo)] [V lūgēbat], {sub [C ut] [O nihil] [V ederet]}.
  Der König betrauerte seinen Sohn so sehr, dass er nichts aß.
  The king mourned his son so much that he ate nothing.
  not: nē, edēbat, ederem

  [S Flētus(fletus)] [P tantus] [V erat], {sub [C ut] [A usque ad forum] [V audīrētur]}.
  Das Weinen war so heftig, dass es bis zum Forum gehört wurde.
  The weeping was so loud that it was heard all the way to the forum.
  not: audiēbātur, audīret, audiātur

  [S Marmor] [P tam dūrum] [V est], {sub [C ut] [I frangī] [V nōn possit]}.
  Der Marmor ist so hart, dass er nicht zerbrochen werden kann.
  The marble is so hard that it cannot be broken.
  not: tam dūrus, nōn potest, frangere

  [S Fūnus] [P tam trīste] [V erat], {sub [C ut] [S omnēs] [V flērent]}.
  Das Begräbnis war so traurig, dass alle weinten.
  The funeral was so sad that everyone wept.
  not: tam trīstis, flēbant, fleant
5: |
  [D Mihi] [V contigit], {sub [C ut] [O cōnsulem] [V vidērem]}.
  Es gelang mir, den Konsul zu sehen.
  It was granted to me to see the consul.
  not: mē, vidēbam, vidērer

  [S Soror] [A adeō(adeo)] [V maeret], {sub [C ut] [I lūdere] [V nōlit]}.
  Die Schwester ist so traurig, dass sie nicht spielen will.
  My sister is so sad that she does not want to play.
  not: nē, nōllet, nōlim

  [S Carmen] [P tam dulce] [V erat], {sub [C ut] [O maerōrem] [V levāret]}.
  Das Lied war so lieblich, dass es den Kummer linderte.
  The song was so sweet that it relieved the sorrow.
  not: levābat, levārētur, tam dulcis

  [S Hōra] [P tam sēra] [V est], {sub [C ut] [S convīvae] [V discēdant]}.
  Die Stunde ist so spät, dass die Gäste weggehen.
  The hour is so late that the guests are leaving.
  not: discēdunt, discēderent, convīvās
6: |
  [S Mīlitēs] [A tam fortiter] [V pugnāvērunt], {sub [C ut] [O hostēs] [V reicerent]}.
  Die Soldaten kämpften so tapfer, dass sie die Feinde zurückwarfen.
  The soldiers fought so bravely that they threw the enemy back.
  not: nē, reiēcērunt, reicerentur

  [S Ōstium] [P tam angustum] [V est], {sub [C ut] [S asinus] [I intrāre] [V nōn possit]}.
  Die Tür ist so eng, dass der Esel nicht hineingehen kann.
  The door is so narrow that the donkey cannot go in.
  not: nē, nōn potest, tam angusta

  [S Patrōnus] [P tam līberālis] [V erat], {sub [C ut] [A ab omnibus] [V amārētur]}.
  Der Patron war so großzügig, dass er von allen geliebt wurde.
  The patron was so generous that he was loved by everyone.
  not: amābātur, amāret, tam līberāle

  [S Iter] [P tam commodum] [V est], {sub [C ut] [P fessī] [V nōn sīmus]}.
  Die Reise ist so bequem, dass wir nicht müde sind.
  The journey is so comfortable that we are not tired.
  not: tam commodus, nōn sumus, nōn essēmus
