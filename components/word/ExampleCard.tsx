import type { ReactNode } from "react";

import { Card } from "@/components/card";
import { MarkedText, Text } from "@/components/text";
import type { Word } from "@/domain/course";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";

type ExampleCardProps = { word: Word };

export function ExampleCard({ word }: ExampleCardProps): ReactNode {
  const language = useSetting("language");
  const example = useServices().course.getExample(word);

  return (
    <Card style={{ gap: 2 }}>
      <MarkedText variant="large" text={example.la} range={example.wordRange} />
      <Text variant="callout" color="textMuted">
        {example[language]}
      </Text>
    </Card>
  );
}
