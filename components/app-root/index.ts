export { AppProvider } from "./AppProvider";
export { CrashScreen } from "./CrashScreen";
export { DEVICE_COMPONENTS } from "./deviceComponents";
export { LaunchGate } from "./LaunchGate";
export { RootStack } from "./RootStack";
export { SaveErrorBanner } from "./SaveErrorBanner";
export type { AppEnvironment } from "./types";
