import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { WordDetail } from "@/components/word-bank";

export default function WordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WordDetail wordId={id} />;
}
