import type { ReactNode } from "react";

import { Text } from "@/components/text";
import type { MascotText } from "@/locales/mascotText";

type MessageTextProps = {
  message: MascotText;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
};

/** The headline and sentence of a mascot message, as the content of a speech bubble. */
export function MessageText({ message, ...textProps }: MessageTextProps): ReactNode {
  return (
    <>
      <Text variant="headline" {...textProps}>
        {message.headline}
      </Text>
      <Text variant="callout" {...textProps}>
        {message.body}
      </Text>
    </>
  );
}
