import Constants from "expo-constants";

const API_PORT = 3000;

/** The development server runs on the computer that serves the bundle. */
export function getDevelopmentApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? "localhost";
  const { hostname } = new URL(`http://${bundlerHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}
