export const about = {
  title: "Über Passus",
  tagline: "Latein, Schritt für Schritt\nVersion {{version}}",
  course: {
    title: "So ist der Kurs entstanden",
    paragraphs: [
      "Wortschatz, Sätze, Erklärungen und Geschichten hat ein KI-Sprachmodell für Passus geschrieben.",
      "Ein Programm prüft bei jedem lateinischen Wort in jedem Satz die Form, die Längenzeichen und das Kapitel; die Formen wurden mit öffentlichen Wörterbuchdaten verglichen. Danach hat ein Modell jeden Satz in einem eigenen Durchgang Korrektur gelesen.",
      "Keine Lehrkraft hat den Kurs geprüft, Fehler sind also möglich. Sagt deine Lehrkraft oder dein Wörterbuch etwas anderes, glaube ihnen.",
    ],
  },
  data: {
    title: "Was wir speichern",
    paragraphs: [
      "Ohne Konto bleibt dein Fortschritt auf diesem Handy und in dessen Backup. Passus hat keine Werbung und kein Tracking.",
      "Mit Konto speichert unser Server deine E-Mail-Adresse, einen Hash deines Passworts, Spitznamen, Einstellungen und Fortschritt und wem du folgst. Die Übertragung ist verschlüsselt.",
      "Andere sehen nur Spitznamen, Rang, Wochen-XP und Serie. Wenn du unter „Konto“ dein Konto löschst, wird all das entfernt.",
    ],
  },
  credits: {
    title: "Dank",
    paragraphs: [
      "Die Aussprache ist computererzeugt, mit Festival und der Stimme Suopuhe von Nicholas Volk und Martti Vainio (Universitäten Helsinki und Joensuu).",
      "Die Schriften sind Literata von TypeTogether und Cinzel von Natanael Gama.",
      "Bei Wortauswahl und Formenprüfung halfen Daten von Morpheus (Perseus Project, Johan Winge), Collatinus, LatInfLexi, LASLA, The Bridge, Dickinson College Commentaries, CALLIDUS und Wiktionary.",
    ],
  },
  licenses: "Lizenzen",
};
