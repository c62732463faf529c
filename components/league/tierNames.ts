const TIER_NAMES = ["Contubernium", "Centuria", "Cohors", "Legiō", "Exercitus"];

/** The names are Latin in every interface language. `tier` counts from 1. */
export function getTierName(tier: number): string {
  return TIER_NAMES[tier - 1];
}
