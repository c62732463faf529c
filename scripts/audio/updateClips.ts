import { mkdirSync, readdirSync, rmdirSync, rmSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { computeFingerprint, readManifest, writeManifest } from "./manifest";
import { transcribeLemma } from "./transcription";
import { createUtterance, type Utterance } from "./utterance";

/** `file` is relative to the output directory, with forward slashes. */
type ClipWord = { file: string; lemma: string; pronunciation?: string };
type Clip = { file: string; utterance: Utterance; fingerprint: string };
type ClipRenderer = (utterances: readonly Utterance[]) => Promise<Buffer[]>;
type UpdateSummary = { generatedCount: number; unchangedCount: number; removedCount: number };

/** Clips per Festival and ffmpeg process; ffmpeg holds two file descriptors per clip. */
const BATCH_SIZE = 64;

/** Makes `outputDirectory` hold exactly one current clip for each of `words`. */
export async function updateClips(
  words: readonly ClipWord[],
  outputDirectory: string,
  renderClips: ClipRenderer
): Promise<UpdateSummary> {
  // Transcribing first means that an invalid word fails before any file changes.
  const clips = words.map(describeClip);
  mkdirSync(outputDirectory, { recursive: true });
  const existingFiles = new Set(listClipFiles(outputDirectory));
  const previousManifest = readManifest(outputDirectory);
  const manifest = new Map(
    clips
      .filter(
        ({ file, fingerprint }) =>
          existingFiles.has(file) && previousManifest.get(file) === fingerprint
      )
      .map(({ file, fingerprint }) => [file, fingerprint])
  );
  const staleClips = clips.filter(({ file }) => !manifest.has(file));

  await processBatches(staleClips, async (batch) => {
    const contents = await renderClips(batch.map((clip) => clip.utterance));
    batch.forEach(({ file, fingerprint }, index) => {
      writeClip(path.join(outputDirectory, file), contents[index]);
      manifest.set(file, fingerprint);
    });
    // Saved per batch so that an interrupted build resumes.
    writeManifest(outputDirectory, manifest);
  });

  const obsoleteFiles = [...existingFiles].filter((file) => !manifest.has(file));
  for (const file of obsoleteFiles) {
    removeClip(path.join(outputDirectory, file));
  }
  writeManifest(outputDirectory, manifest);
  return {
    generatedCount: staleClips.length,
    unchangedCount: clips.length - staleClips.length,
    removedCount: obsoleteFiles.length,
  };
}

function describeClip({ file, lemma, pronunciation }: ClipWord): Clip {
  try {
    const utterance = createUtterance(transcribeLemma(lemma, pronunciation));
    return { file, utterance, fingerprint: computeFingerprint(utterance) };
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot transcribe ${file}: ${reason}`, { cause });
  }
}

async function processBatches(
  clips: readonly Clip[],
  processBatch: (batch: Clip[]) => Promise<void>
): Promise<void> {
  const queue = [...clips];
  async function runWorker(): Promise<void> {
    while (queue.length > 0) {
      await processBatch(queue.splice(0, BATCH_SIZE));
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
}

function listClipFiles(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".m4a"))
    .map((file) => file.replaceAll(path.sep, "/"));
}

function writeClip(file: string, content: Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function removeClip(file: string): void {
  rmSync(file);
  const directory = path.dirname(file);
  if (readdirSync(directory).length === 0) {
    rmdirSync(directory);
  }
}
