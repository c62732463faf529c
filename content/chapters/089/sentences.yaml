1: |
  [A Forsitan] [S māter] [P ānxia] [V sit].
  Vielleicht ist die Mutter besorgt.
  Perhaps the mother is anxious.
  not: sint, sīs, ānxiam

  [A Cūr] [A ante portam] [V haesitēmus]?
  Warum sollen wir vor dem Tor zögern?
  Why should we hesitate in front of the gate?
  not: haesitent, haesitāvimus

  [D Cui(quis)] [O somnium meum] [V nārrem]?
  Wem soll ich meinen Traum erzählen?
  To whom am I to tell my dream?
  not: quem, nārret, nārrārem

  [O Hoc] [A sine(sine) dubitātiōne] [V affirmāverim].
  Das möchte ich ohne Zögern behaupten.
  I would assert this without hesitation.
  not: affirmāveram, affirmāverit, huius
2: |
  [X Heu], [O quid] [A in hāc sōlitūdine] [V faciam]?
  Ach, was soll ich in dieser Einöde tun?
  Alas, what am I to do in this wilderness?
  not: facerem, faciat, quis

  [S Nēmō] [D sociō perfidō] [V crēdat].
  Einem treulosen Verbündeten würde wohl niemand glauben.
  Nobody would believe a faithless ally.
  not: socium perfidum, crēdidit, nēminem

  [A Cūr] [S puella] [V nōn plōrāret]?
  Warum hätte das Mädchen nicht weinen sollen?
  Why should the girl not have wept?
  not: nōn plōret, nōn plōrārent, puellam

  [O Aquam meliōrem] [A nusquam] [V inveniās].
  Besseres Wasser dürftest du nirgends finden.
  Nowhere would you find better water.
  not: invēnistī, aqua melior, inveniāris
3: |
  [S Quis] [O querēlās nostrās] [V audiat]?
  Wer würde wohl unsere Klagen hören?
  Who would hear our complaints?
  not: audīvit, audiant, querēlīs nostrīs

  [A Quōmodo] [A sine(sine) nāve] [O pontum] [V trānsīrem]?
  Wie hätte ich ohne Schiff das Meer überqueren sollen?
  How was I to cross the sea without a ship?
  not: trānseam, trānsīret, pontem

  [A Forsitan] [S captīvī] [A nēquīquam] [V gemuerint].
  Vielleicht haben die Gefangenen vergeblich gestöhnt.
  Perhaps the prisoners have groaned in vain.
  not: gemant, gemuerit, captīvōs

  [D Hominī ingrātō] [O nihil] [V dederim].
  Einem undankbaren Menschen würde ich wohl nichts geben.
  I would give nothing to an ungrateful person.
  not: dederam, dedissem, hominem ingrātum
4: |
  [A Quōmodo] [O trīstitiam tuam] [V dēpellam]?
  Wie soll ich deine Traurigkeit vertreiben?
  How am I to drive away your sadness?
  not: dēpellerem, dēpellar, trīstitiae tuae

  [A Forsitan] [S spēs nostra] [P vāna] [V fuerit].
  Vielleicht ist unsere Hoffnung vergeblich gewesen.
  Perhaps our hope has been in vain.
  not: sit, fuerint, vānam

  [A Quōmodo] [S pauper] [O fīliōs] [V vestīret]?
  Wie hätte der Arme seine Söhne kleiden sollen?
  How was the poor man to clothe his sons?
  not: vestiat, vestīrētur, pauperem

  [O Crīnēs longōs] [I habēre] [V velim].
  Ich möchte gern lange Haare haben.
  I would like to have long hair.
  not: velit, voluī, crīnibus longīs
5: |
  [S Quis] [O inīquitātem iūdicis] [V nōn vituperet]?
  Wer würde die Ungerechtigkeit des Richters wohl nicht tadeln?
  Who would not criticise the judge's unfairness?
  not: nē vituperet, nōn vituperētur, nōn vituperāvit

  [A Quōmodo] [O fūrem] [A in maleficiō] [V dēprehendāmus]?
  Wie sollen wir den Dieb bei seiner Übeltat ertappen?
  How are we to catch the thief in the middle of his crime?
  not: dēprehendāmur, dēprehenderēmus, fūrī

  [V Putārēs] {aci [S rēgem] [P sollicitum] [V esse]}.
  Man hätte meinen können, der König sei besorgt.
  You would have thought that the king was worried.
  not: putēs, rēx, sollicitus

  {sub [C Sī] [S magister] [O mē] [V vituperet]}, [V taceam].
  Falls der Lehrer mich tadeln sollte, würde ich wohl schweigen.
  If the teacher were to criticise me, I would keep silent.
  not: vituperētur, tacuissem, mihi
6: |
  [S Quis] [O septingentōs mīlitēs] [V alat]?
  Wer könnte wohl siebenhundert Soldaten ernähren?
  Who could feed seven hundred soldiers?
  not: alant, alātur, septingentī mīlitēs

  [A Quōmodo] [S puer] [O equōs] [V moderārētur]?
  Wie hätte der Junge die Pferde lenken sollen?
  How was the boy to guide the horses?
  not: moderētur, moderārentur, puerum

  [A Cūr] [O amīcum miserum] [V nōn sublevem]?
  Warum soll ich einen unglücklichen Freund nicht unterstützen?
  Why should I not support an unhappy friend?
  not: nē sublevem, nōn sublever, amīcō miserō

  [S Nēmō] [O violentiam flūminis] [V sustineat].
  Niemand könnte wohl die Gewalt des Flusses aushalten.
  Nobody could withstand the violence of the river.
  not: sustineant, sustinuerat, violentia flūminis
