title: Ulixēs et Sīrēnēs | Odysseus und die Sirenen | Ulysses and the Sirens
glosses:
  malus-mast:
    noun: mālus, mālī m.
    de: Mast, Mastbaum
    en: mast
sentences: |
  Ulixēs, ut in patriam(patria) redīret, praeter īnsulam Sīrēnum nāvigāre dēbēbat.
  Um in seine Heimat zurückzukehren, musste Odysseus an der Insel der Sirenen vorbeisegeln.
  In order to return to his homeland, Ulysses had to sail past the island of the Sirens.

  Hae cantū suāvī(abl m) nautās alliciēbant, ut nāvēs(nom) in scopulīs(abl) frangerentur.
  Diese lockten mit lieblichem Gesang die Seeleute an, damit die Schiffe an den Klippen zerschellten.
  They used to lure sailors with their sweet singing so that the ships would be wrecked on the rocks.

  Sed Circē(nom) eum monuerat, ut illa(acc) mōnstra(acc) dīra(acc) vītāret nēve vōcibus(dat) eōrum(n) crēderet.
  Doch Kirke hatte ihn ermahnt, jene schrecklichen Ungeheuer zu meiden und ihren Stimmen nicht zu trauen.
  But Circe had warned him to avoid those dreadful monsters and not to trust their voices.

  Ulixēs tamen, vir cūriōsus, carmen(acc) audīre cupiēbat.
  Odysseus, ein neugieriger Mann, wollte das Lied trotzdem hören.
  Nevertheless Ulysses, being a curious man, wanted to hear the song.

  Ideō sociīs(dat) praecēpit, ut sē(acc sg) ad mālum(malus-mast) ligārent.
  Deshalb befahl er den Gefährten, ihn an den Mast zu binden.
  For this reason he instructed his companions to tie him to the mast.

  "Sī vōs(acc) ōrāverō, ut mē(acc) solvātis", inquit, "nē pārueritis(subj)! Immō plūra(acc) vincula(acc) addite(imp)!"
  "Wenn ich euch bitte, mich loszubinden", sagte er, "dann gehorcht nicht! Im Gegenteil, fügt noch mehr Fesseln hinzu!"
  "If I beg you to untie me," he said, "do not obey! On the contrary, add more bonds!"

  Deinde aurēs(acc) eōrum(m) cērā clausit, nē ūllum(acc m) sonum audīrent; illī(nom) ducem vīnxērunt rēmōsque sūmpsērunt.
  Dann verschloss er ihre Ohren mit Wachs, damit sie keinen Ton hörten; sie fesselten ihren Anführer und nahmen die Ruder.
  Then he stopped their ears with wax so that they would not hear any sound; they bound their leader and took up the oars.

  Mox Sīrēnēs(nom) nāve cōnspectā cecinērunt: "Venī ad nōs(acc), glōria(voc) Graecōrum(m), ut sapientior(m) domum redeās! Nōs(nom) enim omnia(acc) scīmus."
  Bald erblickten die Sirenen das Schiff und sangen: "Komm zu uns, du Ruhm der Griechen, damit du weiser nach Hause zurückkehrst! Denn wir wissen alles."
  Soon the Sirens caught sight of the ship and sang: "Come to us, glory of the Greeks, so that you may return home wiser! For we know everything."

  Ulixēs cantū captus sociōs vōce vultūque obsecrābat, ut vincula(acc) solverent.
  Vom Gesang ergriffen, flehte Odysseus die Gefährten mit Stimme und Miene an, die Fesseln zu lösen.
  Captivated by the singing, Ulysses kept begging his companions with words and looks to undo his bonds.

  At duo(nom m) ex eīs(abl m) surrēxērunt, ut eum firmius(adv) ligārent; cēterī(nom) flūctūs(acc) rēmīs(abl) pulsābant.
  Doch zwei von ihnen standen auf, um ihn fester anzubinden; die Übrigen schlugen die Wogen mit den Rudern.
  But two of them got up to tie him more firmly; the others went on beating the waves with their oars.

  Gubernātor in puppī(abl) sedēns(nom m) prōvidēbat, nē nāvis(nom) scopulīs(dat) appropinquāret.
  Der Steuermann saß im Heck und sorgte dafür, dass sich das Schiff den Klippen nicht näherte.
  The helmsman, sitting in the stern, took care that the ship did not approach the rocks.

  Īnsulā tandem post tergum(acc) relictā sociī(nom) cēram ex auribus(abl) extrāxērunt ducemque līberāvērunt.
  Als sie die Insel endlich hinter sich gelassen hatten, zogen die Gefährten das Wachs aus den Ohren und befreiten ihren Anführer.
  When they had at last left the island behind, the companions pulled the wax out of their ears and freed their leader.

  Tum ille "Grātiās vōbīs(dat) agō", inquit. "Nam sī precibus(dat) meīs(dat f) cessissētis, naufragium(acc) fēcissēmus."
  Da sagte er: "Ich danke euch. Denn wenn ihr meinen Bitten nachgegeben hättet, hätten wir Schiffbruch erlitten."
  Then he said, "I thank you. For if you had given in to my pleas, we would have been shipwrecked."
questions: |
  Was sollen die Gefährten tun, wenn Odysseus losgebunden werden will? | What are the companions to do if Ulysses asks to be untied?
  + Ihm noch mehr Fesseln anlegen | Put even more bonds on him
  - Ihm die Ohren mit Wachs verschließen | Stop his ears with wax
  - Ihn ins Heck des Schiffes bringen | Take him to the ship's stern

  Womit locken die Sirenen Odysseus? | What do the Sirens tempt Ulysses with?
  - Mit Reichtum | With riches
  - Mit Unsterblichkeit | With immortality
  + Mit Wissen | With knowledge

  Wofür ist Odysseus am Ende dankbar? | What is Ulysses grateful for in the end?
  - Dass Kirke ihn vor der Gefahr gewarnt hat | That Circe warned him of the danger
  + Dass niemand seinen Bitten gefolgt ist | That nobody gave in to his pleas
  - Dass er das ganze Lied hören konnte | That he could hear the whole song
