import type { Href } from "expo-router";

/** The parameters of the exercise route, which `parseSessionParams` reads. */
type SessionLink =
  | { kind: "review" }
  | { kind: "lesson"; chapterId: number; setId: string }
  | { kind: "boss" | "chapterTest"; chapterId: number }
  /** An empty `chapterIds` selects every reached chapter. */
  | { kind: "practice"; chapterIds: readonly number[] };

export function getSessionHref(link: SessionLink): Href {
  const params = Object.entries(link).map(([name, value]) => `${name}=${String(value)}`);
  return `/exercise?${params.join("&")}`;
}
