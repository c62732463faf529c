import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { GroupedList, ListRow } from "@/components/grouped-list";
import { LearnerMascot } from "@/components/learner-mascot";
import { BackHeader, Screen } from "@/components/screen";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import licenses from "@/generated/licenses.json";

const SECTIONS = ["course", "data", "credits"] as const;

export function About(): ReactNode {
  const { t } = useTranslation();
  const [license, setLicense] = useState(licenses[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showLicense(index: number): void {
    setLicense(licenses[index]);
    setIsSheetVisible(true);
  }

  return (
    <Screen header={<BackHeader title={t("about.title")} />}>
      <View style={styles.heading}>
        <LearnerMascot pose="wave" size={140} />
        <Text variant="largeTitle">Passus</Text>
        <Text variant="callout" color="textMuted" isCentered>
          {t("about.tagline", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Text role="heading" variant="headline">
            {t(`about.${section}.title`)}
          </Text>
          {t(`about.${section}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph} variant="callout">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <GroupedList title={t("about.licenses")}>
        {licenses.map(({ name, licenseId }, index) => (
          <ListRow
            key={name}
            subtitle={name}
            value={licenseId}
            onPress={() => showLicense(index)}
          />
        ))}
      </GroupedList>
      <Sheet
        title={license.name}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {license.paragraphs.map((paragraph, index) => (
          <Text key={index} variant="footnote">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center" },
});
