import type { Segment } from "./durations";
import type { PitchTarget } from "./pitch";
import { sumDurations, type Utterance } from "./utterance";

/** Formats `utterance` as a Scheme `Utterance Segments` expression, with times in seconds. */
export function formatUtterance(utterance: Utterance): string {
  const { segments } = utterance;
  const pitchTargets = extendPitchTargets(utterance);
  const expressions = segments.map(({ durationMs }, index) => {
    const startMs = sumDurations(segments.slice(0, index));
    const targets = pitchTargets
      .filter(({ timeMs }) => timeMs >= startMs && timeMs < startMs + durationMs)
      .map(({ timeMs, frequencyHz }) => ` (${(timeMs - startMs) / 1000} ${frequencyHz})`);
    return `(${selectVoiceSymbol(segments, index)} ${durationMs / 1000}${targets.join("")})`;
  });
  return `(Utterance Segments (${expressions.join(" ")}))`;
}

/** Holds the first and last frequency to the utterance's ends, so outer consonants have a pitch. */
function extendPitchTargets({ segments, pitchTargets }: Utterance): PitchTarget[] {
  return [
    { ...pitchTargets[0], timeMs: 0 },
    ...pitchTargets,
    { ...pitchTargets[pitchTargets.length - 1], timeMs: sumDurations(segments) - 1 },
  ];
}

/** The voice lacks the diphones p-N, b-N, w-d and w-N; each gets the closest one that it has. */
function selectVoiceSymbol(segments: readonly Segment[], index: number): string {
  const { symbol } = segments[index];
  if (symbol === "N" && ["p", "b"].includes(segments[index - 1].symbol)) {
    return "n";
  }
  if (symbol === "w" && ["d", "N"].includes(segments[index + 1].symbol)) {
    return "u";
  }
  return symbol;
}
