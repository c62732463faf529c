import { SETTINGS } from "./settings";

export function convertToSampleCount(durationMs: number): number {
  return Math.round((durationMs * SETTINGS.sampleRateHz) / 1000);
}

export function convertToAmplitude(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measureRmsDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length);
}
