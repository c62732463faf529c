export const flash = {
  title: "Blitzrunde",
  start: "Los",
  again: "Noch eine Runde",
  score: "Punkte",
  best: "Dein Rekord",
  seconds: "Sekunden",
  secondsLeft: "Sekunden übrig: {{seconds}}",
};
