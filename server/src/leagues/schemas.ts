import { z } from "zod";

import { learnerSchema } from "../friends/learners.ts";
import { timestampSchema } from "../sync/records.ts";

const tierSchema = z.int().min(1).max(5);

const memberSchema = z
  .object({
    ...learnerSchema.shape,
    position: z.int(),
    nextTier: tierSchema.describe("The member's tier if the week ended now"),
  })
  .meta({ id: "LeagueMember" });

const resultSchema = z
  .object({ tier: tierSchema, nextTier: tierSchema, position: z.int(), weeklyXp: z.int() })
  .meta({ id: "LeagueResult" });

export const leagueSchema = z
  .object({
    tier: tierSchema,
    weekEndsAt: timestampSchema,
    members: z.array(memberSchema).describe("Ranked; empty until the user's first XP of the week"),
    lastWeek: z.union([resultSchema, z.null()]),
  })
  .meta({ id: "League" });

export type League = z.infer<typeof leagueSchema>;
