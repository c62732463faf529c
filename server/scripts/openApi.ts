import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

import { type ErrorCode, errorResponseSchema, STATUS_BY_ERROR_CODE } from "../src/http/errors.ts";
import { hasRequestBody, type Route } from "../src/http/route.ts";
import { routes } from "../src/routes.ts";

export const OPENAPI_FILE = new URL("../openapi.json", import.meta.url);

export function generateOpenApiJson(): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path,
      summary: route.summary,
      security: route.isPublic ? [] : [{ bearer: [] }],
      request: describeRequest(route),
      responses: describeResponses(route),
    });
  }
  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Passus API", version: "1.0.0" },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

function describeRequest(route: Route): RouteConfig["request"] {
  const schema = route.documentedInput ?? route.input;
  if (!(schema instanceof z.ZodObject)) {
    return undefined;
  }
  return hasRequestBody(route)
    ? { body: { required: true, content: describeJson(schema) } }
    : { query: schema };
}

function describeResponses(route: Route): RouteConfig["responses"] {
  const responses: RouteConfig["responses"] = route.output
    ? { 200: { description: "Success", content: describeJson(route.output) } }
    : { 204: { description: "Success" } };
  const codes = listErrorCodes(route);
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    responses[status] = {
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(", "),
      content: describeJson(errorResponseSchema),
    };
  }
  return responses;
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...(route.errors ?? []), "internal_error"];
  if (route.input) {
    codes.push("invalid_request");
  }
  if (route.input && hasRequestBody(route)) {
    codes.push("payload_too_large");
  }
  if (!route.isPublic) {
    codes.push("unauthorized");
  }
  return codes;
}

function describeJson(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { "application/json": { schema } };
}
