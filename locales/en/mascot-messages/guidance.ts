export const guidanceMessages = {
  greeting: [
    { headline: "Salvē! I’m Fidus.", body: "I know the road to Rome. Shall we walk it together?" },
  ],
  goal10: [
    { headline: "Festīnā lentē!", body: "Hurry slowly: one lesson a day gets us there too." },
  ],
  goal20: [{ headline: "Bene!", body: "Two lessons a day is a fine trot. And two bones for me!" }],
  goal30: [{ headline: "Euge!", body: "Three lessons a day! You march like a legionary." }],
  nameQuestion: [{ headline: "Quis es?", body: "Who are you? A nickname is all I need." }],
  nameGreeting: [{ headline: "Salvē, {{name}}!", body: "That’s a name I’ll come running for." }],
  firstChapter: [
    { headline: "Incipiāmus!", body: "Let’s begin. Our first station is right here." },
    { headline: "Rōmam eāmus!", body: "Every journey starts with one step. Here’s ours." },
    { headline: "Venī mēcum!", body: "Come with me, your first Latin words are waiting." },
  ],
  streakAtRisk: [
    { headline: "Carpe diem!", body: "{{xp}} XP today takes your streak to {{days}} days." },
    { headline: "Tempus fugit!", body: "Time flies, but {{xp}} XP still keeps your streak going." },
    { headline: "Flamma ārdet!", body: "Your streak is burning. {{xp}} XP feeds it for today." },
  ],
  freezeUsed: [
    { headline: "Nōlī timēre!", body: "No fear: a freeze saved your streak yesterday." },
    { headline: "Salva rēs est!", body: "All is well. A freeze stood in for you yesterday." },
    { headline: "Cavē canem!", body: "I guarded your streak yesterday. It took one freeze." },
  ],
  dayMissed: [
    { headline: "Dē integrō!", body: "We missed a day. {{xp}} XP starts a new streak." },
    {
      headline: "Nīl dēspērandum!",
      body: "One day off is no disaster. {{xp}} XP lights a new flame.",
    },
    { headline: "Iterum!", body: "Yesterday we rested. A new streak is {{xp}} XP away." },
  ],
  welcomeBack: [
    { headline: "Salvē iterum!", body: "There you are! Let’s warm up gently." },
    { headline: "Gaudeō!", body: "I’m so glad to see you. I kept our place on the road." },
    { headline: "Ecce, ades!", body: "You’re here! One short round and we’re back in step." },
  ],
  reviewsDue: [
    {
      headline: "Repetāmus!",
      body_one: "One review is due. Let’s fetch it.",
      body_other: "{{count}} reviews are due. Let’s fetch them.",
    },
    {
      headline: "Ecce!",
      body_one: "I dug up one thing to review.",
      body_other: "I dug up {{count}} things to review.",
    },
    {
      headline: "Meministīne?",
      body_one: "Do you remember? One review is waiting.",
      body_other: "Do you remember? {{count}} reviews are waiting.",
    },
  ],
  bossAhead: [
    { headline: "Ad arma!", body: "A boss blocks the road. My helmet is on." },
    { headline: "Cavē!", body: "I smell a boss. Win, and this town is ours." },
    { headline: "Audē!", body: "Be bold! You’ve met everything this boss can ask." },
  ],
  textUnread: [
    { headline: "Legāmus!", body: "Chapter {{chapterId}} has a story we haven’t read yet." },
    {
      headline: "Ecce fābula!",
      body: "I fetched the scroll from chapter {{chapterId}}. Hardly chewed.",
    },
    { headline: "Tolle, lege!", body: "Will you read me the story of chapter {{chapterId}}?" },
  ],
  goalRemaining: [
    { headline: "Pergāmus!", body: "Just {{xp}} XP to today’s goal." },
    { headline: "Age!", body: "Come on, {{xp}} XP and today’s march is done." },
    { headline: "Eāmus!", body: "Today’s goal is {{xp}} XP away. I can smell the bones." },
  ],
  goalMet: [
    { headline: "Factum est!", body: "Today’s goal is met. Every step now is a bonus." },
    { headline: "Satis est!", body: "That’s today’s goal. I’ll be here with my bone." },
    { headline: "Bene ambulāvimus!", body: "A good walk today. Rest, or trot on a little." },
  ],
  chapterUnwritten: [
    { headline: "Via mūnītur!", body: "The road ahead is still being built. Fancy a Flash round?" },
    { headline: "Manē!", body: "Wait, this chapter isn’t written yet. Flash keeps us fit." },
    { headline: "Nōndum!", body: "We’ve overtaken the road builders. Time for a Flash round." },
  ],
  courseComplete: [
    { headline: "Rōmae sumus!", body: "We’re in Rome! You walked the whole Via Appia." },
    {
      headline: "Vēnistī, vīdistī, vīcistī!",
      body: "You came, you saw, you mastered all 104 chapters.",
    },
    { headline: "Iō triumphe!", body: "Rome is cheering for you, and I’m barking loudest." },
  ],
  chapterGrammar: [
    {
      headline: "Prīmum grammatica!",
      body: "Grammar first. It’s short, and then the exercises make sense.",
    },
    { headline: "Ecce!", body: "Something new on my scroll. Come and look." },
    { headline: "Discāmus!", body: "Let me show you this chapter’s new trick." },
  ],
  chapterNextSet: [
    { headline: "Pergāmus!", body: "Set {{setNumber}} is our best next step." },
    { headline: "Hūc venī!", body: "This way! My nose points to set {{setNumber}}." },
    { headline: "Age!", body: "There’s most to gain in set {{setNumber}}." },
  ],
  chapterRevisited: [
    {
      headline: "Perfectum est!",
      body: "You’ve mastered this chapter. Practise here whenever you like.",
    },
    { headline: "Meminī!", body: "I remember this place. I buried a bone here." },
    { headline: "Iterum?", body: "Once more? A mastered chapter makes a good warm-up." },
  ],
  reviewEmpty: [
    { headline: "Dormiō …", body: "Nothing is due, so I’m having a nap." },
    { headline: "Ōtium!", body: "Nothing is due. I’m dreaming of bones." },
    { headline: "Nihil restat.", body: "Nothing is due. Wake me when there’s more." },
  ],
  reviewForms: [
    {
      headline: "Fōrmae!",
      body: "You know the words, but the endings trip you up. I’ll fetch more forms for a while.",
    },
    {
      headline: "Ad fōrmās!",
      body: "Lately forms go wrong more often than words, so I’m mixing in more of them.",
    },
    {
      headline: "Respice fīnem!",
      body: "Mind the ending! That’s where the slips are, so forms come up more often for now.",
    },
  ],
  reviewVocabulary: [
    {
      headline: "Verba!",
      body: "Your endings are ahead of your vocabulary. I’ll fetch more words for a while.",
    },
    {
      headline: "Ad verba!",
      body: "Lately words go wrong more often than forms, so I’m mixing in more of them.",
    },
    {
      headline: "Verba volant!",
      body: "A few meanings have flown off. Words come up more often until we catch them.",
    },
  ],
  reviewEven: [
    {
      headline: "Pariter!",
      body: "No clear weak spot so far, so I’m mixing words and forms evenly.",
    },
    { headline: "Aequō passū!", body: "Words and forms get equal turns for now." },
    {
      headline: "Vigilō!",
      body: "An even mix today. If words or forms start to slip, I’ll notice.",
    },
  ],
  reminder: [
    { headline: "Salvē!", body: "Fidus here. Time for our walk towards Rome?" },
    { headline: "Carpe diem!", body: "A few minutes of Latin, and a bone for Fidus." },
    { headline: "Pergāmus!", body: "The next stretch of the Via Appia is ready when you are." },
    { headline: "Ecce!", body: "Fidus has dug up a few words for you." },
    { headline: "Gradātim!", body: "Step by step. One short lesson today?" },
    { headline: "Tempus est!", body: "It’s Latin time. Fidus has his wreath on." },
    { headline: "Ambulēmus!", body: "Walkies? Fidus knows a good road." },
  ],
};
