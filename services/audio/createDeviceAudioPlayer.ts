import {
  createAudioPlayer,
  type AudioPlayer as NativeAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";

import { CLIP_LOADERS } from "@/generated/clips";

import type { AudioPlayer } from "./types";

export function createDeviceAudioPlayer(): AudioPlayer {
  let nativePlayer: NativeAudioPlayer | undefined;

  async function getNativePlayer(): Promise<NativeAudioPlayer> {
    if (!nativePlayer) {
      // iOS rejects playsInSilentMode: false together with interruptionMode: "duckOthers".
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
      // By default iOS deactivates the session 100 ms after a clip, even if the next one is loading.
      nativePlayer ??= createAudioPlayer(null, { keepAudioSessionActive: true });
    }
    return nativePlayer;
  }

  return {
    hasClip: (wordId) => wordId in CLIP_LOADERS,

    async playClip(wordId): Promise<void> {
      try {
        const player = await getNativePlayer();
        player.replace(CLIP_LOADERS[wordId]());
        player.play();
      } catch (error) {
        // play() throws if iOS refuses the audio session, for example during a phone call.
        console.warn(`Playing the clip of wordId "${wordId}" failed: ${String(error)}`);
      }
    },
  };
}
