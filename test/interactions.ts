import { act, fireEvent, screen } from "@testing-library/react-native";

export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a button and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTimers();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
