1: |
  [D Utrī puerō] [S māter] [O pānem] [V dedit]?
  Welchem der beiden Jungen hat die Mutter das Brot gegeben?
  To which of the two boys did the mother give the bread?
  not: utrīus puerī, utrum puerum, utrō puerō

  [S Neutra soror] [O ōvum alterīus(alter)] [V cupit].
  Keine der beiden Schwestern will das Ei der anderen.
  Neither sister wants the other's egg.
  not: neutram sorōrem, neutrī sorōrī, ōvum alterum
2: |
  [S Anus] [O paupertātem] [A sine(sine) ūllā īrā] [V fert].
  Die alte Frau erträgt die Armut ohne jeden Zorn.
  The old woman bears her poverty without any anger.
  not: anum, paupertāte, ūllīus īrae

  [S Alter] [D alterī] [O verba benigna] [V dīcit].
  Der eine sagt dem anderen freundliche Worte.
  The one says kind words to the other.
  not: alterō, alterīus, alterum
3: |
  {main [S Aliī] [O carnem] [V secant]}, {main [S aliī] [O ōva] [V coquunt]}.
  Die einen schneiden Fleisch, die anderen kochen Eier.
  Some are cutting meat, others are cooking eggs.
  not: aliōs, aliīs, coquit

  [S Anus] [D alterī hospitī] [O lac] [V appōnit].
  Die alte Frau setzt dem anderen Gast Milch vor.
  The old woman serves milk to the other guest.
  not: alterum hospitem, alterō hospite, lacte
4: |
  [A In utrō rāmō] [S nīdus] [V est]?
  Auf welchem der beiden Äste ist das Nest?
  On which of the two branches is the nest?
  not: in utrum rāmum, in neutrō rāmō, nīdum

  [S Neutrum ōvum] [A ē nīdō] [V dēcidit].
  Keines der beiden Eier fällt aus dem Nest herab.
  Neither egg falls out of the nest.
  not: neutrīus ōvī, alterum ōvum, in nīdum
5: |
  [S Sacerdōs] [O pietātem alterīus(alter) frātris] [V laudat].
  Der Priester lobt die Frömmigkeit des anderen Bruders.
  The priest praises the piety of the other brother.
  not: pietātem neutrīus frātris, pietās alterīus frātris, laudant

  [S Viātōrēs] [O palūdem] [A sine(sine) ūllō perīculō] [V trānsiērunt].
  Die Wanderer durchquerten den Sumpf ohne jede Gefahr.
  The travellers crossed the marsh without any danger.
  not: palūdī, ūllīus perīculī, trānsiit
6: |
  [S Neuter dux] [O proelium] [I renovāre] [V vult].
  Keiner der beiden Anführer will den Kampf erneuern.
  Neither leader wants to renew the battle.
  not: neutrī ducī, uter dux, volunt

  [S Cōnsul] [O trecentōs mīlitēs] [A in alteram urbem] [V indūxit].
  Der Konsul führte dreihundert Soldaten in die andere Stadt hinein.
  The consul led three hundred soldiers into the other city.
  not: trecentī mīlitēs, in alterā urbe, in neutram urbem
