import type { League, LeagueResult, Learner } from "@/services/api";

import { FakeProfile } from "./FakeProfile";

const DAY_MS = 86_400_000;
const WEEK_MS = 7 * DAY_MS;
const FIRST_MONDAY = 4 * DAY_MS;
const PROMOTION_COUNT = 7;
const RELEGATION_COUNT = 5;

function getWeekStart(now: number): number {
  return now - ((now - FIRST_MONDAY) % WEEK_MS);
}

export class FakeUser {
  readonly profile = new FakeProfile();
  readonly tokens = new Set<string>();
  readonly followeeIds = new Set<string>();
  resetCode: string | null = null;
  /** The stand-in closes no week: a test or scenario sets the result, and with it the tier. */
  lastWeek: LeagueResult | null = null;

  constructor(
    readonly userId: string,
    readonly email: string,
    public password: string
  ) {}

  get tier(): number {
    return this.lastWeek?.nextTier ?? 1;
  }

  get isDiscoverable(): boolean {
    return this.profile.getSettingValue("isDiscoverable") !== false;
  }

  convertToLearner(now: number): Learner {
    const { summary, scores } = this.profile;
    const weekScores = scores.filter(({ countedAt }) => countedAt >= getWeekStart(now));
    return {
      userId: this.userId,
      displayName: (this.profile.getSettingValue("displayName") as string | undefined) ?? "",
      rank: summary.rank,
      weeklyXp: weekScores.reduce((sum, { xp }) => sum + xp, 0),
      streakDays: (summary.streakExpiresAt ?? 0) > now ? summary.streakDays : 0,
    };
  }

  /** All of `users` who share this user's tier and have XP this week form one group. */
  getLeague(users: readonly FakeUser[], now: number): League {
    const { tier, lastWeek } = this;
    const learners = users
      .filter((user) => user.tier === tier)
      .map((user) => user.convertToLearner(now))
      .filter(({ weeklyXp }) => weeklyXp > 0)
      .sort((a, b) => b.weeklyXp - a.weeklyXp);
    const members = learners.map((learner, index) => ({
      ...learner,
      position: index + 1,
      nextTier: getNextTier(tier, index, learners.length),
    }));
    const hasJoined = members.some(({ userId }) => userId === this.userId);
    return {
      tier,
      weekEndsAt: getWeekStart(now) + WEEK_MS,
      members: hasJoined ? members : [],
      lastWeek,
    };
  }
}

function getNextTier(tier: number, index: number, memberCount: number): number {
  if (index < PROMOTION_COUNT) {
    return Math.min(tier + 1, 5);
  }
  return index >= memberCount - RELEGATION_COUNT ? Math.max(tier - 1, 1) : tier;
}
