import { renderHook } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { I18N_BY_LANGUAGE } from "@/locales";
import { createMascotStore } from "@/stores/mascotStore";

import { AppContext } from "../useAppContext";
import { useMascotMessage } from "../useMascotMessage";

function renderRunMessage(store = createMascotStore()) {
  const value = { services: { getRandom: () => 0 }, stores: { mascot: store } };
  return renderHook(
    ({ runLength, occurrenceKey }) =>
      useMascotMessage({ kind: "answer", result: "correct", runLength }, occurrenceKey),
    {
      initialProps: { runLength: 3, occurrenceKey: 0 },
      wrapper: ({ children }) => (
        <AppContext value={value}>
          <I18nextProvider i18n={I18N_BY_LANGUAGE.en}>{children}</I18nextProvider>
        </AppContext>
      ),
    }
  );
}

test("keeps the wording and updates its values across renders", () => {
  const { result, rerender } = renderRunMessage();
  rerender({ runLength: 5, occurrenceKey: 0 });

  expect(result.current).toMatchObject({ headline: "Pulchrē!", body: "5 right in a row!" });
});

test("changes the wording with the occurrence key", () => {
  const { result, rerender } = renderRunMessage();
  rerender({ runLength: 3, occurrenceKey: 1 });

  expect(result.current.headline).toBe("Mīrābile!");
});

test("changes the pose and the wording with the situation", () => {
  const { result, rerender } = renderRunMessage();
  rerender({ runLength: 4, occurrenceKey: 0 });

  expect(result.current).toMatchObject({ pose: "correct", headline: "Euge!" });
});

test("does not repeat the wording of an unmounted screen", () => {
  const store = createMascotStore();
  renderRunMessage(store).unmount();

  expect(renderRunMessage(store).result.current.headline).toBe("Mīrābile!");
});
