export type AudioPlayer = {
  hasClip: (wordId: string) => boolean;
  /** Plays the clip of `wordId` from its start, and stops any clip that is playing. */
  playClip: (wordId: string) => Promise<void>;
};
