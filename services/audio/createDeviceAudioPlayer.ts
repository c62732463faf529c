import {
  createAudioPlayer,
  type AudioPlayer as NativeAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";

import { CLIP_LOADERS } from "@/generated/clips";

import type { AudioPlayer } from "./types";

export function createDeviceAudioPlayer(): AudioPlayer {
  let nativePlayer: NativeAudioPlayer | undefined;

  return {
    hasClip: (wordId) => wordId in CLIP_LOADERS,
    async playClip(wordId): Promise<void> {
      if (!nativePlayer) {
        // iOS rejects playsInSilentMode: false together with interruptionMode: "duckOthers".
        await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
        nativePlayer ??= createAudioPlayer();
      }
      nativePlayer.replace(CLIP_LOADERS[wordId]());
      nativePlayer.play();
    },
  };
}
