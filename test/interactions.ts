import { act, fireEvent, screen } from "@testing-library/react-native";

export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a button, lets the promises that it starts settle, and outlasts a double tap. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTimers(300);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
