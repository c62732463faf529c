import type { ReactNode } from "react";

import { useAppContext } from "@/hooks/useAppContext";

export default function TabsLayout(): ReactNode {
  const { TabNavigator } = useAppContext().systemComponents;
  return <TabNavigator />;
}
