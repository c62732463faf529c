export { type FailureMode, fetchWithFailure } from "./failureModes";
export { FAKE_SERVER_URL, FakeServer } from "./FakeServer";
export type { FakeUser } from "./FakeUser";
