import { createSegments, type Segment } from "./durations";
import { convertToPhones } from "./phones";
import { createPitchTargets, type Nucleus, type PitchTarget } from "./pitch";
import type { Phrase } from "./respelling";
import { SETTINGS } from "./settings";

/** The complete synthesis input of one clip. `segments` starts and ends with a pause. */
export type Utterance = { segments: Segment[]; nuclei: Nucleus[]; pitchTargets: PitchTarget[] };

const PAUSE: Segment = { symbol: "#", durationMs: SETTINGS.duration.pauseMs };

export function createUtterance(phrases: readonly Phrase[]): Utterance {
  const segments = [PAUSE];
  const nucleiByPhrase: Nucleus[][] = [];
  for (const phrase of phrases) {
    const nuclei: Nucleus[] = [];
    for (const phones of phrase.map(convertToPhones)) {
      phones.forEach((phone, index) => {
        const startMs = sumDurations(segments);
        segments.push(...createSegments(phone, index === phones.length - 1));
        if (phone.kind === "vowel") {
          nuclei.push({ startMs, endMs: sumDurations(segments), isStressed: phone.isStressed });
        }
      });
    }
    segments.push(PAUSE);
    nucleiByPhrase.push(nuclei);
  }
  return {
    segments,
    nuclei: nucleiByPhrase.flat(),
    pitchTargets: nucleiByPhrase.flatMap(createPitchTargets),
  };
}

export function sumDurations(segments: readonly Segment[]): number {
  return segments.reduce((totalMs, segment) => totalMs + segment.durationMs, 0);
}
