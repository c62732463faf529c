- topic: conjugation
  title: Das Supinum | The supine
  tables: [rogare supine, dicere supine]
  de: |
    Das **Supinum** ist ein altes Verbalsubstantiv mit nur zwei Formen. Es hat denselben Stamm wie das PPP und richtet sich nach keinem Bezugswort.

    Das **Supinum I** auf *-um* nennt nach Verben der Bewegung wie *īre*, *venīre* und *mittere* den **Zweck**. Es kann ein Objekt haben:

    - *Dormītum eō.* – Ich gehe schlafen.
    - *Veniunt pācem petītum.* – Sie kommen, um Frieden zu erbitten.

    Das **Supinum II** auf *-ū* steht nach Adjektiven wie *facilis*, *mīrābilis* und *incrēdibilis* sowie nach *fās* und *nefās*. Gebräuchlich ist es nur von wenigen Verben: *facile dictū* – leicht zu sagen; ebenso *factū*, *audītū*, *vīsū*, *cognitū*.

    Mit *īrī* bildet das Supinum I den seltenen **Infinitiv Futur Passiv**: *Putō urbem captum īrī* – ich glaube, dass die Stadt erobert werden wird.
  en: |
    The **supine** is an old verbal noun with only two forms. You already know one as the fourth principal part. It never agrees with another word.

    The **supine in** *-um* expresses **purpose** after verbs of motion such as *īre*, *venīre* and *mittere*. It can take an object:

    - *Dormītum eō.* I am going off to sleep.
    - *Veniunt pācem petītum.* They come to ask for peace.

    The **supine in** *-ū* follows adjectives such as *facilis*, *mīrābilis* and *incrēdibilis*, and also *fās* and *nefās*. Only a few verbs commonly have it: *facile dictū*, easy to say; likewise *factū*, *audītū*, *vīsū*, *cognitū*.

    With *īrī*, the supine in *-um* forms the rare **future passive infinitive**: *Putō urbem captum īrī*, I think that the city will be captured.
  examples: |
    Puerī in campum lūsum(supine) eunt.
    Die Jungen gehen zum Spielen auf das Feld.
    The boys are going to the field to play.

    Gallī lēgātōs mīsērunt auxilium rogātum(supine).
    Die Gallier schickten Gesandte, um Hilfe zu erbitten.
    The Gauls sent envoys to ask for help.

    Hoc facile(facilis) est dictū, sed difficile factū.
    Das ist leicht zu sagen, aber schwer zu tun.
    This is easy to say, but difficult to do.

    Dracō horribilis vīsū(videre) erat.
    Der Drache war schrecklich anzusehen.
    The dragon was horrible to look at.

    Spērō fūrēs captum īrī.
    Ich hoffe, dass die Diebe gefasst werden.
    I hope that the thieves will be caught.
- topic: conjugation
  title: Der Imperativ II | The future imperative
  tables: [servare fut imp act, solvere fut imp act, esse fut imp]
  de: |
    Der **Imperativ II** (Imperativ Futur) befiehlt, was künftig oder immer gelten soll. Du findest ihn in Gesetzen, Testamenten und Lebensregeln. Übersetze mit "sollen".

    - *-tō*, 2. und 3. Person Singular: *servātō* – du sollst bewahren, er soll bewahren
    - *-tōte*, 2. Person Plural: *servātōte* – ihr sollt bewahren
    - *-ntō*, 3. Person Plural: *servantō* – sie sollen bewahren

    Die Bindevokale sind dieselben wie im Präsens: *solvitō*, *solvuntō*. *Esse* bildet *estō*, *estōte*, *suntō*; *īre* bildet *ītō*, *ītōte*, *euntō*. Verneint wird mit *nē*.

    Bei *scīre* und *meminisse* ist dies der gewöhnliche Imperativ: *scītō* – wisse! *Mementō* – denk daran!

    Vorsicht: *servātō* kann auch Dativ oder Ablativ des PPP sein.
  en: |
    The **future imperative** gives an order for the future or for all time. You will meet it in laws, wills and rules for life. Translate it with "shall" or as an ordinary command.

    - *-tō*, second and third person singular: *servātō*, you shall keep, he shall keep
    - *-tōte*, second person plural: *servātōte*, you shall keep
    - *-ntō*, third person plural: *servantō*, they shall keep

    The linking vowels are those of the present: *solvitō*, *solvuntō*. *Esse* has *estō*, *estōte*, *suntō*, and *īre* has *ītō*, *ītōte*, *euntō*. The negative is *nē*.

    For *scīre* and *meminisse* this is the normal imperative: *scītō*, know! *Mementō*, remember!

    Take care: *servātō* can also be the dative or ablative of the perfect participle.
  examples: |
    Cum(cum-when) Rōmam vēneris, ad mē scrībitō!
    Wenn du nach Rom gekommen bist, sollst du mir schreiben!
    When you have come to Rome, write to me!

    Cīvēs lēgibus pārentō!
    Die Bürger sollen den Gesetzen gehorchen!
    The citizens shall obey the laws!

    Iūdex iūstus estō!
    Der Richter soll gerecht sein!
    The judge shall be just!

    Canis(canis) in lectō(lectus) nē dormītō(imp)!
    Der Hund soll nicht im Bett schlafen!
    The dog shall not sleep in the bed!

    Mementōte iānuam claudere!
    Denkt daran, die Tür zu schließen!
    Remember to shut the door!
- topic: conjugation
  title: Kurzformen und Nebenformen | Short and alternative forms
  de: |
    In Originaltexten sehen bekannte Formen manchmal anders aus. Die Bedeutung bleibt gleich.

    - *-ēre* **statt** *-ērunt*: *vēnēre* ist *vēnērunt*, *fuēre* ist *fuērunt*. Vom Infinitiv unterscheidest du die Form meist am **Perfektstamm**: *mānsēre* (sie blieben), aber *manēre* (bleiben).
    - Im **v-Perfekt** kann *-vi-* vor s und *-ve-* vor r ausfallen: *amāsse* ist *amāvisse*, *amāstī* ist *amāvistī*, *amārunt* ist *amāvērunt*, *audīsset* ist *audīvisset*. Nach i fehlt oft nur das v: *audiērunt*, *petierat*.
    - *-īs* **statt** *-ēs* im Akkusativ Plural der Wörter, deren Genitiv Plural auf *-ium* endet: *omnīs cīvīs* ist *omnēs cīvēs*. Der Genitiv Singular *cīvis* hat in der Endung ein kurzes i.
    - *-re* **statt** *-ris* in der 2. Person Singular des Passivs und der Deponentien: *laudābāre* ist *laudābāris*.
  en: |
    In original texts familiar forms sometimes look different. The meaning stays the same.

    - *-ēre* **for** *-ērunt*: *vēnēre* is *vēnērunt*, *fuēre* is *fuērunt*. The **perfect stem** usually tells it from an infinitive: *mānsēre*, they stayed, but *manēre*, to stay.
    - **Perfects with v** can be contracted, dropping *-vi-* before s and *-ve-* before r: *amāsse* is *amāvisse*, *amāstī* is *amāvistī*, *amārunt* is *amāvērunt*, *audīsset* is *audīvisset*. After i, often only the v is lost: *audiērunt*, *petierat*.
    - *-īs* **for** *-ēs* in the accusative plural of words whose genitive plural ends in *-ium*: *omnīs cīvīs* is *omnēs cīvēs*. The genitive singular *cīvis* has a short i in its ending.
    - *-re* **for** *-ris* in the second person singular of passives and deponents: *laudābāre* is *laudābāris*.
  examples: |
    Graecī Trōiam dolō cēpēre.
    Die Griechen eroberten Troja durch eine List.
    The Greeks captured Troy by a trick.

    Dāvus dīcit Fīdum tōtam noctem lātrāsse.
    Davus sagt, dass Fidus die ganze Nacht gebellt hat.
    Davus says that Fidus barked all night.

    Cūr mē nōn excitāstī?
    Warum hast du mich nicht geweckt?
    Why did you not wake me?

    Cōnsul, cum(cum-when) id audīsset, omnīs cīvīs convocāvit.
    Als der Konsul das gehört hatte, rief er alle Bürger zusammen.
    When the consul had heard this, he called all the citizens together.

    Sī bene cantāveris, ab omnibus laudābere.
    Wenn du gut singst, wirst du von allen gelobt werden.
    If you sing well, you will be praised by everyone.
