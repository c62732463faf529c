import type { ExerciseItem } from "@/domain/exercises";
import { createAnswerContext } from "@/domain/mascot";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useSetting } from "@/hooks/useSetting";
import type { SessionState } from "@/stores/sessionStore";

type ItemGuidance = {
  /** The introduction of the item type until the item is answered, then the reaction to the answer. */
  message: ReturnType<typeof useMascotMessage>;
  isFirstOfType: boolean;
  markTypeIntroduced: () => void;
};

export function useItemGuidance(
  item: ExerciseItem,
  { session, itemIndex, answeredItems }: SessionState
): ItemGuidance {
  const introducedItemTypes = useSetting("introducedItemTypes");
  const changeSettings = useProgressStore((state) => state.changeSettings);
  const isFirstOfType = session.kind !== "boss" && !introducedItemTypes.includes(item.type);
  const message = useMascotMessage(
    answeredItems.length > itemIndex
      ? createAnswerContext(answeredItems, session.kind === "boss")
      : { kind: "itemTypeIntro", itemType: item.type }
  );

  function markTypeIntroduced(): void {
    if (isFirstOfType) {
      changeSettings({ introducedItemTypes: [...introducedItemTypes, item.type] });
    }
  }

  return { message, isFirstOfType, markTypeIntroduced };
}
