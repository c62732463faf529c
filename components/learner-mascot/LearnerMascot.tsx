import type { ComponentProps, ReactNode } from "react";

import { Mascot } from "@/components/mascot";
import { useProgressStore } from "@/hooks/useProgressStore";

type LearnerMascotProps = Omit<ComponentProps<typeof Mascot>, "rank">;

/** The mascot in the outfit of the learner's rank. */
export function LearnerMascot(props: LearnerMascotProps): ReactNode {
  const rank = useProgressStore((state) => state.rewards.rank);
  return <Mascot {...props} rank={rank} />;
}
