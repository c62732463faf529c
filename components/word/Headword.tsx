import type { ReactNode } from "react";

import { Text } from "@/components/text";
import type { TextVariant } from "@/constants/typography";

type HeadwordProps = { text: string; isCentered?: boolean };

/** Sets `text` in the largest size at which a word of its length fits a narrow screen. */
export function Headword({ text, isCentered }: HeadwordProps): ReactNode {
  return (
    <Text role="heading" variant={getVariant(text.length)} isCentered={isCentered}>
      {text}
    </Text>
  );
}

function getVariant(characterCount: number): TextVariant {
  if (characterCount <= 9) {
    return "display";
  }
  return characterCount <= 12 ? "largeTitle" : "title";
}
