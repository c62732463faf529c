import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { runProgram } from "./runProgram";
import { SETTINGS } from "./settings";

type EncodingJob = { inputFile: string; outputFile: string };

const INPUT_OPTIONS = `-f f32le -ar ${SETTINGS.sampleRateHz} -ac 1`.split(" ");
const OUTPUT_OPTIONS = [
  `-c:a aac -aac_coder ${SETTINGS.aacCoder} -b:a ${SETTINGS.bitrateKbps}k`,
  // Keeps version strings out of the file, so that equal input gives equal bytes.
  "-fflags +bitexact -flags:a +bitexact",
].flatMap((options) => options.split(" "));

/** Encodes all `signals` in one ffmpeg process and returns the content of their .m4a files. */
export async function encodeSignals(
  signals: readonly Float32Array[],
  workingDirectory: string
): Promise<Buffer[]> {
  const jobs = signals.map((_, index) => ({
    inputFile: `${index}.f32`,
    outputFile: `${index}.m4a`,
  }));
  await Promise.all(
    jobs.map((job, index) => writeFile(path.join(workingDirectory, job.inputFile), signals[index]))
  );
  await runProgram("ffmpeg", createFfmpegArguments(jobs), workingDirectory);
  return Promise.all(jobs.map((job) => readFile(path.join(workingDirectory, job.outputFile))));
}

export function createFfmpegArguments(jobs: readonly EncodingJob[]): string[] {
  const inputs = jobs.flatMap((job) => [...INPUT_OPTIONS, "-i", job.inputFile]);
  const outputs = jobs.flatMap((job, index) => [
    "-map",
    `${index}:a`,
    ...OUTPUT_OPTIONS,
    job.outputFile,
  ]);
  return ["-nostdin", "-loglevel", "error", ...inputs, ...outputs];
}
