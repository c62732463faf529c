import { useRouter } from "expo-router";

/** Returns a function that pops the screen, or opens the path when a link opened it directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
