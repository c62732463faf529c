import { useServices } from "./useServices";
import { useSetting } from "./useSetting";

/** Returns a function that plays the clip of `wordId`, or undefined if sound is off or the clip is missing. */
export function useClip(wordId: string): (() => void) | undefined {
  const { audioPlayer } = useServices();
  const isSoundOn = useSetting("sound");
  return isSoundOn && audioPlayer.hasClip(wordId)
    ? () => void audioPlayer.playClip(wordId)
    : undefined;
}
