import { SETTINGS } from "./settings";

/** The interval of a vowel or diphthong, measured from the start of the utterance. */
export type Nucleus = { startMs: number; endMs: number; isStressed: boolean };
export type PitchTarget = { timeMs: number; frequencyHz: number };

const { pitch } = SETTINGS;

/** Returns the contour for the `nuclei` of one phrase; Festival interpolates between targets. */
export function createPitchTargets(nuclei: readonly Nucleus[]): PitchTarget[] {
  const firstStressIndex = nuclei.findIndex((nucleus) => nucleus.isStressed);
  return nuclei.flatMap((nucleus, index) => {
    const isFinal = index === nuclei.length - 1;
    const frequencies = selectFrequencies(nucleus.isStressed, index < firstStressIndex, isFinal);
    // Targets end 1 ms early: Festival rejects equal times, which adjacent vowels would produce.
    const stepMs = (nucleus.endMs - 1 - nucleus.startMs) / (frequencies.length - 1);
    return frequencies.map((frequencyHz, stepIndex) => ({
      timeMs: nucleus.startMs + Math.round(stepIndex * stepMs),
      frequencyHz,
    }));
  });
}

function selectFrequencies(
  isStressed: boolean,
  isBeforeStress: boolean,
  isFinal: boolean
): number[] {
  if (isStressed) {
    const rise = [pitch.stressStartHz, pitch.stressPeakHz];
    return isFinal ? [...rise, pitch.finalHz] : rise;
  }
  if (isBeforeStress) {
    return [pitch.beforeStressHz, pitch.beforeStressHz];
  }
  return [pitch.afterStressHz, isFinal ? pitch.finalHz : pitch.afterStressHz];
}
