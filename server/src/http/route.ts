import { promisify } from "node:util";

import express, { type Request, type RequestHandler } from "express";
import type { z } from "zod";

import { authenticateToken, type Principal } from "../accounts/tokens.ts";
import type { Context } from "../context.ts";
import { ApiError, type ErrorCode, formatZodError } from "./errors.ts";
import { getAddressKey } from "./rateLimiter.ts";

const DEFAULT_MAX_BODY_BYTES = 4096;

const ERROR_CODE_BY_FIELD: Partial<Record<PropertyKey, ErrorCode>> = {
  email: "invalid_email",
  password: "invalid_password",
};

/** What both request validation and the OpenAPI document are derived from. */
type Contract<Input, Output> = Readonly<{
  method: "get" | "post" | "put" | "delete";
  path: string;
  summary: string;
  /** The JSON body of a POST or PUT, the query string otherwise. */
  input?: z.ZodType<Input>;
  /** Replaces `input` in the OpenAPI document, where the handler validates parts of the body. */
  documentedInput?: z.ZodType;
  maxBodyBytes?: number;
  /** Without it, the route answers 204. */
  output?: z.ZodType<Output>;
  errors?: readonly ErrorCode[];
}>;

type AnonymousCaller = Readonly<{ addressKey: string }>;

type Handler<Input, Output, Caller> = (
  context: Context,
  caller: Caller,
  input: Input
) => Promise<Output>;

export type Route = Contract<unknown, unknown> &
  Readonly<{ isPublic: boolean; createHandler: (context: Context) => RequestHandler }>;

/** Defines a route that needs no token. Its handler receives the rate limit key of the client. */
export function definePublicRoute<Input = undefined, Output = void>(
  contract: Contract<Input, Output>,
  handler: Handler<Input, NoInfer<Output>, AnonymousCaller>
): Route {
  const identifyCaller = async (_context: Context, request: Request): Promise<AnonymousCaller> => ({
    addressKey: getAddressKey(request.ip),
  });
  return {
    ...contract,
    isPublic: true,
    createHandler: wrapHandler(contract, identifyCaller, handler),
  };
}

/** Defines a route that needs a bearer token. The token is checked before the body is read. */
export function defineRoute<Input = undefined, Output = void>(
  contract: Contract<Input, Output>,
  handler: Handler<Input, NoInfer<Output>, Principal>
): Route {
  const identifyCaller = ({ database }: Context, request: Request): Promise<Principal> =>
    authenticateToken(database, request.headers.authorization);
  return {
    ...contract,
    isPublic: false,
    createHandler: wrapHandler(contract, identifyCaller, handler),
  };
}

export function hasRequestBody({ method }: Contract<unknown, unknown>): boolean {
  return method === "post" || method === "put";
}

function wrapHandler<Input, Output, Caller>(
  contract: Contract<Input, Output>,
  identifyCaller: (context: Context, request: Request) => Promise<Caller>,
  handler: Handler<Input, Output, Caller>
): Route["createHandler"] {
  const limit = contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const readBody = promisify(express.json({ limit }));
  const hasBody = hasRequestBody(contract);

  return (context) => async (request, response) => {
    const caller = await identifyCaller(context, request);
    if (hasBody) {
      await readBody(request, response);
    }
    const input = parseInput(contract.input, hasBody ? request.body : request.query);
    const output = await handler(context, caller, input);
    if (contract.output) {
      response.json(output);
    } else {
      response.status(204).end();
    }
  };
}

function parseInput<Input>(schema: z.ZodType<Input> | undefined, input: unknown): Input {
  // Without a schema, the type parameter `Input` takes its default, undefined.
  if (!schema) {
    return undefined as Input;
  }
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const code = ERROR_CODE_BY_FIELD[result.error.issues[0].path[0]] ?? "invalid_request";
  throw new ApiError(code, formatZodError(result.error));
}
