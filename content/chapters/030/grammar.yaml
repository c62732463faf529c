- topic: syntax
  title: Der relative Satzanschluss | The connecting relative
  de: |
    Im Lateinischen kann ein Relativpronomen auch einen **neuen Satz** eröffnen. Es leitet dann keinen Relativsatz ein, sondern knüpft eng an den vorigen Satz an. Das nennt man **relativen Satzanschluss**.

    Übersetze das Pronomen mit "dieser, diese, dieses" oder "er, sie, es". Manchmal passt dazu ein "und" oder "aber": *Nūntius vēnit. Quem rēx interrogāvit.* – Ein Bote kam. **Diesen** befragte der König.

    Numerus und Genus zeigen dir das Bezugswort im vorigen Satz. Die Neutra *quod* und *quae* können auch dessen ganzen Inhalt aufnehmen und heißen dann "dies" oder "das".

    Das Pronomen steht sogar vor einer Subjunktion. Im Deutschen beginnst du mit der Subjunktion: *Quae ubi audīvit* – Sobald er das hörte.

    Merke dir als feste Anschlüsse *quārē* (deshalb) und *quā dē causā* (aus diesem Grund).
  en: |
    A Latin relative pronoun can also open a **new sentence**. It then starts no relative clause, but ties the sentence closely to the one before. This is the **connecting relative**.

    Do not translate it as "who" or "which". Use "he, she, it, they" or "this, these", adding "and" or "but" if it helps: *Nūntius vēnit. Quem rēx interrogāvit.* A messenger came. The king questioned **him**.

    Its gender and number point you to the antecedent in the previous sentence. The neuters *quod* and *quae* can also pick up that whole sentence, and then mean "this" or "these things".

    The pronoun even stands in front of a conjunction. In English, start with the conjunction: *Quae ubi audīvit*, when he heard this.

    Learn two common links: *quārē* (therefore) and *quā dē causā* (for this reason).
  examples: |
    Iūlia Fīdum vocat. Quī statim venit.
    Julia ruft Fidus. Dieser kommt sofort.
    Julia calls Fidus. He comes at once.

    Graecī equum relīquērunt. Quem(qui) Trōiānī in urbem trāxērunt.
    Die Griechen ließen ein Pferd zurück. Dieses zogen die Trojaner in die Stadt.
    The Greeks left a horse behind. The Trojans dragged it into the city.

    Amīcī advēnērunt. Quibus māter cēnam parāvit.
    Die Freunde kamen an. Die Mutter bereitete ihnen ein Essen zu.
    The friends arrived. Mother prepared a meal for them.

    Fīdus lātrāvit. Quod(qui) ubi(ubi-when) fūr audīvit, fūgit.
    Fidus bellte. Sobald der Dieb das hörte, floh er.
    Fidus barked. As soon as the thief heard this, he fled.

    Quīntus aeger est. Quā dē causā hodiē nōn natat.
    Quintus ist krank. Aus diesem Grund schwimmt er heute nicht.
    Quintus is ill. For this reason he is not swimming today.
- topic: declension
  title: Das Fragepronomen | The interrogative pronoun
  tables: [quis]
  de: |
    *Quis?* (wer?) und *quid?* (was?) kennst du schon. Die übrigen Formen dieses **Interrogativpronomens** lauten wie beim Relativpronomen:

    - *cuius?* – wessen?
    - *cui?* – wem?
    - *quem?* – wen?
    - *ā quō?* – von wem?, *quōcum?* – mit wem?

    *Quis* fragt nach Männern und Frauen und steht meist allein, also **substantivisch**. Zusammen mit einem Substantiv, also **adjektivisch**, fragst du mit *quī, quae, quod* (welcher, welche, welches). Dabei gilt die KNG-Kongruenz: *Quod animal?* – Welches Tier?

    Nach der Beschaffenheit fragt *quālis?* (was für ein?); die Antwort gibt *tālis* (solch ein). Beide gehören zur 3. Deklination. Die Form auf *-is* gilt für Maskulinum und Femininum, das Neutrum endet auf *-e*: *tālis vir, tāle mūnus*.
  en: |
    You already know *quis?* (who?) and *quid?* (what?). The other forms of this **interrogative pronoun** are the same as those of the relative pronoun:

    - *quem?* whom?
    - *cuius?* whose?
    - *cui?* to whom?
    - *ā quō?* from whom?, *quōcum?* with whom?

    *Quis* asks about men and women alike and usually stands on its own. To ask "which?" or "what?" with a noun, use the **interrogative adjective** *quī, quae, quod*. It agrees with its noun in case, number and gender: *Quod animal?* Which animal?

    *Quālis?* asks "what kind of?", and *tālis* (such) answers it. Both have third-declension endings. The form in *-is* is masculine and feminine, and the neuter ends in *-e*: *tālis vir, tāle mūnus*.
  examples: |
    Cuius(quis) catulus in hortō lātrat?
    Wessen Welpe bellt im Garten?
    Whose puppy is barking in the garden?

    Cui(quis) Paris mālum aureum dedit?
    Wem gab Paris den goldenen Apfel?
    To whom did Paris give the golden apple?

    Quem(quis) in forō vīdistī?
    Wen hast du auf dem Forum gesehen?
    Whom did you see in the forum?

    Quōcum(quis) Iūlia lūdit?
    Mit wem spielt Julia?
    With whom is Julia playing?

    In quā urbe habitās?
    In welcher Stadt wohnst du?
    In which city do you live?

    Quāle carmen cantātis?
    Was für ein Lied singt ihr?
    What kind of song are you singing?
