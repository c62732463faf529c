import { useEffect, useMemo, useState } from "react";

import type { Word } from "@/domain/course";
import { createWordSearch } from "@/domain/word-bank";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";

type SearchResult = { kind: "matches" | "similar" | "pending"; words: Word[] };

const TYPO_SEARCH_DELAY_MS = 300;

/** Matches `query` on every keystroke, and searches for typos once typing pauses without a match. */
export function useWordSearch(words: Word[], query: string): SearchResult {
  const { course } = useServices();
  const language = useSetting("language");
  const search = useMemo(
    () => createWordSearch(words, course.getStemIndex(), language),
    [words, course, language]
  );
  const [settledQuery, setSettledQuery] = useState(query);
  const isSettled = settledQuery === query;

  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPO_SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useMemo(() => {
    const matches = search.findMatches(query);
    if (matches.length > 0) {
      return { kind: "matches", words: matches };
    }
    return isSettled
      ? { kind: "similar", words: search.findSimilar(query) }
      : { kind: "pending", words: [] };
  }, [search, query, isSettled]);
}
