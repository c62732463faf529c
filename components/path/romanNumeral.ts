const NUMERALS: [value: number, symbol: string][] = [
  [100, "C"],
  [90, "XC"],
  [50, "L"],
  [40, "XL"],
  [10, "X"],
  [9, "IX"],
  [5, "V"],
  [4, "IV"],
  [1, "I"],
];

/** Formats an integer from 1 to 399. */
export function formatRomanNumeral(number: number): string {
  const numeral = NUMERALS.find(([value]) => value <= number);
  return numeral ? numeral[1] + formatRomanNumeral(number - numeral[0]) : "";
}
