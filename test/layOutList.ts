import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers } from "./interactions";

/** LegendList ignores touches until it has been laid out, and Jest performs no layout. */
export async function layOutList(testId: string) {
  fireEvent(screen.getByTestId(testId), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 750, height: 1100 } },
  });
  await advanceTimers(1000);
}
