import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ErrorCode } from "@/services/api";

import { getErrorText } from "./errorText";

type ErrorNoticeProps = { code: ErrorCode };

export function ErrorNotice({ code }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const text = getErrorText(t, code);
  useAnnouncement(text);

  return (
    <Card color="incorrectSurface" style={styles.card}>
      <LearnerMascot pose="incorrect" size={52} />
      <Text role="alert" variant="callout" style={styles.text}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  text: { flex: 1 },
});
