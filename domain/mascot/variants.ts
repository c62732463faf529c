/** Picks an index below `variantCount` that differs from `previousIndex` whenever another exists. */
export function selectVariantIndex(
  variantCount: number,
  previousIndex: number | undefined,
  random: () => number
): number {
  if (previousIndex === undefined) {
    return Math.floor(random() * variantCount);
  }
  return (previousIndex + 1 + Math.floor(random() * (variantCount - 1))) % variantCount;
}
