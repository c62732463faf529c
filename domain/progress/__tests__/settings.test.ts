import { isOnboarded, listRecords, updateSettings } from "..";
import { buildProgress } from "./builders";

describe("updateSettings", () => {
  test("returns one stamped record per given value, null and false included", () => {
    const changes = updateSettings(
      buildProgress(),
      { reminderTime: null, sound: false },
      { now: 500, writeId: "a" }
    );

    expect(changes.settings).toEqual([
      { key: "reminderTime", value: null, updatedAt: 500, writeId: "a" },
      { key: "sound", value: false, updatedAt: 500, writeId: "a" },
    ]);
  });

  test("stamps an edit after the previous version when the clock is behind", () => {
    const progress = buildProgress({
      settings: [{ key: "sound", value: false, updatedAt: 900, writeId: "z" }],
    });

    const changes = updateSettings(progress, { sound: true }, { now: 500, writeId: "a" });

    expect(changes.settings[0].updatedAt).toBe(901);
  });
});

test("default settings are not synced", () => {
  expect(listRecords(buildProgress()).settings).toEqual([]);
});

test("a display name completes onboarding", () => {
  const changes = updateSettings(
    buildProgress(),
    { displayName: "Livia" },
    { now: 500, writeId: "a" }
  );

  expect([isOnboarded(buildProgress()), isOnboarded(buildProgress(changes))]).toEqual([
    false,
    true,
  ]);
});
