- topic: declension
  title: Der Akkusativ | The accusative
  tables: [rosa, equus]
  de: |
    Der **Akkusativ** antwortet auf die Frage "Wen oder was?". Er ist der Kasus des **Objekts**:

    - a-Deklination: *ros**am***, Plural *ros**ās***
    - o-Deklination: *equ**um***, Plural *equ**ōs***

    Wer wen sieht, verrät allein die **Endung**, nicht die Stellung im Satz. *Puella servum videt* und *Servum puella videt* heißen beide: Das Mädchen sieht den Sklaven. In *Puellam servus videt* dagegen sieht der Sklave das Mädchen.

    Der Akkusativ steht auch nach den **Präpositionen** *ad* (zu, bei), *per* (durch) und *in*, wenn du "Wohin?" fragst: *in vīllam* – in das Landhaus. Präposition und Nomen bilden zusammen ein Satzglied, die **adverbiale Bestimmung**.
  en: |
    The **accusative** is the case of the **direct object**, the person or thing that an action is done to:

    - first declension: *ros**am***, plural *ros**ās***
    - second declension: *equ**um***, plural *equ**ōs***

    English shows who sees whom by word order. Latin shows it by **endings**. *Puella servum videt* and *Servum puella videt* both mean "the girl sees the slave", but *Puellam servus videt* means "the slave sees the girl". So read the ending before you translate.

    The accusative also follows the **prepositions** *ad* (to, at), *per* (through) and *in* when it means "into" or "onto": *in vīllam*, into the country house. Such a phrase is an **adverbial**: it says where the action leads.
  examples: |
    Iūlia amīcam salūtat.
    Julia grüßt ihre Freundin.
    Julia greets her friend.

    Iūliam amīca salūtat.
    Die Freundin grüßt Julia.
    The friend greets Julia.

    Dominus equōs habet.
    Der Herr hat Pferde.
    The master has horses.

    Fēminae rosās in vīllam portant.
    Die Frauen tragen Rosen in das Landhaus.
    The women carry roses into the country house.

    Fīdus per portam ad Mārcum properat.
    Fidus eilt durch das Tor zu Marcus.
    Fidus hurries through the gate to Marcus.
