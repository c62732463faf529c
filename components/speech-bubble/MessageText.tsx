import type { ReactNode } from "react";

import { Text } from "@/components/text";

type MessageTextProps = { message: { headline: string; body: string }; isCentered?: boolean };

/** The headline and sentence of a mascot message, as the content of a speech bubble. */
export function MessageText({ message, isCentered }: MessageTextProps): ReactNode {
  return (
    <>
      <Text variant="headline" isCentered={isCentered}>
        {message.headline}
      </Text>
      <Text variant="callout" isCentered={isCentered}>
        {message.body}
      </Text>
    </>
  );
}
