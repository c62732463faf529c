- topic: syntax
  title: Rückblick auf Capua | Looking back on Capua
  tables: [aspicere pres ptcp, convertere perf ptcp, velle pres, nolle pres, malle pres]
  de: |
    Medusa wartet! Damit du nicht versteinerst, stelle jedem Partizip drei Fragen.

    **Welches Partizip ist es?** Das PPA (*vincēns, vincentis*) ist aktiv und gleichzeitig, das PPP (*victus*) passiv und vorzeitig.

    **Wozu gehört es?**

    - Als **Participium coniunctum** richtet es sich in KNG nach einem Satzglied: *Perseus Medūsam dormientem videt* – Perseus sieht die schlafende Medusa.
    - Im **Ablativus absolutus** steht es mit einem eigenen Nomen im Ablativ: *Medūsā dormiente* – während Medusa schläft; *Medūsā victā* – nachdem Medusa besiegt worden ist.
    - Der **nominale Abl. abs.** kommt ohne Partizip aus: *Minervā duce* – unter Minervas Führung.

    **Welche Sinnrichtung passt?** Probiere "während" oder "nachdem", "weil" und "obwohl". Ein *tamen* spricht für "obwohl".

    Dazu kommen *velle*, *nōlle* und *mālle*: *vult* (er will), *nōn vult* (er will nicht), *māvult* (er will lieber). Mit *nōlī* oder *nōlīte* und dem Infinitiv sprichst du ein Verbot aus: *Nōlī Medūsam aspicere!* – Sieh Medusa nicht an!
  en: |
    Medusa is waiting! So that you do not turn to stone, ask three questions about every participle.

    **Which participle is it?** The present participle (*vincēns, vincentis*) is active and happens at the same time as the main verb. The perfect participle (*victus*) is passive and happens before it.

    **What does it go with?**

    - It may **agree** with the subject, the object or another noun: *Perseus Medūsam dormientem videt*, Perseus sees Medusa sleeping.
    - In an **ablative absolute** it has its own noun in the ablative: *Medūsā dormiente*, while Medusa is sleeping; *Medūsā victā*, after Medusa has been defeated.
    - Some ablative absolutes need no participle: *Minervā duce*, with Minerva as guide.

    **Which link fits?** Try "while" or "after", "because" and "although". A *tamen* points to "although".

    You also know *velle*, *nōlle* and *mālle*: *vult* (he wants), *nōn vult* (he does not want), *māvult* (he prefers). *Nōlī* or *nōlīte* with an infinitive gives a negative command: *Nōlī Medūsam aspicere!* Don't look at Medusa!
  examples: |
    Perseus ā rēge missus mōnstrum quaerēbat.
    Vom König geschickt, suchte Perseus das Ungeheuer.
    Sent by the king, Perseus was searching for the monster.

    Dea adulēscentī auxilium petentī scūtum dedit.
    Die Göttin gab dem jungen Mann, der um Hilfe bat, einen Schild.
    The goddess gave a shield to the young man, who was asking for help.

    Mercuriō duce Perseus viam invēnit.
    Unter Merkurs Führung fand Perseus den Weg.
    With Mercury as his guide, Perseus found the way.

    Sorōribus dormientibus nēmō spēluncam cūstōdiēbat.
    Während die Schwestern schliefen, bewachte niemand die Höhle.
    While the sisters were sleeping, nobody was guarding the cave.

    Medūsā victā Perseus domum redīre voluit.
    Nachdem Perseus Medusa besiegt hatte, wollte er nach Hause zurückkehren.
    After defeating Medusa, Perseus wanted to return home.

    Nōlīte oculōs aperīre, sī vīvere vultis!
    Öffnet die Augen nicht, wenn ihr leben wollt!
    Do not open your eyes if you want to live!
