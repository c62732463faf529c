import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { formatUtterance } from "./festivalScript";
import { runProgram } from "./runProgram";
import { SETTINGS } from "./settings";
import type { Utterance } from "./utterance";

const SCRIPT_FILE = "synthesis.scm";

/** Synthesizes all `utterances` in one Festival process. Samples are in the range -1 to 1. */
export async function synthesizeUtterances(
  utterances: readonly Utterance[],
  workingDirectory: string
): Promise<Float32Array[]> {
  const waveFiles = utterances.map((_, index) => `${index}.s16`);
  const commands = utterances.map(
    (utterance, index) =>
      `(utt.save.wave (utt.synth ${formatUtterance(utterance)}) "${waveFiles[index]}" 'raw)`
  );
  const script = [`(voice_${SETTINGS.voice})`, ...commands].join("\n");
  await writeFile(path.join(workingDirectory, SCRIPT_FILE), script);
  assertNoMissingDiphone(await runProgram("festival", ["--batch", SCRIPT_FILE], workingDirectory));
  return Promise.all(
    waveFiles.map(async (file) => decodePcm(await readFile(path.join(workingDirectory, file))))
  );
}

/** Festival replaces a missing diphone with silence, reports it only on `stderr` and exits 0. */
export function assertNoMissingDiphone(stderr: string): void {
  const warnings = stderr.split("\n").filter((line) => line.includes("default diphone"));
  if (warnings.length > 0) {
    throw new Error(`Voice ${SETTINGS.voice} lacks a diphone: ${warnings.join("; ")}`);
  }
}

function decodePcm(buffer: Buffer): Float32Array {
  return new Float32Array(buffer.length / 2).map(
    (_, index) => buffer.readInt16LE(index * 2) / 32_768
  );
}
