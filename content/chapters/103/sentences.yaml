1: |
  [V Lūdis], {sub [C velut sī] [S aevum tuum] [P īnfīnītum] [V sit]}.
  Du spielst, als ob deine Lebenszeit unbegrenzt wäre.
  You play as if your lifetime were endless.
  not: est, īnfīnītus, sint

  [S Tempus] [P nōn tam exiguum] [V est], {sub [C quam(quam)] [V putās]}.
  Die Zeit ist nicht so knapp, wie du glaubst.
  Time is not as scarce as you think.
  not: nōn tam exiguus, quot, putāris

  [O Amīcum] [A aequē ac frātrem] [V amō].
  Ich liebe meinen Freund ebenso wie meinen Bruder.
  I love my friend just as much as I love my brother.
  not: aequē ac frātrī, amīcus, amat

  [S Omnia] [A perinde] [V ēvēnērunt], {sub [C ac] [V spērāveram]}.
  Alles ist genauso ausgegangen, wie ich gehofft hatte.
  Everything turned out just as I had hoped.
  not: spērāverat, ac sī, ēvēnit
2: |
  {rel [A Quantō(quanto) diūtius] [O tempus] [V teris]}, [P tantō(tanto) maior] [V est] [S iactūra(iactura)].
  Je länger du Zeit vergeudest, desto größer ist der Verlust.
  The longer you waste time, the greater the loss is.
  not: tantō maius, tam magna, iactūram

  [S Amīcitia] [A nōn tam facile(facile)] [V reparātur], {sub [C quam(quam)] [V āmittitur]}.
  Freundschaft wird nicht so leicht wiederhergestellt, wie sie verloren wird.
  Friendship is not as easily restored as it is lost.
  not: reparat, quālis, āmittit

  [S Annus praeteritus(praeteritus)] [A velut mōmentum] [V fūgit].
  Das vergangene Jahr ist wie ein Augenblick entflohen.
  The past year has fled like a moment.
  not: annum praeteritum, velut mōmentī, fūgērunt

  [S Lucrum] [P tantum(tantus)] [V est], {rel [P quanta] [S iactūra(iactura)] [V fuit]}.
  Der Gewinn ist so groß, wie der Verlust gewesen ist.
  The profit is as great as the loss was.
  not: tantus, quantam, tot
3: |
  [C Proinde] [O tot hōrās] [D tibi] [V vindicā], {rel [O quot] [D aliīs] [V dās]}!
  Beanspruche daher so viele Stunden für dich, wie du anderen gibst!
  Therefore claim as many hours for yourself as you give to others!
  not: quālis, aliōs, tālēs hōrās

  [V Nescīs], {iq [A quantopere] [S hominēs ōtiōsī] [V errent]}.
  Du weißt nicht, wie sehr untätige Menschen sich irren.
  You do not know how greatly idle people are mistaken.
  not: errant, hominēs ōtiōsōs, quot

  [A In hortō] [V sedēs], {sub [C quasi] [P ōtiōsus] [V sīs]}.
  Du sitzt im Garten, als ob du frei von Pflichten wärst.
  You are sitting in the garden as if you were at leisure.
  not: es, ōtiōsum, sit

  {sub [C Quotiēns] [P fessī] [V sumus]}, [A totiēns] [O quiētem] [V interpōnimus].
  Sooft wir müde sind, so oft schieben wir eine Ruhepause ein.
  We put in a rest as often as we are tired. (with totiēns)
  not: quot, tot, fessōs
4: |
  {rel [P Quantō(quanto) tranquillius(nom)] [S mare] [V est]}, [P tantō(tanto) sēcūriōrēs] [S nautae] [V sunt].
  Je ruhiger das Meer ist, desto sorgloser sind die Seeleute.
  The calmer the sea is, the more carefree the sailors are.
  not: quantō tranquillior, tantō sēcūrior, tam sēcūrī

  [S Iste philosophus] [A aliter] [V vīvit], {sub [C ac] [V disserit]}.
  Dieser Philosoph da lebt anders, als er spricht.
  That philosopher lives differently from the way he speaks.
  not: quot, vīvunt, disserunt

  [A Dē tranquillitāte] [V disputant], {sub [C tamquam] [P hostēs] [V sint]}.
  Sie diskutieren über die Ruhe, als ob sie Feinde wären.
  They debate about calm as if they were enemies.
  not: sunt, hostibus, sit

  [S Nihil] [P tam dulce] [V est] {sub [C quam(quam)] [S tranquillitās]}.
  Nichts ist so süß wie die Ruhe.
  Nothing is as sweet as calm.
  not: tam dulcis, quot, tranquillitātem
5: |
  [S Pater] [O fīlium] [A ita] [V castīgat], {sub [C ut] [V dēbet]}.
  Der Vater weist den Sohn so zurecht, wie er es muss.
  The father scolds his son just as he ought to.
  not: fīliō, dēbent, castīgātur

  [O Mē] [V culpās], {sub [C quasi] [S ipse] [A numquam] [V errāveris(subj)]}.
  Du beschuldigst mich, als ob du dich selbst nie geirrt hättest.
  You blame me as if you yourself had never made a mistake.
  not: mihi, errāvistī, ipsum

  [S Probitās eius] [P maior] [V est], {sub [C quam(quam) ut] [O ultiōnem] [V quaerat]}.
  Seine Redlichkeit ist zu groß, als dass er Rache suchte.
  His uprightness is too great for him to seek revenge.
  not: maxima, quaerit, ultiō

  {rel [A Quantō(quanto) citius] [O īram] [V comprimis]}, [A tantō(tanto) minus(minus)] [V peccās].
  Je schneller du den Zorn unterdrückst, desto weniger machst du falsch.
  The more quickly you suppress your anger, the less you do wrong.
  not: quam cito, īra, comprimeris
6: |
  [S Similitūdō] [P tanta] [V est], {rel [P quanta] [A inter geminōs] [I esse] [V solet]}.
  Die Ähnlichkeit ist so groß, wie sie zwischen Zwillingen zu sein pflegt.
  The likeness is as great as it usually is between twins.
  not: tantus, quantam, quot

  [S Nōmina] [A tam cito] [V excidunt], {sub [C quam(quam)] [V discuntur]}.
  Namen entfallen so schnell, wie sie gelernt werden.
  Names slip from memory as quickly as they are learnt.
  not: excidit, quālis, discunt

  [S Poēta] [O versum(versus)] [A in columnā sublīmī] [V īnscrīpsit], {sub [C sīcut] [V prōmīserat]}.
  Der Dichter schrieb einen Vers auf die hohe Säule, wie er versprochen hatte.
  The poet inscribed a verse on the lofty column, as he had promised.
  not: poētam, prōmīsisset, īnscrīptus est

  [S Fīlia] [P tam pudīca] [V est], {sub [C quam(quam)] [S māter] [V fuit]}.
  Die Tochter ist so sittsam, wie die Mutter gewesen ist.
  The daughter is as virtuous as her mother was.
  not: tam pudīcam, quanta, mātre
