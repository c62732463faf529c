import { transcribeLemma } from "../transcription";
import { createUtterance } from "../utterance";

test.each([
  ["short, long and stressed vowels", "amīcō", [100, 75, 231, 110, 210]],
  ["a geminate", "ille", [110, 158, 100]],
  ["a diphthong", "rosae", [75, 110, 110, 130, 85]],
  ["a final consonant", "nam", [75, 110, 110]],
  ["the pause between phrases", "ā, ab", [231, 250, 110, 110]],
])("assigns durations to %s", (_description, lemma, expected) => {
  const { segments } = createUtterance(transcribeLemma(lemma));

  expect(segments.slice(1, -1).map((segment) => segment.durationMs)).toEqual(expected);
});

test("treats a diphthong as one nucleus", () => {
  expect(createUtterance(transcribeLemma("aut")).nuclei).toEqual([
    { startMs: 250, endMs: 487, isStressed: true },
  ]);
});
