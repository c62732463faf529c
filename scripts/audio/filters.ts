import { SETTINGS } from "./settings";
import { convertToAmplitude } from "./signal";

/** The analog filter (high·s² + band·s/q + low) / (s² + s/q + 1), normalized to `frequencyHz`. */
type Biquad = { frequencyHz: number; q: number; high: number; band: number; low: number };

const HIGH_PASS_GAINS = { high: 1, band: 0, low: 0 };
const K_WEIGHTING_SHELF: Biquad = {
  frequencyHz: 1682,
  q: Math.SQRT1_2,
  high: convertToAmplitude(4),
  band: convertToAmplitude(2),
  low: 1,
};
const K_WEIGHTING_HIGH_PASS: Biquad = { frequencyHz: 38.1, q: 0.5, ...HIGH_PASS_GAINS };

/** Second-order Butterworth high-pass filter. */
export function applyHighPass(samples: Float32Array, frequencyHz: number): Float32Array {
  return applyBiquad(samples, { frequencyHz, q: Math.SQRT1_2, ...HIGH_PASS_GAINS });
}

/** The frequency weighting of ITU-R BS.1770 loudness. */
export function applyKWeighting(samples: Float32Array): Float32Array {
  return applyBiquad(applyBiquad(samples, K_WEIGHTING_SHELF), K_WEIGHTING_HIGH_PASS);
}

/** Discretizes the filter by the bilinear transform and runs it in transposed direct form II. */
function applyBiquad(
  samples: Float32Array,
  { frequencyHz, q, high, band, low }: Biquad
): Float32Array {
  const k = Math.tan((Math.PI * frequencyHz) / SETTINGS.sampleRateHz);
  const a0 = 1 + k / q + k * k;
  const a1 = (2 * (k * k - 1)) / a0;
  const a2 = (1 - k / q + k * k) / a0;
  const b0 = (high + (band * k) / q + low * k * k) / a0;
  const b1 = (2 * (low * k * k - high)) / a0;
  const b2 = (high - (band * k) / q + low * k * k) / a0;
  const outputs = new Float32Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index];
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    outputs[index] = output;
  }
  return outputs;
}
