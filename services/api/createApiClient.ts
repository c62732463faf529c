import createClient from "openapi-fetch";

import { ApiError, NetworkError } from "./errors";
import type { components, paths } from "./schema";
import type { ApiClient, Replacement, Upload } from "./types";

export const REQUEST_TIMEOUT_MS = 10_000;

/** A replacement is one request of up to 2 MB. At 300 bytes a record, this allows for 100 kbit/s. */
const REPLACEMENT_TIMEOUT_PER_RECORD_MS = 25;

export type Fetch = (request: Request) => Promise<Response>;

type RequestOptions = { signal: AbortSignal; headers: Record<string, string> };

type RequestResult<Data> = {
  data?: Data;
  /** Not an object if a proxy answered in place of the server. */
  error?: Partial<components["schemas"]["ErrorResponse"]>;
  response: Response;
};

/** Lets the compiler check the domain's readonly records against the generated mutable types. */
type Mutable<Type> = { -readonly [Key in keyof Type]: Mutable<Type[Key]> };

/** With a null `baseUrl`, every method rejects with the code `not_configured`. */
export function createApiClient(baseUrl: string | null, fetch?: Fetch): ApiClient {
  const client = createClient<paths>({ baseUrl: baseUrl ?? undefined, fetch });

  async function sendRequest<Data>(
    label: string,
    token: string | null,
    send: (options: RequestOptions) => Promise<RequestResult<Data>>,
    timeoutMs = REQUEST_TIMEOUT_MS
  ): Promise<Data> {
    if (baseUrl === null) {
      throw new ApiError("not_configured", "EXPO_PUBLIC_API_URL is not set to an https address");
    }
    const headers: RequestOptions["headers"] = token ? { Authorization: `Bearer ${token}` } : {};
    const { data, error, response } = await runWithTimeout(label, timeoutMs, (signal) =>
      send({ signal, headers })
    );
    if (!response.ok) {
      const message = `${label} answered ${response.status}: ${error?.message ?? response.statusText}`;
      throw new ApiError(error?.code ?? "unavailable", message);
    }
    return data as Data;
  }

  return {
    signUp: (body) =>
      sendRequest("POST /auth/signup", null, (options) =>
        client.POST("/auth/signup", { ...options, body })
      ),
    signIn: (body) =>
      sendRequest("POST /auth/signin", null, (options) =>
        client.POST("/auth/signin", { ...options, body })
      ),
    signOut: (token) =>
      sendRequest("POST /auth/signout", token, (options) => client.POST("/auth/signout", options)),
    requestPasswordReset: (email, language) =>
      sendRequest("POST /auth/reset", null, (options) =>
        client.POST("/auth/reset", { ...options, body: { email, language } })
      ),
    confirmPasswordReset: (body) =>
      sendRequest("POST /auth/reset/confirm", null, (options) =>
        client.POST("/auth/reset/confirm", { ...options, body })
      ),
    deleteAccount: (token) =>
      sendRequest("DELETE /account", token, (options) => client.DELETE("/account", options)),
    downloadChanges: (token, cursor) =>
      sendRequest("GET /sync", token, (options) =>
        client.GET("/sync", { ...options, params: { query: { cursor } } })
      ),
    uploadChanges: (token, upload) =>
      sendRequest("PUT /sync", token, (options) =>
        client.PUT("/sync", { ...options, body: upload as Mutable<Upload> })
      ),
    replaceProgress: (token, replacement) =>
      sendRequest(
        "POST /sync/replace",
        token,
        (options) =>
          client.POST("/sync/replace", { ...options, body: replacement as Mutable<Replacement> }),
        getReplacementTimeout(replacement)
      ),
    getLeague: (token) =>
      sendRequest("GET /league", token, (options) => client.GET("/league", options)),
    searchLearners: (token, name) =>
      sendRequest("GET /users", token, (options) =>
        client.GET("/users", { ...options, params: { query: { name } } })
      ).then(({ users }) => users),
    followLearner: (token, userId) =>
      sendRequest("POST /follows", token, (options) =>
        client.POST("/follows", { ...options, body: { userId } })
      ),
    unfollowLearner: (token, userId) =>
      sendRequest("DELETE /follows", token, (options) =>
        client.DELETE("/follows", { ...options, params: { query: { userId } } })
      ),
    listFriends: (token) =>
      sendRequest("GET /friends", token, (options) => client.GET("/friends", options)).then(
        ({ friends }) => friends
      ),
  };
}

function getReplacementTimeout({ changes }: Replacement): number {
  const recordCount = Object.values(changes).flat().length;
  return REQUEST_TIMEOUT_MS + recordCount * REPLACEMENT_TIMEOUT_PER_RECORD_MS;
}

/** The timeout covers reading the response body too. */
async function runWithTimeout<Result>(
  label: string,
  timeoutMs: number,
  send: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Result>((resolve, reject) => {
      timer = setTimeout(() => {
        reject(new NetworkError(`${label} timed out after ${timeoutMs} ms`));
        controller.abort();
      }, timeoutMs);
      send(controller.signal).then(resolve, (cause: unknown) =>
        reject(new NetworkError(`${label} failed: ${String(cause)}`, { cause }))
      );
    });
  } finally {
    clearTimeout(timer);
  }
}
