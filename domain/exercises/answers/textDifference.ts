import type { DiffSegment } from "../types";

/** The lengths of the longest common prefix and of the longest common suffix after it. */
type CommonEdges = Readonly<{ prefixLength: number; suffixLength: number }>;

export function getCommonEdges(first: string, second: string): CommonEdges {
  const maxLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && first[prefixLength] === second[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    first[first.length - 1 - suffixLength] === second[second.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength };
}

export function getDifferingPart(text: string, edges: CommonEdges): string {
  return text.slice(edges.prefixLength, text.length - edges.suffixLength);
}

export function createDiffSegments(text: string, edges: CommonEdges): DiffSegment[] {
  return [
    { text: text.slice(0, edges.prefixLength), isDifferent: false },
    { text: getDifferingPart(text, edges), isDifferent: true },
    { text: text.slice(text.length - edges.suffixLength), isDifferent: false },
  ].filter((segment) => segment.text !== "");
}
