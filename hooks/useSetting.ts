import type { SettingKey, Settings } from "@/domain/progress";

import { useProgressStore } from "./useProgressStore";

export function useSetting<Key extends SettingKey>(key: Key): Settings[Key]["value"] {
  return useProgressStore((state) => state.progress.settings[key].value);
}
