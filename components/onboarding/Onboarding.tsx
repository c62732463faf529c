import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useHardwareBack } from "@/hooks/useHardwareBack";
import { Landscape } from "@/components/artwork";
import { Button, TextButton } from "@/components/button";
import { Mascot } from "@/components/mascot";
import { Screen } from "@/components/screen";
import { DailyGoalPicker, LanguagePicker, useDisplayNameField } from "@/components/settings";
import { SpeechBubble } from "@/components/speech-bubble";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { RADIUS, SPACING } from "@/constants/layout";
import type { MascotContext } from "@/domain/mascot";
import type { DailyGoalXp } from "@/domain/progress";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useSetting } from "@/hooks/useSetting";

const MAX_MASCOT_SIZE = 220;
const MASCOT_HEIGHT_FRACTION = 0.25;

export function Onboarding(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { height } = useWindowDimensions();
  const changeSettings = useProgressStore((state) => state.changeSettings);
  const language = useSetting("language");
  const defaultGoalXp = useSetting("dailyGoalXp");
  const [step, setStep] = useState<"goal" | "name">("goal");
  const [chosenGoalXp, setChosenGoalXp] = useState<DailyGoalXp | null>(null);
  const dailyGoalXp = chosenGoalXp ?? defaultGoalXp;
  const nameField = useDisplayNameField("", (displayName) =>
    changeSettings({ displayName, dailyGoalXp, language })
  );
  const goalContext: MascotContext = chosenGoalXp
    ? { kind: "goalChoice", dailyGoalXp }
    : { kind: "greeting" };
  const message = useMascotMessage(
    step === "goal" ? goalContext : { kind: "nameChoice", name: nameField.validName }
  );

  useHardwareBack(step === "name", () => setStep("goal"));

  const footer = (
    <>
      {step === "goal" ? (
        <Button label={t("common.continue")} onPress={() => setStep("name")} />
      ) : (
        <Button label={t("onboarding.start")} onPress={nameField.submitName} />
      )}
      <View style={styles.links}>
        {step === "name" && (
          <TextButton label={t("common.back")} icon="chevronLeft" onPress={() => setStep("goal")} />
        )}
        <TextButton
          label={t("onboarding.signIn")}
          onPress={() => router.navigate("/account/sign-in")}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer} keepsEndVisible={step === "name"}>
      <Landscape style={styles.landscape}>
        <SpeechBubble tail="bottom">
          <Text variant="title" isCentered>
            {message.headline}
          </Text>
          <Text isCentered>{message.body}</Text>
        </SpeechBubble>
        <Mascot
          pose={message.pose}
          size={Math.min(MAX_MASCOT_SIZE, height * MASCOT_HEIGHT_FRACTION)}
        />
      </Landscape>
      {step === "goal" ? (
        <>
          <View>
            <Text role="heading" variant="title">
              {t("onboarding.goalTitle")}
            </Text>
            <Text variant="callout" color="textMuted">
              {t("onboarding.goalNote")}
            </Text>
          </View>
          <DailyGoalPicker value={dailyGoalXp} onChange={setChosenGoalXp} />
          <Text role="heading" variant="overline" color="textMuted">
            {t("onboarding.language")}
          </Text>
          <LanguagePicker />
        </>
      ) : (
        <>
          <Text role="heading" variant="title">
            {t("onboarding.nameTitle")}
          </Text>
          <TextField {...nameField.fieldProps} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    marginBottom: -SPACING.sm,
  },
});
