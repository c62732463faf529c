import type { ReactNode } from "react";

import { Span } from "./Span";
import { Text, type TextProps } from "./Text";

type RichTextProps = Omit<TextProps, "children"> & { children: string };

const EMPHASIS_PATTERN = /(\*\*[^*]+\*\*|\*[^*]+\*)/;

/** Renders the `**bold**` and `*italic*` markers of a translated string. */
export function RichText({ children, ...textProps }: RichTextProps): ReactNode {
  return <Text {...textProps}>{children.split(EMPHASIS_PATTERN).map(renderSegment)}</Text>;
}

/** `split` puts the captured, emphasised segments at the odd indexes. */
function renderSegment(segment: string, index: number): ReactNode {
  if (index % 2 === 0) {
    return segment;
  }
  return (
    <Span key={index} font={segment.startsWith("**") ? "bold" : "italic"}>
      {segment.replaceAll("*", "")}
    </Span>
  );
}
