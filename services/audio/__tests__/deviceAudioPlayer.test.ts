import { createDeviceAudioPlayer } from "../createDeviceAudioPlayer";

const mockNativePlayer = { replace: jest.fn(), play: jest.fn() };

jest.mock("expo-audio", () => ({
  createAudioPlayer: () => mockNativePlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock("@/generated/clips", () => ({ CLIP_LOADERS: { amica: () => 7 } }));

afterEach(() => jest.clearAllMocks());

test("reloads a clip to replay it, because a finished player stays at its end", async () => {
  const player = createDeviceAudioPlayer();
  await player.playClip("amica");
  await player.playClip("amica");

  expect(mockNativePlayer.replace.mock.calls).toEqual([[7], [7]]);
});

test("logs a refused audio session and does not reject", async () => {
  const logWarning = jest.spyOn(console, "warn").mockImplementation();
  mockNativePlayer.play.mockImplementationOnce(() => {
    throw new Error("Session activation failed");
  });
  await createDeviceAudioPlayer().playClip("amica");

  expect(logWarning).toHaveBeenCalledWith(
    'Playing the clip of wordId "amica" failed: Error: Session activation failed'
  );
});
