import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

/** The scroll component of every LegendList. */
export function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} />;
}
