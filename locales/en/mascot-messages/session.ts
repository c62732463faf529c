export const sessionMessages = {
  newWord: [
    { headline: "Verbum novum!", body: "A new word. Try saying it aloud." },
    { headline: "Ecce!", body: "Look what I fetched for you." },
    { headline: "Invēnī!", body: "Found one! The example shows it at work." },
    { headline: "Mementō!", body: "Remember this one. I’ll ask for it soon." },
  ],
  chooseMeaningIntro: [
    { headline: "Quid significat?", body: "What does it mean? Tap a meaning, then check it." },
  ],
  chooseLatinIntro: [
    { headline: "Latīnē!", body: "Now into Latin: pick the word with this meaning." },
  ],
  typeMeaningIntro: [
    { headline: "Verte!", body: "Type the translation. One right meaning is enough." },
  ],
  typeLatinIntro: [
    { headline: "Scrībe Latīnē!", body: "Type the Latin word. You may leave out the long marks." },
  ],
  findElementIntro: [
    {
      headline: "Quaere!",
      body: "Seek! Find the part that does this job. Trust the endings, not the order.",
    },
  ],
  chooseFormIntro: [
    { headline: "Ēlige!", body: "Choose the form that fits. The ending gives it away." },
  ],
  typeFormIntro: [
    { headline: "Scrībe!", body: "Type the form yourself. You may leave out the long marks." },
  ],
  buildSentenceIntro: [
    {
      headline: "Aedificā!",
      body: "Tap or drag the tiles to build the sentence. Some don’t belong.",
    },
  ],
  identifyElementIntro: [
    {
      headline: "Quis? Quid?",
      body: "Each part of a sentence has a job. The ending tells you which.",
    },
  ],
  listenIntro: [{ headline: "Audī!", body: "Ears up! Listen, then choose what you heard." }],
  correct: [
    { headline: "Euge!", body: "That’s right." },
    { headline: "Rēctē!", body: "Exactly so." },
    { headline: "Bene!", body: "My tail agrees." },
    { headline: "Optimē!", body: "Cicero would nod." },
    { headline: "Ita est!", body: "That’s it." },
    { headline: "Probē!", body: "Well sniffed out." },
  ],
  correctWithHint: [
    { headline: "Bene!", body: "We found that one together." },
    { headline: "Rēctē!", body: "One hint was all you needed." },
    { headline: "Ita est!", body: "You picked up the scent." },
  ],
  correctRun: [
    { headline: "Pulchrē!", body: "{{count}} right in a row!" },
    { headline: "Mīrābile!", body: "{{count}} in a row. I can hardly keep up!" },
    { headline: "Ēgregiē!", body: "That makes {{count}} without a stumble." },
  ],
  nearMiss: [
    { headline: "Paene! Almost.", body: "You were very close." },
    { headline: "Prope! Close.", body: "Look at the form once more." },
    { headline: "Paulum abest! Nearly.", body: "You’re on the right trail." },
  ],
  incorrect: [
    { headline: "Ēheu! Not quite.", body: "Let’s look at it together." },
    { headline: "Nōndum! Not yet.", body: "I’ll bring this one back later." },
    { headline: "Errāre hūmānum est.", body: "To err is human. It happens to dogs too." },
  ],
  revealed: [
    { headline: "Ecce! Here it is.", body: "Have a good look, and we’ll try again later." },
    { headline: "Vidē! Have a look.", body: "Asking is how you learn." },
    { headline: "Sīc! Like this.", body: "Next time you’ll know it." },
  ],
  bossIntro: [
    { headline: "Ad arma!", body: "12 right out of 15 wins. I can’t help, but I can cheer." },
    { headline: "Fortiter!", body: "Be brave: no hints here, and we need 12 out of 15." },
    { headline: "Ālea iacta est!", body: "The die is cast. 15 questions, 12 to win, no help." },
  ],
  bossHit: [
    {
      headline: "Habet!",
      body_one: "A hit! One more to win.",
      body_other: "A hit! {{count}} more to win.",
    },
    {
      headline: "Fortiter!",
      body_one: "That one landed. One to go.",
      body_other: "That one landed. {{count}} to go.",
    },
    {
      headline: "Perge!",
      body_one: "Keep going, just one more.",
      body_other: "Keep going, {{count}} more.",
    },
  ],
  bossMiss: [
    { headline: "Perstā!", body: "That missed. Stand firm, we can still win." },
    { headline: "Scūtum tolle!", body: "Not that one. Shield up, on we go." },
    { headline: "Nōlī cēdere!", body: "A miss, but the battle is still open." },
  ],
  readingIntro: [
    { headline: "Legāmus!", body: "One sentence at a time. Tap any word you don’t know." },
    { headline: "Ecce fābula!", body: "Find the verb first, then who does it." },
    {
      headline: "Tolle, lege!",
      body: "Try each sentence yourself before you peek at the translation.",
    },
  ],
  readingQuestions: [
    { headline: "Quid accidit?", body: "What happened? I have a question or two." },
    { headline: "Nārrā mihi!", body: "Tell me about it. I was busy with my bone." },
    { headline: "Intellēxistīne?", body: "Did you follow the story? Let’s see." },
  ],
  flashIntro: [
    { headline: "Celeriter!", body: "60 seconds. Every right answer is 1 XP." },
    { headline: "Curre!", body: "Run! How many can you fetch in one minute?" },
    { headline: "Ut fulmen!", body: "Quick as lightning: one minute, as many as you can." },
  ],
};
