/** Every value here is part of a clip's fingerprint: changing one regenerates all clips. */
export const SETTINGS = {
  voice: "hy_fi_mv_diphone",
  /** The voice's native rate; no step resamples. */
  sampleRateHz: 22_050,
  duration: {
    shortVowelMs: 100,
    longVowelMs: 210,
    diphthongStartMs: 130,
    diphthongEndMs: 85,
    stressFactor: 1.1,
    consonantMs: 75,
    voicelessOrFinalConsonantMs: 110,
    geminateFactor: 2.1,
    pauseMs: 250,
  },
  pitch: {
    beforeStressHz: 100,
    stressStartHz: 112,
    stressPeakHz: 125,
    afterStressHz: 95,
    finalHz: 83,
  },
  level: {
    highPassHz: 60,
    stressContrastDb: 4,
    /** How far a gain ramp extends into a vowel, so that adjacent vowels join without a click. */
    rampMarginMs: 10,
    loudnessLufs: -19,
    /** Before encoding; AAC adds up to 1 dB. */
    peakDb: -4,
    limiterRampMs: 5,
  },
  trim: { leadingMs: 30, trailingMs: 60 },
  bitrateKbps: 36,
  /** On this voice, ffmpeg's default "twoloop" coder adds 11 dB more noise and can clip. */
  aacCoder: "fast",
} as const;
