import type { IconName } from "@/components/icon";
import type { ColorName } from "@/constants/colors";

export type Outcome = "promotion" | "retention" | "relegation";

type Appearance = { icon: IconName; color: ColorName; surface: ColorName };

export const APPEARANCE_BY_OUTCOME: Record<Outcome, Appearance> = {
  promotion: { icon: "arrowUp", color: "correct", surface: "correctSurface" },
  retention: { icon: "check", color: "textMuted", surface: "background" },
  relegation: { icon: "arrowDown", color: "incorrect", surface: "incorrectSurface" },
};

export function getOutcome(tier: number, nextTier: number): Outcome {
  if (nextTier === tier) {
    return "retention";
  }
  return nextTier > tier ? "promotion" : "relegation";
}
