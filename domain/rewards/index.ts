export * from "./freezes";
export * from "./ranks";
export * from "./rewards";
export * from "./sessionLog";
export type { Streak } from "./streak";
