import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { COLORS_BY_SCHEME, EMBLEM_COLORS } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import type { Learner } from "@/services/api";

type AvatarProps = { learner: Learner };

/** The learner's initial on a colour derived from the user id. */
export function Avatar({ learner }: AvatarProps): ReactNode {
  const checksum = Array.from(learner.userId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  const backgroundColor = EMBLEM_COLORS[checksum % EMBLEM_COLORS.length];

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text variant="headline" allowFontScaling={false} style={styles.initial}>
        {Array.from(learner.displayName)[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  initial: { color: COLORS_BY_SCHEME.light.onAccent },
});
