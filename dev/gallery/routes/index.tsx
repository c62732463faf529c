import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";

import { BossEmblem, Landmark, Landscape } from "@/components/artwork";
import { Mascot } from "@/components/mascot";
import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import { MASCOT_POSES, type MascotPose } from "@/domain/mascot";
import { type Rank, RANKS } from "@/domain/rewards";
import { useTheme } from "@/hooks/useTheme";

const SECTION_IDS = Array.from({ length: 13 }, (_, index) => index + 1);
const THUMBNAIL_SIZE = 112;

/** Every pose, outfit and section artwork. Selecting a name applies it to the large mascot. */
export default function GalleryScreen(): ReactNode {
  const { colors } = useTheme();
  const [selectedPose, setSelectedPose] = useState<MascotPose>("idle");
  const [selectedRank, setSelectedRank] = useState<Rank>("discipulus");

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Landscape style={styles.preview}>
        <Mascot pose={selectedPose} rank={selectedRank} size={200} />
      </Landscape>
      <ScrollView>
        <View style={styles.grid}>
          {RANKS.map(({ rank }) => (
            <Option
              key={rank}
              label={rank}
              isSelected={rank === selectedRank}
              onSelect={() => setSelectedRank(rank)}
            >
              <Mascot pose={selectedPose} rank={rank} size={THUMBNAIL_SIZE} />
            </Option>
          ))}
        </View>
        <View style={styles.grid}>
          {MASCOT_POSES.map((pose) => (
            <Option
              key={pose}
              label={pose}
              isSelected={pose === selectedPose}
              onSelect={() => setSelectedPose(pose)}
            >
              <Mascot pose={pose} rank={selectedRank} size={THUMBNAIL_SIZE} />
            </Option>
          ))}
        </View>
        <View style={styles.grid}>
          {SECTION_IDS.map((sectionId) => (
            <View key={sectionId} style={styles.grid}>
              <Landmark sectionId={sectionId} size={180} />
              <BossEmblem sectionId={sectionId} size={THUMBNAIL_SIZE} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type OptionProps = {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
};

function Option({ label, isSelected, onSelect, children }: OptionProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.option, isSelected && { backgroundColor: colors.infoSurface }]}>
      {children}
      <Pressable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.label}>
        <Text variant="headline" color="info" isCentered>
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  preview: { width: "100%", maxWidth: 400, height: 240, alignSelf: "center" },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  option: { borderRadius: RADIUS.card },
  label: { paddingVertical: 10 },
});
