1: |
  [S Rōmānī] [O Gallōs] [A tēlīs] [V pepulērunt].
  Die Römer vertrieben die Gallier mit Geschossen.
  The Romans drove out the Gauls with missiles.
  not: pepulit, pepulisse, tēla

  [S Mīles] [V negat] {aci [S puerum] [O tēla] [V tetigisse]}.
  Der Soldat bestreitet, dass der Junge die Waffen berührt hat.
  The soldier denies that the boy has touched the weapons.
  not: tangere, tetigērunt, puer
2: |
  [O Castra] [A cum sociīs] [V dēfendī].
  Ich habe das Lager mit den Gefährten verteidigt.
  I defended the camp with my companions.
  not: dēfendō, dēfendit, castrīs

  [V Cōnstat] {aci [S sociōs] [A diū] [V restitisse]}.
  Es steht fest, dass die Verbündeten lange Widerstand geleistet haben.
  It is well known that the allies resisted for a long time.
  not: resistere, restitit, sociī
3: |
  [S Populus] [A ā rēge] [O pācem] [V poposcit].
  Das Volk forderte vom König Frieden.
  The people demanded peace from the king.
  not: poposcī, poposcisse, pāx

  [V Audīvimus] {aci [S ducem] [D inimīcīs] [V pepercisse]}.
  Wir hörten, dass der Feldherr seine Feinde verschont hatte.
  We heard that the general had spared his enemies.
  not: parcere, inimīcōs, dux
4: |
  [S Marītī] [A dēnique] [O nūntium] [I mittere] [V cōnstituērunt].
  Schließlich beschlossen die Ehemänner, einen Boten zu schicken.
  Finally the husbands decided to send a messenger.
  not: cōnstituistis, cōnstituisse, nūntius

  [S Nūntius] [V nārrat] {aci [S multa] [A in oppidō] [V accidisse]}.
  Der Bote erzählt, dass in der Stadt vieles geschehen ist.
  The messenger relates that many things have happened in the town.
  not: accidere, multōs, nūntium
5: |
  [S Dux] [A in mediam pugnam] [V cucurrit].
  Der Anführer lief mitten in den Kampf.
  The leader ran into the middle of the fight.
  not: cucurrī, cucurrisse, in mediā pugnā

  [S Māter] [V cognōvit] {aci [S fīlium] [A in mūrum] [V ascendisse]}.
  Die Mutter erfuhr, dass ihr Sohn auf die Mauer gestiegen war.
  The mother found out that her son had climbed onto the wall.
  not: ascendere, ascendērunt, fīlius
