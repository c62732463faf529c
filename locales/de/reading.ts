export const reading = {
  sentencePosition: "Satz {{position}} von {{total}}",
  questionPosition: "Frage {{position}} von {{total}}",
  showTranslation: "Übersetzung zeigen",
  hideTranslation: "Übersetzung verbergen",
  next: "Nächster Satz",
  previous: "Vorheriger Satz",
  toQuestions: "Zu den Fragen",
  backToText: "Zurück zum Text",
  possibleForms: "Der Form nach möglich; der Satz entscheidet:",
  correction: "Im Text steht: {{answer}}",
  leave: { message: "Die XP für einen Text gibt es erst nach seinen Fragen." },
};
