import { z } from "zod";

import { ApiError } from "../http/errors.ts";
import { definePublicRoute, type Route } from "../http/route.ts";

export const healthRoutes: readonly Route[] = [
  definePublicRoute(
    {
      method: "get",
      path: "/health",
      summary: "Check that the server reaches its database",
      output: z.object({ status: z.literal("ok") }),
      errors: ["unavailable"],
    },
    async ({ database, logger }) => {
      try {
        await database.$client.query("SELECT 1");
      } catch (error) {
        logger.error({ error }, "health check failed");
        throw new ApiError("unavailable", "The database is unreachable");
      }
      return { status: "ok" as const };
    }
  ),
];
