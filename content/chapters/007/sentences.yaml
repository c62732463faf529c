1: |
  [S Ancilla] [G dominae] [V labōrat].
  Die Sklavin der Herrin arbeitet.
  The slave woman of the mistress is working.
  not: dominam, dominārum, labōrant

  [O Cēnam] [G familiae] [V parāmus].
  Wir bereiten das Abendessen der Familie zu.
  We are preparing the family's dinner.
  not: familiā, familiārum, cēnae
2: |
  [S Cibī coquī] [O familiam] [V dēlectant].
  Die Speisen des Kochs erfreuen die Familie.
  The dishes of the cook delight the family.
  not: cibī coquōrum, familiae, dēlectat

  [A Tandem] [O pōcula] [G virōrum] [V portās].
  Endlich bringst du die Becher der Männer.
  At last you are bringing the men's cups.
  not: virī, virōs, pōculōrum
3: |
  [S Catulus] [A ante portam hortī] [V sedet].
  Der Welpe sitzt vor dem Tor des Gartens.
  The puppy is sitting in front of the gate of the garden.
  not: ante portam hortōrum, catulī, sedent

  [A Subitō] [O oculōs] [G lupī] [V videō].
  Plötzlich sehe ich die Augen eines Wolfes.
  Suddenly I see the eyes of a wolf.
  not: lupōrum, lupum, oculī
4: |
  [S Vīnum] [A saepe] [P causa īrae] [V est].
  Wein ist oft die Ursache des Zorns.
  Wine is often the cause of anger.
  not: causam īrae, vīnī, sunt

  [O Īram] [G nautārum] [V nōn timēmus].
  Wir fürchten den Zorn der Seeleute nicht.
  We do not fear the anger of the sailors.
  not: nautae, nautīs, īrae
