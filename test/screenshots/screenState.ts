import type { AppDriver } from "../e2e/driver";

/** A URL of the browser preview, and the steps from there to the state. */
export type ScreenState = [url: string, reachState?: (app: AppDriver) => Promise<unknown>];
