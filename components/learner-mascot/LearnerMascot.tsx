import { type ComponentProps, type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { Mascot } from "@/components/mascot";
import { useProgressStore } from "@/hooks/useProgressStore";

type LearnerMascotProps = Omit<ComponentProps<typeof Mascot>, "rank">;

/** The mascot in the outfit of the learner's rank. */
export function LearnerMascot(props: LearnerMascotProps): ReactNode {
  const rank = useProgressStore((state) => state.rewards.rank);
  // The drawing is the costliest part of a screen, so it renders after the frame that answers a tap.
  const pose = useDeferredValue(props.pose, null);

  return pose ? (
    <Mascot {...props} pose={pose} rank={rank} />
  ) : (
    <View style={{ width: props.size, height: props.size }} />
  );
}
