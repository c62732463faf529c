import { render, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { withTiming } from "react-native-reanimated";

import { Mascot } from "..";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
jest.mock("react-native-reanimated", () => {
  const reanimated = require("react-native-reanimated/mock");
  return {
    ...reanimated,
    // The library's mock returns a new shared value in each render, which would rerun every effect.
    useSharedValue: (value) => require("react").useRef(reanimated.useSharedValue(value)).current,
    withTiming: jest.fn(),
  };
});

test("plays an entry gesture although it was mounted on an unfocused screen", () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  render(<Mascot pose="idle" size={100} />);
  jest.mocked(useIsFocused).mockReturnValue(true);
  screen.rerender(<Mascot pose="idle" size={120} />);
  jest.mocked(withTiming).mockClear();

  screen.rerender(<Mascot pose="correct" size={120} />);

  expect(withTiming).toHaveBeenCalledTimes(1);
});
