import type { Segment } from "./durations";
import { SETTINGS } from "./settings";
import { convertToSampleCount } from "./signal";
import { sumDurations } from "./utterance";

/**
 * Cuts the first and last of `segments`, both pauses, down to faded margins. Segment times are used
 * instead of silence detection because the voice buzzes during the pause after a final m.
 */
export function trimPauses(samples: Float32Array, segments: readonly Segment[]): Float32Array {
  const speechStart = convertToSampleCount(segments[0].durationMs);
  const speechEnd = convertToSampleCount(sumDurations(segments.slice(0, -1)));
  const fadeInLength = convertToSampleCount(SETTINGS.trim.leadingMs);
  const fadeOutLength = convertToSampleCount(SETTINGS.trim.trailingMs);
  const trimmed = samples.subarray(speechStart - fadeInLength, speechEnd + fadeOutLength);
  const lastIndex = trimmed.length - 1;
  return trimmed.map(
    (sample, index) =>
      sample * Math.min(1, index / fadeInLength, (lastIndex - index) / fadeOutLength)
  );
}
