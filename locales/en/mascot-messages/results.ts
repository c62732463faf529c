export const resultMessages = {
  bossWon: [
    { headline: "Victōria!", body: "The boss is beaten and the road is clear." },
    { headline: "Vīcistī!", body: "You won, and all by yourself." },
    { headline: "Iō triumphe!", body: "This town will be talking about you for years." },
  ],
  bossLost: [
    {
      headline: "Nōlī dēspērāre!",
      body: "Don’t lose heart. Let’s practise $t(mascot.skills.{{skill}}) and come back.",
    },
    {
      headline: "Nōndum!",
      body: "Not yet. Rome lost battles too. Practising $t(mascot.skills.{{skill}}) will help most.",
    },
    {
      headline: "Fortiter pugnāvistī!",
      body: "You fought bravely. Work on $t(mascot.skills.{{skill}}), then try again.",
    },
  ],
  testFailed: [
    { headline: "Nōndum!", body: "Not yet. The chapter’s sets will fill the gaps." },
    { headline: "Gradātim!", body: "Step by step, then. This chapter has something for you." },
    { headline: "Nunc scīmus!", body: "Now we know where to dig. Let’s try the sets." },
  ],
  newRank: [
    {
      headline: "Grātulor!",
      body: "Your new rank is $t(common.ranks.{{rank}}). I’ve dressed for it.",
    },
    {
      headline: "Ad maiōra!",
      body: "You’ve risen to $t(common.ranks.{{rank}}). How do I look?",
    },
    {
      headline: "Honor novus!",
      body: "A new rank for you: $t(common.ranks.{{rank}}). A new outfit for me!",
    },
  ],
  chapterMastered: [
    { headline: "Via patet!", body: "Chapter mastered. The next station is open." },
    { headline: "Perfēcistī!", body: "You’ve mastered this chapter. Rome is a step closer." },
    { headline: "Praeclārē!", body: "Chapter mastered. Race you to the next one!" },
  ],
  streakExtended: [
    { headline: "Flamma crēscit!", body: "Goal met, and your streak grows to {{count}} days." },
    { headline: "Cōnstanter!", body: "That’s your goal {{count}} days running." },
    {
      headline: "Gutta cavat lapidem!",
      body: "Dripping water hollows stone: a streak of {{count}} days.",
    },
  ],
  goalReached: [
    { headline: "Factum est!", body: "Daily goal reached. Your streak starts today." },
    { headline: "Diēs prīmus!", body: "Goal met: day one of your streak." },
    { headline: "Flamma ārdet!", body: "You met your goal and lit a streak. Same time tomorrow?" },
  ],
  perfect: [
    { headline: "Optimē!", body: "Not a single mistake. Extra bones!" },
    { headline: "Sine errōre!", body: "Flawless. I’ll look after the bonus bones." },
    { headline: "Perfectē!", body: "Everything right, and with no help at all." },
  ],
  sessionFinished: [
    { headline: "Bene factum!", body: "Another stretch of road behind us." },
    { headline: "Euge!", body: "{{correct}} out of {{total}}. That calls for a bone." },
    { headline: "Prōcēdimus!", body: "We’re getting on, step by step." },
  ],
  sessionDifficult: [
    { headline: "Per aspera ad astra!", body: "That was a steep stretch, and you got to the end." },
    { headline: "Errandō discimus.", body: "We learn from mistakes. I’ll bring these back." },
    { headline: "Paulātim!", body: "Little by little. Next time it will feel familiar." },
  ],
  readingFinished: [
    { headline: "Lēgistī!", body: "You’ve just read a whole story in Latin." },
    { headline: "Ācta est fābula!", body: "The story is over. I enjoyed that one." },
    { headline: "Grātiās agō!", body: "Thank you for reading to me." },
  ],
  flashRecord: [
    { headline: "Celerrimē!", body: "{{correct}} right: your new record!" },
    { headline: "Incrēdibile!", body: "A new record of {{correct}}. My ears are still flapping." },
    { headline: "Ut ventus!", body: "Like the wind! {{correct}} is your best yet." },
  ],
  flashFinished: [
    { headline: "Tempus!", body: "Time’s up, with {{correct}} right." },
    { headline: "Fīnis!", body: "{{correct}} right in one minute. I’m out of breath." },
    { headline: "Respīrā!", body: "Catch your breath. You got {{correct}} right." },
  ],
};
