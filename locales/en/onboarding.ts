export const onboarding = {
  goalTitle: "How far each day?",
  goalNote: "You can change this at any time.",
  language: "Learn Latin in",
  nameTitle: "What should Fidus call you?",
  start: "Start",
  signIn: "I have an account",
};
