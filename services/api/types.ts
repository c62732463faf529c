import type { Language } from "@/domain/course";
import type { SyncedChanges } from "@/domain/progress";

import type { components } from "./schema";

type Schemas = components["schemas"];

export type ServerErrorCode = Schemas["ErrorCode"];
export type AuthSession = Schemas["AuthSession"];
export type PublicSummary = Schemas["ProgressSummary"];
export type SyncPage = Schemas["SyncPage"];
export type UploadResult = Schemas["UploadResult"];
export type ReplacementResult = Schemas["ReplacementResult"];
export type Learner = Schemas["Learner"];
export type League = Schemas["League"];
export type LeagueMember = Schemas["LeagueMember"];
export type LeagueResult = Schemas["LeagueResult"];

export type Credentials = Readonly<{ email: string; password: string }>;
export type ResetConfirmation = Credentials & Readonly<{ code: string }>;
export type Upload = Omit<Schemas["Upload"], "changes"> & { changes: SyncedChanges };
export type Replacement = Omit<Upload, "cursor">;

/** Every method rejects with `ApiError`. */
export type ApiClient = {
  signUp: (credentials: Credentials) => Promise<AuthSession>;
  signIn: (credentials: Credentials) => Promise<AuthSession>;
  signOut: (token: string) => Promise<void>;
  requestPasswordReset: (email: string, language: Language) => Promise<void>;
  confirmPasswordReset: (confirmation: ResetConfirmation) => Promise<AuthSession>;
  deleteAccount: (token: string) => Promise<void>;
  downloadChanges: (token: string, cursor: number) => Promise<SyncPage>;
  uploadChanges: (token: string, upload: Upload) => Promise<UploadResult>;
  replaceProgress: (token: string, replacement: Replacement) => Promise<ReplacementResult>;
  getLeague: (token: string) => Promise<League>;
  searchLearners: (token: string, name: string) => Promise<Learner[]>;
  followLearner: (token: string, userId: string) => Promise<void>;
  unfollowLearner: (token: string, userId: string) => Promise<void>;
  listFriends: (token: string) => Promise<Learner[]>;
};
