- topic: syntax
  title: Das Participium coniunctum | Perfect participle phrases
  tables: [damnare perf ptcp]
  de: |
    Das **PPP** kann auch ohne *esse* stehen. Als **Participium coniunctum** (PC, "verbundenes Partizip") gehört es zu einem **Bezugswort** im Satz und stimmt mit ihm in Kasus, Numerus und Genus überein (**KNG**). Was zum Partizip gehört, steht meist wie in einer Klammer zwischen beiden.

    Das PPP ist **passiv** und **vorzeitig**: Seine Handlung liegt vor der des Prädikats.

    *Fūr ā mīlitibus comprehēnsus tacuit* kannst du so übersetzen:

    - **wörtlich**: Der von den Soldaten ergriffene Dieb schwieg.
    - **Relativsatz**: Der Dieb, der von den Soldaten ergriffen worden war, schwieg.
    - **Adverbialsatz**: Nachdem der Dieb von den Soldaten ergriffen worden war, schwieg er.
    - **Beiordnung**: Der Dieb wurde von den Soldaten ergriffen und schwieg dann.

    Das Bezugswort kann in jedem Kasus stehen. Ist es Objekt, klingt im Deutschen oft das Aktiv besser: *Mīlitēs fūrem comprehēnsum vīnxērunt* – die Soldaten ergriffen den Dieb und fesselten ihn.

    Suche zuerst das Bezugswort, übersetze dann den Satz ohne die Partizipgruppe und füge sie zuletzt ein.
  en: |
    The **perfect passive participle** can stand without *esse*. It then describes a noun or pronoun and **agrees** with it in case, number and gender. Words that go with the participle are usually sandwiched between the two. Such a **participle phrase** is also called a participium coniunctum.

    This participle is **passive**, and its action happens **before** that of the main verb. *Comprehēnsus* means "having been seized", never "having seized".

    Start from that literal meaning, then find natural English. *Fūr ā mīlitibus comprehēnsus tacuit* can be:

    - Seized by the soldiers, the thief was silent.
    - The thief, **who** had been seized by the soldiers, was silent.
    - **After** he had been seized by the soldiers, the thief was silent.
    - The thief was seized by the soldiers **and** was silent.

    The noun can be in any case, so check the participle's ending. When it agrees with the object, English often prefers two active verbs: *Mīlitēs fūrem comprehēnsum vīnxērunt*, the soldiers seized the thief and tied him up.
  examples: |
    Fīdus ā Mārcō vocātus statim venit.
    Von Marcus gerufen, kommt Fidus sofort.
    Called by Marcus, Fidus comes at once.

    Urbs ā Rōmulō condita Rōma appellātur.
    Die Stadt, die von Romulus gegründet worden ist, wird Rom genannt.
    The city that was founded by Romulus is called Rome.

    Captīvī vinculīs līberātī domum rediērunt.
    Nachdem die Gefangenen von den Fesseln befreit worden waren, kehrten sie nach Hause zurück.
    After the prisoners had been freed from their bonds, they returned home.

    Iūlia rosās in hortō carptās mātrī dōnat.
    Julia pflückt im Garten Rosen und schenkt sie ihrer Mutter.
    Julia picks roses in the garden and gives them to her mother.

    Medicus mīlitī graviter vulnerātō aquam dedit.
    Der Arzt gab dem schwer verwundeten Soldaten Wasser.
    The doctor gave water to the seriously wounded soldier.

    Incolae oppidī ab hostibus obsessī auxilium exspectābant.
    Die Einwohner der von den Feinden belagerten Stadt warteten auf Hilfe.
    The inhabitants of the town besieged by the enemy were waiting for help.
