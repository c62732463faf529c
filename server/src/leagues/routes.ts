import { defineRoute, type Route } from "../http/route.ts";
import { getLeague } from "./league.ts";
import { leagueSchema } from "./schemas.ts";

export const leagueRoutes: readonly Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/league",
      summary: "Get this week's ranking and last week's result",
      output: leagueSchema,
    },
    (context, { userId }) => getLeague(context, userId)
  ),
];
