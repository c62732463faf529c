1: |
  [S Via] [A ā fabrīs] [V mūnītur].
  Die Straße wird von den Handwerkern gebaut.
  The road is being built by the workmen.
  not: mūnit, mūniuntur, viam

  [S Viae rēctae] [A lapidibus] [V sternuntur].
  Die geraden Straßen werden mit Steinen gepflastert.
  The straight roads are being paved with stones.
  not: ā lapidibus, sternitur, sternunt
2: |
  [S Arēna] [A aquā] [V miscētur].
  Der Sand wird mit Wasser gemischt.
  The sand is being mixed with water.
  not: ab aquā, miscentur, miscet

  [S Fossae] [A ā mīlitibus] [A foliīs] [V teguntur].
  Die Gräben werden von den Soldaten mit Blättern bedeckt.
  The ditches are being covered with leaves by the soldiers.
  not: tegitur, tegimur, ā foliīs
3: |
  [S Onera] [A carrīs firmīs] [V vehuntur].
  Die Lasten werden mit starken Karren befördert.
  The loads are carried by strong carts.
  not: vehitur, vehiminī, carrōs firmōs

  [A Cūr] [A tantō pondere] [V premeris]?
  Warum wirst du von einem so großen Gewicht niedergedrückt?
  Why are you being pressed down by so great a weight?
  not: premis, premitur, ā tantō pondere
4: |
  [S Opus ūtile] [A ā nōbīs] [V perficitur].
  Ein nützliches Werk wird von uns vollendet.
  A useful piece of work is being completed by us.
  not: perficimus, perficiuntur, nōs

  [A Ā viātōribus] [A saepe] [V salūtāmur].
  Wir werden oft von Reisenden gegrüßt.
  We are often greeted by travellers.
  not: salūtāmus, salūtāminī, viātōrēs
5: |
  [S Prōvinciae] [A viīs] [V iunguntur].
  Die Provinzen werden durch Straßen verbunden.
  The provinces are joined by roads.
  not: ā viīs, iungitur, iungunt

  [A Ā patre] [A in forum] [V dēdūcor].
  Ich werde von meinem Vater auf das Forum geleitet.
  I am being escorted into the forum by my father.
  not: dēdūcō, dēdūcitur, in forō
6: |
  [A Propter vitia] [A ā propinquīs] [V reprehendiminī].
  Ihr werdet wegen eurer Fehler von den Verwandten getadelt.
  You are scolded by your relatives because of your faults.
  not: reprehenditis, reprehendimur, propinquōs

  [S Venia] [D servō(servus)] [A ā dominō] [V datur].
  Dem Sklaven wird von seinem Herrn Verzeihung gewährt.
  Pardon is granted to the slave by his master.
  not: dat, dantur, servum
