export const exercise = {
  check: "Prüfen",
  gotIt: "Verstanden",
  hint: "Tipp",
  showAnswer: "Lösung zeigen",
  showAllForms: "Alle Formen zeigen",
  cannotListen: "Ich kann gerade nicht hören",
  answer: "Deine Antwort",
  latinPlaceholder: "Auf Latein",
  meaningPlaceholder: "Auf Deutsch",
  addTile: "Fügt den Baustein deinem Satz hinzu",
  removeTile: "Nimmt den Baustein aus deinem Satz",
  agreeWith: "passend zu **{{noun}}**",
  marked: "Markiert: {{phrase}}",
  instructions: {
    chooseMeaning: "Wähle die Bedeutung",
    typeMeaning: "Schreibe die Bedeutung",
    chooseLatin: "Wähle das lateinische Wort",
    typeLatin: "Schreibe das lateinische Wort",
    listen: "Hör zu und wähle",
    chooseForm: "Wähle die Form",
    typeForm: "Bilde die Form",
    buildSentence: "Baue den Satz",
    identifyElement: "Bestimme den markierten Teil",
  },
  findElement: {
    subject: "Finde das Subjekt",
    predicate: "Finde das Prädikat",
    object: "Finde das Akkusativobjekt",
    dativeObject: "Finde den Dativ",
    predicateNoun: "Finde das Prädikatsnomen",
    adverbial: "Finde das Adverbiale",
    attribute: "Finde das Attribut",
    infinitive: "Finde den ergänzenden Infinitiv",
    address: "Finde die Anrede",
    conjunction: "Finde die Konjunktion",
    particle: "Finde die Partikel",
  },
  findConstruction: {
    accusativeWithInfinitive: "Finde den AcI",
    ablativeAbsolute: "Finde den Ablativus absolutus",
  },
  inSentence: "in diesem Satz",
  inClause: {
    main: "im Hauptsatz",
    subordinate: "im Nebensatz",
    relative: "im Relativsatz",
    indirectQuestion: "in der indirekten Frage",
    accusativeWithInfinitive: "im AcI",
    ablativeAbsolute: "im Ablativus absolutus",
    participlePhrase: "im Participium coniunctum",
  },
  hints: {
    removeChoices_one: "Eine falsche Antwort habe ich für dich verbuddelt.",
    removeChoices_other: "{{count}} falsche Antworten habe ich für dich verbuddelt.",
    removeTile:
      "Du brauchst **{{tileCount}} Bausteine**. Einen falschen habe ich schon erschnüffelt.",
    initialLetters: "Es beginnt mit **{{letters}}** und hat {{letterCount}} Buchstaben.",
    letterCount_one: "Es ist nur ein Buchstabe.",
    letterCount_other: "Es hat nur {{count}} Buchstaben.",
    spelling: "Das Wort heißt **{{lemma}}**.",
    modelForm: "Bei *{{lemma}}* lautet diese Form {{form}}.",
    wordAnalysis: "Lies *{{text}}* hier als **{{tags}}**.",
    expectedTags: "Suche diese Form: **{{tags}}**.",
  },
  notes: {
    typo: "Nur mit der Pfote verrutscht: Man schreibt es **{{expected}}**.",
    synonym: "**{{given}}** stimmt auch. Ich dachte an **{{expected}}**.",
  },
  diagnoses: {
    otherForm:
      "*{{given}}* gibt es, aber das ist **{{givenTags}}**. Wir brauchen **{{expectedTags}}**.",
    expectedEnding: "Die Endung lautet hier **-{{ending}}**.",
    foreignEnding:
      "**-{{ending}}** gehört zur {{givenClass}}, dieses Wort aber zur {{expectedClass}}.",
    unfittingEnding: "Andere Wörter haben die Endung **-{{ending}}**, dieses aber nicht.",
    wrongStem: "Diese Form wird vom Stamm **{{stem}}-** gebildet, nicht von *{{givenStem}}-*.",
    differentWord: "Das ist ein anderes Wort: **{{lemma}}** heißt „{{meanings}}“.",
    element: "*{{text}}* ist {{clause}} **{{element}}**.",
    decidingEnding: "Achte auf die Endung **-{{ending}}**: *{{word}}* ist hier {{tags}}.",
    decidingForm: "*{{word}}* ist hier {{tags}}.",
    construction: {
      accusativeWithInfinitive:
        "Der AcI ist **{{text}}**: Der Akkusativ ist sein Subjekt, der Infinitiv sein Prädikat.",
      ablativeAbsolute:
        "Der Ablativus absolutus ist **{{text}}**: Beide Teile stehen im Ablativ und gehören zusammen.",
    },
    wrongTile: "**{{text}}** gehört nicht in diesen Satz.",
    replaceTile: "*{{text}}* passt hier nicht. Es muss **{{expected}}** heißen.",
    missingTiles: "Da fehlt noch etwas: **{{texts}}**.",
    wordOrder: {
      clauseContiguity:
        "Die Bausteine stimmen! Aber was zu einem Teilsatz gehört, muss zusammenbleiben.",
      postpositive:
        "Die Bausteine stimmen! Aber Wörter wie *enim* und *autem* stehen nie am Anfang.",
      correlative:
        "Die Bausteine stimmen! Aber dieser Nebensatz steht hinter dem Wort, das ihn ankündigt, etwa *tam* oder *aliter*.",
      leading:
        "Die Bausteine stimmen! Aber Konjunktion, Relativpronomen und Fragewort leiten ihren Satz ein.",
    },
    unrecognized: "Du hast „{{given}}“ geschrieben. Vergleiche mit „{{expected}}“.",
  },
  announcements: {
    correct: "Richtig: {{solution}}.",
    incorrect: "Falsch. Die Lösung lautet: {{solution}}.",
  },
  leave: {
    title: "Schon aufhören?",
    message: "Deine bisherigen Antworten sind gespeichert. XP gibt es aber erst am Ende.",
    confirm: "Aufhören",
    cancel: "Weitermachen",
  },
  boss: {
    score: "{{correctCount}} von {{passCount}} Treffern",
    meter:
      "{{correctCount}} von {{answeredCount}} Antworten richtig. {{passCount}} von {{itemCount}} gewinnen.",
  },
};
