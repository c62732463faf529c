- topic: syntax
  title: Eine Periode zerlegen | Taking a long sentence apart
  de: |
    Eine **Periode** ist ein langer Satz, in den Nebensätze und satzwertige Konstruktionen eingebaut sind. Caesar erzählt darin meist der Reihe nach; die Hauptsache kommt oft zuletzt:

    *Caesar, cum hostēs, quī collem tenuerant, fugere vidēret, signō datō equitēs mīsit.*

    So gehst du vor:

    - **Markiere** alle Prädikate und die Wörter, die Nebensätze einleiten: *cum*, *quī*.
    - **Ordne zu**: Der zuletzt geöffnete Nebensatz wird zuerst geschlossen. Zu *quī* gehört *tenuerant*, zu *cum* also *vidēret*.
    - **Klammere** AcI, Participium coniunctum und Ablativus absolutus ein: *hostēs fugere*, *signō datō*.
    - **Übersetze den Hauptsatz**, der übrig bleibt: *Caesar equitēs mīsit.*
    - **Ergänze** nach und nach die anderen Teile. Achte dabei auf das Zeitverhältnis.

    Im Deutschen darfst du mehrere Sätze bilden: "Caesar sah, dass die Feinde, die den Hügel gehalten hatten, flohen. Da gab er das Zeichen und schickte die Reiter los."
  en: |
    A **period** is a long sentence with other clauses and constructions built into it. Caesar usually gives events in their order, and often keeps the main point until last:

    *Caesar, cum hostēs, quī collem tenuerant, fugere vidēret, signō datō equitēs mīsit.*

    Work step by step:

    - **Mark** every finite verb and every word that opens a subordinate clause: *cum*, *quī*.
    - **Pair them up.** The clause opened last is closed first: *quī* goes with *tenuerant*, so *cum* goes with *vidēret*.
    - **Bracket** indirect statements, participle phrases and ablative absolutes: *hostēs fugere*, *signō datō*.
    - **Translate the main clause** that is left: *Caesar equitēs mīsit.*
    - **Add** the other parts one at a time, checking what happened first.

    English often needs more than one sentence: "Caesar saw that the enemy who had held the hill were fleeing. So he gave the signal and sent out the cavalry."
  examples: |
    Caesar, cum(cum-when) hostēs fugere vidēret, equitēs mīsit.
    Als Caesar sah, dass die Feinde flohen, schickte er die Reiter los.
    When Caesar saw that the enemy were fleeing, he sent out the cavalry.

    Dux, cum(cum-when) pōns, quem(qui) fēcerat, dēlētus esset, nāvēs coēgit.
    Weil die Brücke, die der Feldherr gebaut hatte, zerstört worden war, zog er Schiffe zusammen.
    Since the bridge that the general had built had been destroyed, he gathered ships.

    Gallī, ubi(ubi-when) sē commeātū interclūsōs esse intellēxērunt, conciliō convocātō lēgātōs mīsērunt, quī(qui) pācem(pax) peterent.
    Sobald die Gallier erkannten, dass sie vom Nachschub abgeschnitten waren, beriefen sie eine Versammlung ein. Dann schickten sie Gesandte, die um Frieden bitten sollten.
    As soon as the Gauls realised that they had been cut off from supplies, they called a council. Then they sent envoys to ask for peace.

    Cōnsul, cum(cum-when), quid(quid) hostēs parārent, nescīret, explōrātōribus praemissīs in castrīs mānsit.
    Der Konsul wusste nicht, was die Feinde vorhatten. Deshalb schickte er Kundschafter voraus und blieb im Lager.
    The consul did not know what the enemy were planning. So he sent scouts ahead and stayed in the camp.

    Fīdus, cum(cum-when) coquum, quī(qui) carnem cūstōdiēbat, dormīre animadvertisset, culīnam ingressus praedā raptā effūgit.
    Fidus hatte bemerkt, dass der Koch, der das Fleisch bewachte, schlief. Da betrat er die Küche, schnappte sich die Beute und entkam.
    Fidus had noticed that the cook who was guarding the meat was asleep. So he entered the kitchen, snatched the loot and escaped.
