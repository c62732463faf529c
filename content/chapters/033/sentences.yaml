1: |
  [S Cōnsul] [O mīlitēs fortēs] [V laudat].
  Der Konsul lobt die tapferen Soldaten.
  The consul praises the brave soldiers.
  not: mīlitum fortium, mīlitem fortem, cōnsulem

  [S Hostēs] [O omnēs pontēs] [V rūpērunt].
  Die Feinde haben alle Brücken abgebrochen.
  The enemies have broken down all the bridges.
  not: omnium pontium, omnibus pontibus, rūpit
2: |
  [D Patrī] [A epistulā brevī] [V respondeō].
  Ich antworte dem Vater mit einem kurzen Brief.
  I reply to my father with a short letter.
  not: epistula brevis, epistulīs brevibus, patrem

  [S Omnia crīmina] [P gravia] [V sunt].
  Alle Vorwürfe sind schwer.
  All the charges are serious.
  not: gravēs, grave, omnium crīminum
3: |
  [S Adulēscēns] [D equō celerī] [O aquam] [V dat].
  Der junge Mann gibt dem schnellen Pferd Wasser.
  The young man gives water to the swift horse.
  not: equī celeris, equum celerem, equīs celeribus

  [S Pugna] [A diū] [P ācris] [V fuit].
  Der Kampf war lange Zeit heftig.
  For a long time the fight was fierce.
  not: ācer, ācre, ācrem
4: |
  [S Puerī audācēs] [A circum taurum ingentem] [V currunt].
  Die kühnen Jungen laufen um den riesigen Stier herum.
  The bold boys are running around the huge bull.
  not: puerōrum audācium, circum taurōs ingentēs, currit

  [S Moenia ingentia] [O hostēs] [A ab urbe] [V prohibent].
  Gewaltige Mauern halten die Feinde von der Stadt fern.
  Huge walls keep the enemies away from the city.
  not: moenium ingentium, hostium, prohibet
5: |
  [S Fīliae] [D mātrī] [P similēs] [V sunt].
  Die Töchter sind der Mutter ähnlich.
  The daughters are similar to their mother.
  not: similis, similia, mātrem

  [S Lingua Latīna] [P difficilis] [V nōn est].
  Die lateinische Sprache ist nicht schwierig.
  The Latin language is not difficult.
  not: difficilem, difficilēs, linguam Latīnam
6: |
  [S Omnia animālia] [P incolumia] [V sunt].
  Alle Tiere sind unversehrt.
  All the animals are unharmed.
  not: incolumēs, incolume, omnium animālium

  [A Ā fēminā nōbilī] [O opem] [V petimus].
  Wir erbitten von einer vornehmen Frau Hilfe.
  We ask for help from a noble woman.
  not: ā fēminīs nōbilibus, ope, petunt
