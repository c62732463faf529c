import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useServices } from "./useServices";

/** While `isEnabled`, the close button and Android's back button ask before the screen is removed. */
export function useLeaveConfirmation(isEnabled: boolean, activity: "exercise" | "reading"): void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();

  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("exercise.leave.title"),
      message: t(`${activity}.leave.message`),
      confirmLabel: t("exercise.leave.confirm"),
      cancelLabel: t("exercise.leave.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
