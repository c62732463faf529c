export const guidanceMessages = {
  greeting: [
    {
      headline: "Salvē! Ich bin Fidus.",
      body: "Ich kenne den Weg nach Rom. Gehen wir ihn zusammen?",
    },
  ],
  goal10: [
    {
      headline: "Festīnā lentē!",
      body: "Eile mit Weile: Auch eine Übung am Tag bringt uns ans Ziel.",
    },
  ],
  goal20: [
    {
      headline: "Bene!",
      body: "Zwei Übungen am Tag sind ein guter Trab. Und zwei Knochen für mich!",
    },
  ],
  goal30: [
    { headline: "Euge!", body: "Drei Übungen am Tag! Du marschierst wie eine ganze Legion." },
  ],
  nameQuestion: [{ headline: "Quis es?", body: "Wer bist du? Ein Spitzname reicht mir." }],
  nameGreeting: [
    {
      headline: "Salvē, {{name}}!",
      body: "Den Namen merke ich mir so gut wie mein Knochenversteck.",
    },
  ],
  firstChapter: [
    { headline: "Incipiāmus!", body: "Fangen wir an. Gleich hier ist unsere erste Station." },
    { headline: "Rōmam eāmus!", body: "Jede Reise beginnt mit einem Schritt. Hier ist unserer." },
    { headline: "Venī mēcum!", body: "Komm mit, deine ersten lateinischen Wörter warten." },
  ],
  streakAtRisk: [
    { headline: "Carpe diem!", body: "Mit {{xp}} XP wächst deine Serie heute auf {{days}} Tage." },
    {
      headline: "Tempus fugit!",
      body: "Die Zeit eilt, aber {{xp}} XP halten deine Serie am Laufen.",
    },
    {
      headline: "Flamma ārdet!",
      body: "Deine Serie brennt. {{xp}} XP geben ihr Futter für heute.",
    },
  ],
  freezeUsed: [
    {
      headline: "Nōlī timēre!",
      body: "Keine Angst: Ein Serienschutz hat gestern deine Serie gerettet.",
    },
    {
      headline: "Salva rēs est!",
      body: "Alles gut. Gestern ist ein Serienschutz für dich eingesprungen.",
    },
    {
      headline: "Cavē canem!",
      body: "Ich habe gestern deine Serie bewacht. Das hat einen Serienschutz gekostet.",
    },
  ],
  dayMissed: [
    {
      headline: "Dē integrō!",
      body: "Ein Tag ist ausgefallen. Mit {{xp}} XP beginnt eine neue Serie.",
    },
    {
      headline: "Nīl dēspērandum!",
      body: "Ein Tag Pause ist kein Drama. {{xp}} XP entfachen eine neue Flamme.",
    },
    { headline: "Iterum!", body: "Gestern war Rast. Bis zur neuen Serie sind es nur {{xp}} XP." },
  ],
  welcomeBack: [
    { headline: "Salvē iterum!", body: "Da bist du ja! Wir laufen uns ganz locker warm." },
    {
      headline: "Gaudeō!",
      body: "Ich freue mich, dich zu sehen. Ich habe unseren Platz freigehalten.",
    },
    {
      headline: "Ecce, ades!",
      body: "Du bist da! Eine kurze Runde, und wir sind wieder im Tritt.",
    },
  ],
  reviewsDue: [
    {
      headline: "Repetāmus!",
      body_one: "Eine Wiederholung ist fällig. Holen wir sie uns.",
      body_other: "{{count}} Wiederholungen sind fällig. Holen wir sie uns.",
    },
    {
      headline: "Ecce!",
      body_one: "Ich habe eine Wiederholung ausgebuddelt.",
      body_other: "Ich habe {{count}} Wiederholungen ausgebuddelt.",
    },
    {
      headline: "Meministīne?",
      body_one: "Weißt du es noch? Eine Wiederholung wartet.",
      body_other: "Weißt du es noch? {{count}} Wiederholungen warten.",
    },
  ],
  bossAhead: [
    { headline: "Ad arma!", body: "Ein Boss versperrt den Weg. Mein Helm sitzt." },
    { headline: "Cavē!", body: "Ich wittere einen Boss. Ein Sieg, und die Stadt gehört uns." },
    { headline: "Audē!", body: "Trau dich! Du kennst alles, was dieser Boss fragen kann." },
  ],
  textUnread: [
    { headline: "Legāmus!", body: "In Kapitel {{chapterId}} wartet eine ungelesene Geschichte." },
    {
      headline: "Ecce fābula!",
      body: "Ich habe die Schriftrolle aus Kapitel {{chapterId}} geholt. Kaum angekaut.",
    },
    {
      headline: "Tolle, lege!",
      body: "Liest du mir die Geschichte aus Kapitel {{chapterId}} vor?",
    },
  ],
  goalRemaining: [
    { headline: "Pergāmus!", body: "Nur noch {{xp}} XP bis zum Tagesziel." },
    { headline: "Age!", body: "Auf geht’s: {{xp}} XP, dann ist die Tagesetappe geschafft." },
    { headline: "Eāmus!", body: "Noch {{xp}} XP bis zum Tagesziel. Ich rieche schon die Knochen." },
  ],
  goalMet: [
    { headline: "Factum est!", body: "Tagesziel erreicht. Jeder weitere Schritt ist eine Zugabe." },
    { headline: "Satis est!", body: "Das Tagesziel steht. Ich kümmere mich um meinen Knochen." },
    {
      headline: "Bene ambulāvimus!",
      body: "Ein guter Marsch heute. Ruh dich aus oder trab noch ein Stück.",
    },
  ],
  chapterUnwritten: [
    {
      headline: "Via mūnītur!",
      body: "Vor uns wird die Straße noch gebaut. Lust auf eine Blitzrunde?",
    },
    {
      headline: "Manē!",
      body: "Warte, dieses Kapitel ist noch nicht geschrieben. Eine Blitzrunde hält uns fit.",
    },
    { headline: "Nōndum!", body: "Wir haben die Straßenbauer überholt. Zeit für eine Blitzrunde." },
  ],
  courseComplete: [
    { headline: "Rōmae sumus!", body: "Wir sind in Rom! Du bist die ganze Via Appia gegangen." },
    {
      headline: "Vēnistī, vīdistī, vīcistī!",
      body: "Du kamst, sahst und hast alle 104 Kapitel gemeistert.",
    },
    { headline: "Iō triumphe!", body: "Ganz Rom jubelt dir zu, und ich belle am lautesten." },
  ],
  chapterGrammar: [
    {
      headline: "Prīmum grammatica!",
      body: "Zuerst die Grammatik. Sie ist kurz und macht die Übungen leichter.",
    },
    { headline: "Ecce!", body: "Auf meiner Schriftrolle steht etwas Neues. Schau es dir an." },
    { headline: "Discāmus!", body: "Ich zeige dir das neue Kunststück dieses Kapitels." },
  ],
  chapterNextSet: [
    { headline: "Pergāmus!", body: "Set {{setNumber}} ist unser bester nächster Schritt." },
    { headline: "Hūc venī!", body: "Hier entlang! Meine Nase zeigt auf Set {{setNumber}}." },
    { headline: "Age!", body: "In Set {{setNumber}} ist am meisten zu holen." },
  ],
  chapterRevisited: [
    {
      headline: "Perfectum est!",
      body: "Dieses Kapitel hast du gemeistert. Übe hier, wann immer du magst.",
    },
    {
      headline: "Meminī!",
      body: "An diesen Ort erinnere ich mich. Hier liegt ein Knochen von mir.",
    },
    { headline: "Iterum?", body: "Noch einmal? Ein gemeistertes Kapitel ist gut zum Aufwärmen." },
  ],
  reviewEmpty: [
    { headline: "Dormiō …", body: "Nichts ist fällig, also mache ich ein Nickerchen." },
    { headline: "Ōtium!", body: "Nichts ist fällig. Ich träume von Knochen." },
    { headline: "Nihil restat.", body: "Nichts ist fällig. Weck mich, wenn es weitergeht." },
  ],
  reviewForms: [
    {
      headline: "Fōrmae!",
      body: "Die Wörter kennst du, aber die Endungen bringen dich ins Stolpern. Ich hole eine Weile mehr Formen.",
    },
    {
      headline: "Ad fōrmās!",
      body: "Zuletzt gingen Formen öfter daneben als Wörter, also mische ich mehr davon unter.",
    },
    {
      headline: "Respice fīnem!",
      body: "Achte aufs Ende! Dort passieren die Fehler, darum kommen Formen jetzt öfter dran.",
    },
  ],
  reviewVocabulary: [
    {
      headline: "Verba!",
      body: "Die Endungen sitzen besser als die Vokabeln. Ich hole eine Weile mehr Wörter.",
    },
    {
      headline: "Ad verba!",
      body: "Zuletzt gingen Wörter öfter daneben als Formen, also mische ich mehr davon unter.",
    },
    {
      headline: "Verba volant!",
      body: "Ein paar Bedeutungen sind davongeflogen. Wörter kommen öfter dran, bis wir sie haben.",
    },
  ],
  reviewEven: [
    {
      headline: "Pariter!",
      body: "Bisher keine klare Schwäche, also mische ich Wörter und Formen gleichmäßig.",
    },
    { headline: "Aequō passū!", body: "Wörter und Formen kommen gerade gleich oft dran." },
    {
      headline: "Vigilō!",
      body: "Heute mische ich gleichmäßig. Wenn Wörter oder Formen wackeln, merke ich es.",
    },
  ],
  reminder: [
    { headline: "Salvē!", body: "Hier ist Fidus. Zeit für unseren Spaziergang Richtung Rom?" },
    { headline: "Carpe diem!", body: "Ein paar Minuten Latein, und Fidus bekommt einen Knochen." },
    { headline: "Pergāmus!", body: "Das nächste Stück der Via Appia liegt bereit." },
    { headline: "Ecce!", body: "Fidus hat ein paar Wörter für dich ausgebuddelt." },
    { headline: "Gradātim!", body: "Schritt für Schritt. Heute eine kurze Übung?" },
    { headline: "Tempus est!", body: "Zeit für Latein. Fidus hat den Kranz schon auf." },
    { headline: "Ambulēmus!", body: "Gassi? Fidus kennt da eine gute Straße." },
  ],
};
