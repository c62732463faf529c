export const onboarding = {
  goalTitle: "Wie weit pro Tag?",
  goalNote: "Du kannst das jederzeit ändern.",
  language: "Latein lernen auf",
  nameTitle: "Wie soll Fidus dich nennen?",
  start: "Los geht’s",
  signIn: "Ich habe ein Konto",
};
