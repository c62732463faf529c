1: |
  [S Senex] [O domum paternam] [A bene] [V meminit].
  Der alte Mann erinnert sich gut an das väterliche Haus.
  The old man remembers his father's house well.
  not: meminerat, meminērunt, domuī paternae

  [S Populus Rōmānus] [O rēgēs(rex)] [V ōderat].
  Das römische Volk hasste die Könige.
  The Roman people hated kings.
  not: ōdit, ōderit, rēgibus
2: |
  [O Puerum] [O errōris] [V pudet].
  Der Junge schämt sich für den Fehler.
  The boy is ashamed of the mistake.
  not: puer, errōrem, pudēbat

  [O Fūrem] [O maleficiī] [V paenituit].
  Der Dieb bereute die Übeltat.
  The thief regretted the misdeed.
  not: fūr, maleficiō, paenitet
3: |
  [O Iūdicem] [I mentīrī] [V nōn decet].
  Für einen Richter gehört es sich nicht zu lügen.
  It is not fitting for a judge to lie.
  not: iūdex, mentītur, nōn docet

  [D Mihi] [A in hortō] [I ambulāre] [V libet].
  Ich habe Lust, im Garten spazieren zu gehen.
  I feel like walking in the garden.
  not: ego, libuit, ambulō
4: |
  [O Nautās] [O longī itineris] [V taedet].
  Die Seeleute haben die lange Reise satt.
  The sailors are tired of the long journey.
  not: nautae, longum iter, taedēbat

  [O Mē] [V piget] [O clādem] [I commemorāre].
  Es verdrießt mich, die Niederlage zu erwähnen.
  It annoys me to mention the defeat.
  not: ego, mihi, piguit
5: |
  [O Rēgīnam] [O captīvōrum] [V miseret].
  Die Königin hat Mitleid mit den Gefangenen.
  The queen pities the prisoners.
  not: rēgīna, captīvōs, captīvīs

  [S Nix] [O viās] [I obruere] [V coepit].
  Der Schnee hat angefangen, die Wege zu verschütten.
  The snow has begun to bury the roads.
  not: coepērunt, obruī, cēpit
6: |
  [V Nōn rēfert], {iq [S quis] [O nōs] [V ēvocet]}.
  Es ist nicht wichtig, wer uns herausruft.
  It does not matter who is calling us out.
  not: nōn referunt, ēvocat, quem

  {main [O Vultum tuum] [V recognōscō]}, {main [C sed] [O nōminis] [V nōn meminī]}.
  Dein Gesicht erkenne ich wieder, aber an den Namen erinnere ich mich nicht.
  I recognise your face, but I do not remember the name.
  not: nōn memineram, nōn meminit, nōminī
