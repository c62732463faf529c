- topic: syntax
  title: Rückblick auf Rom | Looking back on Rome
  de: |
    Du bist in Rom, und nur Catilina steht dir noch im Weg! Zerlege jede **Periode**: Prädikate markieren, Nebensätze und Konstruktionen einklammern, mit dem Hauptsatz beginnen.

    Rechne mit den Eigenheiten der Autoren:

    - **Historisches Präsens** und **historischer Infinitiv** erzählen Vergangenes: *Cōnsul surgit; omnēs tacēre.* – Der Konsul stand auf; alle schwiegen.
    - Formen von *esse* können **fehlen**: *Dīxit sē abitūrum.*
    - Im **verschränkten Relativsatz** gehört das Pronomen oft zu einem AcI: *vir, quem hostem esse scīmus* – der Mann, der, wie wir wissen, ein Feind ist.
    - **Doppelfragen** haben *utrum … an* oder *-ne … an*.
    - **Vergleiche** erkennst du an *tam … quam*, *tot … quot* oder *aequē ac*; *quasi* mit Konjunktiv heißt "als ob".
    - Beim **Datum** zählst du von Kalenden, Nonen oder Iden rückwärts, Anfangs- und Endtag eingeschlossen.

    Achte in einer Rede auf **Stilmittel** wie Anapher, Trikolon und Antithese und frage nach ihrer Wirkung.
  en: |
    You have reached Rome, and only Catiline stands in your way! Take each **long sentence** apart: mark the verbs, bracket the clauses and constructions, and start with the main clause.

    Be ready for the authors' habits:

    - The **historic present** and **historic infinitive** narrate the past: *Cōnsul surgit; omnēs tacēre.* The consul rose; all were silent.
    - Parts of *esse* may be **left out**: *Dīxit sē abitūrum.*
    - In an **interlaced relative clause** the pronoun often belongs to an indirect statement: *vir, quem hostem esse scīmus*, the man who we know is an enemy.
    - **Double questions** have *utrum … an* or *-ne … an*.
    - **Comparisons** use pairs such as *tam … quam*, *tot … quot* and *aequē ac*; *quasi* with the subjunctive means "as if".
    - For a **date**, count backwards from the Kalends, Nones or Ides, including both ends.

    In a speech, look for **figures** such as anaphora, tricolon and antithesis, and ask what they achieve.
  examples: |
    Cicerō, cum(cum-when) ea, quae(qui) coniūrātī(coniurati) parābant, comperisset, cūstōdibus dispositīs senātum convocat.
    Als Cicero erfahren hatte, was die Verschwörer vorbereiteten, stellte er Wachen auf und berief den Senat ein.
    When Cicero had found out what the conspirators were preparing, he posted guards and summoned the senate.

    Catilīna, quem(qui) omnēs hostem esse sciēbant, in senātū sedēbat.
    Catilina, von dem alle wussten, dass er ein Feind war, saß im Senat.
    Catiline, who everyone knew was an enemy, was sitting in the senate.

    Tum cīvēs timēre, portās(porta) claudere, urbem iam captam putāre.
    Da fürchteten sich die Bürger, schlossen die Tore und glaubten, die Stadt sei schon erobert.
    Then the citizens were afraid, shut the gates and thought that the city had already been taken.

    Utrum(utrum) Kalendīs an Īdibus Novembribus proficīscēris?
    Wirst du am 1. oder am 13. November aufbrechen?
    Will you set out on 1 or on 13 November?

    Tot testēs habēmus, quot tū sociōs.
    Wir haben so viele Zeugen wie du Gefährten.
    We have as many witnesses as you have allies.

    Fīdus per forum vādit, quasi ipse Rōmam servāverit.
    Fidus schreitet über das Forum, als ob er selbst Rom gerettet hätte.
    Fidus strides through the forum as if he had saved Rome himself.
