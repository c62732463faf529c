import type { ReactNode } from "react";

import { Text } from "@/components/text";
import type { MascotText } from "@/locales/mascotText";

type MessageTextProps = {
  message: MascotText;
  maxFontSizeMultiplier?: number;
};

/** The headline and sentence of a mascot message, as the content of a speech bubble. */
export function MessageText({ message, maxFontSizeMultiplier }: MessageTextProps): ReactNode {
  return (
    <>
      <Text variant="headline" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {message.headline}
      </Text>
      <Text variant="callout" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {message.body}
      </Text>
    </>
  );
}
