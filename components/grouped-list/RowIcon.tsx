import type { ReactNode } from "react";

import { Icon, type IconName } from "@/components/icon";

import { RowBadge } from "./RowBadge";

type RowIconProps = { name: IconName };

export function RowIcon({ name }: RowIconProps): ReactNode {
  return (
    <RowBadge>
      <Icon name={name} size={20} color="info" />
    </RowBadge>
  );
}
