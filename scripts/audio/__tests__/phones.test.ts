import { convertToPhones } from "../phones";
import { transcribeLemma } from "../transcription";

function formatPhones(lemma) {
  return convertToPhones(transcribeLemma(lemma).flat(2))
    .map(
      (phone) =>
        phone.symbol + (phone.kind === "vowel" ? (phone.glide ?? "") : phone.isGeminate ? ":" : "")
    )
    .join(" ");
}

test.each([
  ["cēna", "k e: n a"],
  ["quīnque", "k w i: N k w e"],
  ["lingua", "l i N g w a"],
  ["magnus", "m a N n u s"],
  ["gnārus", "g n a: r u s"],
  ["rēx", "r e: k s"],
  ["exstāre", "e k s t a: r e"],
  ["urbs", "u r p s"],
  ["obtinēre", "o p t i n e: r e"],
  ["pulcher", "p u l k h e r"],
  ["theātrum", "t h e a: t r u m"],
  ["rhētor", "r e: t o r"],
  ["zōna", "d s o: n a"],
  ["maior", "m a j: o r"],
  ["ecce", "e k: e"],
  ["quae", "k w ai"],
  ["poena", "p oi n a"],
  ["aut", "au t"],
])("converts %s to %s", (lemma, expected) => {
  expect(formatPhones(lemma)).toBe(expected);
});
