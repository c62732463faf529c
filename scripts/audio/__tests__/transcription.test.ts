import { transcribeLemma } from "../transcription";

test("prefers the override to the rules", () => {
  const syllables = transcribeLemma("Gāius", "gā'.i.us").flat(2);

  expect(syllables.map((syllable) => syllable.letters)).toEqual(["gā", "i", "us"]);
});

test("accepts an override that spells out semivowels", () => {
  expect(transcribeLemma("cuiusvīs", "cuj.jus'.wīs").flat(2)).toHaveLength(3);
});

test("rejects an override that drops a macron", () => {
  expect(() => transcribeLemma("ēheu", "e'.heu")).toThrow('differs from lemma "ēheu"');
});
