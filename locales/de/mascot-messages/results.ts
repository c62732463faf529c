export const resultMessages = {
  bossWon: [
    { headline: "Victōria!", body: "Der Boss ist besiegt, und der Weg ist frei." },
    { headline: "Vīcistī!", body: "Du hast gesiegt, und zwar ganz allein." },
    { headline: "Iō triumphe!", body: "Von dir wird diese Stadt noch lange erzählen." },
  ],
  bossLost: [
    {
      headline: "Nōlī dēspērāre!",
      body: "Kopf hoch. Wir üben $t(mascot.skills.{{skill}}) und kommen wieder.",
    },
    {
      headline: "Nōndum!",
      body: "Noch nicht. Auch Rom hat Schlachten verloren. Übe jetzt vor allem $t(mascot.skills.{{skill}}).",
    },
    {
      headline: "Fortiter pugnāvistī!",
      body: "Du hast tapfer gekämpft. Übe $t(mascot.skills.{{skill}}) und tritt dann wieder an.",
    },
  ],
  testFailed: [
    { headline: "Nōndum!", body: "Noch nicht. Die Sets des Kapitels schließen die Lücken." },
    {
      headline: "Gradātim!",
      body: "Dann Schritt für Schritt. Dieses Kapitel hat noch etwas für dich.",
    },
    { headline: "Nunc scīmus!", body: "Jetzt wissen wir, wo wir graben müssen. Auf zu den Sets." },
  ],
  newRank: [
    {
      headline: "Grātulor!",
      body: "Dein neuer Rang ist $t(common.ranks.{{rank}}). Ich habe mich passend angezogen.",
    },
    {
      headline: "Ad maiōra!",
      body: "Du hast den Rang $t(common.ranks.{{rank}}) erreicht. Wie sehe ich aus?",
    },
    {
      headline: "Honor novus!",
      body: "Ein neuer Rang für dich: $t(common.ranks.{{rank}}). Neue Ausrüstung für mich!",
    },
  ],
  chapterMastered: [
    { headline: "Via patet!", body: "Kapitel gemeistert. Die nächste Station ist offen." },
    {
      headline: "Perfēcistī!",
      body: "Du hast das Kapitel gemeistert. Rom ist einen Schritt näher.",
    },
    { headline: "Praeclārē!", body: "Kapitel gemeistert. Wer zuerst beim nächsten ist!" },
  ],
  streakExtended: [
    {
      headline: "Flamma crēscit!",
      body: "Tagesziel erreicht, und deine Serie wächst auf {{count}} Tage.",
    },
    { headline: "Cōnstanter!", body: "Schon {{count}} Tage in Folge hast du dein Ziel erreicht." },
    {
      headline: "Gutta cavat lapidem!",
      body: "Steter Tropfen höhlt den Stein: {{count}} Tage in Serie.",
    },
  ],
  goalReached: [
    { headline: "Factum est!", body: "Tagesziel erreicht. Heute beginnt deine Serie." },
    { headline: "Diēs prīmus!", body: "Ziel geschafft: Tag eins deiner Serie." },
    { headline: "Flamma ārdet!", body: "Ziel erreicht, deine Serie brennt. Morgen wieder?" },
  ],
  perfect: [
    { headline: "Optimē!", body: "Kein einziger Fehler. Das gibt Extraknochen!" },
    { headline: "Sine errōre!", body: "Fehlerfrei. Auf die Extraknochen passe ich auf." },
    { headline: "Perfectē!", body: "Alles richtig, und das ganz ohne Hilfe." },
  ],
  sessionFinished: [
    { headline: "Bene factum!", body: "Wieder liegt ein Stück Weg hinter uns." },
    { headline: "Euge!", body: "{{correct}} von {{total}}. Darauf einen Knochen." },
    { headline: "Prōcēdimus!", body: "Wir kommen voran, Schritt für Schritt." },
  ],
  sessionDifficult: [
    {
      headline: "Per aspera ad astra!",
      body: "Das war ein steiles Stück, und du hast durchgehalten.",
    },
    { headline: "Errandō discimus.", body: "Aus Fehlern lernen wir. Ich bringe sie dir wieder." },
    { headline: "Paulātim!", body: "Nach und nach. Nächstes Mal kommt es dir schon bekannt vor." },
  ],
  readingFinished: [
    { headline: "Lēgistī!", body: "Du hast gerade eine ganze Geschichte auf Latein gelesen." },
    { headline: "Ācta est fābula!", body: "Die Geschichte ist aus. Mir hat sie gefallen." },
    { headline: "Grātiās agō!", body: "Danke fürs Vorlesen." },
  ],
  flashRecord: [
    { headline: "Celerrimē!", body: "{{correct}} richtig: dein neuer Rekord!" },
    { headline: "Incrēdibile!", body: "Neuer Rekord: {{correct}}. Meine Ohren flattern noch." },
    { headline: "Ut ventus!", body: "Wie der Wind! {{correct}} ist dein bisher bestes Ergebnis." },
  ],
  flashFinished: [
    { headline: "Tempus!", body: "Die Zeit ist um: {{correct}} richtig." },
    { headline: "Fīnis!", body: "{{correct}} richtig in einer Minute. Ich bin ganz außer Atem." },
    { headline: "Respīrā!", body: "Atme durch. Du hattest {{correct}} richtig." },
  ],
};
