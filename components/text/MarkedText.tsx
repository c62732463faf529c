import type { ReactNode } from "react";

import type { ColorName } from "@/constants/colors";

import { Span } from "./Span";
import { Text, type TextProps } from "./Text";

type MarkedTextProps = Omit<TextProps, "children"> & {
  text: string;
  /** Start (inclusive) and end (exclusive) offset of the emphasised part. */
  range: readonly [number, number] | null;
  markColor?: ColorName;
};

export function MarkedText({
  text,
  range,
  markColor = "primary",
  ...textProps
}: MarkedTextProps): ReactNode {
  const [start, end] = range ?? [0, 0];

  return (
    <Text {...textProps}>
      {text.slice(0, start)}
      <Span font="bold" color={markColor}>
        {text.slice(start, end)}
      </Span>
      {text.slice(end)}
    </Text>
  );
}
