export const sessionMessages = {
  newWord: [
    { headline: "Verbum novum!", body: "Ein neues Wort. Sprich es einmal laut aus." },
    { headline: "Ecce!", body: "Schau, was ich dir mitgebracht habe." },
    { headline: "Invēnī!", body: "Gefunden! Das Beispiel zeigt, wie man es verwendet." },
    { headline: "Mementō!", body: "Merk dir dieses Wort. Ich frage bald danach." },
  ],
  chooseMeaningIntro: [
    {
      headline: "Quid significat?",
      body: "Was bedeutet es? Tippe auf eine Bedeutung und prüfe sie.",
    },
  ],
  chooseLatinIntro: [
    { headline: "Latīnē!", body: "Jetzt auf Latein: Wähle das Wort mit dieser Bedeutung." },
  ],
  typeMeaningIntro: [
    { headline: "Verte!", body: "Schreib die Übersetzung. Eine richtige Bedeutung genügt." },
  ],
  typeLatinIntro: [
    {
      headline: "Scrībe Latīnē!",
      body: "Schreib das lateinische Wort. Die Längenzeichen darfst du weglassen.",
    },
  ],
  findElementIntro: [
    {
      headline: "Quaere!",
      body: "Such! Finde das gefragte Satzglied. Trau den Endungen, nicht der Reihenfolge.",
    },
  ],
  chooseFormIntro: [
    { headline: "Ēlige!", body: "Wähle die passende Form. Die Endung verrät sie." },
  ],
  typeFormIntro: [
    {
      headline: "Scrībe!",
      body: "Schreib die Form selbst. Die Längenzeichen darfst du weglassen.",
    },
  ],
  buildSentenceIntro: [
    {
      headline: "Aedificā!",
      body: "Bau den Satz: Tippe die Kärtchen an oder zieh sie. Nicht alle gehören dazu.",
    },
  ],
  identifyElementIntro: [
    {
      headline: "Quis? Quid?",
      body: "Jedes Satzglied hat eine Aufgabe. Die Endung sagt dir, welche.",
    },
  ],
  listenIntro: [
    { headline: "Audī!", body: "Ohren gespitzt! Hör zu und wähle, was du gehört hast." },
  ],
  correct: [
    { headline: "Euge!", body: "Das stimmt." },
    { headline: "Rēctē!", body: "Ganz genau." },
    { headline: "Bene!", body: "Da muss ich wedeln." },
    { headline: "Optimē!", body: "Cicero würde nicken." },
    { headline: "Ita est!", body: "So ist es." },
    { headline: "Probē!", body: "Gut erschnüffelt." },
  ],
  correctWithHint: [
    { headline: "Bene!", body: "Das haben wir zusammen gefunden." },
    { headline: "Rēctē!", body: "Ein Tipp hat dir gereicht." },
    { headline: "Ita est!", body: "Du hast die Fährte aufgenommen." },
  ],
  correctRun: [
    { headline: "Pulchrē!", body: "{{count}} richtige in Folge!" },
    { headline: "Mīrābile!", body: "{{count}} in Folge. Ich komme kaum hinterher!" },
    { headline: "Ēgregiē!", body: "Schon {{count}} ohne Stolpern." },
  ],
  nearMiss: [
    { headline: "Paene! Fast.", body: "Du warst ganz nah dran." },
    { headline: "Prope! Knapp.", body: "Sieh dir die Form noch einmal an." },
    { headline: "Paulum abest! Beinahe.", body: "Du bist auf der richtigen Fährte." },
  ],
  incorrect: [
    { headline: "Ēheu! Nicht ganz.", body: "Sehen wir es uns zusammen an." },
    { headline: "Nōndum! Noch nicht.", body: "Das bringe ich dir später wieder." },
    { headline: "Errāre hūmānum est.", body: "Irren ist menschlich. Hunden passiert es auch." },
  ],
  revealed: [
    { headline: "Ecce! So geht es.", body: "Sieh es dir gut an, später versuchen wir es wieder." },
    { headline: "Vidē! Schau her.", body: "Wer fragt, lernt." },
    { headline: "Sīc! So ist es richtig.", body: "Nächstes Mal weißt du es." },
  ],
  bossIntro: [
    {
      headline: "Ad arma!",
      body: "12 von 15 richtig, und wir siegen. Helfen darf ich nicht, anfeuern schon.",
    },
    {
      headline: "Fortiter!",
      body: "Nur Mut: Hier gibt es keine Tipps, und wir brauchen 12 von 15.",
    },
    {
      headline: "Ālea iacta est!",
      body: "Der Würfel ist gefallen. 15 Fragen, 12 zum Sieg, keine Hilfe.",
    },
  ],
  bossHit: [
    {
      headline: "Habet!",
      body_one: "Treffer! Noch einer bis zum Sieg.",
      body_other: "Treffer! Noch {{count}} bis zum Sieg.",
    },
    {
      headline: "Fortiter!",
      body_one: "Der saß. Einer fehlt noch.",
      body_other: "Der saß. {{count}} fehlen noch.",
    },
    {
      headline: "Perge!",
      body_one: "Weiter so, nur noch ein Treffer.",
      body_other: "Weiter so, noch {{count}} Treffer.",
    },
  ],
  bossMiss: [
    { headline: "Perstā!", body: "Daneben. Bleib standhaft, wir können noch siegen." },
    { headline: "Scūtum tolle!", body: "Das war es nicht. Schild hoch und weiter." },
    { headline: "Nōlī cēdere!", body: "Verfehlt, aber der Kampf ist noch offen." },
  ],
  readingIntro: [
    { headline: "Legāmus!", body: "Satz für Satz. Tippe auf jedes Wort, das du nicht kennst." },
    { headline: "Ecce fābula!", body: "Suche zuerst das Prädikat, dann das Subjekt." },
    {
      headline: "Tolle, lege!",
      body: "Versuch jeden Satz erst selbst, bevor du die Übersetzung aufdeckst.",
    },
  ],
  readingQuestions: [
    { headline: "Quid accidit?", body: "Was ist passiert? Ich habe da noch Fragen." },
    { headline: "Nārrā mihi!", body: "Erzähl mal. Ich war mit meinem Knochen beschäftigt." },
    { headline: "Intellēxistīne?", body: "Hast du die Geschichte verstanden? Mal sehen." },
  ],
  flashIntro: [
    { headline: "Celeriter!", body: "60 Sekunden. Jede richtige Antwort bringt 1 XP." },
    { headline: "Curre!", body: "Lauf! Wie viele schnappst du dir in einer Minute?" },
    { headline: "Ut fulmen!", body: "Schnell wie der Blitz: eine Minute, so viele du kannst." },
  ],
};
