import { utc } from "@date-fns/utc";
import { addWeeks } from "date-fns/addWeeks";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export const LOWEST_TIER = 1;
const HIGHEST_TIER = 5;
const PROMOTION_COUNT = 7;
const RELEGATION_COUNT = 5;

type Score = Readonly<{ weeklyXp: number; scoreSequence: number }>;
type Standing = Readonly<{ position: number; nextTier: number }>;

/** Returns Monday 00:00 UTC of the week `weekOffset` weeks after the one that contains `time`. */
export function getWeekStart(time: number, weekOffset = 0): Date {
  return new Date(addWeeks(startOfISOWeek(time, { in: utc }), weekOffset).getTime());
}

/** Orders the members of one group and adds the tier that each would play in next. */
export function rankMembers<Member extends Score>(
  members: readonly Member[],
  tier: number
): (Member & Standing)[] {
  return members
    .toSorted((a, b) => b.weeklyXp - a.weeklyXp || a.scoreSequence - b.scoreSequence)
    .map((member, index) => ({
      ...member,
      position: index + 1,
      nextTier: getNextTier(tier, index + 1, members.length),
    }));
}

/** Promotion takes precedence where the two zones of a small group overlap. */
function getNextTier(tier: number, position: number, memberCount: number): number {
  if (position <= PROMOTION_COUNT) {
    return Math.min(tier + 1, HIGHEST_TIER);
  }
  if (position > memberCount - RELEGATION_COUNT) {
    return Math.max(tier - 1, LOWEST_TIER);
  }
  return tier;
}
