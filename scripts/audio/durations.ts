import type { Consonant, Phone, Vowel } from "./phones";
import { SETTINGS } from "./settings";

export type Segment = { symbol: string; durationMs: number };

const { duration } = SETTINGS;
const VOICELESS_SYMBOLS = new Set(["p", "t", "k", "s", "f"]);

/** Returns the timed segments of `phone`: two for a diphthong, otherwise one. */
export function createSegments(phone: Phone, isWordFinal: boolean): Segment[] {
  return phone.kind === "vowel"
    ? createVowelSegments(phone)
    : [createConsonantSegment(phone, isWordFinal)];
}

function createVowelSegments({ symbol, glide, isStressed }: Vowel): Segment[] {
  const factor = isStressed ? duration.stressFactor : 1;
  if (glide !== undefined) {
    return [
      { symbol, durationMs: Math.round(duration.diphthongStartMs * factor) },
      { symbol: glide, durationMs: Math.round(duration.diphthongEndMs * factor) },
    ];
  }
  const baseMs = symbol.endsWith(":") ? duration.longVowelMs : duration.shortVowelMs;
  return [{ symbol, durationMs: Math.round(baseMs * factor) }];
}

function createConsonantSegment({ symbol, isGeminate }: Consonant, isWordFinal: boolean): Segment {
  const baseMs =
    isWordFinal || VOICELESS_SYMBOLS.has(symbol)
      ? duration.voicelessOrFinalConsonantMs
      : duration.consonantMs;
  return { symbol, durationMs: Math.round(baseMs * (isGeminate ? duration.geminateFactor : 1)) };
}
