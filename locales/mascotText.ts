import type { ParseKeys, TFunction } from "i18next";

import { type MascotMessage, SITUATIONS } from "@/domain/mascot";

export type MascotText = { headline: string; body: string };

export function translateMascotMessage(
  t: TFunction,
  { situation, variant, values = {} }: Omit<MascotMessage, "pose">
): MascotText {
  // The key type cannot express that the range of `variant` depends on `situation`; a test does.
  const keyPrefix = `mascot.messages.${situation}.${variant}`;
  return {
    headline: t(`${keyPrefix}.headline` as ParseKeys, values),
    body: t(`${keyPrefix}.body` as ParseKeys, values),
  };
}

/** Every wording of the daily reminder notification. */
export function listReminderMessages(t: TFunction): { title: string; body: string }[] {
  return Array.from({ length: SITUATIONS.reminder.variantCount }, (_, variant) => {
    const { headline, body } = translateMascotMessage(t, { situation: "reminder", variant });
    return { title: headline, body };
  });
}
