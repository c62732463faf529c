import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Logger } from "pino";

import type { Config } from "../config.ts";
import type { Context } from "../context.ts";
import { routes } from "../routes.ts";
import { ApiError, createErrorHandler } from "./errors.ts";

export function createApp(context: Context, config: Config): Express {
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXIES);
  app.disable("etag");
  app.use(helmet(), disableCaching, createRequestLogger(context.logger));
  for (const route of routes) {
    app[route.method](route.path, route.createHandler(context));
  }
  app.use(rejectUnknownRoute, createErrorHandler(context.logger));
  return app;
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

const rejectUnknownRoute: RequestHandler = ({ method, path }) => {
  throw new ApiError("not_found", `No route matches ${method} ${path}`);
};

/** Logs no header, query string or body. */
function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, "request");
    });
    next();
  };
}
