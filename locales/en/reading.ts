export const reading = {
  sentencePosition: "Sentence {{position}} of {{total}}",
  questionPosition: "Question {{position}} of {{total}}",
  showTranslation: "Show translation",
  hideTranslation: "Hide translation",
  next: "Next sentence",
  previous: "Previous sentence",
  toQuestions: "On to the questions",
  backToText: "Back to the text",
  possibleForms: "The form alone allows these; the sentence decides:",
  correction: "The story says: {{answer}}",
  leave: { message: "You earn the XP for a story by answering its questions." },
};
