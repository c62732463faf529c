import { z } from "zod";

import { defineRoute, type Route } from "../http/route.ts";
import { followLearner, listFriends, unfollowLearner } from "./friends.ts";
import { learnerSchema } from "./learners.ts";
import { searchLearners } from "./search.ts";

const followeeSchema = z.object({ userId: z.uuid() });

export const friendRoutes: readonly Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/users",
      summary: "Find learners whose display name contains every word of a text",
      input: z.object({ name: z.string().trim().min(2).max(40) }),
      output: z.object({ users: z.array(learnerSchema) }),
      errors: ["rate_limited"],
    },
    async (context, { userId }, { name }) => {
      await context.rateLimiter.consume("searchPerUser", userId);
      return { users: await searchLearners(context, userId, name) };
    }
  ),
  defineRoute(
    {
      method: "post",
      path: "/follows",
      summary: "Follow a learner",
      input: followeeSchema,
      errors: ["user_not_found", "follow_limit_reached"],
    },
    ({ database }, { userId }, followee) => followLearner(database, userId, followee.userId)
  ),
  defineRoute(
    { method: "delete", path: "/follows", summary: "Unfollow a learner", input: followeeSchema },
    ({ database }, { userId }, followee) => unfollowLearner(database, userId, followee.userId)
  ),
  defineRoute(
    {
      method: "get",
      path: "/friends",
      summary: "List followed learners by weekly XP",
      output: z.object({ friends: z.array(learnerSchema) }),
    },
    async (context, { userId }) => ({ friends: await listFriends(context, userId) })
  ),
];
