- topic: conjugation
  title: Das Futur II | The future perfect tense
  tables: [vetare futp, reducere futp, esse futp]
  de: |
    Das **Futur II** bezeichnet, was in der Zukunft schon abgeschlossen sein wird. Meist steht es im Nebensatz und ist **vorzeitig** zu einem Futur I im Hauptsatz.

    Alle Konjugationen hängen dafür **-erō, -eris, -erit, -erimus, -eritis, -erint** an den **Perfektstamm**:

    - *vocāvī* → *vocāv**erō***
    - *vēnī* → *vēn**erō***
    - *fuī* → *fu**erō***

    Das sieht aus wie das Futur von *esse*; nur die 3. Person Plural endet auf **-erint**.

    Wörtlich heißt *vēnerō* "ich werde gekommen sein". So spricht im Deutschen kaum jemand. Übersetze deshalb mit **Präsens oder Perfekt**: *Cum vēnerō, cēnābimus* – wenn ich komme (gekommen bin), werden wir essen.

    Unterscheide *vēnērunt* (Perfekt), *vēnerant* (Plusquamperfekt) und *vēnerint* (Futur II).
  en: |
    The **future perfect** describes what will already be complete at some point in the future. It mostly appears in a subordinate clause, for an action that comes before a main verb in the future.

    All conjugations add **-erō, -eris, -erit, -erimus, -eritis, -erint** to the **perfect stem**:

    - *vocāvī* → *vocāv**erō***
    - *vēnī* → *vēn**erō***
    - *fuī* → *fu**erō***

    The endings look like the future of *esse*, except for the third person plural, **-erint**.

    Literally *vēnerō* means "I shall have come". After "if", "when" and "until", however, English uses the **present or perfect**: *Cum vēnerō, cēnābimus*, when I come (have come), we shall have dinner.

    Keep *vēnērunt* (perfect), *vēnerant* (pluperfect) and *vēnerint* (future perfect) apart.
  examples: |
    Cum(cum-when) epistulam scrīpserō, tēcum lūdam.
    Wenn ich den Brief geschrieben habe, werde ich mit dir spielen.
    When I have written the letter, I shall play with you.

    Hīc manēbimus, dōnec redieritis.
    Wir werden hier bleiben, bis ihr zurückgekehrt seid.
    We shall stay here until you have returned.

    Simulatque hospitēs vēnerint, cēnābimus.
    Sobald die Gäste gekommen sind, werden wir essen.
    As soon as the guests have come, we shall have dinner.

    Cum(cum-when) Rōmam pervēnerimus, Capitōlium vidēbimus.
    Wenn wir nach Rom gelangt sind, werden wir das Kapitol sehen.
    When we reach Rome, we shall see the Capitol.

    Fīdus nōn dormiet, dōnec os invēnerit.
    Fidus wird nicht schlafen, bis er den Knochen gefunden hat.
    Fidus will not sleep until he has found the bone.
- topic: syntax
  title: Reale Bedingungssätze | Open conditions
  de: |
    Ein **Bedingungssatz** (Konditionalsatz) nennt die Voraussetzung, unter der der Hauptsatz gilt. Ihn leiten ein:

    - *sī* – wenn, falls
    - *nisi* – wenn nicht
    - *sīn* – wenn aber; es bringt nach einer ersten Bedingung die Gegenmöglichkeit

    Steht der Indikativ, so lässt der Sprecher offen, ob die Bedingung zutrifft. Er sagt nur: Wenn das eine stimmt, stimmt auch das andere. Diesen Fall nennt man **Realis** oder Indefinitus. Er kommt in allen Zeiten vor, und im Hauptsatz kann auch ein Imperativ stehen.

    Geht es um die Zukunft, ist das Lateinische genauer als das Deutsche. Das **Futur I** steht, wenn beides gleichzeitig geschieht: *Sī poterō, veniam*. Das **Futur II** steht, wenn die Bedingung zuerst erfüllt sein muss: *Sī mē vocāveris, veniam*. Im Deutschen reicht im Wenn-Satz beide Male das Präsens.
  en: |
    A **conditional clause** states the condition on which the main clause depends. It begins with one of these:

    - *sī*, if
    - *nisi*, unless, if not
    - *sīn*, but if; it brings in the alternative to a first condition

    With the indicative, the speaker does not say whether the condition is met, only that if one thing is true, so is the other. This is an **open condition**. It can be in any tense, and the main clause may be a command.

    For the future, English hides the tense: in "if you call me, I shall come", the calling has not happened yet. Latin shows this **hidden future**. It uses the **future** when both things happen together: *Sī poterō, veniam*. It uses the **future perfect** when the condition must be met first: *Sī mē vocāveris, veniam*. Translate both with a present tense after "if".
  examples: |
    Sī Fīdus tacet, aut dormit aut edit.
    Wenn Fidus still ist, schläft er entweder oder er frisst.
    If Fidus is quiet, he is either sleeping or eating.

    Sī hoc dīxistī, errāvistī.
    Wenn du das gesagt hast, hast du dich geirrt.
    If you said this, you were mistaken.

    Sī aeger es, domī manē!
    Wenn du krank bist, bleib zu Hause!
    If you are ill, stay at home!

    Sī poterō, tē adiuvābō.
    Wenn ich kann, werde ich dir helfen.
    If I can, I shall help you.

    Nisi cucurreris, nāvis sine(sine) tē abībit.
    Wenn du nicht rennst, wird das Schiff ohne dich abfahren.
    Unless you run, the ship will leave without you.

    Sī mānserimus, perībimus; sīn fūgerimus, salvī erimus.
    Wenn wir bleiben, werden wir umkommen; wenn wir aber fliehen, werden wir gerettet sein.
    If we stay, we shall perish; but if we flee, we shall be safe.
