import { formatRomanNumeral } from "../romanNumeral";

test.each([
  [4, "IV"],
  [49, "XLIX"],
  [88, "LXXXVIII"],
  [104, "CIV"],
])("formats %i as %s", (number, expected) => {
  expect(formatRomanNumeral(number)).toBe(expected);
});
