import { accountRoutes } from "./accounts/routes.ts";
import { friendRoutes } from "./friends/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import type { Route } from "./http/route.ts";
import { leagueRoutes } from "./leagues/routes.ts";
import { syncRoutes } from "./sync/routes.ts";

export const routes: readonly Route[] = [
  ...accountRoutes,
  ...syncRoutes,
  ...leagueRoutes,
  ...friendRoutes,
  ...healthRoutes,
];
