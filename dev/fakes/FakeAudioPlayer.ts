import type { AudioPlayer } from "@/services/audio/types";

export class FakeAudioPlayer implements AudioPlayer {
  readonly playedWordIds: string[] = [];
  readonly missingWordIds = new Set<string>();

  hasClip = (wordId: string): boolean => !this.missingWordIds.has(wordId);

  playClip = async (wordId: string): Promise<void> => {
    this.playedWordIds.push(wordId);
  };
}
