/** Returns what follows the lemma in a dictionary entry: "īnsulae f." for "īnsula, īnsulae f.". */
export function formatEntryDetails(entry: string, lemma: string): string {
  return entry.slice(lemma.length).replace(/^[,/ ]+/, "");
}
