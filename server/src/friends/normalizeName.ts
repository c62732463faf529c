/** Folds case, diacritics, "ß" and the apostrophes that keyboards substitute. */
export function normalizeName(name: string): string {
  return name
    .replace(/[‘’´`]/g, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replace(/[\p{M}\p{Cc}\p{Cf}]/gu, "")
    .trim();
}
