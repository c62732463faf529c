const VOWEL = "[aeiouyāēīōūȳ]";
const PREFIX = "ab|ad|circum|con|co|dē|dis|dī|ē|inter|in|ob|per|prae|prō|re|sē|sub|super|trāns|trā";
/** What follows the initial i in iacere, iungere, iuvāre, iūs, iubēre and their derivatives. */
const CONSONANTAL_STEM = "ac|ect|ēc|[uū]n[gcx]|ug|uw|uss|ū[cdmrst]";

/** Applied in order; each rule sees the output of the previous one. */
const RULES: readonly (readonly [RegExp, string])[] = [
  [/v/g, "w"],
  [new RegExp(`ngu(?=${VOWEL})`, "g"), "ngw"],
  [/su(?=ā[dw]|ās.|ēsc|ēt|ēw|ēfa)/g, "sw"],
  // Compounds of iacere spell ji as one i: abicere is abjicere.
  [new RegExp(`^(${PREFIX})(?=ic[eēi])`), "$1j"],
  [new RegExp(`^(${PREFIX})i(?=${CONSONANTAL_STEM})`), "$1j"],
  [/^rej/, "rejj"],
  [/^i(?=[aeouāēōū])/, "j"],
  [new RegExp(`(?<=${VOWEL})(?<!qu)i(?=${VOWEL})`, "g"), "jj"],
];

/** Rewrites consonantal i as j and consonantal u or v as w in a lower-case `word`; qu is kept. */
export function markSemivowels(word: string): string {
  return RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
}
