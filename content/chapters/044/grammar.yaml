- topic: conjugation
  title: Plusquamperfekt und Futur II Passiv | The pluperfect and future perfect passive
  tables: [abducere plup ind pass, abducere futp pass]
  de: |
    Auch diese beiden Zeiten bildest du im Passiv aus dem **PPP** und einer Form von *esse*. An ihr erkennst du das Tempus:

    - Perfekt, mit dem Präsens: *vocātus sum* – ich bin gerufen worden
    - **Plusquamperfekt**, mit dem Imperfekt: *vocātus eram* – ich war gerufen worden
    - **Futur II**, mit dem Futur I: *vocātus erō* – ich werde gerufen worden sein

    Das PPP richtet sich wieder nach dem Subjekt: *puella vocāta erat*, *puerī vocātī erunt*.

    Das Plusquamperfekt ist **vorzeitig zu einer Vergangenheit**. Es kann auch den Zustand nennen, der damals erreicht war: *Porta clausa erat.* – Das Tor war geschlossen.

    Das Futur II ist **vorzeitig zu einem Futur**. Im Nebensatz übersetzt du es mit Präsens oder Perfekt: *Sī vocātus erō, veniam.* – Wenn ich gerufen werde, werde ich kommen.
  en: |
    These two tenses also form their passive from the **perfect passive participle** and part of *esse*, which tells you the tense:

    - perfect, with the present: *vocātus sum*, I have been called
    - **pluperfect**, with the imperfect: *vocātus eram*, I had been called
    - **future perfect**, with the future: *vocātus erō*, I shall have been called

    As before, the participle agrees with the subject: *puella vocāta erat*, *puerī vocātī erunt*.

    The pluperfect is for what **had been done** before another past event. It can also describe the state that resulted: *Porta clausa erat*, the gate was shut.

    The future perfect is for what **will have been done** before another future event. After "if" and "when", English uses the present or perfect instead: *Sī vocātus erō, veniam*, if I am called, I shall come.
  examples: |
    Māter flēbat, quia fīlia abducta erat.
    Die Mutter weinte, weil ihre Tochter entführt worden war.
    The mother was weeping because her daughter had been carried off.

    Monitī erāmus, tamen in silvam iimus.
    Wir waren gewarnt worden, trotzdem gingen wir in den Wald.
    We had been warned, yet we went into the wood.

    Fīdus ad cēnam vēnit, quamquam invītātus nōn erat.
    Fidus kam zum Essen, obwohl er nicht eingeladen worden war.
    Fidus came to dinner although he had not been invited.

    Sī rogātus erō, respondēbō.
    Wenn ich gefragt werde, werde ich antworten.
    If I am asked, I shall answer.

    Cum(cum-when) flōrēs carptī erunt, āram ōrnābimus.
    Wenn die Blumen gepflückt worden sind, werden wir den Altar schmücken.
    When the flowers have been picked, we shall decorate the altar.
- topic: syntax
  title: Der Infinitiv Perfekt Passiv | The perfect passive infinitive
  tables: [vocare inf]
  de: |
    Der **Infinitiv Perfekt Passiv** besteht aus dem PPP und *esse*: *vocātum esse* – gerufen worden sein.

    Im **AcI** richtet sich das PPP nach dem Subjektsakkusativ. Es steht also selbst im **Akkusativ** und hat dessen Numerus und Genus:

    - *Audiō fūrem captum esse.* – Ich höre, dass der Dieb gefasst worden ist.
    - *Audiō urbem captam esse.* – Ich höre, dass die Stadt erobert worden ist.
    - im Plural: *fūrēs captōs esse*, *urbēs captās esse*, *oppida capta esse*

    Wie der Infinitiv Perfekt Aktiv bezeichnet er die **Vorzeitigkeit**. Nach einem Prädikat der Vergangenheit passt deshalb das Plusquamperfekt: *Audīvī urbem captam esse.* – Ich hörte, dass die Stadt erobert worden war.

    Der Infinitiv Präsens ist dagegen gleichzeitig: *Audiō urbem capī.* – Ich höre, dass die Stadt erobert wird.
  en: |
    The **perfect passive infinitive** is the perfect passive participle with *esse*: *vocātum esse*, to have been called.

    In an **indirect statement** the participle agrees with the accusative subject, so it is **accusative** too, in the same number and gender:

    - *Audiō fūrem captum esse*, I hear that the thief has been caught.
    - *Audiō urbem captam esse*, I hear that the city has been captured.
    - in the plural: *fūrēs captōs esse*, *urbēs captās esse*, *oppida capta esse*

    Like the perfect active infinitive, it shows an **earlier time** than the main verb. After a past main verb, use "had been": *Audīvī urbem captam esse*, I heard that the city had been captured.

    Compare the present infinitive, which shows the same time: *Audiō urbem capī*, I hear that the city is being captured.
  examples: |
    Cōnstat Rōmam ā Rōmulō conditam esse.
    Es ist bekannt, dass Rom von Romulus gegründet worden ist.
    It is well known that Rome was founded by Romulus.

    Gaudēmus catulum inventum esse.
    Wir freuen uns, dass der Welpe gefunden worden ist.
    We are glad that the puppy has been found.

    Lēgātus nūntiāvit hostēs repulsōs esse.
    Der Gesandte meldete, dass die Feinde zurückgeschlagen worden waren.
    The envoy reported that the enemy had been driven back.

    Mārcus negat pōcula ā sē frācta esse.
    Marcus bestreitet, dass die Becher von ihm zerbrochen worden sind.
    Marcus denies that the cups were broken by him.

    Puellae nārrāvērunt sē ā magistrō laudātās esse.
    Die Mädchen erzählten, dass sie vom Lehrer gelobt worden waren.
    The girls said that they had been praised by the teacher.
