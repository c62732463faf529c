- topic: conjugation
  title: Das Futur I auf -am | The future in -am
  tables: [expellere fut, conicere fut, audire fut]
  de: |
    Die **konsonantische Konjugation** (auch mit i-Erweiterung) und die **i-Konjugation** bilden das Futur I ohne -b-. Ihr Tempuszeichen ist **-e-**, nur in der 1. Person Singular **-a-**. Die Formen enden also auf **-am, -ēs, -et, -ēmus, -ētis, -ent**:

    - *mittō* → *mitt**am***, *mitt**ēs*** (ich werde, du wirst schicken)
    - *capiō* → *capi**am***, *capi**ēs***
    - *audiō* → *audi**am***, *audi**ēs***

    Geh von der 1. Person Präsens aus und ersetze das -ō; so bleibt das i von *capiō* und *audiō* von selbst erhalten.

    Jetzt musst du wissen, zu welcher Konjugation ein Verb gehört. *Monet* kommt von *monēre* und ist Präsens: er mahnt. *Mittet* kommt von *mittere* und ist Futur: er wird schicken. Das Präsens dazu heißt *mittit*.

    Merke: In der a- und e-Konjugation steht -bō, -bi-, -bu-, in den anderen einmal a und fünfmal e.
  en: |
    Verbs of the **third, mixed and fourth conjugations** form their future without -b-. Their endings are **-am, -ēs, -et, -ēmus, -ētis, -ent**, with one a and then five e's:

    - *mittō* → *mitt**am***, *mitt**ēs*** (I shall send, you will send)
    - *capiō* → *capi**am***, *capi**ēs***
    - *audiō* → *audi**am***, *audi**ēs***

    Start from the first person of the present and replace its -ō. That way the i of *capiō* and *audiō* stays where it belongs.

    It now matters a great deal which conjugation a verb belongs to. *Monet* comes from *monēre*, second conjugation, so it is present: he warns. *Mittet* comes from *mittere*, third conjugation, so it is future: he will send. Its present is *mittit*. When in doubt, think of the verb's principal parts.
  examples: |
    Crās tibi epistulam mittam.
    Morgen werde ich dir einen Brief schicken.
    Tomorrow I shall send you a letter.

    Nunc Mārcus discit, posteā lūdet.
    Jetzt lernt Marcus, später wird er spielen.
    Now Marcus is learning; later he will play.

    Quid crās faciētis?
    Was werdet ihr morgen tun?
    What will you do tomorrow?

    Hospitēs mox venient.
    Die Gäste werden bald kommen.
    The guests will come soon.

    Fīdus carnem videt et mox rapiet.
    Fidus sieht das Fleisch und wird es bald rauben.
    Fidus sees the meat and will soon snatch it.

    Fortiter pugnābimus et vincēmus.
    Wir werden tapfer kämpfen und siegen.
    We shall fight bravely and we shall win.
