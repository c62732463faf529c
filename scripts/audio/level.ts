import { applyKWeighting } from "./filters";
import type { Nucleus } from "./pitch";
import { SETTINGS } from "./settings";
import { convertToAmplitude, convertToSampleCount, measureRmsDb } from "./signal";

const { level } = SETTINGS;
const LOUDNESS_OFFSET_DB = -0.691;

/**
 * Sets stressed `nuclei` to `stressContrastDb` above the others, whatever levels their diphones
 * were recorded at. The gain ramps linearly across the consonants between two nuclei.
 */
export function balanceVowels(samples: Float32Array, nuclei: readonly Nucleus[]): Float32Array {
  const envelope = new Float32Array(samples.length);
  let previous: { end: number; gain: number } | undefined;
  for (const { startMs, endMs, isStressed } of nuclei) {
    const vowel = samples.subarray(convertToSampleCount(startMs), convertToSampleCount(endMs));
    const targetDb = level.loudnessLufs + (isStressed ? level.stressContrastDb : 0);
    const gain = convertToAmplitude(targetDb - measureRmsDb(vowel));
    const start = convertToSampleCount(startMs + level.rampMarginMs);
    envelope.fill(gain, previous?.end);
    if (previous !== undefined) {
      const slope = (gain - previous.gain) / (start - previous.end);
      for (let index = previous.end; index < start; index++) {
        envelope[index] = previous.gain + slope * (index - previous.end);
      }
    }
    previous = { end: convertToSampleCount(endMs - level.rampMarginMs), gain };
  }
  return samples.map((sample, index) => sample * envelope[index]);
}

/** Ungated BS.1770 loudness in LUFS; gating needs 400 ms blocks, which short clips do not fill. */
export function measureLoudness(samples: Float32Array): number {
  return LOUDNESS_OFFSET_DB + measureRmsDb(applyKWeighting(samples));
}

export function normalizeLoudness(samples: Float32Array): Float32Array {
  const gainDb = level.loudnessLufs - measureLoudness(samples);
  if (!Number.isFinite(gainDb)) {
    throw new Error(`Cannot normalize silence: gain is ${gainDb} dB`);
  }
  const gain = convertToAmplitude(gainDb);
  return samples.map((sample) => sample * gain);
}

/** Attenuates only around samples above `peakDb`, so that one spike does not lower a whole clip. */
export function limitPeaks(samples: Float32Array): Float32Array {
  const ceiling = convertToAmplitude(level.peakDb);
  const maxGainStep = 1 / convertToSampleCount(level.limiterRampMs);
  const gains = samples.map((sample) => Math.min(1, ceiling / Math.abs(sample)));
  for (let index = 1; index < gains.length; index++) {
    gains[index] = Math.min(gains[index], gains[index - 1] + maxGainStep);
  }
  for (let index = gains.length - 2; index >= 0; index--) {
    gains[index] = Math.min(gains[index], gains[index + 1] + maxGainStep);
  }
  return samples.map((sample, index) => sample * gains[index]);
}
