export const flash = {
  title: "Flash",
  start: "Start",
  again: "Play again",
  score: "Score",
  best: "Personal best",
  seconds: "Seconds",
  secondsLeft: "Seconds left: {{seconds}}",
};
