import {
  type ApiClient,
  ApiError,
  type AuthSession,
  createApiClient,
  type Credentials,
  emailSchema,
  type ErrorCode,
  type Learner,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  passwordSchema,
  type ResetConfirmation,
  type Upload,
} from "@/services/api";

import { type FailureMode, fetchWithFailure } from "./failureModes";
import { FakeUser } from "./FakeUser";

export const FAKE_SERVER_URL = "https://fake.invalid";

const MAX_SEARCH_RESULTS = 20;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  user_not_found: 404,
  email_taken: 409,
  stale_epoch: 409,
  stale_cursor: 409,
  payload_too_large: 413,
};

/** The union of the fields of every body and query string. */
type Input = ResetConfirmation & Upload & { userId: string; name: string };

/** An in-memory stand-in for the API, without rate limits. The contract tests compare the two. */
export class FakeServer {
  failureMode: FailureMode = "none";
  users: FakeUser[] = [];
  /** The method and path of every request, failed ones included. */
  readonly requestLog: string[] = [];
  private lastId = 0;

  constructor(private readonly getTime: () => number) {}

  readonly fetch = (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    this.requestLog.push(route);
    return fetchWithFailure(this.failureMode, request, async () => {
      const body = await request.text();
      const input = (body ? JSON.parse(body) : Object.fromEntries(url.searchParams)) as Input;
      const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
      return createResponse(() => this.handlePublicRoute(route, input, token));
    });
  };

  createClient(): ApiClient {
    return createApiClient(FAKE_SERVER_URL, this.fetch);
  }

  findUser(email: string): FakeUser | undefined {
    const normalizedEmail = parseEmail(email);
    return this.users.find((user) => user.email === normalizedEmail);
  }

  createUser({ email, password }: Credentials): FakeUser {
    if (this.findUser(email)) {
      throw new ApiError("email_taken", "An account with this email already exists");
    }
    const user = new FakeUser(`user-${++this.lastId}`, parseEmail(email), parsePassword(password));
    this.users.push(user);
    return user;
  }

  createSession({ tokens, userId, email }: FakeUser): AuthSession {
    const token = `token-${++this.lastId}`;
    tokens.add(token);
    return { token, userId, email };
  }

  private handlePublicRoute(route: string, input: Input, token: string): unknown {
    switch (route) {
      case "POST /auth/signup":
        return this.createSession(this.createUser(input));
      case "POST /auth/signin":
        return this.signIn(input);
      case "POST /auth/reset":
        return this.requestPasswordReset(input.email);
      case "POST /auth/reset/confirm":
        return this.confirmPasswordReset(input);
      default:
        return this.handleAuthorizedRoute(route, input, token);
    }
  }

  private handleAuthorizedRoute(route: string, input: Input, token: string): unknown {
    const user = this.users.find(({ tokens }) => tokens.has(token));
    if (!user) {
      throw new ApiError("unauthorized", "The bearer token is missing, unknown or revoked");
    }
    switch (route) {
      case "GET /sync":
        return user.profile.downloadChanges(Number(input.cursor));
      case "PUT /sync":
        return user.profile.uploadChanges(input, this.getTime());
      case "POST /sync/replace":
        return user.profile.replaceProgress(input, this.getTime());
      case "GET /league":
        return user.getLeague(this.users, this.getTime());
      case "GET /users":
        return { users: this.searchLearners(user, input.name.trim()) };
      case "GET /friends":
        return { friends: this.listFriends(user) };
      case "POST /follows":
        return this.followLearner(user, input.userId);
      case "DELETE /follows":
        user.followeeIds.delete(input.userId);
        return undefined;
      case "POST /auth/signout":
        user.tokens.delete(token);
        return undefined;
      case "DELETE /account":
        this.users = this.users.filter((other) => other !== user);
        return undefined;
      default:
        throw new ApiError("not_found", `No route matches ${route}`);
    }
  }

  private signIn({ email, password }: Credentials): AuthSession {
    const user = this.findUser(email);
    if (user?.password !== password) {
      throw new ApiError("invalid_credentials", "The email or password is incorrect");
    }
    return this.createSession(user);
  }

  private requestPasswordReset(email: string): void {
    const user = this.findUser(email);
    if (user) {
      user.resetCode = String(10_000_000 + ++this.lastId);
    }
  }

  private confirmPasswordReset({ email, code, password }: ResetConfirmation): AuthSession {
    const user = this.findUser(email);
    if (user?.resetCode !== code) {
      throw new ApiError("invalid_reset_code", "The code is incorrect or already used");
    }
    user.password = parsePassword(password);
    user.resetCode = null;
    user.tokens.clear();
    return this.createSession(user);
  }

  private listVisibleLearners(viewer: FakeUser): Learner[] {
    return this.users
      .filter((user) => user !== viewer && user.isDiscoverable)
      .map((user) => user.convertToLearner(this.getTime()));
  }

  private searchLearners(viewer: FakeUser, name: string): Learner[] {
    if (name.length < MIN_SEARCH_LENGTH || name.length > MAX_SEARCH_LENGTH) {
      throw new ApiError("invalid_request", `name has ${name.length} characters`);
    }
    const terms = normalizeName(name).split(/\s+/);
    const getMatchIndex = ({ displayName }: Learner, term = terms[0]): number =>
      normalizeName(displayName).indexOf(term);
    return this.listVisibleLearners(viewer)
      .filter((learner) => terms.every((term) => getMatchIndex(learner, term) >= 0))
      .sort((a, b) => getMatchIndex(a) - getMatchIndex(b))
      .slice(0, MAX_SEARCH_RESULTS);
  }

  private listFriends(viewer: FakeUser): Learner[] {
    return this.listVisibleLearners(viewer)
      .filter(({ userId }) => viewer.followeeIds.has(userId))
      .sort((a, b) => b.weeklyXp - a.weeklyXp);
  }

  private followLearner(follower: FakeUser, followeeId: string): void {
    if (!this.listVisibleLearners(follower).some(({ userId }) => userId === followeeId)) {
      throw new ApiError("user_not_found", `userId ${followeeId} cannot be followed`);
    }
    follower.followeeIds.add(followeeId);
  }
}

function createResponse(handleRoute: () => unknown): Response {
  try {
    const output = handleRoute();
    return output === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(output));
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { code, message } = error;
    return new Response(JSON.stringify({ code, message }), {
      status: STATUS_BY_ERROR_CODE[code] ?? 400,
    });
  }
}

function parseEmail(email: string): string {
  const result = emailSchema.safeParse(email);
  if (!result.success) {
    throw new ApiError("invalid_email", result.error.message);
  }
  return result.data;
}

function parsePassword(password: string): string {
  if (!passwordSchema.safeParse(password).success) {
    throw new ApiError("invalid_password", `password has ${password.length} characters`);
  }
  return password;
}

function normalizeName(name: string): string {
  return name.normalize("NFKD").toLowerCase().replace(/\p{M}/gu, "").replace(/ß/g, "ss");
}
