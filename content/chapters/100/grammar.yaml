- topic: syntax
  title: Der historische Infinitiv | The historic infinitive
  de: |
    In lebhaften Schilderungen kann ein **Infinitiv Präsens** das Prädikat ersetzen. Dieser **historische Infinitiv** steht meist für ein Imperfekt. Der Geschichtsschreiber Sallust liebt ihn besonders:

    *Cīvēs clāmāre, fugere, arma quaerere.* – Die Bürger schrien, flohen, suchten Waffen.

    So erkennst du ihn:

    - Es gibt **kein Verb**, von dem der Infinitiv abhängen könnte.
    - Das **Subjekt steht im Nominativ**, nicht wie beim AcI im Akkusativ: *cōnsul timēre*, nicht *cōnsulem timēre*.
    - Meist folgen **mehrere Infinitive** rasch aufeinander, oft ohne *et*.

    Übersetze mit dem **Präteritum**. Person und Numerus entnimmst du dem Subjekt. Auch Passivformen und Deponentien kommen vor: *portae claudī* – die Tore wurden geschlossen; *dux hortārī* – der Feldherr mahnte.
  en: |
    In vivid narrative a **present infinitive** can stand in for the main verb. This **historic infinitive** usually does the work of an imperfect. The historian Sallust is especially fond of it:

    *Cīvēs clāmāre, fugere, arma quaerere.* The citizens were shouting, fleeing, looking for weapons.

    Look for three signs:

    - There is **no verb** on which the infinitive could depend.
    - The **subject is nominative**, not accusative as in an indirect statement: *cōnsul timēre*, not *cōnsulem timēre*.
    - There are usually **several infinitives** in quick succession, often without *et*.

    Translate with a **past tense**: "shouted", "kept shouting" or "began to shout". The subject tells you the person and number. Passives and deponents occur too: *portae claudī*, the gates were being closed; *dux hortārī*, the general kept urging them on.
  examples: |
    Tum puerī clāmāre, Fīdus lātrāre, coquus īrāscī.
    Da schrien die Jungen, Fidus bellte, der Koch wurde zornig.
    Then the boys shouted, Fidus barked and the cook grew angry.

    Tempestās orta est: nautae vēla contrahere, aquam exhaurīre, deōs precārī.
    Ein Sturm brach los: Die Seeleute holten die Segel ein, schöpften das Wasser aus und beteten zu den Göttern.
    A storm arose: the sailors took in the sails, bailed out water and prayed to the gods.

    Hostis aderat: portae claudī, mūrī(murus) armātīs(armatus) complērī.
    Der Feind war da: Die Tore wurden geschlossen, die Mauern mit Bewaffneten besetzt.
    The enemy was at hand: the gates were being closed and the walls filled with armed men.

    Ex illō diē rēx nēminī crēdere, omnia timēre.
    Seit jenem Tag traute der König niemandem und fürchtete alles.
    From that day the king trusted nobody and feared everything.

    Intereā dux suōs hortārī, praemia pollicērī.
    Inzwischen feuerte der Feldherr seine Leute an und versprach Belohnungen.
    Meanwhile the general kept encouraging his men and promising rewards.
- topic: syntax
  title: Die Ellipse von esse | Leaving out esse
  de: |
    Formen von *esse* fallen oft weg, wenn man sie leicht ergänzen kann. Eine solche Auslassung heißt **Ellipse**. Du triffst sie vor allem hier:

    - beim **Prädikatsnomen**: *Via longa, cibus nūllus.* Ergänze *est* oder *erat*.
    - im **Perfekt Passiv** und im Perfekt der Deponentien: *Urbs capta, cīvēs profectī.* Ergänze *est* und *sunt*.
    - im **AcI** bei Partizip Futur, PPP und Gerundivum: *Dīxit sē ventūrum. Audīvit urbem captam. Putat pācem servandam.* Ergänze jeweils *esse*.

    Findest du in einem Satz kein Prädikat oder in einem AcI keinen Infinitiv, dann suche ein Partizip, Gerundivum oder Adjektiv und setze probeweise eine Form von *esse* dazu. Das Tempus ergibt sich aus dem Zusammenhang.
  en: |
    Parts of *esse* are often left out when they are easy to supply. Such an omission is called **ellipsis**. Expect it in these places:

    - with a **complement**: *Via longa, cibus nūllus.* Supply *est* or *erat*.
    - in the **perfect passive** and the perfect of deponents: *Urbs capta, cīvēs profectī.* Supply *est* and *sunt*.
    - in an **indirect statement** with a future participle, a perfect participle or a gerundive: *Dīxit sē ventūrum. Audīvit urbem captam. Putat pācem servandam.* Supply *esse* each time.

    If a sentence seems to have no verb, or an indirect statement no infinitive, look for a participle, gerundive or adjective and try adding a part of *esse*. The context shows which tense you need.
  examples: |
    Nox obscūra, via longa, viātōrēs fessī.
    Die Nacht war dunkel, der Weg lang, die Wanderer waren müde.
    The night was dark, the road was long and the travellers were tired.

    Hostēs victī, castra capta, obsidēs(obses) līberātī.
    Die Feinde wurden besiegt, das Lager wurde erobert, die Geiseln wurden befreit.
    The enemy were defeated, the camp was taken and the hostages were freed.

    Mārcus sē mox reditūrum prōmīsit.
    Marcus versprach, er werde bald zurückkehren.
    Marcus promised that he would soon return.

    Coquus carnem ā Fīdō raptam clāmāvit.
    Der Koch schrie, das Fleisch sei von Fidus geraubt worden.
    The cook shouted that the meat had been stolen by Fidus.

    Senātus sociōs adiuvandōs cēnsuit.
    Der Senat war der Ansicht, die Verbündeten müssten unterstützt werden.
    The senate's view was that the allies must be helped.
