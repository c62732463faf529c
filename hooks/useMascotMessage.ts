import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type MascotContext,
  type MascotMessage,
  selectMascotAdvice,
  selectMascotMessage,
} from "@/domain/mascot";
import { type MascotText, translateMascotMessage } from "@/locales/mascotText";

import { useAppContext } from "./useAppContext";

/**
 * Returns the mascot's translated message. Its values follow `context`, but its wording changes only
 * with the situation or with `occurrenceKey`, such as the index of an exercise item.
 */
export function useMascotMessage(
  context: MascotContext,
  occurrenceKey?: string | number
): MascotMessage & MascotText {
  const { t } = useTranslation();
  const { services, stores } = useAppContext();

  function createSelection(): MascotMessage & { occurrenceKey?: string | number } {
    return {
      ...selectMascotMessage(context, stores.mascot.getState(), services.getRandom),
      occurrenceKey,
    };
  }

  const advice = selectMascotAdvice(context);
  const [selection, setSelection] = useState(createSelection);
  if (selection.situation !== advice.situation || selection.occurrenceKey !== occurrenceKey) {
    setSelection(createSelection());
  }

  useEffect(() => {
    stores.mascot.setState({ [selection.situation]: selection.variant });
  }, [stores, selection]);

  const message = { ...advice, pose: selection.pose, variant: selection.variant };
  return { ...message, ...translateMascotMessage(t, message) };
}
