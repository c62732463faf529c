export const RANKS = [
  { rank: "discipulus", minXp: 0 },
  { rank: "tiro", minXp: 500 },
  { rank: "miles", minXp: 2_000 },
  { rank: "centurio", minXp: 6_000 },
  { rank: "magister", minXp: 15_000 },
] as const;

export type Rank = (typeof RANKS)[number]["rank"];

type RankProgress = Readonly<{
  rank: Rank;
  /** Null at the highest rank. */
  nextRank: Rank | null;
  remainingXp: number;
  /** From 0 at the threshold of `rank` to 1 at that of `nextRank`; 1 at the highest rank. */
  fraction: number;
}>;

export function getRankProgress(totalXp: number): RankProgress {
  const nextIndex = RANKS.findIndex(({ minXp }) => minXp > totalXp);
  if (nextIndex === -1) {
    return { rank: "magister", nextRank: null, remainingXp: 0, fraction: 1 };
  }

  const current = RANKS[nextIndex - 1];
  const next = RANKS[nextIndex];
  return {
    rank: current.rank,
    nextRank: next.rank,
    remainingXp: next.minXp - totalXp,
    fraction: (totalXp - current.minXp) / (next.minXp - current.minXp),
  };
}

export function getRank(totalXp: number): Rank {
  return getRankProgress(totalXp).rank;
}
