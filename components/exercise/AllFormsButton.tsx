import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextButton } from "@/components/button";
import { FormTables } from "@/components/form-table";
import { Sheet } from "@/components/sheet";
import { WordCard } from "@/components/word";
import type { Tag } from "@/domain/latin";
import { useServices } from "@/hooks/useServices";

type AllFormsButtonProps = { wordId: string; chapterId: number; focusedTags: readonly Tag[] };

export function AllFormsButton({ wordId, chapterId, focusedTags }: AllFormsButtonProps): ReactNode {
  const { t } = useTranslation();
  const word = useServices().course.getWord(wordId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <TextButton
        label={t("exercise.showAllForms")}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <Sheet
        title={t("grammar.forms")}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <WordCard word={word} />
        <FormTables word={word} chapterId={chapterId} focusedTags={focusedTags} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginVertical: -6 },
});
