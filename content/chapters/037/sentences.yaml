1: |
  [A Crās] [S portae] [V patēbunt].
  Morgen werden die Tore offen stehen.
  Tomorrow the gates will be open.
  not: patēbant, patēbit, portārum

  [O Vātem] [A dē ōrāculō] [V interrogābō].
  Ich werde den Seher über das Orakel befragen.
  I shall question the prophet about the oracle.
  not: interrogābam, interrogābit, vātī
2: |
  [O Templum] [A dōnīs] [V complēbimus].
  Wir werden den Tempel mit Geschenken füllen.
  We shall fill the temple with gifts.
  not: complēbāmus, complēbitis, dōna

  [A Aliquandō] [A ad hanc āram] [V redībitis].
  Irgendwann werdet ihr zu diesem Altar zurückkehren.
  Some day you will return to this altar.
  not: redībātis, redībimus, redībunt
3: |
  [S Avus] [D convīviō] [V intererit].
  Der Großvater wird am Gastmahl teilnehmen.
  Grandfather will take part in the banquet.
  not: intererat, intererunt, convīvium

  [A Semper] [P dīligentēs] [V erimus].
  Wir werden immer sorgfältig sein.
  We shall always be careful.
  not: erāmus, eritis, dīligēns
4: |
  [S Hoc ōmen] [O ducem] [V cōnfirmābit].
  Dieses Vorzeichen wird den Anführer ermutigen.
  This omen will encourage the leader.
  not: cōnfirmābat, cōnfirmābunt, ducī

  [S Carmina tua] [P immortālia] [V erunt].
  Deine Gedichte werden unsterblich sein.
  Your poems will be immortal.
  not: erant, erit, immortālēs
5: |
  [O Mōrēs antīquōs] [A semper] [V cōnservābis].
  Du wirst die alten Sitten immer bewahren.
  You will always preserve the ancient customs.
  not: cōnservābās, cōnservābit, mōribus antīquīs

  [A Mox] [S folia] [A in terrā] [V iacēbunt].
  Bald werden die Blätter auf der Erde liegen.
  Soon the leaves will lie on the ground.
  not: iacēbant, iacēbit, foliīs
6: |
  [A Extrā urbem] [O sēdem] [V habēbimus].
  Wir werden außerhalb der Stadt einen Wohnsitz haben.
  We shall have a home outside the city.
  not: habēbāmus, habēbunt, sēdis

  [S Cīvēs] [O templum] [I restituere] [V poterunt].
  Die Bürger werden den Tempel wiederherstellen können.
  The citizens will be able to restore the temple.
  not: poterant, potuērunt, poterit
