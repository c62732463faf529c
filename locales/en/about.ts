export const about = {
  title: "About Passus",
  tagline: "Latin, step by step\nVersion {{version}}",
  course: {
    title: "How the course was made",
    paragraphs: [
      "The words, sentences, explanations and stories were written for Passus by an AI language model.",
      "A program checks the form, long marks and chapter of every Latin word in every sentence, and the forms were compared with public dictionary data. A model then proofread each sentence in a separate reading.",
      "No Latin teacher has checked the course, so mistakes are possible. If your teacher or dictionary says otherwise, trust them.",
    ],
  },
  data: {
    title: "What we keep",
    paragraphs: [
      "Without an account, your progress stays on this phone and in its own backup. Passus has no ads and no tracking.",
      "With an account, our server keeps your e-mail address, a hash of your password, your nickname, settings and progress, and whom you follow. They travel encrypted.",
      "Other learners see only your nickname, rank, weekly XP and streak. Deleting your account, under Account, removes all of it.",
    ],
  },
  credits: {
    title: "Credits",
    paragraphs: [
      "The pronunciation is computer-generated with Festival and the Suopuhe voice by Nicholas Volk and Martti Vainio (Universities of Helsinki and Joensuu).",
      "The typefaces are Literata by TypeTogether and Cinzel by Natanael Gama.",
      "Words were chosen and forms checked with data from Morpheus (Perseus Project, Johan Winge), Collatinus, LatInfLexi, LASLA, The Bridge, Dickinson College Commentaries, CALLIDUS and Wiktionary.",
    ],
  },
  licenses: "Licences",
};
