- topic: conjugation
  title: Das Verb ferre | The verb ferre
  tables: [ferre pres, ferre pres pass, ferre fut, ferre perf]
  de: |
    *Ferre* (tragen, bringen, ertragen) hat drei ganz verschiedene Stämme: *ferō, tulī, lātum*.

    Im Präsensstamm geht es nach der konsonantischen Konjugation. In einigen Formen **fehlt** aber vor r, s und t der **Bindevokal**:

    - Präsens Aktiv: *fers*, *fert*, *fertis*
    - Präsens Passiv: *ferris*, *fertur*
    - Infinitive: *ferre*, im Passiv *ferrī*
    - Imperative: *fer!* und *ferte!*

    Der endungslose Imperativ *fer* gehört in eine Reihe mit *dīc*, *dūc* und *fac*.

    Imperfekt (*ferēbam*) und Futur I (*feram, ferēs, feret*) sind regelmäßig, ebenso alle Formen der beiden anderen Stämme: *tulit*, *tulerat*, *lātus est*. Achte auf das e: *fert* heißt "er trägt", *feret* "er wird tragen".

    Merke dir die Wendungen *auxilium ferre* (Hilfe bringen) und *graviter ferre* (sich über etwas ärgern).
  en: |
    *Ferre* (carry, bring, bear) has three quite different stems: *ferō, tulī, lātum*.

    On its present stem it follows the third conjugation, but in a few forms the **vowel is missing** before r, s and t:

    - present active: *fers*, *fert*, *fertis*
    - present passive: *ferris*, *fertur*
    - infinitives: *ferre*, and passive *ferrī*
    - imperatives: *fer!* and *ferte!*

    Learn the four short imperatives together: *dīc*, *dūc*, *fac*, *fer*.

    The imperfect (*ferēbam*) and the future (*feram, ferēs, feret*) are regular, and so is everything made from the other two stems: *tulit*, *tulerat*, *lātus est*. Watch the e: *fert* is "he carries", but *feret* is "he will carry".

    Two useful phrases are *auxilium ferre*, to bring help, and *graviter ferre*, to be annoyed at something.
  examples: |
    "Quid fers, Dāve?" "Pōma ferō(ferre)."
    "Was trägst du, Davus?" "Ich trage Obst."
    "What are you carrying, Davus?" "I am carrying fruit."

    Ferte nōbīs auxilium, amīcī!
    Bringt uns Hilfe, Freunde!
    Bring us help, friends!

    Catulus fessus ā Iūliā domum fertur.
    Der müde Welpe wird von Julia nach Hause getragen.
    The tired puppy is being carried home by Julia.

    Hodiē ego onus tulī, crās tū ferēs.
    Heute habe ich die Last getragen, morgen wirst du sie tragen.
    Today I have carried the load; tomorrow you will carry it.

    Dōna in templum lāta(ferre) sunt.
    Die Geschenke wurden in den Tempel getragen.
    The gifts were carried into the temple.
- topic: conjugation
  title: Die Komposita von ferre | The compounds of ferre
  tables: [auferre pres, auferre perf]
  de: |
    Die **Komposita** werden wie *ferre* konjugiert. Bei *dēferre*, *perferre*, *praeferre*, *prōferre* und *trānsferre* bleibt die Vorsilbe immer gleich. Bei den folgenden verändert sie sich; lerne deshalb ihre Stammformen genau:

    - *afferō, attulī, allātum* (ad-: herbei)
    - *auferō, abstulī, ablātum* (ab-: weg)
    - *cōnferō, contulī, collātum* (con-: zusammen)
    - *differō, distulī, dīlātum* (dis-: auseinander)
    - *efferō, extulī, ēlātum* (ex-: hinaus)
    - *īnferō, intulī, illātum* (in-: hinein)
    - *offerō, obtulī, oblātum* (ob-: entgegen)
    - *referō, rettulī, relātum* (re-: zurück)

    Die Person, der man etwas bringt, anbietet oder wegnimmt, steht meist im **Dativ**.

    Häufige Wendungen sind *sē cōnferre* (sich begeben), *bellum īnferre* mit Dativ (mit jemandem Krieg anfangen) und *grātiam referre* (sich dankbar erweisen).
  en: |
    The **compounds** are conjugated like *ferre*. In *dēferre*, *perferre*, *praeferre*, *prōferre* and *trānsferre* the prefix always stays the same. In the following verbs it changes, so learn their principal parts carefully:

    - *afferō, attulī, allātum* (ad-, to)
    - *auferō, abstulī, ablātum* (ab-, away)
    - *cōnferō, contulī, collātum* (con-, together)
    - *differō, distulī, dīlātum* (dis-, apart)
    - *efferō, extulī, ēlātum* (ex-, out)
    - *īnferō, intulī, illātum* (in-, into)
    - *offerō, obtulī, oblātum* (ob-, towards)
    - *referō, rettulī, relātum* (re-, back)

    English has often borrowed two of the stems: transfer and translate, refer and relate.

    The person to whom you bring or offer something, or from whom you take it, is usually in the **dative**.

    Common phrases are *sē cōnferre*, to make one's way; *bellum īnferre* with the dative, to make war on; and *grātiam referre*, to return a favour.
  examples: |
    Nūntius tibi epistulam attulit.
    Der Bote hat dir einen Brief gebracht.
    The messenger has brought you a letter.

    Pecūnia mercātōrī ablāta est.
    Dem Kaufmann ist das Geld weggenommen worden.
    The money has been taken away from the merchant.

    Aestāte senātōrēs sē in vīllās suās cōnferunt.
    Im Sommer begeben sich die Senatoren in ihre Landhäuser.
    In summer the senators make their way to their country houses.

    Hannibal Rōmānīs bellum intulit.
    Hannibal fing mit den Römern Krieg an.
    Hannibal made war on the Romans.

    Mūs leōnī grātiam rettulit.
    Die Maus erwies sich dem Löwen dankbar.
    The mouse returned the lion's favour.
