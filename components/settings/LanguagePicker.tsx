import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TileGroup } from "@/components/tile";
import type { Language } from "@/domain/course";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useSetting } from "@/hooks/useSetting";

const LANGUAGES: Language[] = ["de", "en"];

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const changeSettings = useProgressStore((state) => state.changeSettings);

  return (
    <TileGroup
      label={t("profile.language")}
      options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
      value={useSetting("language")}
      onChange={(language) => changeSettings({ language })}
    />
  );
}
