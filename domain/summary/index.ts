export { createSessionSummary, type SessionSummary } from "./createSessionSummary";
