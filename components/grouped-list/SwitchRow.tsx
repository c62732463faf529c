import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { ListRow } from "./ListRow";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // Switch does not translate aria-* props for the native view.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          thumbColor="white"
          trackColor={{ false: colors.textMuted, true: colors.progress }}
        />
      }
    />
  );
}
