import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { encodeSignals } from "./encoding";
import { applyHighPass } from "./filters";
import { balanceVowels, limitPeaks, normalizeLoudness } from "./level";
import { SETTINGS } from "./settings";
import { synthesizeUtterances } from "./synthesis";
import { trimPauses } from "./trim";
import type { Utterance } from "./utterance";

/** Returns the .m4a content for each of `utterances`, in order. Requires Festival and ffmpeg. */
export async function renderClips(utterances: readonly Utterance[]): Promise<Buffer[]> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), "passus-audio-"));
  try {
    const signals = await synthesizeUtterances(utterances, workingDirectory);
    const processed = signals.map((samples, index) => processSignal(samples, utterances[index]));
    return await encodeSignals(processed, workingDirectory);
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}

function processSignal(samples: Float32Array, { segments, nuclei }: Utterance): Float32Array {
  const filtered = applyHighPass(samples, SETTINGS.level.highPassHz);
  const trimmed = trimPauses(balanceVowels(filtered, nuclei), segments);
  return limitPeaks(normalizeLoudness(trimmed));
}
